"""Splits an amount of cash over a basket, most underweight items first, without selling."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from plainstake.analytics.rebalancing import BasketPosition, calculate_basket_value
from plainstake.analytics.trades import WHOLE_SHARE_INCREMENT, Side, Trade, calculate_quantity

MINIMUM_INVESTMENT_AMOUNT = Decimal(1)


def calculate_minimum_amount(positions: Sequence[BasketPosition], quantity_increment: Decimal) -> Decimal:
    """Return the smallest amount for which allocate_amount buys something."""
    return max(MINIMUM_INVESTMENT_AMOUNT, min(position.price for position in positions) * quantity_increment)


def allocate_amount(positions: Sequence[BasketPosition], amount: Decimal, quantity_increment: Decimal) -> list[Trade]:
    """Return buys, by symbol, that cost at most amount."""
    target_basket_value = _calculate_target_basket_value(positions, amount)
    quantities = {}
    remaining_amount = amount
    for position in positions:
        allocation = min(target_basket_value * position.target_weight - position.value, remaining_amount)
        is_tradable = allocation >= MINIMUM_INVESTMENT_AMOUNT
        quantity = calculate_quantity(allocation, position.price, quantity_increment) if is_tradable else Decimal(0)
        quantities[position.symbol] = quantity
        remaining_amount -= quantity * position.price

    # The remainder from rounding goes to items that were and still are underweight, or to any if nothing was bought.
    basket_value = calculate_basket_value(positions)
    overweight_symbols = {item.symbol for item in positions if item.value > item.target_weight * basket_value}
    new_positions = [replace(item, quantity=item.quantity + quantities[item.symbol]) for item in positions]
    for position in _sort_most_underweight_first(new_positions):
        target_value = position.target_weight * (basket_value + amount)
        is_underweight = position.symbol not in overweight_symbols and position.value < target_value
        if remaining_amount >= MINIMUM_INVESTMENT_AMOUNT and (is_underweight or remaining_amount == amount):
            quantity = _calculate_extra_quantity(position, remaining_amount, quantity_increment)
            quantities[position.symbol] += quantity
            remaining_amount -= quantity * position.price

    return [
        Trade(Side.BUY, position.symbol, quantities[position.symbol], position.price)
        for position in sorted(positions, key=lambda position: position.symbol)
        if quantities[position.symbol] > 0
    ]


def _calculate_target_basket_value(positions: Sequence[BasketPosition], amount: Decimal) -> Decimal:
    """Return the value for which raising every item below value × target_weight to that product costs amount."""
    target_basket_value = value_sum = weight_sum = Decimal(0)
    for position in _sort_most_underweight_first(positions):
        if weight_sum and position.value >= target_basket_value * position.target_weight:
            break
        value_sum += position.value
        weight_sum += position.target_weight
        target_basket_value = (value_sum + amount) / weight_sum
    return target_basket_value


def _calculate_extra_quantity(position: BasketPosition, amount: Decimal, quantity_increment: Decimal) -> Decimal:
    affordable_quantity = calculate_quantity(amount, position.price, quantity_increment)
    if quantity_increment == WHOLE_SHARE_INCREMENT:
        return min(affordable_quantity, WHOLE_SHARE_INCREMENT)
    return affordable_quantity


def _sort_most_underweight_first(positions: Sequence[BasketPosition]) -> list[BasketPosition]:
    return sorted(
        positions,
        key=lambda position: (position.value / position.target_weight, -position.target_weight, position.symbol),
    )
