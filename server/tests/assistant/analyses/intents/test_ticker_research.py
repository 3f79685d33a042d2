from datetime import date

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.assistant.analyses.scenarios import build_day


@pytest.mark.parametrize(
    ("text", "symbols", "expected_start"),
    [
        ("tell me about", ["AAA"], "Alpha (AAA) designs chips."),
        ("tell me about Costello", ["DDD"], "Costello (DDD) runs water networks."),
        ("news", ["AAA"], "On March 3, Example Wire reported: “Alpha wins a large order.”[1]"),
        ("what's inside", ["FFF"], "FFF’s largest holdings are Alpha (10%) and Costello (5%)."),
        ("fees", ["FFF"], "FFF’s yearly fee, or expense ratio, is 0.1%, about $2 on your shares."),
        ("revenue", ["AAA"], "I don’t have that for Alpha"),
        ("what to watch", ["AAA"], "Watch Alpha’s next earnings report, on March 10"),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, symbols, expected_start):
    assert analyze("ticker_research", text, *symbols).sentences[0].startswith(expected_start)


def test_comparison_ranks_by_total_return(market, analyze):
    result = analyze("ticker_research", "vs", "BBB", "AAA", period=RequestedPeriod("1M"))

    assert result.sentences[0] == "Over the past month, Alpha gained 4.2% and Bravo lost 2%, including dividends."


def test_research_period_longer_than_the_prices_is_declined_by_name(market, analyze):
    result = analyze("ticker_research", "", "AAA", period=RequestedPeriod("1Y"))

    assert result.sentences[0].startswith("I can’t show Alpha’s full return over the past year")


def test_past_price_is_the_close_of_that_day(portfolio, analyze):
    result = analyze("ticker_research", "what was the price", "AAA", period=build_day("on March 1", date(2026, 3, 1)))

    assert result.sentences[0] == "Alpha closed at $96 on February 27."
