"""Exposure to companies and sectors: the direct weight plus the weight held through each fund's constituents."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.analytics.concentration import AllocationSlice, PositionWeight, build_slices, divide_amounts


@dataclass(frozen=True)
class ConstituentWeight:
    symbol: str
    name: str
    sector: str | None
    weight: Decimal


@dataclass(frozen=True)
class FundComposition:
    as_of: date
    constituents: Sequence[ConstituentWeight]


@dataclass(frozen=True)
class FundExposure:
    """The part of one company that is held through the fund symbol. weight is of the whole portfolio."""

    symbol: str
    name: str
    weight_in_fund: Decimal
    value: Decimal
    weight: Decimal


@dataclass(frozen=True)
class CompanyExposure:
    symbol: str
    name: str
    sector: str | None
    value: Decimal
    weight: Decimal
    direct_value: Decimal
    direct_weight: Decimal
    funds: list[FundExposure]


@dataclass(frozen=True)
class LookThrough:
    """uncovered_weight is the share of the portfolio held in funds and not attributed to a known constituent.

    as_of is the oldest date among the constituent lists used.
    """

    companies: list[CompanyExposure]
    slices: list[AllocationSlice]
    uncovered_weight: Decimal
    as_of: date | None


def calculate_look_through(
    positions: Sequence[PositionWeight], cash: Decimal, compositions: Mapping[str, FundComposition]
) -> LookThrough:
    total_value = cash + sum(position.value for position in positions)
    if total_value <= 0:
        return LookThrough(companies=[], slices=[], uncovered_weight=Decimal(0), as_of=None)

    companies = _list_company_exposures(positions, compositions, total_value)
    uncovered_value = total_value - cash - sum(company.value for company in companies)
    amounts = [(False, company.sector, company.value) for company in companies]
    return LookThrough(
        companies=companies,
        slices=build_slices([*amounts, (True, None, uncovered_value)], cash, total_value),
        uncovered_weight=uncovered_value / total_value,
        as_of=min((compositions[item.symbol].as_of for item in positions if item.symbol in compositions), default=None),
    )


def _list_company_exposures(
    positions: Sequence[PositionWeight], compositions: Mapping[str, FundComposition], total_value: Decimal
) -> list[CompanyExposure]:
    direct_positions = {position.symbol: position for position in positions if not position.is_fund}
    companies: dict[str, PositionWeight | ConstituentWeight] = dict(direct_positions)
    fund_exposures: dict[str, list[FundExposure]] = defaultdict(list)
    for fund in positions:
        if not fund.is_fund or fund.symbol not in compositions:
            continue
        for constituent in compositions[fund.symbol].constituents:
            companies.setdefault(constituent.symbol, constituent)
            value = fund.value * constituent.weight
            fund_exposures[constituent.symbol].append(
                FundExposure(fund.symbol, fund.name, constituent.weight, value, value / total_value)
            )

    exposures = []
    for symbol, company in companies.items():
        direct_value = direct_positions[symbol].value if symbol in direct_positions else Decimal(0)
        value = direct_value + sum(fund.value for fund in fund_exposures[symbol])
        exposures.append(
            CompanyExposure(
                symbol=symbol,
                name=company.name,
                sector=company.sector,
                value=value,
                weight=divide_amounts(value, total_value),
                direct_value=direct_value,
                direct_weight=divide_amounts(direct_value, total_value),
                funds=sorted(fund_exposures[symbol], key=lambda fund: -fund.value),
            )
        )
    return sorted(exposures, key=lambda exposure: -exposure.value)
