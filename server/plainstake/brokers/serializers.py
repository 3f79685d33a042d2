from dataclasses import dataclass
from typing import Any

from rest_framework import serializers

from plainstake.brokers.interface import Broker, ConnectionMode
from plainstake.brokers.login import HostedLogin
from plainstake.brokers.selectors import LinkedAccount, LinkedConnection
from plainstake.common.serializers import MAX_NAME_LENGTH, OutputSerializer


@dataclass(frozen=True)
class BrokerList:
    results: list[Broker]


@dataclass(frozen=True)
class LinkedAccountList:
    results: list[LinkedAccount]


@dataclass(frozen=True)
class LinkedConnectionList:
    results: list[LinkedConnection]


class BrokerListSerializer(OutputSerializer[BrokerList]):
    class Meta:
        dataclass = BrokerList


class LinkedAccountListSerializer(OutputSerializer[LinkedAccountList]):
    class Meta:
        dataclass = LinkedAccountList


class LinkedConnectionListSerializer(OutputSerializer[LinkedConnectionList]):
    class Meta:
        dataclass = LinkedConnectionList


class HostedLoginSerializer(OutputSerializer[HostedLogin]):
    class Meta:
        dataclass = HostedLogin


class StartBrokerLoginSerializer(serializers.Serializer[Any]):
    broker_id = serializers.CharField(max_length=MAX_NAME_LENGTH)
    mode = serializers.ChoiceField(choices=ConnectionMode.values, default=ConnectionMode.READ_ONLY.value)
    connection_id = serializers.UUIDField(required=False, help_text="Set to repair or upgrade that connection.")
