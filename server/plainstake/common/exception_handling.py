import logging

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.handler import ExceptionHandler
from kombu.exceptions import OperationalError as TaskQueueError
from redis import RedisError
from rest_framework.exceptions import APIException
from rest_framework.response import Response

from plainstake.common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


class ApiExceptionHandler(ExceptionHandler):
    """Reports a PostgreSQL or Redis outage as 503, which clients may retry."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, OperationalError | InterfaceError | RedisError | TaskQueueError):
            return ServiceUnavailableError("service_unavailable", "A backing service is unavailable; retry later.")
        return super().convert_known_exceptions(exc)

    def report_exception(self, exc: APIException, response: Response) -> None:
        if isinstance(exc, ServiceUnavailableError):
            logger.warning("Request failed with code %s", exc.get_codes(), exc_info=self.exc)
        else:
            super().report_exception(exc, response)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    """Gives unmatched URLs the same error format as the API's views."""
    error = {"code": "not_found", "detail": "Not found.", "attr": None}
    return JsonResponse({"type": "client_error", "errors": [error]}, status=404)
