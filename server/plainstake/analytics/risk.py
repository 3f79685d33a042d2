"""Risk statistics from daily total returns. NaN marks a day without a return."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

import numpy as np

from plainstake.analytics.total_returns import ReturnSeries, calculate_growth

TRADING_DAYS_PER_YEAR = 252
MINIMUM_RETURN_COUNT = 60
MARKET_FALL = 0.2


@dataclass(frozen=True)
class RiskStatistics:
    """volatility is annualized, and max_drawdown is zero or negative. Each is None below MINIMUM_RETURN_COUNT."""

    volatility: float | None
    beta: float | None
    max_drawdown: float | None
    return_count: int


def calculate_risk_statistics(daily_returns: ReturnSeries, benchmark_returns: ReturnSeries) -> RiskStatistics:
    is_known = ~np.isnan(daily_returns)
    daily_returns, benchmark_returns = daily_returns[is_known], benchmark_returns[is_known]
    if len(daily_returns) < MINIMUM_RETURN_COUNT:
        return RiskStatistics(volatility=None, beta=None, max_drawdown=None, return_count=len(daily_returns))

    series = np.array([daily_returns, benchmark_returns])
    deviations = series - series.mean(axis=1, keepdims=True)
    # The sample covariance matrix. np.cov takes several times as long, which adds up over hundreds of holdings.
    (variance, covariance), (_, benchmark_variance) = (deviations @ deviations.T / (len(daily_returns) - 1)).tolist()
    growth = calculate_growth(daily_returns)
    return RiskStatistics(
        volatility=math.sqrt(variance * TRADING_DAYS_PER_YEAR),
        beta=covariance / benchmark_variance if benchmark_variance > 0 else None,
        max_drawdown=float(np.min(growth / np.maximum.accumulate(growth)) - 1),
        return_count=len(daily_returns),
    )


def combine_daily_returns(
    weights: Mapping[str, float], daily_returns: Mapping[str, ReturnSeries], day_count: int
) -> ReturnSeries:
    """Return the daily returns of a portfolio held at constant weights.

    A symbol adds nothing on a day without its own return. A day on which no symbol has one stays NaN.
    """
    weighted_returns = np.reshape(
        [weight * daily_returns[symbol] for symbol, weight in weights.items()], (len(weights), day_count)
    )
    return np.where(np.isnan(weighted_returns).all(axis=0), np.nan, np.nansum(weighted_returns, axis=0))


def estimate_market_fall_loss(total_value: Decimal, beta: float | None) -> Decimal | None:
    return None if beta is None else total_value * Decimal(beta * MARKET_FALL)
