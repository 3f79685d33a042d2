"""What an instrument pays in dividends."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from plainstake.market_data.selectors import adjust_for_splits, get_corporate_actions, get_prices


@dataclass(frozen=True)
class DividendRate:
    """The dividends of the twelve months to the current trading day, per share of today, in currency."""

    symbol: str
    currency: str
    annual_amount: Decimal
    dividend_yield: Decimal
    payment_count: int
    last_ex_date: date
    last_amount: Decimal
    # Set once the next dividend is announced.
    next_ex_date: date | None
    next_amount: Decimal | None


def get_dividend_rates(symbols: Iterable[str], trading_day: date) -> dict[str, DividendRate]:
    """Leave out the symbols without a price, or without a dividend in the past twelve months."""
    start_date = trading_day - relativedelta(years=1, days=-1)
    prices = get_prices(symbols)
    rates = {}
    for symbol, actions in get_corporate_actions(prices, start_date).items():
        adjusted_amounts = adjust_for_splits(actions.dividends, actions.splits, trading_day)
        amounts = {ex_date: amount for ex_date, amount in adjusted_amounts.items() if ex_date <= trading_day}
        if not amounts:
            continue
        annual_amount = sum(amounts.values(), Decimal(0))
        next_ex_date = next((ex_date for ex_date in actions.dividends if ex_date > trading_day), None)
        rates[symbol] = DividendRate(
            symbol=symbol,
            currency=prices[symbol].currency,
            annual_amount=annual_amount,
            dividend_yield=annual_amount / prices[symbol].price,
            payment_count=len(amounts),
            last_ex_date=max(amounts),
            last_amount=amounts[max(amounts)],
            next_ex_date=next_ex_date,
            next_amount=actions.dividends[next_ex_date] if next_ex_date else None,
        )
    return rates
