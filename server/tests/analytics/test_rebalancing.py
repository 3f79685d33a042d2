from dataclasses import replace
from decimal import Decimal

from hypothesis import given

from plainstake.analytics.rebalancing import (
    calculate_basket_value,
    calculate_missing_buys,
    calculate_rebalance,
    calculate_target_quantities,
    is_off_target,
)
from plainstake.analytics.trades import FRACTIONAL_SHARE_INCREMENT, Side, calculate_total_value
from tests.analytics.basket_builders import (
    AMOUNTS,
    INCREMENTS,
    QUANTITIES,
    create_limits,
    create_position,
    describe_trades,
    generate_positions,
)

MINIMUM_TRADE_VALUE = Decimal(1)
DRIFTED_POSITIONS = [
    create_position("AAA", "0.4", quantity=20),
    create_position("BBB", "0.3", quantity=4),
    create_position("CCC", "0.3", quantity=6),
]


def test_buys_cut_by_short_cash_are_left_for_a_second_step():
    rebalance = calculate_rebalance(DRIFTED_POSITIONS, create_limits(DRIFTED_POSITIONS, 400), MINIMUM_TRADE_VALUE)

    assert describe_trades(rebalance.second_step_trades) == [("buy", "BBB", 3), ("buy", "CCC", 2)]


def test_enough_cash_needs_no_second_step():
    rebalance = calculate_rebalance(DRIFTED_POSITIONS, create_limits(DRIFTED_POSITIONS, 800), MINIMUM_TRADE_VALUE)

    assert (rebalance.second_step_trades, rebalance.is_cash_short) == ([], False)


def test_short_cash_without_a_sell_has_no_second_step():
    limits = replace(create_limits(DRIFTED_POSITIONS, 0), sellable_quantities={})

    rebalance = calculate_rebalance(DRIFTED_POSITIONS, limits, MINIMUM_TRADE_VALUE)

    assert (rebalance.trades, rebalance.second_step_trades, rebalance.is_cash_short) == ([], [], True)


def test_target_quantities_cover_both_steps():
    rebalance = calculate_rebalance(DRIFTED_POSITIONS, create_limits(DRIFTED_POSITIONS, 400), MINIMUM_TRADE_VALUE)

    assert calculate_target_quantities(DRIFTED_POSITIONS, rebalance) == {"BBB": 9, "CCC": 9}


def test_missing_buys_skip_symbols_at_their_target_quantity():
    buys = calculate_missing_buys(DRIFTED_POSITIONS, {"BBB": Decimal(9), "CCC": Decimal(6)})

    assert describe_trades(buys) == [("buy", "BBB", 5)]


def test_trades_under_the_minimum_value_are_skipped():
    positions = [create_position("AAA", "0.5", quantity="10.018"), create_position("BBB", "0.5", quantity=10)]

    limits = create_limits(positions, 100, FRACTIONAL_SHARE_INCREMENT)

    assert calculate_rebalance(positions, limits, MINIMUM_TRADE_VALUE).trades == []


def test_basket_is_off_target_above_three_points_of_drift():
    assert is_off_target([create_position("AAA", "0.5", quantity=54), create_position("BBB", "0.5", quantity=46)])
    assert not is_off_target([create_position("AAA", "0.5", quantity=53), create_position("BBB", "0.5", quantity=47)])


@given(generate_positions(), AMOUNTS, INCREMENTS)
def test_buys_never_exceed_cash(positions, cash, increment):
    rebalance = calculate_rebalance(positions, create_limits(positions, cash, increment), MINIMUM_TRADE_VALUE)

    assert calculate_total_value(rebalance.trades, Side.BUY) <= cash


@given(generate_positions(), QUANTITIES, INCREMENTS)
def test_sells_never_exceed_the_position_or_the_sellable_quantity(positions, sellable_quantity, increment):
    quantities = {position.symbol: position.quantity for position in positions}
    limits = replace(
        create_limits(positions, 0, increment), sellable_quantities=dict.fromkeys(quantities, sellable_quantity)
    )

    sells = calculate_rebalance(positions, limits, MINIMUM_TRADE_VALUE).trades

    assert all(sell.quantity <= min(quantities[sell.symbol], sellable_quantity) for sell in sells)


@given(generate_positions(), AMOUNTS, INCREMENTS)
def test_quantities_are_positive_multiples_of_the_increment(positions, cash, increment):
    rebalance = calculate_rebalance(positions, create_limits(positions, cash, increment), MINIMUM_TRADE_VALUE)

    trades = rebalance.trades + rebalance.second_step_trades
    assert all(trade.quantity > 0 and trade.quantity % increment == 0 for trade in trades)


@given(generate_positions(), INCREMENTS)
def test_enough_cash_restores_the_targets_within_rounding(positions, increment):
    basket_value = calculate_basket_value(positions)

    trades = calculate_rebalance(positions, create_limits(positions, 10**9, increment), MINIMUM_TRADE_VALUE).trades

    value_changes = {trade.symbol: trade.value if trade.side == Side.BUY else -trade.value for trade in trades}
    for position in positions:
        difference = position.value + value_changes.get(position.symbol, 0) - position.target_weight * basket_value
        assert abs(difference) <= position.price * increment + MINIMUM_TRADE_VALUE
