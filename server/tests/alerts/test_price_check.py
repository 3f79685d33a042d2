from datetime import timedelta
from decimal import Decimal
from unittest import mock

import pytest
import time_machine
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.market_controls import update_market
from plainstake.alerts.models import Alert, AlertTrigger
from plainstake.alerts.price_check import fire_price_alerts
from plainstake.alerts.services import activate_alert
from plainstake.market_data.interface import get_market_data
from plainstake.market_data.services import ensure_market_data
from plainstake.notifications.models import PendingNotification
from tests.alerts.factories import AlertFactory
from tests.alerts.scenarios import build_scenario
from tests.notifications.factories import PushTokenFactory

pytestmark = pytest.mark.usefixtures("market")

CLOSES_WITH_SPLIT = {"2026-03-02": 155, "2026-03-03": 155, "2026-03-04": 77.5}


def check_at_price(price):
    update_market(prices={"AAA": price})
    fire_price_alerts()


@pytest.mark.parametrize(
    ("kind", "threshold", "price", "expected_trigger_count"),
    [
        ("price_below", 150, "149.99", 1),
        ("price_below", 150, "150", 0),
        ("price_below", 150, "0", 0),
        ("price_above", 160, "160.01", 1),
        ("price_above", 160, "160", 0),
        ("pct_move", 2, "158.1", 1),
        ("pct_move", 2, "151.9", 1),
        ("pct_move", 2, "158.09", 0),
    ],
)
def test_condition_boundary(kind, threshold, price, expected_trigger_count):
    AlertFactory(kind=kind, threshold=threshold)

    check_at_price(price)

    assert AlertTrigger.objects.count() == expected_trigger_count


def test_alert_fires_once_while_the_price_keeps_falling():
    AlertFactory()

    check_at_price("149")
    check_at_price("148")

    assert list(AlertTrigger.objects.values_list("price", flat=True)) == [149]


def test_rearmed_alert_fires_again():
    alert = AlertFactory()
    check_at_price("149")

    activate_alert(user=alert.user, alert_id=alert.id)
    fire_price_alerts()

    assert alert.triggers.count() == 2


def test_paused_alert_does_not_fire_beside_an_identical_active_one():
    AlertFactory(status="paused")
    active_alert = AlertFactory()

    check_at_price("149")

    assert [trigger.alert for trigger in AlertTrigger.objects.all()] == [active_alert]


def test_nothing_fires_while_the_market_is_closed():
    AlertFactory()
    update_market(is_open=False)

    check_at_price("149")

    assert not AlertTrigger.objects.exists()


@pytest.mark.parametrize(("quote_age_minutes", "expected_trigger_count"), [(29, 1), (31, 0)])
def test_stored_quote_fires_only_within_thirty_minutes(quote_age_minutes, expected_trigger_count):
    ensure_market_data(["AAA"])
    AlertFactory(threshold=160)
    set_failure(Failure.MARKET_DATA_OUTAGE)

    with time_machine.travel(timezone.now() + timedelta(minutes=quote_age_minutes)):
        fire_price_alerts()

    assert AlertTrigger.objects.count() == expected_trigger_count


def test_symbol_is_quoted_once_for_all_of_its_alerts():
    AlertFactory.create_batch(3)
    market_data = get_market_data()

    with mock.patch.object(market_data, "get_quotes", wraps=market_data.get_quotes) as get_quotes:
        fire_price_alerts()

    get_quotes.assert_called_once_with(["AAA"])


def test_notification_names_the_threshold_and_the_price():
    AlertFactory(user=PushTokenFactory().user)

    check_at_price("149")

    assert list(PendingNotification.objects.values_list("title", "body", "link")) == [
        ("AAA fell below $150", "It’s at $149, down 3.9% today.", "plainstake://alerts")
    ]


def test_crash_before_the_notification_is_stored_leaves_the_alert_active():
    alert = AlertFactory()

    with (
        mock.patch("plainstake.alerts.price_check.queue_notifications", side_effect=MemoryError),
        pytest.raises(MemoryError),
    ):
        check_at_price("149")

    alert.refresh_from_db()
    assert (alert.status, alert.triggers.count()) == ("active", 0)


@pytest.mark.parametrize(("kind", "threshold"), [("price_below", 150), ("pct_move", 5)])
def test_split_does_not_fire_an_alert(load_scenario, kind, threshold):
    AlertFactory(kind=kind, threshold=threshold)
    fire_price_alerts()
    load_scenario(build_scenario(CLOSES_WITH_SPLIT, splits={"2026-03-04": 2}))

    fire_price_alerts()

    assert not AlertTrigger.objects.exists()


@pytest.mark.parametrize("status", ["active", "paused"])
def test_split_divides_the_threshold_once(load_scenario, status):
    AlertFactory(status=status)
    load_scenario(build_scenario(CLOSES_WITH_SPLIT, splits={"2026-03-04": 2}))
    ensure_market_data(["AAA"])

    fire_price_alerts()
    fire_price_alerts()

    assert Alert.objects.get().threshold == 75


def test_threshold_entered_on_the_split_day_is_not_divided(load_scenario, api_client):
    load_scenario(build_scenario(CLOSES_WITH_SPLIT, splits={"2026-03-04": 2}))
    api_client.post("/alerts", {"kind": "price_below", "symbol": "AAA", "threshold": "70"})

    fire_price_alerts()

    assert Alert.objects.get().threshold == Decimal(70)
