"""performance: the time-weighted return beside the S&P 500, and the same comparison in money."""

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, ChartCard, ChartCardPoint
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.holdings import describe_unrealized_gain
from plainstake.assistant.analyses.wording.periods import (
    DEFAULT_PERIOD,
    PERIOD_PHRASES,
    describe_period,
    explain_unmeasurable,
    is_measurable,
    resolve_period,
)
from plainstake.assistant.analyses.wording.rankings import (
    RANKING_PATTERNS,
    add_contribution_ranking,
    answer_gain_ranking,
    describe_contribution,
)
from plainstake.portfolio.results.performance import Performance, PerformanceDetail
from plainstake.portfolio.selectors.performance import get_performance_detail

DETAIL_PATTERNS = {
    "past_value": r"\b(was|were)\b.*\b(worth|value|balance|total)\b(?! return| gain)|how much did i have\b",
    "index_value": r"better off|\bif i('d| had| just)|would (i|it|my \w+) (have|be)|instead|just (bought|buying)",
    "comparison": (
        r"beat|\bbehind|\bahead|\blag|trail(?!ing \w+ (day|month|year))|(out|under)perform|\bvs\b|versus|compar|against"
        r"|benchmark|\bindex|s&p|\bspy\b|market|alpha|keep(ing)? (up|pace)"
    ),
    "money": r"how much|money|dollars|profit",
}
# What a question can ask for that is declined by name, before the answer that is available.
DECLINED_DETAILS = {
    r"nasdaq|\bdow\b|russell|ftse|msci|inflation|bitcoin|\bgold\b": "I can only compare you with the S&P 500.",
    r"monthly|(each|by|per|best|worst) (month|year|day)|yearly": (
        "I measure one period at a time, so name a month or a year to see it."
    ),
    r"annuali[sz]ed|\bcagr\b|\birr\b|money.weighted": (
        "I don’t calculate that measure, only the total return over a period."
    ),
}
# Returns closer than this are called level.
LEVEL_DIFFERENCE = 0.0005


def answer_performance(answer: AnswerBuilder) -> None:
    declined_pattern = next((pattern for pattern in DECLINED_DETAILS if answer.has_mention(pattern)), None)
    if declined_pattern:
        answer.add_sentence(DECLINED_DETAILS[declined_pattern])
    ranking = None if declined_pattern else answer.find_detail(RANKING_PATTERNS)
    question_detail = ranking or answer.find_detail(DETAIL_PATTERNS)
    if ranking and (answer.request.period is None or answer.has_mention(r"since (i|we) (first )?bought")):
        answer_gain_ranking(answer, is_worst=ranking == "worst")
        return

    period = answer.request.period or DEFAULT_PERIOD
    answer.title = "You and the S&P 500" if question_detail in ("comparison", "index_value") else "Your performance"
    answer.follow_ups = _list_follow_ups(period)
    if not is_measurable(period, answer.portfolio.trading_day):
        answer.add_sentence(f"I can’t measure your return {describe_period(period)}: {explain_unmeasurable(period)}.")
        return
    detail = get_performance_detail(answer.snapshot, resolve_period(period, answer.portfolio.trading_day))
    performance = detail.performance
    if performance.start_date == performance.end_date:
        _decline_period(answer, period, performance)
        return

    period_phrase = _describe_covered_period(answer, period, performance)
    _set_chart_card(answer, performance)
    if ranking:
        answer.title = "What hurt most" if ranking == "worst" else "What helped most"
        add_contribution_ranking(answer, detail, period_phrase, is_worst=ranking == "worst")
        answer.add_sentence(f"Altogether you {_describe_money_gain(answer, detail)}.")
    else:
        _add_result_sentences(answer, detail, period_phrase, question_detail)
    add_performance_steps(answer, detail)


def describe_lead(answer: AnswerBuilder, excess_return: float) -> str:
    """Return "7.8 points ahead of", "2 points behind" or "level with"."""
    if abs(excess_return) < LEVEL_DIFFERENCE:
        return "level with"
    return f"{answer.format_points(excess_return)} {'ahead of' if excess_return > 0 else 'behind'}"


