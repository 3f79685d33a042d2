from decimal import Decimal
from functools import cache
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework_dataclasses.serializers import DataclassSerializer

from plainstake.analytics.periods import Period
from plainstake.common.models import DECIMAL_PLACES

MAX_NAME_LENGTH = 80
MAX_INPUT_AMOUNT = Decimal(10**12)

DataclassT = TypeVar("DataclassT")


@extend_schema_field({"type": "string", "format": "decimal"})
class DecimalOutputField(serializers.Field[Decimal, Any, str, Any]):
    """A Decimal as a plain string: no exponent, no trailing zeros, at most DECIMAL_PLACES decimals."""

    def __init__(self, *, max_digits: int | None = None, decimal_places: int | None = None, **options: Any) -> None:
        super().__init__(**options)

    def to_representation(self, value: Decimal) -> str:
        return f"{value:z.{DECIMAL_PLACES}f}".rstrip("0").rstrip(".")


class DecimalInputField(serializers.DecimalField):
    def __init__(self, *, decimal_places: int = 6, **options: Any) -> None:
        options.setdefault("max_value", MAX_INPUT_AMOUNT)
        super().__init__(max_digits=None, decimal_places=decimal_places, **options)


class PeriodField(serializers.ChoiceField):
    def __init__(self) -> None:
        super().__init__(choices=[period.value for period in Period], default=Period.ONE_YEAR.value)

    def run_validation(self, data: Any = serializers.empty) -> Period:
        return Period(super().run_validation(data))


# No docstring, because drf-spectacular would publish it as the description of every subclass's schema.
class OutputSerializer(DataclassSerializer[DataclassT]):  # type: ignore[type-var]
    serializer_field_mapping = {**DataclassSerializer.serializer_field_mapping, Decimal: DecimalOutputField}

    @property
    def serializer_dataclass_field(self) -> type["OutputSerializer[Any]"]:
        return OutputSerializer

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """Every field is required in the schema, also where the dataclass has a default."""
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
            field.default = serializers.empty
        return fields

    def to_representation(self, instance: DataclassT) -> dict[str, Any]:
        # Cached fields and direct attribute access are several times faster than DRF's generic lookup.
        dataclass_type: type = self.dataclass_definition.dataclass_type
        return {
            name: None if (value := getattr(instance, name)) is None else field.to_representation(value)
            for name, field in _get_output_fields(dataclass_type).items()
        }


@cache
def _get_output_fields(dataclass_type: type) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
    return dict(OutputSerializer[Any](dataclass=dataclass_type).fields)


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: object) -> dict[str, Any]:
    """Return the validated fields of request.data or request.query_params, or raise a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
