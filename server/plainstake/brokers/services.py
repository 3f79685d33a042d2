from django.db import transaction

from plainstake.brokers.models import BrokerConnection, ConnectionStatus, PendingRevocation
from plainstake.brokers.tasks import revoke_pending_tokens
from plainstake.brokers.tokens import build_cipher


def mark_needs_reauth(connection: BrokerConnection) -> None:
    """Record that the broker refused the connection's token, unless a login has replaced that token since."""
    refused_connection = BrokerConnection.objects.filter(id=connection.id, encrypted_token=connection.encrypted_token)
    if refused_connection.update(status=ConnectionStatus.NEEDS_REAUTH):
        connection.status = ConnectionStatus.NEEDS_REAUTH


def queue_token_revocation(connection: BrokerConnection) -> None:
    PendingRevocation.objects.create(encrypted_token=connection.encrypted_token)
    # The scheduler finds the row even if queueing fails.
    transaction.on_commit(lambda: revoke_pending_tokens.delay(), robust=True)


@transaction.atomic
def remove_connection(connection: BrokerConnection) -> None:
    queue_token_revocation(connection)
    connection.delete()


def reencrypt_tokens() -> int:
    """Encrypt every stored token with the first key of settings.BROKER_TOKEN_KEYS, and return the token count."""
    cipher = build_cipher()
    token_count = 0
    for rows in (BrokerConnection.objects.all(), PendingRevocation.objects.all()):
        for row_id, encrypted_token in rows.values_list("id", "encrypted_token").iterator():
            unchanged_row = rows.filter(id=row_id, encrypted_token=encrypted_token)
            token_count += unchanged_row.update(encrypted_token=cipher.rotate(encrypted_token).decode())
    return token_count
