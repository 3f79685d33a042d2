import re
from dataclasses import dataclass
from decimal import Decimal
from functools import reduce
from operator import or_

from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db.models import F, Q
from rapidfuzz import fuzz
from rapidfuzz.distance import OSA
from rapidfuzz.utils import default_process

from plainstake.market_data.catalog import CatalogEntry, build_name_key, get_catalog
from plainstake.market_data.models import SEARCH_CONFIG, Instrument
from plainstake.market_data.selectors import InstrumentSummary, get_instruments
from plainstake.market_data.symbols import normalize_symbol

DEFAULT_RESULT_LIMIT = 20
MIN_MISSPELLED_QUERY_LENGTH = 3
MIN_SIMILARITY = 78
MAX_SEARCH_TERM_COUNT = 40

EXACT_SYMBOL_SCORE = 500
EXACT_NAME_SCORE = 400
PREFIX_SCORE = 300
WORD_PREFIX_SCORE = 200


@dataclass(frozen=True)
class DescriptionMatch:
    """matched_terms are the words of the search text that the instrument's profile contains."""

    instrument: InstrumentSummary
    description: str
    industry: str
    market_cap: Decimal | None
    rank: float
    matched_terms: tuple[str, ...]


def search_instruments(query: str, limit: int = DEFAULT_RESULT_LIMIT) -> list[InstrumentSummary]:
    """Match by symbol or name, best first and larger companies first. Typos count only where nothing else matches."""
    query_key = build_name_key(query)
    if not query_key:
        return []
    entries = get_catalog().entries
    query_symbol, query_words = normalize_symbol(query), default_process(query).split()
    scores = {entry.symbol: score_spelled_match(entry, query_symbol, query_key, query_words) for entry in entries}
    if not any(scores.values()) and len(query_key) >= MIN_MISSPELLED_QUERY_LENGTH:
        scores = {entry.symbol: score_misspelled_match(entry, query_symbol, query_key) for entry in entries}
    symbols = sorted((symbol for symbol, score in scores.items() if score), key=lambda symbol: -scores[symbol])
    return list_instruments_in_order(symbols[:limit])


def list_largest_instruments(limit: int = DEFAULT_RESULT_LIMIT) -> list[InstrumentSummary]:
    return list_instruments_in_order([entry.symbol for entry in get_catalog().entries[:limit]])


def list_instruments_in_order(symbols: list[str]) -> list[InstrumentSummary]:
    instruments = get_instruments(symbols)
    return [instruments[symbol] for symbol in symbols if symbol in instruments]


def score_spelled_match(entry: CatalogEntry, query_symbol: str, query_key: str, query_words: list[str]) -> float:
    if entry.symbol == query_symbol:
        return EXACT_SYMBOL_SCORE
    if query_key in entry.name_keys:
        return EXACT_NAME_SCORE
    if any(key.startswith(query_key) for key in entry.name_keys):
        return PREFIX_SCORE
    if all(any(word.startswith(query_word) for word in entry.name_words) for query_word in query_words):
        return WORD_PREFIX_SCORE
    return 0


def score_misspelled_match(entry: CatalogEntry, query_symbol: str, query_key: str) -> float:
    """Return a similarity of up to 100 to the symbol or to the start of a name, or 0 below MIN_SIMILARITY."""
    name_similarity = max(
        fuzz.ratio(query_key, candidate, score_cutoff=MIN_SIMILARITY)
        for key in entry.name_keys
        for candidate in (key, key[: len(query_key)])
    )
    return name_similarity or (MIN_SIMILARITY if OSA.distance(query_symbol, entry.symbol) == 1 else 0)


def search_descriptions(text: str, limit: int = DEFAULT_RESULT_LIMIT) -> list[DescriptionMatch]:
    """Return the instruments whose industry, description, name or sector contains a word of text, best first."""
    terms = list(dict.fromkeys(re.findall(r"[^\W_]+", text.casefold())))[:MAX_SEARCH_TERM_COUNT]
    if not terms:
        return []
    queries = [SearchQuery(term, config=SEARCH_CONFIG) for term in terms]
    any_term_query = reduce(or_, queries)
    term_conditions = {f"has_term_{index}": Q(search_vector=query) for index, query in enumerate(queries)}
    rows = list(
        Instrument.objects.filter(search_vector=any_term_query)
        .annotate(rank=SearchRank(F("search_vector"), any_term_query), **term_conditions)
        .order_by("-rank", F("market_cap").desc(nulls_last=True), "symbol")
        .values("symbol", "description", "industry", "market_cap", "rank", *term_conditions)[:limit]
    )
    instruments = get_instruments(row["symbol"] for row in rows)
    return [
        DescriptionMatch(
            instrument=instruments[row["symbol"]],
            description=row["description"],
            industry=row["industry"],
            market_cap=row["market_cap"],
            rank=row["rank"],
            matched_terms=tuple(term for term, column in zip(terms, term_conditions, strict=True) if row[column]),
        )
        for row in rows
    ]
