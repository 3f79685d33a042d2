"""Closes, splits and FX rates over a range of days, as one account sees them."""

from bisect import bisect_right
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cached_property
from math import prod

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.periods import find_trading_day_on_or_after
from plainstake.analytics.valuation import DayPrices

ONE = Decimal(1)


@dataclass(frozen=True)
class RateHistory:
    """rates holds units per USD, by currency, as (date, rate) in ascending order."""

    rates: Mapping[str, Sequence[tuple[date, Decimal]]]

    def get_first_date(self, currency: str) -> date | None:
        if currency == BASE_CURRENCY:
            return date.min
        return self.rates[currency][0][0] if currency in self.rates else None

    def get_rate(self, currency: str, day: date) -> Decimal | None:
        """Return the latest rate on or before day, or else the earliest one."""
        if currency == BASE_CURRENCY:
            return ONE
        if currency not in self.rates:
            return None
        series = self.rates[currency]
        return series[max(bisect_right(series, day, key=lambda item: item[0]) - 1, 0)][1]


@dataclass(frozen=True)
class MarketHistory:
    """closes are unadjusted, with an entry for each of the account's symbols.

    currencies and multipliers hold only the exceptions to account_currency and to 1. first_known_dates holds the
    symbols with estimated closes: before its date, such a close only repeats the first known price.
    """

    account_currency: str
    closes: Mapping[str, Mapping[date, Decimal]]
    splits: Mapping[str, Mapping[date, Decimal]]
    rates: RateHistory
    currencies: Mapping[str, str]
    multipliers: Mapping[str, Decimal]
    first_known_dates: Mapping[str, date] = field(default_factory=dict)

    def get_day_prices(self, day: date, symbols: Set[str], previous_prices: Mapping[str, Decimal]) -> DayPrices:
        """A symbol without a close on day keeps its previous price."""
        closes, splits = self.closes, self.splits_by_day.get(day, {})
        prices = {symbol: close for symbol in symbols if (close := closes[symbol].get(day))}
        if len(prices) < len(symbols):
            prices |= self._carry_prices_forward(symbols - prices.keys(), day, previous_prices)
        if not self.currencies:
            return DayPrices(day, prices, self.multipliers, splits)

        factors = dict(self.multipliers)
        fx_rates = {currency: self._get_cross_rate(currency, day) for currency in set(self.currencies.values())}
        for symbol, currency in self.currencies.items():
            if fx_rate := fx_rates[currency]:
                factors[symbol] = factors.get(symbol, ONE) * fx_rate
            else:
                prices.pop(symbol, None)
        return DayPrices(day, prices, factors, splits)

    @cached_property
    def splits_by_day(self) -> dict[date, dict[str, Decimal]]:
        splits_by_day: dict[date, dict[str, Decimal]] = {}
        for symbol, splits in self.splits.items():
            for day, ratio in splits.items():
                splits_by_day.setdefault(day, {})[symbol] = ratio
        return splits_by_day

    @cached_property
    def first_priced_dates(self) -> dict[str, date]:
        """The first date on which each symbol has both a close and the rates that convert it."""
        first_dates = {}
        for symbol, closes in self.closes.items():
            first_rate_date = self.rates.get_first_date(self.currencies.get(symbol, self.account_currency))
            if closes and first_rate_date:
                first_dates[symbol] = max(min(closes), first_rate_date)
        return first_dates

    def _get_cross_rate(self, currency: str, day: date) -> Decimal | None:
        """Return units of account_currency per unit of currency."""
        account_rate, rate = self.rates.get_rate(self.account_currency, day), self.rates.get_rate(currency, day)
        return account_rate / rate if account_rate and rate else None

    def _carry_prices_forward(
        self, symbols: Set[str], day: date, previous_prices: Mapping[str, Decimal]
    ) -> dict[str, Decimal]:
        prices = {}
        for symbol in symbols:
            if symbol in previous_prices:
                prices[symbol] = previous_prices[symbol] / self.splits.get(symbol, {}).get(day, ONE)
            elif earlier_close := self._find_earlier_close(symbol, day):
                prices[symbol] = earlier_close
        return prices

    def _find_earlier_close(self, symbol: str, day: date) -> Decimal | None:
        close_date = max((close_date for close_date in self.closes[symbol] if close_date < day), default=None)
        if close_date is None:
            return None
        return self.closes[symbol][close_date] / calculate_split_ratio(self.splits.get(symbol, {}), close_date, day)


def move_splits_to_trading_days(splits: Mapping[date, Decimal], trading_days: Sequence[date]) -> dict[date, Decimal]:
    """A foreign exchange can split a share on a date that is not in trading_days. It counts on the next one."""
    moved_splits = {}
    for day, ratio in splits.items():
        trading_day = find_trading_day_on_or_after(day, trading_days) if day > trading_days[0] else None
        moved_splits[trading_day or day] = ratio
    return moved_splits


def calculate_split_ratio(splits: Mapping[date, Decimal], start_date: date, end_date: date) -> Decimal:
    """Return how many shares on end_date one share held at the close of start_date has become."""
    return prod((ratio for day, ratio in splits.items() if start_date < day <= end_date), start=ONE)
