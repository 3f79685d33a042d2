from django.db import transaction
from django.utils import timezone

from plainstake.brokers.login import complete_login, find_linked_connection
from plainstake.brokers.models import BrokerConnection
from plainstake.sync.locks import lock_user_sync
from plainstake.sync.services import sync_holdings
from plainstake.sync.tasks import sync_connection
from plainstake.users.models import User


def link_connection(*, user: User, callback_url: str) -> BrokerConnection:
    """Complete a hosted login. Accounts and holdings are stored on return, and the history follows in a task.

    A repeat with the same callback_url waits for the first call, and returns the same connection.
    """
    with lock_user_sync(user.id):
        if linked_connection := find_linked_connection(user=user, callback_url=callback_url):
            return linked_connection
        connection = complete_login(user=user, callback_url=callback_url)
        # Being due lets the scheduler finish the sync if queueing it fails.
        BrokerConnection.objects.filter(id=connection.id).update(next_sync_at=timezone.now())
        sync_holdings(connection.id)
    transaction.on_commit(lambda: sync_connection.delay(str(connection.id)), robust=True)
    return connection
