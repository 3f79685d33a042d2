import pytest

from dev.market_controls import update_market
from plainstake.orders.tasks import reconcile_orders
from tests.orders.trading_client import build_scenario, describe_trades, list_broker_orders
from tests.responses import get_error
from tests.users.factories import UserFactory


def test_draft_is_never_sent_to_the_broker(trader):
    batch = trader.draft_order(quantity="5")

    reconcile_orders()

    assert (trader.get_order(batch)["status"], list_broker_orders()) == ("draft", [])


def test_read_only_connection_refuses_orders(create_trading_client):
    response = create_trading_client(mode="read_only").post_order(quantity="5")

    assert get_error(response) == (403, "connection_read_only")


def test_review_shows_cost_and_cash(trader):
    totals = trader.draft_order(quantity="5")["draft_totals"]

    assert (totals["available_cash"], totals["estimated_cost"], totals["cash_afterwards"]) == ("2000", "500", "1500")


def test_review_shows_the_amount_that_was_chosen(trader):
    assert trader.draft_order(amount="250")["draft_totals"]["budget"] == "250"


def test_sell_shows_its_estimated_realized_gain(trader):
    assert trader.get_order(trader.draft_order("sell", quantity="5"))["estimated_realized_gain"] == "200"


def test_sell_without_cost_basis_has_no_estimated_gain(create_trading_client):
    scenario = build_scenario(cash=0, holdings={"AAA": 10})
    del scenario["accounts"][0]["holdings"][0]["cost_basis"]
    trader = create_trading_client(scenario=scenario)

    assert trader.get_order(trader.draft_order("sell", quantity="5"))["estimated_realized_gain"] is None


def test_review_says_that_the_market_is_closed(trader):
    update_market(is_open=False)

    assert trader.draft_order(quantity="1")["is_market_open"] is False


def test_review_is_in_the_account_currency(create_trading_client):
    scenario = build_scenario(cash=1000, holdings={})
    scenario["accounts"][0]["currency"] = "EUR"

    batch = create_trading_client(scenario=scenario).draft_order(quantity="2")

    assert (batch["currency"], batch["orders"][0]["estimated_value"]) == ("EUR", "160")


@pytest.mark.parametrize(("broker_id", "expected_trade"), [("alder", "buy 2 AAA"), ("cedar", "buy 2.5 AAA")])
def test_amount_is_rounded_down_to_tradable_shares(create_trading_client, broker_id, expected_trade):
    batch = create_trading_client(broker_id=broker_id).draft_order(amount="250")

    assert describe_trades(batch["orders"]) == [expected_trade]


def test_symbol_is_normalized(trader):
    assert describe_trades(trader.draft_order(symbol=" $aaa ", quantity="1")["orders"]) == ["buy 1 AAA"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"quantity": "21"}, "insufficient_cash"),
        ({"side": "sell", "quantity": "21"}, "insufficient_shares"),
        ({"quantity": "1.5"}, "whole_shares_required"),
        ({"amount": "99"}, "amount_too_small"),
        ({"quantity": "0"}, "min_value"),
        ({"quantity": "-1"}, "min_value"),
        ({"quantity": "NaN"}, "invalid"),
        ({"symbol": "ZZZ", "quantity": "1"}, "unknown_symbol"),
        ({}, "quantity_or_amount_required"),
        ({"quantity": "1", "amount": "100"}, "quantity_or_amount_required"),
    ],
)
def test_invalid_order_is_refused(trader, fields, expected_code):
    assert get_error(trader.post_order(**fields)) == (400, expected_code)


def test_negative_cash_is_no_available_cash(create_trading_client):
    assert create_trading_client(cash=-500).get_limits() == ("0", "20")


def test_drafts_and_placed_orders_are_listed_apart(trader):
    draft = trader.draft_order(quantity="1")
    placed_batch = trader.confirm_new_order(quantity="2")
    trader.api.post(f"/order-batches/{trader.draft_order(quantity='3')['id']}/discard")

    def list_batch_ids(stage):
        return [batch["id"] for batch in trader.get_json("/order-batches", stage=stage)["results"]]

    assert (list_batch_ids("draft"), list_batch_ids("placed")) == ([draft["id"]], [placed_batch["id"]])


def test_order_history_takes_a_constant_number_of_queries(trader, django_assert_num_queries):
    for _ in range(5):
        trader.confirm_new_order(quantity="1")

    with django_assert_num_queries(4):
        trader.get_json("/order-batches", stage="placed")


def test_another_user_cannot_reach_an_order(trader, create_api_client):
    batch = trader.draft_order(quantity="1")
    trader.api = create_api_client(UserFactory())

    responses = [
        trader.post_order(quantity="1"),
        trader.confirm_batch(batch),
        trader.cancel_order(batch),
        trader.api.get(f"/orders/{batch['orders'][0]['id']}"),
        trader.api.get(f"/order-batches/{batch['id']}"),
        trader.api.post(f"/order-batches/{batch['id']}/discard"),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(("broker_id", "expected_quantity"), [("alder", "10"), ("cedar", "10.123456")])
def test_sellable_quantity_is_one_that_the_broker_accepts(create_trading_client, broker_id, expected_quantity):
    trader = create_trading_client(broker_id=broker_id, holdings={"AAA": 10.12345678})

    assert trader.get_limits("AAA")[1] == expected_quantity
