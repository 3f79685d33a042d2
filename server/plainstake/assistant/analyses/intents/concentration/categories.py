"""The money in a category that is no sector, such as bonds. Holdings are matched by their name and industry."""

import re
from dataclasses import dataclass
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.wording.holdings import describe_stake, join_limited
from plainstake.market_data.selectors import get_profiles

MAX_ROW_COUNT = 10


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
        r"international|world markets|foreign|emerging|developed|ex.us",
        is_funds_only=True,
    ),
    "gold funds": Category(r"\bgold\b", r"\bgold\b", is_funds_only=True),
    "semiconductors": Category(r"semiconductor|\bsemis\b|\bchip", r"semiconductor", is_funds_only=False),
}
CATEGORY_PATTERNS = {label: category.question_pattern for label, category in CATEGORIES.items()}


def answer_category(answer: AnswerBuilder, label: str) -> None:
    answer.title = f"How much is in {label}"
    category = CATEGORIES[label]
    candidates = [item for item in answer.portfolio.holdings if item.is_fund or not category.is_funds_only]
    symbols = {
        symbol
        for symbol, profile in get_profiles([item.symbol for item in candidates]).items()
        if re.search(category.profile_pattern, f"{profile.name} {profile.industry or ''}", re.IGNORECASE)
    }
    positions = [item for item in candidates if item.symbol in symbols and item.value]
    value = sum((item.value or Decimal(0) for item in positions), Decimal(0))
    total_value = answer.portfolio.total_value
    if positions:
        names = join_limited(answer, [answer.get_name(item.symbol) for item in positions])
        answer.add_sentence(f"You have {describe_stake(answer, value, value / total_value)}, in {label}: {names}.")
        rows = [
            WeightsCardRow(item.symbol, item.symbol, item.weight or Decimal(0), is_above_limit=False)
            for item in positions[:MAX_ROW_COUNT]
        ]
        answer.card = AnswerCard(weights=WeightsCard(label.capitalize(), None, rows))
    else:
        answer.add_sentence(f"I found no {label} among your holdings{answer.account_phrase}.")
    answer.add_sentence("I went by each holding’s name and industry, so anything inside a broader fund isn’t counted.")
    answer.add_step(
        f"Added up {label}",
        f"{answer.format_amount(value)} ÷ {answer.format_amount(total_value)} = "
        f"{answer.format_percent(value / total_value)}.",
    )
