"""Creates draft orders. Nothing here reaches the broker."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from plainstake.analytics.trades import (
    Side,
    Trade,
    TradingLimits,
    calculate_quantity,
    calculate_realized_gain,
    has_enough_cash,
    has_enough_shares,
)
from plainstake.brokers.selectors import get_account
from plainstake.common.errors import InvalidFieldError
from plainstake.market_data.selectors import get_instruments
from plainstake.market_data.services import ensure_market_data
from plainstake.orders.models import BatchKind, Order, OrderBatch, OrderEvent
from plainstake.orders.pricing import Prices, require_prices
from plainstake.orders.trading_state import TradingState, load_trading_state, lock_account, require_trading
from plainstake.users.models import User


def create_batch(
    *,
    state: TradingState,
    kind: BatchKind,
    trades: Sequence[Trade],
    prices: Prices,
    budget: Decimal | None = None,
    basket_name: str = "",
    has_second_step: bool = False,
) -> OrderBatch:
    account = require_trading(state.account)
    batch = OrderBatch.objects.create(
        user_id=account.user_id,
        account=account,
        broker_name=account.connection.broker_name,
        account_name=account.name,
        currency=account.currency,
        kind=kind,
        budget=budget,
        basket_name=basket_name,
        has_second_step=has_second_step,
    )
    add_drafts(batch=batch, state=state, trades=trades, prices=prices)
    return batch


def add_drafts(*, batch: OrderBatch, state: TradingState, trades: Sequence[Trade], prices: Prices) -> None:
    orders = Order.objects.bulk_create(
        Order(
            batch=batch,
            revision=batch.revision,
            symbol=trade.symbol,
            side=trade.side,
            quantity=trade.quantity,
            estimated_price=trade.price,
            priced_at=prices[trade.symbol].as_of,
            estimated_realized_gain=_estimate_realized_gain(trade, state),
        )
        for trade in trades
    )
    OrderEvent.objects.bulk_create(OrderEvent(order=order, status=order.status, filled_quantity=0) for order in orders)


def create_manual_order(
    *,
    user: User,
    account_id: UUID,
    symbol: str,
    side: Side,
    quantity: Decimal | None = None,
    amount: Decimal | None = None,
) -> Order:
    """Draft one order for quantity shares, or for as many as amount is worth."""
    require_trading(get_account(user=user, account_id=account_id))
    ensure_market_data([symbol])
    if not get_instruments([symbol]):
        raise InvalidFieldError("symbol", "unknown_symbol", f"symbol {symbol} is not in the instrument catalog.")

    with transaction.atomic():
        state = load_trading_state(require_trading(lock_account(account_id)))
        prices = require_prices([symbol], state.account.currency)
        price = prices[symbol].price
        if amount is not None:
            quantity = calculate_quantity(amount, price, state.limits.quantity_increment)
        trade = Trade(side, symbol, quantity or Decimal(0), price)
        _validate_trade(trade, state.limits, field_name="quantity" if amount is None else "amount")
        return create_batch(
            state=state, kind=BatchKind.MANUAL, trades=[trade], prices=prices, budget=amount
        ).orders.get()


def _validate_trade(trade: Trade, limits: TradingLimits, field_name: str) -> None:
    if trade.quantity == 0:
        raise InvalidFieldError(field_name, "amount_too_small", f"amount buys no share at price {trade.price}.")
    if trade.quantity % limits.quantity_increment:
        detail = f"quantity must be a multiple of {limits.quantity_increment}, got {trade.quantity}."
        raise InvalidFieldError(field_name, "whole_shares_required", detail)
    if not has_enough_cash([trade], limits):
        detail = f"The estimated cost {trade.value} exceeds available_cash {limits.available_cash}."
        raise InvalidFieldError(field_name, "insufficient_cash", detail)
    if not has_enough_shares([trade], limits):
        detail = f"quantity {trade.quantity} exceeds sellable_quantity {limits.get_sellable_quantity(trade.symbol)}."
        raise InvalidFieldError(field_name, "insufficient_shares", detail)


def _estimate_realized_gain(trade: Trade, state: TradingState) -> Decimal | None:
    holding = state.holdings.get(trade.symbol)
    if trade.side == Side.BUY or holding is None:
        return None
    return calculate_realized_gain(trade, held_quantity=holding.quantity, cost_basis=holding.cost_basis)
