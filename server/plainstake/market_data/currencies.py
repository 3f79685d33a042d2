import datetime
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_name, get_currency_symbol

from plainstake.market_data.selectors import get_latest_fx_rates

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
