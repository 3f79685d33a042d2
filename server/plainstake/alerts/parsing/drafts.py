"""Combines the symbols in a text with its condition or schedule. Pure: the caller finds the symbols."""

import re
from collections.abc import Sequence

from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.background import Clause, remove_background
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER, normalize_text
from plainstake.alerts.parsing.price_condition import has_condition_word, parse_price_condition
from plainstake.alerts.parsing.recap_schedule import has_day, has_recap_word, parse_recap_schedule
from plainstake.alerts.types import AlertDraft, ConfirmationReason
from plainstake.market_data.symbol_finder import SymbolMatch

# An index's level is not the price of a fund that tracks it.
INDEX_NAME_PATTERN = re.compile(r"(the )?(s ?(&|and)? ?p|nasdaq|dow|russell)", re.IGNORECASE)
QUESTION_PATTERN = re.compile(
    rf"(when )?(is|are|was|were|did|does|has|why|what|whats|who|which|how(?! about)|should (i|we)"
    rf"|(will|would|could|can) {SYMBOL_MARKER}) "
)
RECAP_NEGATION_EXCEPTIONS_PATTERN = re.compile(r"\b(until|till) fri")


def build_draft(text: str, symbol_matches: Sequence[SymbolMatch]) -> AlertDraft:
    request = remove_background(Clause(_mask_symbols(text, symbol_matches), symbol_matches))
    normalized_text = normalize_text(request.text)
    if _is_recap(normalized_text, has_symbol=bool(request.symbol_matches)):
        return _build_recap_draft(text, normalized_text)
    return _build_price_draft(text, normalized_text, request.symbol_matches)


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
    reason = _check_request(RECAP_NEGATION_EXCEPTIONS_PATTERN.sub("", text)) or schedule.reason
    if SYMBOL_MARKER in text or vocabulary.TRADE_WORDS.intersection(text.split()) - {"short"}:
        reason = reason or "unsupported_condition"
    if not has_recap_word(text):
        reason = reason or "not_understood"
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


def _build_price_draft(source_text: str, text: str, symbol_matches: Sequence[SymbolMatch]) -> AlertDraft:
    condition = parse_price_condition(text)
    reason = _check_request(text) or _check_symbols(source_text, symbol_matches) or condition.reason
    if not symbol_matches and condition.kind is None and condition.threshold is None:
        reason = "not_understood"
    return AlertDraft(
        needs_confirmation=reason is not None,
        reason=reason,
        kind=condition.kind,
        symbol=symbol_matches[0].symbol if symbol_matches else None,
        threshold=condition.threshold,
        schedule=None,
        schedule_days=None,
        schedule_time=None,
        source_text=source_text,
    )


def _check_request(text: str) -> ConfirmationReason | None:
    """Reject a negation ("don't alert me if..."), a question ("did it drop below 150?") and a report of the past."""
    words = text.split()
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
