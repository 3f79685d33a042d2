"""Generates the default scenario's analyst targets and news. Every firm and publisher is fictional."""

import random
from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from dev.scenarios.calendar import TRADING_DAYS_PER_MONTH, Timeline
from dev.scenarios.prices import LogReturns
from dev.scenarios.sample_data import SampleInstrument
from plainstake.market_data.interface import AnalystReport, NewsItem

ANALYST_SOURCES = ("Northgate Research", "Larkspur Analytics", "Meridian Consensus")
PUBLISHERS = ("Market Ledger", "The Daily Tape", "Harbor Wire", "Capital Courier")
MIN_UPSIDE_FOR_BUY_RATING = 0.08
NOTABLE_MOVE_COUNT = 2


def generate_analyst_report(sample: SampleInstrument, timeline: Timeline) -> AnalystReport:
    generator = random.Random(sample.listing.symbol)
    upside = generator.uniform(-0.03, 0.14) + sample.growth / 5
    mean_target = sample.price * (1 + upside)
    spread = 0.1 + sample.volatility / 2
    return AnalystReport(
        target_low=Decimal(round(mean_target * (1 - spread))),
        target_mean=Decimal(round(mean_target)),
        target_high=Decimal(round(mean_target * (1 + spread * generator.uniform(0.7, 1.1)))),
        rating="Buy" if upside >= MIN_UPSIDE_FOR_BUY_RATING else "Hold",
        analyst_count=generator.randint(14, 48),
        source=generator.choice(ANALYST_SOURCES),
        as_of_date=timeline.get_day_before_anchor(generator.randint(1, 8)),
    )


def build_scripted_news(symbol: str, story: Mapping[str, Any], timeline: Timeline) -> NewsItem:
    return NewsItem(
        symbol=symbol,
        title=story["title"],
        summary=story["summary"],
        publisher=random.Random(story["title"]).choice(PUBLISHERS),
        date=timeline.get_day_before_anchor(story["days_ago"]),
    )


def generate_move_news(
    name: str, symbol: str, timeline: Timeline, own_returns: LogReturns, headlines: Mapping[str, list[str]]
) -> list[NewsItem]:
    """Return a headline for each of the last month's largest moves."""
    recent_moves = zip(timeline.days[-TRADING_DAYS_PER_MONTH:], own_returns[-TRADING_DAYS_PER_MONTH:], strict=True)
    news = []
    for day, move in sorted(recent_moves, key=lambda item: -abs(item[1]))[:NOTABLE_MOVE_COUNT]:
        generator = random.Random(f"{symbol} {day}")
        title = generator.choice(headlines["rise" if move > 0 else "fall"]).format(name=name)
        news.append(NewsItem(symbol, title, generator.choice(PUBLISHERS), day))
    return news
