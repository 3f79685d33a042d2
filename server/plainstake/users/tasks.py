import logging

from celery import shared_task
from django.utils import timezone

from plainstake.common.encryption import decrypt_token
from plainstake.users.apple_tokens import AppleRequestError, revoke_refresh_token
from plainstake.users.emails import send_email_change_notice
from plainstake.users.models import AppleToken, EmailCode, Session

logger = logging.getLogger(__name__)


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)
def notify_previous_email(previous_email: str) -> None:
    send_email_change_notice(previous_email=previous_email)


@shared_task
def delete_expired_credentials() -> None:
    EmailCode.objects.filter(expires_at__lt=timezone.now()).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()


@shared_task
def revoke_apple_tokens() -> None:
    """Revoke the tokens of deleted users. One that fails stays for the next scheduled run."""
    for token in AppleToken.objects.filter(identity=None):
        try:
            revoke_refresh_token(client_id=token.client_id, refresh_token=decrypt_token(token.encrypted_token))
        except AppleRequestError as error:
            logger.warning("Revocation of Apple token %s failed with %s", token.id, error.code)
        else:
            token.delete()
