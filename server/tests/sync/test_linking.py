from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connections

from dev.failures import Failure, set_failure
from dev.fakes.hosted_login import get_callback_url
from dev.sessions import connect_broker
from plainstake.brokers.interface import ConnectionMode
from plainstake.brokers.models import Account
from plainstake.portfolio.models import Valuation
from plainstake.sync.services import sync_connection
from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields
from tests.responses import get_error

CLOSES = {"AAA": [100, 105, 110]}
ACCOUNT = build_account({"AAA": 10}, institution_account_id="A-1")


def run_hosted_login(api_client, **fields):
    """Return the body of the request that completes the login."""
    login_url = api_client.post("/broker-logins", {"broker_id": "alder", **fields}).json()["login_url"]
    return {"callback_url": get_callback_url(login_url, ConnectionMode.READ_ONLY)}


@pytest.fixture
def complete_login(api_client):
    """Go through the hosted login over HTTP. The queued history task runs only where the test runs commit hooks."""

    def _complete_login(**fields):
        response = api_client.post("/broker-logins/complete", run_hosted_login(api_client, **fields))
        assert response.status_code == 200, response.content
        return response.json()

    return _complete_login


def test_completed_login_returns_the_linked_accounts(update_providers, complete_login):
    update_providers(CLOSES, ACCOUNT, build_account({}, name="IRA"))

    assert [account["name"] for account in complete_login()["accounts"]] == ["Individual", "IRA"]


def test_holdings_show_while_the_history_is_in_progress(update_providers, complete_login, get_portfolio):
    update_providers(CLOSES, ACCOUNT)

    complete_login()

    assert select_fields([get_portfolio()], "total_value", "day_change", "history_progress") == [("1100", "50", 0.1)]


def test_queued_task_completes_the_history(
    update_providers, complete_login, get_portfolio, django_capture_on_commit_callbacks
):
    update_providers(CLOSES, ACCOUNT)

    with django_capture_on_commit_callbacks(execute=True):
        complete_login()

    performance = get_portfolio("/performance", period="ALL")
    assert (performance["start_date"], performance["history_progress"]) == (DAYS[0], None)


def test_repeated_completion_returns_the_same_connection(update_providers, api_client):
    update_providers(CLOSES, ACCOUNT)
    body = run_hosted_login(api_client)
    first_response = api_client.post("/broker-logins/complete", body)

    assert api_client.post("/broker-logins/complete", body).json() == first_response.json()


def test_concurrent_completions_link_one_connection(run_in_parallel, update_providers, create_api_client, user):
    update_providers(CLOSES, ACCOUNT)
    body = run_hosted_login(create_api_client(user))
    requests = [partial(create_api_client(user).post, "/broker-logins/complete", body) for _ in range(3)]

    responses = run_in_parallel(*requests)

    assert [response.json()["id"] for response in responses] == [str(user.connections.get().id)] * 3


def test_repeated_completion_does_not_restore_a_removed_connection(update_providers, api_client):
    update_providers(CLOSES, ACCOUNT)
    body = run_hosted_login(api_client)
    connection = api_client.post("/broker-logins/complete", body).json()
    api_client.delete(f"/connections/{connection['id']}")

    assert get_error(api_client.post("/broker-logins/complete", body)) == (400, "login_expired")


def test_callback_url_without_a_known_state_is_refused(api_client):
    response = api_client.post("/broker-logins/complete", {"callback_url": "plainstake://broker-login?state=x"})

    assert get_error(response) == (400, "login_expired")


def test_account_linked_twice_counts_once(link_portfolio, link_broker, user, get_portfolio):
    link_portfolio(CLOSES, ACCOUNT)

    new_connection = link_broker(user)

    portfolio = get_portfolio()
    assert portfolio["total_value"] == "1100"
    assert [connection["id"] for connection in portfolio["connections"]] == [str(new_connection.id)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_syncs_store_one_account_and_one_history(update_providers, user):
    update_providers(CLOSES, ACCOUNT)
    connection = connect_broker(user, "alder", ConnectionMode.READ_ONLY)

    def sync_in_thread(_):
        try:
            sync_connection(connection.id)
        finally:
            connections.close_all()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(sync_in_thread, range(4)))

    assert (Account.objects.count(), Valuation.objects.count()) == (1, 2)


def test_relinking_keeps_the_account_and_its_history(link_portfolio, update_providers, link_broker, user, get_return):
    account_id = link_portfolio({"AAA": [100]}, ACCOUNT | {"activity_start_date": None}).accounts.get().id
    update_providers(CLOSES, ACCOUNT | {"activity_start_date": None})

    link_broker(user)

    assert (Account.objects.get().id, get_return()) == (account_id, 0.1)


def test_relinking_does_not_duplicate_activities(link_portfolio, link_broker, user):
    link_portfolio(CLOSES, ACCOUNT | {"activities": [build_activity(1, "fee", -1)]})

    assert link_broker(user).accounts.get().activities.count() == 1


def test_accounts_without_an_institution_id_are_never_merged(link_portfolio, link_broker, user):
    link_portfolio(CLOSES, build_account({"AAA": 10}))

    link_broker(user)

    assert Account.objects.count() == 2


def test_same_institution_id_at_another_broker_is_another_account(link_portfolio, link_broker, user):
    link_portfolio(CLOSES, ACCOUNT, ACCOUNT | {"broker_id": "cedar"})

    link_broker(user, "cedar")

    assert Account.objects.count() == 2


def test_login_repairs_the_refused_connection(link_portfolio, api_client, complete_login, get_portfolio):
    connection = link_portfolio(CLOSES, ACCOUNT)
    set_failure(Failure.BROKER_REFUSAL)
    api_client.post("/sync")

    complete_login(connection_id=connection.id)

    assert select_fields(get_portfolio()["connections"], "id", "status") == [(str(connection.id), "active")]


def test_removing_a_connection_removes_it_from_the_history(link_portfolio, link_broker, user, api_client, get_return):
    link_portfolio(CLOSES, ACCOUNT, build_account({}, cash=1000, broker_id="cedar"))
    cash_connection = link_broker(user, "cedar")

    api_client.delete(f"/connections/{cash_connection.id}")

    assert get_return() == 0.1
