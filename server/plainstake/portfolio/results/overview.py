"""The portfolio as it stands now. Amounts are in Portfolio.currency unless a field names another currency."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from plainstake.analytics.concentration import Concentration
from plainstake.brokers.models import ConnectionStatus
from plainstake.market_data.interface import AssetType

FUND_TYPES = (AssetType.ETF, AssetType.FUND)

NoticeKind = Literal["missing_price", "stale_price", "missing_rate", "sync_failed"]


@dataclass(frozen=True)
class PortfolioNotice:
    """names holds symbols, account names or broker names."""

    kind: NoticeKind
    names: list[str]


@dataclass(frozen=True)
class PortfolioConnection:
    id: UUID
    broker_id: str
    broker_name: str
    status: ConnectionStatus
    last_sync_at: datetime | None


@dataclass(frozen=True)
class PortfolioAccount:
    """value and cash are None where the account's own currency has no rate."""

    id: UUID
    name: str
    type: str
    connection_id: UUID
    broker_name: str
    account_currency: str
    can_trade: bool
    value: Decimal | None
    cash: Decimal | None


@dataclass(frozen=True)
class Position:
    """One instrument, merged across accounts. price is per share, in price_currency.

    gain is value less cost_basis. day_change is the contribution to the portfolio's day change, and day_return the
    price move since the previous close.
    """

    symbol: str
    name: str
    asset_type: AssetType
    sector: str | None
    quantity: Decimal
    multiplier: Decimal
    price: Decimal | None
    price_currency: str
    is_price_stale: bool
    value: Decimal | None
    weight: Decimal | None
    cost_basis: Decimal | None
    gain: Decimal | None
    gain_return: float | None
    day_change: Decimal | None
    day_return: float | None

    @property
    def is_fund(self) -> bool:
        return self.asset_type in FUND_TYPES


@dataclass(frozen=True)
class Portfolio:
    """as_of is the time of the oldest sync, and prices_as_of of the newest quote.

    fx_rate_date is None where nothing was converted. history_progress is a fraction while a first sync is running, and
    None otherwise. accounts holds the selected accounts; connections holds all of the user's.
    """

    currency: str
    fx_rate_date: date | None
    trading_day: date
    is_market_open: bool
    as_of: datetime | None
    prices_as_of: datetime | None
    total_value: Decimal
    cash: Decimal
    cash_weight: Decimal | None
    day_change: Decimal
    day_return: float
    holdings: list[Position]
    concentration: Concentration
    accounts: list[PortfolioAccount]
    connections: list[PortfolioConnection]
    notices: list[PortfolioNotice]
    history_progress: float | None


@dataclass(frozen=True)
class AccountPosition:
    account_id: UUID
    account_name: str
    account_type: str
    broker_name: str
    can_trade: bool
    quantity: Decimal
    value: Decimal | None
    cost_basis: Decimal | None
    gain: Decimal | None


@dataclass(frozen=True)
class HoldingDetail:
    """average_cost is per share, in currency. can_trade is true where any account that holds the symbol can."""

    currency: str
    fx_rate_date: date | None
    trading_day: date
    position: Position
    average_cost: Decimal | None
    is_above_limit: bool
    has_market_data: bool
    can_trade: bool
    accounts: list[AccountPosition]
