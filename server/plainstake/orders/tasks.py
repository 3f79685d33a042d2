import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from celery import shared_task

from plainstake.orders.models import Order, OrderStatus
from plainstake.orders.submission import submit_order
from plainstake.orders.sync_check import run_claimed_sync
from plainstake.orders.tracking import (
    close_orders_without_account,
    get_pollable_orders,
    mark_unanswered_orders,
    poll_order,
)

logger = logging.getLogger(__name__)

FIRST_POLL_DELAY_SECONDS = 2


@contextmanager
def isolate_failure(row_id: UUID) -> Iterator[None]:
    """Log an unexpected error, so that one row of a job does not block the rows after it."""
    try:
        yield
    except Exception:
        logger.exception("Processing failed for row %s.", row_id)


@shared_task
def sync_before_confirmation(account_id: str) -> None:
    run_claimed_sync(UUID(account_id))


@shared_task
def submit_batch(batch_id: str) -> None:
    confirmed_orders = Order.objects.filter(batch_id=UUID(batch_id), status=OrderStatus.CONFIRMED)
    for order_id in confirmed_orders.values_list("id", flat=True):
        with isolate_failure(order_id):
            submit_order(order_id)
    # Market orders usually fill at once, well before the next reconcile_orders.
    poll_batch.apply_async((batch_id,), countdown=FIRST_POLL_DELAY_SECONDS)


@shared_task
def poll_batch(batch_id: str) -> None:
    for order in get_pollable_orders().filter(batch_id=UUID(batch_id)):
        poll_order(order)


@shared_task
def reconcile_orders() -> None:
    """Submit the orders whose task was lost or postponed, and read the state of every open order."""
    close_orders_without_account()
    for order_id in Order.objects.filter(status=OrderStatus.CONFIRMED, claimed_at=None).values_list("id", flat=True):
        with isolate_failure(order_id):
            submit_order(order_id)
    for order in get_pollable_orders():
        with isolate_failure(order.id):
            poll_order(order)
    mark_unanswered_orders(Order.objects.filter(status=OrderStatus.CONFIRMED))
