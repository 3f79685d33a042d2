"""Test users, linked to the fake brokers through the real services."""

from collections.abc import Sequence

from django.utils import timezone

from dev.fakes.hosted_login import get_callback_url
from plainstake.brokers.interface import ConnectionMode
from plainstake.brokers.login import complete_login, get_broker, start_login
from plainstake.brokers.models import BrokerConnection
from plainstake.notifications.services import register_push_token
from plainstake.users.models import User
from plainstake.users.sessions import SessionTokens, create_session


def connect_broker(user: User, broker_id: str, mode: ConnectionMode) -> BrokerConnection:
    """Go through the hosted login, without syncing."""
    hosted_login = start_login(user=user, broker_id=broker_id, mode=mode)
    return complete_login(user=user, callback_url=get_callback_url(hosted_login.login_url, mode))


def link_broker(user: User, broker_id: str, mode: ConnectionMode) -> BrokerConnection:
    """Go through the hosted login and sync, history included."""
    from plainstake.sync.services import sync_connection

    connection = connect_broker(user, broker_id, mode)
    sync_connection(connection.id)
    connection.refresh_from_db()
    return connection


def create_test_session(*, email: str, broker_ids: Sequence[str], mode: ConnectionMode) -> SessionTokens:
    """A broker that does not support trading is linked as read-only, whatever mode is."""
    user, _ = User.objects.update_or_create(email=email.lower(), defaults={"disclaimer_accepted_at": timezone.now()})
    register_push_token(user_id=user.id, token=f"dev-{user.id}", platform="ios")
    for broker_id in broker_ids:
        link_broker(user, broker_id, mode if get_broker(broker_id).supports_trading else ConnectionMode.READ_ONLY)
    return create_session(user)
