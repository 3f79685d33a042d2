"""The sentences that set a period's result beside the S&P 500."""

from decimal import Decimal
from functools import partial

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import GAINED_OR_LOST, IS_UP_OR_DOWN, capitalize_first
from plainstake.assistant.analyses.question import WHY_PATTERN
from plainstake.assistant.analyses.wording.holdings import describe_weight
from plainstake.assistant.analyses.wording.performance import describe_benchmark_gap, describe_drivers, is_level
from plainstake.assistant.analyses.wording.premises import contradicts_premise, describe_correction
from plainstake.portfolio.results.performance import Contribution, Performance, PerformanceDetail

DETAIL_PATTERNS = {
    # "What was it worth in March?", but not "what was my total return?".
    "past_value": r"\b(was|were)\b.*\b(worth|value|balance|total)\b(?! return| gain)|how much did i have\b",
    # "How did the market do?", with no mention of the user after it.
    "index_return": (
        r"^\W*(how|what)('?s| is| was| did| has)( much (is|did|has))? the (s&p|(stock )?market|index)"
        r"(?!.*\b(i|me|my|mine)\b)"
    ),
    # "Would I be better off in the index?"
    "index_value": r"better off|\bif i('d| had| just)|would (i|it|my \w+) (have|be)|instead|just (bought|buying)",
    "comparison": (
        r"beat|\bbehind|\bahead|\blag|trail(?!ing \w+ (day|month|year))|(out|under)perform|\bvs\b|versus|compar|against"
        r"|benchmark|\bindex|s&p|\bspy\b|market|alpha|keep(ing)? (up|pace)"
    ),
    "money": r"how much|money|dollars|profit",
}
# From this weight up, cash is named as a reason for a gap to the index.
NOTABLE_CASH_WEIGHT = Decimal("0.1")
# A smaller difference or net flow can come from rounding.
MIN_NOTABLE_AMOUNT = 1


