from datetime import date
from decimal import Decimal

import pytest

from dev.failures import Failure, set_failure
from dev.fakes.market_data import FakeMarketData
from dev.market_controls import update_market
from plainstake.market_data import selectors, services, tasks
from plainstake.market_data.interface import MarketDataError
from tests.market_data.scenarios import MONDAY, TUESDAY, WEDNESDAY, build_instrument, build_scenario, build_series


def build_wednesday_scenario(closes=(100, 110, 120), **instrument_fields):
    return build_scenario(build_instrument(closes=closes, **instrument_fields), benchmark=(1000, 1010, 1020))


def raise_outage(*arguments):
    raise MarketDataError


@pytest.fixture
def tuesday_data(load_scenario):
    load_scenario(build_scenario(build_instrument(earnings_dates=["2026-04-20"])))


@pytest.mark.usefixtures("tuesday_data")
class TestScheduledRefresh:
    def test_new_trading_day_is_stored(self, serve_scenario):
        serve_scenario(build_wednesday_scenario())

        tasks.refresh_quotes()

        assert list(selectors.get_benchmark_closes()) == [MONDAY, TUESDAY, WEDNESDAY]
        assert selectors.get_quotes(["AAA"])["AAA"].price == 120

    def test_split_is_stored_before_first_quote_of_day(self, serve_scenario):
        serve_scenario(build_wednesday_scenario(closes=(100, 110, 55), splits=build_series(None, None, 2)))
        services.refresh_market_status()

        services.refresh_quotes(["AAA"])

        assert selectors.get_quotes(["AAA"])["AAA"].day_return == 0

    def test_quote_after_the_session_is_stored_for_a_symbol_without_a_split(self):
        update_market(prices={"AAA": 120}, is_open=False)

        assert selectors.get_quotes(["AAA"])["AAA"].price == 120

    def test_corrected_close_replaces_stored_one(self, serve_scenario):
        serve_scenario(build_wednesday_scenario(closes=(100, 111, 120)))

        tasks.refresh_market_data()

        assert selectors.get_daily_closes(["AAA"])["AAA"][TUESDAY] == 111

    def test_outage_keeps_last_values_and_their_time(self):
        expected = selectors.get_quotes(["AAA"])
        set_failure(Failure.MARKET_DATA_OUTAGE)

        tasks.refresh_quotes()
        tasks.refresh_market_data()

        assert selectors.get_quotes(["AAA"]) == expected

    def test_omitted_closes_are_kept(self, serve_scenario):
        serve_scenario(build_wednesday_scenario(closes=(None, None, 120)))

        tasks.refresh_market_data()

        assert list(selectors.get_daily_closes(["AAA"])["AAA"].values()) == [100, 110, 120]

    def test_omitted_quote_becomes_stale(self, serve_scenario):
        serve_scenario(build_wednesday_scenario(closes=(100, 110)))

        tasks.refresh_quotes()

        quote = selectors.get_quotes(["AAA"])["AAA"]
        assert (quote.price, quote.is_stale) == (110, True)

    def test_closes_wait_for_their_corporate_actions(self, serve_scenario, monkeypatch):
        serve_scenario(build_wednesday_scenario())
        monkeypatch.setattr(FakeMarketData, "get_corporate_actions", lambda *arguments: {})

        tasks.refresh_market_data()

        assert WEDNESDAY not in selectors.get_daily_closes(["AAA"])["AAA"]

    def test_news_outage_does_not_stop_closes(self, serve_scenario, monkeypatch):
        serve_scenario(build_wednesday_scenario())
        monkeypatch.setattr(FakeMarketData, "get_news", raise_outage)

        tasks.refresh_market_data()

        assert selectors.get_daily_closes(["AAA"])["AAA"][WEDNESDAY] == 120

    def test_moved_earnings_date_replaces_stored_one(self, serve_scenario):
        serve_scenario(build_wednesday_scenario(earnings_dates=["2026-04-27"]))

        tasks.refresh_market_data()

        assert selectors.get_next_earnings(["AAA"])["AAA"].date == date(2026, 4, 27)

    def test_repeated_refresh_stores_news_once(self, serve_scenario):
        news = [{"date": str(TUESDAY), "title": "Alpha wins a contract", "publisher": "Market Ledger"}]
        serve_scenario(build_wednesday_scenario(news=news))

        tasks.refresh_market_data()
        tasks.refresh_market_data()

        assert len(selectors.get_news(["AAA"], MONDAY)) == 1

    def test_closed_market_is_not_quoted(self):
        update_market(is_open=False)
        expected = selectors.get_quotes(["AAA"])["AAA"].as_of

        tasks.refresh_quotes()

        assert selectors.get_quotes(["AAA"])["AAA"].as_of == expected


class TestEnsureMarketData:
    def test_first_use_fetches_only_requested_symbols(self, serve_scenario):
        serve_scenario(build_scenario(build_instrument("AAA"), build_instrument("BBB")))

        services.ensure_market_data(["AAA", "UNKNOWN"])

        assert set(selectors.get_prices(["AAA", "BBB"])) == {"AAA"}

    def test_tracked_symbol_is_not_fetched_again(self, tuesday_data, django_assert_num_queries):
        with django_assert_num_queries(2):
            services.ensure_market_data(["AAA"])

    def test_fetch_is_repeated_after_outage(self, serve_scenario):
        serve_scenario(build_scenario())
        services.refresh_shared_data()
        set_failure(Failure.MARKET_DATA_OUTAGE)
        services.ensure_market_data(["AAA"])
        set_failure(Failure.MARKET_DATA_OUTAGE, is_enabled=False)

        services.ensure_market_data(["AAA"])

        assert selectors.get_daily_closes(["AAA"])["AAA"][MONDAY] == Decimal(100)
