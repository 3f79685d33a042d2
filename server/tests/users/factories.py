import factory
from django.utils import timezone

from plainstake.users.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    disclaimer_accepted_at = factory.LazyFunction(timezone.now)
