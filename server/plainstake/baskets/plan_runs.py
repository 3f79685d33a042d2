"""Runs the recurring plans that are due. A run only drafts orders; the user confirms them."""

from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet

from plainstake.analytics.recurring_dates import Frequency, calculate_due_date
from plainstake.baskets.basket_state import cancel_basket_drafts, create_basket_batch, load_basket_state, lock_basket
from plainstake.baskets.investing import allocate_to_basket, find_amount_error
from plainstake.baskets.models import Basket, BasketRun, PlanStatus, RecurringPlan, SkipReason
from plainstake.market_data.selectors import get_market_status
from plainstake.notifications.services import queue_notification
from plainstake.orders.models import BatchKind
from plainstake.orders.notices import build_review_link
from plainstake.orders.pricing import PriceUnavailableError
from plainstake.orders.trading_state import get_trading_restriction

SKIP_MESSAGES = {
    SkipReason.INSUFFICIENT_CASH: "Your account doesn’t have enough cash for it.",
    SkipReason.AMOUNT_TOO_SMALL: "The amount isn’t enough to buy a share at today’s prices.",
    SkipReason.PRICE_UNAVAILABLE: "We couldn’t get a price for one of its holdings.",
    SkipReason.CONNECTION_READ_ONLY: "Trading is turned off for your broker.",
    SkipReason.CONNECTION_NEEDS_REAUTH: "Your broker needs you to sign in again.",
}


def list_due_plans() -> QuerySet[RecurringPlan]:
    """Plans run only while the market is open, so one that is due on a closed day runs on the next trading day."""
    market_status = get_market_status()
    if not market_status.is_open:
        return RecurringPlan.objects.none()
    return RecurringPlan.objects.filter(status=PlanStatus.ACTIVE, next_due_date__lte=market_status.trading_day)


@transaction.atomic
def run_due_plan(basket: Basket) -> None:
    """Several missed due dates make one run."""
    basket = lock_basket(basket)
    plan = list_due_plans().filter(basket=basket).first()
    if plan is None:
        return

    cancel_basket_drafts(basket, [BatchKind.RECURRING])
    if skip_reason := _draft_orders(basket, plan):
        BasketRun.objects.create(basket=basket, due_date=plan.next_due_date, skip_reason=skip_reason)
        queue_notification(
            user_id=basket.user_id,
            title=f"We skipped your {plan.frequency} investment in {basket.name}",
            body=SKIP_MESSAGES[skip_reason],
            link=f"plainstake://baskets/{basket.id}",
        )

    earliest_date = get_market_status().trading_day + timedelta(days=1)
    plan.next_due_date = calculate_due_date(Frequency(plan.frequency), plan.day, earliest_date)
    plan.save(update_fields=["next_due_date"])


def _draft_orders(basket: Basket, plan: RecurringPlan) -> SkipReason | None:
    """Draft the run's orders and notify the user, or return why that is not possible."""
    if restriction := get_trading_restriction(basket.account):
        return SkipReason(restriction)
    try:
        state = load_basket_state(basket)
    except PriceUnavailableError:
        return SkipReason.PRICE_UNAVAILABLE
    if amount_error := find_amount_error(state, plan.amount):
        return amount_error

    trades = allocate_to_basket(state, plan.amount)
    batch = create_basket_batch(state, BatchKind.RECURRING, trades, budget=plan.amount, due_date=plan.next_due_date)
    queue_notification(
        user_id=basket.user_id,
        title=f"Your {plan.frequency} investment in {basket.name} is ready",
        body="Review the orders. Nothing is bought until you confirm.",
        link=build_review_link(batch),
    )
    return None
