from datetime import UTC, datetime

from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_instrument, build_scenario


def test_day_move_cites_the_news_on_its_main_cause(portfolio, analyze):
    result = analyze("daily_movers", "why am I up")

    assert "That came as Example Wire reported “Alpha wins a large order.”[1]" in result.sentences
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


def test_week_starts_with_the_gain_beside_the_index(portfolio, analyze):
    assert analyze("weekly_changes").sentences[0] == "You’re up $120 (1.2%) this week, while the S&P 500 rose 1%."


def test_week_lists_deposits(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activities": [{"date": "2026-03-02", "type": "deposit", "amount": 500}]})

    assert "During the week you deposited $500." in analyze("weekly_changes").sentences


def test_week_lists_coming_earnings(portfolio, analyze):
    assert "Coming up, earnings are due from Alpha on March 10." in analyze("weekly_changes").sentences
