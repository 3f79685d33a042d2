"""weekly_changes: the week's result, its largest contributors, and what else changed."""

from collections.abc import Callable, Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first, join_words
from plainstake.assistant.analyses.intents.performance import add_driver_sentence, add_performance_steps
from plainstake.assistant.analyses.wording.holdings import join_limited
from plainstake.assistant.analyses.wording.market_facts import build_news_source, describe_news
from plainstake.assistant.analyses.wording.rankings import (
    BOTH_ENDS_PATTERN,
    RANKING_PATTERNS,
    add_contribution_ranking,
    set_period_contributions_card,
)
from plainstake.market_data.selectors import get_news
from plainstake.portfolio.results.changes import WeekChange, WeekSummary
from plainstake.portfolio.selectors.week import get_week_summary

DETAIL_PATTERNS = {
    "both": BOTH_ENDS_PATTERN,
    "weights": r"weight|allocation|drift|\bmix\b",
    "activity": r"\btrade|\bbuy|bought|\bsell|\bsold|deposit|dividend|activity|transaction",
    "news": r"\bnews|headline",
    **RANKING_PATTERNS,
}
CASH_VERBS = {
    "dividend": "received {amount} in dividends",
    "deposit": "deposited {amount}",
    "withdrawal": "withdrew {amount}",
}
SHARE_VERBS = {"buy": "bought", "sell": "sold", "transfer_in": "moved in", "transfer_out": "moved out"}


def answer_weekly_changes(answer: AnswerBuilder) -> None:
    answer.title = "This week"
    answer.follow_ups = ["What moved today?", "When do my holdings report earnings?", "How have I done this year?"]
    week = get_week_summary(answer.snapshot)
    performance = week.detail.performance
    if performance.start_date == performance.end_date:
        answer.add_sentence(
            "I have no week to compare yet, because your history starts on "
            f"{answer.format_date(performance.start_date)}."
        )
        _add_sentences(answer, week, [_describe_earnings])
        return

    detail = answer.find_detail(DETAIL_PATTERNS)
    period_phrase = (
        f"since {answer.format_date(performance.start_date)}" if performance.is_partial_period else "this week"
    )
    set_period_contributions_card(answer, week.detail)
    if detail in RANKING_PATTERNS:
        add_contribution_ranking(answer, week.detail, period_phrase, is_worst=detail == "worst")
    elif detail == "both":
        add_driver_sentence(answer, week.detail)
    elif detail == "weights":
        answer.add_sentence(
            _describe_weights(answer, week.changes) or f"No holding’s weight changed much {period_phrase}."
        )
    elif detail == "activity":
        answer.add_sentence(
            _describe_activity(answer, week.changes) or f"I see no trades, deposits or dividends {period_phrase}."
        )
    elif detail == "news":
        _add_news_sentences(answer, week)
    change = answer.describe_amount_change(week.detail.gain, performance.portfolio_return)
    subject = f"{capitalize_first(answer.scope)} is" if answer.request.account_id else "You’re"
    answer.add_sentence(
        f"{subject} {change} {period_phrase}, while the S&P 500 {answer.describe_return(performance.benchmark_return)}."
    )
    if detail in (None, "weights"):
        add_driver_sentence(answer, week.detail)
    if detail is None:
        _add_sentences(answer, week, [_describe_limits, _describe_activity, _describe_earnings, _describe_weights])
        if not any(change.kind in CASH_VERBS | SHARE_VERBS for change in week.changes):
            answer.add_sentence("I see no trades, deposits or dividends.")
    add_performance_steps(answer, week.detail)


def _add_sentences(
    answer: AnswerBuilder,
    week: WeekSummary,
    describers: Sequence[Callable[[AnswerBuilder, Sequence[WeekChange]], str | None]],
) -> None:
    for describe in describers:
        if sentence := describe(answer, week.changes):
            answer.add_sentence(sentence)


def _add_news_sentences(answer: AnswerBuilder, week: WeekSummary) -> None:
    contributions = sorted(week.detail.contributions, key=lambda item: -abs(item.gain))
    news = get_news([item.symbol for item in contributions], week.detail.performance.start_date)
    latest_news = {item.symbol: item for item in reversed(news)}
    stories = [latest_news[item.symbol] for item in contributions if item.symbol in latest_news]
    for story in stories[:2]:
        answer.add_sentence(describe_news(answer, story), build_news_source(story))
    if not stories:
        answer.add_sentence("I found no news on your holdings this week.")


def _describe_activity(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    parts = []
    for kind, verb in SHARE_VERBS.items():
        symbols = dict.fromkeys(change.symbol for change in changes if change.kind == kind and change.symbol)
        if symbols:
            parts.append(f"{verb} {join_limited(answer, [answer.get_name(symbol) for symbol in symbols])}")
    for kind, template in CASH_VERBS.items():
        if amount := sum((change.amount or Decimal(0) for change in changes if change.kind == kind), Decimal(0)):
            parts.append(template.format(amount=answer.format_amount(amount, "never")))
    return f"During the week you {join_words(parts)}." if parts else None


def _describe_limits(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    parts = [
        f"{answer.get_name(change.symbol) if change.symbol else change.name} went above "
        f"{answer.format_percent(change.limit)} of the total, to "
        f"{answer.format_weight(change.closing_weight, change.limit)}"
        for change in changes
        if change.kind == "limit_crossed" and change.limit and change.closing_weight
    ]
    return f"{join_words(parts)}." if parts else None


def _describe_weights(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    weight_changes = [
        (change.symbol, change.opening_weight or Decimal(0), change.closing_weight or Decimal(0))
        for change in changes
        if change.kind in ("weight_change", "position_opened", "position_closed") and change.symbol
    ]
    if not weight_changes:
        return None
    symbol, opening_weight, closing_weight = max(weight_changes, key=lambda item: abs(item[2] - item[1]))
    return (
        f"The biggest shift in your mix was {answer.get_name(symbol)}, from {answer.format_percent(opening_weight)} to "
        f"{answer.format_percent(closing_weight)}."
    )


def _describe_earnings(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    parts = [
        f"{answer.get_name(change.symbol)} on {answer.format_date(change.date)}"
        for change in changes
        if change.kind == "earnings_due" and change.symbol and change.date
    ]
    return f"Coming up, earnings are due from {join_limited(answer, parts)}." if parts else None
