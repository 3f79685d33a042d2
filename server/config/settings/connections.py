"""Builders for the settings that depend on DATABASE_URL and REDIS_URL."""

from typing import Any

import environ

# Both are below the app's 15 s request timeout, so that it receives a 503 rather than nothing.
CONNECTION_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10


def build_database_settings(database_url: str, *, pool_size: int) -> dict[str, Any]:
    """A pool_size of 0 disables pooling, which prefork Celery workers require."""
    database: dict[str, Any] = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", CONNECTION_TIMEOUT_SECONDS)
    if pool_size:
        options["pool"] = {
            "min_size": 1,
            "max_size": pool_size,
            "timeout": POOL_TIMEOUT_SECONDS,
            # Ends the pool's exponential backoff, which would otherwise delay recovery after a long outage.
            "reconnect_timeout": CONNECTION_TIMEOUT_SECONDS,
        }
    return database


def build_cache_settings(redis_url: str) -> dict[str, Any]:
    return {"default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": redis_url}}


def build_channel_layer_settings(redis_url: str) -> dict[str, Any]:
    # With a socket_timeout, redis-py sends through asyncio.wait_for, which can swallow a cancellation on Python 3.11
    # and leave a consumer running after its WebSocket has closed. TCP keepalive detects a dead connection instead.
    host = {"address": redis_url, "socket_timeout": None, "socket_connect_timeout": 5, "max_connections": 10_000}
    return {"default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [host]}}}
