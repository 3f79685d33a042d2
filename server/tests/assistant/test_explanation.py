import pytest

from plainstake.alerts.models import Alert

pytestmark = pytest.mark.usefixtures("sample_portfolio")

PERFORMANCE_QUESTION = "Am I beating the S&P 500?"


def list_shown_steps(explanation):
    return [row["detail"] for row in explanation["sections"][0]["card"]["list"]["rows"]]


def test_explanation_shows_the_steps_of_the_previous_answer(ask_question):
    answer = ask_question(PERFORMANCE_QUESTION)

    assert list_shown_steps(ask_question("how did you get that?")) == [step["detail"] for step in answer["steps"]]


def test_explanation_text_includes_the_steps(ask_question):
    step = ask_question(PERFORMANCE_QUESTION)["steps"][0]

    lines = ask_question("how did you get that?")["text"].splitlines()

    assert lines[:2] == ["Here’s how I worked that out.", f"1. {step['title']}: {step['detail']}"]


def test_explanation_defines_the_terms_of_the_previous_answer(ask_question):
    ask_question("What do analysts think of Alpha?")

    assert "price target is" in ask_question("I don't understand")["text"]


def test_explanation_keeps_the_sources(ask_question):
    ask_question("why is Alpha up today?")

    assert ask_question("why?")["sources"][0]["title"] == "Alpha wins a large order"


def test_second_explanation_is_about_the_same_answer(ask_question):
    ask_question(PERFORMANCE_QUESTION)
    first_explanation = ask_question("why?")

    assert list_shown_steps(ask_question("still dont get it")) == list_shown_steps(first_explanation)


def test_follow_up_after_an_explanation_continues_the_explained_question(ask_question):
    ask_question(PERFORMANCE_QUESTION)
    ask_question("explain that")

    answer = ask_question("and this year?")

    assert (answer["intent"], answer["period"]) == ("performance", "YTD")


def test_explanation_of_an_alert_creates_no_second_alert(ask_question):
    ask_question("let me know if Alpha drops below 90")

    ask_question("why?")

    assert Alert.objects.count() == 1


def test_request_for_a_judgement_is_declined(ask_question):
    ask_question("Am I diversified?")

    assert ask_question("is that bad?")["text"].startswith("Whether that’s good or bad depends on your goals")


def test_explanation_of_a_declined_question_has_no_card(ask_question):
    ask_question("what is the weather in Paris")

    assert ask_question("why?")["sections"][0]["card"] is None


def test_explanation_without_an_earlier_answer_offers_questions(ask_question):
    answer = ask_question("explain that")

    assert (answer["intent"], len(answer["follow_ups"])) == ("clarification", 3)
