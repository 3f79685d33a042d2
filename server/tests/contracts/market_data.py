"""What every MarketData implementation must do.

Subclass MarketDataContract and provide the fixtures market_data, stock_symbol and fund_symbol.
"""

from datetime import timedelta
from decimal import Decimal

import pytest

from plainstake.market_data.symbols import normalize_symbol

UNKNOWN_SYMBOL = "NO.SUCH.SYMBOL"


class MarketDataContract:
    @pytest.fixture
    def trading_day(self, market_data):
        return market_data.get_market_status().trading_day

    @pytest.fixture
    def start_date(self, trading_day):
        return trading_day - timedelta(days=30)

    def test_benchmark_ends_on_current_trading_day(self, market_data, start_date, trading_day):
        assert list(market_data.get_benchmark_closes(start_date))[-1] == trading_day

    def test_listings_have_unique_canonical_symbols(self, market_data):
        symbols = [listing.symbol for listing in market_data.list_instruments()]

        assert sorted(symbols) == sorted({normalize_symbol(symbol) for symbol in symbols})

    def test_stock_profile_has_sector_and_description(self, market_data, stock_symbol):
        profile = market_data.get_profile([stock_symbol])[stock_symbol]

        assert profile.sector
        assert profile.description

    def test_quote_has_decimal_prices_currency_and_aware_time(self, market_data, stock_symbol):
        quote = market_data.get_quotes([stock_symbol])[stock_symbol]

        assert isinstance(quote.price, Decimal)
        assert isinstance(quote.previous_close, Decimal)
        assert len(quote.currency) == 3
        assert quote.quoted_at.tzinfo is not None

    def test_previous_close_is_close_of_previous_trading_day(self, market_data, stock_symbol, start_date):
        previous_day = list(market_data.get_benchmark_closes(start_date))[-2]
        closes = market_data.get_daily_closes([stock_symbol], start_date)[stock_symbol]

        assert market_data.get_quotes([stock_symbol])[stock_symbol].previous_close == closes[previous_day]

    def test_closes_ascend_from_start_date(self, market_data, stock_symbol, start_date):
        days = list(market_data.get_daily_closes([stock_symbol], start_date)[stock_symbol])

        assert days == sorted(days)
        assert days[0] >= start_date

    def test_symbol_without_corporate_actions_has_entry(self, market_data, stock_symbol, trading_day):
        assert stock_symbol in market_data.get_corporate_actions([stock_symbol], trading_day)

    def test_constituent_weights_are_fractions(self, market_data, fund_symbol):
        weights = market_data.get_fund_constituents([fund_symbol])[fund_symbol].weights

        assert 0 < sum(weights.values()) <= Decimal("1.01")

    def test_analyst_targets_ascend(self, market_data, stock_symbol):
        report = market_data.get_analyst_view([stock_symbol])[stock_symbol]
        targets = [target for target in (report.target_low, report.target_mean, report.target_high) if target]

        assert targets == sorted(targets)

    def test_earnings_dates_belong_to_requested_symbol(self, market_data, stock_symbol):
        assert {earnings.symbol for earnings in market_data.get_earnings_dates([stock_symbol])} == {stock_symbol}

    def test_news_is_dated_from_start_date(self, market_data, stock_symbol, start_date):
        assert min(item.date for item in market_data.get_news([stock_symbol], start_date)) >= start_date

    def test_fx_rates_are_units_per_usd(self, market_data, start_date):
        assert min(market_data.get_fx_rates(start_date)["JPY"].values()) > 1

    @pytest.mark.parametrize("method_name", ["get_quotes", "get_profile", "get_analyst_view"])
    def test_unknown_symbol_is_left_out(self, market_data, stock_symbol, method_name):
        assert set(getattr(market_data, method_name)([stock_symbol, UNKNOWN_SYMBOL])) == {stock_symbol}
