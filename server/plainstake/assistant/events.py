"""The frames of the WebSocket, and their publication to a user's open sockets."""

import json
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework.renderers import JSONRenderer
from rest_framework.views import APIView

from plainstake.assistant.models import Message
from plainstake.assistant.serializers import ConversationSerializer, MessageSerializer
from plainstake.common.serializers import validate_input

READY_FRAME = json.dumps({"type": "ready"})


class SocketAuthenticationSerializer(serializers.Serializer[Any]):
    """The first frame that the client sends on /socket."""

    type = serializers.ChoiceField(["authenticate"])
    access_token = serializers.CharField()


class SocketReadyEventSerializer(serializers.Serializer[Any]):
    """The socket is authenticated, and every later change is delivered."""

    type = serializers.ChoiceField(["ready"])


class SocketMessageEventSerializer(serializers.Serializer[Any]):
    """An answer changed. The event carries the whole message; the one with the highest revision is current."""

    type = serializers.ChoiceField(["message"])
    conversation = ConversationSerializer()
    message = MessageSerializer()


MESSAGE_EVENT_SERIALIZER = SocketMessageEventSerializer()


def parse_access_token(frame: str) -> str:
    try:
        return str(validate_input(SocketAuthenticationSerializer, json.loads(frame))["access_token"])
    except (ValueError, RecursionError, ValidationError) as error:
        raise AuthenticationFailed("The first frame must be a SocketAuthentication.") from error


def get_answer_group_name(user_id: UUID) -> str:
    return f"answers.{user_id}"


def publish_message(message: Message) -> None:
    """Send message on commit. A failure is only logged, because the app refetches a silent, unfinished message."""
    event = {"type": "message", "conversation": message.conversation, "message": message}
    frame = JSONRenderer().render(MESSAGE_EVENT_SERIALIZER.to_representation(event)).decode()
    # Not functools.partial: Django logs a failed callback by its __qualname__, which a partial lacks.
    transaction.on_commit(lambda: _send_frame(message.conversation.user_id, frame), robust=True)


def add_socket_components(result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any) -> dict[str, Any]:
    """A drf-spectacular postprocessing hook: no HTTP operation refers to the frames, so they are added here."""
    schema = AutoSchema()
    schema.registry = generator.registry
    schema.view = APIView(request=None)
    for frame_serializer in (SocketAuthenticationSerializer, SocketReadyEventSerializer, SocketMessageEventSerializer):
        schema.resolve_serializer(frame_serializer, "response")
    return {**result, "components": generator.registry.build({})}


def _send_frame(user_id: UUID, frame: str) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    async_to_sync(channel_layer.group_send)(get_answer_group_name(user_id), {"type": "forward.frame", "frame": frame})
