"""Wording of the market data that several analyses cite: analyst targets, earnings dates and news."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.results import AnswerSource
from plainstake.market_data.interface import EarningsDate, EarningsTiming, NewsItem
from plainstake.market_data.selectors import AnalystTargets, InstrumentPrice, get_analyst_views, get_news, get_prices

TIMING_PHRASES = {
    EarningsTiming.BEFORE_OPEN: ", before the market opens",
    EarningsTiming.AFTER_CLOSE: ", after the market closes",
    EarningsTiming.UNKNOWN: "",
}


@dataclass(frozen=True)
class PriceTarget:
    mean: Decimal
    price: InstrumentPrice
    view: AnalystTargets


def build_analyst_source(view: AnalystTargets) -> AnswerSource:
    return AnswerSource(f"{view.symbol} price targets", view.source, view.as_of_date)


def build_news_source(news: NewsItem) -> AnswerSource:
    return AnswerSource(news.title, news.publisher, news.date, news.url)


def calculate_target_gap(target: Decimal, price: InstrumentPrice) -> Decimal:
    return target / price.price - 1


def describe_target(answer: AnswerBuilder, target: Decimal, price: InstrumentPrice) -> str:
    """Return "$214, 14% above the latest price of $187.30"."""
    gap = calculate_target_gap(target, price)
    comparison = "above" if gap >= 0 else "below"
    return (
        f"{answer.format_price(target, price.currency)}, {answer.format_percent(gap, 'never')} "
        f"{comparison} the latest price of {answer.format_price(price.price, price.currency)}"
    )


def describe_target_range(answer: AnswerBuilder, view: AnalystTargets, currency: str) -> str | None:
    if view.target_low is None or view.target_high is None:
        return None
    return f"{answer.format_price(view.target_low, currency)} to {answer.format_price(view.target_high, currency)}"


def describe_rating(rating: str) -> str:
    return rating.replace("_", " ").lower()


def describe_earnings_date(answer: AnswerBuilder, earnings: EarningsDate) -> str:
    """Return "on March 4 (in 55 days), after the market closes"."""
    return (
        f"on {answer.format_date(earnings.date)} ({answer.describe_days_until(earnings.date)})"
        f"{TIMING_PHRASES[earnings.timing]}"
    )


def find_price_target(symbol: str) -> PriceTarget | None:
    """Return None without a mean target or a price."""
    view = get_analyst_views([symbol]).get(symbol)
    price = get_prices([symbol]).get(symbol)
    if view is None or price is None or view.target_mean is None:
        return None
    return PriceTarget(view.target_mean, price, view)


def add_price_target_sentence(answer: AnswerBuilder, target: PriceTarget) -> None:
    view = target.view
    target_range = describe_target_range(answer, view, target.price.currency)
    range_phrase = f", in a range from {target_range}" if target_range else ""
    answer.add_step(
        "Read the analyst targets",
        f"The average is {answer.format_price(target.mean, target.price.currency)}{range_phrase} ({view.source}, "
        f"{answer.format_date(view.as_of_date)}). Targets are opinions, and often wrong.",
    )
    # The step needs its source even where the answer has no room for the sentence.
    citation = answer.cite_source(build_analyst_source(view))
    target_phrase = describe_target(answer, target.mean, target.price)
    answer.add_sentence(
        f"Analysts’ average price target, their estimate for a year ahead, is {target_phrase}.{citation}"
    )


def quote_headline(title: str) -> str:
    """Return title in quotation marks, as the end of a sentence."""
    return f"“{title}”" if title.endswith((".", "?", "!")) else f"“{title}.”"


def add_news_sentence(answer: AnswerBuilder, news: NewsItem) -> None:
    answer.add_sentence(describe_news(answer, news), build_news_source(news))


def describe_news(answer: AnswerBuilder, news: NewsItem) -> str:
    return f"On {answer.format_date(news.date)}, {news.publisher} reported: {quote_headline(news.title)}"


def add_latest_news(answer: AnswerBuilder, symbol: str, first_date: date, last_date: date) -> None:
    """Add the latest story on symbol between two dates, or say that there is none."""
    name = answer.get_name(symbol)
    stories = [story for story in get_news([symbol], first_date) if story.date <= last_date]
    if stories:
        add_news_sentence(answer, stories[0])
        answer.add_step("Looked for news", f"I quoted the latest story on {name}. A story isn’t proof of the cause.")
    elif not answer.is_fund(symbol):
        answer.add_sentence(f"I found no news on {name} to explain it.")
