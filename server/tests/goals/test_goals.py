from datetime import date

import pytest

from plainstake.goals.services import MAX_GOAL_COUNT
from tests.goals.factories import GoalFactory
from tests.responses import get_error
from tests.users.factories import UserFactory

GOAL_FIELDS = {"name": "House deposit", "target_amount": "4000", "target_date": "2099-01-01", "account_ids": []}


@pytest.fixture
def create_goal(api_client, linked_account):
    return lambda **fields: api_client.post("/goals", {**GOAL_FIELDS, "account_ids": [linked_account.id], **fields})


def list_goals(api_client):
    return api_client.get("/goals").json()["results"]


def test_progress_is_linked_account_value_over_target(create_goal):
    goal = create_goal().json()

    assert (goal["current_amount"], goal["progress"]) == ("1000", "0.25")


def test_goal_keeps_the_currency_it_was_set_in(api_client, create_goal):
    api_client.patch("/me", {"display_currency": "EUR"})
    create_goal()
    api_client.patch("/me", {"display_currency": "USD"})

    [goal] = list_goals(api_client)

    assert (goal["currency"], goal["current_amount"]) == ("EUR", "920")


def test_goal_names_other_goals_that_count_the_same_account(api_client, create_goal):
    create_goal(name="House")
    create_goal(name="Retirement")
    create_goal(name="Unlinked", account_ids=[])

    assert [goal["overlapping_goal_names"] for goal in list_goals(api_client)] == [["Retirement"], ["House"], []]


def test_goal_survives_removal_of_its_connection(api_client, create_goal, linked_account):
    create_goal()

    api_client.delete(f"/connections/{linked_account.connection_id}")

    assert [(goal["accounts"], goal["progress"]) for goal in list_goals(api_client)] == [([], None)]


def test_account_of_another_user_cannot_be_linked(create_api_client, linked_account):
    response = create_api_client(UserFactory()).post("/goals", {**GOAL_FIELDS, "account_ids": [linked_account.id]})

    assert get_error(response) == (400, "account_not_found")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"target_date": "2020-01-01"}, "target_date_past"),
        ({"target_amount": "0"}, "min_value"),
        ({"name": " "}, "blank"),
        ({"name": "x" * 81}, "max_length"),
    ],
)
def test_invalid_field_is_refused(api_client, fields, expected_code):
    assert get_error(api_client.post("/goals", GOAL_FIELDS | fields)) == (400, expected_code)


def test_goal_count_is_limited(api_client, user):
    GoalFactory.create_batch(MAX_GOAL_COUNT, user=user)

    assert get_error(api_client.post("/goals", GOAL_FIELDS)) == (400, "goal_limit_reached")


def test_overdue_goal_can_be_renamed(api_client, user):
    goal = GoalFactory(user=user, target_date=date(2020, 1, 1))

    response = api_client.put(f"/goals/{goal.id}", GOAL_FIELDS | {"name": "Car", "target_date": "2020-01-01"})

    assert (response.json()["name"], response.json()["status"]) == ("Car", "overdue")


def test_goal_can_be_deleted(api_client, user):
    api_client.delete(f"/goals/{GoalFactory(user=user).id}")

    assert list_goals(api_client) == []
