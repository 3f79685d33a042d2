"""An account's daily valuations: rebuilt backwards from the first sync, and carried forward between syncs."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator, Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import pairwise

from plainstake.analytics.balances import (
    Balances,
    Transaction,
    apply_splits,
    apply_transactions,
    apply_unreported_trades,
    find_differing_symbols,
    find_overdrawn_symbols,
    remove_unexplained_changes,
    revert_day,
)
from plainstake.analytics.market_history import MarketHistory
from plainstake.analytics.valuation import AccountClose, DailyValuation, calculate_daily_valuation, value_balances

# The largest share of an account that can be valued at a later price without stopping the history.
MAX_EXTRAPOLATED_WEIGHT = Decimal("0.05")


@dataclass(frozen=True)
class AccountLedger:
    """What is known of an account, by trading day. reports holds the balances of each day's last sync."""

    reports: Mapping[date, Balances]
    transactions: Mapping[date, Sequence[Transaction]]
    market: MarketHistory


def get_first_day_balances(ledger: AccountLedger, first_sync_balances: Balances, days: Sequence[date]) -> Balances:
    """Return the balances from which to revert the transactions of days[0], the day of the first sync.

    They must include exactly that day's known trades, although a broker posts a trade and its shares at different
    times. days are the trading days from then on.
    """
    first_day = days[0]
    transactions = ledger.transactions.get(first_day, ())
    balances = remove_unexplained_changes(first_sync_balances, ledger.reports[first_day], transactions)
    next_report_day = min((day for day in days[1:] if day in ledger.reports), default=None)
    if next_report_day is None:
        return balances

    # The next report, reverted to the first day's close, shows which trades followed that day's last sync.
    closing = ledger.reports[next_report_day]
    for day in reversed(days[1 : days.index(next_report_day) + 1]):
        closing = _revert_ledger_day(ledger, closing, day)
    with_trades = apply_transactions(balances, transactions)
    unreported_symbols = find_differing_symbols(balances, with_trades) - find_differing_symbols(with_trades, closing)
    return apply_transactions(balances, [trade for trade in transactions if trade.symbol in unreported_symbols])


def find_history_start(ledger: AccountLedger, balances: Balances, days: Sequence[date]) -> tuple[date, Balances]:
    """Revert transactions from balances, held at the close of days[-1], to the earliest of days that reconciles.

    Of the days on which the account was still empty, only the last is included.
    """
    market = ledger.market
    first_priced_dates = market.first_priced_dates
    first_rate_date = market.rates.get_first_date(market.account_currency) or date.max
    # A symbol that is held without any price is left out of today's value too, so it needs no earlier one.
    unvalued_symbols = balances.quantities.keys() - first_priced_dates.keys()
    later_priced_dates = {
        symbol: first_date
        for symbol in market.closes.keys() - unvalued_symbols
        if (first_date := first_priced_dates.get(symbol, date.max)) > days[0]
    }

    start = (days[-1], balances)
    for day, previous_day in pairwise(reversed(days)):
        previous_balances = _revert_ledger_day(ledger, balances, day)
        is_unpriced = previous_day < first_rate_date or any(
            previous_day < first_date and symbol in previous_balances.quantities
            for symbol, first_date in later_priced_dates.items()
        )
        if is_unpriced or _exceeds_extrapolated_weight(ledger, previous_balances, previous_day):
            break
        if short_symbols := find_overdrawn_symbols(balances, previous_balances, ledger.transactions.get(day, ())):
            earlier_days = days[1 : bisect_left(days, day)]
            if not all(_is_opened_within(ledger, previous_balances, symbol, earlier_days) for symbol in short_symbols):
                break
        if not (_is_empty(balances) and _is_empty(previous_balances)):
            start = (previous_day, previous_balances)
        balances = previous_balances
    return start


def estimate_previous_balances(ledger: AccountLedger, balances: Balances, day: date) -> Balances:
    """Return balances less the transactions of day, for a first day that has no history before it."""
    previous_balances = _revert_ledger_day(ledger, balances, day)
    overdrawn_symbols = find_overdrawn_symbols(balances, previous_balances, ledger.transactions.get(day, ()))
    quantities = {key: value for key, value in previous_balances.quantities.items() if key not in overdrawn_symbols}
    return Balances(previous_balances.cash, quantities)


def open_history(ledger: AccountLedger, balances: Balances, day: date) -> AccountClose:
    return value_balances(balances, ledger.market.get_day_prices(day, balances.quantities.keys(), {}))


def calculate_valuations(
    ledger: AccountLedger, opening: AccountClose, days: Iterable[date]
) -> Iterator[DailyValuation]:
    """Yield the valuation of each of days, which are the trading days that follow opening.date."""
    for day in days:
        transactions = ledger.transactions.get(day, ())
        opening_balances = apply_splits(opening.balances, ledger.market.splits_by_day.get(day, {}))
        if day in ledger.reports:
            balances = apply_unreported_trades(ledger.reports[day], opening_balances, transactions)
        else:
            balances = apply_transactions(opening_balances, transactions)
        valuation = value_day(ledger, opening, balances, day)
        opening = valuation.close
        yield valuation


def value_day(ledger: AccountLedger, opening: AccountClose, balances: Balances, day: date) -> DailyValuation:
    transactions = ledger.transactions.get(day, ())
    symbols: Set[str] = balances.quantities.keys()
    traded_symbols = [item.symbol for item in transactions if item.symbol and item.quantity]
    if traded_symbols or balances.quantities is not opening.balances.quantities:
        symbols = {*symbols, *opening.balances.quantities, *traded_symbols}
    day_prices = ledger.market.get_day_prices(day, symbols, opening.prices)
    return calculate_daily_valuation(opening, balances, transactions, day_prices)


def _exceeds_extrapolated_weight(ledger: AccountLedger, balances: Balances, day: date) -> bool:
    first_dates = ledger.market.first_known_dates
    symbols = [symbol for symbol in first_dates if day < first_dates[symbol] and symbol in balances.quantities]
    if not symbols:
        return False
    close = open_history(ledger, balances, day)
    return sum(abs(close.values[symbol]) for symbol in symbols) > MAX_EXTRAPOLATED_WEIGHT * close.value


def _is_opened_within(ledger: AccountLedger, balances: Balances, symbol: str, days: Sequence[date]) -> bool:
    """Return whether the transactions of days explain all of the position, as a short sale or a written option does."""
    position = Balances(balances.cash, {symbol: balances.quantities[symbol]})
    for day in reversed(days):
        position = _revert_ledger_day(ledger, position, day)
        if position.quantities.get(symbol, 0) >= 0:
            return symbol not in position.quantities
    return False


def _revert_ledger_day(ledger: AccountLedger, balances: Balances, day: date) -> Balances:
    return revert_day(balances, ledger.transactions.get(day, ()), ledger.market.splits_by_day.get(day, {}))


def _is_empty(balances: Balances) -> bool:
    return not balances.quantities and not balances.cash
