"""Generates the default scenario's prices from market, sector and company factors.

Each series has its own seed and is scaled to a fixed value on the anchor date, so later days only extend it.
"""

import zlib
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import NDArray

from dev.scenarios.calendar import ANCHOR_INDEX, TRADING_DAYS_PER_YEAR, Timeline
from dev.scenarios.sample_data import SampleInstrument
from plainstake.market_data.interface import CorporateActions, DailyValues

# Daily log returns. Item i leads from Timeline.days[i] to Timeline.days[i + 1].
LogReturns = NDArray[np.float64]

SEED = 20
MARKET_RETURNS_BY_YEAR = (0.19, -0.16, 0.24, 0.21, 0.14)
MARKET_VOLATILITY = 0.14
MARKET_RETURNS_OF_ANCHOR_WEEK = (0.0042, -0.0061, 0.0035, 0.0018, 0.0054)
SECTOR_VOLATILITY = 0.09
FX_VOLATILITY = 0.05
BENCHMARK_LEVEL = 14_820.0
QUARTERS_PER_YEAR = 4


def get_stable_hash(text: str) -> int:
    return zlib.crc32(text.encode())


def generate_noise(name: str, timeline: Timeline, annual_volatility: float) -> LogReturns:
    """Return noise that sums to zero in each year before the anchor date."""
    generator = np.random.default_rng([SEED, get_stable_hash(name)])
    noise = generator.normal(0, annual_volatility / TRADING_DAYS_PER_YEAR**0.5, size=len(timeline.days) - 1)
    years = noise[:ANCHOR_INDEX].reshape(-1, TRADING_DAYS_PER_YEAR)
    years -= years.mean(axis=1, keepdims=True)
    return noise


def generate_market_returns(timeline: Timeline) -> LogReturns:
    returns = generate_noise("market", timeline, MARKET_VOLATILITY)
    returns[:ANCHOR_INDEX] += np.repeat(np.log1p(MARKET_RETURNS_BY_YEAR), TRADING_DAYS_PER_YEAR) / TRADING_DAYS_PER_YEAR
    returns[ANCHOR_INDEX - len(MARKET_RETURNS_OF_ANCHOR_WEEK) : ANCHOR_INDEX] = np.log1p(MARKET_RETURNS_OF_ANCHOR_WEEK)
    return returns


def generate_own_returns(
    sample: SampleInstrument, timeline: Timeline, moves_by_days_ago: Mapping[int, float]
) -> LogReturns:
    """Return the part of the returns that the market does not explain, with the given moves on their days."""
    returns = generate_noise(sample.listing.symbol, timeline, sample.volatility)
    if sample.profile.sector:
        returns += generate_noise(sample.profile.sector, timeline, SECTOR_VOLATILITY)
    for days_ago, move in moves_by_days_ago.items():
        returns[ANCHOR_INDEX - 1 - days_ago] = np.log1p(move)
    market_growth = np.log1p(MARKET_RETURNS_BY_YEAR).mean()
    excess_growth: float = np.log1p(sample.growth) - sample.beta * market_growth
    return returns + excess_growth / TRADING_DAYS_PER_YEAR


def calculate_levels(returns: LogReturns, anchor_level: float) -> NDArray[np.float64]:
    cumulative_returns = np.concatenate(([0.0], np.cumsum(returns)))
    levels: NDArray[np.float64] = anchor_level * np.exp(cumulative_returns - cumulative_returns[ANCHOR_INDEX])
    return levels


def build_series(days: Sequence[date], levels: NDArray[np.float64], decimal_places: int = 2) -> DailyValues:
    return {day: Decimal(f"{level:.{decimal_places}f}") for day, level in zip(days, levels.tolist(), strict=True)}


def generate_benchmark(timeline: Timeline, market_returns: LogReturns) -> DailyValues:
    return build_series(timeline.days, calculate_levels(market_returns, BENCHMARK_LEVEL))


def generate_fx_rates(currency: str, anchor_rate: float, timeline: Timeline) -> DailyValues:
    levels = calculate_levels(generate_noise(currency, timeline, FX_VOLATILITY), anchor_rate)
    return build_series(timeline.days, levels, decimal_places=4)


def generate_closes(
    sample: SampleInstrument, timeline: Timeline, total_returns: LogReturns, splits: DailyValues, ex_dates: list[date]
) -> tuple[DailyValues, CorporateActions]:
    """Return unadjusted closes, which fall by each dividend and each split."""
    quarterly_yield = sample.dividend_yield / QUARTERS_PER_YEAR
    price_returns = total_returns.copy()
    for index, day in enumerate(timeline.days[1:]):
        if day in ex_dates:
            price_returns[index] -= np.log1p(quarterly_yield)
        if day in splits:
            price_returns[index] -= np.log(float(splits[day]))
    closes = build_series(timeline.days, calculate_levels(price_returns, sample.price))
    latest_close = closes[timeline.days[-1]]
    dividends = {day: round(closes.get(day, latest_close) * Decimal(quarterly_yield), 2) for day in ex_dates}
    return closes, CorporateActions(splits, {day: amount for day, amount in dividends.items() if amount})
