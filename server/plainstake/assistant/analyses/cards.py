"""The cards that an answer can show. Returns and weights are fractions."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal

from plainstake.alerts.types import AlertTextResult


@dataclass(frozen=True)
class ChartCardPoint:
    date: date
    subject_return: float
    benchmark_return: float


@dataclass(frozen=True)
class ChartCard:
    """Cumulative returns of the portfolio, a basket or an instrument beside those of the S&P 500."""

    subject_label: str
    subject_return: float
    benchmark_return: float
    points: list[ChartCardPoint]


@dataclass(frozen=True)
class ContributionsCardRow:
    label: str
    symbol: str | None
    amount: Decimal


@dataclass(frozen=True)
class ContributionsCard:
    """Signed amounts, drawn as bars on either side of zero."""

    currency: str
    rows: list[ContributionsCardRow]


@dataclass(frozen=True)
class WeightsCardRow:
    label: str
    symbol: str | None
    weight: Decimal
    is_above_limit: bool


@dataclass(frozen=True)
class WeightsCard:
    """Parts of a whole, drawn as bars. limit is the weight above which a row raises a warning."""

    title: str
    limit: Decimal | None
    rows: list[WeightsCardRow]


@dataclass(frozen=True)
class AnalystRangeCard:
    symbol: str
    currency: str
    price: Decimal | None
    target_low: Decimal | None
    target_mean: Decimal | None
    target_high: Decimal | None
    rating: str | None
    source: str
    as_of_date: date


@dataclass(frozen=True)
class ListCardRow:
    label: str
    value: str
    detail: str = ""
    tone: Literal["neutral", "gain", "loss"] = "neutral"
    symbol: str | None = None


@dataclass(frozen=True)
class ListCard:
    """Rows of formatted text: holdings, dates, activities or key figures."""

    title: str
    rows: list[ListCardRow]


@dataclass(frozen=True)
class ProgressCardRow:
    label: str
    detail: str
    progress: Decimal


@dataclass(frozen=True)
class ProgressCard:
    rows: list[ProgressCardRow]


@dataclass(frozen=True, kw_only=True)
class AnswerCard:
    """Exactly one field is set."""

    chart: ChartCard | None = None
    contributions: ContributionsCard | None = None
    weights: WeightsCard | None = None
    analyst_range: AnalystRangeCard | None = None
    alert: AlertTextResult | None = None
    list: ListCard | None = None
    progress: ProgressCard | None = None
