"""Periods and trading days. trading_days is always ascending, and its last item is the current trading day."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import date, timedelta
from enum import StrEnum

from dateutil.relativedelta import relativedelta

# Longer than any market holiday, so a range extended by it includes the last trading day before its start.
TRADING_DAY_MARGIN = timedelta(days=14)


class Period(StrEnum):
    ONE_WEEK = "1W"
    ONE_MONTH = "1M"
    YEAR_TO_DATE = "YTD"
    ONE_YEAR = "1Y"
    ALL = "ALL"


PERIOD_OFFSETS = {
    Period.ONE_WEEK: relativedelta(days=-7),
    Period.ONE_MONTH: relativedelta(months=-1),
    Period.YEAR_TO_DATE: relativedelta(years=-1, month=12, day=31),
    Period.ONE_YEAR: relativedelta(years=-1),
}


def get_period_start(period: Period, trading_days: Sequence[date]) -> date:
    """Return the trading day at whose close the period starts, at the earliest trading_days[0]."""
    return find_trading_day_on_or_before(get_calendar_start(period, trading_days[-1]), trading_days)


def get_calendar_start(period: Period, current_day: date) -> date:
    """Return the calendar date at whose end the period starts; date.min for Period.ALL."""
    return date.min if period is Period.ALL else current_day + PERIOD_OFFSETS[period]


def find_trading_day_on_or_before(day: date, trading_days: Sequence[date]) -> date:
    """Return trading_days[0] where day precedes it."""
    return trading_days[max(bisect_right(trading_days, day) - 1, 0)]


def find_trading_day_on_or_after(day: date, trading_days: Sequence[date]) -> date | None:
    """Return None where day follows trading_days[-1]."""
    index = bisect_left(trading_days, day)
    return trading_days[index] if index < len(trading_days) else None
