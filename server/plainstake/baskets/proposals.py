"""Describes calculated trades for the user, before any draft exists."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from plainstake.analytics.rebalancing import BasketPosition, calculate_weights
from plainstake.analytics.trades import Side, Trade, calculate_total_value
from plainstake.baskets.basket_state import BasketState
from plainstake.baskets.results import ProposedTrade, TradeProposal
from plainstake.brokers.selectors import describe_account
from plainstake.market_data.selectors import get_instruments
from plainstake.orders.trading_state import get_trading_restriction


def describe_proposal(state: BasketState, trades: Sequence[Trade], later_trades: Sequence[Trade] = ()) -> TradeProposal:
    return TradeProposal(
        account=describe_account(state.account),
        restriction=get_trading_restriction(state.account),
        currency=state.account.currency,
        available_cash=state.limits.available_cash,
        estimated_cost=calculate_total_value(trades, Side.BUY),
        estimated_proceeds=calculate_total_value(trades, Side.SELL),
        trades=describe_trades(state, trades, later_trades),
    )


def describe_trades(state: BasketState, trades: Sequence[Trade], other_trades: Sequence[Trade]) -> list[ProposedTrade]:
    """resulting_weight is the weight after both trades and other_trades."""
    instruments = get_instruments(trade.symbol for trade in trades)
    target_weights = {position.symbol: position.target_weight for position in state.positions}
    current_weights = calculate_weights(state.positions)
    all_trades = [*trades, *other_trades]
    resulting_weights = calculate_weights([_apply_trades(position, all_trades) for position in state.positions])
    return [
        ProposedTrade(
            side=trade.side,
            symbol=trade.symbol,
            name=instruments[trade.symbol].short_name if trade.symbol in instruments else trade.symbol,
            quantity=trade.quantity,
            estimated_price=trade.price,
            estimated_value=trade.value,
            target_weight=target_weights[trade.symbol],
            current_weight=current_weights.get(trade.symbol),
            resulting_weight=resulting_weights.get(trade.symbol),
        )
        for trade in trades
    ]


def _apply_trades(position: BasketPosition, trades: Sequence[Trade]) -> BasketPosition:
    changes = (
        trade.quantity if trade.side == Side.BUY else -trade.quantity
        for trade in trades
        if trade.symbol == position.symbol
    )
    return replace(position, quantity=position.quantity + sum(changes, Decimal(0)))
