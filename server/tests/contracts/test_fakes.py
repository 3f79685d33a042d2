import pytest

from dev.fakes.broker_gateway import FakeBrokerGateway
from dev.fakes.hosted_login import get_callback_url
from dev.fakes.market_data import FakeMarketData
from dev.fakes.push_sender import EXPIRED_TOKEN_PREFIX, FakePushSender
from dev.models import FakePush, LoadedScenario
from dev.scenarios.calendar import get_latest_trading_day
from dev.scenarios.store import save_scenario
from tests.contracts.broker_gateway import BrokerGatewayContract
from tests.contracts.market_data import MarketDataContract
from tests.contracts.push_sender import PushSenderContract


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


class TestFakePushSender(PushSenderContract):
    @pytest.fixture
    def push_sender(self):
        return FakePushSender()

    @pytest.fixture
    def token(self):
        return "phone"

    @pytest.fixture
    def expired_token(self):
        return f"{EXPIRED_TOKEN_PREFIX}phone"

    @pytest.fixture
    def list_deliveries(self):
        return lambda: list(FakePush.objects.values_list("title", "body", "link"))
