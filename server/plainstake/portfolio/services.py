"""Records what each sync reports, and keeps the valuations up to date."""

import json
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import chain

from django.db import connection, transaction
from django.db.models import Model, Q

from plainstake.analytics.balances import revert_transactions
from plainstake.analytics.history import (
    AccountLedger,
    calculate_valuations,
    estimate_previous_balances,
    find_history_start,
    get_first_day_balances,
    open_history,
)
from plainstake.analytics.valuation import ZERO, AccountClose, DailyValuation
from plainstake.brokers.models import Account
from plainstake.market_data.selectors import get_daily_closes
from plainstake.portfolio.encoding import decode_balances, encode_amounts, encode_balances, encode_close
from plainstake.portfolio.holdings import build_balances, get_broker_prices, get_multipliers, load_holdings
from plainstake.portfolio.ledgers import LedgerRequest, load_checkpoints, load_ledgers
from plainstake.portfolio.market_context import MarketContext, load_market_context
from plainstake.portfolio.models import AccountHistory, BalanceReport, Checkpoint, Valuation
from plainstake.portfolio.transactions import load_transactions

# Every update recalculates this far back, because providers correct recent closes. It also covers the 1W period.
RECALCULATION_WINDOW = timedelta(days=12)


@dataclass(frozen=True)
class _Recalculation:
    """valuations replaces everything stored after replaced_after."""

    ledger: AccountLedger
    opening: AccountClose
    valuations: Iterator[DailyValuation]
    replaced_after: date


def set_history_progress(account: Account, progress: float) -> None:
    """Advance the progress of a first sync. It has no effect once the history has been calculated."""
    history, is_created = AccountHistory.objects.get_or_create(account=account, defaults={"progress": progress})
    if not is_created:
        AccountHistory.objects.filter(pk=history.pk, progress__lt=progress).update(progress=progress)


def invalidate_history(account: Account, changed_date: date) -> None:
    """Have the next update recalculate from changed_date. Call it in the transaction that changes the inputs."""
    is_later = Q(recalculate_from=None) | Q(recalculate_from__gt=changed_date)
    AccountHistory.objects.filter(is_later, account=account).update(recalculate_from=changed_date)


@transaction.atomic
def record_balances(account: Account, trading_day: date) -> None:
    """Store the account's cash and holdings as its report for trading_day."""
    history, _ = AccountHistory.objects.get_or_create(account=account)
    holdings = load_holdings([account.id], trading_day)[account.id]
    cash_symbols = account.holdings.filter(is_included_in_cash=True).values_list("symbol", flat=True)
    history.cash_symbols = sorted({*history.cash_symbols, *cash_symbols})
    traded_multipliers = account.activities.exclude(multiplier=1).values_list("symbol", "multiplier").distinct()
    history.multipliers |= encode_amounts(dict(traded_multipliers) | get_multipliers(holdings))

    # On a weekend, the balances already include activities that belong to the next trading day.
    later_transactions = load_transactions(Q(account=account, date__gt=trading_day), {account.id: history.cash_symbols})
    balances = encode_balances(revert_transactions(build_balances(account, holdings), later_transactions[account.id]))
    if history.first_report_date is None:
        history.first_report_date, history.first_balances = trading_day, balances
    history.save()

    reports = BalanceReport.objects.filter(account=account)
    if not reports.filter(date=trading_day, balances=balances).exists():
        # The second day's report shows which of the first day's trades the first report included.
        has_second_report = reports.filter(date__gt=history.first_report_date).exists()
        invalidate_history(account, trading_day if has_second_report else history.first_report_date)
    report_fields = {"balances": balances, "prices": encode_amounts(get_broker_prices(holdings))}
    BalanceReport.objects.update_or_create(account=account, date=trading_day, defaults=report_fields)


@transaction.atomic
def update_history(account: Account) -> None:
    """Recalculate the valuations from the earliest changed day to the last completed trading day."""
    history = account.history = AccountHistory.objects.select_for_update().get(account=account)
    if history.first_report_date is None:
        return
    market = load_market_context(min(history.first_report_date, account.activity_start_date or date.max))
    # Without trading days or a rate there is nothing to calculate yet; a later update starts the history.
    if market.benchmark_closes and account.currency in market.fx_rates:
        checkpoint = _find_valid_checkpoint(history, history.first_report_date, market)
        if checkpoint:
            recalculation = _resume_history(account, checkpoint, market)
        else:
            recalculation = _rebuild_history(account, history.first_report_date, market)
        _store_valuations(account, recalculation, market)
        history.recalculate_from = None
    history.calculated_on, history.progress = market.current_day, None
    history.save()


