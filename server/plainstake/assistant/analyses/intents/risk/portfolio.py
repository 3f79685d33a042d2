"""The risk of the portfolio as a whole."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS, capitalize_first
from plainstake.assistant.analyses.inputs.holdings import find_largest_position
from plainstake.assistant.analyses.intents.risk.instruments import (
    add_main_risk_step,
    answer_risk_ranking,
    describe_main_risk,
)
from plainstake.assistant.analyses.intents.risk.scenarios import describe_change, get_requested_change
from plainstake.assistant.analyses.intents.risk.statistics import (
    VOLATILITY_PHRASE,
    add_volatility_step,
    describe_beta,
    describe_short_history,
)
from plainstake.assistant.analyses.wording.holdings import add_fall_cost_sentence
from plainstake.portfolio.results.concentration import PortfolioRisk
from plainstake.portfolio.selectors.risk import get_portfolio_risk

# A ratio to the index's volatility between these is called about the same.
MIN_SIMILAR_RATIO = 0.9
MAX_SIMILAR_RATIO = 1.1
# With more digits than usual, so that the product in the reasoning can be checked.
BETA_FACTOR_DIGITS = 3
TOTAL_LOSS_PATTERN = r"lose (everything|it all|all)"
# Openings for the questions that the statistics answer only in part.
OPENINGS = {
    r"sharpe|sortino|risk.adjusted|value at risk|\bvar\b": (
        "I don’t calculate that measure, but I can show how much you swing and how far you could fall."
    ),
    # An index level, as in "if the market goes to 4,000".
    r"(market|s&p|index)\b.* (to|at|hits?|reach\w*) \d,?\d{3}": (
        "I can’t work from an index level, only from a move in percent, so here’s an example."
    ),
    r"money safe|\bam i safe": "Your money stays at your broker, but invested money can lose value.",
    r"recession|interest rate|inflation|tariff": (
        "I can’t model the economy, but I can estimate what a fall in the market would do."
    ),
    r"too (risky|aggressive)|for my age|retire": (
        "Whether it’s too risky depends on when you need the money, which only you can judge."
    ),
}


def answer_portfolio_risk(answer: AnswerBuilder, requested_detail: str | None) -> None:
    if answer.portfolio.total_value <= 0:
        answer.add_sentence(f"I can’t measure risk, because I have no value above zero for {answer.scope}.")
        return
    risk = get_portfolio_risk(answer.snapshot)
    if risk.statistics.volatility is None:
        answer.add_sentence(describe_short_history(answer, answer.scope, risk.statistics))
        if (top_position := find_largest_position(answer.portfolio)) and top_position.value:
            add_fall_cost_sentence(answer, top_position.value, answer.get_name(top_position.symbol))
        return
    if requested_detail in ("riskiest", "steadiest"):
        answer_risk_ranking(answer, risk, requested_detail)
        return
    _add_history_step(answer, risk)
    add_volatility_step(answer, "your", risk.statistics)
    _add_market_change_step(answer, risk)
    if requested_detail == "main_risk":
        add_main_risk_step(answer, risk)
    answer.add_sentences(
        _describe_opening(answer),
        *_list_sentences(answer, risk, requested_detail),
        "These come from the past year’s moves, and a real fall could be milder or much worse.",
    )
    if requested_detail == "scenario":
        verb = "rises" if get_requested_change(answer) > 0 else "falls"
        answer.title = f"If the market {verb}"
    _set_statistics_card(answer, risk)


def _describe_opening(answer: AnswerBuilder) -> str | None:
    if not answer.question.has_mention(TOTAL_LOSS_PATTERN):
        return answer.question.find_reply(OPENINGS)
    if _is_leveraged(answer):
        return "With borrowed money or a short position, you can lose everything, or even end up owing your broker."
    return "Losing everything would take all that you own going to zero, so the likelier danger is a deep fall."


def _is_leveraged(answer: AnswerBuilder) -> bool:
    return answer.portfolio.cash < 0 or any(position.quantity < 0 for position in answer.portfolio.holdings)


def _list_sentences(answer: AnswerBuilder, risk: PortfolioRisk, requested_detail: str | None) -> list[str | None]:
    volatility = _describe_volatility(answer, risk)
    drawdown = _describe_drawdown(answer, risk)
    market_change = _describe_market_change(answer, risk)
    match requested_detail:
        case "scenario":
            return [market_change, drawdown]
        case "drawdown":
            return [drawdown, market_change]
        case "beta":
            return [describe_beta(answer, capitalize_first(answer.scope), risk.statistics), market_change]
        case "main_risk":
            return [describe_main_risk(answer, risk), volatility, market_change]
    return [volatility, market_change, drawdown]


def _describe_volatility(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    volatility = risk.statistics.volatility
    index_volatility = risk.benchmark_statistics.volatility
    if volatility is None or not index_volatility:
        return None
    ratio = volatility / index_volatility
    if ratio > MAX_SIMILAR_RATIO:
        comparison = f"about {answer.format_number(ratio)} times as much as"
    elif ratio < MIN_SIMILAR_RATIO:
        comparison = "less than"
    else:
        comparison = "about as much as"
    return (
        f"{capitalize_first(answer.scope)} swings {comparison} the S&P 500: {VOLATILITY_PHRASE} is "
        f"{answer.format_percent(volatility)} against {answer.format_percent(index_volatility)}."
    )


def _describe_market_change(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    change = get_requested_change(answer)
    gain = _estimate_gain(risk, change)
    if gain is None:
        return None
    total_value = answer.portfolio.total_value
    supposition = f"If the S&P 500 {describe_change(answer, change)}"
    if -gain >= total_value:
        total = answer.format_amount(total_value)
        extent = f"all of your {total}, or more" if _is_leveraged(answer) else f"nearly all of your {total}"
        return f"{supposition}, you could lose {extent}."
    verb = "gain" if gain > 0 else "lose"
    return (
        f"{supposition}, you could expect to {verb} about {answer.format_amount(-gain, 'never')}, or "
        f"{answer.format_percent(-gain / total_value, 'never')} of your money."
    )


def _add_market_change_step(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    change = get_requested_change(answer)
    gain = _estimate_gain(risk, change)
    if gain is None or risk.statistics.beta is None:
        return
    direction = "rise" if change > 0 else "fall"
    beta = answer.format_number(risk.statistics.beta, BETA_FACTOR_DIGITS)
    product = gain if change > 0 else -gain
    answer.add_step(
        f"Estimated a market {direction}",
        f"You’ve tended to move {beta} times as much as the market (your beta).",
        f"{answer.format_amount(answer.portfolio.total_value)} × {beta} × {answer.format_percent(change, 'never')} is "
        f"about {answer.format_amount(product)}.",
    )


def _estimate_gain(risk: PortfolioRisk, market_change: Decimal) -> Decimal | None:
    """Scale the loss in the standard market fall to market_change. A loss is negative."""
    if risk.market_fall_loss is None:
        return None
    return risk.market_fall_loss * market_change / Decimal(str(risk.market_fall))


def _describe_drawdown(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    drawdown = risk.statistics.max_drawdown
    index_drawdown = risk.benchmark_statistics.max_drawdown
    if drawdown is None or index_drawdown is None:
        return None
    return (
        f"In the past year, what you hold now fell as much as {answer.format_percent(drawdown, 'never')} from its "
        f"peak, against {answer.format_percent(index_drawdown, 'never')} for the index."
    )


def _add_history_step(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    lines = [
        f"I applied today’s weights to each day since {answer.format_date(risk.start_date)}, so this describes what "
        "you hold now, not what you held then."
    ]
    if risk.unmeasured_weight:
        lines.append(
            f"The {answer.format_percent(risk.unmeasured_weight)} with too little price history counts as cash."
        )
    answer.add_step("Replayed the past year", *lines)


def _set_statistics_card(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    own = risk.statistics
    index = risk.benchmark_statistics
    percentages = {
        "Volatility": (own.volatility, index.volatility),
        "Worst fall": (own.max_drawdown, index.max_drawdown),
    }
    rows = [
        ListCardRow(label, answer.format_percent(own_value), f"S&P 500: {answer.format_percent(index_value)}")
        for label, (own_value, index_value) in percentages.items()
        if own_value is not None and index_value is not None
    ]
    if own.beta is not None:
        beta = answer.format_number(own.beta, PRECISE_DIGITS)
        rows.append(ListCardRow("Beta", beta, f"S&P 500: {answer.format_number(1)}"))
    answer.set_list_card("Risk over the past year", rows)
