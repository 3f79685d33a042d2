from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.brokers.selectors import list_connections
from plainstake.common.serializers import validate_input
from plainstake.sync.linking import link_connection
from plainstake.sync.serializers import CompleteBrokerLoginSerializer, LinkedConnectionSerializer
from plainstake.sync.services import sync_user_connections
from plainstake.users.authentication import get_request_user


class BrokerLoginCompletionView(APIView):
    throttle_scope = "broker_login"

    @extend_schema(
        operation_id="completeBrokerLogin", request=CompleteBrokerLoginSerializer, responses=LinkedConnectionSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        connection = link_connection(user=user, **validate_input(CompleteBrokerLoginSerializer, request.data))
        linked_connection = next(listed for listed in list_connections(user) if listed.id == connection.id)
        return Response(LinkedConnectionSerializer(linked_connection).data)


class SyncView(APIView):
    throttle_scope = "sync"

    @extend_schema(operation_id="syncConnections", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Read every active connection now. A failure shows in the portfolio's notices and connections."""
        sync_user_connections(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
