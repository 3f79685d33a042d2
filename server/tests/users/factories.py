from datetime import UTC, datetime

import factory
from django.utils import timezone

from plainstake.users.models import Session, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    disclaimer_accepted_at = factory.LazyFunction(timezone.now)


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    user = factory.SubFactory(UserFactory)
    expires_at = datetime(2999, 1, 1, tzinfo=UTC)
