from typing import Any

from rest_framework import serializers

from plainstake.alerts.models import MAX_THRESHOLD, MIN_THRESHOLD, THRESHOLD_DECIMAL_PLACES, Alert
from plainstake.alerts.schedules import SCHEDULE_PATTERN
from plainstake.alerts.types import AlertDefinition, AlertDraft, AlertOverview, AlertSummary, AlertTextResult
from plainstake.common.serializers import DecimalInputField, OutputSerializer
from plainstake.market_data.symbols import MAX_SYMBOL_LENGTH

MAX_TEXT_LENGTH = 2000


class AlertDefinitionSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(choices=Alert.Kind.values)
    symbol = serializers.CharField(max_length=MAX_SYMBOL_LENGTH, required=False, allow_null=True)
    threshold = DecimalInputField(
        decimal_places=THRESHOLD_DECIMAL_PLACES,
        min_value=MIN_THRESHOLD,
        max_value=MAX_THRESHOLD,
        required=False,
        allow_null=True,
    )
    schedule = serializers.RegexField(SCHEDULE_PATTERN, required=False, allow_null=True)
    source_text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Keep only the fields that belong to the kind, and require them."""
        field_names = ["schedule"] if attrs["kind"] == Alert.Kind.RECAP else ["symbol", "threshold"]
        errors = {name: f"{name} is required for kind {attrs['kind']}." for name in field_names if not attrs.get(name)}
        if errors:
            raise serializers.ValidationError(errors, code="required")
        definition = AlertDefinition(attrs["kind"], **{name: attrs[name] for name in field_names})
        return {"definition": definition, "source_text": attrs["source_text"]}


class AlertTextSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class AlertSummarySerializer(OutputSerializer[AlertSummary]):
    class Meta:
        dataclass = AlertSummary


class AlertOverviewSerializer(OutputSerializer[AlertOverview]):
    class Meta:
        dataclass = AlertOverview


class AlertDraftSerializer(OutputSerializer[AlertDraft]):
    class Meta:
        dataclass = AlertDraft


class AlertTextResultSerializer(OutputSerializer[AlertTextResult]):
    class Meta:
        dataclass = AlertTextResult
