"""Words that resemble a detail's pattern, and do not ask for that detail."""

from decimal import Decimal

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod

pytestmark = pytest.mark.usefixtures("portfolio")


@pytest.mark.parametrize(
    ("intent", "text", "symbols", "expected_start"),
    [
        ("portfolio_summary", "what is it worth again", [], "Your portfolio is worth $10,000"),
        ("portfolio_summary", "what is my fund cost basis", [], "Your holdings are up"),
        ("holding_position", "how many shares again", ["AAA"], "You own 35 shares of Alpha"),
        ("daily_movers", "take a closer look at today", [], "You’re up"),
        ("concentration", "am I technically diversified", [], "Your portfolio is concentrated"),
        ("concentration", "portfolio health check", [], "Your portfolio is concentrated"),
        ("activity_history", "deposits into my taxable account", [], "I see no deposits"),
        ("activity_history", "any interesting trades", [], "I see no trades"),
        ("activity_history", "unrealized or not, show my trades", [], "I see no trades"),
        ("holding_options", "tell me more about my options", ["AAA"], "Alpha is 35% of your portfolio, above"),
        ("trade_request", "sell some at the close", ["AAA"], "You have 35 shares of Alpha that you could sell"),
        ("unsupported", "can I trust you", [], "That’s outside what I can answer."),
    ],
)
def test_similar_word_does_not_select_a_detail(analyze, intent, text, symbols, expected_start):
    assert analyze(intent, text, *symbols).sentences[0].startswith(expected_start)


@pytest.mark.parametrize(
    "text", ["I don't get why I'm up", "why did I get a reduced return", "why am I up and not down"]
)
def test_gain_is_not_corrected_where_no_loss_is_assumed(analyze, text):
    assert "actually" not in analyze("weekly_changes", text).sentences[0]


@pytest.mark.parametrize("text", ["why isn't my portfolio up", "why am I down and not up", "I don't get why I'm down"])
def test_gain_is_corrected_where_none_is_assumed(analyze, text):
    assert analyze("weekly_changes", text).sentences[0].startswith("You’re actually up")


def test_how_much_it_is_up_asks_for_the_return_and_not_the_price(analyze):
    result = analyze("ticker_research", "how much is it up", "AAA", period=RequestedPeriod("YTD"))

    assert result.sentences[0].startswith("Alpha gained 4.2% so far this year")


@pytest.mark.parametrize(
    ("text", "fraction", "expected_start"),
    [
        ("what if it triples", None, "If Alpha rose 200%"),
        ("what is my risk if it rises 10%", Decimal("0.1"), "If Alpha rose 10%"),
    ],
)
def test_supposed_rise_is_not_answered_as_a_fall(analyze, text, fraction, expected_start):
    assert analyze("risk", text, "AAA", fraction=fraction).sentences[0].startswith(expected_start)
