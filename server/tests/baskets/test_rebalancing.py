import pytest

from dev.failures import Failure, set_failure
from dev.market_controls import update_market
from plainstake.baskets.tasks import settle_baskets
from plainstake.orders.tasks import reconcile_orders
from tests.orders.trading_client import describe_trades, list_broker_orders
from tests.responses import get_error

FULL_REBALANCE = ["sell 8 AAA", "buy 5 BBB", "buy 3 CCC"]
REMAINING_BUYS = ["buy 3 BBB", "buy 2 CCC"]


@pytest.mark.parametrize(
    ("cash", "broker_id", "expected_trades"),
    [
        (2000, "alder", FULL_REBALANCE),
        (400, "alder", ["sell 8 AAA", "buy 2 BBB", "buy 1 CCC"]),
        (400, "cedar", ["sell 8 AAA", "buy 2.5 BBB", "buy 1.5 CCC"]),
        (0, "alder", ["sell 8 AAA"]),
    ],
)
def test_trades_restore_the_targets_within_the_cash(create_trading_client, cash, broker_id, expected_trades):
    trader = create_trading_client(cash=cash, broker_id=broker_id)

    assert describe_trades(trader.get_json(f"{trader.create_basket()}/rebalance")["trades"]) == expected_trades


def test_read_only_connection_lists_trades_but_drafts_none(create_trading_client):
    trader = create_trading_client(mode="read_only")
    path = f"{trader.create_basket()}/rebalance"

    assert describe_trades(trader.get_json(path)["trades"]) == FULL_REBALANCE
    assert get_error(trader.api.post(path)) == (403, "connection_read_only")


def test_minimum_trade_value_is_one_unit_of_the_display_currency(create_trading_client):
    trader = create_trading_client(broker_id="cedar", holdings={"AAA": 10.022, "BBB": 10})
    path = f"{trader.create_basket({'AAA': '0.5', 'BBB': '0.5'})}/rebalance"
    assert trader.get_json(path)["state"] == "ready"

    trader.api.patch("/me", {"display_currency": "EUR"})

    assert trader.get_json(path)["state"] == "no_trades"


def test_only_the_latest_rebalance_drafts_can_be_confirmed(trader):
    path = f"{trader.create_basket()}/rebalance"
    first_batch, second_batch = trader.create_resource(path), trader.create_resource(path)

    assert [trader.confirm_batch(batch).status_code for batch in (first_batch, second_batch)] == [409, 200]


def test_rebalance_concurrent_with_a_confirmation_trades_once(run_in_parallel, trader):
    path = f"{trader.create_basket()}/rebalance"
    batch = trader.create_resource(path)

    _, response = run_in_parallel(lambda: trader.confirm_batch(batch), lambda: trader.api.post(path))
    if response.status_code == 201:
        trader.confirm_batch(response.json())

    assert len(list_broker_orders()) == len(FULL_REBALANCE)


def test_rebalance_while_its_orders_are_open_proposes_nothing(trader):
    update_market(is_open=False)
    path = f"{trader.create_basket()}/rebalance"
    batch = trader.create_resource(path)
    trader.execute_batch(batch)

    proposal = trader.get_json(path)

    assert (proposal["state"], proposal["trades"], proposal["open_batch_id"]) == ("orders_open", [], batch["id"])
    assert get_error(trader.api.post(path)) == (409, "rebalance_in_progress")


def test_open_orders_count_in_the_weights(trader):
    path = trader.create_basket()

    trader.confirm_batch(trader.create_resource(f"{path}/rebalance"))

    assert [item["actual_weight"] for item in trader.get_json(path)["items"]] == ["0.4", "0.3", "0.3"]


def test_fills_that_are_not_synced_are_not_traded_again(trader):
    path = f"{trader.create_basket()}/rebalance"
    trader.confirm_batch(trader.create_resource(path))

    reconcile_orders()

    assert trader.get_json(path)["state"] == "no_trades"


class TestSecondStep:
    @pytest.fixture
    def trader(self, create_trading_client):
        return create_trading_client(cash=400)

    @pytest.fixture
    def path(self, trader):
        return f"{trader.create_basket()}/rebalance"

    def test_proposal_shows_what_is_left(self, trader, path):
        assert describe_trades(trader.get_json(path)["second_step_trades"]) == REMAINING_BUYS

    def test_rebalance_resumes_the_plan_instead_of_selling_again(self, trader, path):
        trader.execute_batch(trader.create_resource(path))

        proposal = trader.get_json(path)

        assert (proposal["state"], describe_trades(proposal["trades"])) == ("second_step", REMAINING_BUYS)

    def test_nothing_is_drafted_before_the_sells_fill(self, trader, path):
        set_failure(Failure.ORDER_NO_FILL)
        trader.execute_batch(trader.create_resource(path))

        settle_baskets()

        assert trader.get_json("/order-batches", stage="draft")["results"] == []
        assert describe_trades(trader.get_json(path)["second_step_trades"]) == REMAINING_BUYS

    def test_filled_sells_make_one_set_of_drafts_and_one_notification(self, trader, path, list_queued_notifications):
        trader.execute_batch(trader.create_resource(path))

        settle_baskets()
        settle_baskets()

        (batch,) = trader.get_json("/order-batches", stage="draft")["results"]
        assert describe_trades(batch["orders"]) == REMAINING_BUYS
        assert [item.link for item in list_queued_notifications()] == [f"plainstake://orders/review/{batch['id']}"]

    def test_drafts_need_their_own_confirmation(self, trader, path):
        trader.execute_batch(trader.create_resource(path))

        settle_baskets()
        reconcile_orders()

        assert len(list_broker_orders()) == 3

    def test_both_steps_reach_the_targets(self, trader, path):
        trader.execute_batch(trader.create_resource(path))

        trader.execute_batch(trader.create_resource(path))

        assert trader.get_assigned_quantities(path.removesuffix("/rebalance")) == {"AAA": "12", "BBB": "9", "CCC": "9"}
        assert trader.get_json(path)["state"] == "no_trades"

    def test_discarded_drafts_keep_the_plan(self, trader, path):
        trader.execute_batch(trader.create_resource(path))

        trader.api.post(f"/order-batches/{trader.create_resource(path)['id']}/discard")

        assert trader.get_json(path)["state"] == "second_step"

    def test_user_can_discard_the_plan(self, trader, path):
        trader.execute_batch(trader.create_resource(path))

        trader.api.delete(path)

        assert trader.get_json(path)["state"] == "ready"

    def test_rejected_sells_end_the_plan(self, trader, path):
        set_failure(Failure.ORDER_REJECTION)
        trader.execute_batch(trader.create_resource(path))

        settle_baskets()

        assert describe_trades(trader.get_json(path)["trades"])[0] == "sell 8 AAA"
