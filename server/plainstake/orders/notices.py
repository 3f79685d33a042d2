"""Push notifications about orders. They name no amount, because they show on the lock screen."""

from datetime import timedelta

from django.utils import timezone

from plainstake.notifications.services import queue_notification
from plainstake.orders.models import Order, OrderBatch, OrderStatus, StatusReason

# The user sees an earlier fill on the review screen.
FILL_NOTIFICATION_DELAY = timedelta(minutes=1)
TITLE_AND_BODY_BY_STATUS: dict[str, tuple[str, str]] = {
    OrderStatus.FILLED: ("Order filled", "{broker} filled your order to {side} {symbol}."),
    OrderStatus.REJECTED: ("Order rejected", "{broker} rejected your order to {side} {symbol}. Tap to see why."),
    OrderStatus.CANCELLED: ("Order cancelled", "Your order to {side} {symbol} was cancelled. Tap to see why."),
    OrderStatus.UNKNOWN: (
        "Check your order with {broker}",
        "We can’t tell what happened to your order to {side} {symbol}. We won’t send it again.",
    ),
}


def build_review_link(batch: OrderBatch) -> str:
    return f"plainstake://orders/review/{batch.id}"


def notify_status(order: Order) -> None:
    """Notify the user of an outcome that they did not cause and may not have seen."""
    if order.status not in TITLE_AND_BODY_BY_STATUS or order.status_reason == StatusReason.USER_REQUEST:
        return
    is_recent = order.confirmed_at is not None and timezone.now() - order.confirmed_at < FILL_NOTIFICATION_DELAY
    if order.status == OrderStatus.FILLED and is_recent:
        return
    title, body = (
        template.format(broker=order.batch.broker_name, side=order.side, symbol=order.symbol)
        for template in TITLE_AND_BODY_BY_STATUS[order.status]
    )
    queue_notification(user_id=order.batch.user_id, title=title, body=body, link=build_review_link(order.batch))
