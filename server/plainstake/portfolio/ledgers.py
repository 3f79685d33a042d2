"""Loads the inputs of the history calculation for several accounts, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Q

from plainstake.analytics.balances import Balances, Transaction, group_by_trading_day
from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.history import AccountLedger
from plainstake.analytics.market_history import MarketHistory, RateHistory
from plainstake.analytics.valuation import AccountClose
from plainstake.brokers.models import Account, Activity
from plainstake.market_data.interface import DailyValues
from plainstake.market_data.selectors import InstrumentPrice, get_daily_closes, get_fx_history, get_prices, get_splits
from plainstake.portfolio.encoding import decode_amounts, decode_balances, decode_close
from plainstake.portfolio.holdings import CurrentHolding, get_broker_prices, get_multipliers
from plainstake.portfolio.market_context import TRADING_DAY_MARGIN, MarketContext
from plainstake.portfolio.models import AccountHistory, BalanceReport, Checkpoint


@dataclass(frozen=True)
class LedgerRequest:
    """Asks for the days after start_day, at whose close the account held opening_symbols."""

    account: Account
    start_day: date
    opening_symbols: Collection[str]
    current_holdings: Sequence[CurrentHolding] = ()


@dataclass(frozen=True)
class LedgerSet:
    ledgers: dict[UUID, AccountLedger]
    latest_prices: dict[str, InstrumentPrice]
    symbols_without_closes: set[str]


@dataclass
class _AccountRecords:
    symbols: set[str]
    multipliers: dict[str, Decimal]
    transactions: list[Transaction] = field(default_factory=list)
    reports: dict[date, Balances] = field(default_factory=dict)
    broker_prices: dict[date, dict[str, Decimal]] = field(default_factory=dict)


def get_history(account: Account) -> AccountHistory:
    """Return an empty, unsaved history for an account that has not been synced."""
    return account.history if hasattr(account, "history") else AccountHistory(account_id=account.id)


def load_checkpoints(last_days: Mapping[UUID, date]) -> dict[UUID, AccountClose]:
    """Return each account's latest checkpoint on or before its day, where it has one."""
    conditions = [Q(account_id=account_id, date__lte=day) for account_id, day in last_days.items()]
    rows = Checkpoint.objects.filter(_match_any(conditions)).order_by("account_id", "-date").distinct("account_id")
    return {row.account_id: decode_close(row.date, row.close) for row in rows}


def load_ledgers(requests: Sequence[LedgerRequest], market: MarketContext, end_day: date) -> LedgerSet:
    records = _load_records(requests, market, end_day)
    symbols = {symbol for account_records in records.values() for symbol in account_records.symbols}
    start_day = min((request.start_day for request in requests), default=end_day)

    latest_prices = get_prices(symbols)
    splits = get_splits(symbols)
    # The latest prices cover the current and the previous day, which is all that most requests need.
    needs_closes = start_day < market.previous_day
    closes = get_daily_closes(symbols, start_day - TRADING_DAY_MARGIN, end_day) if needs_closes else {}
    symbols_without_closes = symbols - closes.keys()
    _add_latest_prices(closes, latest_prices, splits, market)
    currencies = {request.account.currency for request in requests} | {item.currency for item in latest_prices.values()}
    rates = _load_rates(currencies, market, start_day)

    ledgers = {}
    for request in requests:
        account, account_records = request.account, records[request.account.id]
        market_history = MarketHistory(
            account_currency=account.currency,
            closes={
                symbol: closes.get(symbol) or _list_broker_prices(account_records, symbol)
                for symbol in account_records.symbols
            },
            splits={symbol: splits[symbol] for symbol in account_records.symbols & splits.keys()},
            rates=rates,
            currencies={
                symbol: latest_prices[symbol].currency
                for symbol in account_records.symbols & latest_prices.keys()
                if latest_prices[symbol].currency != account.currency
            },
            multipliers=account_records.multipliers,
        )
        transactions = group_by_trading_day(
            account_records.transactions, market.trading_days, market_history.splits_by_day
        )
        ledgers[account.id] = AccountLedger(account_records.reports, transactions, market_history)
    return LedgerSet(ledgers, latest_prices, symbols_without_closes)


