from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.common.serializers import validate_input
from plainstake.market_data import serializers
from plainstake.market_data.charts import get_price_chart
from plainstake.market_data.currencies import list_display_currencies
from plainstake.market_data.instrument_details import get_instrument_detail, get_profile_or_404
from plainstake.market_data.search import list_largest_instruments, search_instruments
from plainstake.market_data.services import ensure_market_data
from plainstake.market_data.symbols import normalize_symbol


class InstrumentSearchView(APIView):
    @extend_schema(
        operation_id="searchInstruments",
        parameters=[serializers.InstrumentSearchQuerySerializer],
        responses=serializers.InstrumentListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.InstrumentSearchQuerySerializer, request.query_params)["query"]
        instruments = search_instruments(query) if query else list_largest_instruments()
        return Response(serializers.InstrumentListSerializer(serializers.InstrumentList(instruments)).data)


class InstrumentDetailView(APIView):
    @extend_schema(operation_id="getInstrument", responses=serializers.InstrumentDetailSerializer)
    def get(self, request: Request, symbol: str) -> Response:
        symbol = normalize_symbol(symbol)
        ensure_market_data([symbol])
        return Response(serializers.InstrumentDetailSerializer(get_instrument_detail(symbol)).data)


class PriceChartView(APIView):
    @extend_schema(
        operation_id="getInstrumentChart",
        parameters=[serializers.PriceChartQuerySerializer],
        responses=serializers.PriceChartSerializer,
    )
    def get(self, request: Request, symbol: str) -> Response:
        period = validate_input(serializers.PriceChartQuerySerializer, request.query_params)["period"]
        symbol = normalize_symbol(symbol)
        ensure_market_data([symbol])
        return Response(serializers.PriceChartSerializer(get_price_chart(get_profile_or_404(symbol), period)).data)


class CurrencyListView(APIView):
    @extend_schema(operation_id="listCurrencies", responses=serializers.DisplayCurrencyListSerializer)
    def get(self, request: Request) -> Response:
        currencies = serializers.DisplayCurrencyList(list_display_currencies())
        return Response(serializers.DisplayCurrencyListSerializer(currencies).data)
