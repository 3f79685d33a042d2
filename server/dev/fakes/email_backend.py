from collections.abc import Sequence
from smtplib import SMTPServerDisconnected

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.failures import Failure, is_failure_enabled
from dev.models import FakeEmail


class FakeEmailBackend(BaseEmailBackend):
    """Stores messages for GET /dev/outbox."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        if is_failure_enabled(Failure.EMAIL_FAILURE):
            raise SMTPServerDisconnected("The email_failure switch is on.")
        FakeEmail.objects.bulk_create(
            FakeEmail(to=recipient, subject=str(message.subject), body=str(message.body))
            for message in email_messages
            for recipient in message.recipients()
        )
        return len(email_messages)
