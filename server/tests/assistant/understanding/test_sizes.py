from decimal import Decimal

import pytest

from plainstake.assistant.understanding.sizes import Size, find_side, find_size


@pytest.mark.parametrize(
    ("text", "expected_size"),
    [
        ("what if i put $1,000 in", Size(amount=1000)),
        ("buy 1250,5 euros of", Size(amount=Decimal("1250.5"))),
        ("buy 10000 yen of", Size(amount=10000)),
        ("put 2k into", Size(amount=2000)),
        ("invest 500", Size(amount=500)),
        ("buy ten shares at 60", Size(quantity=10)),
        ("buy 0.5 shares", Size(quantity=Decimal("0.5"))),
        ("sell 15 at $120", Size(quantity=15)),
        ("buy a share of", Size(quantity=1)),
        ("sell half", Size(fraction=Decimal("0.5"))),
        ("sell 30% of", Size(fraction=Decimal("0.3"))),
        ("sell all my", Size(fraction=1)),
        ("trim to 20%", Size()),
        ("i'm down 30% on , should i sell", Size()),
        ("buy 0 shares", Size()),
        (f"sell {'9' * 40} shares", Size()),
    ],
)
def test_size_is_read_as_people_type_it(text, expected_size):
    assert find_size(text) == expected_size


@pytest.mark.parametrize(
    ("text", "expected_side"),
    [
        ("get me some", "buy"),
        ("get me out of", "sell"),
        ("put in an order to sell", "sell"),
        ("trade my for cash", "sell"),
        ("am i holding for too long", None),
    ],
)
def test_side_follows_the_first_trading_verb(text, expected_side):
    assert find_side(text) == expected_side


def test_rejected_size_is_ignored():
    assert find_size("ways to reduce my without selling it all") == Size()
