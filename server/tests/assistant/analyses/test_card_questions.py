"""The questions that the Portfolio cards send while one account is selected."""

from uuid import uuid4

import pytest

from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.built_in import interpret_question
from plainstake.assistant.interface import Question
from tests.assistant.analyses.scenarios import build_account, build_holding

CARD_QUESTIONS = [
    "Am I beating the S&P 500 over the past week?",
    "Am I beating the S&P 500 this year?",
    "Is my portfolio too concentrated?",
    "How risky is my portfolio?",
    "What moved my portfolio today, and why?",
    "What changed this week?",
    "What are my options for AAA?",
]


@pytest.mark.parametrize("name", ["Roth IRA", "Cash Management", "Margin (4821)"])
def test_account_prefix_selects_the_account_and_changes_nothing_else(link_accounts, user, name):
    holdings = [build_holding("AAA", 10)]
    link_accounts(build_account(holdings, name="Individual"), build_account(holdings, name=name))
    account_id = user.accounts.get(name=name).id

    def interpret(text):
        request = interpret_question(Question(uuid4(), user, text), AnalysisContext(user))[0]
        return request.account_id, request.intent, request.symbols, request.period

    assert [interpret(f"In my {name} account: {text}") for text in CARD_QUESTIONS] == [
        (account_id, *interpret(text)[1:]) for text in CARD_QUESTIONS
    ]
