"""The two or three options that fit a holding. All amounts are in one currency."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import ROUND_DOWN, ROUND_UP, Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT, divide_amounts
from plainstake.analytics.trades import (
    FRACTIONAL_SHARE_INCREMENT,
    WHOLE_SHARE_INCREMENT,
    Side,
    Trade,
    calculate_realized_gain,
)

OptionAction = Literal["keep", "trim", "add", "exit"]

SMALL_POSITION_WEIGHT = Decimal("0.05")
BROAD_FUND_SECTOR_LIMIT = Decimal("0.5")
DEFAULT_TRIM_FRACTION = Decimal("0.25")
BROAD_FUND_TRIM_FRACTION = Decimal("0.1")
DEFAULT_ADD_FRACTION = Decimal("0.25")
DEFAULT_ADD_CASH_FRACTION = Decimal("0.5")
MIN_PURCHASE_VALUE = Decimal(1)
ZERO = Decimal(0)


class Situation(StrEnum):
    BROAD_FUND = "broad_fund"
    ABOVE_LIMIT = "above_limit"
    SMALL = "small"
    MODERATE = "moderate"
    SHORT = "short"
    NOT_HELD = "not_held"


@dataclass(frozen=True)
class OptionAccount:
    """One account's shares of the instrument, which can be zero, and its cash."""

    account_id: UUID
    quantity: Decimal
    cost_basis: Decimal | None
    available_cash: Decimal
    is_taxable: bool
    allows_fractional_shares: bool

    @property
    def quantity_increment(self) -> Decimal:
        return FRACTIONAL_SHARE_INCREMENT if self.allows_fractional_shares else WHOLE_SHARE_INCREMENT


@dataclass(frozen=True)
class OptionInputs:
    symbol: str
    # The value of one unit: price × multiplier.
    unit_value: Decimal
    total_value: Decimal
    is_broad_fund: bool
    accounts: Sequence[OptionAccount]

    @property
    def quantity(self) -> Decimal:
        return sum((account.quantity for account in self.accounts), ZERO)

    @property
    def weight(self) -> Decimal:
        return divide_amounts(self.quantity * self.unit_value, self.total_value)


@dataclass(frozen=True)
class OptionLeg:
    """The part of an option that one account carries out. quantity_change is signed."""

    account: OptionAccount
    quantity_change: Decimal
    realized_gain: Decimal | None


@dataclass(frozen=True)
class HoldingOption:
    action: OptionAction
    quantity: Decimal
    cash_change: Decimal
    weight_after: Decimal
    realized_gain: Decimal | None
    legs: Sequence[OptionLeg]


def is_broad_fund(company_weights: Iterable[Decimal], sector_weights: Iterable[Decimal]) -> bool:
    """Weights are of the fund. A fund whose constituents are unknown is not known to be broad."""
    largest_company_weight = max(company_weights, default=None)
    return (
        largest_company_weight is not None
        and largest_company_weight <= POSITION_WEIGHT_LIMIT
        and max(sector_weights, default=ZERO) <= BROAD_FUND_SECTOR_LIMIT
    )


def classify_situation(inputs: OptionInputs) -> Situation:
    if inputs.quantity == 0:
        return Situation.NOT_HELD
    if inputs.quantity < 0:
        return Situation.SHORT
    if inputs.is_broad_fund:
        return Situation.BROAD_FUND
    if inputs.weight > POSITION_WEIGHT_LIMIT:
        return Situation.ABOVE_LIMIT
    if inputs.weight < SMALL_POSITION_WEIGHT and build_default_add(inputs):
        return Situation.SMALL
    return Situation.MODERATE


def calculate_options(inputs: OptionInputs, requested_option: HoldingOption | None = None) -> list[HoldingOption]:
    """Return the options of the situation, with requested_option replacing the default trim or add."""
    situation = classify_situation(inputs)
    keep = HoldingOption("keep", abs(inputs.quantity), ZERO, inputs.weight, ZERO, [])
    options = [keep, *(option for option in _build_default_trades(inputs, situation) if option)]
    if requested_option is None or requested_option in options:
        return options
    if requested_option.action == "exit":
        return [*options[:2], requested_option]
    alternatives = [option for option in options[1:] if option.action != requested_option.action]
    return [keep, requested_option, *alternatives[-1:]]


def build_sale(inputs: OptionInputs, quantity: Decimal, rounding: str = ROUND_DOWN) -> HoldingOption | None:
    """Sell quantity shares, from tax-advantaged accounts first. None if the position cannot cover the sale."""
    if quantity > inputs.quantity:
        return None
    if quantity == inputs.quantity:
        return build_exit(inputs)
    legs = []
    remaining_quantity = quantity
    for account in sorted(inputs.accounts, key=lambda account: (account.is_taxable, -account.quantity)):
        leg_quantity = min(remaining_quantity.quantize(account.quantity_increment, rounding), account.quantity)
        if leg_quantity > 0:
            legs.append(_build_closing_leg(inputs, account, -leg_quantity))
            remaining_quantity -= leg_quantity
    if not legs:
        return None
    sells_everything = sum(leg.quantity_change for leg in legs) == -inputs.quantity
    return _combine_legs(inputs, "exit" if sells_everything else "trim", legs)


