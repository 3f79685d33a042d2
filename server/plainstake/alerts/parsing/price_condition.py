"""The grammar of price and percent-move alerts.

Each check looks for a reason not to save. Every word must be known, so that "if Apple's RSI drops below 30" is never
read as a price.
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
# "Moves over $10 in a day" names the size of a move, whatever the price.
MOVE_PERIOD_PATTERN = re.compile(r"\b(in|within) (1|a|a single) (trading )?(day|session)\b")
EITHER_DIRECTION_PATTERN = re.compile(r"\b(either|any|both) (way|ways|direction|directions)\b|\bplus (or )?minus\b")
OR_BEYOND_PATTERN = re.compile(
    r"(dollars |usd )?(a share |per share )?(or|and) (goes |anything |even )?"
    rf"({'|'.join(vocabulary.DIRECTION_WORDS)}|up|down)\b"
)
RELATIVE_AMOUNT_PATTERN = re.compile(r"\b(by|more than|at least|or more|gains|loses|sheds|(is|s) (up|down) over)\b")
# Known words that together name something other than a share price alert.
UNSUPPORTED_PHRASE_PATTERN = re.compile(
    # The user's own gain, loss or position.
    r"\b(if|when) (i|im|i am|ive|we) (up|down|make|made|lose|lost|gain|have|hold|got)\b"
    r"|\bmy (\S+ )?(gains?|costs?)\b|\bmy\b.*\bworth\b|\b(costs|makes) me\b"
    # The company's sales or profit, or its rank.
    r"|\b(sells|makes) (more|less)\b|\bmakes (over|under)\b|\b(a|my|the) top \d"
    # The opening or closing price.
    r"|\b(starts|begins|ends) (today|above|below|over|under)\b|\bat the bell\b"
    # An instruction to trade or to edit.
    r"|^(please |can you |could you )?(buy|sell|short|purchase|change)\b"
)
SECOND_REQUEST_PATTERN = re.compile(r"\b(or|and|then) (if|when|buy|sell)\b")
# "Rises over 10" can name a level or the size of a move. Below this fraction of the price, it is not read as a level.
MIN_LEVEL_TO_PRICE_RATIO = Decimal("0.1")
MOVE_OVER_PATTERN = re.compile(rf"\b({'|'.join(vocabulary.RISE_WORDS | vocabulary.MOVE_WORDS)}) over\b")


@dataclass(frozen=True)
class PriceCondition:
    kind: AlertKind | None
    threshold: Decimal | None
    reason: ConfirmationReason | None


def has_condition_word(text: str) -> bool:
    return not vocabulary.CONDITION_WORDS.isdisjoint(text.split()) or "percent" in text


def parse_price_condition(text: str, current_price: Decimal | None) -> PriceCondition:
    """text is the output of normalize_text."""
    has_move_period = MOVE_PERIOD_PATTERN.search(text) is not None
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

    if vocabulary.FOREIGN_CURRENCY_WORDS.intersection(words):
        # The number is not a price in the instrument's currency, so the form must not be filled with it.
        return PriceCondition(kind, None, "foreign_currency")
    is_size_of_move = has_move_period or _is_too_small_for_level(text, threshold, current_price)
    if reason == "relative_price" or (kind != "pct_move" and is_size_of_move):
        return PriceCondition(kind, None, "relative_price")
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
    if word_set & {"less", "under", "most"}:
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

    if remainder & vocabulary.CONDITION_WORDS and not vocabulary.CONDITION_WORDS.isdisjoint(before):
        return kind, "relative_price" if remainder & vocabulary.DIRECTION_WORDS else "multiple_conditions"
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
    if words[-1:] == ["by"]:
        return True
    if not word_set & (vocabulary.FALL_WORDS | vocabulary.RISE_WORDS | vocabulary.MOVE_WORDS):
        return False
    if word_set & {"to", "through", "thru", "hits", "reaches"}:
        return "by" in word_set
    return bool(RELATIVE_AMOUNT_PATTERN.search(" ".join(words))) or word_set.isdisjoint(vocabulary.DIRECTION_WORDS)


def _is_too_small_for_level(text: str, threshold: Decimal | None, current_price: Decimal | None) -> bool:
    if not threshold or not current_price:
        return False
    return threshold < current_price * MIN_LEVEL_TO_PRICE_RATIO and MOVE_OVER_PATTERN.search(text) is not None


def _check_wording(words: list[str], number_index: int) -> ConfirmationReason | None:
    if SYMBOL_MARKER not in words:
        return "missing_symbol"
    if _is_unsupported(words, number_index):
        return "unsupported_condition"
    if SECOND_REQUEST_PATTERN.search(" ".join(words[number_index:])):
        return "multiple_conditions"
    return "not_understood" if _has_unknown_word(words, number_index) else None


def _is_unsupported(words: list[str], number_index: int) -> bool:
    word_set = set(words)
    has_other_unit = not vocabulary.UNIT_WORDS.isdisjoint(words[number_index + 1 : number_index + 2])
    is_order = word_set & vocabulary.TRADE_WORDS and not word_set & vocabulary.NOTIFY_WORDS
    return bool(
        has_other_unit
        or is_order
        or word_set & (vocabulary.UNSUPPORTED_WORDS | vocabulary.MULTI_DAY_WORDS)
        or word_set.intersection(vocabulary.DAY_CODE_BY_NAME)
        or UNSUPPORTED_PHRASE_PATTERN.search(" ".join(words))
    )


def _has_unknown_word(words: list[str], number_index: int) -> bool:
    """Between the symbol and the threshold, only CLAUSE_WORDS are known: "Tesla buy orders above 400" is no price."""
    start_index, end_index = sorted((words.index(SYMBOL_MARKER), number_index))
    clause_words = set(words[start_index + 1 : end_index]) - {SYMBOL_MARKER}
    other_words = set(words[:start_index] + words[end_index + 1 :]) - {SYMBOL_MARKER}
    return not (clause_words <= vocabulary.CLAUSE_WORDS and other_words <= vocabulary.PRICE_ALERT_WORDS)
