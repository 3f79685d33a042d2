"""Reads the amounts, percentages, share counts, other numbers and dates that a text states."""

import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from plainstake.assistant.analyses.results import FigureKind
from plainstake.assistant.understanding.periods import MONTH, MONTH_ABBREVIATIONS

Direction = Literal["up", "down", "none"]

SCALES = {"k": 10**3, "thousand": 10**3, "m": 10**6, "million": 10**6, "b": 10**9, "billion": 10**9, "trillion": 10**12}
CURRENCY_SYMBOLS_BY_WORD = {"dollars": "$", "dollar": "$", "usd": "$", "euros": "€", "eur": "€", "pounds": "£"}
# The largest relative error of a figure that is rounded beyond its last digit: "about $1,100", "$1.2 million".
MAX_APPROXIMATION_ERROR = Decimal("0.05")
NUMBER_PATTERN = re.compile(
    r"(?P<approximation>\b(?:about|around|roughly|nearly|almost|approximately) |~)?"
    r"(?P<sign>(?<![\w%])[+\-−–])?(?P<currency>[A-Z]{0,2}[$€£¥₹₩₪]|\b[A-Z]{3}\s)?"
    r"(?P<inner_sign>(?<=[$€£¥₹₩₪])[\-−])?"
    r"(?P<number>\d+(?:,\d{3})*(?:\.\d+)?|(?<!\w)\.\d+)"
    rf"(?i: ?(?P<scale>{'|'.join(SCALES)})\b)?"
    r"(?i:[ -]?(?:(?P<percent>%|per ?cent\b|(?:percentage )?points?\b|pts\b)"
    r"|(?P<quantity>(?:more )?(?:share|contract)s?\b)"
    rf"|(?P<currency_word>{'|'.join(CURRENCY_SYMBOLS_BY_WORD)})\b))?"
)
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?\b(?![.,]\d|%)"
OPTIONAL_YEAR = r"(?:,? (?P<year>\d{4})\b)?"
DATE_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        r"\b(?P<year>\d{4})-(?P<month>\d\d)-(?P<day>\d\d)\b",
        r"\b(?P<month>\d{1,2})/(?P<day>\d{1,2})(?:/(?P<year>\d{4}))?\b",
        rf"\b(?P<month>{MONTH})\.? {DAY}{OPTIONAL_YEAR}",
        rf"(?<![\d$.,]){DAY} (?:of )?(?P<month>{MONTH}){OPTIONAL_YEAR}",
    )
]
DIRECTION_WORDS = (
    r"(?:(?P<down>down|f[ae]ll(?:en|s|ing)?|drop\w*|los[est]\w*|declin\w+|decreas\w+|lower|below|behind|trail\w*|lag\w*"
    r"|underperform\w*|negative|minus|slid|slipped|sank|plunged|tumbled|shed|less|costs? you)"
    r"|(?P<up>up|r[io]se[ns]?|rising|gain\w*|grew|grown|increas\w+|higher|above|ahead|beat\w*|outperform\w*|made|earned"
    r"|added|profit\w*|climb\w*|jump\w*|rall\w+|surg\w+|soar\w+|positive|more))\b"
)
DIRECTION_BEFORE_PATTERN = re.compile(rf".*\b{DIRECTION_WORDS}", re.IGNORECASE | re.DOTALL)
DIRECTION_AFTER_PATTERN = re.compile(rf"\)? (?:of |in )?{DIRECTION_WORDS}", re.IGNORECASE)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"[.!?;:,]\s(?!or\b)|\n|\b(?:while|but|and|against|versus|than)\b")
# In "fell to $150" the figure is a level, not a change.
LEVEL_PATTERN = re.compile(r"\b(?:to|at|from|on) $")


@dataclass(frozen=True)
class StatedNumber:
    kind: FigureKind
    magnitude: Decimal
    # How far a true magnitude can be from this one and still round to it.
    tolerance: Decimal
    direction: Direction
    currency: str | None

    def is_rounding_of(self, value: Decimal) -> bool:
        return abs(abs(value) - self.magnitude) <= self.tolerance


@dataclass(frozen=True)
class StatedDate:
    year: int | None
    month: int
    day: int


def find_dates(text: str) -> list[StatedDate]:
    return [
        StatedDate(int(match["year"]) if match["year"] else None, _parse_month(match["month"]), int(match["day"]))
        for pattern in DATE_PATTERNS
        for match in pattern.finditer(text)
    ]


def find_numbers(text: str) -> list[StatedNumber]:
    """Return every number outside a date."""
    for pattern in DATE_PATTERNS:
        text = pattern.sub("that day", text)
    return [_parse_number(match) for match in NUMBER_PATTERN.finditer(text)]


def _parse_month(text: str) -> int:
    return int(text) if text.isdigit() else MONTH_ABBREVIATIONS.index(text[:3].lower())


def _parse_number(match: re.Match[str]) -> StatedNumber:
    scale = SCALES.get((match["scale"] or "").lower(), 1)
    number = Decimal(match["number"].replace(",", ""))
    kind, currency = _parse_unit(match)
    tolerance = _calculate_tolerance(number, scale, is_approximate=bool(match["approximation"]))
    return StatedNumber(kind, number * scale, tolerance, _find_direction(match), currency)


def _parse_unit(match: re.Match[str]) -> tuple[FigureKind, str | None]:
    """Return the kind of the number and, for an amount, its currency."""
    if match["percent"]:
        return "percent", None
    if match["quantity"]:
        return "quantity", None
    if currency := CURRENCY_SYMBOLS_BY_WORD.get((match["currency_word"] or "").lower(), match["currency"]):
        return "amount", currency.strip()
    return "number", None


def _calculate_tolerance(number: Decimal, scale: int, *, is_approximate: bool) -> Decimal:
    rounding_error = _get_half_unit(number)
    approximation_error = min(_get_half_unit(number.normalize()), number * MAX_APPROXIMATION_ERROR)
    if scale > 1:
        return approximation_error * scale
    return max(rounding_error, approximation_error) if is_approximate else rounding_error


def _get_half_unit(number: Decimal) -> Decimal:
    """Return half the place value of the last digit of number."""
    return Decimal("0.5").scaleb(int(number.as_tuple().exponent))


def _find_direction(match: re.Match[str]) -> Direction:
    if sign := match["sign"] or match["inner_sign"]:
        return "up" if sign == "+" else "down"
    clause = CLAUSE_BOUNDARY_PATTERN.split(match.string[: match.start()])[-1]
    word = DIRECTION_AFTER_PATTERN.match(match.string, match.end())
    if word is None and not LEVEL_PATTERN.search(clause):
        word = DIRECTION_BEFORE_PATTERN.match(clause)
    if word is None:
        return "none"
    return "down" if word["down"] else "up"
