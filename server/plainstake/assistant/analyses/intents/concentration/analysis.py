"""concentration: how much depends on one company or sector, held directly and through funds."""

import re

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT, SECTOR_WEIGHT_LIMIT
from plainstake.assistant.analyses.builder import MAX_BAR_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, join_words, spell_count
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS
from plainstake.assistant.analyses.intents.concentration.categories import CATEGORY_PATTERNS, answer_category
from plainstake.assistant.analyses.intents.concentration.sectors import (
    add_top_sector_sentence,
    answer_asset_mix,
    answer_missing_sectors,
    answer_sector,
    answer_sectors,
)
from plainstake.assistant.analyses.wording.exposure import (
    add_fund_exposure,
    add_look_through_step,
    answer_overlap,
    describe_fund_holding,
)
from plainstake.assistant.analyses.wording.holdings import add_value_step, describe_fall_cost, describe_stake
from plainstake.portfolio.selectors.concentration import get_company_exposure, get_look_through

DETAIL_PATTERNS = {
    "overlap": (
        r"overlap|redundant|same (stuff|stocks|compan|thing)|twice|doubl|duplicat|look.?through|already (hold|own)"
        r"|hidden|inside my"
    ),
    "untracked": r"countr|geograph|region|emerging|china|europe|\bai\b|small.?cap|magnificent|\bmag ?7|crypto",
    "missing_sectors": r"missing|\bgaps?\b|lack|don'?t (i )?(have|own)|no exposure",
    "top_positions": r"\btop.?(\d+|three|five|ten|few|heavy)",
    "sectors": r"sector|industr",
    "asset_mix": (
        r"asset (class|mix|alloc)|money split"
        r"|(stocks?|funds?|etfs?|cash) (vs|versus|and) (stock|fund|etf|cash)"
    ),
}
LOOK_THROUGH_PATTERN = r"indirect|through|includ|counting|\b(true|real|total) exposure|combined"
TOP_POSITION_COUNT = 3


def answer_concentration(answer: AnswerBuilder) -> None:
    answer.title = "How spread out you are"
    answer.follow_ups = [
        "Which sectors am I in?",
        "What if the market falls 20%?",
        "Do my funds overlap with my stocks?",
    ]
    detail = answer.find_detail(DETAIL_PATTERNS)
    if answer.portfolio.concentration.top_position is None:
        answer.add_sentence(f"I can’t work out weights, because the value of {answer.scope} isn’t above zero.")
    elif detail == "overlap":
        answer_overlap(answer)
    elif answer.symbols:
        _answer_symbols(answer)
    elif category := answer.find_detail(CATEGORY_PATTERNS):
        answer_category(answer, category)
    elif sector := answer.find_detail(SECTOR_PATTERNS):
        answer_sector(answer, sector)
    elif detail == "missing_sectors":
        answer_missing_sectors(answer)
    elif detail == "top_positions":
        _add_top_positions_sentence(answer, _find_top_count(answer))
        _answer_overall(answer, includes_top_positions=False)
    elif detail == "asset_mix":
        answer_asset_mix(answer)
    elif detail in ("sectors", "untracked"):
        if detail == "untracked":
            answer.add_sentence("I can’t measure that, because I can only group your money by company and by sector.")
        answer_sectors(answer)
    else:
        _answer_overall(answer)


def _answer_overall(answer: AnswerBuilder, *, includes_top_positions: bool = True) -> None:
    concentration = answer.portfolio.concentration
    top_position = concentration.top_position
    assert top_position is not None
    name = answer.get_name(top_position.symbol)
    weight = answer.format_weight(top_position.weight, POSITION_WEIGHT_LIMIT)
    limit = answer.format_percent(POSITION_WEIGHT_LIMIT)
    large_companies = [item for item in concentration.warnings if item.kind == "position" and not item.is_fund]
    sector_warning = next((item for item in concentration.warnings if item.kind == "sector"), None)
    if large_companies:
        parts = [
            f"{answer.get_name(item.name)} is {answer.format_weight(item.weight, item.limit)}"
            for item in large_companies
        ]
        answer.add_sentence(
            f"{capitalize_first(answer.scope)} is concentrated: {join_words(parts)} of it, above the {limit} at which "
            "I flag a single holding."
        )
        largest_company = answer.find_position(large_companies[0].name)
        if largest_company and largest_company.value:
            answer.add_sentence(
                describe_fall_cost(answer, largest_company.value, answer.get_name(largest_company.symbol))
            )
        answer.follow_ups.insert(0, f"What are my options for {large_companies[0].name}?")
    elif top_position.is_fund and top_position.weight > POSITION_WEIGHT_LIMIT:
        answer.add_sentence(
            f"Your largest holding is {name}, at {weight} of {answer.scope}, but it’s a fund, not one company."
        )
        _add_largest_company_sentence(answer)
    elif sector_warning:
        answer.add_sentence(
            f"No single holding is above {limit} of {answer.scope}, but you lean heavily on one sector."
        )
    else:
        answer.add_sentence(
            f"Nothing dominates {answer.scope}: your largest holding, {name}, is {weight}, within the {limit} at which "
            "I’d flag it."
        )
    if position := answer.find_position(top_position.symbol):
        add_value_step(answer, position)
    if not top_position.is_fund:
        add_fund_exposure(answer, top_position.symbol)
    add_top_sector_sentence(answer)
    if includes_top_positions and len(answer.portfolio.holdings) > TOP_POSITION_COUNT + 1:
        _add_top_positions_sentence(answer, TOP_POSITION_COUNT)
    _add_limits_step(answer)
    _set_positions_card(answer)


