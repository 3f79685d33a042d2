import pytest

from plainstake.assistant.understanding.classifier import load_examples
from plainstake.assistant.understanding.explanation_requests import is_explanation_request


@pytest.mark.parametrize(
    "text",
    [
        "Explain that",
        "why?",
        "I don’t understand",
        "how did u get 35% for nvidia",
        "where does the $8,990 come from",
        "can you break that down pls",
        "is that bad",
        "that doesnt look right",
    ],
)
def test_message_about_the_previous_answer_is_recognized(text):
    assert is_explanation_request(text)


@pytest.mark.parametrize("text", ["why is it down", "explain beta", "break it down by sector", "ok good", "?"])
def test_other_message_is_not_an_explanation_request(text):
    assert not is_explanation_request(text)


def test_no_training_example_is_an_explanation_request():
    examples = [example for intent_examples in load_examples().values() for example in intent_examples]

    assert list(filter(is_explanation_request, examples)) == []
