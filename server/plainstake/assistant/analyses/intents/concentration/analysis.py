"""Chooses the view of the portfolio that a question asks for."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS
from plainstake.assistant.analyses.intents.concentration.categories import (
    CATEGORY_PATTERNS,
    answer_asset_mix,
    answer_category,
)
from plainstake.assistant.analyses.intents.concentration.overlap import answer_overlap
from plainstake.assistant.analyses.intents.concentration.positions import (
    answer_only_short_positions,
    answer_overall,
    answer_symbols,
    answer_top_positions,
)
from plainstake.assistant.analyses.intents.concentration.sectors import (
    answer_missing_sectors,
    answer_sector,
    answer_sectors,
)
from plainstake.assistant.analyses.wording.missing_data import answer_without_holdings

DETAIL_PATTERNS = {
    "overlap": (
        r"overlap|redundant|same (stuff|stocks|compan|thing)|twice|doubl|duplicat|already (hold|own)"
        r"|hidden|inside my"
    ),
    "look_through": r"look.?through",
    "untracked": r"countr|geograph|region|emerging|china|europe|\bai\b|small.?cap|magnificent|\bmag ?(7|seven)|crypto",
    "missing_sectors": r"missing|\bgaps?\b|lack|don'?t (i )?(have|own)|no exposure",
    "top_positions": r"\btop.?(\d+|two|three|four|five|ten|few|heavy)",
    "sectors": r"sector|industr",
    "asset_mix": (
        r"asset (class|mix|alloc)|money split"
        r"|(stocks?|funds?|etfs?|cash) (vs|versus|and) (stock|fund|etf|cash)"
    ),
}


def answer_concentration(answer: AnswerBuilder) -> None:
    answer.title = "How spread out you are"
    answer.follow_ups = [
        "Which sectors am I in?",
        "What if the market falls 20%?",
        "Do my funds overlap with my stocks?",
    ]
    top_position = answer.portfolio.concentration.top_position
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    if not answer.portfolio.holdings:
        answer_without_holdings(answer)
    elif top_position is None:
        answer.add_sentence(f"I can’t work out weights, because I have no value above zero for {answer.scope}.")
    elif requested_detail == "overlap" or (requested_detail == "look_through" and not answer.symbols):
        answer_overlap(answer)
    elif answer.symbols:
        answer_symbols(answer)
    elif top_position.value < 0:
        answer_only_short_positions(answer)
    elif category := answer.question.find_detail(CATEGORY_PATTERNS):
        answer_category(answer, category)
    elif sector := answer.question.find_detail(SECTOR_PATTERNS):
        answer_sector(answer, sector)
    elif requested_detail == "missing_sectors":
        answer_missing_sectors(answer)
    elif requested_detail == "top_positions":
        answer_top_positions(answer)
    elif requested_detail == "asset_mix":
        answer_asset_mix(answer)
    elif requested_detail == "untracked":
        answer.add_sentence("I can’t measure that, because I can only group your money by company and by sector.")
        answer_sectors(answer)
    elif requested_detail == "sectors":
        answer_sectors(answer)
    else:
        answer_overall(answer, top_position)
