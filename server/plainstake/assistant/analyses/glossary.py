"""The investing terms in glossary.toml, and how to find them in a question."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path

from rapidfuzz import fuzz, process

GLOSSARY_PATH = Path(__file__).with_name("glossary.toml")
MAX_NAME_WORD_COUNT = 4
MIN_TYPO_LENGTH = 5
MIN_TYPO_SCORE = 82
# These words are also terms, but a question that has another term is about that one.
GENERIC_KEYS = frozenset(
    {"stock", "share", "portfolio", "fund", "holding", "position", "return", "short", "option", "risk", "analyst"}
)


@dataclass(frozen=True)
class GlossaryTerm:
    names: list[str]
    sentences: list[str]
    own_figure: str | None = None
    follow_up: str | None = None


@cache
def load_glossary() -> dict[str, GlossaryTerm]:
    """Return the terms by the key of each of their names."""
    terms = [GlossaryTerm(**entry) for entry in tomllib.loads(GLOSSARY_PATH.read_text(encoding="utf-8"))["terms"]]
    return {"".join(_split_words(name)): term for term in terms for name in term.names}


def find_terms(text: str) -> list[GlossaryTerm]:
    """Return the terms that text names, specific ones first. The longest name matches, and a typo is tolerated."""
    words = _split_words(text)
    keys = _find_exact_keys(words)
    if GENERIC_KEYS.issuperset(keys):
        keys += _find_misspelled_keys([word for word in words if word not in keys])
    terms = [load_glossary()[key] for key in sorted(keys, key=lambda key: key in GENERIC_KEYS)]
    return list({term.names[0]: term for term in terms}.values())


def _find_exact_keys(words: list[str]) -> list[str]:
    keys = []
    index = 0
    while index < len(words):
        for word_count in range(MAX_NAME_WORD_COUNT, 0, -1):
            key = "".join(words[index : index + word_count])
            if key in load_glossary():
                keys.append(key)
                break
        index += word_count
    return keys


def _find_misspelled_keys(words: list[str]) -> list[str]:
    phrases = [*map("".join, pairwise(words)), *words]
    matches = [
        process.extractOne(phrase, list(load_glossary()), scorer=fuzz.ratio, score_cutoff=MIN_TYPO_SCORE)
        for phrase in phrases
        if len(phrase) >= MIN_TYPO_LENGTH
    ]
    return [match[0] for match in sorted(filter(None, matches), key=lambda match: -match[1])[:1]]


def _split_words(text: str) -> list[str]:
    """Return lower-case words without punctuation or a plural "s"."""
    words = re.findall(r"[a-z0-9]+", re.sub(r"['’]s\b", "", text.casefold()))
    return [word.removesuffix("s") if len(word) > 3 else word for word in words]
