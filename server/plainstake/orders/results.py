"""What the order routes return. Amounts are in the account's currency."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from plainstake.analytics.trades import Side
from plainstake.brokers.selectors import LinkedAccount
from plainstake.orders.models import BatchKind, OrderStatus, StatusReason
from plainstake.orders.trading_state import TradingRestriction


@dataclass(frozen=True)
class OrderStatusChange:
    status: OrderStatus
    filled_quantity: Decimal
    created_at: datetime


@dataclass(frozen=True)
class OrderDetail:
    """A partly filled order is submitted or cancelled, with a filled_quantity above 0."""

    id: UUID
    batch_id: UUID
    symbol: str
    side: Side
    quantity: Decimal
    estimated_price: Decimal
    estimated_value: Decimal
    estimated_realized_gain: Decimal | None
    status: OrderStatus
    status_reason: StatusReason | None
    rejection_reason: str | None
    filled_quantity: Decimal
    average_fill_price: Decimal | None
    filled_value: Decimal
    broker_order_id: str | None
    events: list[OrderStatusChange]


@dataclass(frozen=True)
class OrderBatchSummary:
    """orders are the latest revision, sells first. account_id is null once the connection is removed."""

    id: UUID
    kind: BatchKind
    basket_name: str | None
    account_id: UUID | None
    broker_name: str
    account_name: str
    currency: str
    created_at: datetime
    confirmed_at: datetime | None
    orders: list[OrderDetail]


@dataclass(frozen=True)
class DraftTotals:
    """available_cash and cash_afterwards are null once the connection is removed.

    budget is the amount that the user chose to trade, and null for a rebalance or an order by quantity.
    """

    available_cash: Decimal | None
    budget: Decimal | None
    estimated_cost: Decimal
    estimated_proceeds: Decimal
    cash_afterwards: Decimal | None
    priced_at: datetime


@dataclass(frozen=True)
class OrderBatchDetail(OrderBatchSummary):
    """draft_totals is null without drafts. replaced_orders are the out-of-date drafts that orders replace.

    is_in_progress: an order is open, or the account's holdings do not show its fill yet.
    """

    connection_id: UUID | None
    restriction: TradingRestriction | None
    is_in_progress: bool
    is_taxable: bool
    has_second_step: bool
    is_market_open: bool
    next_open_at: datetime | None
    draft_totals: DraftTotals | None
    replaced_orders: list[OrderDetail]


@dataclass(frozen=True)
class OrderAccount:
    """What one account can trade of one symbol."""

    account: LinkedAccount
    restriction: TradingRestriction | None
    available_cash: Decimal
    sellable_quantity: Decimal
    price: Decimal | None


@dataclass(frozen=True)
class OrderContext:
    """name is null for a symbol outside the instrument catalog."""

    symbol: str
    name: str | None
    accounts: list[OrderAccount]
