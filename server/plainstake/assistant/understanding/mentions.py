"""Finds what a question refers to, and masks it for the classifier."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from plainstake.assistant.analyses.analyst_firms import find_analyst_firm
from plainstake.assistant.analyses.requests import HoldingReference, RequestedPeriod
from plainstake.assistant.understanding.accounts import AccountMatch, find_account
from plainstake.assistant.understanding.periods import find_period
from plainstake.assistant.understanding.vocabulary import UserVocabulary
from plainstake.market_data.symbol_finder import SymbolMatch, find_symbols

SYMBOL_PLACEHOLDER = "TICKER"
BENCHMARK_PLACEHOLDER = "S&P 500"
MAX_SYMBOL_COUNT = 5
BENCHMARK_PATTERN = re.compile(r"\b(?:s ?(?:&|and|n) ?p(?: ?500)?|sp ?500|spx)\b", re.IGNORECASE)
INDEX_FUND_SYMBOLS = frozenset({"SPY", "VOO", "IVV", "QQQ", "VTI"})
# Ends where the symbol starts, in "am I beating SPY" and "what if I had just bought VOO".
OWN_COMPARISON_PATTERN = re.compile(
    r"\b(?:i|me|my|we|our)\b.*\b(?:beat(?:ing|en)?|(?:out|under)perform\w*|(?:better|worse) than|vs\.?|versus|against"
    r"|compared? (?:to|with)|behind|ahead of|up with|off (?:just )?(?:buying|holding|with|in)"
    r"|(?:had|have|d|if i) just (?:bought|held)|than if i (?:had )?(?:bought|held)) (?:the )?$",
    re.IGNORECASE,
)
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

    @property
    def has_unresolved_account(self) -> bool:
        return self.account is not None and self.account.account_id is None


def normalize_text(text: str) -> str:
    return " ".join(text.replace("’", "'").split())


def find_mentions(text: str, vocabulary: UserVocabulary) -> Mentions:
    text = normalize_text(text)
    account = find_account(text, vocabulary.accounts)
    masks = _list_name_masks(text, account, vocabulary)
    symbol_matches = [
        match
        for match in find_symbols(text, vocabulary.holding_names)
        if not any(start <= match.start and match.end <= end for start, end, _ in masks)
    ]
    reference, reference_span = _find_reference(text)
    if len(symbol_matches) == 1 and reference is None and _is_used_as_benchmark(text, symbol_matches[0]):
        index_fund = symbol_matches.pop()
        masks.append((index_fund.start, index_fund.end, BENCHMARK_PLACEHOLDER))
    masks += [(match.start, match.end, SYMBOL_PLACEHOLDER) for match in symbol_matches]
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


def _list_name_masks(text: str, account: AccountMatch | None, vocabulary: UserVocabulary) -> list[Replacement]:
    """Return a replacement for each name that must not be read as a symbol."""
    benchmark_matches = [match for match in BENCHMARK_PATTERN.finditer(text) if not _is_fund_name(text, match)]
    masks = [(*match.span(), BENCHMARK_PLACEHOLDER) for match in benchmark_matches]
    masks += _find_names(text, vocabulary.basket_names, "basket", "basket")
    masks += _find_names(text, vocabulary.goal_names, "goal", "savings goal")
    if account:
        masks.append((account.start, account.end, "roth"))
    if analyst_firm := find_analyst_firm(text):
        masks.append((*analyst_firm.span(), "analysts"))
    return masks


def _is_used_as_benchmark(text: str, match: SymbolMatch) -> bool:
    return match.symbol in INDEX_FUND_SYMBOLS and OWN_COMPARISON_PATTERN.search(text[: match.start]) is not None


def _is_fund_name(text: str, benchmark_match: re.Match[str]) -> bool:
    return text[: benchmark_match.start()].lower().endswith(("vanguard ", "spdr "))


def _find_names(text: str, names: Iterable[str], noun: str, replacement: str) -> list[Replacement]:
    matches = [re.search(_build_name_pattern(normalize_text(name), noun), text, re.IGNORECASE) for name in names]
    return [(*match.span(), replacement) for match in matches if match]


def _build_name_pattern(name: str, noun: str) -> str:
    """A name of one word counts only after "my" and before the end of a clause, since it can be an ordinary word."""
    if " " in name:
        return rf"(?<!\w){re.escape(name)}(?: {noun})?(?!\w)"
    return rf"(?<=my ){re.escape(name)}(?: {noun}\b|(?= doing| going| coming| on track|\?|$))"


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
