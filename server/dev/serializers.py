from typing import Any

from rest_framework import serializers

from dev.failures import Failure
from dev.models import FakeEmail, FakeOrder, FakePush
from plainstake.brokers.interface import ConnectionMode
from plainstake.common.serializers import MAX_INPUT_AMOUNT, DecimalInputField, DecimalOutputField


class TestSessionSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    broker_ids = serializers.ListField(child=serializers.CharField(), default=list)
    mode = serializers.ChoiceField(choices=ConnectionMode.values, default=ConnectionMode.READ_ONLY)


class MarketUpdateSerializer(serializers.Serializer[Any]):
    prices = serializers.DictField(child=DecimalInputField(min_value=-MAX_INPUT_AMOUNT), required=False)
    fx_rates = serializers.DictField(child=DecimalInputField(min_value=0), required=False)
    is_open = serializers.BooleanField(required=False)


class FailureUpdateSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {name: serializers.BooleanField(required=False) for name in Failure.values}


class FakeEmailSerializer(serializers.ModelSerializer[FakeEmail]):
    class Meta:
        model = FakeEmail
        fields = ["id", "created_at", "to", "subject", "body"]


class FakePushSerializer(serializers.ModelSerializer[FakePush]):
    class Meta:
        model = FakePush
        fields = ["id", "created_at", "user_id", "token", "title", "body", "link"]


class FakeOrderSerializer(serializers.ModelSerializer[FakeOrder]):
    quantity = DecimalOutputField()
    filled_quantity = DecimalOutputField()

    class Meta:
        model = FakeOrder
        fields = ["id", "created_at", "client_order_id", "symbol", "side", "quantity", "filled_quantity", "status"]
