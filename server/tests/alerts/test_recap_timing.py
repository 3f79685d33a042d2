from datetime import UTC, datetime, timedelta

import pytest

from plainstake.alerts.models import AlertTrigger
from plainstake.alerts.recaps import fire_due_recaps
from plainstake.alerts.services import activate_alert, create_alert, pause_alert
from plainstake.alerts.types import AlertDefinition
from tests.alerts.factories import create_stub_recap
from tests.users.factories import UserFactory

CHECK_INTERVAL = timedelta(minutes=30)


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def list_trigger_times():
    return [f"{trigger.created_at:%Y-%m-%d %H:%M}" for trigger in AlertTrigger.objects.order_by("created_at")]


@pytest.fixture
def create_recap_alert(user, time_machine):
    """The user is in New York. Times in these tests are UTC."""

    def _create_recap_alert(schedule, created_at, owner=user):
        time_machine.move_to(parse_utc(created_at), tick=False)
        return create_alert(user=owner, definition=AlertDefinition("recap", schedule=schedule))

    return _create_recap_alert


@pytest.fixture
def run_job_until(time_machine):
    def _run_job_until(end_text):
        while datetime.now(UTC) < parse_utc(end_text):
            time_machine.shift(CHECK_INTERVAL)
            fire_due_recaps(create_stub_recap)

    return _run_job_until


def test_recap_keeps_its_local_time_across_daylight_saving(create_recap_alert, run_job_until):
    create_recap_alert("DAILY 08:00", "2026-03-07 12:00")

    run_job_until("2026-03-08 14:00")

    assert list_trigger_times() == ["2026-03-07 13:00", "2026-03-08 12:00"]


def test_recap_in_a_skipped_hour_fires_when_the_hour_ends(create_recap_alert, run_job_until):
    create_recap_alert("SUN 02:30", "2026-03-08 05:00")

    run_job_until("2026-03-08 10:00")

    assert list_trigger_times() == ["2026-03-08 07:00"]


def test_recap_in_a_repeated_hour_fires_once(create_recap_alert, run_job_until):
    create_recap_alert("DAILY 01:30", "2026-11-01 04:00")

    run_job_until("2026-11-01 09:00")

    assert list_trigger_times() == ["2026-11-01 05:30"]


def test_weekday_recap_skips_the_weekend(create_recap_alert, run_job_until):
    create_recap_alert("WEEKDAYS 07:30", "2026-01-09 13:00")

    run_job_until("2026-01-12 13:00")

    assert list_trigger_times() == ["2026-01-12 12:30"]


def test_recap_follows_the_user_to_another_time_zone(user, create_recap_alert, run_job_until):
    create_recap_alert("MON 08:00", "2026-01-12 00:00")
    user.time_zone = "Europe/Berlin"
    user.save()

    run_job_until("2026-01-12 18:00")

    assert list_trigger_times() == ["2026-01-12 07:00"]


def test_travelling_west_does_not_repeat_a_recap(user, create_recap_alert, run_job_until):
    create_recap_alert("DAILY 08:00", "2026-01-12 12:00")
    run_job_until("2026-01-12 13:00")
    user.time_zone = "Pacific/Honolulu"
    user.save()

    run_job_until("2026-01-12 23:00")

    assert list_trigger_times() == ["2026-01-12 13:00"]


def test_downtime_of_several_days_gives_one_recap(create_recap_alert, run_job_until, time_machine):
    create_recap_alert("DAILY 08:00", "2026-01-12 12:00")
    time_machine.move_to(parse_utc("2026-01-15 15:00"), tick=False)

    run_job_until("2026-01-15 20:00")

    assert list_trigger_times() == ["2026-01-15 15:30"]


def test_resuming_does_not_send_the_recaps_missed_while_paused(user, create_recap_alert, run_job_until):
    alert = create_recap_alert("DAILY 08:00", "2026-01-12 12:00")
    pause_alert(user=user, alert_id=alert.id)
    run_job_until("2026-01-12 15:00")

    activate_alert(user=user, alert_id=alert.id)
    run_job_until("2026-01-13 14:00")

    assert list_trigger_times() == ["2026-01-13 13:00"]


def test_failed_recap_is_retried_without_blocking_other_users(user, create_recap_alert, time_machine):
    other_user = UserFactory()
    for owner in (user, other_user):
        create_recap_alert("DAILY 08:00", "2026-01-12 12:00", owner)

    def create_recap_for_other_user_only(owner, schedule):
        if owner == user:
            raise RuntimeError("analysis failed")
        return create_stub_recap(owner, schedule)

    time_machine.move_to(parse_utc("2026-01-12 13:00"), tick=False)
    fire_due_recaps(create_recap_for_other_user_only)
    time_machine.shift(timedelta(minutes=1))
    fire_due_recaps(create_stub_recap)

    assert list_trigger_times() == ["2026-01-12 13:00", "2026-01-12 13:01"]
