import pytest

from dev.scenarios.sample_data import read_sample_instruments
from plainstake.market_data.storage import store_listings, store_profiles
from tests.market_data.scenarios import TUESDAY


@pytest.fixture
def sample_catalog(db):
    """The default scenario's names and profiles, without its prices."""
    samples = read_sample_instruments()
    store_listings([sample.listing for sample in samples])
    store_profiles({sample.listing.symbol: sample.profile for sample in samples}, TUESDAY)
