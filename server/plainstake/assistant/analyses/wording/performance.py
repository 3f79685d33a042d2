"""The result of a period: its comparison with the S&P 500, and the holdings that contributed to it."""

from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import PRECISE_DIGITS
from plainstake.assistant.analyses.wording.arithmetic import describe_sum
from plainstake.assistant.analyses.wording.rankings import BOTH_ENDS_PATTERN
from plainstake.portfolio.results.performance import Contribution, Performance, PerformanceDetail

# Two returns that differ by less than this are called level.
LEVEL_DIFFERENCE = 0.0005


def is_level(performance: Performance) -> bool:
    return abs(performance.excess_return) < LEVEL_DIFFERENCE


def describe_benchmark_gap(answer: AnswerBuilder, performance: Performance, digits: int = 1) -> str:
    """Return "7.8 percentage points ahead of" or "level with", with "about" where the rounded returns differ more."""
    if is_level(performance):
        return "level with"
    own_percent = round(performance.portfolio_return * 100, digits)
    index_percent = round(performance.benchmark_return * 100, digits)
    excess_points = round(performance.excess_return * 100, digits)
    qualifier = "" if round(own_percent - index_percent, digits) == excess_points else "about "
    direction = "ahead of" if performance.excess_return > 0 else "behind"
    return f"{qualifier}{answer.format_points(performance.excess_return, digits)} {direction}"


def find_driver(period_result: PerformanceDetail) -> Contribution | None:
    """Return the holding that did most in the direction of the total, or else the one that did most against it."""
    contributions = [contribution for contribution in period_result.contributions if contribution.gain]
    supporting = [
        contribution for contribution in contributions if (contribution.gain > 0) == (period_result.gain >= 0)
    ]
    return max(supporting or contributions, key=lambda contribution: abs(contribution.gain), default=None)


def describe_drivers(answer: AnswerBuilder, period_result: PerformanceDetail) -> str | None:
    """Name the driver, and the holding that did most against it."""
    driver = find_driver(period_result)
    if driver is None:
        return None
    opposite = period_result.contributions[-1 if driver.gain > 0 else 0]
    name = answer.get_name(driver.symbol)
    effect = _describe_contribution(answer, driver)
    if driver is opposite:
        return f"{name} {effect}."
    if opposite.gain * driver.gain >= 0:
        return f"{name} mattered most: it {effect}."
    opposite_phrase = f"{answer.get_name(opposite.symbol)} {_describe_gain(answer, opposite)}"
    if abs(opposite.gain) > abs(driver.gain):
        return f"{name} {effect}, while {opposite_phrase}."
    return f"{name} mattered most: it {effect}, while {opposite_phrase}."


def add_contribution_ranking(
    answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str, superlative: str
) -> None:
    """Name the holdings that added or cost the most over a period. superlative is "best" or "worst"."""
    contributions = period_result.contributions[::-1] if superlative == "worst" else period_result.contributions
    if not contributions:
        answer.add_sentence(f"You held no stocks or funds {period_phrase}, so there’s nothing to rank.")
        return
    answer.add_sentences(
        _describe_first(answer, contributions[0], period_phrase, superlative),
        _describe_second(answer, contributions),
        _describe_price_leader(answer, contributions, superlative),
    )
    set_period_contributions_card(answer, period_result)


def set_period_contributions_card(answer: AnswerBuilder, period_result: PerformanceDetail) -> None:
    answer.set_contributions_card(
        {contribution.symbol: contribution.gain for contribution in period_result.contributions},
        period_result.other_gain,
    )


def add_performance_steps(answer: AnswerBuilder, period_result: PerformanceDetail) -> None:
    performance = period_result.performance
    _add_dates_step(answer, performance)
    terms = [
        (period_result.closing_value, "at the end"),
        (-period_result.opening_value, "at the start"),
        (-period_result.net_flow, "put in" if period_result.net_flow > 0 else "taken out"),
    ]
    answer.add_step("Separated gains from deposits", f"{describe_sum(answer, terms)}.")
    _add_contributions_step(answer, period_result)
    answer.add_step(
        "Combined your daily returns",
        "Each day’s gain ÷ the money invested that day, multiplied through the period, gives "
        f"{answer.format_percent(performance.portfolio_return, digits=PRECISE_DIGITS)}. This is the time-weighted "
        "return, which deposits can’t inflate.",
        None if period_result.currency == BASE_CURRENCY else "Returns are measured in US dollars, as the index is.",
    )
    benchmark_return = answer.format_percent(performance.benchmark_return, digits=PRECISE_DIGITS)
    answer.add_step(
        "Compared it with the index",
        f"With dividends, the S&P 500 returned {benchmark_return} over the same dates, which leaves you "
        f"{describe_benchmark_gap(answer, performance, PRECISE_DIGITS)} it.",
    )


