from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

AlertKind = Literal["price_below", "price_above", "pct_move", "recap"]
AlertStatus = Literal["active", "paused", "triggered"]
ConfirmationReason = Literal[
    "not_understood",
    "existing_alert",
    "missing_symbol",
    "uncertain_symbol",
    "missing_threshold",
    "missing_direction",
    "multiple_conditions",
    "one_way_percent",
    "multi_day_percent",
    "relative_price",
    "foreign_currency",
    "unsupported_condition",
    "missing_day",
    "missing_time",
    "unsupported_schedule",
]


@dataclass(frozen=True)
class AlertDraft:
    """What the parser understood. It is saved without asking the user only if needs_confirmation is False."""

    needs_confirmation: bool
    reason: ConfirmationReason | None
    kind: AlertKind | None
    symbol: str | None
    # A price in the instrument's currency, or percentage points for pct_move.
    threshold: Decimal | None
    schedule: str | None
    # The parts of schedule, which are also set where only one of them was understood.
    schedule_days: str | None
    schedule_time: str | None
    source_text: str


@dataclass(frozen=True)
class AlertSummary:
    id: UUID
    kind: AlertKind
    status: AlertStatus
    symbol: str | None
    name: str | None
    currency: str | None
    threshold: Decimal | None
    schedule: str | None
    price: Decimal | None
    # The move from the previous close, as a fraction.
    day_change: Decimal | None
    # The day of price and day_change.
    trading_day: date | None
    # The further move, as an unsigned fraction, that reaches threshold. Zero once the condition is met.
    distance: Decimal | None
    is_condition_met: bool
    last_fired_at: datetime | None
    source_text: str
    created_at: datetime


@dataclass(frozen=True)
class AlertTextResult:
    outcome: Literal["created", "needs_confirmation", "limit_reached"]
    draft: AlertDraft
    alert: AlertSummary | None


@dataclass(frozen=True)
class AlertDefinition:
    """What an alert watches: symbol and threshold, or schedule for a recap."""

    kind: AlertKind
    symbol: str = ""
    threshold: Decimal | None = None
    schedule: str = ""


@dataclass(frozen=True)
class AlertTriggerSummary:
    id: UUID
    alert_id: UUID
    kind: AlertKind
    symbol: str | None
    currency: str | None
    threshold: Decimal | None
    schedule: str | None
    price: Decimal | None
    # A fraction: the symbol's move from its previous close, or the portfolio's return in a recap.
    change: Decimal | None
    conversation_id: UUID | None
    fired_at: datetime
    # True for the latest trigger of an alert that has not been re-armed.
    can_rearm: bool


@dataclass(frozen=True)
class AlertOverview:
    alerts: list[AlertSummary]
    triggers: list[AlertTriggerSummary]
    active_limit: int
