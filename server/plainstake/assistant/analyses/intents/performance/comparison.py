"""The sentences that set a period's result beside the S&P 500."""

from decimal import Decimal

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import GAINED_OR_LOST, IS_UP_OR_DOWN, capitalize_first
from plainstake.assistant.analyses.question import WHY_PATTERN
from plainstake.assistant.analyses.wording.performance import describe_drivers, describe_lead, is_level
from plainstake.assistant.analyses.wording.premises import contradicts_premise, describe_correction
from plainstake.portfolio.results.performance import Contribution, PerformanceDetail

DETAIL_PATTERNS = {
    "past_value": r"\b(was|were)\b.*\b(worth|value|balance|total)\b(?! return| gain)|how much did i have\b",
    "index_return": (
        r"^\W*(how|what)('?s| is| was| did| has)( much (is|did|has))? the (s&p|(stock )?market|index)"
        r"(?!.*\b(i|me|my|mine)\b)"
    ),
    "index_value": r"better off|\bif i('d| had| just)|would (i|it|my \w+) (have|be)|instead|just (bought|buying)",
    "comparison": (
        r"beat|\bbehind|\bahead|\blag|trail(?!ing \w+ (day|month|year))|(out|under)perform|\bvs\b|versus|compar|against"
        r"|benchmark|\bindex|s&p|\bspy\b|market|alpha|keep(ing)? (up|pace)"
    ),
    "money": r"how much|money|dollars|profit",
}
# From this weight up, cash is named as a reason for a gap to the index.
NOTABLE_CASH_WEIGHT = Decimal("0.1")


