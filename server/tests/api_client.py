from pathlib import Path

import requests
import schemathesis
from rest_framework.test import APIClient

SCHEMA_PATH = Path(__file__).parents[1] / "openapi.yaml"
SCHEMA = schemathesis.openapi.from_path(SCHEMA_PATH)


class ValidatingAPIClient(APIClient):
    """Fails the test when the response of an operation in openapi.yaml has an undeclared status or body."""

    def request(self, **environ):
        response = super().request(**environ)
        request = response.wsgi_request
        if operation := SCHEMA.find_operation_by_path(request.method, request.path):
            validate_response(operation, response)
        return response


def validate_response(operation, response):
    assert operation.responses.find_by_status_code(response.status_code), (
        f"openapi.yaml does not declare status {response.status_code} for {operation.label}."
    )
    operation.validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.items()},
            content=response.content,
            request=requests.Request(operation.method, response.wsgi_request.build_absolute_uri()).prepare(),
            elapsed=0,
            verify=False,
        )
    )
