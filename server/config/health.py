"""Probes for a load balancer or process manager."""

from collections.abc import Callable

from django.core.cache import cache
from django.db import OperationalError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from redis import RedisError


class HealthCheckMiddleware:
    """Answers before the host check and the HTTPS redirect, because probes call an instance by its IP address."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if request.path not in ("/health", "/ready"):
            return self.get_response(request)
        if request.path == "/ready" and not _are_services_reachable():
            return JsonResponse({"status": "unavailable"}, status=503)
        return JsonResponse({"status": "ok"})


def _are_services_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
    except (OperationalError, RedisError):
        return False
    return True
