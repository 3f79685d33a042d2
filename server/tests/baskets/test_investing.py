import pytest

from tests.orders.trading_client import describe_trades
from tests.responses import get_error


def test_amount_goes_to_the_most_underweight_items(trader):
    batch = trader.create_resource(f"{trader.create_basket()}/investment", {"amount": "400"})

    assert describe_trades(batch["orders"]) == ["buy 3 BBB", "buy 1 CCC"]


def test_preview_names_the_minimum_and_what_stays_in_cash(trader):
    proposal = trader.get_json(f"{trader.create_basket()}/investment", amount="250")

    assert (proposal["minimum_amount"], proposal["uninvested_amount"]) == ("100", "50")


@pytest.mark.parametrize(
    ("amount", "expected_code"), [("2000.01", "insufficient_cash"), ("99", "amount_too_small"), ("0.99", "min_value")]
)
def test_invalid_amount_is_refused(trader, amount, expected_code):
    response = trader.api.post(f"{trader.create_basket()}/investment", {"amount": amount})

    assert get_error(response) == (400, expected_code)


def test_basket_lists_its_unconfirmed_investment(trader):
    path = trader.create_basket()

    batch = trader.create_resource(f"{path}/investment", {"amount": "400"})

    assert trader.get_json(path)["pending_batches"] == [{"id": batch["id"], "kind": "investment", "is_draft": True}]
