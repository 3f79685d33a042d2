"""The trades that bring a basket back to its target weights."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from plainstake.analytics.trades import Side, Trade, TradingLimits, calculate_total_value, fit_trades_to_limits

MAX_WEIGHT_DRIFT = Decimal("0.03")


@dataclass(frozen=True)
class BasketPosition:
    """quantity includes the basket's open orders, as if they had filled."""

    symbol: str
    target_weight: Decimal
    quantity: Decimal
    price: Decimal

    @property
    def value(self) -> Decimal:
        return self.quantity * self.price


@dataclass(frozen=True)
class Rebalance:
    trades: list[Trade]
    second_step_trades: list[Trade]
    """The buys that wait for the proceeds of the sells in trades."""
    is_cash_short: bool


def calculate_basket_value(positions: Iterable[BasketPosition]) -> Decimal:
    return sum((position.value for position in positions), Decimal(0))


def calculate_weights(positions: Sequence[BasketPosition]) -> dict[str, Decimal]:
    """Return each symbol's actual weight. A basket without value has none."""
    basket_value = calculate_basket_value(positions)
    return {position.symbol: position.value / basket_value for position in positions if basket_value}


def is_off_target(positions: Sequence[BasketPosition]) -> bool:
    """Whether any weight differs from its target by more than MAX_WEIGHT_DRIFT."""
    basket_value = calculate_basket_value(positions)
    return any(
        abs(position.value - position.target_weight * basket_value) > MAX_WEIGHT_DRIFT * basket_value
        for position in positions
    )


def calculate_rebalance(
    positions: Sequence[BasketPosition], limits: TradingLimits, minimum_trade_value: Decimal
) -> Rebalance:
    basket_value = calculate_basket_value(positions)
    exact_trades = [_create_trade_to_value(position, position.target_weight * basket_value) for position in positions]
    trades = _fit_trades(exact_trades, limits, minimum_trade_value)

    unlimited_cash_limits = replace(limits, available_cash=calculate_total_value(exact_trades, Side.BUY))
    full_trades = _fit_trades(exact_trades, unlimited_cash_limits, minimum_trade_value)
    quantities = {trade.symbol: trade.quantity for trade in trades}
    remaining_buys = [
        replace(trade, quantity=trade.quantity - quantities.get(trade.symbol, 0)) for trade in full_trades
    ]
    remaining_buys = [trade for trade in remaining_buys if trade.value >= minimum_trade_value]

    has_sells = any(trade.side == Side.SELL for trade in trades)
    return Rebalance(trades, second_step_trades=remaining_buys if has_sells else [], is_cash_short=bool(remaining_buys))


def calculate_target_quantities(positions: Sequence[BasketPosition], rebalance: Rebalance) -> dict[str, Decimal]:
    """Return, for each symbol of the second step, the basket's quantity after both steps."""
    current_quantities = {position.symbol: position.quantity for position in positions}
    first_step_quantities = {trade.symbol: trade.quantity for trade in rebalance.trades}
    return {
        trade.symbol: current_quantities[trade.symbol] + first_step_quantities.get(trade.symbol, 0) + trade.quantity
        for trade in rebalance.second_step_trades
    }


def calculate_missing_buys(
    positions: Sequence[BasketPosition], target_quantities: Mapping[str, Decimal]
) -> list[Trade]:
    return [
        Trade(Side.BUY, position.symbol, target_quantities[position.symbol] - position.quantity, position.price)
        for position in positions
        if target_quantities.get(position.symbol, 0) > position.quantity
    ]


def calculate_second_step(
    missing_buys: Sequence[Trade], limits: TradingLimits, minimum_trade_value: Decimal
) -> Rebalance:
    trades = _fit_trades(missing_buys, limits, minimum_trade_value)
    is_cash_short = calculate_total_value(missing_buys, Side.BUY) > limits.available_cash
    return Rebalance(trades, second_step_trades=[], is_cash_short=is_cash_short)


def _create_trade_to_value(position: BasketPosition, target_value: Decimal) -> Trade:
    side = Side.BUY if target_value > position.value else Side.SELL
    return Trade(side, position.symbol, abs(target_value - position.value) / position.price, position.price)


def _fit_trades(trades: Sequence[Trade], limits: TradingLimits, minimum_trade_value: Decimal) -> list[Trade]:
    return [trade for trade in fit_trades_to_limits(trades, limits) if trade.value >= minimum_trade_value]
