from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from plainstake.brokers.models import BrokerConnection, ConnectionStatus
from plainstake.market_data.selectors import get_market_status
from plainstake.portfolio.models import AccountHistory
from plainstake.sync import services

# A queued sync that has not finished by then is presumed lost, and is queued again.
SYNC_LEASE = timedelta(minutes=30)


@shared_task
def sync_connection(connection_id: str) -> None:
    services.sync_connection(UUID(connection_id))


@shared_task
def extend_history(account_id: str) -> None:
    services.extend_history(UUID(account_id))


@shared_task
def sync_connections() -> None:
    """Queue the syncs that are due, and an update of every history that is behind the current trading day."""
    now = timezone.now()
    due_connections = BrokerConnection.objects.filter(status=ConnectionStatus.ACTIVE, next_sync_at__lte=now)
    for connection_id in due_connections.order_by("next_sync_at").values_list("id", flat=True):
        if due_connections.filter(id=connection_id).update(next_sync_at=now + SYNC_LEASE):
            sync_connection.delay(str(connection_id))

    outdated_histories = AccountHistory.objects.filter(calculated_on__lt=get_market_status().trading_day)
    for account_id in outdated_histories.values_list("account_id", flat=True):
        extend_history.delay(str(account_id))
