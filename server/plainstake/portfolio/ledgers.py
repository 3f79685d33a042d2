"""Loads the inputs of the history calculation for several accounts, in a fixed number of queries."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Q

from plainstake.analytics.balances import Balances, Transaction, group_by_trading_day
from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.history import AccountLedger
from plainstake.analytics.market_history import MarketHistory, RateHistory, move_splits_to_trading_days
from plainstake.analytics.periods import TRADING_DAY_MARGIN
from plainstake.analytics.price_estimates import interpolate_prices
from plainstake.analytics.valuation import AccountClose
from plainstake.brokers.models import Account
from plainstake.market_data.interface import DailyValues
from plainstake.market_data.selectors import InstrumentPrice, get_daily_closes, get_fx_history, get_prices, get_splits
from plainstake.portfolio.encoding import decode_amounts, decode_balances, decode_close
from plainstake.portfolio.holdings import CurrentHolding, get_broker_prices, get_multipliers
from plainstake.portfolio.known_prices import load_known_prices
from plainstake.portfolio.market_context import MarketContext
from plainstake.portfolio.models import AccountHistory, BalanceReport, Checkpoint
from plainstake.portfolio.transactions import load_transactions


@dataclass(frozen=True)
class LedgerRequest:
    """Asks for the days after start_day, at whose close the account held opening_symbols.

    current_holdings, where given, replaces the current day's report.
    """

    account: Account
    start_day: date
    opening_symbols: Collection[str]
    current_holdings: Sequence[CurrentHolding] | None = None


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

    latest_prices = get_prices(symbols, market.current_day)
    splits = {
        symbol: move_splits_to_trading_days(ratios, market.trading_days)
        for symbol, ratios in get_splits(symbols).items()
    }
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
        own_closes, first_known_dates = _load_own_closes(
            request, account_records, account_records.symbols - closes.keys(), market
        )
        market_history = MarketHistory(
            account_currency=account.currency,
            closes={symbol: closes.get(symbol) or own_closes[symbol] for symbol in account_records.symbols},
            splits={symbol: splits[symbol] for symbol in account_records.symbols & splits.keys()},
            rates=rates,
            currencies={
                symbol: latest_prices[symbol].currency
                for symbol in account_records.symbols & latest_prices.keys()
                if latest_prices[symbol].currency != account.currency
            },
            multipliers=account_records.multipliers,
            first_known_dates=first_known_dates,
        )
        transactions = group_by_trading_day(
            account_records.transactions, market.trading_days, market_history.splits_by_day
        )
        ledgers[account.id] = AccountLedger(account_records.reports, transactions, market_history)
    return LedgerSet(ledgers, latest_prices, symbols_without_closes)


def _load_records(
    requests: Sequence[LedgerRequest], market: MarketContext, end_day: date
) -> dict[UUID, _AccountRecords]:
    histories = {request.account.id: get_history(request.account) for request in requests}
    transactions = load_transactions(
        _match_days(requests, end_day), {key: history.cash_symbols for key, history in histories.items()}
    )

    records = {}
    for request in requests:
        account_id, holdings = request.account.id, request.current_holdings or ()
        traded_symbols = (item.symbol for item in transactions[account_id] if item.symbol and item.quantity)
        records[account_id] = _AccountRecords(
            symbols={*request.opening_symbols, *traded_symbols, *(holding.symbol for holding in holdings)},
            multipliers=decode_amounts(histories[account_id].multipliers) | get_multipliers(holdings),
            transactions=transactions[account_id],
            broker_prices={market.current_day: get_broker_prices(holdings)} if holdings else {},
        )
    has_current_holdings = all(request.current_holdings is not None for request in requests)
    last_report_day = min(end_day, market.previous_day) if has_current_holdings else end_day
    for report in BalanceReport.objects.filter(_match_days(requests, last_report_day)):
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
        adjusted_previous_close = price.price if price.is_stale else price.previous_close
        if adjusted_previous_close:
            split_ratio = splits.get(symbol, {}).get(current_day, 1)
            symbol_closes.setdefault(previous_day, adjusted_previous_close * split_ratio)


def _load_own_closes(
    request: LedgerRequest, records: _AccountRecords, symbols: set[str], market: MarketContext
) -> tuple[dict[str, DailyValues], dict[str, date]]:
    """Price symbols, which have no market data, from the broker's reports, and by estimate before the first report.

    Also return MarketHistory.first_known_dates.
    """
    closes = {
        symbol: {day: prices[symbol] for day, prices in records.broker_prices.items() if symbol in prices}
        for symbol in symbols
    }
    history = get_history(request.account)
    first_report_date = history.first_report_date
    if not symbols or first_report_date is None or first_report_date <= request.start_day:
        return closes, {}

    known_prices = load_known_prices(history, first_report_date, symbols, market)
    days = [request.start_day, *market.list_days_after(request.start_day, first_report_date)]
    for symbol, prices in known_prices.items():
        closes[symbol] = interpolate_prices(prices, days) | closes[symbol]
    return closes, {symbol: min(prices) for symbol, prices in known_prices.items()}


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


def _match_days(requests: Sequence[LedgerRequest], end_day: date) -> Q:
    """Match the rows of each account from the day after its start_day to end_day."""
    return _match_any(
        [
            Q(account_id=request.account.id, date__gt=request.start_day, date__lte=end_day)
            for request in requests
            if request.start_day < end_day
        ]
    )


def _match_any(conditions: Sequence[Q]) -> Q:
    """Unlike an empty Q, the result matches nothing where conditions is empty."""
    return Q(*conditions, _connector=Q.OR) if conditions else Q(pk__in=[])
