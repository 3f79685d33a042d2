from datetime import date
from decimal import Decimal

import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod
from tests.goals.factories import GoalFactory


@pytest.fixture
def create_goal(portfolio, user):
    def _create_goal(name, target_amount, target_date=date(2028, 3, 3)):
        goal = GoalFactory(user=user, name=name, target_amount=target_amount, target_date=target_date)
        goal.accounts.set(user.accounts.all())

    return _create_goal


@pytest.fixture
def create_basket(portfolio, user, api_client):
    def _create_basket(name, symbols, include_owned_shares=True):
        body = {
            "name": name,
            "account_id": user.accounts.get().id,
            "include_owned_shares": include_owned_shares,
            "items": [{"symbol": symbol, "target_weight": "0.5"} for symbol in symbols],
        }
        assert api_client.post("/baskets", body, format="json").status_code == 201

    return _create_basket


def test_goal_gives_progress_and_what_the_rest_takes(create_goal, analyze):
    create_goal("House", 14400)

    assert analyze("goal_progress").sentences[:3] == [
        "You’re 69.4% of the way to “House”, with $10,000 of $14,400.",
        "To cover the other $4,400 by March 3, 2028, you’d need to add $183 a month.",
        "Without adding anything, it would take a return of about 20% a year.",
    ]


def test_question_selects_the_goal_that_it_names(create_goal, analyze):
    create_goal("House", 20000)
    create_goal("Retirement", 100000)

    assert analyze("goal_progress", "can I retire on time").title == "Retirement"


def test_reached_goal_says_so(create_goal, analyze):
    create_goal("Car", 8000)

    assert analyze("goal_progress").sentences == ["You’ve reached “Car”, with $10,000 of $8,000."]


def test_overdue_goal_says_so(create_goal, analyze):
    create_goal("Car", 12000, date(2026, 1, 1))

    assert analyze("goal_progress").sentences[1] == "Its date, January 1, has passed with $2,000 still to go."


def test_named_amount_is_compared_with_the_total(portfolio, analyze):
    result = analyze("goal_progress", "when will I hit 25k", amount=Decimal(25000))

    assert result.sentences[0] == "You have $10,000, which is $15,000 short of $25,000."


def test_user_without_goals_is_offered_to_add_one(portfolio, analyze):
    assert [action.label for action in analyze("goal_progress").actions] == ["Add a goal"]


def test_basket_return_is_labelled_as_that_of_the_target_weights(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])

    assert analyze("basket_status", period=RequestedPeriod("1M")).sentences[0] == (
        "At its target weights, “Growth” gained 1.1% over the past month, while the S&P 500 gained 1%."
    )


def test_rebalancing_question_starts_with_the_drift(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])

    assert analyze("basket_status", "do I need to rebalance").sentences[0].startswith("“Growth” has drifted off target")


def test_several_baskets_are_each_described(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])
    create_basket("Income", ["CCC", "DDD"], include_owned_shares=False)

    assert set(analyze("basket_status", "what are they worth").sentences[:2]) == {
        "Your shares in “Growth” are worth $4,500.",
        "You haven’t invested in “Income” yet.",
    }


def test_user_without_baskets_is_offered_ideas(portfolio, analyze):
    assert [action.kind for action in analyze("basket_status").actions] == ["open_ideas"]
