"""Test users, linked to the fake brokers through the real services."""

from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from dev.fakes.hosted_login import get_callback_url
from plainstake.brokers.interface import ConnectionMode
from plainstake.brokers.login import complete_login, get_broker, start_login
from plainstake.brokers.models import BrokerConnection
from plainstake.notifications.services import register_push_token
from plainstake.sync.services import sync_connection
from plainstake.users.models import User
from plainstake.users.sessions import SessionTokens, authenticate_access_token, create_session


def connect_broker(
    user: User, broker_id: str, mode: ConnectionMode, connection_id: UUID | None = None
) -> BrokerConnection:
    """Go through the hosted login, without syncing."""
    hosted_login = start_login(user=user, broker_id=broker_id, mode=mode, connection_id=connection_id)
    return complete_login(user=user, callback_url=get_callback_url(hosted_login.login_url, mode))


def link_broker(
    user: User, broker_id: str, mode: ConnectionMode, connection_id: UUID | None = None
) -> BrokerConnection:
    """Go through the hosted login and sync, history included."""
    connection = connect_broker(user, broker_id, mode, connection_id)
    sync_connection(connection.id)
    connection.refresh_from_db()
    return connection


def create_test_session(*, email: str, broker_ids: Sequence[str], mode: ConnectionMode) -> SessionTokens:
    """A repeated call reuses the user's connections. A broker without trading is linked as read-only."""
    user, _ = User.objects.update_or_create(email=email.lower(), defaults={"disclaimer_accepted_at": timezone.now()})
    tokens = create_session(user)
    register_push_token(session=authenticate_access_token(tokens.access), token=f"dev-{user.id}", platform="ios")
    existing_connection_ids = dict(user.connections.values_list("broker_id", "id"))
    for broker_id in broker_ids:
        broker_mode = mode if get_broker(broker_id).supports_trading else ConnectionMode.READ_ONLY
        link_broker(user, broker_id, broker_mode, existing_connection_ids.pop(broker_id, None))
    return tokens
