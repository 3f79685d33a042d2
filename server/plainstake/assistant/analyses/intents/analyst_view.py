"""Price targets and ratings, each with its source and date."""

from datetime import timedelta
from decimal import Decimal

from plainstake.assistant.analyses.analyst_firms import find_analyst_firm
from plainstake.assistant.analyses.builder import AnswerBuilder, order_sentences
from plainstake.assistant.analyses.cards import AnalystRangeCard, AnswerCard, ListCardRow
from plainstake.assistant.analyses.formatting import get_tone
from plainstake.assistant.analyses.wording.market_facts import (
    build_analyst_source,
    calculate_target_gap,
    describe_rating,
    describe_target,
    describe_target_range,
)
from plainstake.market_data.selectors import AnalystTargets, InstrumentPrice, get_analyst_views, get_prices

DETAIL_PATTERNS = {
    "single_ratings": r"how many analysts (say|rate|have)|upgrad|downgrad",
    "range": r"highest|lowest|\brange\b|bull and bear|high and low",
    "rating": r"\brat(ed|ing|e)|\bbuy\b|bullish|bearish|\blike\b|positive",
}
LOWEST_FIRST_PATTERN = r"least|worst|lowest|downside|overvalued|bearish|\bsell\b|dislike"
OUTDATED_VIEW_AGE = timedelta(days=90)
CAVEAT = "A price target is an analyst’s opinion of the price in about a year, and it’s often wrong."


def answer_analyst_view(answer: AnswerBuilder) -> None:
    symbols = answer.relevant_symbols
    views = get_analyst_views(symbols)
    prices = get_prices(symbols)
    if len(answer.symbols) != 1:
        _answer_comparison(answer, views, prices)
        return
    symbol = symbols[0]
    name = answer.get_name(symbol)
    answer.title = f"Analysts on {name}"
    answer.follow_ups = [f"When does {symbol} report earnings?", f"Tell me about {symbol}", "What is a price target?"]
    if symbol in views and symbol in prices:
        _answer_view(answer, views[symbol], prices[symbol])
        return
    answer.add_step("Looked for analyst targets", "I only use those that name their source and date, and found none.")
    if answer.is_fund(symbol):
        answer.add_sentence(
            f"I have no analyst targets for {name}: analysts set them for single companies, and it’s a fund."
        )
        answer.follow_ups = [f"What’s inside {symbol}?", f"How has {symbol} done over the past year?"]
    else:
        answer.add_sentence(
            f"I have no analyst targets for {name} that come with a source and a date, so I won’t quote any."
        )


def _answer_view(answer: AnswerBuilder, view: AnalystTargets, price: InstrumentPrice) -> None:
    name = answer.get_name(view.symbol)
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    if requested_detail == "single_ratings" or find_analyst_firm(answer.request.text):
        answer.add_sentence(
            f"I only have the analysts’ combined view of {name}, not each firm’s rating or its changes."
        )
    sentences = _list_view_sentences(answer, view, price, requested_detail)
    if not sentences:
        answer.add_sentence(f"I have no complete analyst target or rating for {name}.")
        return
    answer.add_sentence(sentences[0], build_analyst_source(view))
    answer.add_sentences(*sentences[1:])
    if answer.current_date - view.as_of_date > OUTDATED_VIEW_AGE:
        answer.add_sentence(f"These date from {answer.format_date(view.as_of_date)}, so they may be out of date.")
    answer.add_sentence(CAVEAT)
    _add_position_sentence(answer, view, price)
    if view.target_mean is not None:
        _add_gap_step(answer, view.target_mean, price)
    answer.add_step("Checked the source", f"{view.source}, as of {answer.format_date(view.as_of_date)}.")
    answer.card = AnswerCard(analyst_range=_build_range_card(view, price))


def _list_view_sentences(
    answer: AnswerBuilder, view: AnalystTargets, price: InstrumentPrice, requested_detail: str | None
) -> list[str]:
    name = answer.get_name(view.symbol)
    sentences = {}
    if view.target_mean is not None:
        subject = (
            "The average target"
            if requested_detail in ("range", "rating")
            else f"Analysts’ average price target for {name}"
        )
        sentences["mean"] = f"{subject} is {describe_target(answer, view.target_mean, price)}."
    if target_range := describe_target_range(answer, view, price.currency):
        subject = f"Analysts’ targets for {name}" if requested_detail == "range" or not sentences else "Their targets"
        sentences["range"] = f"{subject} run from {target_range}."
    if view.rating:
        analysts = f" from {answer.format_count(view.analyst_count, 'analyst')}" if view.analyst_count else ""
        sentences["rating"] = f"The overall rating on {name}{analysts} is “{describe_rating(view.rating)}.”"
    return order_sentences(sentences, requested_detail)


