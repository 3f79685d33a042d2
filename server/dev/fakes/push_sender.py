from uuid import UUID

from django.db import transaction

from dev.failures import Failure, begin_provider_call
from dev.models import FakePush, FakePushToken
from plainstake.notifications.delivery import deliver_due_notifications
from plainstake.notifications.models import PendingNotification
from plainstake.notifications.push_sender import DevicePlatform, PushDeliveryError, PushMessage, PushTokenExpiredError

# A token with this prefix behaves like that of a phone from which the app was removed.
EXPIRED_TOKEN_PREFIX = "expired-"


class FakePushSender:
    """Records each delivery in FakePush. A repeated message replaces the first, as it does on a phone."""

    def register_token(self, *, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        _raise_if_failing()
        FakePushToken.objects.update_or_create(token=token, defaults={"user_id": user_id})

    def send_notification(self, message: PushMessage) -> None:
        _raise_if_failing()
        if message.token.startswith(EXPIRED_TOKEN_PREFIX):
            raise PushTokenExpiredError(f"The token of message {message.id} has expired.")
        fields = {name: getattr(message, name) for name in ("token", "user_id", "title", "body", "link")}
        FakePush.objects.update_or_create(id=message.id, defaults=fields)


def flush_notifications() -> None:
    """Deliver what is due, then wait for the deliveries that a worker has in progress."""
    deliver_due_notifications()
    with transaction.atomic():
        list(PendingNotification.objects.select_for_update().values_list("id"))


def _raise_if_failing() -> None:
    failures = begin_provider_call(Failure.PUSH_DELAY)
    if Failure.PUSH_FAILURE in failures:
        raise PushDeliveryError("The push_failure switch is on.")
    if Failure.PUSH_RATE_LIMIT in failures:
        raise PushDeliveryError("The push_rate_limit switch is on.")
