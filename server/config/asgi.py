import gc
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from django.urls import get_resolver

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# Consumers import models, which need the app registry that get_asgi_application() loads.
from plainstake.assistant.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})

# Import every view now, and exempt the loaded modules from garbage collection: scanning them pauses a request.
get_resolver().check()
gc.freeze()
