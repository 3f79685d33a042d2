"""When recaps fire. The assistant package supplies their content.

A recap is due at a local date and a wall-clock time, not at an instant. It therefore follows the user into another
time zone, fires once in an hour that daylight saving repeats, and fires right after an hour that it skips.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Q, QuerySet
from django.db.models.functions import Right
from django.utils import timezone

from plainstake.alerts.models import Alert
from plainstake.alerts.schedules import Schedule, parse_schedule
from plainstake.alerts.services import schedule_next_recap
from plainstake.notifications.services import queue_notification
from plainstake.users.models import User

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Recap:
    conversation_id: UUID
    # A fraction, or None for a user with no portfolio.
    portfolio_return: Decimal | None


RecapFactory = Callable[[User, Schedule], Recap]


def fire_due_recaps(create_recap: RecapFactory) -> None:
    """Fire each due recap once, however many of its occurrences were missed. Concurrent calls share the work."""
    active_recaps = Alert.objects.filter(kind=Alert.Kind.RECAP, status=Alert.Status.ACTIVE)
    for time_zone in active_recaps.values_list("user__time_zone", flat=True).distinct():
        due_recaps = _filter_due_recaps(active_recaps, time_zone)
        for alert_id in due_recaps.values_list("id", flat=True):
            try:
                _fire_recap(due_recaps.filter(id=alert_id), create_recap)
            except Exception:
                # The recap stays due, so the next run retries it. The other users' recaps must not wait for it.
                logger.exception("Failed to create the recap of alert %s", alert_id)


def _filter_due_recaps(recaps: QuerySet[Alert], time_zone: str) -> QuerySet[Alert]:
    local_now = timezone.localtime(timezone=ZoneInfo(time_zone))
    is_due_today = Q(next_recap_date=local_now.date(), local_time__lte=f"{local_now:%H:%M}")
    return recaps.alias(local_time=Right("schedule", len("HH:MM"))).filter(
        is_due_today | Q(next_recap_date__lt=local_now.date()), user__time_zone=time_zone
    )


@transaction.atomic
def _fire_recap(due_recap: QuerySet[Alert], create_recap: RecapFactory) -> None:
    alert = due_recap.select_related("user").select_for_update(skip_locked=True, of=["self"]).first()
    if alert is None:
        return
    schedule = parse_schedule(alert.schedule)
    recap = create_recap(alert.user, schedule)
    trigger = alert.triggers.create(
        kind=alert.kind, schedule=alert.schedule, change=recap.portfolio_return, conversation_id=recap.conversation_id
    )
    alert.last_fired_at = trigger.created_at
    schedule_next_recap(alert)
    alert.save(update_fields=["last_fired_at", "next_recap_date"])
    queue_notification(
        user_id=alert.user_id,
        title=f"Your {'weekly' if schedule.is_weekly else 'daily'} recap is ready",
        body="See what moved your portfolio, and why.",
        link=f"plainstake://conversations/{recap.conversation_id}",
    )
