from collections.abc import Collection
from datetime import date
from decimal import Decimal

from plainstake.analytics.currencies import round_to_cent
from plainstake.analytics.periods import Period, get_period_start
from plainstake.analytics.risk import (
    MARKET_FALL,
    RiskStatistics,
    calculate_risk_statistics,
    combine_daily_returns,
    estimate_market_fall_loss,
)
from plainstake.market_data.total_returns import load_daily_total_returns
from plainstake.portfolio.market_context import MarketContext, load_market_context
from plainstake.portfolio.positions import list_position_weights
from plainstake.portfolio.results.concentration import PortfolioRisk, PositionRisk
from plainstake.portfolio.snapshot import Snapshot


def get_portfolio_risk(snapshot: Snapshot) -> PortfolioRisk:
    positions = list_position_weights(snapshot.portfolio.holdings)
    days = _list_risk_days(snapshot.market)
    benchmark_returns = snapshot.market.get_benchmark_returns(days)
    daily_returns = load_daily_total_returns([position.symbol for position in positions], days)
    position_risks = [
        PositionRisk(
            item.symbol,
            item.name,
            item.weight,
            calculate_risk_statistics(daily_returns[item.symbol], benchmark_returns),
        )
        for item in positions
    ]

    weights = {item.symbol: float(item.weight) for item in position_risks if item.statistics.volatility is not None}
    portfolio_returns = combine_daily_returns(weights, daily_returns, len(benchmark_returns))
    statistics = calculate_risk_statistics(portfolio_returns, benchmark_returns)
    loss = estimate_market_fall_loss(snapshot.portfolio.total_value, statistics.beta)
    return PortfolioRisk(
        start_date=days[0],
        statistics=statistics,
        benchmark_statistics=calculate_risk_statistics(benchmark_returns, benchmark_returns),
        market_fall=MARKET_FALL,
        market_fall_loss=None if loss is None else round_to_cent(loss),
        unmeasured_weight=sum((abs(item.weight) for item in positions if item.symbol not in weights), Decimal(0)),
        positions=position_risks,
    )


def get_symbol_risks(symbols: Collection[str], market: MarketContext | None = None) -> dict[str, RiskStatistics]:
    """Return an entry for every symbol, held or not."""
    market = market or load_market_context()
    days = _list_risk_days(market)
    benchmark_returns = market.get_benchmark_returns(days)
    return {
        symbol: calculate_risk_statistics(daily_returns, benchmark_returns)
        for symbol, daily_returns in load_daily_total_returns(symbols, days).items()
    }


def _list_risk_days(market: MarketContext) -> list[date]:
    start_day = get_period_start(Period.ONE_YEAR, market.trading_days)
    return [start_day, *market.list_days_after(start_day, market.current_day)]
