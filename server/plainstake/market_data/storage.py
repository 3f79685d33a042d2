"""Cleans what the provider returns and stores it. What a response leaves out keeps its stored value."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import asdict, replace
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import TypeVar

from django.db import models, transaction

from plainstake.analytics.market_history import calculate_split_ratio
from plainstake.market_data.interface import (
    AnalystReport,
    CorporateActions,
    DailyValues,
    EarningsDate,
    FundConstituents,
    Listing,
    MarketStatus,
    NewsItem,
    Profile,
    Quote,
)
from plainstake.market_data.models import (
    AnalystView,
    EarningsEvent,
    FundComposition,
    FxRate,
    Instrument,
    LatestQuote,
    NewsArticle,
    SeriesKind,
)
from plainstake.market_data.selectors import CLOSING_TIME, EXCHANGE_TIME_ZONE
from plainstake.market_data.series import WRITE_BATCH_SIZE, merge_series, read_series
from plainstake.market_data.symbols import normalize_symbol

MAJOR_CURRENCY_BY_MINOR_UNIT = {"GBp": "GBP", "GBX": "GBP", "ZAc": "ZAR", "ILA": "ILS"}
MINOR_UNITS_PER_MAJOR_UNIT = 100
LEGAL_SUFFIX_PATTERN = re.compile(
    r"(,?\s+(&\s+)?(inc|incorporated|corp|corporation|co|company|ltd|limited|plc|holdings|class [a-c])\.?)+$",
    re.IGNORECASE,
)
# A quote up to this long after CLOSING_TIME is the closing price. Asian exchanges open the next day's session later.
CLOSING_QUOTE_DELAY = timedelta(hours=1)
LISTING_FIELDS = ["name", "short_name", "aliases", "asset_type", "currency", "price_divisor"]
PROFILE_TEXT_FIELDS = ["sector", "industry", "description", "exchange"]
PROFILE_NUMBER_FIELDS = ["market_cap", "price_earnings_ratio", "expense_ratio"]

ModelT = TypeVar("ModelT", bound=models.Model)


def get_major_unit(currency: str) -> tuple[str, int]:
    """Return the ISO 4217 code, and the divisor that converts a price in currency to it."""
    if currency in MAJOR_CURRENCY_BY_MINOR_UNIT:
        return MAJOR_CURRENCY_BY_MINOR_UNIT[currency], MINOR_UNITS_PER_MAJOR_UNIT
    return currency, 1


def get_short_name(listing: Listing) -> str:
    return listing.short_name or LEGAL_SUFFIX_PATTERN.sub("", listing.name)


def clean_price(price: Decimal | None, divisor: int) -> Decimal | None:
    return price / divisor if price is not None and price > 0 else None


def clean_series(series: DailyValues, divisor: int = 1) -> DailyValues:
    return {day: amount / divisor for day, amount in series.items() if amount > 0}


def upsert_rows(model: type[ModelT], rows: Iterable[ModelT], field_names: Sequence[str] | None = None) -> None:
    """Insert rows, or update field_names (by default, all) where the primary key exists."""
    all_field_names = [field.name for field in model._meta.fields if not field.primary_key]
    rows_by_key = {row.pk: row for row in rows}
    model._default_manager.bulk_create(
        # A fixed order keeps concurrent refreshes from deadlocking.
        [rows_by_key[key] for key in sorted(rows_by_key)],
        batch_size=WRITE_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=field_names or all_field_names,
    )


def store_listings(listings: Sequence[Listing]) -> None:
    instruments = []
    for listing in listings:
        currency, divisor = get_major_unit(listing.currency)
        instruments.append(
            Instrument(
                symbol=normalize_symbol(listing.symbol),
                name=listing.name,
                short_name=get_short_name(listing),
                aliases=list(listing.aliases),
                asset_type=listing.asset_type,
                currency=currency,
                price_divisor=divisor,
            )
        )
    upsert_rows(Instrument, instruments, LISTING_FIELDS)


def store_profiles(profiles: Mapping[str, Profile], trading_day: date) -> None:
    instruments = Instrument.objects.in_bulk(profiles)
    for symbol, instrument in instruments.items():
        instrument.profile_date = trading_day
        for field_name, value in asdict(profiles[symbol]).items():
            if value is not None:
                setattr(instrument, field_name, value)
    upsert_rows(Instrument, instruments.values(), [*PROFILE_TEXT_FIELDS, *PROFILE_NUMBER_FIELDS, "profile_date"])


def store_quotes(quotes: Mapping[str, Quote], status: MarketStatus) -> None:
    splits = read_series(SeriesKind.SPLIT, quotes, status.trading_day)
    rows = []
    for symbol, quote in quotes.items():
        currency, divisor = get_major_unit(quote.currency)
        price = clean_price(quote.price, divisor)
        # After the session, a foreign exchange's price and previous close can be on either side of the split.
        is_split_ambiguous = symbol in splits and _is_after_session(quote, status)
        if price is None or is_split_ambiguous:
            continue
        trading_day = min(quote.quoted_at.astimezone(EXCHANGE_TIME_ZONE).date(), status.trading_day)
        previous_close = clean_price(quote.previous_close, divisor)
        split_ratio = splits.get(symbol, {}).get(trading_day, 1)
        rows.append(
            LatestQuote(
                symbol=symbol,
                price=price,
                previous_close=previous_close / split_ratio if previous_close else None,
                currency=currency,
                quoted_at=quote.quoted_at,
                trading_day=trading_day,
            )
        )
    upsert_rows(LatestQuote, rows)


def _is_after_session(quote: Quote, status: MarketStatus) -> bool:
    closed_at = datetime.combine(status.trading_day, CLOSING_TIME)
    return not status.is_open and quote.quoted_at > closed_at + CLOSING_QUOTE_DELAY


@transaction.atomic
def store_history(
    instruments: Mapping[str, Instrument],
    closes: Mapping[str, DailyValues],
    actions: Mapping[str, CorporateActions],
    trading_day: date,
) -> None:
    """Store closes and corporate actions together, because a close without its split would read as a loss."""
    splits, dividends, clean_closes = {}, {}, {}
    for symbol, instrument in instruments.items():
        if symbol not in actions:
            continue
        instrument.is_tracked = True
        splits[symbol] = clean_series(actions[symbol].splits)
        dividends[symbol] = clean_series(actions[symbol].dividends, instrument.price_divisor)
        # A foreign exchange's closes can be ahead of trading_day. A later refresh stores those.
        due_closes = {day: close for day, close in closes.get(symbol, {}).items() if day <= trading_day}
        clean_closes[symbol] = clean_series(due_closes, instrument.price_divisor)
        last_date = max(clean_closes[symbol], default=None)
        if last_date and last_date >= (instrument.last_close_date or date.min):
            split_ratio = calculate_split_ratio(splits[symbol], last_date, trading_day)
            instrument.last_close = clean_closes[symbol][last_date] / split_ratio
            instrument.last_close_date = last_date
    upsert_rows(Instrument, instruments.values(), ["is_tracked", "last_close", "last_close_date"])
    merge_series(SeriesKind.SPLIT, splits)
    merge_series(SeriesKind.DIVIDEND, dividends)
    merge_series(SeriesKind.CLOSE, clean_closes)


@transaction.atomic
def store_fx_rates(rates_by_currency: Mapping[str, DailyValues]) -> None:
    clean_rates = {currency: clean_series(rates) for currency, rates in rates_by_currency.items()}
    latest_rates = [
        FxRate(currency=currency, rate=rates[max(rates)], date=max(rates))
        for currency, rates in clean_rates.items()
        if rates
    ]
    upsert_rows(FxRate, latest_rates)
    merge_series(SeriesKind.FX_RATE, clean_rates)


def store_constituents(constituents_by_fund: Mapping[str, FundConstituents]) -> None:
    rows = []
    for symbol, constituents in constituents_by_fund.items():
        weights = sorted(constituents.weights.items(), key=lambda item: -item[1])
        rows.append(
            FundComposition(
                symbol=symbol,
                as_of_date=constituents.as_of_date,
                constituent_symbols=[normalize_symbol(constituent) for constituent, _ in weights],
                weights=[weight for _, weight in weights],
            )
        )
    upsert_rows(FundComposition, rows)


def store_analyst_reports(instruments: Mapping[str, Instrument], reports: Mapping[str, AnalystReport]) -> None:
    """A report without a source and a date is dropped, so that no screen or answer can show it."""
    rows = [
        AnalystView(
            symbol=symbol,
            target_low=clean_price(report.target_low, instrument.price_divisor),
            target_mean=clean_price(report.target_mean, instrument.price_divisor),
            target_high=clean_price(report.target_high, instrument.price_divisor),
            rating=report.rating or "",
            analyst_count=report.analyst_count,
            source=report.source,
            as_of_date=report.as_of_date,
        )
        for symbol, instrument in instruments.items()
        if (report := reports.get(symbol)) and report.source and report.as_of_date
    ]
    upsert_rows(
        AnalystView, [row for row in rows if row.target_low or row.target_mean or row.target_high or row.rating]
    )


@transaction.atomic
def store_earnings_dates(earnings_dates: Sequence[EarningsDate]) -> None:
    # Companies move their dates, so a response replaces all dates of the symbols that it covers.
    EarningsEvent.objects.filter(symbol__in={earnings.symbol for earnings in earnings_dates}).delete()
    events = [EarningsEvent(**asdict(earnings)) for earnings in earnings_dates]
    EarningsEvent.objects.bulk_create(events, ignore_conflicts=True)


def store_news(news_items: Sequence[NewsItem]) -> None:
    articles = [NewsArticle(**asdict(replace(item, url=item.url or ""))) for item in news_items]
    NewsArticle.objects.bulk_create(articles, ignore_conflicts=True)
