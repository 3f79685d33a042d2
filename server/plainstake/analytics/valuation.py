"""One account's value, gain and flow for one trading day, in the account's currency."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.analytics.balances import CORPORATE_ACTION_TYPE, INCOME_TYPES, TRADE_TYPES, Balances, Transaction

ZERO = Decimal(0)


@dataclass(frozen=True, slots=True)
class DayPrices:
    """prices is per share, in each instrument's currency, and omits a symbol that cannot be valued.

    factors converts quantity × price to the account's currency (contract multiplier × FX rate), where that is not 1.
    """

    date: date
    prices: Mapping[str, Decimal]
    factors: Mapping[str, Decimal]
    splits: Mapping[str, Decimal]

    def calculate_value(self, symbol: str, quantity: Decimal) -> Decimal:
        return quantity * self.prices[symbol] * self.factors.get(symbol, 1)


@dataclass(frozen=True, slots=True)
class AccountClose:
    """An account at the close of a day. values has an entry for each held symbol that has a price.

    total_gain, symbol_flows and symbol_income accumulate, so the difference between two closes is a period's result.
    A symbol's flow is the part of the change in its value that is no gain: trades at cost, transfers and FX.
    """

    date: date
    balances: Balances
    prices: Mapping[str, Decimal]
    values: Mapping[str, Decimal]
    value: Decimal
    total_gain: Decimal
    symbol_flows: Mapping[str, Decimal]
    symbol_income: Mapping[str, Decimal]


@dataclass(frozen=True, slots=True)
class DailyValuation:
    """gross_income sums the day's income and fees without their signs."""

    close: AccountClose
    gain: Decimal
    flow: Decimal
    gross_income: Decimal

    @property
    def value(self) -> Decimal:
        return self.close.value


def value_balances(balances: Balances, day: DayPrices) -> AccountClose:
    """Return a close from which the totals start to accumulate."""
    values = _calculate_values(balances, day)
    return AccountClose(day.date, balances, day.prices, values, sum(values.values(), balances.cash), ZERO, {}, {})


def calculate_daily_valuation(
    opening: AccountClose, balances: Balances, transactions: Sequence[Transaction], day: DayPrices
) -> DailyValuation:
    """The flow is the residual, so a change in balances that transactions does not explain is never a gain."""
    values = _calculate_values(balances, day)
    value = sum(values.values(), balances.cash)
    trade_gains = _calculate_trade_gains(transactions, day) if transactions else {}

    # The gain of any other symbol is its whole change in value, which the change in the total already includes.
    symbol_flows = {}
    fx_gain = ZERO
    for symbol in _find_changed_symbols(opening, balances, values, day).union(trade_gains):
        price_gain, symbol_fx_gain = _calculate_holding_gain(opening, symbol, day)
        value_change = values.get(symbol, ZERO) - opening.values.get(symbol, ZERO)
        symbol_flows[symbol] = value_change - price_gain - trade_gains.get(symbol, ZERO)
        fx_gain += symbol_fx_gain
    gain = (value - balances.cash) - (opening.value - opening.balances.cash) - sum(symbol_flows.values()) + fx_gain

    gross_income = ZERO
    symbol_income: dict[str, Decimal] = {}
    for transaction in transactions:
        if transaction.type in INCOME_TYPES:
            gain += transaction.amount
            gross_income += abs(transaction.amount)
            if transaction.symbol:
                symbol_income[transaction.symbol] = symbol_income.get(transaction.symbol, ZERO) + transaction.amount

    close = AccountClose(
        date=day.date,
        balances=balances,
        prices=day.prices,
        values=values,
        value=value,
        total_gain=opening.total_gain + gain,
        symbol_flows=_add_amounts(opening.symbol_flows, symbol_flows),
        symbol_income=_add_amounts(opening.symbol_income, symbol_income),
    )
    return DailyValuation(close, gain, value - opening.value - gain, gross_income)


def calculate_symbol_gains(opening: AccountClose, closing: AccountClose) -> dict[str, Decimal]:
    """Return the gain from prices and trades of each symbol that was held or traded between the two closes."""
    flows = subtract_amounts(closing.symbol_flows, opening.symbol_flows)
    return {
        symbol: closing.values.get(symbol, ZERO) - opening.values.get(symbol, ZERO) - flows.get(symbol, ZERO)
        for symbol in {*opening.values, *closing.values, *flows}
    }


def subtract_amounts(totals: Mapping[str, Decimal], earlier_totals: Mapping[str, Decimal]) -> dict[str, Decimal]:
    """Return the change in each total that changed."""
    return {symbol: change for symbol, total in totals.items() if (change := total - earlier_totals.get(symbol, ZERO))}


def _calculate_values(balances: Balances, day: DayPrices) -> dict[str, Decimal]:
    prices = day.prices
    values = {symbol: quantity * prices[symbol] for symbol, quantity in balances.quantities.items() if symbol in prices}
    for symbol, factor in day.factors.items():
        if symbol in values:
            values[symbol] *= factor
    return values


def _find_changed_symbols(
    opening: AccountClose, balances: Balances, values: Mapping[str, Decimal], day: DayPrices
) -> set[str]:
    """Return the symbols whose value can have changed for a reason other than their price."""
    symbols = {*day.splits, *day.factors}
    opening_quantities = opening.balances.quantities
    if balances.quantities is not opening_quantities:
        symbols |= {key for key, quantity in balances.quantities.items() if opening_quantities.get(key) != quantity}
    if values.keys() != opening.values.keys():
        symbols.update(values.keys() ^ opening.values.keys())
    return {symbol for symbol in symbols if symbol in values or symbol in opening.values}


def _calculate_holding_gain(opening: AccountClose, symbol: str, day: DayPrices) -> tuple[Decimal, Decimal]:
    """Return the change in value of the opening position: the part from its price, and the part from the FX rate."""
    if symbol not in opening.values or symbol not in day.prices:
        return ZERO, ZERO
    quantity = opening.balances.quantities[symbol]
    value_at_opening_price = quantity * opening.prices[symbol] * day.factors.get(symbol, 1)
    value = day.calculate_value(symbol, quantity * day.splits.get(symbol, 1))
    return value - value_at_opening_price, value_at_opening_price - opening.values[symbol]


def _calculate_trade_gains(transactions: Sequence[Transaction], day: DayPrices) -> dict[str, Decimal]:
    """Return, by symbol, the closing value of the shares traded plus the cash that they cost or brought."""
    quantities: dict[str, Decimal] = defaultdict(Decimal)
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for transaction in transactions:
        # A trade without a quantity or an amount is incomplete; its other side would count as pure gain or loss.
        is_complete_trade = transaction.type in TRADE_TYPES and transaction.quantity and transaction.amount
        if transaction.symbol and (is_complete_trade or transaction.type == CORPORATE_ACTION_TYPE):
            quantities[transaction.symbol] += transaction.quantity
            amounts[transaction.symbol] += transaction.amount
    return {
        symbol: amounts[symbol] + (day.calculate_value(symbol, quantity) if quantity else 0)
        for symbol, quantity in quantities.items()
        if symbol in day.prices or not quantity
    }


def _add_amounts(totals: Mapping[str, Decimal], amounts: Mapping[str, Decimal]) -> Mapping[str, Decimal]:
    if not amounts:
        return totals
    return {**totals, **{symbol: totals.get(symbol, ZERO) + amount for symbol, amount in amounts.items()}}
