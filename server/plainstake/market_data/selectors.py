"""Bulk reads of stored market data. None calls the provider, and a symbol without data is absent from the result."""

import datetime
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.utils import timezone

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.market_data.interface import (
    AssetType,
    CorporateActions,
    DailyValues,
    EarningsDate,
    EarningsTiming,
    FundConstituents,
    MarketStatus,
    NewsItem,
)
from plainstake.market_data.models import (
    AnalystView,
    EarningsEvent,
    FundComposition,
    FxRate,
    Instrument,
    LatestQuote,
    MarketState,
    NewsArticle,
    SeriesKind,
)
from plainstake.market_data.series import BENCHMARK_KEY, read_series

EXCHANGE_TIME_ZONE = ZoneInfo("America/New_York")
CLOSING_TIME = datetime.time(16, tzinfo=EXCHANGE_TIME_ZONE)


@dataclass(frozen=True)
class InstrumentSummary:
    symbol: str
    name: str
    short_name: str
    asset_type: AssetType
    currency: str
    sector: str | None


@dataclass(frozen=True)
class InstrumentProfile(InstrumentSummary):
    description: str | None
    industry: str | None
    exchange: str | None
    market_cap: Decimal | None
    price_earnings_ratio: Decimal | None
    expense_ratio: Decimal | None


@dataclass(frozen=True)
class InstrumentPrice:
    """previous_close is adjusted for a split. is_stale: the price is not a quote of the current trading day."""

    symbol: str
    price: Decimal
    previous_close: Decimal | None
    currency: str
    as_of: datetime.datetime
    trading_day: datetime.date
    is_stale: bool

    @property
    def day_change(self) -> Decimal | None:
        return self.price - self.previous_close if self.previous_close else None

    @property
    def day_return(self) -> Decimal | None:
        return self.price / self.previous_close - 1 if self.previous_close else None


@dataclass(frozen=True)
class ExchangeRate:
    """Units of currency per USD. date is None for USD itself."""

    currency: str
    rate: Decimal
    date: datetime.date | None


@dataclass(frozen=True)
class AnalystTargets:
    symbol: str
    target_low: Decimal | None
    target_mean: Decimal | None
    target_high: Decimal | None
    rating: str | None
    analyst_count: int | None
    source: str
    as_of_date: datetime.date


def get_market_status() -> MarketStatus:
    """Until the first refresh, the market counts as closed on today's date."""
    state = MarketState.objects.first()
    if state is None:
        return MarketStatus(timezone.localdate(timezone=EXCHANGE_TIME_ZONE), is_open=False)
    return MarketStatus(state.trading_day, state.is_open, state.next_open_at)


def get_benchmark_closes(start_date: datetime.date | None = None) -> DailyValues:
    return read_series(SeriesKind.BENCHMARK, [BENCHMARK_KEY], start_date).get(BENCHMARK_KEY, {})


def get_instruments(symbols: Iterable[str]) -> dict[str, InstrumentSummary]:
    rows = Instrument.objects.filter(symbol__any=symbols).values_list(
        "symbol", "name", "short_name", "asset_type", "currency", "sector"
    )
    return {
        symbol: InstrumentSummary(symbol, name, short_name, AssetType(asset_type), currency, sector or None)
        for symbol, name, short_name, asset_type, currency, sector in rows
    }


def get_profiles(symbols: Iterable[str]) -> dict[str, InstrumentProfile]:
    return {
        instrument.symbol: InstrumentProfile(
            symbol=instrument.symbol,
            name=instrument.name,
            short_name=instrument.short_name,
            asset_type=AssetType(instrument.asset_type),
            currency=instrument.currency,
            sector=instrument.sector or None,
            description=instrument.description or None,
            industry=instrument.industry or None,
            exchange=instrument.exchange or None,
            market_cap=instrument.market_cap,
            price_earnings_ratio=instrument.price_earnings_ratio,
            expense_ratio=instrument.expense_ratio,
        )
        for instrument in Instrument.objects.filter(symbol__any=symbols).defer("search_vector")
    }


def get_quotes(symbols: Iterable[str], current_day: datetime.date | None = None) -> dict[str, InstrumentPrice]:
    """current_day is the current trading day. Passing it saves a query."""
    current_day = current_day or get_market_status().trading_day
    rows = LatestQuote.objects.filter(symbol__any=symbols).values_list(
        "symbol", "price", "previous_close", "currency", "quoted_at", "trading_day"
    )
    return {
        symbol: InstrumentPrice(symbol, price, previous_close, currency, quoted_at, day, is_stale=day < current_day)
        for symbol, price, previous_close, currency, quoted_at, day in rows
    }


