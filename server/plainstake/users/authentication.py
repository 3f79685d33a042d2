from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from plainstake.users.models import Session, User
from plainstake.users.sessions import authenticate_access_token


class SessionTokenAuthentication(TokenAuthentication):
    """Accepts "Authorization: Bearer <access token>" while the token's Session exists."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = authenticate_access_token(key)
        return session.user, session


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_request_session(request: Request) -> Session:
    if not isinstance(request.auth, Session):
        raise NotAuthenticated
    return request.auth
