"""What to watch with an instrument, for the research screen and for answers."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Literal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.results import AnswerSource
from plainstake.assistant.analyses.wording.exposure import get_fund_value, join_fund_symbols
from plainstake.assistant.analyses.wording.market_facts import (
    TIMING_PHRASES,
    build_analyst_source,
    build_news_source,
    describe_earnings_date,
    describe_news,
    describe_target_range,
)
from plainstake.market_data.dividends import get_dividend_rates
from plainstake.market_data.instrument_details import InstrumentDetail
from plainstake.portfolio.selectors.concentration import get_company_exposure
from plainstake.portfolio.selectors.risk import get_symbol_risks

WatchPointKind = Literal[
    "earnings", "ownership", "news", "dividend", "drawdown", "volatility", "analyst", "concentration"
]

RECENT_NEWS_AGE = timedelta(days=14)
NOTABLE_FALL_FROM_HIGH = Decimal("0.1")
LOW_BETA = 0.7
HIGH_BETA = 1.25
# The high target exceeds the low one by this factor where analysts are said to disagree.
WIDE_TARGET_RATIO = Decimal("1.75")
NOTABLE_TOP_CONSTITUENTS_WEIGHT = Decimal("0.3")


@dataclass(frozen=True)
class WatchPoint:
    """title and detail are a row on the research screen. sentence says the same in an answer."""

    kind: WatchPointKind
    title: str
    detail: str
    sentence: str
    source: AnswerSource | None = None


def list_watch_points(answer: AnswerBuilder, instrument: InstrumentDetail) -> list[WatchPoint]:
    """Most important first."""
    finders = (
        _find_earnings,
        _find_ownership,
        _find_news,
        _find_fall_from_high,
        _find_volatility,
        _find_fund_concentration,
        _find_analyst_disagreement,
        _find_dividend,
    )
    return [point for find_point in finders if (point := find_point(answer, instrument))]


def _find_earnings(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    earnings = instrument.next_earnings
    if earnings is None or earnings.date < answer.current_date:
        return None
    return WatchPoint(
        "earnings",
        f"Earnings on {answer.format_date(earnings.date)}",
        capitalize_first(answer.describe_days_until(earnings.date) + TIMING_PHRASES[earnings.timing]),
        f"Watch {answer.get_name(earnings.symbol)}’s next earnings report, {describe_earnings_date(answer, earnings)}.",
    )


def _find_ownership(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    symbol = instrument.profile.symbol
    position = answer.find_position(symbol)
    exposure = get_company_exposure(answer.snapshot, symbol)
    holding = exposure or position
    if holding is None or holding.value is None or holding.weight is None or holding.value <= 0:
        return None
    weight = f"{answer.format_weight(holding.weight, POSITION_WEIGHT_LIMIT)} of your portfolio"
    if exposure is None or not exposure.funds:
        detail = f"That’s {weight}"
    elif position:
        fund_value = answer.format_amount(get_fund_value(exposure))
        detail = f"{weight}, with {fund_value} of it through {join_fund_symbols(answer, exposure)}"
    elif len(exposure.funds) == 1:
        detail = f"Through {exposure.funds[0].name}"
    else:
        detail = f"Through {join_fund_symbols(answer, exposure)}"
    title = f"You already own {answer.format_amount(holding.value)} of it"
    return WatchPoint("ownership", title, detail, f"{title}.")


def _find_news(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    story = next(iter(instrument.news), None)
    if story is None or answer.portfolio.trading_day - story.date > RECENT_NEWS_AGE:
        return None
    return WatchPoint("news", story.title, story.summary, describe_news(answer, story), build_news_source(story))


def _find_fall_from_high(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    if instrument.quote is None or instrument.year_high is None:
        return None
    fall = 1 - instrument.quote.price / instrument.year_high
    if fall < NOTABLE_FALL_FROM_HIGH:
        return None
    title = f"{answer.format_percent(fall, digits=0)} below its one-year high"
    high = answer.format_price(instrument.year_high, instrument.profile.currency)
    name = answer.get_name(instrument.profile.symbol)
    return WatchPoint("drawdown", title, f"It closed as high as {high}", f"{name} is {title} of {high}.")


def _find_volatility(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    symbol = instrument.profile.symbol
    statistics = get_symbol_risks([symbol], answer.snapshot.market)[symbol]
    if statistics.beta is None or statistics.max_drawdown is None:
        return None
    if statistics.beta > HIGH_BETA:
        comparison = f"about {answer.format_number(statistics.beta)} times as much as the market"
    elif statistics.beta < LOW_BETA:
        comparison = "largely apart from the market"
    else:
        comparison = "roughly with the market"
    fall_phrase = f"worst fall in the past year was {answer.format_percent(statistics.max_drawdown, 'never', 0)}"
    sentence = f"{answer.get_name(symbol)} tends to move {comparison}, and its {fall_phrase}."
    return WatchPoint("volatility", f"Moves {comparison}", f"Its {fall_phrase}", sentence)


def _find_fund_concentration(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    constituents = instrument.constituents.items if instrument.constituents else []
    top_weight = sum((constituent.weight for constituent in constituents), Decimal(0))
    if top_weight < NOTABLE_TOP_CONSTITUENTS_WEIGHT:
        return None
    holdings = answer.format_count(len(constituents), "holding")
    title = f"Its top {holdings} make up {answer.format_percent(top_weight, digits=0)}"
    detail = (
        f"{constituents[0].name or constituents[0].symbol} alone is {answer.format_percent(constituents[0].weight)}"
    )
    return WatchPoint("concentration", title, detail, f"{title} of the fund, and {detail}.")


def _find_analyst_disagreement(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    view = instrument.analyst_view
    if view is None or not view.target_low or not view.target_high:
        return None
    if view.target_high < view.target_low * WIDE_TARGET_RATIO:
        return None
    range_phrase = f"targets run from {describe_target_range(answer, view, instrument.profile.currency)}"
    title = "Analysts disagree widely"
    return WatchPoint(
        "analyst", title, f"Their {range_phrase}", f"{title}: their {range_phrase}.", build_analyst_source(view)
    )


def _find_dividend(answer: AnswerBuilder, instrument: InstrumentDetail) -> WatchPoint | None:
    symbol = instrument.profile.symbol
    rate = get_dividend_rates([symbol], answer.portfolio.trading_day).get(symbol)
    if rate is None or rate.next_ex_date is None or rate.next_amount is None:
        return None
    title = f"{answer.format_price(rate.next_amount, rate.currency)} dividend coming"
    recipients = f"those who own it before {answer.format_date(rate.next_ex_date)}"
    return WatchPoint("dividend", title, f"For {recipients}", f"There’s a {title} for {recipients}.")
