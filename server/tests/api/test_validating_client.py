import pytest
from rest_framework.response import Response

from plainstake.market_data.views import CurrencyListView


@pytest.fixture
def stub_currency_response(monkeypatch):
    return lambda response: monkeypatch.setattr(CurrencyListView, "get", lambda *arguments: response)


def test_body_off_schema_fails_the_test(api_client, stub_currency_response):
    stub_currency_response(Response({}))

    with pytest.raises(AssertionError, match="is a required property"):
        api_client.get("/currencies")


def test_undeclared_status_fails_the_test(api_client, stub_currency_response):
    stub_currency_response(Response({"results": []}, status=201))

    with pytest.raises(AssertionError, match="does not declare status 201 for GET /currencies"):
        api_client.get("/currencies")
