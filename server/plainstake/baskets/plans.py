"""Sets up, pauses and deletes recurring plans."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Max
from django.shortcuts import get_object_or_404
from django.utils import timezone

from plainstake.analytics.allocation import calculate_minimum_amount
from plainstake.analytics.recurring_dates import Frequency, calculate_due_date, estimate_run_date
from plainstake.baskets.basket_state import build_positions, cancel_basket_drafts, lock_basket
from plainstake.baskets.editing import move_empty_basket
from plainstake.baskets.models import Basket, PlanStatus, RecurringPlan
from plainstake.baskets.results import RecurringPlanPreview
from plainstake.brokers.selectors import get_account
from plainstake.orders.models import BatchKind
from plainstake.orders.pricing import require_prices
from plainstake.orders.trading_state import load_trading_state, require_trading


def preview_plan(*, basket: Basket, account_id: UUID, frequency: Frequency, day: int) -> RecurringPlanPreview:
    account = get_account(user=basket.user, account_id=account_id)
    limits = load_trading_state(account).limits
    prices = require_prices([item.symbol for item in basket.items.all()], account.currency)
    return RecurringPlanPreview(
        next_run_date=estimate_run_date(_calculate_first_due_date(basket, frequency, day)),
        currency=account.currency,
        available_cash=limits.available_cash,
        minimum_amount=calculate_minimum_amount(build_positions(basket, None, prices), limits.quantity_increment),
    )


@transaction.atomic
def save_plan(*, basket: Basket, account_id: UUID, amount: Decimal, frequency: Frequency, day: int) -> None:
    """Create the basket's plan, or change it and keep its status. A basket without shares moves to account_id."""
    account = require_trading(get_account(user=basket.user, account_id=account_id))
    basket = lock_basket(basket)
    if basket.account_id != account.id:
        move_empty_basket(basket, account)
    RecurringPlan.objects.update_or_create(
        basket=basket,
        defaults={
            "account": account,
            "amount": amount,
            "frequency": frequency,
            "day": day,
            "next_due_date": _calculate_first_due_date(basket, frequency, day),
        },
    )


@transaction.atomic
def set_plan_status(*, basket: Basket, status: PlanStatus) -> None:
    """A resumed plan does not make up for the dates that it missed."""
    basket = lock_basket(basket)
    plan = get_object_or_404(RecurringPlan, basket=basket)
    if plan.status == PlanStatus.PAUSED and status == PlanStatus.ACTIVE:
        require_trading(basket.account)
        plan.next_due_date = _calculate_first_due_date(basket, Frequency(plan.frequency), plan.day)
    plan.status = status
    plan.save()


@transaction.atomic
def delete_plan(basket: Basket) -> None:
    lock_basket(basket)
    get_object_or_404(RecurringPlan, basket=basket).delete()
    cancel_basket_drafts(basket, [BatchKind.RECURRING])


def _calculate_first_due_date(basket: Basket, frequency: Frequency, day: int) -> date:
    """Return the first due date from the user's today on that is later than the basket's last run.

    An active plan with the same schedule keeps its due date, which can be past while the market is closed.
    """
    active_plans = RecurringPlan.objects.filter(basket=basket, status=PlanStatus.ACTIVE)
    if plan := active_plans.filter(frequency=frequency, day=day).first():
        return plan.next_due_date
    today = timezone.localdate(timezone=ZoneInfo(basket.user.time_zone))
    last_due_date: date | None = basket.runs.aggregate(date=Max("due_date"))["date"]
    earliest_date = max(today, last_due_date + timedelta(days=1)) if last_due_date else today
    return calculate_due_date(frequency, day, earliest_date)
