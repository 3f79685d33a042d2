import pytest

from plainstake.brokers.tokens import get_connection_token
from tests.market_data.scenarios import build_account, build_scenario
from tests.users.factories import UserFactory


@pytest.fixture
def linked_connection(load_scenario, link_broker, user):
    load_scenario(build_scenario(accounts=[build_account(name="Roth IRA", is_taxable=False)]))
    return link_broker(user, "alder", "trading")


def test_brokers_are_listed_with_trading_support(api_client):
    brokers = api_client.get("/brokers").json()["results"]

    assert [(broker["name"], broker["supports_trading"]) for broker in brokers[:2]] == [
        ("Alder Securities", True),
        ("Birchwood Invest", False),
    ]


def test_account_reports_tax_status_and_trading(api_client, linked_connection):
    [account] = api_client.get("/accounts").json()["results"]

    assert (account["name"], account["is_taxable"], account["can_trade"]) == ("Roth IRA", False, True)


def test_connection_lists_its_accounts(api_client, linked_connection):
    [connection] = api_client.get("/connections").json()["results"]

    assert [account["name"] for account in connection["accounts"]] == ["Roth IRA"]


@pytest.mark.parametrize("path", ["/accounts", "/connections"])
def test_token_is_in_no_response(api_client, linked_connection, path):
    content = api_client.get(path).content.decode()

    assert get_connection_token(linked_connection) not in content
    assert linked_connection.encrypted_token not in content


@pytest.mark.parametrize("path", ["/accounts", "/connections"])
def test_other_user_sees_nothing(create_api_client, linked_connection, path):
    assert create_api_client(UserFactory()).get(path).json() == {"results": []}
