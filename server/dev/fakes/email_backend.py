from collections.abc import Sequence
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.failures import Failure, begin_provider_call
from dev.models import FakeEmail


class FakeEmailBackend(BaseEmailBackend):
    """Stores messages for GET /dev/outbox."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        failures = begin_provider_call(Failure.EMAIL_DELAY)
        if Failure.EMAIL_FAILURE in failures:
            raise SMTPServerDisconnected("The email_failure switch is on.")
        if Failure.EMAIL_RATE_LIMIT in failures:
            refusal = (450, b"The email_rate_limit switch is on.")
            raise SMTPRecipientsRefused(dict.fromkeys(email_messages[0].recipients(), refusal))
        FakeEmail.objects.bulk_create(
            FakeEmail(to=recipient, subject=str(message.subject), body=str(message.body))
            for message in email_messages
            for recipient in message.recipients()
        )
        return len(email_messages)
