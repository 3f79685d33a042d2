from functools import cache
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string


def load_provider(setting_name: str) -> Any:
    """Return the process-wide instance of the class whose dotted path is the value of setting_name."""
    return _create_provider(getattr(settings, setting_name))


@cache
def _create_provider(dotted_path: str) -> Any:
    return import_string(dotted_path)()
