import math
from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal

from plainstake.analytics.periods import TRADING_DAY_MARGIN
from plainstake.analytics.total_returns import ReturnSeries, calculate_daily_total_returns
from plainstake.market_data.models import SeriesKind
from plainstake.market_data.selectors import (
    adjust_for_splits,
    get_corporate_actions,
    get_daily_closes,
    get_quotes,
    get_splits,
)
from plainstake.market_data.series import read_series_arrays


def load_daily_total_returns(symbols: Collection[str], days: Sequence[date]) -> dict[str, ReturnSeries]:
    """Return every symbol's returns for days[1:]. The current quote is the close of the current trading day."""
    closes = read_series_arrays(SeriesKind.CLOSE, symbols, days)
    symbols_without_first_close = [symbol for symbol in symbols if math.isnan(closes[symbol][0])]
    for symbol, close in _load_last_closes(symbols_without_first_close, days[0]).items():
        closes[symbol][0] = close
    for symbol, quote in get_quotes(symbols).items():
        if not quote.is_stale and quote.trading_day == days[-1]:
            closes[symbol][-1] = quote.price
    return {
        symbol: calculate_daily_total_returns(days, closes[symbol], actions.splits, actions.dividends)
        for symbol, actions in get_corporate_actions(symbols, days[0]).items()
    }


def _load_last_closes(symbols: Collection[str], day: date) -> dict[str, Decimal]:
    """Return each symbol's last close within TRADING_DAY_MARGIN before day, in the shares of day."""
    recent_closes = get_daily_closes(symbols, day - TRADING_DAY_MARGIN, day)
    splits = get_splits(recent_closes)
    return {
        symbol: adjust_for_splits(closes, splits.get(symbol, {}), day)[max(closes)]
        for symbol, closes in recent_closes.items()
    }