def add_comparison(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    match answer.question.find_detail(DETAIL_PATTERNS):
        case "comparison":
            answer.title = "You and the S&P 500"
            _add_lead_sentences(answer, detail, period_phrase)
        case "index_value":
            answer.title = "You and the S&P 500"
            _add_index_value_sentences(answer, detail, period_phrase)
        case "index_return":
            answer.title = "The S&P 500"
            _add_index_return_sentences(answer, detail, period_phrase)
        case "money":
            _add_money_sentences(answer, detail, period_phrase)
        case "past_value":
            answer.add_sentence(_describe_past_value(answer, detail))
            _add_return_sentences(answer, detail, period_phrase)
        case _:
            _add_return_sentences(answer, detail, period_phrase)
    if detail.currency != BASE_CURRENCY:
        answer.add_sentence("The percentages are measured in US dollars, as the index is.")


def describe_money_gain(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    """Return "you’ve made $120" or "you lost $20"."""
    subject = "you’ve" if _is_ongoing(answer, detail) else "you"
    return f"{subject} {'made' if detail.gain >= 0 else 'lost'} {answer.format_amount(detail.gain, 'never')}"


def _add_return_sentences(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, detail)
    is_premise_wrong = contradicts_premise(answer, detail.performance.portfolio_return)
    opening = f"Actually, {answer.scope}" if is_premise_wrong else capitalize_first(answer.scope)
    lead = describe_lead(answer, detail.performance)
    answer.add_sentences(
        f"{opening} {own_move} {period_phrase}, {lead} the S&P 500, which {index_move}.",
        _describe_money(answer, detail),
        describe_drivers(answer, detail),
    )


def _add_lead_sentences(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    performance = detail.performance
    own_move, index_move = _describe_moves(answer, detail)
    subject = "You’re" if _is_ongoing(answer, detail) else "You were"
    lead = describe_correction(answer, performance.excess_return) + describe_lead(answer, performance)
    answer.add_sentence(
        f"{subject} {lead} the S&P 500 {period_phrase}: {answer.scope} {own_move} and the index {index_move}."
    )
    if is_level(performance):
        answer.add_sentences(_describe_money(answer, detail), describe_drivers(answer, detail))
        return
    if answer.question.has_mention(WHY_PATTERN):
        answer.add_sentences(_describe_gap_holding(answer, detail), _describe_gap_cash(answer, detail))
    else:
        answer.add_sentences(_describe_money(answer, detail), describe_drivers(answer, detail))
    answer.add_sentence(f"{capitalize_first(_describe_index_value(answer, detail))}.")


def _add_index_value_sentences(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, detail)
    verdict = "better" if detail.benchmark_value > detail.closing_value else "worse"
    answer.add_sentences(
        f"You’d have been {verdict} off in the index {period_phrase}: {_describe_index_value(answer, detail)}.",
        f"{capitalize_first(answer.scope)} {own_move} while the index {index_move}.",
        describe_drivers(answer, detail),
    )


def _add_index_return_sentences(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    own_move, index_move = _describe_moves(answer, detail)
    answer.add_sentences(
        f"The S&P 500 {index_move} {period_phrase}, including dividends, and {answer.scope} {own_move}.",
        f"That puts you {describe_lead(answer, detail.performance)} it.",
    )


def _add_money_sentences(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str) -> None:
    _, index_move = _describe_moves(answer, detail)
    gain = capitalize_first(describe_money_gain(answer, detail))
    portfolio_return = answer.format_percent(detail.performance.portfolio_return)
    answer.add_sentences(
        f"{gain}{answer.account_phrase} {period_phrase}, a return of {portfolio_return}.",
        f"That’s {describe_lead(answer, detail.performance)} the S&P 500, which {index_move}.",
        describe_drivers(answer, detail),
    )


def _is_ongoing(answer: AnswerBuilder, detail: PerformanceDetail) -> bool:
    return detail.performance.end_date == answer.portfolio.trading_day


def _describe_moves(answer: AnswerBuilder, detail: PerformanceDetail) -> tuple[str, str]:
    """Return the moves of the portfolio and of the index."""
    verbs = IS_UP_OR_DOWN if _is_ongoing(answer, detail) else GAINED_OR_LOST
    return (
        answer.describe_return(detail.performance.portfolio_return, verbs),
        answer.describe_return(detail.performance.benchmark_return, verbs),
    )


def _describe_money(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    if not detail.contributions and not detail.gain:
        return "Your money was in cash, which doesn’t move with the market."
    sentence = f"In money, {describe_money_gain(answer, detail)}"
    if abs(detail.net_flow) >= 1:
        amount = answer.format_amount(detail.net_flow, "never")
        sentence += f", not counting the {amount} you {'put in' if detail.net_flow > 0 else 'took out'}"
    return f"{sentence}."


def _describe_index_value(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    """Also add the reasoning step."""
    index_value, difference = (
        answer.format_amount(detail.benchmark_value),
        detail.benchmark_value - detail.closing_value,
    )
    answer.add_step(
        "Put the same money in the index",
        f"Your starting value, with any deposits and withdrawals on the days you made them, comes to {index_value}.",
    )
    phrase = (
        f"the same money in the S&P 500 would have come to {index_value}, which is "
        f"{answer.format_amount(difference, 'never')} {'more' if difference > 0 else 'less'} than your "
        f"{answer.format_amount(detail.closing_value)}"
    )
    contradicts_returns = bool(detail.net_flow) and float(difference) * detail.performance.excess_return > 0
    return f"{phrase}, because of when you moved money in and out" if contradicts_returns else phrase


def _describe_gap_holding(answer: AnswerBuilder, detail: PerformanceDetail) -> str | None:
    """Name the holding that opened most of the gap: its opening value × its price return in excess of the index."""
    performance = detail.performance

    def measure_effect(item: Contribution) -> float:
        """Positive in the direction of the gap."""
        if item.price_return is None:
            return 0
        excess_gain = float(item.opening_value) * (item.price_return - performance.benchmark_return)
        return excess_gain if performance.excess_return > 0 else -excess_gain

    holding = max(detail.contributions, key=measure_effect, default=None)
    if holding is None or holding.price_return is None or measure_effect(holding) <= 0 or detail.opening_value <= 0:
        return None
    answer.add_step(
        "Looked for the cause of the gap",
        "For each holding, I multiplied its starting value by how far its price beat or trailed the index.",
    )
    weight = answer.format_percent(holding.opening_value / detail.opening_value)
    return (
        f"{answer.get_name(holding.symbol)} {'lifted you' if performance.excess_return > 0 else 'held you back'} most: "
        f"it was {weight} of your money at the start, and its price {answer.describe_return(holding.price_return)}."
    )


def _describe_gap_cash(answer: AnswerBuilder, detail: PerformanceDetail) -> str | None:
    """Cash explains a lag in a rising market, and a lead in a falling one."""
    performance, cash_weight = detail.performance, answer.portfolio.cash_weight
    if cash_weight is None or cash_weight < NOTABLE_CASH_WEIGHT or not _is_ongoing(answer, detail):
        return None
    if performance.excess_return * performance.benchmark_return > 0:
        return None
    return f"Cash, which doesn’t move with the market, is {answer.format_percent(cash_weight)} of {answer.scope}."


def _describe_past_value(answer: AnswerBuilder, detail: PerformanceDetail) -> str:
    """Give the value at the end of a closed period ("in 2025"), and at the start of an open one ("a year ago")."""
    period = answer.request.period
    if period and period.end_date:
        day, value = detail.performance.end_date, detail.closing_value
    else:
        day, value = detail.performance.start_date, detail.opening_value
    return (
        f"{capitalize_first(answer.scope)} was worth {answer.format_amount(value)} at the close on "
        f"{answer.format_date(day)}, against {answer.format_amount(answer.portfolio.total_value)} now."
    )
