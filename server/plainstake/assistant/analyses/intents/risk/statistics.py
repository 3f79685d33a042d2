"""Risk statistics in words, for the portfolio and for one instrument."""

from plainstake.analytics.risk import MINIMUM_RETURN_COUNT, RiskStatistics
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS

VOLATILITY_PHRASE = "its volatility, the size of a typical year’s swing,"


def describe_beta(answer: AnswerBuilder, subject: str, statistics: RiskStatistics) -> str | None:
    if statistics.beta is None:
        return None
    move = answer.format_percent(statistics.beta / 100, "never", PRECISE_DIGITS)
    direction = " the other way" if statistics.beta < 0 else ""
    return (
        f"{subject} has a beta of {answer.format_number(statistics.beta, PRECISE_DIGITS)}, meaning it has tended to "
        f"move {move}{direction} for each {answer.format_percent(0.01)} move in the S&P 500."
    )


def describe_short_history(answer: AnswerBuilder, subject: str, statistics: RiskStatistics) -> str:
    return (
        f"I can’t measure the risk of {subject} yet: that takes {answer.format_number(MINIMUM_RETURN_COUNT)} days of "
        f"price moves, and I have {answer.format_number(statistics.return_count)}."
    )


def add_volatility_step(answer: AnswerBuilder, subject: str, statistics: RiskStatistics) -> None:
    """subject is a possessive, such as "Tesla’s" or "your"."""
    answer.add_step(
        f"Measured {subject} swings",
        f"I took {answer.format_count(statistics.return_count, 'daily return')}, with dividends. Their typical size "
        f"(standard deviation), scaled to a year, is {answer.format_percent(statistics.volatility or 0)}.",
    )
