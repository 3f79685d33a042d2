"""Recap schedules: "MON 08:00", "DAILY 17:00" or "WEEKDAYS 07:30", in the user's local time."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY_CODES = ("MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN")
WEEKDAY_INDEXES_BY_DAYS: dict[str, tuple[int, ...]] = {
    **{day_code: (index,) for index, day_code in enumerate(DAY_CODES)},
    "WEEKDAYS": tuple(range(5)),
    "DAILY": tuple(range(7)),
}
SCHEDULE_PATTERN = rf"^({'|'.join(WEEKDAY_INDEXES_BY_DAYS)}) ([01][0-9]|2[0-3]):[0-5][0-9]$"


@dataclass(frozen=True)
class Schedule:
    days: str
    local_time: time

    @property
    def is_weekly(self) -> bool:
        return self.days in DAY_CODES


def parse_schedule(schedule: str) -> Schedule:
    days, local_time = schedule.split()
    return Schedule(days, time.fromisoformat(local_time))


def find_next_recap_date(schedule: Schedule, *, after: datetime, time_zone: str) -> date:
    """Return the first local date on which schedule's wall-clock time is later than after."""
    local_now = after.astimezone(ZoneInfo(time_zone))
    next_date = local_now.date() + timedelta(days=0 if local_now.time() < schedule.local_time else 1)
    while next_date.weekday() not in WEEKDAY_INDEXES_BY_DAYS[schedule.days]:
        next_date += timedelta(days=1)
    return next_date
