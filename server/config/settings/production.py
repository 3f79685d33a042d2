"""Production settings. A variable without a default is required: start-up fails and names it."""

from config.settings.base import *  # noqa: F403
from config.settings.base import APPLE_CLIENT_IDS, env
from config.settings.connections import build_cache_settings, build_channel_layer_settings, build_database_settings

ONE_YEAR_IN_SECONDS = 365 * 24 * 60 * 60

SECRET_KEY = env.str("SECRET_KEY")
BROKER_TOKEN_KEYS = env.list("BROKER_TOKEN_KEYS")
_api_url = env.url("API_URL")
API_URL = _api_url.geturl().rstrip("/")
ALLOWED_HOSTS = [_api_url.hostname]

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL"), pool_size=env.int("DATABASE_POOL_SIZE", default=0))
}
REDIS_URL = env.str("REDIS_URL")
CACHES = build_cache_settings(REDIS_URL)
CHANNEL_LAYERS = build_channel_layer_settings(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

BROKER_GATEWAY = env.str("BROKER_GATEWAY")
MARKET_DATA = env.str("MARKET_DATA")
PUSH_SENDER = env.str("PUSH_SENDER")

if APPLE_CLIENT_IDS:
    APPLE_TEAM_ID = env.str("APPLE_TEAM_ID")
    APPLE_KEY_ID = env.str("APPLE_KEY_ID")
    APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", multiline=True)

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = True
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# TLS ends at a reverse proxy, which must overwrite X-Forwarded-Proto and append to X-Forwarded-For.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("TRUSTED_PROXY_COUNT", default=1)  # noqa: F405
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = ONE_YEAR_IN_SECONDS
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "config.logging.create_json_formatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        # At INFO, uvicorn logs IP addresses and query strings, also with --no-access-log, and the pool every use.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
        "psycopg.pool": {"level": "WARNING"},
    },
}
