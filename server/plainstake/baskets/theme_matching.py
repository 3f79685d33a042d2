"""Matches a theme that the user describes to instruments, through their profiles."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain, zip_longest

from plainstake.analytics.target_weights import MAX_ITEM_COUNT, MIN_ITEM_COUNT, calculate_equal_weights
from plainstake.baskets.results import PartialMatch, ThemeItem, ThemeMatch
from plainstake.baskets.theme_spelling import apply_corrections, find_corrections
from plainstake.baskets.theme_text import ThemeRequest, Topic, is_word_matched, list_search_terms, parse_theme_text
from plainstake.common.serializers import MAX_NAME_LENGTH
from plainstake.market_data.search import DescriptionMatch, search_descriptions
from plainstake.market_data.selectors import InstrumentProfile, get_fund_constituents, get_instruments, get_profiles

MAX_PICK_COUNT = 8
MAX_CANDIDATE_COUNT = 500
STEM_LENGTH = 5
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z]{2}[.!?])\s+(?=[A-Z])")


@dataclass(frozen=True)
class TopicResult:
    """symbols are ranked best first, and each of their profiles has every one of matched_words."""

    topic: Topic
    symbols: list[str]
    matched_words: list[str]


def match_theme(text: str) -> ThemeMatch:
    corrections = find_corrections(parse_theme_text(text))
    request = parse_theme_text(apply_corrections(text, corrections))
    included_results = [_search_topic(topic) for topic in request.included.topics]
    peer_results = [_search_topic(topic) for topic in _list_peer_topics(request)]
    excluded_results = [_search_topic(topic) for topic in request.excluded.topics]
    symbols = _pick_symbols(request, included_results + peer_results, excluded_results)
    excluded_names = [instrument.short_name for instrument in get_instruments(request.excluded.symbols).values()]
    return ThemeMatch(
        name=(request.subject[:1].upper() + request.subject[1:])[:MAX_NAME_LENGTH],
        has_enough_matches=len(symbols) >= MIN_ITEM_COUNT,
        items=_build_items(symbols, included_results + peer_results),
        exclusions=excluded_names + [result.topic.text for result in excluded_results if result.symbols],
        unmatched_terms=[result.topic.text for result in included_results + excluded_results if not result.symbols],
        partial_matches=[
            PartialMatch(result.topic.text, result.matched_words)
            for result in included_results
            if result.symbols and result.matched_words != result.topic.words
        ],
        corrections=corrections,
    )


def _list_peer_topics(request: ThemeRequest) -> list[Topic]:
    profiles = get_profiles(request.included.symbols if request.includes_peers else [])
    return [Topic(profile.industry.casefold().split()) for profile in profiles.values() if profile.industry]


def _search_topic(topic: Topic) -> TopicResult:
    """Find the profiles with the best combination of the topic's words."""
    terms = [term for word in topic.words for term in list_search_terms(word)]
    matches = search_descriptions(" ".join(terms), MAX_CANDIDATE_COUNT)
    matches.sort(key=lambda match: _get_sector_priority(match, terms), reverse=True)
    symbols_by_words = defaultdict[tuple[str, ...], list[str]](list)
    for match in matches:
        if words := tuple(word for word in topic.words if is_word_matched(word, match.matched_terms)):
            symbols_by_words[words].append(match.instrument.symbol)
    if not symbols_by_words:
        return TopicResult(topic, [], [])

    def rank_combination(words: tuple[str, ...]) -> tuple[int, bool, int]:
        """More words come first, then the last word ("pet food" is about food), then the rarer combination."""
        return len(words), topic.words[-1] in words, -len(symbols_by_words[words])

    best_words = max(symbols_by_words, key=rank_combination)
    return TopicResult(topic, symbols_by_words[best_words], list(best_words))


def _get_sector_priority(match: DescriptionMatch, terms: Sequence[str]) -> tuple[bool, Decimal]:
    """The members of a sector that terms name come first, by size."""
    if (match.instrument.sector or "").casefold() in terms:
        return True, match.market_cap or Decimal(0)
    return False, Decimal(0)


def _pick_symbols(
    request: ThemeRequest, included_results: Sequence[TopicResult], excluded_results: Sequence[TopicResult]
) -> list[str]:
    # The topics' symbols are interleaved, so that "chips and banks" gets both.
    topic_symbols = chain.from_iterable(zip_longest(*(result.symbols for result in included_results)))
    candidates = list(dict.fromkeys([*request.included.symbols, *filter(None, topic_symbols)]))
    excluded_symbols = set(request.excluded.symbols).union(*(result.symbols for result in excluded_results))
    excluded_symbols |= _find_funds_holding(excluded_symbols, candidates)
    pick_count = min(max(MAX_PICK_COUNT, len(request.included.symbols)), MAX_ITEM_COUNT)
    return [symbol for symbol in candidates if symbol not in excluded_symbols][:pick_count]


def _find_funds_holding(symbols: set[str], candidates: Sequence[str]) -> set[str]:
    return {symbol for symbol, fund in get_fund_constituents(candidates).items() if symbols & fund.weights.keys()}


def _build_items(symbols: list[str], results: Sequence[TopicResult]) -> list[ThemeItem]:
    if not symbols:
        return []
    profiles = get_profiles(symbols)
    matched_terms = {term for result in results for word in result.matched_words for term in list_search_terms(word)}
    return [
        ThemeItem(symbol, profiles[symbol].short_name, weight, _write_reason(profiles[symbol], matched_terms))
        for symbol, weight in zip(symbols, calculate_equal_weights(len(symbols)), strict=True)
    ]


def _write_reason(profile: InstrumentProfile, terms: set[str]) -> str:
    """Return the sentence of the description that best shows the match."""
    if not profile.description:
        return f"Listed under {profile.industry}." if profile.industry else "Its name matches your description."
    stems = [term.removesuffix("s")[:STEM_LENGTH] for term in terms]
    sentences = SENTENCE_END_PATTERN.split(profile.description)
    return max(sentences, key=lambda sentence: sum(stem in sentence.casefold() for stem in stems))
