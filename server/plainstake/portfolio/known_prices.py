"""What an account's own records say of the prices of holdings without market data."""

from collections.abc import Mapping, Set
from datetime import date
from decimal import Decimal

from django.db.models import Q

from plainstake.analytics.balances import group_by_trading_day
from plainstake.analytics.price_estimates import get_trade_prices
from plainstake.portfolio.encoding import decode_amounts
from plainstake.portfolio.market_context import MarketContext
from plainstake.portfolio.models import AccountHistory, BalanceReport
from plainstake.portfolio.transactions import load_transactions


def load_known_prices(
    history: AccountHistory, first_report_date: date, symbols: Set[str], market: MarketContext
) -> dict[str, Mapping[date, Decimal]]:
    """Return the prices of the trades up to the first sync, and that sync's price, for the symbols that have any."""
    account_id = history.account_id
    first_report = BalanceReport.objects.get(account_id=account_id, date=first_report_date)
    # A holding that the broker no longer prices stays unknown, rather than keeping the price of an old trade.
    symbols = symbols - (first_report.balances["quantities"].keys() - first_report.prices.keys())
    is_earlier = Q(account_id=account_id, symbol__any=symbols, date__lte=first_report_date)
    transactions = load_transactions(is_earlier, {account_id: history.cash_symbols})[account_id]
    trade_prices = get_trade_prices(
        group_by_trading_day(transactions, market.trading_days, {}), decode_amounts(history.multipliers)
    )
    # The sync's price applies to the day before too, so that no estimated move becomes a day change.
    report_days = (market.get_day_before(first_report_date), first_report_date)
    report_prices = {
        symbol: dict.fromkeys(report_days, price)
        for symbol, price in decode_amounts(first_report.prices).items()
        if symbol in symbols
    }
    return {
        symbol: trade_prices.get(symbol, {}) | report_prices.get(symbol, {})
        for symbol in trade_prices.keys() | report_prices.keys()
    }
