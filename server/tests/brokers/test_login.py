from datetime import timedelta

import pytest
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.fakes.hosted_login import get_callback_url
from plainstake.brokers.login import complete_login
from plainstake.brokers.services import mark_needs_reauth
from plainstake.brokers.tokens import get_connection_token
from plainstake.common.errors import BadRequestError
from tests.responses import get_error
from tests.users.factories import UserFactory


@pytest.fixture
def run_login(api_client):
    def _run_login(outcome="read_only", **body):
        response = api_client.post("/broker-logins", {"broker_id": "alder", **body})
        return get_callback_url(response.json()["login_url"], outcome)

    return _run_login


def get_refusal_code(user, callback_url):
    with pytest.raises(BadRequestError) as error:
        complete_login(user=user, callback_url=callback_url)
    return error.value.get_codes()


def test_connection_is_read_only_by_default(user, run_login):
    assert complete_login(user=user, callback_url=run_login()).mode == "read_only"


def test_requested_trading_is_granted(user, run_login):
    assert complete_login(user=user, callback_url=run_login("trading", mode="trading")).can_trade


def test_broker_can_grant_less_than_requested(user, run_login):
    assert complete_login(user=user, callback_url=run_login("read_only", mode="trading")).mode == "read_only"


def test_token_is_stored_encrypted(connection):
    assert get_connection_token(connection) not in connection.encrypted_token


@pytest.mark.parametrize(("outcome", "expected"), [("cancelled", "login_cancelled"), ("failed", "login_failed")])
def test_unsuccessful_login_creates_no_connection(user, run_login, outcome, expected):
    assert get_refusal_code(user, run_login(outcome)) == expected
    assert not user.connections.exists()


def test_state_is_single_use(user, run_login):
    callback_url = run_login()
    complete_login(user=user, callback_url=callback_url)

    assert get_refusal_code(user, callback_url) == "login_expired"


def test_state_is_bound_to_its_user(run_login):
    assert get_refusal_code(UserFactory(), run_login()) == "login_expired"


@pytest.mark.parametrize("minutes", [11, 31], ids=["at the broker", "at the server"])
def test_login_expires(user, run_login, time_machine, minutes):
    callback_url = run_login()
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert get_refusal_code(user, callback_url) == "login_expired"


@pytest.mark.parametrize("callback_url", ["", "http://[", "plainstake://broker-login?state=%00"])
def test_malformed_callback_url_is_refused(user, callback_url):
    assert get_refusal_code(user, callback_url) == "login_expired"


def test_reauthentication_repairs_same_connection(user, connection, run_login):
    mark_needs_reauth(connection)

    complete_login(user=user, callback_url=run_login(connection_id=connection.id))

    assert list(user.connections.values_list("id", "status")) == [(connection.id, "active")]


def test_upgrade_turns_trading_on_for_same_connection(user, connection, run_login):
    complete_login(user=user, callback_url=run_login("trading", mode="trading", connection_id=connection.id))

    assert list(user.connections.values_list("id", "mode")) == [(connection.id, "trading")]


def test_refusal_of_replaced_token_is_ignored(user, connection, run_login):
    complete_login(user=user, callback_url=run_login(connection_id=connection.id))

    mark_needs_reauth(connection)

    assert user.connections.get().status == "active"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"broker_id": "oak"}, "unknown_broker"),
        ({"broker_id": "birchwood", "mode": "trading"}, "trading_not_supported"),
    ],
)
def test_unsupported_login_is_refused(api_client, body, expected):
    assert get_error(api_client.post("/broker-logins", body)) == (400, expected)


def test_connection_of_other_broker_is_refused(api_client, connection):
    response = api_client.post("/broker-logins", {"broker_id": "cedar", "connection_id": connection.id})

    assert get_error(response) == (400, "broker_mismatch")


def test_connection_of_other_user_is_not_found(create_api_client, connection):
    body = {"broker_id": "alder", "connection_id": connection.id}

    assert create_api_client(UserFactory()).post("/broker-logins", body).status_code == 404


def test_gateway_outage_is_reported(api_client):
    set_failure(Failure.BROKER_OUTAGE)

    assert get_error(api_client.post("/broker-logins", {"broker_id": "alder"})) == (503, "broker_unavailable")
