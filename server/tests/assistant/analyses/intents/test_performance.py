from datetime import date

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import (
    DEFAULT_ACCOUNT,
    build_account,
    build_closes,
    build_holding,
    build_instrument,
    get_step,
)

ONE_MONTH = RequestedPeriod("1M")


def test_comparison_leads_with_the_gap_and_both_returns(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10)]))

    assert analyze("performance", "am I beating the market", period=ONE_MONTH).sentences[0] == (
        "You’re 3.2 percentage points ahead of the S&P 500 over the past month: your portfolio is up 4.2% and the "
        "index is up 1%."
    )


def test_loss_is_worded_as_down_and_behind(link_accounts, analyze):
    link_accounts(build_account([build_holding("BBB", 10)]))

    assert analyze("performance", period=ONE_MONTH).sentences[0] == (
        "Your portfolio is down 2% over the past month, 3 percentage points behind the S&P 500, which is up 1%."
    )


def test_chart_card_equals_the_performance_route(portfolio, analyze, api_client):
    expected = api_client.get("/portfolio/performance?period=1M").json()

    chart = analyze("performance", period=ONE_MONTH).card.chart

    assert (chart.subject_return, len(chart.points)) == (expected["portfolio_return"], len(expected["points"]))


def test_money_question_leaves_out_deposits(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activities": [{"date": "2026-02-20", "type": "deposit", "amount": 1000}]})

    result = analyze("performance", "how much did I make", period=ONE_MONTH)

    assert result.sentences[0].startswith("You’ve made $120 over the past month")


def test_custom_period_is_measured_to_its_end_date(portfolio, analyze):
    period = RequestedPeriod("2026-01", "in January", date(2026, 1, 1), date(2026, 1, 31))

    assert analyze("performance", period=period).sentences[0].startswith("Your portfolio was flat in January")


def test_period_longer_than_the_history_is_declined_by_name(portfolio, analyze):
    period = RequestedPeriod("5Y", "over the past 5 years", date(2021, 3, 4))

    assert analyze("performance", period=period).sentences[0] == (
        "I can’t show your full return over the past 5 years, because your history starts on November 25, 2025."
    )


def test_period_before_the_history_shows_no_chart(portfolio, analyze):
    result = analyze("performance", period=RequestedPeriod("2019", "in 2019", date(2019, 1, 1), date(2019, 12, 31)))

    assert result.sentences[0].startswith("I can’t show your return in 2019")
    assert result.card is None


def test_future_period_is_declined(portfolio, analyze):
    result = analyze("performance", period=RequestedPeriod("2030", "in 2030", date(2030, 1, 1)))

    assert result.sentences == ["I can’t measure your return in 2030: I only have prices up to today."]


def test_gain_without_a_holding_leaves_out_its_contribution(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10), build_holding("BBB", 5)]))

    assert analyze("performance", "how did I do without Alpha", "AAA", period=ONE_MONTH).sentences[0] == (
        "Without Alpha, you’d have lost $10 over the past month, against your actual gain of $30."
    )


def test_gain_without_a_symbol_that_was_not_held_is_unchanged(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10)]))

    assert analyze("performance", "my return excluding Bravo", "BBB", period=ONE_MONTH).sentences == [
        "You didn’t hold Bravo over the past month, so your gain of $40 stays the same."
    ]


def test_another_benchmark_is_declined_first(portfolio, analyze):
    assert analyze("performance", "did I beat the nasdaq").sentences[0] == "I can only compare you with the S&P 500."


def test_ranking_over_a_period_names_the_costliest_holding(portfolio, analyze):
    assert analyze("performance", "what hurt most", period=ONE_MONTH).sentences[0] == (
        "Bravo hurt you most over the past month: it cost you $20 as its price fell 2%."
    )


def test_period_of_one_day_gives_the_day_change_and_keeps_the_intent(portfolio, analyze):
    result = analyze("performance", period=RequestedPeriod("1D"))

    assert (result.intent, result.sentences[0]) == ("performance", "You’re up $120 (1.21%) today, mostly from Alpha.")


def test_past_value_is_the_value_at_the_start_of_the_period(portfolio, analyze):
    result = analyze("performance", "what was it worth a month ago", period=RequestedPeriod("1M"))

    assert result.sentences[0].startswith("Your portfolio was worth $9,880 at the close on February 3")


