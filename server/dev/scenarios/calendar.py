"""The trading days that a scenario covers."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import islice, takewhile

from django.utils import timezone

from plainstake.analytics.exchange_calendar import iterate_trading_days
from plainstake.market_data.selectors import EXCHANGE_TIME_ZONE

OPENING_TIME = time(9, 30)
TRADING_DAYS_PER_YEAR = 252
TRADING_DAYS_PER_QUARTER = 63
TRADING_DAYS_PER_MONTH = 21
HISTORY_YEAR_COUNT = 5
# The anchor date's index in Timeline.days.
ANCHOR_INDEX = HISTORY_YEAR_COUNT * TRADING_DAYS_PER_YEAR


@dataclass(frozen=True)
class Timeline:
    """days ends with the current trading day. future_days is the following quarter."""

    days: list[date]
    future_days: list[date]

    def get_day_before_anchor(self, trading_day_count: int) -> date:
        return self.days[ANCHOR_INDEX - trading_day_count]

    def list_quarterly_days(self, offset: int) -> list[date]:
        """Return a day per quarter, past and upcoming, one of which is offset trading days after the anchor."""
        return (self.days + self.future_days)[offset % TRADING_DAYS_PER_QUARTER :: TRADING_DAYS_PER_QUARTER]


def get_latest_trading_day() -> date:
    now = timezone.localtime(timezone=EXCHANGE_TIME_ZONE)
    last_opened_day = now.date() if now.time() >= OPENING_TIME else now.date() - timedelta(days=1)
    return next(iterate_trading_days(last_opened_day, step=-1))


def get_next_opening(trading_day: date) -> datetime:
    next_day = next(iterate_trading_days(trading_day + timedelta(days=1), step=1))
    return datetime.combine(next_day, OPENING_TIME, EXCHANGE_TIME_ZONE)


def build_timeline(anchor_date: date, current_day: date) -> Timeline:
    first_day = next(islice(iterate_trading_days(anchor_date, step=-1), ANCHOR_INDEX, None))
    days = list(takewhile(lambda day: day <= current_day, iterate_trading_days(first_day, step=1)))
    future_days = islice(iterate_trading_days(current_day + timedelta(days=1), step=1), TRADING_DAYS_PER_QUARTER)
    return Timeline(days, list(future_days))
