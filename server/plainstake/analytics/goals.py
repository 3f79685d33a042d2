import math
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from dateutil.relativedelta import relativedelta


class GoalStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    REACHED = "reached"
    OVERDUE = "overdue"


@dataclass(frozen=True)
class GoalFigures:
    """progress is a fraction and can exceed 1. monthly_amount assumes no growth and is set only while in progress."""

    status: GoalStatus
    months_left: int
    progress: Decimal | None
    remaining_amount: Decimal | None
    monthly_amount: Decimal | None


def calculate_goal_figures(
    *, current_amount: Decimal | None, target_amount: Decimal, target_date: date, today: date
) -> GoalFigures:
    time_left = relativedelta(max(target_date, today), today)
    months_left = time_left.years * 12 + time_left.months
    unreached_status = GoalStatus.OVERDUE if target_date < today else GoalStatus.IN_PROGRESS
    if current_amount is None:
        return GoalFigures(unreached_status, months_left, progress=None, remaining_amount=None, monthly_amount=None)

    remaining_amount = max(target_amount - current_amount, Decimal(0))
    status = unreached_status if remaining_amount else GoalStatus.REACHED
    return GoalFigures(
        status=status,
        months_left=months_left,
        progress=current_amount / target_amount,
        remaining_amount=remaining_amount,
        monthly_amount=remaining_amount / max(months_left, 1) if status == GoalStatus.IN_PROGRESS else None,
    )


def calculate_required_return(*, current_amount: Decimal, target_amount: Decimal, months_left: int) -> float | None:
    """Return the annual return that reaches target_amount without deposits, or None with less than a year left."""
    if current_amount <= 0 or months_left < 12:
        return None
    return math.pow(target_amount / current_amount, 12 / months_left) - 1
