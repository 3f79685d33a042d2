from decimal import Decimal

import pytest

from plainstake.orders.models import Order
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT


@pytest.fixture
def trading_portfolio(link_accounts):
    link_accounts(DEFAULT_ACCOUNT, mode="trading")


def list_actions(result):
    return [(action.kind, action.side, action.quantity) for action in result.actions]


def test_request_creates_no_order(trading_portfolio, analyze):
    analyze("trade_request", "sell 10", "AAA", quantity=Decimal(10))

    assert not Order.objects.exists()


@pytest.mark.parametrize(
    ("text", "size", "expected_side", "expected_quantity"),
    [
        ("sell 10", {"quantity": Decimal(10)}, "sell", 10),
        ("buy $550 of", {"amount": Decimal(550)}, "buy", 5),
        ("sell half of", {"fraction": Decimal("0.5")}, "sell", 17),
        ("put all my cash in", {"fraction": Decimal(1)}, "buy", 32),
        ("close my position in", {}, "sell", 35),
        ("buy", {}, "buy", None),
        ("trade", {}, None, None),
    ],
)
def test_order_form_is_filled_from_the_request(
    trading_portfolio, analyze, text, size, expected_side, expected_quantity
):
    result = analyze("trade_request", text, "AAA", **size)

    assert list_actions(result) == [("prepare_order", expected_side, expected_quantity)]


def test_sale_of_more_than_the_position_offers_no_order(trading_portfolio, analyze):
    result = analyze("trade_request", "sell 50", "AAA", quantity=Decimal(50))

    assert result.sentences[0] == "That’s more Alpha than you have: you own 35 shares, worth $3,500."
    assert result.actions == []


def test_limit_order_is_not_prepared_as_a_market_order(trading_portfolio, analyze):
    result = analyze("trade_request", "sell 10 limit 120", "AAA", quantity=Decimal(10))

    assert [action.kind for action in result.actions] == ["open_alert_form"]


def test_read_only_connection_offers_to_turn_on_trading(portfolio, analyze):
    result = analyze("trade_request", "sell 10", "AAA", quantity=Decimal(10))

    assert [action.kind for action in result.actions] == ["enable_trading"]


def test_broker_without_trading_offers_nothing(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"broker_id": "birchwood"})

    result = analyze("trade_request", "sell 10", "AAA", quantity=Decimal(10))

    assert result.sentences[-1].endswith("doesn’t take orders from Plainstake, so you’d place it with them.")
    assert result.actions == []


def test_long_answer_still_says_why_no_order_is_offered(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT, DEFAULT_ACCOUNT | {"name": "Roth IRA"})

    result = analyze("trade_request", "sell $1,050 of", "AAA", amount=Decimal(1050))

    assert "connection is read-only" in result.sentences[-1]


def test_uncovered_purchase_also_says_that_the_connection_cannot_trade(portfolio, analyze):
    result = analyze("trade_request", "buy", "AAA", side="buy", quantity=Decimal(500))

    assert "connection is read-only" in result.sentences[-1]
