from datetime import date
from decimal import Decimal

import pytest

from plainstake.assistant.analyses.formatting import FigureFormatter
from plainstake.assistant.analyses.results import Figure


def create_formatter(currency="USD"):
    return FigureFormatter(currency, date(2026, 3, 3))


@pytest.mark.parametrize(
    ("currency", "value", "expected"),
    [
        ("USD", "12345678.90", "$12,345,679"),
        ("USD", "4.5", "$4.50"),
        ("USD", "-164.5", "−$165"),
        ("USD", "-0.001", "$0"),
        ("EUR", "920", "€920"),
        ("JPY", "4.5", "¥5"),
        ("CHF", "120", "CHF 120"),
    ],
)
def test_amount_is_rounded_for_its_size_and_currency(currency, value, expected):
    assert create_formatter(currency).format_amount(Decimal(value)) == expected


@pytest.mark.parametrize(
    ("fraction", "expected"), [(0.35, "35%"), (0.1234, "12.3%"), (-0.0003, "−0.03%"), (12.5, "1,250%")]
)
def test_percent_keeps_a_small_value_visible(fraction, expected):
    assert create_formatter().format_percent(fraction) == expected


@pytest.mark.parametrize(("weight", "expected"), [("0.2004", "20.04%"), ("0.1998", "20%"), ("0.2", "20%")])
def test_weight_above_the_limit_never_reads_as_the_limit(weight, expected):
    assert create_formatter().format_weight(Decimal(weight), Decimal("0.2")) == expected


@pytest.mark.parametrize(
    ("quantity", "expected"), [("1", "1 share"), ("1200", "1,200 shares"), ("0.000123", "0.000123 shares")]
)
def test_shares_keep_their_fraction(quantity, expected):
    assert create_formatter().format_shares(Decimal(quantity)) == expected


def test_date_has_a_year_only_outside_the_current_one():
    formatter = create_formatter()

    assert [formatter.format_date(date(year, 1, 6)) for year in (2025, 2026)] == ["January 6, 2025", "January 6"]


def test_figure_keeps_the_sign_that_the_words_give():
    formatter = create_formatter()

    assert formatter.describe_amount_change(Decimal("-164.2")) == "down $164"
    assert formatter.figures == [Figure("amount", Decimal("-164.2"))]


def test_return_with_the_opposite_sign_to_the_gain_keeps_its_sign():
    assert create_formatter().describe_amount_change(Decimal(50), -0.02) == "up $50 (−2%)"
