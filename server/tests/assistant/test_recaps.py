from datetime import timedelta

import pytest
from django.utils import timezone

from plainstake.assistant.tasks import send_recaps
from plainstake.notifications.models import PendingNotification
from tests.notifications.factories import PushTokenFactory

TRADING_DAYS = ["2026-02-24", "2026-02-27", "2026-03-02", "2026-03-03"]


@pytest.fixture
def portfolio(user, load_scenario, link_broker):
    """10 AAA, which gained 25% over the week and 4% on its last day."""
    load_scenario(
        {
            "benchmark": dict.fromkeys(TRADING_DAYS, 1000),
            "instruments": [{"symbol": "AAA", "closes": dict(zip(TRADING_DAYS, [104, 110, 125, 130], strict=True))}],
            "accounts": [
                {
                    "broker_id": "alder",
                    "name": "Individual",
                    "activity_start_date": TRADING_DAYS[0],
                    "holdings": [{"symbol": "AAA", "quantity": 10}],
                    "activities": [],
                }
            ],
        }
    )
    link_broker(user)


@pytest.fixture
def send_recap(api_client, user):
    """Create a recap alert, make it due, run the job and return the trigger."""

    def _send_recap(schedule):
        api_client.post("/alerts", {"kind": "recap", "schedule": schedule})
        user.alerts.update(next_recap_date=timezone.localdate() - timedelta(days=2))
        send_recaps()
        [trigger] = api_client.get("/alerts").json()["triggers"]
        return trigger

    return _send_recap


def get_recap_text(api_client, trigger):
    [message] = api_client.get(f"/conversations/{trigger['conversation_id']}/messages").json()["results"]
    return message["text"]


@pytest.mark.usefixtures("portfolio")
@pytest.mark.parametrize(("schedule", "expected_change"), [("MON 08:00", "0.25"), ("DAILY 17:00", "0.04")])
def test_trigger_holds_the_return_of_the_recap_period(send_recap, schedule, expected_change):
    assert send_recap(schedule)["change"] == expected_change


@pytest.mark.usefixtures("portfolio")
@pytest.mark.parametrize(("schedule", "expected_gain"), [("MON 08:00", "$260"), ("DAILY 17:00", "$50")])
def test_conversation_states_the_gain_of_the_recap_period(api_client, send_recap, schedule, expected_gain):
    assert f"up {expected_gain}" in get_recap_text(api_client, send_recap(schedule))


@pytest.mark.usefixtures("portfolio")
def test_notification_links_to_the_conversation_and_states_no_figure(user, send_recap):
    PushTokenFactory(user=user)

    trigger = send_recap("MON 08:00")

    notification = PendingNotification.objects.get()
    assert notification.link == f"plainstake://conversations/{trigger['conversation_id']}"
    assert not any(character.isdigit() for character in notification.title + notification.body)


@pytest.mark.usefixtures("portfolio")
def test_follow_up_continues_the_recap(api_client, send_recap):
    messages_path = f"/conversations/{send_recap('MON 08:00')['conversation_id']}/messages"

    api_client.post(messages_path, {"text": "what about AAA?"})

    answer = api_client.get(messages_path).json()["results"][0]
    assert (answer["intent"], answer["symbols"]) == ("weekly_changes", ["AAA"])


def test_recap_without_a_connection_asks_for_one(api_client, send_recap):
    trigger = send_recap("DAILY 17:00")

    assert trigger["change"] is None
    assert "connect" in get_recap_text(api_client, trigger).lower()
