from typing import Any

from rest_framework import serializers

from plainstake.brokers.selectors import LinkedConnection
from plainstake.common.serializers import OutputSerializer

MAX_CALLBACK_URL_LENGTH = 8192


class CompleteBrokerLoginSerializer(serializers.Serializer[Any]):
    callback_url = serializers.CharField(max_length=MAX_CALLBACK_URL_LENGTH, help_text="Where the hosted login ended.")


class LinkedConnectionSerializer(OutputSerializer[LinkedConnection]):
    class Meta:
        dataclass = LinkedConnection
