"""One consistent reading of a user's portfolio, from which every screen and answer derives its figures."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from django.http import Http404

from plainstake.analytics.concentration import calculate_concentration, calculate_weight
from plainstake.analytics.currencies import BASE_CURRENCY, CurrencyConverter, RoundedParts, round_parts
from plainstake.analytics.returns import calculate_daily_returns
from plainstake.analytics.valuation import calculate_symbol_gains
from plainstake.brokers.models import Account, BrokerConnection, ConnectionStatus
from plainstake.market_data.currencies import create_converter, find_fx_rate_date
from plainstake.market_data.selectors import InstrumentPrice, InstrumentSummary, get_instruments
from plainstake.portfolio.account_states import AccountState, load_account_states
from plainstake.portfolio.ledgers import get_history
from plainstake.portfolio.market_context import MarketContext, load_market_context
from plainstake.portfolio.positions import (
    ValuedHolding,
    build_position,
    group_holdings,
    list_position_weights,
    sum_by_symbol,
)
from plainstake.portfolio.results.overview import (
    NoticeKind,
    Portfolio,
    PortfolioAccount,
    PortfolioConnection,
    PortfolioNotice,
    Position,
)
from plainstake.users.models import User


@dataclass(frozen=True)
class Snapshot:
    """states holds the selected accounts."""

    user: User
    market: MarketContext
    converter: CurrencyConverter
    states: list[AccountState]
    latest_prices: dict[str, InstrumentPrice]

    @property
    def currency(self) -> str:
        return self.converter.currency

    @cached_property
    def connections(self) -> list[BrokerConnection]:
        """All of the user's, whichever accounts are selected."""
        return list(BrokerConnection.objects.filter(user=self.user).order_by("created_at"))

    @cached_property
    def valued_states(self) -> list[AccountState]:
        """The accounts that count in totals: those whose currency has a rate."""
        return [state for state in self.states if self.converter.can_convert(state.account.currency)]

    @cached_property
    def holdings_by_symbol(self) -> dict[str, list[ValuedHolding]]:
        return group_holdings(self.states, self.converter)

    @cached_property
    def instruments(self) -> dict[str, InstrumentSummary]:
        return get_instruments(self.holdings_by_symbol)

    @cached_property
    def day_change(self) -> RoundedParts:
        gains = (
            (state.account.currency, calculate_symbol_gains(state.previous_close, state.today.close))
            for state in self.valued_states
        )
        return round_parts(self.sum_amounts(lambda state: state.today.gain), sum_by_symbol(gains, self.converter))

    @cached_property
    def fx_rate_date(self) -> date | None:
        currencies = {self.currency, *(state.account.currency for state in self.states)}
        currencies.update(price.currency for price in self.latest_prices.values())
        return find_fx_rate_date(currencies, self.market.fx_rates)

    @cached_property
    def history_progress(self) -> float | None:
        fractions = (get_history(state.account).progress for state in self.states)
        return min((fraction for fraction in fractions if fraction is not None), default=None)

    @cached_property
    def portfolio(self) -> Portfolio:
        return _build_portfolio(self)

    def sum_amounts(self, get_amount: Callable[[AccountState], Decimal]) -> Decimal:
        """Sum an amount in each account's currency over valued_states, in the display currency."""
        amounts = (self.converter.convert(get_amount(state), state.account.currency) for state in self.valued_states)
        return sum(amounts, Decimal(0))

    def get_names(self, symbols: Iterable[str]) -> dict[str, str]:
        """Return a display name for each symbol, held or not."""
        names = {symbol: symbol for symbol in symbols}
        instruments = self.instruments | get_instruments(names.keys() - self.holdings_by_symbol.keys())
        for symbol in names:
            if symbol in instruments:
                names[symbol] = instruments[symbol].short_name
            elif symbol in self.holdings_by_symbol:
                names[symbol] = self.holdings_by_symbol[symbol][0].holding.name
        return names


