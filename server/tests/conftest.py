from pathlib import Path

import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings

from plainstake.users.sessions import create_session
from tests.api_client import ValidatingAPIClient
from tests.users.factories import UserFactory

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in (Path(__file__).parent / "fixtures").glob("[!_]*.py")]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def create_api_client():
    def _create_api_client(user):
        return ValidatingAPIClient(headers={"Authorization": f"Bearer {create_session(user).access}"})

    return _create_api_client


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)


@pytest.fixture
def anonymous_client(db):
    return ValidatingAPIClient()
