"""Separates a request from the remarks around it: "Apple is at 230 now, tell me when it goes above 245"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER, normalize_text
from plainstake.alerts.parsing.recap_schedule import has_day
from plainstake.market_data.symbol_finder import SymbolMatch

# Zero-width, so that joining the clauses gives back the text.
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[,;.!?–—(\n])(?=\s|[a-z]{3})|(?<=\s-)(?=\s)|(?<=\s)(?=(?:so|but|because|since|and i) )"
    r"|(?<=\s)(?=(?:let|tell|alert|ping|notify|warn|text|send|give) me\b|lmk\b)",
    re.IGNORECASE,
)
STATEMENT_PATTERN = re.compile(
    r"((hey|hi|ok|okay|so|well|and|but|since|because|just|right now) )*"
    r"(i|im|ive|id|ill|my|we|its|it is|thats|dont care|doesnt matter|not sure|currently|bought|sold|got|been|thinking"
    rf"|worried|nervous|looking|planning|hoping|waiting|{SYMBOL_MARKER} (stock )?(is|s|was|has|looks|seems|keeps|just"
    r"|feels|closed|sits|trades|reports)|not urgent|no rush|(the )?markets?|([a-z]+ ){1,2}(is|are|was|were))\b"
)
# With any of these, a remark can change the request, and is parsed as part of it.
QUALIFYING_WORDS = (
    vocabulary.NOTIFY_WORDS
    | vocabulary.FOREIGN_CURRENCY_WORDS
    | (vocabulary.RECAP_WORDS - {"portfolio", "holdings", "investments", "review"})
    | {"mean", "meant", "rather", "only", "except", "instead", "cancel", "delete", "remove", "also", "too", "other"}
) - {"know", "watch"}
# After "Apple's P/E is 30" or "my Apple shares are worth 5k", the word "it" does not mean the share price.
OTHER_SUBJECT_PATTERN = re.compile(
    rf"{SYMBOL_MARKER} s (?!at |been |price |stock |share )"
    r"|\b(worth|position|stake|holding|portfolio|pe|yield|cap|volume)\b"
)
START_DATE_PATTERN = re.compile(r"\bsince (i|we|my) (first )?(bought|purchased?|got|added|invested|opened|last|entry)")


@dataclass(frozen=True)
class Clause:
    """text has SYMBOL_MARKER in place of each of symbol_matches."""

    text: str
    symbol_matches: Sequence[SymbolMatch]


def remove_background(message: Clause) -> Clause:
    """Return message without its remarks. A request that names no symbol takes that of the remarks."""
    clauses = _split_clauses(message)
    remarks = _join_clauses([clause for clause in clauses if _is_remark(clause)])
    request = _join_clauses([clause for clause in clauses if not _is_remark(clause)])
    request_text, remarks_text = normalize_text(request.text), normalize_text(remarks.text)
    if not re.search(r"\d|noon|midnight", request_text):
        return message
    has_period = vocabulary.MULTI_DAY_WORDS.intersection(remarks_text.split()) or START_DATE_PATTERN.search(
        remarks_text
    )
    if "percent" in request_text and has_period:
        return message
    if request.symbol_matches or has_day(request_text) or not remarks.symbol_matches:
        return request
    if OTHER_SUBJECT_PATTERN.search(remarks_text):
        return message
    text, pronoun_count = re.subn(r"(?i)\bit(?=s?\b)", f"{SYMBOL_MARKER} ", request.text, count=1)
    return Clause(text if pronoun_count else f"{SYMBOL_MARKER} {text}", remarks.symbol_matches)


def _split_clauses(message: Clause) -> list[Clause]:
    matches = iter(message.symbol_matches)
    return [
        Clause(text, [next(matches) for _ in range(text.count(SYMBOL_MARKER))])
        for text in CLAUSE_BOUNDARY_PATTERN.split(message.text)
    ]


def _join_clauses(clauses: Sequence[Clause]) -> Clause:
    return Clause(
        "".join(clause.text for clause in clauses), [match for clause in clauses for match in clause.symbol_matches]
    )


def _is_remark(clause: Clause) -> bool:
    text = normalize_text(clause.text)
    words = set(text.split())
    is_condition = re.search(r"\d", text) and words & (vocabulary.DIRECTION_WORDS | {"if", "when"})
    return bool(STATEMENT_PATTERN.match(text)) and not (is_condition or words & QUALIFYING_WORDS or has_day(text))
