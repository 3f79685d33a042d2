import pytest

from plainstake.assistant.understanding.abbreviations import expand_abbreviations


def test_abbreviations_are_expanded():
    assert expand_abbreviations("Wat did u say abt nvda?") == "what did you say about nvda?"


def test_abbreviation_that_contains_a_symbol_is_expanded():
    assert expand_abbreviations("de-risk after that txn") == "derisk after that transaction"


@pytest.mark.parametrize("text", ["tell me about U", "price of $u", "return over 5 y", "what if it falls 5 %"])
def test_symbol_or_unit_is_not_expanded(text):
    assert expand_abbreviations(text) == text
