import math
import statistics
from datetime import date
from decimal import Decimal

import numpy as np
import pytest

from plainstake.analytics.risk import calculate_risk_statistics, combine_daily_returns
from plainstake.analytics.total_returns import calculate_daily_total_returns

BENCHMARK_RETURNS = np.array([0.01, -0.02, 0.015] * 20)
DAYS = [date(2026, 3, day) for day in (2, 3, 4)]


def build_events(amounts):
    return {day: Decimal(amount) for day, amount in zip(DAYS, amounts, strict=False) if amount}


def calculate_total_returns(closes, splits=(), dividends=()):
    return calculate_daily_total_returns(DAYS, closes, build_events(splits), build_events(dividends)).tolist()


def test_volatility_is_the_annualized_standard_deviation():
    risk = calculate_risk_statistics(BENCHMARK_RETURNS, BENCHMARK_RETURNS)

    assert risk.volatility == pytest.approx(statistics.stdev(BENCHMARK_RETURNS.tolist()) * math.sqrt(252))


def test_twice_the_benchmark_returns_has_a_beta_of_two():
    assert calculate_risk_statistics(2 * BENCHMARK_RETURNS, BENCHMARK_RETURNS).beta == pytest.approx(2)


def test_flat_benchmark_gives_no_beta():
    assert calculate_risk_statistics(BENCHMARK_RETURNS, np.zeros(60)).beta is None


def test_drawdown_runs_from_the_peak_to_the_lowest_later_value():
    daily_returns = np.array([1.0, -0.5, 0.2, -0.5, 1.0] + [0.0] * 55)

    assert calculate_risk_statistics(daily_returns, BENCHMARK_RETURNS).max_drawdown == pytest.approx(-0.7)


def test_drawdown_counts_a_fall_on_the_first_day():
    daily_returns = np.array([-0.1] + [0.0] * 59)

    assert calculate_risk_statistics(daily_returns, BENCHMARK_RETURNS).max_drawdown == pytest.approx(-0.1)


def test_beta_uses_only_the_days_with_a_return():
    daily_returns = np.array([np.nan, *(2 * BENCHMARK_RETURNS)])

    assert calculate_risk_statistics(daily_returns, np.array([0.3, *BENCHMARK_RETURNS])).beta == pytest.approx(2)


def test_statistics_are_unknown_below_sixty_returns():
    risk = calculate_risk_statistics(np.array([np.nan, *BENCHMARK_RETURNS[1:]]), BENCHMARK_RETURNS)

    assert (risk.volatility, risk.beta, risk.max_drawdown, risk.return_count) == (None, None, None, 59)


def test_combined_return_is_unknown_only_where_no_symbol_has_one():
    daily_returns = {"AAA": np.array([np.nan, 0.1, 0.1]), "BBB": np.array([np.nan, np.nan, 0.2])}

    combined_returns = combine_daily_returns({"AAA": 0.5, "BBB": 0.25}, daily_returns, day_count=3)

    assert combined_returns.tolist() == pytest.approx([np.nan, 0.05, 0.1], nan_ok=True)


def test_total_return_includes_the_dividend():
    assert calculate_total_returns([100, 98, 98], dividends=[0, 2]) == [0, 0]


def test_total_return_ignores_a_split_on_a_day_without_a_close():
    assert calculate_total_returns([400, np.nan, 110], splits=[0, 4]) == pytest.approx([0, 0.1])


def test_total_return_is_unknown_before_the_first_close():
    assert calculate_total_returns([np.nan, 50, 55]) == pytest.approx([np.nan, 0.1], nan_ok=True)


def test_dividend_on_a_closed_day_counts_on_the_next_trading_day():
    friday, saturday, monday = (date(2026, 3, day) for day in (6, 7, 9))

    assert calculate_daily_total_returns([friday, monday], [100, 98], {}, {saturday: Decimal(2)}).tolist() == [0]
