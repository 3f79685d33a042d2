"""An instrument's price and total return, against the S&P 500 total return over the same dates."""

import datetime
from dataclasses import dataclass
from decimal import Decimal

from plainstake.analytics.periods import TRADING_DAY_MARGIN, Period, find_trading_day_on_or_before, get_calendar_start
from plainstake.analytics.total_returns import calculate_growth
from plainstake.market_data import selectors
from plainstake.market_data.total_returns import load_daily_total_returns


@dataclass(frozen=True)
class PriceChartPoint:
    """price is adjusted for later splits. The returns count from the chart's first point."""

    date: datetime.date
    price: Decimal
    total_return: float
    benchmark_return: float


@dataclass(frozen=True)
class PriceChart:
    """Without closes, points is empty and the figures are None. is_partial_period: the closes start too late."""

    symbol: str
    currency: str
    start_date: datetime.date | None
    is_partial_period: bool
    price_return: float | None
    total_return: float | None
    benchmark_return: float | None
    points: list[PriceChartPoint]


def get_price_chart(instrument: selectors.InstrumentSummary, period: Period) -> PriceChart:
    calendar_start = get_calendar_start(period, selectors.get_market_status().trading_day)
    points = list_chart_points(instrument.symbol, calendar_start)
    if not points:
        return PriceChart(instrument.symbol, instrument.currency, None, False, None, None, None, [])
    first_point, last_point = points[0], points[-1]
    return PriceChart(
        symbol=instrument.symbol,
        currency=instrument.currency,
        start_date=first_point.date,
        is_partial_period=period != Period.ALL and first_point.date > calendar_start,
        price_return=float(last_point.price / first_point.price - 1),
        total_return=last_point.total_return,
        benchmark_return=last_point.benchmark_return,
        points=points,
    )


def list_chart_points(symbol: str, calendar_start: datetime.date) -> list[PriceChartPoint]:
    """Return a point per trading day from the last close on or before calendar_start, or from the first close."""
    read_start = max(calendar_start, datetime.date.min + TRADING_DAY_MARGIN) - TRADING_DAY_MARGIN
    benchmark = selectors.get_benchmark_closes(read_start)
    closes = {day: close for day, close in selectors.get_current_closes(symbol, read_start).items() if day in benchmark}
    if not closes:
        return []
    start_date = find_trading_day_on_or_before(calendar_start, list(closes))
    days = [day for day in benchmark if day >= start_date]
    growth = calculate_growth(load_daily_total_returns([symbol], days)[symbol])
    adjusted_closes = selectors.adjust_for_splits(closes, selectors.get_splits([symbol]).get(symbol, {}), days[-1])

    points = []
    price = adjusted_closes[start_date]
    for day, day_growth in zip(days, growth.tolist(), strict=True):
        price = adjusted_closes.get(day, price)
        points.append(PriceChartPoint(day, price, day_growth - 1, float(benchmark[day] / benchmark[start_date] - 1)))
    return points
