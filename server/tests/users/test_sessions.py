from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from plainstake.users.sessions import REFRESH_TOKEN_ID_CLAIM, create_session, rotate_session
from tests.responses import get_error


@pytest.fixture
def tokens(user):
    return create_session(user)


@pytest.fixture
def refresh_session(anonymous_client):
    return lambda refresh_token: anonymous_client.post("/auth/refresh", {"refresh": refresh_token})


@pytest.fixture
def get_current_user(anonymous_client):
    return lambda access_token: anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def test_refresh_returns_working_access_token(tokens, refresh_session, get_current_user):
    assert get_current_user(refresh_session(tokens.refresh).json()["access"]).status_code == 200


def test_rotated_refresh_token_can_be_refreshed(tokens, refresh_session):
    assert refresh_session(refresh_session(tokens.refresh).json()["refresh"]).status_code == 200


def test_refresh_can_be_repeated_after_lost_responses(tokens, refresh_session):
    refresh_session(tokens.refresh)
    refresh_session(tokens.refresh)

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        new_tokens = refresh_session(tokens.refresh).json()

        assert refresh_session(new_tokens["refresh"]).status_code == 200


def test_request_with_previous_access_token_keeps_the_refresh_repeatable(tokens, refresh_session, get_current_user):
    refresh_session(tokens.refresh)

    get_current_user(tokens.access)

    assert refresh_session(tokens.refresh).status_code == 200


def test_refresh_token_ends_when_the_new_access_token_is_used(tokens, refresh_session, get_current_user):
    get_current_user(refresh_session(tokens.refresh).json()["access"])

    assert get_error(refresh_session(tokens.refresh)) == (401, "session_invalid")


def test_refresh_token_ends_when_the_new_refresh_token_is_used(tokens, refresh_session):
    refresh_session(refresh_session(tokens.refresh).json()["refresh"])

    assert get_error(refresh_session(tokens.refresh)) == (401, "session_invalid")


def test_repeated_refresh_ends_the_refresh_token_of_the_first_response(tokens, refresh_session):
    first_tokens = refresh_session(tokens.refresh).json()

    refresh_session(tokens.refresh)

    assert get_error(refresh_session(first_tokens["refresh"])) == (401, "session_invalid")


def test_concurrent_refreshes_leave_one_valid_refresh_token(run_in_parallel, tokens, refresh_session):
    rotate_tokens = partial(rotate_session, tokens.refresh)

    new_pairs = run_in_parallel(rotate_tokens, rotate_tokens)

    assert sorted(refresh_session(pair.refresh).status_code for pair in new_pairs) == [200, 401]


def test_access_token_without_a_refresh_token_id_is_accepted(tokens, refresh_session, get_current_user):
    access_token = AccessToken(tokens.access)
    del access_token[REFRESH_TOKEN_ID_CLAIM]
    refresh_session(tokens.refresh)

    assert get_current_user(access_token).status_code == 200


def test_access_token_expires_after_fifteen_minutes(tokens, get_current_user):
    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert get_error(get_current_user(tokens.access)) == (401, "session_invalid")


def test_refresh_token_is_not_an_access_token(tokens, get_current_user):
    assert get_current_user(tokens.refresh).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens, refresh_session):
    assert refresh_session(tokens.access).status_code == 401


def test_malformed_refresh_token_is_refused(refresh_session):
    assert get_error(refresh_session("not.a.token")) == (401, "session_invalid")


def test_refresh_token_of_deleted_user_is_refused(user, tokens, refresh_session):
    user.delete()

    assert refresh_session(tokens.refresh).status_code == 401
