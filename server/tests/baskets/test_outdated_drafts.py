import pytest

from dev.failures import Failure, set_failure
from plainstake.baskets.tasks import settle_baskets
from plainstake.orders.tasks import reconcile_orders
from tests.responses import get_error

REVIEW_OUTDATED = (409, "review_outdated")


@pytest.fixture
def basket_path(trader):
    return trader.create_basket()


def test_rebalance_drafted_before_an_investment_is_refused(trader, basket_path):
    rebalance = trader.create_resource(f"{basket_path}/rebalance")
    trader.execute_batch(trader.create_resource(f"{basket_path}/investment", {"amount": "1000"}))

    assert get_error(trader.confirm_batch(rebalance)) == REVIEW_OUTDATED
    assert {order["status_reason"] for order in trader.reload_batch(rebalance)["orders"]} == {"superseded"}


def test_rebalance_that_counted_a_since_cancelled_order_is_refused(trader, basket_path):
    set_failure(Failure.ORDER_NO_FILL, True)
    investment = trader.create_resource(f"{basket_path}/investment", {"amount": "200"})
    trader.execute_batch(investment)
    rebalance = trader.create_resource(f"{basket_path}/rebalance")

    trader.cancel_order(investment)

    assert get_error(trader.confirm_batch(rebalance)) == REVIEW_OUTDATED


def test_rebalance_that_counted_a_since_filled_order_is_confirmed(trader, basket_path):
    trader.confirm_batch(trader.create_resource(f"{basket_path}/investment", {"amount": "200"}))
    rebalance = trader.create_resource(f"{basket_path}/rebalance")

    reconcile_orders()

    assert trader.confirm_batch(rebalance).status_code == 200


def test_rebalance_does_not_sell_the_shares_of_another_basket(trader):
    items = [
        {"symbol": "AAA", "target_weight": "0.5", "assigned_quantity": 10},
        {"symbol": "BBB", "target_weight": "0.5"},
    ]
    trader.create_basket(items=items, include_owned_shares=False)
    newer_path = trader.create_basket(items=items, include_owned_shares=False)
    rebalance = trader.create_resource(f"{newer_path}/rebalance")

    trader.execute_batch(trader.draft_order("sell", "AAA", quantity=10))

    assert get_error(trader.confirm_batch(rebalance)) == REVIEW_OUTDATED


def test_second_step_drafted_before_an_investment_is_refused(create_trading_client):
    trader = create_trading_client(cash=400)
    basket_path = trader.create_basket()
    trader.execute_batch(trader.create_resource(f"{basket_path}/rebalance"))
    settle_baskets()
    (second_step,) = trader.get_json("/order-batches", stage="draft")["results"]

    trader.execute_batch(trader.create_resource(f"{basket_path}/investment", {"amount": "300"}))

    assert get_error(trader.confirm_batch(second_step)) == REVIEW_OUTDATED


def test_order_outside_the_basket_keeps_the_rebalance_valid(trader, basket_path):
    rebalance = trader.create_resource(f"{basket_path}/rebalance")

    trader.execute_batch(trader.draft_order("buy", "AAA", quantity=1))

    assert trader.confirm_batch(rebalance).status_code == 200
