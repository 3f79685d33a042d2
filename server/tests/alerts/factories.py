from datetime import date
from decimal import Decimal

import factory

from plainstake.alerts.models import Alert
from tests.users.factories import UserFactory


class AlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Alert

    user = factory.SubFactory(UserFactory)
    kind = Alert.Kind.PRICE_BELOW
    symbol = "AAA"
    threshold = Decimal(150)
    threshold_date = date(2026, 3, 3)
