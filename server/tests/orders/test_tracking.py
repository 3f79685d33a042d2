from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.market_controls import update_market
from dev.models import FakeOrder
from plainstake.brokers.interface import BrokerOrder, BrokerOrderStatus
from plainstake.orders.tasks import reconcile_orders
from plainstake.orders.tracking import record_broker_order
from tests.orders.trading_client import build_scenario, list_broker_orders
from tests.responses import get_error


@pytest.fixture
def submit_order(trader):
    def _submit_order(failure, side="buy"):
        set_failure(failure)
        batch = trader.confirm_new_order(side, quantity="10")
        reconcile_orders()
        set_failure(failure, is_enabled=False)
        return batch

    return _submit_order


def get_progress(trader, batch):
    order = trader.get_order(batch)
    return order["status"], order["filled_quantity"]


def test_partly_filled_order_stays_submitted(trader, submit_order):
    assert get_progress(trader, submit_order(Failure.ORDER_PARTIAL_FILL)) == ("submitted", "5")


def test_filled_quantity_is_cumulative(trader, submit_order):
    batch = submit_order(Failure.ORDER_PARTIAL_FILL)

    reconcile_orders()

    assert [event["filled_quantity"] for event in trader.get_order(batch)["events"]] == ["0", "0", "0", "5", "10"]


def test_fill_is_in_the_account_currency(create_trading_client):
    scenario = build_scenario(cash=1000, holdings={})
    scenario["accounts"][0]["currency"] = "EUR"
    trader = create_trading_client(scenario=scenario)

    trader.execute_batch(trader.draft_order(quantity="10"))

    assert trader.get_limits() == ("200", "10")


def test_late_response_does_not_reopen_a_filled_order(trader):
    batch = trader.draft_order(quantity="10")
    trader.execute_batch(batch)
    order_id = batch["orders"][0]["id"]

    record_broker_order(order_id, BrokerOrder("1", order_id, BrokerOrderStatus.OPEN, Decimal(5), Decimal(100)))

    assert get_progress(trader, batch) == ("filled", "10")


def test_order_waits_for_the_open_and_its_fill_is_notified(trader, list_queued_notifications):
    update_market(is_open=False)
    batch = trader.confirm_new_order(quantity="10")
    reconcile_orders()
    assert get_progress(trader, batch) == ("submitted", "0")

    update_market(is_open=True)
    with time_machine.travel(timezone.now() + timedelta(hours=10)):
        reconcile_orders()

    assert [notification.title for notification in list_queued_notifications()] == ["Order filled"]


def test_cancelling_before_submission_sends_nothing(trader):
    batch = trader.confirm_new_order(quantity="10")

    trader.cancel_order(batch)
    reconcile_orders()

    assert (get_progress(trader, batch), list_broker_orders()) == (("cancelled", "0"), [])


def test_open_order_is_cancelled_at_the_broker(trader, submit_order):
    batch = submit_order(Failure.ORDER_NO_FILL)

    trader.cancel_order(batch)

    assert (trader.get_order(batch)["status_reason"], FakeOrder.objects.get().status) == ("user_request", "cancelled")


def test_cancellation_keeps_the_part_that_filled(trader, submit_order):
    batch = submit_order(Failure.ORDER_PARTIAL_FILL)

    trader.cancel_order(batch)

    assert get_progress(trader, batch) == ("cancelled", "5")


def test_filled_order_cannot_be_cancelled(trader):
    batch = trader.draft_order(quantity="10")
    trader.execute_batch(batch)

    assert trader.cancel_order(batch).json()["orders"][0]["status"] == "filled"


def test_order_stays_open_when_the_broker_is_unreachable_for_a_cancellation(trader, submit_order):
    batch = submit_order(Failure.ORDER_NO_FILL)
    set_failure(Failure.BROKER_OUTAGE)

    assert get_error(trader.cancel_order(batch)) == (503, "broker_unavailable")
    assert get_progress(trader, batch) == ("submitted", "0")


def test_order_without_a_response_cannot_be_cancelled_yet(trader, submit_order):
    assert get_error(trader.cancel_order(submit_order(Failure.ORDER_LOST))) == (409, "order_in_transit")


def test_unknown_order_reserves_cash_until_the_user_cancels_it(trader, submit_order):
    batch = submit_order(Failure.ORDER_LOST)
    with time_machine.travel(timezone.now() + timedelta(minutes=3)):
        reconcile_orders()
    assert trader.get_limits() == ("1000", "20")

    trader.cancel_order(batch)

    assert trader.get_limits() == ("2000", "20")


def test_open_sell_reserves_shares_and_brings_no_cash(trader, submit_order):
    submit_order(Failure.ORDER_NO_FILL, "sell")

    assert trader.get_limits() == ("2000", "10")


def test_rejected_order_reserves_nothing(trader, submit_order):
    submit_order(Failure.ORDER_REJECTION)

    assert trader.get_limits() == ("2000", "20")


@pytest.mark.parametrize(("side", "expected_limits"), [("buy", ("1000", "30")), ("sell", ("3000", "10"))])
def test_fill_counts_the_same_before_and_after_the_sync(trader, side, expected_limits):
    trader.confirm_new_order(side, quantity="10")
    reconcile_orders()
    limits_before_sync = trader.get_limits()

    trader.sync_account()

    assert limits_before_sync == trader.get_limits() == expected_limits


def test_proceeds_do_not_count_twice_when_the_sync_shows_the_fill_first(trader, submit_order):
    submit_order(Failure.ORDER_NO_FILL, "sell")
    FakeOrder.objects.update(status="filled", filled_quantity=10, filled_amount=1000, fill_date="2026-03-03")
    trader.sync_account()

    reconcile_orders()

    assert trader.get_limits()[0] == "3000"
