"""What moved today, and what changed this week. Amounts are in the result's currency, at the latest rate."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from plainstake.brokers.interface import ActivityType
from plainstake.portfolio.results.performance import PerformanceDetail

WeekChangeKind = Literal[
    "price_move",
    "limit_crossed",
    "position_opened",
    "position_closed",
    "buy",
    "sell",
    "dividend",
    "deposit",
    "withdrawal",
    "transfer_in",
    "transfer_out",
    "weight_change",
    "earnings_due",
]


@dataclass(frozen=True)
class MoveEvent:
    """title, publisher and url belong to news. amount is a dividend per share, or a split's new shares per old."""

    kind: Literal["news", "earnings", "ex_dividend", "split"]
    date: datetime.date
    title: str | None = None
    publisher: str | None = None
    url: str | None = None
    amount: Decimal | None = None


@dataclass(frozen=True)
class MoveExplanation:
    """market_return is beta × the benchmark's return, and own_return the rest of the price move.

    market_amount + own_amount is the mover's amount. All five figures are None without a beta or a previous close.
    """

    beta: float | None
    market_return: float | None
    own_return: float | None
    market_amount: Decimal | None
    own_amount: Decimal | None
    events: list[MoveEvent]


@dataclass(frozen=True)
class Mover:
    """price and price_change are per share, in price_currency. Only the largest movers have an explanation."""

    symbol: str
    name: str
    amount: Decimal
    quantity: Decimal
    price: Decimal | None
    price_change: Decimal | None
    price_currency: str
    day_return: float | None
    is_traded_today: bool
    explanation: MoveExplanation | None


@dataclass(frozen=True)
class DailyMovers:
    """movers is ordered by the size of amount. Their amounts and other_amount (income, fees, FX) sum to day_change."""

    currency: str
    fx_rate_date: datetime.date | None
    trading_day: datetime.date
    day_change: Decimal
    day_return: float
    benchmark_return: float | None
    movers: list[Mover]
    other_amount: Decimal


@dataclass(frozen=True)
class WeekChange:
    """One line of the change list. Which fields are set depends on kind.

    price_move: symbol, name, amount (gain), price_return, opening_weight, closing_weight.
    limit_crossed: name (and symbol, for a position), opening_weight, closing_weight, limit.
    position_opened, position_closed, weight_change: symbol, name, opening_weight, closing_weight.
    An activity: date, account_name, amount (signed change in cash), and symbol, name and quantity where it has them.
    earnings_due: symbol, name, date.
    """

    kind: WeekChangeKind
    symbol: str | None = None
    name: str | None = None
    date: datetime.date | None = None
    account_name: str | None = None
    amount: Decimal | None = None
    quantity: Decimal | None = None
    price_return: float | None = None
    opening_weight: Decimal | None = None
    closing_weight: Decimal | None = None
    limit: Decimal | None = None


@dataclass(frozen=True)
class WeekSummary:
    """highlights is the few changes for the card; changes is all of them, grouped by kind."""

    detail: PerformanceDetail
    highlights: list[WeekChange]
    changes: list[WeekChange]


@dataclass(frozen=True)
class PortfolioActivity:
    """amount is the signed change in cash, and None where the account's currency has no rate."""

    date: datetime.date
    type: ActivityType
    account_name: str
    symbol: str | None
    name: str | None
    quantity: Decimal | None
    amount: Decimal | None