def _answer_symbols(answer: AnswerBuilder) -> None:
    answer.title = f"How much is in {answer.get_name(answer.symbols[0])}"
    for symbol in answer.symbols:
        name, position = answer.get_name(symbol), answer.find_position(symbol)
        if position is None or position.value is None or position.weight is None:
            _add_indirect_sentence(answer, symbol)
            continue
        exposure = get_company_exposure(answer.snapshot, symbol)
        if exposure and exposure.funds and answer.has_mention(LOOK_THROUGH_PATTERN):
            answer.add_sentence(
                f"Counting your funds, you have {describe_stake(answer, exposure.value, exposure.weight)}, in {name}."
            )
        is_above_limit = position.weight > POSITION_WEIGHT_LIMIT
        answer.add_sentence(
            f"{name} is {answer.format_weight(position.weight, POSITION_WEIGHT_LIMIT)} of {answer.scope} "
            f"({answer.format_amount(position.value)}), {'above' if is_above_limit else 'within'} the "
            f"{answer.format_percent(POSITION_WEIGHT_LIMIT)} at which I flag a single holding."
        )
        add_value_step(answer, position)
        if len(answer.symbols) > 1:
            continue
        if position.is_fund:
            answer.add_sentence("It’s a fund, so that money is spread over everything it holds.")
        else:
            add_fund_exposure(answer, symbol)
        answer.add_sentence(describe_fall_cost(answer, position.value, "it"))
        answer.follow_ups.insert(0, f"What are my options for {symbol}?")
    _add_limits_step(answer)
    _set_positions_card(answer)


def _add_top_positions_sentence(answer: AnswerBuilder, count: int) -> None:
    weights = [position.weight for position in answer.portfolio.holdings if position.weight is not None][:count]
    subject = "largest holding makes" if len(weights) == 1 else f"{spell_count(len(weights))} largest holdings make"
    answer.add_sentence(f"Your {subject} up {answer.format_percent(sum(weights))} of the total.")


def _find_top_count(answer: AnswerBuilder) -> int:
    match = re.search(r"top.?([1-9]\d?|five|ten)", answer.request.text, re.IGNORECASE)
    if match is None:
        return TOP_POSITION_COUNT
    return {"five": 5, "ten": 10}.get(match[1].lower()) or int(match[1])


def _add_indirect_sentence(answer: AnswerBuilder, symbol: str) -> None:
    name, exposure = answer.get_name(symbol), get_company_exposure(answer.snapshot, symbol)
    if answer.find_position(symbol):
        answer.add_sentence(f"I have no price for {name}, so I can’t work out its share of {answer.scope}.")
    elif exposure and exposure.funds:
        answer.add_sentence(f"You don’t own {name} directly, but {describe_fund_holding(answer, exposure)}.")
        add_look_through_step(answer, exposure)
    else:
        answer.add_sentence(f"You don’t own {name}, directly or in any fund whose contents I know.")


def _add_largest_company_sentence(answer: AnswerBuilder) -> None:
    companies = get_look_through(answer.snapshot).companies
    if not any(company.funds for company in companies):
        answer.add_sentence("I have no list of what it holds, so I can’t check how spread out it is.")
        return
    company = companies[0]
    verdict = "which is still a lot" if company.weight > POSITION_WEIGHT_LIMIT else "so no single company dominates"
    answer.add_sentence(
        f"Looking inside your funds, your biggest company is {answer.get_name(company.symbol)} at "
        f"{answer.format_percent(company.weight)}, {verdict}."
    )
    add_look_through_step(answer, company)


def _add_limits_step(answer: AnswerBuilder) -> None:
    warnings = answer.portfolio.concentration.warnings
    parts = [f"{item.name} ({answer.format_weight(item.weight, item.limit)})" for item in warnings]
    answer.add_step(
        "Checked the limits",
        f"I flag a holding above {answer.format_percent(POSITION_WEIGHT_LIMIT)} and a sector above "
        f"{answer.format_percent(SECTOR_WEIGHT_LIMIT)}, as rules of thumb. Flagged: {join_words(parts) or 'nothing'}.",
    )


def _set_positions_card(answer: AnswerBuilder) -> None:
    rows = [
        WeightsCardRow(item.symbol, item.symbol, item.weight, item.weight > POSITION_WEIGHT_LIMIT)
        for index, item in enumerate(answer.portfolio.holdings)
        if item.weight is not None and (index < MAX_BAR_COUNT or item.symbol in answer.symbols)
    ]
    answer.card = AnswerCard(weights=WeightsCard("Largest holdings", POSITION_WEIGHT_LIMIT, rows))