def _find_valid_checkpoint(
    history: AccountHistory, first_report_date: date, market: MarketContext
) -> AccountClose | None:
    """Return None where the days before the first sync must be rebuilt."""
    changed_date = history.recalculate_from or date.max
    if history.start_date is None or changed_date <= first_report_date:
        return None
    has_new_closes = bool(get_daily_closes(history.symbols_without_closes, history.start_date))
    if has_new_closes:
        return None
    window_start = (history.calculated_on or market.current_day) - RECALCULATION_WINDOW
    last_valid_day = min(changed_date, window_start) - timedelta(days=1)
    return load_checkpoints({history.account_id: last_valid_day}).get(history.account_id)


def _resume_history(account: Account, checkpoint: AccountClose, market: MarketContext) -> _Recalculation:
    request = LedgerRequest(account, checkpoint.date, checkpoint.balances.quantities)
    ledger_set = load_ledgers([request], market, market.current_day)
    history = account.history
    history.symbols_without_closes = sorted(
        {*history.symbols_without_closes, *(ledger_set.symbols_without_closes - ledger_set.latest_prices.keys())}
    )
    ledger = ledger_set.ledgers[account.id]
    days = market.list_days_after(checkpoint.date, market.previous_day)
    return _Recalculation(ledger, checkpoint, calculate_valuations(ledger, checkpoint, days), checkpoint.date)


def _rebuild_history(account: Account, first_report_date: date, market: MarketContext) -> _Recalculation:
    history = account.history
    earliest_date = min(account.activity_start_date or date.max, first_report_date)
    earlier_days = [day for day in market.trading_days if earliest_date <= day < first_report_date]
    days = [*earlier_days, first_report_date]
    first_balances = decode_balances(history.first_balances or {})
    # Starting two days early makes load_ledgers read stored closes even for an account linked today.
    request_day = market.get_day_before(market.get_day_before(days[0]))
    ledger_set = load_ledgers(
        [LedgerRequest(account, request_day, first_balances.quantities)], market, market.current_day
    )
    ledger = ledger_set.ledgers[account.id]
    history.symbols_without_closes = sorted(ledger_set.symbols_without_closes)

    later_days = market.list_days_after(first_report_date, market.current_day)
    balances = get_first_day_balances(ledger, first_balances, [first_report_date, *later_days])
    history.start_date, start_balances = find_history_start(ledger, balances, days)
    if history.start_date < first_report_date:
        opening = open_history(ledger, start_balances, history.start_date)
        first_valuations = [DailyValuation(opening, gain=ZERO, flow=opening.value, gross_income=ZERO)]
    else:
        previous_balances = estimate_previous_balances(ledger, balances, first_report_date)
        opening = open_history(ledger, previous_balances, market.get_day_before(first_report_date))
        first_valuations = []
    later_valuations = calculate_valuations(ledger, opening, market.list_days_after(opening.date, market.previous_day))
    return _Recalculation(ledger, opening, chain(first_valuations, later_valuations), date.min)


def _store_valuations(account: Account, recalculation: _Recalculation, market: MarketContext) -> None:
    opening, rates = recalculation.opening, recalculation.ledger.market.rates
    recent_date = market.current_day - 2 * RECALCULATION_WINDOW
    month_ends = {(day.year, day.month): day for day in market.trading_days}
    permanent_days = {*month_ends.values(), account.history.start_date}

    rows = []
    checkpoints = {}
    if opening.date > recalculation.replaced_after:
        permanent_days.add(opening.date)
        checkpoints[opening.date] = encode_close(opening)
    for valuation in recalculation.valuations:
        day = valuation.close.date
        usd_rate = rates.get_rate(account.currency, day)
        rows.append((account.id, day, valuation.value, valuation.flow, valuation.gross_income, usd_rate))
        if day in permanent_days or day >= recent_date:
            checkpoints[day] = encode_close(valuation.close)

    is_replaced = Q(date__gt=recalculation.replaced_after)
    Valuation.objects.filter(is_replaced, account=account).delete()
    Checkpoint.objects.filter(is_replaced | Q(is_permanent=False, date__lt=recent_date), account=account).delete()
    _copy_rows(Valuation, "account_id, date, value, flow, gross_income, usd_rate", rows)
    _copy_rows(
        Checkpoint,
        "account_id, date, close, is_permanent",
        ((account.id, day, json.dumps(close), day in permanent_days) for day, close in checkpoints.items()),
    )


def _copy_rows(model: type[Model], column_names: str, rows: Iterable[tuple[object, ...]]) -> None:
    """COPY stores years of rows several times faster than bulk_create."""
    statement = f"COPY {model._meta.db_table} ({column_names}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
