from decimal import Decimal

from django.conf import settings
from django.db import models
from django.db.models import Q

from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel
from plainstake.market_data.symbols import MAX_SYMBOL_LENGTH

THRESHOLD_DECIMAL_PLACES = 4
MIN_THRESHOLD = Decimal(10) ** -THRESHOLD_DECIMAL_PLACES
MAX_THRESHOLD = Decimal(10_000_000)


class Alert(BaseModel):
    class Kind(models.TextChoices):
        PRICE_BELOW = "price_below"
        PRICE_ABOVE = "price_above"
        PCT_MOVE = "pct_move"
        RECAP = "recap"

    class Status(models.TextChoices):
        ACTIVE = "active"
        PAUSED = "paused"
        TRIGGERED = "triggered"

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="alerts")
    kind = models.CharField(max_length=11, choices=Kind)
    status = models.CharField(max_length=9, choices=Status, default=Status.ACTIVE)
    symbol = models.CharField(max_length=MAX_SYMBOL_LENGTH, blank=True)
    threshold = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=DECIMAL_PLACES,
        null=True,
        help_text="A price in the instrument's currency, or percentage points for pct_move.",
    )
    threshold_date = models.DateField(null=True, help_text="threshold reflects the splits up to this trading day.")
    schedule = models.CharField(max_length=14, blank=True, help_text="For example, MON 08:00.")
    next_recap_date = models.DateField(null=True, help_text="A date in the user's time zone, whichever that is then.")
    last_fired_at = models.DateTimeField(null=True)
    source_text = models.TextField(blank=True)
    request_id = models.UUIDField(null=True, help_text="Makes creation from a chat message idempotent.")

    class Meta:
        # The price check reads every row, so an index on symbol or status would only slow its updates.
        indexes = [models.Index(fields=["next_recap_date"], condition=Q(kind="recap"), name="alert_next_recap_date")]
        constraints = [
            models.CheckConstraint(
                name="alert_has_fields_of_kind",
                condition=Q(kind="recap", symbol="", threshold__isnull=True, next_recap_date__isnull=False)
                | (~Q(kind="recap") & ~Q(symbol="") & Q(schedule="", threshold__isnull=False, threshold__gt=0)),
            )
        ]


class AlertTrigger(BaseModel):
    """One firing of an alert. It repeats the alert's fields, because the user can edit the alert afterwards."""

    alert = models.ForeignKey(Alert, on_delete=models.CASCADE, related_name="triggers")
    kind = models.CharField(max_length=11, choices=Alert.Kind)
    symbol = models.CharField(max_length=MAX_SYMBOL_LENGTH, blank=True)
    threshold = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    schedule = models.CharField(max_length=14, blank=True)
    price = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    change = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=DECIMAL_PLACES,
        null=True,
        help_text="A fraction: the symbol's move from its previous close, or the portfolio's return in a recap.",
    )
    conversation_id = models.UUIDField(null=True, help_text="The stored recap.")