def build_purchase(inputs: OptionInputs, quantity: Decimal) -> HoldingOption | None:
    """Buy quantity shares in one account, preferring one that holds the instrument. None if no cash covers it."""
    for account in sorted(inputs.accounts, key=lambda account: (account.quantity == 0, -account.available_cash)):
        leg_quantity = quantity.quantize(account.quantity_increment, ROUND_DOWN)
        if leg_quantity > 0 and leg_quantity * inputs.unit_value <= account.available_cash:
            return _combine_legs(inputs, "add", [OptionLeg(account, leg_quantity, ZERO)])
    return None


def build_exit(inputs: OptionInputs) -> HoldingOption | None:
    legs = [_build_closing_leg(inputs, account, -account.quantity) for account in inputs.accounts if account.quantity]
    return _combine_legs(inputs, "exit", legs) if legs else None


def build_default_add(inputs: OptionInputs) -> HoldingOption | None:
    """Add a quarter to the position, or start one at SMALL_POSITION_WEIGHT, with up to half of an account's cash.

    The quantity is in whole shares and at least one, unless the cash covers only a fraction of a share.
    """
    if inputs.quantity:
        target_value = inputs.quantity * inputs.unit_value * DEFAULT_ADD_FRACTION
    else:
        target_value = inputs.total_value * SMALL_POSITION_WEIGHT
    cash_limit = max(account.available_cash for account in inputs.accounts) * DEFAULT_ADD_CASH_FRACTION
    quantity = divide_amounts(min(target_value, cash_limit), inputs.unit_value)
    whole_quantity = max(quantity.quantize(WHOLE_SHARE_INCREMENT, ROUND_DOWN), WHOLE_SHARE_INCREMENT)
    if purchase := build_purchase(inputs, whole_quantity):
        return purchase
    return build_purchase(inputs, quantity) if quantity * inputs.unit_value >= MIN_PURCHASE_VALUE else None


def _build_default_trades(inputs: OptionInputs, situation: Situation) -> list[HoldingOption | None]:
    match situation:
        case Situation.NOT_HELD:
            return [build_default_add(inputs)]
        case Situation.SHORT:
            return [build_exit(inputs)]
        case Situation.BROAD_FUND:
            trades = [build_default_add(inputs), _build_fractional_trim(inputs, BROAD_FUND_TRIM_FRACTION)]
            return trades if any(trades) else [build_exit(inputs)]
        case Situation.ABOVE_LIMIT:
            excess_value = inputs.quantity * inputs.unit_value - POSITION_WEIGHT_LIMIT * inputs.total_value
            return [_build_trim(inputs, divide_amounts(excess_value, inputs.unit_value), ROUND_UP), build_exit(inputs)]
        case Situation.SMALL:
            return [build_default_add(inputs), build_exit(inputs)]
        case Situation.MODERATE:
            return [_build_fractional_trim(inputs, DEFAULT_TRIM_FRACTION), build_exit(inputs)]


def _build_fractional_trim(inputs: OptionInputs, fraction: Decimal) -> HoldingOption | None:
    quantity = inputs.quantity * fraction
    return _build_trim(inputs, quantity, ROUND_DOWN) or _build_trim(inputs, quantity, ROUND_UP)


def _build_trim(inputs: OptionInputs, quantity: Decimal, rounding: str) -> HoldingOption | None:
    sale = build_sale(inputs, quantity, rounding)
    return sale if sale and sale.action == "trim" else None


def _build_closing_leg(inputs: OptionInputs, account: OptionAccount, quantity_change: Decimal) -> OptionLeg:
    """The realized gain of covering a short position is unknown."""
    sell = Trade(Side.SELL, inputs.symbol, -quantity_change, inputs.unit_value)
    realized_gain = calculate_realized_gain(sell, held_quantity=account.quantity, cost_basis=account.cost_basis)
    return OptionLeg(account, quantity_change, realized_gain)


def _combine_legs(inputs: OptionInputs, action: OptionAction, legs: Sequence[OptionLeg]) -> HoldingOption:
    quantity_change = sum((leg.quantity_change for leg in legs), ZERO)
    known_gains = [leg.realized_gain for leg in legs if leg.realized_gain is not None]
    return HoldingOption(
        action=action,
        quantity=abs(quantity_change),
        cash_change=-quantity_change * inputs.unit_value,
        weight_after=divide_amounts((inputs.quantity + quantity_change) * inputs.unit_value, inputs.total_value),
        realized_gain=sum(known_gains, ZERO) if len(known_gains) == len(legs) else None,
        legs=legs,
    )
