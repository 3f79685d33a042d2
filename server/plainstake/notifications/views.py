from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.common.serializers import validate_input
from plainstake.notifications.models import MAX_TOKEN_LENGTH, PushToken
from plainstake.notifications.services import register_push_token
from plainstake.users.authentication import get_request_session


class PushTokenSerializer(serializers.Serializer[Any]):
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH)
    platform = serializers.ChoiceField(choices=PushToken.Platform.values)


class PushTokenView(APIView):
    @extend_schema(operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(PushTokenSerializer, request.data)
        register_push_token(session=get_request_session(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
