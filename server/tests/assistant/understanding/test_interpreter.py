from dataclasses import replace
from datetime import date
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import pytest

from plainstake.assistant.built_in import get_classifier
from plainstake.assistant.understanding.follow_ups import Antecedent
from plainstake.assistant.understanding.interpreter import Interpreter
from plainstake.assistant.understanding.vocabulary import UserVocabulary

pytestmark = pytest.mark.django_db


def build_account(name, account_type, is_taxable, broker_name="Alder"):
    return SimpleNamespace(id=uuid4(), name=name, type=account_type, is_taxable=is_taxable, broker_name=broker_name)


INDIVIDUAL_ACCOUNT = build_account("Individual", "brokerage", is_taxable=True)
ROTH_ACCOUNT = build_account("Roth IRA", "roth_ira", is_taxable=False)
VOCABULARY = UserVocabulary(
    today=date(2026, 6, 17),
    holding_names={
        "NVDA": "Nvidia",
        "AAPL": "Apple",
        "MSFT": "Microsoft",
        "COST": "Costco",
        "ALL": "Allstate",
        "VOO": "Vanguard S&P 500 ETF",
    },
    accounts=[INDIVIDUAL_ACCOUNT, ROTH_ACCOUNT],
    basket_names=["Clean Power"],
    goal_names=["Lake cabin"],
)


def interpret_conversation(*texts, vocabulary=VOCABULARY):
    """Return the interpretations of the last of texts, each of which follows up the one before."""
    antecedent = None
    for text in texts:
        interpretations = Interpreter(get_classifier(), vocabulary).interpret_message(text, antecedent)
        antecedent = Antecedent(interpretations[-1], interpretations[-1].symbols)
    return interpretations


def list_intents_and_symbols(requests):
    return [(request.intent, *request.symbols) for request in requests]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("How many shares of Apple have I got?", ("holding_position", "AAPL")),
        ("would it be unwise to sell all my nvidia now", ("holding_options", "NVDA")),
        ("sell all my nvidia now", ("trade_request", "NVDA")),
        ("sell $NVDA?", ("holding_options", "NVDA")),
        ("what did all of it cost", ("portfolio_summary",)),
        ("wat do anlysts think of microsfot", ("analyst_view", "MSFT")),
        ("what is beta", ("definition",)),
        ("me vs the market, last 2 yrs", ("performance",)),
        ("What's Goldman's call on Nvidia", ("analyst_view", "NVDA")),
        ("send my portfolio summary Mon-Fri at 18:00", ("create_alert",)),
        ("saturday mornings 10 o'clock, weekly report", ("create_alert",)),
        ("how long have i held apple", ("holding_position", "AAPL")),
        ("what is my beta", ("risk",)),
        ("will nvidia go up next month", ("unsupported", "NVDA")),
        ("how is Clean Power doing", ("basket_status",)),
        ("how is my lake cabin coming along", ("goal_progress",)),
        ("I’m nervous. The news looks bad. How risky is my portfolio?", ("risk",)),
        ("what moved today and why", ("daily_movers",)),
        ("can you tell me what is down today", ("daily_movers",)),
        ("how far behind am i on my goal", ("goal_progress",)),
        ("what % is nvda", ("holding_position", "NVDA")),
        ("did i loose money last month", ("performance",)),
        ("am i doing better than voo", ("performance",)),
        ("am i doing better than if i just bought voo", ("performance",)),
        ("exit strategy for apple", ("holding_options", "AAPL")),
        ("is apple doing better than voo", ("ticker_research", "AAPL", "VOO")),
        ("cancel my apple alert at 200", ("unsupported", "AAPL")),
        ("how would i have done without Nvidia", ("performance", "NVDA")),
        ("nvda up 6% whats the news", ("daily_movers", "NVDA")),
        ("when is apples next earnings call", ("earnings", "AAPL")),
        ("what is the price target", ("analyst_view",)),
        ("am i on target this year", ("goal_progress",)),
        ("who won the oscars", ("unsupported",)),
        ("dont sell my apple", ("unsupported", "AAPL")),
    ],
)
def test_question_gets_one_intent_and_its_symbols(text, expected):
    assert list_intents_and_symbols(interpret_conversation(text)) == [expected]


@pytest.mark.parametrize(
    ("text", "expected_reference"),
    [("Should I trim my largest position?", "largest"), ("should I dump my biggest loser", "worst")],
)
def test_holding_is_referred_to_by_rank(text, expected_reference):
    assert interpret_conversation(text)[0].holding_reference == expected_reference


def test_benchmark_name_is_not_a_size():
    assert interpret_conversation("what if the S&P 500 drops 15%")[0].fraction == Decimal("0.15")


