"""Finds a bank that a question names as an analyst, and not as a stock: "what's Goldman's call on Tesla"."""

import re

from plainstake.market_data.symbol_finder import find_symbols

FIRM = (
    r"(?:goldman(?: sachs)?|jp ?morgan(?: chase)?|jpm|morgan stanley|bank of america|bofa|citi(?:group)?|wells fargo"
    r"|ubs|barclays|jefferies|deutsche bank|morningstar|wedbush|bernstein)(?:['’]?s)?"
)
OPINION = r"(?:call|target|pt|rat(?:e|ed|ing)|view|take|stance|opinion|say|said|think|like|bullish|bearish|\w+graded?)"
# A firm up to three words before an opinion ("Goldman's new call"), or after "according to" or "from".
FIRM_PATTERN = re.compile(
    rf"\b{FIRM}(?=(?: \S+){{0,3}} {OPINION}s?\b)|(?<=according to ){FIRM}\b|(?<=\bfrom ){FIRM}\b(?=\W*$| on )",
    re.IGNORECASE,
)
# In "JPMorgan's target and Apple's", both companies are stocks.
LIST_PATTERN = re.compile(r"\b(?:and|or|vs|versus|than|compared?|to|into)\b(?<!according to)", re.IGNORECASE)


def find_analyst_firm(text: str) -> re.Match[str] | None:
    match = FIRM_PATTERN.search(text)
    if match is None or LIST_PATTERN.search(text):
        return None
    has_other_company = any(
        symbol_match.end <= match.start() or symbol_match.start >= match.end() for symbol_match in find_symbols(text)
    )
    return match if has_other_company else None
