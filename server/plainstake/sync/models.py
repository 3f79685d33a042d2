from django.db import models

from plainstake.brokers.models import Account


class AccountSyncState(models.Model):
    account = models.OneToOneField(Account, models.CASCADE, primary_key=True, related_name="sync_state")
    balances_date = models.DateField(help_text="Trading day on which the broker last reported cash and holdings.")
    activities_date = models.DateField(null=True, help_text="Trading day on which activities were last read.")

    def __str__(self) -> str:
        return f"{self.account_id} {self.balances_date}"
