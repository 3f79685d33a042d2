import pytest

from dev.market_controls import update_market
from plainstake.baskets.selectors import get_connection_usage
from plainstake.brokers.services import remove_connection
from tests.orders.trading_client import list_broker_orders
from tests.responses import get_error
from tests.users.factories import UserFactory


def build_items(*pairs):
    return [{"symbol": symbol, "target_weight": weight} for symbol, weight in pairs]


@pytest.mark.parametrize(
    ("items", "expected_code"),
    [
        (build_items(("AAA", "0.45"), ("BBB", "0.45")), "invalid_weight_sum"),
        (build_items(("AAA", "0.5"), ("BBB", "0.4998")), "invalid_weight_sum"),
        (build_items(("AAA", "0.6"), ("BBB", "0.4")), "weight_too_high"),
        (build_items(("AAA", "0.5"), ("BBB", "0.496"), ("CCC", "0.004")), "weight_too_low"),
        (build_items(("AAA", "1")), "too_few_items"),
        (build_items(*[(f"S{index}", "0.03") for index in range(31)]), "too_many_items"),
        (build_items(("AAA", "0.5"), ("aaa", "0.5")), "duplicate_symbol"),
        (build_items(("AAA", "0.5"), ("ZZZ", "0.5")), "unknown_symbol"),
    ],
)
def test_each_rule_has_its_own_error_code(trader, items, expected_code):
    response = trader.api.post("/baskets", trader.build_basket_body(items=items))

    assert get_error(response) == (400, expected_code)


def test_weight_sum_may_differ_from_one_by_the_tolerance(trader):
    path = trader.create_basket({"AAA": "0.3333", "BBB": "0.3333", "CCC": "0.3333"})

    assert len(trader.get_json(path)["items"]) == 3


def test_detail_compares_actual_with_target_weights(trader):
    basket = trader.get_json(trader.create_basket())

    assert (basket["value"], basket["is_off_target"]) == ("3000", True)
    assert (basket["items"][2]["target_weight"], basket["items"][2]["actual_weight"]) == ("0.3", "0.2")


def test_value_is_in_the_display_currency(trader):
    trader.create_basket()
    trader.api.patch("/me", {"display_currency": "EUR"})

    (basket,) = trader.get_json("/baskets")["results"]

    assert (basket["currency"], basket["value"]) == ("EUR", "2400")


def test_basket_needs_no_account(trader):
    path = trader.create_basket(account_id=None)

    assert trader.get_json(path)["has_holdings"] is False
    assert get_error(trader.api.get(f"{path}/rebalance")) == (409, "basket_has_no_account")


def test_new_weights_cancel_the_drafts(trader):
    path = trader.create_basket()
    batch = trader.create_resource(f"{path}/rebalance")

    trader.api.put(path, trader.build_basket_body({"AAA": "0.5", "BBB": "0.5"}))

    assert get_error(trader.confirm_batch(batch)) == (409, "review_outdated")


def test_new_name_keeps_the_drafts(trader):
    path = trader.create_basket()
    batch = trader.create_resource(f"{path}/rebalance")

    trader.api.put(path, trader.build_basket_body(name="Core"))

    assert (trader.get_json(path)["name"], trader.confirm_batch(batch).status_code) == ("Core", 200)


def test_refused_edit_changes_nothing(trader):
    path = trader.create_basket()
    body = trader.build_basket_body(name="Core")
    body["items"][0]["assigned_quantity"] = "21"

    assert get_error(trader.api.put(path, body)) == (400, "too_many_assigned_shares")
    assert trader.get_json(path)["name"] == "Mix"


def test_account_cannot_change_while_orders_are_open(trader):
    update_market(is_open=False)
    path = trader.create_basket()
    trader.execute_batch(trader.create_resource(f"{path}/rebalance"))

    assert get_error(trader.api.put(path, trader.build_basket_body(account_id=None))) == (409, "basket_has_open_orders")


def test_deletion_cancels_the_drafts_and_sells_nothing(trader):
    path = trader.create_basket()
    batch = trader.create_resource(f"{path}/rebalance")

    trader.api.delete(path)

    assert (trader.confirm_batch(batch).status_code, list_broker_orders()) == (409, [])


def test_removing_the_connection_keeps_the_basket_and_ends_its_plan(trader):
    path = trader.create_basket()
    trader.api.put(f"{path}/plan", {"account_id": trader.account.id, "amount": "200", "frequency": "weekly", "day": 1})
    assert get_connection_usage(trader.connection).plan_basket_names == ["Mix"]

    remove_connection(trader.connection)

    basket = trader.get_json(path)
    assert (basket["account"], basket["plan"], basket["value"], len(basket["items"])) == (None, None, "0", 3)


def test_another_user_cannot_reach_a_basket_or_its_account(trader, create_api_client):
    path = trader.create_basket()
    api = create_api_client(UserFactory())

    responses = [
        api.post("/baskets", trader.build_basket_body()),
        api.get("/baskets/assignable-shares", {"account_id": trader.account.id}),
        api.get(path),
        api.put(path, trader.build_basket_body(account_id=None)),
        api.delete(path),
        api.post(f"{path}/rebalance"),
        api.post(f"{path}/investment", {"amount": "100"}),
    ]

    assert {response.status_code for response in responses} == {404}
