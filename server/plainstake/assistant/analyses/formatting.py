"""Figures as users read them. The formatter records each one, so that a model's text can be verified."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from babel import dates, lists, numbers

from plainstake.assistant.analyses.results import Figure, FigureKind

LOCALE = "en_US"
MINUS = "−"
# Amounts from this size up are shown without minor units.
WHOLE_AMOUNT_THRESHOLD = 10
QUANTITY_DIGITS = 6
NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")

# "never" is for a sentence that gives the sign in words, as in "down $164".
SignDisplay = Literal["negative", "always", "never"]
Number = Decimal | float | int


class FigureFormatter:
    def __init__(self, currency: str, current_date: date) -> None:
        self.currency = currency
        self.current_date = current_date
        self.figures: list[Figure] = []

    def format_amount(self, value: Decimal, sign: SignDisplay = "negative", currency: str | None = None) -> str:
        """Format money, by default in the display currency."""
        currency = currency or self.currency
        digits = 0 if abs(value) >= WHOLE_AMOUNT_THRESHOLD else numbers.get_currency_precision(currency)
        return self._format_money(value, currency, digits, sign)

    def format_large_amount(self, value: Decimal, currency: str) -> str:
        """Return "$4.5 trillion"."""
        self.figures.append(Figure("amount", value))
        compact_text = numbers.format_compact_decimal(value, format_type="long", fraction_digits=1, locale=LOCALE)
        return _separate_currency_code(numbers.get_currency_symbol(currency, locale=LOCALE) + compact_text)

    def format_price(self, value: Decimal, currency: str, sign: SignDisplay = "negative") -> str:
        """Format a per-share figure or one transaction, with its minor units."""
        return self._format_money(value, currency, numbers.get_currency_precision(currency), sign)

    def format_percent(self, fraction: Number, sign: SignDisplay = "negative", digits: int = 1) -> str:
        percent = _to_decimal(fraction) * 100
        if _round(percent, digits) == 0:
            digits = 2
        return f"{self._format_decimal('percent', percent, digits, sign)}%"

    def format_weight(self, weight: Decimal, limit: Decimal) -> str:
        """Format a weight with enough digits that one above limit never reads as equal to it."""
        digits = next((digits for digits in (1, 2, 3) if _round(weight * 100, digits) > limit * 100), 1)
        return self.format_percent(weight, digits=digits)

    def format_points(self, difference: Number) -> str:
        """Format the size of a difference between two returns."""
        points = _to_decimal(difference) * 100
        text = self._format_decimal("percent", points, 1 if _round(points, 1) else 2, "never")
        return f"{text} percentage point{'' if text == '1' else 's'}"

    def format_number(self, value: Number, digits: int = 1) -> str:
        return self._format_decimal("number", _to_decimal(value), digits, "negative")

    def format_shares(self, quantity: Decimal, unit: str = "share") -> str:
        text = self._format_decimal("quantity", abs(quantity), QUANTITY_DIGITS, "never")
        return f"{text} {unit}" if text == "1" else f"{text} {unit}s"

    def format_count(self, count: int, noun: str, plural_noun: str | None = None) -> str:
        number = self.format_number(count)
        return f"one {noun}" if count == 1 else f"{number} {plural_noun or f'{noun}s'}"

    def format_date(self, value: date, start_date: date | None = None) -> str:
        """The current year is left out, unless value ends a range whose start_date is in another."""
        self.figures.append(Figure("date", value))
        pattern = "MMMM d" if value.year == self.current_date.year == (start_date or value).year else "MMMM d, y"
        return dates.format_date(value, pattern, locale=LOCALE)

    def describe_days_until(self, value: date) -> str:
        day_count = (value - self.current_date).days
        return {0: "today", 1: "tomorrow"}.get(day_count) or f"in {self.format_count(day_count, 'day')}"

    def describe_amount_change(self, amount: Decimal, fraction: Number | None = None, digits: int = 1) -> str:
        """Return "up $1,094 (0.86%)", "down $164" or "flat"."""
        if _round(amount, 2) == 0:
            return "flat"
        text = f"{'up' if amount > 0 else 'down'} {self.format_amount(amount, 'never')}"
        return text if fraction is None else f"{text} ({self.format_percent(fraction, 'never', digits)})"

    def describe_return(self, fraction: Number, verbs: tuple[str, str] = ("rose", "fell"), digits: int = 1) -> str:
        """Return "rose 2.4%", "fell 0.4%" or "was flat"."""
        if _round(_to_decimal(fraction) * 100, 2) == 0:
            return "was flat"
        return f"{verbs[0] if fraction > 0 else verbs[1]} {self.format_percent(fraction, 'never', digits)}"

    def _format_money(self, value: Decimal, currency: str, digits: int, sign: SignDisplay) -> str:
        self.figures.append(Figure("amount", value))
        rounded = _round(value, digits)
        pattern = "¤#,##0" if rounded == rounded.to_integral_value() else f"¤#,##0.{'0' * digits}"
        text = numbers.format_currency(abs(rounded), currency, pattern, locale=LOCALE, currency_digits=False)
        return _get_sign_prefix(rounded, sign) + _separate_currency_code(text)

    def _format_decimal(self, kind: FigureKind, value: Decimal, digits: int, sign: SignDisplay) -> str:
        self.figures.append(Figure(kind, value))
        rounded = _round(value, digits)
        text = numbers.format_decimal(abs(rounded), locale=LOCALE, decimal_quantization=False)
        return _get_sign_prefix(rounded, sign) + text


def join_words(words: Sequence[str]) -> str:
    return lists.format_list(list(words), locale="en_GB")


def spell_count(count: int) -> str:
    return NUMBER_WORDS[count] if count < len(NUMBER_WORDS) else str(count)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def get_tone(value: Number | None) -> Literal["neutral", "gain", "loss"]:
    if not value:
        return "neutral"
    return "gain" if value > 0 else "loss"


def _separate_currency_code(text: str) -> str:
    """A currency without a symbol is shown by its code, which needs a space: "CHF 120"."""
    return re.sub(r"(?<=[A-Z])(?=\d)", " ", text)


def _to_decimal(value: Number) -> Decimal:
    return Decimal(str(value))


def _round(value: Decimal, digits: int) -> Decimal:
    return value.quantize(Decimal(10) ** -digits, ROUND_HALF_UP)


def _get_sign_prefix(value: Decimal, sign: SignDisplay) -> str:
    if value < 0 and sign != "never":
        return MINUS
    return "+" if value > 0 and sign == "always" else ""
