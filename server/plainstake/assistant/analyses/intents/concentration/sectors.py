"""Concentration by sector."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import SECTOR_WEIGHT_LIMIT, AllocationSlice
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, capitalize_first, join_words
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS, is_in_sector, sum_sector
from plainstake.assistant.analyses.wording.arithmetic import describe_ratio
from plainstake.assistant.analyses.wording.holdings import describe_short_position, describe_value_and_weight
from plainstake.portfolio.selectors.concentration import get_look_through

LOOK_THROUGH_PATTERN = r"indirect|through|includ|counting|\b(true|real|total) exposure|combined"
NOTABLE_SECTOR_WEIGHT = Decimal("0.1")


def answer_sector(answer: AnswerBuilder, sector: str) -> None:
    answer.title = f"How much is in {sector}"
    slices = answer.portfolio.concentration.slices
    value, weight = sum_sector(slices, sector)
    look_through = get_look_through(answer.snapshot)
    total_value, total_weight = sum_sector(look_through.slices, sector)
    stocks = [position for position in answer.portfolio.holdings if not position.is_fund]
    names = answer.join_names(position.symbol for position in stocks if is_in_sector(position.sector, sector))
    fund_value = total_value - value
    if value < 0:
        size = describe_short_position(answer, f"{sector} stocks", value, weight)
        answer.add_sentence(f"On balance you’re {size}.")
    elif fund_value > value:
        extent = "mostly" if value else "all of it"
        answer.add_sentence(
            f"You have at least {describe_value_and_weight(answer, total_value, total_weight)}, in {sector}, "
            f"{extent} through your funds."
        )
        if value:
            answer.add_sentence(f"Directly, you own {answer.format_amount(value)}, in {names}.")
    elif value:
        comparison = "above" if weight > SECTOR_WEIGHT_LIMIT else "within"
        answer.add_sentence(
            f"You have {answer.format_weight(weight, SECTOR_WEIGHT_LIMIT)} of {answer.scope} in {sector}, "
            f"{comparison} the {answer.format_percent(SECTOR_WEIGHT_LIMIT)} "
            "at which I flag a sector."
        )
        answer.add_sentence(f"That’s {answer.format_amount(value)}, in {names}.")
        if fund_value > 0:
            answer.add_sentence(
                f"Counting the companies inside your funds, it comes to at least {answer.format_percent(total_weight)}."
            )
    else:
        answer.add_sentence(f"I found nothing in {sector} among your holdings{answer.account_phrase}.")
    if weight > SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(
            "Companies in one sector tend to fall together, so owning several is less protection than it looks."
        )
    answer.add_step(
        f"Added up {sector}",
        f"Held directly: {describe_ratio(answer, value)}.",
        f"With what’s inside your funds: {describe_ratio(answer, total_value)}." if fund_value else None,
    )
    answer.follow_ups.insert(0, f"What if {sector} falls 20%?")
    _set_slices_card(answer, "By sector", slices)


def answer_sectors(answer: AnswerBuilder) -> None:
    answer.title = "Your sectors"
    direct_slices = answer.portfolio.concentration.slices
    look_through = get_look_through(answer.snapshot)
    needs_fund_contents = direct_slices[0].kind == "funds" or answer.question.has_mention(LOOK_THROUGH_PATTERN)
    is_look_through = needs_fund_contents and look_through.as_of is not None
    slices = look_through.slices if is_look_through else direct_slices
    sectors = [allocation for allocation in slices if allocation.sector and allocation.value > 0]
    if not sectors:
        answer.add_sentence("I found no money in any sector that I know, so I can’t split your holdings that way.")
        return
    parts = [
        f"{_get_slice_label(sector).lower()} ({answer.format_percent(sector.weight)})"
        for sector in sectors[:MAX_NAMED_COUNT]
    ]
    prefix = "Counting what’s inside your funds, your" if is_look_through else "Your"
    others_phrase = f", followed by {join_words(parts[1:])}" if len(parts) > 1 else ""
    adjective = "largest" if others_phrase else "only"
    answer.add_sentence(f"{prefix} {adjective} sector is {parts[0]}{others_phrase}.")
    if not is_look_through and sectors[0].weight > SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(
            f"{_get_slice_label(sectors[0])} is above the {answer.format_percent(SECTOR_WEIGHT_LIMIT)} at which I flag "
            "a sector, because companies in one line of business tend to fall together."
        )
    if fund_slice := next((allocation for allocation in slices if allocation.kind == "funds"), None):
        weight = answer.format_percent(fund_slice.weight)
        if is_look_through:
            answer.add_sentence(f"Another {weight} is in fund holdings that I have no list of, so these are minimums.")
        else:
            answer.add_sentence(f"Another {weight} is in funds, which I count apart from sectors.")
    _add_grouping_step(answer, sectors[:MAX_NAMED_COUNT])
    answer.follow_ups.insert(0, "Which sectors am I missing?")
    _set_slices_card(answer, "By sector, with what’s inside funds" if is_look_through else "By sector", slices)


def answer_missing_sectors(answer: AnswerBuilder) -> None:
    answer.title = "Sectors you’re missing"
    slices = answer.portfolio.concentration.slices
    missing_sectors = [sector for sector in SECTOR_PATTERNS if not sum_sector(slices, sector)[0]]
    look_through = get_look_through(answer.snapshot)
    fund_sectors = [sector for sector in missing_sectors if sum_sector(look_through.slices, sector)[0]]
    unseen_sectors = [sector for sector in missing_sectors if sector not in fund_sectors]
    if unseen_sectors:
        answer.add_sentence(
            f"I see nothing in {join_words(unseen_sectors)} among your holdings{answer.account_phrase}."
        )
    else:
        answer.add_sentence(f"You have money in all {answer.format_number(len(SECTOR_PATTERNS))} sectors.")
    if fund_sectors:
        answer.add_sentence(f"You hold {answer.join_truncated(fund_sectors)} only through your funds.")
    unlisted_slice = next((allocation for allocation in look_through.slices if allocation.kind == "funds"), None)
    if unseen_sectors and unlisted_slice:
        answer.add_sentence(
            f"Your funds may well fill those gaps: {answer.format_percent(unlisted_slice.weight)} of your money is in "
            "fund holdings that I have no list of."
        )
    add_top_sector_sentence(answer)
    answer.add_step(
        "Checked each sector",
        f"Your stocks cover {answer.format_number(len(SECTOR_PATTERNS) - len(missing_sectors))} of the "
        f"{answer.format_number(len(SECTOR_PATTERNS))} standard sectors.",
    )
    _set_slices_card(answer, "By sector", slices)


def add_top_sector_sentence(answer: AnswerBuilder) -> None:
    """Add nothing where the largest sector is small, or is the only holding."""
    sector = answer.portfolio.concentration.top_sector
    if sector is None or sector.weight < NOTABLE_SECTOR_WEIGHT or len(answer.portfolio.holdings) == 1:
        return
    _add_grouping_step(answer, [sector])
    label = _get_slice_label(sector).lower()
    weight = answer.format_weight(sector.weight, SECTOR_WEIGHT_LIMIT)
    if sector.weight <= SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(f"Among the stocks you own directly, the largest sector is {label}, at {weight}.")
        return
    answer.add_sentence(
        f"{capitalize_first(label)} stocks make up {weight}, past the {answer.format_percent(SECTOR_WEIGHT_LIMIT)} "
        "mark for one sector, and they tend to fall together."
    )


def _add_grouping_step(answer: AnswerBuilder, sectors: Sequence[AllocationSlice]) -> None:
    lines = [f"{_get_slice_label(sector)}: {describe_ratio(answer, sector.value)}." for sector in sectors]
    answer.add_step("Grouped your money by sector", *lines)


def _set_slices_card(answer: AnswerBuilder, title: str, slices: Sequence[AllocationSlice]) -> None:
    rows = [
        WeightsCardRow(
            _get_slice_label(allocation),
            None,
            allocation.weight,
            bool(allocation.sector) and allocation.weight > SECTOR_WEIGHT_LIMIT,
        )
        for allocation in slices
    ]
    answer.card = AnswerCard(weights=WeightsCard(title, SECTOR_WEIGHT_LIMIT, rows))


def _get_slice_label(allocation: AllocationSlice) -> str:
    return allocation.sector or {"funds": "Funds", "cash": "Cash"}.get(allocation.kind, "Other")
