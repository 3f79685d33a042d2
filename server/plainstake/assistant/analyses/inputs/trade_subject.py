"""Gathers what a trade in one instrument depends on, for holding_options and trade_request."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from plainstake.analytics.holding_options import OptionAccount, OptionInputs, is_broad_fund
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.brokers.selectors import LinkedAccount, list_accounts
from plainstake.market_data.selectors import get_fund_constituents, get_instruments, get_prices
from plainstake.orders.models import Order
from plainstake.orders.trading_state import filter_unsettled, load_trading_state
from plainstake.portfolio.results.overview import Position
from plainstake.portfolio.selectors.holdings import get_holding_detail


@dataclass(frozen=True)
class Reservation:
    """What an account's unsettled orders take from its synced cash (in the display currency) and shares."""

    account_id: UUID
    cash: Decimal
    quantity: Decimal


@dataclass(frozen=True)
class TradeSubject:
    """position is as last synced. inputs leaves out the cash and the shares of reservations."""

    symbol: str
    name: str
    # Per share, in price_currency.
    price: Decimal
    price_currency: str
    multiplier: Decimal
    position: Position | None
    inputs: OptionInputs
    accounts: Mapping[UUID, LinkedAccount]
    reservations: list[Reservation]
    synced_cash: Decimal

    @property
    def value(self) -> Decimal:
        """Of the shares in inputs."""
        return self.inputs.quantity * self.inputs.unit_value

    @property
    def unreserved_cash(self) -> Decimal:
        return self.synced_cash - self.reserved_cash

    @property
    def reserved_cash(self) -> Decimal:
        return sum_known(reservation.cash for reservation in self.reservations)

    @property
    def reserved_quantity(self) -> Decimal:
        return sum_known(reservation.quantity for reservation in self.reservations)

    @property
    def unrealized_gain(self) -> Decimal | None:
        """Of the shares in inputs."""
        if self.position is None or self.position.gain is None:
            return None
        if not self.reserved_quantity:
            return self.position.gain
        cost_basis = sum_known(account.cost_basis for account in self.inputs.accounts)
        return self.value - cost_basis


def load_trade_subject(answer: AnswerBuilder, symbol: str) -> TradeSubject | None:
    """Return None where the price is unknown or the portfolio's total is not above zero."""
    position = answer.find_position(symbol)
    price, currency = _find_price(answer, symbol, position)
    converted_price = answer.snapshot.converter.convert_if_known(price, currency)
    if price is None or converted_price is None or answer.portfolio.total_value <= 0:
        return None
    multiplier = position.multiplier if position else Decimal(1)
    linked_accounts = {account.id: account for account in list_accounts(answer.context.user)}
    accounts = _build_option_accounts(answer, symbol, linked_accounts)
    reservations = _load_reservations(answer, symbol, accounts)
    for reservation in reservations:
        accounts[reservation.account_id] = _subtract_reservation(accounts[reservation.account_id], reservation)
    inputs = OptionInputs(
        symbol=symbol,
        unit_value=converted_price * multiplier,
        total_value=answer.portfolio.total_value,
        is_broad_fund=answer.is_fund(symbol) and _has_broad_constituents(symbol),
        accounts=list(accounts.values()),
    )
    return TradeSubject(
        symbol=symbol,
        name=answer.get_name(symbol),
        price=price,
        price_currency=currency,
        multiplier=multiplier,
        position=position,
        inputs=inputs,
        accounts=linked_accounts,
        reservations=reservations,
        synced_cash=answer.portfolio.cash,
    )


def _find_price(answer: AnswerBuilder, symbol: str, position: Position | None) -> tuple[Decimal | None, str]:
    if position:
        return position.price, position.price_currency
    quote = get_prices([symbol]).get(symbol)
    return (quote.price, quote.currency) if quote else (None, answer.currency)


def _build_option_accounts(
    answer: AnswerBuilder, symbol: str, linked_accounts: Mapping[UUID, LinkedAccount]
) -> dict[UUID, OptionAccount]:
    holding_detail = get_holding_detail(answer.snapshot, symbol)
    holdings = {part.account_id: part for part in holding_detail.accounts} if holding_detail else {}
    option_accounts = {}
    for account in answer.portfolio.accounts:
        holding = holdings.get(account.id)
        option_accounts[account.id] = OptionAccount(
            account_id=account.id,
            quantity=holding.quantity if holding else Decimal(0),
            cost_basis=holding.cost_basis if holding else None,
            available_cash=max(account.cash or Decimal(0), Decimal(0)),
            is_taxable=linked_accounts[account.id].is_taxable,
            allows_fractional_shares=linked_accounts[account.id].supports_fractional_shares,
        )
    return option_accounts


def _load_reservations(
    answer: AnswerBuilder, symbol: str, option_accounts: Mapping[UUID, OptionAccount]
) -> list[Reservation]:
    """Use the limits that order confirmation applies, so that no option is refused there."""
    orders = filter_unsettled(Order.objects.filter(batch__account__in=option_accounts))
    account_ids = set(orders.values_list("batch__account", flat=True))
    reservations = []
    for account in (state.account for state in answer.snapshot.states if state.account.id in account_ids):
        limits = load_trading_state(account).limits
        cash = answer.snapshot.converter.convert_if_known(
            account.cash_balance - limits.available_cash, account.currency
        )
        held_quantity = option_accounts[account.id].quantity
        quantity = held_quantity - limits.sellable_quantities.get(symbol, held_quantity)
        reservations.append(Reservation(account.id, max(cash or Decimal(0), Decimal(0)), max(quantity, Decimal(0))))
    return reservations


def _subtract_reservation(account: OptionAccount, reservation: Reservation) -> OptionAccount:
    """The remaining shares keep their average cost."""
    quantity = account.quantity - reservation.quantity
    cost_basis = account.cost_basis
    if reservation.quantity and cost_basis is not None:
        cost_basis *= quantity / account.quantity
    available_cash = max(account.available_cash - reservation.cash, Decimal(0))
    return replace(account, quantity=quantity, cost_basis=cost_basis, available_cash=available_cash)


def _has_broad_constituents(symbol: str) -> bool:
    constituents = get_fund_constituents([symbol]).get(symbol)
    weights = constituents.weights if constituents else {}
    sector_weights: dict[str, Decimal] = defaultdict(Decimal)
    for instrument in get_instruments(weights).values():
        if instrument.sector:
            sector_weights[instrument.sector] += weights[instrument.symbol]
    return is_broad_fund(weights.values(), sector_weights.values())
