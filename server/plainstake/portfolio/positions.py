"""Merges the accounts' holdings into positions, in the display currency."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from plainstake.analytics.concentration import PositionWeight, calculate_weight
from plainstake.analytics.currencies import CurrencyConverter
from plainstake.market_data.selectors import InstrumentPrice, InstrumentSummary
from plainstake.portfolio.account_states import AccountState
from plainstake.portfolio.holdings import CurrentHolding
from plainstake.portfolio.results.overview import Position


@dataclass(frozen=True, slots=True)
class ValuedHolding:
    """One account's part of a position."""

    state: AccountState
    holding: CurrentHolding
    value: Decimal | None
    cost_basis: Decimal | None


def group_holdings(states: Sequence[AccountState], converter: CurrencyConverter) -> dict[str, list[ValuedHolding]]:
    holdings_by_symbol = defaultdict(list)
    for state in states:
        currency, values = state.account.currency, state.today.close.values
        for holding in state.holdings:
            value = converter.convert_if_known(values.get(holding.symbol), currency)
            cost_basis = converter.convert_if_known(holding.cost_basis, currency)
            holdings_by_symbol[holding.symbol].append(ValuedHolding(state, holding, value, cost_basis))
    return dict(holdings_by_symbol)


def build_position(
    parts: Sequence[ValuedHolding],
    instrument: InstrumentSummary | None,
    latest_price: InstrumentPrice | None,
    day_change: Decimal | None,
    total_value: Decimal,
) -> Position:
    holding = parts[0].holding
    known_values = [part.value for part in parts if part.value is not None]
    value = sum(known_values, Decimal(0)) if known_values else None
    cost_basis = _sum_if_all_known(part.cost_basis for part in parts)
    gain = calculate_gain(_sum_if_all_known(part.value for part in parts), cost_basis)
    price, price_currency = (latest_price.price, latest_price.currency) if latest_price else _find_broker_price(parts)
    is_quoted = latest_price is not None and not latest_price.is_stale
    day_return = latest_price.day_return if latest_price and is_quoted else None
    # Without a quote, a change of zero only means that the last price was carried forward.
    is_day_change_known = is_quoted or day_change != 0
    return Position(
        symbol=holding.symbol,
        name=instrument.short_name if instrument else holding.name,
        asset_type=instrument.asset_type if instrument else holding.asset_type,
        sector=instrument.sector if instrument and instrument.sector else holding.sector,
        quantity=sum((part.holding.quantity for part in parts), Decimal(0)),
        multiplier=holding.multiplier,
        price=price,
        price_currency=price_currency,
        is_price_stale=not is_quoted,
        value=value,
        weight=None if value is None else calculate_weight(value, total_value),
        cost_basis=cost_basis,
        gain=gain,
        gain_return=float(gain / abs(cost_basis)) if gain is not None and cost_basis else None,
        day_change=day_change if is_day_change_known else None,
        day_return=None if day_return is None else float(day_return),
    )


def calculate_gain(value: Decimal | None, cost_basis: Decimal | None) -> Decimal | None:
    return None if value is None or cost_basis is None else value - cost_basis


def list_position_weights(positions: Iterable[Position]) -> list[PositionWeight]:
    return [
        PositionWeight(item.symbol, item.name, item.is_fund, item.sector, item.value, item.weight)
        for item in positions
        if item.value is not None and item.weight is not None
    ]


def sum_by_symbol(
    amounts_by_currency: Iterable[tuple[str, Mapping[str, Decimal]]], converter: CurrencyConverter
) -> dict[str, Decimal]:
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for currency, amounts in amounts_by_currency:
        for symbol, amount in amounts.items():
            totals[symbol] += converter.convert(amount, currency)
    return dict(totals)


def _find_broker_price(parts: Sequence[ValuedHolding]) -> tuple[Decimal | None, str]:
    """Return the first price that an account has, with that account's currency."""
    for part in parts:
        if price := part.state.today.close.prices.get(part.holding.symbol):
            return price, part.state.account.currency
    return None, parts[0].state.account.currency


def _sum_if_all_known(amounts: Iterable[Decimal | None]) -> Decimal | None:
    total = Decimal(0)
    for amount in amounts:
        if amount is None:
            return None
        total += amount
    return total
