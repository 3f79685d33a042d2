"""Finds the instruments that a sentence mentions: by symbol, by company name, or by either with a typo."""

import re
import string
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

from rapidfuzz import process
from rapidfuzz.distance import OSA

from plainstake.market_data.catalog import Catalog, CatalogEntry, build_catalog, build_name_key, get_catalog
from plainstake.market_data.symbols import normalize_symbol

MAX_NAME_WORD_COUNT = 6
MIN_MISSPELLED_NAME_LENGTH = 5
MIN_LENGTH_FOR_TWO_TYPOS = 9
SHORT_TYPO_LENGTH = 4
MIN_MISSPELLED_PHRASE_WORD_LENGTH = 3
MIN_WORD_COUNT_FOR_CAPS_LOCK = 2

# A word keeps a share class ("BRK.B") and an inner ampersand ("P&L"). A contraction's ending is skipped.
TOKEN_PATTERN = re.compile(r"(\$?[^\W_]+(?:&[^\W_]+|[./-][^\W\d_](?![^\W_]))?)(?:['’][^\W\d_]{1,2}\b)?")
NAME_SEPARATOR_PATTERN = re.compile(r"(?:['’]s)?[ .&-]+")
SYMBOL_LABELS = frozenset({"ticker", "symbol"})
# "Sell ALL my shares" is emphasis.
WORDS_AFTER_EMPHASIS = frozenset({"my", "of", "the", "time", "your", "these", "those", "basis"})


def load_words(file_name: str) -> frozenset[str]:
    lines = (Path(__file__).parent / "data" / file_name).read_text(encoding="utf-8").splitlines()
    return frozenset(word for line in lines if not line.startswith("#") for word in line.split())


COMMON_WORDS = load_words("common_words.txt")
ABBREVIATIONS = load_words("abbreviations.txt")


@dataclass(frozen=True)
class SymbolMatch:
    """text[start:end] mentions symbol. is_exact is False where a typo was corrected."""

    symbol: str
    start: int
    end: int
    is_exact: bool = True


@dataclass(frozen=True)
class Token:
    text: str
    start: int
    end: int

    @property
    def word(self) -> str:
        return self.text.casefold()


def find_symbols(text: str, extra_names: Mapping[str, str] | None = None) -> list[SymbolMatch]:
    """Return one match per mention, in text order. extra_names adds instruments outside the catalog, by symbol."""
    extra_catalog = build_catalog(CatalogEntry(symbol, (name,)) for symbol, name in (extra_names or {}).items())
    return SymbolFinder(text, [get_catalog(), extra_catalog]).find_matches()


