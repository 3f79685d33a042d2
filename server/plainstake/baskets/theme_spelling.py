"""Corrects typos in a described theme."""

from rapidfuzz import process
from rapidfuzz.distance import OSA

from plainstake.baskets.results import SpellingCorrection
from plainstake.baskets.theme_text import EXCLUSION_WORDS, FILLER_WORDS, SYNONYMS, WORD_PATTERN, ThemeRequest
from plainstake.market_data.catalog import get_profile_words
from plainstake.market_data.search import search_descriptions
from plainstake.market_data.selectors import get_instruments
from plainstake.market_data.symbol_finder import MIN_LENGTH_FOR_TWO_TYPOS, MIN_MISSPELLED_NAME_LENGTH, find_symbols

# A shorter word is too often one letter away from an unrelated one, as "wines" is from "wires".
MIN_MISSPELLED_WORD_LENGTH = 6
PARSER_WORDS = (*EXCLUSION_WORDS, *SYNONYMS, *sorted(FILLER_WORDS))


def find_corrections(request: ThemeRequest) -> list[SpellingCorrection]:
    """Return a correction for each word that no profile has and that is close to a company's name or a known word."""
    topics = [*request.included.topics, *request.excluded.topics]
    words = dict.fromkeys(word for topic in topics for word in topic.words)
    return [
        SpellingCorrection(word, correction)
        for word in words
        if _is_unknown_word(word) and (correction := _find_closest_name(word) or _find_closest_word(word))
    ]


def apply_corrections(text: str, corrections: list[SpellingCorrection]) -> str:
    corrected_words = {correction.typed_word: correction.corrected_word for correction in corrections}
    return WORD_PATTERN.sub(lambda match: corrected_words.get(match[0].casefold(), match[0]), text)


def _is_unknown_word(word: str) -> bool:
    return word not in SYNONYMS and not search_descriptions(word, limit=1)


def _find_closest_name(word: str) -> str | None:
    if len(word) < MIN_MISSPELLED_NAME_LENGTH:
        return None
    instruments = get_instruments(match.symbol for match in find_symbols(word))
    return next((instrument.short_name for instrument in instruments.values()), None)


def _find_closest_word(word: str) -> str | None:
    if len(word) < MIN_MISSPELLED_WORD_LENGTH:
        return None
    candidates = [candidate for candidate in (*PARSER_WORDS, *get_profile_words()) if candidate[0] == word[0]]
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
    match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
    return match[0] if match and match[0] != word else None
