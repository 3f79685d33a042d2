from decimal import Decimal

import pytest

from plainstake.assistant.analyses.results import Figure
from tests.assistant.analyses.scenarios import (
    DEFAULT_ACCOUNT,
    build_account,
    build_holding,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("how is my portfolio", "Your portfolio is worth $10,000, up $120 (1.21%) today."),
        ("how much cash do I have", "You have $3,200 in cash, 32% of your portfolio."),
        ("what do I own", "You have 4 holdings, worth $6,800: Alpha, FFF, Bravo and Charlie."),
        ("am I in the green", "Your holdings are up $1,200 (21.4%) on the $5,600 you paid for them."),
        ("my biggest position", "Your largest holding is Alpha, at $3,500, or 35% of your portfolio."),
        ("my smallest holding", "Your smallest holding is Charlie, at $300, or 3% of your portfolio."),
        ("my worst stock", "Bravo is your worst holding, down $500 (33.3%) since you bought it."),
        ("list my accounts", "You have $10,000 in one account: Individual ($10,000)."),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, expected):
    assert analyze("portfolio_summary", text).sentences[0] == expected


def test_follow_up_keeps_the_detail_of_the_previous_question(portfolio, analyze):
    result = analyze("portfolio_summary", "and now?", previous_text="how much cash do I have")

    assert result.sentences[0].startswith("You have $3,200 in cash")


def test_figures_equal_those_of_the_portfolio_route(portfolio, analyze, api_client):
    body = api_client.get("/portfolio").json()

    figures = analyze("portfolio_summary").figures

    assert {Figure("amount", Decimal(body[key])) for key in ("total_value", "day_change")} <= set(figures)


def test_amounts_use_the_display_currency_and_name_the_rate_date(portfolio, analyze, user):
    user.display_currency = "EUR"

    result = analyze("portfolio_summary")

    assert "€9,200" in result.sentences[0]
    assert result.steps[-1].detail == "Amounts are in EUR at the rate of March 3."


def test_named_account_limits_the_figures(link_accounts, analyze, user):
    link_accounts(DEFAULT_ACCOUNT, build_account([build_holding("CCC", 5)], name="Roth IRA"))

    result = analyze("portfolio_summary", account_id=user.accounts.get(name="Roth IRA").id)

    assert result.sentences[0] == "Your Roth IRA account is worth $500, flat today."


def test_negative_cash_is_called_borrowed(link_accounts, analyze):
    link_accounts(build_account([build_holding("CCC", 10)], cash_balance=-200))

    assert "−$200, which means that you’ve borrowed" in analyze("portfolio_summary", "cash?").sentences[0]


def test_gain_names_the_holdings_without_a_cost_basis(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10, 500), build_holding("CCC", 5)]))

    assert analyze("portfolio_summary", "total gain").sentences[-1] == "I left out Charlie, where the gain is unknown."


def test_missing_price_is_a_stated_limit(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10), build_holding("ZZZ", 5)]))

    assert analyze("portfolio_summary").steps[-1].detail == "No price for ZZZ, so the total leaves that out."


def test_expired_connection_offers_to_reconnect(portfolio, analyze, user):
    user.connections.update(status="needs_reauth")

    assert [action.kind for action in analyze("portfolio_summary").actions] == ["reconnect_broker"]


def test_portfolio_price_earnings_ratio_is_declined_first(portfolio, analyze):
    result = analyze("portfolio_summary", "what's my portfolio's p/e")

    assert result.sentences[0].startswith("I only have the P/E ratio of single companies")


def test_partial_gain_is_qualified_in_the_first_sentence(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10, 500), build_holding("CCC", 5)]))

    assert analyze("portfolio_summary", "total gain").sentences[0].startswith("The holdings whose cost I know are up")


def test_gain_without_a_price_is_not_blamed_on_the_cost_basis(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 5, 400)], cash_balance=100))

    assert (
        analyze("portfolio_summary", "my total gain")
        .sentences[0]
        .endswith("a price and what you paid for any holding.")
    )
