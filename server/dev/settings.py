"""Development settings: local services, fake providers and the /dev routes."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, env
from config.settings.connections import build_cache_settings, build_channel_layer_settings, build_database_settings

SECRET_KEY = "development-only-secret-key-for-signing-tokens"
BROKER_TOKEN_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1icm9rZXItdG9rZW4ta2U="]
ALLOWED_HOSTS = ["*"]
API_URL: str = env.str("API_URL", default=f"http://127.0.0.1:{env.int('API_PORT', default=8000)}")

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
ROOT_URLCONF = "dev.urls"

DATABASE_URL: str = env.str("DATABASE_URL", default="postgres:///plainstake")
REDIS_URL: str = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
DATABASES = {
    "default": build_database_settings(DATABASE_URL, pool_size=env.int("DATABASE_POOL_SIZE", default=10)),
    # A second connection to the same database, so that a caller's rollback cannot undo a fake provider's write.
    "fakes": build_database_settings(DATABASE_URL, pool_size=env.int("DATABASE_POOL_SIZE", default=10)),
}
DATABASE_ROUTERS = ["dev.routers.FakesRouter"]
CACHES = build_cache_settings(REDIS_URL)
CHANNEL_LAYERS = build_channel_layer_settings(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

BROKER_GATEWAY = "dev.fakes.broker_gateway.FakeBrokerGateway"
MARKET_DATA = "dev.fakes.market_data.FakeMarketData"
PUSH_SENDER = "dev.fakes.push_sender.FakePushSender"
ASSISTANT = env.str("ASSISTANT", default="dev.fakes.assistant.FakeAssistant")
EMAIL_BACKEND = "dev.fakes.email_backend.FakeEmailBackend"
DEFAULT_FROM_EMAIL = "Plainstake <sign-in@plainstake.example>"

APPLE_CLIENT_IDS = GOOGLE_CLIENT_IDS = ["plainstake-development"]
APPLE_KEY_SET_URL = GOOGLE_KEY_SET_URL = f"{API_URL}/dev/identity-keys"
# The development sign-in sends no authorization code, so there is nothing to exchange or revoke.
APPLE_TOKEN_URL = APPLE_REVOCATION_URL = ""

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
