"""Why a holding moved in one day: its effect, the market's part, and its news and events."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS
from plainstake.assistant.analyses.results import AnswerSource
from plainstake.assistant.analyses.wording.arithmetic import describe_product
from plainstake.assistant.analyses.wording.market_facts import quote_headline
from plainstake.portfolio.results.changes import DailyMovers, MoveEvent, Mover


def describe_effect(answer: AnswerBuilder, mover: Mover) -> str:
    verb = "made" if mover.amount > 0 else "cost"
    return f"{verb} you {answer.format_amount(mover.amount, 'never')}"


def describe_market_move(answer: AnswerBuilder, daily: DailyMovers) -> str | None:
    if daily.benchmark_return is None:
        return None
    move = answer.describe_return(daily.benchmark_return, digits=PRECISE_DIGITS)
    return f"The market as a whole, measured by the S&P 500, {move} {answer.trading_day_phrase}."


def describe_attribution(answer: AnswerBuilder, daily: DailyMovers, mover: Mover) -> str | None:
    """Say how much of the mover's price move the market explains."""
    market_return = mover.explanation.market_return if mover.explanation else None
    if market_return is None or daily.benchmark_return is None or not mover.day_return:
        return describe_market_move(answer, daily)
    index_move = f"The S&P 500 {answer.describe_return(daily.benchmark_return, digits=PRECISE_DIGITS)}"
    name = answer.get_name(mover.symbol)
    if daily.benchmark_return * mover.day_return < 0:
        return f"{index_move}, so {name} moved against the market."
    if abs(market_return) >= abs(mover.day_return - market_return):
        return f"{index_move}, so {name} mostly followed the market."
    usual_move = answer.format_percent(market_return, "never", PRECISE_DIGITS)
    return f"{index_move}, which usually moves {name} about {usual_move}, so most of the move was its own."


def add_event_sentences(answer: AnswerBuilder, mover: Mover) -> None:
    if mover.explanation is None:
        return
    for event in mover.explanation.events:
        if event.kind != "news":
            answer.add_sentence(_describe_event(answer, mover, event))
    if source := find_news(mover):
        if source.date == answer.portfolio.trading_day:
            opening = f"In the news {answer.trading_day_phrase},"
        else:
            opening = f"I found no news that day, but on {answer.format_date(source.date)}"
        answer.add_sentence(f"{opening} {source.publisher} reported {quote_headline(source.title)}", source)
    elif not mover.explanation.events and not answer.is_fund(mover.symbol):
        answer.add_sentence(f"I found no news on {answer.get_name(mover.symbol)} to explain it.")


def add_effect_step(answer: AnswerBuilder, movers: Sequence[Mover]) -> None:
    lines = [f"{answer.get_name(mover.symbol)}: {_describe_effect_arithmetic(answer, mover)}." for mover in movers]
    answer.add_step("Worked out each one’s effect" if len(movers) > 1 else "Worked out its effect", *lines)


def add_market_part_step(answer: AnswerBuilder, daily: DailyMovers, mover: Mover) -> None:
    explanation = mover.explanation
    if explanation is None or explanation.beta is None:
        return
    beta = answer.format_number(explanation.beta, PRECISE_DIGITS)
    index_return = answer.format_percent(daily.benchmark_return or 0, digits=PRECISE_DIGITS)
    market_return = answer.format_percent(explanation.market_return or 0, digits=PRECISE_DIGITS)
    own_return = answer.format_percent(explanation.own_return or 0, digits=PRECISE_DIGITS)
    answer.add_step(
        "Separated the market’s part",
        f"{answer.get_name(mover.symbol)} usually moves {beta}× the market.",
        f"{beta} × {index_return} is about {market_return}, which leaves {own_return} as its own move.",
    )


def add_news_step(answer: AnswerBuilder, movers: Sequence[Mover]) -> None:
    covered_names = answer.join_names(mover.symbol for mover in movers if find_news(mover))
    other_names = answer.join_names(mover.symbol for mover in movers if not find_news(mover))
    answer.add_step(
        "Looked for news",
        f"Found some on {covered_names}, though a story isn’t proof of the cause." if covered_names else None,
        f"Nothing on {other_names}." if other_names else None,
    )


def find_news(mover: Mover) -> AnswerSource | None:
    for event in mover.explanation.events if mover.explanation else []:
        if event.kind == "news" and event.title and event.publisher:
            return AnswerSource(event.title, event.publisher, event.date, event.url)
    return None


def _describe_event(answer: AnswerBuilder, mover: Mover, event: MoveEvent) -> str:
    name = answer.get_name(mover.symbol)
    event_date = answer.format_date(event.date)
    if event.kind == "earnings":
        return f"{name} had its earnings report on {event_date}, which often moves the price."
    if event.kind == "split":
        return f"{name} split its shares on {event_date}, which changes the price but not what you own."
    dividend = answer.format_price(event.amount or Decimal(0), mover.price_currency)
    return (
        f"From {event_date}, new buyers no longer get its {dividend} dividend, which lowers the price by about "
        "that much."
    )


def _describe_effect_arithmetic(answer: AnswerBuilder, mover: Mover) -> str:
    position = answer.find_position(mover.symbol)
    if mover.is_traded_today or mover.price_change is None or position is None:
        return f"{answer.format_amount(mover.amount)}, counting the day’s trades from their own prices"
    return describe_product(answer, mover.quantity, mover.price_change, mover.price_currency, position.multiplier)
