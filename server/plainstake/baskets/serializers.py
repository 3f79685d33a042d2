from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from plainstake.analytics.allocation import MINIMUM_INVESTMENT_AMOUNT
from plainstake.analytics.recurring_dates import MAX_DAY_BY_FREQUENCY, Frequency
from plainstake.baskets.editing import ItemInput
from plainstake.baskets.models import PlanStatus
from plainstake.baskets.results import (
    AssignableShares,
    BasketDetail,
    BasketPerformance,
    BasketSummary,
    InvestmentProposal,
    RebalanceProposal,
    RecurringPlanPreview,
    ThemeDetail,
    ThemeMatch,
    ThemeSummary,
)
from plainstake.common.errors import InvalidFieldError
from plainstake.common.models import DECIMAL_PLACES
from plainstake.common.serializers import MAX_NAME_LENGTH, DecimalInputField, OutputSerializer, PeriodField
from plainstake.orders.serializers import SymbolField

MAX_THEME_TEXT_LENGTH = 300


class ThemeTextSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_THEME_TEXT_LENGTH)


class BasketItemInputSerializer(serializers.Serializer[Any]):
    symbol = SymbolField()
    target_weight = DecimalInputField(help_text="A fraction: 0.25 is 25%.")
    assigned_quantity = DecimalInputField(
        decimal_places=DECIMAL_PLACES,
        min_value=Decimal(0),
        required=False,
        help_text="Owned shares that count for the basket. If absent, include_owned_shares decides.",
    )

    def validate(self, attrs: dict[str, Any]) -> ItemInput:
        return ItemInput(**attrs)


class BasketInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    theme = serializers.CharField(max_length=MAX_THEME_TEXT_LENGTH, allow_blank=True, required=False)
    account_id = serializers.UUIDField(allow_null=True)
    include_owned_shares = serializers.BooleanField(
        default=False, help_text="Whether items also take the account's shares that are in no basket."
    )
    items = BasketItemInputSerializer(many=True)


class BasketPeriodSerializer(serializers.Serializer[Any]):
    period = PeriodField()


class BasketPreviewSerializer(BasketPeriodSerializer):
    items = BasketItemInputSerializer(many=True)


class AssignableSharesQuerySerializer(serializers.Serializer[Any]):
    account_id = serializers.UUIDField()
    basket_id = serializers.UUIDField(required=False, help_text="The basket being edited, whose own shares count.")


class InvestmentAmountSerializer(serializers.Serializer[Any]):
    amount = DecimalInputField(min_value=MINIMUM_INVESTMENT_AMOUNT, help_text="In the account's currency.")


class PlanScheduleSerializer(serializers.Serializer[Any]):
    account_id = serializers.UUIDField()
    frequency = serializers.ChoiceField(choices=[frequency.value for frequency in Frequency])
    day = serializers.IntegerField(help_text="1 (Monday) to 7 if weekly; 1 to 31 if monthly.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        frequency = Frequency(attrs["frequency"])
        max_day = MAX_DAY_BY_FREQUENCY[frequency]
        if not 1 <= attrs["day"] <= max_day:
            raise InvalidFieldError("day", "invalid_day", f"day must be between 1 and {max_day}, got {attrs['day']}.")
        return attrs | {"frequency": frequency}


class RecurringPlanInputSerializer(PlanScheduleSerializer, InvestmentAmountSerializer):
    pass


class PlanStatusSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(choices=PlanStatus.values)


@dataclass(frozen=True)
class ThemeList:
    results: list[ThemeSummary]


@dataclass(frozen=True)
class BasketList:
    results: list[BasketSummary]


@dataclass(frozen=True)
class AssignableSharesList:
    results: list[AssignableShares]


class ThemeListSerializer(OutputSerializer[ThemeList]):
    class Meta:
        dataclass = ThemeList


class ThemeDetailSerializer(OutputSerializer[ThemeDetail]):
    class Meta:
        dataclass = ThemeDetail


class ThemeMatchSerializer(OutputSerializer[ThemeMatch]):
    class Meta:
        dataclass = ThemeMatch


class BasketListSerializer(OutputSerializer[BasketList]):
    class Meta:
        dataclass = BasketList


class BasketDetailSerializer(OutputSerializer[BasketDetail]):
    class Meta:
        dataclass = BasketDetail


class BasketPerformanceSerializer(OutputSerializer[BasketPerformance]):
    class Meta:
        dataclass = BasketPerformance


class AssignableSharesListSerializer(OutputSerializer[AssignableSharesList]):
    class Meta:
        dataclass = AssignableSharesList


class RebalanceProposalSerializer(OutputSerializer[RebalanceProposal]):
    class Meta:
        dataclass = RebalanceProposal


class InvestmentProposalSerializer(OutputSerializer[InvestmentProposal]):
    class Meta:
        dataclass = InvestmentProposal


class RecurringPlanPreviewSerializer(OutputSerializer[RecurringPlanPreview]):
    class Meta:
        dataclass = RecurringPlanPreview
