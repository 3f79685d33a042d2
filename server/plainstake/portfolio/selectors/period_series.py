"""Resolves a period to trading days, and reads the valuations of those days."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import FloatField
from django.db.models.functions import Cast

from plainstake.analytics.periods import Period, find_trading_day_on_or_before, get_calendar_start
from plainstake.analytics.returns import CombinedSeries, ValuationSeries, combine_accounts
from plainstake.analytics.total_returns import ReturnSeries
from plainstake.portfolio.account_states import AccountState
from plainstake.portfolio.models import Valuation
from plainstake.portfolio.results.performance import DateRange
from plainstake.portfolio.snapshot import Snapshot

# The columns of Valuation, in the order of the fields of ValuationSeries.
SERIES_COLUMNS = ("value", "flow", "gross_income", "usd_rate")
ONE_DAY = timedelta(days=1)

ValuationRow = tuple[float, ...]
EMPTY_ROW: ValuationRow = (0, 0, 0, 1)


@dataclass(frozen=True)
class PeriodSeries:
    """days starts with the day at whose close the period starts. states holds the accounts valued by its last day."""

    days: list[date]
    is_partial: bool
    states: list[AccountState]
    combined: CombinedSeries
    benchmark_returns: ReturnSeries


def load_period_series(snapshot: Snapshot, period: Period | DateRange) -> PeriodSeries:
    market = snapshot.market
    if isinstance(period, DateRange):
        calendar_start = max(period.first_date, date.min + ONE_DAY) - ONE_DAY
        calendar_end = period.last_date or market.current_day
    else:
        calendar_start, calendar_end = get_calendar_start(period, market.current_day), market.current_day

    # Returns are in USD, so an account needs a rate even where it is in the display currency.
    states = [state for state in snapshot.valued_states if state.account.currency in market.fx_rates]
    history_start = min((state.start_date for state in states), default=market.current_day)
    start_day = find_trading_day_on_or_before(max(calendar_start, history_start), market.trading_days)
    days = [start_day, *market.list_days_after(start_day, calendar_end)]
    states = [state for state in states if state.start_date <= days[-1]]

    stored_rows = _load_stored_rows(states, days)
    return PeriodSeries(
        days=days,
        is_partial=period is not Period.ALL and calendar_start < history_start,
        states=states,
        combined=combine_accounts(
            [_build_series(state, stored_rows.get(state.account.id, {}), days) for state in states], len(days)
        ),
        benchmark_returns=market.get_benchmark_returns(days),
    )


def _load_stored_rows(states: list[AccountState], days: list[date]) -> dict[UUID, dict[date, ValuationRow]]:
    valuations = Valuation.objects.filter(
        account_id__in=[state.account.id for state in states], date__range=(days[0], days[-1])
    )
    # One array per column reads several times faster than one row per day. The arrays of a group share one order.
    arrays = {f"{column}_array": ArrayAgg(Cast(column, FloatField())) for column in SERIES_COLUMNS}
    rows = valuations.values_list("account_id").annotate(dates=ArrayAgg("date"), **arrays)
    return {
        account_id: dict(zip(dates, zip(*columns, strict=True), strict=True)) for account_id, dates, *columns in rows
    }


def _build_series(state: AccountState, stored_rows: dict[date, ValuationRow], days: list[date]) -> ValuationSeries:
    rates = state.ledger.market.rates
    rows_by_day = stored_rows | {
        item.close.date: (
            float(item.value),
            float(item.flow),
            float(item.gross_income),
            float(rates.get_rate(state.account.currency, item.close.date) or 1),
        )
        for item in state.recent_valuations
    }
    rows: list[ValuationRow] = []
    for day in days:
        if day in rows_by_day:
            rows.append(rows_by_day[day])
        elif rows:
            # The provider added this trading day after the valuations were stored.
            value, _, _, usd_rate = rows[-1]
            rows.append((value, 0, 0, usd_rate))
    values, flows, gross_income, usd_rates = zip(*(rows or [EMPTY_ROW]), strict=True)
    return ValuationSeries(values, flows, gross_income, usd_rates)
