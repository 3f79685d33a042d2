from channels.routing import URLRouter
from django.urls import path

from plainstake.assistant.consumers import AnswerConsumer

# The stubs of Django and Channels disagree on the type of an ASGI route.
websocket_router = URLRouter([path("socket", AnswerConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
