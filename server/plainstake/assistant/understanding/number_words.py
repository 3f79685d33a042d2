from decimal import Decimal

SMALL_NUMBER_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen "
    "eighteen nineteen twenty"
)
NUMBERS_BY_WORD = {
    **{word: number for number, word in enumerate(SMALL_NUMBER_WORDS.split(), start=1)},
    **{"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "ninety": 90, "hundred": 100, "thousand": 1000},
}
THOUSANDS_GROUP_LENGTH = 3
# The digit limits keep every later calculation within Decimal's precision.
NUMBER = (
    r"(?<![\d,.])(?:\d{1,3}(?:,\d{3}){1,3}(?:\.\d{1,6})?|\d{1,12}(?:[.,]\d{1,2}(?!\d)|\.\d{3,6})?|\.\d{1,6})(?![,.]?\d)"
    rf"|\b(?:{'|'.join(NUMBERS_BY_WORD)})\b"
)


def parse_number(text: str) -> Decimal:
    """Parse a match of NUMBER: "1,250.50", "1250,5" or "twelve"."""
    if text.lower() in NUMBERS_BY_WORD:
        return Decimal(NUMBERS_BY_WORD[text.lower()])
    _, comma, last_group = text.rpartition(",")
    has_decimal_comma = comma and len(last_group) < THOUSANDS_GROUP_LENGTH
    return Decimal(text.replace(",", "." if has_decimal_comma else ""))
