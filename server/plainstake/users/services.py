from django.db import IntegrityError, transaction
from django.utils import timezone

from plainstake.common.encryption import encrypt_token
from plainstake.common.errors import BadRequestError, InvalidFieldError
from plainstake.users.apple_tokens import exchange_authorization_code
from plainstake.users.email_codes import consume_email_code, create_email_code
from plainstake.users.emails import send_code_email
from plainstake.users.identity_tokens import VerifiedIdentity, verify_identity_token
from plainstake.users.models import AppleToken, ExternalIdentity, IdentityProvider, User
from plainstake.users.sessions import SessionTokens, create_session
from plainstake.users.tasks import notify_previous_email


def request_sign_in_code(*, email: str) -> None:
    send_code_email(email=email, code=create_email_code(email=email, user=None), purpose="sign in")


def sign_in_with_code(*, email: str, code: str) -> SessionTokens:
    consume_email_code(email=email, user=None, code=code)
    user, _ = User.objects.get_or_create(email=email)
    return create_session(user)


def sign_in_with_google(*, id_token: str, nonce: str) -> SessionTokens:
    verified_identity = verify_identity_token(provider=IdentityProvider.GOOGLE, id_token=id_token, nonce=nonce)
    return create_session(_get_or_create_identity(verified_identity).user)


def sign_in_with_apple(*, id_token: str, nonce: str, authorization_code: str | None = None) -> SessionTokens:
    verified_identity = verify_identity_token(provider=IdentityProvider.APPLE, id_token=id_token, nonce=nonce)
    if not authorization_code:
        return create_session(_get_or_create_identity(verified_identity).user)

    client_id = verified_identity.client_id
    # Before the user is created, so that a failed exchange stores no e-mail address.
    refresh_token = exchange_authorization_code(client_id=client_id, authorization_code=authorization_code)
    identity = _get_or_create_identity(verified_identity)
    AppleToken.objects.update_or_create(
        identity=identity, defaults={"client_id": client_id, "encrypted_token": encrypt_token(refresh_token)}
    )
    return create_session(identity.user)


def accept_disclaimer(user: User) -> None:
    if user.disclaimer_accepted_at is None:
        user.disclaimer_accepted_at = timezone.now()
        user.save(update_fields=["disclaimer_accepted_at"])


def request_email_change(*, user: User, email: str) -> None:
    """Does not check whether email is in use: that is revealed only to its owner, on confirmation."""
    if email == user.email:
        raise InvalidFieldError("email", "email_unchanged", "email equals the current address.")
    send_code_email(email=email, code=create_email_code(email=email, user=user), purpose="confirm your new address")


def confirm_email_change(*, user: User, email: str, code: str) -> None:
    consume_email_code(email=email, user=user, code=code)
    previous_email = user.email
    try:
        with transaction.atomic():
            User.objects.filter(id=user.id).update(email=email)
            transaction.on_commit(lambda: notify_previous_email.delay(previous_email), robust=True)
    except IntegrityError as error:
        raise InvalidFieldError("email", "email_in_use", "email belongs to another user.") from error
    user.email = email


@transaction.atomic
def _get_or_create_identity(verified_identity: VerifiedIdentity) -> ExternalIdentity:
    lookup = {"provider": verified_identity.provider, "subject": verified_identity.subject}
    if identity := ExternalIdentity.objects.filter(**lookup).first():
        return identity
    if verified_identity.verified_email is None:
        raise BadRequestError("identity_email_unverified", "A first sign-in requires a verified email claim.")
    user, _ = User.objects.get_or_create(email=verified_identity.verified_email)
    identity, _ = ExternalIdentity.objects.get_or_create(**lookup, defaults={"user": user})
    return identity
