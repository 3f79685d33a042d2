"""The New York Stock Exchange's scheduled trading days. MarketData alone says whether the market is open now."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import count

import holidays

EXCHANGE_HOLIDAYS = holidays.financial_holidays("NYSE")


def iterate_trading_days(first_day: date, step: int) -> Iterator[date]:
    days = (first_day + timedelta(days=offset) for offset in count(0, step))
    return (day for day in days if EXCHANGE_HOLIDAYS.is_working_day(day))
