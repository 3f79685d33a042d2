from django.db import transaction

from plainstake.brokers.models import BrokerConnection, ConnectionStatus, PendingRevocation
from plainstake.brokers.tasks import revoke_pending_tokens
from plainstake.common.encryption import decrypt_token, encrypt_token
from plainstake.users.models import AppleToken


def mark_needs_reauth(connection: BrokerConnection) -> None:
    """Record that the broker refused the connection's token, unless a login has replaced that token since."""
    refused_connection = BrokerConnection.objects.filter(id=connection.id, encrypted_token=connection.encrypted_token)
    if refused_connection.update(status=ConnectionStatus.NEEDS_REAUTH):
        connection.status = ConnectionStatus.NEEDS_REAUTH


@transaction.atomic
def remove_connection(connection: BrokerConnection) -> None:
    PendingRevocation.objects.create(encrypted_token=connection.encrypted_token)
    connection.delete()
    # The scheduler finds the revocation even if queueing fails.
    transaction.on_commit(lambda: revoke_pending_tokens.delay(), robust=True)


def reencrypt_tokens() -> int:
    """Encrypt every stored token with the first key of settings.BROKER_TOKEN_KEYS, and return the token count."""
    token_count = 0
    for rows in (BrokerConnection.objects.all(), PendingRevocation.objects.all(), AppleToken.objects.all()):
        for row_id, encrypted_token in rows.values_list("id", "encrypted_token").iterator():
            unchanged_row = rows.filter(id=row_id, encrypted_token=encrypted_token)
            token_count += unchanged_row.update(encrypted_token=encrypt_token(decrypt_token(encrypted_token)))
    return token_count
