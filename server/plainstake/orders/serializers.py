from decimal import Decimal
from typing import Any

from rest_framework import serializers

from plainstake.analytics.trades import FRACTIONAL_SHARE_INCREMENT, Side
from plainstake.common.serializers import DecimalInputField, OutputSerializer
from plainstake.market_data.symbols import MAX_SYMBOL_LENGTH, normalize_symbol
from plainstake.orders.results import OrderBatchDetail, OrderBatchSummary, OrderContext, OrderDetail
from plainstake.orders.selectors import BatchStage

MAX_BATCH_ORDER_COUNT = 30


class SymbolField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_SYMBOL_LENGTH)

    def to_internal_value(self, data: str) -> str:
        return normalize_symbol(super().to_internal_value(data))


class CreateOrderSerializer(serializers.Serializer[Any]):
    account_id = serializers.UUIDField()
    symbol = SymbolField()
    side = serializers.ChoiceField(choices=[side.value for side in Side])
    quantity = DecimalInputField(min_value=FRACTIONAL_SHARE_INCREMENT, required=False)
    amount = DecimalInputField(min_value=Decimal(1), required=False, help_text="In the account's currency.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("quantity" in attrs) == ("amount" in attrs):
            raise serializers.ValidationError("Set exactly one of quantity and amount.", "quantity_or_amount_required")
        return attrs | {"side": Side(attrs["side"])}


class ConfirmOrdersSerializer(serializers.Serializer[Any]):
    order_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_BATCH_ORDER_COUNT)


class OrderContextQuerySerializer(serializers.Serializer[Any]):
    symbol = SymbolField()


class OrderBatchQuerySerializer(serializers.Serializer[Any]):
    stage = serializers.ChoiceField(choices=[stage.value for stage in BatchStage])


class OrderDetailSerializer(OutputSerializer[OrderDetail]):
    class Meta:
        dataclass = OrderDetail


class OrderBatchSummarySerializer(OutputSerializer[OrderBatchSummary]):
    class Meta:
        dataclass = OrderBatchSummary


class OrderBatchDetailSerializer(OutputSerializer[OrderBatchDetail]):
    class Meta:
        dataclass = OrderBatchDetail


class OrderContextSerializer(OutputSerializer[OrderContext]):
    class Meta:
        dataclass = OrderContext
