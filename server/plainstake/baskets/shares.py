"""Which of an account's shares belong to which basket. A share belongs to one basket at most."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import F

from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.baskets.models import Basket, BasketItem
from plainstake.brokers.interface import OrderSide
from plainstake.brokers.models import Account
from plainstake.market_data.selectors import get_corporate_actions, get_market_status
from plainstake.orders.models import OPEN_STATUSES, Order
from plainstake.orders.trading_state import TradingState, load_trading_state

ItemKey = tuple[UUID, str]
"""A basket's id and a symbol."""


@dataclass(frozen=True)
class AccountShares:
    """filled_quantities and open_quantities are signed sums over each basket's own orders.

    remaining_quantities are the held shares less those of every basket, and can be negative while a fill is unsettled.
    """

    state: TradingState
    trading_day: date
    items: list[BasketItem]
    assigned_quantities: dict[ItemKey, Decimal]
    filled_quantities: dict[ItemKey, Decimal]
    open_quantities: dict[ItemKey, Decimal]
    remaining_quantities: dict[str, Decimal]

    def get_assigned_quantity(self, basket_id: UUID | None, symbol: str) -> Decimal:
        return self.assigned_quantities.get((basket_id, symbol), Decimal(0)) if basket_id else Decimal(0)

    def get_projected_quantity(self, basket_id: UUID, symbol: str) -> Decimal:
        """Return the basket's shares as they will be once its open orders have filled."""
        open_quantity = self.open_quantities.get((basket_id, symbol), Decimal(0))
        return max(self.get_assigned_quantity(basket_id, symbol) + open_quantity, Decimal(0))

    def calculate_unassigned_quantity(self, symbol: str) -> Decimal:
        return max(self.remaining_quantities.get(symbol, Decimal(0)), Decimal(0))

    def calculate_assignable_quantity(self, basket_id: UUID | None, symbol: str) -> Decimal:
        return self.get_assigned_quantity(basket_id, symbol) + self.calculate_unassigned_quantity(symbol)


def load_account_shares(account: Account) -> AccountShares:
    """Bring the stored quantities up to date with splits and fills, and cap them at what the account holds.

    Where the account holds too few shares, the older basket keeps its own.
    """
    state = load_trading_state(account)
    trading_day = get_market_status().trading_day
    items = list(BasketItem.objects.filter(basket__account=account).order_by("basket__created_at"))
    filled_quantities, open_quantities = _sum_basket_orders(account)
    first_day = min((item.assigned_on for item in items), default=trading_day)
    corporate_actions = get_corporate_actions({item.symbol for item in items}, first_day)
    # The holdings may or may not show these symbols' fills yet, so they are no basis for a cap.
    unsettled_symbols = {order.symbol for order in state.unsettled_orders}

    remaining_quantities = defaultdict(Decimal, state.held_quantities)
    assigned_quantities = {}
    for item in items:
        key = (item.basket_id, item.symbol)
        split_ratio = calculate_split_ratio(corporate_actions[item.symbol].splits, item.assigned_on, trading_day)
        quantity = item.assigned_quantity * split_ratio + filled_quantities.get(key, 0) - item.applied_fill_quantity
        if item.symbol not in unsettled_symbols:
            quantity = min(quantity, remaining_quantities[item.symbol])
        assigned_quantities[key] = max(quantity, Decimal(0))
        remaining_quantities[item.symbol] -= assigned_quantities[key]
    return AccountShares(
        state, trading_day, items, assigned_quantities, filled_quantities, open_quantities, remaining_quantities
    )


def store_account_shares(shares: AccountShares) -> None:
    """Make caps permanent, so that shares bought later outside a basket stay outside it. Needs the account's lock."""
    changed_items = []
    for item in shares.items:
        assigned_quantity = shares.get_assigned_quantity(item.basket_id, item.symbol)
        filled_quantity = shares.filled_quantities.get((item.basket_id, item.symbol), Decimal(0))
        if (item.assigned_quantity, item.applied_fill_quantity) != (assigned_quantity, filled_quantity):
            item.assigned_quantity, item.applied_fill_quantity = assigned_quantity, filled_quantity
            changed_items.append(item)
    BasketItem.objects.bulk_update(changed_items, ["assigned_quantity", "applied_fill_quantity"])
    BasketItem.objects.filter(id__in=[item.id for item in shares.items]).update(assigned_on=shares.trading_day)
    account = shares.state.account
    Basket.objects.filter(account=account).update(shares_settled_at=account.connection.last_sync_at)


def list_newly_synced_account_ids() -> Iterable[UUID]:
    baskets = Basket.objects.filter(account__connection__last_sync_at__isnull=False)
    unsettled_baskets = baskets.exclude(shares_settled_at=F("account__connection__last_sync_at"))
    return unsettled_baskets.order_by().values_list("account_id", flat=True).distinct()


def _sum_basket_orders(account: Account) -> tuple[dict[ItemKey, Decimal], dict[ItemKey, Decimal]]:
    orders = Order.objects.filter(batch__account=account, batch__basket_run__isnull=False, confirmed_at__isnull=False)
    filled_quantities = defaultdict[ItemKey, Decimal](Decimal)
    open_quantities = defaultdict[ItemKey, Decimal](Decimal)
    rows = orders.order_by().values_list(
        "batch__basket_run__basket_id", "symbol", "side", "status", "quantity", "filled_quantity"
    )
    for basket_id, symbol, side, status, quantity, filled_quantity in rows:
        sign = 1 if side == OrderSide.BUY else -1
        filled_quantities[basket_id, symbol] += sign * filled_quantity
        if status in OPEN_STATUSES:
            open_quantities[basket_id, symbol] += sign * (quantity - filled_quantity)
    return dict(filled_quantities), dict(open_quantities)
