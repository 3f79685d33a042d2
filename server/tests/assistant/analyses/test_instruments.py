"""holding_position, analyst_view, ticker_research, earnings and dividends."""

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod


@pytest.mark.parametrize(
    ("intent", "text", "symbols", "expected_start"),
    [
        (
            "holding_position",
            "how many",
            ["AAA"],
            "You own 35 shares of Alpha, worth $3,500, or 35% of your portfolio.",
        ),
        ("holding_position", "what did I pay", ["BBB"], "You paid $1,500 for your Bravo shares, so your average cost"),
        (
            "holding_position",
            "am I up",
            ["BBB"],
            "You’re down $500 (33.3%) on Bravo since you bought at an average of $150",
        ),
        ("holding_position", "what percent", ["CCC"], "Charlie is 3% of your portfolio"),
        ("holding_position", "do I own", ["DDD"], "You don’t own Costello directly, but you own about $100 of it"),
        ("holding_position", "how many shares", [], "I couldn’t tell which company or fund you mean"),
        ("analyst_view", "target", ["AAA"], "Analysts’ average price target for Alpha is $120, 20% above"),
        ("analyst_view", "highest and lowest", ["AAA"], "Analysts’ targets for Alpha run from $80 to $150.[1]"),
        ("analyst_view", "rating", ["AAA"], "The overall rating on Alpha is “buy.”[1]"),
        ("analyst_view", "target", ["BBB"], "I have no analyst targets for Bravo that come with a source and a date"),
        ("analyst_view", "my holdings", [], "I only have analysts’ views on Alpha: their average target is $120"),
        ("ticker_research", "tell me about", ["AAA"], "Alpha (AAA) designs chips."),
        ("ticker_research", "tell me about Costello", ["DDD"], "Costello (DDD) runs water networks."),
        ("ticker_research", "news", ["AAA"], "On March 3, Example Wire reported: “Alpha wins a large order.”[1]"),
        ("ticker_research", "what's inside", ["FFF"], "FFF’s largest holdings are Alpha (10%) and Costello (5%)."),
        ("ticker_research", "fees", ["FFF"], "FFF’s yearly fee, or expense ratio, is 0.1%, about $2 on your shares."),
        ("ticker_research", "revenue", ["AAA"], "I don’t have that for Alpha"),
        ("ticker_research", "what to watch", ["AAA"], "Watch Alpha’s next earnings report, on March 10"),
        ("earnings", "when", ["AAA"], "Alpha next reports earnings on March 10 (in 7 days), after the market closes."),
        ("earnings", "did it beat", ["AAA"], "I have Alpha’s report dates and news, but not its results"),
        ("earnings", "when", ["FFF"], "FFF is a fund, so it doesn’t report earnings"),
        ("earnings", "any this week", [], "None of your holdings reports earnings this week."),
        ("earnings", "any next week", [], "Reporting next week: Alpha on March 10."),
        ("dividends", "my dividends", [], "Your holdings pay about $6 a year in dividends, or $0.50 a month."),
        ("dividends", "next one", [], "Charlie’s next dividend is $2.50 a share (about $7.50 for you)"),
        ("dividends", "highest yield", [], "Charlie has your highest yield: it pays 2% of its price a year"),
        ("dividends", "which don't pay", [], "Alpha, FFF and Bravo paid no dividend in the past twelve months."),
        ("dividends", "does it pay", ["AAA"], "I see no dividend from Alpha in the past twelve months."),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, intent, text, symbols, expected_start):
    assert analyze(intent, text, *symbols).sentences[0].startswith(expected_start)


def test_position_over_a_period_gives_the_gain_of_that_period(portfolio, analyze):
    result = analyze("holding_position", "how did it do", "AAA", period=RequestedPeriod("1M"))

    assert result.sentences[0] == "You made $140 on Alpha over the past month."


def test_analyst_card_carries_its_source_and_date(portfolio, analyze):
    card = analyze("analyst_view", "", "AAA").card.analyst_range

    assert (card.target_mean, card.source, card.as_of_date.isoformat()) == (120, "Example Research", "2026-03-01")


def test_comparison_ranks_by_total_return(market, analyze):
    result = analyze("ticker_research", "vs", "BBB", "AAA", period=RequestedPeriod("1M"))

    assert result.sentences[0] == "Over the past month, Alpha gained 4.2% and Bravo lost 2%, including dividends."


def test_research_period_longer_than_the_prices_is_declined_by_name(market, analyze):
    result = analyze("ticker_research", "", "AAA", period=RequestedPeriod("1Y"))

    assert result.sentences[0].startswith("I can’t show Alpha’s full return over the past year")
