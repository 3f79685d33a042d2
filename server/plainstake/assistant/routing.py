from django.urls import path

from plainstake.assistant.consumers import AnswerConsumer

websocket_urlpatterns = [path("socket", AnswerConsumer.as_asgi())]  # type: ignore[arg-type]
