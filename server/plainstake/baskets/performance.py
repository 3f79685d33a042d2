"""Performance of target weights against the S&P 500."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from hashlib import sha256

from django.core.cache import cache

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.periods import Period, get_calendar_start, get_period_start
from plainstake.analytics.target_weights import calculate_buy_and_hold_returns, convert_returns_to_usd
from plainstake.analytics.total_returns import ReturnSeries
from plainstake.baskets.models import Basket
from plainstake.baskets.results import BasketPerformance, BasketPerformancePoint
from plainstake.market_data.selectors import get_benchmark_closes, get_fx_history, get_instruments, get_market_status
from plainstake.market_data.total_returns import load_daily_total_returns

RETURNS_CACHE_SECONDS = 300

TargetWeights = Mapping[str, Decimal]
ReturnPair = tuple[float | None, float | None]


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
    cache_keys = [_build_cache_key(weights) for weights in weight_sets]
    returns: dict[str, ReturnPair] = cache.get_many(cache_keys)
    uncached_weights = {
        key: weights for key, weights in zip(cache_keys, weight_sets, strict=True) if key not in returns
    }
    if uncached_weights:
        history = _load_history(set().union(*uncached_weights.values()), Period.ONE_YEAR)
        for key, weights in uncached_weights.items():
            performance = _compare_with_benchmark(weights, history)
            if not performance.is_partial_period:
                returns[key] = (performance.basket_return, performance.benchmark_return)
                cache.set(key, returns[key], RETURNS_CACHE_SECONDS)
    return [returns.get(key, (None, None)) for key in cache_keys]


def _build_cache_key(weights: TargetWeights) -> str:
    return f"baskets:one_year_returns:{sha256(repr(sorted(weights.items())).encode()).hexdigest()}"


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
    return {
        symbol: returns if currency == BASE_CURRENCY else convert_returns_to_usd(returns, days, fx_history[currency])
        for symbol, returns in load_daily_total_returns(currencies, days).items()
        if (currency := currencies[symbol]) == BASE_CURRENCY or fx_history.get(currency)
    }


def _compare_with_benchmark(weights: TargetWeights, history: ReturnHistory) -> BasketPerformance:
    has_history = weights.keys() <= history.daily_returns.keys()
    basket_returns = calculate_buy_and_hold_returns(weights, history.daily_returns).tolist() if has_history else []
    if len(basket_returns) <= 1:
        return BasketPerformance(get_market_status().trading_day, True, None, None, [])

    days = list(history.benchmark_closes)[-len(basket_returns) :]
    first_close = history.benchmark_closes[days[0]]
    points = [
        BasketPerformancePoint(day, basket_return, float(history.benchmark_closes[day] / first_close - 1))
        for day, basket_return in zip(days, basket_returns, strict=True)
    ]
    return BasketPerformance(
        start_date=days[0],
        is_partial_period=history.period != Period.ALL and days[0] > get_calendar_start(history.period, days[-1]),
        basket_return=points[-1].basket_return,
        benchmark_return=points[-1].benchmark_return,
        points=points,
    )
