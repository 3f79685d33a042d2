"""risk: volatility, beta, drawdown, and what a fall would cost."""

from decimal import Decimal

from plainstake.analytics.risk import MINIMUM_RETURN_COUNT, RiskStatistics
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.wording.holdings import EXAMPLE_FALL, describe_fall_cost
from plainstake.assistant.analyses.wording.sectors import SECTOR_PATTERNS, sum_sector
from plainstake.portfolio.results.concentration import PortfolioRisk
from plainstake.portfolio.selectors.concentration import get_company_exposure, get_look_through
from plainstake.portfolio.selectors.risk import get_portfolio_risk, get_symbol_risks

FALL_PATTERN = (
    r"what if|\bif .*(fall|fell|drop|crash|tank|lose|down|burst|zero|bust)|crash|recession|correction|bear market"
    r"|meltdown|downturn|stress|simulate|worst.case|sell.?off|lose everything|could i lose|2008|bad year|stand to lose"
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
CORRECTION_FALL = Decimal("0.1")


def answer_risk(answer: AnswerBuilder) -> None:
    answer.title = "Your risk"
    answer.follow_ups = ["Which holding is the riskiest?", "What if the market falls 20%?", "Am I diversified?"]
    detail = "fall" if answer.request.fraction else answer.find_detail(DETAIL_PATTERNS)
    sector = answer.find_detail(SECTOR_PATTERNS)
    if answer.symbols and detail == "fall":
        _answer_symbol_fall(answer, answer.symbols[0])
    elif answer.symbols:
        _answer_symbol_risks(answer)
    elif sector and detail == "fall":
        _answer_sector_fall(answer, sector)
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
        answer.title = "If the market falls"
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
    fall, total_value = _get_requested_fall(answer), answer.portfolio.total_value
    loss = risk.market_fall_loss * fall / Decimal(str(risk.market_fall))
    answer.add_step(
        "Estimated a market fall",
        f"{answer.format_amount(total_value)} × beta {answer.format_number(risk.statistics.beta, 3)} × "
        f"{answer.format_percent(fall)} is about {answer.format_amount(loss)}.",
    )
    if loss >= total_value:
        return (
            f"If the S&P 500 fell {answer.format_percent(fall)}, you could lose nearly all of your "
            f"{answer.format_amount(total_value)}."
        )
    return (
        f"If the S&P 500 fell {answer.format_percent(fall)}, you could expect to "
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
    answer.add_sentence(
        f"{answer.get_name(first.symbol)} is your {'steadiest' if is_safest else 'riskiest'} holding: its volatility, "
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


def _answer_symbol_fall(answer: AnswerBuilder, symbol: str) -> None:
    name, position = answer.get_name(symbol), answer.find_position(symbol)
    exposure = get_company_exposure(answer.snapshot, symbol)
    value = exposure.value if exposure else position.value if position else None
    if not value:
        answer.add_sentence(
            f"A fall in {name} wouldn’t cost you anything directly, because I see none among your holdings."
        )
        _answer_symbol_risks(answer)
        return
    _add_fall_sentences(answer, name, value, is_through_funds=bool(exposure and exposure.funds))
    answer.follow_ups.insert(0, f"What are my options for {symbol}?" if position else f"Tell me about {symbol}")


def _answer_sector_fall(answer: AnswerBuilder, sector: str) -> None:
    value, _ = sum_sector(get_look_through(answer.snapshot).slices, sector)
    direct_value, _ = sum_sector(answer.portfolio.concentration.slices, sector)
    if value:
        _add_fall_sentences(answer, sector, value, is_through_funds=value != direct_value)
    else:
        answer.add_sentence(f"A fall in {sector} wouldn’t cost you anything directly: I found none in {answer.scope}.")


def _add_fall_sentences(answer: AnswerBuilder, name: str, value: Decimal, *, is_through_funds: bool) -> None:
    answer.title = f"If {name} falls"
    fall, total_value = _get_requested_fall(answer), answer.portfolio.total_value
    loss = value * fall
    share = f", or {answer.format_percent(loss / total_value, 'never')} of {answer.scope}" if total_value > 0 else ""
    answer.add_sentence(
        f"If {name} fell {answer.format_percent(fall)}, you’d {'lose' if loss > 0 else 'gain'} about "
        f"{answer.format_amount(loss, 'never')}{share}."
    )
    answer.add_sentence(
        f"You have {answer.format_amount(value)} in it{', counting what your funds hold' if is_through_funds else ''}."
    )
    answer.add_sentence(
        f"Your total would go to {answer.format_amount(total_value - loss)} if nothing else moved, though related "
        "stocks often fall together."
    )
    answer.add_step(
        "Applied the fall",
        f"{answer.format_amount(value)} × {answer.format_percent(fall)} = {answer.format_amount(loss)}.",
    )


def _get_requested_fall(answer: AnswerBuilder) -> Decimal:
    if answer.request.fraction:
        return min(answer.request.fraction, Decimal(1))
    if answer.symbols and answer.has_mention(r"\bzero\b|bankrupt|\bbust\b|worthless"):
        return Decimal(1)
    return CORRECTION_FALL if answer.has_mention(r"correction") else EXAMPLE_FALL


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
