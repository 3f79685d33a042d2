"""What an analysis returns."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from plainstake.assistant.analyses.cards import AnswerCard
from plainstake.assistant.analyses.requests import Intent, TradeSide

MAX_FOLLOW_UP_COUNT = 3

FigureKind = Literal["amount", "percent", "quantity", "number", "date"]
AnswerActionKind = Literal[
    "connect_broker",
    "reconnect_broker",
    "enable_trading",
    "prepare_order",
    "open_holding",
    "open_research",
    "open_basket",
    "open_ideas",
    "open_goals",
    "open_alert_form",
]


@dataclass(frozen=True)
class Figure:
    """A figure that the result states, unrounded and signed. A percent or percentage-point value of 35 is 35%."""

    kind: FigureKind
    value: Decimal | date


@dataclass(frozen=True)
class ReasoningStep:
    title: str
    detail: str


@dataclass(frozen=True)
class AnswerSource:
    title: str
    publisher: str
    date: date
    url: str | None = None


@dataclass(frozen=True, kw_only=True)
class AnswerAction:
    """A button under the answer. The optional fields are the parameters of the screen that it opens."""

    kind: AnswerActionKind
    label: str
    symbol: str | None = None
    side: TradeSide | None = None
    quantity: Decimal | None = None
    account_id: UUID | None = None
    connection_id: UUID | None = None
    basket_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class AnswerOption:
    action: Literal["keep", "trim", "add", "exit"]
    symbol: str
    # "Trim 103 shares"
    title: str
    # "To 20%"
    badge: str
    # One or two sentences under the title.
    summary: str
    argument_for: str
    argument_against: str
    tax_note: str | None
    # The three fields above as one text.
    reasoning: str
    # Shares traded; for "keep", shares held.
    quantity: Decimal
    # Of cash_change and realized_gain: the display currency.
    currency: str
    cash_change: Decimal
    weight_after: Decimal
    realized_gain: Decimal | None
    # One "prepare_order" action per trading account that the option uses.
    order_actions: list[AnswerAction]


@dataclass(frozen=True, kw_only=True)
class AnalysisResult:
    intent: Intent
    # A conversation title: "Trimming Nvidia". Empty where nothing was answered, which keeps the question as the title.
    title: str
    # The first sentence answers the question. The marker "[n]" after a sentence cites sources[n - 1].
    sentences: list[str]
    symbols: list[str] = field(default_factory=list)
    steps: list[ReasoningStep] = field(default_factory=list)
    sources: list[AnswerSource] = field(default_factory=list)
    card: AnswerCard | None = None
    options: list[AnswerOption] = field(default_factory=list)
    actions: list[AnswerAction] = field(default_factory=list)
    follow_ups: list[str] = field(default_factory=list)
    figures: list[Figure] = field(default_factory=list)
