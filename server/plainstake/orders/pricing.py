"""Prices in the currency of the account that trades."""

from collections.abc import Collection
from dataclasses import replace
from datetime import timedelta

from django.utils import timezone

from plainstake.common.errors import ConflictError
from plainstake.common.models import DECIMAL_PLACES
from plainstake.market_data.currencies import load_converter
from plainstake.market_data.selectors import InstrumentPrice, get_market_status, get_prices

MAX_QUOTE_AGE = timedelta(minutes=30)

Prices = dict[str, InstrumentPrice]


class PriceUnavailableError(ConflictError):
    def __init__(self, symbols: Collection[str]) -> None:
        super().__init__("price_unavailable", f"No usable price for symbols {', '.join(sorted(symbols))}.")


def load_prices(symbols: Collection[str], currency: str) -> Prices:
    """A symbol without a price or an FX rate is absent from the result."""
    converter = load_converter(currency)
    return {
        symbol: replace(
            quote,
            price=round(converter.convert(quote.price, quote.currency), DECIMAL_PLACES),
            previous_close=converter.convert_if_known(quote.previous_close, quote.currency),
            currency=currency,
        )
        for symbol, quote in get_prices(symbols).items()
        if converter.can_convert(quote.currency)
    }


def require_prices(symbols: Collection[str], currency: str) -> Prices:
    prices = load_prices(symbols, currency)
    if unpriced_symbols := set(symbols) - prices.keys():
        raise PriceUnavailableError(unpriced_symbols)
    return prices


def require_current_prices(symbols: Collection[str], currency: str) -> Prices:
    """While the market is open, a price older than MAX_QUOTE_AGE cannot show whether an estimate still holds."""
    prices = require_prices(symbols, currency)
    oldest_time = timezone.now() - MAX_QUOTE_AGE
    outdated_symbols = [symbol for symbol, quote in prices.items() if quote.is_stale or quote.as_of < oldest_time]
    if outdated_symbols and get_market_status().is_open:
        raise PriceUnavailableError(outdated_symbols)
    return prices
