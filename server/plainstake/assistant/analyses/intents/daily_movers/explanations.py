"""Why a holding moved in one day: its effect, the market's part, and its news and events."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.results import AnswerSource
from plainstake.assistant.analyses.wording.holdings import join_limited
from plainstake.portfolio.results.changes import DailyMovers, MoveEvent, Mover

DAILY_DIGITS = 2


def add_attribution_sentence(answer: AnswerBuilder, daily: DailyMovers, mover: Mover) -> None:
    explanation = mover.explanation
    if (
        not explanation
        or explanation.market_return is None
        or explanation.own_return is None
        or daily.benchmark_return is None
    ):
        add_market_sentence(answer, daily)
        return
    if abs(explanation.market_return) >= abs(explanation.own_return):
        conclusion = "so it mostly followed the market"
    else:
        conclusion = f"so most of the move was {answer.get_name(mover.symbol)}’s own"
    answer.add_sentence(
        f"The S&P 500 {answer.describe_return(daily.benchmark_return, digits=DAILY_DIGITS)}, which would usually move "
        f"it by {answer.format_percent(explanation.market_return, 'always', DAILY_DIGITS)}, {conclusion}."
    )


def add_event_sentences(answer: AnswerBuilder, mover: Mover) -> None:
    if mover.explanation is None:
        return
    for event in mover.explanation.events:
        if event.kind != "news":
            answer.add_sentence(_describe_event(answer, mover, event))
    if source := find_news(mover):
        is_same_day = source.date == answer.portfolio.trading_day
        opening = (
            "That came as" if is_same_day else f"I found no news that day, but on {answer.format_date(source.date)}"
        )
        answer.add_sentence(f"{opening} {source.publisher} reported “{source.title}.”", source)
    elif not mover.explanation.events and not answer.is_fund(mover.symbol):
        answer.add_sentence(f"I found no news on {answer.get_name(mover.symbol)} to explain it.")


def find_news(mover: Mover) -> AnswerSource | None:
    for event in mover.explanation.events if mover.explanation else []:
        if event.kind == "news" and event.title and event.publisher:
            return AnswerSource(event.title, event.publisher, event.date, event.url)
    return None


def _describe_event(answer: AnswerBuilder, mover: Mover, event: MoveEvent) -> str:
    name, event_date = answer.get_name(mover.symbol), answer.format_date(event.date)
    if event.kind == "earnings":
        return f"{name} had its earnings report on {event_date}, which often moves the price."
    if event.kind == "split":
        return f"{name} split its shares on {event_date}, which changes the price but not what you own."
    dividend = answer.format_price(event.amount or Decimal(0), mover.price_currency)
    return (
        f"From {event_date}, new buyers no longer get its {dividend} dividend, which lowers the price by about "
        "that much."
    )


def add_market_sentence(answer: AnswerBuilder, daily: DailyMovers) -> None:
    if daily.benchmark_return is not None:
        move = answer.describe_return(daily.benchmark_return, digits=DAILY_DIGITS)
        answer.add_sentence(f"The market as a whole, measured by the S&P 500, {move}.")


def describe_effect(answer: AnswerBuilder, mover: Mover) -> str:
    return f"{'made' if mover.amount > 0 else 'cost'} you {answer.format_amount(mover.amount, 'never')}"


def add_effect_step(answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover]) -> None:
    parts = []
    for mover in movers:
        name, amount = answer.get_name(mover.symbol), answer.format_amount(mover.amount)
        if mover.is_traded_today or mover.price_change is None:
            parts.append(f"{name}: {amount}, counting the day’s trades from their own prices.")
        else:
            price_change = answer.format_price(mover.price_change, mover.price_currency)
            parts.append(f"{name}: {answer.format_shares(mover.quantity)} × {price_change} = {amount}.")
    if daily.other_amount and not answer.symbols:
        parts.append(f"Income, fees and exchange rates: {answer.format_amount(daily.other_amount)}.")
    answer.add_step("Worked out each one’s effect" if len(movers) > 1 else "Worked out its effect", "\n".join(parts))


def add_market_part_step(answer: AnswerBuilder, daily: DailyMovers, mover: Mover) -> None:
    explanation = mover.explanation
    if (
        not explanation
        or explanation.beta is None
        or explanation.market_return is None
        or explanation.own_return is None
    ):
        return
    answer.add_step(
        "Separated the market’s part",
        f"{answer.get_name(mover.symbol)} usually moves {answer.format_number(explanation.beta, 2)}× the market.\n"
        f"{answer.format_number(explanation.beta, 2)} × "
        f"{answer.format_percent(daily.benchmark_return or 0, digits=DAILY_DIGITS)} = "
        f"{answer.format_percent(explanation.market_return, digits=DAILY_DIGITS)}, which leaves "
        f"{answer.format_percent(explanation.own_return, digits=DAILY_DIGITS)} as its own move.",
    )


def add_news_step(answer: AnswerBuilder, movers: Sequence[Mover]) -> None:
    parts = []
    if covered_names := [answer.get_name(mover.symbol) for mover in movers if find_news(mover)]:
        parts.append(
            f"Found stories on {join_limited(answer, covered_names)}, though a story isn’t proof of the cause."
        )
    if other_names := [answer.get_name(mover.symbol) for mover in movers if not find_news(mover)]:
        parts.append(f"Nothing on {join_limited(answer, other_names)}.")
    answer.add_step("Looked for news", " ".join(parts))
