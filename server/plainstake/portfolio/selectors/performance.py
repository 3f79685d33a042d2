from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from math import ceil

import numpy as np

from plainstake.analytics.currencies import BASE_CURRENCY, round_parts, round_to_cent
from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.analytics.periods import Period
from plainstake.analytics.returns import calculate_benchmark_value, calculate_daily_returns
from plainstake.analytics.total_returns import calculate_growth
from plainstake.analytics.valuation import ZERO, AccountClose, calculate_symbol_gains, subtract_amounts
from plainstake.market_data.selectors import get_splits
from plainstake.market_data.symbols import normalize_symbol
from plainstake.market_data.total_returns import load_daily_total_returns
from plainstake.portfolio.account_states import AccountState, load_closes
from plainstake.portfolio.positions import sum_by_symbol
from plainstake.portfolio.results.performance import (
    Contribution,
    DateRange,
    HoldingPerformance,
    PartialAccount,
    Performance,
    PerformanceDetail,
    PerformancePoint,
)
from plainstake.portfolio.selectors.period_series import PeriodSeries, load_period_series
from plainstake.portfolio.snapshot import Snapshot

# Above the trading days of a year, so that only longer charts are downsampled.
MAX_POINT_COUNT = 300


@dataclass(frozen=True)
class AccountPeriod:
    """opening is the close on the period's first day, or on the account's first day where that is later."""

    state: AccountState
    opening: AccountClose
    closing: AccountClose


def get_performance(snapshot: Snapshot, period: Period | DateRange) -> Performance:
    return _build_performance(snapshot, load_period_series(snapshot, period))


def get_performance_detail(snapshot: Snapshot, period: Period | DateRange) -> PerformanceDetail:
    series = load_period_series(snapshot, period)
    return build_performance_detail(snapshot, series, load_account_periods(snapshot, series))


def get_holding_performance(snapshot: Snapshot, symbol: str, period: Period | DateRange) -> HoldingPerformance:
    symbol = normalize_symbol(symbol)
    series = load_period_series(snapshot, period)
    detail = build_performance_detail(snapshot, series, load_account_periods(snapshot, series))
    daily_returns = load_daily_total_returns([symbol], series.days)[symbol]
    return HoldingPerformance(
        currency=snapshot.currency,
        symbol=symbol,
        start_date=series.days[0],
        end_date=series.days[-1],
        is_partial_period=series.is_partial,
        contribution=next((item for item in detail.contributions if item.symbol == symbol), None),
        total_return=None if np.isnan(daily_returns).any() else float(calculate_growth(daily_returns)[-1] - 1),
        benchmark_return=detail.performance.benchmark_return,
    )


def load_account_periods(snapshot: Snapshot, series: PeriodSeries) -> list[AccountPeriod]:
    states, market = series.states, snapshot.market
    openings = load_closes(states, {item.account.id: max(item.start_date, series.days[0]) for item in states}, market)
    closings = load_closes(states, {item.account.id: series.days[-1] for item in states}, market)
    return [AccountPeriod(state, openings[state.account.id], closings[state.account.id]) for state in states]


def build_performance_detail(
    snapshot: Snapshot, series: PeriodSeries, accounts: list[AccountPeriod]
) -> PerformanceDetail:
    opening_accounts = [account for account in accounts if account.opening.date == series.days[0]]
    opening_value = round_to_cent(sum_amounts(snapshot, opening_accounts, lambda item: item.opening.value))
    closing_value = round_to_cent(sum_amounts(snapshot, accounts, lambda item: item.closing.value))
    gain = round_parts(
        sum_amounts(snapshot, accounts, lambda item: item.closing.total_gain - item.opening.total_gain),
        sum_symbol_amounts(snapshot, accounts, lambda item: calculate_symbol_gains(item.opening, item.closing)),
    )
    benchmark_value = Decimal(calculate_benchmark_value(series.combined, series.benchmark_returns))
    return PerformanceDetail(
        currency=snapshot.currency,
        fx_rate_date=snapshot.fx_rate_date,
        performance=_build_performance(snapshot, series),
        opening_value=opening_value,
        gain=gain.total,
        net_flow=closing_value - opening_value - gain.total,
        closing_value=closing_value,
        benchmark_value=round_to_cent(snapshot.converter.convert(benchmark_value, BASE_CURRENCY)),
        contributions=_list_contributions(snapshot, accounts, opening_accounts, gain.parts),
        other_gain=gain.other,
    )


