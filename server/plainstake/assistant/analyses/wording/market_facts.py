"""Wording of the market data that several analyses cite: analyst targets, earnings dates and news."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import FigureFormatter
from plainstake.assistant.analyses.results import AnswerSource
from plainstake.market_data.interface import EarningsDate, EarningsTiming, NewsItem
from plainstake.market_data.selectors import AnalystTargets, InstrumentPrice

TIMING_PHRASES = {
    EarningsTiming.BEFORE_OPEN: ", before the market opens",
    EarningsTiming.AFTER_CLOSE: ", after the market closes",
    EarningsTiming.UNKNOWN: "",
}


def build_analyst_source(view: AnalystTargets) -> AnswerSource:
    return AnswerSource(f"{view.symbol} price targets", view.source, view.as_of_date)


def build_news_source(news: NewsItem) -> AnswerSource:
    return AnswerSource(news.title, news.publisher, news.date, news.url)


def calculate_target_gap(target: Decimal, price: InstrumentPrice) -> Decimal:
    return target / price.price - 1


def describe_target(formatter: FigureFormatter, target: Decimal, price: InstrumentPrice) -> str:
    """Return "$214, 14% above today’s $187.30"."""
    gap = calculate_target_gap(target, price)
    return (
        f"{formatter.format_price(target, price.currency)}, {formatter.format_percent(gap, 'never')} "
        f"{'above' if gap >= 0 else 'below'} the latest price of {formatter.format_price(price.price, price.currency)}"
    )


def describe_target_range(formatter: FigureFormatter, view: AnalystTargets, currency: str) -> str | None:
    if view.target_low is None or view.target_high is None:
        return None
    return (
        f"{formatter.format_price(view.target_low, currency)} to {formatter.format_price(view.target_high, currency)}"
    )


def describe_rating(rating: str) -> str:
    return rating.replace("_", " ").lower()


def describe_earnings_date(formatter: FigureFormatter, earnings: EarningsDate) -> str:
    """Return "on March 4, in 55 days, after the market closes"."""
    return (
        f"on {formatter.format_date(earnings.date)} ({formatter.describe_days_until(earnings.date)})"
        f"{TIMING_PHRASES[earnings.timing]}"
    )


def describe_news(answer: AnswerBuilder, news: NewsItem) -> str:
    return f"On {answer.format_date(news.date)}, {news.publisher} reported: “{news.title.rstrip('.')}.”"
