"""What the research and holding screens show about one instrument. Amounts are in the instrument's currency."""

import datetime
from dataclasses import dataclass
from decimal import Decimal

from django.http import Http404

from plainstake.market_data import selectors
from plainstake.market_data.dividends import get_dividend_rates
from plainstake.market_data.interface import EarningsDate, FundConstituents, NewsItem
from plainstake.market_data.selectors import AnalystTargets, InstrumentPrice, InstrumentProfile

ONE_YEAR = datetime.timedelta(days=365)
NEWS_MAX_AGE = datetime.timedelta(days=30)
MAX_NEWS_COUNT = 5
MAX_CONSTITUENT_COUNT = 10


@dataclass(frozen=True)
class InstrumentQuote:
    price: Decimal
    day_change: Decimal | None
    day_return: Decimal | None
    as_of: datetime.datetime
    trading_day: datetime.date
    is_stale: bool


@dataclass(frozen=True)
class FundConstituent:
    """name is None for a symbol that is not in the catalog."""

    symbol: str
    name: str | None
    weight: Decimal


@dataclass(frozen=True)
class TopConstituents:
    as_of_date: datetime.date
    items: list[FundConstituent]


@dataclass(frozen=True)
class InstrumentDetail:
    """year_low, year_high and dividend_yield cover the last 365 days, adjusted for splits."""

    profile: InstrumentProfile
    quote: InstrumentQuote | None
    is_market_open: bool
    year_low: Decimal | None
    year_high: Decimal | None
    dividend_yield: Decimal | None
    analyst_view: AnalystTargets | None
    analyst_upside: Decimal | None
    next_earnings: EarningsDate | None
    constituents: TopConstituents | None
    news: list[NewsItem]


def get_profile_or_404(symbol: str) -> InstrumentProfile:
    profile = selectors.get_profiles([symbol]).get(symbol)
    if profile is None:
        raise Http404(f"No instrument with symbol {symbol!r}.")
    return profile


def get_instrument_detail(symbol: str) -> InstrumentDetail:
    profile = get_profile_or_404(symbol)
    status = selectors.get_market_status()
    price = selectors.get_prices([symbol]).get(symbol)
    analyst_view = selectors.get_analyst_views([symbol]).get(symbol)
    mean_target = analyst_view.target_mean if analyst_view else None
    constituents = selectors.get_fund_constituents([symbol]).get(symbol)

    year_start = status.trading_day - ONE_YEAR + datetime.timedelta(days=1)
    actions = selectors.get_corporate_actions([symbol], year_start)[symbol]
    closes = selectors.get_current_closes(symbol, year_start)
    year_prices = selectors.adjust_for_splits(closes, actions.splits, status.trading_day).values()
    dividend_rate = get_dividend_rates([symbol], status.trading_day).get(symbol)
    return InstrumentDetail(
        profile=profile,
        quote=describe_quote(price) if price else None,
        is_market_open=status.is_open,
        year_low=min(year_prices, default=None),
        year_high=max(year_prices, default=None),
        dividend_yield=dividend_rate.dividend_yield if dividend_rate else None,
        analyst_view=analyst_view,
        analyst_upside=mean_target / price.price - 1 if price and mean_target else None,
        next_earnings=selectors.get_next_earnings([symbol]).get(symbol),
        constituents=describe_constituents(constituents) if constituents else None,
        news=selectors.get_news([symbol], status.trading_day - NEWS_MAX_AGE)[:MAX_NEWS_COUNT],
    )


def describe_quote(price: InstrumentPrice) -> InstrumentQuote:
    return InstrumentQuote(
        price.price, price.day_change, price.day_return, price.as_of, price.trading_day, price.is_stale
    )


def describe_constituents(constituents: FundConstituents) -> TopConstituents:
    top_weights = dict(list(constituents.weights.items())[:MAX_CONSTITUENT_COUNT])
    names = {symbol: instrument.short_name for symbol, instrument in selectors.get_instruments(top_weights).items()}
    items = [FundConstituent(symbol, names.get(symbol), weight) for symbol, weight in top_weights.items()]
    return TopConstituents(constituents.as_of_date, items)
