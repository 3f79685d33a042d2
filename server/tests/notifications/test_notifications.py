from datetime import timedelta
from unittest import mock
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.failures import Failure, set_failure
from dev.fakes.push_sender import EXPIRED_TOKEN_PREFIX
from dev.models import FakePush
from plainstake.notifications.delivery import FIRST_RETRY_DELAY, MAX_ATTEMPT_COUNT, deliver_due_notifications
from plainstake.notifications.models import PendingNotification, PushToken
from plainstake.notifications.push_sender import get_push_sender
from plainstake.notifications.services import MAX_TOKENS_PER_USER, queue_notification
from tests.notifications.factories import PushTokenFactory

pytestmark = pytest.mark.django_db


def queue_sample_notification(user, title="Title"):
    queue_notification(user_id=user.id, title=title, body="Body", link="plainstake://alerts")


def register_token(client, token):
    return client.post("/push-tokens", {"token": token, "platform": "android"})


def test_notification_reaches_each_device_of_its_user_on_commit(user, django_capture_on_commit_callbacks):
    tokens = PushTokenFactory.create_batch(2, user=user)
    PushTokenFactory()

    with django_capture_on_commit_callbacks(execute=True):
        queue_sample_notification(user)

    assert {push.token for push in FakePush.objects.all()} == {token.token for token in tokens}


def test_text_is_delivered_unchanged():
    title = "50% \"off\" 'x'; \\ %(now)s €"
    queue_sample_notification(PushTokenFactory().user, title)

    deliver_due_notifications()

    assert FakePush.objects.get().title == title


def test_failed_delivery_is_retried_after_the_delay(time_machine):
    time_machine.move_to(0, tick=False)
    queue_sample_notification(PushTokenFactory().user)
    set_failure(Failure.PUSH_FAILURE)
    deliver_due_notifications()
    set_failure(Failure.PUSH_FAILURE, is_enabled=False)

    push_counts = []
    for _ in range(3):
        deliver_due_notifications()
        push_counts.append(FakePush.objects.count())
        time_machine.shift(FIRST_RETRY_DELAY)

    assert push_counts == [0, 1, 1]


def test_delivery_stops_after_the_last_attempt(time_machine):
    time_machine.move_to(0, tick=False)
    queue_sample_notification(PushTokenFactory().user)
    set_failure(Failure.PUSH_FAILURE)

    pending_counts = []
    for _ in range(MAX_ATTEMPT_COUNT):
        deliver_due_notifications()
        pending_counts.append(PendingNotification.objects.count())
        time_machine.shift(timedelta(days=1))

    assert pending_counts == [1] * (MAX_ATTEMPT_COUNT - 1) + [0]


def test_unexpected_adapter_error_does_not_block_later_notifications():
    user = PushTokenFactory().user
    queue_sample_notification(user, "First")
    queue_sample_notification(user, "Second")

    with mock.patch.object(get_push_sender(), "send_notification", side_effect=[KeyError, None]):
        deliver_due_notifications()

    assert PendingNotification.objects.get().title == "First"


def test_crash_after_sending_repeats_the_message_with_the_same_id():
    queue_sample_notification(PushTokenFactory().user)

    with mock.patch.object(get_push_sender(), "send_notification") as send_notification:
        with mock.patch.object(PendingNotification, "delete", side_effect=SystemExit), pytest.raises(SystemExit):
            deliver_due_notifications()
        deliver_due_notifications()

    first_message, second_message = (call.args[0] for call in send_notification.call_args_list)
    assert first_message.id == second_message.id


def test_notification_queued_during_the_deletion_of_its_token_is_discarded():
    PendingNotification.objects.create(push_token_id=uuid4(), next_attempt_at=timezone.now())

    deliver_due_notifications()

    assert (PendingNotification.objects.count(), FakePush.objects.count()) == (0, 0)


def test_account_deletion_deletes_undelivered_notifications(api_client, user):
    queue_sample_notification(PushTokenFactory(user=user).user)

    api_client.delete("/me")

    assert not PendingNotification.objects.exists()


def test_expired_token_is_deleted():
    queue_sample_notification(PushTokenFactory(token=f"{EXPIRED_TOKEN_PREFIX}1").user)

    deliver_due_notifications()

    assert not PushToken.objects.exists()


def test_repeated_registration_stores_one_token(api_client, user):
    register_token(api_client, "phone")
    register_token(api_client, "phone")

    assert user.push_tokens.count() == 1


def test_token_that_moves_to_another_user_drops_the_first_users_notifications(api_client, user):
    queue_sample_notification(PushTokenFactory(token="phone").user, "For the first user")

    register_token(api_client, "phone")
    queue_sample_notification(user, "For the second user")
    deliver_due_notifications()

    assert FakePush.objects.get().title == "For the second user"


def test_registration_beyond_the_limit_replaces_the_oldest_token(api_client, user):
    tokens = PushTokenFactory.create_batch(MAX_TOKENS_PER_USER, user=user)

    register_token(api_client, "phone")

    assert {item.token for item in user.push_tokens.all()} == {"phone", *(item.token for item in tokens[1:])}


def test_registration_reports_an_unreachable_push_service(api_client):
    set_failure(Failure.PUSH_FAILURE)

    assert register_token(api_client, "phone").status_code == 503


def test_device_with_an_expired_session_gets_no_notification():
    queue_sample_notification(PushTokenFactory(session__expires_at=timezone.now()).user)

    deliver_due_notifications()

    assert not FakePush.objects.exists()


def test_token_survives_the_end_of_an_earlier_session_on_the_same_device(api_client, user):
    earlier_session = PushTokenFactory(user=user, token="phone").session

    register_token(api_client, "phone")
    earlier_session.delete()

    assert user.push_tokens.count() == 1
