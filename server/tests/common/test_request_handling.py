from decimal import Decimal
from unittest.mock import Mock

import pytest
from django.db import InterfaceError, OperationalError

from plainstake.common.serializers import DecimalOutputField
from tests.responses import get_error


def test_body_over_64_kilobytes_is_refused(anonymous_client):
    assert get_error(anonymous_client.post("/auth/code", {"email": "a" * 65_536})) == (413, "request_too_large")


def test_deeply_nested_body_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code", "[" * 60_000, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_unknown_route_uses_the_api_error_format(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_redis_outage_is_reported_as_unavailable(anonymous_client, unreachable_redis):
    assert get_error(anonymous_client.post("/auth/code", {"email": "a@example.com"})) == (503, "service_unavailable")


@pytest.mark.parametrize("error_class", [OperationalError, InterfaceError])
def test_lost_database_connection_is_reported_as_unavailable(api_client, monkeypatch, error_class):
    monkeypatch.setattr("plainstake.users.authentication.authenticate_access_token", Mock(side_effect=error_class))

    assert get_error(api_client.get("/me")) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("value", "expected"),
    [("100.00", "100"), ("1E+3", "1000"), ("0.000123", "0.000123"), ("1E-7", "0.0000001"), ("-1E-20", "0")],
)
def test_decimal_is_rendered_without_exponent_or_trailing_zeros(value, expected):
    assert DecimalOutputField().to_representation(Decimal(value)) == expected
