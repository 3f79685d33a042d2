from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding


def test_week_starts_with_the_gain_beside_the_index(portfolio, analyze):
    assert analyze("weekly_changes").sentences[0] == "You’re up $120 (1.2%) this week, while the S&P 500 rose 1%."


def test_question_about_last_week_is_told_the_start_date(portfolio, analyze):
    result = analyze("weekly_changes", "how did I do last week")

    assert result.sentences[0].startswith("You’re up $120 (1.2%) since February 24,")


def test_week_lists_deposits(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activities": [{"date": "2026-03-02", "type": "deposit", "amount": 500}]})

    assert "During the week you deposited $500." in analyze("weekly_changes").sentences


def test_week_lists_coming_earnings(portfolio, analyze):
    assert "Coming up, earnings are due from Alpha on March 10." in analyze("weekly_changes").sentences


def test_wrong_premise_is_corrected(portfolio, analyze):
    assert analyze("weekly_changes", "why am I down this week").sentences[0].startswith("You’re actually up $120")


def test_why_question_cites_the_news_on_the_largest_contributor(portfolio, analyze):
    result = analyze("weekly_changes", "why am I up this week")

    assert result.sentences[-1] == "On March 3, Example Wire reported: “Alpha wins a large order.”[1]"


def test_single_holding_is_named_as_the_cause(link_accounts, analyze):
    link_accounts(build_account([build_holding("BBB", 10)]))

    assert analyze("weekly_changes").sentences[1] == "Bravo cost you $20 as its price fell 2%."


def test_week_without_history_gives_the_day_change(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"activity_start_date": None})

    assert analyze("weekly_changes").sentences[1] == "So far, your portfolio is up $120 (1.21%), and worth $10,000."


def test_question_about_limits_starts_with_them(portfolio, analyze):
    result = analyze("weekly_changes", "did anything cross a limit")

    assert result.sentences[0] == "No holding or sector crossed a limit this week."
