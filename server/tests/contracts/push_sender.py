"""What every PushSender implementation must do.

Subclass PushSenderContract and provide the fixtures push_sender, token and expired_token (both of iOS devices), and
list_deliveries: a function that returns the (title, body, link) of each notification that token's device shows.
"""

from dataclasses import replace
from uuid import uuid4

import pytest

from plainstake.notifications.push_sender import PushMessage, PushTokenExpiredError


class PushSenderContract:
    @pytest.fixture
    def message(self, push_sender, token):
        user_id = uuid4()
        push_sender.register_token(user_id=user_id, token=token, platform="ios")
        return PushMessage(
            uuid4(), user_id, token, "ios", "SAP fell below €200", "It’s at €199.", "plainstake://alerts"
        )

    def test_notification_arrives_with_its_text_and_link(self, push_sender, message, list_deliveries):
        push_sender.send_notification(message)

        assert list_deliveries() == [(message.title, message.body, message.link)]

    def test_message_with_a_repeated_id_replaces_the_first(self, push_sender, message, list_deliveries):
        push_sender.send_notification(message)
        push_sender.send_notification(message)

        assert len(list_deliveries()) == 1

    def test_messages_with_different_ids_both_arrive(self, push_sender, message, list_deliveries):
        push_sender.send_notification(message)
        push_sender.send_notification(replace(message, id=uuid4()))

        assert len(list_deliveries()) == 2

    def test_token_can_be_registered_for_another_user(self, push_sender, message, list_deliveries):
        other_user_id = uuid4()

        push_sender.register_token(user_id=other_user_id, token=message.token, platform="ios")
        push_sender.send_notification(replace(message, user_id=other_user_id))

        assert len(list_deliveries()) == 1

    def test_expired_token_raises_its_own_error(self, push_sender, message, expired_token):
        with pytest.raises(PushTokenExpiredError):
            push_sender.send_notification(replace(message, token=expired_token))
