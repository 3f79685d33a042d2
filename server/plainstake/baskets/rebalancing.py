"""Proposes and drafts a basket's rebalance, in two steps where its buys need the proceeds of its sells."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.analytics.rebalancing import (
    Rebalance,
    calculate_basket_value,
    calculate_missing_buys,
    calculate_rebalance,
    calculate_second_step,
    calculate_target_quantities,
)
from plainstake.analytics.trades import Trade
from plainstake.baskets.basket_state import (
    BasketState,
    cancel_basket_drafts,
    create_basket_batch,
    load_basket_state,
    lock_basket,
)
from plainstake.baskets.models import Basket, SecondStep
from plainstake.baskets.proposals import describe_proposal, describe_trades
from plainstake.baskets.results import RebalanceProposal, RebalanceState
from plainstake.brokers.interface import OrderSide
from plainstake.common.errors import ConflictError
from plainstake.market_data.currencies import load_converter
from plainstake.market_data.selectors import get_corporate_actions
from plainstake.notifications.services import queue_notification
from plainstake.orders.models import OPEN_STATUSES, BatchKind, Order, OrderBatch
from plainstake.orders.notices import build_review_link
from plainstake.orders.trading_state import filter_unsettled, get_trading_restriction, require_trading

REBALANCE_KINDS = (BatchKind.REBALANCE, BatchKind.SECOND_STEP)


@dataclass(frozen=True)
class NextStep:
    state: RebalanceState
    rebalance: Rebalance
    open_batch_id: UUID | None = None


def get_rebalance_proposal(basket: Basket) -> RebalanceProposal:
    state = load_basket_state(basket)
    step = _determine_next_step(state)
    trades, second_step_trades = step.rebalance.trades, step.rebalance.second_step_trades
    return RebalanceProposal(
        **vars(describe_proposal(state, trades, second_step_trades)),
        state=step.state,
        is_cash_short=step.rebalance.is_cash_short,
        second_step_trades=describe_trades(state, second_step_trades, trades),
        open_batch_id=step.open_batch_id,
    )


@transaction.atomic
def draft_rebalance(basket: Basket) -> OrderBatch:
    state = load_basket_state(lock_basket(basket))
    require_trading(state.account)
    step = _determine_next_step(state)
    if step.state == RebalanceState.ORDERS_OPEN:
        raise ConflictError("rebalance_in_progress", f"The orders of batch {step.open_batch_id} are still open.")
    if not step.rebalance.trades:
        raise ConflictError("nothing_to_trade", f"The rebalance of basket {basket.id} has no trades.")
    if step.state == RebalanceState.SECOND_STEP:
        return _draft_second_step(state, step.rebalance)

    discard_second_step(state.basket)
    has_second_step = bool(step.rebalance.second_step_trades)
    batch = create_basket_batch(state, BatchKind.REBALANCE, step.rebalance.trades, has_second_step=has_second_step)
    if has_second_step:
        SecondStep.objects.create(
            basket=basket,
            first_batch=batch,
            target_quantities=calculate_target_quantities(state.positions, step.rebalance),
            planned_on=state.shares.trading_day,
        )
    return batch


@transaction.atomic
def discard_second_step(basket: Basket) -> None:
    lock_basket(basket)
    SecondStep.objects.filter(basket=basket).delete()
    cancel_basket_drafts(basket, [BatchKind.SECOND_STEP])


def list_due_second_steps() -> QuerySet[SecondStep]:
    """Return the undrafted second steps whose first step has finished and is synced."""
    steps = SecondStep.objects.filter(
        is_drafted=False, first_batch__confirmed_at__isnull=False, basket__account__isnull=False
    )
    unsettled_batch_ids = filter_unsettled(Order.objects.filter(batch__in=steps.values("first_batch"))).values("batch")
    return steps.exclude(first_batch__in=unsettled_batch_ids).select_related("basket")


@transaction.atomic
def draft_due_second_step(basket: Basket) -> None:
    """Draft the remaining buys and notify the user, once. They still need their own confirmation."""
    state = load_basket_state(lock_basket(basket))
    if get_trading_restriction(state.account) or not list_due_second_steps().filter(basket=basket).exists():
        return
    step = _determine_next_step(state)
    if step.state != RebalanceState.SECOND_STEP:
        discard_second_step(state.basket)
        return
    batch = _draft_second_step(state, step.rebalance)
    queue_notification(
        user_id=basket.user_id,
        title=f"Finish rebalancing {basket.name}",
        body="Your sales have gone through. Review the remaining buys.",
        link=build_review_link(batch),
    )


def _draft_second_step(state: BasketState, rebalance: Rebalance) -> OrderBatch:
    SecondStep.objects.filter(basket=state.basket).update(is_drafted=True)
    return create_basket_batch(state, BatchKind.SECOND_STEP, rebalance.trades)


def _determine_next_step(state: BasketState) -> NextStep:
    minimum_trade_value = _calculate_minimum_trade_value(state)
    orders = Order.objects.filter(
        batch__basket_run__basket=state.basket, batch__account=state.account, batch__kind__in=REBALANCE_KINDS
    )
    missing_buys = _list_missing_buys(state, orders)
    # A second step also waits for the sync, because only then are the proceeds certain.
    blocking_orders = filter_unsettled(orders) if missing_buys else orders.filter(status__in=OPEN_STATUSES)
    if blocking_order := blocking_orders.first():
        waiting_rebalance = Rebalance([], missing_buys, is_cash_short=bool(missing_buys))
        return NextStep(RebalanceState.ORDERS_OPEN, waiting_rebalance, blocking_order.batch_id)

    # Recalculating from a basket that has sold but not yet bought would sell again.
    second_step = calculate_second_step(missing_buys, state.limits, minimum_trade_value)
    if second_step.trades:
        return NextStep(RebalanceState.SECOND_STEP, second_step)

    rebalance = calculate_rebalance(state.positions, state.limits, minimum_trade_value)
    if not calculate_basket_value(state.positions):
        return NextStep(RebalanceState.NO_HOLDINGS, rebalance)
    return NextStep(RebalanceState.READY if rebalance.trades else RebalanceState.NO_TRADES, rebalance)


def _list_missing_buys(state: BasketState, rebalance_orders: QuerySet[Order]) -> list[Trade]:
    """Return the buys of the stored second step, from when a sell is placed until one of those buys fills."""
    second_step = SecondStep.objects.filter(basket=state.basket).first()
    if second_step is None:
        return []
    sells = rebalance_orders.filter(batch=second_step.first_batch_id, side=OrderSide.SELL)
    has_started = any(sell.filled_quantity or sell.open_quantity for sell in sells)
    has_finished = rebalance_orders.filter(
        batch__kind=BatchKind.SECOND_STEP, created_at__gte=second_step.created_at, filled_quantity__gt=0
    ).exists()
    if has_finished or not has_started:
        return []

    corporate_actions = get_corporate_actions(second_step.target_quantities, second_step.planned_on)
    target_quantities = {
        symbol: Decimal(quantity)
        * calculate_split_ratio(corporate_actions[symbol].splits, second_step.planned_on, state.shares.trading_day)
        for symbol, quantity in second_step.target_quantities.items()
    }
    return sorted(calculate_missing_buys(state.positions, target_quantities), key=lambda buy: buy.symbol)


def _calculate_minimum_trade_value(state: BasketState) -> Decimal:
    """Return 1 unit of the display currency, in the account's currency."""
    converter = load_converter(state.account.currency)
    return converter.convert_if_known(Decimal(1), state.basket.user.display_currency) or Decimal(1)
