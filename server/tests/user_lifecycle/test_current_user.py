import pytest

from plainstake.notifications.models import PushToken
from plainstake.users.sessions import authenticate_access_token, create_session
from tests.notifications.factories import PushTokenFactory
from tests.responses import get_error
from tests.users.factories import UserFactory


@pytest.fixture
def new_user_client(db, create_api_client):
    return create_api_client(UserFactory(disclaimer_accepted_at=None))


def test_disclaimer_is_required_outside_me(new_user_client):
    assert get_error(new_user_client.get("/goals")) == (403, "disclaimer_required")


def test_accepting_disclaimer_opens_other_routes(new_user_client):
    new_user_client.post("/me/disclaimer")

    assert new_user_client.get("/goals").status_code == 200


def test_repeated_acceptance_keeps_first_timestamp(new_user_client):
    assert new_user_client.post("/me/disclaimer").json() == new_user_client.post("/me/disclaimer").json()


def test_user_reports_a_connection(api_client, linked_account):
    assert api_client.get("/me").json()["has_connection"] is True


def test_display_currency_is_compared_without_case(api_client, linked_account):
    assert api_client.patch("/me", {"display_currency": "eur"}).json()["display_currency"] == "EUR"


def test_display_currency_without_rate_is_refused(api_client):
    assert get_error(api_client.patch("/me", {"display_currency": "HKD"})) == (400, "currency_unavailable")


def test_time_zone_is_stored(api_client):
    assert api_client.patch("/me", {"time_zone": "Asia/Calcutta"}).json()["time_zone"] == "Asia/Calcutta"


def test_unknown_time_zone_is_refused(api_client):
    assert get_error(api_client.patch("/me", {"time_zone": "Mars/Olympus"})) == (400, "time_zone_unknown")


def test_sign_out_ends_access_token(user, anonymous_client):
    tokens = create_session(user)

    anonymous_client.post("/auth/sign-out", {"refresh": tokens.refresh})

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {tokens.access}"}).status_code == 401


def test_sign_out_ends_refresh_token(user, anonymous_client):
    body = {"refresh": create_session(user).refresh}

    anonymous_client.post("/auth/sign-out", body)

    assert anonymous_client.post("/auth/refresh", body).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(user, api_client, anonymous_client):
    anonymous_client.post("/auth/sign-out", {"refresh": create_session(user).refresh})

    assert api_client.get("/me").status_code == 200


def test_sign_out_removes_only_its_push_token(user, anonymous_client):
    other_token = PushTokenFactory(user=user)
    tokens = create_session(user)
    PushTokenFactory(user=user, session=authenticate_access_token(tokens.access))

    anonymous_client.post("/auth/sign-out", {"refresh": tokens.refresh})

    assert list(PushToken.objects.all()) == [other_token]


def test_sign_out_accepts_a_refresh_token_whose_rotation_never_reached_the_device(user, anonymous_client):
    body = {"refresh": create_session(user).refresh}
    anonymous_client.post("/auth/refresh", body)

    anonymous_client.post("/auth/sign-out", body)

    assert not user.sessions.exists()
