from collections.abc import Sequence
from datetime import date
from itertools import takewhile

from django.utils import timezone

from dev.failures import Failure, begin_provider_call
from dev.market_controls import get_overrides, is_market_open
from dev.models import MarketOverride
from dev.scenarios.calendar import get_next_opening
from dev.scenarios.store import get_scenario
from dev.scenarios.types import Scenario, ScenarioInstrument
from plainstake.market_data.interface import (
    AnalystReport,
    CorporateActions,
    DailyValues,
    EarningsDate,
    FundConstituents,
    Listing,
    MarketDataError,
    MarketStatus,
    NewsItem,
    Profile,
    Quote,
)


class FakeMarketData:
    """Serves the loaded scenario, with the overrides of PATCH /dev/market."""

    def get_market_status(self) -> MarketStatus:
        trading_day = get_served_scenario().trading_day
        is_open = is_market_open()
        return MarketStatus(trading_day, is_open, None if is_open else get_next_opening(trading_day))

    def list_instruments(self) -> list[Listing]:
        return [instrument.listing for instrument in get_served_scenario().instruments.values()]

    def get_profile(self, symbols: Sequence[str]) -> dict[str, Profile]:
        return {symbol: instrument.profile for symbol, instrument in find_instruments(symbols).items()}

    def get_quotes(self, symbols: Sequence[str]) -> dict[str, Quote]:
        return build_quotes(get_served_scenario(), symbols)

    def get_daily_closes(self, symbols: Sequence[str], start_date: date) -> dict[str, DailyValues]:
        return {symbol: slice_series(item.closes, start_date) for symbol, item in find_instruments(symbols).items()}

    def get_corporate_actions(self, symbols: Sequence[str], start_date: date) -> dict[str, CorporateActions]:
        return {
            symbol: CorporateActions(
                slice_series(item.actions.splits, start_date), slice_series(item.actions.dividends, start_date)
            )
            for symbol, item in find_instruments(symbols).items()
        }

    def get_benchmark_closes(self, start_date: date) -> DailyValues:
        return slice_series(get_served_scenario().benchmark, start_date)

    def get_fund_constituents(self, symbols: Sequence[str]) -> dict[str, FundConstituents]:
        return {symbol: item.constituents for symbol, item in find_instruments(symbols).items() if item.constituents}

    def get_analyst_view(self, symbols: Sequence[str]) -> dict[str, AnalystReport]:
        instruments = find_instruments(symbols)
        return {symbol: item.analyst_report for symbol, item in instruments.items() if item.analyst_report}

    def get_earnings_dates(self, symbols: Sequence[str]) -> list[EarningsDate]:
        return [earnings for item in find_instruments(symbols).values() for earnings in item.earnings_dates]

    def get_news(self, symbols: Sequence[str], start_date: date) -> list[NewsItem]:
        return [news for item in find_instruments(symbols).values() for news in item.news if news.date >= start_date]

    def get_fx_rates(self, start_date: date) -> dict[str, DailyValues]:
        scenario = get_served_scenario()
        rates = {currency: slice_series(series, start_date) for currency, series in scenario.fx_rates.items()}
        for currency, rate in get_overrides(MarketOverride.Kind.FX_RATE).items():
            rates.setdefault(currency, {})[scenario.trading_day] = rate
        return rates


def get_served_scenario() -> Scenario:
    failures = begin_provider_call(Failure.MARKET_DATA_DELAY)
    if Failure.MARKET_DATA_OUTAGE in failures:
        raise MarketDataError("The market_data_outage switch is on.")
    if Failure.MARKET_DATA_RATE_LIMIT in failures:
        raise MarketDataError("The market_data_rate_limit switch is on.")
    scenario = get_scenario()
    if scenario is None:
        raise MarketDataError("No scenario is loaded; run manage.py load_default_scenario.")
    return scenario


def find_instruments(symbols: Sequence[str]) -> dict[str, ScenarioInstrument]:
    instruments = get_served_scenario().instruments
    return {symbol: instruments[symbol] for symbol in symbols if symbol in instruments}


def slice_series(series: DailyValues, start_date: date) -> DailyValues:
    latest_items = list(takewhile(lambda item: item[0] >= start_date, reversed(series.items())))
    return dict(reversed(latest_items))


def build_quotes(scenario: Scenario, symbols: Sequence[str]) -> dict[str, Quote]:
    """Quote the override, or else the current trading day's close, at the wall-clock time."""
    price_overrides = get_overrides(MarketOverride.Kind.PRICE)
    quotes = {}
    for symbol in scenario.instruments.keys() & symbols:
        instrument = scenario.instruments[symbol]
        price = price_overrides.get(symbol, instrument.closes.get(scenario.trading_day))
        earlier_closes = (close for day, close in reversed(instrument.closes.items()) if day < scenario.trading_day)
        if price is not None:
            quotes[symbol] = Quote(price, next(earlier_closes, None), instrument.listing.currency, timezone.now())
    return quotes
