from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

# Django attaches the request, whose query string can hold a login code. Celery attaches task arguments as "data".
SENSITIVE_RECORD_ATTRIBUTES = ["request", "data"]


def create_json_formatter() -> JsonFormatter:
    return JsonFormatter(
        "%(levelname)s %(name)s %(message)s",
        timestamp=True,
        reserved_attrs=[*RESERVED_ATTRS, *SENSITIVE_RECORD_ATTRIBUTES],
    )
