"""Matches a theme that the user describes to instruments, through their profiles."""

import re
from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from itertools import chain, zip_longest

from plainstake.analytics.target_weights import MAX_ITEM_COUNT, MIN_ITEM_COUNT, calculate_equal_weights
from plainstake.baskets.results import ThemeItem, ThemeMatch
from plainstake.baskets.theme_spelling import apply_corrections, find_corrections
from plainstake.baskets.theme_text import ThemeRequest, Topic, list_search_terms, parse_theme_text
from plainstake.common.serializers import MAX_NAME_LENGTH
from plainstake.market_data.search import DescriptionMatch, search_descriptions
from plainstake.market_data.selectors import InstrumentProfile, get_fund_constituents, get_instruments, get_profiles

MAX_PICK_COUNT = 8
MAX_CANDIDATE_COUNT = 500
MIN_SCORE_RATIO = 0.6
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z]{2}[.!?])\s+(?=[A-Z])")


def match_theme(text: str) -> ThemeMatch:
    corrections = find_corrections(parse_theme_text(text))
    request = parse_theme_text(apply_corrections(text, corrections))
    matches_by_topic = [_search_topic(topic) for topic in [*request.included.topics, *_list_peer_topics(request)]]
    # Topics take turns, so that "chips and banks" gets both.
    matches = [match for match in chain.from_iterable(zip_longest(*matches_by_topic)) if match]
    candidates = list(dict.fromkeys([*request.included.symbols, *(match.instrument.symbol for match in matches)]))
    symbols_by_excluded_topic = {
        " ".join(topic.words): {match.instrument.symbol for match in _search_terms(topic.terms)}
        for topic in request.excluded.topics
    }
    excluded_symbols = set(request.excluded.symbols).union(*symbols_by_excluded_topic.values())
    excluded_symbols |= _find_funds_holding(excluded_symbols, candidates)
    symbols = [symbol for symbol in candidates if symbol not in excluded_symbols]
    symbols = symbols[: min(max(MAX_PICK_COUNT, len(request.included.symbols)), MAX_ITEM_COUNT)]

    matched_terms = {term for match in matches for term in match.matched_terms}
    words = dict.fromkeys(word for topic in request.included.topics for word in topic.words)
    profiles = get_profiles(symbols)
    weights = calculate_equal_weights(len(symbols)) if symbols else []
    return ThemeMatch(
        name=(request.subject[:1].upper() + request.subject[1:])[:MAX_NAME_LENGTH],
        has_enough_matches=len(symbols) >= MIN_ITEM_COUNT,
        items=[
            ThemeItem(symbol, profiles[symbol].short_name, weight, _write_reason(profiles[symbol], matched_terms))
            for symbol, weight in zip(symbols, weights, strict=True)
        ],
        exclusions=[
            *(instrument.short_name for instrument in get_instruments(request.excluded.symbols).values()),
            *(topic for topic, topic_symbols in symbols_by_excluded_topic.items() if topic_symbols),
        ],
        unmatched_terms=[
            *(word for word in words if matched_terms.isdisjoint(list_search_terms(word))),
            *(topic for topic, topic_symbols in symbols_by_excluded_topic.items() if not topic_symbols),
        ],
        corrections=corrections,
    )


def _list_peer_topics(request: ThemeRequest) -> list[Topic]:
    profiles = get_profiles(request.included.symbols if request.includes_peers else [])
    return [Topic(profile.industry.casefold().split()) for profile in profiles.values() if profile.industry]


def _search_topic(topic: Topic) -> list[DescriptionMatch]:
    """Where no profile has two of its terms, only the last word counts: "pet food" is about food, not pets."""
    matches = _search_terms(topic.terms)
    if len(topic.words) > 1 and all(len(match.matched_terms) == 1 for match in matches):
        return _search_terms(list_search_terms(topic.words[-1])) or matches
    return matches


def _search_terms(terms: Sequence[str]) -> list[DescriptionMatch]:
    """Return the best matches. A term counts for less the more profiles have it, as "electric" in "electric cars"."""
    matches = search_descriptions(" ".join(terms), MAX_CANDIDATE_COUNT)
    profile_counts = Counter(term for match in matches for term in match.matched_terms)

    def calculate_score(match: DescriptionMatch) -> float:
        return float(sum(profile_counts[term] ** -0.25 for term in match.matched_terms))

    def get_sector_priority(match: DescriptionMatch) -> tuple[bool, Decimal]:
        """The members of a sector that terms name come first, by size."""
        is_in_named_sector = (match.instrument.sector or "").casefold() in terms
        return is_in_named_sector, (match.market_cap if is_in_named_sector else None) or Decimal(0)

    min_score = MIN_SCORE_RATIO * max(map(calculate_score, matches), default=0)
    return sorted(
        (match for match in matches if calculate_score(match) >= min_score),
        key=lambda match: (calculate_score(match), get_sector_priority(match)),
        reverse=True,
    )


def _find_funds_holding(symbols: set[str], candidates: Sequence[str]) -> set[str]:
    return {symbol for symbol, fund in get_fund_constituents(candidates).items() if symbols & fund.weights.keys()}


def _write_reason(profile: InstrumentProfile, terms: set[str]) -> str:
    """Return the sentence of the description that best shows the match."""
    if not profile.description:
        return f"Listed under {profile.industry}." if profile.industry else "Its name matches your description."
    stems = [term.removesuffix("s")[:5] for term in terms]
    sentences = SENTENCE_END_PATTERN.split(profile.description)
    return max(sentences, key=lambda sentence: sum(stem in sentence.casefold() for stem in stems))
