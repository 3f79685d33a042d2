from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.brokers.login import start_login
from plainstake.brokers.selectors import list_accounts, list_brokers, list_connections
from plainstake.brokers.serializers import (
    BrokerList,
    BrokerListSerializer,
    HostedLoginSerializer,
    LinkedAccountList,
    LinkedAccountListSerializer,
    LinkedConnectionList,
    LinkedConnectionListSerializer,
    StartBrokerLoginSerializer,
)
from plainstake.common.serializers import validate_input
from plainstake.users.authentication import get_request_user


class BrokerListView(APIView):
    @extend_schema(operation_id="listBrokers", responses=BrokerListSerializer)
    def get(self, request: Request) -> Response:
        return Response(BrokerListSerializer(BrokerList(list_brokers())).data)


class AccountListView(APIView):
    @extend_schema(operation_id="listAccounts", responses=LinkedAccountListSerializer)
    def get(self, request: Request) -> Response:
        accounts = list_accounts(get_request_user(request))
        return Response(LinkedAccountListSerializer(LinkedAccountList(accounts)).data)


class ConnectionListView(APIView):
    @extend_schema(operation_id="listConnections", responses=LinkedConnectionListSerializer)
    def get(self, request: Request) -> Response:
        connections = list_connections(get_request_user(request))
        return Response(LinkedConnectionListSerializer(LinkedConnectionList(connections)).data)


class BrokerLoginView(APIView):
    throttle_scope = "broker_login"

    @extend_schema(
        operation_id="startBrokerLogin", request=StartBrokerLoginSerializer, responses={201: HostedLoginSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(StartBrokerLoginSerializer, request.data)
        hosted_login = start_login(user=get_request_user(request), **fields)
        return Response(HostedLoginSerializer(hosted_login).data, status=status.HTTP_201_CREATED)
