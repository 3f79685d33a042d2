"""What Plainstake needs from a brokerage connection provider. settings.BROKER_GATEWAY names the implementation."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Protocol

from django.db import models

from plainstake.common.providers import load_provider
from plainstake.market_data.interface import AssetType


class BrokerError(Exception):
    pass


class BrokerAuthenticationError(BrokerError):
    """The broker refused the token. The user must go through the hosted login again."""


class BrokerUnavailableError(BrokerError):
    """A temporary failure. Unless it is a BrokerTimeoutError, the call had no effect."""


class BrokerRateLimitError(BrokerUnavailableError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit reached; retry after {retry_after_seconds} s.")
        self.retry_after_seconds = retry_after_seconds


class BrokerTimeoutError(BrokerUnavailableError):
    """No response arrived, so the call may or may not have taken effect."""


class LoginError(BrokerError):
    """The hosted login did not grant access."""


class LoginCancelledError(LoginError):
    pass


class LoginExpiredError(LoginError):
    pass


class ConnectionMode(models.TextChoices):
    READ_ONLY = "read_only"
    TRADING = "trading"


class ActivityType(models.TextChoices):
    BUY = "buy"
    SELL = "sell"
    DIVIDEND = "dividend"
    INTEREST = "interest"
    FEE = "fee"
    TAX = "tax"
    DEPOSIT = "deposit"
    WITHDRAWAL = "withdrawal"
    TRANSFER_IN = "transfer_in"
    TRANSFER_OUT = "transfer_out"
    CORPORATE_ACTION = "corporate_action"


class OrderSide(models.TextChoices):
    BUY = "buy"
    SELL = "sell"


class BrokerOrderStatus(models.TextChoices):
    OPEN = "open"
    FILLED = "filled"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class Broker:
    id: str
    name: str
    supports_trading: bool
    supports_fractional_shares: bool


@dataclass(frozen=True)
class LoginRequest:
    """user_reference is opaque and stable per user. token is set to repair or upgrade an existing connection."""

    broker_id: str
    mode: ConnectionMode
    user_reference: str
    state: str
    redirect_url: str
    token: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class LoginGrant:
    """mode can be read_only where trading was requested."""

    token: str = field(repr=False)
    mode: ConnectionMode


@dataclass(frozen=True)
class BrokerAccount:
    """id changes on relinking; institution_account_id does not.

    Activities are complete for every day after activity_start_date. None: the broker offers no history.
    """

    id: str
    institution_account_id: str | None
    name: str
    type: str
    is_taxable: bool
    currency: str
    cash_balance: Decimal
    activity_start_date: datetime.date | None


@dataclass(frozen=True)
class BrokerHolding:
    """symbol is in the broker's spelling. cost_basis (the total) and last_price are in the account's currency.

    as_of_date is the trading day that quantity refers to, where the broker reports positions late.
    """

    symbol: str | None
    name: str
    quantity: Decimal
    asset_type: AssetType | None = None
    cost_basis: Decimal | None = None
    last_price: Decimal | None = None
    multiplier: Decimal = Decimal(1)
    is_included_in_cash: bool = False
    sector: str | None = None
    as_of_date: datetime.date | None = None


@dataclass(frozen=True)
class BrokerActivity:
    """amount is the signed change in cash and quantity the signed change in shares. id can change between reads."""

    id: str
    date: datetime.date
    type: ActivityType
    amount: Decimal
    symbol: str | None = None
    quantity: Decimal = Decimal(0)
    multiplier: Decimal = Decimal(1)
    description: str = ""


@dataclass(frozen=True)
class ActivityPage:
    activities: Sequence[BrokerActivity]
    next_cursor: str | None


@dataclass(frozen=True)
class OrderRequest:
    """A market order, valid for the day. quantity is positive."""

    client_order_id: str
    account_id: str
    symbol: str
    side: OrderSide
    quantity: Decimal


@dataclass(frozen=True)
class BrokerOrder:
    """filled_quantity is cumulative. A partly filled order is open, or cancelled.

    average_fill_price is in the account's currency.
    """

    id: str
    client_order_id: str
    status: BrokerOrderStatus
    filled_quantity: Decimal
    average_fill_price: Decimal | None
    rejection_reason: str | None = None


class BrokerGateway(Protocol):
    """Any method can raise BrokerUnavailableError, and one that takes a token BrokerAuthenticationError."""

    def list_brokers(self) -> Sequence[Broker]: ...

    def start_login(self, request: LoginRequest) -> str:
        """Return the hosted login's URL. It ends at request.redirect_url, with request.state in the query."""

    def complete_login(self, callback_url: str) -> LoginGrant:
        """Exchange the URL at which the hosted login ended for a token, or raise a LoginError."""

    def list_accounts(self, token: str) -> Sequence[BrokerAccount]: ...

    def list_holdings(self, token: str, account_id: str) -> Sequence[BrokerHolding]: ...

    def list_activities(
        self, token: str, account_id: str, start_date: datetime.date | None = None, cursor: str | None = None
    ) -> ActivityPage:
        """Return one page of the activities dated start_date or later. Brokers can post them days late."""

    def place_order(self, token: str, request: OrderRequest) -> BrokerOrder:
        """A rejection is a result, not an error. Not every broker de-duplicates on client_order_id."""

    def get_order(self, token: str, account_id: str, client_order_id: str) -> BrokerOrder | None:
        """Return None where the broker knows no such order."""

    def cancel_order(self, token: str, account_id: str, client_order_id: str) -> BrokerOrder | None:
        """Return the order's state afterwards, which is unchanged unless it was open."""

    def revoke_connection(self, token: str) -> None: ...


def get_broker_gateway() -> BrokerGateway:
    gateway: BrokerGateway = load_provider("BROKER_GATEWAY")
    return gateway
