"""The features of a masked question that the classifier learns from."""

import re
import tomllib
from datetime import date
from itertools import combinations, pairwise
from pathlib import Path

from plainstake.assistant.understanding.mentions import BENCHMARK_PATTERN
from plainstake.assistant.understanding.periods import find_period

STEM_LENGTH = 5
MAX_PAIR_DISTANCE = 4
# Only the kind of a period is a feature, so any date serves as the current one.
REFERENCE_DATE = date(2030, 12, 31)
# "Sell NVDA?" asks for options, and "sell NVDA" for an order.
TENTATIVE_COMMAND_PATTERN = re.compile(r"(?:.*, |TICKER )?(?:sell|buy|trim|dump|add|exit)\b[^,]*\?", re.IGNORECASE)
POSSESSIVE_PATTERN = re.compile(r"\b(?!(?:what|how|when|where|who|why|it|that|there|let)'s)(\w+)'s\b")
WORD_CLASSES_TEXT = (Path(__file__).parent / "word_classes.toml").read_text(encoding="utf-8")
CLASSES_BY_WORD = {
    word: f"#{name}" for name, words in tomllib.loads(WORD_CLASSES_TEXT).items() for word in words.split()
}


def split_words(text: str) -> list[str]:
    """Return lower-case words without possessive endings or apostrophes. Every number becomes "0"."""
    text = BENCHMARK_PATTERN.sub("benchmark", text.lower())
    text = POSSESSIVE_PATTERN.sub(r"\1", text).replace("'", "")
    return re.findall(r"p/[el]\b|[\w&]+|[%$]", re.sub(r"\d[\d,.]*", "0", text))


def join_words(text: str) -> str:
    return " ".join(split_words(text))


def list_stems(text: str) -> list[str]:
    return [word[:STEM_LENGTH] for word in split_words(text)]


def list_words_and_bigrams(text: str) -> list[str]:
    return [*split_words(text), *_list_bigrams(list_stems(text))]


def list_nearby_pairs(text: str) -> list[str]:
    stems = list_stems(text)
    return [
        f"{stem} {later_stem}"
        for index, stem in enumerate(stems)
        for later_stem in stems[index + 1 : index + 1 + MAX_PAIR_DISTANCE]
    ]


def list_word_classes(text: str) -> list[str]:
    classes = [CLASSES_BY_WORD[word] for word in split_words(text) if word in CLASSES_BY_WORD]
    return [*classes, "#deliberation", "#tentative"] if TENTATIVE_COMMAND_PATTERN.fullmatch(text) else classes


def list_class_pairs(text: str) -> list[str]:
    """Return each pair of classes that occur together, and the bigrams of the text with classes for words."""
    classes = sorted({*list_word_classes(text), _get_period_kind(text)})
    generalized_words = [CLASSES_BY_WORD.get(word, word) for word in split_words(text)]
    return [*map("".join, combinations(classes, 2)), *_list_bigrams(generalized_words)]


def list_mention_kinds(text: str) -> list[str]:
    """Return each combination of: the kind of period, whether a symbol is named, and whether the user is."""
    classes = list_word_classes(text)
    kinds = [_get_period_kind(text), f"symbol={'#symbol' in classes}", f"owner={'#owner' in classes}"]
    return [" ".join(subset) for size in range(1, len(kinds) + 1) for subset in combinations(kinds, size)]


def list_word_pairs(text: str) -> list[tuple[str, str]]:
    return list(pairwise(["<start>", *split_words(text)]))


def _list_bigrams(words: list[str]) -> list[str]:
    return [" ".join(pair) for pair in pairwise(["<start>", *words, "<end>"])]


def _get_period_kind(text: str) -> str:
    match = find_period(text, REFERENCE_DATE)
    if match is None:
        return "period=none"
    if match.period.code in ("1D", "1W", "ALL"):
        return f"period={match.period.code}"
    return "period=future" if (match.period.start_date or REFERENCE_DATE) > REFERENCE_DATE else "period=long"
