from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from plainstake.common.serializers import OutputSerializer
from plainstake.user_lifecycle.selectors import ConnectionDependents, CurrentUser

TIME_ZONE_NAMES = available_timezones()


class CurrentUserSerializer(OutputSerializer[CurrentUser]):
    class Meta:
        dataclass = CurrentUser


class ConnectionDependentsSerializer(OutputSerializer[ConnectionDependents]):
    class Meta:
        dataclass = ConnectionDependents


class PreferencesSerializer(serializers.Serializer[Any]):
    display_currency = serializers.CharField(max_length=3, required=False)
    time_zone = serializers.CharField(required=False)

    def validate_display_currency(self, currency: str) -> str:
        return currency.upper()

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in TIME_ZONE_NAMES:
            raise serializers.ValidationError("time_zone is not an IANA time zone name.", "time_zone_unknown")
        return time_zone
