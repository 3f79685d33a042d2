"""Reads the JSON scenario format, which docs/providers.md describes."""

import json
from datetime import date
from decimal import Decimal
from typing import Any

from dev.scenarios.types import Scenario, ScenarioAccount, ScenarioInstrument
from plainstake.brokers.interface import ActivityType, BrokerAccount, BrokerActivity, BrokerHolding
from plainstake.market_data.interface import (
    AnalystReport,
    AssetType,
    CorporateActions,
    DailyValues,
    EarningsDate,
    EarningsTiming,
    FundConstituents,
    Listing,
    NewsItem,
    Profile,
)

JsonObject = dict[str, Any]


class InvalidScenarioError(ValueError):
    pass


def parse_scenario(document: str) -> Scenario:
    try:
        return build_scenario(json.loads(document, parse_float=Decimal))
    except KeyError as error:
        raise InvalidScenarioError(f"The scenario lacks the key {error}.") from error
    except (ArithmeticError, AttributeError, TypeError, ValueError) as error:
        raise InvalidScenarioError(f"The scenario has a malformed value: {error}") from error


def build_scenario(data: JsonObject) -> Scenario:
    benchmark = parse_series(data["benchmark"])
    if not benchmark:
        raise ValueError("benchmark must have at least one date")
    return Scenario(
        benchmark=benchmark,
        fx_rates={currency: parse_series(rates) for currency, rates in data.get("fx_rates", {}).items()},
        instruments={item["symbol"]: parse_instrument(item, max(benchmark)) for item in data.get("instruments", [])},
        accounts=[parse_account(item) for item in data.get("accounts", [])],
    )


def parse_series(data: JsonObject) -> DailyValues:
    return {date.fromisoformat(day): Decimal(data[day]) for day in sorted(data)}


def parse_optional_decimal(value: Any) -> Decimal | None:
    return None if value is None else Decimal(value)


def parse_optional_date(value: str | None) -> date | None:
    return None if value is None else date.fromisoformat(value)


def parse_instrument(data: JsonObject, trading_day: date) -> ScenarioInstrument:
    symbol = data["symbol"]
    weights = {constituent: Decimal(weight) for constituent, weight in data.get("constituents", {}).items()}
    return ScenarioInstrument(
        listing=Listing(
            symbol=symbol,
            name=data.get("name") or symbol,
            asset_type=AssetType(data.get("asset_type", AssetType.STOCK)),
            currency=data.get("currency", "USD"),
            short_name=data.get("short_name"),
            aliases=tuple(data.get("aliases", [])),
        ),
        profile=Profile(
            sector=data.get("sector"),
            industry=data.get("industry"),
            description=data.get("description"),
            market_cap=parse_optional_decimal(data.get("market_cap")),
            expense_ratio=parse_optional_decimal(data.get("expense_ratio")),
        ),
        closes=parse_series(data.get("closes", {})),
        actions=CorporateActions(parse_series(data.get("splits", {})), parse_series(data.get("dividends", {}))),
        constituents=FundConstituents(trading_day, weights) if weights else None,
        analyst_report=parse_analyst_report(data["analyst_view"]) if "analyst_view" in data else None,
        earnings_dates=[
            EarningsDate(symbol, date.fromisoformat(day), EarningsTiming.AFTER_CLOSE)
            for day in data.get("earnings_dates", [])
        ],
        news=[NewsItem(symbol, **item | {"date": date.fromisoformat(item["date"])}) for item in data.get("news", [])],
    )


def parse_analyst_report(data: JsonObject) -> AnalystReport:
    return AnalystReport(
        target_low=parse_optional_decimal(data.get("target_low")),
        target_mean=parse_optional_decimal(data.get("target_mean")),
        target_high=parse_optional_decimal(data.get("target_high")),
        rating=data.get("rating"),
        analyst_count=data.get("analyst_count"),
        source=data.get("source"),
        as_of_date=parse_optional_date(data.get("as_of_date")),
    )


def parse_account(data: JsonObject) -> ScenarioAccount:
    return ScenarioAccount(
        broker_id=data["broker_id"],
        details=BrokerAccount(
            id="",
            institution_account_id=data.get("institution_account_id"),
            name=data["name"],
            type=data.get("type", "Brokerage"),
            is_taxable=data.get("is_taxable", True),
            currency=data.get("currency", "USD"),
            cash_balance=Decimal(data.get("cash_balance", 0)),
            activity_start_date=parse_optional_date(data.get("activity_start_date")),
        ),
        holdings=[parse_holding(item) for item in data.get("holdings", [])],
        activities=[parse_activity(item) for item in data.get("activities", [])],
    )


def parse_holding(data: JsonObject) -> BrokerHolding:
    return BrokerHolding(
        symbol=data.get("symbol"),
        name=data.get("name") or data["symbol"],
        quantity=Decimal(data["quantity"]),
        asset_type=AssetType(data["asset_type"]) if "asset_type" in data else None,
        cost_basis=parse_optional_decimal(data.get("cost_basis")),
        last_price=parse_optional_decimal(data.get("last_price")),
        multiplier=Decimal(data.get("multiplier", 1)),
        is_included_in_cash=data.get("is_included_in_cash", False),
        sector=data.get("sector"),
        as_of_date=parse_optional_date(data.get("as_of_date")),
    )


def parse_activity(data: JsonObject) -> BrokerActivity:
    return BrokerActivity(
        id="",
        date=date.fromisoformat(data["date"]),
        type=ActivityType(data["type"]),
        amount=Decimal(data.get("amount", 0)),
        symbol=data.get("symbol"),
        quantity=Decimal(data.get("quantity", 0)),
        multiplier=Decimal(data.get("multiplier", 1)),
        description=data.get("description", ""),
    )
