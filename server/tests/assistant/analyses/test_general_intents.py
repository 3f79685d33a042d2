"""definition, create_alert, unsupported, and what holds for every intent."""

import pytest

from plainstake.assistant.analyses.dispatch import ANALYSES
from plainstake.assistant.analyses.glossary import find_terms, load_glossary
from plainstake.assistant.analyses.intents.definition.own_figures import OWN_FIGURES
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


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What's a P/E ratio?", "P/E ratio"),
        ("how do dividends work", "dividend"),
        ("what is dividend yield", "dividend yield"),
        ("explain volatilty", "volatility"),
        ("what does it mean when a stock is overweight", "overweight"),
        ("what is a stock", "stock"),
        ("what's the S&P 500", "S&P 500"),
    ],
)
def test_term_is_found_as_people_type_it(text, expected):
    assert find_terms(text)[0].names[0] == expected


def test_every_glossary_name_finds_its_own_term():
    terms = load_glossary().values()

    assert [name for term in terms for name in term.names if find_terms(f"what is {name}")[0] is not term] == []


def test_every_own_figure_follows_its_definition(portfolio, analyze):
    terms = {term.own_figure: term for term in load_glossary().values() if term.own_figure}

    added_counts = {
        key: len(analyze("definition", term.names[0]).sentences) - len(term.sentences) for key, term in terms.items()
    }

    assert added_counts == dict.fromkeys(OWN_FIGURES, 1)


def test_definition_ends_with_the_users_own_figure(portfolio, analyze):
    assert (
        analyze("definition", "what is cost basis").sentences[-1] == "Yours is $5,600, for holdings now worth $6,800."
    )


def test_difference_question_explains_both_terms(market, analyze):
    assert analyze("definition", "difference between an ETF and a mutual fund").title == "ETF and mutual fund"


def test_unknown_term_is_not_guessed(market, analyze):
    assert analyze("definition", "what is a quanto").sentences[0].startswith("I don’t have an explanation")


def test_clear_alert_is_saved_and_confirmed(market, analyze, user):
    result = analyze("create_alert", "tell me if AAA drops below 90")

    assert result.sentences == ["I’ll let you know if Alpha drops below $90.", "It’s at $100 now, 10% away."]
    assert result.card.alert.alert.id == user.alerts.get().id


def test_ambiguous_alert_saves_nothing(market, analyze, user):
    result = analyze("create_alert", "tell me when AAA hits 90")

    assert result.card.alert.outcome == "needs_confirmation"
    assert not user.alerts.exists()


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("will the market crash next year", "I can’t predict"),
        ("how much tax will I owe", "I can’t give tax or legal advice"),
        ("what should I buy", "I don’t pick investments"),
        ("tell me a joke", "That’s outside what I can answer."),
    ],
)
def test_unsupported_question_gets_its_reason(market, analyze, text, expected_start):
    assert analyze("unsupported", text).sentences[0].startswith(expected_start)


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

    assert [
        result for result in results if not (result.title and result.sentences and len(result.follow_ups) > 1)
    ] == []
