import json
from collections.abc import Sequence
from math import ceil
from typing import TypedDict
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from plainstake.common.errors import ServiceUnavailableError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.notifications.models import PushToken
from plainstake.notifications.push_sender import DevicePlatform, PushDeliveryError, get_push_sender
from plainstake.notifications.tasks import send_pending_notifications
from plainstake.users.models import Session

MAX_TOKENS_PER_USER = 10
NOTIFICATIONS_PER_DELIVERY_TASK = 100
MAX_DELIVERY_TASK_COUNT = 16

INSERT_NOTIFICATIONS_SQL = """
    INSERT INTO notifications_pendingnotification
        (id, created_at, push_token_id, title, body, link, attempt_count, next_attempt_at)
    SELECT gen_random_uuid(), %(now)s, push_token.id, request.title, request.body, request.link, 0, %(now)s
    FROM json_to_recordset(%(requests)s) AS request (user_id uuid, title text, body text, link text)
    JOIN notifications_pushtoken AS push_token USING (user_id)
"""


class NotificationRequest(TypedDict):
    """title and body appear on the lock screen, so they must not contain balances."""

    user_id: str
    title: str
    body: str
    link: str


def register_push_token(*, session: Session, token: str, platform: DevicePlatform) -> None:
    """The token is deleted with session."""
    user_id = session.user_id
    with transaction.atomic():
        # Deleting the previous user's row also deletes their undelivered notifications for this device.
        PushToken.objects.filter(token=token).exclude(user_id=user_id).delete()
        PushToken.objects.update_or_create(
            token=token,
            defaults={"user_id": user_id, "session": session, "platform": platform, "created_at": timezone.now()},
        )
        oldest_tokens = PushToken.objects.filter(user_id=user_id).order_by("-created_at")[MAX_TOKENS_PER_USER:]
        PushToken.objects.filter(id__in=oldest_tokens.values("id")).delete()
    try:
        with acquire_provider_slot():
            get_push_sender().register_token(user_id=user_id, token=token, platform=platform)
    except PushDeliveryError as error:
        raise ServiceUnavailableError("push_unavailable", "The push service did not register the token.") from error


def queue_notification(*, user_id: UUID, title: str, body: str, link: str) -> None:
    queue_notifications([NotificationRequest(user_id=str(user_id), title=title, body=body, link=link)])


def queue_notifications(requests: Sequence[NotificationRequest]) -> None:
    """Store each request for every device of its user in the caller's transaction, and start delivery on commit."""
    with connection.cursor() as cursor:
        cursor.execute(INSERT_NOTIFICATIONS_SQL, {"now": timezone.now(), "requests": json.dumps(requests)})
        task_count = min(ceil(cursor.rowcount / NOTIFICATIONS_PER_DELIVERY_TASK), MAX_DELIVERY_TASK_COUNT)
    for _ in range(task_count):
        # robust: if Redis is unreachable, the scheduled run of the same task delivers the stored rows.
        transaction.on_commit(send_pending_notifications.delay, robust=True)
