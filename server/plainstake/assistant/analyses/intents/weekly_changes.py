"""The week's result, its largest contributors, and what else changed."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS, capitalize_first, join_words
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.question import WHY_PATTERN
from plainstake.assistant.analyses.wording.market_facts import add_latest_news, add_news_sentence
from plainstake.assistant.analyses.wording.performance import (
    add_contribution_ranking,
    add_performance_steps,
    describe_drivers,
    find_driver,
    set_period_contributions_card,
)
from plainstake.assistant.analyses.wording.premises import describe_correction
from plainstake.assistant.analyses.wording.rankings import BOTH_ENDS_PATTERN, RANKING_PATTERNS
from plainstake.market_data.selectors import get_news
from plainstake.portfolio.results.changes import WeekChange, WeekSummary
from plainstake.portfolio.selectors.week import get_week_summary

DETAIL_PATTERNS = {
    "both": BOTH_ENDS_PATTERN,
    "limits": r"\blimits?\b|\bcross",
    "weights": r"(over|under)?weight|allocation|drift|\bmix\b",
    "activity": r"\btrade|\bbuy|bought|\bsell|\bsold|deposit|dividend|activity|transaction",
    "news": r"\bnews|headline|\bevents?\b|development",
    **RANKING_PATTERNS,
    "why": WHY_PATTERN,
}
CASH_VERBS = {
    "dividend": "received {amount} in dividends",
    "deposit": "deposited {amount}",
    "withdrawal": "withdrew {amount}",
}
SHARE_VERBS = {"buy": "bought", "sell": "sold", "transfer_in": "moved in", "transfer_out": "moved out"}
MAX_STORY_COUNT = 2


def answer_weekly_changes(answer: AnswerBuilder) -> None:
    answer.title = "This week"
    answer.follow_ups = ["What moved today?", "When do my holdings report earnings?", "How have I done this year?"]
    week = get_week_summary(answer.snapshot)
    performance = week.detail.performance
    if performance.start_date == performance.end_date:
        _answer_without_history(answer, week)
        return

    period_phrase = _describe_covered_period(answer, week)
    total = _describe_total(answer, week, period_phrase)
    drivers = describe_drivers(answer, week.detail)
    add_performance_steps(answer, week.detail)
    set_period_contributions_card(answer, week.detail)
    match answer.question.find_detail(DETAIL_PATTERNS):
        case "best" | "worst" as superlative:
            add_contribution_ranking(answer, week.detail, period_phrase, superlative)
            answer.add_sentence(total)
        case "both":
            answer.add_sentences(drivers, total)
        case "limits":
            limits = _describe_limits(answer, week.changes) or f"No holding or sector crossed a limit {period_phrase}."
            answer.add_sentences(limits, _describe_weights(answer, week.changes), total)
        case "weights":
            weights = _describe_weights(answer, week.changes) or f"No holding’s weight changed much {period_phrase}."
            answer.add_sentences(weights, _describe_limits(answer, week.changes), total, drivers)
        case "activity":
            answer.add_sentences(_describe_activity(answer, week.changes), total)
        case "news":
            _add_news_sentences(answer, week)
            answer.add_sentence(total)
        case "why":
            answer.add_sentences(total, drivers)
            if driver := find_driver(week.detail):
                add_latest_news(answer, driver.symbol, performance.start_date, performance.end_date)
        case _:
            answer.add_sentences(
                total,
                drivers,
                _describe_limits(answer, week.changes),
                _describe_activity(answer, week.changes),
                _describe_earnings(answer, week.changes),
                _describe_weights(answer, week.changes),
            )


def _answer_without_history(answer: AnswerBuilder, week: WeekSummary) -> None:
    portfolio = answer.portfolio
    start_date = answer.format_date(week.detail.performance.start_date)
    day_change = answer.describe_amount_change(portfolio.day_change, portfolio.day_return, PRECISE_DIGITS)
    answer.add_sentences(
        f"I have no week to compare yet, because your history starts on {start_date}.",
        f"So far, {answer.scope} is {day_change}, and worth {answer.format_amount(portfolio.total_value)}.",
        _describe_earnings(answer, week.changes),
    )
    answer.add_step("Checked your history", "It has no full trading day yet, so I used the latest day’s change.")


def _describe_covered_period(answer: AnswerBuilder, week: WeekSummary) -> str:
    """The summary covers seven days up to today, so a question about "last week" is told the start date."""
    performance = week.detail.performance
    if performance.is_partial_period or answer.question.has_mention(r"(last|previous) week"):
        return f"since {answer.format_date(performance.start_date)}"
    return "this week"


def _describe_total(answer: AnswerBuilder, week: WeekSummary, period_phrase: str) -> str:
    gain = week.detail.gain
    performance = week.detail.performance
    subject = f"{capitalize_first(answer.scope)} is" if answer.request.account_id else "You’re"
    change = describe_correction(answer, gain) + answer.describe_amount_change(gain, performance.portfolio_return)
    index_move = answer.describe_return(performance.benchmark_return)
    return f"{subject} {change} {period_phrase}, while the S&P 500 {index_move}."


def _add_news_sentences(answer: AnswerBuilder, week: WeekSummary) -> None:
    contributions = sorted(week.detail.contributions, key=lambda contribution: -abs(contribution.gain))
    news = get_news([contribution.symbol for contribution in contributions], week.detail.performance.start_date)
    latest_news = {story.symbol: story for story in reversed(news)}
    stories = [latest_news[contribution.symbol] for contribution in contributions if contribution.symbol in latest_news]
    for story in stories[:MAX_STORY_COUNT]:
        add_news_sentence(answer, story)
    if not stories:
        answer.add_sentence("I found no news on your holdings this week.")


def _describe_activity(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str:
    parts = []
    for kind, verb in SHARE_VERBS.items():
        if symbols := dict.fromkeys(change.symbol for change in changes if change.kind == kind and change.symbol):
            parts.append(f"{verb} {answer.join_names(symbols)}")
    for kind, template in CASH_VERBS.items():
        if amount := sum_known(change.amount for change in changes if change.kind == kind):
            parts.append(template.format(amount=answer.format_amount(amount, "never")))
    return f"During the week you {join_words(parts)}." if parts else "I see no trades, deposits or dividends this week."


def _describe_limits(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    parts = []
    for change in changes:
        if change.kind == "limit_crossed" and change.limit and change.closing_weight:
            name = answer.get_name(change.symbol) if change.symbol else change.name
            weight = answer.format_weight(change.closing_weight, change.limit)
            parts.append(f"{name} went above {answer.format_percent(change.limit)} of the total, to {weight}")
    return f"{join_words(parts)}." if parts else None


def _describe_weights(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    shifts = [change for change in changes if change.kind in ("weight_change", "position_opened", "position_closed")]
    shift = max(shifts, key=_measure_weight_shift, default=None)
    if shift is None or shift.symbol is None:
        return None
    return (
        f"The biggest shift in your mix was {answer.get_name(shift.symbol)}, from "
        f"{answer.format_percent(shift.opening_weight or 0)} to {answer.format_percent(shift.closing_weight or 0)}."
    )


def _describe_earnings(answer: AnswerBuilder, changes: Sequence[WeekChange]) -> str | None:
    parts = [
        f"{answer.get_name(change.symbol)} on {answer.format_date(change.date)}"
        for change in changes
        if change.kind == "earnings_due" and change.symbol and change.date
    ]
    return f"Coming up, earnings are due from {answer.join_truncated(parts)}." if parts else None


def _measure_weight_shift(change: WeekChange) -> Decimal:
    return abs((change.closing_weight or Decimal(0)) - (change.opening_weight or Decimal(0)))
