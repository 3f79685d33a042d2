from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from django.db.models import Q

from plainstake.analytics.balances import Transaction
from plainstake.brokers.models import Activity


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
