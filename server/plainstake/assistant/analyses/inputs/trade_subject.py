"""Gathers what the options of one instrument depend on, for holding_options and trade_request."""

import math
import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from plainstake.analytics.holding_options import (
    HoldingOption,
    OptionAccount,
    OptionInputs,
    build_purchase,
    build_sale,
    is_broad_fund,
)
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.requests import TradeSide
from plainstake.brokers.interface import OrderSide
from plainstake.brokers.selectors import LinkedAccount, list_accounts
from plainstake.market_data.selectors import get_fund_constituents, get_instruments, get_prices
from plainstake.orders.models import Order
from plainstake.orders.trading_state import filter_unsettled, load_trading_state
from plainstake.portfolio.results.overview import Position
from plainstake.portfolio.selectors.holdings import get_holding_detail

SIDE_PATTERNS = {
    "sell": (
        r"\bsell|\btrim|\bexit|\bdump|offload|take (some |my )?(profit|off|out)|cash (out|in on)|get (out|rid)|\bcut\b"
        r"|down to|reduce|lighten|\bclose\b|liquidate|scale back|for cash"
    ),
    "buy": r"\bbuy|\badd|\bput\b|\binvest\b|\bmore\b|double down|average down|top up|pick up|purchase|increase",
}
TARGET_WEIGHT_PATTERN = re.compile(r"\b(?:to|under|below) (\d{1,2}(?:\.\d+)?) ?(?:%|percent)", re.IGNORECASE)


@dataclass(frozen=True)
class OptionSubject:
    symbol: str
    name: str
    position: Position | None
    inputs: OptionInputs
    accounts: Mapping[UUID, LinkedAccount]
    # The part of the synced cash that open orders will spend.
    reserved_cash: Decimal

    @property
    def multiplier(self) -> Decimal:
        return self.position.multiplier if self.position else Decimal(1)


def load_option_subject(answer: AnswerBuilder, symbol: str) -> OptionSubject | None:
    """Return None where the price or the portfolio's total is unknown or not above zero."""
    position = answer.find_position(symbol)
    unit_value = _get_unit_value(answer, symbol, position)
    if unit_value is None or answer.portfolio.total_value <= 0:
        return None
    linked_accounts = {account.id: account for account in list_accounts(answer.context.user)}
    detail = get_holding_detail(answer.snapshot, symbol)
    holdings = {item.account_id: item for item in detail.accounts} if detail else {}
    reserved_cash = _load_reserved_cash(answer, symbol)
    accounts = [
        OptionAccount(
            account_id=account.id,
            quantity=holdings[account.id].quantity if account.id in holdings else Decimal(0),
            cost_basis=holdings[account.id].cost_basis if account.id in holdings else None,
            available_cash=max((account.cash or Decimal(0)) - reserved_cash.get(account.id, 0), Decimal(0)),
            is_taxable=linked_accounts[account.id].is_taxable,
            allows_fractional_shares=linked_accounts[account.id].supports_fractional_shares,
        )
        for account in answer.portfolio.accounts
    ]
    is_broad = answer.is_fund(symbol) and _has_broad_constituents(symbol)
    inputs = OptionInputs(symbol, unit_value, answer.portfolio.total_value, is_broad, accounts)
    return OptionSubject(
        symbol, answer.get_name(symbol), position, inputs, linked_accounts, sum(reserved_cash.values(), Decimal(0))
    )


def find_requested_side(answer: AnswerBuilder) -> TradeSide | None:
    side = answer.request.side or answer.find_detail(SIDE_PATTERNS)
    return "buy" if side == "buy" else "sell" if side == "sell" else None


def find_requested_quantity(answer: AnswerBuilder, inputs: OptionInputs) -> Decimal | None:
    request = answer.request
    if match := TARGET_WEIGHT_PATTERN.search(request.text):
        return _calculate_quantity_to_weight(inputs, Decimal(match[1]) / 100, find_requested_side(answer))
    if request.quantity:
        return request.quantity
    if request.amount:
        return request.amount / inputs.unit_value
    if request.fraction and find_requested_side(answer) == "buy" and answer.has_mention(r"\b(cash|money)\b"):
        return request.fraction * max(account.available_cash for account in inputs.accounts) / inputs.unit_value
    if request.fraction and inputs.quantity > 0:
        return request.fraction * inputs.quantity
    return None


def build_requested_option(inputs: OptionInputs, side: TradeSide, quantity: Decimal) -> HoldingOption | None:
    return build_purchase(inputs, quantity) if side == "buy" else build_sale(inputs, quantity)


def _calculate_quantity_to_weight(inputs: OptionInputs, weight: Decimal, side: TradeSide | None) -> Decimal | None:
    """Return None where a trade on that side cannot reach weight. A sale is rounded up to whole shares."""
    excess_quantity = inputs.quantity - weight * inputs.total_value / inputs.unit_value
    if side == "sell" and excess_quantity > 0:
        return min(Decimal(math.ceil(excess_quantity)), inputs.quantity)
    return -excess_quantity if side == "buy" and excess_quantity < 0 else None


def _load_reserved_cash(answer: AnswerBuilder, symbol: str) -> dict[UUID, Decimal]:
    """Return the cash that unsettled orders take from each account, in the display currency, and state it."""
    accounts = {state.account.id: state.account for state in answer.snapshot.states}
    orders = filter_unsettled(Order.objects.filter(batch__account__in=accounts))
    reserved_cash, details = {}, []
    for account_id in set(orders.values_list("batch__account", flat=True)):
        account = accounts[account_id]
        state = load_trading_state(account)
        amount = answer.snapshot.converter.convert_if_known(
            account.cash_balance - state.limits.available_cash, account.currency
        )
        if amount and amount > 0:
            reserved_cash[account_id] = amount
            details.append(f"{answer.format_amount(amount)} of the cash in {account.name} is set aside for them.")
        details += [
            f"You’re already selling {answer.format_shares(order.open_quantity)} of {symbol} in {account.name}."
            for order in state.unsettled_orders
            if order.symbol == symbol and order.side == OrderSide.SELL and order.open_quantity
        ]
    if details:
        answer.add_step("Counted your open orders", "\n".join(details))
    return reserved_cash


def _get_unit_value(answer: AnswerBuilder, symbol: str, position: Position | None) -> Decimal | None:
    converter = answer.snapshot.converter
    if position:
        price = converter.convert_if_known(position.price, position.price_currency)
        return None if price is None else price * position.multiplier
    quote = get_prices([symbol]).get(symbol)
    return converter.convert_if_known(quote.price, quote.currency) if quote else None


def _has_broad_constituents(symbol: str) -> bool:
    constituents = get_fund_constituents([symbol]).get(symbol)
    weights = constituents.weights if constituents else {}
    sector_weights: dict[str, Decimal] = defaultdict(Decimal)
    for instrument in get_instruments(weights).values():
        if instrument.sector:
            sector_weights[instrument.sector] += weights[instrument.symbol]
    return is_broad_fund(weights.values(), sector_weights.values())
