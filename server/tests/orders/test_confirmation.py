from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.market_controls import update_market
from plainstake.brokers.models import BrokerConnection
from plainstake.brokers.services import mark_needs_reauth, remove_connection
from plainstake.market_data.models import LatestQuote
from plainstake.orders.tasks import reconcile_orders, sync_before_confirmation
from tests.orders.trading_client import describe_trades, list_broker_orders
from tests.responses import get_error

REVIEW_OUTDATED = (409, "review_outdated")


@pytest.fixture
def queue_sync():
    """Replaces eager execution of the task, so that the sync stays queued."""
    with patch.object(sync_before_confirmation, "delay") as delay:
        yield delay


def expire_last_sync():
    BrokerConnection.objects.update(last_sync_at=timezone.now() - timedelta(minutes=6))


def test_confirmation_submits_fills_and_updates_holdings(transactional_db, trader):
    batch = trader.confirm_new_order(quantity="5")

    statuses = [event["status"] for event in trader.get_order(batch)["events"]]
    assert statuses == ["draft", "confirmed", "submitted", "filled"]
    assert trader.get_json("/portfolio/holdings/AAA")["position"]["quantity"] == "25"


def test_repeated_confirmation_makes_one_order(trader):
    batch = trader.confirm_new_order(quantity="5")
    reconcile_orders()

    response = trader.confirm_batch(batch)
    reconcile_orders()

    assert (response.status_code, list_broker_orders()) == (200, [("buy", "AAA", 5)])


def test_concurrent_confirmations_make_one_order(run_in_parallel, trader):
    batch = trader.draft_order(quantity="5")

    responses = run_in_parallel(*[lambda: trader.confirm_batch(batch)] * 6)

    assert {response.status_code for response in responses} == {200}
    assert list_broker_orders() == [("buy", "AAA", 5)]


def test_concurrent_batches_cannot_together_exceed_the_cash(run_in_parallel, trader):
    first_batch, second_batch = trader.draft_order(quantity="15"), trader.draft_order(symbol="BBB", quantity="15")

    responses = run_in_parallel(lambda: trader.confirm_batch(first_batch), lambda: trader.confirm_batch(second_batch))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_broker_orders()) == 1


def test_batch_without_enough_cash_is_replaced_by_what_the_cash_covers(trader):
    batch = trader.draft_order(symbol="BBB", quantity="15")
    trader.confirm_new_order(quantity="15")

    assert get_error(trader.confirm_batch(batch)) == REVIEW_OUTDATED

    batch = trader.reload_batch(batch)
    assert describe_trades(batch["orders"]) == ["buy 5 BBB"]
    assert batch["replaced_orders"][0]["status_reason"] == "insufficient_cash"


def test_withdrawal_at_the_broker_since_the_last_sync_is_noticed(trader, load_scenario):
    batch = trader.draft_order(quantity="15")
    trader.scenario["accounts"][0]["cash_balance"] = 300
    load_scenario(trader.scenario)
    expire_last_sync()

    assert get_error(trader.confirm_batch(batch)) == REVIEW_OUTDATED


@pytest.mark.parametrize("failure", [Failure.BROKER_OUTAGE, Failure.BROKER_RATE_LIMIT])
def test_failed_sync_refuses_the_confirmation_and_keeps_the_draft(trader, failure):
    batch = trader.draft_order(quantity="5")
    expire_last_sync()
    set_failure(failure)

    assert get_error(trader.confirm_batch(batch)) == (409, "sync_failed")
    assert trader.get_order(batch)["status"] == "draft"


def test_confirmation_does_not_wait_for_a_queued_sync(trader, queue_sync):
    batch = trader.draft_order(quantity="5")
    expire_last_sync()

    assert get_error(trader.confirm_batch(batch)) == (409, "sync_in_progress")


def test_connection_that_never_synced_is_synced_before_the_confirmation(trader, queue_sync):
    batch = trader.draft_order(quantity="5")
    BrokerConnection.objects.update(last_sync_at=None)

    assert get_error(trader.confirm_batch(batch)) == (409, "sync_in_progress")


def test_repeated_confirmation_queues_one_sync(trader, queue_sync):
    batch = trader.draft_order(quantity="5")
    expire_last_sync()

    trader.confirm_batch(batch)
    trader.confirm_batch(batch)

    queue_sync.assert_called_once_with(str(trader.account.id))


