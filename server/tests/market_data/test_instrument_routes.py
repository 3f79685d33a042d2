import pytest

from dev.failures import Failure, set_failure
from dev.market_controls import update_market
from tests.market_data.scenarios import MONDAY, TUESDAY, build_instrument, build_scenario, build_series
from tests.responses import get_error


@pytest.fixture
def get_detail(load_scenario, api_client):
    def _get_detail(*other_instruments, **fields):
        load_scenario(build_scenario(build_instrument(**fields), *other_instruments))
        return api_client.get("/instruments/aaa").json()

    return _get_detail


@pytest.fixture
def get_chart(load_scenario, api_client):
    def _get_chart(period="ALL", **fields):
        load_scenario(build_scenario(build_instrument(**fields), benchmark=(1000, 1010, 1030)))
        return api_client.get("/instruments/AAA/chart", {"period": period}).json()

    return _get_chart


def test_detail_has_day_change(get_detail):
    quote = get_detail()["quote"]

    assert (quote["price"], quote["day_change"], quote["day_return"]) == ("110", "10", "0.1")


def test_detail_measures_analyst_target_against_price(get_detail):
    detail = get_detail(analyst_view={"target_mean": 121, "source": "Northgate Research", "as_of_date": str(MONDAY)})

    assert detail["analyst_view"]["source"] == "Northgate Research"
    assert detail["analyst_upside"] == "0.1"


def test_year_range_and_yield_are_adjusted_for_splits(get_detail):
    detail = get_detail(closes=(180, 100), splits=build_series(None, 2), dividends=build_series(4))

    assert (detail["year_low"], detail["year_high"], detail["dividend_yield"]) == ("90", "100", "0.02")


def test_constituents_are_named_and_ordered_by_weight(get_detail):
    detail = get_detail(build_instrument("BBB", name="Beta"), asset_type="etf", constituents={"BBB": 0.1, "ZZZ": 0.2})

    assert detail["constituents"]["items"] == [
        {"symbol": "ZZZ", "name": None, "weight": "0.2"},
        {"symbol": "BBB", "name": "Beta", "weight": "0.1"},
    ]


def test_detail_without_prices_has_null_figures(get_detail):
    detail = get_detail(closes=())

    assert (detail["quote"], detail["year_low"], detail["dividend_yield"]) == (None, None, None)


def test_detail_is_served_during_outage(load_scenario, api_client):
    load_scenario(build_scenario())
    set_failure(Failure.MARKET_DATA_OUTAGE)

    assert api_client.get("/instruments/AAA").json()["quote"]["price"] == "110"


@pytest.mark.parametrize("path", ["/instruments/ZZZ", "/instruments/ZZZ/chart", "/instruments/%00"])
def test_unknown_symbol_is_not_found(load_scenario, api_client, path):
    load_scenario(build_scenario())

    assert api_client.get(path).status_code == 404


def test_total_return_includes_dividends(get_chart):
    chart = get_chart(closes=(100, 98, 98), dividends=build_series(None, 2))

    assert (chart["price_return"], chart["total_return"]) == pytest.approx((-0.02, 0))
    assert chart["benchmark_return"] == pytest.approx(0.03)


def test_chart_prices_are_adjusted_for_splits(get_chart):
    chart = get_chart(closes=(400, 400, 101), splits=build_series(None, None, 4))

    assert [point["price"] for point in chart["points"]] == ["100", "100", "101"]


def test_missing_close_repeats_previous_price(get_chart):
    assert [point["price"] for point in get_chart(closes=(50, None, 55))["points"]] == ["50", "50", "55"]


def test_recent_listing_starts_both_lines_at_first_close(get_chart):
    chart = get_chart("1Y", closes=(None, 100, 110))

    assert (chart["start_date"], chart["is_partial_period"]) == (str(TUESDAY), True)
    assert chart["benchmark_return"] == pytest.approx(1030 / 1010 - 1)


def test_chart_starts_at_last_close_before_period(load_scenario, api_client):
    closes = {"2025-12-30": 90, "2025-12-31": 100, "2026-01-02": 108}
    load_scenario({"benchmark": closes, "instruments": [{"symbol": "AAA", "closes": closes}]})

    chart = api_client.get("/instruments/AAA/chart?period=YTD").json()

    assert (chart["start_date"], chart["is_partial_period"]) == ("2025-12-31", False)


def test_chart_ends_at_current_quote(load_scenario, api_client):
    load_scenario(build_scenario())
    update_market(prices={"AAA": 105})

    assert api_client.get("/instruments/AAA/chart").json()["points"][-1]["price"] == "105"


def test_chart_without_closes_is_empty(get_chart):
    chart = get_chart(closes=())

    assert (chart["points"], chart["total_return"]) == ([], None)


def test_unknown_period_is_refused(api_client):
    assert get_error(api_client.get("/instruments/AAA/chart?period=2W")) == (400, "invalid_choice")


def test_currencies_with_rate_are_listed_by_name(load_scenario, api_client):
    load_scenario(build_scenario(fx_rates={"EUR": build_series(0.9, 0.92), "JPY": build_series(0)}))

    assert api_client.get("/currencies").json()["results"] == [
        {"code": "EUR", "name": "Euro", "symbol": "€", "rate": "0.92", "rate_date": str(TUESDAY)},
        {"code": "USD", "name": "US Dollar", "symbol": "$", "rate": "1", "rate_date": None},
    ]
