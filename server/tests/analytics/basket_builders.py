from decimal import Decimal

from hypothesis import strategies

from plainstake.analytics.rebalancing import BasketPosition
from plainstake.analytics.trades import FRACTIONAL_SHARE_INCREMENT, WHOLE_SHARE_INCREMENT, TradingLimits

AMOUNTS = strategies.decimals(min_value=0, max_value=1_000_000, places=2)
PRICES = strategies.decimals(min_value=Decimal("0.01"), max_value=5_000, places=4)
QUANTITIES = strategies.decimals(min_value=0, max_value=2_000, places=6)
INCREMENTS = strategies.sampled_from([WHOLE_SHARE_INCREMENT, FRACTIONAL_SHARE_INCREMENT])


def create_position(symbol, target_weight, quantity=0, price=100):
    return BasketPosition(symbol, Decimal(target_weight), Decimal(quantity), Decimal(price))


def create_limits(positions, cash, increment=WHOLE_SHARE_INCREMENT):
    return TradingLimits(Decimal(cash), {position.symbol: position.quantity for position in positions}, increment)


def describe_trades(trades):
    return [(trade.side, trade.symbol, trade.quantity) for trade in trades]


@strategies.composite
def generate_positions(draw):
    parts = draw(strategies.lists(strategies.integers(1, 100), min_size=2, max_size=30))
    return [
        BasketPosition(f"S{index}", round(Decimal(part) / sum(parts), 6), draw(QUANTITIES), draw(PRICES))
        for index, part in enumerate(parts)
    ]
