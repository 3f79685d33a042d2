from datetime import UTC, date, datetime

import pytest

from plainstake.assistant.analyses.wording.market_facts import quote_headline
from tests.assistant.analyses.scenarios import (
    DEFAULT_ACCOUNT,
    build_account,
    build_day,
    build_holding,
    build_instrument,
    build_scenario,
    get_step,
)


def test_day_move_cites_the_news_on_its_main_cause(portfolio, analyze):
    result = analyze("daily_movers", "why am I up")

    assert "In the news today, Example Wire reported “Alpha wins a large order.”[1]" in result.sentences
    assert [source.publisher for source in result.sources] == ["Example Wire"]


def test_day_move_shows_its_arithmetic(portfolio, analyze):
    assert analyze("daily_movers").steps[1].detail == "Alpha: 35 shares × $4 = $140.\nBravo: 10 shares × −$2 = −$20."


def test_contribution_bars_add_up_to_the_day_change(portfolio, analyze):
    assert sum(row.amount for row in analyze("daily_movers").card.contributions.rows) == 120


def test_wrong_premise_is_corrected(portfolio, analyze):
    assert analyze("daily_movers", "why am I down").sentences[0].startswith("You’re actually up $120")


def test_losers_question_starts_with_the_largest_loss(portfolio, analyze):
    assert (
        analyze("daily_movers", "biggest loser").sentences[0]
        == "Bravo hurt you most today: it fell 1.96% and cost you $20."
    )


def test_move_without_news_says_so(portfolio, analyze):
    assert analyze("daily_movers", "why", "BBB").sentences[-1] == "I found no news on Bravo to explain it."


def test_news_of_the_previous_day_is_dated(load_scenario, link_broker, user, analyze):
    news = [{"date": "2026-03-02", "title": "Alpha slips", "publisher": "Example Wire"}]
    load_scenario(
        build_scenario([DEFAULT_ACCOUNT]) | {"instruments": [build_instrument("AAA", "Alpha", 96, news=news)]}
    )
    link_broker(user)

    assert (
        analyze("daily_movers", "why", "AAA").sentences[-1]
        == "I found no news that day, but on March 2 Example Wire reported “Alpha slips.”[1]"
    )


def test_weekend_names_the_last_trading_day(portfolio, analyze, clock):
    clock.move_to(datetime(2026, 3, 7, 15, tzinfo=UTC))

    assert analyze("daily_movers").sentences[0] == "You were up $120 (1.21%) on Tuesday, mostly from Alpha."


def test_symbol_move_needs_no_connection(market, analyze):
    assert analyze("daily_movers", "", "AAA").sentences[0] == "Alpha rose 4.17% today, to $100."


def test_past_day_without_trading_is_answered_for_the_last_session(portfolio, analyze, clock):
    clock.move_to(datetime(2026, 3, 5, 19, tzinfo=UTC))

    result = analyze("daily_movers", "why", "AAA", period=build_day("yesterday", date(2026, 3, 4)))

    assert result.sentences[0].startswith("Alpha rose 4.17% on Tuesday")


def test_effect_in_another_currency_shows_the_conversion(portfolio, analyze, user):
    user.display_currency = "EUR"

    step = get_step(analyze("daily_movers", "", "AAA"), "Worked out its effect")

    assert step == "Alpha: 35 shares × $4 = $140, or €129."


def test_reasoning_adds_up_to_the_day_change(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activities": [{"date": "2026-03-03", "type": "fee", "amount": -5}]})

    assert get_step(analyze("daily_movers"), "Added up the day") == (
        "$120 from the holdings above − $5 from income, fees and exchange rates = $115."
    )


def test_winners_and_losers_are_both_named(portfolio, analyze):
    assert analyze("daily_movers", "winners and losers").sentences[:2] == [
        "You made the most on Alpha (+$140).",
        "You lost the most on Bravo (−$20).",
    ]


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("up or down today", "You’re up $120"),
        ("me versus the S&P", "You’re up $120"),
        ("how did the S&P do", "The market as a whole"),
        ("which of mine are red", "Bravo hurt you most"),
    ],
)
def test_first_sentence_gives_the_requested_detail(portfolio, analyze, text, expected_start):
    assert analyze("daily_movers", text).sentences[0].startswith(expected_start)


def test_premise_about_the_market_is_not_corrected_with_the_users_result(portfolio, analyze):
    assert analyze("daily_movers", "why is the market down").sentences[1] == "You’re up $120 (1.21%) today."


def test_current_trading_day_named_by_its_date_is_today(portfolio, analyze):
    result = analyze("performance", period=build_day("on Tuesday", date(2026, 3, 3)))

    assert result.sentences[0].startswith("You’re up $120 (1.21%) today")


def test_move_opposite_to_the_index_is_called_against_the_market(portfolio, analyze):
    assert analyze("daily_movers", "", "BBB").sentences[1] == "The S&P 500 rose 1%, so Bravo moved against the market."


def test_holdings_without_quotes_are_not_called_flat(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 10) | {"last_price": 50}]))

    assert analyze("daily_movers").sentences[0].startswith("I have no current quotes for your holdings")


def test_headline_that_is_a_question_gets_no_full_stop():
    assert quote_headline("Is Alpha too big?") == "“Is Alpha too big?”"


def test_gain_from_income_is_not_credited_to_a_holding_that_fell(link_accounts, analyze):
    interest = {"date": "2026-03-03", "type": "interest", "amount": 50}
    link_accounts(build_account([build_holding("BBB", 10)], cash_balance=50, activities=[interest]))

    assert analyze("daily_movers").sentences[0] == (
        "You’re up $30 (2.94%) today, including +$50 from income, fees and exchange rates."
    )
