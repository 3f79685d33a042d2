"""Finds what a question refers to, and masks it for the classifier."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from plainstake.assistant.analyses.analyst_firms import find_analyst_firm
from plainstake.assistant.analyses.requests import HoldingReference, RequestedPeriod
from plainstake.assistant.understanding.accounts import AccountMatch, find_account
from plainstake.assistant.understanding.periods import find_period
from plainstake.assistant.understanding.vocabulary import UserVocabulary
from plainstake.market_data.symbol_finder import find_symbols

SYMBOL_PLACEHOLDER = "TICKER"
MAX_SYMBOL_COUNT = 5
BENCHMARK_PATTERN = re.compile(r"\b(?:s ?(?:&|and|n) ?p(?: ?500)?|sp ?500|spx)\b", re.IGNORECASE)
HOLDING_NOUN = (
    r"(?:(?:single|performing|individual) )?(?:position|holding|stock|investment|one|name|stake|bet|performer)"
)
REFERENCE_PATTERNS = {
    reference: re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE)
    for reference, pattern in {
        HoldingReference.BEST: rf"(?:biggest|top|best) (?:winner|gainer|performer)|(?:my|the) best {HOLDING_NOUN}",
        HoldingReference.WORST: rf"(?:biggest|worst) (?:loser|laggard)|(?:worst|weakest) {HOLDING_NOUN}",
        HoldingReference.LARGEST: rf"(?:largest|biggest|top|main|heaviest|number one) {HOLDING_NOUN}",
        HoldingReference.SMALLEST: rf"(?:smallest|tiniest) {HOLDING_NOUN}",
    }.items()
}

# A start offset, an end offset, and the text that replaces that span.
Replacement = tuple[int, int, str]


@dataclass(frozen=True)
class Mentions:
    text: str
    symbols: tuple[str, ...]
    holding_reference: HoldingReference | None
    period: RequestedPeriod | None
    account: AccountMatch | None
    # The classifier's input: symbols and the user's own names are replaced by the words that the examples use.
    masked_text: str
    # In lower case, without any of the mentions.
    remaining_text: str

    @property
    def has_subject(self) -> bool:
        return bool(self.symbols or self.holding_reference)


def normalize_text(text: str) -> str:
    return " ".join(text.replace("’", "'").split())


def find_mentions(text: str, vocabulary: UserVocabulary) -> Mentions:
    text = normalize_text(text)
    account = find_account(text, vocabulary.accounts)
    analyst_firm = find_analyst_firm(text)
    masks = [
        *((*match.span(), "S&P 500") for match in BENCHMARK_PATTERN.finditer(text) if not _is_fund_name(text, match)),
        *_find_names(text, vocabulary.basket_names, "basket", "basket"),
        *_find_names(text, vocabulary.goal_names, "goal", "savings goal"),
        *([(account.start, account.end, "roth")] if account else []),
        *([(*analyst_firm.span(), "analysts")] if analyst_firm else []),
    ]
    symbol_matches = [
        match
        for match in find_symbols(text, vocabulary.holding_names)
        if not any(start <= match.start and match.end <= end for start, end, _ in masks)
    ]
    masks += [(match.start, match.end, SYMBOL_PLACEHOLDER) for match in symbol_matches]
    reference, reference_span = _find_reference(text)
    period_match = find_period(text, vocabulary.today)
    spans = [reference_span, *((start, end) for start, end, _ in masks)]
    spans += [(period_match.start, period_match.end)] if period_match else []
    return Mentions(
        text=text,
        symbols=tuple(dict.fromkeys(match.symbol for match in symbol_matches))[:MAX_SYMBOL_COUNT],
        holding_reference=reference,
        period=period_match.period if period_match else None,
        account=account,
        masked_text=_replace_spans(text, masks),
        remaining_text=normalize_text(_replace_spans(text, ((start, end, " ") for start, end in spans))).lower(),
    )


def _is_fund_name(text: str, benchmark_match: re.Match[str]) -> bool:
    return text[: benchmark_match.start()].lower().endswith(("vanguard ", "spdr "))


def _find_names(text: str, names: Iterable[str], noun: str, replacement: str) -> list[Replacement]:
    """A name of one word counts only after "my" and before the end of a clause, since it can be an ordinary word."""
    patterns = [
        rf"(?<!\w){re.escape(name)}(?: {noun})?(?!\w)"
        if " " in name
        else rf"(?<=my ){re.escape(name)}(?: {noun}\b|(?= doing| going| coming| on track|\?|$))"
        for name in map(normalize_text, names)
    ]
    return [(*match.span(), replacement) for pattern in patterns if (match := re.search(pattern, text, re.IGNORECASE))]


def _find_reference(text: str) -> tuple[HoldingReference | None, tuple[int, int]]:
    for reference, pattern in REFERENCE_PATTERNS.items():
        if match := pattern.search(text):
            return reference, match.span()
    return None, (0, 0)


def _replace_spans(text: str, replacements: Iterable[Replacement]) -> str:
    parts, offset = [], 0
    for start, end, replacement in sorted(replacements, key=lambda span: (span[0], -span[1])):
        if start >= offset:
            parts += [text[offset:start], replacement]
        offset = max(offset, end)
    return "".join([*parts, text[offset:]])
