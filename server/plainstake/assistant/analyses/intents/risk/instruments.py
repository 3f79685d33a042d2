"""The risk of the instruments that a question names, and the ranking of the holdings by risk."""

from plainstake.assistant.analyses.builder import AnswerBuilder, order_sentences
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS
from plainstake.assistant.analyses.intents.risk.statistics import (
    VOLATILITY_PHRASE,
    add_volatility_step,
    describe_beta,
    describe_short_history,
)
from plainstake.assistant.analyses.wording.holdings import add_fall_cost_sentence, describe_weight
from plainstake.portfolio.results.concentration import PortfolioRisk, PositionRisk
from plainstake.portfolio.selectors.risk import get_symbol_risks


def answer_instrument_risks(answer: AnswerBuilder, requested_detail: str | None) -> None:
    answer.title = f"Risk in {answer.get_name(answer.symbols[0])}"
    answer.follow_ups = [f"What should I watch with {answer.symbols[0]}?", f"Tell me about {answer.symbols[0]}"]
    statistics_by_symbol = get_symbol_risks(answer.symbols, answer.snapshot.market)
    for symbol in answer.symbols:
        name = answer.get_name(symbol)
        statistics = statistics_by_symbol[symbol]
        if statistics.volatility is None or statistics.max_drawdown is None:
            answer.add_sentence(describe_short_history(answer, name, statistics))
            continue
        add_volatility_step(answer, f"{name}’s", statistics)
        swings = (
            f"In the past year {name} fell as much as {answer.format_percent(statistics.max_drawdown, 'never')} from "
            f"its peak, and {VOLATILITY_PHRASE} was {answer.format_percent(statistics.volatility)}."
        )
        answer.add_sentences(
            *order_sentences({"swings": swings, "beta": describe_beta(answer, name, statistics)}, requested_detail)
        )
        position = answer.find_position(symbol)
        if position and position.value and len(answer.symbols) == 1:
            add_fall_cost_sentence(answer, position.value, "it")


def answer_risk_ranking(answer: AnswerBuilder, risk: PortfolioRisk, superlative: str) -> None:
    """superlative is "riskiest" or "steadiest". At least one position must have a volatility."""
    answer.title = f"Your {superlative} holding"
    positions = sorted(_list_measured_positions(risk), key=_get_volatility, reverse=superlative == "riskiest")
    first = positions[0]
    name = answer.get_name(first.symbol)
    add_volatility_step(answer, f"{name}’s", first.statistics)
    adjective = superlative if len(answer.portfolio.holdings) > 1 else "only"
    answer.add_sentences(
        f"{name} is your {adjective} holding: {VOLATILITY_PHRASE} is "
        f"{answer.format_percent(_get_volatility(first))}, against "
        f"{answer.format_percent(risk.benchmark_statistics.volatility or 0)} for the S&P 500.",
        f"It’s {describe_weight(answer, first.weight)} of {answer.scope}, and its worst fall in the past year was "
        f"{answer.format_percent(first.statistics.max_drawdown or 0, 'never')}.",
    )
    main_risk = _find_main_risk(risk)
    if superlative == "riskiest" and main_risk is not first:
        answer.add_sentence(
            f"{answer.get_name(main_risk.symbol)} moves your total more, because it’s "
            f"{describe_weight(answer, main_risk.weight)} of it."
        )
    answer.set_list_card("Volatility", (_build_row(answer, position) for position in positions))
    answer.follow_ups.insert(0, f"What if {first.symbol} falls 30%?")


def describe_main_risk(answer: AnswerBuilder, risk: PortfolioRisk) -> str:
    position = _find_main_risk(risk)
    name = answer.get_name(position.symbol)
    return (
        f"{name} adds the most risk: it’s {describe_weight(answer, position.weight)} of {answer.scope}, and it fell as "
        f"much as {answer.format_percent(position.statistics.max_drawdown or 0, 'never')} in the past year."
    )


def add_main_risk_step(answer: AnswerBuilder, risk: PortfolioRisk) -> None:
    name = answer.get_name(_find_main_risk(risk).symbol)
    answer.add_step("Ranked your holdings", f"I multiplied each one’s weight by its volatility. {name} came first.")


def _find_main_risk(risk: PortfolioRisk) -> PositionRisk:
    return max(
        _list_measured_positions(risk), key=lambda position: abs(float(position.weight)) * _get_volatility(position)
    )


def _list_measured_positions(risk: PortfolioRisk) -> list[PositionRisk]:
    return [position for position in risk.positions if position.statistics.volatility is not None]


def _get_volatility(position: PositionRisk) -> float:
    return position.statistics.volatility or 0


def _build_row(answer: AnswerBuilder, position: PositionRisk) -> ListCardRow:
    beta = position.statistics.beta
    return ListCardRow(
        label=answer.get_name(position.symbol),
        value=answer.format_percent(_get_volatility(position)),
        detail="" if beta is None else f"Beta {answer.format_number(beta, PRECISE_DIGITS)}",
        symbol=position.symbol,
    )
