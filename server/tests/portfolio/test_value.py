import pytest

from dev.market_controls import update_market
from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields
from tests.users.factories import UserFactory

PORTFOLIO_PATHS = ["", "/performance", "/performance/detail", "/concentration", "/movers", "/week"]


@pytest.fixture
def two_accounts(link_portfolio):
    return link_portfolio(
        {"BRK.B": [400, 410], "AAA": [10, 10]},
        build_account({"BRK.B": {"quantity": 1, "cost_basis": 300}, "AAA": 9}),
        build_account({"BRK-B": {"quantity": 3, "cost_basis": 900}}, cash=270, name="IRA"),
    )


def test_user_without_a_connection_has_an_empty_portfolio(get_portfolio):
    assert select_fields([get_portfolio()], "total_value", "holdings", "connections") == [("0", [], [])]


@pytest.mark.parametrize("path", PORTFOLIO_PATHS)
def test_route_answers_without_a_connection_or_market_data(api_client, path):
    assert api_client.get(f"/portfolio{path}").status_code == 200


def test_total_is_holdings_plus_cash(two_accounts, get_portfolio):
    assert get_portfolio()["total_value"] == "2000"


def test_spellings_of_a_share_class_are_one_position(two_accounts, get_portfolio):
    holdings = get_portfolio()["holdings"]

    assert select_fields(holdings, "symbol", "quantity", "value") == [("BRK.B", "4", "1640"), ("AAA", "9", "90")]


def test_account_id_limits_the_figures_to_that_account(two_accounts, get_portfolio):
    portfolio = get_portfolio(account_id=two_accounts.accounts.get(name="IRA").id)

    assert (portfolio["total_value"], portfolio["day_change"]) == ("1500", "30")


@pytest.mark.parametrize("path", [*PORTFOLIO_PATHS, "/holdings/AAA"])
def test_account_of_another_user_is_not_found(two_accounts, create_api_client, path):
    query = {"account_id": two_accounts.accounts.first().id}

    assert create_api_client(UserFactory()).get(f"/portfolio{path}", query).status_code == 404


def test_unknown_cost_basis_gives_an_unknown_gain(two_accounts, get_portfolio):
    assert select_fields(get_portfolio()["holdings"], "symbol", "gain") == [("BRK.B", "440"), ("AAA", None)]


def test_cost_basis_known_in_only_one_account_gives_an_unknown_gain(link_portfolio, get_portfolio):
    first_account = build_account({"AAA": {"quantity": 1, "cost_basis": 5}})
    link_portfolio({"AAA": [10, 10]}, first_account, build_account({"AAA": 1}, name="IRA"))

    assert get_portfolio()["holdings"][0]["gain"] is None


def test_holding_is_split_by_account(two_accounts, get_portfolio):
    holding = get_portfolio("/holdings/brk-b")

    assert holding["average_cost"] == "300"
    assert select_fields(holding["accounts"], "account_name", "quantity", "gain") == [
        ("IRA", "3", "330"),
        ("Individual", "1", "110"),
    ]


@pytest.mark.parametrize(("mode", "expected_can_trade"), [("read_only", False), ("trading", True)])
def test_holding_can_be_traded_only_on_a_trading_connection(link_portfolio, get_portfolio, mode, expected_can_trade):
    link_portfolio({"AAA": [10, 10]}, build_account({"AAA": 1}), mode=mode)

    assert get_portfolio("/holdings/AAA")["can_trade"] is expected_can_trade


def test_symbol_that_is_not_held_is_not_found(two_accounts, api_client):
    assert api_client.get("/portfolio/holdings/ZZZ").status_code == 404


def test_short_position_and_margin_keep_their_sign(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 100], "BBB": [100, 100]}, build_account({"AAA": 15, "BBB": -2}, cash=-300))

    portfolio = get_portfolio()

    assert portfolio["total_value"] == "1000"
    assert [holding["weight"] for holding in portfolio["holdings"]] == ["1.5", "-0.2"]


def test_negative_total_has_no_weights(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 1}, cash=-300))

    assert get_portfolio()["holdings"][0]["weight"] is None


