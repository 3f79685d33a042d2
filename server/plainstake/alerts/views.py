from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.alerts import selectors, services
from plainstake.alerts.models import Alert
from plainstake.alerts.parser import parse_alert_text
from plainstake.alerts.serializers import (
    AlertDefinitionSerializer,
    AlertDraftSerializer,
    AlertOverviewSerializer,
    AlertSummarySerializer,
    AlertTextResultSerializer,
    AlertTextSerializer,
)
from plainstake.alerts.text_services import create_alert_from_text
from plainstake.common.serializers import validate_input
from plainstake.users.authentication import get_request_user


def build_alert_response(alert: Alert, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(AlertSummarySerializer(selectors.summarize_alert(alert)).data, status=status_code)


class AlertListView(APIView):
    @extend_schema(operation_id="getAlertOverview", responses=AlertOverviewSerializer)
    def get(self, request: Request) -> Response:
        return Response(AlertOverviewSerializer(selectors.get_alert_overview(get_request_user(request))).data)

    @extend_schema(
        operation_id="createAlert", request=AlertDefinitionSerializer, responses={201: AlertSummarySerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(AlertDefinitionSerializer, request.data)
        alert = services.create_alert(user=get_request_user(request), **fields)
        return build_alert_response(alert, status.HTTP_201_CREATED)


class AlertView(APIView):
    @extend_schema(operation_id="updateAlert", request=AlertDefinitionSerializer, responses=AlertSummarySerializer)
    def put(self, request: Request, alert_id: UUID) -> Response:
        fields = validate_input(AlertDefinitionSerializer, request.data)
        return build_alert_response(services.update_alert(user=get_request_user(request), alert_id=alert_id, **fields))

    @extend_schema(operation_id="deleteAlert", responses={204: None})
    def delete(self, request: Request, alert_id: UUID) -> Response:
        services.delete_alert(user=get_request_user(request), alert_id=alert_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PauseAlertView(APIView):
    @extend_schema(operation_id="pauseAlert", request=None, responses=AlertSummarySerializer)
    def post(self, request: Request, alert_id: UUID) -> Response:
        return build_alert_response(services.pause_alert(user=get_request_user(request), alert_id=alert_id))


class ActivateAlertView(APIView):
    @extend_schema(operation_id="activateAlert", request=None, responses=AlertSummarySerializer)
    def post(self, request: Request, alert_id: UUID) -> Response:
        """Resumes a paused alert or re-arms a triggered one."""
        return build_alert_response(services.activate_alert(user=get_request_user(request), alert_id=alert_id))


class ParseAlertView(APIView):
    throttle_scope = "alert_parse"

    @extend_schema(operation_id="parseAlertText", request=AlertTextSerializer, responses=AlertDraftSerializer)
    def post(self, request: Request) -> Response:
        """Saves nothing."""
        draft = parse_alert_text(**validate_input(AlertTextSerializer, request.data))
        return Response(AlertDraftSerializer(draft).data)


class AlertFromTextView(APIView):
    throttle_scope = "alert_parse"

    @extend_schema(operation_id="createAlertFromText", request=AlertTextSerializer, responses=AlertTextResultSerializer)
    def post(self, request: Request) -> Response:
        """Saves the alert unless the text needs confirmation."""
        fields = validate_input(AlertTextSerializer, request.data)
        result = create_alert_from_text(user=get_request_user(request), **fields)
        return Response(AlertTextResultSerializer(result).data)
