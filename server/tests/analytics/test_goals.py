from datetime import date
from decimal import Decimal

from plainstake.analytics.goals import GoalStatus, calculate_goal_figures

TODAY = date(2027, 1, 10)


def calculate_figures(current_amount, target_date=date(2027, 11, 10)):
    return calculate_goal_figures(
        current_amount=current_amount, target_amount=Decimal(1000), target_date=target_date, today=TODAY
    )


def test_progress_is_current_amount_over_target():
    assert calculate_figures(Decimal(250)).progress == Decimal("0.25")


def test_monthly_amount_divides_remainder_over_whole_months():
    assert calculate_figures(Decimal(250), target_date=date(2027, 11, 25)).monthly_amount == 75


def test_whole_remainder_is_due_in_the_last_month():
    assert calculate_figures(Decimal(250), target_date=TODAY).monthly_amount == 750


def test_goal_is_reached_at_its_target():
    assert calculate_figures(Decimal(1000)).status == GoalStatus.REACHED


def test_exceeded_goal_has_nothing_remaining():
    assert calculate_figures(Decimal(1500)).remaining_amount == 0


def test_unreached_goal_is_overdue_after_its_date():
    figures = calculate_figures(Decimal(250), target_date=date(2027, 1, 9))

    assert (figures.status, figures.monthly_amount) == (GoalStatus.OVERDUE, None)


def test_reached_goal_is_not_overdue():
    assert calculate_figures(Decimal(1000), target_date=date(2026, 1, 1)).status == GoalStatus.REACHED


def test_unknown_amount_gives_unknown_progress():
    assert calculate_figures(None).progress is None
