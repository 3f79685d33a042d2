"""Translates a requested period into the dates that the selectors take."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import FR, MO, relativedelta

from plainstake.analytics.periods import Period, get_calendar_start
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.portfolio.results.performance import DateRange

TODAY_CODE = "1D"
# The codes that need no start_date.
STANDARD_CODES = {TODAY_CODE, *Period}
DEFAULT_PERIOD = RequestedPeriod(Period.ONE_YEAR)


@dataclass(frozen=True)
class UpcomingWindow:
    phrase: str
    first_date: date
    last_date: date

    def includes(self, day: date) -> bool:
        return self.first_date <= day <= self.last_date


def resolve_period(period: RequestedPeriod, trading_day: date) -> Period | DateRange:
    if period.code == TODAY_CODE:
        return DateRange(trading_day)
    if period.code in STANDARD_CODES or period.start_date is None:
        return Period(period.code)
    return DateRange(period.start_date, period.end_date)


def resolve_date_range(period: RequestedPeriod, trading_day: date) -> DateRange:
    resolved_period = resolve_period(period, trading_day)
    if isinstance(resolved_period, DateRange):
        return resolved_period
    return DateRange(get_calendar_start(resolved_period, trading_day) + timedelta(days=1))


def is_measurable(period: RequestedPeriod, trading_day: date) -> bool:
    """False for a period that is in the future, or whose dates are unknown."""
    return period.code in STANDARD_CODES or (period.start_date is not None and period.start_date <= trading_day)


def find_upcoming_window(answer: AnswerBuilder) -> UpcomingWindow | None:
    """Return the days ahead that a calendar question names. On a weekend, "this week" is the coming one."""
    today = answer.current_date
    tomorrow = today + timedelta(days=1)
    friday = today + relativedelta(weekday=FR)
    monday = tomorrow + relativedelta(weekday=MO)
    next_month = today + relativedelta(months=1, day=1)
    windows = {
        "today": (today, today),
        "tomorrow": (tomorrow, tomorrow),
        "this week": (today, friday),
        "next week": (monday, monday + relativedelta(weekday=FR)),
        "this month": (today, today + relativedelta(day=31)),
        "next month": (next_month, next_month + relativedelta(day=31)),
    }
    phrase = answer.question.find_detail({phrase: phrase for phrase in windows})
    return UpcomingWindow(phrase, *windows[phrase]) if phrase else None
