from decimal import Decimal

import numpy as np
import pytest

from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields, sum_amounts


@pytest.fixture
def week(link_portfolio, get_portfolio):
    """The week runs from the close of day 1 to day 6, and opens at 1,000."""
    activities = [
        build_activity(1, "deposit", 50),
        build_activity(3, "sell", 110, "BBB", -10),
        build_activity(4, "buy", -50, "CCC", 5),
        build_activity(5, "dividend", 4, "AAA"),
        build_activity(6, "withdrawal", -64),
    ]
    link_portfolio(
        {"AAA": [10, 19, 19, 19, 19, 19, 25], "BBB": [10] * 7, "CCC": [10] * 7},
        build_account({"AAA": 10, "CCC": 5}, activities, cash=710),
        instruments={"AAA": {"earnings_dates": [DAYS[9]]}, "CCC": {"earnings_dates": [DAYS[12]]}},
    )
    return get_portfolio("/week")


def select_changes(week, kind, *field_names):
    return select_fields([change for change in week["changes"] if change["kind"] == kind], *field_names)


def test_movers_are_ordered_by_size_with_income_on_its_own_line(link_portfolio, get_portfolio):
    account = build_account({"AAA": 10, "BBB": 10}, [build_activity(1, "dividend", 3, "AAA")], cash=3)
    link_portfolio({"AAA": [100, 101], "BBB": [50, 48]}, account)

    movers = get_portfolio("/movers")

    assert select_fields(movers["movers"], "symbol", "amount") == [("BBB", "-20"), ("AAA", "10")]
    assert (movers["other_amount"], movers["day_change"]) == ("3", "-7")


def test_fractions_of_a_cent_add_up_to_the_day_change(link_portfolio, get_portfolio):
    closes = {symbol: [10, 10.01] for symbol in ("AAA", "BBB", "CCC")}
    link_portfolio(closes, build_account(dict.fromkeys(closes, 0.5)))

    movers = get_portfolio("/movers")

    assert sum_amounts(mover["amount"] for mover in movers["movers"]) == Decimal(get_portfolio()["day_change"]) != 0


def test_position_sold_today_is_a_mover(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 90]}, build_account({}, [build_activity(1, "sell", 1020, "AAA", -10)], cash=1020))

    movers = get_portfolio("/movers")["movers"]

    assert select_fields(movers, "symbol", "amount", "is_traded_today") == [("AAA", "20", True)]


def test_move_is_split_into_the_market_part_and_its_own(link_portfolio, get_portfolio):
    benchmark_returns = np.array([0, *[0.01, -0.01] * 35, 0.01])
    stock_returns = np.array([*(2 * benchmark_returns[:-1]), 0.05])
    growth = np.cumprod(1 + stock_returns)
    link_portfolio(
        {"AAA": (100 * growth / growth[-2]).tolist()},
        build_account({"AAA": 10}),
        benchmark=(1000 * np.cumprod(1 + benchmark_returns)).tolist(),
    )
    expected_beta = np.polyfit(benchmark_returns[1:], stock_returns[1:], deg=1)[0]

    explanation = get_portfolio("/movers")["movers"][0]["explanation"]

    assert float(explanation["market_amount"]) == pytest.approx(1000 * expected_beta * 0.01, abs=0.005)
    assert sum_amounts([explanation["market_amount"], explanation["own_amount"]]) == 50


def test_move_without_a_beta_or_news_has_an_empty_explanation(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 101]}, build_account({"AAA": 10}))

    explanation = get_portfolio("/movers")["movers"][0]["explanation"]

    assert (explanation["market_amount"], explanation["events"]) == (None, [])


def test_move_lists_the_events_since_the_previous_trading_day(link_portfolio, get_portfolio):
    news = [{"date": DAYS[day], "title": f"Day {day}", "publisher": "Wire"} for day in (0, 2)]
    instrument = {"news": news, "earnings_dates": [DAYS[1]], "dividends": {DAYS[2]: 0.5}}
    link_portfolio({"AAA": [100, 100, 101]}, build_account({"AAA": 10}), instruments={"AAA": instrument})

    events = get_portfolio("/movers")["movers"][0]["explanation"]["events"]

    assert select_fields(events, "kind", "date") == [("earnings", DAYS[1]), ("ex_dividend", DAYS[2]), ("news", DAYS[2])]


def test_move_lists_a_split_on_a_day_when_only_a_foreign_exchange_traded(link_portfolio, get_portfolio):
    link_portfolio(
        {"AAA": [400, 100, 101]},
        build_account({"AAA": 40}),
        benchmark=[1000, None, 1000],
        instruments={"AAA": {"splits": {DAYS[1]: 4}}},
    )

    events = get_portfolio("/movers")["movers"][0]["explanation"]["events"]

    assert select_fields(events, "kind", "date") == [("split", DAYS[1])]


def test_week_reconciles_opening_to_closing_value(week):
    assert select_fields([week["detail"]], "opening_value", "gain", "net_flow", "closing_value") == [
        ("1000", "74", "-64", "1010")
    ]


def test_week_lists_the_largest_price_moves(week):
    assert select_changes(week, "price_move", "symbol", "amount", "opening_weight") == [("AAA", "60", "0.19")]


def test_week_lists_only_its_own_activities(week):
    activities = [change for change in week["changes"] if change["account_name"]]

    assert [activity["kind"] for activity in activities] == ["withdrawal", "dividend", "buy", "sell"]


def test_week_lists_positions_opened_and_closed(week):
    assert select_changes(week, "position_opened", "symbol") == [("CCC",)]
    assert select_changes(week, "position_closed", "symbol") == [("BBB",)]


def test_week_lists_weight_changes(week):
    assert select_changes(week, "weight_change", "symbol", "closing_weight") == [("AAA", "0.2475247525")]


def test_week_lists_a_limit_that_was_newly_crossed(week):
    assert select_changes(week, "limit_crossed", "symbol", "limit") == [("AAA", "0.2")]


def test_week_lists_a_sector_limit_that_was_newly_crossed(link_portfolio, get_portfolio):
    closes = {symbol: [10, 11] for symbol in ("AAA", "BBB", "CCC")}
    instruments = {symbol: {"sector": "Energy"} for symbol in closes}
    link_portfolio(closes, build_account(dict.fromkeys(closes, 10), cash=450), instruments=instruments)

    changes = select_changes(get_portfolio("/week"), "limit_crossed", "symbol", "name", "opening_weight")

    assert changes == [(None, "Energy", "0.4")]


def test_week_leaves_out_a_limit_that_was_already_crossed(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [10, 11]}, build_account({"AAA": 10}), instruments={"AAA": {"sector": "Energy"}})

    assert select_changes(get_portfolio("/week"), "limit_crossed", "name") == []


def test_week_lists_earnings_due_within_seven_days(week):
    assert select_changes(week, "earnings_due", "symbol", "date") == [("AAA", DAYS[9])]


def test_highlights_take_one_change_of_each_group(week):
    assert [change["kind"] for change in week["highlights"]] == ["price_move", "limit_crossed", "position_opened"]
