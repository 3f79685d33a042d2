"""definition: explains a term from the glossary, and ties it to the user's own figure where there is one."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path

from rapidfuzz import fuzz, process

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.intents.definition.own_figures import OWN_FIGURES

GLOSSARY_PATH = Path(__file__).with_name("glossary.toml")
MAX_NAME_WORD_COUNT = 4
MIN_TYPO_LENGTH = 5
MIN_TYPO_SCORE = 82
COMPARISON_PATTERN = r"differen|\bvs\b|versus|\band\b|\bor\b|compared"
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


def answer_definition(answer: AnswerBuilder) -> None:
    terms = find_terms(answer.request.text)
    if not terms:
        answer.title = "Investing terms"
        answer.add_sentence("I don’t have an explanation of that term, and I’d rather not guess.")
        answer.add_sentence("I can explain common ones about stocks, funds, returns, risk and orders.")
        answer.follow_ups = ["What is an ETF?", "What is volatility?", "What is cost basis?"]
        return
    terms = terms[: 2 if answer.has_mention(COMPARISON_PATTERN) else 1]
    answer.title = capitalize_first(" and ".join(term.names[0] for term in terms))
    for term in terms:
        for sentence in term.sentences:
            answer.add_sentence(sentence)
        answer.add_step("Looked up the term", f"“{capitalize_first(term.names[0])}”, in Plainstake’s glossary.")
    if terms[0].own_figure and answer.portfolio.holdings:
        OWN_FIGURES[terms[0].own_figure](answer)
    if answer.portfolio.holdings:
        answer.follow_ups = [term.follow_up for term in terms if term.follow_up]


@cache
def load_glossary() -> dict[str, GlossaryTerm]:
    """Return the terms by the key of each of their names."""
    terms = [GlossaryTerm(**entry) for entry in tomllib.loads(GLOSSARY_PATH.read_text(encoding="utf-8"))["terms"]]
    return {"".join(_split_words(name)): term for term in terms for name in term.names}


def find_terms(text: str) -> list[GlossaryTerm]:
    """Return the terms that text names, specific ones first. The longest name wins, and a typo is forgiven."""
    glossary, words = load_glossary(), _split_words(text)
    keys = []
    index = 0
    while index < len(words):
        phrases = {"".join(words[index : index + length]): length for length in range(MAX_NAME_WORD_COUNT, 0, -1)}
        key = next((phrase for phrase in phrases if phrase in glossary), None)
        keys += [key] if key else []
        index += phrases[key] if key else 1
    if GENERIC_KEYS.issuperset(keys):
        keys += _find_misspelled_keys([word for word in words if word not in keys])
    terms = [glossary[key] for key in sorted(keys, key=lambda key: key in GENERIC_KEYS)]
    return list({term.names[0]: term for term in terms}.values())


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
