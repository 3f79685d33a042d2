import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from plainstake.brokers.interface import (
    BrokerAuthenticationError,
    BrokerError,
    BrokerRateLimitError,
    get_broker_gateway,
)
from plainstake.brokers.models import PendingRevocation
from plainstake.common.encryption import decrypt_token

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(minutes=5)
MAX_RETRY_DELAY = timedelta(hours=6)


@shared_task
def revoke_pending_tokens() -> None:
    while revocation := _claim_due_revocation():
        _revoke_token(revocation)


@transaction.atomic
def _claim_due_revocation() -> PendingRevocation | None:
    """Schedule the next attempt before making this one, so that a crash leads to a retry."""
    now = timezone.now()
    revocation = PendingRevocation.objects.select_for_update(skip_locked=True).filter(next_attempt_at__lte=now).first()
    if revocation:
        revocation.attempt_count += 1
        revocation.next_attempt_at = now + min(RETRY_DELAY_STEP * revocation.attempt_count, MAX_RETRY_DELAY)
        revocation.save()
    return revocation


def _revoke_token(revocation: PendingRevocation) -> None:
    try:
        get_broker_gateway().revoke_connection(decrypt_token(revocation.encrypted_token))
    except BrokerAuthenticationError:
        logger.info("The token of revocation %s was already invalid.", revocation.id)
    except BrokerRateLimitError as error:
        retry_at = timezone.now() + timedelta(seconds=error.retry_after_seconds)
        PendingRevocation.objects.filter(id=revocation.id, next_attempt_at__lt=retry_at).update(
            next_attempt_at=retry_at
        )
        return
    except BrokerError as error:
        logger.warning("Revocation %s failed on attempt %d: %r", revocation.id, revocation.attempt_count, type(error))
        return
    revocation.delete()
