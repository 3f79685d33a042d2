"""An account's cash and shares, corrected for the orders that its last sync does not show."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from django.db.models import F, Q, QuerySet

from plainstake.analytics.trades import FRACTIONAL_SHARE_INCREMENT, WHOLE_SHARE_INCREMENT, TradingLimits
from plainstake.brokers.interface import ConnectionMode, OrderSide
from plainstake.brokers.models import Account, BrokerConnection
from plainstake.common.errors import ForbiddenError
from plainstake.orders.models import OPEN_STATUSES, Order
from plainstake.portfolio.holdings import CurrentHolding
from plainstake.portfolio.selectors.holdings import list_current_holdings


class TradingRestriction(StrEnum):
    """Also the code of the 403 that refuses an order."""

    READ_ONLY = "connection_read_only"
    NEEDS_REAUTH = "connection_needs_reauth"
    REMOVED = "connection_removed"


@dataclass(frozen=True)
class TradingState:
    account: Account
    holdings: dict[str, CurrentHolding]
    held_quantities: dict[str, Decimal]
    limits: TradingLimits
    unsettled_orders: list[Order]


def get_trading_restriction(account: Account | None) -> TradingRestriction | None:
    if account is None:
        return TradingRestriction.REMOVED
    if account.connection.mode != ConnectionMode.TRADING:
        return TradingRestriction.READ_ONLY
    return None if account.connection.can_trade else TradingRestriction.NEEDS_REAUTH


def require_trading(account: Account | None) -> Account:
    restriction = get_trading_restriction(account)
    if account is None or restriction:
        raise ForbiddenError(str(restriction), "Orders need an account on an active trading connection.")
    return account


def lock_account(account_id: UUID | None) -> Account | None:
    """Lock the account until the transaction ends. Every write that depends on its cash or shares takes this lock."""
    if account_id is None:
        return None
    accounts = Account.objects.filter(id=account_id)
    if not accounts.select_for_update(no_key=True):
        return None
    # A second query, because a join in the locking one would return the connection as it was before the wait.
    return accounts.select_related("connection").get()


def get_quantity_increment(connection: BrokerConnection) -> Decimal:
    return FRACTIONAL_SHARE_INCREMENT if connection.supports_fractional_shares else WHOLE_SHARE_INCREMENT


def filter_unsettled(orders: QuerySet[Order]) -> QuerySet[Order]:
    """Keep the orders that are open, or that filled after the start of their connection's last sync."""
    return orders.filter(
        Q(status__in=OPEN_STATUSES) | Q(last_fill_at__gte=F("batch__account__connection__last_sync_at"))
    )


def load_trading_state(account: Account) -> TradingState:
    """A sync that overlaps an order may or may not show its fill, so the result errs towards less cash and shares.

    A fill's debit counts until a later sync. Its credit counts only while no sync can have shown it.
    """
    holdings = {holding.symbol: holding for holding in list_current_holdings(account) if holding.multiplier == 1}
    unsettled_orders = list(filter_unsettled(Order.objects.filter(batch__account=account)))
    last_sync_at = account.connection.last_sync_at

    cash = account.cash_balance
    held_quantities = defaultdict(Decimal, {symbol: holding.quantity for symbol, holding in holdings.items()})
    open_sell_quantities = defaultdict[str, Decimal](Decimal)
    for order in unsettled_orders:
        possibly_unsynced_quantity, certainly_unsynced_quantity = _get_unsynced_quantities(order, last_sync_at)
        if order.side == OrderSide.BUY:
            cash -= order.open_quantity * order.estimated_price + possibly_unsynced_quantity * order.fill_price
            held_quantities[order.symbol] += certainly_unsynced_quantity
        else:
            open_sell_quantities[order.symbol] += order.open_quantity
            held_quantities[order.symbol] -= possibly_unsynced_quantity
            cash += certainly_unsynced_quantity * order.fill_price

    limits = TradingLimits(
        available_cash=max(cash, Decimal(0)),
        sellable_quantities={
            symbol: max(quantity - open_sell_quantities[symbol], Decimal(0))
            for symbol, quantity in held_quantities.items()
        },
        quantity_increment=get_quantity_increment(account.connection),
    )
    long_quantities = {symbol: quantity for symbol, quantity in held_quantities.items() if quantity > 0}
    return TradingState(account, holdings, long_quantities, limits, unsettled_orders)


def _get_unsynced_quantities(order: Order, last_sync_at: datetime | None) -> tuple[Decimal, Decimal]:
    """Return the filled quantity that the last sync possibly lacks, and the quantity that it certainly lacks."""
    is_fill_before_sync = order.last_fill_at and last_sync_at and order.last_fill_at < last_sync_at
    is_sync_before_claim = order.last_sync_at_claim == last_sync_at
    return (
        Decimal(0) if is_fill_before_sync else order.filled_quantity,
        order.filled_quantity if is_sync_before_claim else Decimal(0),
    )
