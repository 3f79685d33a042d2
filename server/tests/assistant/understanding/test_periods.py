from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from plainstake.assistant.understanding.periods import UNDATED_CODE, find_period

# A Wednesday.
TODAY = date(2026, 6, 17)
PERIOD_WORDS = [
    "since",
    "in",
    "from",
    "to",
    "last",
    "next",
    "q4",
    "february",
    "0",
    "31",
    "9999",
    "2026",
    "years",
    "1.5",
]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("how am I doing today", "1D"),
        ("y is it down 2day", "1D"),
        ("what changed since yesterday", "1D"),
        ("down 3% since the bell", "1D"),
        ("how much am i up today in total", "1D"),
        ("7 day rate of return", "1W"),
        ("how was this week", "1W"),
        ("over the last month", "1M"),
        ("past 30 days", "1M"),
        ("since jan 1", "YTD"),
        ("so far this year", "YTD"),
        ("in 2026", "YTD"),
        ("how is my year going", "YTD"),
        ("one-year return", "1Y"),
        ("in the last year", "1Y"),
        ("trailing twelve months", "1Y"),
        ("all time", "ALL"),
        ("since I started", "ALL"),
        ("how am i doing overall", "ALL"),
    ],
)
def test_standard_period_gets_its_code(text, expected_code):
    assert find_period(text, TODAY).period.code == expected_code


@pytest.mark.parametrize(
    ("text", "expected_label", "expected_start_date", "expected_end_date"),
    [
        ("since March", "since March", date(2026, 3, 1), None),
        ("since november", "since November", date(2025, 11, 1), None),
        ("since feb 14, 2024", "since February 14 2024", date(2024, 2, 14), None),
        ("since monday", "since Monday", date(2026, 6, 15), None),
        ("over 5 years", "over the past 5 years", date(2021, 6, 18), None),
        ("the last couple of months", "over the past 2 months", date(2026, 4, 18), None),
        ("last year", "in 2025", date(2025, 1, 1), date(2025, 12, 31)),
        ("in february", "in February", date(2026, 2, 1), date(2026, 2, 28)),
        ("how bad was february for me", "in February", date(2026, 2, 1), date(2026, 2, 28)),
        ("and 2024?", "in 2024", date(2024, 1, 1), date(2024, 12, 31)),
        ("this month", "so far this month", date(2026, 6, 1), None),
        ("mtd return", "so far this month", date(2026, 6, 1), None),
        ("last month", "in May", date(2026, 5, 1), date(2026, 5, 31)),
        ("how was my September", "in September", date(2025, 9, 1), date(2025, 9, 30)),
        ("how was my 2024", "in 2024", date(2024, 1, 1), date(2024, 12, 31)),
        ("jan through march", "from January to March", date(2026, 1, 1), date(2026, 3, 31)),
        ("what happened monday", "on Monday", date(2026, 6, 15), date(2026, 6, 15)),
        ("in the 3rd quarter", "in Q3 2025", date(2025, 7, 1), date(2025, 9, 30)),
        ("the first quarter of last year", "in Q1 2025", date(2025, 1, 1), date(2025, 3, 31)),
        ("in Q4", "in Q4 2025", date(2025, 10, 1), date(2025, 12, 31)),
        ("last quarter", "in Q1 2026", date(2026, 1, 1), date(2026, 3, 31)),
        ("from november to february", "from November to February", date(2025, 11, 1), date(2026, 2, 28)),
        ("yesterday", "yesterday", date(2026, 6, 16), date(2026, 6, 16)),
        ("next week", "next week", date(2026, 6, 22), date(2026, 6, 28)),
    ],
)
def test_other_period_gets_its_dates_and_label(text, expected_label, expected_start_date, expected_end_date):
    period = find_period(text, TODAY).period

    assert (period.label, period.start_date, period.end_date) == (
        expected_label,
        expected_start_date,
        expected_end_date,
    )


@pytest.mark.parametrize(
    "text",
    [
        "since the election",
        "over the summer",
        "since february 30",
        "over 99999 years",
        "since 3/4",
        "before march",
        "last summer",
        "the month before last",
    ],
)
def test_period_without_known_dates_keeps_the_users_words(text):
    period = find_period(text, TODAY).period

    assert (period.code, period.label, period.start_date) == (UNDATED_CODE, text, None)


@pytest.mark.parametrize(
    "text",
    [
        "52 week high",
        "12 month target",
        "how much do I get a month",
        "may I ask",
        "put $2000 in",
        "all time high",
        "my SEP IRA",
    ],
)
def test_text_without_a_period_has_none(text):
    assert find_period(text, TODAY) is None


@given(st.lists(st.sampled_from(PERIOD_WORDS), max_size=6))
def test_period_never_ends_before_it_starts(words):
    match = find_period(" ".join(words), TODAY)

    assert match is None or (match.period.start_date or date.min) <= (match.period.end_date or date.max)
