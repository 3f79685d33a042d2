"""daily_movers: what moved on the current trading day, and why."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.intents.daily_movers.explanations import (
    DAILY_DIGITS,
    add_attribution_sentence,
    add_effect_step,
    add_event_sentences,
    add_market_part_step,
    add_market_sentence,
    add_news_step,
    describe_effect,
    find_news,
)
from plainstake.assistant.analyses.wording.holdings import MAX_NAMED_COUNT, join_limited
from plainstake.assistant.analyses.wording.market_facts import build_news_source, describe_news
from plainstake.market_data.selectors import get_news, get_prices
from plainstake.portfolio.results.changes import DailyMovers, Mover
from plainstake.portfolio.selectors.movers import get_daily_movers

DETAIL_PATTERNS = {
    "market": r"whole market|just me|(is|did|how'?s|how is|how did) the (stock )?market|s&p",
    "news": r"\bnews|headline",
    "both": r"(winners|gainers|\bup) (and|&|or) (what'?s )?(losers|down)",
    "losers": r"loser|worst|\bdrag|hurt|(what|which)('?s)? .*\b(fell|dropped|down)\b|(fell|lost|dropped|down) the most",
    "gainers": r"gainer|winner|\bbest\b|popped|(added|rose|gained|up) the most",
}
ASSUMED_DIRECTION_PATTERNS = {
    "down": r"\bwhy\b.*\b(down|drop|fall|fell|lower|red|crash|tank|sink|dip|dump)|\b(los[et]|loss|losing|i'?m down)\b",
    "up": r"\bwhy\b.*\b(up|ris(e|ing)|rose|jump|higher|green|surg|pop|rall|ripp|spik)",
}
RECENT_NEWS_WINDOW = timedelta(days=1)


def answer_daily_movers(answer: AnswerBuilder) -> None:
    answer.title = (
        "Today’s move" if answer.is_trading_day_today else f"{answer.trading_day_phrase.removeprefix('on ')}’s move"
    )
    answer.follow_ups = ["What changed this week?", "Am I beating the S&P 500?", "How risky is my portfolio?"]
    daily = get_daily_movers(answer.snapshot, extra_symbols=answer.symbols)
    if answer.symbols:
        _answer_symbols(answer, daily)
        return

    movers = [mover for mover in daily.movers if mover.amount]
    detail = answer.find_detail(DETAIL_PATTERNS)
    if not movers:
        answer.add_sentence(f"{_describe_total(answer, daily)}: none of your holdings changed in price.")
        add_market_sentence(answer, daily)
        return
    if detail == "news":
        _add_news_sentences(answer, daily, movers)
        leader = movers[0]
    elif detail in ("losers", "gainers"):
        leader = _add_side_sentences(answer, daily, movers, is_losers=detail == "losers")
    else:
        leader = _add_total_sentences(answer, daily, movers, is_market_question=detail == "market")
    add_effect_step(answer, daily, movers[:MAX_NAMED_COUNT])
    add_market_part_step(answer, daily, leader)
    add_news_step(answer, [mover for mover in movers if mover.explanation] or [leader])
    answer.set_contributions_card({mover.symbol: mover.amount for mover in movers}, daily.other_amount)
    answer.follow_ups.insert(0, f"What are my options for {leader.symbol}?")


def _add_total_sentences(
    answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover], *, is_market_question: bool
) -> Mover:
    """Return the mover that did most in the direction of the total."""
    leader = next((mover for mover in movers if mover.amount * daily.day_change > 0), movers[0])
    name = answer.get_name(leader.symbol)
    aligned_total = sum(mover.amount for mover in movers if mover.amount * leader.amount > 0)
    share = (
        "all from"
        if len(movers) == 1
        else "mostly from"
        if leader.amount / aligned_total > Decimal("0.5")
        else "led by"
    )
    if is_market_question:
        add_market_sentence(answer, daily)
    answer.add_sentence(f"{_describe_total(answer, daily)}, {share} {name}.")
    effect = describe_effect(answer, leader)
    if leader.day_return is None or daily.benchmark_return is None or is_market_question:
        answer.add_sentence(f"It {effect}.")
    else:
        answer.add_sentence(
            f"It {answer.describe_return(leader.day_return, digits=DAILY_DIGITS)} and {effect}, while the S&P 500 "
            f"{answer.describe_return(daily.benchmark_return, digits=DAILY_DIGITS)}."
        )
    add_event_sentences(answer, leader)
    if opposite := next((mover for mover in movers if mover.amount * leader.amount < 0), None):
        answer.add_sentence(
            f"{answer.get_name(opposite.symbol)} went the other way and {describe_effect(answer, opposite)}."
        )
    return leader


def _add_side_sentences(
    answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover], *, is_losers: bool
) -> Mover:
    side_movers = [mover for mover in movers if (mover.amount < 0) == is_losers]
    if not side_movers:
        answer.add_sentence(
            f"None of your holdings {'lost' if is_losers else 'made'} money {answer.trading_day_phrase}."
        )
        return _add_total_sentences(answer, daily, movers, is_market_question=False)
    leader, *others = side_movers
    move = "" if leader.day_return is None else f"{answer.describe_return(leader.day_return, digits=DAILY_DIGITS)} and "
    answer.add_sentence(
        f"{answer.get_name(leader.symbol)} {'hurt' if is_losers else 'helped'} you most {answer.trading_day_phrase}: "
        f"it {move}{describe_effect(answer, leader)}."
    )
    add_event_sentences(answer, leader)
    if others:
        parts = [
            f"{answer.get_name(item.symbol)} ({answer.format_amount(item.amount, 'always')})" for item in others[:2]
        ]
        answer.add_sentence(f"Next came {join_limited(answer, parts)}.")
    answer.add_sentence(f"{_describe_total(answer, daily)} overall.")
    return leader


def _add_news_sentences(answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover]) -> None:
    stories = [(mover, source) for mover in movers if (source := find_news(mover))]
    for mover, source in stories[:MAX_NAMED_COUNT]:
        answer.add_sentence(
            f"{answer.get_name(mover.symbol)} {describe_effect(answer, mover)}, and its latest news is "
            f"“{source.title}.”",
            source,
        )
    if not stories:
        answer.add_sentence(f"I found no news on the holdings that moved most {answer.trading_day_phrase}.")
    answer.add_sentence(f"{_describe_total(answer, daily)} overall.")


def _answer_symbols(answer: AnswerBuilder, daily: DailyMovers) -> None:
    first_symbol = answer.symbols[0]
    answer.title = f"{answer.get_name(first_symbol)}’s move"
    answer.follow_ups = [f"What do analysts think of {first_symbol}?", f"How has {first_symbol} done this year?"]
    for symbol in answer.symbols:
        mover = _find_mover(daily, symbol)
        if mover is None or mover.day_return is None or mover.price is None:
            _add_unheld_sentences(answer, daily, symbol)
            continue
        answer.add_sentence(
            f"{_describe_price_move(answer, symbol, mover.day_return, mover.price, mover.price_currency)}"
            + (f", which {describe_effect(answer, mover)}." if mover.amount else ".")
        )
        add_effect_step(answer, daily, [mover])
        add_market_part_step(answer, daily, mover)
        if len(answer.symbols) == 1:
            add_attribution_sentence(answer, daily, mover)
        add_event_sentences(answer, mover)
        add_news_step(answer, [mover])


def _add_unheld_sentences(answer: AnswerBuilder, daily: DailyMovers, symbol: str) -> None:
    name, price = answer.get_name(symbol), get_prices([symbol]).get(symbol)
    if price is None or price.day_return is None or price.is_stale:
        answer.add_sentence(
            f"I have no current quote for {name}, so I can’t say how it moved {answer.trading_day_phrase}."
        )
        return
    answer.add_sentence(f"{_describe_price_move(answer, symbol, price.day_return, price.price, price.currency)}.")
    if len(answer.symbols) == 1:
        add_market_sentence(answer, daily)
    if news := get_news([symbol], daily.trading_day - RECENT_NEWS_WINDOW):
        answer.add_sentence(describe_news(answer, news[0]), build_news_source(news[0]))
    else:
        answer.add_sentence(f"I found no news on {name} to explain it.")
    answer.add_step(
        "Compared the price with the last close",
        f"{name}: {answer.format_price(price.previous_close or price.price, price.currency)} to "
        f"{answer.format_price(price.price, price.currency)}.",
    )


def _describe_total(answer: AnswerBuilder, daily: DailyMovers) -> str:
    if answer.request.account_id:
        subject = f"{capitalize_first(answer.scope)} {'is' if answer.is_trading_day_today else 'was'}"
    else:
        subject = "You’re" if answer.is_trading_day_today else "You were"
    change = answer.describe_amount_change(daily.day_change, daily.day_return, DAILY_DIGITS)
    return f"{subject} {_get_correction(answer, daily.day_change)}{change} {answer.trading_day_phrase}"


def _describe_price_move(
    answer: AnswerBuilder, symbol: str, day_return: Decimal | float, price: Decimal, currency: str
) -> str:
    return (
        f"{answer.get_name(symbol)} {_get_correction(answer, day_return)}"
        f"{answer.describe_return(day_return, digits=DAILY_DIGITS)} {answer.trading_day_phrase}, "
        f"{'to' if day_return else 'at'} {answer.format_price(price, currency)}"
    )


def _get_correction(answer: AnswerBuilder, change: Decimal | float) -> str:
    """Return "actually " where the question assumes the opposite direction."""
    assumed_direction = answer.find_detail(ASSUMED_DIRECTION_PATTERNS)
    return "actually " if assumed_direction == ("down" if change > 0 else "up") else ""


def _find_mover(daily: DailyMovers, symbol: str) -> Mover | None:
    return next((mover for mover in daily.movers if mover.symbol == symbol), None)
