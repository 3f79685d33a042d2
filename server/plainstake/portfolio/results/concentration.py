from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.analytics.concentration import Concentration, PositionWeight
from plainstake.analytics.look_through import LookThrough
from plainstake.analytics.risk import RiskStatistics


@dataclass(frozen=True)
class PositionRisk:
    symbol: str
    name: str
    weight: Decimal
    statistics: RiskStatistics


@dataclass(frozen=True)
class PortfolioRisk:
    """Today's weights applied to the daily total returns since start_date.

    market_fall_loss is the estimated loss, as a positive amount, if the S&P 500 fell by the fraction market_fall.
    unmeasured_weight is the share of the portfolio that has too little price history, and counts as cash.
    """

    start_date: date
    statistics: RiskStatistics
    benchmark_statistics: RiskStatistics
    market_fall: float
    market_fall_loss: Decimal | None
    unmeasured_weight: Decimal
    positions: list[PositionRisk]


@dataclass(frozen=True)
class ConcentrationDetail:
    """look_through.companies is limited to the largest exposures."""

    currency: str
    fx_rate_date: date | None
    total_value: Decimal
    concentration: Concentration
    positions: list[PositionWeight]
    look_through: LookThrough
    risk: PortfolioRisk
