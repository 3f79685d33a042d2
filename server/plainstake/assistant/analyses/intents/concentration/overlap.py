"""The companies that the user owns in more than one way: directly and through a fund, or through several funds."""

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.look_through import CompanyExposure, LookThrough
from plainstake.assistant.analyses.builder import MAX_BAR_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT
from plainstake.assistant.analyses.wording.exposure import add_look_through_step, get_fund_value, join_fund_symbols
from plainstake.portfolio.selectors.concentration import get_look_through


def answer_overlap(answer: AnswerBuilder) -> None:
    answer.title = "Overlap in your funds"
    answer.follow_ups = ["Am I diversified?", "Which sectors am I in?"]
    unheld_funds = [symbol for symbol in answer.symbols if answer.is_fund(symbol) and not answer.find_position(symbol)]
    if unheld_funds:
        answer.add_sentence(
            f"You don’t own {answer.join_names(unheld_funds)}, so this covers only the funds you do own."
        )
        answer.follow_ups.insert(0, f"What’s inside {unheld_funds[0]}?")
    if not any(position.is_fund for position in answer.portfolio.holdings):
        answer.add_sentence(f"You hold no funds{answer.account_phrase}, so there’s no overlap to check.")
        return
    look_through = get_look_through(answer.snapshot)
    if look_through.as_of is None:
        answer.add_sentence("I have no list of what your funds hold, so I can’t check them for overlap.")
        return

    overlaps = _list_overlaps(look_through, set(answer.symbols) - set(unheld_funds))
    if overlaps:
        _add_overlap_sentences(answer, overlaps)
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


def _list_overlaps(look_through: LookThrough, required_symbols: set[str]) -> list[CompanyExposure]:
    """Each of required_symbols must be the company itself, or a fund that holds it."""
    overlaps = []
    for company in look_through.companies:
        source_count = len(company.funds) + (1 if company.direct_value > 0 else 0)
        if source_count > 1 and required_symbols <= {company.symbol, *(fund.symbol for fund in company.funds)}:
            overlaps.append(company)
    return overlaps


def _add_overlap_sentences(answer: AnswerBuilder, overlaps: list[CompanyExposure]) -> None:
    count = answer.format_count(len(overlaps), "company", "companies")
    names = answer.join_names(company.symbol for company in overlaps[:MAX_NAMED_COUNT])
    largest = overlaps[0]
    direct_part = f"{answer.format_amount(largest.direct_value)} directly and " if largest.direct_value else ""
    fund_part = f"{answer.format_amount(get_fund_value(largest))} through {join_fund_symbols(answer, largest)}"
    list_opening = ", led by" if len(overlaps) > MAX_NAMED_COUNT else ":"
    answer.add_sentences(
        f"You own {count} in more than one way{list_opening} {names}.",
        f"In {answer.get_name(largest.symbol)} you have {direct_part}{fund_part}, "
        f"{answer.format_percent(largest.weight)} of {answer.scope} in all.",
    )
    add_look_through_step(answer, largest)