def test_money_market_fund_included_in_cash_counts_once(link_portfolio, get_portfolio):
    holdings = {"AAA": 7, "SWEEP": {"quantity": 300, "last_price": 1, "is_included_in_cash": True}}
    link_portfolio({"AAA": [100, 100]}, build_account(holdings, cash=300))

    assert get_portfolio()["total_value"] == "1000"


def test_option_without_market_data_uses_the_broker_price_and_multiplier(link_portfolio, get_portfolio):
    option = {"quantity": 2, "last_price": 1.5, "multiplier": 100, "asset_type": "other"}
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA260619C00110000": option}, activity_start_date=None))

    assert select_fields(get_portfolio()["holdings"], "value", "is_price_stale") == [("300", True)]


@pytest.mark.parametrize("latest_close", [None, 0])
def test_missing_quote_falls_back_to_the_last_close(link_portfolio, get_portfolio, latest_close):
    link_portfolio({"AAA": [50, latest_close]}, build_account({"AAA": 10}))

    portfolio = get_portfolio()

    assert select_fields(portfolio["holdings"], "value", "is_price_stale", "day_change") == [("500", True, None)]
    assert portfolio["notices"] == [{"kind": "stale_price", "names": ["AAA"]}]


def test_holding_without_any_price_is_listed_as_unknown(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10, "ZZZ": 5}))

    portfolio = get_portfolio()

    assert select_fields(portfolio["holdings"], "symbol", "value") == [("AAA", "1100"), ("ZZZ", None)]
    assert portfolio["notices"] == [{"kind": "missing_price", "names": ["ZZZ"]}]


def test_holding_without_a_symbol_is_found_by_its_name(link_portfolio, get_portfolio):
    bond = {"name": "Treasury 4.5% 5/15/30", "quantity": 2, "last_price": 990}
    link_portfolio({"AAA": [100, 110]}, build_account({None: bond}))

    assert get_portfolio("/holdings/TREASURY%204.5%25%205%2F15%2F30")["position"]["value"] == "1980"


def test_shares_bought_today_count_from_their_purchase_price(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 105]}, build_account({"AAA": 15}, [build_activity(1, "buy", -520, "AAA", 5)]))

    assert get_portfolio()["day_change"] == "55"


@pytest.mark.parametrize(
    "activity",
    [build_activity(1, "deposit", 500), build_activity(1, "transfer_in", 0, "AAA", 5)],
    ids=["cash", "shares"],
)
def test_inflow_is_not_a_day_change(link_portfolio, get_portfolio, activity):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}, [activity], cash=500))

    assert get_portfolio()["day_change"] == "0"


def test_day_change_is_adjusted_for_a_split(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [400, 101]}, build_account({"AAA": 40}), instruments={"AAA": {"splits": {DAYS[1]: 4}}})

    assert get_portfolio()["day_change"] == "40"


def test_first_day_without_history_has_a_day_change(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}, activity_start_date=None))

    assert select_fields([get_portfolio()], "day_change", "day_return") == [("100", 0.1)]


def test_day_change_and_return_follow_the_latest_quote(link_portfolio, get_portfolio, get_return):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}))

    update_market(prices={"AAA": 95})

    assert (get_portfolio()["day_change"], get_return()) == ("-50", -0.05)


def test_quantity_reported_before_a_split_is_adjusted(link_portfolio, get_portfolio):
    account = build_account({"AAA": {"quantity": 10, "as_of_date": DAYS[0]}})
    link_portfolio({"AAA": [400, 100]}, account, instruments={"AAA": {"splits": {DAYS[1]: 4}}})

    assert select_fields(get_portfolio()["holdings"], "quantity", "value") == [("40", "4000")]


@pytest.mark.parametrize("path", PORTFOLIO_PATHS)
def test_query_count_does_not_depend_on_the_size(
    link_portfolio, sync_portfolio, get_portfolio, django_assert_num_queries, django_assert_max_num_queries, path
):
    closes = {f"S{index}": [100, 101, 102] for index in range(30)}
    link_portfolio(closes, build_account({"S0": 1}))
    with django_assert_max_num_queries(30) as small_portfolio_queries:
        get_portfolio(path)
    query_count = len(small_portfolio_queries)
    sync_portfolio(closes, *(build_account(dict.fromkeys(closes, 1), name=name) for name in "ABC"))

    with django_assert_num_queries(query_count):
        get_portfolio(path)
