from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.baskets import serializers
from plainstake.baskets.editing import BasketInput, create_basket, delete_basket, update_basket, validate_items
from plainstake.baskets.investing import draft_investment, get_investment_proposal
from plainstake.baskets.models import Basket
from plainstake.baskets.performance import calculate_performance, get_basket_performance
from plainstake.baskets.plans import delete_plan, preview_plan, save_plan, set_plan_status
from plainstake.baskets.rebalancing import discard_second_step, draft_rebalance, get_rebalance_proposal
from plainstake.baskets.selectors import get_basket, get_basket_detail, list_assignable_shares, list_basket_summaries
from plainstake.baskets.theme_matching import match_theme
from plainstake.baskets.themes import get_theme, list_themes
from plainstake.common.serializers import validate_input
from plainstake.orders.serializers import OrderBatchDetailSerializer
from plainstake.orders.views import respond_with_batch
from plainstake.users.authentication import get_request_user


def get_request_basket(request: Request, basket_id: UUID) -> Basket:
    return get_basket(user=get_request_user(request), basket_id=basket_id)


def respond_with_basket(request: Request, basket_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    detail = get_basket_detail(get_request_basket(request, basket_id))
    return Response(serializers.BasketDetailSerializer(detail).data, status=status_code)


class ThemeListView(APIView):
    @extend_schema(operation_id="listThemes", responses=serializers.ThemeListSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.ThemeListSerializer(serializers.ThemeList(list_themes())).data)


class ThemeView(APIView):
    @extend_schema(operation_id="getTheme", responses=serializers.ThemeDetailSerializer)
    def get(self, request: Request, theme_id: str) -> Response:
        return Response(serializers.ThemeDetailSerializer(get_theme(theme_id)).data)


class ThemeMatchView(APIView):
    throttle_scope = "theme_match"

    @extend_schema(
        operation_id="matchTheme", request=serializers.ThemeTextSerializer, responses=serializers.ThemeMatchSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.ThemeTextSerializer, request.data)
        return Response(serializers.ThemeMatchSerializer(match_theme(**fields)).data)


class BasketListView(APIView):
    @extend_schema(operation_id="listBaskets", responses=serializers.BasketListSerializer)
    def get(self, request: Request) -> Response:
        summaries = list_basket_summaries(get_request_user(request))
        return Response(serializers.BasketListSerializer(serializers.BasketList(summaries)).data)

    @extend_schema(
        operation_id="createBasket",
        request=serializers.BasketInputSerializer,
        responses={201: serializers.BasketDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        basket_input = BasketInput(**validate_input(serializers.BasketInputSerializer, request.data))
        basket = create_basket(user=get_request_user(request), basket_input=basket_input)
        return respond_with_basket(request, basket.id, status.HTTP_201_CREATED)


class BasketPreviewView(APIView):
    @extend_schema(
        operation_id="previewBasketPerformance",
        request=serializers.BasketPreviewSerializer,
        responses=serializers.BasketPerformanceSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.BasketPreviewSerializer, request.data)
        validate_items(fields["items"])
        weights = {item.symbol: item.target_weight for item in fields["items"]}
        return Response(serializers.BasketPerformanceSerializer(calculate_performance(weights, fields["period"])).data)


class AssignableSharesView(APIView):
    @extend_schema(
        operation_id="listAssignableShares",
        parameters=[serializers.AssignableSharesQuerySerializer],
        responses=serializers.AssignableSharesListSerializer,
    )
    def get(self, request: Request) -> Response:
        fields = validate_input(serializers.AssignableSharesQuerySerializer, request.query_params)
        shares = list_assignable_shares(user=get_request_user(request), **fields)
        return Response(serializers.AssignableSharesListSerializer(serializers.AssignableSharesList(shares)).data)


class BasketView(APIView):
    @extend_schema(operation_id="getBasket", responses=serializers.BasketDetailSerializer)
    def get(self, request: Request, basket_id: UUID) -> Response:
        return respond_with_basket(request, basket_id)

    @extend_schema(
        operation_id="updateBasket",
        request=serializers.BasketInputSerializer,
        responses=serializers.BasketDetailSerializer,
    )
    def put(self, request: Request, basket_id: UUID) -> Response:
        basket_input = BasketInput(**validate_input(serializers.BasketInputSerializer, request.data))
        update_basket(basket=get_request_basket(request, basket_id), basket_input=basket_input)
        return respond_with_basket(request, basket_id)

    @extend_schema(operation_id="deleteBasket", responses={204: None})
    def delete(self, request: Request, basket_id: UUID) -> Response:
        delete_basket(get_request_basket(request, basket_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class BasketPerformanceView(APIView):
    @extend_schema(
        operation_id="getBasketPerformance",
        parameters=[serializers.BasketPeriodSerializer],
        responses=serializers.BasketPerformanceSerializer,
    )
    def get(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.BasketPeriodSerializer, request.query_params)
        performance = get_basket_performance(get_request_basket(request, basket_id), **fields)
        return Response(serializers.BasketPerformanceSerializer(performance).data)


class RebalanceView(APIView):
    @extend_schema(operation_id="getRebalance", responses=serializers.RebalanceProposalSerializer)
    def get(self, request: Request, basket_id: UUID) -> Response:
        proposal = get_rebalance_proposal(get_request_basket(request, basket_id))
        return Response(serializers.RebalanceProposalSerializer(proposal).data)

    @extend_schema(operation_id="createRebalanceOrders", request=None, responses={201: OrderBatchDetailSerializer})
    def post(self, request: Request, basket_id: UUID) -> Response:
        batch = draft_rebalance(get_request_basket(request, basket_id))
        return respond_with_batch(request, batch.id, status.HTTP_201_CREATED)

    @extend_schema(operation_id="discardSecondStep", responses={204: None})
    def delete(self, request: Request, basket_id: UUID) -> Response:
        discard_second_step(get_request_basket(request, basket_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvestmentView(APIView):
    @extend_schema(
        operation_id="previewInvestment",
        parameters=[serializers.InvestmentAmountSerializer],
        responses=serializers.InvestmentProposalSerializer,
    )
    def get(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.InvestmentAmountSerializer, request.query_params)
        proposal = get_investment_proposal(get_request_basket(request, basket_id), **fields)
        return Response(serializers.InvestmentProposalSerializer(proposal).data)

    @extend_schema(
        operation_id="createInvestmentOrders",
        request=serializers.InvestmentAmountSerializer,
        responses={201: OrderBatchDetailSerializer},
    )
    def post(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.InvestmentAmountSerializer, request.data)
        batch = draft_investment(get_request_basket(request, basket_id), **fields)
        return respond_with_batch(request, batch.id, status.HTTP_201_CREATED)


class RecurringPlanView(APIView):
    @extend_schema(
        operation_id="saveRecurringPlan",
        request=serializers.RecurringPlanInputSerializer,
        responses=serializers.BasketDetailSerializer,
    )
    def put(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.RecurringPlanInputSerializer, request.data)
        save_plan(basket=get_request_basket(request, basket_id), **fields)
        return respond_with_basket(request, basket_id)

    @extend_schema(operation_id="deleteRecurringPlan", responses={204: None})
    def delete(self, request: Request, basket_id: UUID) -> Response:
        delete_plan(get_request_basket(request, basket_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class RecurringPlanStatusView(APIView):
    @extend_schema(
        operation_id="setRecurringPlanStatus",
        request=serializers.PlanStatusSerializer,
        responses=serializers.BasketDetailSerializer,
    )
    def put(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.PlanStatusSerializer, request.data)
        set_plan_status(basket=get_request_basket(request, basket_id), **fields)
        return respond_with_basket(request, basket_id)


class RecurringPlanPreviewView(APIView):
    @extend_schema(
        operation_id="previewRecurringPlan",
        parameters=[serializers.PlanScheduleSerializer],
        responses=serializers.RecurringPlanPreviewSerializer,
    )
    def get(self, request: Request, basket_id: UUID) -> Response:
        fields = validate_input(serializers.PlanScheduleSerializer, request.query_params)
        preview = preview_plan(basket=get_request_basket(request, basket_id), **fields)
        return Response(serializers.RecurringPlanPreviewSerializer(preview).data)
