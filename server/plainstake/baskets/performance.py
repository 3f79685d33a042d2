"""Performance of target weights against the S&P 500."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from math import isnan
from statistics import fmean
from typing import NamedTuple

from django.core.cache import cache

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.periods import Period, get_calendar_start, get_period_start
from plainstake.analytics.target_weights import calculate_buy_and_hold_returns, convert_returns_to_usd
from plainstake.analytics.total_returns import ReturnSeries, calculate_growth
from plainstake.baskets.models import Basket
from plainstake.baskets.results import BasketPerformance, BasketPerformancePoint
from plainstake.market_data.selectors import get_benchmark_closes, get_fx_history, get_instruments, get_market_status
from plainstake.market_data.total_returns import load_daily_total_returns

RETURN_CACHE_PREFIX = "baskets:one_year_return:"
RETURN_CACHE_SECONDS = 300

TargetWeights = Mapping[str, Decimal]
ReturnPair = tuple[float | None, float | None]


class SymbolReturn(NamedTuple):
    total_return: float
    benchmark_return: float


@dataclass(frozen=True)
class ReturnHistory:
    period: Period
    benchmark_closes: dict[date, Decimal]
    daily_returns: Mapping[str, ReturnSeries]


def get_target_weights(basket: Basket) -> TargetWeights:
    return {item.symbol: item.target_weight for item in basket.items.all()}


def get_basket_performance(basket: Basket, period: Period) -> BasketPerformance:
    return calculate_performance(get_target_weights(basket), period)


def calculate_performance(weights: TargetWeights, period: Period) -> BasketPerformance:
    return _compare_with_benchmark(weights, _load_history(weights.keys(), period))


def get_one_year_returns(weight_sets: Sequence[TargetWeights]) -> list[ReturnPair]:
    """Return the basket's and the benchmark's return for each set, or None twice with less than a year of history."""
    returns_by_symbol = _get_symbol_returns(set().union(*weight_sets))
    return [_combine_returns(weights, returns_by_symbol) for weights in weight_sets]


def _combine_returns(weights: TargetWeights, returns_by_symbol: Mapping[str, SymbolReturn]) -> ReturnPair:
    """The return of weights that are bought once and held is the weighted mean of their symbols' returns."""
    if not weights.keys() <= returns_by_symbol.keys():
        return None, None
    returns = [returns_by_symbol[symbol] for symbol in weights]
    basket_return = fmean([item.total_return for item in returns], [float(weight) for weight in weights.values()])
    return basket_return, returns[0].benchmark_return


def _get_symbol_returns(symbols: set[str]) -> dict[str, SymbolReturn]:
    """Cached by symbol, so that every user, basket and theme shares the result."""
    cached_returns = cache.get_many([RETURN_CACHE_PREFIX + symbol for symbol in symbols])
    returns = {key.removeprefix(RETURN_CACHE_PREFIX): value for key, value in cached_returns.items()}
    if uncached_symbols := symbols - returns.keys():
        new_returns = _calculate_symbol_returns(uncached_symbols)
        cache.set_many({RETURN_CACHE_PREFIX + key: value for key, value in new_returns.items()}, RETURN_CACHE_SECONDS)
        returns |= new_returns
    return returns


def _calculate_symbol_returns(symbols: set[str]) -> dict[str, SymbolReturn]:
    """A symbol with less than a year of history is absent from the result."""
    history = _load_history(symbols, Period.ONE_YEAR)
    days = list(history.benchmark_closes)
    if not days or _is_partial_period(Period.ONE_YEAR, days):
        return {}
    benchmark_return = float(history.benchmark_closes[days[-1]] / history.benchmark_closes[days[0]] - 1)
    return {
        symbol: SymbolReturn(float(calculate_growth(daily_returns)[-1] - 1), benchmark_return)
        for symbol, daily_returns in history.daily_returns.items()
        if not isnan(daily_returns[0])
    }


def _is_partial_period(period: Period, days: list[date]) -> bool:
    return period != Period.ALL and days[0] > get_calendar_start(period, days[-1])


def _load_history(symbols: Collection[str], period: Period) -> ReturnHistory:
    closes = get_benchmark_closes()
    if not closes:
        return ReturnHistory(period, {}, {})
    start_date = get_period_start(period, list(closes))
    period_closes = {day: close for day, close in closes.items() if day >= start_date}
    return ReturnHistory(period, period_closes, _load_usd_returns(symbols, list(period_closes)))


def _load_usd_returns(symbols: Collection[str], days: list[date]) -> dict[str, ReturnSeries]:
    """A symbol whose currency has no FX history is absent from the result."""
    currencies = {symbol: instrument.currency for symbol, instrument in get_instruments(symbols).items()}
    fx_history = get_fx_history(set(currencies.values()) - {BASE_CURRENCY})
    usd_returns = {}
    for symbol, returns in load_daily_total_returns(currencies, days).items():
        if currencies[symbol] == BASE_CURRENCY:
            usd_returns[symbol] = returns
        elif fx_rates := fx_history.get(currencies[symbol]):
            usd_returns[symbol] = convert_returns_to_usd(returns, days, fx_rates)
    return usd_returns


def _compare_with_benchmark(weights: TargetWeights, history: ReturnHistory) -> BasketPerformance:
    has_history = weights.keys() <= history.daily_returns.keys()
    basket_returns = calculate_buy_and_hold_returns(weights, history.daily_returns).tolist() if has_history else []
    if len(basket_returns) <= 1:
        return BasketPerformance(
            get_market_status().trading_day,
            is_partial_period=True,
            basket_return=None,
            benchmark_return=None,
            points=[],
        )

    days = list(history.benchmark_closes)[-len(basket_returns) :]
    first_close = history.benchmark_closes[days[0]]
    points = [
        BasketPerformancePoint(day, basket_return, float(history.benchmark_closes[day] / first_close - 1))
        for day, basket_return in zip(days, basket_returns, strict=True)
    ]
    return BasketPerformance(
        start_date=days[0],
        is_partial_period=_is_partial_period(history.period, days),
        basket_return=points[-1].basket_return,
        benchmark_return=points[-1].benchmark_return,
        points=points,
    )
