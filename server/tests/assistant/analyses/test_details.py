"""The first sentence gives the detail that the question asks for."""

from datetime import UTC, date, datetime

import pytest

from plainstake.assistant.analyses.analyst_firms import find_analyst_firm
from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding, build_scenario


def build_day(label, day):
    return RequestedPeriod(f"{day}/{day}", label, day, day)


@pytest.mark.parametrize(
    ("intent", "text", "symbols", "expected_start"),
    [
        ("holding_position", "when do I break even", ["BBB"], "Bravo would have to rise 50%, to your average cost"),
        ("dividends", "which of my holdings pay me the most", [], "Charlie pays the most"),
        ("dividends", "what do my dividends come to per month", [], "Your holdings pay about $0.50 a month"),
        ("dividends", "what's my yield", [], "The yield of your portfolio"),
        ("portfolio_summary", "what's my portfolio's p/e", [], "I only have the P/E ratio of single companies"),
        ("basket_status", "should I rebalance", [], "Your portfolio is concentrated"),
        ("analyst_view", "Goldman's call on $AAA", ["AAA"], "I only have the analysts’ combined view"),
    ],
)
def test_first_sentence_gives_the_detail(portfolio, analyze, intent, text, symbols, expected_start):
    assert analyze(intent, text, *symbols).sentences[0].startswith(expected_start)


def test_past_price_is_the_close_of_that_day(portfolio, analyze):
    result = analyze("ticker_research", "what was the price", "AAA", period=build_day("on March 1", date(2026, 3, 1)))

    assert result.sentences[0] == "Alpha closed at $96 on February 27."


def test_past_value_is_the_value_at_the_start_of_the_period(portfolio, analyze):
    result = analyze("performance", "what was it worth a month ago", period=RequestedPeriod("1M"))

    assert result.sentences[0].startswith("Your portfolio was worth $9,880 at the close on February 3")


def test_past_day_without_trading_is_answered_for_the_last_session(portfolio, analyze, clock):
    clock.move_to(datetime(2026, 3, 5, 19, tzinfo=UTC))

    result = analyze("daily_movers", "why", "AAA", period=build_day("yesterday", date(2026, 3, 4)))

    assert result.sentences[0].startswith("Alpha rose 4.17% on Tuesday")


def test_losing_holdings_are_named(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 1, 200), build_holding("BBB", 1, 150)]))

    result = analyze("performance", "which of my stocks are losing money")

    assert result.sentences[0] == "Alpha and Bravo are worth less than you paid."


def test_bond_funds_are_found_by_name(load_scenario, link_broker, user, analyze):
    scenario = build_scenario([build_account([build_holding("GGG", 25)], cash_balance=7500)])
    bond_fund = scenario["instruments"][2] | {"symbol": "GGG", "name": "Total Bond Fund", "asset_type": "etf"}
    load_scenario(scenario | {"instruments": [bond_fund]})
    link_broker(user)

    result = analyze("concentration", "how much is in bonds")

    assert result.sentences[0] == "You have $2,500, or 25% of your portfolio, in bond funds: GGG."


def test_broker_without_history_is_not_reported_as_having_no_trades(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activity_start_date": None})

    assert analyze("activity_history", "my last purchase").sentences == [
        "I can’t show purchases, because your broker doesn’t share its transaction history."
    ]


@pytest.mark.parametrize("text", ["Goldman's price target", "JPMorgan's target and $AAA's", "does Goldman own $AAA"])
def test_bank_named_as_a_stock_is_no_analyst(market, text):
    assert find_analyst_firm(text) is None
