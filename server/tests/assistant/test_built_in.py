import pytest

from dev.failures import Failure, set_failure
from plainstake.alerts.models import Alert
from plainstake.assistant.models import Message
from plainstake.assistant.tasks import answer_question

pytestmark = pytest.mark.usefixtures("sample_portfolio")


def test_largest_position_gets_three_options(ask_question):
    answer = ask_question("Should I trim my largest position?")

    assert (answer["intent"], answer["symbols"]) == ("holding_options", ["AAA"])
    assert [(option["action"], option["quantity"]) for option in answer["options"][1:]] == [
        ("trim", "15"),
        ("exit", "35"),
    ]


def test_answer_starts_with_the_detail_asked_for(ask_question):
    assert "$3,200" in ask_question("how much cash do I have")["sections"][0]["sentences"][0]["text"]


def test_period_that_cannot_be_measured_is_declined_by_name(ask_question):
    answer = ask_question("how have I done since the election?")

    assert "since the election" in answer["text"]
    assert answer["sections"][0]["card"] is None


def test_pronoun_refers_to_the_holding_that_the_last_answer_resolved(ask_question):
    ask_question("how is my largest position doing")

    assert ask_question("when does it report?")["symbols"] == ["AAA"]


def test_two_questions_get_two_sections(ask_question):
    assert len(ask_question("what moved today and am I diversified?")["sections"]) == 2


def test_price_alone_completes_an_unfinished_alert(ask_question):
    ask_question("alert me about Alpha")

    ask_question("below 90")

    assert list(Alert.objects.values_list("symbol", "kind", "threshold")) == [("AAA", "price_below", 90)]


def test_answer_that_runs_again_creates_no_second_alert(ask_question):
    message_id = ask_question("let me know if Alpha drops below 90")["id"]
    Message.objects.filter(id=message_id).update(status="pending")

    answer_question(message_id)

    assert Alert.objects.count() == 1


@pytest.mark.parametrize("text", ["?", "😬", "$", "x" * 2000, "<script>alert(1)</script>", "{0} %s \\1 [9]", "株は?"])
def test_unusual_text_gets_a_complete_answer(ask_question, text):
    assert ask_question(text)["status"] == "complete"


@pytest.mark.parametrize(
    ("failure", "expected_code"), [(Failure.ASSISTANT_TIMEOUT, "timeout"), (Failure.ASSISTANT_ERROR, "assistant_error")]
)
def test_fake_assistant_fails_on_its_switch(ask_question, failure, expected_code):
    set_failure(failure)

    assert ask_question("what do I own")["error_code"] == expected_code
