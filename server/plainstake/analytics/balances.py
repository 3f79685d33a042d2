"""An account's cash and quantities, and how one trading day's splits and transactions change them."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.analytics.periods import find_trading_day_on_or_after

TRADE_TYPES = frozenset({"buy", "sell"})
INCOME_TYPES = frozenset({"dividend", "interest", "fee", "tax"})
CORPORATE_ACTION_TYPE = "corporate_action"

# A split ratio such as 1/3 is stored rounded, which leaves a remainder when the split is reversed.
QUANTITY_TOLERANCE = Decimal("0.000001")


@dataclass(frozen=True, slots=True)
class Transaction:
    """quantity is the signed change in shares, and amount the signed change in cash."""

    date: date
    type: str
    symbol: str | None
    quantity: Decimal
    amount: Decimal


@dataclass(frozen=True)
class Balances:
    cash: Decimal
    quantities: Mapping[str, Decimal]


def group_by_trading_day(
    transactions: Iterable[Transaction], trading_days: Sequence[date], splits: Mapping[date, Mapping[str, Decimal]]
) -> dict[date, list[Transaction]]:
    """Assign each transaction to its trading day or the next one, leaving out those after trading_days[-1].

    A broker's own record of a split is left out too, because splits already accounts for it.
    """
    transactions_by_day = defaultdict(list)
    for transaction in transactions:
        day = find_trading_day_on_or_after(transaction.date, trading_days)
        if day and not (transaction.type == CORPORATE_ACTION_TYPE and transaction.symbol in splits.get(day, {})):
            transactions_by_day[day].append(transaction)
    return dict(transactions_by_day)


def apply_splits(balances: Balances, splits: Mapping[str, Decimal]) -> Balances:
    """splits holds new shares per old share, by symbol."""
    if not splits:
        return balances
    quantities = balances.quantities
    split_quantities = {symbol: quantities[symbol] * ratio for symbol, ratio in splits.items() if symbol in quantities}
    return Balances(balances.cash, {**quantities, **split_quantities})


def apply_transactions(balances: Balances, transactions: Sequence[Transaction]) -> Balances:
    return _add_transactions(balances, transactions, sign=1)


def revert_transactions(balances: Balances, transactions: Sequence[Transaction]) -> Balances:
    return _add_transactions(balances, transactions, sign=-1)


def revert_day(balances: Balances, transactions: Sequence[Transaction], splits: Mapping[str, Decimal]) -> Balances:
    """Return the balances at the previous close."""
    if not transactions and not splits:
        return balances
    inverse_splits = {symbol: 1 / ratio for symbol, ratio in splits.items()}
    return apply_splits(revert_transactions(balances, transactions), inverse_splits)


def find_overdrawn_symbols(
    balances: Balances, previous_balances: Balances, transactions: Sequence[Transaction]
) -> set[str]:
    """Return the symbols that are short only once transactions is reverted, which means that others are missing."""
    return {
        item.symbol
        for item in transactions
        if item.symbol
        and previous_balances.quantities.get(item.symbol, 0) < 0 <= balances.quantities.get(item.symbol, 0)
    }


def apply_unreported_trades(reported: Balances, opening: Balances, transactions: Sequence[Transaction]) -> Balances:
    """Complete balances that the broker reported before the day's last trades.

    A trade is not included in reported where its symbol still has the opening quantity.
    """
    trades = [transaction for transaction in transactions if transaction.type in TRADE_TYPES]
    # Trades that cancel out leave the opening quantity whether or not they are included, so they are not applied.
    traded_symbols = find_differing_symbols(opening, apply_transactions(opening, trades))
    unreported_symbols = traded_symbols - find_differing_symbols(opening, reported)
    return apply_transactions(reported, [trade for trade in trades if trade.symbol in unreported_symbols])


def find_differing_symbols(first: Balances, second: Balances) -> set[str]:
    """Return the symbols whose quantity differs, or that only one of the two holds."""
    symbols = first.quantities.keys() | second.quantities.keys()
    return {symbol for symbol in symbols if first.quantities.get(symbol) != second.quantities.get(symbol)}


def remove_unexplained_changes(first: Balances, latest: Balances, transactions: Sequence[Transaction]) -> Balances:
    """Of two reports from one day, return latest without the changes in quantity that no transaction explains yet."""
    explained_symbols = {transaction.symbol for transaction in transactions if transaction.quantity}
    quantities = {symbol: value for symbol, value in first.quantities.items() if symbol not in explained_symbols}
    quantities |= {symbol: value for symbol, value in latest.quantities.items() if symbol in explained_symbols}
    return latest if quantities == latest.quantities else Balances(first.cash, quantities)


def _add_transactions(balances: Balances, transactions: Sequence[Transaction], sign: int) -> Balances:
    if not transactions:
        return balances
    cash = balances.cash + sign * sum(transaction.amount for transaction in transactions)
    changes = [(item.symbol, sign * item.quantity) for item in transactions if item.symbol and item.quantity]
    if not changes:
        return Balances(cash, balances.quantities)
    quantities = dict(balances.quantities)
    for symbol, change in changes:
        quantity = quantities.pop(symbol, 0) + change
        if abs(quantity) >= QUANTITY_TOLERANCE:
            quantities[symbol] = quantity
    return Balances(cash, quantities)
