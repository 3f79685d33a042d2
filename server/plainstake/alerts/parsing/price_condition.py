"""The grammar of price and percent-move alerts.

Each check looks for a reason not to save. The words between the symbol and the threshold must all be known, so
that "if Apple's RSI drops below 30" is never read as a price.
"""

import re
from dataclasses import dataclass
from decimal import Decimal

from plainstake.alerts.models import MAX_THRESHOLD, MIN_THRESHOLD
from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER
from plainstake.alerts.parsing.numbers import is_number, parse_number
from plainstake.alerts.types import AlertKind, ConfirmationReason

# Phrases that mean "within the trading day", which is what every percent-move alert measures.
SINGLE_DAY_PATTERN = re.compile(
    r"\b(from|since|versus|vs|compared (to|with)) (the |its )?(previous|prior|last|yesterdays?)( days)? close\b"
    r"|\b((in|within|over|during|on) )?(1|a|the|any( given)?|a single|the same) (trading )?(day|session)\b"
    r"|\b(in|within|over) (24 (hours|hrs|h)|1 d)\b"
)
EITHER_DIRECTION_PATTERN = re.compile(r"\b(either|any|both) (way|ways|direction|directions)\b|\bplus (or )?minus\b")
OR_BEYOND_PATTERN = re.compile(r"(dollars |usd )?(a share |per share )?(or|and) (goes |anything |even )?\w+")
RELATIVE_AMOUNT_PATTERN = re.compile(r"\b(by|more than|at least|or more|gains|loses|sheds|(is|s) (up|down) over)\b")
# The user's own gain or loss, which is not a share price.
OWN_RESULT_PATTERN = re.compile(
    r"\b(if|when) (i|im|i am|ive) (up|down|make|made|lose|lost|gain)\b|\bmy (\S+ )?gains?\b"
)
# In "if Tesla nosedives below 300", the word before the preposition can only be a verb.
VERB_PATTERN = re.compile(rf"\b(?:if|when) {SYMBOL_MARKER} (?:ever )?([a-z]+s) (?:below|under|beneath|above|over) ")
# "Rises over 10" can name a level or the size of a move. Below this fraction of the price, it is not read as a level.
MIN_LEVEL_TO_PRICE_RATIO = Decimal("0.1")
MOVE_OVER_PATTERN = re.compile(rf"\b({'|'.join(vocabulary.RISE_WORDS | vocabulary.MOVE_WORDS)}) over\b")
DIRECTION_WORDS = vocabulary.BELOW_WORDS | vocabulary.ABOVE_WORDS | vocabulary.BEYOND_WORDS
CONDITION_WORDS = DIRECTION_WORDS | vocabulary.FALL_WORDS | vocabulary.RISE_WORDS | vocabulary.MOVE_WORDS
CLAUSE_WORDS = CONDITION_WORDS | vocabulary.NEUTRAL_WORDS | vocabulary.NOTIFY_WORDS | {SYMBOL_MARKER}


@dataclass(frozen=True)
class PriceCondition:
    kind: AlertKind | None
    threshold: Decimal | None
    reason: ConfirmationReason | None


def has_condition_word(text: str) -> bool:
    return not CONDITION_WORDS.isdisjoint(text.split()) or "percent" in text


def parse_price_condition(text: str, current_price: Decimal | None) -> PriceCondition:
    """text is the output of normalize_text."""
    text = EITHER_DIRECTION_PATTERN.sub("up or down", SINGLE_DAY_PATTERN.sub("today", text))
    words = text.split()
    number_indexes = [index for index, word in enumerate(words) if is_number(word)]
    if not number_indexes:
        kind = "pct_move" if vocabulary.MOVE_WORDS.intersection(words) else _find_price_kind(words)
        return PriceCondition(kind, None, "missing_threshold")

    number_index = number_indexes[0]
    threshold = parse_number(words[number_index])
    # A direction word before "if" or "when" belongs to the lead-in: "I'm down a lot so tell me when...".
    start_index = max((index for index in range(number_index) if words[index] in ("if", "when")), default=0)
    before, after = words[start_index:number_index], words[number_index + 1 :]
    if after[:1] == ["percent"]:
        kind, reason = "pct_move", _check_percent_move(words, start_index)
    else:
        kind, reason = _parse_price_level(before, after)
        if vocabulary.MULTI_DAY_WORDS.intersection(words):
            reason = reason or "unsupported_condition"
        is_far_below_price = threshold and current_price and threshold < current_price * MIN_LEVEL_TO_PRICE_RATIO
        if is_far_below_price and MOVE_OVER_PATTERN.search(text):
            reason = "relative_price"

    if vocabulary.FOREIGN_CURRENCY_WORDS.intersection(words):
        # The number is not a price in the instrument's currency, so the form must not be filled with it.
        return PriceCondition(kind, None, "foreign_currency")
    if reason == "relative_price":
        return PriceCondition(kind, None, reason)
    if not threshold or threshold > MAX_THRESHOLD or threshold % MIN_THRESHOLD:
        return PriceCondition(kind, None, "missing_threshold")
    if len(number_indexes) > 1 and reason != "multi_day_percent":
        reason = "multiple_conditions"
    return PriceCondition(kind, threshold, reason or _check_wording(words, number_index))


