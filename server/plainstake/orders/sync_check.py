"""Requires a recent sync for a confirmation. A worker reads the broker, so that a slow one cannot block the request."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.core.cache import cache
from django.db.models import QuerySet
from django.utils import timezone

from plainstake.brokers.models import Account, BrokerConnection, ConnectionStatus
from plainstake.common.errors import ConflictError
from plainstake.sync.services import sync_connection

MAX_SYNC_AGE = timedelta(minutes=5)
# A queued sync that has not ended by then is presumed lost.
SYNC_LEASE_SECONDS = 120
FAILED_SYNC_RETRY_SECONDS = 5


class SyncState(StrEnum):
    """Also the code of the 409 that refuses a confirmation."""

    IN_PROGRESS = "sync_in_progress"
    FAILED = "sync_failed"


def claim_sync(account_id: UUID) -> bool:
    """Return whether the caller must queue run_claimed_sync: a sync is needed, and none is running or just failed."""
    if not _filter_outdated_connection(account_id).exists():
        return False
    return cache.add(_build_cache_key(account_id), SyncState.IN_PROGRESS, SYNC_LEASE_SECONDS)


def run_claimed_sync(account_id: UUID) -> None:
    sync_outdated_account(account_id)
    if _filter_outdated_connection(account_id).exists():
        cache.set(_build_cache_key(account_id), SyncState.FAILED, FAILED_SYNC_RETRY_SECONDS)
    else:
        cache.delete(_build_cache_key(account_id))


def require_recent_sync(account: Account) -> None:
    """account must be locked, so that no sync can change its cash after the check."""
    if _filter_outdated_connection(account.id).exists():
        state = cache.get(_build_cache_key(account.id), SyncState.IN_PROGRESS)
        raise ConflictError(str(state), f"The last sync of account {account.id} is older than {MAX_SYNC_AGE}.")


def sync_outdated_account(account_id: UUID) -> None:
    """Read what the user did at the broker since the last sync. Call it in a worker, outside a transaction."""
    if connection := _filter_outdated_connection(account_id).first():
        sync_connection(connection.id)


def _filter_outdated_connection(account_id: UUID) -> QuerySet[BrokerConnection]:
    """Includes a connection that never synced, which can hold accounts that relinking moved to it."""
    connections = BrokerConnection.objects.filter(accounts=account_id, status=ConnectionStatus.ACTIVE)
    return connections.exclude(last_sync_at__gte=timezone.now() - MAX_SYNC_AGE)


def _build_cache_key(account_id: UUID) -> str:
    return f"orders:sync_state:{account_id}"
