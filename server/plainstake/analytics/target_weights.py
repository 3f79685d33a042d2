"""The rules for a basket's target weights, and their return."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal

import numpy as np

from plainstake.analytics.periods import find_trading_day_on_or_before
from plainstake.analytics.total_returns import ReturnSeries, calculate_growth

MIN_ITEM_COUNT = 2
MAX_ITEM_COUNT = 30
MIN_TARGET_WEIGHT = Decimal("0.005")
MAX_TARGET_WEIGHT = Decimal("0.5")
WEIGHT_SUM_TOLERANCE = Decimal("0.0001")
WEIGHT_INCREMENT = Decimal("0.0001")


class TargetWeightError(ValueError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def validate_target_weights(weights: Sequence[tuple[str, Decimal]]) -> None:
    """Raise TargetWeightError for the first rule that the pairs of symbol and target weight break."""
    if len(weights) < MIN_ITEM_COUNT:
        raise TargetWeightError("too_few_items", f"items needs at least {MIN_ITEM_COUNT} entries, got {len(weights)}.")
    if len(weights) > MAX_ITEM_COUNT:
        raise TargetWeightError("too_many_items", f"items allows at most {MAX_ITEM_COUNT} entries, got {len(weights)}.")
    symbol_counts = Counter(symbol for symbol, _ in weights)
    for symbol, weight in weights:
        if symbol_counts[symbol] > 1:
            raise TargetWeightError("duplicate_symbol", f"items lists symbol {symbol} more than once.")
        if not MIN_TARGET_WEIGHT <= weight <= MAX_TARGET_WEIGHT:
            raise TargetWeightError(
                "weight_too_low" if weight < MIN_TARGET_WEIGHT else "weight_too_high",
                f"target_weight must be between {MIN_TARGET_WEIGHT} and {MAX_TARGET_WEIGHT}, "
                f"got {weight.normalize():f} for symbol {symbol}.",
            )
    weight_sum = sum((weight for _, weight in weights), Decimal(0))
    if abs(weight_sum - 1) > WEIGHT_SUM_TOLERANCE:
        raise TargetWeightError("invalid_weight_sum", f"target_weight must sum to 1, got {weight_sum.normalize():f}.")


def calculate_equal_weights(item_count: int) -> list[Decimal]:
    """Return multiples of WEIGHT_INCREMENT that sum to exactly 1. The first items include the remainder."""
    increment_count, remainder = divmod(int(1 / WEIGHT_INCREMENT), item_count)
    weight = increment_count * WEIGHT_INCREMENT
    return [weight + WEIGHT_INCREMENT] * remainder + [weight] * (item_count - remainder)


def convert_returns_to_usd(
    daily_returns: ReturnSeries, days: Sequence[date], fx_rates: Mapping[date, Decimal]
) -> ReturnSeries:
    """daily_returns is for days[1:]. fx_rates holds units per USD by ascending date; gaps keep the last rate."""
    rate_dates = list(fx_rates)
    rates = np.array([float(fx_rates[find_trading_day_on_or_before(day, rate_dates)]) for day in days])
    usd_returns: ReturnSeries = (1 + daily_returns) * rates[:-1] / rates[1:] - 1
    return usd_returns


def calculate_buy_and_hold_returns(
    target_weights: Mapping[str, Decimal], daily_returns: Mapping[str, ReturnSeries]
) -> ReturnSeries:
    """Return the cumulative return of target_weights, bought on the first day on which every symbol has a close.

    daily_returns is NaN up to a symbol's first close. The result starts with 0 on the purchase day and ends with the
    last day, so it is shorter than the period where a symbol was listed later.
    """
    first_index = max(int(np.isnan(daily_returns[symbol]).sum()) for symbol in target_weights)
    growth = np.array([calculate_growth(daily_returns[symbol][first_index:]) for symbol in target_weights])
    cumulative_returns: ReturnSeries = np.average(
        growth - 1, axis=0, weights=[float(weight) for weight in target_weights.values()]
    )
    return cumulative_returns
