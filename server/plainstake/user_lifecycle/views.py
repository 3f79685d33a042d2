from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.brokers.selectors import get_connection
from plainstake.common.serializers import validate_input
from plainstake.user_lifecycle.selectors import describe_user, get_connection_dependents
from plainstake.user_lifecycle.serializers import (
    ConnectionDependentsSerializer,
    CurrentUserSerializer,
    PreferencesSerializer,
)
from plainstake.user_lifecycle.services import delete_user, sign_out, unlink_connection, update_preferences
from plainstake.users.authentication import get_request_user
from plainstake.users.serializers import EmailCodeSerializer, EmailSerializer, RefreshTokenSerializer
from plainstake.users.services import accept_disclaimer, confirm_email_change, request_email_change
from plainstake.users.throttles import CodeByEmailThrottle, CodeByIpThrottle
from plainstake.users.views import PublicView


class CurrentUserBaseView(APIView):
    """Routes under /me are open before the disclaimer is accepted."""

    permission_classes = (IsAuthenticated,)

    def render_user(self) -> Response:
        return Response(CurrentUserSerializer(describe_user(get_request_user(self.request))).data)


class CurrentUserView(CurrentUserBaseView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return self.render_user()

    @extend_schema(operation_id="updateCurrentUser", request=PreferencesSerializer, responses=CurrentUserSerializer)
    def patch(self, request: Request) -> Response:
        update_preferences(get_request_user(request), **validate_input(PreferencesSerializer, request.data))
        return self.render_user()

    @extend_schema(operation_id="deleteCurrentUser", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_user(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DisclaimerView(CurrentUserBaseView):
    @extend_schema(operation_id="acceptDisclaimer", request=None, responses=CurrentUserSerializer)
    def post(self, request: Request) -> Response:
        accept_disclaimer(get_request_user(request))
        return self.render_user()


class EmailChangeView(CurrentUserBaseView):
    throttle_classes = (CodeByIpThrottle, CodeByEmailThrottle)

    @extend_schema(operation_id="requestEmailChange", request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_email_change(user=get_request_user(request), **validate_input(EmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailChangeConfirmationView(CurrentUserBaseView):
    throttle_scope = "sign_in"

    @extend_schema(operation_id="confirmEmailChange", request=EmailCodeSerializer, responses=CurrentUserSerializer)
    def post(self, request: Request) -> Response:
        confirm_email_change(user=get_request_user(request), **validate_input(EmailCodeSerializer, request.data))
        return self.render_user()


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConnectionDependentsView(APIView):
    @extend_schema(operation_id="getConnectionDependents", responses=ConnectionDependentsSerializer)
    def get(self, request: Request, connection_id: UUID) -> Response:
        connection = get_connection(user=get_request_user(request), connection_id=connection_id)
        return Response(ConnectionDependentsSerializer(get_connection_dependents(connection)).data)


class ConnectionView(APIView):
    @extend_schema(operation_id="removeConnection", responses={204: None})
    def delete(self, request: Request, connection_id: UUID) -> Response:
        unlink_connection(get_connection(user=get_request_user(request), connection_id=connection_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
