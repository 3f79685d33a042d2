import pytest

from tests.assistant.analyses.scenarios import (
    build_account,
    build_holding,
    build_instrument,
    build_scenario,
    get_step,
)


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
        ("my top 2", [], "Your two largest holdings make up 55% of the total: Alpha (35%) and FFF (20%)."),
        ("how is my money split", [], "Your portfolio is 48% individual stocks, 20% funds and 32% cash."),
        ("my top two", [], "Your two largest holdings make up 55%"),
        ("is my mix healthy", [], "Your portfolio is concentrated"),
        ("after look-through", ["AAA"], "Counting your funds, you have $3,700"),
        ("sectors including funds", [], "Counting what’s inside your funds, your largest sector is technology (37%)"),
        ("exposure by country", [], "I can’t measure that"),
    ],
)
def test_concentration_starts_with_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("concentration", text, *symbols).sentences[0].startswith(expected_start)


def test_large_fund_is_described_as_a_fund(link_accounts, analyze):
    link_accounts(build_account([build_holding("FFF", 90), build_holding("CCC", 10)]))

    assert analyze("concentration").sentences[:2] == [
        "No single company dominates your portfolio: counting what’s inside your funds, the largest company is "
        "Charlie, at 10%.",
        "Your largest holding is FFF, at 90% of your portfolio, but it’s a fund, not one company.",
    ]


def test_weight_exactly_at_the_limit_is_not_flagged(link_accounts, analyze):
    link_accounts(build_account([build_holding("CCC", 20)], cash_balance=8000))

    assert analyze("concentration").sentences[0].startswith("Nothing dominates your portfolio")


def test_bond_funds_are_found_by_name(load_scenario, link_broker, user, analyze):
    scenario = build_scenario([build_account([build_holding("GGG", 25)], cash_balance=7500)])
    bond_fund = scenario["instruments"][2] | {"symbol": "GGG", "name": "Total Bond Fund", "asset_type": "etf"}
    load_scenario(scenario | {"instruments": [bond_fund]})
    link_broker(user)

    result = analyze("concentration", "how much is in bonds")

    assert result.sentences[0] == "You have $2,500, or 25% of your portfolio, in bond funds: GGG."


def test_reasoning_weighs_the_flagged_company_when_a_fund_is_larger(link_accounts, analyze):
    link_accounts(build_account([build_holding("FFF", 70), build_holding("CCC", 30)]))

    assert get_step(analyze("concentration"), "Divided each value by your total") == "Charlie: $3,000 ÷ $10,000 = 30%."


def test_us_index_fund_is_not_counted_as_international(link_instruments, analyze):
    fund = build_instrument("GGG", "Large Cap Index USD", asset_type="etf")
    link_instruments([fund], build_account([build_holding("GGG", 25)]))

    assert analyze("concentration", "how much is international").sentences[0].startswith("I found no international")
