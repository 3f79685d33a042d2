from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
from django.db import connection

from plainstake.common import provider_slots
from plainstake.common.provider_slots import acquire_provider_slot
from plainstake.market_data.models import Instrument
from tests.responses import get_error


@pytest.fixture
def single_slot(monkeypatch):
    monkeypatch.setattr(provider_slots, "_get_pool_size", lambda: 2)
    monkeypatch.setattr(provider_slots, "SLOT_TIMEOUT_SECONDS", 0.01)


@contextmanager
def occupy_slot():
    is_acquired, is_released = Event(), Event()

    @acquire_provider_slot()
    def wait_for_provider():
        is_acquired.set()
        is_released.wait()

    with ThreadPoolExecutor(1) as executor:
        executor.submit(wait_for_provider)
        is_acquired.wait()
        try:
            yield
        finally:
            is_released.set()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("post", "/sync", None),
        ("post", "/broker-logins", {"broker_id": "alder"}),
        ("post", "/push-tokens", {"token": "token", "platform": "ios"}),
        ("post", "/auth/code", {"email": "a@example.com"}),
        ("get", "/instruments/BBB", None),
    ],
)
def test_request_that_needs_a_provider_is_refused_without_a_slot(
    api_client, linked_account, single_slot, method, path, body
):
    Instrument.objects.filter(symbol="BBB").update(is_tracked=False)

    with occupy_slot():
        response = getattr(api_client, method)(path, body)

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/portfolio", "/instruments/AAA"])
def test_stored_data_is_served_without_a_slot(api_client, linked_account, single_slot, path):
    with occupy_slot():
        assert api_client.get(path).status_code == 200


def test_nested_provider_calls_share_one_slot(api_client, linked_account, single_slot):
    with acquire_provider_slot():
        assert api_client.post("/sync").status_code == 204


def test_waiting_request_holds_no_database_connection(transactional_db, api_client, linked_account, single_slot):
    with occupy_slot():
        api_client.post("/sync")

    assert connection.connection is None
