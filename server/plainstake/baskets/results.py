"""What the basket, theme and plan routes return. Weights and returns are fractions."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from plainstake.analytics.recurring_dates import Frequency
from plainstake.analytics.trades import Side
from plainstake.baskets.models import PlanStatus, SkipReason
from plainstake.brokers.selectors import LinkedAccount
from plainstake.orders.models import BatchKind
from plainstake.orders.trading_state import TradingRestriction


@dataclass(frozen=True)
class BasketPerformancePoint:
    date: date
    basket_return: float
    benchmark_return: float


@dataclass(frozen=True)
class BasketPerformance:
    """Total return in USD of the target weights, bought at the close of start_date and held.

    is_partial_period: an item's prices start later than the period. Without any history, the returns are null.
    """

    start_date: date
    is_partial_period: bool
    basket_return: float | None
    benchmark_return: float | None
    points: list[BasketPerformancePoint]


@dataclass(frozen=True)
class ThemeSummary:
    """The returns cover one year, and are null where history is shorter."""

    id: str
    name: str
    description: str
    item_count: int
    basket_return: float | None
    benchmark_return: float | None


@dataclass(frozen=True)
class ThemeItem:
    symbol: str
    name: str
    target_weight: Decimal
    reason: str


@dataclass(frozen=True)
class ThemeDetail:
    id: str
    name: str
    description: str
    risk: str
    items: list[ThemeItem]


@dataclass(frozen=True)
class SpellingCorrection:
    typed_word: str
    corrected_word: str


@dataclass(frozen=True)
class PartialMatch:
    """No profile has every word of topic. The items that were picked for it have only matched_words."""

    topic: str
    matched_words: list[str]


@dataclass(frozen=True)
class ThemeMatch:
    """Without has_enough_matches, items holds too few entries for a basket.

    exclusions are the company names and topics that were left out. unmatched_terms are the topics that matched nothing.
    """

    name: str
    has_enough_matches: bool
    items: list[ThemeItem]
    exclusions: list[str]
    unmatched_terms: list[str]
    partial_matches: list[PartialMatch]
    corrections: list[SpellingCorrection]


@dataclass(frozen=True)
class BasketSummary:
    """value is in the display currency, and null where a price is missing. The returns are as in ThemeSummary."""

    id: UUID
    name: str
    theme: str
    item_count: int
    currency: str
    fx_rate_date: date | None
    value: Decimal | None
    is_off_target: bool
    basket_return: float | None
    benchmark_return: float | None


@dataclass(frozen=True)
class BasketItemDetail:
    """value and actual_weight count open orders as filled. unassigned_quantity is held, but in no basket."""

    symbol: str
    name: str
    target_weight: Decimal
    actual_weight: Decimal | None
    assigned_quantity: Decimal
    unassigned_quantity: Decimal
    value: Decimal | None


@dataclass(frozen=True)
class RecurringRun:
    due_date: date
    batch_id: UUID | None
    skip_reason: SkipReason | None


@dataclass(frozen=True)
class RecurringPlanDetail:
    """amount is in the account's currency. day is an ISO weekday or a day of the month. recent_runs is newest first."""

    account_id: UUID
    amount: Decimal
    currency: str
    frequency: Frequency
    day: int
    status: PlanStatus
    next_run_date: date | None
    recent_runs: list[RecurringRun]


@dataclass(frozen=True)
class PendingBatch:
    """A batch of the basket that awaits confirmation (is_draft) or has open orders."""

    id: UUID
    kind: BatchKind
    is_draft: bool


@dataclass(frozen=True)
class BasketDetail:
    """Values are in the display currency. A basket without has_holdings offers an investment instead of a rebalance."""

    id: UUID
    name: str
    theme: str
    created_at: datetime
    account: LinkedAccount | None
    currency: str
    fx_rate_date: date | None
    value: Decimal | None
    has_holdings: bool
    is_off_target: bool
    items: list[BasketItemDetail]
    plan: RecurringPlanDetail | None
    pending_batches: list[PendingBatch]


@dataclass(frozen=True)
class AssignableShares:
    """assignable_quantity is what the account holds outside other baskets."""

    symbol: str
    held_quantity: Decimal
    assignable_quantity: Decimal


@dataclass(frozen=True)
class ProposedTrade:
    side: Side
    symbol: str
    name: str
    quantity: Decimal
    estimated_price: Decimal
    estimated_value: Decimal
    target_weight: Decimal
    current_weight: Decimal | None
    resulting_weight: Decimal | None


@dataclass(frozen=True)
class TradeProposal:
    """Amounts are in the account's currency. With a restriction, trades is a list to act on at the broker."""

    account: LinkedAccount
    restriction: TradingRestriction | None
    currency: str
    available_cash: Decimal
    estimated_cost: Decimal
    estimated_proceeds: Decimal
    trades: list[ProposedTrade]


class RebalanceState(StrEnum):
    READY = "ready"
    NO_HOLDINGS = "no_holdings"
    NO_TRADES = "no_trades"
    ORDERS_OPEN = "orders_open"
    SECOND_STEP = "second_step"


@dataclass(frozen=True)
class RebalanceProposal(TradeProposal):
    """Only the states ready and second_step have trades. open_batch_id is set in the state orders_open.

    is_cash_short: cash cut the buys. second_step_trades are the buys that wait for the sells to fill.
    """

    state: RebalanceState
    is_cash_short: bool
    second_step_trades: list[ProposedTrade]
    open_batch_id: UUID | None


@dataclass(frozen=True)
class InvestmentProposal(TradeProposal):
    """minimum_amount is the smallest amount that buys anything. uninvested_amount stays in the account as cash."""

    minimum_amount: Decimal
    uninvested_amount: Decimal


@dataclass(frozen=True)
class RecurringPlanPreview:
    next_run_date: date
    currency: str
    available_cash: Decimal
    minimum_amount: Decimal


@dataclass(frozen=True)
class ConnectionUsage:
    """What removing a connection affects: baskets lose their account, plans end, open orders are no longer followed."""

    basket_names: list[str]
    plan_basket_names: list[str]
    open_order_count: int
