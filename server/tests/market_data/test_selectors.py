from datetime import date
from decimal import Decimal

import pytest

from plainstake.market_data import selectors
from tests.market_data.scenarios import MONDAY, TUESDAY, build_instrument, build_scenario, build_series


def test_minor_unit_prices_are_converted(load_scenario):
    load_scenario(build_scenario(build_instrument(closes=(250, 260), currency="GBp", dividends=build_series(5))))

    quote = selectors.get_quotes(["AAA"])["AAA"]
    assert (quote.price, quote.previous_close, quote.currency) == (Decimal("2.6"), Decimal("2.5"), "GBP")
    assert selectors.get_daily_closes(["AAA"])["AAA"][MONDAY] == Decimal("2.5")
    assert selectors.get_corporate_actions(["AAA"])["AAA"].dividends == {MONDAY: Decimal("0.05")}


def test_previous_close_is_adjusted_for_split(load_scenario):
    load_scenario(build_scenario(build_instrument(closes=(400, 101), splits=build_series(None, 4))))

    assert selectors.get_quotes(["AAA"])["AAA"].day_return == Decimal("0.01")


@pytest.mark.parametrize("latest_close", [None, 0, -1])
def test_price_falls_back_to_last_close(load_scenario, latest_close):
    load_scenario(build_scenario(build_instrument(closes=(50, latest_close))))

    price = selectors.get_prices(["AAA"])["AAA"]
    assert (price.price, price.trading_day, price.is_stale) == (50, MONDAY, True)


def test_fallback_close_is_adjusted_for_later_split(load_scenario):
    load_scenario(build_scenario(build_instrument(closes=(400,), splits=build_series(None, 4))))

    assert selectors.get_prices(["AAA"])["AAA"].price == 100


def test_fallback_close_is_not_from_after_the_trading_day(load_scenario):
    load_scenario(build_scenario(build_instrument(closes=(400, None, 100), splits=build_series(None, None, 4))))

    assert selectors.get_prices(["AAA"])["AAA"].price == 400


def test_unknown_symbol_has_no_price(load_scenario):
    load_scenario(build_scenario())

    assert selectors.get_prices(["ZZZ"]) == {}


def test_closes_span_years_from_start_date(load_scenario):
    closes = {"2025-12-30": 1, "2025-12-31": 2, "2026-01-02": 3}
    load_scenario({"benchmark": closes, "instruments": [{"symbol": "AAA", "closes": closes}]})

    series = selectors.get_daily_closes(["AAA"], date(2025, 12, 31))["AAA"]

    assert list(series.items()) == [(date(2025, 12, 31), 2), (date(2026, 1, 2), 3)]


def test_closes_of_many_symbols_take_one_query(load_scenario, django_assert_num_queries):
    symbols = [f"S{index}" for index in range(20)]
    load_scenario(build_scenario(*map(build_instrument, symbols)))

    with django_assert_num_queries(1):
        assert len(selectors.get_daily_closes(symbols)) == 20


def test_latest_fx_rate_has_its_date(load_scenario):
    load_scenario(build_scenario(fx_rates={"EUR": build_series(0.9, 0.92)}))

    assert selectors.get_latest_fx_rates()["EUR"] == selectors.ExchangeRate("EUR", Decimal("0.92"), TUESDAY)


@pytest.mark.parametrize("attribution", [{"source": "Northgate Research"}, {"as_of_date": str(MONDAY)}])
def test_analyst_view_needs_source_and_date(load_scenario, attribution):
    load_scenario(build_scenario(build_instrument(analyst_view={"target_mean": 120, **attribution})))

    assert selectors.get_analyst_views(["AAA"]) == {}


def test_next_earnings_is_first_upcoming_date(load_scenario):
    load_scenario(build_scenario(build_instrument(earnings_dates=["2026-01-20", "2026-07-20", "2026-04-20"])))

    assert selectors.get_next_earnings(["AAA"])["AAA"].date == date(2026, 4, 20)


def test_short_name_drops_legal_suffix(load_scenario):
    load_scenario(build_scenario(build_instrument(name="Alpha Holdings, Inc.")))

    assert selectors.get_instruments(["AAA"])["AAA"].short_name == "Alpha"
