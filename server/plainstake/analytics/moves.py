"""Why a holding moved: the market's part and its own."""

from dataclasses import dataclass
from decimal import Decimal

from plainstake.analytics.currencies import round_to_cent


@dataclass(frozen=True)
class MoveSplit:
    market_return: float
    own_return: float
    market_amount: Decimal
    own_amount: Decimal


def split_move(
    *, amount: Decimal, opening_value: Decimal, price_return: float, beta: float, benchmark_return: float
) -> MoveSplit:
    """Split amount, the day's gain. The result of shares traded during the day falls into the holding's own part."""
    market_return = beta * benchmark_return
    market_amount = round_to_cent(opening_value * Decimal(market_return))
    return MoveSplit(market_return, price_return - market_return, market_amount, amount - market_amount)
