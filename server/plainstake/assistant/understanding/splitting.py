"""Splits a message that may ask several things."""

import re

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


def _is_question(clause: str) -> bool:
    has_question_start = re.search(rf"(?:^|[,.!] ){QUESTION_START}", clause, re.IGNORECASE) is not None
    return has_question_start and _has_enough_words(clause)


def _has_enough_words(clause: str) -> bool:
    return len(clause.split()) >= MIN_QUESTION_WORD_COUNT
