"""Daily total returns of one instrument, from unadjusted closes."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import ArrayLike, NDArray

ReturnSeries = NDArray[np.float64]


def calculate_daily_total_returns(
    trading_days: Sequence[date],
    closes: ArrayLike,
    splits: Mapping[date, Decimal],
    dividends: Mapping[date, Decimal],
) -> ReturnSeries:
    """Return one value for each of trading_days[1:]: NaN up to the first close, and 0 for a day without a close.

    closes has an item for each of trading_days, which is NaN where there is no close. splits holds new shares per old
    share, and dividends the amount per share by ex-date.
    """
    prices = np.array(closes, dtype=np.float64)
    split_ratios = _spread_events(splits, trading_days, default=1)
    dividend_amounts = _spread_events(dividends, trading_days, default=0)
    for index in np.flatnonzero(np.isnan(prices[1:])) + 1:
        carried_price = prices[index - 1] / split_ratios[index] - dividend_amounts[index]
        prices[index] = carried_price if carried_price > 0 else np.nan
    daily_returns: ReturnSeries = ((prices + dividend_amounts) * split_ratios)[1:] / prices[:-1] - 1
    return daily_returns


def calculate_growth(daily_returns: ReturnSeries) -> ReturnSeries:
    """Return the value of 1 invested, starting with 1 itself. NaN counts as a return of 0."""
    return np.concatenate(([1.0], np.nancumprod(1 + daily_returns)))


def _spread_events(amounts: Mapping[date, Decimal], trading_days: Sequence[date], default: float) -> ReturnSeries:
    """Return one amount for each of trading_days. An event on another date counts on the next trading day."""
    series = np.full(len(trading_days), default, dtype=np.float64)
    for day, amount in amounts.items():
        index = bisect_left(trading_days, day)
        if index < len(trading_days):
            series[index] = amount
    return series
