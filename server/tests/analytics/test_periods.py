from datetime import date

import pytest

from plainstake.analytics.periods import Period, find_trading_day_on_or_after, get_period_start

TRADING_DAYS = [
    date(2023, 2, 27),
    date(2023, 2, 28),
    date(2023, 12, 29),
    date(2024, 1, 29),
    date(2024, 2, 21),
    date(2024, 2, 23),
    date(2024, 2, 29),
]


@pytest.mark.parametrize(
    ("period", "expected_start"),
    [
        (Period.ONE_WEEK, date(2024, 2, 21)),
        (Period.ONE_MONTH, date(2024, 1, 29)),
        (Period.YEAR_TO_DATE, date(2023, 12, 29)),
        (Period.ONE_YEAR, date(2023, 2, 28)),
        (Period.ALL, date(2023, 2, 27)),
    ],
)
def test_period_starts_on_the_last_trading_day_on_or_before_its_offset(period, expected_start):
    assert get_period_start(period, TRADING_DAYS) == expected_start


def test_period_longer_than_the_calendar_starts_on_its_first_day():
    assert get_period_start(Period.ONE_YEAR, TRADING_DAYS[-2:]) == date(2024, 2, 23)


def test_date_after_the_current_trading_day_has_no_trading_day_yet():
    assert find_trading_day_on_or_after(date(2024, 3, 1), TRADING_DAYS) is None
