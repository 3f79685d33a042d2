"""Daily prices before an account's first sync, for a holding without market data, such as an option."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal

from plainstake.analytics.balances import TRADE_TYPES, Transaction


def get_trade_prices(
    transactions_by_day: Mapping[date, Sequence[Transaction]], multipliers: Mapping[str, Decimal]
) -> dict[str, dict[date, Decimal]]:
    """Return, by symbol, the price of one trade on each day that has one."""
    prices: dict[str, dict[date, Decimal]] = defaultdict(dict)
    for day, transactions in transactions_by_day.items():
        for trade in transactions:
            if trade.symbol and trade.type in TRADE_TYPES and trade.amount * trade.quantity < 0:
                prices[trade.symbol][day] = -trade.amount / trade.quantity / multipliers.get(trade.symbol, 1)
    return dict(prices)


def interpolate_prices(known_prices: Mapping[date, Decimal], days: Iterable[date]) -> dict[date, Decimal]:
    """Return a price for each of days: linear between two known_prices, and constant outside them."""
    known_days = sorted(known_prices)
    prices = {}
    for day in days:
        index = bisect_left(known_days, day)
        start, end = known_days[max(index - 1, 0)], known_days[min(index, len(known_days) - 1)]
        fraction = Decimal((day - start).days) / (end - start).days if start < end else 0
        prices[day] = known_prices[start] + (known_prices[end] - known_prices[start]) * fraction
    return prices
