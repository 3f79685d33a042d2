"""Time-weighted return of several accounts together, in USD, and the same money invested in the benchmark."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from plainstake.analytics.total_returns import ReturnSeries


@dataclass(frozen=True)
class ValuationSeries:
    """An account's valuations on consecutive trading days, up to the last day of the period.

    The amounts are in the account's currency, and usd_rates holds its units per USD on each day.
    """

    values: Sequence[float]
    flows: Sequence[float]
    gross_income: Sequence[float]
    usd_rates: Sequence[float]


@dataclass(frozen=True)
class CombinedSeries:
    """Sums in USD, one item per day after the period's first, over the accounts valued on the previous day too.

    added_values holds the first value of each account that starts within the period.
    """

    opening_value: float
    previous_values: ReturnSeries
    gains: ReturnSeries
    flows: ReturnSeries
    gross_income: ReturnSeries
    added_values: ReturnSeries


def combine_accounts(accounts: Sequence[ValuationSeries], day_count: int) -> CombinedSeries:
    """day_count includes the day at whose close the period starts. No series is empty or longer than day_count."""
    previous_values, gains, flows, gross_income, added_values = np.zeros((5, day_count))
    for account in accounts:
        account_values, account_flows, account_income = np.divide(
            [account.values, account.flows, account.gross_income], account.usd_rates
        )
        first_index = day_count - len(account_values)
        following_days = slice(first_index + 1, None)
        added_values[first_index] += account_values[0]
        previous_values[following_days] += account_values[:-1]
        gains[following_days] += np.diff(account_values) - account_flows[1:]
        flows[following_days] += account_flows[1:]
        gross_income[following_days] += account_income[1:]
    return CombinedSeries(
        float(added_values[0]), previous_values[1:], gains[1:], flows[1:], gross_income[1:], added_values[1:]
    )


def calculate_daily_returns(
    previous_values: ArrayLike, gains: ArrayLike, flows: ArrayLike, gross_income: ArrayLike
) -> ReturnSeries:
    """Net inflows count from the start of the day and net outflows at its end.

    The return is 0 where the capital is not larger than the day's income and fees, as in an emptied account.
    """
    capital = np.add(previous_values, np.maximum(flows, 0))
    # Below a cent, capital is a floating-point remainder.
    is_measurable = capital > np.maximum(gross_income, 0.005)
    daily_returns = np.divide(gains, capital, out=np.zeros_like(capital), where=is_measurable)
    # A margin loss beyond the capital would invert the sign of every later return.
    return np.asarray(np.maximum(daily_returns, -1), dtype=np.float64)


def calculate_benchmark_value(series: CombinedSeries, benchmark_returns: ReturnSeries) -> float:
    """Return the closing value of the same opening value and flows, each timed as in calculate_daily_returns."""
    value = series.opening_value
    for flow, added_value, daily_return in zip(series.flows, series.added_values, benchmark_returns, strict=True):
        value = (value + max(flow, 0)) * (1 + daily_return) + min(flow, 0) + added_value
    return float(value)
