"""An in-memory index of the instruments' symbols and names, rebuilt in each process when the catalog changes."""

import re
import uuid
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
    return _load_catalog(cache.get_or_set(CATALOG_VERSION_KEY, uuid.uuid4, timeout=None))


def invalidate_catalog() -> None:
    cache.delete(CATALOG_VERSION_KEY)


@lru_cache(maxsize=1)
def _load_catalog(version: uuid.UUID) -> Catalog:
    instruments = Instrument.objects.order_by(F("market_cap").desc(nulls_last=True), "symbol")
    return build_catalog(
        CatalogEntry(symbol, (short_name, name, *aliases))
        for symbol, short_name, name, aliases in instruments.values_list("symbol", "short_name", "name", "aliases")
    )
