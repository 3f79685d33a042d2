"""Combines the symbols in a text with its condition or schedule. Pure: the caller finds the symbols and quotes."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import replace

from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.background import Clause, remove_background
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER, normalize_text
from plainstake.alerts.parsing.price_condition import has_condition_word, parse_price_condition
from plainstake.alerts.parsing.recap_schedule import WEEKDAYS_PATTERN, has_day, has_recap_word, parse_recap_schedule
from plainstake.alerts.types import AlertDraft, ConfirmationReason
from plainstake.market_data.selectors import InstrumentPrice
from plainstake.market_data.symbol_finder import SymbolMatch

# An index's level is not the price of a fund that tracks it.
INDEX_NAME_PATTERN = re.compile(r"(the )?(s ?(&|and)? ?p|nasdaq|dow|russell)(?![a-z])", re.IGNORECASE)
DOLLAR_AMOUNT_PATTERN = re.compile(r"\$\s?\d|\d\s?\$|dollar|usd|bucks", re.IGNORECASE)
QUESTION_PATTERN = re.compile(
    rf"(when )?(is|are|was|were|did|does|has|why|what|whats|who|which|how(?! about)|should (i|we)"
    rf"|(will|would|could|can) {SYMBOL_MARKER}) "
)
# A question that contains a condition: "tell me what happens if Apple drops below 200".
INDIRECT_QUESTION_PATTERN = re.compile(r"\b(me|know) (what|why|whether|how)\b|\bdo (you|u) (know|think)\b")
OPINION_PATTERN = re.compile(rf"\b(think|bet|said|says|heard)\b|{SYMBOL_MARKER} (will|might|could|is going to) ")
# Saving "move my recap to Tuesday" would leave the user with two recaps.
EXISTING_ALERT_PATTERN = re.compile(
    r"\b(change|move|update|switch|reschedule|raise|lower|adjust) (my|the|that) (\S+ ){0,2}(alert|recap|summary)\b"
    rf"|\bmy {SYMBOL_MARKER} (price )?alert\b|\b(already (have|set)|do i have) an? (alert|recap)\b"
    r"|^(please )?(drop|clear|dump|lose|thanks for) (the|my|that) "
)


def build_draft(text: str, symbol_matches: Sequence[SymbolMatch], quotes: Mapping[str, InstrumentPrice]) -> AlertDraft:
    request = remove_background(Clause(_mask_symbols(text, symbol_matches), symbol_matches))
    normalized_text = normalize_text(request.text)
    if _is_recap(normalized_text, has_symbol=bool(request.symbol_matches)):
        return _build_recap_draft(text, normalized_text)
    return _build_price_draft(text, normalized_text, request.symbol_matches, quotes)


def _mask_symbols(text: str, symbol_matches: Sequence[SymbolMatch]) -> str:
    text = text.replace(SYMBOL_MARKER, " ")
    for match in sorted(symbol_matches, key=lambda match: match.start, reverse=True):
        text = f"{text[: match.start]} {SYMBOL_MARKER} {text[match.end :]}"
    return text


def _is_recap(text: str, *, has_symbol: bool) -> bool:
    has_price_condition = has_condition_word(text) and (has_symbol or re.search(r"\b(if|when)\b", text) is not None)
    if has_price_condition:
        return False
    return has_day(text) or (has_recap_word(text) and not has_symbol)


def _build_recap_draft(source_text: str, text: str) -> AlertDraft:
    schedule = parse_recap_schedule(text)
    reason = _check_request(WEEKDAYS_PATTERN.sub("weekdays", text)) or schedule.reason
    return AlertDraft(
        needs_confirmation=reason is not None,
        reason=reason,
        kind="recap",
        symbol=None,
        threshold=None,
        schedule=f"{schedule.days} {schedule.time}" if schedule.days and schedule.time else None,
        schedule_days=schedule.days,
        schedule_time=schedule.time,
        source_text=source_text,
    )


def _build_price_draft(
    source_text: str, text: str, symbol_matches: Sequence[SymbolMatch], quotes: Mapping[str, InstrumentPrice]
) -> AlertDraft:
    symbol = symbol_matches[0].symbol if symbol_matches else None
    quote = quotes.get(symbol) if symbol else None
    condition = parse_price_condition(text, quote.price if quote else None)
    if quote and quote.currency != "USD" and DOLLAR_AMOUNT_PATTERN.search(source_text):
        condition = replace(condition, threshold=None, reason="foreign_currency")
    reason = _check_request(text) or _check_symbols(source_text, symbol_matches) or condition.reason
    if reason is None and _is_comment(text):
        reason = "not_understood"
    if not symbol_matches and condition.kind is None and condition.threshold is None:
        reason = "not_understood"
    return AlertDraft(
        needs_confirmation=reason is not None,
        reason=reason,
        kind=condition.kind,
        symbol=symbol,
        threshold=condition.threshold,
        schedule=None,
        schedule_days=None,
        schedule_time=None,
        source_text=source_text,
    )


def _is_comment(text: str) -> bool:
    """Return whether text asks about a price condition, or predicts one, without requesting an alert."""
    is_request = (vocabulary.NOTIFY_WORDS | {"if", "when"}).intersection(text.split())
    return bool(INDIRECT_QUESTION_PATTERN.search(text) or (OPINION_PATTERN.search(text) and not is_request))


def _check_request(text: str) -> ConfirmationReason | None:
    """Reject an edit, a negation ("don't alert me if..."), a question ("did it drop?") and a report of the past."""
    words = text.split()
    if EXISTING_ALERT_PATTERN.search(text):
        return "existing_alert"
    if vocabulary.NEGATION_WORDS.intersection(words) or re.search(r"\b(turn|switch|shut) .*\boff\b", text):
        return "not_understood"
    if vocabulary.NOTIFY_WORDS.intersection(words):
        return "not_understood" if re.search(r"\bwhen (did|was|will)\b", text) else None
    is_report = vocabulary.PAST_TENSE_WORDS.intersection(words) and not has_recap_word(text)
    return "not_understood" if is_report or QUESTION_PATTERN.match(text) else None


def _check_symbols(source_text: str, symbol_matches: Sequence[SymbolMatch]) -> ConfirmationReason | None:
    if not symbol_matches:
        return "missing_symbol"
    if len({match.symbol for match in symbol_matches}) > 1:
        return "multiple_conditions"
    if any(INDEX_NAME_PATTERN.match(source_text, match.start, match.end) for match in symbol_matches):
        return "uncertain_symbol"
    return None
