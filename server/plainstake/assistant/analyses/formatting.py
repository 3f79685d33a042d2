"""Figures as users read them. The formatter records each one, so that a model's text can be verified."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal, NamedTuple

from babel import dates, lists, numbers

from plainstake.assistant.analyses.results import Figure, FigureKind

LOCALE = "en_US"
MINUS = "−"
# Amounts from this size up are shown without minor units.
WHOLE_AMOUNT_THRESHOLD = 10
QUANTITY_DIGITS = 6
# For percentages that are usually small: a day's move, a yield, a fee.
PRECISE_DIGITS = 2
MAX_NAMED_COUNT = 3
NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")

# "never" is for a sentence that gives the sign in words, as in "down $164".
SignDisplay = Literal["negative", "always", "never"]
Number = Decimal | float | int


class ReturnVerbs(NamedTuple):
    positive: str
    negative: str
    zero: str


ROSE_OR_FELL = ReturnVerbs("rose", "fell", "was flat")
GAINED_OR_LOST = ReturnVerbs("gained", "lost", "was flat")
IS_UP_OR_DOWN = ReturnVerbs("is up", "is down", "is flat")


class FigureFormatter:
    def __init__(self, currency: str, current_date: date) -> None:
        self.currency = currency
        self.current_date = current_date
        self.figures: list[Figure] = []

    def format_amount(self, value: Decimal, sign: SignDisplay = "negative", currency: str | None = None) -> str:
        """Format money, by default in the display currency."""
        currency = currency or self.currency
        return self._format_money(value, currency, get_amount_digits(value, currency), sign)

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
        if round_half_up(percent, digits) == 0:
            digits = PRECISE_DIGITS
        return f"{self._format_decimal('percent', percent, digits, sign)}%"

    def format_weight(self, weight: Decimal, limit: Decimal) -> str:
        """Format a weight with enough digits that one above limit never reads as equal to it."""
        digits = next((digits for digits in (1, 2, 3) if round_half_up(weight * 100, digits) > limit * 100), 1)
        return self.format_percent(weight, digits=digits)

    def format_points(self, difference: Number, digits: int = 1) -> str:
        """Format the size of a difference between two returns."""
        points = _to_decimal(difference) * 100
        if round_half_up(points, digits) == 0:
            digits = PRECISE_DIGITS
        text = self._format_decimal("percent", points, digits, "never")
        return f"{text} percentage point" if text == "1" else f"{text} percentage points"

    def format_number(self, value: Number, digits: int = 1) -> str:
        return self._format_decimal("number", _to_decimal(value), digits, "negative")

    def format_quantity(self, quantity: Decimal) -> str:
        return self._format_decimal("quantity", abs(quantity), QUANTITY_DIGITS, "never")

    def format_shares(self, quantity: Decimal, multiplier: Decimal | int = 1) -> str:
        """Return "240 shares", or "2 contracts" for an instrument with a multiplier."""
        text = self.format_quantity(quantity)
        unit = "share" if multiplier == 1 else "contract"
        return f"{text} {unit}" if text == "1" else f"{text} {unit}s"

    def format_held_shares(self, quantity: Decimal, multiplier: Decimal) -> str:
        """Return "240 shares", or "240 shares short" for a negative quantity."""
        shares = self.format_shares(quantity, multiplier)
        return f"{shares} short" if quantity < 0 else shares

    def format_count(self, count: int, noun: str, plural_noun: str | None = None) -> str:
        number = self.format_number(count)
        plural_noun = plural_noun or f"{noun}s"
        return f"one {noun}" if count == 1 else f"{number} {plural_noun}"

    def join_truncated(self, names: Sequence[str]) -> str:
        """Return "A, B and C", or "A, B, C and 4 more"."""
        if len(names) <= MAX_NAMED_COUNT + 1:
            return join_words(names)
        return join_words([*names[:MAX_NAMED_COUNT], f"{self.format_number(len(names) - MAX_NAMED_COUNT)} more"])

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
        if round_half_up(amount, 2) == 0:
            return "flat"
        direction = "up" if amount > 0 else "down"
        text = f"{direction} {self.format_amount(amount, 'never')}"
        if not fraction:
            return text
        # With deposits, a time-weighted return can have the opposite sign to the gain.
        sign: SignDisplay = "always" if _to_decimal(fraction) * amount < 0 else "never"
        return f"{text} ({self.format_percent(fraction, sign, digits)})"

    def describe_return(self, fraction: Number, verbs: ReturnVerbs = ROSE_OR_FELL, digits: int = 1) -> str:
        """Return "rose 2.4%", "fell 0.4%" or "was flat"."""
        if round_half_up(_to_decimal(fraction) * 100, PRECISE_DIGITS) == 0:
            return verbs.zero
        verb = verbs.positive if fraction > 0 else verbs.negative
        return f"{verb} {self.format_percent(fraction, 'never', digits)}"

    def _format_money(self, value: Decimal, currency: str, digits: int, sign: SignDisplay) -> str:
        self.figures.append(Figure("amount", value))
        rounded = round_half_up(value, digits)
        pattern = "¤#,##0" if rounded == rounded.to_integral_value() else f"¤#,##0.{'0' * digits}"
        text = numbers.format_currency(abs(rounded), currency, pattern, locale=LOCALE, currency_digits=False)
        return _get_sign_prefix(rounded, sign) + _separate_currency_code(text)

    def _format_decimal(self, kind: FigureKind, value: Decimal, digits: int, sign: SignDisplay) -> str:
        self.figures.append(Figure(kind, value))
        rounded = round_half_up(value, digits)
        text = numbers.format_decimal(abs(rounded), locale=LOCALE, decimal_quantization=False)
        return _get_sign_prefix(rounded, sign) + text


def join_words(words: Sequence[str]) -> str:
    # en_GB omits the serial comma.
    return lists.format_list(list(words), locale="en_GB")


def spell_count(count: int) -> str:
    return NUMBER_WORDS[count] if count < len(NUMBER_WORDS) else str(count)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def lowercase_first(text: str) -> str:
    return text[:1].lower() + text[1:]


def describe_account(name: str) -> str:
    """Return "your Roth IRA account" or "your Joint account"."""
    return f"your {name}" if name.lower().endswith("account") else f"your {name} account"


def get_amount_digits(value: Decimal, currency: str) -> int:
    return 0 if abs(value) >= WHOLE_AMOUNT_THRESHOLD else numbers.get_currency_precision(currency)


def round_half_up(value: Decimal, digits: int) -> Decimal:
    return value.quantize(Decimal(10) ** -digits, ROUND_HALF_UP)


def get_tone(value: Number | None) -> Literal["neutral", "gain", "loss"]:
    if not value:
        return "neutral"
    return "gain" if value > 0 else "loss"


def _separate_currency_code(text: str) -> str:
    """A currency without a symbol is shown by its code, which needs a space: "CHF 120"."""
    return re.sub(r"(?<=[A-Z])(?=\d)", " ", text)


def _to_decimal(value: Number) -> Decimal:
    return Decimal(str(value))


def _get_sign_prefix(value: Decimal, sign: SignDisplay) -> str:
    if value < 0 and sign != "never":
        return MINUS
    return "+" if value > 0 and sign == "always" else ""
