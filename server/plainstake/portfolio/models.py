"""An account's history. Amounts are in the account's currency, and decimals inside JSON are strings."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from plainstake.brokers.models import Account
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS


class AccountHistory(models.Model):
    account = models.OneToOneField(Account, models.CASCADE, primary_key=True, related_name="history")
    progress = models.FloatField(null=True, help_text="Fraction of the first sync that is done; null once complete.")
    start_date = models.DateField(null=True, help_text="First trading day with a valuation.")
    calculated_on = models.DateField(null=True, db_index=True, help_text="Current trading day at the last update.")
    recalculate_from = models.DateField(null=True, help_text="Earliest date whose inputs changed since then.")

    first_report_date = models.DateField(null=True)
    first_balances = models.JSONField(null=True, help_text="From the first sync; later ones replace that day's report.")

    multipliers = models.JSONField(default=dict, help_text="By symbol, where not 1.")
    cash_symbols = ArrayField(models.TextField(), default=list, help_text="Funds that the cash balance includes.")
    symbols_without_closes = ArrayField(models.TextField(), default=list)

    def __str__(self) -> str:
        return f"{self.account_id} since {self.start_date}"


class AccountDayModel(models.Model):
    account = models.ForeignKey(Account, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()

    class Meta:
        abstract = True
        constraints = [models.UniqueConstraint(fields=["account", "date"], name="unique_%(class)s_date")]

    def __str__(self) -> str:
        return f"{self.account_id} {self.date}"


class BalanceReport(AccountDayModel):
    """What the broker reported in a trading day's last sync."""

    balances = models.JSONField()
    prices = models.JSONField(help_text="The broker's own prices, by symbol.")


class Valuation(AccountDayModel):
    """One row per completed trading day. The current day is calculated on request, from the latest quotes."""

    value = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    flow = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    gross_income = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    usd_rate = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES, help_text="Units per USD.")


class Checkpoint(AccountDayModel):
    """An AccountClose from which the calculation can resume: the history's first day, month ends and recent days."""

    close = models.JSONField()
    is_permanent = models.BooleanField()
