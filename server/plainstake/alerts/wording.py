"""Sentences about alerts, for notifications and for answers in a conversation."""

import calendar
from decimal import Decimal
from functools import cache

from babel.numbers import get_currency_symbol

from plainstake.alerts.schedules import DAY_CODES, parse_schedule
from plainstake.alerts.services import MAX_ACTIVE_ALERT_COUNT
from plainstake.alerts.types import AlertSummary, AlertTextResult
from plainstake.analytics.currencies import BASE_CURRENCY
from plainstake.market_data.selectors import InstrumentPrice

DAY_NAMES = {**dict(zip(DAY_CODES, calendar.day_name, strict=True)), "DAILY": "day", "WEEKDAYS": "weekday"}


def describe_crossing(kind: str, threshold: Decimal, quote: InstrumentPrice) -> str:
    if kind == "pct_move":
        return f"{quote.symbol} moved {_format_number(threshold)}% or more today"
    verb = "fell below" if kind == "price_below" else "rose above"
    return f"{quote.symbol} {verb} {_format_price(threshold, quote.currency)}"


def describe_quote(quote: InstrumentPrice) -> str:
    price = _format_price(round(quote.price, 2 if quote.price >= 1 else 4), quote.currency)
    day_return = quote.day_return
    if day_return is None or round(day_return, 3) == 0:
        return f"It’s at {price}."
    return f"It’s at {price}, {'up' if day_return > 0 else 'down'} {abs(day_return):.1%} today."


def describe_result(result: AlertTextResult) -> str:
    if result.outcome == "limit_reached":
        return f"You can have {MAX_ACTIVE_ALERT_COUNT} active alerts. Pause or delete one to make room for this one."
    if result.alert is None:
        return "I haven’t set that alert yet. Check the details first."
    if result.alert.schedule:
        return _describe_recap(result.alert.schedule)
    return _describe_price_alert(result.alert)


def _describe_recap(schedule_text: str) -> str:
    schedule = parse_schedule(schedule_text)
    time_text = f"{schedule.local_time:%I:%M %p}".removeprefix("0")
    return f"I’ll send you a recap every {DAY_NAMES[schedule.days]} at {time_text}."


def _describe_price_alert(alert: AlertSummary) -> str:
    threshold = alert.threshold or Decimal(0)
    if alert.kind == "pct_move":
        condition = f"moves {_format_number(threshold)}% or more in a day"
    else:
        verb = "drops below" if alert.kind == "price_below" else "rises above"
        condition = f"{verb} {_format_price(threshold, alert.currency or BASE_CURRENCY)}"
    sentence = f"I’ll let you know if {alert.name or alert.symbol} {condition}."
    if alert.is_condition_met:
        return f"{sentence} That’s already the case, so you’ll hear at the next check while the market is open."
    return sentence


def _format_number(value: Decimal) -> str:
    return f"{value.normalize():,f}"


def _format_price(value: Decimal, currency: str) -> str:
    """Return "$150", "$150.50" or "$0.0125". Babel's format_currency is too slow for 100,000 notifications."""
    whole, separator, fraction = _format_number(value).partition(".")
    return f"{_get_currency_prefix(currency)}{whole}{separator}{fraction and fraction.ljust(2, '0')}"


@cache
def _get_currency_prefix(currency: str) -> str:
    symbol = get_currency_symbol(currency, locale="en_US")
    return f"{symbol} " if symbol.isalpha() else symbol
