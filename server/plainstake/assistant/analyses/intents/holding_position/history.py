"""A holding's past: its result over a period, and the dates of its purchases."""

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import GAINED_OR_LOST
from plainstake.assistant.analyses.inputs.periods import is_measurable, resolve_period
from plainstake.assistant.analyses.question import WHY_PATTERN
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.activity_records import (
    add_activity_step,
    add_empty_records_sentences,
    load_activities,
)
from plainstake.assistant.analyses.wording.arithmetic import describe_sum
from plainstake.assistant.analyses.wording.market_facts import add_latest_news
from plainstake.assistant.analyses.wording.periods import describe_period, describe_unmeasurable_reason
from plainstake.assistant.analyses.wording.premises import describe_correction
from plainstake.portfolio.results.overview import Position
from plainstake.portfolio.results.performance import Contribution
from plainstake.portfolio.selectors.performance import get_holding_performance


def add_period_result(answer: AnswerBuilder, symbol: str, period: RequestedPeriod) -> None:
    name = answer.get_name(symbol)
    period_phrase = describe_period(period)
    if not is_measurable(period, answer.portfolio.trading_day):
        answer.add_sentence(f"I can’t measure {name} {period_phrase}: {describe_unmeasurable_reason(period)}.")
        return
    performance = get_holding_performance(answer.snapshot, symbol, resolve_period(period, answer.portfolio.trading_day))
    start_date = answer.format_date(performance.start_date)
    contribution = performance.contribution
    if performance.is_partial_period:
        answer.add_sentence(
            f"I can’t show your full result on {name} {period_phrase}, because your history starts on {start_date}."
        )
        period_phrase = "since then"
    if contribution is None or performance.start_date == performance.end_date:
        return
    answer.add_sentence(_describe_result(answer, contribution, period_phrase))
    answer.add_step(f"Measured {name} from {start_date}", f"{_describe_arithmetic(answer, contribution)}.")
    if performance.total_return is not None:
        own_move = answer.describe_return(performance.total_return, GAINED_OR_LOST)
        index_move = answer.describe_return(performance.benchmark_return, GAINED_OR_LOST)
        answer.add_sentence(f"With dividends, it {own_move} while the S&P 500 {index_move}.")
    if answer.question.has_mention(WHY_PATTERN):
        add_latest_news(answer, symbol, performance.start_date, performance.end_date)


def add_purchase_dates(answer: AnswerBuilder, position: Position) -> None:
    name = answer.get_name(position.symbol)
    period = RequestedPeriod(Period.ALL)
    purchases = load_activities(answer, period, ("buy",))
    add_activity_step(answer, period, len(purchases))
    if not purchases:
        add_empty_records_sentences(answer, period, f"purchases of {name}")
        return
    first_date = answer.format_date(purchases[-1].date)
    last_date = answer.format_date(purchases[0].date)
    dates_phrase = f"on {first_date}" if first_date == last_date else f"first on {first_date} and last on {last_date}"
    answer.add_sentence(f"My records show that you bought {name} {dates_phrase}.")
    if sum(purchase.quantity or 0 for purchase in purchases) < position.quantity:
        answer.add_sentence("The rest of your shares are older than my records, or came from a split or a transfer.")


def _describe_result(answer: AnswerBuilder, contribution: Contribution, period_phrase: str) -> str:
    verb, conjunction = ("made", "plus") if contribution.gain >= 0 else ("lost", "before")
    result = (
        f"{describe_correction(answer, contribution.gain)}{verb} {answer.format_amount(contribution.gain, 'never')}"
    )
    sentence = f"You {result} on {answer.get_name(contribution.symbol)}{answer.account_phrase} {period_phrase}"
    if contribution.income > 0:
        return f"{sentence}, {conjunction} {answer.format_amount(contribution.income)} in dividends."
    return f"{sentence}."


def _describe_arithmetic(answer: AnswerBuilder, contribution: Contribution) -> str:
    net_purchases = contribution.closing_value - contribution.opening_value - contribution.gain
    terms = [(contribution.closing_value, "at the end"), (-contribution.opening_value, "at the start")]
    # The three amounts are rounded separately, so less than one unit is no trade.
    if abs(net_purchases) >= 1:
        terms.append((-net_purchases, "bought" if net_purchases > 0 else "sold"))
    return describe_sum(answer, terms)
