"""Questions that suppose a price change. The portfolio has 3,500 in AAA directly and 200 through a fund."""

from decimal import Decimal

import pytest

pytestmark = pytest.mark.usefixtures("portfolio")


@pytest.mark.parametrize(
    ("text", "fraction", "expected_start"),
    [
        ("what if it rises 10%", Decimal("0.1"), "If Alpha rose 10%, you’d gain about $370"),
        ("what if it doubles", None, "If Alpha rose 100%, you’d gain about $3,700"),
        ("what if it goes to 125", None, "If Alpha rose 25% to $125, you’d gain about $925"),
        ("what would it be worth at $60", None, "If Alpha fell 40% to $60, you’d lose about $1,480"),
        ("what would I end up with in a recession", None, "If Alpha fell 20%, you’d lose about $740"),
        ("what if interest rates rise", None, "If Alpha fell 20%, you’d lose about $740"),
    ],
)
def test_change_has_the_direction_and_size_of_the_question(analyze, text, fraction, expected_start):
    assert analyze("risk", text, "AAA", fraction=fraction).sentences[0].startswith(expected_start)


def test_number_in_a_follow_up_is_another_price(analyze):
    result = analyze("risk", "what about 150?", "AAA", previous_text="what if it goes to 125", fraction=Decimal(1))

    assert result.sentences[0].startswith("If Alpha rose 50% to $150")


def test_market_rise_is_not_answered_as_a_fall(analyze):
    result = analyze("risk", "what if the market goes up 10%", fraction=Decimal("0.1"))

    assert result.sentences[0].startswith("If the S&P 500 rose 10%, you could expect to gain")


def test_scenario_for_two_symbols_says_which_is_left_out(analyze):
    result = analyze("risk", "what if they crash", "AAA", "BBB")

    assert result.sentences[-1] == "I work out one move at a time, so ask me about Bravo next."


def test_index_level_is_declined_by_name(portfolio, analyze):
    result = analyze("risk", "what if the market goes to 4,000")

    assert result.sentences[0].startswith("I can’t work from an index level")
