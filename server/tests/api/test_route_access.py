"""Tries every operation in openapi.yaml as no user, and on the objects of another user."""

import re
from uuid import uuid4

import pytest
import yaml

from tests.api_client import SCHEMA_PATH
from tests.users.factories import UserFactory

PATHS = yaml.safe_load(SCHEMA_PATH.read_text())["paths"]
OPERATIONS = [(method, path) for path, operations in PATHS.items() for method in operations]
PRIVATE_OPERATIONS = [(method, path) for method, path in OPERATIONS if not path.startswith(("/auth/", "/config"))]
OWNED_ID_NAMES = {
    "account_id",
    "alert_id",
    "basket_id",
    "batch_id",
    "connection_id",
    "conversation_id",
    "goal_id",
    "order_id",
}


def list_parameter_names(method, path):
    return {parameter["name"] for parameter in PATHS[path][method].get("parameters", [])}


PATHS_WITH_ID_IN_BODY = {"/orders", "/orders/confirm", "/baskets", "/goals", "/broker-logins"}
OWNED_OBJECT_OPERATIONS = [
    (method, path)
    for method, path in OPERATIONS
    if list_parameter_names(method, path) & OWNED_ID_NAMES or (method == "post" and path in PATHS_WITH_ID_IN_BODY)
]


def send_request(client, method, path, fields):
    url = path.format(**fields)
    if method == "get":
        return client.get(url, {name: fields[name] for name in list_parameter_names(method, path) if name in fields})
    return getattr(client, method)(url, fields)


def get_error_codes(response):
    return [error["code"] for error in response.json()["errors"]] if response.status_code >= 400 else []


def fill_path(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_request_without_user_is_unauthorized(anonymous_client, method, path):
    assert getattr(anonymous_client, method)(fill_path(path)).status_code == 401


@pytest.mark.parametrize(("method", "path"), [item for item in PRIVATE_OPERATIONS if not item[1].startswith("/me")])
def test_request_before_disclaimer_is_forbidden(db, create_api_client, method, path):
    client = create_api_client(UserFactory(disclaimer_accepted_at=None))

    assert get_error_codes(getattr(client, method)(fill_path(path))) == ["disclaimer_required"]


@pytest.mark.parametrize(("method", "path"), OWNED_OBJECT_OPERATIONS)
def test_object_is_found_only_by_its_owner(api_client, create_api_client, request_fields, method, path):
    other_response = send_request(create_api_client(UserFactory()), method, path, request_fields)
    owner_response = send_request(api_client, method, path, request_fields)

    assert get_error_codes(other_response) in (["not_found"], ["account_not_found"])
    assert owner_response.status_code != 404


@pytest.mark.parametrize("path", [path for method, path in PRIVATE_OPERATIONS if method == "get" and "{" not in path])
def test_list_contains_no_object_of_another_user(create_api_client, request_fields, path):
    content = create_api_client(UserFactory()).get(path).content.decode()

    assert [name for name in OWNED_ID_NAMES if str(request_fields[name]) in content] == []
