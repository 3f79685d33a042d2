from collections import Counter

import pytest

from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.built_in import get_classifier
from plainstake.assistant.understanding.clarification import PORTFOLIO_QUESTIONS, SYMBOL_QUESTIONS
from plainstake.assistant.understanding.classifier import load_examples
from plainstake.assistant.understanding.features import split_words


def test_every_intent_has_at_least_200_examples():
    intents = {intent for intent, examples in load_examples().items() if len(examples) >= 200}

    assert intents == set(Intent) - {Intent.CLARIFICATION}


def test_no_example_is_listed_twice():
    counts = Counter(example.lower() for examples in load_examples().values() for example in examples)

    assert [example for example, count in counts.items() if count > 1] == []


def test_misspelled_word_is_corrected():
    assert get_classifier().correct_spelling("when is the next dividned") == "when is the next dividend"


@pytest.mark.parametrize(("expected_intent", "question"), [*PORTFOLIO_QUESTIONS.items(), *SYMBOL_QUESTIONS.items()])
def test_question_offered_in_a_clarification_is_understood(expected_intent, question):
    prediction = get_classifier().predict_intent(question.format(symbol="TICKER"))

    assert (prediction.intent, prediction.is_confident) == (expected_intent, True)


def test_possessive_ending_is_not_part_of_a_word():
    assert split_words("what's TICKER's yield") == ["whats", "ticker", "yield"]
