from unittest.mock import ANY

import jwt
import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command

from plainstake.users.models import AppleToken, Session, User
from plainstake.users.tasks import revoke_apple_tokens
from tests.responses import get_error
from tests.users.identity_server import (
    APPLE_KEY_ID,
    APPLE_PRIVATE_KEY,
    APPLE_TEAM_ID,
    CLIENT_ID,
    EXPIRED_CODE,
    build_credential,
)


@pytest.fixture
def sign_in(anonymous_client, identity_server, user):
    def _sign_in(code="code"):
        credential = build_credential("apple", raw_nonce=f"nonce-for-{code}", email=user.email)
        return anonymous_client.post("/auth/apple", credential | {"authorization_code": code})

    return _sign_in


@pytest.fixture
def delete_user(create_api_client, user, django_capture_on_commit_callbacks):
    def _delete_user():
        with django_capture_on_commit_callbacks(execute=True):
            assert create_api_client(user).delete("/me").status_code == 204

    return _delete_user


def test_sign_in_exchanges_the_authorization_code(sign_in, identity_server, settings):
    settings.API_URL = "https://api.example.com"

    sign_in()

    assert identity_server.last_form_by_path["/auth/token"] == {
        "client_id": CLIENT_ID,
        "client_secret": ANY,
        "grant_type": "authorization_code",
        "code": "code",
        "redirect_uri": "https://api.example.com/auth/apple/callback",
    }


def test_client_secret_is_signed_with_the_team_key(sign_in, identity_server):
    sign_in()

    client_secret = identity_server.last_form_by_path["/auth/token"]["client_secret"]
    claims = jwt.decode(client_secret, APPLE_PRIVATE_KEY.public_key(), ["ES256"], audience="https://appleid.apple.com")
    assert claims == {"iss": APPLE_TEAM_ID, "sub": CLIENT_ID, "aud": ANY, "iat": ANY, "exp": ANY}
    assert jwt.get_unverified_header(client_secret)["kid"] == APPLE_KEY_ID


def test_token_is_stored_encrypted(sign_in):
    sign_in()

    assert "token-for-code" not in AppleToken.objects.get().encrypted_token


def test_expired_code_does_not_sign_in(sign_in):
    assert get_error(sign_in(EXPIRED_CODE)) == (400, "identity_token_invalid")
    assert not Session.objects.exists()


def test_failed_exchange_creates_no_user(anonymous_client, identity_server):
    anonymous_client.post("/auth/apple", build_credential("apple") | {"authorization_code": EXPIRED_CODE})

    assert "/auth/token" in identity_server.last_form_by_path
    assert not User.objects.exists()


def test_outage_during_the_exchange_is_reported(sign_in, identity_server):
    identity_server.failing_paths.add("/auth/token")

    assert get_error(sign_in()) == (503, "identity_provider_unavailable")


def test_deletion_revokes_the_newest_token(sign_in, delete_user, identity_server):
    sign_in("first")
    sign_in("second")

    delete_user()

    assert identity_server.last_form_by_path["/auth/revoke"] == {
        "client_id": CLIENT_ID,
        "client_secret": ANY,
        "token": "token-for-second",
        "token_type_hint": "refresh_token",
    }


def test_revoked_token_is_deleted(sign_in, delete_user):
    sign_in()

    delete_user()

    assert not AppleToken.objects.exists()


def test_token_of_an_existing_user_is_not_revoked(sign_in, identity_server):
    sign_in()

    revoke_apple_tokens()

    assert "/auth/revoke" not in identity_server.last_form_by_path


def test_revocation_is_retried_after_an_outage(sign_in, delete_user, identity_server):
    sign_in()
    identity_server.failing_paths.add("/auth/revoke")
    delete_user()
    identity_server.failing_paths.clear()
    identity_server.last_form_by_path.clear()

    revoke_apple_tokens()

    assert identity_server.last_form_by_path["/auth/revoke"]["token"] == "token-for-code"


def test_token_can_be_revoked_after_key_rotation(sign_in, delete_user, identity_server, settings):
    sign_in()
    new_key = Fernet.generate_key().decode()
    settings.BROKER_TOKEN_KEYS = [new_key, *settings.BROKER_TOKEN_KEYS]
    call_command("reencrypt_broker_tokens")
    settings.BROKER_TOKEN_KEYS = [new_key]

    delete_user()

    assert identity_server.last_form_by_path["/auth/revoke"]["token"] == "token-for-code"
