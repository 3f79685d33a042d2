"""The only module that changes an order's status. Callers hold the order's row lock."""

from django.db import transaction
from django.db.models import QuerySet

from plainstake.orders.models import Order, OrderEvent, OrderStatus, StatusReason


def set_status(order: Order, status: OrderStatus, reason: StatusReason | None = None) -> None:
    """Save order, with any other changed field, and record the change."""
    order.status = status
    order.status_reason = reason or ""
    order.save()
    OrderEvent.objects.create(order=order, status=status, filled_quantity=order.filled_quantity)


def lock_orders(orders: QuerySet[Order]) -> list[Order]:
    """Lock and return the orders that still match the queryset's filter once the lock is held."""
    return list(orders.select_for_update(of=["self"]))


@transaction.atomic
def transition_orders(orders: QuerySet[Order], status: OrderStatus, reason: StatusReason) -> list[Order]:
    locked_orders = lock_orders(orders)
    for order in locked_orders:
        set_status(order, status, reason)
    return locked_orders


def cancel_drafts(orders: QuerySet[Order], reason: StatusReason) -> None:
    transition_orders(orders.filter(status=OrderStatus.DRAFT), OrderStatus.CANCELLED, reason)


def cancel_unsent_orders(orders: QuerySet[Order], reason: StatusReason) -> list[Order]:
    """Cancel the drafts, and the confirmed orders that no worker has claimed."""
    unsent_orders = orders.filter(status__in=[OrderStatus.DRAFT, OrderStatus.CONFIRMED], claimed_at=None)
    return transition_orders(unsent_orders, OrderStatus.CANCELLED, reason)
