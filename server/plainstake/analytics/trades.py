"""Trades, and the rules that keep them within an account's cash and shares."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum

WHOLE_SHARE_INCREMENT = Decimal(1)
FRACTIONAL_SHARE_INCREMENT = Decimal("0.000001")
MAX_PRICE_DEVIATION = Decimal("0.02")


class Side(StrEnum):
    BUY = "buy"
    SELL = "sell"


@dataclass(frozen=True)
class Trade:
    side: Side
    symbol: str
    quantity: Decimal
    price: Decimal

    @property
    def value(self) -> Decimal:
        return self.quantity * self.price


@dataclass(frozen=True)
class TradingLimits:
    """What one account can trade. Amounts are in the account's currency."""

    available_cash: Decimal
    sellable_quantities: Mapping[str, Decimal]
    quantity_increment: Decimal

    def get_sellable_quantity(self, symbol: str) -> Decimal:
        return self.sellable_quantities.get(symbol, Decimal(0))


def calculate_quantity(value: Decimal, price: Decimal, quantity_increment: Decimal) -> Decimal:
    """Return the largest multiple of quantity_increment that is worth no more than value."""
    return value // (price * quantity_increment) * quantity_increment


def calculate_total_value(trades: Iterable[Trade], side: Side) -> Decimal:
    return sum((trade.value for trade in trades if trade.side == side), Decimal(0))


def calculate_realized_gain(sell: Trade, *, held_quantity: Decimal, cost_basis: Decimal | None) -> Decimal | None:
    """Average-cost method. cost_basis is the total cost of held_quantity."""
    if cost_basis is None or held_quantity <= 0:
        return None
    return sell.value - cost_basis * sell.quantity / held_quantity


def has_price_moved(estimated_price: Decimal, current_price: Decimal) -> bool:
    return abs(current_price - estimated_price) > estimated_price * MAX_PRICE_DEVIATION


def has_enough_cash(trades: Iterable[Trade], limits: TradingLimits) -> bool:
    """The proceeds of the sells in trades do not count: they exist only after a fill."""
    return calculate_total_value(trades, Side.BUY) <= limits.available_cash


def has_enough_shares(trades: Iterable[Trade], limits: TradingLimits) -> bool:
    sells = (trade for trade in trades if trade.side == Side.SELL)
    return all(sell.quantity <= limits.get_sellable_quantity(sell.symbol) for sell in sells)


def fit_trades_to_limits(trades: Sequence[Trade], limits: TradingLimits) -> list[Trade]:
    """Cap sells at the sellable quantity, scale buys pro rata to the cash, and round quantities towards zero.

    trades holds at most one trade per symbol. The result lists sells first and then by symbol, without empty trades.
    """
    buy_total = calculate_total_value(trades, Side.BUY)
    increment = limits.quantity_increment

    def fit_quantity(trade: Trade) -> Decimal:
        if trade.side == Side.SELL:
            return min(trade.quantity, limits.get_sellable_quantity(trade.symbol)) // increment * increment
        if buy_total > limits.available_cash:
            return trade.quantity * limits.available_cash // (buy_total * increment) * increment
        return trade.quantity // increment * increment

    fitted_trades = (replace(trade, quantity=fit_quantity(trade)) for trade in trades)
    return sorted(
        (trade for trade in fitted_trades if trade.quantity > 0),
        key=lambda trade: (trade.side == Side.BUY, trade.symbol),
    )
