"""Tracks orders that were sent: reads their state from the broker, and cancels them there."""

import logging
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from plainstake.brokers.interface import (
    BrokerAuthenticationError,
    BrokerOrder,
    BrokerOrderStatus,
    BrokerRateLimitError,
    BrokerUnavailableError,
    get_broker_gateway,
)
from plainstake.brokers.models import ConnectionStatus
from plainstake.brokers.selectors import BrokerOutageError
from plainstake.brokers.services import mark_needs_reauth
from plainstake.brokers.tokens import get_connection_token
from plainstake.common.errors import ConflictError, ForbiddenError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.orders.models import OPEN_STATUSES, Order, OrderStatus, StatusReason
from plainstake.orders.notices import notify_status
from plainstake.orders.trading_state import TradingRestriction, require_trading
from plainstake.orders.transitions import cancel_unsent_orders, lock_orders, set_status, transition_orders
from plainstake.sync.tasks import sync_connection

logger = logging.getLogger(__name__)

RESPONSE_TIMEOUT = timedelta(minutes=2)
UNKNOWN_ORDER_POLLING_PERIOD = timedelta(days=7)
STATUS_BY_BROKER_STATUS = {
    BrokerOrderStatus.OPEN: OrderStatus.SUBMITTED,
    BrokerOrderStatus.FILLED: OrderStatus.FILLED,
    BrokerOrderStatus.REJECTED: OrderStatus.REJECTED,
    BrokerOrderStatus.CANCELLED: OrderStatus.CANCELLED,
}


def get_pollable_orders() -> QuerySet[Order]:
    now = timezone.now()
    return (
        Order.objects.filter(status__in=OPEN_STATUSES, claimed_at__isnull=False)
        .filter(batch__account__connection__status=ConnectionStatus.ACTIVE)
        .filter(Q(retry_at=None) | Q(retry_at__lte=now))
        .exclude(status=OrderStatus.UNKNOWN, claimed_at__lt=now - UNKNOWN_ORDER_POLLING_PERIOD)
        .select_related("batch__account__connection")
    )


def poll_order(order: Order) -> None:
    account = order.batch.account
    if account is None:
        return
    token = get_connection_token(account.connection)
    try:
        broker_order = get_broker_gateway().get_order(token, account.provider_account_id, str(order.id))
    except BrokerAuthenticationError:
        mark_needs_reauth(account.connection)
    except BrokerRateLimitError as error:
        retry_at = timezone.now() + timedelta(seconds=error.retry_after_seconds)
        Order.objects.filter(id=order.id).update(retry_at=retry_at)
    except BrokerUnavailableError as error:
        logger.warning("get_order failed for order %s: %s", order.id, error)
    else:
        if broker_order:
            record_broker_order(order.id, broker_order)
        elif order.status == OrderStatus.SUBMITTED:
            mark_unanswered_orders(Order.objects.filter(id=order.id, status=OrderStatus.SUBMITTED))


@transaction.atomic
def record_broker_order(order_id: UUID, broker_order: BrokerOrder) -> None:
    """Responses can arrive out of order, so filled_quantity never falls and the broker's final status stands."""
    has_no_final_broker_status = Q(status__in=OPEN_STATUSES) | Q(broker_order_id="")
    for order in lock_orders(Order.objects.filter(has_no_final_broker_status, id=order_id)):
        status = STATUS_BY_BROKER_STATUS[broker_order.status]
        has_new_fill = broker_order.filled_quantity > order.filled_quantity
        if status == order.status and not has_new_fill:
            return
        if has_new_fill:
            _record_fill(order, broker_order.filled_quantity, broker_order.average_fill_price)
        order.broker_order_id = broker_order.id
        order.rejection_reason = broker_order.rejection_reason or ""
        set_status(order, status, _get_cancellation_reason(order) if status == OrderStatus.CANCELLED else None)
        notify_status(order)


@transaction.atomic
def mark_unknown(orders: QuerySet[Order], reason: StatusReason) -> None:
    for order in transition_orders(orders, OrderStatus.UNKNOWN, reason):
        notify_status(order)


def mark_unanswered_orders(orders: QuerySet[Order]) -> None:
    """Mark orders, which the broker does not report, as unknown once RESPONSE_TIMEOUT has passed since their claim."""
    mark_unknown(orders.filter(claimed_at__lt=timezone.now() - RESPONSE_TIMEOUT), StatusReason.NO_RESPONSE)


def close_orders_without_account() -> None:
    """After its connection is removed, an order can be neither sent nor polled."""
    orders = Order.objects.filter(batch__account=None)
    cancel_unsent_orders(orders, StatusReason.CONNECTION_REMOVED)
    mark_unknown(orders.filter(status=OrderStatus.SUBMITTED), StatusReason.CONNECTION_REMOVED)


def cancel_order(order: Order) -> None:
    """Cancel order unless it has finished. A fill can precede the cancellation, and then stands."""
    order_query = Order.objects.filter(id=order.id)
    cancel_unsent_orders(order_query, StatusReason.USER_REQUEST)
    if not order_query.filter(status__in=OPEN_STATUSES).exists():
        return

    account = require_trading(order.batch.account)
    order_query.update(cancellation_requested_at=timezone.now())
    token = get_connection_token(account.connection)
    try:
        with acquire_provider_slot():
            broker_order = get_broker_gateway().cancel_order(token, account.provider_account_id, str(order.id))
    except BrokerAuthenticationError as error:
        mark_needs_reauth(account.connection)
        raise ForbiddenError(TradingRestriction.NEEDS_REAUTH, "The broker refused the connection's token.") from error
    except BrokerUnavailableError as error:
        raise BrokerOutageError from error

    if broker_order:
        record_broker_order(order.id, broker_order)
        return
    unknown_order = order_query.filter(status=OrderStatus.UNKNOWN)
    if not transition_orders(unknown_order, OrderStatus.CANCELLED, StatusReason.USER_REQUEST):
        raise ConflictError("order_in_transit", f"The broker has not acknowledged order {order.id} yet.")


def _record_fill(order: Order, filled_quantity: Decimal, average_fill_price: Decimal | None) -> None:
    order.filled_quantity = filled_quantity
    order.average_fill_price = average_fill_price
    order.last_fill_at = timezone.now()
    if account := order.batch.account:
        transaction.on_commit(lambda: sync_connection.delay(str(account.connection_id)), robust=True)


def _get_cancellation_reason(order: Order) -> StatusReason:
    return StatusReason.USER_REQUEST if order.cancellation_requested_at else StatusReason.BROKER_DECISION
