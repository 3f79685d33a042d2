"""The default scenario: a sample market and sample accounts, generated from a fixed seed."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Any

from dev.scenarios import prices, research
from dev.scenarios.accounts import generate_account
from dev.scenarios.calendar import Timeline, build_timeline
from dev.scenarios.sample_data import SampleInstrument, read_sample_instruments, read_toml
from dev.scenarios.types import Scenario, ScenarioInstrument
from plainstake.market_data.interface import AssetType, EarningsDate, EarningsTiming, FundConstituents
from plainstake.market_data.storage import get_short_name

CONSTITUENTS_DAYS_AGO = 6
# Trading days from the anchor date to the next earnings, for a symbol without an entry in market.toml.
EARNINGS_OFFSETS = range(6, 36)
EARNINGS_DATE_COUNT = 5
SECTORS_REPORTING_AFTER_CLOSE = {"Technology", "Communication Services", "Consumer Discretionary"}


def generate_default_scenario(anchor_date: date, current_day: date) -> Scenario:
    """Prices, weights and news are as the data files state on anchor_date, and continue to current_day."""
    timeline = build_timeline(anchor_date, current_day)
    market = read_toml("market.toml")
    market_returns = prices.generate_market_returns(timeline)
    instruments = {
        sample.listing.symbol: generate_instrument(sample, timeline, market, market_returns)
        for sample in read_sample_instruments()
    }
    return Scenario(
        benchmark=prices.generate_benchmark(timeline, market_returns),
        fx_rates={
            currency: prices.generate_fx_rates(currency, float(rate), timeline)
            for currency, rate in market["fx_rates"].items()
        },
        instruments=instruments,
        accounts=[generate_account(sample, instruments, timeline) for sample in read_toml("accounts.toml")["accounts"]],
    )


def generate_instrument(
    sample: SampleInstrument, timeline: Timeline, market: Mapping[str, Any], market_returns: prices.LogReturns
) -> ScenarioInstrument:
    symbol = sample.listing.symbol
    stories = market["news"].get(symbol, [])
    moves = {story["days_ago"]: float(story["move_percent"]) / 100 for story in stories}
    own_returns = prices.generate_own_returns(sample, timeline, moves)
    splits = {
        timeline.get_day_before_anchor(split["days_ago"]): Decimal(split["ratio"])
        for split in market["splits"].get(symbol, [])
    }
    ex_dates = timeline.list_quarterly_days(market["dividend_offsets"].get(symbol, prices.get_stable_hash(symbol)))
    total_returns = sample.beta * market_returns + own_returns
    closes, actions = prices.generate_closes(sample, timeline, total_returns, splits, ex_dates)

    if sample.listing.asset_type == AssetType.ETF:
        weights = {key: Decimal(percent) / 100 for key, percent in market["constituents"].get(symbol, {}).items()}
        as_of_date = timeline.get_day_before_anchor(CONSTITUENTS_DAYS_AGO)
        constituents = FundConstituents(as_of_date, weights) if weights else None
        return ScenarioInstrument(sample.listing, sample.profile, closes, actions, constituents)

    scripted_news = [research.build_scripted_news(symbol, story, timeline) for story in stories]
    scripted_days = {item.date for item in scripted_news}
    name = get_short_name(sample.listing)
    move_news = research.generate_move_news(name, symbol, timeline, own_returns, market["headlines"])
    return ScenarioInstrument(
        listing=sample.listing,
        profile=sample.profile,
        closes=closes,
        actions=actions,
        analyst_report=research.generate_analyst_report(sample, timeline),
        earnings_dates=generate_earnings_dates(sample, timeline, market["earnings_offsets"]),
        news=scripted_news + [item for item in move_news if item.date not in scripted_days],
    )


def generate_earnings_dates(
    sample: SampleInstrument, timeline: Timeline, offsets: Mapping[str, int]
) -> list[EarningsDate]:
    symbol = sample.listing.symbol
    is_after_close = sample.profile.sector in SECTORS_REPORTING_AFTER_CLOSE
    timing = EarningsTiming.AFTER_CLOSE if is_after_close else EarningsTiming.BEFORE_OPEN
    offset = offsets.get(symbol, EARNINGS_OFFSETS[prices.get_stable_hash(sample.listing.name) % len(EARNINGS_OFFSETS)])
    return [EarningsDate(symbol, day, timing) for day in timeline.list_quarterly_days(offset)[-EARNINGS_DATE_COUNT:]]
