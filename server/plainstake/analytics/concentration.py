"""Concentration by position and by sector."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

POSITION_WEIGHT_LIMIT = Decimal("0.2")
SECTOR_WEIGHT_LIMIT = Decimal("0.4")

RATIO_DECIMAL_PLACES = 10

AllocationKind = Literal["sector", "funds", "unknown", "cash"]


@dataclass(frozen=True)
class PositionWeight:
    symbol: str
    name: str
    is_fund: bool
    sector: str | None
    value: Decimal
    weight: Decimal


@dataclass(frozen=True)
class AllocationSlice:
    """sector is set where kind is "sector"."""

    kind: AllocationKind
    sector: str | None
    value: Decimal
    weight: Decimal


@dataclass(frozen=True)
class ConcentrationWarning:
    """name is a symbol or a sector."""

    kind: Literal["position", "sector"]
    name: str
    weight: Decimal
    limit: Decimal
    is_fund: bool


@dataclass(frozen=True)
class Concentration:
    top_position: PositionWeight | None
    top_sector: AllocationSlice | None
    slices: list[AllocationSlice]
    warnings: list[ConcentrationWarning]
    position_limit: Decimal = POSITION_WEIGHT_LIMIT
    sector_limit: Decimal = SECTOR_WEIGHT_LIMIT


def calculate_weight(value: Decimal, total_value: Decimal) -> Decimal | None:
    return divide_amounts(value, total_value) if total_value > 0 else None


def calculate_concentration(positions: Sequence[PositionWeight], cash: Decimal) -> Concentration:
    total_value = cash + sum(position.value for position in positions)
    if total_value <= 0:
        return Concentration(top_position=None, top_sector=None, slices=[], warnings=[])

    ranked_positions = sorted(positions, key=lambda position: -position.value)
    slices = build_slices(
        ((position.is_fund, position.sector, position.value) for position in positions), cash, total_value
    )
    sectors = [item for item in slices if item.kind == "sector"]
    position_warnings = [
        ConcentrationWarning("position", position.symbol, position.weight, POSITION_WEIGHT_LIMIT, position.is_fund)
        for position in ranked_positions
        if position.weight > POSITION_WEIGHT_LIMIT
    ]
    sector_warnings = [
        ConcentrationWarning("sector", item.sector, item.weight, SECTOR_WEIGHT_LIMIT, is_fund=False)
        for item in sectors
        if item.sector and item.weight > SECTOR_WEIGHT_LIMIT
    ]
    return Concentration(
        top_position=next(iter(ranked_positions), None),
        top_sector=next(iter(sectors), None),
        slices=slices,
        warnings=position_warnings + sector_warnings,
    )


def build_slices(
    amounts: Iterable[tuple[bool, str | None, Decimal]], cash: Decimal, total_value: Decimal
) -> list[AllocationSlice]:
    """Group (is_fund, sector, value) amounts into slices, by value descending."""
    values: dict[tuple[AllocationKind, str | None], Decimal] = defaultdict(Decimal, {("cash", None): cash})
    for is_fund, sector, value in amounts:
        if is_fund:
            values["funds", None] += value
        elif sector:
            values["sector", sector] += value
        else:
            values["unknown", None] += value
    slices = [
        AllocationSlice(kind, sector, value, divide_amounts(value, total_value))
        for (kind, sector), value in values.items()
        if value
    ]
    return sorted(slices, key=lambda item: -item.value)


def divide_amounts(dividend: Decimal, divisor: Decimal) -> Decimal:
    """Round off the error that currency conversion leaves in the last digits, which could cross a limit."""
    return round(dividend / divisor, RATIO_DECIMAL_PLACES)