class SymbolFinder:
    def __init__(self, text: str, catalogs: Sequence[Catalog]) -> None:
        self.text = text
        self.catalogs = catalogs
        self.tokens = [Token(match[1], *match.span(1)) for match in TOKEN_PATTERN.finditer(text)]
        common_word_count = sum(token.word in COMMON_WORDS and not self.is_symbol(token.text) for token in self.tokens)
        self.is_caps_lock = text.isupper() and common_word_count >= MIN_WORD_COUNT_FOR_CAPS_LOCK

    def find_matches(self) -> list[SymbolMatch]:
        matches: list[SymbolMatch] = []
        for index, token in enumerate(self.tokens):
            if matches and token.start < matches[-1].end:
                continue
            match = self.match_name(index) or self.match_symbol(index)
            match = match or self.match_misspelled_word(token) or self.match_misspelled_phrase(index)
            if match:
                matches.append(match)
        return matches

    def is_symbol(self, symbol: str) -> bool:
        return any(symbol in catalog.ranks_by_symbol for catalog in self.catalogs)

    def get_word(self, index: int) -> str:
        return self.tokens[index].word if 0 <= index < len(self.tokens) else ""

    def list_phrase_ends(self, index: int) -> list[int]:
        """Return the end offset of each phrase that starts at the token and crosses no punctuation, longest first."""
        ends = [self.tokens[index].end]
        for token in self.tokens[index + 1 : index + MAX_NAME_WORD_COUNT]:
            if not NAME_SEPARATOR_PATTERN.fullmatch(self.text, ends[0], token.start):
                break
            ends.insert(0, token.end)
        return ends

    def match_name(self, index: int) -> SymbolMatch | None:
        token = self.tokens[index]
        for end in self.list_phrase_ends(index):
            phrase = self.text[token.start : end]
            name_key = build_name_key(phrase)
            is_capitalized_inside_sentence = index > 0 and phrase.istitle()
            if name_key in COMMON_WORDS and not is_capitalized_inside_sentence:
                continue
            if end > token.end and self.is_split_word(index, name_key):
                continue
            for catalog in self.catalogs:
                # The possessive ending is optional: "mcdonalds", "McDonald's", "teslas".
                for candidate_key in (name_key, f"{name_key}s", name_key.removesuffix("s")):
                    if candidate_key in catalog.symbols_by_name_key and candidate_key not in ABBREVIATIONS:
                        return SymbolMatch(catalog.symbols_by_name_key[candidate_key], token.start, end)
        return None

    def is_split_word(self, index: int, name_key: str) -> bool:
        """Whether the phrase is too short to be a name in several words: "for d" is not Ford."""
        return len(name_key) < MIN_MISSPELLED_NAME_LENGTH and self.get_word(index) in COMMON_WORDS

    def match_symbol(self, index: int) -> SymbolMatch | None:
        token = self.tokens[index]
        symbol = normalize_symbol(token.text)
        if self.is_symbol(symbol) and self.is_meant_as_symbol(index):
            return SymbolMatch(symbol, token.start, token.end)
        if not token.text.islower() or token.word in COMMON_WORDS:
            return None
        share_class_symbol = f"{symbol[:-1]}.{symbol[-1]}"
        return SymbolMatch(share_class_symbol, token.start, token.end) if self.is_symbol(share_class_symbol) else None

    def is_meant_as_symbol(self, index: int) -> bool:
        token = self.tokens[index]
        if token.text.startswith("$") or self.get_word(index - 1) in SYMBOL_LABELS:
            return True
        if token.word in ABBREVIATIONS:
            return False
        if token.word not in COMMON_WORDS and len(token.text) > 1:
            return True
        is_emphasis = token.word in COMMON_WORDS and self.get_word(index + 1) in WORDS_AFTER_EMPHASIS
        return token.text.isupper() and not self.is_caps_lock and not is_emphasis

    def match_misspelled_word(self, token: Token) -> SymbolMatch | None:
        word = token.word.removeprefix("$")
        if not word.isalpha() or word in COMMON_WORDS or word in ABBREVIATIONS:
            return None
        if len(word) == SHORT_TYPO_LENGTH:
            symbols = self.list_transposed_symbols(word.upper()) | self.list_symbols_of_shortened_name(word)
        else:
            max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
            symbols = self.list_similarly_named_symbols(word, word[0], max_distance)
        return SymbolMatch(symbols.pop(), token.start, token.end, is_exact=False) if len(symbols) == 1 else None

    def match_misspelled_phrase(self, index: int) -> SymbolMatch | None:
        """Match a name with a typo in its second word, unless both words are common: "eli lily" for Eli Lilly."""
        words = [self.get_word(index), self.get_word(index + 1)]
        if min(map(len, words)) < MIN_MISSPELLED_PHRASE_WORD_LENGTH or COMMON_WORDS.issuperset(words):
            return None
        start, end = self.tokens[index].start, self.tokens[index + 1].end
        if end not in self.list_phrase_ends(index):
            return None
        symbols = self.list_similarly_named_symbols("".join(words), words[0], max_distance=1)
        return SymbolMatch(symbols.pop(), start, end, is_exact=False) if len(symbols) == 1 else None

    def list_symbols_of_shortened_name(self, word: str) -> set[str]:
        """Return the symbols of the names that are word plus a last or a doubled letter: "appl", "exon".

        Any other missing letter would also match ordinary words, as "lows" would Lowe's.
        """
        name_keys = {word + letter for letter in string.ascii_lowercase}
        name_keys |= {word[: index + 1] + word[index:] for index in range(len(word))}
        return {
            catalog.symbols_by_name_key[name_key]
            for catalog in self.catalogs
            for name_key in name_keys - COMMON_WORDS
            if name_key in catalog.symbols_by_name_key
        }

    def list_transposed_symbols(self, word: str) -> set[str]:
        """Return the symbols that differ from word by a swap of two letters after the first: "TLSA" for TSLA."""
        swaps = (word[:index] + word[index + 1] + word[index] + word[index + 2 :] for index in range(1, len(word) - 1))
        return {swap for swap in swaps if self.is_symbol(swap) and swap.casefold() not in COMMON_WORDS}

    def list_similarly_named_symbols(self, word: str, prefix: str, max_distance: int) -> set[str]:
        """Return the symbols of the names that start with prefix and are within max_distance edits of word."""
        if len(word) < MIN_MISSPELLED_NAME_LENGTH:
            return set()
        symbols = set()
        for catalog in self.catalogs:
            name_keys = catalog.symbols_by_name_key.keys()
            for name_key, _, _ in process.extract(word, name_keys, scorer=OSA.distance, score_cutoff=max_distance):
                is_distinctive = len(name_key) >= MIN_MISSPELLED_NAME_LENGTH and name_key not in COMMON_WORDS
                if is_distinctive and name_key.startswith(prefix):
                    symbols.add(catalog.symbols_by_name_key[name_key])
        return symbols
