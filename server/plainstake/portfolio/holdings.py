"""The holdings of the last sync, in the shares of the current trading day."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from plainstake.analytics.balances import Balances
from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.brokers.models import Account, Holding
from plainstake.market_data.interface import AssetType
from plainstake.market_data.selectors import get_splits


@dataclass(frozen=True, slots=True)
class CurrentHolding:
    """cost_basis (the total) and last_price are the broker's, in the account's currency."""

    symbol: str
    name: str
    asset_type: AssetType
    sector: str | None
    quantity: Decimal
    multiplier: Decimal
    cost_basis: Decimal | None
    last_price: Decimal | None


def load_holdings(account_ids: Sequence[UUID], current_day: date) -> dict[UUID, list[CurrentHolding]]:
    """Return a list for every account. A fund that the cash balance includes is left out."""
    rows = Holding.objects.filter(account_id__in=account_ids, is_included_in_cash=False).values_list(
        "account_id",
        "quantity_date",
        "symbol",
        "name",
        "asset_type",
        "sector",
        "quantity",
        "multiplier",
        "cost_basis",
        "last_price",
        named=True,
    )
    splits = get_splits({row.symbol for row in rows if row.quantity_date and row.quantity_date != current_day})

    holdings: dict[UUID, list[CurrentHolding]] = {account_id: [] for account_id in account_ids}
    for row in rows:
        symbol_splits, quantity_date = splits.get(row.symbol, {}), row.quantity_date or current_day
        split_ratio = calculate_split_ratio(symbol_splits, quantity_date, current_day)
        # Before the market opens, a broker can already report the shares of the next trading day.
        pending_split_ratio = calculate_split_ratio(symbol_splits, current_day, quantity_date)
        holdings[row.account_id].append(
            CurrentHolding(
                symbol=row.symbol,
                name=row.name,
                asset_type=AssetType(row.asset_type),
                sector=row.sector or None,
                quantity=row.quantity * split_ratio / pending_split_ratio,
                multiplier=row.multiplier,
                cost_basis=row.cost_basis,
                last_price=row.last_price * pending_split_ratio / split_ratio if row.last_price else None,
            )
        )
    return holdings


def build_balances(account: Account, holdings: Iterable[CurrentHolding]) -> Balances:
    return Balances(account.cash_balance, {holding.symbol: holding.quantity for holding in holdings})


def get_broker_prices(holdings: Iterable[CurrentHolding]) -> dict[str, Decimal]:
    return {holding.symbol: holding.last_price for holding in holdings if holding.last_price}


def get_multipliers(holdings: Iterable[CurrentHolding]) -> dict[str, Decimal]:
    return {holding.symbol: holding.multiplier for holding in holdings if holding.multiplier != 1}
