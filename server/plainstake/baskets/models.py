from decimal import Decimal

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from plainstake.analytics.recurring_dates import Frequency
from plainstake.brokers.models import Account
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel
from plainstake.orders.models import OrderBatch


class Basket(BaseModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="baskets")
    account = models.ForeignKey(Account, models.SET_NULL, null=True, related_name="baskets")
    name = models.TextField()
    theme = models.TextField(default="", help_text="A preset's id, or the user's own description.")
    benchmark = models.TextField(default="SPX")
    shares_settled_at = models.DateTimeField(null=True, help_text="The sync that the assigned shares were checked for.")

    class Meta:
        ordering = ["created_at"]


class BasketItem(BaseModel):
    """Read assigned shares through baskets.shares, which adds the fills and splits since they were stored."""

    basket = models.ForeignKey(Basket, models.CASCADE, related_name="items")
    symbol = models.TextField()
    target_weight = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    assigned_quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=Decimal(0))
    assigned_on = models.DateField(help_text="The trading day that assigned_quantity refers to.")
    applied_fill_quantity = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=DECIMAL_PLACES,
        default=Decimal(0),
        help_text="The signed sum of the basket's own fills that assigned_quantity already includes.",
    )

    class Meta:
        ordering = ["-target_weight", "symbol"]
        constraints = [models.UniqueConstraint(fields=["basket", "symbol"], name="unique_basket_symbol")]


class PlanStatus(models.TextChoices):
    ACTIVE = "active"
    PAUSED = "paused"


class RecurringPlan(BaseModel):
    """account is always the basket's. The foreign key deletes the plan together with that account."""

    basket = models.OneToOneField(Basket, models.CASCADE, related_name="plan")
    account = models.ForeignKey(Account, models.CASCADE, related_name="recurring_plans")
    amount = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    frequency = models.TextField(choices=[(frequency.value, frequency.value) for frequency in Frequency])
    day = models.PositiveSmallIntegerField(help_text="An ISO weekday or a day of the month.")
    status = models.TextField(choices=PlanStatus, default=PlanStatus.ACTIVE)
    next_due_date = models.DateField(db_index=True)


class SkipReason(models.TextChoices):
    INSUFFICIENT_CASH = "insufficient_cash"
    AMOUNT_TOO_SMALL = "amount_too_small"
    PRICE_UNAVAILABLE = "price_unavailable"
    CONNECTION_READ_ONLY = "connection_read_only"
    CONNECTION_NEEDS_REAUTH = "connection_needs_reauth"


class BasketRun(BaseModel):
    """One rebalance step, investment or recurring run. batch is null if skipped, or if the basket changed account."""

    basket = models.ForeignKey(Basket, models.CASCADE, related_name="runs")
    batch = models.OneToOneField(OrderBatch, models.CASCADE, null=True, related_name="basket_run")
    due_date = models.DateField(null=True, help_text="Set for a recurring run.")
    skip_reason = models.TextField(choices=SkipReason, default="")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["basket", "due_date"], name="unique_basket_due_date")]


class SecondStep(BaseModel):
    """The buys of a rebalance that wait for its sells. The basket's next rebalance replaces it."""

    basket = models.OneToOneField(Basket, models.CASCADE, related_name="second_step")
    first_batch = models.OneToOneField(OrderBatch, models.CASCADE, related_name="+")
    target_quantities = models.JSONField(encoder=DjangoJSONEncoder, help_text="By symbol, after both steps.")
    planned_on = models.DateField(help_text="The trading day that target_quantities refers to.")
    is_drafted = models.BooleanField(default=False)
