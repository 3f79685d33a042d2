from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.shortcuts import get_object_or_404

from plainstake.analytics.goals import GoalFigures, calculate_goal_figures
from plainstake.brokers.models import BrokerConnection
from plainstake.goals.models import Goal
from plainstake.portfolio.selectors.holdings import get_account_values
from plainstake.users.models import User


@dataclass(frozen=True)
class GoalAccount:
    """value is in the goal's currency. It is null, and left out of the goal, when there is no exchange rate."""

    id: UUID
    name: str
    value: Decimal | None


@dataclass(frozen=True)
class GoalProgress(GoalFigures):
    """current_amount is null without a linked account of known value."""

    id: UUID
    name: str
    currency: str
    target_amount: Decimal
    target_date: date
    current_amount: Decimal | None
    accounts: list[GoalAccount]
    overlapping_goal_names: list[str]


def get_goal(*, user: User, goal_id: UUID) -> Goal:
    return get_object_or_404(user.goals, id=goal_id)


def list_goal_progress(user: User) -> list[GoalProgress]:
    goals = list(user.goals.prefetch_related("accounts").order_by("created_at"))
    currencies = {goal.currency for goal in goals}
    values_by_currency = {currency: get_account_values(user, currency) for currency in currencies}
    today = user.get_local_date()
    return [_build_goal_progress(goal, goals, values_by_currency[goal.currency], today) for goal in goals]


def get_goal_progress(goal: Goal) -> GoalProgress:
    return next(progress for progress in list_goal_progress(goal.user) if progress.id == goal.id)


def list_connection_goal_names(connection: BrokerConnection) -> list[str]:
    goals = Goal.objects.filter(accounts__connection=connection).distinct().order_by("created_at")
    return [goal.name for goal in goals]


def _build_goal_progress(
    goal: Goal, all_goals: list[Goal], account_values: dict[UUID, Decimal | None], today: date
) -> GoalProgress:
    linked_accounts = set(goal.accounts.all())
    accounts = [
        GoalAccount(account.id, account.name, account_values.get(account.id))
        for account in sorted(linked_accounts, key=lambda account: account.name)
    ]
    known_values = [account.value for account in accounts if account.value is not None]
    current_amount = sum(known_values, Decimal(0)) if known_values else None
    figures = calculate_goal_figures(
        current_amount=current_amount, target_amount=goal.target_amount, target_date=goal.target_date, today=today
    )
    return GoalProgress(
        **asdict(figures),
        id=goal.id,
        name=goal.name,
        currency=goal.currency,
        target_amount=goal.target_amount,
        target_date=goal.target_date,
        current_amount=current_amount,
        accounts=accounts,
        overlapping_goal_names=[
            other.name for other in all_goals if other != goal and linked_accounts.intersection(other.accounts.all())
        ],
    )
