"""Accounts as they stand now, calculated from their last checkpoint and the latest quotes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from plainstake.analytics.history import (
    AccountLedger,
    calculate_valuations,
    estimate_previous_balances,
    open_history,
    value_day,
)
from plainstake.analytics.valuation import AccountClose, DailyValuation
from plainstake.brokers.models import Account
from plainstake.market_data.selectors import InstrumentPrice
from plainstake.portfolio.holdings import CurrentHolding, build_balances, load_holdings
from plainstake.portfolio.ledgers import LedgerRequest, get_history, load_checkpoints, load_ledgers
from plainstake.portfolio.market_context import MarketContext


@dataclass(frozen=True)
class AccountState:
    """recent_valuations holds the days after the last stored valuation, and ends with the current trading day."""

    account: Account
    holdings: list[CurrentHolding]
    ledger: AccountLedger
    start_date: date
    previous_close: AccountClose
    recent_valuations: list[DailyValuation]

    @property
    def today(self) -> DailyValuation:
        return self.recent_valuations[-1]


def load_account_states(
    accounts: Sequence[Account], market: MarketContext
) -> tuple[list[AccountState], dict[str, InstrumentPrice]]:
    """Return the states, and the latest prices from which they were calculated."""
    holdings = load_holdings([account.id for account in accounts], market.current_day)
    checkpoints = load_checkpoints({account.id: market.previous_day for account in accounts})
    requests = [
        _build_request(account, holdings[account.id], checkpoints.get(account.id), market) for account in accounts
    ]
    ledger_set = load_ledgers(requests, market, market.current_day)
    states = [
        _build_state(account, holdings[account.id], ledger_set.ledgers[account.id], checkpoints.get(account.id), market)
        for account in accounts
    ]
    return states, ledger_set.latest_prices


def load_closes(
    states: Sequence[AccountState], days: Mapping[UUID, date], market: MarketContext
) -> dict[UUID, AccountClose]:
    """Return each account's close on its day in days, which must be within its history."""
    closes = {
        state.account.id: valuation.close
        for state in states
        for valuation in state.recent_valuations
        if valuation.close.date == days[state.account.id]
    }
    closes |= load_checkpoints({account_id: day for account_id, day in days.items() if account_id not in closes})
    # A checkpoint from before its day is carried forward to it.
    requests = [
        LedgerRequest(state.account, close.date, close.balances.quantities)
        for state in states
        if (close := closes[state.account.id]).date < days[state.account.id]
    ]
    if not requests:
        return closes
    ledgers = load_ledgers(requests, market, max(days[request.account.id] for request in requests)).ledgers
    for account_id, ledger in ledgers.items():
        checkpoint = closes[account_id]
        *_, valuation = calculate_valuations(
            ledger, checkpoint, market.list_days_after(checkpoint.date, days[account_id])
        )
        closes[account_id] = valuation.close
    return closes


def _build_request(
    account: Account, holdings: list[CurrentHolding], checkpoint: AccountClose | None, market: MarketContext
) -> LedgerRequest:
    if checkpoint is None:
        return LedgerRequest(account, market.previous_day, (), holdings)
    return LedgerRequest(account, checkpoint.date, checkpoint.balances.quantities, holdings)


def _build_state(
    account: Account,
    holdings: list[CurrentHolding],
    ledger: AccountLedger,
    checkpoint: AccountClose | None,
    market: MarketContext,
) -> AccountState:
    balances = build_balances(account, holdings)
    if checkpoint is None:
        previous_balances = estimate_previous_balances(ledger, balances, market.current_day)
        checkpoint = open_history(ledger, previous_balances, market.previous_day)
    unstored_days = market.list_days_after(checkpoint.date, market.previous_day)
    valuations = list(calculate_valuations(ledger, checkpoint, unstored_days))
    previous_close = valuations[-1].close if valuations else checkpoint
    return AccountState(
        account=account,
        holdings=holdings,
        ledger=ledger,
        start_date=get_history(account).start_date or market.current_day,
        previous_close=previous_close,
        recent_valuations=[*valuations, value_day(ledger, previous_close, balances, market.current_day)],
    )
