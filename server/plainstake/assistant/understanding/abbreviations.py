"""Expands text-message abbreviations, so that no later step needs to know them."""

import re

EXPANSIONS = {
    "%": "percent",
    "abt": "about",
    "b4": "before",
    "bout": "about",
    "btwn": "between",
    "cud": "could",
    "de-risk": "derisk",
    "diff": "difference",
    "hbu": "how about",
    "how'd": "how did",
    "howd": "how did",
    "n": "and",
    "outta": "out of",
    "ppl": "people",
    "r": "are",
    "shld": "should",
    "shud": "should",
    "tmrw": "tomorrow",
    "txn": "transaction",
    "u": "you",
    "ur": "your",
    "wat": "what",
    "wb": "what about",
    "wbu": "what about",
    "wen": "when",
    "wht": "what",
    "wud": "would",
    "wut": "what",
    "y": "why",
    "yday": "yesterday",
}
# A word in upper case can be a symbol ("U", "WB"), and what follows a number is its unit ("5 y").
WORD_PATTERN = re.compile(r"(?<!\S)(?<!\d )(?![A-Z]+\b)[\w'%-]+(?=[\s,?!]|$)")


def expand_abbreviations(text: str) -> str:
    return WORD_PATTERN.sub(lambda match: EXPANSIONS.get(match[0].lower(), match[0]), text.replace("’", "'"))
