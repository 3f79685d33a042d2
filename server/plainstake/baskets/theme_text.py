"""Splits a described theme into what to look for and what to leave out."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from plainstake.market_data.symbol_finder import find_symbols

MAX_TOPIC_COUNT = 8

EXCLUSION_WORDS = tuple(
    """
    no not nothing never without except exclude excludes excluding avoid avoiding minus skip besides hate dislike remove
    """.split()  # noqa: SIM905
)
EXCLUSION_PATTERN = re.compile(
    rf"\b(?:I )?(?:{'|'.join(EXCLUSION_WORDS)}|w/o|ex(?=-)|non(?=-)|(?:leave|leaving|take) out|other than"
    r"|(?:apart|aside|away) from|instead of|(?:don|doesn|aren|isn)['’]?t)\b",
    re.IGNORECASE,
)
# Phrases that the other patterns would misread, each with its replacement.
REWRITES = {
    r"\b(?:anything|everything|all) but\b": "except",
    r"(?<!\S)-(?=[^\W\d])": "no ",
    r"\bfossil fuel\b": "fossil fuels",
    r"\b((?:fossil )?\w+)[- ]free\b": r"; no \1;",
    r"\bfaang\b": "Meta, Apple, Amazon, Netflix, Alphabet",
    r"\bmag(?:nificent)? ?(?:7|seven)\b": "Alphabet, Amazon, Apple, Meta, Microsoft, Nvidia, Tesla",
}
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[;!?()\n]|\.(?=\s|$)|\b(?:but|plus|just|only|instead)\b", re.IGNORECASE)
TOPIC_SEPARATOR_PATTERN = re.compile(r"[,&+/]|\b(?:and|or|nor)\b", re.IGNORECASE)
PEER_PATTERN = re.compile(r"\b(?:like|similar|such as|competitors|rivals|peers)\b", re.IGNORECASE)
WORD_PATTERN = re.compile(r"\d[^\W\d_]\b|[^\W\d_]{2,}")
INTRODUCTION_PATTERN = re.compile(r"^.*\b(?:invest(?:ing)? in|interested in|show me|give me|i want)\s+", re.IGNORECASE)
FILLER_WORDS = frozenset(
    """
    about all also an any anything are around as at basket be behind benefit best big biggest build building builds
    business businesses buy by can companies company could develop do doing exposure firms focus focused for from get
    give good great have in include including industry interested into invest investing investment investments involved
    is it its large largest leaders leading like look looking made make maker makers makes making me more most my need
    of on ones please portfolio produce producers producing provide related sector sell selling sells shares should show
    similar so some something stock stocks stuff such that the their them theme they things think those to top up
    based going everything competitors peers rivals use uses want we well which who will with work working would
    """.split()  # noqa: SIM905
)
# Everyday words for which company profiles use other terms.
SYNONYMS = {
    "ai": "artificial intelligence",
    "ev": "electric vehicles",
    "evs": "electric vehicles",
    "car": "vehicles",
    "cars": "vehicles",
    "green": "renewable",
    "tech": "technology",
    "healthcare": "health",
    "pharma": "pharmaceuticals",
    "biotech": "biotechnology",
    "cyber": "cybersecurity",
    "defence": "defense",
    "military": "defense",
    "weapons": "defense",
    "fossil": "oil",
    "fuels": "gas",
    "credit": "payments",
}


@dataclass(frozen=True)
class Topic:
    """The words of one phrase, without filler words."""

    words: list[str]

    @property
    def text(self) -> str:
        return " ".join(self.words)


@dataclass(frozen=True)
class Selection:
    symbols: list[str]
    topics: list[Topic]


@dataclass(frozen=True)
class ThemeRequest:
    subject: str
    included: Selection
    excluded: Selection
    includes_peers: bool


def list_search_terms(word: str) -> list[str]:
    return [word, *SYNONYMS.get(word, "").split()]


def is_word_matched(word: str, matched_terms: Collection[str]) -> bool:
    """A profile matches word if it has the word itself, or every term of its synonym."""
    return word in matched_terms or set(SYNONYMS.get(word, word).split()).issubset(matched_terms)


def parse_theme_text(text: str) -> ThemeRequest:
    for pattern, replacement in REWRITES.items():
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    included_parts: list[str] = []
    excluded_parts: list[str] = []
    for clause in CLAUSE_SEPARATOR_PATTERN.split(text):
        included_text, *exclusions = EXCLUSION_PATTERN.split(clause)
        included_parts.append(included_text)
        has_subject = bool(_list_words(" ".join(included_parts)))
        if exclusions and not has_subject and "," in exclusions[-1]:
            # In "no Tesla, electric cars" the subject follows the exclusion.
            exclusions[-1], _, subject = exclusions[-1].rpartition(",")
            included_parts.append(subject)
        excluded_parts.extend(exclusions)

    subject = ", ".join(part.strip(" ,-") for part in included_parts if _list_words(part))
    return ThemeRequest(
        subject=INTRODUCTION_PATTERN.sub("", subject),
        included=_parse_selection(subject),
        excluded=_parse_selection(", ".join(excluded_parts)),
        includes_peers=bool(PEER_PATTERN.search(subject)),
    )


def _parse_selection(text: str) -> Selection:
    matches = [match for match in find_symbols(text) if match.is_exact]
    for match in reversed(matches):
        text = f"{text[: match.start]},{text[match.end :]}"
    topics = [Topic(words) for phrase in TOPIC_SEPARATOR_PATTERN.split(text) if (words := _list_words(phrase))]
    return Selection(list(dict.fromkeys(match.symbol for match in matches)), topics[:MAX_TOPIC_COUNT])


def _list_words(phrase: str) -> list[str]:
    return [word for word in WORD_PATTERN.findall(phrase.casefold()) if word not in FILLER_WORDS]
