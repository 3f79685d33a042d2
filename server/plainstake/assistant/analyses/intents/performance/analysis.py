"""Chooses the period, and declines one that cannot be measured."""

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, ChartCard, ChartCardPoint
from plainstake.assistant.analyses.inputs.holdings import sum_unrealized_gain
from plainstake.assistant.analyses.inputs.periods import (
    DEFAULT_PERIOD,
    STANDARD_CODES,
    TODAY_CODE,
    is_measurable,
    resolve_period,
)
from plainstake.assistant.analyses.intents.performance.comparison import add_comparison, describe_money_gain
from plainstake.assistant.analyses.intents.performance.exclusion import add_gain_without_symbols
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.holdings import add_total_gain_step, describe_unrealized_gain
from plainstake.assistant.analyses.wording.performance import add_contribution_ranking, add_performance_steps
from plainstake.assistant.analyses.wording.periods import describe_period, describe_unmeasurable_reason
from plainstake.assistant.analyses.wording.rankings import RANKING_PATTERNS, answer_gain_ranking
from plainstake.portfolio.results.performance import Performance
from plainstake.portfolio.selectors.performance import get_performance_detail

# What a question can ask for that is declined by name, before the answer that is available.
DECLINED_DETAILS = {
    r"nasdaq|qqq|\bvti\b|\bdow\b|russell|ftse|msci|inflation|bitcoin|\bgold\b": (
        "I can only compare you with the S&P 500."
    ),
    r"monthly|(each|by|per|best|worst) (month|year|day)|yearly": (
        "I measure one period at a time, so name a month or a year to see it."
    ),
    r"annuali[sz]ed|\bcagr\b|\birr\b|money.weighted": (
        "I don’t calculate that measure, only the total return over a period."
    ),
}
SINCE_PURCHASE_PATTERN = r"since (i|we) (first )?bought"


def answer_performance(answer: AnswerBuilder) -> None:
    refusal = answer.question.find_reply(DECLINED_DETAILS)
    answer.add_sentences(refusal)
    superlative = None if refusal or answer.symbols else answer.question.find_detail(RANKING_PATTERNS)
    if superlative and (answer.request.period is None or answer.question.has_mention(SINCE_PURCHASE_PATTERN)):
        answer_gain_ranking(answer, superlative)
        return

    period = answer.request.period or DEFAULT_PERIOD
    answer.title = "Your performance"
    answer.follow_ups = _list_follow_ups(period)
    if not is_measurable(period, answer.portfolio.trading_day):
        answer.add_sentence(
            f"I can’t measure your return {describe_period(period)}: {describe_unmeasurable_reason(period)}."
        )
        return
    period_result = get_performance_detail(answer.snapshot, resolve_period(period, answer.portfolio.trading_day))
    performance = period_result.performance
    if performance.start_date == performance.end_date:
        _answer_unmeasured_period(answer, period, performance)
        return

    if performance.is_partial_period and answer.request.period and period.code not in (TODAY_CODE, Period.ALL):
        answer.add_sentence(
            f"I can’t show your full return {describe_period(period)}, because your history starts on "
            f"{answer.format_date(performance.start_date)}."
        )
    period_phrase = _describe_covered_period(answer, period, performance)
    _set_chart_card(answer, performance)
    add_performance_steps(answer, period_result)
    # route_request keeps symbols in a performance request only where they are to be left out.
    if answer.symbols:
        add_gain_without_symbols(answer, period_result, period_phrase)
    elif superlative:
        answer.title = "What hurt most" if superlative == "worst" else "What helped most"
        add_contribution_ranking(answer, period_result, period_phrase, superlative)
        answer.add_sentence(f"Altogether {describe_money_gain(answer, period_result)}.")
    else:
        add_comparison(answer, period_result, period_phrase)


def _describe_covered_period(answer: AnswerBuilder, period: RequestedPeriod, performance: Performance) -> str:
    """Return the phrase for the dates measured, which differ from period where the history is shorter."""
    if period.code == TODAY_CODE:
        return answer.trading_day_phrase
    if period.code != Period.ALL and not performance.is_partial_period:
        return describe_period(period)
    start_date = answer.format_date(performance.start_date)
    if performance.end_date < answer.portfolio.trading_day:
        return f"from {start_date} to {answer.format_date(performance.end_date)}"
    return f"since {start_date}"


def _answer_unmeasured_period(answer: AnswerBuilder, period: RequestedPeriod, performance: Performance) -> None:
    start_date = answer.format_date(performance.start_date)
    answer.add_step("Checked your history", "It has no full trading day in that period.")
    if performance.history_progress is not None:
        answer.add_sentence("Your history is still loading, so I can’t measure your return just yet.")
        answer.add_sentence("Ask again in a minute.")
    elif not performance.is_partial_period and period.code not in STANDARD_CODES:
        answer.add_sentence(f"The market didn’t trade {describe_period(period)}, so there’s no return to show.")
    else:
        period_phrase = f" {describe_period(period)}" if answer.request.period and period.code != Period.ALL else " yet"
        answer.add_sentence(f"I can’t show your return{period_phrase}, because your history starts on {start_date}.")
        if totals := sum_unrealized_gain(answer.portfolio):
            add_total_gain_step(answer, totals)
            verb = "opened" if totals.includes_short_position else "bought"
            answer.add_sentence(f"Since you {verb} them, {describe_unrealized_gain(answer, totals)}.")
    answer.follow_ups = ["What’s my total gain?", "What moved today?"]


def _set_chart_card(answer: AnswerBuilder, performance: Performance) -> None:
    points = [
        ChartCardPoint(point.date, point.portfolio_return, point.benchmark_return) for point in performance.points
    ]
    answer.card = AnswerCard(chart=ChartCard("You", performance.portfolio_return, performance.benchmark_return, points))


def _list_follow_ups(period: RequestedPeriod) -> list[str]:
    other_period = "over the past year" if period.code == Period.YEAR_TO_DATE else "this year"
    return [
        f"How have I done {other_period}?",
        "Which holding made me the most money?",
        "How risky is my portfolio?",
    ]
