import pytest

from plainstake.users.models import User
from tests.responses import get_error
from tests.users.identity_server import UNKNOWN_KEY, build_credential


@pytest.fixture(params=["apple", "google"])
def sign_in(request, anonymous_client, identity_server):
    provider = request.param
    return lambda **options: anonymous_client.post(f"/auth/{provider}", build_credential(provider, **options))


def test_valid_token_creates_user(sign_in):
    assert sign_in().status_code == 200
    assert User.objects.get().email == "new@example.com"


def test_verified_email_links_existing_user(sign_in, user):
    sign_in(email=user.email.upper(), email_verified="true")

    assert user.sessions.count() == 1


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_does_not_link_existing_user(sign_in, user, email_verified):
    assert get_error(sign_in(email=user.email, email_verified=email_verified)) == (400, "identity_email_unverified")


@pytest.mark.parametrize("sign_in", ["google"], indirect=True)
def test_address_that_google_does_not_host_does_not_link_existing_user(sign_in, user):
    assert get_error(sign_in(email=user.email, hd=None)) == (400, "identity_email_unverified")


@pytest.mark.parametrize(
    ("sign_in", "email"), [("google", "new@gmail.com"), ("apple", "new@example.com")], indirect=["sign_in"]
)
def test_gmail_and_apple_addresses_need_no_hosted_domain(sign_in, email):
    assert sign_in(email=email, hd=None).status_code == 200


def test_known_subject_signs_in_after_its_email_changed(sign_in):
    sign_in()
    sign_in(raw_nonce="second", email="changed@example.com")

    assert User.objects.get().sessions.count() == 2


@pytest.mark.parametrize(
    "overrides",
    [{"key": UNKNOWN_KEY}, {"iss": "https://example.com"}, {"aud": "other"}, {"exp": 1}, {"nonce": "other"}],
    ids=["signature", "issuer", "audience", "expiry", "nonce"],
)
def test_invalid_token_is_refused(sign_in, overrides):
    assert get_error(sign_in(**overrides)) == (400, "identity_token_invalid")
    assert not User.objects.exists()


def test_token_is_single_use(sign_in):
    sign_in()

    assert get_error(sign_in()) == (400, "identity_token_invalid")


def test_malformed_token_is_refused(anonymous_client, identity_server):
    response = anonymous_client.post("/auth/google", {"id_token": "malformed", "nonce": "nonce"})

    assert get_error(response) == (400, "identity_token_invalid")


def test_provider_without_client_id_is_refused(sign_in, settings):
    settings.APPLE_CLIENT_IDS = settings.GOOGLE_CLIENT_IDS = []

    assert get_error(sign_in()) == (400, "identity_provider_disabled")


def test_key_set_outage_is_reported(sign_in, identity_server):
    identity_server.failing_paths.add("/auth/keys")

    assert get_error(sign_in()) == (503, "identity_provider_unavailable")


def test_config_enables_only_configured_providers(anonymous_client, settings):
    settings.APPLE_CLIENT_IDS = []

    config = anonymous_client.get("/config").json()

    assert (config["is_apple_enabled"], config["is_google_enabled"]) == (False, True)


def test_apple_callback_redirects_to_app(client):
    response = client.post("/auth/apple/callback", {"code": "c", "id_token": "a.b.c", "state": "x&y", "user": "{}"})

    assert response["Location"] == "plainstake://auth/apple?code=c&id_token=a.b.c&state=x%26y"
