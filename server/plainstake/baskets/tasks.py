from celery import shared_task
from django.db import transaction

from plainstake.baskets.plan_runs import list_due_plans, run_due_plan
from plainstake.baskets.rebalancing import draft_due_second_step, list_due_second_steps
from plainstake.baskets.shares import list_newly_synced_account_ids, load_account_shares, store_account_shares
from plainstake.orders.sync_check import sync_outdated_account
from plainstake.orders.tasks import isolate_failure
from plainstake.orders.trading_state import lock_account


@shared_task
def run_recurring_plans() -> None:
    for plan in list_due_plans().select_related("basket"):
        with isolate_failure(plan.id):
            sync_outdated_account(plan.account_id)
            run_due_plan(plan.basket)


@shared_task
def settle_baskets() -> None:
    """After a sync, store the assigned shares, and draft the second steps whose sells have filled."""
    for account_id in list_newly_synced_account_ids():
        with isolate_failure(account_id), transaction.atomic():
            if account := lock_account(account_id):
                store_account_shares(load_account_shares(account))
    for second_step in list_due_second_steps():
        with isolate_failure(second_step.id):
            draft_due_second_step(second_step.basket)
