from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.core.cache import cache
from django.shortcuts import get_object_or_404

from plainstake.brokers.interface import Broker, BrokerUnavailableError, ConnectionMode, get_broker_gateway
from plainstake.brokers.models import Account, BrokerConnection, ConnectionStatus
from plainstake.common.errors import ServiceUnavailableError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.users.models import User

BROKERS_CACHE_KEY = "brokers:list"
BROKERS_CACHE_SECONDS = 3600


@dataclass(frozen=True)
class LinkedAccount:
    """cash_balance is in the account's currency."""

    id: UUID
    connection_id: UUID
    broker_id: str
    broker_name: str
    name: str
    type: str
    is_taxable: bool
    currency: str
    cash_balance: Decimal
    mode: ConnectionMode
    connection_status: ConnectionStatus
    can_trade: bool
    supports_trading: bool
    supports_fractional_shares: bool


@dataclass(frozen=True)
class LinkedConnection:
    id: UUID
    broker_id: str
    broker_name: str
    mode: ConnectionMode
    status: ConnectionStatus
    supports_trading: bool
    last_sync_at: datetime | None
    created_at: datetime
    accounts: list[LinkedAccount]


class BrokerOutageError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("broker_unavailable", "The broker gateway is unavailable.")


def list_brokers() -> list[Broker]:
    brokers: list[Broker] | None = cache.get(BROKERS_CACHE_KEY)
    if brokers is None:
        try:
            with acquire_provider_slot():
                brokers = sorted(get_broker_gateway().list_brokers(), key=lambda broker: broker.name.casefold())
        except BrokerUnavailableError as error:
            raise BrokerOutageError from error
        cache.set(BROKERS_CACHE_KEY, brokers, BROKERS_CACHE_SECONDS)
    return brokers


def get_connection(*, user: User, connection_id: UUID) -> BrokerConnection:
    return get_object_or_404(BrokerConnection, user=user, id=connection_id)


def get_account(*, user: User, account_id: UUID) -> Account:
    return get_object_or_404(Account.objects.select_related("connection"), user=user, id=account_id)


def list_accounts(user: User) -> list[LinkedAccount]:
    accounts = Account.objects.filter(user=user).select_related("connection")
    return [describe_account(account) for account in accounts.order_by("connection__created_at", "created_at", "name")]


def describe_account(account: Account) -> LinkedAccount:
    connection = account.connection
    return LinkedAccount(
        id=account.id,
        connection_id=connection.id,
        broker_id=connection.broker_id,
        broker_name=connection.broker_name,
        name=account.name,
        type=account.type,
        is_taxable=account.is_taxable,
        currency=account.currency,
        cash_balance=account.cash_balance,
        mode=ConnectionMode(connection.mode),
        connection_status=ConnectionStatus(connection.status),
        can_trade=connection.can_trade,
        supports_trading=connection.supports_trading,
        supports_fractional_shares=connection.supports_fractional_shares,
    )


def list_connections(user: User) -> list[LinkedConnection]:
    accounts = list_accounts(user)
    return [
        LinkedConnection(
            id=connection.id,
            broker_id=connection.broker_id,
            broker_name=connection.broker_name,
            mode=ConnectionMode(connection.mode),
            status=ConnectionStatus(connection.status),
            supports_trading=connection.supports_trading,
            last_sync_at=connection.last_sync_at,
            created_at=connection.created_at,
            accounts=[account for account in accounts if account.connection_id == connection.id],
        )
        for connection in BrokerConnection.objects.filter(user=user).order_by("created_at")
    ]
