"""What an analysis is asked to do."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

TradeSide = Literal["buy", "sell"]


class Intent(StrEnum):
    PORTFOLIO_SUMMARY = "portfolio_summary"
    PERFORMANCE = "performance"
    CONCENTRATION = "concentration"
    RISK = "risk"
    DAILY_MOVERS = "daily_movers"
    WEEKLY_CHANGES = "weekly_changes"
    HOLDING_POSITION = "holding_position"
    HOLDING_OPTIONS = "holding_options"
    ANALYST_VIEW = "analyst_view"
    TICKER_RESEARCH = "ticker_research"
    EARNINGS = "earnings"
    DIVIDENDS = "dividends"
    GOAL_PROGRESS = "goal_progress"
    BASKET_STATUS = "basket_status"
    ACTIVITY_HISTORY = "activity_history"
    DEFINITION = "definition"
    CREATE_ALERT = "create_alert"
    TRADE_REQUEST = "trade_request"
    UNSUPPORTED = "unsupported"
    CLARIFICATION = "clarification"


class HoldingReference(StrEnum):
    """A holding named by rank. BEST and WORST rank by unrealized gain as a fraction of cost basis."""

    LARGEST = "largest"
    SMALLEST = "smallest"
    BEST = "best"
    WORST = "worst"


@dataclass(frozen=True)
class RequestedPeriod:
    # "1D", "1W", "1M", "YTD", "1Y" and "ALL" need no dates. Any other code ("3M", "2025") needs start_date.
    code: str
    # An adverbial phrase for any other code: "since March", "in 2025", "over the past 3 months".
    label: str = ""
    # The first and last calendar days inside the period. An end_date of None is the current trading day.
    start_date: date | None = None
    end_date: date | None = None


@dataclass(frozen=True, kw_only=True)
class AnalysisRequest:
    intent: Intent
    # The user's own words. Each analysis reads the requested detail (cash, cost basis, a sector) from them.
    text: str
    # For a follow-up, the earlier question. Its detail applies where text names none.
    previous_text: str = ""
    symbols: tuple[str, ...] = ()
    # Resolved against the portfolio when symbols is empty.
    holding_reference: HoldingReference | None = None
    period: RequestedPeriod | None = None
    account_id: UUID | None = None
    # Money in the display currency.
    amount: Decimal | None = None
    quantity: Decimal | None = None
    # "half" is 0.5, "all" is 1 and "30%" is 0.3: a part of a position, or the size of a fall in a risk question.
    fraction: Decimal | None = None
    side: TradeSide | None = None
