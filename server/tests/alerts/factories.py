from datetime import date
from decimal import Decimal
from uuid import uuid4

import factory

from plainstake.alerts.models import Alert
from plainstake.alerts.recaps import Recap
from tests.users.factories import UserFactory


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Alert

    user = factory.SubFactory(UserFactory)
    kind = Alert.Kind.PRICE_BELOW
    symbol = "AAA"
    threshold = Decimal(150)
    threshold_date = date(2026, 3, 3)


def create_stub_recap(user, schedule):
    return Recap(uuid4(), Decimal("0.01"))
