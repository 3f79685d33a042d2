"""Tuesday is the current trading day, and AAA splits 4 for 1 on Wednesday, before the US market opens."""

from datetime import UTC, datetime

import pytest

from dev.market_controls import save_overrides, update_market
from dev.models import MarketOverride
from plainstake.market_data.tasks import refresh_market_data
from tests.portfolio.scenarios import DAYS, build_account, build_scenario, select_fields

TUESDAY_CLOSE = datetime(2026, 3, 3, 21, tzinfo=UTC)
TOKYO_OPEN = datetime(2026, 3, 4, 0, tzinfo=UTC)
FRANKFURT_OPEN = datetime(2026, 3, 4, 8, tzinfo=UTC)
WEDNESDAY_SPLIT = {"AAA": {"splits": {DAYS[2]: 4}}}


@pytest.fixture(autouse=True)
def closed_market(link_portfolio, api_client, user, time_machine):
    # An access token would expire overnight.
    api_client.force_authenticate(user)
    time_machine.move_to(TUESDAY_CLOSE, tick=False)
    link_portfolio({"AAA": [390, 400]}, build_account({"AAA": 10}), instruments=WEDNESDAY_SPLIT)
    update_market(is_open=False)


@pytest.fixture
def sync_split_quantity(serve_scenario, api_client, time_machine):
    def _sync_split_quantity(**holding_fields):
        time_machine.move_to(FRANKFURT_OPEN, tick=False)
        account = build_account({"AAA": {"quantity": 40, **holding_fields}})
        serve_scenario(build_scenario({"AAA": [390, 400]}, account, instruments=WEDNESDAY_SPLIT))
        assert api_client.post("/sync").status_code == 204

    return _sync_split_quantity


@pytest.mark.parametrize("quoted_at", [TOKYO_OPEN, FRANKFURT_OPEN], ids=["tokyo", "frankfurt"])
def test_quote_after_the_split_does_not_change_the_value(get_portfolio, time_machine, quoted_at):
    time_machine.move_to(quoted_at, tick=False)
    save_overrides(MarketOverride.Kind.PRICE, {"AAA": 100})

    refresh_market_data()

    assert select_fields([get_portfolio()], "total_value", "day_change") == [("4000", "100")]


@pytest.mark.parametrize("as_of_date", [None, DAYS[2]])
def test_quantity_after_the_split_does_not_change_the_value(sync_split_quantity, get_portfolio, as_of_date):
    sync_split_quantity(as_of_date=as_of_date)

    assert select_fields([get_portfolio()], "total_value", "day_change") == [("4000", "100")]


def test_quantity_after_the_split_is_not_split_again_at_the_open(sync_split_quantity, update_providers, get_portfolio):
    sync_split_quantity()

    update_providers({"AAA": [390, 400, 101]}, instruments=WEDNESDAY_SPLIT)

    assert select_fields(get_portfolio()["holdings"], "quantity", "value", "day_change") == [("40", "4040", "40")]
