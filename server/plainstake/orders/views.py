from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.common.serializers import validate_input
from plainstake.market_data.services import ensure_market_data
from plainstake.orders.confirmation import confirm_orders
from plainstake.orders.drafts import create_manual_order
from plainstake.orders.models import OrderBatch, StatusReason
from plainstake.orders.selectors import (
    describe_batch,
    describe_order,
    get_batch,
    get_order,
    get_order_context,
    list_batches,
    summarize_batch,
)
from plainstake.orders.serializers import (
    ConfirmOrdersSerializer,
    CreateOrderSerializer,
    OrderBatchDetailSerializer,
    OrderBatchQuerySerializer,
    OrderBatchSummarySerializer,
    OrderContextQuerySerializer,
    OrderContextSerializer,
    OrderDetailSerializer,
)
from plainstake.orders.tracking import cancel_order
from plainstake.orders.transitions import cancel_drafts
from plainstake.users.authentication import get_request_user


def respond_with_batch(request: Request, batch_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    batch = get_batch(user=get_request_user(request), batch_id=batch_id)
    return Response(OrderBatchDetailSerializer(describe_batch(batch)).data, status=status_code)


class OrderContextView(APIView):
    @extend_schema(
        operation_id="getOrderContext", parameters=[OrderContextQuerySerializer], responses=OrderContextSerializer
    )
    def get(self, request: Request) -> Response:
        symbol = validate_input(OrderContextQuerySerializer, request.query_params)["symbol"]
        ensure_market_data([symbol])
        return Response(OrderContextSerializer(get_order_context(user=get_request_user(request), symbol=symbol)).data)


class OrderListView(APIView):
    @extend_schema(operation_id="createOrder", request=CreateOrderSerializer, responses={201: OrderDetailSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(CreateOrderSerializer, request.data)
        order = create_manual_order(user=get_request_user(request), **fields)
        return Response(OrderDetailSerializer(describe_order(order)).data, status=status.HTTP_201_CREATED)


class OrderView(APIView):
    @extend_schema(operation_id="getOrder", responses=OrderDetailSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        order = get_order(user=get_request_user(request), order_id=order_id)
        return Response(OrderDetailSerializer(describe_order(order)).data)


class OrderConfirmationView(APIView):
    @extend_schema(operation_id="confirmOrders", request=ConfirmOrdersSerializer, responses=OrderBatchDetailSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(ConfirmOrdersSerializer, request.data)
        return respond_with_batch(request, confirm_orders(user=get_request_user(request), **fields))


class OrderCancellationView(APIView):
    @extend_schema(operation_id="cancelOrder", request=None, responses=OrderBatchDetailSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        order = get_order(user=get_request_user(request), order_id=order_id)
        cancel_order(order)
        return respond_with_batch(request, order.batch_id)


class OrderBatchListView(GenericAPIView[OrderBatch]):
    @extend_schema(
        operation_id="listOrderBatches",
        parameters=[OrderBatchQuerySerializer],
        responses=OrderBatchSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        fields = validate_input(OrderBatchQuerySerializer, request.query_params)
        batches = self.paginate_queryset(list_batches(user=get_request_user(request), **fields)) or []
        return self.get_paginated_response(
            [OrderBatchSummarySerializer(summarize_batch(batch)).data for batch in batches]
        )


class OrderBatchView(APIView):
    @extend_schema(operation_id="getOrderBatch", responses=OrderBatchDetailSerializer)
    def get(self, request: Request, batch_id: UUID) -> Response:
        return respond_with_batch(request, batch_id)


class OrderBatchDiscardView(APIView):
    @extend_schema(operation_id="discardOrderBatch", request=None, responses=OrderBatchDetailSerializer)
    def post(self, request: Request, batch_id: UUID) -> Response:
        batch = get_batch(user=get_request_user(request), batch_id=batch_id)
        cancel_drafts(batch.orders.all(), StatusReason.USER_REQUEST)
        return respond_with_batch(request, batch_id)
