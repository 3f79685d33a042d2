from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(choices=["validation_error", "client_error", "server_error"])
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class ApiSchema(AutoSchema):
    """Declares the one error format on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            error_schema = self.resolve_serializer(ErrorResponseSerializer, "response").ref
            error_response = {"description": "Error", "content": {"application/json": {"schema": error_schema}}}
            operation["responses"] |= {"4XX": error_response, "5XX": error_response}
        return operation
