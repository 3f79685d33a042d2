from celery import shared_task
from django.utils import timezone

from plainstake.users.emails import send_email_change_notice
from plainstake.users.models import EmailCode, Session


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)
def notify_previous_email(previous_email: str) -> None:
    send_email_change_notice(previous_email=previous_email)


@shared_task
def delete_expired_credentials() -> None:
    EmailCode.objects.filter(expires_at__lt=timezone.now()).delete()
    Session.objects.filter(expires_at__lt=timezone.now()).delete()