def add_comparison(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    match answer.question.find_detail(DETAIL_PATTERNS):
        case "comparison":
            answer.title = "You and the S&P 500"
            _add_gap_sentences(answer, period_result, period_phrase)
        case "index_value":
            answer.title = "You and the S&P 500"
            _add_index_value_sentences(answer, period_result, period_phrase)
        case "index_return":
            answer.title = "The S&P 500"
            _add_index_return_sentences(answer, period_result, period_phrase)
        case "money":
            _add_money_sentences(answer, period_result, period_phrase)
        case "past_value":
            answer.add_sentence(_describe_past_value(answer, period_result))
            _add_return_sentences(answer, period_result, period_phrase)
        case _:
            _add_return_sentences(answer, period_result, period_phrase)
    if period_result.currency != BASE_CURRENCY:
        answer.add_sentence("The percentages are measured in US dollars, as the index is.")


def describe_money_gain(answer: AnswerBuilder, period_result: PerformanceDetail) -> str:
    """Return "you’ve made $120" or "you lost $20"."""
    subject = "you’ve" if _is_ongoing(answer, period_result) else "you"
    verb = "made" if period_result.gain >= 0 else "lost"
    return f"{subject} {verb} {answer.format_amount(period_result.gain, 'never')}"


def _add_return_sentences(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, period_result)
    is_premise_wrong = contradicts_premise(answer, period_result.performance.portfolio_return)
    opening = f"Actually, {answer.scope}" if is_premise_wrong else capitalize_first(answer.scope)
    gap_phrase = describe_benchmark_gap(answer, period_result.performance)
    answer.add_sentences(
        f"{opening} {own_move} {period_phrase}, {gap_phrase} the S&P 500, which {index_move}.",
        _describe_money(answer, period_result),
        describe_drivers(answer, period_result),
    )


def _add_gap_sentences(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    performance = period_result.performance
    own_move, index_move = _describe_moves(answer, period_result)
    subject = "You’re" if _is_ongoing(answer, period_result) else "You were"
    gap_phrase = describe_correction(answer, performance.excess_return) + describe_benchmark_gap(answer, performance)
    answer.add_sentence(
        f"{subject} {gap_phrase} the S&P 500 {period_phrase}: {answer.scope} {own_move} and the index {index_move}."
    )
    if is_level(performance):
        answer.add_sentences(_describe_money(answer, period_result), describe_drivers(answer, period_result))
        return
    if answer.question.has_mention(WHY_PATTERN):
        _add_gap_holding_sentence(answer, period_result)
        answer.add_sentences(_describe_gap_cash(answer, period_result))
    else:
        answer.add_sentences(_describe_money(answer, period_result), describe_drivers(answer, period_result))
    answer.add_sentence(f"{capitalize_first(_describe_index_value(answer, period_result))}.")
    _add_index_value_step(answer, period_result)


def _add_index_value_sentences(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, period_result)
    verdict = _describe_index_verdict(period_result)
    answer.add_sentences(
        f"You’d have been {verdict} off in the index {period_phrase}: {_describe_index_value(answer, period_result)}.",
        f"{capitalize_first(answer.scope)} {own_move} while the index {index_move}.",
        describe_drivers(answer, period_result),
    )
    _add_index_value_step(answer, period_result)


def _add_index_return_sentences(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, period_result)
    answer.add_sentences(
        f"The S&P 500 {index_move} {period_phrase}, including dividends, and {answer.scope} {own_move}.",
        f"That puts you {describe_benchmark_gap(answer, period_result.performance)} it.",
    )


def _add_money_sentences(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    _, index_move = _describe_moves(answer, period_result)
    gain = capitalize_first(describe_money_gain(answer, period_result))
    portfolio_return = answer.format_percent(period_result.performance.portfolio_return)
    answer.add_sentences(
        f"{gain}{answer.account_phrase} {period_phrase}, a return of {portfolio_return}.",
        f"That’s {describe_benchmark_gap(answer, period_result.performance)} the S&P 500, which {index_move}.",
        describe_drivers(answer, period_result),
    )


def _is_ongoing(answer: AnswerBuilder, period_result: PerformanceDetail) -> bool:
    return period_result.performance.end_date == answer.portfolio.trading_day


def _describe_moves(answer: AnswerBuilder, period_result: PerformanceDetail) -> tuple[str, str]:
    """Return the moves of the portfolio and of the index."""
    verbs = IS_UP_OR_DOWN if _is_ongoing(answer, period_result) else GAINED_OR_LOST
    return (
        answer.describe_return(period_result.performance.portfolio_return, verbs),
        answer.describe_return(period_result.performance.benchmark_return, verbs),
    )


def _describe_money(answer: AnswerBuilder, period_result: PerformanceDetail) -> str:
    if not period_result.contributions and not period_result.gain:
        return "Your money was in cash, which doesn’t move with the market."
    sentence = f"In money, {describe_money_gain(answer, period_result)}"
    if abs(period_result.net_flow) >= MIN_NOTABLE_AMOUNT:
        amount = answer.format_amount(period_result.net_flow, "never")
        flow_verb = "put in" if period_result.net_flow > 0 else "took out"
        sentence += f", not counting the {amount} you {flow_verb}"
    return f"{sentence}."


def _describe_index_verdict(period_result: PerformanceDetail) -> str:
    difference = period_result.benchmark_value - period_result.closing_value
    if abs(difference) < MIN_NOTABLE_AMOUNT:
        return "about as well"
    return "better" if difference > 0 else "worse"


def _describe_index_value(answer: AnswerBuilder, period_result: PerformanceDetail) -> str:
    difference = period_result.benchmark_value - period_result.closing_value
    index_value = answer.format_amount(period_result.benchmark_value)
    index_phrase = f"the same money in the S&P 500 would have come to {index_value}"
    if abs(difference) < MIN_NOTABLE_AMOUNT:
        return f"{index_phrase}, as yours did"
    comparative = "more" if difference > 0 else "less"
    phrase = (
        f"{index_phrase}, which is {answer.format_amount(difference, 'never')} {comparative} than your "
        f"{answer.format_amount(period_result.closing_value)}"
    )
    contradicts_returns = (
        bool(period_result.net_flow) and float(difference) * period_result.performance.excess_return > 0
    )
    return f"{phrase}, because of when you moved money in and out" if contradicts_returns else phrase


def _add_index_value_step(answer: AnswerBuilder, period_result: PerformanceDetail) -> None:
    answer.add_step(
        "Put the same money in the index",
        "Your starting value, with any deposits and withdrawals on the days you made them, comes to "
        f"{answer.format_amount(period_result.benchmark_value)}.",
    )


def _add_gap_holding_sentence(answer: AnswerBuilder, period_result: PerformanceDetail) -> None:
    """Name the holding that opened most of the gap to the index, if any did."""
    measure_effect = partial(_calculate_gap_effect, performance=period_result.performance)
    holding = max(period_result.contributions, key=measure_effect, default=None)
    if (
        holding is None
        or holding.price_return is None
        or measure_effect(holding) <= 0
        or period_result.opening_value <= 0
    ):
        return
    answer.add_step(
        "Looked for the cause of the gap",
        "For each holding, I multiplied its starting value by how far its price beat or trailed the index.",
    )
    effect = "lifted you" if period_result.performance.excess_return > 0 else "held you back"
    weight = describe_weight(answer, holding.opening_value / period_result.opening_value)
    answer.add_sentence(
        f"{answer.get_name(holding.symbol)} {effect} most: it was {weight} of your money at the start, and its price "
        f"{answer.describe_return(holding.price_return)}."
    )


def _calculate_gap_effect(contribution: Contribution, performance: Performance) -> float:
    """Return the opening value × the price return in excess of the index, positive in the direction of the gap."""
    if contribution.price_return is None:
        return 0
    excess_gain = float(contribution.opening_value) * (contribution.price_return - performance.benchmark_return)
    return excess_gain if performance.excess_return > 0 else -excess_gain


def _describe_gap_cash(answer: AnswerBuilder, period_result: PerformanceDetail) -> str | None:
    """Cash explains a lag in a rising market, and a lead in a falling one."""
    performance = period_result.performance
    cash_weight = answer.portfolio.cash_weight
    if cash_weight is None or cash_weight < NOTABLE_CASH_WEIGHT or not _is_ongoing(answer, period_result):
        return None
    if performance.excess_return * performance.benchmark_return > 0:
        return None
    return f"Cash, which doesn’t move with the market, is {answer.format_percent(cash_weight)} of {answer.scope}."


def _describe_past_value(answer: AnswerBuilder, period_result: PerformanceDetail) -> str:
    """Give the value at the end of a closed period ("in 2025"), and at the start of an open one ("a year ago")."""
    period = answer.request.period
    if period and period.end_date:
        day = period_result.performance.end_date
        value = period_result.closing_value
    else:
        day = period_result.performance.start_date
        value = period_result.opening_value
    return (
        f"{capitalize_first(answer.scope)} was worth {answer.format_amount(value)} at the close on "
        f"{answer.format_date(day)}, against {answer.format_amount(answer.portfolio.total_value)} now."
    )
