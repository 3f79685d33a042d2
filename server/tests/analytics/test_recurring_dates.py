from datetime import date

import pytest

from plainstake.analytics.recurring_dates import Frequency, calculate_due_date, estimate_run_date


@pytest.mark.parametrize(
    ("day", "earliest_date", "expected_date"),
    [
        (15, date(2026, 1, 15), date(2026, 1, 15)),
        (15, date(2026, 12, 16), date(2027, 1, 15)),
        (31, date(2026, 2, 1), date(2026, 2, 28)),
        (31, date(2028, 2, 1), date(2028, 2, 29)),
        (31, date(2026, 3, 1), date(2026, 3, 31)),
        (30, date(2026, 1, 31), date(2026, 2, 28)),
    ],
)
def test_monthly_due_date(day, earliest_date, expected_date):
    assert calculate_due_date(Frequency.MONTHLY, day, earliest_date) == expected_date


@pytest.mark.parametrize(
    ("day", "expected_date"), [(1, date(2026, 3, 9)), (2, date(2026, 3, 3)), (5, date(2026, 3, 6))]
)
def test_weekly_due_date_from_a_tuesday(day, expected_date):
    assert calculate_due_date(Frequency.WEEKLY, day, date(2026, 3, 3)) == expected_date


def test_weekend_run_is_estimated_for_monday():
    assert estimate_run_date(date(2026, 2, 28)) == date(2026, 3, 2)


@pytest.mark.parametrize(
    ("due_date", "expected_date"),
    [
        (date(2026, 4, 3), date(2026, 4, 6)),
        (date(2027, 1, 1), date(2027, 1, 4)),
        (date(2027, 1, 16), date(2027, 1, 19)),
    ],
    ids=["Good Friday", "New Year's Day", "Saturday before a holiday"],
)
def test_run_date_skips_exchange_holidays(due_date, expected_date):
    assert estimate_run_date(due_date) == expected_date
