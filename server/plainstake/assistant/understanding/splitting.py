"""Splits a message that may ask several things."""

import re
from datetime import date
from itertools import pairwise

from plainstake.assistant.understanding.mentions import SYMBOL_PLACEHOLDER
from plainstake.assistant.understanding.periods import list_periods

MAX_QUESTION_COUNT = 3
MIN_QUESTION_WORD_COUNT = 3
# In a longer text without "and", a comma ends a clause and not an item.
MAX_BARE_LIST_WORD_COUNT = 4
TOPIC_SEPARATOR_PATTERN = re.compile(r",? (?:and|&) |, ")
QUESTION_START = (
    r"(?:(?:and|also|plus|then|so|please|oh),? )*"
    r"(?:what|whats|how|hows|why|when|whens|where|which|who|is|are|am|do|does|did|has|have|should|can|could|will|any"
    r"|tell|show|give|list|explain|let me|alert|notify|ping|send|set)\b"
)
AUXILIARY = r"(?:is|are|am|do|does|did|has|have|should)\b"
MARKED_BOUNDARY = rf"(?:(?<=[?;!.])\s+|\s*\n\s*|,?\s+(?:and|&|also|plus)\s+|,\s+)(?={QUESTION_START})"
# Without punctuation only the word order marks a new question: "when does apple report should i sell".
UNMARKED_BOUNDARY = rf"\s+(?=(?:what|when|why|how)(?:'?s\b|(?: (?!i\b)\w+){{0,2}} {AUXILIARY})|(?:should|am) i\b)"
BOUNDARY_PATTERN = re.compile(rf"{MARKED_BOUNDARY}|(?P<unmarked>{UNMARKED_BOUNDARY})", re.IGNORECASE)
VERB_PATTERN = re.compile(rf"\b(?:{AUXILIARY}|(?:what|how|when)'?s\b)", re.IGNORECASE)
# After one of these words the sentence goes on: "can you tell me what is down", "more than what the market did".
CONTINUATION_PATTERN = re.compile(
    r"\b(?:me|know|see|say|mean|or|out|than|of|on|about|by|at|to|for|in|with)$", re.IGNORECASE
)
PERIOD_CONJUNCTION = r"(?:and|&|vs\.?|versus|compared (?:to|with))"
# The text between two periods of a list. A period's match can leave out its leading words, such as "over the past".
PERIOD_SEPARATOR_PATTERN = re.compile(
    rf"(?:,? (?P<conjunction>{PERIOD_CONJUNCTION})|,)(?: (?:also|for|over|in|on|the|this|last|past|so far))* ",
    re.IGNORECASE,
)
# In "I bought it last week and today it fell" the second period starts a clause.
CLAUSE_SUBJECT_PATTERN = re.compile(r" (?:i|im|it|its|they|we|my|the|everything)\b", re.IGNORECASE)


def split_questions(text: str) -> list[str]:
    """Return the clauses that start like a question. Any other clause stays with the question beside it."""
    questions: list[str] = []
    start = 0
    for boundary in BOUNDARY_PATTERN.finditer(text):
        clause, rest = text[start : boundary.start()], text[boundary.end() :]
        if boundary["unmarked"] and not _is_complete_sentence(clause):
            continue
        if _is_question(clause) and _has_enough_words(rest) and len(questions) < MAX_QUESTION_COUNT - 1:
            questions.append(clause)
            start = boundary.end()
    return [*questions, text[start:]]


def split_periods(question: str, today: date) -> list[str]:
    """Turn "what moved today and this week" into "what moved today" and the follow-up "and this week"."""
    matches = list_periods(question, today)
    if not 1 < len({match.period for match in matches}) <= MAX_QUESTION_COUNT:
        return [question]
    separators = [
        PERIOD_SEPARATOR_PATTERN.fullmatch(question, previous.end, match.start) for previous, match in pairwise(matches)
    ]
    ending = question[matches[-1].end :]
    is_list = all(separators) and any(separator and separator["conjunction"] for separator in separators)
    if not is_list or CLAUSE_SUBJECT_PATTERN.match(ending):
        return [question]
    follow_ups = [f"and {question[match.start : match.end]}" for match in matches[1:]]
    return [question[: matches[0].end] + ending, *follow_ups]


def split_topics(masked_text: str) -> list[str]:
    """Return the phrases of a list of two or three, each with the symbol that they share. Otherwise return none."""
    topics = TOPIC_SEPARATOR_PATTERN.split(masked_text)
    is_list = " and " in masked_text or " & " in masked_text or len(masked_text.split()) <= MAX_BARE_LIST_WORD_COUNT
    if not is_list or not 1 < len(topics) <= MAX_QUESTION_COUNT:
        return []
    if SYMBOL_PLACEHOLDER not in masked_text:
        return topics
    return [topic if SYMBOL_PLACEHOLDER in topic else f"{topic} {SYMBOL_PLACEHOLDER}" for topic in topics]


def _is_question(clause: str) -> bool:
    has_question_start = re.search(rf"(?:^|[,.!] ){QUESTION_START}", clause, re.IGNORECASE) is not None
    is_condition = clause.lower().startswith("what if")
    return has_question_start and not is_condition and _has_enough_words(clause)


def _is_complete_sentence(clause: str) -> bool:
    return VERB_PATTERN.search(clause) is not None and CONTINUATION_PATTERN.search(clause) is None


def _has_enough_words(clause: str) -> bool:
    return len(clause.split()) >= MIN_QUESTION_WORD_COUNT
