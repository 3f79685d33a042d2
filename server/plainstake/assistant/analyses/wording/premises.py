"""Corrects a question that assumes the wrong direction: "why am I down?" on a day with a gain."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import Number
from plainstake.assistant.analyses.question import WHY_PATTERN

FALL_WORD = r"\b((down|red|lower)\b|drop|fall|fell|crash|tank|sink|dip|dump|behind|lag|trail|underperf|worse)"
RISE_WORD = (
    r"\b((up|pop(s|ped|ping)?)\b|ris(e|ing)|rose|jump|higher|green|surg|rall|ripp|spik|ahead|beat|outperf|better)"
)
LOSS_WORD = r"\b(los[et]|loss|losing|i'?m down)\b"
# A negation applies to a word that follows within three others: "why isn't my portfolio up?".
NEGATION = r"\b(not|\w+n't)( \S+){0,3} "
# The first match applies.
PREMISE_PATTERNS = {
    "no_rise": rf"{WHY_PATTERN}.*{NEGATION}{RISE_WORD}",
    "no_fall": rf"{WHY_PATTERN}.*{NEGATION}({FALL_WORD}|{LOSS_WORD})",
    "fall": rf"{WHY_PATTERN}.*{FALL_WORD}|{LOSS_WORD}",
    "rise": rf"{WHY_PATTERN}.*{RISE_WORD}",
}
# The premise of "why is the market down?" is not about the user's result.
MARKET_SUBJECT_PATTERN = r"\b(is|was|did) the (whole |stock )?market"


def contradicts_premise(answer: AnswerBuilder, change: Number) -> bool:
    premise = answer.question.find_detail(PREMISE_PATTERNS)
    if premise is None or answer.question.has_mention(MARKET_SUBJECT_PATTERN):
        return False
    holds_by_premise = {"rise": change > 0, "fall": change < 0, "no_rise": change <= 0, "no_fall": change >= 0}
    return not holds_by_premise[premise]


def describe_correction(answer: AnswerBuilder, change: Number) -> str:
    return "actually " if contradicts_premise(answer, change) else ""