def sum_amounts(
    snapshot: Snapshot, accounts: Iterable[AccountPeriod], get_amount: Callable[[AccountPeriod], Decimal]
) -> Decimal:
    return sum((snapshot.converter.convert(get_amount(item), item.state.account.currency) for item in accounts), ZERO)


def sum_symbol_amounts(
    snapshot: Snapshot, accounts: Iterable[AccountPeriod], get_amounts: Callable[[AccountPeriod], Mapping[str, Decimal]]
) -> dict[str, Decimal]:
    return sum_by_symbol(((item.state.account.currency, get_amounts(item)) for item in accounts), snapshot.converter)


def _build_performance(snapshot: Snapshot, series: PeriodSeries) -> Performance:
    days, combined = series.days, series.combined
    daily_returns = calculate_daily_returns(
        combined.previous_values, combined.gains, combined.flows, combined.gross_income
    )
    portfolio_returns = (calculate_growth(daily_returns) - 1).tolist()
    benchmark_returns = (calculate_growth(series.benchmark_returns) - 1).tolist()
    point_indexes = [*range(0, len(days) - 1, ceil(len(days) / MAX_POINT_COUNT)), len(days) - 1]
    return Performance(
        start_date=days[0],
        end_date=days[-1],
        is_partial_period=series.is_partial,
        portfolio_return=portfolio_returns[-1],
        benchmark_return=benchmark_returns[-1],
        excess_return=portfolio_returns[-1] - benchmark_returns[-1],
        points=[
            PerformancePoint(days[index], portfolio_returns[index], benchmark_returns[index]) for index in point_indexes
        ],
        partial_accounts=[
            PartialAccount(state.account.id, state.account.name, state.start_date)
            for state in series.states
            if state.start_date > days[0]
        ],
        history_progress=snapshot.history_progress,
    )


def _list_contributions(
    snapshot: Snapshot,
    accounts: list[AccountPeriod],
    opening_accounts: list[AccountPeriod],
    gains: Mapping[str, Decimal],
) -> list[Contribution]:
    income = sum_symbol_amounts(
        snapshot, accounts, lambda item: subtract_amounts(item.closing.symbol_income, item.opening.symbol_income)
    )
    opening_values = sum_symbol_amounts(snapshot, opening_accounts, lambda item: item.opening.values)
    closing_values = sum_symbol_amounts(snapshot, accounts, lambda item: item.closing.values)
    price_returns = _calculate_price_returns(opening_accounts)
    symbols = {*gains, *income}
    names = snapshot.get_names(symbols)
    contributions = [
        Contribution(
            symbol=symbol,
            name=names[symbol],
            gain=gains.get(symbol, ZERO),
            income=income.get(symbol, ZERO),
            opening_value=opening_values.get(symbol, ZERO),
            closing_value=closing_values.get(symbol, ZERO),
            price_return=price_returns.get(symbol),
        )
        for symbol in symbols
    ]
    return sorted(contributions, key=lambda contribution: (-contribution.gain, contribution.symbol))


def _calculate_price_returns(accounts: list[AccountPeriod]) -> dict[str, float]:
    splits = get_splits({symbol for account in accounts for symbol in account.opening.values})
    price_returns = {}
    for account in accounts:
        opening, closing = account.opening, account.closing
        for symbol in opening.values.keys() & closing.values.keys():
            split_ratio = calculate_split_ratio(splits.get(symbol, {}), opening.date, closing.date)
            price_returns[symbol] = float(closing.prices[symbol] * split_ratio / opening.prices[symbol] - 1)
    return price_returns
