from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from plainstake.users.models import User


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    email: str
    display_currency: str
    time_zone: str
    disclaimer_accepted_at: datetime | None
    has_connection: bool


def describe_user(user: User) -> CurrentUser:
    return CurrentUser(
        id=user.id,
        email=user.email,
        display_currency=user.display_currency,
        time_zone=user.time_zone,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        has_connection=user.connections.exists(),
    )
