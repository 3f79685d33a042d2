from smtplib import SMTPException

from django.core.mail import send_mail

from plainstake.common.errors import ServiceUnavailableError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.users.email_codes import CODE_LIFETIME_MINUTES


def send_code_email(*, email: str, code: str, purpose: str) -> None:
    """Sent within the request, so that the user learns of a failure and the code never enters the task queue."""
    body = (
        f"Enter {code} in Plainstake to {purpose}. It works once, for {CODE_LIFETIME_MINUTES} minutes.\n\n"
        "If you did not ask for it, you can ignore this message. Never share this code.\n"
    )
    try:
        with acquire_provider_slot():
            _send_email(f"{code} is your Plainstake code", body, email)
    except OSError as error:
        raise ServiceUnavailableError("email_unavailable", "The SMTP server did not accept the message.") from error


def send_email_change_notice(*, previous_email: str) -> None:
    body = (
        "Your Plainstake account now signs in with a different e-mail address.\n\n"
        "If you did not make this change, reply to this message, and withdraw Plainstake's access "
        "in your broker's security settings.\n"
    )
    _send_email("Your Plainstake e-mail address was changed", body, previous_email)


def _send_email(subject: str, body: str, recipient: str) -> None:
    try:
        send_mail(subject, body, None, [recipient])
    except SMTPException as error:
        # The server's reply can quote recipient, which must stay out of the logs.
        raise SMTPException(f"send_mail failed with {type(error).__name__}.") from None
