"""The portfolio has 35 shares of AAA at 100, bought for 2,000, and 3,200 in cash."""

from decimal import Decimal

import pytest

from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, get_step
from tests.orders.trading_client import TradingClient


@pytest.fixture
def confirm_order(link_accounts, api_client, user):
    """The order stays open, because no task submits it."""
    link_accounts(DEFAULT_ACCOUNT, mode="trading")
    client = TradingClient(api_client, user.connections.get(), None)
    return lambda side, quantity: client.confirm_new_order(side, "AAA", quantity=str(quantity))


def test_purchase_cannot_use_the_cash_of_an_open_order(confirm_order, analyze):
    confirm_order("buy", 30)

    result = analyze("trade_request", "buy 5", "BBB", side="buy", quantity=Decimal(5))

    assert result.sentences[0] == "Your cash doesn’t cover $500 of Bravo: you have $200 after your open orders."


def test_open_sale_reduces_the_quantity_of_each_option(confirm_order, analyze):
    confirm_order("sell", 7)

    options = analyze("holding_options", "", "AAA").options

    assert [(option.action, option.quantity) for option in options] == [("keep", 28), ("trim", 8), ("exit", 28)]


def test_open_sale_leaves_the_average_cost_of_the_rest_unchanged(confirm_order, analyze):
    confirm_order("sell", 7)

    assert analyze("holding_options", "", "AAA").options[-1].realized_gain == 1200


def test_first_sentence_gives_the_weight_after_the_open_sale(confirm_order, analyze):
    confirm_order("sell", 7)

    assert analyze("holding_options", "", "AAA").sentences[0] == (
        "Alpha will be 28% of your portfolio once the sale of 7 shares that you already ordered goes through."
    )


def test_open_sale_is_in_the_reasoning(confirm_order, analyze):
    confirm_order("sell", 7)

    assert get_step(analyze("holding_options", "", "AAA"), "Counted your open orders") == (
        "You’re already selling 7 shares in Individual.\nThat leaves 28 shares of Alpha."
    )


def test_open_sale_of_every_share_leaves_no_options(confirm_order, analyze):
    confirm_order("sell", 35)

    result = analyze("holding_options", "", "AAA")

    assert result.sentences == [
        "You’re already selling all of your Alpha, so there are no shares left to keep or trim."
    ]
    assert result.options == []


def test_open_sale_of_another_symbol_changes_nothing(confirm_order, analyze):
    confirm_order("sell", 7)

    assert analyze("holding_options", "", "BBB").options[0].title == "Keep all 10 shares"


def test_request_to_sell_everything_covers_only_the_rest(confirm_order, analyze):
    confirm_order("sell", 7)

    assert [action.quantity for action in analyze("trade_request", "sell all", "AAA").actions] == [28]


def test_request_for_shares_that_are_being_sold_is_refused(confirm_order, analyze):
    confirm_order("sell", 7)

    result = analyze("trade_request", "sell 30", "AAA", quantity=Decimal(30))

    assert result.sentences[0] == "You’re already selling 7 shares of Alpha, which leaves 28 shares to sell."
