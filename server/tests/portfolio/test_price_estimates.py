"""History before the first sync, where a holding has no market data."""

import pytest

from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields

CLOSES = {"AAA": [100] * 40}
OPTION = "AAA260619C00110000"


def build_option_trade(day, quantity, price):
    activity_type = "buy" if quantity > 0 else "sell"
    return build_activity(day, activity_type, -100 * quantity * price, OPTION, quantity) | {"multiplier": 100}


@pytest.fixture
def option_account():
    """One contract, bought at 2 on day 3 and now priced at 3."""
    option = {"quantity": 1, "last_price": 3, "multiplier": 100}
    return build_account({"AAA": 8, OPTION: option}, [build_option_trade(3, 1, 2)])


def test_held_option_gains_from_its_purchase_price(link_portfolio, option_account, get_return):
    link_portfolio(CLOSES, option_account)

    assert get_return() == 0.1


def test_estimated_move_is_no_day_change(link_portfolio, option_account, get_portfolio):
    link_portfolio(CLOSES, option_account)

    assert get_portfolio()["day_change"] == "0"


def test_estimated_move_is_spread_over_the_days_held(link_portfolio, option_account, get_portfolio):
    link_portfolio(CLOSES, option_account)

    detail = get_portfolio("/performance/detail", first_date=DAYS[14])

    # The price rises by 1 over the 49 calendar days from day 3 to day 38, of which 35 follow day 13.
    assert (detail["gain"], detail["net_flow"]) == ("71.43", "0")


def test_later_syncs_keep_the_estimates(link_portfolio, sync_portfolio, option_account, get_return):
    link_portfolio(CLOSES, option_account)

    sync_portfolio({"AAA": [100] * 41}, option_account)
    sync_portfolio({"AAA": [100] * 42}, option_account)

    assert get_return() == 0.1


def test_option_sold_before_linking_counts_its_result(link_portfolio, get_portfolio):
    trades = [build_option_trade(3, 1, 2), build_option_trade(10, -1, 5)]
    link_portfolio(CLOSES, build_account({"AAA": 8}, trades, cash=500))

    detail = get_portfolio("/performance/detail", period="ALL")

    assert select_fields([detail], "opening_value", "gain", "net_flow") == [("1000", "300", "0")]


def test_written_option_that_was_bought_back_counts_its_premium(link_portfolio, get_return):
    trades = [build_option_trade(3, -1, 2), build_option_trade(10, 1, 1)]
    link_portfolio(CLOSES, build_account({"AAA": 10}, trades, cash=100))

    assert get_return() == 0.1


def test_small_holding_without_trades_keeps_the_whole_history(link_portfolio, get_portfolio):
    link_portfolio(CLOSES, build_account({"AAA": 10, "FUND": {"quantity": 4, "last_price": 10}}))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[0]


def test_large_holding_stops_the_history_at_its_first_known_price(link_portfolio, get_portfolio):
    purchase = build_activity(20, "buy", -100, "FUND", 10)
    link_portfolio(CLOSES, build_account({"AAA": 10, "FUND": {"quantity": 50, "last_price": 10}}, [purchase]))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[20]


def test_holding_that_the_broker_no_longer_prices_stays_unknown(link_portfolio, get_portfolio):
    link_portfolio(CLOSES, build_account({"AAA": 10, "GONE": 10}, [build_activity(3, "buy", -100, "GONE", 10)]))

    assert select_fields(get_portfolio()["holdings"], "symbol", "value") == [("AAA", "1000"), ("GONE", None)]
