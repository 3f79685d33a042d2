from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.fakes.broker_gateway import FakeBrokerGateway
from plainstake.brokers.services import remove_connection
from plainstake.orders import submission
from plainstake.orders.tasks import reconcile_orders, submit_batch
from tests.orders.trading_client import list_broker_orders

ONE_BROKER_ORDER = [("buy", "AAA", 5)]


@pytest.fixture
def batch(trader):
    return trader.confirm_new_order(quantity="5")


def reconcile_orders_after(**delay):
    with time_machine.travel(timezone.now() + timedelta(**delay)):
        reconcile_orders()


def submit_with_worker_killed_in(target, function_name, batch):
    def exit_process(*_):
        raise SystemExit

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(target, function_name, exit_process)
        with pytest.raises(SystemExit):
            submit_batch(batch["id"])


def get_status(trader, batch):
    order = trader.get_order(batch)
    return order["status"], order["status_reason"]


def test_concurrent_workers_send_one_order(run_in_parallel, trader, monkeypatch):
    monkeypatch.setattr(submit_batch, "delay", lambda batch_id: None)
    batch = trader.confirm_new_order(quantity="5")

    run_in_parallel(*[lambda: submit_batch(batch["id"])] * 4, reconcile_orders, reconcile_orders)

    assert list_broker_orders() == ONE_BROKER_ORDER


def test_sells_are_sent_before_buys(trader):
    trader.execute_batch(trader.create_resource(f"{trader.create_basket()}/rebalance"))

    assert list_broker_orders() == [("sell", "AAA", 8), ("buy", "BBB", 5), ("buy", "CCC", 3)]


def test_response_lost_after_acceptance_is_found_by_polling(trader, batch):
    set_failure(Failure.ORDER_TIMEOUT)

    reconcile_orders()
    reconcile_orders()

    assert (get_status(trader, batch), list_broker_orders()) == (("filled", None), ONE_BROKER_ORDER)


def test_lost_request_is_never_sent_again(trader, batch):
    set_failure(Failure.ORDER_LOST)
    reconcile_orders()
    set_failure(Failure.ORDER_LOST, is_enabled=False)

    reconcile_orders()
    reconcile_orders_after(minutes=3)

    assert (get_status(trader, batch), list_broker_orders()) == (("unknown", "no_response"), [])


def test_unknown_outcome_tells_the_user_once_to_check_with_the_broker(batch, list_queued_notifications):
    set_failure(Failure.ORDER_LOST)
    reconcile_orders()

    reconcile_orders_after(minutes=3)
    reconcile_orders_after(minutes=4)

    (notification,) = list_queued_notifications()
    assert notification.title.startswith("Check your order with")
    assert notification.link == f"plainstake://orders/review/{batch['id']}"


def test_unknown_order_recovers_when_the_broker_answers_again(trader, batch):
    submit_with_worker_killed_in(submission, "record_broker_order", batch)
    set_failure(Failure.BROKER_OUTAGE)
    reconcile_orders_after(minutes=3)
    set_failure(Failure.BROKER_OUTAGE, is_enabled=False)

    reconcile_orders_after(minutes=4)

    statuses = [event["status"] for event in trader.get_order(batch)["events"]]
    assert statuses == ["draft", "confirmed", "unknown", "filled"]


def test_worker_killed_after_sending_causes_no_second_order(trader, batch):
    submit_with_worker_killed_in(submission, "record_broker_order", batch)

    submit_batch(batch["id"])
    reconcile_orders()

    assert (get_status(trader, batch), list_broker_orders()) == (("filled", None), ONE_BROKER_ORDER)


def test_worker_killed_before_sending_leaves_the_order_unknown(trader, batch):
    submit_with_worker_killed_in(FakeBrokerGateway, "place_order", batch)

    submit_batch(batch["id"])
    reconcile_orders_after(minutes=3)

    assert (get_status(trader, batch), list_broker_orders()) == (("unknown", "no_response"), [])


def test_order_is_sent_after_an_outage_that_placed_nothing(batch):
    set_failure(Failure.BROKER_OUTAGE)
    reconcile_orders()
    set_failure(Failure.BROKER_OUTAGE, is_enabled=False)

    reconcile_orders()

    assert list_broker_orders() == ONE_BROKER_ORDER


def test_rate_limited_order_waits_for_the_retry_delay(batch):
    set_failure(Failure.BROKER_RATE_LIMIT)
    reconcile_orders()
    set_failure(Failure.BROKER_RATE_LIMIT, is_enabled=False)

    reconcile_orders()
    assert list_broker_orders() == []

    reconcile_orders_after(minutes=2)
    assert list_broker_orders() == ONE_BROKER_ORDER


def test_order_that_waited_too_long_is_not_sent(trader, batch):
    reconcile_orders_after(minutes=6)

    assert (get_status(trader, batch), list_broker_orders()) == (("cancelled", "submission_expired"), [])


def test_refused_token_cancels_the_order_and_asks_for_reauthentication(trader, batch):
    set_failure(Failure.BROKER_REFUSAL)

    reconcile_orders()

    assert get_status(trader, batch) == ("cancelled", "trading_unavailable")
    assert trader.reload_batch(batch)["restriction"] == "connection_needs_reauth"


def test_order_is_not_sent_after_its_connection_is_removed(trader, batch):
    remove_connection(trader.connection)

    submit_batch(batch["id"])

    assert (get_status(trader, batch), list_broker_orders()) == (("cancelled", "connection_removed"), [])


def test_open_order_of_a_removed_connection_becomes_unknown(trader, batch):
    set_failure(Failure.ORDER_NO_FILL)
    reconcile_orders()
    remove_connection(trader.connection)

    reconcile_orders()

    assert get_status(trader, batch) == ("unknown", "connection_removed")


def test_rejection_shows_the_broker_reason(trader, batch):
    set_failure(Failure.ORDER_REJECTION)

    reconcile_orders()

    order = trader.get_order(batch)
    assert (order["status"], order["rejection_reason"]) == ("rejected", "Trading in AAA is halted at the moment.")
