"""State of the fake providers. FakesRouter sends these models to the "fakes" database alias."""

from django.db import models

from plainstake.brokers.interface import BrokerOrderStatus, ConnectionMode, OrderSide
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel


class LoadedScenario(BaseModel):
    """At most one row. The default scenario has an anchor_date and an empty document."""

    document = models.TextField(default="", help_text="The scenario as JSON.")
    anchor_date = models.DateField(null=True, help_text="The trading day on which the default scenario was loaded.")


class MarketOverride(BaseModel):
    class Kind(models.TextChoices):
        PRICE = "price"
        FX_RATE = "fx_rate"
        IS_OPEN = "is_open"

    kind = models.TextField(choices=Kind)
    key = models.TextField()
    value = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["kind", "key"], name="unique_market_override")]


class EnabledFailure(BaseModel):
    name = models.TextField(unique=True)


class FakeConnection(BaseModel):
    """Its id is the token."""

    user_reference = models.TextField()
    broker_id = models.TextField()
    is_revoked = models.BooleanField(default=False)
    mode = models.TextField(choices=ConnectionMode)


class FakeLogin(BaseModel):
    user_reference = models.TextField()
    broker_id = models.TextField()
    requested_mode = models.TextField(choices=ConnectionMode)
    state = models.TextField()
    redirect_url = models.TextField()
    existing_token = models.TextField(default="")


class FakeOrder(BaseModel):
    user_reference = models.TextField(db_index=True)
    broker_id = models.TextField()
    account_index = models.PositiveIntegerField(help_text="Position among the scenario's accounts at the broker.")
    client_order_id = models.TextField()
    symbol = models.TextField()
    side = models.TextField(choices=OrderSide)
    quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    status = models.TextField(choices=BrokerOrderStatus, default=BrokerOrderStatus.OPEN)
    rejection_reason = models.TextField(default="")
    filled_quantity = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=0)
    filled_amount = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, default=0)
    fill_date = models.DateField(null=True)


class FakeEmail(BaseModel):
    to = models.TextField()
    subject = models.TextField()
    body = models.TextField()


class FakePush(BaseModel):
    user_id = models.UUIDField()
    token = models.TextField()
    title = models.TextField()
    body = models.TextField()
    link = models.TextField()


class FakePushToken(BaseModel):
    token = models.TextField(unique=True)
    user_id = models.UUIDField()
