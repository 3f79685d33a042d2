import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from plainstake.common.errors import InvalidFieldError
from plainstake.users.models import EmailCode, User

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def create_email_code(*, email: str, user: User | None) -> str:
    """Return a new code, which replaces any earlier one for the same email and user."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    EmailCode.objects.update_or_create(
        email=email,
        user=user,
        defaults={
            "code_hash": _hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    return code


def consume_email_code(*, email: str, user: User | None, code: str) -> None:
    """Delete the matching code, or raise. A failed attempt is committed before the error is raised."""
    with transaction.atomic(durable=True):
        email_code = EmailCode.objects.select_for_update().filter(email=email, user=user).first()
        if email_code is None or email_code.expires_at <= timezone.now():
            raise InvalidFieldError("code", "code_expired", "The code has expired or was already used.")
        if email_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
            raise InvalidFieldError("code", "code_attempts_exceeded", f"{MAX_FAILED_ATTEMPTS} attempts have failed.")
        if constant_time_compare(email_code.code_hash, _hash_code(email, code)):
            email_code.delete()
            return
        email_code.failed_attempt_count += 1
        email_code.save(update_fields=["failed_attempt_count"])
    raise InvalidFieldError("code", "code_incorrect", "The code does not match.")


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("email_code", f"{email}:{code}", algorithm="sha256").hexdigest()
