"""Daily total returns of one instrument, from unadjusted closes."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import NDArray

ReturnSeries = NDArray[np.float64]


def calculate_daily_total_returns(
    trading_days: Sequence[date],
    closes: Mapping[date, Decimal],
    splits: Mapping[date, Decimal],
    dividends: Mapping[date, Decimal],
) -> ReturnSeries:
    """Return one value for each of trading_days[1:]: NaN up to the first close, and 0 for a day without a close.

    splits holds new shares per old share, and dividends the amount per share by ex-date.
    """
    daily_returns = []
    previous_close: float | None = None
    for day in trading_days:
        split_ratio = float(splits.get(day, 1))
        dividend = float(dividends.get(day, 0))
        if previous_close is None:
            daily_returns.append(np.nan)
            previous_close = float(closes[day]) if day in closes else None
            continue
        close = float(closes[day]) if day in closes else previous_close / split_ratio - dividend
        daily_returns.append((close + dividend) * split_ratio / previous_close - 1)
        previous_close = close if close > 0 else None
    return np.array(daily_returns[1:], dtype=np.float64)


def calculate_growth(daily_returns: ReturnSeries) -> ReturnSeries:
    """Return the value of 1 invested, starting with 1 itself. NaN counts as a return of 0."""
    return np.concatenate(([1.0], np.nancumprod(1 + daily_returns)))
