"""Completes a follow-up question from the one before it."""

import re
from dataclasses import dataclass, replace

from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.understanding.mentions import Mentions
from plainstake.assistant.understanding.requests import (
    GENERAL_INTENTS,
    INTENTS_BY_FIXED_PERIOD,
    TIMELESS_INTENTS,
    build_request,
    fit_intent_to_period,
)

CONNECTIVE_PATTERN = re.compile(
    r"(?:(?:ok|okay|so|hmm|now|cool|thanks|but)\W+)*(?:and|(?:what|how|wat) ?a?bout|same|also|wbu)\b", re.IGNORECASE
)
FILLER_TEXT = (
    "a about again also an and at bout but compared cool do during for hmm how i if in instead is it just me my now of "
    "ok okay on one only over please question same since so far stock that thanks the then thing to versus vs wat wbu "
    "what with s account past last"
)
FILLER_WORDS = frozenset(FILLER_TEXT.split())
SIZE_PATTERN = re.compile(r"[\d$€£%.,]+k?|\b(?:half|all|third|quarter|shares?|percent|dollars|sold|bought|sell|buy)\b")
# "It" refers to nothing in "is it time to rebalance" or "how's it going".
PRONOUN_PATTERN = re.compile(
    r"\b(?:(?:that|this) (?:stock|one|company|fund|position|holding|etf)|it's|its|their|they|them"
    r"|it(?! (?:time|going|all|been|take|make sense|normal|wise|smart|ok|okay|bad|a good (?:time|idea)|too late)\b))\b",
    re.IGNORECASE,
)
WHOLE_PORTFOLIO_PATTERN = re.compile(
    r"\b(?:portfolio|holdings|stocks|positions|investments|companies|funds|everything|anything|overall|which|any of)\b",
    re.IGNORECASE,
)
# What answers the same question about one symbol, where the earlier intent takes none.
SYMBOL_INTENTS_BY_INTENT = {
    Intent.PORTFOLIO_SUMMARY: Intent.HOLDING_POSITION,
    Intent.GOAL_PROGRESS: Intent.TICKER_RESEARCH,
    Intent.DEFINITION: Intent.TICKER_RESEARCH,
}


@dataclass(frozen=True)
class Antecedent:
    request: AnalysisRequest
    # What a pronoun refers to: the symbols that the answer was about, also where the question named none.
    symbols: tuple[str, ...]


def has_connective(mentions: Mentions) -> bool:
    return CONNECTIVE_PATTERN.match(mentions.text) is not None


def is_fragment(mentions: Mentions) -> bool:
    """Whether the text only names another symbol, period, account or size: "and this year?", "what about 20%?"."""
    remaining_text = mentions.remaining_text
    has_size = has_connective(mentions) and SIZE_PATTERN.search(remaining_text) is not None
    words = re.findall(r"\w+", SIZE_PATTERN.sub(" ", remaining_text) if has_size else remaining_text)
    has_mention = mentions.has_subject or mentions.period or mentions.account or has_size
    is_own_question = re.match(r"what is|what's|how is|how's", mentions.text, re.IGNORECASE) is not None
    return bool(has_mention) and FILLER_WORDS.issuperset(words) and not is_own_question


def continue_request(previous: AnalysisRequest, mentions: Mentions) -> AnalysisRequest:
    """Return previous with the parts that mentions names replaced."""
    intent = _choose_continued_intent(previous, mentions)
    named = build_request(intent, mentions)
    subject = named if mentions.has_subject else previous
    size = named if named.amount or named.quantity or named.fraction else previous
    is_comparison = re.search(r"\b(?:vs|versus|compared)\b", mentions.remaining_text) is not None
    request = replace(
        size,
        intent=intent,
        text=mentions.text,
        previous_text=previous.previous_text or previous.text,
        symbols=tuple(dict.fromkeys(previous.symbols + named.symbols)) if is_comparison else subject.symbols,
        holding_reference=subject.holding_reference,
        period=None if intent in TIMELESS_INTENTS else mentions.period or previous.period,
        account_id=named.account_id or previous.account_id,
        side=named.side or previous.side,
    )
    return fit_intent_to_period(request)


def replace_pronoun(text: str, antecedent: Antecedent) -> str:
    """Return text with its first pronoun replaced by the symbols that it refers to."""
    if not antecedent.symbols or WHOLE_PORTFOLIO_PATTERN.search(text):
        return text
    symbols = " and ".join(f"${symbol}" for symbol in antecedent.symbols)
    return PRONOUN_PATTERN.sub(lambda _: symbols, text, count=1)


def _choose_continued_intent(previous: AnalysisRequest, mentions: Mentions) -> Intent:
    if mentions.holding_reference and previous.intent in GENERAL_INTENTS:
        return Intent.HOLDING_POSITION
    if mentions.symbols:
        return SYMBOL_INTENTS_BY_INTENT.get(previous.intent, previous.intent)
    if mentions.period and previous.intent in (Intent.PORTFOLIO_SUMMARY, Intent.DEFINITION):
        return INTENTS_BY_FIXED_PERIOD.get(mentions.period.code, Intent.PERFORMANCE)
    return previous.intent
