from urllib.parse import urlsplit

from config.settings.connections import build_cache_settings, build_channel_layer_settings, build_database_settings
from dev.settings import *  # noqa: F403
from dev.settings import DATABASE_URL, REDIS_URL

TEST_REDIS_DATABASE_INDEX = 1

REDIS_URL = urlsplit(REDIS_URL)._replace(path=f"/{TEST_REDIS_DATABASE_INDEX}").geturl()
CACHES = build_cache_settings(REDIS_URL)
CHANNEL_LAYERS = build_channel_layer_settings(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

DATABASES = {alias: build_database_settings(DATABASE_URL, pool_size=0) for alias in ("default", "fakes")}
DATABASES["fakes"]["TEST"] = {"MIRROR": "default"}
