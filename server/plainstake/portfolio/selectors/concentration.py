from collections.abc import Mapping
from dataclasses import replace

from plainstake.analytics.look_through import (
    CompanyExposure,
    ConstituentWeight,
    FundComposition,
    LookThrough,
    calculate_look_through,
)
from plainstake.market_data.interface import FundConstituents
from plainstake.market_data.selectors import InstrumentSummary, get_fund_constituents, get_instruments
from plainstake.market_data.symbols import normalize_symbol
from plainstake.portfolio.positions import list_position_weights
from plainstake.portfolio.results.concentration import ConcentrationDetail
from plainstake.portfolio.selectors.risk import get_portfolio_risk
from plainstake.portfolio.snapshot import Snapshot

MAX_COMPANY_COUNT = 25


def get_concentration_detail(snapshot: Snapshot) -> ConcentrationDetail:
    portfolio = snapshot.portfolio
    look_through = get_look_through(snapshot)
    return ConcentrationDetail(
        currency=portfolio.currency,
        fx_rate_date=portfolio.fx_rate_date,
        total_value=portfolio.total_value,
        concentration=portfolio.concentration,
        positions=list_position_weights(portfolio.holdings),
        look_through=replace(look_through, companies=look_through.companies[:MAX_COMPANY_COUNT]),
        risk=get_portfolio_risk(snapshot),
    )


def get_look_through(snapshot: Snapshot) -> LookThrough:
    positions = list_position_weights(snapshot.portfolio.holdings)
    funds = get_fund_constituents([position.symbol for position in positions if position.is_fund])
    instruments = get_instruments({symbol for fund in funds.values() for symbol in fund.weights})
    compositions = {symbol: _build_composition(fund, instruments) for symbol, fund in funds.items()}
    return calculate_look_through(positions, snapshot.portfolio.cash, compositions)


def get_company_exposure(snapshot: Snapshot, symbol: str) -> CompanyExposure | None:
    """Return None where symbol is held neither directly nor through a fund."""
    symbol = normalize_symbol(symbol)
    return next((company for company in get_look_through(snapshot).companies if company.symbol == symbol), None)


def _build_composition(fund: FundConstituents, instruments: Mapping[str, InstrumentSummary]) -> FundComposition:
    constituents = []
    for symbol, weight in fund.weights.items():
        if instrument := instruments.get(symbol):
            constituents.append(ConstituentWeight(symbol, instrument.short_name, instrument.sector, weight))
        else:
            constituents.append(ConstituentWeight(symbol, symbol, None, weight))
    return FundComposition(fund.as_of_date, constituents)
