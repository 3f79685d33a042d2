from collections.abc import Collection, Sequence
from datetime import date

from plainstake.analytics.total_returns import ReturnSeries, calculate_daily_total_returns
from plainstake.market_data.models import SeriesKind
from plainstake.market_data.selectors import get_corporate_actions, get_quotes
from plainstake.market_data.series import read_series_arrays


def load_daily_total_returns(symbols: Collection[str], days: Sequence[date]) -> dict[str, ReturnSeries]:
    """Return every symbol's returns for days[1:]. The current quote is the close of the current trading day."""
    closes = read_series_arrays(SeriesKind.CLOSE, symbols, days)
    for symbol, quote in get_quotes(symbols).items():
        if not quote.is_stale and quote.trading_day == days[-1]:
            closes[symbol][-1] = quote.price
    return {
        symbol: calculate_daily_total_returns(days, closes[symbol], actions.splits, actions.dividends)
        for symbol, actions in get_corporate_actions(symbols, days[0]).items()
    }
