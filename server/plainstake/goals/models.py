from django.db import models

from plainstake.brokers.models import Account
from plainstake.common.models import DECIMAL_PLACES, MAX_DIGITS, BaseModel
from plainstake.common.serializers import MAX_NAME_LENGTH
from plainstake.users.models import User


class Goal(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="goals")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    target_amount = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=DECIMAL_PLACES)
    currency = models.CharField(max_length=3, help_text="The user's display currency when the goal was created.")
    target_date = models.DateField()
    accounts = models.ManyToManyField(Account, related_name="goals")
