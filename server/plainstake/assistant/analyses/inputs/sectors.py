"""Matches the sector that a question names with the sector names of the market data."""

import re
from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import AllocationSlice

# Each pattern matches both what people type and what providers call the sector.
SECTOR_PATTERNS = {
    "technology": r"\btech(?!nical)",
    "health care": r"(?<!portfolio )health(?!y| check| of\b)|(bio)?pharma|biotech",
    "financials": r"financials?\b|finance|\bbank(?!rupt)",
    "consumer staples": r"staples|consumer defensive",
    "consumer discretionary": r"discretionary|consumer cyclical|\bretail",
    "communication services": r"communication|telecom|\bmedia\b",
    "industrials": r"industrial",
    "energy": r"energy|\boil\b",
    "utilities": r"utilit",
    "real estate": r"real estate|\breits?\b|property",
    "materials": r"materials|mining",
}


def sum_sector(slices: Sequence[AllocationSlice], sector: str) -> tuple[Decimal, Decimal]:
    """Return the value and the weight of sector, which is a key of SECTOR_PATTERNS."""
    matches = [allocation for allocation in slices if is_in_sector(allocation.sector, sector)]
    return sum((allocation.value for allocation in matches), Decimal(0)), sum(
        (allocation.weight for allocation in matches), Decimal(0)
    )


def is_in_sector(provider_sector: str | None, sector: str) -> bool:
    return bool(provider_sector and re.search(SECTOR_PATTERNS[sector], provider_sector, re.IGNORECASE))
