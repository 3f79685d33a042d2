"""The sentences of ticker_research, one function per detail that a question can ask for."""

import re
from collections.abc import Callable
from datetime import timedelta

from plainstake.assistant.analyses.builder import MAX_BAR_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, PRECISE_DIGITS, join_words, lowercase_first
from plainstake.assistant.analyses.inputs.periods import is_measurable, resolve_date_range
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.market_facts import add_news_sentence
from plainstake.assistant.analyses.wording.periods import describe_period
from plainstake.assistant.analyses.wording.watch_points import list_watch_points
from plainstake.market_data.instrument_details import InstrumentDetail
from plainstake.market_data.selectors import get_daily_closes

MAX_STORY_COUNT = 3
MAX_WATCH_POINT_COUNT = 4
MAX_MARKET_CLOSURE = timedelta(days=7)
# The space after a full stop, unless that ends an abbreviation in capitals such as "U.S.".
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z)]\.) (?=[A-Z])")
# Providers write descriptions as full sentences, or as a verb phrase such as "Designs chips."
LEADING_VERB_PATTERN = re.compile(r"(?!This|Its)[A-Z][a-z]+s(?=,? )")


def add_description(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    profile = instrument.profile
    if not profile.description:
        _add_sector(answer, instrument)
        return
    first_sentence = SENTENCE_BOUNDARY_PATTERN.split(profile.description)[0]
    name = profile.short_name if profile.short_name == profile.symbol else f"{profile.short_name} ({profile.symbol})"
    verb = LEADING_VERB_PATTERN.match(first_sentence)
    if verb and verb[0] not in f"{profile.name} {profile.short_name}".split():
        answer.add_sentence(f"{name} {lowercase_first(first_sentence)}")
    else:
        answer.add_sentence(f"{name}: {first_sentence}")
    exchange_phrase = f" on {profile.exchange}" if profile.exchange else ""
    answer.add_step("Read its profile", f"{profile.name} trades as {profile.symbol}{exchange_phrase}.")


def add_past_price(answer: AnswerBuilder, instrument: InstrumentDetail, period: RequestedPeriod) -> None:
    """Give the last close of a closed period ("on March 3"), or the close before an open one ("a year ago")."""
    symbol = instrument.profile.symbol
    trading_day = answer.portfolio.trading_day
    closes = {}
    if is_measurable(period, trading_day):
        day = period.end_date or resolve_date_range(period, trading_day).first_date - timedelta(days=1)
        closes = get_daily_closes([symbol], day - MAX_MARKET_CLOSURE, day).get(symbol, {})
    if not closes:
        answer.add_sentence(f"I have no closing price for {answer.get_name(symbol)} {describe_period(period)}.")
        return
    close_date = max(closes)
    answer.add_sentence(
        f"{answer.get_name(symbol)} closed at {answer.format_price(closes[close_date], instrument.profile.currency)} "
        f"on {answer.format_date(close_date)}."
    )
    answer.add_step("Looked up the close", "It’s the price as traded that day, not adjusted for any later split.")


def _add_news(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    latest_by_title = {story.title: story for story in reversed(instrument.news)}
    stories = [story for story in instrument.news if story is latest_by_title[story.title]]
    for story in stories[:MAX_STORY_COUNT]:
        add_news_sentence(answer, story)
    if not instrument.news:
        answer.add_sentence(f"I found no news on {name} in the past month.")
    _add_price(answer, instrument)
    answer.add_step("Looked for news", f"I searched the past month’s stories on {name}, newest first.")


def _add_watch_points(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    points = [point for point in list_watch_points(answer, instrument) if point.kind != "ownership"]
    for point in points[:MAX_WATCH_POINT_COUNT]:
        answer.add_sentence(point.sentence, point.source)
    if not points:
        answer.add_sentence(
            f"I have too little data on {answer.get_name(instrument.profile.symbol)} to point to anything."
        )
    answer.add_step(
        "Looked for what could move it", "I checked its calendar, its news, its swings and how it’s priced."
    )


def _add_constituents(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    constituent_list = instrument.constituents
    if not answer.is_fund(instrument.profile.symbol):
        add_description(answer, instrument)
        return
    if constituent_list is None or not constituent_list.items:
        answer.add_sentence(f"I have no list of what {name} holds.")
        add_description(answer, instrument)
        return
    constituents = constituent_list.items
    parts = [
        f"{constituent.name or constituent.symbol} ({answer.format_percent(constituent.weight)})"
        for constituent in constituents[:MAX_NAMED_COUNT]
    ]
    answer.add_sentence(f"{name}’s largest holdings are {join_words(parts)}.")
    if len(constituents) > MAX_NAMED_COUNT:
        answer.add_sentence(
            f"Its top {answer.format_number(len(constituents))} make up "
            f"{answer.format_percent(sum(constituent.weight for constituent in constituents))} of the fund."
        )
    answer.add_step(
        "Read the fund’s list of holdings", f"It dates from {answer.format_date(constituent_list.as_of_date)}."
    )
    rows = [
        WeightsCardRow(constituent.symbol, constituent.symbol, constituent.weight, is_above_limit=False)
        for constituent in constituents[:MAX_BAR_COUNT]
    ]
    answer.card = AnswerCard(weights=WeightsCard(f"Inside {name}", None, rows))


def add_fee(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    symbol = instrument.profile.symbol
    ratio = instrument.profile.expense_ratio
    name = answer.get_name(symbol)
    position = answer.find_position(symbol)
    if ratio is not None:
        sentence = f"{name}’s yearly fee, or expense ratio, is {answer.format_percent(ratio, digits=PRECISE_DIGITS)}"
        if position and position.value and position.value > 0:
            sentence += f", about {answer.format_amount(position.value * ratio)} on your shares"
        answer.add_sentence(f"{sentence}.")
    elif answer.is_fund(symbol):
        answer.add_sentence(f"I don’t have {name}’s fee.")
    else:
        answer.add_sentence(f"{name} isn’t a fund, so it charges no yearly fee.")


def _add_range(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    currency = instrument.profile.currency
    if instrument.year_low is None or instrument.year_high is None or instrument.quote is None:
        answer.add_sentence(f"I don’t have a year’s range of prices for {name}.")
        return
    answer.add_sentence(
        f"Over the past year {name}’s highest close was {answer.format_price(instrument.year_high, currency)} and its "
        f"lowest {answer.format_price(instrument.year_low, currency)}, and it’s now at "
        f"{answer.format_price(instrument.quote.price, currency)}."
    )


def _add_size(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    profile = instrument.profile
    name = answer.get_name(profile.symbol)
    if profile.market_cap is None:
        answer.add_sentence(f"I don’t have {name}’s market value.")
    else:
        market_cap = answer.format_large_amount(profile.market_cap, profile.currency)
        answer.add_sentence(f"{name}’s market cap, the value of all its shares, is about {market_cap}.")


def _add_valuation(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    ratio = instrument.profile.price_earnings_ratio
    if ratio is None:
        answer.add_sentence(f"I have no price-to-earnings ratio for {name}, which is the measure I’d use.")
        return
    answer.add_sentence(
        f"{name}’s shares cost {answer.format_number(ratio)} times its yearly profit per share, which is its P/E ratio."
    )
    answer.add_sentence(
        "A higher ratio means buyers are counting on more growth; it doesn’t show whether they’re right."
    )


def _add_financials(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    answer.add_sentence(
        f"I don’t have that for {name}: my data covers its profile, prices, dividends, analyst targets and news."
    )
    add_description(answer, instrument)


def _add_sector(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    profile = instrument.profile
    name = answer.get_name(profile.symbol)
    if answer.is_fund(profile.symbol):
        answer.add_sentence(f"{name} is a fund." if profile.name == name else f"{name} is a fund, {profile.name}.")
    elif profile.sector:
        industry = f", in {profile.industry.lower()}" if profile.industry else ""
        answer.add_sentence(f"{name} is a company in the {profile.sector.lower()} sector{industry}.")
    else:
        answer.add_sentence(f"I have no description or sector for {name}.")


def _add_price(answer: AnswerBuilder, instrument: InstrumentDetail) -> None:
    name = answer.get_name(instrument.profile.symbol)
    quote = instrument.quote
    if quote is None:
        answer.add_sentence(f"I have no price for {name}.")
        return
    price = answer.format_price(quote.price, instrument.profile.currency)
    if quote.is_stale or quote.day_return is None:
        answer.add_sentence(f"{name}’s last price was {price}, on {answer.format_date(quote.trading_day)}.")
    else:
        move = answer.describe_return(quote.day_return, digits=PRECISE_DIGITS)
        preposition = "to" if quote.day_return else "at"
        answer.add_sentence(f"{name} {move} {answer.trading_day_phrase}, {preposition} {price} a share.")


DETAIL_WRITERS: dict[str, Callable[[AnswerBuilder, InstrumentDetail], None]] = {
    "news": _add_news,
    "watch": _add_watch_points,
    "constituents": _add_constituents,
    "fee": add_fee,
    "range": _add_range,
    "size": _add_size,
    "valuation": _add_valuation,
    "financials": _add_financials,
    "sector": _add_sector,
    "price": _add_price,
}