def _describe_contribution(answer: AnswerBuilder, contribution: Contribution) -> str:
    """Return "added $1,054 as its price rose 2.4%"."""
    effect = _describe_gain(answer, contribution)
    if contribution.price_return is None:
        return effect
    is_short = contribution.closing_value < 0
    is_expected = ((contribution.price_return >= 0) == (contribution.gain >= 0)) != is_short
    conjunction = "as" if is_expected else "although"
    return f"{effect} {conjunction} its price {answer.describe_return(contribution.price_return)}"


def _describe_gain(answer: AnswerBuilder, contribution: Contribution) -> str:
    verb = "added" if contribution.gain >= 0 else "cost you"
    return f"{verb} {answer.format_amount(contribution.gain, 'never')}"


def _describe_first(answer: AnswerBuilder, first: Contribution, period_phrase: str, superlative: str) -> str:
    name = answer.get_name(first.symbol)
    effect = _describe_contribution(answer, first)
    if superlative == "worst" and first.gain < 0:
        return f"{name} hurt you most {period_phrase}: it {effect}."
    if superlative == "worst":
        return f"None of your holdings lost money {period_phrase}; the weakest was {name}, which {effect}."
    if first.gain > 0:
        return f"{name} helped you most {period_phrase}: it {effect}."
    return f"None of your holdings made money {period_phrase}; the best was {name}, which {effect}."


def _describe_second(answer: AnswerBuilder, contributions: list[Contribution]) -> str | None:
    if len(contributions) == 1:
        return None
    if answer.question.has_mention(BOTH_ENDS_PATTERN):
        last = contributions[-1]
        return f"At the other end, {answer.get_name(last.symbol)} {_describe_contribution(answer, last)}."
    second = contributions[1]
    return f"Next was {answer.get_name(second.symbol)}, which {_describe_contribution(answer, second)}."


def _describe_price_leader(answer: AnswerBuilder, contributions: list[Contribution], superlative: str) -> str | None:
    """Name the holding with the most extreme price move, unless it is one of the first two by amount."""
    price_returns = {
        contribution.symbol: contribution.price_return
        for contribution in contributions
        if contribution.price_return is not None
    }
    symbols = sorted(price_returns, key=lambda symbol: price_returns[symbol], reverse=superlative == "best")
    if not symbols or symbols[0] in [contribution.symbol for contribution in contributions[:2]]:
        return None
    move = answer.describe_return(price_returns[symbols[0]])
    return f"By share price alone, {answer.get_name(symbols[0])} did {superlative}: it {move}."


def _add_dates_step(answer: AnswerBuilder, performance: Performance) -> None:
    start_date = answer.format_date(performance.start_date)
    lines = [f"From the close on {start_date} to {answer.format_date(performance.end_date, performance.start_date)}."]
    if performance.is_partial_period:
        lines.append("Your history starts there, so both sides of the comparison do too.")
    for account in performance.partial_accounts:
        lines.append(f"{account.name} only counts from {answer.format_date(account.start_date)}.")
    answer.add_step("Chose the dates", *lines)


def _add_contributions_step(answer: AnswerBuilder, period_result: PerformanceDetail) -> None:
    """Show the largest gain and the largest loss, and that the rest makes up the total."""
    largest_gains = [contribution for contribution in period_result.contributions[:1] if contribution.gain > 0]
    largest_losses = [contribution for contribution in period_result.contributions[-1:] if contribution.gain < 0]
    terms = [
        (contribution.gain, f"from {answer.get_name(contribution.symbol)}")
        for contribution in largest_gains + largest_losses
    ]
    remainder = period_result.gain - sum(amount for amount, _ in terms)
    if len(terms) > 1 or (terms and remainder):
        answer.add_step("Split it by holding", f"{describe_sum(answer, [*terms, (remainder, 'from the rest')])}.")
