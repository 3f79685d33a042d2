from bisect import bisect_right
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

import numpy as np

from plainstake.analytics.periods import TRADING_DAY_MARGIN
from plainstake.analytics.total_returns import ReturnSeries
from plainstake.market_data.selectors import ExchangeRate, get_benchmark_closes, get_latest_fx_rates, get_market_status

MINIMUM_CALENDAR_LENGTH = timedelta(days=366)


@dataclass(frozen=True)
class MarketContext:
    """The market data that belongs to no single symbol. trading_days ends with the current trading day."""

    trading_days: list[date]
    is_open: bool
    benchmark_closes: Mapping[date, Decimal]
    fx_rates: Mapping[str, ExchangeRate]

    @property
    def current_day(self) -> date:
        return self.trading_days[-1]

    @property
    def previous_day(self) -> date:
        return self.get_day_before(self.current_day)

    def get_day_before(self, day: date) -> date:
        """Return the trading day before day, or the calendar day before it where there is none."""
        previous_date = day - timedelta(days=1)
        index = bisect_right(self.trading_days, previous_date)
        return self.trading_days[index - 1] if index else previous_date

    def list_days_after(self, start_day: date, end_day: date) -> list[date]:
        return self.trading_days[bisect_right(self.trading_days, start_day) : bisect_right(self.trading_days, end_day)]

    def get_benchmark_returns(self, days: list[date]) -> ReturnSeries:
        """Return the daily returns for days[1:]. Only the current day can lack a close; its return is then 0."""
        closes = np.array([self.benchmark_closes.get(day, np.nan) for day in days], dtype=np.float64)
        daily_returns: ReturnSeries = closes[1:] / closes[:-1] - 1
        return np.nan_to_num(daily_returns)


def load_market_context(first_date: date = date.max) -> MarketContext:
    """Load the trading days of the last year, and of everything from first_date on."""
    status = get_market_status()
    start_date = min(first_date, status.trading_day - MINIMUM_CALENDAR_LENGTH) - TRADING_DAY_MARGIN
    benchmark_closes = get_benchmark_closes(start_date)
    return MarketContext(
        trading_days=[*(day for day in benchmark_closes if day < status.trading_day), status.trading_day],
        is_open=status.is_open,
        benchmark_closes=benchmark_closes,
        fx_rates=get_latest_fx_rates(),
    )
