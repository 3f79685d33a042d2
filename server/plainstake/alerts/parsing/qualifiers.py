"""Finds unknown words around a price condition that can change its meaning."""

import re
from itertools import takewhile

from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.background import CLAUSE_BOUNDARY_PATTERN
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER, normalize_text
from plainstake.alerts.parsing.price_condition import CLAUSE_WORDS, SINGLE_DAY_PATTERN

# The word that the symbol belongs to or is listed with: "short interest in Tesla", "Zorblax or Tesla".
SUBJECT_PATTERN = re.compile(rf"\b([a-z]+) (?:of|in|on|for|or|and) {SYMBOL_MARKER}")
WORDS_AFTER_NUMBER_PATTERN = re.compile(r"\dk?(?: percent)?( \D*|)$")
# "5% in the red", "200 by Christmas"
OBJECT_PATTERN = re.compile(r"\b(?:in|to|by|than|of|and|or) (?:the |an? )?(?=([a-z]+))")
ALLOWED_WORDS = CLAUSE_WORDS | vocabulary.TRADE_WORDS | vocabulary.CLOSING_WORDS


def has_unknown_qualifier(masked_text: str) -> bool:
    """Return whether, in a clause with a number, an unknown word qualifies the symbol or the number."""
    qualifiers: list[str] = []
    for clause in map(normalize_text, CLAUSE_BOUNDARY_PATTERN.split(masked_text)):
        if match := WORDS_AFTER_NUMBER_PATTERN.search(SINGLE_DAY_PATTERN.sub("today", clause)):
            following_words = list(takewhile(lambda word: word not in vocabulary.CLOSING_WORDS, match[1].split()))
            # The first word after the number can be its unit: "200 baht", "400 deliveries".
            qualifiers += following_words[:1]
            qualifiers += SUBJECT_PATTERN.findall(clause) + OBJECT_PATTERN.findall(" ".join(following_words))
    return not ALLOWED_WORDS.issuperset(qualifiers)
