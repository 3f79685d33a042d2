from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from plainstake.users.models import User


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
