"""Finds the side and the size of a trade, or the size of a fall."""

import re
from dataclasses import dataclass
from decimal import Decimal

from plainstake.assistant.analyses.requests import TradeSide
from plainstake.assistant.understanding.number_words import NUMBER, parse_number

MULTIPLIERS = {"hundred": 100, "k": 1000, "grand": 1000, "thousand": 1000, "m": 10**6, "million": 10**6}
FRACTIONS_BY_PATTERN = {
    r"half|halves?|halved": Decimal("0.5"),
    r"(?:a|one) third": Decimal(1) / 3,
    r"(?:a|one) quarter": Decimal("0.25"),
    r"(?<!go )all(?! in\b)|everything|entire|whole|the lot|to zero": Decimal(1),
    r"exit|liquidate|(?:close|cash|sell|get|me) out|rid of": Decimal(1),
}
SCALED_NUMBER = rf"(?P<number>{NUMBER}|\ba(?= grand))(?: ?(?P<multiplier>{'|'.join(MULTIPLIERS)})\b)?"
# A number after one of these words is a price or a target weight, not a size.
NOT_A_LEVEL = "".join(rf"(?<!\b{word} )" for word in ("at", "to", "below", "above", "under", "over", "hits", "limit"))
QUANTITY_PATTERNS = [rf"{SCALED_NUMBER} (?:more |extra )?(?:shares?|units?|shs?)\b"]
CURRENCY_WORD = r"dollars?|bucks|euros?|pounds|quid|yen|francs?|rupees?|usd|eur|gbp|jpy|chf|cad|aud|inr"
AMOUNT_PATTERNS = [
    rf"{NOT_A_LEVEL}[$€£¥₹] ?{SCALED_NUMBER}",
    rf"{NOT_A_LEVEL}{SCALED_NUMBER} ?(?:[$€£¥₹]|(?:{CURRENCY_WORD}|worth)\b)",
    rf"{SCALED_NUMBER} (?:more )?(?:in|into)\b",
    rf"\b(?:invest|invested|save|saved|put) (?:another )?{SCALED_NUMBER}",
    rf"{SCALED_NUMBER} (?:a|per|each|every) month",
    rf"{NOT_A_LEVEL}(?<![$€£¥₹])(?P<number>{NUMBER}|\ba) ?(?P<multiplier>k|grand)\b",
]
BARE_QUANTITY_PATTERNS = [rf"{NOT_A_LEVEL}(?<![$€£¥₹\w]){SCALED_NUMBER}(?! ?(?:%|percent))"]
# Neither "trim to 20%" nor "I'm down 30%" gives a size.
PERCENT_PATTERN = re.compile(rf"(?<!\bto )(?<!m up )(?<!m down )(?P<number>{NUMBER}) ?(?:%|per ?cent\b|pct\b)")
# "Trim it without selling everything" does not ask to sell everything.
REJECTED_SIZE_PATTERN = re.compile(
    r"\b(?:without|instead of|rather than|but not|don'?t want to)(?: \w+){0,3}? (?:all|everything|entire|whole)\b"
)
SIDE_PATTERN = re.compile(
    r"\b(?:(?P<sell>sell?|selling|sold|trim\w*|dump\w*|exit\w*|reduc\w+|cut\w*|(?:un|off)load\w*|liquidat\w+|ditch|short"
    r"|rid of|out|close|flatten|profits?|lighten"
    r"|swap|switch|replace|unwind|halve|shave|stop loss|for cash)"
    r"|(?P<buy>buy\w*|bought|purchas\w+|add\w*|invest\w*|put(?! in (?:an?|my) )|spend"
    r"|acquire|grab|pick up|top up|load up|increas\w+|doubl\w+|into|get me(?! out)|go long))\b"
)


@dataclass(frozen=True)
class Size:
    amount: Decimal | None = None
    quantity: Decimal | None = None
    fraction: Decimal | None = None


def find_size(text: str) -> Size:
    """text is lower case, with its symbols and its period removed."""
    text = REJECTED_SIZE_PATTERN.sub("", text)
    if quantity := _find_number(QUANTITY_PATTERNS, text):
        return Size(quantity=quantity)
    if re.search(r"\b(?:a|another) share\b", text):
        return Size(quantity=Decimal(1))
    if (match := PERCENT_PATTERN.search(text)) and 0 < (percent := parse_number(match["number"])) <= 100:
        return Size(fraction=percent / 100)
    if amount := _find_number(AMOUNT_PATTERNS, text):
        return Size(amount=amount)
    for pattern, fraction in FRACTIONS_BY_PATTERN.items():
        if re.search(rf"\b(?:{pattern})\b", text):
            return Size(fraction=fraction)
    return Size(quantity=_find_number(BARE_QUANTITY_PATTERNS, text))


def find_side(text: str) -> TradeSide | None:
    """Return the side of the first trading verb in the lower-case text."""
    match = SIDE_PATTERN.search(text)
    if match is None:
        return None
    return "sell" if match["sell"] else "buy"


def _find_number(patterns: list[str], text: str) -> Decimal | None:
    for pattern in patterns:
        if match := re.search(pattern, text):
            number = Decimal(1) if match["number"] == "a" else parse_number(match["number"])
            return number * MULTIPLIERS.get(match["multiplier"], 1) if number else None
    return None
