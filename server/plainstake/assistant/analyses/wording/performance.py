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


def describe_lead(answer: AnswerBuilder, performance: Performance, digits: int = 1) -> str:
    """Return "7.8 percentage points ahead of" or "level with", with "about" where the rounded returns differ more."""
    if is_level(performance):
        return "level with"
    own, index, excess = (
        round(fraction * 100, digits)
        for fraction in (performance.portfolio_return, performance.benchmark_return, performance.excess_return)
    )
    qualifier = "" if round(own - index, digits) == excess else "about "
    direction = "ahead of" if performance.excess_return > 0 else "behind"
    return f"{qualifier}{answer.format_points(performance.excess_return, digits)} {direction}"


def find_driver(detail: PerformanceDetail) -> Contribution | None:
    """Return the holding that did most in the direction of the total, unless none moved."""
    if not any(item.gain for item in detail.contributions):
        return None
    return detail.contributions[0 if detail.gain >= 0 else -1]


def describe_drivers(answer: AnswerBuilder, detail: PerformanceDetail) -> str | None:
    """Name the driver, and the holding that did most against it."""
    driver = find_driver(detail)
    if driver is None:
        return None
    opposite = detail.contributions[-1 if detail.gain >= 0 else 0]
    name, contribution = answer.get_name(driver.symbol), _describe_contribution(answer, driver)
    if driver is opposite:
        return f"{name} {contribution}."
    if opposite.gain * driver.gain >= 0:
        return f"{name} mattered most: it {contribution}."
    counterweight = f"{answer.get_name(opposite.symbol)} {_describe_gain(answer, opposite)}"
    return f"{name} mattered most: it {contribution}, while {counterweight}."


def add_contribution_ranking(answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str, rank: str) -> None:
    """Name the holdings that added or cost the most over a period. rank is "best" or "worst"."""
    contributions = detail.contributions[::-1] if rank == "worst" else detail.contributions
    if not contributions:
        answer.add_sentence(f"You held no stocks or funds {period_phrase}, so there’s nothing to rank.")
        return
    answer.add_sentences(
        _describe_first(answer, contributions[0], period_phrase, rank),
        _describe_second(answer, contributions),
        _describe_price_leader(answer, contributions, rank),
    )
    set_period_contributions_card(answer, detail)


def set_period_contributions_card(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    answer.set_contributions_card({item.symbol: item.gain for item in detail.contributions}, detail.other_gain)


def add_performance_steps(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    performance = detail.performance
    _add_dates_step(answer, performance)
    terms = [
        (detail.closing_value, "at the end"),
        (-detail.opening_value, "at the start"),
        (-detail.net_flow, "put in" if detail.net_flow > 0 else "taken out"),
    ]
    answer.add_step("Separated gains from deposits", f"{describe_sum(answer, terms)}.")
    _add_contributions_step(answer, detail)
    answer.add_step(
        "Combined your daily returns",
        "Each day’s gain ÷ the money invested that day, multiplied through the period, gives "
        f"{answer.format_percent(performance.portfolio_return, digits=PRECISE_DIGITS)}. This is the time-weighted "
        "return, which deposits can’t inflate.",
        None if detail.currency == BASE_CURRENCY else "Returns are measured in US dollars, as the index is.",
    )
    benchmark_return = answer.format_percent(performance.benchmark_return, digits=PRECISE_DIGITS)
    answer.add_step(
        "Compared it with the index",
        f"With dividends, the S&P 500 returned {benchmark_return} over the same dates, which leaves you "
        f"{describe_lead(answer, performance, PRECISE_DIGITS)} it.",
    )


def _describe_contribution(answer: AnswerBuilder, contribution: Contribution) -> str:
    """Return "added $1,054 as its price rose 2.4%"."""
    effect = _describe_gain(answer, contribution)
    if contribution.price_return is None:
        return effect
    is_short = contribution.closing_value < 0
    is_expected = ((contribution.price_return >= 0) == (contribution.gain >= 0)) != is_short
    return (
        f"{effect} {'as' if is_expected else 'although'} its price {answer.describe_return(contribution.price_return)}"
    )


def _describe_gain(answer: AnswerBuilder, contribution: Contribution) -> str:
    return f"{'added' if contribution.gain >= 0 else 'cost you'} {answer.format_amount(contribution.gain, 'never')}"


def _describe_first(answer: AnswerBuilder, first: Contribution, period_phrase: str, rank: str) -> str:
    name, effect = answer.get_name(first.symbol), _describe_contribution(answer, first)
    if rank == "worst" and first.gain < 0:
        return f"{name} hurt you most {period_phrase}: it {effect}."
    if rank == "worst":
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


def _describe_price_leader(answer: AnswerBuilder, contributions: list[Contribution], rank: str) -> str | None:
    """Name the holding with the most extreme price move, unless it is one of the first two by amount."""
    price_returns = {item.symbol: item.price_return for item in contributions if item.price_return is not None}
    symbols = sorted(price_returns, key=lambda symbol: price_returns[symbol], reverse=rank == "best")
    if not symbols or symbols[0] in [item.symbol for item in contributions[:2]]:
        return None
    move = answer.describe_return(price_returns[symbols[0]])
    return f"By share price alone, {answer.get_name(symbols[0])} did {rank}: it {move}."


def _add_dates_step(answer: AnswerBuilder, performance: Performance) -> None:
    start_date = answer.format_date(performance.start_date)
    lines = [f"From the close on {start_date} to {answer.format_date(performance.end_date, performance.start_date)}."]
    if performance.is_partial_period:
        lines.append("Your history starts there, so both sides of the comparison do too.")
    for account in performance.partial_accounts:
        lines.append(f"{account.name} only counts from {answer.format_date(account.start_date)}.")
    answer.add_step("Chose the dates", *lines)


def _add_contributions_step(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    """Show the largest gain and the largest loss, and that the rest makes up the total."""
    largest_gains = [item for item in detail.contributions[:1] if item.gain > 0]
    largest_losses = [item for item in detail.contributions[-1:] if item.gain < 0]
    terms = [(item.gain, f"from {answer.get_name(item.symbol)}") for item in largest_gains + largest_losses]
    remainder = detail.gain - sum(amount for amount, _ in terms)
    if len(terms) > 1 or (terms and remainder):
        answer.add_step("Split it by holding", f"{describe_sum(answer, [*terms, (remainder, 'from the rest')])}.")
