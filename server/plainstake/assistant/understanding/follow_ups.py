"""Completes a follow-up question from the one before it."""

import re
from dataclasses import dataclass
from decimal import Decimal

from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.understanding.clarification import SYMBOL_QUESTIONS
from plainstake.assistant.understanding.classifier import Prediction
from plainstake.assistant.understanding.mentions import Mentions
from plainstake.assistant.understanding.requests import (
    GENERAL_INTENTS,
    INTENTS_BY_FIXED_PERIOD,
    SUBJECT_REQUIRING_INTENTS,
    TIMELESS_INTENTS,
    TRADE_INTENTS,
    build_request,
    fit_intent_to_period,
)
from plainstake.assistant.understanding.sizes import Size, find_side, find_size

MAX_DETAIL_WORD_COUNT = 5
MIN_OFF_TOPIC_SCORE = 0.3
CONNECTIVE_PATTERN = re.compile(
    r"(?:(?:ok|okay|so|hmm|now|cool|thanks|but)\W+)*(?:and|(?:what|how) ?a?bout|same|also)\b", re.IGNORECASE
)
FILLER_TEXT = (
    "a about account actually again also an and as at but compared cool do during far for hmm how i if in instead is "
    "it just last me mean meant my no nope not now of ok okay on one only oops over past please pls q question s "
    "same since so sorry stock thanks that the then thing to too versus vs wait well what with"
)
FILLER_WORDS = frozenset(FILLER_TEXT.split())
SIZE_PATTERN = re.compile(r"[\d$€£%.,]+k?|\b(?:half|all|third|quarter|shares?|percent|dollars|sold|bought|sell|buy)\b")
# "It" refers to nothing in "is it time to rebalance" or "how's it going".
PRONOUN_PATTERN = re.compile(
    r"\b(?:(?:that|this) (?:stock|one|company|fund|position|holding|etf)|the (?:stock(?! market)|company|fund)"
    r"|it's|its|their|they|them"
    r"|it(?! (?:time|going|all|been|take|make sense|normal|wise|smart|ok|okay|bad|a good (?:time|idea)|too late)\b))\b",
    re.IGNORECASE,
)
COMPARISON_PATTERN = re.compile(r"\b(?:vs|versus|compared?|than|against|overlap)\b", re.IGNORECASE)
NEGATION_PATTERN = re.compile(r"\bnot\b", re.IGNORECASE)
DEFINITION_WORDS = r"\b(?:what'?s|what|about|and|is|are|does|means?|define|explain|an?|the)\b"
OWN_FIGURE_PATTERN = re.compile(r"(?:and |so |ok )?(?:(?:what|how)(?: about|'?s| is) )?mine\W*", re.IGNORECASE)
PRICE_LEVEL_PATTERN = re.compile(
    r"(?:(?:ok|and|also|actually|make it),? )*(?P<level>(?:(?:above|below|over|under|at) )?\$?\d[\d,.]*)[!?]*",
    re.IGNORECASE,
)
WHOLE_PORTFOLIO_PATTERN = re.compile(
    r"\b(?:portfolio|holdings|stocks|positions|investments|companies|funds|everything|anything|overall|which|any of)\b",
    re.IGNORECASE,
)
# "When are earnings?" is about the holding under discussion, and "when are my earnings?" is not.
OPTIONAL_SUBJECT_INTENTS = frozenset({Intent.EARNINGS, Intent.DIVIDENDS, Intent.RISK})
OTHER_SUBJECT_PATTERN = re.compile(r"\b(?:i|im|me|my|we|our|whos?|any|market|s&p|crash|recession)\b", re.IGNORECASE)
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


def is_fragment(mentions: Mentions, antecedent: Antecedent) -> bool:
    """Whether the text only names another symbol, period, account or size: "and this year?", "what about 20%?"."""
    remaining_text = mentions.remaining_text
    # "10 shares" completes a trade, and "sell 10 shares" is a request of its own.
    is_trade_reply = antecedent.request.intent in TRADE_INTENTS and find_side(remaining_text) is None
    has_size = (has_connective(mentions) or is_trade_reply) and SIZE_PATTERN.search(remaining_text) is not None
    words = re.findall(r"\w+", SIZE_PATTERN.sub(" ", remaining_text) if has_size else remaining_text)
    has_mention = mentions.has_subject or mentions.period or mentions.account or has_size
    is_own_question = re.match(r"what is|what's|how is|how's", mentions.text, re.IGNORECASE) is not None
    return bool(has_mention) and FILLER_WORDS.issuperset(words) and not is_own_question


