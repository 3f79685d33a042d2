"""An in-memory index of the instruments' symbols and names, rebuilt in each process when the catalog changes."""

import re
import sys
import uuid
from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property, lru_cache

from django.core.cache import cache
from django.db.models import F

from plainstake.market_data.models import Instrument

CATALOG_VERSION_KEY = "market_data:catalog_version"
WORD_PATTERN = re.compile(r"[^\W_]+")


@dataclass(frozen=True)
class CatalogEntry:
    symbol: str
    names: tuple[str, ...]


class PrefixIndex:
    """Sorted keys, each with the rank of its entry, which is that entry's index in Catalog.entries."""

    def __init__(self, keys_and_ranks: Iterable[tuple[str, int]]) -> None:
        items = sorted(set(keys_and_ranks))
        self.keys = [key for key, _ in items]
        self.ranks = [rank for _, rank in items]

    def find_exact_ranks(self, key: str) -> set[int]:
        return set(self.ranks[bisect_left(self.keys, key) : bisect_right(self.keys, key)])

    def find_prefix_ranks(self, prefix: str) -> set[int]:
        last_possible_key = prefix + chr(sys.maxunicode)
        return set(self.ranks[bisect_left(self.keys, prefix) : bisect_right(self.keys, last_possible_key)])


@dataclass(frozen=True)
class Catalog:
    """entries and both mappings are in descending order of market capitalization."""

    entries: tuple[CatalogEntry, ...]
    ranks_by_symbol: dict[str, int]
    symbols_by_name_key: dict[str, str]

    @cached_property
    def name_index(self) -> PrefixIndex:
        """The keys of each entry's symbol and names."""
        return PrefixIndex(
            (build_name_key(name), rank)
            for rank, entry in enumerate(self.entries)
            for name in (entry.symbol, *entry.names)
        )

    @cached_property
    def word_index(self) -> PrefixIndex:
        """The words of each entry's names."""
        return PrefixIndex(
            (word, rank) for rank, entry in enumerate(self.entries) for word in split_words(" ".join(entry.names))
        )


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.casefold())


def build_name_key(name: str) -> str:
    """Return the form in which names are compared, so that "JP Morgan" equals "JPMorgan"."""
    return "".join(split_words(name))


def build_catalog(entries: Iterable[CatalogEntry]) -> Catalog:
    """Where instruments share a name, the earlier entry gets it."""
    ordered_entries = tuple(entries)
    symbols_by_name_key: dict[str, str] = {}
    for entry in ordered_entries:
        for name in entry.names:
            if name != entry.symbol:
                symbols_by_name_key.setdefault(build_name_key(name), entry.symbol)
    ranks_by_symbol = {entry.symbol: rank for rank, entry in enumerate(ordered_entries)}
    return Catalog(ordered_entries, ranks_by_symbol, symbols_by_name_key)


def get_catalog() -> Catalog:
    return _load_catalog(_get_catalog_version())


def get_profile_words() -> tuple[str, ...]:
    """Return the words of every sector, industry and description, in lower case and most frequent first."""
    return _load_profile_words(_get_catalog_version())


def invalidate_catalog() -> None:
    cache.delete(CATALOG_VERSION_KEY)


def _get_catalog_version() -> uuid.UUID | None:
    return cache.get_or_set(CATALOG_VERSION_KEY, uuid.uuid4, timeout=None)


@lru_cache(maxsize=1)
def _load_profile_words(version: uuid.UUID) -> tuple[str, ...]:
    word_counts = Counter[str]()
    for texts in Instrument.objects.values_list("sector", "industry", "description"):
        word_counts.update(split_words(" ".join(texts)))
    return tuple(word for word, _ in word_counts.most_common() if word.isalpha())


@lru_cache(maxsize=1)
def _load_catalog(version: uuid.UUID) -> Catalog:
    instruments = Instrument.objects.order_by(F("market_cap").desc(nulls_last=True), "symbol")
    return build_catalog(
        CatalogEntry(symbol, (short_name, name, *aliases))
        for symbol, short_name, name, aliases in instruments.values_list("symbol", "short_name", "name", "aliases")
    )
