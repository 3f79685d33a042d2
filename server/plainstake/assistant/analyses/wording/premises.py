"""Corrects a question that assumes the wrong direction: "why am I down?" on a day with a gain."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import Number
from plainstake.assistant.analyses.question import WHY_PATTERN

ASSUMED_DIRECTION_PATTERNS = {
    "down": (
        rf"{WHY_PATTERN}.*\b(down|drop|fall|fell|lower|red|crash|tank|sink|dip|dump|behind|lag|trail|underperf|worse)"
        r"|\b(los[et]|loss|losing|i'?m down)\b"
    ),
    "up": (
        rf"{WHY_PATTERN}.*\b(up|ris(e|ing)|rose|jump|higher|green|surg|pop|rall|ripp|spik|ahead|beat|outperf|better)"
    ),
}
# The premise of "why is the market down?" is not about the user's result.
MARKET_SUBJECT_PATTERN = r"\b(is|was|did) the (whole |stock )?market"
NEGATION_PATTERN = r"\bnot\b|n't\b"


def contradicts_premise(answer: AnswerBuilder, change: Number) -> bool:
    direction = answer.question.find_detail(ASSUMED_DIRECTION_PATTERNS)
    if direction is None or answer.question.has_mention(MARKET_SUBJECT_PATTERN):
        return False
    assumes_rise = direction == ("down" if answer.question.has_mention(NEGATION_PATTERN) else "up")
    return change <= 0 if assumes_rise else change >= 0


def describe_correction(answer: AnswerBuilder, change: Number) -> str:
    return "actually " if contradicts_premise(answer, change) else ""
