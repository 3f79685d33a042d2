from decimal import Decimal

from hypothesis import given

from plainstake.analytics.allocation import allocate_amount, calculate_minimum_amount
from plainstake.analytics.trades import FRACTIONAL_SHARE_INCREMENT, WHOLE_SHARE_INCREMENT, Side, calculate_total_value
from tests.analytics.basket_builders import AMOUNTS, INCREMENTS, create_position, describe_trades, generate_positions


def test_empty_basket_is_bought_at_its_target_weights():
    positions = [create_position("AAA", "0.5"), create_position("BBB", "0.3"), create_position("CCC", "0.2")]

    trades = allocate_amount(positions, Decimal(1000), WHOLE_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "AAA", 5), ("buy", "BBB", 3), ("buy", "CCC", 2)]


def test_most_underweight_item_is_bought_first():
    positions = [create_position("AAA", "0.4", 20), create_position("BBB", "0.3", 4), create_position("CCC", "0.3", 6)]

    trades = allocate_amount(positions, Decimal(300), FRACTIONAL_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "BBB", Decimal("2.5")), ("buy", "CCC", Decimal("0.5"))]


def test_cash_left_by_rounding_buys_a_further_share():
    positions = [create_position("AAA", "0.5"), create_position("BBB", "0.5")]

    trades = allocate_amount(positions, Decimal(300), WHOLE_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "AAA", 2), ("buy", "BBB", 1)]


def test_cash_left_by_an_expensive_item_does_not_overweight_a_cheap_one():
    positions = [create_position("AAA", "0.5", price=700), create_position("BBB", "0.5", price=10)]

    trades = allocate_amount(positions, Decimal(1000), WHOLE_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "BBB", 50)]


def test_cash_left_by_rounding_does_not_buy_an_item_that_was_overweight():
    positions = [create_position("AAA", "0.5", 6), create_position("BBB", "0.5", 1, price=400)]

    trades = allocate_amount(positions, Decimal(790), WHOLE_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "AAA", 2), ("buy", "BBB", 1)]


def test_amount_too_small_to_split_goes_to_one_item():
    positions = [create_position("AAA", "0.5"), create_position("BBB", "0.5")]

    trades = allocate_amount(positions, Decimal(1), FRACTIONAL_SHARE_INCREMENT)

    assert describe_trades(trades) == [("buy", "AAA", Decimal("0.01"))]


@given(generate_positions(), AMOUNTS, INCREMENTS)
def test_buys_never_exceed_the_amount(positions, amount, increment):
    assert calculate_total_value(allocate_amount(positions, amount, increment), Side.BUY) <= amount


@given(generate_positions(), AMOUNTS, INCREMENTS)
def test_allocation_never_sells(positions, amount, increment):
    assert all(trade.side == Side.BUY and trade.quantity > 0 for trade in allocate_amount(positions, amount, increment))


@given(generate_positions(), AMOUNTS, INCREMENTS)
def test_something_is_bought_exactly_from_the_minimum_amount(positions, amount, increment):
    has_trades = bool(allocate_amount(positions, amount, increment))

    assert has_trades == (amount >= calculate_minimum_amount(positions, increment))