def test_confirmation_succeeds_once_the_queued_sync_has_run(trader, queue_sync):
    batch = trader.draft_order(quantity="5")
    expire_last_sync()
    trader.confirm_batch(batch)

    sync_before_confirmation(str(trader.account.id))

    assert trader.confirm_batch(batch).status_code == 200


def test_confirmed_order_needs_no_sync_when_repeated(trader):
    batch = trader.confirm_new_order(quantity="5")
    expire_last_sync()
    set_failure(Failure.BROKER_OUTAGE)

    assert trader.confirm_batch(batch).status_code == 200


def test_two_sells_cannot_together_exceed_the_position(trader):
    batch = trader.draft_order("sell", quantity="20")
    trader.confirm_new_order("sell", quantity="20")

    assert get_error(trader.confirm_batch(batch)) == REVIEW_OUTDATED

    order = trader.get_order(batch)
    assert (order["status"], order["status_reason"]) == ("cancelled", "insufficient_shares")


@pytest.mark.parametrize(("price", "expected_status"), [("102", 200), ("98", 200), ("102.01", 409), ("97.99", 409)])
def test_price_may_move_by_two_percent(trader, price, expected_status):
    batch = trader.draft_order(quantity="5")
    update_market(prices={"AAA": price})

    assert trader.confirm_batch(batch).status_code == expected_status


def test_small_price_rise_beyond_the_cash_is_not_confirmed(trader):
    batch = trader.draft_order(quantity="20")
    update_market(prices={"AAA": "101"})

    assert get_error(trader.confirm_batch(batch)) == REVIEW_OUTDATED


def test_outdated_review_stays_outdated_when_repeated(trader):
    batch = trader.draft_order(quantity="5")
    update_market(prices={"AAA": "110"})

    errors = [get_error(trader.confirm_batch(batch)), get_error(trader.confirm_batch(batch))]
    reconcile_orders()

    assert (errors, list_broker_orders()) == ([REVIEW_OUTDATED, REVIEW_OUTDATED], [])


def test_replacement_at_the_new_price_can_be_confirmed(trader):
    batch = trader.draft_order(quantity="5")
    update_market(prices={"AAA": "110"})
    trader.confirm_batch(batch)

    trader.execute_batch(trader.reload_batch(batch))

    assert (trader.get_order(batch)["estimated_price"], list_broker_orders()) == ("110", [("buy", "AAA", 5)])


def test_replacement_stays_within_the_chosen_amount(trader):
    batch = trader.draft_order(amount="500")
    update_market(prices={"AAA": "110"})

    trader.confirm_batch(batch)

    assert describe_trades(trader.reload_batch(batch)["orders"]) == ["buy 4 AAA"]


def test_old_quote_cannot_confirm_while_the_market_is_open(trader):
    batch = trader.draft_order(quantity="5")
    set_failure(Failure.MARKET_DATA_OUTAGE)
    LatestQuote.objects.update(quoted_at=timezone.now() - timedelta(minutes=31))

    assert get_error(trader.confirm_batch(batch)) == (409, "price_unavailable")
    assert trader.get_order(batch)["status"] == "draft"


def test_connection_that_needs_reauthentication_keeps_the_draft(trader):
    batch = trader.draft_order(quantity="5")
    mark_needs_reauth(trader.connection)

    assert get_error(trader.confirm_batch(batch)) == (403, "connection_needs_reauth")
    assert trader.get_order(batch)["status"] == "draft"


def test_draft_of_a_removed_connection_cannot_be_confirmed(trader):
    batch = trader.draft_order(quantity="5")
    remove_connection(trader.connection)

    assert get_error(trader.confirm_batch(batch)) == (403, "connection_removed")


def test_discarded_draft_cannot_be_confirmed(trader):
    batch = trader.draft_order(quantity="5")
    trader.api.post(f"/order-batches/{batch['id']}/discard")

    assert get_error(trader.confirm_batch(batch)) == REVIEW_OUTDATED


def test_confirmation_must_name_every_draft_of_the_batch(trader):
    batch = trader.create_resource(f"{trader.create_basket()}/rebalance")

    assert get_error(trader.confirm_batch({"orders": batch["orders"][:2]})) == REVIEW_OUTDATED


def test_confirmation_cannot_span_batches(trader):
    orders = trader.draft_order(quantity="1")["orders"] + trader.draft_order(quantity="2")["orders"]

    assert get_error(trader.confirm_batch({"orders": orders})) == (400, "multiple_batches")
