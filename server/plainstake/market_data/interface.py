"""What Plainstake needs from a market data provider. settings.MARKET_DATA names the implementation."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Protocol

from django.db import models

from plainstake.common.providers import load_provider

# Values by date, in ascending date order.
DailyValues = dict[datetime.date, Decimal]


class MarketDataError(Exception):
    """The provider is unreachable, timed out or refused the call."""


class AssetType(models.TextChoices):
    STOCK = "stock"
    ETF = "etf"
    FUND = "fund"
    OTHER = "other"


class EarningsTiming(models.TextChoices):
    BEFORE_OPEN = "before_open"
    AFTER_CLOSE = "after_close"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class MarketStatus:
    """trading_day is the day of the session in progress, or else of the last one."""

    trading_day: datetime.date
    is_open: bool
    next_open_at: datetime.datetime | None = None


@dataclass(frozen=True)
class Listing:
    """currency is the unit of the symbol's closes and dividends. It can be a minor unit, such as GBp."""

    symbol: str
    name: str
    asset_type: AssetType
    currency: str
    short_name: str | None = None
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Profile:
    sector: str | None = None
    industry: str | None = None
    description: str | None = None
    exchange: str | None = None
    market_cap: Decimal | None = None
    price_earnings_ratio: Decimal | None = None
    expense_ratio: Decimal | None = None


@dataclass(frozen=True)
class Quote:
    """previous_close is unadjusted, also on the day of a split."""

    price: Decimal
    previous_close: Decimal | None
    currency: str
    quoted_at: datetime.datetime


@dataclass(frozen=True)
class CorporateActions:
    """splits: new shares per old share, by the first day at the new price. dividends: per share, by ex-date."""

    splits: DailyValues = field(default_factory=dict)
    dividends: DailyValues = field(default_factory=dict)


@dataclass(frozen=True)
class FundConstituents:
    """weights can cover only part of the fund."""

    as_of_date: datetime.date
    weights: dict[str, Decimal]


@dataclass(frozen=True)
class AnalystReport:
    target_low: Decimal | None = None
    target_mean: Decimal | None = None
    target_high: Decimal | None = None
    rating: str | None = None
    analyst_count: int | None = None
    source: str | None = None
    as_of_date: datetime.date | None = None


@dataclass(frozen=True)
class EarningsDate:
    symbol: str
    date: datetime.date
    timing: EarningsTiming


@dataclass(frozen=True)
class NewsItem:
    symbol: str
    title: str
    publisher: str
    date: datetime.date
    summary: str = ""
    url: str | None = None


class MarketData(Protocol):
    """Any method can raise MarketDataError, and one that takes symbols can answer for only some of them."""

    def get_market_status(self) -> MarketStatus: ...

    def list_instruments(self) -> Sequence[Listing]: ...

    def get_profile(self, symbols: Sequence[str]) -> Mapping[str, Profile]: ...

    def get_quotes(self, symbols: Sequence[str]) -> Mapping[str, Quote]: ...

    def get_daily_closes(self, symbols: Sequence[str], start_date: datetime.date) -> Mapping[str, DailyValues]:
        """Return unadjusted closes from start_date on. The current trading day's can be missing or provisional."""

    def get_corporate_actions(
        self, symbols: Sequence[str], start_date: datetime.date
    ) -> Mapping[str, CorporateActions]:
        """A symbol without any gets an empty entry. A missing entry means unknown, and holds back its closes."""

    def get_benchmark_closes(self, start_date: datetime.date) -> DailyValues:
        """Return the S&P 500 total return index for every trading day, with the latest level for the current one."""

    def get_fund_constituents(self, symbols: Sequence[str]) -> Mapping[str, FundConstituents]: ...

    def get_analyst_view(self, symbols: Sequence[str]) -> Mapping[str, AnalystReport]: ...

    def get_earnings_dates(self, symbols: Sequence[str]) -> Sequence[EarningsDate]:
        """Return the recent and the announced earnings dates."""

    def get_news(self, symbols: Sequence[str], start_date: datetime.date) -> Sequence[NewsItem]: ...

    def get_fx_rates(self, start_date: datetime.date) -> Mapping[str, DailyValues]:
        """Return daily rates in units per USD, by ISO 4217 code."""


def get_market_data() -> MarketData:
    market_data: MarketData = load_provider("MARKET_DATA")
    return market_data
