"""The money in each asset type, or in a category that is no sector, such as bonds."""

import re
from dataclasses import dataclass
from decimal import Decimal

from plainstake.analytics.concentration import calculate_weight
from plainstake.assistant.analyses.builder import MAX_LIST_ROW_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, join_words
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.intents.concentration.sectors import add_top_sector_sentence
from plainstake.assistant.analyses.wording.arithmetic import describe_ratio
from plainstake.assistant.analyses.wording.holdings import describe_value_and_weight
from plainstake.market_data.interface import AssetType
from plainstake.market_data.selectors import get_profiles
from plainstake.portfolio.results.overview import Position


@dataclass(frozen=True)
class Category:
    question_pattern: str
    profile_pattern: str
    # "International Business Machines" is no international fund.
    is_funds_only: bool


CATEGORIES = {
    "bond funds": Category(r"\bbonds?\b|fixed income", r"\bbonds?\b|fixed income|treasur", is_funds_only=True),
    "international funds": Category(
        r"international|foreign|overseas|abroad|outside the u\.?s",
        r"international|world markets|foreign|emerging|developed|\bex.u\.?s\b",
        is_funds_only=True,
    ),
    "gold funds": Category(r"\bgold\b", r"\bgold\b", is_funds_only=True),
    "semiconductors": Category(r"semiconductor|\bsemis\b|\bchip", r"semiconductor", is_funds_only=False),
}
CATEGORY_PATTERNS = {label: category.question_pattern for label, category in CATEGORIES.items()}


def answer_category(answer: AnswerBuilder, label: str) -> None:
    answer.title = f"How much is in {label}"
    category = CATEGORIES[label]
    candidates = [position for position in answer.portfolio.holdings if position.is_fund or not category.is_funds_only]
    symbols = {
        symbol
        for symbol, profile in get_profiles([earnings.symbol for earnings in candidates]).items()
        if re.search(category.profile_pattern, f"{profile.name} {profile.industry or ''}", re.IGNORECASE)
    }
    positions = [earnings for earnings in candidates if earnings.symbol in symbols and earnings.value]
    value = sum_known(position.value for position in positions)
    if positions:
        names = answer.join_names(position.symbol for position in positions)
        size = describe_value_and_weight(answer, value, value / answer.portfolio.total_value)
        answer.add_sentence(f"You have {size}, in {label}: {names}.")
        rows = [
            WeightsCardRow(position.symbol, position.symbol, position.weight or Decimal(0), is_above_limit=False)
            for position in positions[:MAX_LIST_ROW_COUNT]
        ]
        answer.card = AnswerCard(weights=WeightsCard(label.capitalize(), None, rows))
    else:
        answer.add_sentence(f"I found no {label} among your holdings{answer.account_phrase}.")
    answer.add_sentence("I went by each holding’s name and industry, so anything inside a broader fund isn’t counted.")
    answer.add_step(f"Added up {label}", f"{describe_ratio(answer, value)}.")


def answer_asset_mix(answer: AnswerBuilder) -> None:
    answer.title = "How your money is split"
    values = dict.fromkeys(("Individual stocks", "Funds", "Other investments"), Decimal(0))
    for position in answer.portfolio.holdings:
        values[_get_type_label(position)] += position.value or 0
    values["Cash"] = answer.portfolio.cash
    values = {label: value for label, value in values.items() if value}
    rows = [
        WeightsCardRow(label, None, weight, is_above_limit=False)
        for label, value in values.items()
        if (weight := calculate_weight(value, answer.portfolio.total_value))
    ]
    parts = [f"{answer.format_percent(row.weight)} {row.label.lower()}" for row in rows]
    lines = [f"{label}: {describe_ratio(answer, value)}." for label, value in values.items()]
    answer.add_step("Grouped your money by type", *lines)
    answer.add_sentence(f"{capitalize_first(answer.scope)} is {join_words(parts)}.")
    add_top_sector_sentence(answer)
    answer.card = AnswerCard(weights=WeightsCard("By type", None, rows))


def _get_type_label(position: Position) -> str:
    if position.is_fund:
        return "Funds"
    return "Individual stocks" if position.asset_type == AssetType.STOCK else "Other investments"
