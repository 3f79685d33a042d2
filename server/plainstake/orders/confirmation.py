"""Turns the drafts that the user reviewed into confirmed orders, or replaces them where the review is out of date."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from plainstake.analytics.trades import fit_trades_to_limits, has_enough_cash, has_enough_shares, has_price_moved
from plainstake.common.errors import ConflictError, InvalidFieldError
from plainstake.market_data.services import refresh_quotes
from plainstake.orders.drafts import add_drafts
from plainstake.orders.models import Order, OrderBatch, OrderStatus, StatusReason
from plainstake.orders.pricing import Prices, require_current_prices
from plainstake.orders.signals import pre_confirm
from plainstake.orders.sync_check import claim_sync, require_recent_sync
from plainstake.orders.tasks import submit_batch, sync_before_confirmation
from plainstake.orders.trading_state import TradingState, load_trading_state, lock_account, require_trading
from plainstake.orders.transitions import lock_orders, set_status
from plainstake.users.models import User


class ReviewOutdatedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("review_outdated", "order_ids are not the batch's current drafts. Nothing was submitted.")


def confirm_orders(*, user: User, order_ids: Collection[UUID]) -> UUID:
    """Confirm order_ids, which must be all the drafts of one batch, and return its id. A repeat changes nothing."""
    orders = list(Order.objects.filter(batch__user=user, id__in=order_ids).select_related("batch"))
    if len(orders) != len(set(order_ids)):
        raise Http404
    if len({order.batch_id for order in orders}) != 1:
        raise InvalidFieldError("order_ids", "multiple_batches", "order_ids must belong to one batch.")
    batch = orders[0].batch

    if batch.account_id and claim_sync(batch.account_id):
        sync_before_confirmation.delay(str(batch.account_id))
    # Before the lock, so that a slow provider cannot hold it.
    refresh_quotes(order.symbol for order in orders)
    # Raised after the transaction has committed, so that the replacement drafts are kept.
    if not _confirm_or_replace_drafts(batch, set(order_ids)):
        raise ReviewOutdatedError
    return batch.id


@transaction.atomic
def _confirm_or_replace_drafts(batch: OrderBatch, order_ids: set[UUID]) -> bool:
    """Return whether order_ids are confirmed."""
    account = lock_account(batch.account_id)
    orders = lock_orders(Order.objects.filter(batch=batch))
    if order_ids <= {order.id for order in orders if order.confirmed_at}:
        return True
    account = require_trading(account)
    require_recent_sync(account)
    state = load_trading_state(account)
    pre_confirm.send(OrderBatch, batch=batch)
    drafts = list(batch.orders.filter(status=OrderStatus.DRAFT))
    if order_ids != {draft.id for draft in drafts}:
        return False

    prices = require_current_prices([draft.symbol for draft in drafts], batch.currency)
    if reason := _find_replacement_reason(drafts, state, prices):
        _replace_drafts(batch, drafts, reason, state, prices)
        return False

    batch.confirmed_at = timezone.now()
    batch.save(update_fields=["confirmed_at"])
    for draft in drafts:
        draft.confirmed_at = batch.confirmed_at
        set_status(draft, OrderStatus.CONFIRMED)
    # reconcile_orders finds the orders even if queueing fails.
    transaction.on_commit(lambda: submit_batch.delay(str(batch.id)), robust=True)
    return True


def _find_replacement_reason(drafts: Sequence[Order], state: TradingState, prices: Prices) -> StatusReason | None:
    if any(has_price_moved(draft.estimated_price, prices[draft.symbol].price) for draft in drafts):
        return StatusReason.PRICE_MOVED
    # The higher of both prices: the estimate is what gets reserved, and the current price what gets paid.
    trades = [replace(draft.trade, price=max(draft.estimated_price, prices[draft.symbol].price)) for draft in drafts]
    if not has_enough_cash(trades, state.limits):
        return StatusReason.INSUFFICIENT_CASH
    if not has_enough_shares(trades, state.limits):
        return StatusReason.INSUFFICIENT_SHARES
    return None


def _replace_drafts(
    batch: OrderBatch, drafts: Sequence[Order], reason: StatusReason, state: TradingState, prices: Prices
) -> None:
    for draft in drafts:
        set_status(draft, OrderStatus.CANCELLED, reason)

    limits = state.limits
    if batch.budget is not None:
        limits = replace(limits, available_cash=min(limits.available_cash, batch.budget))
    trades = fit_trades_to_limits([replace(draft.trade, price=prices[draft.symbol].price) for draft in drafts], limits)
    if trades:
        batch.revision = drafts[0].revision + 1
        batch.save(update_fields=["revision"])
        add_drafts(batch=batch, state=state, trades=trades, prices=prices)
