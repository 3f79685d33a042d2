from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from plainstake.baskets.results import ConnectionUsage
from plainstake.baskets.selectors import get_connection_usage
from plainstake.brokers.models import BrokerConnection
from plainstake.goals.selectors import list_connection_goal_names
from plainstake.users.models import User


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    email: str
    display_currency: str
    time_zone: str
    disclaimer_accepted_at: datetime | None
    has_connection: bool


@dataclass(frozen=True)
class ConnectionDependents(ConnectionUsage):
    """What removing a connection affects."""

    goal_names: list[str]


def get_connection_dependents(connection: BrokerConnection) -> ConnectionDependents:
    usage = get_connection_usage(connection)
    return ConnectionDependents(**asdict(usage), goal_names=list_connection_goal_names(connection))


def describe_user(user: User) -> CurrentUser:
    return CurrentUser(
        id=user.id,
        email=user.email,
        display_currency=user.display_currency,
        time_zone=user.time_zone,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        has_connection=user.connections.exists(),
    )
