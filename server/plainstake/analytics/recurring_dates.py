"""Due dates of recurring plans."""

from datetime import date
from enum import StrEnum

from dateutil.relativedelta import relativedelta, weekday

from plainstake.analytics.exchange_calendar import iterate_trading_days


class Frequency(StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


MAX_DAY_BY_FREQUENCY = {Frequency.WEEKLY: 7, Frequency.MONTHLY: 31}


def calculate_due_date(frequency: Frequency, day: int, earliest_date: date) -> date:
    """Return the first due date on or after earliest_date.

    day is an ISO weekday (1 is Monday) or a day of the month. A month shorter than day uses its last day.
    """
    if frequency == Frequency.WEEKLY:
        return earliest_date + relativedelta(weekday=weekday(day - 1))
    due_date = earliest_date + relativedelta(day=day)
    return due_date if due_date >= earliest_date else earliest_date + relativedelta(months=1, day=day)


def estimate_run_date(due_date: date) -> date:
    """Return the first scheduled trading day on or after due_date."""
    return next(iterate_trading_days(due_date, step=1))
