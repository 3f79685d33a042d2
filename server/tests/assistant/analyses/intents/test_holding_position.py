import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import (
    build_account,
    build_holding,
    get_step,
)


@pytest.mark.parametrize(
    ("text", "symbols", "expected_start"),
    [
        ("how many", ["AAA"], "You own 35 shares of Alpha, worth $3,500, or 35% of your portfolio."),
        ("what did I pay", ["BBB"], "You paid $1,500 for your Bravo shares, so your average cost"),
        ("am I up", ["BBB"], "You’re down $500 (33.3%) on Bravo since you bought at an average of $150"),
        ("what percent", ["CCC"], "Charlie is 3% of your portfolio"),
        ("do I own", ["DDD"], "You don’t own Costello directly, but you own about $100 of it"),
        ("how many shares", [], "I couldn’t tell which company or fund you mean"),
        ("when do I break even", ["BBB"], "Bravo would have to rise 50%, to your average cost"),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("holding_position", text, *symbols).sentences[0].startswith(expected_start)


def test_position_over_a_period_gives_the_gain_of_that_period(portfolio, analyze):
    result = analyze("holding_position", "how did it do", "AAA", period=RequestedPeriod("1M"))

    assert result.sentences[0] == "You made $140 on Alpha over the past month."


def test_period_result_shows_its_arithmetic(portfolio, analyze):
    result = analyze("holding_position", "how did it do", "AAA", period=RequestedPeriod("1M"))

    assert get_step(result, "Measured Alpha from February 3") == "$3,500 at the end − $3,360 at the start = $140."


def test_why_question_about_a_period_cites_the_news(portfolio, analyze):
    result = analyze("weekly_changes", "why did it move", "AAA")

    assert "On March 3, Example Wire reported: “Alpha wins a large order.”[1]" in result.sentences


def test_cost_of_a_short_position_is_shown_as_received(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", -5, -450)], cash_balance=2000))

    step = get_step(analyze("holding_position", "", "AAA"), "Compared value with cost")

    assert step.startswith("−$500 now + $450 received = −$50.")


def test_cost_question_about_a_short_position_gives_the_proceeds(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", -5, -450)], cash_balance=2000))

    result = analyze("holding_position", "what did I pay", "AAA")

    assert result.sentences[0] == "You received $450 when you sold Alpha short."
