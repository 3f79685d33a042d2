import pytest

from plainstake.portfolio.selectors.holdings import get_account_values
from tests.portfolio.scenarios import DAYS, build_account, select_fields

IN_EUROS = {"AAA": {"currency": "EUR"}}


@pytest.fixture
def dollar_portfolio(link_portfolio):
    return link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}), fx_rates={"EUR": [0.9, 0.92]})


def test_amounts_are_shown_in_the_display_currency_with_the_rate_date(dollar_portfolio, api_client, get_portfolio):
    api_client.patch("/me", {"display_currency": "EUR"})

    assert select_fields([get_portfolio()], "currency", "total_value", "fx_rate_date") == [("EUR", "920", DAYS[1])]


def test_movers_state_the_rate_date(dollar_portfolio, api_client, get_portfolio):
    api_client.patch("/me", {"display_currency": "EUR"})

    assert get_portfolio("/movers")["fx_rate_date"] == DAYS[1]


def test_display_currency_without_a_rate_is_refused(dollar_portfolio, api_client):
    assert api_client.patch("/me", {"display_currency": "HKD"}).status_code == 400


def test_portfolio_without_conversion_has_no_rate_date(dollar_portfolio, get_portfolio):
    assert get_portfolio()["fx_rate_date"] is None


def test_account_values_are_available_in_any_currency(dollar_portfolio, user):
    assert get_account_values(user, "EUR") == {dollar_portfolio.accounts.get().id: 920}


def test_price_in_pence_is_converted_to_pounds(link_portfolio, get_portfolio):
    link_portfolio(
        {"AAA": [250, 250]},
        build_account({"AAA": 100}, currency="GBP"),
        instruments={"AAA": {"currency": "GBp"}},
        fx_rates={"GBP": [0.8, 0.8]},
    )

    assert get_portfolio()["total_value"] == "312.5"


def test_rate_change_of_the_account_currency_is_not_a_day_change(link_portfolio, get_portfolio):
    account = build_account({"AAA": 10}, currency="EUR")
    link_portfolio({"AAA": [100, 100]}, account, instruments=IN_EUROS, fx_rates={"EUR": [1, 0.8]})

    assert select_fields([get_portfolio()], "total_value", "day_change") == [("1250", "0")]


def test_rate_change_of_a_foreign_holding_is_its_own_line(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 108]}, build_account({"AAA": 10}), instruments=IN_EUROS, fx_rates={"EUR": [1, 0.8]})

    movers = get_portfolio("/movers")

    assert (movers["day_change"], movers["movers"][0]["amount"], movers["other_amount"]) == ("350", "100", "250")


def test_holding_without_a_rate_is_listed_but_left_out_of_the_total(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 100], "BBB": [10, 10]}, build_account({"AAA": 10, "BBB": 10}), instruments=IN_EUROS)

    portfolio = get_portfolio()

    assert select_fields(portfolio["holdings"], "symbol", "value") == [("BBB", "100"), ("AAA", None)]
    assert (portfolio["total_value"], portfolio["notices"]) == ("100", [{"kind": "missing_rate", "names": ["AAA"]}])


@pytest.fixture
def account_without_a_rate(link_portfolio):
    link_portfolio(
        {"AAA": [100, 100], "BBB": [10, 11]},
        build_account({"BBB": 10}),
        build_account({"AAA": 10}, cash=50, name="Depot", currency="EUR"),
        instruments=IN_EUROS,
    )


def test_account_without_a_rate_is_listed_but_left_out_of_the_total(account_without_a_rate, get_portfolio):
    portfolio = get_portfolio()

    assert select_fields(portfolio["accounts"], "name", "value") == [("Individual", "110"), ("Depot", None)]
    assert portfolio["notices"] == [{"kind": "missing_rate", "names": ["Depot", "AAA"]}]


def test_account_without_a_rate_is_left_out_of_the_week(account_without_a_rate, get_portfolio):
    assert get_portfolio("/week")["detail"]["closing_value"] == "110"
