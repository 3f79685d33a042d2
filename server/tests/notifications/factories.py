import factory

from plainstake.notifications.models import PushToken
from tests.users.factories import SessionFactory, UserFactory


class PushTokenFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PushToken

    user = factory.SubFactory(UserFactory)
    session = factory.SubFactory(SessionFactory, user=factory.SelfAttribute("..user"))
    token = factory.Sequence(lambda index: f"device-token-{index}")
    platform = "ios"
