from decimal import Decimal

from django.conf import settings
from django.db import models
from django.db.models import Q

from plainstake.analytics.trades import Side, Trade
from plainstake.brokers.interface import OrderSide
from plainstake.brokers.models import Account
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel


class BatchKind(models.TextChoices):
    MANUAL = "manual"
    REBALANCE = "rebalance"
    SECOND_STEP = "second_step"
    INVESTMENT = "investment"
    RECURRING = "recurring"


class OrderStatus(models.TextChoices):
    DRAFT = "draft"
    CONFIRMED = "confirmed"
    SUBMITTED = "submitted"
    FILLED = "filled"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    # The broker may or may not have the order. It is never sent again.
    UNKNOWN = "unknown"


OPEN_STATUSES = (OrderStatus.CONFIRMED, OrderStatus.SUBMITTED, OrderStatus.UNKNOWN)


class StatusReason(models.TextChoices):
    """Why an order is cancelled or unknown."""

    USER_REQUEST = "user_request"
    BROKER_DECISION = "broker_decision"
    PRICE_MOVED = "price_moved"
    INSUFFICIENT_CASH = "insufficient_cash"
    INSUFFICIENT_SHARES = "insufficient_shares"
    SUPERSEDED = "superseded"
    TRADING_UNAVAILABLE = "trading_unavailable"
    CONNECTION_REMOVED = "connection_removed"
    SUBMISSION_EXPIRED = "submission_expired"
    NO_RESPONSE = "no_response"


class OrderBatch(BaseModel):
    """One review. It copies the account's names and currency, because it outlives a removed connection."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="order_batches")
    account = models.ForeignKey(Account, models.SET_NULL, null=True, related_name="order_batches")
    broker_name = models.TextField()
    account_name = models.TextField()
    currency = models.TextField()
    kind = models.TextField(choices=BatchKind)
    basket_name = models.TextField(default="")
    has_second_step = models.BooleanField(default=False)
    budget = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=DECIMAL_PLACES,
        null=True,
        help_text="The amount that the user chose to spend. Replacement drafts stay within it.",
    )
    revision = models.PositiveIntegerField(default=1, help_text="Increases when the drafts are replaced.")
    confirmed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="order_batch_user_created_at")]


class Order(BaseModel):
    """A market order. Its id is the client_order_id. The fields up to estimated_realized_gain never change."""

    batch = models.ForeignKey(OrderBatch, models.CASCADE, related_name="orders")
    revision = models.PositiveIntegerField()
    symbol = models.TextField()
    side = models.TextField(choices=OrderSide)
    quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    estimated_price = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    priced_at = models.DateTimeField()
    estimated_realized_gain = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)

    status = models.TextField(choices=OrderStatus, default=OrderStatus.DRAFT)
    status_reason = models.TextField(choices=StatusReason, default="")
    rejection_reason = models.TextField(default="", help_text="In the broker's words.")
    confirmed_at = models.DateTimeField(null=True)
    claimed_at = models.DateTimeField(null=True, help_text="Set before the order is sent. A claimed order is not sent.")
    last_sync_at_claim = models.DateTimeField(null=True, help_text="BrokerConnection.last_sync_at when claimed.")
    retry_at = models.DateTimeField(null=True, help_text="End of the broker's rate limit delay.")
    cancellation_requested_at = models.DateTimeField(null=True)
    broker_order_id = models.TextField(default="")
    filled_quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=Decimal(0))
    average_fill_price = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    last_fill_at = models.DateTimeField(null=True, help_text="When the latest fill was read from the broker.")

    class Meta:
        ordering = ["-side", "symbol"]
        indexes = [
            models.Index(
                fields=["status"], condition=Q(status__in=[OrderStatus.DRAFT, *OPEN_STATUSES]), name="order_unfinished"
            )
        ]
        constraints = [
            models.CheckConstraint(condition=Q(quantity__gt=0), name="order_quantity_is_positive"),
            models.CheckConstraint(
                condition=Q(claimed_at=None) | Q(confirmed_at__isnull=False), name="claimed_order_is_confirmed"
            ),
            models.UniqueConstraint(fields=["batch", "revision", "symbol"], name="unique_order_symbol"),
        ]

    @property
    def trade(self) -> Trade:
        return Trade(Side(self.side), self.symbol, self.quantity, self.estimated_price)

    @property
    def open_quantity(self) -> Decimal:
        return self.quantity - self.filled_quantity if self.status in OPEN_STATUSES else Decimal(0)

    @property
    def fill_price(self) -> Decimal:
        return self.average_fill_price or self.estimated_price

    @property
    def filled_value(self) -> Decimal:
        return self.filled_quantity * self.fill_price


class OrderEvent(BaseModel):
    """An order's status and cumulative fill after each change."""

    order = models.ForeignKey(Order, models.CASCADE, related_name="events")
    status = models.TextField(choices=OrderStatus)
    filled_quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)

    class Meta:
        ordering = ["created_at"]
