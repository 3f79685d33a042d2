"""Numbers as people type them."""

import re
from decimal import Decimal

UNIT_NAMES = [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
]
TENS_NAMES = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
VALUE_BY_NAME = dict(zip(UNIT_NAMES, range(1, 20), strict=True)) | dict(
    zip(TENS_NAMES, range(20, 100, 10), strict=True)
)

_DIGIT = "|".join(UNIT_NAMES[:9])
_BELOW_100 = rf"(?:(?:{'|'.join(TENS_NAMES)})(?: (?:{_DIGIT})\b)?|{'|'.join(UNIT_NAMES)})\b"
_BELOW_1000 = rf"(?:(?:a|{_BELOW_100}) hundred(?: (?:and )?{_BELOW_100})?|{_BELOW_100})"
NUMBER_NAME_PATTERN = re.compile(rf"\b(?:(?:a|{_BELOW_1000}) thousand(?: (?:and )?{_BELOW_1000})?|{_BELOW_1000})")

# Each format, with its thousands separator. "1,250" is 1250; "1.250" matches none, because it could be either.
NUMBER_FORMATS = (
    (re.compile(r"[1-9]\d{0,2}(,\d{3})+(\.\d+)?"), ","),
    (re.compile(r"[1-9]\d{0,2}(\.\d{3})+,\d+"), "."),
    (re.compile(r"\d+,\d{1,2}|0,\d+"), "."),
    (re.compile(r"(?![1-9]\d{0,2}\.\d{3}$)\d*\.?\d+"), ","),
)


def replace_number_names(text: str) -> str:
    """Return text with "two hundred and fifty" written as "250"."""
    return NUMBER_NAME_PATTERN.sub(lambda match: str(_sum_number_names(match[0].split())), text)


def _sum_number_names(names: list[str]) -> int:
    thousands = remainder = 0
    for name in names:
        if name == "thousand":
            thousands, remainder = max(remainder, 1), 0
        elif name == "hundred":
            remainder = max(remainder, 1) * 100
        else:
            remainder += VALUE_BY_NAME.get(name, 0)
    return thousands * 1000 + remainder


def is_number(word: str) -> bool:
    return re.fullmatch(r"[\d.,]*\dk?", word) is not None


def parse_number(word: str) -> Decimal | None:
    """Return the value of a word that satisfies is_number, or None if its separators are ambiguous or malformed."""
    digits = word.removesuffix("k")
    multiplier = 1000 if word.endswith("k") else 1
    for pattern, thousands_separator in NUMBER_FORMATS:
        if pattern.fullmatch(digits):
            return Decimal(digits.replace(thousands_separator, "").replace(",", ".")) * multiplier
    return None
