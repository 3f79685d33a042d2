from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from dev.models import FakePush
from plainstake.alerts.models import Alert, AlertTrigger
from plainstake.alerts.price_check import adjust_thresholds_for_splits, fire_price_alerts
from plainstake.alerts.recaps import fire_due_recaps
from plainstake.alerts.services import MAX_ACTIVE_ALERT_COUNT
from plainstake.market_data.selectors import get_market_status
from plainstake.market_data.services import ensure_market_data
from plainstake.notifications.delivery import deliver_due_notifications
from plainstake.notifications.models import PendingNotification
from plainstake.notifications.push_sender import get_push_sender
from tests.alerts.factories import AlertFactory, create_stub_recap
from tests.alerts.scenarios import build_scenario
from tests.notifications.factories import PushTokenFactory

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("market")]

WORKER_COUNT = 4


def test_concurrent_price_checks_send_one_push_per_alert(user, run_in_parallel):
    PushTokenFactory(user=user)
    for threshold in range(160, 200):
        AlertFactory(user=user, threshold=threshold)

    run_in_parallel(*[fire_price_alerts] * WORKER_COUNT)

    assert (AlertTrigger.objects.count(), FakePush.objects.count()) == (40, 40)


def test_concurrent_split_adjustments_divide_once(load_scenario, run_in_parallel):
    AlertFactory()
    load_scenario(build_scenario({"2026-03-03": 155, "2026-03-04": 77.5}, splits={"2026-03-04": 2}))
    ensure_market_data(["AAA"])

    run_in_parallel(*[lambda: adjust_thresholds_for_splits(get_market_status().trading_day)] * WORKER_COUNT)

    assert Alert.objects.get().threshold == 75


def test_concurrent_recap_jobs_send_one_push_per_recap(user, run_in_parallel):
    PushTokenFactory(user=user)
    due_date = timezone.localdate() - timedelta(days=2)
    AlertFactory.create_batch(
        10, user=user, kind="recap", symbol="", threshold=None, schedule="DAILY 08:00", next_recap_date=due_date
    )

    run_in_parallel(*[lambda: fire_due_recaps(create_stub_recap)] * WORKER_COUNT)

    assert (AlertTrigger.objects.count(), FakePush.objects.count()) == (10, 10)


def test_concurrent_deliveries_send_each_notification_once(run_in_parallel):
    push_token = PushTokenFactory()
    PendingNotification.objects.bulk_create(
        PendingNotification(push_token=push_token, next_attempt_at=timezone.now()) for _ in range(40)
    )

    with mock.patch.object(get_push_sender(), "send_notification") as send_notification:
        run_in_parallel(*[deliver_due_notifications] * WORKER_COUNT)

    assert len(send_notification.call_args_list) == 40


def test_active_limit_holds_under_concurrent_creation_and_activation(user, create_api_client, run_in_parallel):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT - 1, user=user)
    paths = ["/alerts"] * 4 + [f"/alerts/{AlertFactory(user=user, status='paused').id}/activate" for _ in range(4)]
    body = {"kind": "price_below", "symbol": "AAA", "threshold": "100"}

    responses = run_in_parallel(*[lambda path=path: create_api_client(user).post(path, body) for path in paths])

    assert [response.status_code for response in responses].count(409) == len(paths) - 1
    assert user.alerts.filter(status="active").count() == MAX_ACTIVE_ALERT_COUNT
