from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.analytics.periods import Period
from plainstake.common.serializers import validate_input
from plainstake.portfolio.results.performance import DateRange
from plainstake.portfolio.selectors.concentration import get_concentration_detail
from plainstake.portfolio.selectors.holdings import get_holding_detail
from plainstake.portfolio.selectors.movers import get_daily_movers
from plainstake.portfolio.selectors.performance import get_holding_performance, get_performance, get_performance_detail
from plainstake.portfolio.selectors.week import get_week_summary
from plainstake.portfolio.serializers import (
    AccountQuerySerializer,
    ConcentrationDetailSerializer,
    DailyMoversSerializer,
    HoldingDetailSerializer,
    HoldingPerformanceSerializer,
    PerformanceDetailSerializer,
    PerformanceSerializer,
    PeriodQuerySerializer,
    PortfolioSerializer,
    WeekSummarySerializer,
)
from plainstake.portfolio.snapshot import Snapshot, load_snapshot
from plainstake.users.authentication import get_request_user


def load_request_snapshot(request: Request) -> Snapshot:
    query = validate_input(AccountQuerySerializer, request.query_params)
    return load_snapshot(get_request_user(request), query.get("account_id"))


def get_request_period(request: Request) -> Period | DateRange:
    query = validate_input(PeriodQuerySerializer, request.query_params)
    return DateRange(query["first_date"]) if "first_date" in query else query["period"]


class PortfolioView(APIView):
    @extend_schema(operation_id="getPortfolio", parameters=[AccountQuerySerializer], responses=PortfolioSerializer)
    def get(self, request: Request) -> Response:
        return Response(PortfolioSerializer(load_request_snapshot(request).portfolio).data)


class PerformanceView(APIView):
    @extend_schema(operation_id="getPerformance", parameters=[PeriodQuerySerializer], responses=PerformanceSerializer)
    def get(self, request: Request) -> Response:
        performance = get_performance(load_request_snapshot(request), get_request_period(request))
        return Response(PerformanceSerializer(performance).data)


class PerformanceDetailView(APIView):
    @extend_schema(
        operation_id="getPerformanceDetail", parameters=[PeriodQuerySerializer], responses=PerformanceDetailSerializer
    )
    def get(self, request: Request) -> Response:
        detail = get_performance_detail(load_request_snapshot(request), get_request_period(request))
        return Response(PerformanceDetailSerializer(detail).data)


class ConcentrationDetailView(APIView):
    @extend_schema(
        operation_id="getConcentrationDetail",
        parameters=[AccountQuerySerializer],
        responses=ConcentrationDetailSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(ConcentrationDetailSerializer(get_concentration_detail(load_request_snapshot(request))).data)


class DailyMoversView(APIView):
    @extend_schema(operation_id="getDailyMovers", parameters=[AccountQuerySerializer], responses=DailyMoversSerializer)
    def get(self, request: Request) -> Response:
        return Response(DailyMoversSerializer(get_daily_movers(load_request_snapshot(request))).data)


class WeekSummaryView(APIView):
    @extend_schema(operation_id="getWeekSummary", parameters=[AccountQuerySerializer], responses=WeekSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(WeekSummarySerializer(get_week_summary(load_request_snapshot(request))).data)


class HoldingView(APIView):
    @extend_schema(operation_id="getHolding", parameters=[AccountQuerySerializer], responses=HoldingDetailSerializer)
    def get(self, request: Request, symbol: str) -> Response:
        detail = get_holding_detail(load_request_snapshot(request), symbol)
        if detail is None:
            raise Http404(f"No holding with symbol {symbol!r}.")
        return Response(HoldingDetailSerializer(detail).data)


class HoldingPerformanceView(APIView):
    @extend_schema(
        operation_id="getHoldingPerformance", parameters=[PeriodQuerySerializer], responses=HoldingPerformanceSerializer
    )
    def get(self, request: Request, symbol: str) -> Response:
        performance = get_holding_performance(load_request_snapshot(request), symbol, get_request_period(request))
        return Response(HoldingPerformanceSerializer(performance).data)
