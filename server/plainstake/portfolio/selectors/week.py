from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from plainstake.analytics.concentration import calculate_weight
from plainstake.analytics.periods import Period
from plainstake.analytics.valuation import ZERO
from plainstake.brokers.interface import ActivityType
from plainstake.market_data.selectors import get_earnings_dates, get_instruments
from plainstake.portfolio.results.changes import WeekChange, WeekChangeKind, WeekSummary
from plainstake.portfolio.results.overview import FUND_TYPES
from plainstake.portfolio.results.performance import PerformanceDetail
from plainstake.portfolio.selectors.activities import list_activities
from plainstake.portfolio.selectors.performance import (
    build_performance_detail,
    load_account_periods,
    sum_amounts,
    sum_symbol_amounts,
)
from plainstake.portfolio.selectors.period_series import load_period_series
from plainstake.portfolio.snapshot import Snapshot

PRICE_MOVE_COUNT = 3
HIGHLIGHT_COUNT = 3
MINIMUM_WEIGHT_CHANGE = Decimal("0.01")
EARNINGS_HORIZON = timedelta(days=7)
CHANGE_KIND_BY_ACTIVITY_TYPE: dict[ActivityType, WeekChangeKind] = {
    ActivityType.BUY: "buy",
    ActivityType.SELL: "sell",
    ActivityType.DIVIDEND: "dividend",
    ActivityType.DEPOSIT: "deposit",
    ActivityType.WITHDRAWAL: "withdrawal",
    ActivityType.TRANSFER_IN: "transfer_in",
    ActivityType.TRANSFER_OUT: "transfer_out",
}


@dataclass(frozen=True)
class _Weights:
    """opening and closing are by symbol, for the positions held at that end of the week."""

    opening: Mapping[str, Decimal]
    opening_by_sector: Mapping[str, Decimal]
    closing: Mapping[str, Decimal]

    def get_change_size(self, symbol: str) -> Decimal:
        return abs(self.closing.get(symbol, ZERO) - self.opening.get(symbol, ZERO))


def get_week_summary(snapshot: Snapshot) -> WeekSummary:
    series = load_period_series(snapshot, Period.ONE_WEEK)
    accounts = load_account_periods(snapshot, series)
    detail = build_performance_detail(snapshot, series, accounts)
    # An account whose history starts within the week counts from its first day, so its holdings are not "opened".
    opening_values = sum_symbol_amounts(snapshot, accounts, lambda account: account.opening.values)
    opening_total = sum_amounts(snapshot, accounts, lambda account: account.opening.value)
    weights = _Weights(
        opening=_calculate_weights(opening_values, opening_total),
        opening_by_sector=_calculate_opening_sector_weights(snapshot, opening_values, opening_total),
        closing={item.symbol: item.weight or ZERO for item in snapshot.portfolio.holdings if item.value is not None},
    )
    groups = [
        _list_price_moves(detail, weights),
        _list_crossed_limits(snapshot, weights),
        _list_opened_and_closed(snapshot, weights),
        _list_activity_changes(snapshot, detail),
        _list_earnings(snapshot),
        _list_weight_changes(snapshot, weights),
    ]
    first_of_each_group = [group[0] for group in groups if group]
    remaining_changes = [change for group in groups for change in group[1:]]
    return WeekSummary(
        detail=detail,
        highlights=(first_of_each_group + remaining_changes)[:HIGHLIGHT_COUNT],
        changes=[change for group in groups for change in group],
    )


def _list_price_moves(detail: PerformanceDetail, weights: _Weights) -> list[WeekChange]:
    contributions = [item for item in detail.contributions if item.gain and item.price_return is not None]
    return [
        WeekChange(
            "price_move",
            item.symbol,
            item.name,
            amount=item.gain,
            price_return=item.price_return,
            opening_weight=weights.opening.get(item.symbol),
            closing_weight=weights.closing.get(item.symbol),
        )
        for item in sorted(contributions, key=lambda item: -abs(item.gain))[:PRICE_MOVE_COUNT]
    ]


