"""One account's value, gain and flow for one trading day, in the account's currency."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cached_property

from plainstake.analytics.balances import CORPORATE_ACTION_TYPE, INCOME_TYPES, TRADE_TYPES, Balances, Transaction

ZERO = Decimal(0)


@dataclass(frozen=True)
class DayPrices:
    """prices is per share, in each instrument's currency, and omits a symbol that cannot be valued.

    factors converts quantity × price to the account's currency: the contract multiplier × the FX rate.
    """

    date: date
    prices: Mapping[str, Decimal]
    factors: Mapping[str, Decimal]
    splits: Mapping[str, Decimal]


@dataclass(frozen=True)
class AccountClose:
    """An account at the close of a day. values has an entry for each held symbol that has a price.

    total_gain, symbol_gains and symbol_income accumulate, so the difference between two closes is a period's result.
    """

    date: date
    balances: Balances
    prices: Mapping[str, Decimal]
    values: Mapping[str, Decimal]
    total_gain: Decimal = ZERO
    symbol_gains: Mapping[str, Decimal] = field(default_factory=dict)
    symbol_income: Mapping[str, Decimal] = field(default_factory=dict)

    @cached_property
    def value(self) -> Decimal:
        return sum(self.values.values(), self.balances.cash)


@dataclass(frozen=True)
class DailyValuation:
    """gain is the sum of gains (by symbol), income, fees and FX. gross_income sums income and fees without sign."""

    close: AccountClose
    value: Decimal
    gain: Decimal
    flow: Decimal
    gross_income: Decimal
    gains: Mapping[str, Decimal]


def value_balances(balances: Balances, day: DayPrices) -> AccountClose:
    prices, factors = day.prices, day.factors
    values = {
        symbol: quantity * prices[symbol] * factors[symbol]
        for symbol, quantity in balances.quantities.items()
        if symbol in prices
    }
    return AccountClose(day.date, balances, prices, values)


def calculate_daily_valuation(
    opening: AccountClose, balances: Balances, transactions: Sequence[Transaction], day: DayPrices
) -> DailyValuation:
    """The flow is the residual, so a change in balances that transactions does not explain is never a gain."""
    gains, fx_gain = _calculate_holding_gains(opening, day)
    for symbol, trade_gain in _calculate_trade_gains(transactions, day).items():
        gains[symbol] = gains.get(symbol, ZERO) + trade_gain
    income = [transaction for transaction in transactions if transaction.type in INCOME_TYPES]
    gain = sum(gains.values(), fx_gain) + sum(transaction.amount for transaction in income)

    close = AccountClose(
        date=day.date,
        balances=balances,
        prices=day.prices,
        values=value_balances(balances, day).values,
        total_gain=opening.total_gain + gain,
        symbol_gains=_add_amounts(opening.symbol_gains, gains.items()),
        symbol_income=_add_amounts(
            opening.symbol_income, ((item.symbol, item.amount) for item in income if item.symbol)
        ),
    )
    value = close.value
    return DailyValuation(
        close=close,
        value=value,
        gain=gain,
        flow=value - opening.value - gain,
        gross_income=sum((abs(transaction.amount) for transaction in income), ZERO),
        gains=gains,
    )


def _calculate_holding_gains(opening: AccountClose, day: DayPrices) -> tuple[dict[str, Decimal], Decimal]:
    """Return the change in value of the opening positions: from prices, by symbol, and from FX rates."""
    gains = {}
    fx_gain = ZERO
    quantities, opening_prices = opening.balances.quantities, opening.prices
    prices, factors, splits = day.prices, day.factors, day.splits
    for symbol, opening_value in opening.values.items():
        if symbol not in prices:
            continue
        units = quantities[symbol] * factors[symbol]
        value_at_opening_price = units * opening_prices[symbol]
        price = prices[symbol] * splits[symbol] if symbol in splits else prices[symbol]
        gains[symbol] = units * price - value_at_opening_price
        fx_gain += value_at_opening_price - opening_value
    return gains, fx_gain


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
        symbol: amounts[symbol] + (quantity * day.prices[symbol] * day.factors[symbol] if quantity else 0)
        for symbol, quantity in quantities.items()
        if symbol in day.prices or not quantity
    }


def _add_amounts(totals: Mapping[str, Decimal], amounts: Iterable[tuple[str, Decimal]]) -> dict[str, Decimal]:
    new_totals = dict(totals)
    for symbol, amount in amounts:
        new_totals[symbol] = new_totals.get(symbol, ZERO) + amount
    return new_totals
