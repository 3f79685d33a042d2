import pytest


@pytest.mark.parametrize(
    ("text", "symbols", "expected_start"),
    [
        ("when", ["AAA"], "Alpha next reports earnings on March 10 (in 7 days), after the market closes."),
        ("did it beat", ["AAA"], "I have Alpha’s report dates and news, but not its results"),
        ("when", ["FFF"], "FFF is a fund, so it doesn’t report earnings"),
        ("any this week", [], "None of your holdings reports earnings this week."),
        ("any next week", [], "Reporting next week: Alpha on March 10."),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("earnings", text, *symbols).sentences[0].startswith(expected_start)