def _add_gap_step(answer: AnswerBuilder, target: Decimal, price: InstrumentPrice) -> None:
    ratio = f"{answer.format_price(target, price.currency)} ÷ {answer.format_price(price.price, price.currency)}"
    gap = answer.format_percent(calculate_target_gap(target, price))
    answer.add_step("Compared the target with the price", f"{ratio} − 1 = {gap}.")


def _build_range_card(view: AnalystTargets, price: InstrumentPrice) -> AnalystRangeCard:
    return AnalystRangeCard(
        symbol=view.symbol,
        currency=price.currency,
        price=price.price,
        target_low=view.target_low,
        target_mean=view.target_mean,
        target_high=view.target_high,
        rating=view.rating,
        source=view.source,
        as_of_date=view.as_of_date,
    )


def _add_position_sentence(answer: AnswerBuilder, view: AnalystTargets, price: InstrumentPrice) -> None:
    position = answer.find_position(view.symbol)
    if position is None or position.value is None or position.quantity <= 0 or view.target_mean is None:
        return
    target_value = position.value * view.target_mean / price.price
    answer.add_sentence(
        f"At the average target, your {answer.format_shares(position.quantity, position.multiplier)} would be worth "
        f"{answer.format_amount(target_value)}, against {answer.format_amount(position.value)} now."
    )
    answer.follow_ups.insert(0, f"What are my options for {view.symbol}?")


def _answer_comparison(
    answer: AnswerBuilder, views: dict[str, AnalystTargets], prices: dict[str, InstrumentPrice]
) -> None:
    answer.title = "What analysts expect"
    targets = {symbol: view.target_mean for symbol, view in views.items() if view.target_mean and symbol in prices}
    if not targets:
        subject = "those" if answer.symbols else "your holdings"
        answer.add_sentence(f"I have no analyst targets with a source and a date for {subject}.")
        return
    gaps = {symbol: calculate_target_gap(target, prices[symbol]) for symbol, target in targets.items()}
    ranked_symbols = sorted(gaps, key=lambda symbol: -gaps[symbol])
    if answer.question.has_mention(LOWEST_FIRST_PATTERN):
        ranked_symbols.reverse()
    for symbol, opening in _list_openings(ranked_symbols, gaps).items():
        target = describe_target(answer, targets[symbol], prices[symbol])
        sentence = f"{opening} {answer.get_name(symbol)}: their average target is {target}."
        answer.add_sentence(sentence, build_analyst_source(views[symbol]))
    if missing_symbols := [symbol for symbol in answer.relevant_symbols if symbol not in targets]:
        answer.add_sentence(f"I have no target for {answer.join_names(missing_symbols)}.")
    answer.add_sentence(CAVEAT)
    answer.add_step(
        "Compared each target with its price",
        "Average target ÷ latest price − 1, for each target that has a source and a date.",
    )
    rows = (_build_gap_row(answer, views[symbol], gaps[symbol]) for symbol in ranked_symbols)
    answer.set_list_card("Average target against the price", rows)
    answer.follow_ups = [f"What do analysts think of {ranked_symbols[0]}?", "What is a price target?"]


def _list_openings(ranked_symbols: list[str], gaps: dict[str, Decimal]) -> dict[str, str]:
    """Return the start of a sentence for the first and the last symbol."""
    first_symbol = ranked_symbols[0]
    last_symbol = ranked_symbols[-1]
    if first_symbol == last_symbol:
        return {first_symbol: "I only have analysts’ views on"}
    is_highest_first = gaps[first_symbol] >= gaps[last_symbol]
    if max(gaps.values()) < 0:
        first_degree, last_degree = ("smallest", "largest") if is_highest_first else ("largest", "smallest")
        return {
            first_symbol: f"Every target is below its price, with the {first_degree} gap in",
            last_symbol: f"The {last_degree} gap is in",
        }
    first_degree, last_degree = ("most", "least") if is_highest_first else ("least", "most")
    return {
        first_symbol: f"Analysts see the {first_degree} room to rise in",
        last_symbol: f"They see the {last_degree} in",
    }


def _build_gap_row(answer: AnswerBuilder, view: AnalystTargets, gap: Decimal) -> ListCardRow:
    return ListCardRow(
        label=answer.get_name(view.symbol),
        value=answer.format_percent(gap, "always"),
        detail=f"{view.source} · {answer.format_date(view.as_of_date)}",
        tone=get_tone(gap),
        symbol=view.symbol,
    )
