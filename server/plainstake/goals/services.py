from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from plainstake.brokers.models import Account
from plainstake.common.errors import BadRequestError, InvalidFieldError
from plainstake.goals.models import Goal
from plainstake.users.models import User

MAX_GOAL_COUNT = 50


def create_goal(*, user: User, name: str, target_amount: Decimal, target_date: date, account_ids: list[UUID]) -> Goal:
    if user.goals.count() >= MAX_GOAL_COUNT:
        raise BadRequestError("goal_limit_reached", f"A user can have at most {MAX_GOAL_COUNT} goals.")
    goal = Goal(user=user, currency=user.display_currency)
    save_goal(goal, name=name, target_amount=target_amount, target_date=target_date, account_ids=account_ids)
    return goal


@transaction.atomic
def save_goal(goal: Goal, *, name: str, target_amount: Decimal, target_date: date, account_ids: list[UUID]) -> None:
    """An unchanged target_date may be in the past, so that an overdue goal stays editable."""
    if target_date != goal.target_date and target_date < goal.user.get_local_date():
        raise InvalidFieldError("target_date", "target_date_past", f"target_date {target_date} is in the past.")
    accounts = list(Account.objects.filter(user=goal.user, id__in=account_ids))
    if len(accounts) != len(set(account_ids)):
        raise InvalidFieldError("account_ids", "account_not_found", "account_ids contains an unknown account.")
    goal.name = name
    goal.target_amount = target_amount
    goal.target_date = target_date
    goal.save()
    goal.accounts.set(accounts)
