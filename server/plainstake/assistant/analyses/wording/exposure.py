"""What the user owns through funds."""

from decimal import Decimal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.look_through import CompanyExposure
from plainstake.assistant.analyses.builder import MAX_BAR_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.wording.holdings import MAX_NAMED_COUNT, join_limited
from plainstake.portfolio.selectors.concentration import get_company_exposure, get_look_through


def answer_overlap(answer: AnswerBuilder) -> None:
    answer.title = "Overlap in your funds"
    answer.follow_ups = ["Am I diversified?", "Which sectors am I in?"]
    if unheld_symbols := [
        symbol for symbol in answer.symbols if answer.is_fund(symbol) and not answer.find_position(symbol)
    ]:
        answer.add_sentence(
            f"You don’t own {join_limited(answer, unheld_symbols)}, so this covers only the funds you do own."
        )
        answer.follow_ups.insert(0, f"What’s inside {unheld_symbols[0]}?")
    if not any(position.is_fund for position in answer.portfolio.holdings):
        answer.add_sentence("You hold no funds, so you don’t own any company twice.")
        return
    look_through = get_look_through(answer.snapshot)
    if look_through.as_of is None:
        answer.add_sentence("I have no list of what your funds hold, so I can’t check them for overlap.")
        return

    overlaps = [company for company in look_through.companies if len(company.funds) + bool(company.direct_value) > 1]
    if held_symbols := set(answer.symbols) - set(unheld_symbols):
        overlaps = [item for item in overlaps if held_symbols <= {item.symbol, *(fund.symbol for fund in item.funds)}]
    if overlaps:
        names = join_limited(answer, [answer.get_name(company.symbol) for company in overlaps[:MAX_NAMED_COUNT]])
        count = answer.format_count(len(overlaps), "company", "companies")
        answer.add_sentence(
            f"You own {count} in more than one way{', led by' if len(overlaps) > MAX_NAMED_COUNT else ':'} {names}."
        )
        _add_overlap_example(answer, overlaps[0])
    else:
        answer.add_sentence("I found no company that you own in more than one way.")
    if look_through.uncovered_weight > 0:
        answer.add_sentence(
            f"Another {answer.format_percent(look_through.uncovered_weight)} of {answer.scope} is in fund holdings "
            "that I have no list of, so the real overlap may be larger."
        )
    answer.add_step(
        "Checked the age of the lists",
        f"The oldest list of fund holdings is from {answer.format_date(look_through.as_of)}.",
    )
    rows = [
        WeightsCardRow(company.symbol, company.symbol, company.weight, company.weight > POSITION_WEIGHT_LIMIT)
        for company in (overlaps or look_through.companies)[:MAX_BAR_COUNT]
    ]
    answer.card = AnswerCard(weights=WeightsCard("Directly and through funds", POSITION_WEIGHT_LIMIT, rows))


def add_fund_exposure(answer: AnswerBuilder, symbol: str) -> None:
    """For a company held directly, add what the user's funds hold of it, if anything."""
    exposure = get_company_exposure(answer.snapshot, symbol)
    if exposure and exposure.funds:
        answer.add_sentence(
            f"You own another {answer.format_amount(get_fund_value(exposure))} of {answer.get_name(symbol)} through "
            f"{join_fund_symbols(answer, exposure)}, which brings it to {answer.format_percent(exposure.weight)}."
        )
        add_look_through_step(answer, exposure)


def describe_fund_holding(answer: AnswerBuilder, exposure: CompanyExposure) -> str:
    return (
        f"you own about {answer.format_amount(get_fund_value(exposure))} of it through "
        f"{join_fund_symbols(answer, exposure)}"
    )


def add_look_through_step(answer: AnswerBuilder, exposure: CompanyExposure) -> None:
    parts = [
        f"{answer.get_name(exposure.symbol)} is {answer.format_percent(fund.weight_in_fund)} of {fund.symbol}, so "
        f"{answer.format_amount(fund.value)} of your money there."
        for fund in exposure.funds[:MAX_BAR_COUNT]
    ]
    if parts:
        total = (
            f"In all you have {answer.format_amount(exposure.value)} in it ({answer.format_percent(exposure.weight)})."
        )
        answer.add_step("Looked inside your funds", "\n".join([*parts, total]))


def get_fund_value(exposure: CompanyExposure) -> Decimal:
    return exposure.value - exposure.direct_value


def join_fund_symbols(answer: AnswerBuilder, exposure: CompanyExposure) -> str:
    return join_limited(answer, [fund.symbol for fund in exposure.funds])


def _add_overlap_example(answer: AnswerBuilder, company: CompanyExposure) -> None:
    direct_part = f"{answer.format_amount(company.direct_value)} directly and " if company.direct_value else ""
    answer.add_sentence(
        f"In {answer.get_name(company.symbol)} you have {direct_part}{answer.format_amount(get_fund_value(company))} "
        f"through {join_fund_symbols(answer, company)}, {answer.format_percent(company.weight)} of "
        f"{answer.scope} in all."
    )
    add_look_through_step(answer, company)
