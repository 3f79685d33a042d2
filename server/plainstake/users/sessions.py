from dataclasses import dataclass
from uuid import UUID, uuid4

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from plainstake.users.models import Session, User

SESSION_ID_CLAIM = "sid"
REFRESH_TOKEN_ID_CLAIM = "rid"


@dataclass(frozen=True)
class SessionTokens:
    access: str
    refresh: str


def create_session(user: User) -> SessionTokens:
    return _issue_tokens(Session(id=uuid4(), user=user))


@transaction.atomic
def rotate_session(encoded_refresh_token: str) -> SessionTokens:
    """Exchange a refresh token for a new pair.

    The response can be lost, so the token stays valid until either token of the new pair is used. A repeated exchange
    invalidates the refresh token of the earlier one, so that only one holder can continue the session.
    """
    token = _decode_token(RefreshToken, encoded_refresh_token)
    session = Session.objects.select_for_update().filter(id=token[SESSION_ID_CLAIM]).first()
    if session is None or token["jti"] not in (session.refresh_token_id, session.previous_refresh_token_id):
        raise _create_session_error()
    session.previous_refresh_token_id = token["jti"]
    return _issue_tokens(session)


def authenticate_access_token(encoded_access_token: str) -> Session:
    token = _decode_token(AccessToken, encoded_access_token)
    session = _get_token_session(token)
    if session.previous_refresh_token_id:
        _confirm_rotation(session, token)
    return session


def get_refresh_token_session(encoded_refresh_token: str) -> Session:
    """Also accepts a refresh token that was already rotated, which is sufficient for signing out."""
    return _get_token_session(_decode_token(RefreshToken, encoded_refresh_token))


def end_session(session: Session) -> None:
    group_name = get_session_group_name(session.id)
    session.delete()
    transaction.on_commit(lambda: _close_sockets(group_name), robust=True)


def get_session_group_name(session_id: UUID) -> str:
    """The Channels group that receives a "session.ended" event."""
    return f"session.{session_id}"


def _close_sockets(group_name: str) -> None:
    if channel_layer := get_channel_layer():
        async_to_sync(channel_layer.group_send)(group_name, {"type": "session.ended"})


def _confirm_rotation(session: Session, access_token: Token) -> None:
    """Invalidate the previous refresh token if access_token belongs to the newest pair."""
    sessions = Session.objects.filter(id=session.id, refresh_token_id=access_token.get(REFRESH_TOKEN_ID_CLAIM))
    sessions.update(previous_refresh_token_id="")


def _issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    access_token = refresh_token.access_token
    access_token[REFRESH_TOKEN_ID_CLAIM] = refresh_token["jti"]
    session.refresh_token_id = refresh_token["jti"]
    session.expires_at = timezone.now() + RefreshToken.lifetime
    session.save()
    return SessionTokens(access=str(access_token), refresh=str(refresh_token))


def _decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        # simplejwt annotates the encoded string as Token.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise _create_session_error() from error


def _get_token_session(token: Token) -> Session:
    session = Session.objects.select_related("user").filter(id=token.get(SESSION_ID_CLAIM)).first()
    if session is None:
        raise _create_session_error()
    return session


def _create_session_error() -> AuthenticationFailed:
    return AuthenticationFailed("The token is malformed or expired, or its session has ended.", "session_invalid")
