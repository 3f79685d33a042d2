from dataclasses import dataclass
from decimal import Decimal
from functools import reduce
from operator import or_

from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db.models import F, Q
from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from plainstake.market_data.catalog import Catalog, build_name_key, get_catalog, split_words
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
    catalog = get_catalog()
    scores = _score_spelled_matches(catalog, query)
    if not scores and len(query_key) >= MIN_MISSPELLED_QUERY_LENGTH:
        scores = _score_misspelled_matches(catalog, query)
    ranks = sorted(scores, key=lambda rank: (-scores[rank], rank))
    return _list_instruments_in_order([catalog.entries[rank].symbol for rank in ranks[:limit]])


def list_largest_instruments(limit: int = DEFAULT_RESULT_LIMIT) -> list[InstrumentSummary]:
    return _list_instruments_in_order([entry.symbol for entry in get_catalog().entries[:limit]])


def search_descriptions(text: str, limit: int = DEFAULT_RESULT_LIMIT) -> list[DescriptionMatch]:
    """Return the instruments whose industry, description, name or sector contains a word of text, best first."""
    terms = list(dict.fromkeys(split_words(text)))[:MAX_SEARCH_TERM_COUNT]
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


def _score_spelled_matches(catalog: Catalog, query: str) -> dict[int, float]:
    """Return the score of each matching entry, by rank. A higher score overwrites a lower one."""
    query_key, query_symbol = build_name_key(query), normalize_symbol(query)
    word_prefix_ranks = set.intersection(*map(catalog.word_index.find_prefix_ranks, split_words(query)))
    scores: dict[int, float] = dict.fromkeys(word_prefix_ranks, WORD_PREFIX_SCORE)
    scores |= dict.fromkeys(catalog.name_index.find_prefix_ranks(query_key), PREFIX_SCORE)
    scores |= dict.fromkeys(catalog.name_index.find_exact_ranks(query_key), EXACT_NAME_SCORE)
    if query_symbol in catalog.ranks_by_symbol:
        scores[catalog.ranks_by_symbol[query_symbol]] = EXACT_SYMBOL_SCORE
    return scores


def _score_misspelled_matches(catalog: Catalog, query: str) -> dict[int, float]:
    """Return, by rank, a similarity from MIN_SIMILARITY to 100 to the symbol, a name or the start of a name."""
    query_key, index = build_name_key(query), catalog.name_index
    similar_symbols = process.extract(
        normalize_symbol(query), catalog.ranks_by_symbol.keys(), scorer=OSA.distance, score_cutoff=1, limit=None
    )
    scores: dict[int, float] = {catalog.ranks_by_symbol[symbol]: MIN_SIMILARITY for symbol, _, _ in similar_symbols}
    query_length = len(query_key)
    for keys in (index.keys, [key[:query_length] for key in index.keys]):
        similar_keys = process.extract(query_key, keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY, limit=None)
        for _, similarity, key_index in similar_keys:
            rank = index.ranks[key_index]
            scores[rank] = max(similarity, scores.get(rank, 0))
    return scores


def _list_instruments_in_order(symbols: list[str]) -> list[InstrumentSummary]:
    instruments = get_instruments(symbols)
    return [instruments[symbol] for symbol in symbols if symbol in instruments]
