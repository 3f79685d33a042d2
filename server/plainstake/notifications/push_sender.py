"""The interface to a push service. The PUSH_SENDER setting names the implementation."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from plainstake.common.providers import load_provider

DevicePlatform = Literal["ios", "android"]


class PushDeliveryError(Exception):
    """The service did not accept the call. A later attempt can succeed."""


class PushTokenExpiredError(Exception):
    """The token no longer identifies a device. No later attempt can succeed."""


@dataclass(frozen=True)
class PushMessage:
    # The same on every attempt. See send_notification.
    id: UUID
    user_id: UUID
    token: str
    platform: DevicePlatform
    title: str
    body: str
    # A plainstake:// URL. Send it as body.link in the APNs payload, and as data.link in the FCM message.
    link: str


class PushSender(Protocol):
    def register_token(self, *, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        """Associate an APNs or FCM device token with user_id, replacing any earlier user. Raises PushDeliveryError."""

    def send_notification(self, message: PushMessage) -> None:
        """Deliver message to one device. Raises PushDeliveryError or PushTokenExpiredError.

        A message with the id of an earlier one must replace it on the device. For APNs, send the id as the
        apns-collapse-id header. For FCM, send it as both android.notification.tag and data.tag.
        """


def get_push_sender() -> PushSender:
    push_sender: PushSender = load_provider("PUSH_SENDER")
    return push_sender
