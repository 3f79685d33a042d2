"""Performance over a range of trading days. Returns are in USD; amounts are in currency, at the latest rate."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID


@dataclass(frozen=True)
class DateRange:
    """first_date and last_date are both inside the range. A last_date of None is the current trading day."""

    first_date: date
    last_date: date | None = None


@dataclass(frozen=True)
class PerformancePoint:
    """Both returns are cumulative since the first point."""

    date: date
    portfolio_return: float
    benchmark_return: float


@dataclass(frozen=True)
class PartialAccount:
    """An account whose history starts after the comparison does."""

    id: UUID
    name: str
    start_date: date


@dataclass(frozen=True)
class Performance:
    """The comparison runs from the close of start_date. is_partial_period means that history is shorter than asked."""

    start_date: date
    end_date: date
    is_partial_period: bool
    portfolio_return: float
    benchmark_return: float
    excess_return: float
    points: list[PerformancePoint]
    partial_accounts: list[PartialAccount]
    history_progress: float | None


@dataclass(frozen=True)
class Contribution:
    """gain comes from price moves and trades; income is the holding's dividends less the fees and taxes booked on it.

    price_return is the split-adjusted price move, and None unless the symbol was held at both ends of the range.
    """

    symbol: str
    name: str
    gain: Decimal
    income: Decimal
    opening_value: Decimal
    closing_value: Decimal
    price_return: float | None


@dataclass(frozen=True)
class PerformanceDetail:
    """opening_value + gain + net_flow = closing_value, and the contributions' gains + other_gain = gain, to the cent.

    net_flow is deposits less withdrawals, with transfers of shares and the first value of an account added later.
    benchmark_value is what opening_value and the same flows would be worth in the S&P 500. contributions runs from the
    largest gain to the largest loss, and other_gain is income, fees and FX.
    """

    currency: str
    fx_rate_date: date | None
    performance: Performance
    opening_value: Decimal
    gain: Decimal
    net_flow: Decimal
    closing_value: Decimal
    benchmark_value: Decimal
    contributions: list[Contribution]
    other_gain: Decimal


@dataclass(frozen=True)
class HoldingPerformance:
    """contribution is the user's own result, and None where the symbol was not held in the range.

    total_return is the instrument's, in its own currency and with dividends; None without a close on start_date.
    """

    currency: str
    symbol: str
    start_date: date
    end_date: date
    is_partial_period: bool
    contribution: Contribution | None
    total_return: float | None
    benchmark_return: float
