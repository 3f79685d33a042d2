from urllib.parse import urlsplit

import pytest
from django.core.mail import get_connection, send_mail

from dev.failures import Failure, get_enabled_failures, set_failure
from dev.market_controls import clear_market_overrides, update_market
from plainstake.market_data.selectors import get_latest_fx_rates, get_market_status, get_quotes
from plainstake.users.models import User
from tests.api_client import ValidatingAPIClient
from tests.market_data.scenarios import build_account, build_instrument, build_scenario, build_series
from tests.responses import get_error

SESSION_BODY = {"email": "sample@example.com", "broker_ids": ["alder"]}


@pytest.fixture(autouse=True)
def small_scenario(load_scenario):
    load_scenario(build_scenario(accounts=[build_account()], fx_rates={"EUR": build_series(0.9, 0.92)}))


@pytest.fixture
def create_session_client(anonymous_client):
    def _create_session_client():
        access_token = anonymous_client.post("/dev/sessions", SESSION_BODY).json()["access"]
        return ValidatingAPIClient(headers={"Authorization": f"Bearer {access_token}"})

    return _create_session_client


def test_reset_deletes_users_and_failures(anonymous_client, create_session_client):
    create_session_client()
    set_failure(Failure.BROKER_OUTAGE)

    anonymous_client.post("/dev/reset", build_scenario())

    assert not User.objects.exists()
    assert get_enabled_failures() == set()


def test_reset_replaces_market_data(anonymous_client):
    anonymous_client.post("/dev/reset", build_scenario(build_instrument("BBB")))

    assert set(get_quotes(["AAA", "BBB"])) == {"BBB"}


def test_reset_accepts_scenario_above_api_size_limit(anonymous_client):
    scenario = build_scenario(build_instrument(description="word " * 20_000))

    assert anonymous_client.post("/dev/reset", scenario).status_code == 204


@pytest.mark.parametrize("scenario", [{"instruments": []}, {"benchmark": {"March": 1}}, {"benchmark": {}}, [1]])
def test_invalid_scenario_changes_nothing(anonymous_client, user, scenario):
    assert get_error(anonymous_client.post("/dev/reset", scenario)) == (400, "invalid_scenario")
    assert User.objects.exists()


def test_session_has_synced_portfolio(create_session_client):
    assert create_session_client().get("/portfolio").json()["total_value"] == "2100"


def test_repeated_session_reuses_connection(create_session_client):
    create_session_client()

    assert len(create_session_client().get("/connections").json()["results"]) == 1


def test_market_update_replaces_stored_values(anonymous_client):
    anonymous_client.patch("/dev/market", {"prices": {"aaa": 149}, "fx_rates": {"EUR": 2}, "is_open": False})

    assert get_quotes(["AAA"])["AAA"].price == 149
    assert get_latest_fx_rates()["EUR"].rate == 2
    assert not get_market_status().is_open


def test_clearing_overrides_restores_scenario():
    expected_rates = get_latest_fx_rates()
    update_market(prices={"AAA": 0}, fx_rates={"EUR": 2, "HKD": 8}, is_open=False)

    clear_market_overrides()

    assert get_quotes(["AAA"])["AAA"].price == 110
    assert get_latest_fx_rates() == expected_rates
    assert get_market_status().is_open


def test_sync_job_reads_connections_that_are_not_due(anonymous_client, create_session_client):
    session_client = create_session_client()
    anonymous_client.patch("/dev/failures", {"broker_refusal": True})

    anonymous_client.post("/dev/jobs/sync_connections")

    assert session_client.get("/connections").json()["results"][0]["status"] == "needs_reauth"


def test_unknown_job_is_not_found(anonymous_client):
    assert anonymous_client.post("/dev/jobs/unknown").status_code == 404


def test_outbox_lists_emails(anonymous_client):
    backend = get_connection("dev.fakes.email_backend.FakeEmailBackend")
    send_mail("Your code", "123456", None, ["sample@example.com"], connection=backend)

    [email] = anonymous_client.get("/dev/outbox").json()["emails"]

    assert (email["to"], email["body"]) == ("sample@example.com", "123456")


def test_login_page_can_be_framed(api_client):
    login_url = api_client.post("/broker-logins", {"broker_id": "cedar"}).json()["login_url"]

    response = api_client.get(urlsplit(login_url).path)

    assert b"Cedar Direct" in response.content
    assert "X-Frame-Options" not in response.headers


def test_control_page_has_failure_switches(anonymous_client):
    assert b'name="order_rejection"' in anonymous_client.get("/dev").content
