from collections.abc import Sequence
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from plainstake.analytics.trades import Side, calculate_total_value
from plainstake.brokers.models import Account
from plainstake.brokers.selectors import describe_account
from plainstake.market_data.selectors import get_instruments, get_market_status
from plainstake.orders.models import BatchKind, Order, OrderBatch, OrderStatus, StatusReason
from plainstake.orders.pricing import load_prices
from plainstake.orders.results import (
    DraftTotals,
    OrderAccount,
    OrderBatchDetail,
    OrderBatchSummary,
    OrderContext,
    OrderDetail,
    OrderStatusChange,
)
from plainstake.orders.trading_state import filter_unsettled, get_trading_restriction, load_trading_state
from plainstake.users.models import User


class BatchStage(StrEnum):
    DRAFT = "draft"
    PLACED = "placed"


def get_order(*, user: User, order_id: UUID) -> Order:
    return get_object_or_404(Order.objects.select_related("batch__account__connection"), batch__user=user, id=order_id)


def get_batch(*, user: User, batch_id: UUID) -> OrderBatch:
    batches = OrderBatch.objects.select_related("account__connection").prefetch_related("orders__events")
    return get_object_or_404(batches, user=user, id=batch_id)


def list_batches(*, user: User, stage: BatchStage) -> QuerySet[OrderBatch]:
    batches = OrderBatch.objects.filter(user=user).prefetch_related("orders__events")
    if stage == BatchStage.PLACED:
        return batches.filter(confirmed_at__isnull=False)
    return batches.filter(Exists(Order.objects.filter(batch=OuterRef("id"), status=OrderStatus.DRAFT)))


def describe_order(order: Order) -> OrderDetail:
    return OrderDetail(
        id=order.id,
        batch_id=order.batch_id,
        symbol=order.symbol,
        side=Side(order.side),
        quantity=order.quantity,
        estimated_price=order.estimated_price,
        estimated_value=order.trade.value,
        estimated_realized_gain=order.estimated_realized_gain,
        status=OrderStatus(order.status),
        status_reason=StatusReason(order.status_reason) if order.status_reason else None,
        rejection_reason=order.rejection_reason or None,
        filled_quantity=order.filled_quantity,
        average_fill_price=order.average_fill_price,
        filled_value=order.filled_value,
        broker_order_id=order.broker_order_id or None,
        events=[
            OrderStatusChange(OrderStatus(event.status), event.filled_quantity, event.created_at)
            for event in order.events.all()
        ],
    )


def summarize_batch(batch: OrderBatch) -> OrderBatchSummary:
    return OrderBatchSummary(
        id=batch.id,
        kind=BatchKind(batch.kind),
        basket_name=batch.basket_name or None,
        account_id=batch.account_id,
        broker_name=batch.broker_name,
        account_name=batch.account_name,
        currency=batch.currency,
        created_at=batch.created_at,
        confirmed_at=batch.confirmed_at,
        orders=_describe_revision(batch, batch.revision),
    )


def describe_batch(batch: OrderBatch) -> OrderBatchDetail:
    account = batch.account
    market_status = get_market_status()
    drafts = [order for order in batch.orders.all() if order.status == OrderStatus.DRAFT]
    return OrderBatchDetail(
        **vars(summarize_batch(batch)),
        connection_id=account.connection_id if account else None,
        restriction=get_trading_restriction(account),
        is_in_progress=account is not None and _is_in_progress(batch),
        is_taxable=account is not None and account.is_taxable,
        has_second_step=batch.has_second_step,
        is_market_open=market_status.is_open,
        next_open_at=market_status.next_open_at,
        draft_totals=_calculate_draft_totals(drafts, account, batch.budget) if drafts else None,
        replaced_orders=_describe_revision(batch, batch.revision - 1),
    )


def get_order_context(*, user: User, symbol: str) -> OrderContext:
    instrument = get_instruments([symbol]).get(symbol)
    accounts = Account.objects.filter(user=user).select_related("connection").order_by("created_at", "name")
    return OrderContext(
        symbol=symbol,
        name=instrument.short_name if instrument else None,
        accounts=[_describe_order_account(account, symbol) for account in accounts],
    )


def _describe_order_account(account: Account, symbol: str) -> OrderAccount:
    limits = load_trading_state(account).limits
    quote = load_prices([symbol], account.currency).get(symbol)
    return OrderAccount(
        account=describe_account(account),
        restriction=get_trading_restriction(account),
        available_cash=limits.available_cash,
        sellable_quantity=limits.get_sellable_quantity(symbol) // limits.quantity_increment * limits.quantity_increment,
        price=quote.price if quote else None,
    )


def _is_in_progress(batch: OrderBatch) -> bool:
    # The prefetched orders can be older than the query, and a client that shows them as open must keep polling.
    has_open_order = any(order.open_quantity for order in batch.orders.all())
    return has_open_order or filter_unsettled(Order.objects.filter(batch=batch)).exists()


def _describe_revision(batch: OrderBatch, revision: int) -> list[OrderDetail]:
    return [describe_order(order) for order in batch.orders.all() if order.revision == revision]


def _calculate_draft_totals(drafts: Sequence[Order], account: Account | None, budget: Decimal | None) -> DraftTotals:
    trades = [draft.trade for draft in drafts]
    cost = calculate_total_value(trades, Side.BUY)
    proceeds = calculate_total_value(trades, Side.SELL)
    available_cash = load_trading_state(account).limits.available_cash if account else None
    return DraftTotals(
        available_cash=available_cash,
        budget=budget,
        estimated_cost=cost,
        estimated_proceeds=proceeds,
        cash_afterwards=None if available_cash is None else available_cash - cost + proceeds,
        priced_at=min(draft.priced_at for draft in drafts),
    )
