from datetime import UTC, datetime

import pytest
import time_machine

from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.dispatch import run_analysis
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, INSTRUMENTS, build_scenario


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2026, 3, 3, 19, 41, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def market(load_scenario):
    load_scenario(build_scenario([]))


@pytest.fixture
def link_accounts(load_scenario, link_broker, user):
    def _link_accounts(*accounts, mode="read_only"):
        load_scenario(build_scenario(accounts))
        link_broker(user, accounts[0]["broker_id"], mode)

    return _link_accounts


@pytest.fixture
def link_instruments(load_scenario, link_broker, user):
    """Link one account, in a market that also has the given instruments."""

    def _link_instruments(instruments, account):
        load_scenario(build_scenario([account]) | {"instruments": [*INSTRUMENTS, *instruments]})
        link_broker(user)

    return _link_instruments


@pytest.fixture
def portfolio(link_accounts):
    link_accounts(DEFAULT_ACCOUNT)


@pytest.fixture
def analyze(user):
    def _analyze(intent, text="", *symbols, **fields):
        request = AnalysisRequest(intent=Intent(intent), text=text, symbols=symbols, **fields)
        return run_analysis(request, AnalysisContext(user))

    return _analyze
