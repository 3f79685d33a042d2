import pytest

from tests.alerts.scenarios import build_scenario


@pytest.fixture
def market(load_scenario):
    """AAA closed at 155 on the previous trading day and is quoted at 155."""
    load_scenario(build_scenario({"2026-03-02": 155, "2026-03-03": 155}))
