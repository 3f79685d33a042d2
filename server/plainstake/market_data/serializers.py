from dataclasses import dataclass
from typing import Any

from rest_framework import serializers

from plainstake.common.serializers import MAX_NAME_LENGTH, OutputSerializer, PeriodField
from plainstake.market_data.charts import PriceChart
from plainstake.market_data.currencies import DisplayCurrency
from plainstake.market_data.instrument_details import InstrumentDetail
from plainstake.market_data.selectors import InstrumentSummary


@dataclass(frozen=True)
class InstrumentList:
    results: list[InstrumentSummary]


@dataclass(frozen=True)
class DisplayCurrencyList:
    results: list[DisplayCurrency]


class InstrumentSearchQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(
        max_length=MAX_NAME_LENGTH, allow_blank=True, default="", help_text="Blank lists the largest instruments."
    )


class PriceChartQuerySerializer(serializers.Serializer[Any]):
    period = PeriodField()


class InstrumentListSerializer(OutputSerializer[InstrumentList]):
    class Meta:
        dataclass = InstrumentList


class InstrumentDetailSerializer(OutputSerializer[InstrumentDetail]):
    class Meta:
        dataclass = InstrumentDetail


class PriceChartSerializer(OutputSerializer[PriceChart]):
    class Meta:
        dataclass = PriceChart


class DisplayCurrencyListSerializer(OutputSerializer[DisplayCurrencyList]):
    class Meta:
        dataclass = DisplayCurrencyList