def get_prices(symbols: Iterable[str], current_day: datetime.date | None = None) -> dict[str, InstrumentPrice]:
    """Return each symbol's quote, or its last close where that is newer or there is no quote."""
    requested_symbols = set(symbols)
    prices = get_quotes(requested_symbols, current_day)
    unquoted_symbols = requested_symbols - {symbol for symbol, quote in prices.items() if not quote.is_stale}
    if not unquoted_symbols:
        return prices
    rows = Instrument.objects.filter(symbol__any=unquoted_symbols).values_list(
        "symbol", "currency", "last_close", "last_close_date"
    )
    for symbol, currency, close, close_date in rows:
        if close and close_date and (symbol not in prices or prices[symbol].trading_day <= close_date):
            closed_at = datetime.datetime.combine(close_date, CLOSING_TIME)
            prices[symbol] = InstrumentPrice(symbol, close, None, currency, closed_at, close_date, is_stale=True)
    return prices


def get_daily_closes(
    symbols: Iterable[str], start_date: datetime.date | None = None, end_date: datetime.date = datetime.date.max
) -> dict[str, DailyValues]:
    """Return unadjusted closes."""
    return read_series(SeriesKind.CLOSE, symbols, start_date, end_date)


def get_splits(symbols: Iterable[str]) -> dict[str, DailyValues]:
    return read_series(SeriesKind.SPLIT, symbols)


def get_current_closes(symbol: str, start_date: datetime.date | None = None) -> DailyValues:
    """Return unadjusted closes, with the current quote as the close of the current trading day."""
    closes = get_daily_closes([symbol], start_date).get(symbol, {})
    quote = get_quotes([symbol]).get(symbol)
    if quote and not quote.is_stale:
        closes[quote.trading_day] = quote.price
    return closes


def get_corporate_actions(
    symbols: Iterable[str], start_date: datetime.date | None = None
) -> dict[str, CorporateActions]:
    """Return an entry for every symbol, also for one without splits or dividends."""
    requested_symbols = list(symbols)
    splits = read_series(SeriesKind.SPLIT, requested_symbols, start_date)
    dividends = read_series(SeriesKind.DIVIDEND, requested_symbols, start_date)
    return {symbol: CorporateActions(splits.get(symbol, {}), dividends.get(symbol, {})) for symbol in requested_symbols}


def adjust_for_splits(amounts: DailyValues, splits: DailyValues, end_date: datetime.date) -> DailyValues:
    """Return per-share amounts in the shares of end_date."""
    return {day: amount / calculate_split_ratio(splits, day, end_date) for day, amount in amounts.items()}


def get_latest_fx_rates() -> dict[str, ExchangeRate]:
    rates = {row.currency: ExchangeRate(row.currency, row.rate, row.date) for row in FxRate.objects.all()}
    return rates | {BASE_CURRENCY: ExchangeRate(BASE_CURRENCY, Decimal(1), None)}


def get_fx_history(currencies: Iterable[str], start_date: datetime.date | None = None) -> dict[str, DailyValues]:
    return read_series(SeriesKind.FX_RATE, currencies, start_date)


def get_fund_constituents(symbols: Iterable[str]) -> dict[str, FundConstituents]:
    """Weights are in descending order."""
    return {
        fund.symbol: FundConstituents(fund.as_of_date, dict(zip(fund.constituent_symbols, fund.weights, strict=True)))
        for fund in FundComposition.objects.filter(symbol__any=symbols)
    }


def get_analyst_views(symbols: Iterable[str]) -> dict[str, AnalystTargets]:
    return {
        view.symbol: AnalystTargets(
            symbol=view.symbol,
            target_low=view.target_low,
            target_mean=view.target_mean,
            target_high=view.target_high,
            rating=view.rating or None,
            analyst_count=view.analyst_count,
            source=view.source,
            as_of_date=view.as_of_date,
        )
        for view in AnalystView.objects.filter(symbol__any=symbols)
    }


def get_earnings_dates(
    symbols: Iterable[str], start_date: datetime.date, end_date: datetime.date
) -> list[EarningsDate]:
    """Return the dates from start_date to end_date inclusive, earliest first."""
    events = EarningsEvent.objects.filter(symbol__any=symbols, date__range=(start_date, end_date))
    return [
        EarningsDate(event.symbol, event.date, EarningsTiming(event.timing))
        for event in events.order_by("date", "symbol")
    ]


def get_next_earnings(symbols: Iterable[str], start_date: datetime.date | None = None) -> dict[str, EarningsDate]:
    """Return each symbol's first earnings date on or after start_date, by default the current trading day."""
    upcoming_dates = get_earnings_dates(symbols, start_date or get_market_status().trading_day, datetime.date.max)
    return {earnings.symbol: earnings for earnings in reversed(upcoming_dates)}


def get_news(symbols: Iterable[str], start_date: datetime.date) -> list[NewsItem]:
    """Return the news from start_date on, newest first."""
    articles = NewsArticle.objects.filter(symbol__any=symbols, date__gte=start_date).order_by("-date", "id")
    return [
        NewsItem(article.symbol, article.title, article.publisher, article.date, article.summary, article.url or None)
        for article in articles
    ]
