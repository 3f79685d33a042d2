"""Errors that services raise. Each carries a stable code, which the app maps to the user's words."""

from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError


class ApiError(APIException):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail=detail, code=code)


class BadRequestError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class RequestTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


class InvalidFieldError(ValidationError):
    def __init__(self, field_name: str, code: str, detail: str) -> None:
        super().__init__({field_name: [ErrorDetail(detail, code)]})
