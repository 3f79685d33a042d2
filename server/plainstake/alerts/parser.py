from plainstake.alerts.parsing.drafts import build_draft
from plainstake.alerts.parsing.vocabulary import KNOWN_WORDS
from plainstake.alerts.types import AlertDraft
from plainstake.market_data.selectors import get_prices
from plainstake.market_data.symbol_finder import SymbolMatch, find_symbols


def parse_alert_text(text: str) -> AlertDraft:
    symbol_matches = [match for match in find_symbols(text) if not _is_alert_word(text, match)]
    return build_draft(text, symbol_matches, get_prices({match.symbol for match in symbol_matches}))


def _is_alert_word(text: str, match: SymbolMatch) -> bool:
    """Return whether the match is a word of the grammar, such as "mon" or "pm", that is also some company's symbol."""
    matched_text = text[match.start : match.end]
    return matched_text.lower() in KNOWN_WORDS and not matched_text.isupper()
