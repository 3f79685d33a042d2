"""What the user owns through funds."""

from decimal import Decimal

from plainstake.analytics.look_through import CompanyExposure
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT
from plainstake.portfolio.selectors.concentration import get_company_exposure


def add_extra_exposure_sentence(answer: AnswerBuilder, symbol: str) -> None:
    """For a company held directly, state what the user's funds add to it, if anything."""
    exposure = find_fund_exposure(answer, symbol)
    if exposure is None:
        return
    add_look_through_step(answer, exposure)
    amount = answer.format_amount(get_fund_value(exposure))
    holding = f"{amount} of {answer.get_name(symbol)} through {join_fund_symbols(answer, exposure)}"
    if exposure.direct_value < 0:
        answer.add_sentence(f"You also own {holding}, which moves against your short position.")
    else:
        answer.add_sentence(f"You own another {holding}, which brings it to {answer.format_percent(exposure.weight)}.")


def add_indirect_holding_sentence(answer: AnswerBuilder, exposure: CompanyExposure) -> None:
    """For a company not held directly, state what the user's funds hold of it."""
    add_look_through_step(answer, exposure)
    name = answer.get_name(exposure.symbol)
    answer.add_sentence(
        f"You don’t own {name} directly{answer.account_phrase}, but {describe_fund_holding(answer, exposure)}."
    )


def find_fund_exposure(answer: AnswerBuilder, symbol: str) -> CompanyExposure | None:
    """Return None unless one of the user's funds holds symbol."""
    exposure = get_company_exposure(answer.snapshot, symbol)
    return exposure if exposure and exposure.funds else None


def describe_fund_holding(answer: AnswerBuilder, exposure: CompanyExposure) -> str:
    return (
        f"you own about {answer.format_amount(get_fund_value(exposure))} of it through "
        f"{join_fund_symbols(answer, exposure)}"
    )


def add_look_through_step(answer: AnswerBuilder, exposure: CompanyExposure) -> None:
    if not exposure.funds:
        return
    name = answer.get_name(exposure.symbol)
    lines = [
        f"{name} is {answer.format_percent(fund.weight_in_fund)} of {fund.symbol}, so "
        f"{answer.format_amount(fund.value)} of your money there."
        for fund in exposure.funds[:MAX_NAMED_COUNT]
    ]
    total = f"In all you have {answer.format_amount(exposure.value)} in it ({answer.format_percent(exposure.weight)})."
    answer.add_step("Looked inside your funds", *lines, total)


def get_fund_value(exposure: CompanyExposure) -> Decimal:
    return exposure.value - exposure.direct_value


def join_fund_symbols(answer: AnswerBuilder, exposure: CompanyExposure) -> str:
    return answer.join_truncated([fund.symbol for fund in exposure.funds])