def test_time_of_a_recap_is_not_a_period():
    assert interpret_conversation("send me a recap on monday at 8am")[0].period is None


@pytest.mark.parametrize(
    ("text", "expected_account_id"),
    [
        ("how much cash is in my Roth", ROTH_ACCOUNT.id),
        ("how has my taxable account done this year", INDIVIDUAL_ACCOUNT.id),
        ("how risky are my individual stocks", None),
        ("am I on track for my retirement", None),
    ],
)
def test_account_is_found_by_name(text, expected_account_id):
    assert interpret_conversation(text)[0].account_id == expected_account_id


def test_question_about_two_accounts_is_answered_for_each():
    requests = interpret_conversation("is my roth doing better than my individual account")

    assert [request.account_id for request in requests] == [ROTH_ACCOUNT.id, INDIVIDUAL_ACCOUNT.id]


def test_unknown_account_is_asked_about():
    [result] = interpret_conversation("how much is in my 401k")

    assert result.follow_ups == ["how much is in my Individual account", "how much is in my Roth IRA account"]


def test_choice_between_accounts_of_one_name_selects_one():
    other_roth_account = build_account("Roth IRA", "roth_ira", is_taxable=False, broker_name="Cedar")
    vocabulary = replace(VOCABULARY, accounts=[*VOCABULARY.accounts, other_roth_account])
    [result] = interpret_conversation("how much is in my roth", vocabulary=vocabulary)

    account_ids = [interpret_conversation(choice, vocabulary=vocabulary)[0].account_id for choice in result.follow_ups]

    assert account_ids == [ROTH_ACCOUNT.id, other_roth_account.id]


@pytest.mark.parametrize("name", ["Zorbex", "zorbex", "$ZRBX"])
def test_unknown_company_is_not_answered_for_the_portfolio(name):
    [result] = interpret_conversation(f"when does {name} report")

    assert result.sentences[0].startswith(f"I couldn’t find a company or fund called “{name}”.")


@pytest.mark.parametrize("text", ["why is zorbex down today", "how risky is zorbex", "zorbex earnings"])
def test_unknown_company_in_lower_case_is_asked_about(text):
    assert interpret_conversation(text)[0].intent == "clarification"


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("does target pay dividends", "target"),
        ("when does gap report", "gap"),
        ("should i buy chipotle", "chipotle"),
        ("should i sell my peloton", "peloton"),
        ("price target and earnings date for Zorbex", "Zorbex"),
    ],
)
def test_company_outside_the_catalog_is_reported_as_not_found(text, name):
    [result] = interpret_conversation(text)

    assert result.sentences[0].startswith(f"I couldn’t find a company or fund called “{name}”.")


def test_known_company_with_an_ordinary_name_is_found_in_lower_case():
    vocabulary = replace(VOCABULARY, holding_names={"TGT": "Target"})

    assert interpret_conversation("does target pay dividends", vocabulary=vocabulary)[0].symbols == ("TGT",)


@pytest.mark.parametrize(
    ("previous_text", "text", "expected"),
    [
        ("why is microsoft down today", "what about Apple?", ("daily_movers", "AAPL")),
        ("what do I own", "and apple?", ("holding_position", "AAPL")),
        ("what moved today", "and this week?", ("weekly_changes",)),
        ("what moved today", "and this month?", ("performance",)),
        ("how much tech do I own", "what about healthcare?", ("concentration",)),
        ("what is beta", "and alpha?", ("definition",)),
        ("what is beta", "what about mine?", ("risk",)),
        ("tell me about Costco", "is it risky?", ("risk", "COST")),
        ("tell me about Costco", "and the dividend?", ("dividends", "COST")),
        ("tell me about Costco", "how does it compare to Apple?", ("ticker_research", "COST", "AAPL")),
        ("how many NVDA shares do I have", "should I sell?", ("holding_options", "NVDA")),
        ("when does nvidia report", "wb apple", ("earnings", "AAPL")),
        ("when does nvidia report", "apple too", ("earnings", "AAPL")),
        ("when does nvidia report", "no i meant apple", ("earnings", "AAPL")),
        ("when does nvidia report", "not nvidia, apple", ("earnings", "AAPL")),
        ("tell me about Costco", "when are earnings", ("earnings", "COST")),
        ("tell me about Costco", "when is my next dividend", ("dividends",)),
        ("tell me about Costco", "what if the market falls 20%?", ("risk",)),
        ("how many apple shares do i have", "how much did i pay", ("holding_position", "AAPL")),
        ("should I trim nvidia", "ok sell 5", ("trade_request", "NVDA")),
        ("what moved today", "what about bitcoin", ("unsupported",)),
        ("tell me about Costco", "am I diversified?", ("concentration",)),
        ("tell me about Costco", "what do analysts think of my holdings?", ("analyst_view",)),
    ],
)
def test_follow_up_is_completed_from_the_previous_question(previous_text, text, expected):
    assert list_intents_and_symbols(interpret_conversation(previous_text, text)) == [expected]