def is_another_detail(mentions: Mentions, prediction: Prediction, antecedent: Antecedent) -> bool:
    """Whether the text repeats the earlier question for another sector, rank or term: "what about healthcare?"."""
    if not has_connective(mentions) or len(mentions.remaining_text.split()) > MAX_DETAIL_WORD_COUNT:
        return False
    if antecedent.request.intent == Intent.DEFINITION and " my " not in mentions.text:
        return True
    if prediction.intent == Intent.UNSUPPORTED:
        return prediction.score < MIN_OFF_TOPIC_SCORE
    return prediction.intent == Intent.DEFINITION or not prediction.is_confident


def is_subject_omitted(mentions: Mentions, intent: Intent) -> bool:
    """Whether the text asks about one holding without naming it."""
    if mentions.has_subject or WHOLE_PORTFOLIO_PATTERN.search(mentions.text):
        return False
    if intent in SUBJECT_REQUIRING_INTENTS or (has_connective(mentions) and intent in SYMBOL_QUESTIONS):
        return True
    return intent in OPTIONAL_SUBJECT_INTENTS and not OTHER_SUBJECT_PATTERN.search(mentions.masked_text)


def continue_request(previous: AnalysisRequest, mentions: Mentions) -> AnalysisRequest:
    """Return previous with the parts that mentions names replaced."""
    intent = _choose_continued_intent(previous, mentions)
    named = build_request(intent, mentions)
    subject = named if mentions.has_subject else previous
    size = _continue_size(previous, named, mentions)
    request = AnalysisRequest(
        intent=intent,
        text=mentions.text,
        previous_text=previous.previous_text or previous.text,
        symbols=_continue_symbols(previous, mentions),
        holding_reference=subject.holding_reference,
        period=None if intent in TIMELESS_INTENTS else mentions.period or previous.period,
        account_id=named.account_id or previous.account_id,
        amount=size.amount,
        quantity=size.quantity,
        fraction=size.fraction,
        side=named.side or previous.side,
    )
    return fit_intent_to_period(request)


def resolve_references(mentions: Mentions, antecedent: Antecedent) -> str:
    """Return the question with what it leaves implicit written out: "mine", a bare price, or its first pronoun."""
    text = mentions.text
    if antecedent.request.intent == Intent.DEFINITION and OWN_FIGURE_PATTERN.fullmatch(text):
        term = re.sub(DEFINITION_WORDS, "", antecedent.request.text, flags=re.IGNORECASE).strip(" ?")
        return f"what is my portfolio's {term}"
    price_level = PRICE_LEVEL_PATTERN.fullmatch(text)
    if antecedent.request.intent == Intent.CREATE_ALERT and antecedent.symbols and price_level:
        return f"alert me if ${antecedent.symbols[0]} is {price_level['level']}"
    has_own_subject = mentions.has_subject and not COMPARISON_PATTERN.search(text)
    if not antecedent.symbols or has_own_subject or WHOLE_PORTFOLIO_PATTERN.search(text):
        return text
    symbols = " and ".join(f"${symbol}" for symbol in antecedent.symbols)
    return PRONOUN_PATTERN.sub(lambda _: symbols, text, count=1)


def _continue_symbols(previous: AnalysisRequest, mentions: Mentions) -> tuple[str, ...]:
    new_symbols = tuple(symbol for symbol in mentions.symbols if symbol not in previous.symbols)
    if COMPARISON_PATTERN.search(mentions.text):
        return previous.symbols + new_symbols
    # "Not Apple, Tesla" rejects the earlier symbol.
    if new_symbols and NEGATION_PATTERN.search(mentions.text):
        return new_symbols
    return mentions.symbols if mentions.has_subject else previous.symbols


def _continue_size(previous: AnalysisRequest, named: AnalysisRequest, mentions: Mentions) -> Size:
    """A bare number has the unit of the earlier size: "and if it's 40?" after "10%" is 40%."""
    number = find_size(mentions.remaining_text).quantity if "share" not in mentions.remaining_text else None
    if number and previous.amount:
        return Size(amount=number)
    if number and previous.intent == Intent.RISK:
        return Size(fraction=min(number / 100, Decimal(1)))
    source = named if named.amount or named.quantity or named.fraction else previous
    return Size(source.amount, source.quantity, source.fraction)


def _choose_continued_intent(previous: AnalysisRequest, mentions: Mentions) -> Intent:
    if mentions.holding_reference and previous.intent in GENERAL_INTENTS:
        return Intent.HOLDING_POSITION
    if mentions.symbols:
        return SYMBOL_INTENTS_BY_INTENT.get(previous.intent, previous.intent)
    if mentions.period and previous.intent in (Intent.PORTFOLIO_SUMMARY, Intent.DEFINITION):
        return INTENTS_BY_FIXED_PERIOD.get(mentions.period.code, Intent.PERFORMANCE)
    return previous.intent
