"""A statement that is true of one account, and false of the whole portfolio, names the account."""

import pytest

from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding


@pytest.fixture
def roth_account_id(link_accounts, user):
    link_accounts(DEFAULT_ACCOUNT, build_account([build_holding("BBB", 5, 400)], name="Roth IRA"))
    return user.accounts.get(name="Roth IRA").id


@pytest.mark.parametrize(
    ("intent", "text", "symbols"),
    [
        ("concentration", "any overlap", []),
        ("concentration", "how much is in tech", []),
        ("concentration", "which sectors am I missing", []),
        ("concentration", "too much?", ["AAA"]),
        ("daily_movers", "my winners", []),
        ("dividends", "my dividends", []),
        ("holding_position", "my gain", ["BBB"]),
        ("risk", "what if it crashes", ["AAA"]),
    ],
)
def test_first_sentence_names_the_account(roth_account_id, analyze, intent, text, symbols):
    assert "in your Roth IRA account" in analyze(intent, text, *symbols, account_id=roth_account_id).sentences[0]
