"""The portfolio's move, and the holdings behind it."""

from collections.abc import Mapping, Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, PRECISE_DIGITS, capitalize_first
from plainstake.assistant.analyses.intents.daily_movers.explanations import (
    add_effect_step,
    add_event_sentences,
    add_market_part_step,
    add_news_step,
    describe_effect,
    describe_market_move,
    find_news,
)
from plainstake.assistant.analyses.intents.daily_movers.symbols import answer_symbol_moves
from plainstake.assistant.analyses.wording.arithmetic import describe_sum
from plainstake.assistant.analyses.wording.market_facts import quote_headline
from plainstake.assistant.analyses.wording.premises import describe_correction
from plainstake.portfolio.results.changes import DailyMovers, Mover
from plainstake.portfolio.selectors.movers import get_daily_movers

DETAIL_PATTERNS = {
    "market": r"whole market|just me|(is|did|how'?s|how is|how did) the ((stock )?market|s&p)",
    "news": r"\bnews|headline",
    # "Am I up or down?", but not "what is up or down?".
    "total": r"^(?!.*\b(which|what)\b).*up or down",
    "both": r"(winners|gainers|best|\bup) (and|&|or) (what'?s )?(losers|worst|down)",
    "losers": (
        r"loser|worst|\bdrag|hurt|(fell|lost|dropped|down) the most"
        r"|(what|which|anything)('?s)? .*\b(fell|drop(ped)?|down|red|sinking|tanking|falling)\b"
    ),
    "gainers": r"gainer|winner|\bbest\b|popp(ed|ing)|(added|rose|gained|up) the most|which .*\b(green|rose|rising)\b",
}
SIDE_VERBS = {"gainers": "made", "losers": "lost"}
MAJORITY_SHARE = Decimal("0.5")


def answer_daily_movers(answer: AnswerBuilder) -> None:
    answer.title = f"{answer.trading_day_label}’s move"
    answer.follow_ups = ["What changed this week?", "Am I beating the S&P 500?", "How risky is my portfolio?"]
    daily = get_daily_movers(answer.snapshot, extra_symbols=answer.symbols)
    if answer.symbols:
        answer_symbol_moves(answer, daily)
        return
    movers = [mover for mover in daily.movers if mover.amount]
    if not movers:
        _answer_without_movers(answer, daily)
        return

    movers_by_side = {
        "gainers": [mover for mover in movers if mover.amount > 0],
        "losers": [mover for mover in movers if mover.amount < 0],
    }
    top_mover = next((mover for mover in movers if mover.amount * daily.day_change > 0), movers[0])
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS) or "total"
    if requested_detail == "market":
        top_mover = movers[0]
        _add_market_sentences(answer, daily, top_mover)
    elif requested_detail == "news":
        _add_news_sentences(answer, daily, movers)
    elif requested_detail == "both":
        _add_both_sides_sentences(answer, daily, movers_by_side)
    elif side_movers := movers_by_side.get(requested_detail):
        top_mover = side_movers[0]
        _add_side_sentences(answer, daily, side_movers)
    else:
        if requested_detail in SIDE_VERBS:
            verb = SIDE_VERBS[requested_detail]
            answer.add_sentence(
                f"None of your holdings{answer.account_phrase} {verb} money {answer.trading_day_phrase}."
            )
        _add_total_sentences(answer, daily, movers, top_mover)
    _add_steps(answer, daily, movers, top_mover)
    answer.set_contributions_card({mover.symbol: mover.amount for mover in movers}, daily.other_amount)
    answer.follow_ups.insert(0, f"What are my options for {top_mover.symbol}?")


def _answer_without_movers(answer: AnswerBuilder, daily: DailyMovers) -> None:
    """daily.movers leaves out the holdings that have no current quote."""
    if not daily.movers:
        answer.add_sentence(
            f"I have no current quotes for your holdings, so I can’t say how they moved {answer.trading_day_phrase}."
        )
    else:
        answer.add_sentence(f"{_describe_total(answer, daily)}: I see no change in the price of your holdings.")
    answer.add_sentences(describe_market_move(answer, daily))


def _add_total_sentences(answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover], top_mover: Mover) -> None:
    name = answer.get_name(top_mover.symbol)
    total = _describe_total(answer, daily)
    move = _describe_move(answer, top_mover)
    index_clause = ""
    if daily.benchmark_return is not None:
        index_clause = f", while the S&P 500 {answer.describe_return(daily.benchmark_return, digits=PRECISE_DIGITS)}"
    if share := _describe_share(daily, movers, top_mover):
        answer.add_sentences(f"{total}, {share} {name}.", f"It {move}{index_clause}.")
    else:
        other_amount = answer.format_amount(daily.other_amount, "always")
        answer.add_sentences(
            f"{total}, including {other_amount} from income, fees and exchange rates.", f"{name} {move}{index_clause}."
        )
    add_event_sentences(answer, top_mover)
    if opposite := next((mover for mover in movers if mover.amount * top_mover.amount < 0), None):
        answer.add_sentence(
            f"{answer.get_name(opposite.symbol)} went the other way and {describe_effect(answer, opposite)}."
        )


