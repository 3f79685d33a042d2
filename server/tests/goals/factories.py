from datetime import date

import factory

from plainstake.goals.models import Goal
from tests.users.factories import UserFactory


class GoalFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Goal

    user = factory.SubFactory(UserFactory)
    name = "House deposit"
    target_amount = 4000
    currency = "USD"
    target_date = date(2099, 1, 1)
