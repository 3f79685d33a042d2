from decimal import Decimal

import pytest
from django.db import transaction

from dev.failures import Failure, set_failure
from dev.fakes.broker_gateway import FakeBrokerGateway
from dev.market_controls import update_market
from dev.models import FakeOrder
from dev.sessions import connect_broker
from plainstake.brokers.interface import BrokerTimeoutError, ConnectionMode, OrderRequest, OrderSide
from plainstake.brokers.tokens import get_connection_token
from tests.market_data.scenarios import build_account, build_scenario
from tests.users.factories import UserFactory


class BrokerDriver:
    def __init__(self, user):
        self.gateway = FakeBrokerGateway()
        self.token = get_connection_token(connect_broker(user, "alder", ConnectionMode.TRADING))
        self.account_id = self.get_account().id

    def get_account(self):
        return self.gateway.list_accounts(self.token)[0]

    def place_order(self, side="buy", quantity=4):
        request = OrderRequest("order-1", self.account_id, "AAA", OrderSide(side), Decimal(quantity))
        return self.gateway.place_order(self.token, request)

    def get_order(self):
        return self.gateway.get_order(self.token, self.account_id, "order-1")

    def list_holdings(self):
        return self.gateway.list_holdings(self.token, self.account_id)

    def list_activities(self):
        return self.gateway.list_activities(self.token, self.account_id).activities


@pytest.fixture
def broker(load_scenario, user):
    load_scenario(build_scenario(accounts=[build_account()]))
    return BrokerDriver(user)


def test_fill_changes_cash_holdings_and_activities(broker):
    broker.place_order()

    assert broker.get_order().average_fill_price == 110
    assert broker.get_account().cash_balance == 560
    assert [(holding.quantity, holding.cost_basis) for holding in broker.list_holdings()] == [(14, 1340)]
    assert [(item.type, item.quantity, item.amount) for item in broker.list_activities()] == [("buy", 4, -440)]


def test_selling_all_shares_removes_holding(broker):
    broker.place_order("sell", 10)
    broker.get_order()

    assert broker.list_holdings() == []


def test_fill_leaves_other_users_accounts_unchanged(broker):
    broker.place_order()
    broker.get_order()

    assert BrokerDriver(UserFactory()).get_account().cash_balance == 1000


def test_order_waits_while_market_is_closed(broker):
    update_market(is_open=False)
    broker.place_order()

    assert broker.get_order().status == "open"


def test_partial_fill_stays_open(broker):
    set_failure(Failure.ORDER_PARTIAL_FILL)
    broker.place_order()
    broker.get_order()

    order = broker.get_order()

    assert (order.status, order.filled_quantity) == ("open", 2)


@pytest.mark.parametrize(("side", "quantity"), [("buy", 10), ("sell", 11), ("buy", "0.5")])
def test_uncovered_or_fractional_order_is_rejected(broker, side, quantity):
    assert broker.place_order(side, quantity).status == "rejected"


@pytest.mark.parametrize(("failure", "is_accepted"), [(Failure.ORDER_TIMEOUT, True), (Failure.ORDER_LOST, False)])
def test_timeout_hides_whether_order_was_accepted(broker, failure, is_accepted):
    set_failure(failure)

    with pytest.raises(BrokerTimeoutError):
        broker.place_order()

    assert (broker.get_order() is not None) == is_accepted


def test_repeated_client_order_id_is_not_deduplicated(broker):
    broker.place_order()
    broker.place_order()

    assert FakeOrder.objects.count() == 2


def test_callers_rollback_does_not_undo_order(broker):
    with transaction.atomic():
        broker.place_order()
        transaction.set_rollback(True)

    assert FakeOrder.objects.count() == 1


def test_late_activities_leave_out_current_day(broker):
    set_failure(Failure.LATE_ACTIVITIES)
    broker.place_order()
    broker.get_order()

    assert broker.list_activities() == []
