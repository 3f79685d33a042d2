from decimal import Decimal

import pytest

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.wording.arithmetic import describe_portion, describe_product, describe_sum


@pytest.fixture
def answer(market, user):
    return AnswerBuilder(AnalysisRequest(intent=Intent.PORTFOLIO_SUMMARY, text=""), AnalysisContext(user))


@pytest.mark.parametrize(
    ("value", "cost", "expected"),
    [
        ("100.2", "-50.1", "$100 now − $50 paid = $50"),
        ("100.6", "-50.4", "$101 now − $50 paid ≈ $50"),
        ("100", "0", "$100 now = $100"),
    ],
)
def test_sum_is_an_equality_only_if_the_displayed_terms_add_up(answer, value, cost, expected):
    assert describe_sum(answer, [(Decimal(value), "now"), (Decimal(cost), "paid")]) == expected


def test_product_of_a_rounded_price_is_approximate(answer):
    assert describe_product(answer, Decimal(1000), Decimal("0.254"), "USD") == "1,000 shares × $0.25 ≈ $254"


def test_product_of_contracts_shows_the_multiplier(answer):
    assert (
        describe_product(answer, Decimal(2), Decimal("1.5"), "USD", Decimal(100)) == "2 contracts × $1.50 × 100 = $300"
    )


def test_portion_of_a_rounded_fraction_is_approximate(answer):
    assert describe_portion(answer, Decimal(90000), Decimal(1) / 3) == "$90,000 × 33.33% ≈ $30,000"
