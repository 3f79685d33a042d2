"""The parts of the concentration analysis that split the portfolio by sector or by asset type."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import SECTOR_WEIGHT_LIMIT, AllocationSlice
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, join_words
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS, get_slice_label, is_in_sector, sum_sector
from plainstake.assistant.analyses.wording.holdings import describe_stake, join_limited
from plainstake.portfolio.selectors.concentration import get_look_through

NAMED_SECTOR_COUNT = 3
NOTABLE_SECTOR_WEIGHT = Decimal("0.1")


def answer_sector(answer: AnswerBuilder, sector: str) -> None:
    answer.title = f"How much is in {sector}"
    slices = answer.portfolio.concentration.slices
    value, weight = sum_sector(slices, sector)
    look_through = get_look_through(answer.snapshot)
    total_value, total_weight = sum_sector(look_through.slices, sector)
    names = [
        answer.get_name(item.symbol)
        for item in answer.portfolio.holdings
        if not item.is_fund and is_in_sector(item.sector, sector)
    ]
    fund_value = total_value - value
    if fund_value > value:
        answer.add_sentence(
            f"You have at least {describe_stake(answer, total_value, total_weight)}, in {sector}, "
            f"{'mostly' if value else 'all of it'} through your funds."
        )
        if value:
            answer.add_sentence(f"Directly, you own {answer.format_amount(value)}, in {join_limited(answer, names)}.")
    elif value:
        answer.add_sentence(
            f"You have {answer.format_weight(weight, SECTOR_WEIGHT_LIMIT)} of {answer.scope} in {sector}, "
            f"{'above' if weight > SECTOR_WEIGHT_LIMIT else 'within'} the {answer.format_percent(SECTOR_WEIGHT_LIMIT)} "
            "at which I flag a sector."
        )
        answer.add_sentence(f"That’s {answer.format_amount(value)}, in {join_limited(answer, names)}.")
        if fund_value > 0:
            answer.add_sentence(
                f"Counting the companies inside your funds, it comes to at least {answer.format_percent(total_weight)}."
            )
    else:
        answer.add_sentence(f"I found nothing in {sector} among your holdings.")
    if weight > SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(
            "Companies in one sector tend to fall together, so owning several is less protection than it looks."
        )
    answer.add_step(
        f"Added up {sector}",
        f"{answer.format_amount(value)} held directly and {answer.format_amount(fund_value)} through funds, "
        f"out of {answer.format_amount(answer.portfolio.total_value)}.",
    )
    answer.follow_ups.insert(0, f"What if {sector} falls 20%?")
    _set_slices_card(answer, "By sector", slices)


def answer_sectors(answer: AnswerBuilder) -> None:
    answer.title = "Your sectors"
    direct_slices = answer.portfolio.concentration.slices
    look_through = get_look_through(answer.snapshot)
    is_mostly_funds = direct_slices[0].kind == "funds" and bool(look_through.companies)
    slices = look_through.slices if is_mostly_funds else direct_slices
    sectors = [item for item in slices if item.sector]
    if not sectors:
        answer.add_sentence("I don’t know the sector of any of your holdings, so I can’t split them that way.")
        return
    parts = [
        f"{get_slice_label(item).lower()} ({answer.format_percent(item.weight)})"
        for item in sectors[:NAMED_SECTOR_COUNT]
    ]
    prefix = "Counting what’s inside your funds, your" if is_mostly_funds else "Your"
    following = f", followed by {join_words(parts[1:])}" if len(parts) > 1 else ""
    answer.add_sentence(f"{prefix} {'largest' if following else 'only'} sector is {parts[0]}{following}.")
    if not is_mostly_funds and sectors[0].weight > SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(
            f"{get_slice_label(sectors[0])} is above the {answer.format_percent(SECTOR_WEIGHT_LIMIT)} at which I flag "
            "a sector, because companies in one line of business tend to fall together."
        )
    if fund_slice := next((item for item in slices if item.kind == "funds"), None):
        location = (
            "in fund holdings that I have no list of"
            if is_mostly_funds
            else "in funds, which I count apart from sectors"
        )
        answer.add_sentence(f"Another {answer.format_percent(fund_slice.weight)} is {location}.")
    answer.add_step(
        "Grouped your money by sector",
        f"{get_slice_label(sectors[0])}: {answer.format_amount(sectors[0].value)} ÷ "
        f"{answer.format_amount(answer.portfolio.total_value)} = {answer.format_percent(sectors[0].weight)}.",
    )
    answer.follow_ups.insert(0, "Which sectors am I missing?")
    _set_slices_card(answer, "By sector, with what’s inside funds" if is_mostly_funds else "By sector", slices)


def answer_missing_sectors(answer: AnswerBuilder) -> None:
    answer.title = "Sectors you’re missing"
    slices = answer.portfolio.concentration.slices
    missing_sectors = [sector for sector in SECTOR_PATTERNS if not sum_sector(slices, sector)[0]]
    look_through = get_look_through(answer.snapshot)
    fund_sectors = [sector for sector in missing_sectors if sum_sector(look_through.slices, sector)[0]]
    unseen_sectors = [sector for sector in missing_sectors if sector not in fund_sectors]
    if unseen_sectors:
        answer.add_sentence(f"I see nothing in {join_words(unseen_sectors)} among your holdings.")
    else:
        answer.add_sentence(f"You have money in all {answer.format_number(len(SECTOR_PATTERNS))} sectors.")
    if fund_sectors:
        answer.add_sentence(f"You hold {join_limited(answer, fund_sectors)} only through your funds.")
    unlisted_slice = next((item for item in look_through.slices if item.kind == "funds"), None)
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


def answer_asset_mix(answer: AnswerBuilder) -> None:
    answer.title = "How your money is split"
    weights = {"Individual stocks": Decimal(0), "Funds": Decimal(0), "Other investments": Decimal(0)}
    for position in answer.portfolio.holdings:
        label = (
            "Funds"
            if position.is_fund
            else "Individual stocks"
            if position.asset_type == "stock"
            else "Other investments"
        )
        weights[label] += position.weight or 0
    weights["Cash"] = answer.portfolio.cash_weight or Decimal(0)
    rows = [WeightsCardRow(label, None, weight, is_above_limit=False) for label, weight in weights.items() if weight]
    parts = [f"{answer.format_percent(row.weight)} {row.label.lower()}" for row in rows]
    answer.add_sentence(f"{capitalize_first(answer.scope)} is {join_words(parts)}.")
    add_top_sector_sentence(answer)
    answer.add_step(
        "Grouped your money by type", f"Each group’s value ÷ {answer.format_amount(answer.portfolio.total_value)}."
    )
    answer.card = AnswerCard(weights=WeightsCard("By type", None, rows))


def add_top_sector_sentence(answer: AnswerBuilder) -> None:
    sector = answer.portfolio.concentration.top_sector
    if sector is None or sector.weight < NOTABLE_SECTOR_WEIGHT or len(answer.portfolio.holdings) == 1:
        return
    weight, limit = answer.format_weight(sector.weight, SECTOR_WEIGHT_LIMIT), answer.format_percent(SECTOR_WEIGHT_LIMIT)
    label = get_slice_label(sector)
    if sector.weight > SECTOR_WEIGHT_LIMIT:
        answer.add_sentence(
            f"{label} stocks make up {weight}, past the {limit} mark for one sector, and they tend to fall together."
        )
    else:
        answer.add_sentence(f"Among the stocks you own directly, the largest sector is {label.lower()}, at {weight}.")


def _set_slices_card(answer: AnswerBuilder, title: str, slices: Sequence[AllocationSlice]) -> None:
    rows = [
        WeightsCardRow(
            get_slice_label(item), None, item.weight, bool(item.sector) and item.weight > SECTOR_WEIGHT_LIMIT
        )
        for item in slices
    ]
    answer.card = AnswerCard(weights=WeightsCard(title, SECTOR_WEIGHT_LIMIT, rows))
