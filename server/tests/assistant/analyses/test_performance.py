from datetime import date

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding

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


def test_another_benchmark_is_declined_first(portfolio, analyze):
    assert analyze("performance", "did I beat the nasdaq").sentences[0] == "I can only compare you with the S&P 500."


def test_ranking_over_a_period_names_the_costliest_holding(portfolio, analyze):
    assert analyze("performance", "what hurt most", period=ONE_MONTH).sentences[0] == (
        "Bravo hurt you most over the past month: it cost you $20 as its price fell 2%."
    )


def test_period_of_one_day_gives_the_day_change_and_keeps_the_intent(portfolio, analyze):
    result = analyze("performance", period=RequestedPeriod("1D"))

    assert (result.intent, result.sentences[0]) == ("performance", "You’re up $120 (1.21%) today, mostly from Alpha.")
