from datetime import date

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import (
    DEFAULT_ACCOUNT,
    build_account,
    build_holding,
)

ACTIVITIES = [
    {"date": "2025-12-15", "type": "deposit", "amount": 1000},
    {"date": "2026-01-05", "type": "buy", "symbol": "AAA", "quantity": 5, "amount": -480},
    {"date": "2026-01-20", "type": "dividend", "symbol": "CCC", "amount": 6},
    {"date": "2026-02-02", "type": "fee", "amount": -7.5},
    {"date": "2026-02-10", "type": "deposit", "amount": 500},
]
THIS_YEAR = RequestedPeriod("YTD")


@pytest.fixture
def active_portfolio(link_accounts):
    link_accounts(DEFAULT_ACCOUNT | {"activities": ACTIVITIES})


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("my fees", "You paid $7.50 in fees so far this year, in one payment."),
        ("how much have I deposited", "You deposited $500 so far this year, in one payment."),
        ("any withdrawals", "I see no withdrawals so far this year."),
        ("when was my last trade", "Your latest trade was on January 5: a purchase of 5 shares of Alpha for $480."),
    ],
)
def test_first_sentence_covers_the_requested_type_and_period(active_portfolio, analyze, text, expected):
    assert analyze("activity_history", text, period=THIS_YEAR).sentences[0] == expected


def test_total_without_a_period_says_where_the_records_start(active_portfolio, analyze):
    assert analyze("activity_history", "deposits").sentences[0] == (
        "You deposited $1,500 since November 26, 2025, when my records start, in 2 payments."
    )


def test_period_longer_than_the_records_is_a_stated_limit(active_portfolio, analyze):
    result = analyze("activity_history", "deposits", period=RequestedPeriod("1Y"))

    assert result.sentences[-1].startswith("My records are only complete from November 26, 2025")


def test_received_dividends_come_from_the_activities(active_portfolio, analyze):
    result = analyze("dividends", "how much did I receive", period=THIS_YEAR)

    assert result.sentences[0] == "You received $6 in dividends so far this year, in one payment."


def test_purchase_date_comes_from_the_activities(active_portfolio, analyze):
    assert analyze("holding_position", "when did I buy", "AAA").sentences[0].endswith("you bought Alpha on January 5.")


def test_period_before_the_records_is_declined(active_portfolio, analyze):
    period = RequestedPeriod("2024", "in 2024", date(2024, 1, 1), date(2024, 12, 31))

    assert analyze("activity_history", "deposits", period=period).sentences == [
        "I can’t show deposits in 2024, because my records start on November 26, 2025."
    ]


def test_fund_fees_are_calculated_from_expense_ratios(active_portfolio, analyze):
    assert analyze("activity_history", "what do I pay in fund fees").sentences[0].startswith("Your funds take about $2")


def test_purchase_date_says_when_it_covers_only_some_shares(active_portfolio, analyze):
    assert analyze("holding_position", "when did I buy", "AAA").sentences[1].startswith("The rest of your shares")


def test_broker_without_history_is_not_reported_as_having_no_trades(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activity_start_date": None})

    assert analyze("activity_history", "my last purchase").sentences == [
        "I can’t show purchases, because your broker doesn’t share its transaction history."
    ]


def test_latest_activity_of_an_ended_period_names_the_period(active_portfolio, analyze):
    period = RequestedPeriod("2025", "in 2025", date(2025, 1, 1), date(2025, 12, 31))

    result = analyze("activity_history", "my latest deposit", period=period)

    assert result.sentences[0] == "Your latest deposit in 2025 was on December 15, 2025: $1,000."


def test_first_activity_of_a_period_names_the_period(active_portfolio, analyze):
    result = analyze("activity_history", "my first deposit", period=THIS_YEAR)

    assert result.sentences[0] == "The first deposit so far this year was on February 10: $500."


def test_fund_without_a_price_is_still_a_fund(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 5) | {"asset_type": "etf"}], cash_balance=100))

    assert analyze("activity_history", "my fund fees").sentences == ["I don’t have the yearly fee of ZZZ."]
