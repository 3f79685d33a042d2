"""Splits a described theme into what to look for and what to leave out."""

import re
from dataclasses import dataclass

from plainstake.market_data.symbol_finder import find_symbols

MAX_TOPIC_COUNT = 8

EXCLUSION_PATTERN = re.compile(
    r"\b(?:no|not|nothing|never|without|except|exclud(?:e|ing)|avoid(?:ing)?|minus|skip|ex(?=-)|non(?=-)"
    r"|(?:leave|leaving) out|other than|apart from|aside from|(?:don|doesn|aren|isn)['’]?t)\b",
    re.IGNORECASE,
)
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[;!?()\n]|\.(?=\s|$)|\b(?:but|plus|just|only|instead)\b", re.IGNORECASE)
TOPIC_SEPARATOR_PATTERN = re.compile(r"[,&+/]|\b(?:and|or|nor)\b", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\W\d_]{2,}")
FILLER_WORDS = frozenset(
    """
    about all also an any anything are around as at basket be behind benefit best big biggest build building builds
    business businesses buy by can companies company could develop do doing exposure firms focus focused for from get
    give good great have in include including industry interested into invest investing investment investments involved
    is it its large largest leaders leading like look looking made make maker makers makes making me more most my need
    of on ones please portfolio produce producers producing provide related sector sell selling sells shares should show
    similar so some something stock stocks stuff such that the their them theme they things think those to top up
    want we well which who will with work working would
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
    "cyber": "cybersecurity",
    "defence": "defense",
    "military": "defense",
    "weapons": "defense",
    "fossil": "oil",
}


@dataclass(frozen=True)
class Selection:
    """Instruments that are named, and topics. A topic is the search terms of one phrase."""

    symbols: list[str]
    topics: list[list[str]]


@dataclass(frozen=True)
class ThemeRequest:
    subject: str
    included: Selection
    excluded: Selection


def parse_theme_text(text: str) -> ThemeRequest:
    included_parts: list[str] = []
    excluded_parts: list[str] = []
    for clause in CLAUSE_SEPARATOR_PATTERN.split(text):
        included_text, *exclusions = EXCLUSION_PATTERN.split(clause)
        included_parts.append(included_text)
        has_subject = bool(_list_terms(" ".join(included_parts)))
        if exclusions and not has_subject and "," in exclusions[-1]:
            # In "no Tesla, electric cars" the subject follows the exclusion.
            exclusions[-1], _, subject = exclusions[-1].rpartition(",")
            included_parts.append(subject)
        excluded_parts.extend(exclusions)

    subject = ", ".join(filter(None, (part.strip(" ,-") for part in included_parts)))
    return ThemeRequest(subject, _parse_selection(subject), _parse_selection(", ".join(excluded_parts)))


def _parse_selection(text: str) -> Selection:
    matches = find_symbols(text)
    for match in reversed(matches):
        text = f"{text[: match.start]},{text[match.end :]}"
    topics = [terms for phrase in TOPIC_SEPARATOR_PATTERN.split(text) if (terms := _list_terms(phrase))]
    return Selection(list(dict.fromkeys(match.symbol for match in matches)), topics[:MAX_TOPIC_COUNT])


def _list_terms(phrase: str) -> list[str]:
    words = (word for word in WORD_PATTERN.findall(phrase.casefold()) if word not in FILLER_WORDS)
    return list(dict.fromkeys(term for word in words for term in SYNONYMS.get(word, word).split()))
