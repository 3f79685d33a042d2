from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from plainstake.common.serializers import MAX_NAME_LENGTH, DecimalInputField, OutputSerializer
from plainstake.goals.selectors import GoalProgress


class GoalSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    target_amount = DecimalInputField(min_value=Decimal(1))
    target_date = serializers.DateField()
    account_ids = serializers.ListField(child=serializers.UUIDField())


class GoalProgressSerializer(OutputSerializer[GoalProgress]):
    class Meta:
        dataclass = GoalProgress


@dataclass(frozen=True)
class GoalList:
    results: list[GoalProgress]


class GoalListSerializer(OutputSerializer[GoalList]):
    class Meta:
        dataclass = GoalList
