"""Settings shared by production, development and tests. Addresses, secrets and providers are set by each of those."""

from datetime import timedelta
from typing import Any

import django_stubs_ext
import environ

# Makes Django classes subscriptable at runtime, for type annotations.
django_stubs_ext.monkeypatch()

env = environ.Env()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "plainstake.users",
    "plainstake.market_data",
    "plainstake.notifications",
    "plainstake.brokers",
    "plainstake.portfolio",
    "plainstake.sync",
    "plainstake.goals",
    "plainstake.orders",
    "plainstake.alerts",
    "plainstake.baskets",
    "plainstake.assistant",
    "plainstake.user_lifecycle",
]
MIDDLEWARE = [
    "config.health.HealthCheckMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # Last and synchronous, so that Django runs the whole list in one thread rather than switching for each entry.
    "config.caching.NoStoreMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "users.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
EMAIL_TIMEOUT = 10

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["plainstake.users.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "plainstake.users.permissions.HasAcceptedDisclaimer",
    ],
    "DEFAULT_PARSER_CLASSES": ["plainstake.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "plainstake.common.pagination.CreatedAtCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "plainstake.common.schema.ApiSchema",
    # A view opts in by setting throttle_scope to one of the rates below.
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "code_by_email": "10/hour",
        "code_by_ip": "60/hour",
        "sign_in": "30/min",
        "broker_login": "30/min",
        "sync": "20/min",
        "question": "60/min",
        "alert_parse": "240/min",
        "theme_match": "60/min",
    },
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
DRF_STANDARDIZED_ERRORS = {"EXCEPTION_HANDLER_CLASS": "plainstake.common.exception_handling.ApiExceptionHandler"}
SPECTACULAR_SETTINGS = {
    "TITLE": "Plainstake API",
    "VERSION": "1.1.0",
    "SCHEMA_PATH_PREFIX": "",
    "SERVE_URLCONF": "config.urls",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, enums stay inline and need no globally unique names.
    "POSTPROCESSING_HOOKS": ["plainstake.assistant.events.add_socket_components"],
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_ROUTES = {"plainstake.assistant.tasks.answer_question": {"queue": "answers"}}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# With emulation, a worker that holds a prefetched task exits when Redis goes away. Lost work is found in PostgreSQL.
CELERY_BROKER_TRANSPORT_OPTIONS = {"ack_emulation": False}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

APP_SCHEME = "plainstake"
MINIMUM_APP_VERSION: str = env.str("MINIMUM_APP_VERSION", default="1.0.0")
APPLE_CLIENT_IDS: list[str] = env.list("APPLE_CLIENT_IDS", default=[])
GOOGLE_CLIENT_IDS: list[str] = env.list("GOOGLE_CLIENT_IDS", default=[])
APPLE_KEY_SET_URL = "https://appleid.apple.com/auth/keys"
APPLE_TOKEN_URL = "https://appleid.apple.com/auth/token"
APPLE_REVOCATION_URL = "https://appleid.apple.com/auth/revoke"
APPLE_TEAM_ID = APPLE_KEY_ID = APPLE_PRIVATE_KEY = ""
GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"

ASSISTANT: str = env.str("ASSISTANT", default="plainstake.assistant.built_in.BuiltInAssistant")
LANGUAGE_MODEL_URL: str = env.str("LANGUAGE_MODEL_URL", default="")
LANGUAGE_MODEL_NAME: str = env.str("LANGUAGE_MODEL_NAME", default="")
LANGUAGE_MODEL_API_KEY: str = env.str("LANGUAGE_MODEL_API_KEY", default="")
