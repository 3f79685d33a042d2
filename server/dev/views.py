import re
from collections.abc import Mapping
from dataclasses import asdict
from typing import IO, Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.parsers import BaseParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev import serializers
from dev.failures import Failure, get_enabled_failures, set_failure
from dev.jobs import TASK_NAMES_BY_JOB_NAME, run_job
from dev.market_controls import is_market_open, update_market
from dev.models import FakeEmail, FakeOrder, FakePush
from dev.scenarios.loader import reset_database
from dev.scenarios.parser import InvalidScenarioError
from dev.sessions import create_test_session
from plainstake.brokers.interface import BrokerOrderStatus
from plainstake.common.errors import BadRequestError
from plainstake.common.serializers import validate_input

MAX_SCENARIO_BYTES = 64 * 1024 * 1024
EMPTY_OBJECT_PATTERN = re.compile(r"\s*\{\s*\}\s*")


class ScenarioDocumentParser(BaseParser):
    """Reads the body as text, past the API's limit on request size."""

    media_type = "application/json"

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, str]:
        body = stream.read(MAX_SCENARIO_BYTES + 1)
        if len(body) > MAX_SCENARIO_BYTES:
            raise BadRequestError("request_too_large", f"A scenario can have at most {MAX_SCENARIO_BYTES} bytes.")
        return {"document": body.decode(errors="replace")}


class DevView(APIView):
    authentication_classes = []
    permission_classes = []
    schema = None


class ResetView(DevView):
    parser_classes = [ScenarioDocumentParser]

    def post(self, request: Request) -> Response:
        document = dict(request.data).get("document", "")
        try:
            reset_database(None if EMPTY_OBJECT_PATTERN.fullmatch(document) else document)
        except InvalidScenarioError as error:
            raise BadRequestError("invalid_scenario", str(error)) from error
        return Response(status=status.HTTP_204_NO_CONTENT)


class SessionView(DevView):
    def post(self, request: Request) -> Response:
        tokens = create_test_session(**validate_input(serializers.TestSessionSerializer, request.data))
        return Response(asdict(tokens))


class MarketView(DevView):
    def patch(self, request: Request) -> Response:
        update_market(**validate_input(serializers.MarketUpdateSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class FailureView(DevView):
    def patch(self, request: Request) -> Response:
        for name, is_enabled in validate_input(serializers.FailureUpdateSerializer, request.data).items():
            set_failure(Failure(name), is_enabled)
        return Response(status=status.HTTP_204_NO_CONTENT)


class JobView(DevView):
    def post(self, request: Request, job_name: str) -> Response:
        if job_name not in TASK_NAMES_BY_JOB_NAME:
            raise NotFound(f"job_name must be one of {', '.join(TASK_NAMES_BY_JOB_NAME)}, got {job_name}.")
        run_job(job_name)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OutboxView(DevView):
    def get(self, request: Request) -> Response:
        return Response(get_outbox())


def get_outbox() -> dict[str, Any]:
    accepted_orders = FakeOrder.objects.exclude(status=BrokerOrderStatus.REJECTED)
    return {
        "emails": serializers.FakeEmailSerializer(FakeEmail.objects.order_by("created_at"), many=True).data,
        "pushes": serializers.FakePushSerializer(FakePush.objects.order_by("created_at"), many=True).data,
        "broker_orders": serializers.FakeOrderSerializer(accepted_orders.order_by("created_at"), many=True).data,
    }


def show_control_page(request: HttpRequest) -> HttpResponse:
    context = {
        "failures": Failure.choices,
        "enabled_failures": get_enabled_failures(),
        "is_market_open": is_market_open(),
        "job_names": list(TASK_NAMES_BY_JOB_NAME),
        "outbox": get_outbox(),
    }
    return render(request, "dev/controls.html", context)
