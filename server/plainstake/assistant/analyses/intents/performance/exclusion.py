"""A period's gain with some holdings left out: "how would I have done without Nvidia"."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.wording.arithmetic import describe_sum
from plainstake.assistant.analyses.wording.performance import set_period_contributions_card
from plainstake.portfolio.results.performance import PerformanceDetail


def add_gain_without_symbols(answer: AnswerBuilder, period_result: PerformanceDetail, period_phrase: str) -> None:
    names = answer.join_names(answer.symbols)
    answer.title = f"Without {names}"
    set_period_contributions_card(answer, period_result)
    result_noun = "gain" if period_result.gain >= 0 else "loss"
    total = f"{result_noun} of {answer.format_amount(period_result.gain, 'never')}"
    excluded = [contribution for contribution in period_result.contributions if contribution.symbol in answer.symbols]
    if not excluded:
        answer.add_sentence(f"You didn’t hold {names} {period_phrase}, so your {total} stays the same.")
        return

    excluded_gain = sum((contribution.gain for contribution in excluded), Decimal(0))
    remaining_gain = period_result.gain - excluded_gain
    terms = [(period_result.gain, "in all"), (-excluded_gain, f"from {names}")]
    answer.add_step(f"Left out {names}", f"{describe_sum(answer, terms)}.")
    verb = "made" if remaining_gain >= 0 else "lost"
    answer.add_sentences(
        f"Without {names}, you’d have {verb} "
        f"{answer.format_amount(remaining_gain, 'never')} {period_phrase}, against your actual {total}.",
        "That assumes the money had earned nothing instead.",
        "I can only work out a percentage return, and compare it with the S&P 500, for whole accounts.",
    )
