import pytest

from dev.sessions import connect_broker
from plainstake.brokers.interface import ConnectionMode


@pytest.fixture
def connection(user):
    return connect_broker(user, "alder", ConnectionMode.READ_ONLY)
