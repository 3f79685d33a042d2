"""The move of the instruments that a question names, held or not."""

from datetime import timedelta
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS, Number
from plainstake.assistant.analyses.intents.daily_movers.explanations import (
    add_effect_step,
    add_event_sentences,
    add_market_part_step,
    add_news_step,
    describe_attribution,
    describe_effect,
    describe_market_move,
)
from plainstake.assistant.analyses.wording.market_facts import add_latest_news
from plainstake.assistant.analyses.wording.premises import describe_correction
from plainstake.market_data.selectors import get_prices
from plainstake.portfolio.results.changes import DailyMovers

RECENT_NEWS_WINDOW = timedelta(days=1)


def answer_symbol_moves(answer: AnswerBuilder, daily: DailyMovers) -> None:
    first_symbol = answer.symbols[0]
    answer.title = f"{answer.get_name(first_symbol)}’s move"
    answer.follow_ups = [f"What do analysts think of {first_symbol}?", f"How has {first_symbol} done this year?"]
    movers = {mover.symbol: mover for mover in daily.movers}
    for symbol in answer.symbols:
        mover = movers.get(symbol)
        if mover is None or mover.day_return is None or mover.price is None:
            _add_quote_sentences(answer, daily, symbol)
            continue
        price_move = _describe_price_move(answer, symbol, mover.day_return, mover.price, mover.price_currency)
        answer.add_sentence(
            f"{price_move}, which {describe_effect(answer, mover)}." if mover.amount else f"{price_move}."
        )
        if len(answer.symbols) == 1:
            answer.add_sentences(describe_attribution(answer, daily, mover))
        add_event_sentences(answer, mover)
        add_effect_step(answer, [mover])
        add_market_part_step(answer, daily, mover)
        add_news_step(answer, [mover])


def _add_quote_sentences(answer: AnswerBuilder, daily: DailyMovers, symbol: str) -> None:
    name = answer.get_name(symbol)
    price = get_prices([symbol]).get(symbol)
    if price is None or price.previous_close is None or price.day_return is None or price.is_stale:
        answer.add_sentence(
            f"I have no current quote for {name}, so I can’t say how it moved {answer.trading_day_phrase}."
        )
        if price:
            last_price = answer.format_price(price.price, price.currency)
            answer.add_sentence(f"Its last price was {last_price}, on {answer.format_date(price.trading_day)}.")
        answer.add_step("Looked for a quote", "A day’s move needs that day’s price and the close before it.")
        return
    answer.add_sentence(f"{_describe_price_move(answer, symbol, price.day_return, price.price, price.currency)}.")
    if len(answer.symbols) == 1:
        answer.add_sentences(describe_market_move(answer, daily))
    answer.add_step(
        "Compared the price with the last close",
        f"{name}: {answer.format_price(price.previous_close, price.currency)} to "
        f"{answer.format_price(price.price, price.currency)}.",
    )
    add_latest_news(answer, symbol, daily.trading_day - RECENT_NEWS_WINDOW, answer.current_date)


def _describe_price_move(answer: AnswerBuilder, symbol: str, day_return: Number, price: Decimal, currency: str) -> str:
    move = describe_correction(answer, day_return) + answer.describe_return(day_return, digits=PRECISE_DIGITS)
    preposition = "to" if day_return else "at"
    destination = f"{preposition} {answer.format_price(price, currency)}"
    return f"{answer.get_name(symbol)} {move} {answer.trading_day_phrase}, {destination}"
