"""Delivers the outbox. Any number of workers can run this at once, because each locks the row that it sends."""

import logging
from datetime import timedelta
from typing import cast

from django.db import transaction
from django.utils import timezone

from plainstake.notifications.models import PendingNotification, PushToken
from plainstake.notifications.push_sender import (
    DevicePlatform,
    PushDeliveryError,
    PushMessage,
    PushTokenExpiredError,
    get_push_sender,
)

logger = logging.getLogger(__name__)

# The delay doubles after each attempt, so the last attempt is about four hours after the first.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 10


def deliver_due_notifications() -> None:
    due_notifications = (
        PendingNotification.objects.filter(next_attempt_at__lte=timezone.now())
        .select_for_update(skip_locked=True)
        .order_by("next_attempt_at")
    )
    while True:
        with transaction.atomic():
            notification = due_notifications.first()
            if notification is None:
                return
            is_token_valid = _attempt_delivery(notification)
        # Outside the transaction: the cascade waits for rows that other workers have locked.
        if not is_token_valid:
            PushToken.objects.filter(id=notification.push_token_id).delete()


def _attempt_delivery(notification: PendingNotification) -> bool:
    """Send notification, then delete or reschedule it. Return False if its token is deleted or has expired."""
    push_token = PushToken.objects.filter(id=notification.push_token_id, session__expires_at__gt=timezone.now()).first()
    if push_token is None:
        notification.delete()
        return False
    try:
        get_push_sender().send_notification(_build_message(notification, push_token))
    except PushTokenExpiredError:
        notification.delete()
        return False
    except PushDeliveryError:
        _schedule_retry(notification)
    except Exception:
        # An adapter's fault on one message must not block the messages behind it.
        logger.exception("send_notification raised an unexpected error for notification %s", notification.id)
        _schedule_retry(notification)
    else:
        notification.delete()
    return True


def _build_message(notification: PendingNotification, push_token: PushToken) -> PushMessage:
    return PushMessage(
        id=notification.id,
        user_id=push_token.user_id,
        token=push_token.token,
        platform=cast(DevicePlatform, push_token.platform),
        title=notification.title,
        body=notification.body,
        link=notification.link,
    )


def _schedule_retry(notification: PendingNotification) -> None:
    notification.next_attempt_at = timezone.now() + FIRST_RETRY_DELAY * 2**notification.attempt_count
    notification.attempt_count += 1
    if notification.attempt_count < MAX_ATTEMPT_COUNT:
        notification.save(update_fields=["next_attempt_at", "attempt_count"])
        return
    logger.warning("Dropping notification %s after %d attempts", notification.id, MAX_ATTEMPT_COUNT)
    notification.delete()
