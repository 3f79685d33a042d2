"""Questions sent through HTTP to the built-in assistant."""

from decimal import Decimal
from uuid import uuid4

from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.dispatch import ANALYSES
from plainstake.assistant.analyses.glossary import load_glossary
from plainstake.assistant.built_in import interpret_question
from plainstake.assistant.interface import Question
from tests.assistant.analyses.scenarios import build_account, build_closes, build_holding, build_scenario


def test_trimming_the_largest_position_gets_three_options(link_accounts, ask_question):
    link_accounts(build_account([build_holding("AAA", 35, 2000)], cash_balance=6500))

    message = ask_question("Should I trim my largest position?")

    assert (message["intent"], message["symbols"]) == ("holding_options", ["AAA"])
    assert "35%" in message["text"]
    assert "15 shares × $100 = $1,500" in message["reasoning"]
    assert [(item["action"], Decimal(item["quantity"])) for item in message["options"]] == [
        ("keep", 35),
        ("trim", 15),
        ("exit", 35),
    ]


def test_market_comparison_states_both_returns(load_scenario, link_broker, user, ask_question):
    scenario = build_scenario([build_account([build_holding("AAA", 10)])])
    instruments = [{"symbol": "AAA", "closes": build_closes(100, 112.3)}]
    load_scenario(scenario | {"benchmark": build_closes(1000, 1045), "instruments": instruments})
    link_broker(user)

    message = ask_question("am i beating the market")

    assert message["intent"] == "performance"
    assert "your portfolio is up 12.3% and the index is up 4.5%" in message["text"]


def test_every_suggestion_is_understood_as_its_intent(portfolio, api_client, ask_question):
    suggestions = api_client.get("/suggestions").json()["suggestions"]

    assert [ask_question(item["text"])["intent"] for item in suggestions] == [item["intent"] for item in suggestions]


def test_every_offered_follow_up_is_understood(portfolio, analyze, user):
    results = [analyze(intent, "", *symbols) for intent in ANALYSES for symbols in ([], ["AAA"], ["FFF"])]
    follow_ups = {text for result in results for text in result.follow_ups}
    follow_ups |= {term.follow_up for term in load_glossary().values() if term.follow_up}
    context = AnalysisContext(user)

    intents = {text: interpret_question(Question(uuid4(), user, text), context)[0].intent for text in follow_ups}

    assert [text for text, intent in intents.items() if intent in ("clarification", "unsupported")] == []