def _calculate_opening_sector_weights(
    snapshot: Snapshot, opening_values: Mapping[str, Decimal], opening_total: Decimal
) -> dict[str, Decimal]:
    # Today's classification takes precedence, so that both ends of the week group a position alike.
    positions = {position.symbol: position for position in snapshot.portfolio.holdings}
    classifications = get_instruments(opening_values.keys() - positions.keys()) | positions
    sector_values: dict[str, Decimal] = defaultdict(Decimal)
    for symbol, value in opening_values.items():
        item = classifications.get(symbol)
        if item and item.sector and item.asset_type not in FUND_TYPES:
            sector_values[item.sector] += value
    return _calculate_weights(sector_values, opening_total)


def _calculate_weights(values: Mapping[str, Decimal], total_value: Decimal) -> dict[str, Decimal]:
    return {key: calculate_weight(value, total_value) or ZERO for key, value in values.items()}


def _list_crossed_limits(snapshot: Snapshot, weights: _Weights) -> list[WeekChange]:
    changes = []
    for warning in snapshot.portfolio.concentration.warnings:
        if warning.kind == "position":
            symbol, name = warning.name, snapshot.get_names([warning.name])[warning.name]
            opening_weight = weights.opening.get(warning.name, ZERO)
        else:
            symbol, name = None, warning.name
            opening_weight = weights.opening_by_sector.get(warning.name, ZERO)
        if opening_weight <= warning.limit:
            changes.append(
                WeekChange(
                    "limit_crossed",
                    symbol,
                    name,
                    opening_weight=opening_weight,
                    closing_weight=warning.weight,
                    limit=warning.limit,
                )
            )
    return changes


def _list_opened_and_closed(snapshot: Snapshot, weights: _Weights) -> list[WeekChange]:
    return [
        *_describe_weights(snapshot, "position_opened", weights.closing.keys() - weights.opening.keys(), weights),
        *_describe_weights(snapshot, "position_closed", weights.opening.keys() - weights.closing.keys(), weights),
    ]


def _list_weight_changes(snapshot: Snapshot, weights: _Weights) -> list[WeekChange]:
    kept_symbols = weights.opening.keys() & weights.closing.keys()
    symbols = {symbol for symbol in kept_symbols if weights.get_change_size(symbol) >= MINIMUM_WEIGHT_CHANGE}
    return _describe_weights(snapshot, "weight_change", symbols, weights)


def _describe_weights(
    snapshot: Snapshot, kind: WeekChangeKind, symbols: set[str], weights: _Weights
) -> list[WeekChange]:
    names = snapshot.get_names(symbols)
    return [
        WeekChange(
            kind,
            symbol,
            names[symbol],
            opening_weight=weights.opening.get(symbol, ZERO),
            closing_weight=weights.closing.get(symbol, ZERO),
        )
        for symbol in sorted(symbols, key=lambda symbol: (-weights.get_change_size(symbol), symbol))
    ]


def _list_activity_changes(snapshot: Snapshot, detail: PerformanceDetail) -> list[WeekChange]:
    first_date, last_date = detail.performance.start_date + timedelta(days=1), detail.performance.end_date
    return [
        WeekChange(
            kind=CHANGE_KIND_BY_ACTIVITY_TYPE[activity.type],
            symbol=activity.symbol,
            name=activity.name,
            date=activity.date,
            account_name=activity.account_name,
            amount=activity.amount,
            quantity=activity.quantity,
        )
        for activity in list_activities(snapshot, first_date, last_date, types=list(CHANGE_KIND_BY_ACTIVITY_TYPE))
    ]


def _list_earnings(snapshot: Snapshot) -> list[WeekChange]:
    current_day = snapshot.market.current_day
    names = {position.symbol: position.name for position in snapshot.portfolio.holdings}
    return [
        WeekChange("earnings_due", earnings.symbol, names[earnings.symbol], earnings.date)
        for earnings in get_earnings_dates(names, current_day, current_day + EARNINGS_HORIZON)
    ]
