"""An in-memory index of the instruments' symbols and names, rebuilt in each process when the catalog changes."""

import re
import uuid
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property, lru_cache

from django.core.cache import cache
from django.db.models import F

from plainstake.market_data.models import Instrument

CATALOG_VERSION_KEY = "market_data:catalog_version"
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")


@dataclass(frozen=True)
class CatalogEntry:
    symbol: str
    names: tuple[str, ...]

    @cached_property
    def name_keys(self) -> tuple[str, ...]:
        return tuple({build_name_key(name) for name in (self.symbol, *self.names)})

    @cached_property
    def name_words(self) -> frozenset[str]:
        return frozenset(NON_ALPHANUMERIC_PATTERN.split(" ".join(self.names).casefold()))


@dataclass(frozen=True)
class Catalog:
    """entries and symbols_by_name_key are in descending order of market capitalization."""

    entries: tuple[CatalogEntry, ...]
    symbols: frozenset[str]
    symbols_by_name_key: dict[str, str]


def build_name_key(name: str) -> str:
    """Return the form in which names are compared, so that "JP Morgan" equals "JPMorgan"."""
    return NON_ALPHANUMERIC_PATTERN.sub("", name.casefold())


def build_catalog(entries: Iterable[CatalogEntry]) -> Catalog:
    """Where instruments share a name, the earlier entry gets it."""
    ordered_entries = tuple(entries)
    symbols_by_name_key: dict[str, str] = {}
    for entry in ordered_entries:
        for name in entry.names:
            if name != entry.symbol:
                symbols_by_name_key.setdefault(build_name_key(name), entry.symbol)
    return Catalog(ordered_entries, frozenset(entry.symbol for entry in ordered_entries), symbols_by_name_key)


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
        word_counts.update(NON_ALPHANUMERIC_PATTERN.split(" ".join(texts).casefold()))
    return tuple(word for word, _ in word_counts.most_common() if word.isalpha())


@lru_cache(maxsize=1)
def _load_catalog(version: uuid.UUID) -> Catalog:
    instruments = Instrument.objects.order_by(F("market_cap").desc(nulls_last=True), "symbol")
    return build_catalog(
        CatalogEntry(symbol, (short_name, name, *aliases))
        for symbol, short_name, name, aliases in instruments.values_list("symbol", "short_name", "name", "aliases")
    )