def add_performance_steps(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    performance = detail.performance
    portfolio_return = answer.format_percent(performance.portfolio_return)
    benchmark_return = answer.format_percent(performance.benchmark_return)
    dates_detail = (
        f"From the close on {answer.format_date(performance.start_date)} to "
        f"{answer.format_date(performance.end_date, performance.start_date)}."
    )
    if performance.is_partial_period:
        dates_detail += " Your history starts there, so both sides of the comparison do too."
    for account in performance.partial_accounts:
        dates_detail += f" {account.name} only counts from {answer.format_date(account.start_date)}."
    answer.add_step("Chose the dates", dates_detail)
    answer.add_step(
        "Separated gains from deposits",
        f"{answer.format_amount(detail.closing_value)} at the end − {answer.format_amount(detail.opening_value)} at "
        f"the start {'−' if detail.net_flow >= 0 else '+'} {answer.format_amount(detail.net_flow, 'never')} "
        f"{'added' if detail.net_flow >= 0 else 'taken out'} = {answer.format_amount(detail.gain)}.",
    )
    currency_note = "" if detail.currency == BASE_CURRENCY else " Returns are measured in US dollars, as the index is."
    answer.add_step(
        "Chained your daily returns",
        f"Each day’s gain over the money invested that day, compounded, gives {portfolio_return}. This is the "
        f"time-weighted return, which deposits can’t inflate.{currency_note}",
    )
    answer.add_step(
        "Compared it with the index",
        f"With dividends, the S&P 500 returned {benchmark_return} over the same dates. Before rounding, that leaves "
        f"you {describe_lead(answer, performance.excess_return)} it.",
    )


def _add_result_sentences(
    answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str, question_detail: str | None
) -> None:
    performance = detail.performance
    is_ongoing = performance.end_date == answer.portfolio.trading_day
    verbs = ("is up", "is down") if is_ongoing else ("gained", "lost")
    own_move = answer.describe_return(performance.portfolio_return, verbs)
    index_move = answer.describe_return(performance.benchmark_return, verbs)
    lead = describe_lead(answer, performance.excess_return)
    money_gain = f"{'you’ve' if is_ongoing else 'you'} {_describe_money_gain(answer, detail)}"
    if question_detail == "past_value":
        answer.add_sentence(_describe_past_value(answer, detail))
    if question_detail == "index_value":
        verdict = "better" if detail.benchmark_value > detail.closing_value else "no better"
        answer.add_sentence(
            f"You’d have been {verdict} off in the index {period_phrase}: {_describe_index_value(answer, detail)}."
        )
        answer.add_sentence(f"{capitalize_first(answer.scope)} {own_move} while the index {index_move}.")
    elif question_detail == "comparison":
        answer.add_sentence(
            f"{'You’re' if is_ongoing else 'You finished'} {lead} the S&P 500 {period_phrase}: {answer.scope} "
            f"{own_move} and the index {index_move}."
        )
    elif question_detail == "money":
        portfolio_return = answer.format_percent(performance.portfolio_return)
        answer.add_sentence(
            f"{capitalize_first(money_gain)}{answer.account_phrase} {period_phrase}, a return of {portfolio_return}."
        )
        answer.add_sentence(f"That’s {lead} the S&P 500, which {index_move}.")
    else:
        answer.add_sentence(
            f"{capitalize_first(answer.scope)} {own_move} {period_phrase}, {lead} the S&P 500, which {index_move}."
        )
    if question_detail != "money":
        answer.add_sentence(f"In money, {money_gain}{_describe_flow(answer, detail)}.")
    add_driver_sentence(answer, detail)
    if question_detail == "comparison" and abs(performance.excess_return) >= LEVEL_DIFFERENCE:
        answer.add_sentence(f"{capitalize_first(_describe_index_value(answer, detail))}.")


def _describe_past_value(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    """Give the value at the end of a closed period ("in 2025"), and at the start of an open one ("a year ago")."""
    period, performance = answer.request.period, detail.performance
    day, value = (
        (performance.end_date, detail.closing_value)
        if period and period.end_date
        else (performance.start_date, detail.opening_value)
    )
    return (
        f"{capitalize_first(answer.scope)} was worth {answer.format_amount(value)} at the close on "
        f"{answer.format_date(day)}, against {answer.format_amount(answer.portfolio.total_value)} now."
    )


def _describe_covered_period(answer: AnswerBuilder, period: RequestedPeriod, performance: Performance) -> str:
    """Return the phrase for the dates measured, after declining a requested period that history does not cover."""
    if period.code != Period.ALL and not performance.is_partial_period:
        return describe_period(period)
    start_date = answer.format_date(performance.start_date)
    if answer.request.period and period.code != Period.ALL:
        answer.add_sentence(
            f"I can’t show your full return {describe_period(period)}, because your history starts on {start_date}."
        )
    if performance.end_date < answer.portfolio.trading_day:
        return f"from {start_date} to {answer.format_date(performance.end_date)}"
    return f"since {start_date}"


def _decline_period(answer: AnswerBuilder, period: RequestedPeriod, performance: Performance) -> None:
    start_date = answer.format_date(performance.start_date)
    if performance.history_progress is not None:
        answer.add_sentence("Your history is still loading, so I can’t measure your return just yet.")
        answer.add_sentence("Ask again in a minute.")
    elif not performance.is_partial_period and period.code not in PERIOD_PHRASES:
        answer.add_sentence(f"The market didn’t trade {describe_period(period)}, so there’s no return to show.")
    else:
        period_phrase = f" {describe_period(period)}" if answer.request.period and period.code != Period.ALL else " yet"
        answer.add_sentence(f"I can’t show your return{period_phrase}, because your history starts on {start_date}.")
        if change := describe_unrealized_gain(answer):
            answer.add_sentence(f"Since you bought them, your holdings are {change}.")
    answer.add_step("Checked your history", f"It has no full trading day in that period. It starts on {start_date}.")
    answer.follow_ups = ["What’s my total gain?", "What moved today?"]


def _describe_money_gain(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    return f"{'made' if detail.gain >= 0 else 'lost'} {answer.format_amount(detail.gain, 'never')}"


def _describe_flow(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    if abs(detail.net_flow) < 1:
        return ""
    amount = answer.format_amount(detail.net_flow, "never")
    return f", not counting the {amount} you {'put in' if detail.net_flow > 0 else 'took out'}"


def _describe_index_value(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    difference = detail.benchmark_value - detail.closing_value
    return (
        f"the same money in the S&P 500 would have come to {answer.format_amount(detail.benchmark_value)}, "
        f"{answer.format_amount(difference, 'never')} {'more' if difference > 0 else 'less'} than your "
        f"{answer.format_amount(detail.closing_value)}"
    )


def add_driver_sentence(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    if len(detail.contributions) < 2:
        return
    best, worst = detail.contributions[0], detail.contributions[-1]
    driver, opposite = (best, worst) if detail.gain >= 0 else (worst, best)
    sentence = f"{answer.get_name(driver.symbol)} mattered most: it {describe_contribution(answer, driver)}"
    if opposite.gain * driver.gain < 0:
        effect = "added" if opposite.gain > 0 else "cost you"
        sentence += (
            f", while {answer.get_name(opposite.symbol)} {effect} {answer.format_amount(opposite.gain, 'never')}"
        )
    answer.add_sentence(f"{sentence}.")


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
