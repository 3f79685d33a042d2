from decimal import Decimal

import pytest

from plainstake.assistant.analyses.results import Figure
from tests.assistant.analyses.scenarios import (
    build_account,
    build_holding,
)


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


def test_reasoning_for_the_riskiest_holding_measures_that_holding(portfolio, analyze):
    assert [step.title for step in analyze("risk", "which is riskiest").steps][1:] == ["Measured Alpha’s swings"]


def test_biggest_risk_names_a_holding(portfolio, analyze):
    assert analyze("risk", "my biggest risk").sentences[0].startswith("Alpha adds the most risk: it’s 35%")


@pytest.mark.parametrize(
    ("text", "expected_start"), [("is it safe", "In the past year Alpha fell"), ("its beta", "Alpha has a beta of")]
)
def test_instrument_risk_starts_with_beta_only_on_request(portfolio, analyze, text, expected_start):
    assert analyze("risk", text, "AAA").sentences[0].startswith(expected_start)


def test_risk_of_a_negative_total_is_declined_for_that_reason(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 5)], cash_balance=-900))

    assert analyze("risk").sentences == ["I can’t measure risk, because I have no value above zero for your portfolio."]


def test_scenario_for_a_holding_without_a_price_is_declined(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 5)], cash_balance=100))

    assert analyze("risk", "what if it crashes", "ZZZ").sentences[0].startswith("I have no price for ZZZ")
