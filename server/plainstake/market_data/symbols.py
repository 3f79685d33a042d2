import re

MAX_SYMBOL_LENGTH = 64
SHARE_CLASS_PATTERN = re.compile(r"^([A-Z]{1,5})[-/ ]([A-Z])$")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f]")


def normalize_symbol(text: str) -> str:
    """Return the canonical spelling of a symbol: "$brk-b", "BRK/B" and "BRK B" are all "BRK.B"."""
    symbol = CONTROL_CHARACTER_PATTERN.sub("", text).strip().removeprefix("$").upper()
    return SHARE_CLASS_PATTERN.sub(r"\1.\2", symbol)
