import factory

from plainstake.notifications.models import PushToken
from tests.users.factories import UserFactory


class PushTokenFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PushToken

    user = factory.SubFactory(UserFactory)
    token = factory.Sequence(lambda index: f"device-token-{index}")
    platform = "ios"
