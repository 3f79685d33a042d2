"""The Sign in with Apple REST API. App Review requires that deleting an account revokes its Apple token."""

import json
from datetime import timedelta
from http import HTTPStatus
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import urlopen

import jwt
from django.conf import settings
from django.utils import timezone

from plainstake.common.errors import BadRequestError, ServiceUnavailableError
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.users.identity_tokens import APPLE_ISSUER

CALLBACK_PATH = "auth/apple/callback"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 5


class AppleRequestError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(f"The request to Apple failed with {code}.")
        self.code = code


@acquire_provider_slot()
def exchange_authorization_code(*, client_id: str, authorization_code: str) -> str:
    """Return Apple's refresh token."""
    fields = {
        "grant_type": "authorization_code",
        "code": authorization_code,
        "redirect_uri": f"{settings.API_URL}/{CALLBACK_PATH}",
    }
    try:
        response_body = _post_form(settings.APPLE_TOKEN_URL, client_id, fields)
    except AppleRequestError as error:
        if error.code == "invalid_grant":
            raise BadRequestError("identity_token_invalid", "Apple refused authorization_code.") from error
        raise ServiceUnavailableError("identity_provider_unavailable", str(error)) from error
    refresh_token: str = json.loads(response_body)["refresh_token"]
    return refresh_token


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> None:
    """Also succeeds for a token that is already invalid."""
    _post_form(settings.APPLE_REVOCATION_URL, client_id, {"token": refresh_token, "token_type_hint": "refresh_token"})


def _post_form(url: str, client_id: str, fields: dict[str, str]) -> bytes:
    form = urlencode({"client_id": client_id, "client_secret": _create_client_secret(client_id), **fields})
    try:
        with urlopen(url, form.encode(), REQUEST_TIMEOUT_SECONDS) as response:
            response_body: bytes = response.read()
    except HTTPError as error:
        code = json.load(error)["error"] if error.code == HTTPStatus.BAD_REQUEST else f"status {error.code}"
        raise AppleRequestError(code) from error
    except OSError as error:
        raise AppleRequestError(type(error).__name__) from error
    return response_body


def _create_client_secret(client_id: str) -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APPLE_KEY_ID})
