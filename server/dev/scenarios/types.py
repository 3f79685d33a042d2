"""A scenario is everything that the fake market and the fake brokers know."""

from dataclasses import dataclass, field
from datetime import date

from plainstake.brokers.interface import BrokerAccount, BrokerActivity, BrokerHolding
from plainstake.market_data.interface import (
    AnalystReport,
    CorporateActions,
    DailyValues,
    EarningsDate,
    FundConstituents,
    Listing,
    NewsItem,
    Profile,
)


@dataclass(frozen=True)
class ScenarioInstrument:
    listing: Listing
    profile: Profile
    closes: DailyValues
    actions: CorporateActions
    constituents: FundConstituents | None = None
    analyst_report: AnalystReport | None = None
    earnings_dates: list[EarningsDate] = field(default_factory=list)
    news: list[NewsItem] = field(default_factory=list)


@dataclass(frozen=True)
class ScenarioAccount:
    """The ids of details and activities are empty; FakeBrokerGateway assigns them per connection."""

    broker_id: str
    details: BrokerAccount
    holdings: list[BrokerHolding]
    activities: list[BrokerActivity]


@dataclass(frozen=True)
class Scenario:
    """The benchmark's dates are the trading days, and its last date is the current one."""

    benchmark: DailyValues
    fx_rates: dict[str, DailyValues]
    instruments: dict[str, ScenarioInstrument]
    accounts: list[ScenarioAccount]

    @property
    def trading_day(self) -> date:
        return next(reversed(self.benchmark))
