from datetime import date

import pytest

from plainstake.portfolio.results.performance import DateRange
from plainstake.portfolio.selectors.performance import get_performance_detail
from plainstake.portfolio.snapshot import load_snapshot
from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields

RISING_CLOSES = list(range(100, 200))
YEAR_END_CLOSES = {
    "2025-12-24": 80,
    "2025-12-26": 90,
    "2025-12-29": 95,
    "2025-12-30": 96,
    "2025-12-31": 100,
    "2026-01-02": 108,
}


@pytest.fixture
def growing_portfolio(link_portfolio):
    """AAA rises 10%; 1,100 is deposited and buys BBB; then AAA rises 10% while BBB falls 20%."""
    activities = [
        build_activity(2, "deposit", 1100),
        build_activity(2, "buy", -1100, "BBB", 20),
        build_activity(3, "dividend", 7, "AAA"),
        build_activity(3, "fee", -2),
    ]
    link_portfolio(
        {"AAA": [100, 110, 110, 121], "BBB": [55, 55, 55, 44]},
        build_account({"AAA": 10, "BBB": 20}, activities, cash=5),
        benchmark=[1000, 1050, 1050, 1071],
        instruments={"AAA": {"dividends": {DAYS[3]: 0.7}}},
    )


@pytest.mark.parametrize(
    ("period", "expected_start", "expected_return"),
    [("1W", "2025-12-26", 0.2), ("1M", "2025-12-24", 0.35), ("YTD", "2025-12-31", 0.08), ("ALL", "2025-12-24", 0.35)],
)
def test_both_lines_start_on_the_period_start(
    load_scenario, link_broker, user, get_portfolio, period, expected_start, expected_return
):
    account = build_account({"AAA": 10}, activity_start_date="2025-12-24")
    instrument = {"symbol": "AAA", "closes": YEAR_END_CLOSES}
    load_scenario({"benchmark": YEAR_END_CLOSES, "instruments": [instrument], "accounts": [account]})
    link_broker(user)

    performance = get_portfolio("/performance", period=period)

    assert performance["start_date"] == expected_start
    assert (performance["portfolio_return"], performance["benchmark_return"]) == pytest.approx([expected_return] * 2)


def test_history_without_activities_starts_at_the_first_sync(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}, activity_start_date=None), benchmark=[1000, 1020])

    performance = get_portfolio("/performance", period="1Y")

    assert performance["is_partial_period"]
    assert performance["points"] == [{"date": DAYS[1], "portfolio_return": 0, "benchmark_return": 0}]


def test_period_within_the_history_is_not_partial(link_portfolio, get_portfolio):
    link_portfolio({"AAA": RISING_CLOSES}, build_account({"AAA": 10}))

    assert not get_portfolio("/performance", period="1M")["is_partial_period"]


def test_history_stops_where_a_long_position_would_turn_negative(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100] * 4}, build_account({"AAA": 10}, [build_activity(2, "buy", -1500, "AAA", 15)]))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[2]


def test_history_stops_before_the_first_price_of_a_holding(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100] * 4, "BBB": [None, None, 5, 5]}, build_account({"AAA": 10, "BBB": 10}))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[2]


def test_history_starts_on_the_day_before_the_first_deposit(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [100] * 5}, build_account({}, [build_activity(3, "deposit", 100)], cash=100))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[2]


def test_account_that_covers_part_of_the_period_is_named(link_portfolio, get_portfolio):
    second_account = build_account({"AAA": 5}, name="IRA", activity_start_date=DAYS[1])
    link_portfolio({"AAA": [100] * 3}, build_account({"AAA": 10}), second_account)

    partial_accounts = get_portfolio("/performance", period="ALL")["partial_accounts"]

    assert select_fields(partial_accounts, "name", "start_date") == [("IRA", DAYS[1])]


def test_range_from_a_date_starts_at_the_previous_close(link_portfolio, get_portfolio):
    link_portfolio({"AAA": RISING_CLOSES}, build_account({"AAA": 10}))

    detail = get_portfolio("/performance/detail", first_date=DAYS[26])

    assert (detail["performance"]["start_date"], detail["opening_value"], detail["gain"]) == (DAYS[25], "1250", "740")


def test_range_can_end_before_today(link_portfolio, user):
    link_portfolio({"AAA": RISING_CLOSES}, build_account({"AAA": 10}))
    date_range = DateRange(date.fromisoformat(DAYS[26]), date.fromisoformat(DAYS[50]))

    detail = get_performance_detail(load_snapshot(user), date_range)

    assert (detail.closing_value, detail.gain) == (1500, 250)
    assert detail.performance.portfolio_return == pytest.approx(0.2)


@pytest.mark.parametrize("first_date", ["0001-01-01", "9999-12-31"])
def test_range_at_the_limit_of_the_calendar_is_answered(growing_portfolio, get_portfolio, first_date):
    assert get_portfolio("/performance/detail", first_date=first_date)["closing_value"] == "2095"


def test_unknown_period_is_refused(api_client):
    assert api_client.get("/portfolio/performance?period=2W").status_code == 400


def test_detail_reconciles_opening_to_closing_value(growing_portfolio, get_portfolio):
    detail = get_portfolio("/performance/detail", period="ALL")

    assert select_fields([detail], "opening_value", "gain", "net_flow", "closing_value") == [
        ("1000", "-5", "1100", "2095")
    ]


def test_detail_invests_the_same_flows_in_the_benchmark(growing_portfolio, get_portfolio):
    # (1,000 × 1.05 + 1,100) × 1.02
    assert get_portfolio("/performance/detail", period="ALL")["benchmark_value"] == "2193"


def test_contributions_run_from_the_largest_gain_to_the_largest_loss(growing_portfolio, get_portfolio):
    detail = get_portfolio("/performance/detail", period="ALL")

    assert select_fields(detail["contributions"], "symbol", "gain", "income") == [
        ("AAA", "210", "7"),
        ("BBB", "-220", "0"),
    ]
    assert detail["other_gain"] == "5"


def test_first_value_of_a_later_account_is_a_flow(link_portfolio, get_portfolio):
    second_account = build_account({"AAA": 5}, name="IRA", activity_start_date=None)
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}), second_account)

    detail = get_portfolio("/performance/detail", period="ALL")

    assert (detail["gain"], detail["net_flow"], detail["benchmark_value"]) == ("100", "550", "1550")


def test_holding_performance_includes_dividends_in_the_total_return(growing_portfolio, get_portfolio):
    performance = get_portfolio("/holdings/aaa/performance", period="ALL")

    assert performance["contribution"]["gain"] == "210"
    assert performance["total_return"] == pytest.approx(0.217)


def test_holding_without_a_close_on_the_first_day_starts_from_its_previous_close(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [400, None, 110]}, build_account({"AAA": 4}), instruments={"AAA": {"splits": {DAYS[1]: 4}}})

    assert get_portfolio("/holdings/AAA/performance", first_date=DAYS[2])["total_return"] == pytest.approx(0.1)


def test_chart_of_a_long_history_is_downsampled_but_keeps_both_ends(link_portfolio, get_portfolio, monkeypatch):
    monkeypatch.setattr("plainstake.portfolio.selectors.performance.MAX_POINT_COUNT", 10)
    link_portfolio({"AAA": RISING_CLOSES}, build_account({"AAA": 10}))

    points = get_portfolio("/performance", period="ALL")["points"]

    assert [point["date"] for point in points] == [*DAYS[0:100:10], DAYS[99]]
