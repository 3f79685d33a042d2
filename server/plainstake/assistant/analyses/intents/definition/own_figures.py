"""One sentence per glossary key that shows a term in the user's own portfolio. Each adds nothing without its data."""

from collections.abc import Callable

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS
from plainstake.assistant.analyses.inputs.holdings import estimate_annual_incomes, sum_known, sum_unrealized_gain
from plainstake.assistant.analyses.wording.holdings import (
    describe_gain_baseline,
    describe_gain_subject,
    describe_value_and_weight,
)
from plainstake.assistant.analyses.wording.market_facts import build_analyst_source, describe_target, find_price_target
from plainstake.market_data.dividends import get_dividend_rates
from plainstake.market_data.interface import AssetType
from plainstake.portfolio.results.overview import Position
from plainstake.portfolio.selectors.performance import get_performance
from plainstake.portfolio.selectors.risk import get_portfolio_risk


def _add_total_value(answer: AnswerBuilder) -> None:
    accounts = answer.format_count(len(answer.portfolio.accounts), "account")
    answer.add_sentence(f"You have {answer.format_amount(answer.portfolio.total_value)} in {accounts}.")


def _add_cash(answer: AnswerBuilder) -> None:
    cash = describe_value_and_weight(answer, answer.portfolio.cash, answer.portfolio.cash_weight)
    answer.add_sentence(f"Your cash balance is {cash}.")


def _add_stocks(answer: AnswerBuilder) -> None:
    _add_owned_names(
        answer, [position for position in answer.portfolio.holdings if position.asset_type == AssetType.STOCK], "stock"
    )


def _add_funds(answer: AnswerBuilder) -> None:
    _add_owned_names(answer, [position for position in answer.portfolio.holdings if position.is_fund], "fund")


def _add_owned_names(answer: AnswerBuilder, candidates: list[Position], noun: str) -> None:
    if positions := [position for position in candidates if position.quantity > 0]:
        value = answer.format_amount(sum_known(position.value for position in positions))
        names = answer.join_names(position.symbol for position in positions)
        answer.add_sentence(f"You own {answer.format_count(len(positions), noun)}, worth {value}: {names}.")


def _add_largest_position(answer: AnswerBuilder) -> None:
    position = answer.portfolio.concentration.top_position
    if position and position.value > 0:
        size = describe_value_and_weight(answer, position.value, position.weight)
        answer.add_sentence(f"Your largest holding is {answer.get_name(position.symbol)}, at {size}.")


def _add_largest_sector(answer: AnswerBuilder) -> None:
    top_sector = answer.portfolio.concentration.top_sector
    if top_sector and top_sector.sector and top_sector.value > 0:
        size = describe_value_and_weight(answer, top_sector.value, top_sector.weight)
        answer.add_sentence(f"Your largest is {top_sector.sector.lower()}, at {size}.")


def _add_benchmark(answer: AnswerBuilder) -> None:
    performance = get_performance(answer.snapshot, Period.ONE_YEAR)
    if performance.start_date < performance.end_date:
        answer.add_sentence(
            f"Since {answer.format_date(performance.start_date)}, {answer.scope} has returned "
            f"{answer.format_percent(performance.portfolio_return)} and the S&P 500 "
            f"{answer.format_percent(performance.benchmark_return)}."
        )


def _add_cost_basis(answer: AnswerBuilder) -> None:
    totals = sum_unrealized_gain(answer.portfolio)
    if totals and not totals.includes_short_position:
        cost_basis = answer.format_amount(totals.cost_basis)
        value = answer.format_amount(totals.value)
        answer.add_sentence(f"Yours is {cost_basis}, for holdings now worth {value}.")


def _add_unrealized_gain(answer: AnswerBuilder) -> None:
    if totals := sum_unrealized_gain(answer.portfolio):
        change = answer.describe_amount_change(totals.gain)
        subject = describe_gain_subject(totals)
        answer.add_sentence(f"On paper, {subject} are {change} {describe_gain_baseline(totals)}.")


def _add_dividends(answer: AnswerBuilder) -> None:
    rates = get_dividend_rates(
        [position.symbol for position in answer.portfolio.holdings], answer.portfolio.trading_day
    )
    if income := sum_known(estimate_annual_incomes(answer.portfolio, rates.values()).values()):
        answer.add_sentence(f"At the past year’s rates, your holdings pay about {answer.format_amount(income)} a year.")


def _add_volatility(answer: AnswerBuilder) -> None:
    risk = get_portfolio_risk(answer.snapshot)
    if risk.statistics.volatility is not None and risk.benchmark_statistics.volatility is not None:
        answer.add_sentence(
            f"Your portfolio’s volatility is {answer.format_percent(risk.statistics.volatility)}, against "
            f"{answer.format_percent(risk.benchmark_statistics.volatility)} for the S&P 500."
        )


def _add_beta(answer: AnswerBuilder) -> None:
    beta = get_portfolio_risk(answer.snapshot).statistics.beta
    if beta is not None:
        answer.add_sentence(f"Your portfolio’s beta is {answer.format_number(beta, PRECISE_DIGITS)}.")


def _add_drawdown(answer: AnswerBuilder) -> None:
    drawdown = get_portfolio_risk(answer.snapshot).statistics.max_drawdown
    if drawdown is not None:
        answer.add_sentence(
            f"What you hold now fell {answer.format_percent(drawdown, 'never')} at its worst in the past year."
        )


def _add_market_fall(answer: AnswerBuilder) -> None:
    risk = get_portfolio_risk(answer.snapshot)
    if risk.market_fall_loss and risk.market_fall_loss > 0:
        answer.add_sentence(
            f"Going by the past year, a {answer.format_percent(risk.market_fall)} fall in the S&P 500 would cost you "
            f"about {answer.format_amount(risk.market_fall_loss)}."
        )


def _add_analyst_target(answer: AnswerBuilder) -> None:
    symbol = answer.relevant_symbols[0]
    if target := find_price_target(symbol):
        target_phrase = describe_target(answer, target.mean, target.price)
        answer.add_sentence(
            f"For {answer.get_name(symbol)}, the average target is {target_phrase}.", build_analyst_source(target.view)
        )


OWN_FIGURES: dict[str, Callable[[AnswerBuilder], None]] = {
    "total_value": _add_total_value,
    "cash": _add_cash,
    "stocks": _add_stocks,
    "funds": _add_funds,
    "largest_position": _add_largest_position,
    "largest_sector": _add_largest_sector,
    "benchmark": _add_benchmark,
    "cost_basis": _add_cost_basis,
    "unrealized_gain": _add_unrealized_gain,
    "dividends": _add_dividends,
    "volatility": _add_volatility,
    "beta": _add_beta,
    "drawdown": _add_drawdown,
    "market_fall": _add_market_fall,
    "analyst_target": _add_analyst_target,
}
