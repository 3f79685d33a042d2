from datetime import UTC, datetime

import pytest
import time_machine

from dev.market_controls import update_market
from plainstake.baskets.tasks import run_recurring_plans
from plainstake.brokers.services import mark_needs_reauth
from plainstake.orders.tasks import reconcile_orders
from tests.orders.trading_client import describe_trades, extend_scenario, list_broker_orders
from tests.responses import get_error

TUESDAY = 2


@pytest.fixture(autouse=True)
def freeze_on_current_day():
    with time_machine.travel(datetime(2026, 3, 3, 15, tzinfo=UTC)):
        yield


@pytest.fixture
def basket_path(trader):
    return trader.create_basket()


@pytest.fixture
def run_plans_on(trader, load_scenario):
    def _run_plans_on(trading_day):
        trader.scenario = extend_scenario(trader.scenario, trading_day)
        load_scenario(trader.scenario)
        run_recurring_plans()

    return _run_plans_on


def save_plan(trader, basket_path, **fields):
    body = {"account_id": trader.account.id, "amount": "200", "frequency": "weekly", "day": TUESDAY, **fields}
    return trader.api.put(f"{basket_path}/plan", body)


def list_drafts(trader):
    return trader.get_json("/order-batches", stage="draft")["results"]


def test_preview_names_the_next_run_and_the_smallest_amount(trader, basket_path):
    preview = trader.get_json(f"{basket_path}/plan/preview", account_id=trader.account.id, frequency="monthly", day=1)

    assert (preview["next_run_date"], preview["minimum_amount"]) == ("2026-04-01", "100")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amount": "0.99"}, "min_value"),
        ({"day": 8}, "invalid_day"),
        ({"frequency": "monthly", "day": 32}, "invalid_day"),
    ],
)
def test_invalid_plan_is_refused(trader, basket_path, fields, expected_code):
    assert get_error(save_plan(trader, basket_path, **fields)) == (400, expected_code)


def test_plan_needs_a_trading_connection(create_trading_client):
    trader = create_trading_client(mode="read_only")

    assert get_error(save_plan(trader, trader.create_basket())) == (403, "connection_read_only")


def test_plan_gives_its_account_to_a_basket_without_one(trader):
    response = save_plan(trader, trader.create_basket(account_id=None))

    assert response.json()["account"]["id"] == str(trader.account.id)


def test_run_drafts_buys_and_links_to_their_review(trader, basket_path, list_queued_notifications):
    save_plan(trader, basket_path)

    run_recurring_plans()
    reconcile_orders()

    (batch,) = list_drafts(trader)
    assert (describe_trades(batch["orders"]), list_broker_orders()) == (["buy 2 BBB"], [])
    assert [item.link for item in list_queued_notifications()] == [f"plainstake://orders/review/{batch['id']}"]


def test_concurrent_jobs_make_one_run(run_in_parallel, trader, basket_path):
    save_plan(trader, basket_path)

    run_in_parallel(*[run_recurring_plans] * 4)

    assert len(trader.get_json(basket_path)["plan"]["recent_runs"]) == len(list_drafts(trader)) == 1


def test_plan_set_up_again_does_not_repeat_the_day(trader, basket_path):
    save_plan(trader, basket_path)
    run_recurring_plans()
    trader.api.delete(f"{basket_path}/plan")

    assert save_plan(trader, basket_path).json()["plan"]["next_run_date"] == "2026-03-10"


def test_new_run_cancels_the_unconfirmed_drafts(trader, basket_path, run_plans_on):
    save_plan(trader, basket_path)
    run_recurring_plans()
    (first_batch,) = list_drafts(trader)

    run_plans_on("2026-03-10")

    assert (len(list_drafts(trader)), trader.get_order(first_batch)["status_reason"]) == (1, "superseded")


def test_run_due_on_a_closed_day_happens_on_the_next_trading_day(trader, basket_path, run_plans_on):
    save_plan(trader, basket_path, frequency="monthly", day=7)
    run_plans_on("2026-03-06")
    assert list_drafts(trader) == []

    run_plans_on("2026-03-09")

    assert (len(list_drafts(trader)), trader.get_json(basket_path)["plan"]["next_run_date"]) == (1, "2026-04-07")


def test_run_waits_for_the_market_to_open(trader, basket_path):
    save_plan(trader, basket_path)
    update_market(is_open=False)

    run_recurring_plans()

    assert list_drafts(trader) == []


def test_day_31_returns_after_a_shorter_month(trader, basket_path, run_plans_on):
    save_plan(trader, basket_path, frequency="monthly", day=31)
    run_plans_on("2026-03-31")
    assert trader.get_json(basket_path)["plan"]["next_run_date"] == "2026-04-30"

    run_plans_on("2026-06-30")

    assert trader.get_json(basket_path)["plan"]["next_run_date"] == "2026-07-31"


def test_missed_due_dates_make_one_run(trader, basket_path, run_plans_on):
    save_plan(trader, basket_path)

    run_plans_on("2026-03-25")
    run_recurring_plans()

    assert len(trader.get_json(basket_path)["plan"]["recent_runs"]) == 1


@pytest.mark.parametrize(("amount", "expected_reason"), [("2001", "insufficient_cash"), ("99", "amount_too_small")])
def test_run_that_cannot_buy_is_skipped_and_notified(
    trader, basket_path, list_queued_notifications, amount, expected_reason
):
    save_plan(trader, basket_path, amount=amount)

    run_recurring_plans()
    run_recurring_plans()

    assert [run["skip_reason"] for run in trader.get_json(basket_path)["plan"]["recent_runs"]] == [expected_reason]
    assert [item.title for item in list_queued_notifications()] == ["We skipped your weekly investment in Mix"]


def test_run_is_skipped_while_the_connection_needs_reauthentication(trader, basket_path):
    save_plan(trader, basket_path)
    mark_needs_reauth(trader.connection)

    run_recurring_plans()

    assert trader.get_json(basket_path)["plan"]["recent_runs"][0]["skip_reason"] == "connection_needs_reauth"


def test_paused_plan_does_not_run(trader, basket_path):
    save_plan(trader, basket_path)
    trader.api.put(f"{basket_path}/plan/status", {"status": "paused"})

    run_recurring_plans()

    assert (list_drafts(trader), trader.get_json(basket_path)["plan"]["next_run_date"]) == ([], None)


def test_resumed_plan_skips_the_dates_that_it_missed(trader, basket_path, create_api_client, user):
    save_plan(trader, basket_path)
    trader.api.put(f"{basket_path}/plan/status", {"status": "paused"})

    with time_machine.travel(datetime(2026, 3, 18, 15, tzinfo=UTC)):
        response = create_api_client(user).put(f"{basket_path}/plan/status", {"status": "active"})

    assert response.json()["plan"]["next_run_date"] == "2026-03-24"


def test_deleting_the_plan_cancels_its_drafts(trader, basket_path):
    save_plan(trader, basket_path)
    run_recurring_plans()

    trader.api.delete(f"{basket_path}/plan")

    assert list_drafts(trader) == []


def test_new_amount_keeps_a_run_that_waits_for_the_market_to_open(trader, basket_path):
    save_plan(trader, basket_path, frequency="monthly", day=7)

    with time_machine.travel(datetime(2026, 3, 8, 15, tzinfo=UTC)):
        save_plan(trader, basket_path, frequency="monthly", day=7, amount="300")

    assert trader.get_json(basket_path)["plan"]["next_run_date"] == "2026-03-09"
