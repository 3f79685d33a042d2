from django.conf import settings
from django.db import models
from django.utils import timezone

from plainstake.brokers.interface import ActivityType, ConnectionMode
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel
from plainstake.market_data.interface import AssetType


class ConnectionStatus(models.TextChoices):
    ACTIVE = "active"
    NEEDS_REAUTH = "needs_reauth"
    REVOKED = "revoked"


class BrokerConnection(BaseModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="connections")
    broker_id = models.TextField()
    broker_name = models.TextField()
    supports_trading = models.BooleanField(default=False)
    supports_fractional_shares = models.BooleanField(default=False)
    mode = models.TextField(choices=ConnectionMode, default=ConnectionMode.READ_ONLY)
    status = models.TextField(choices=ConnectionStatus, default=ConnectionStatus.ACTIVE)
    encrypted_token = models.TextField()
    last_sync_at = models.DateTimeField(null=True)
    next_sync_at = models.DateTimeField(default=timezone.now, db_index=True)
    has_sync_failed = models.BooleanField(default=False)

    @property
    def can_trade(self) -> bool:
        return self.mode == ConnectionMode.TRADING and self.status == ConnectionStatus.ACTIVE


class Account(BaseModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="accounts")
    connection = models.ForeignKey(BrokerConnection, models.CASCADE, related_name="accounts")
    provider_account_id = models.TextField(help_text="BrokerAccount.id, which changes on relinking.")
    # Null rather than empty, because a missing id must never equal another.
    institution_account_id = models.TextField(null=True)  # noqa: DJ001
    name = models.TextField()
    type = models.TextField()
    is_taxable = models.BooleanField(default=True)
    currency = models.TextField(default="USD")
    cash_balance = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    activity_start_date = models.DateField(null=True, help_text="Activities are complete for every later day.")


class Holding(BaseModel):
    account = models.ForeignKey(Account, models.CASCADE, related_name="holdings")
    symbol = models.TextField()
    name = models.TextField()
    asset_type = models.TextField(choices=AssetType)
    quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    quantity_date = models.DateField(null=True, help_text="Trading day of quantity; later splits apply to it.")
    cost_basis = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    last_price = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, null=True)
    multiplier = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=1)
    is_included_in_cash = models.BooleanField(default=False)
    sector = models.TextField(default="")
    as_of = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "symbol"], name="unique_holding_symbol")]


class Activity(BaseModel):
    account = models.ForeignKey(Account, models.CASCADE, related_name="activities", db_index=False)
    provider_activity_id = models.TextField(default="")
    date = models.DateField()
    type = models.TextField(choices=ActivityType)
    symbol = models.TextField(default="")
    quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=0)
    multiplier = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=1)
    amount = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    description = models.TextField(default="")

    class Meta:
        indexes = [models.Index(fields=["account", "date"], name="activity_account_date")]


class LoginAttempt(BaseModel):
    """A hosted login. state is valid only for user. Once is_completed, connection is the one that it linked."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    connection = models.ForeignKey(BrokerConnection, models.CASCADE, null=True, related_name="+")
    state = models.TextField(unique=True)
    broker_id = models.TextField()
    mode = models.TextField(choices=ConnectionMode)
    is_completed = models.BooleanField(db_default=False, default=False)


class PendingRevocation(BaseModel):
    """A token still to be revoked. It has no foreign key, so it outlives its connection and its user."""

    encrypted_token = models.TextField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
