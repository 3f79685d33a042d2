import datetime
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_name, get_currency_symbol

from plainstake.analytics.currencies import CurrencyConverter
from plainstake.market_data.selectors import ExchangeRate, get_latest_fx_rates

LOCALE = "en_US"


@dataclass(frozen=True)
class DisplayCurrency:
    """rate is in units per USD. rate_date is None for USD itself."""

    code: str
    name: str
    symbol: str
    rate: Decimal
    rate_date: datetime.date | None


def list_display_currencies() -> list[DisplayCurrency]:
    """Return the currencies that have a rate, by name."""
    currencies = [
        DisplayCurrency(
            code, get_currency_name(code, locale=LOCALE), get_currency_symbol(code, LOCALE), rate.rate, rate.date
        )
        for code, rate in get_latest_fx_rates().items()
    ]
    return sorted(currencies, key=lambda currency: currency.name.casefold())


def create_converter(currency: str, fx_rates: Mapping[str, ExchangeRate]) -> CurrencyConverter:
    return CurrencyConverter(currency, {code: rate.rate for code, rate in fx_rates.items()})


def load_converter(currency: str) -> CurrencyConverter:
    return create_converter(currency, get_latest_fx_rates())


def find_fx_rate_date(currencies: set[str], fx_rates: Mapping[str, ExchangeRate]) -> datetime.date | None:
    """Return the oldest date among the rates of currencies, or None where a single currency needs no conversion."""
    if len(currencies) <= 1:
        return None
    return min((rate.date for rate in fx_rates.values() if rate.currency in currencies and rate.date), default=None)
