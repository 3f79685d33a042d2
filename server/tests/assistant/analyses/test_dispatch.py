"""What holds for every intent."""

import pytest

from plainstake.assistant.analyses.dispatch import ANALYSES
from plainstake.assistant.analyses.requests import Intent
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding

UNUSUAL_ACCOUNTS = {
    "default": DEFAULT_ACCOUNT,
    "cash_only": build_account([], cash_balance=500),
    "empty": build_account([]),
    "short": build_account([build_holding("AAA", -5, -450)], cash_balance=2000),
    "negative_total": build_account([build_holding("AAA", 5)], cash_balance=-900),
    "unpriced": build_account([build_holding("ZZZ", 5)]),
    "no_history": DEFAULT_ACCOUNT | {"activity_start_date": None},
}


@pytest.mark.parametrize("intent", ["portfolio_summary", "performance", "risk", "holding_options", "trade_request"])
def test_portfolio_question_without_a_connection_offers_one(market, analyze, intent):
    assert [action.kind for action in analyze(intent).actions] == ["connect_broker"]


def test_every_intent_but_clarification_has_an_analysis():
    assert set(Intent) - set(ANALYSES) == {Intent.CLARIFICATION}


@pytest.mark.parametrize("account", UNUSUAL_ACCOUNTS.values(), ids=UNUSUAL_ACCOUNTS)
def test_every_analysis_gives_a_complete_answer(link_accounts, analyze, account):
    link_accounts(account)

    results = [
        analyze(intent, "", *symbols) for intent in ANALYSES for symbols in ([], ["AAA"], ["ZZZ"], ["FFF", "DDD"])
    ]

    assert [result for result in results if not result.sentences or len(result.follow_ups) < 2] == []


def test_every_answered_question_has_a_title(portfolio, analyze):
    untitled_intents = [intent for intent in ANALYSES if not analyze(intent, "what is beta", "AAA").title]

    assert untitled_intents == [Intent.UNSUPPORTED]


def test_question_without_a_connection_sets_no_title(market, analyze):
    assert analyze("performance").title == ""


def test_risk_of_cash_is_answered_without_a_refusal(link_accounts, analyze):
    link_accounts(UNUSUAL_ACCOUNTS["cash_only"])

    assert analyze("risk").sentences[0] == (
        "Your portfolio holds only $500 in cash, so a fall in the market wouldn’t change its value."
    )
