import pytest

from dev.fakes.broker_gateway import FakeBrokerGateway
from dev.fakes.hosted_login import get_callback_url
from dev.fakes.market_data import FakeMarketData
from dev.models import LoadedScenario
from dev.scenarios.calendar import get_latest_trading_day
from dev.scenarios.store import save_scenario
from tests.contracts.broker_gateway import BrokerGatewayContract
from tests.contracts.market_data import MarketDataContract


@pytest.fixture(autouse=True)
def default_scenario(db):
    save_scenario(LoadedScenario(anchor_date=get_latest_trading_day()))


class TestFakeMarketData(MarketDataContract):
    @pytest.fixture
    def market_data(self):
        return FakeMarketData()

    @pytest.fixture
    def stock_symbol(self):
        return "NVDA"

    @pytest.fixture
    def fund_symbol(self):
        return "VOO"


class TestFakeBrokerGateway(BrokerGatewayContract):
    @pytest.fixture
    def gateway(self):
        return FakeBrokerGateway()

    @pytest.fixture
    def broker_id(self):
        return "alder"

    @pytest.fixture
    def symbol(self):
        return "KO"

    @pytest.fixture
    def finish_login(self):
        return get_callback_url