def _add_market_sentences(answer: AnswerBuilder, daily: DailyMovers, top_mover: Mover) -> None:
    answer.add_sentences(
        describe_market_move(answer, daily),
        f"{_describe_total(answer, daily)}.",
        f"{answer.get_name(top_mover.symbol)} mattered most: it {_describe_move(answer, top_mover)}.",
    )
    add_event_sentences(answer, top_mover)


def _add_side_sentences(answer: AnswerBuilder, daily: DailyMovers, side_movers: Sequence[Mover]) -> None:
    top_mover, *others = side_movers[:MAX_NAMED_COUNT]
    verb = "helped" if top_mover.amount > 0 else "hurt"
    answer.add_sentence(
        f"{answer.get_name(top_mover.symbol)} {verb} you most "
        f"{answer.trading_day_phrase}: it {_describe_move(answer, top_mover)}."
    )
    add_event_sentences(answer, top_mover)
    if others:
        answer.add_sentence(f"Next came {_join_amounts(answer, others)}.")
    answer.add_sentence(f"{_describe_total(answer, daily)} overall.")


def _add_both_sides_sentences(
    answer: AnswerBuilder, daily: DailyMovers, movers_by_side: Mapping[str, Sequence[Mover]]
) -> None:
    for side, verb in SIDE_VERBS.items():
        if side_movers := movers_by_side[side]:
            names = _join_amounts(answer, side_movers[:MAX_NAMED_COUNT])
            answer.add_sentence(f"You {verb} the most on {names}.")
        else:
            answer.add_sentence(f"None of your holdings {verb} money.")
    answer.add_sentence(f"{_describe_total(answer, daily)} overall.")


def _add_news_sentences(answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover]) -> None:
    stories = [(mover, source) for mover in movers if (source := find_news(mover))]
    for mover, source in stories[:MAX_NAMED_COUNT]:
        effect = f"{answer.get_name(mover.symbol)} {describe_effect(answer, mover)}"
        answer.add_sentence(f"{effect}, and its latest news is {quote_headline(source.title)}", source)
    if not stories:
        answer.add_sentence(f"I found no news on the holdings that moved most {answer.trading_day_phrase}.")
    answer.add_sentence(f"{_describe_total(answer, daily)} overall.")


def _add_steps(answer: AnswerBuilder, daily: DailyMovers, movers: Sequence[Mover], top_mover: Mover) -> None:
    shown_movers = [mover for index, mover in enumerate(movers) if index < MAX_NAMED_COUNT or mover is top_mover]
    add_effect_step(answer, shown_movers)
    shown_amount = sum((mover.amount for mover in shown_movers), Decimal(0))
    terms = [
        (shown_amount, "from the holdings above"),
        (daily.day_change - daily.other_amount - shown_amount, "from the others"),
        (daily.other_amount, "from income, fees and exchange rates"),
    ]
    if shown_amount != daily.day_change:
        answer.add_step("Added up the day", f"{describe_sum(answer, terms)}.")
    add_market_part_step(answer, daily, top_mover)
    add_news_step(answer, [mover for mover in movers if mover.explanation])


def _describe_total(answer: AnswerBuilder, daily: DailyMovers) -> str:
    if answer.request.account_id:
        verb = "is" if answer.is_trading_day_today else "was"
        subject = f"{capitalize_first(answer.scope)} {verb}"
    else:
        subject = "You’re" if answer.is_trading_day_today else "You were"
    change = answer.describe_amount_change(daily.day_change, daily.day_return, PRECISE_DIGITS)
    return f"{subject} {describe_correction(answer, daily.day_change)}{change} {answer.trading_day_phrase}"


def _describe_share(daily: DailyMovers, movers: Sequence[Mover], top_mover: Mover) -> str | None:
    """Return None where daily.other_amount, and not top_mover, explains the direction of the day's change."""
    is_against_change = top_mover.amount * daily.day_change <= 0
    is_outweighed = daily.other_amount / top_mover.amount > 1
    if daily.other_amount and (is_against_change or is_outweighed):
        return None
    amounts = [*(mover.amount for mover in movers), daily.other_amount]
    share = top_mover.amount / sum(amount for amount in amounts if amount * top_mover.amount > 0)
    if len(movers) == 1 and share == 1:
        return "all from"
    return "mostly from" if share > MAJORITY_SHARE else "led by"


def _describe_move(answer: AnswerBuilder, mover: Mover) -> str:
    """Return "rose 2.39% and made you $1,051"."""
    effect = describe_effect(answer, mover)
    if mover.day_return is None:
        return effect
    return f"{answer.describe_return(mover.day_return, digits=PRECISE_DIGITS)} and {effect}"


def _join_amounts(answer: AnswerBuilder, movers: Sequence[Mover]) -> str:
    parts = [f"{answer.get_name(mover.symbol)} ({answer.format_amount(mover.amount, 'always')})" for mover in movers]
    return answer.join_truncated(parts)
