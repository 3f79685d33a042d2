import pytest

from tests.assistant.analyses.scenarios import get_step


@pytest.mark.parametrize(
    ("text", "symbols", "expected_start"),
    [
        ("my dividends", [], "Your holdings pay about $6 a year in dividends, or $0.50 a month."),
        ("next one", [], "Charlie’s next dividend is $2.50 a share (about $7.50 for you)"),
        ("highest yield", [], "Charlie has your highest yield: it pays 2% of its price a year"),
        ("which don't pay", [], "Alpha, FFF and Bravo paid no dividend in the past twelve months."),
        ("does it pay", ["AAA"], "I see no dividend from Alpha in the past twelve months."),
        ("which of my holdings pay me the most", [], "Charlie pays the most"),
        ("what do my dividends come to per month", [], "Your holdings pay about $0.50 a month"),
        ("what's my yield", [], "The yield of your portfolio"),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("dividends", text, *symbols).sentences[0].startswith(expected_start)


def test_income_in_another_currency_shows_the_conversion(portfolio, analyze, user):
    user.display_currency = "EUR"

    step = get_step(analyze("dividends"), "Applied the past year’s dividends to today’s shares")

    assert step == "Charlie: 3 shares × $2 = $6, or €5.52."


def test_single_payment_is_not_called_a_yearly_schedule(portfolio, analyze):
    assert analyze("dividends", "does it pay", "CCC").sentences[0] == (
        "Charlie paid $2 a share over the past year, in one dividend, which is a yield of 2% of its price."
    )
