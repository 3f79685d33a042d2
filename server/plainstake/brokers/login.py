"""The hosted login: linking a broker, repairing a connection, or upgrading one to trading."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import parse_qs
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from plainstake.brokers.interface import (
    Broker,
    BrokerUnavailableError,
    ConnectionMode,
    LoginCancelledError,
    LoginError,
    LoginExpiredError,
    LoginGrant,
    LoginRequest,
    get_broker_gateway,
)
from plainstake.brokers.models import BrokerConnection, ConnectionStatus, LoginAttempt
from plainstake.brokers.selectors import BrokerOutageError, get_connection, list_brokers
from plainstake.brokers.tokens import get_connection_token
from plainstake.common.encryption import encrypt_token
from plainstake.common.errors import BadRequestError, InvalidFieldError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.users.models import User

# The app's web view intercepts this URL and never loads it.
LOGIN_REDIRECT_URL = "plainstake://broker-login"
LOGIN_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class HostedLogin:
    login_url: str
    redirect_url: str


@acquire_provider_slot()
def start_login(*, user: User, broker_id: str, mode: ConnectionMode, connection_id: UUID | None = None) -> HostedLogin:
    connection = get_connection(user=user, connection_id=connection_id) if connection_id else None
    if connection and connection.broker_id != broker_id:
        raise InvalidFieldError("broker_id", "broker_mismatch", f"broker_id must be {connection.broker_id}.")
    broker = get_broker(broker_id)
    if mode == ConnectionMode.TRADING and not broker.supports_trading:
        raise InvalidFieldError("mode", "trading_not_supported", f"Broker {broker_id} supports only read_only.")

    request = LoginRequest(
        broker_id=broker_id,
        mode=mode,
        user_reference=str(user.id),
        state=secrets.token_urlsafe(),
        redirect_url=LOGIN_REDIRECT_URL,
        token=get_connection_token(connection) if connection else None,
    )
    try:
        login_url = get_broker_gateway().start_login(request)
    except BrokerUnavailableError as error:
        raise BrokerOutageError from error
    LoginAttempt.objects.filter(created_at__lt=timezone.now() - LOGIN_LIFETIME).delete()
    LoginAttempt.objects.create(user=user, connection=connection, state=request.state, broker_id=broker_id, mode=mode)
    return HostedLogin(login_url, LOGIN_REDIRECT_URL)


@acquire_provider_slot()
def complete_login(*, user: User, callback_url: str) -> BrokerConnection:
    """Return the new connection, or the existing one that the login was started for. It is not synced yet."""
    attempt = _find_login_attempt(user=user, callback_url=callback_url)
    if attempt is None or attempt.is_completed:
        raise BadRequestError("login_expired", "The state in callback_url is unknown, used or expired.")
    broker = get_broker(attempt.broker_id)
    grant = _request_grant(callback_url)
    is_trading = attempt.mode == grant.mode == ConnectionMode.TRADING
    fields = {
        "broker_id": broker.id,
        "broker_name": broker.name,
        "supports_trading": broker.supports_trading,
        "supports_fractional_shares": broker.supports_fractional_shares,
        "mode": ConnectionMode.TRADING if is_trading else ConnectionMode.READ_ONLY,
        "status": ConnectionStatus.ACTIVE,
        "encrypted_token": encrypt_token(grant.token),
    }
    with transaction.atomic():
        connection_id = attempt.connection_id or uuid4()
        connection, _ = BrokerConnection.objects.update_or_create(user=user, id=connection_id, defaults=fields)
        LoginAttempt.objects.filter(id=attempt.id).update(connection=connection, is_completed=True)
    return connection


def find_linked_connection(*, user: User, callback_url: str) -> BrokerConnection | None:
    """Return the result of an earlier complete_login for callback_url."""
    attempt = _find_login_attempt(user=user, callback_url=callback_url)
    return attempt.connection if attempt and attempt.is_completed else None


def get_broker(broker_id: str) -> Broker:
    for broker in list_brokers():
        if broker.id == broker_id:
            return broker
    raise InvalidFieldError("broker_id", "unknown_broker", f"broker_id {broker_id!r} is not a supported broker.")


def _find_login_attempt(*, user: User, callback_url: str) -> LoginAttempt | None:
    # urlsplit would raise for some malformed URLs, and PostgreSQL for a state that contains NUL.
    query = callback_url.partition("?")[2].partition("#")[0]
    states = parse_qs(query).get("state", [])
    attempts = LoginAttempt.objects.filter(user=user, created_at__gte=timezone.now() - LOGIN_LIFETIME)
    return next((attempt for attempt in attempts if [attempt.state] == states), None)


def _request_grant(callback_url: str) -> LoginGrant:
    try:
        return get_broker_gateway().complete_login(callback_url)
    except LoginCancelledError as error:
        raise BadRequestError("login_cancelled", "The user cancelled the hosted login.") from error
    except LoginExpiredError as error:
        raise BadRequestError("login_expired", "The hosted login expired.") from error
    except LoginError as error:
        raise BadRequestError("login_failed", "The broker did not grant access.") from error
    except BrokerUnavailableError as error:
        raise BrokerOutageError from error