def test_chain_of_follow_ups_keeps_every_part():
    [request] = interpret_conversation(
        "how much have I made on nvidia in my roth", "and this year?", "what about apple"
    )

    assert (request.symbols, request.period.code, request.account_id) == (("AAPL",), "YTD", ROTH_ACCOUNT.id)
    assert request.previous_text == "how much have I made on nvidia in my roth"


def test_size_alone_completes_a_trade_request():
    [request] = interpret_conversation("buy apple", "$500")

    assert (request.intent, request.symbols, request.side, request.amount) == ("trade_request", ("AAPL",), "buy", 500)


def test_bare_number_in_a_follow_up_keeps_the_unit():
    assert interpret_conversation("what if stocks fell 10 percent", "and if it's 40?")[0].fraction == Decimal("0.4")
    assert interpret_conversation("what if I put $1000 in Costco", "what about 2500?")[0].amount == 2500


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("am I diversified and how risky is my portfolio", [("concentration",), ("risk",)]),
        ("Should I trim NVDA? When does it report?", [("holding_options", "NVDA"), ("earnings", "NVDA")]),
        ("what moved today n am i diversified", [("daily_movers",), ("concentration",)]),
        ("when does apple report should i sell it", [("earnings", "AAPL"), ("holding_options", "AAPL")]),
        ("cash and dividends", [("portfolio_summary",), ("dividends",)]),
        ("dividends & earnings", [("dividends",), ("earnings",)]),
        ("price target and earnings date for Apple", [("analyst_view", "AAPL"), ("earnings", "AAPL")]),
    ],
)
def test_message_that_asks_two_things_gets_two_requests(text, expected):
    assert list_intents_and_symbols(interpret_conversation(text)) == expected


def test_abbreviated_verb_gives_the_side_and_size_of_a_trade():
    [request] = interpret_conversation("get me outta apple")

    assert (request.side, request.fraction) == ("sell", 1)


def test_two_alerts_in_one_message_are_one_request():
    assert len(interpret_conversation("alert me if NVDA drops below 150 and alert me if AAPL goes above 300")) == 1


def test_small_margin_offers_the_likeliest_questions(monkeypatch):
    monkeypatch.setattr("plainstake.assistant.understanding.classifier.MIN_MARGIN", 100)

    [result] = interpret_conversation("when does apple report")

    assert (result.intent, len(result.follow_ups)) == ("clarification", 3)
    assert result.follow_ups[0] == "When does AAPL report earnings?"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("what moved today and this week", [("daily_movers", "1D"), ("weekly_changes", "1W")]),
        ("today and this week", [("daily_movers", "1D"), ("weekly_changes", "1W")]),
        ("my return this year vs the past 3 months", [("performance", "YTD"), ("performance", "3M")]),
        ("ytd and 1y returns", [("performance", "YTD"), ("performance", "1Y")]),
        (
            "how did i do today, this week and this year",
            [("daily_movers", "1D"), ("weekly_changes", "1W"), ("performance", "YTD")],
        ),
    ],
)
def test_question_that_lists_periods_gets_one_request_for_each(text, expected):
    assert [(request.intent, request.period.code) for request in interpret_conversation(text)] == expected


def test_each_listed_period_keeps_the_symbol_and_the_account():
    requests = interpret_conversation("how much did i make on apple in my roth this month and this year")

    assert [(request.symbols, request.account_id) for request in requests] == [(("AAPL",), ROTH_ACCOUNT.id)] * 2


@pytest.mark.parametrize(
    "text",
    [
        "how did i do between march and may",
        "i bought apple last week and today it dropped, why",
        "buy 5 shares of apple today and tomorrow",
    ],
)
def test_two_dates_that_are_not_a_list_of_periods_get_one_request(text):
    assert len(interpret_conversation(text)) == 1


@pytest.mark.parametrize("text", ["why is zorbex tanking", "what is zorbex's rating", "avg cost of my zorbex"])
def test_unknown_company_is_recognized_by_its_context(text):
    [result] = interpret_conversation(text)

    assert result.sentences[0].startswith("I couldn’t find a company or fund called “zorbex”.")


def test_unknown_ordinary_word_is_not_taken_for_a_company():
    assert list_intents_and_symbols(interpret_conversation("why the precipitous drop today")) == [("daily_movers",)]
