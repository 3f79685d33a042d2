from datetime import timedelta

from cryptography.fernet import Fernet
from django.core.management import call_command
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.models import FakeConnection
from plainstake.brokers.models import PendingRevocation
from plainstake.brokers.services import remove_connection
from plainstake.brokers.tasks import revoke_pending_tokens
from plainstake.brokers.tokens import get_connection_token


def test_removal_revokes_token(connection, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        remove_connection(connection)

    assert FakeConnection.objects.get().is_revoked
    assert not PendingRevocation.objects.exists()


def test_revocation_is_retried_after_outage_and_user_deletion(user, connection, time_machine):
    set_failure(Failure.BROKER_OUTAGE)
    remove_connection(connection)
    user.delete()
    revoke_pending_tokens()
    set_failure(Failure.BROKER_OUTAGE, is_enabled=False)
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    revoke_pending_tokens()

    assert FakeConnection.objects.get().is_revoked


def test_retry_waits_for_its_delay(connection):
    set_failure(Failure.BROKER_RATE_LIMIT)
    remove_connection(connection)

    revoke_pending_tokens()
    revoke_pending_tokens()

    assert PendingRevocation.objects.get().attempt_count == 1


def test_already_invalid_token_is_dropped(connection):
    set_failure(Failure.BROKER_REFUSAL)
    remove_connection(connection)

    revoke_pending_tokens()

    assert not PendingRevocation.objects.exists()


def test_old_key_can_be_dropped_after_reencryption(connection, settings):
    expected = get_connection_token(connection)
    new_key = Fernet.generate_key().decode()
    settings.BROKER_TOKEN_KEYS = [new_key, *settings.BROKER_TOKEN_KEYS]

    call_command("reencrypt_broker_tokens")

    settings.BROKER_TOKEN_KEYS = [new_key]
    connection.refresh_from_db()
    assert get_connection_token(connection) == expected
