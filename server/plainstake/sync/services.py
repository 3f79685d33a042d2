"""Reads a connection's broker, then brings its accounts' history up to date."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from plainstake.brokers.interface import (
    BrokerAuthenticationError,
    BrokerError,
    BrokerRateLimitError,
    get_broker_gateway,
)
from plainstake.brokers.models import Account, BrokerConnection, ConnectionStatus
from plainstake.brokers.services import mark_needs_reauth
from plainstake.brokers.tokens import get_connection_token
from plainstake.market_data.selectors import EXCHANGE_TIME_ZONE, get_instruments, get_market_status, get_quotes
from plainstake.market_data.services import ensure_market_data, refresh_quotes
from plainstake.portfolio.services import record_balances, set_history_progress, update_history
from plainstake.sync.accounts import AccountReading, ConnectionReading, get_holding_symbol, store_reading
from plainstake.sync.activities import sync_activities
from plainstake.sync.locks import lock_user_sync
from plainstake.users.models import User

logger = logging.getLogger(__name__)

OPEN_MARKET_SYNC_INTERVAL = timedelta(hours=1)
CLOSED_MARKET_SYNC_INTERVAL = timedelta(hours=4)
RETRY_INTERVAL = timedelta(minutes=5)
ACTIVITIES_STORED_PROGRESS = 0.4
MARKET_DATA_STORED_PROGRESS = 0.7


def sync_holdings(connection_id: UUID) -> None:
    """Store accounts and holdings only, without the slower activities and history."""
    with _lock_active_connection(connection_id) as connection:
        if connection:
            with _record_broker_failure(connection):
                store_reading(connection, _read_connection(connection))


def sync_connection(connection_id: UUID) -> None:
    """Store accounts, holdings and activities, and update the history. A broker's failure is recorded, not raised."""
    with _lock_active_connection(connection_id) as connection:
        if connection is None:
            return
        updated_account_ids = []
        is_read_complete = False
        with _record_broker_failure(connection):
            reading = _read_connection(connection)
            stored_accounts = store_reading(connection, reading)
            updated_account_ids = [account.id for account, _ in stored_accounts]
            token = get_connection_token(connection)
            for account, broker_account in stored_accounts:
                sync_activities(token, account, broker_account, reading.trading_day)
                set_history_progress(account, ACTIVITIES_STORED_PROGRESS)
            is_read_complete = True

        _update_histories(connection, updated_account_ids)

        # Last, so that the scheduler repeats a sync whose worker died.
        if is_read_complete:
            _schedule_next_sync(connection)


def sync_user_connections(user: User) -> None:
    for connection_id in user.connections.order_by("-created_at").values_list("id", flat=True):
        sync_connection(connection_id)


def extend_history(account_id: UUID) -> None:
    """Value the days since the last update from the last known holdings, without reading the broker."""
    accounts = Account.objects.filter(id=account_id)
    user_id = accounts.values_list("user_id", flat=True).first()
    if user_id is None:
        return
    with lock_user_sync(user_id):
        if account := accounts.first():
            update_history(account)


@contextmanager
def _lock_active_connection(connection_id: UUID) -> Iterator[BrokerConnection | None]:
    """Yield the connection as it is once the lock is held, or None where it is removed or needs a login."""
    connections = BrokerConnection.objects.filter(id=connection_id, status=ConnectionStatus.ACTIVE)
    user_id = connections.values_list("user_id", flat=True).first()
    if user_id is None:
        yield None
        return
    with lock_user_sync(user_id):
        yield connections.first()


@contextmanager
def _record_broker_failure(connection: BrokerConnection) -> Iterator[None]:
    try:
        yield
    except BrokerAuthenticationError:
        mark_needs_reauth(connection)
    except BrokerError as error:
        logger.warning("Sync of connection %s failed with %s", connection.id, type(error).__name__)
        retry_after = timedelta(seconds=error.retry_after_seconds if isinstance(error, BrokerRateLimitError) else 0)
        connection.has_sync_failed = True
        connection.next_sync_at = timezone.now() + max(retry_after, RETRY_INTERVAL)
        connection.save(update_fields=["has_sync_failed", "next_sync_at"])


def _read_connection(connection: BrokerConnection) -> ConnectionReading:
    """Read every account's holdings before anything is stored, and quote the symbols that have no quote yet."""
    read_at = timezone.now()
    gateway, token = get_broker_gateway(), get_connection_token(connection)
    accounts = [
        AccountReading(account, gateway.list_holdings(token, account.id)) for account in gateway.list_accounts(token)
    ]
    _ensure_quotes({get_holding_symbol(holding) for account in accounts for holding in account.holdings})
    status = get_market_status()
    # Brokers apply a split overnight, before its trading day opens.
    quantity_date = status.trading_day if status.is_open else timezone.localdate(read_at, EXCHANGE_TIME_ZONE)
    return ConnectionReading(read_at, status.trading_day, quantity_date, accounts)


def _update_histories(connection: BrokerConnection, updated_account_ids: list[UUID]) -> None:
    # A first sync ends even after a failure, with a history that starts today until activities arrive.
    needs_update = Q(id__in=updated_account_ids) | Q(history__progress__isnull=False)
    for account in connection.accounts.filter(needs_update).select_related("sync_state"):
        ensure_market_data(_list_symbols(account))
        set_history_progress(account, MARKET_DATA_STORED_PROGRESS)
        record_balances(account, account.sync_state.balances_date)
        update_history(account)


def _ensure_quotes(symbols: set[str]) -> None:
    # Without symbols, this loads only the market status, rates and catalog, and only on a new installation.
    ensure_market_data([])
    quoted_symbols = {symbol for symbol, quote in get_quotes(symbols).items() if not quote.is_stale}
    if unquoted_instruments := get_instruments(symbols - quoted_symbols):
        refresh_quotes(unquoted_instruments)


def _schedule_next_sync(connection: BrokerConnection) -> None:
    interval = OPEN_MARKET_SYNC_INTERVAL if get_market_status().is_open else CLOSED_MARKET_SYNC_INTERVAL
    connection.next_sync_at = timezone.now() + interval
    connection.save(update_fields=["next_sync_at"])


def _list_symbols(account: Account) -> set[str]:
    held_symbols = account.holdings.values_list("symbol", flat=True)
    traded_symbols = account.activities.exclude(quantity=0).values_list("symbol", flat=True)
    return set(held_symbols.union(traded_symbols))
