"""A short, seeded Schemathesis run over every operation, as a user who owns one object of each kind."""

import hypothesis
import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from plainstake.users.sessions import create_session
from tests.api_client import SCHEMA_PATH

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = 5


@pytest.fixture
def operations(settings):
    """Deletions are last, and that of the user last of all, so that the other operations find their objects."""
    settings.ALLOWED_HOSTS = ["*"]
    settings.APPLE_CLIENT_IDS = settings.GOOGLE_CLIENT_IDS = []
    schema = schemathesis.openapi.from_path(SCHEMA_PATH)
    schema.app = get_wsgi_application()
    all_operations = [result.ok() for result in schema.get_all_operations()]
    return sorted(all_operations, key=lambda item: (item.method == "delete", -len(item.path)))


def check_operation(operation, headers, request_fields):
    modes = strategies.sampled_from(list(schemathesis.GenerationMode))

    @hypothesis.settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck))
    @hypothesis.given(modes.flatmap(lambda mode: operation.as_strategy(generation_mode=mode)))
    def check_case(case):
        for values in (case.path_parameters, case.query, case.body):
            if isinstance(values, dict):
                values.update(
                    {name: str(request_fields[name]) for name in values if is_reference(name, request_fields)}
                )
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()


def is_reference(name, request_fields):
    return name in request_fields and (name == "symbol" or name.endswith("_id"))


@pytest.mark.django_db(transaction=True)
def test_generated_requests_get_no_server_error_and_no_response_off_schema(user, operations, request_fields):
    headers = {"Authorization": f"Bearer {create_session(user).access}"}

    for operation in operations:
        check_operation(operation, headers, request_fields)