def test_losing_holdings_are_named(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 1, 200), build_holding("BBB", 1, 150)]))

    result = analyze("performance", "which of my stocks are losing money")

    assert result.sentences[0] == "Alpha and Bravo are worth less than you paid."


def test_question_about_losses_without_any_says_so_first(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 1, 50), build_holding("BBB", 1, 60)]))

    result = analyze("performance", "which of my stocks are losing money")

    assert result.sentences[0] == "None of your 2 holdings is worth less than you paid."


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("why am I behind the market", "You’re actually 0.2 percentage points ahead"),
        ("why am I not beating the market", "You’re actually 0.2 percentage points ahead"),
        ("why am I beating the market", "You’re 0.2 percentage points ahead"),
        ("why am I down", "Actually, your portfolio is up 1.2%"),
    ],
)
def test_only_a_wrong_premise_is_corrected(portfolio, analyze, text, expected_start):
    assert analyze("performance", text, period=ONE_MONTH).sentences[0].startswith(expected_start)


def test_lag_is_explained_by_a_holding_and_by_cash(link_accounts, analyze):
    link_accounts(build_account([build_holding("BBB", 10)], cash_balance=1000))

    assert analyze("performance", "why am I behind the market", period=ONE_MONTH).sentences[1:3] == [
        "Bravo held you back most: it was 50.5% of your money at the start, and its price fell 2%.",
        "Cash, which doesn’t move with the market, is 50% of your portfolio.",
    ]


def test_question_about_the_index_starts_with_the_index(portfolio, analyze):
    assert analyze("performance", "how did the S&P 500 do", period=ONE_MONTH).sentences[0] == (
        "The S&P 500 is up 1% over the past month, including dividends, and your portfolio is up 1.2%."
    )


def test_lower_index_value_is_called_worse(portfolio, analyze):
    result = analyze("performance", "would I have been better off in the index", period=ONE_MONTH)

    assert result.sentences[0].startswith("You’d have been worse off in the index")


def test_reasoning_splits_the_gain_by_holding(portfolio, analyze):
    step = get_step(analyze("performance", period=ONE_MONTH), "Split it by holding")

    assert step == "$140 from Alpha − $20 from Bravo = $120."


def test_returns_are_labelled_as_dollars_for_another_currency(portfolio, analyze, user):
    user.display_currency = "EUR"

    result = analyze("performance", period=ONE_MONTH)

    assert result.sentences[-1] == "The percentages are measured in US dollars, as the index is."


def test_highest_gain_is_a_ranking(portfolio, analyze):
    assert analyze("performance", "which has the highest percent gain").sentences[0].startswith("Alpha is your best")


def test_ranking_without_holdings_does_not_blame_the_cost_basis(link_accounts, analyze):
    link_accounts(build_account([], cash_balance=500))

    assert analyze("performance", "my best stock").sentences == [
        "You don’t hold any stocks or funds yet, so there’s nothing to rank."
    ]


def test_holding_outweighed_by_a_loss_is_not_said_to_matter_most(link_instruments, analyze):
    holdings = [build_holding("AAA", 10), build_holding("GGG", 9), build_holding("BBB", 25)]
    link_instruments([build_instrument("GGG", "Golf", previous_close=96)], build_account(holdings))

    assert "Alpha added $40 as its price rose 4.2%, while Bravo cost you $50." in analyze("performance").sentences


def test_driver_of_a_gain_from_income_is_the_largest_loss(link_accounts, analyze):
    interest = {"date": "2026-03-03", "type": "interest", "amount": 50}
    account = build_account([build_holding("BBB", 10), build_holding("DDD", 10)], 50, activities=[interest])
    link_accounts(account)

    assert "Bravo mattered most: it cost you $20 as its price fell 2%." in analyze("performance").sentences


def test_same_result_as_the_index_is_not_called_worse(link_instruments, analyze):
    tracker = {"symbol": "GGG", "closes": build_closes(100, 101)}
    link_instruments([tracker], build_account([build_holding("GGG", 10)]))

    assert analyze("performance", "would I be better off").sentences[0].startswith("You’d have been about as well off")
