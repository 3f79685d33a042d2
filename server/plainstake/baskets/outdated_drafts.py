"""Stops the confirmation of a rebalance whose basket no longer has the shares that it was calculated from."""

from plainstake.analytics.trades import has_enough_shares
from plainstake.baskets.basket_state import load_basket_state
from plainstake.baskets.models import Basket
from plainstake.baskets.rebalancing import REBALANCE_KINDS
from plainstake.orders.models import Order, OrderBatch, OrderStatus, StatusReason
from plainstake.orders.transitions import cancel_drafts

# A rebalance counts open orders as filled, so a fill does not affect it.
QUANTITY_CHANGING_STATUSES = (OrderStatus.CONFIRMED, OrderStatus.CANCELLED, OrderStatus.REJECTED)


def cancel_outdated_rebalance(*, batch: OrderBatch, **_: object) -> None:
    """Receiver of pre_confirm."""
    if batch.kind not in REBALANCE_KINDS:
        return
    basket = Basket.objects.filter(runs__batch=batch).first()
    if basket and (_has_later_order_changes(basket, batch) or not _has_enough_assigned_shares(basket, batch)):
        cancel_drafts(batch.orders.all(), StatusReason.SUPERSEDED)


def _has_later_order_changes(basket: Basket, batch: OrderBatch) -> bool:
    return Order.objects.filter(
        batch__basket_run__basket=basket,
        confirmed_at__isnull=False,
        events__status__in=QUANTITY_CHANGING_STATUSES,
        events__created_at__gt=batch.created_at,
    ).exists()


def _has_enough_assigned_shares(basket: Basket, batch: OrderBatch) -> bool:
    """A sale outside the basket can reduce its shares while the account still holds enough for the drafts."""
    trades = [draft.trade for draft in batch.orders.filter(status=OrderStatus.DRAFT)]
    return has_enough_shares(trades, load_basket_state(basket).limits)