def load_snapshot(user: User, account_id: UUID | None = None) -> Snapshot:
    """Raise Http404 where account_id is not one of the user's accounts."""
    account_rows = Account.objects.filter(user=user).select_related("connection", "history")
    if account_id:
        account_rows = account_rows.filter(id=account_id)
    accounts = list(account_rows.defer("history__first_balances").order_by("created_at", "name"))
    if account_id and not accounts:
        raise Http404(f"No account with id {account_id}.")

    start_dates = (get_history(account).start_date for account in accounts)
    market = load_market_context(min(filter(None, start_dates), default=date.max))
    states, latest_prices = load_account_states(accounts, market)
    currency = user.display_currency if user.display_currency in market.fx_rates else BASE_CURRENCY
    return Snapshot(user, market, create_converter(currency, market.fx_rates), states, latest_prices)


def _build_portfolio(snapshot: Snapshot) -> Portfolio:
    total_value = snapshot.sum_amounts(lambda state: state.today.value)
    cash = snapshot.sum_amounts(lambda state: state.account.cash_balance)
    positions = _list_positions(snapshot, total_value)
    sync_times = (state.account.connection.last_sync_at for state in snapshot.states)
    return Portfolio(
        currency=snapshot.currency,
        fx_rate_date=snapshot.fx_rate_date,
        trading_day=snapshot.market.current_day,
        is_market_open=snapshot.market.is_open,
        as_of=min(filter(None, sync_times), default=None),
        prices_as_of=max((price.as_of for price in snapshot.latest_prices.values()), default=None),
        total_value=total_value,
        cash=cash,
        cash_weight=calculate_weight(cash, total_value),
        day_change=snapshot.day_change.total,
        day_return=_calculate_day_return(snapshot),
        holdings=positions,
        concentration=calculate_concentration(list_position_weights(positions), cash),
        accounts=[_describe_account(state, snapshot.converter) for state in snapshot.states],
        connections=[
            PortfolioConnection(
                item.id, item.broker_id, item.broker_name, ConnectionStatus(item.status), item.last_sync_at
            )
            for item in snapshot.connections
        ],
        notices=_list_notices(snapshot, positions),
        history_progress=snapshot.history_progress,
    )


def _list_positions(snapshot: Snapshot, total_value: Decimal) -> list[Position]:
    positions = [
        build_position(
            parts,
            snapshot.instruments.get(symbol),
            snapshot.latest_prices.get(symbol),
            snapshot.day_change.parts.get(symbol),
            total_value,
        )
        for symbol, parts in snapshot.holdings_by_symbol.items()
    ]
    return sorted(positions, key=lambda position: (position.value is None, -(position.value or 0), position.symbol))


def _calculate_day_return(snapshot: Snapshot) -> float:
    daily_returns = calculate_daily_returns(
        previous_values=[float(snapshot.sum_amounts(lambda state: state.previous_close.value))],
        gains=[float(snapshot.sum_amounts(lambda state: state.today.gain))],
        flows=[float(snapshot.sum_amounts(lambda state: state.today.flow))],
        gross_income=[float(snapshot.sum_amounts(lambda state: state.today.gross_income))],
    )
    return float(daily_returns[0])


def _describe_account(state: AccountState, converter: CurrencyConverter) -> PortfolioAccount:
    account = state.account
    return PortfolioAccount(
        id=account.id,
        name=account.name,
        type=account.type,
        connection_id=account.connection_id,
        broker_name=account.connection.broker_name,
        account_currency=account.currency,
        can_trade=account.connection.can_trade,
        value=converter.convert_if_known(state.today.value, account.currency),
        cash=converter.convert_if_known(account.cash_balance, account.currency),
    )


def _list_notices(snapshot: Snapshot, positions: Sequence[Position]) -> list[PortfolioNotice]:
    can_convert = snapshot.converter.can_convert
    priced_positions = [position for position in positions if position.price is not None]
    names_by_kind: dict[NoticeKind, list[str]] = {
        "sync_failed": [item.broker_name for item in snapshot.connections if item.has_sync_failed],
        "missing_rate": [
            *(state.account.name for state in snapshot.states if not can_convert(state.account.currency)),
            *(position.symbol for position in priced_positions if not can_convert(position.price_currency)),
        ],
        "missing_price": [position.symbol for position in positions if position.price is None],
        "stale_price": [position.symbol for position in priced_positions if position.is_price_stale],
    }
    return [PortfolioNotice(kind, list(dict.fromkeys(names))) for kind, names in names_by_kind.items() if names]
