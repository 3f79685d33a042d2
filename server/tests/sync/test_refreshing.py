from datetime import timedelta
from itertools import count
from unittest.mock import Mock

import pytest
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.fakes.broker_gateway import FakeBrokerGateway
from dev.sessions import connect_broker
from plainstake.brokers.interface import BrokerRateLimitError, BrokerUnavailableError, ConnectionMode
from plainstake.brokers.models import BrokerConnection, Holding
from plainstake.sync import services
from plainstake.sync.services import sync_holdings
from plainstake.sync.tasks import sync_connections
from tests.portfolio.scenarios import build_account, select_fields

CLOSES = {"AAA": [100, 100]}
TWO_WEEKS_OF_CLOSES = {"AAA": [100] * 10}
INDIVIDUAL = build_account({"AAA": 10})
IRA = build_account({"AAA": 5}, name="IRA")
SYNC_FAILED_NOTICE = {"kind": "sync_failed", "names": ["Alder Securities"]}


@pytest.fixture
def connection(link_portfolio):
    return link_portfolio(CLOSES, INDIVIDUAL, IRA)


@pytest.fixture
def fail_gateway(monkeypatch):
    """Make a method of the gateway raise error after success_count successful calls."""

    def _fail_gateway(method_name, error=BrokerUnavailableError, success_count=0):
        original_method = getattr(FakeBrokerGateway, method_name)
        call_indexes = count()

        def call_method(*arguments):
            if next(call_indexes) < success_count:
                return original_method(*arguments)
            raise error

        monkeypatch.setattr(FakeBrokerGateway, method_name, call_method)

    return _fail_gateway


def test_pull_to_refresh_reads_new_holdings(connection, sync_portfolio, get_portfolio):
    sync_portfolio(CLOSES, build_account({"AAA": 20}), IRA)

    assert get_portfolio()["total_value"] == "2500"


def test_lots_of_one_symbol_are_merged(link_portfolio):
    lots = [{"symbol": symbol, "quantity": 2, "cost_basis": 150} for symbol in ("AAA", "aaa")]

    link_portfolio(CLOSES, INDIVIDUAL | {"holdings": lots})

    assert list(Holding.objects.values_list("symbol", "quantity", "cost_basis")) == [("AAA", 4, 300)]


def test_refusal_sets_needs_reauth_and_keeps_the_data(connection, api_client, get_portfolio):
    set_failure(Failure.BROKER_REFUSAL)

    api_client.post("/sync")

    portfolio = get_portfolio()
    assert (portfolio["connections"][0]["status"], portfolio["total_value"]) == ("needs_reauth", "1500")


def test_outage_keeps_the_data_and_its_time(connection, api_client, get_portfolio):
    previous_portfolio = get_portfolio()
    set_failure(Failure.BROKER_OUTAGE)

    api_client.post("/sync")

    assert get_portfolio() == previous_portfolio | {"notices": [SYNC_FAILED_NOTICE]}


def test_successful_sync_clears_the_failure_notice(connection, api_client, get_portfolio):
    set_failure(Failure.BROKER_OUTAGE)
    api_client.post("/sync")
    set_failure(Failure.BROKER_OUTAGE, is_enabled=False)

    api_client.post("/sync")

    assert get_portfolio()["notices"] == []


def test_failure_on_the_second_account_stores_nothing(connection, fail_gateway, sync_portfolio, get_portfolio):
    fail_gateway("list_holdings", success_count=1)

    sync_portfolio(CLOSES, build_account({"AAA": 99}), IRA)

    assert get_portfolio()["total_value"] == "1500"


def test_first_sync_without_activities_rebuilds_no_history(fail_gateway, link_portfolio, get_portfolio):
    fail_gateway("list_activities")

    link_portfolio({"AAA": [100, 110]}, INDIVIDUAL)

    performance = get_portfolio("/performance", period="ALL")
    assert (len(performance["points"]), performance["history_progress"]) == (1, None)


def test_failed_history_task_ends_the_progress(update_providers, user, api_client, get_portfolio):
    update_providers(CLOSES, INDIVIDUAL)
    sync_holdings(connect_broker(user, "alder", ConnectionMode.READ_ONLY).id)
    set_failure(Failure.BROKER_OUTAGE)

    api_client.post("/sync")

    assert select_fields([get_portfolio()], "history_progress", "notices") == [(None, [SYNC_FAILED_NOTICE])]


def test_market_data_outage_does_not_fail_the_sync(connection, update_providers, api_client, get_portfolio):
    update_providers(CLOSES, build_account({"AAA": 20}), IRA)
    set_failure(Failure.MARKET_DATA_OUTAGE)

    api_client.post("/sync")

    assert get_portfolio()["total_value"] == "2500"


@pytest.mark.parametrize("accounts", [[INDIVIDUAL], [INDIVIDUAL, IRA | {"holdings": []}]], ids=["account", "holdings"])
class TestPartialResponse:
    def test_missing_data_is_kept_at_first(self, connection, sync_portfolio, get_portfolio, accounts):
        sync_portfolio(CLOSES, *accounts)

        assert select_fields([get_portfolio()], "total_value", "notices") == [("1500", [SYNC_FAILED_NOTICE])]

    def test_data_that_stays_missing_becomes_an_outflow(self, connection, sync_portfolio, get_portfolio, accounts):
        sync_portfolio(TWO_WEEKS_OF_CLOSES, *accounts)

        detail = get_portfolio("/performance/detail", period="ALL")

        assert (detail["closing_value"], detail["gain"], detail["net_flow"]) == ("1000", "0", "-500")


def test_selling_everything_empties_the_holdings_at_once(connection, sync_portfolio, get_portfolio):
    sync_portfolio(CLOSES, build_account({}, cash=1000), build_account({}, cash=500, name="IRA"))

    assert get_portfolio()["holdings"] == []


def test_scheduled_job_syncs_a_connection_that_is_due(connection, update_providers, get_portfolio):
    update_providers(CLOSES, build_account({"AAA": 20}), IRA)
    BrokerConnection.objects.update(next_sync_at=timezone.now())

    sync_connections()

    assert get_portfolio()["total_value"] == "2500"


def test_sync_that_is_interrupted_during_the_history_stays_due(connection, monkeypatch):
    BrokerConnection.objects.update(next_sync_at=timezone.now())
    monkeypatch.setattr(services, "update_history", Mock(side_effect=SystemExit))

    with pytest.raises(SystemExit):
        services.sync_connection(connection.id)

    assert BrokerConnection.objects.get().next_sync_at <= timezone.now()


def test_scheduled_job_skips_a_connection_that_was_just_synced(connection, update_providers, get_portfolio):
    update_providers(CLOSES, build_account({"AAA": 20}), IRA)

    sync_connections()

    assert get_portfolio()["total_value"] == "1500"


def test_rate_limit_delays_the_next_sync_by_its_retry_delay(connection, fail_gateway, api_client):
    fail_gateway("list_accounts", BrokerRateLimitError(retry_after_seconds=7200))

    api_client.post("/sync")

    assert BrokerConnection.objects.get().next_sync_at > timezone.now() + timedelta(minutes=119)
