"""risk: volatility, beta, drawdown, and what a fall would cost."""

from decimal import Decimal

from plainstake.analytics.risk import MINIMUM_RETURN_COUNT, RiskStatistics
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS
from plainstake.assistant.analyses.intents.risk.scenarios import (
    answer_sector_scenario,
    answer_symbol_scenario,
    describe_change,
    find_supposed_price,
    get_exposed_value,
    get_requested_change,
)
from plainstake.assistant.analyses.wording.holdings import describe_fall_cost
from plainstake.portfolio.results.concentration import PortfolioRisk
from plainstake.portfolio.selectors.risk import get_portfolio_risk, get_symbol_risks

FALL_PATTERN = (
    r"what if|\bif .*(fall|fell|drop|crash|tank|lose|down|burst|zero|bust|doubl|ris[ei]|rose)|crash|recession"
    r"|correction|bear market|meltdown|downturn|stress|simulate|worst.case|sell.?off|lose everything|could i lose"
    r"|2008|bad year|stand to lose"
)
DETAIL_PATTERNS = {
    "safest": r"safest|least (risky|volatile)|most stable|steadiest|lowest (beta|risk|vol)",
    "riskiest": (
        r"riskiest|most (risky|volatile)|high(est)?.beta|contribut"
        r"|adds? the most|(which|what) .*(holding|stock)"
    ),
    "drawdown": r"from the top|been down|drawdown|peak|(biggest|worst|deepest|largest) (drop|fall|decline|loss)",
    "fall": FALL_PATTERN,
    "beta": r"\bbeta\b|sensitiv",
}
# A ratio to the index's volatility inside this range is called about the same.
SIMILAR_VOLATILITY_RATIOS = (0.9, 1.1)
# Openings for the questions that the statistics answer only in part.
OPENINGS = {
    r"sharpe|sortino|risk.adjusted|value at risk|\bvar\b": (
        "I don’t calculate that measure, but I can show how much you swing and how far you could fall."
    ),
    r"lose (everything|it all|all)": (
        "Losing everything would take all that you own going to zero, so the likelier danger is a deep fall."
    ),
    r"money safe|\bam i safe": "Your money stays at your broker, but invested money can lose value.",
    r"recession|interest rate|inflation|tariff": (
        "I can’t model the economy, but I can estimate what a fall in the market would do."
    ),
    r"too (risky|aggressive)|for my age|retire": (
        "Whether it’s too risky depends on when you need the money, which only you can judge."
    ),
}
# The sentences that follow the one that a question asks for.
RELATED_SENTENCES = {"fall": "drawdown", "drawdown": "fall", "beta": "fall"}


def answer_risk(answer: AnswerBuilder) -> None:
    answer.title = "Your risk"
    answer.follow_ups = ["Which holding is the riskiest?", "What if the market falls 20%?", "Am I diversified?"]
    is_scenario = answer.request.fraction or find_supposed_price(answer) is not None
    detail = "fall" if is_scenario else answer.find_detail(DETAIL_PATTERNS)
    sector = answer.find_detail(SECTOR_PATTERNS)
    if answer.symbols and detail == "fall":
        _answer_symbol_change(answer, answer.symbols[0])
    elif answer.symbols:
        _answer_symbol_risks(answer)
    elif sector and detail == "fall":
        answer_sector_scenario(answer, sector)
    else:
        _answer_portfolio_risk(answer, get_portfolio_risk(answer.snapshot), detail)


def _answer_portfolio_risk(answer: AnswerBuilder, risk: PortfolioRisk, detail: str | None) -> None:
    if risk.statistics.volatility is None:
        _decline_short_history(answer, answer.scope, risk.statistics)
        if top_position := answer.portfolio.concentration.top_position:
            answer.add_sentence(describe_fall_cost(answer, top_position.value, answer.get_name(top_position.symbol)))
        return
    _add_statistics_steps(answer, risk)
    if detail in ("riskiest", "safest"):
        _answer_ranking(answer, risk, is_safest=detail == "safest")
        return
    for pattern, opening in OPENINGS.items():
        if answer.has_mention(pattern):
            answer.add_sentence(opening)
    sentences = {
        "volatility": _describe_volatility(answer, risk),
        "beta": _describe_beta(answer, capitalize_first(answer.scope), risk.statistics) if detail == "beta" else None,
        "fall": _describe_market_fall(answer, risk),
        "drawdown": _describe_drawdown(answer, risk),
    }
    for key in (detail, RELATED_SENTENCES[detail]) if detail else sentences:
        if sentence := sentences[key]:
            answer.add_sentence(sentence)
    answer.add_sentence("These come from the past year’s moves, and a real fall could be milder or much worse.")
    if detail == "fall":
        answer.title = f"If the market {'rises' if get_requested_change(answer) > 0 else 'falls'}"
    _set_statistics_card(answer, risk)


