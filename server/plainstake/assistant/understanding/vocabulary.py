from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date

from plainstake.baskets.models import Basket
from plainstake.brokers.models import Holding
from plainstake.brokers.selectors import LinkedAccount, list_accounts
from plainstake.goals.models import Goal
from plainstake.users.models import User


@dataclass(frozen=True)
class UserVocabulary:
    """What one user's words can refer to."""

    today: date
    holding_names: Mapping[str, str] = field(default_factory=dict)
    accounts: Sequence[LinkedAccount] = ()
    basket_names: Sequence[str] = ()
    goal_names: Sequence[str] = ()


def load_vocabulary(user: User, today: date) -> UserVocabulary:
    return UserVocabulary(
        today=today,
        holding_names=dict(Holding.objects.filter(account__user=user).values_list("symbol", "name")),
        accounts=list_accounts(user),
        basket_names=list(Basket.objects.filter(user=user).values_list("name", flat=True)),
        goal_names=list(Goal.objects.filter(user=user).values_list("name", flat=True)),
    )
