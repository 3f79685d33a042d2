from collections.abc import Collection
from datetime import date

from plainstake.brokers.interface import ActivityType
from plainstake.brokers.models import Activity
from plainstake.portfolio.ledgers import get_history
from plainstake.portfolio.results.changes import PortfolioActivity
from plainstake.portfolio.snapshot import Snapshot


def list_activities(
    snapshot: Snapshot,
    first_date: date,
    last_date: date | None = None,
    *,
    types: Collection[str] = (),
    symbols: Collection[str] = (),
) -> list[PortfolioActivity]:
    """Return the activities newest first, without moves into or out of a fund that the cash balance includes.

    Empty types or symbols select all.
    """
    accounts = {state.account.id: state.account for state in snapshot.states}
    cash_symbols = {account_id: get_history(account).cash_symbols for account_id, account in accounts.items()}
    activities = Activity.objects.filter(account_id__in=accounts, date__range=(first_date, last_date or date.max))
    if types:
        activities = activities.filter(type__in=types)
    if symbols:
        activities = activities.filter(symbol__in=symbols)
    rows = activities.order_by("-date", "type", "symbol").values_list(
        "account_id", "date", "type", "symbol", "quantity", "amount", named=True
    )
    names = snapshot.get_names({row.symbol for row in rows if row.symbol})
    return [
        PortfolioActivity(
            date=row.date,
            type=ActivityType(row.type),
            account_name=accounts[row.account_id].name,
            symbol=row.symbol or None,
            name=names.get(row.symbol),
            quantity=row.quantity or None,
            amount=snapshot.converter.convert_if_known(row.amount, accounts[row.account_id].currency),
        )
        for row in rows
        if not (row.quantity and row.symbol in cash_symbols[row.account_id])
    ]
