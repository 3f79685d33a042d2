"""Splits a message that may ask several things."""

import re

from plainstake.assistant.understanding.mentions import SYMBOL_PLACEHOLDER

MAX_QUESTION_COUNT = 3
MIN_QUESTION_WORD_COUNT = 3
QUESTION_START = (
    r"(?:(?:and|also|plus|then|so|please|oh),? )*"
    r"(?:what|whats|how|hows|why|when|whens|where|which|who|is|are|am|do|does|did|has|have|should|can|could|will|any"
    r"|tell|show|give|list|explain|let me|alert|notify|ping|send|set)\b"
)
BOUNDARY_PATTERN = re.compile(
    rf"(?:(?<=[?;!.])\s+|\s*\n\s*|,?\s+(?:and|&|also|plus)\s+|,\s+)(?={QUESTION_START})", re.IGNORECASE
)


def split_questions(text: str) -> list[str]:
    """Return the clauses that start like a question. Any other clause stays with the question beside it."""
    questions: list[str] = []
    start = 0
    for boundary in BOUNDARY_PATTERN.finditer(text):
        clause, rest = text[start : boundary.start()], text[boundary.end() :]
        if _is_question(clause) and _has_enough_words(rest) and len(questions) < MAX_QUESTION_COUNT - 1:
            questions.append(clause)
            start = boundary.end()
    return [*questions, text[start:]]


def split_topics(masked_text: str) -> list[str]:
    """Return the two sides of a single "and", each with the symbol that they share. Otherwise return none."""
    sides = masked_text.split(" and ")
    if len(sides) != 2:
        return []
    has_symbol = SYMBOL_PLACEHOLDER in masked_text
    return [f"{side} {SYMBOL_PLACEHOLDER}" if has_symbol and SYMBOL_PLACEHOLDER not in side else side for side in sides]


def _is_question(clause: str) -> bool:
    has_question_start = re.search(rf"(?:^|[,.!] ){QUESTION_START}", clause, re.IGNORECASE) is not None
    is_condition = clause.lower().startswith("what if")
    return has_question_start and not is_condition and _has_enough_words(clause)


def _has_enough_words(clause: str) -> bool:
    return len(clause.split()) >= MIN_QUESTION_WORD_COUNT