def load_transactions(condition: Q, cash_symbols: Mapping[UUID, Collection[str]]) -> dict[UUID, list[Transaction]]:
    """Return the matching activities, without moves into or out of a fund that the cash balance includes."""
    transactions = defaultdict(list)
    rows = Activity.objects.filter(condition).values_list("account_id", "date", "type", "symbol", "quantity", "amount")
    for account_id, day, activity_type, symbol, quantity, amount in rows:
        is_cash_fund = symbol in cash_symbols[account_id]
        if not (is_cash_fund and quantity):
            held_symbol = symbol if symbol and not is_cash_fund else None
            transactions[account_id].append(Transaction(day, activity_type, held_symbol, quantity, amount))
    return transactions


def _load_records(
    requests: Sequence[LedgerRequest], market: MarketContext, end_day: date
) -> dict[UUID, _AccountRecords]:
    is_in_range = _match_any(
        [Q(account_id=request.account.id, date__gt=request.start_day, date__lte=end_day) for request in requests]
    )
    histories = {request.account.id: get_history(request.account) for request in requests}
    transactions = load_transactions(is_in_range, {key: history.cash_symbols for key, history in histories.items()})

    records = {}
    for request in requests:
        account_id, holdings = request.account.id, request.current_holdings
        traded_symbols = (item.symbol for item in transactions[account_id] if item.symbol and item.quantity)
        records[account_id] = _AccountRecords(
            symbols={*request.opening_symbols, *traded_symbols, *(holding.symbol for holding in holdings)},
            multipliers=decode_amounts(histories[account_id].multipliers) | get_multipliers(holdings),
            transactions=transactions[account_id],
            broker_prices={market.current_day: get_broker_prices(holdings)} if holdings else {},
        )
    for report in BalanceReport.objects.filter(is_in_range):
        account_records = records[report.account_id]
        account_records.reports[report.date] = decode_balances(report.balances)
        account_records.symbols.update(report.balances["quantities"])
        account_records.broker_prices.setdefault(report.date, decode_amounts(report.prices))
    return records


def _add_latest_prices(
    closes: dict[str, DailyValues],
    latest_prices: Mapping[str, InstrumentPrice],
    splits: Mapping[str, DailyValues],
    market: MarketContext,
) -> None:
    current_day, previous_day = market.current_day, market.previous_day
    for symbol, price in latest_prices.items():
        symbol_closes = closes.setdefault(symbol, {})
        symbol_closes[current_day] = price.price
        if previous_close := price.price if price.is_stale else price.previous_close:
            symbol_closes.setdefault(previous_day, previous_close * splits.get(symbol, {}).get(current_day, 1))


def _list_broker_prices(records: _AccountRecords, symbol: str) -> DailyValues:
    return {day: prices[symbol] for day, prices in records.broker_prices.items() if symbol in prices}


def _load_rates(currencies: set[str], market: MarketContext, start_day: date) -> RateHistory:
    foreign_currencies = (currencies - {BASE_CURRENCY}) & market.fx_rates.keys()
    history = get_fx_history(foreign_currencies, start_day - TRADING_DAY_MARGIN)
    rates = {}
    for currency in foreign_currencies:
        latest = market.fx_rates[currency]
        latest_day = min(latest.date or market.current_day, market.current_day)
        earlier_rates = [(day, rate) for day, rate in history.get(currency, {}).items() if day < latest_day]
        rates[currency] = [*earlier_rates, (latest_day, latest.rate)]
    return RateHistory(rates)


def _match_any(conditions: Sequence[Q]) -> Q:
    """Unlike an empty Q, the result matches nothing where conditions is empty."""
    return Q(Q(pk__in=[]), *conditions, _connector=Q.OR)
