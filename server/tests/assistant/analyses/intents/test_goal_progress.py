from datetime import date
from decimal import Decimal

import pytest

from tests.goals.factories import GoalFactory


@pytest.fixture
def create_goal(portfolio, user):
    def _create_goal(name, target_amount, target_date=date(2028, 3, 3)):
        goal = GoalFactory(user=user, name=name, target_amount=target_amount, target_date=target_date)
        goal.accounts.set(user.accounts.all())

    return _create_goal


def test_goal_gives_progress_and_what_the_rest_takes(create_goal, analyze):
    create_goal("House", 14400)

    assert analyze("goal_progress").sentences[:3] == [
        "You’re 69.4% of the way to “House”, with $10,000 of $14,400.",
        "To cover the other $4,400 by March 3, 2028, you’d need to add $184 a month.",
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
