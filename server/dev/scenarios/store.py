"""Keeps the loaded scenario in the database, so that every process sees the same one."""

from datetime import date
from functools import lru_cache
from threading import Lock
from uuid import UUID

from django.db import transaction

from dev.models import LoadedScenario
from dev.routers import FAKES_DATABASE_ALIAS
from dev.scenarios.calendar import get_latest_trading_day
from dev.scenarios.default import generate_default_scenario
from dev.scenarios.parser import parse_scenario
from dev.scenarios.types import Scenario

# Building a scenario takes seconds, so concurrent first requests wait for one build.
_cache_lock = Lock()


def get_scenario() -> Scenario | None:
    row = LoadedScenario.objects.values_list("id", "anchor_date").first()
    if row is None:
        return None
    scenario_id, anchor_date = row
    with _cache_lock:
        if anchor_date is None:
            return _read_scenario(scenario_id)
        return _generate_scenario(anchor_date, max(anchor_date, get_latest_trading_day()))


def save_scenario(scenario: LoadedScenario) -> None:
    with transaction.atomic(using=FAKES_DATABASE_ALIAS):
        LoadedScenario.objects.all().delete()
        scenario.save()


@lru_cache(maxsize=1)
def _read_scenario(scenario_id: UUID) -> Scenario:
    return parse_scenario(LoadedScenario.objects.get(id=scenario_id).document)


@lru_cache(maxsize=1)
def _generate_scenario(anchor_date: date, current_day: date) -> Scenario:
    return generate_default_scenario(anchor_date, current_day)