def _describe_volatility(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    volatility, index_volatility = risk.statistics.volatility, risk.benchmark_statistics.volatility
    if volatility is None or not index_volatility:
        return None
    ratio = volatility / index_volatility
    if ratio > SIMILAR_VOLATILITY_RATIOS[1]:
        comparison = f"swings about {answer.format_number(ratio)} times as much as"
    else:
        comparison = "swings less than" if ratio < SIMILAR_VOLATILITY_RATIOS[0] else "swings about as much as"
    return (
        f"{capitalize_first(answer.scope)} {comparison} the S&P 500: its volatility, the size of a typical year’s "
        f"swing, is {answer.format_percent(volatility)} against {answer.format_percent(index_volatility)}."
    )


def _describe_beta(answer: AnswerBuilder, subject: str, statistics: RiskStatistics) -> str | None:
    if statistics.beta is None:
        return None
    return (
        f"{subject} has a beta of {answer.format_number(statistics.beta, 2)}, meaning it has tended to move "
        f"{answer.format_percent(statistics.beta / 100, 'never', 2)} {'the other way ' if statistics.beta < 0 else ''}"
        f"for each {answer.format_percent(0.01)} move in the S&P 500."
    )


def _describe_market_fall(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    if risk.market_fall_loss is None or risk.statistics.beta is None:
        return None
    change, total_value = get_requested_change(answer), answer.portfolio.total_value
    loss = risk.market_fall_loss * -change / Decimal(str(risk.market_fall))
    answer.add_step(
        f"Estimated a market {'rise' if change > 0 else 'fall'}",
        f"{answer.format_amount(total_value)} × beta {answer.format_number(risk.statistics.beta, 3)} × "
        f"{answer.format_percent(change, 'never')} is about {answer.format_amount(loss if change < 0 else -loss)}.",
    )
    if loss >= total_value:
        return (
            f"If the S&P 500 {describe_change(answer, change)}, you could lose nearly all of your "
            f"{answer.format_amount(total_value)}."
        )
    return (
        f"If the S&P 500 {describe_change(answer, change)}, you could expect to "
        f"{'lose' if loss >= 0 else 'gain'} about "
        f"{answer.format_amount(loss, 'never')}, or {answer.format_percent(loss / total_value, 'never')} of your money."
    )


def _describe_drawdown(answer: AnswerBuilder, risk: PortfolioRisk) -> str | None:
    drawdown, index_drawdown = risk.statistics.max_drawdown, risk.benchmark_statistics.max_drawdown
    if drawdown is None or index_drawdown is None:
        return None
    return (
        f"In the past year, what you hold now fell as much as {answer.format_percent(drawdown, 'never')} from its "
        f"peak, against {answer.format_percent(index_drawdown, 'never')} for the index."
    )


def _answer_ranking(answer: AnswerBuilder, risk: PortfolioRisk, *, is_safest: bool) -> None:
    answer.title = "Your steadiest holding" if is_safest else "Your riskiest holding"
    positions = [position for position in risk.positions if position.statistics.volatility is not None]
    positions.sort(key=lambda position: position.statistics.volatility or 0, reverse=not is_safest)
    first = positions[0]
    rank = "only" if len(answer.portfolio.holdings) == 1 else "steadiest" if is_safest else "riskiest"
    answer.add_sentence(
        f"{answer.get_name(first.symbol)} is your {rank} holding: its volatility, "
        f"the size of a typical year’s swing, is {answer.format_percent(first.statistics.volatility or 0)}, against "
        f"{answer.format_percent(risk.benchmark_statistics.volatility or 0)} for the S&P 500."
    )
    answer.add_sentence(
        f"It’s {answer.format_percent(first.weight)} of {answer.scope}, and its worst fall in the past year was "
        f"{answer.format_percent(first.statistics.max_drawdown or 0, 'never')}."
    )
    driver = max(positions, key=lambda position: abs(float(position.weight)) * (position.statistics.volatility or 0))
    if not is_safest and driver is not first:
        answer.add_sentence(
            f"{answer.get_name(driver.symbol)} moves your total more, because it’s "
            f"{answer.format_percent(driver.weight)} of it."
        )
    rows = (
        ListCardRow(
            label=answer.get_name(position.symbol),
            value=answer.format_percent(position.statistics.volatility or 0),
            detail=""
            if position.statistics.beta is None
            else f"Beta {answer.format_number(position.statistics.beta, 2)}",
            symbol=position.symbol,
        )
        for position in positions
    )
    answer.set_list_card("Volatility", rows)
    answer.follow_ups.insert(0, f"What if {first.symbol} falls 30%?")


def _answer_symbol_risks(answer: AnswerBuilder) -> None:
    answer.title = f"Risk in {answer.get_name(answer.symbols[0])}"
    answer.follow_ups = [f"What should I watch with {answer.symbols[0]}?", f"Tell me about {answer.symbols[0]}"]
    statistics_by_symbol = get_symbol_risks(answer.symbols, answer.snapshot.market)
    for symbol in answer.symbols:
        name, statistics = answer.get_name(symbol), statistics_by_symbol[symbol]
        if statistics.volatility is None or statistics.max_drawdown is None:
            _decline_short_history(answer, name, statistics)
            continue
        beta_sentence = _describe_beta(answer, name, statistics)
        if beta_sentence:
            answer.add_sentence(beta_sentence)
        answer.add_sentence(
            f"In the past year {'it' if beta_sentence else name} fell as much as "
            f"{answer.format_percent(statistics.max_drawdown, 'never')} from its peak, and its volatility, the size of "
            f"a typical year’s swing, was {answer.format_percent(statistics.volatility)}."
        )
        position = answer.find_position(symbol)
        if position and position.value and len(answer.symbols) == 1:
            answer.add_sentence(describe_fall_cost(answer, position.value, "it"))
        answer.add_step(
            f"Measured {name}’s daily moves",
            f"{answer.format_count(statistics.return_count, 'daily return')} with dividends, beside the S&P 500’s.",
        )


def _answer_symbol_change(answer: AnswerBuilder, symbol: str) -> None:
    if value := get_exposed_value(answer, symbol):
        answer_symbol_scenario(answer, symbol, value)
        return
    answer.add_sentence(
        f"A move in {answer.get_name(symbol)} wouldn’t affect you directly, because I see none among your holdings."
    )
    _answer_symbol_risks(answer)


def _decline_short_history(answer: AnswerBuilder, subject: str, statistics: RiskStatistics) -> None:
    answer.add_sentence(
        f"I can’t measure the risk of {subject} yet: that takes {answer.format_number(MINIMUM_RETURN_COUNT)} days of "
        f"price moves, and I have {answer.format_number(statistics.return_count)}."
    )


def _add_statistics_steps(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    detail = (
        f"I applied today’s weights to {answer.format_count(risk.statistics.return_count, 'daily return')} since "
        f"{answer.format_date(risk.start_date)}, so this describes what you hold now, not what you held then."
    )
    if risk.unmeasured_weight:
        detail += f" The {answer.format_percent(risk.unmeasured_weight)} with too little price history counts as cash."
    answer.add_step("Replayed the past year", detail)
    answer.add_step(
        "Measured the swings",
        f"The standard deviation of those returns, scaled to a year, is "
        f"{answer.format_percent(risk.statistics.volatility or 0)}.",
    )


def _set_statistics_card(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    own, index = risk.statistics, risk.benchmark_statistics
    rows = [
        ListCardRow(label, answer.format_percent(own_value), f"S&P 500: {answer.format_percent(index_value)}")
        for label, own_value, index_value in (
            ("Volatility", own.volatility, index.volatility),
            ("Worst fall", own.max_drawdown, index.max_drawdown),
        )
        if own_value is not None and index_value is not None
    ]
    if own.beta is not None:
        rows.append(ListCardRow("Beta", answer.format_number(own.beta, 2), f"S&P 500: {answer.format_number(1)}"))
    answer.set_list_card("Risk over the past year", rows)
