"""Reads the files in data/, from which the default scenario is generated. Every figure in them is a sample."""

import csv
import tomllib
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path
from typing import Any

from plainstake.market_data.interface import AssetType, Listing, Profile

DATA_DIRECTORY = Path(__file__).parent / "data"
BILLION = 10**9


@dataclass(frozen=True)
class SampleInstrument:
    """price is the close on the anchor date. The rates are annual fractions; volatility excludes the market's."""

    listing: Listing
    profile: Profile
    price: float
    dividend_yield: float
    growth: float
    beta: float
    volatility: float


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"), parse_float=Decimal)


def read_sample_instruments() -> list[SampleInstrument]:
    with (DATA_DIRECTORY / "instruments.csv").open(encoding="utf-8", newline="") as file:
        return [build_sample_instrument(row) for row in csv.DictReader(file, delimiter="|")]


def build_sample_instrument(row: dict[str, str]) -> SampleInstrument:
    is_fund = bool(row["expense_percent"])
    return SampleInstrument(
        listing=Listing(
            symbol=row["symbol"],
            name=row["name"],
            asset_type=AssetType.ETF if is_fund else AssetType.STOCK,
            currency="USD",
            short_name=row["short_name"] or None,
            aliases=tuple(filter(None, row["aliases"].split(","))),
        ),
        profile=Profile(
            sector=row["sector"] or None,
            industry=row["industry"],
            description=row["description"],
            exchange=row["exchange"],
            market_cap=Decimal(row["market_cap_billions"]) * BILLION,
            price_earnings_ratio=Decimal(row["price_earnings"]) if row["price_earnings"] else None,
            expense_ratio=Decimal(row["expense_percent"]) / 100 if is_fund else None,
        ),
        price=float(row["price"]),
        dividend_yield=float(row["yield_percent"]) / 100,
        growth=float(row["growth_percent"]) / 100,
        beta=float(row["beta"]),
        volatility=float(row["volatility_percent"]) / 100,
    )
