from typing import Any

from rest_framework import serializers

from plainstake.common.serializers import OutputSerializer, PeriodField
from plainstake.portfolio.results.changes import DailyMovers, WeekSummary
from plainstake.portfolio.results.concentration import ConcentrationDetail
from plainstake.portfolio.results.overview import HoldingDetail, Portfolio
from plainstake.portfolio.results.performance import HoldingPerformance, Performance, PerformanceDetail


class AccountQuerySerializer(serializers.Serializer[Any]):
    account_id = serializers.UUIDField(required=False, help_text="Limits every figure to one account.")


class PeriodQuerySerializer(AccountQuerySerializer):
    period = PeriodField()
    first_date = serializers.DateField(required=False, help_text="Replaces period with the range from this date on.")


class PortfolioSerializer(OutputSerializer[Portfolio]):
    class Meta:
        dataclass = Portfolio


class PerformanceSerializer(OutputSerializer[Performance]):
    class Meta:
        dataclass = Performance


class PerformanceDetailSerializer(OutputSerializer[PerformanceDetail]):
    class Meta:
        dataclass = PerformanceDetail


class ConcentrationDetailSerializer(OutputSerializer[ConcentrationDetail]):
    class Meta:
        dataclass = ConcentrationDetail


class DailyMoversSerializer(OutputSerializer[DailyMovers]):
    class Meta:
        dataclass = DailyMovers


class WeekSummarySerializer(OutputSerializer[WeekSummary]):
    class Meta:
        dataclass = WeekSummary


class HoldingDetailSerializer(OutputSerializer[HoldingDetail]):
    class Meta:
        dataclass = HoldingDetail


class HoldingPerformanceSerializer(OutputSerializer[HoldingPerformance]):
    class Meta:
        dataclass = HoldingPerformance
