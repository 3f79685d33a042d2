"""The New York Stock Exchange's scheduled trading days. MarketData alone says whether the market is open now."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import count

import holidays


def iterate_trading_days(first_day: date, step: int) -> Iterator[date]:
    # One per call: a calendar adds a year on first use, and threads that share one would read a partial year.
    exchange_holidays = holidays.financial_holidays("NYSE")
    days = (first_day + timedelta(days=offset) for offset in count(0, step))
    return (day for day in days if exchange_holidays.is_working_day(day))
