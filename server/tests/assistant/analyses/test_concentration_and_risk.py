from decimal import Decimal

import pytest

from plainstake.assistant.analyses.results import Figure
from tests.assistant.analyses.scenarios import build_account, build_holding


@pytest.mark.parametrize(
    ("text", "symbols", "expected_start"),
    [
        ("am I diversified", [], "Your portfolio is concentrated: Alpha is 35% of it, above the 20%"),
        ("too much?", ["BBB"], "Bravo is 10% of your portfolio ($1,000), within the 20%"),
        ("too much?", ["DDD"], "You don’t own Costello directly, but you own about $100 of it through FFF."),
        ("including my funds", ["AAA"], "Counting your funds, you have $3,700, or 37% of your portfolio, in Alpha."),
        ("how much is in tech", [], "You have 35% of your portfolio in technology, within the 40%"),
        ("sector breakdown", [], "Your largest sector is technology (35%), followed by energy (10%)"),
        ("which sectors am I missing", [], "I see nothing in financials, consumer staples"),
        ("any overlap", [], "You own one company in more than one way: Alpha."),
        ("my top 2", [], "Your two largest holdings make up 55% of the total."),
        ("how is my money split", [], "Your portfolio is 48% individual stocks, 20% funds and 32% cash."),
        ("exposure by country", [], "I can’t measure that"),
    ],
)
def test_concentration_starts_with_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("concentration", text, *symbols).sentences[0].startswith(expected_start)


def test_large_fund_is_described_as_a_fund(link_accounts, analyze):
    link_accounts(build_account([build_holding("FFF", 90), build_holding("CCC", 10)]))

    assert analyze("concentration").sentences[:2] == [
        "Your largest holding is FFF, at 90% of your portfolio, but it’s a fund, not one company.",
        "Looking inside your funds, your biggest company is Charlie at 10%, so no single company dominates.",
    ]


def test_weight_exactly_at_the_limit_is_not_flagged(link_accounts, analyze):
    link_accounts(build_account([build_holding("CCC", 20)], cash_balance=8000))

    assert analyze("concentration").sentences[0].startswith("Nothing dominates your portfolio")


def test_market_fall_equals_the_concentration_route(portfolio, analyze, api_client):
    expected = Decimal(api_client.get("/portfolio/concentration").json()["risk"]["market_fall_loss"])

    assert Figure("amount", expected) in analyze("risk", "what if the market crashes").figures


def test_named_market_fall_scales_the_loss(portfolio, analyze):
    assert analyze("risk", fraction=Decimal("0.1")).sentences[0] == (
        "If the S&P 500 fell 10%, you could expect to lose about $1,261, or 12.6% of your money."
    )


def test_fall_in_one_company_counts_what_funds_hold(portfolio, analyze):
    assert analyze("risk", "", "AAA", fraction=Decimal("0.5")).sentences[0] == (
        "If Alpha fell 50%, you’d lose about $1,850, or 18.5% of your portfolio."
    )


def test_fall_in_a_sector_uses_its_value(portfolio, analyze):
    assert (
        analyze("risk", "what if energy crashes").sentences[0].startswith("If energy fell 20%, you’d lose about $200")
    )


def test_riskiest_holding_is_the_most_volatile(portfolio, analyze):
    assert analyze("risk", "which is riskiest").sentences[0].startswith("Alpha is your riskiest holding")


def test_risk_without_price_history_is_declined(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 10) | {"last_price": 50}]))

    assert analyze("risk").sentences[0].startswith("I can’t measure the risk of your portfolio yet")