def _check_percent_move(words: list[str], start_index: int) -> ConfirmationReason | None:
    word_set = set(words[start_index:])
    is_falling = bool(word_set & (vocabulary.FALL_WORDS | vocabulary.BELOW_WORDS))
    is_rising = bool(word_set & (vocabulary.RISE_WORDS | {"higher", "north"}))
    if (vocabulary.MULTI_DAY_WORDS | vocabulary.REFERENCE_WORDS).intersection(words):
        return "multi_day_percent"
    if word_set & {"less", "under"}:
        return "unsupported_condition"
    if is_falling != is_rising:
        return "one_way_percent"
    if not is_falling and not word_set & vocabulary.MOVE_WORDS:
        return "missing_direction"
    return None


def _parse_price_level(before: list[str], after: list[str]) -> tuple[AlertKind | None, ConfirmationReason | None]:
    # In "150 or lower" the direction follows the number. In "10 lower" it makes the number a difference.
    suffix_match = OR_BEYOND_PATTERN.match(" ".join(after))
    suffix = suffix_match[0].split() if suffix_match else []
    condition_words = before + suffix
    remainder = set(after[len(suffix) :])
    kind = _find_price_kind(condition_words)

    if remainder & CONDITION_WORDS and not CONDITION_WORDS.isdisjoint(before):
        return kind, "relative_price" if remainder & DIRECTION_WORDS else "multiple_conditions"
    if _is_difference(condition_words) or vocabulary.REFERENCE_WORDS.intersection(before + after):
        return kind, "relative_price"
    if kind is None:
        return None, "missing_direction"
    return kind, None


def _find_price_kind(words: list[str]) -> AlertKind | None:
    word_set = set(words)
    text = " ".join(words)
    is_below = bool(word_set & (vocabulary.BELOW_WORDS | vocabulary.FALL_WORDS)) or "at most" in text
    is_above = bool(word_set & (vocabulary.ABOVE_WORDS | vocabulary.RISE_WORDS)) or "at least" in text
    if is_below == is_above:
        return "price_above" if not is_below and word_set & vocabulary.BEYOND_WORDS else None
    return "price_below" if is_below else "price_above"


def _is_difference(words: list[str]) -> bool:
    """Return whether the number is the size of a move ("drops 10", "gains more than 10") and not a level."""
    word_set = set(words)
    if not word_set & (vocabulary.FALL_WORDS | vocabulary.RISE_WORDS | vocabulary.MOVE_WORDS):
        return False
    if word_set & {"to", "through", "thru", "hits", "reaches"}:
        return "by" in word_set
    return bool(RELATIVE_AMOUNT_PATTERN.search(" ".join(words))) or word_set.isdisjoint(DIRECTION_WORDS)


def _check_wording(words: list[str], number_index: int) -> ConfirmationReason | None:
    word_set = set(words)
    if word_set & vocabulary.UNSUPPORTED_WORDS or not word_set.isdisjoint(vocabulary.DAY_CODE_BY_NAME):
        return "unsupported_condition"
    if OWN_RESULT_PATTERN.search(" ".join(words)):
        return "unsupported_condition"
    if vocabulary.UNIT_WORDS.intersection(words[number_index + 1 : number_index + 2]):
        return "unsupported_condition"
    if SYMBOL_MARKER not in word_set:
        return "missing_symbol"
    symbol_index = words.index(SYMBOL_MARKER)
    if {"my", "worth"} <= word_set or words[0] == "change" or "price target" in " ".join(words[symbol_index:]):
        return "unsupported_condition"
    if word_set & vocabulary.TRADE_WORDS and not word_set & vocabulary.NOTIFY_WORDS:
        return "unsupported_condition"
    if re.search(r"\b(or|and|then) (if|when|buy|sell)\b", " ".join(words[number_index:])):
        return "multiple_conditions"
    start_index, end_index = sorted((symbol_index, number_index))
    unknown_words = set(words[start_index:end_index]) - CLAUSE_WORDS - {words[number_index]}
    return "not_understood" if unknown_words - set(VERB_PATTERN.findall(" ".join(words))) else None
