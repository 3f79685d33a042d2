"""When a price alert's condition holds, and how far the price is from it."""

from decimal import Decimal

from plainstake.market_data.selectors import InstrumentPrice


def is_condition_met(kind: str, threshold: Decimal, quote: InstrumentPrice) -> bool:
    """price_check.FIRE_ALERTS_SQL applies the same rule in the database."""
    if kind == "price_below":
        return quote.price < threshold
    if kind == "price_above":
        return quote.price > threshold
    day_return = quote.day_return
    return day_return is not None and abs(day_return) * 100 >= threshold


def calculate_distance(kind: str, threshold: Decimal, quote: InstrumentPrice) -> Decimal | None:
    """Return the further move that reaches threshold, as an unsigned fraction."""
    if is_condition_met(kind, threshold, quote):
        return Decimal(0)
    if kind != "pct_move":
        return abs(threshold / quote.price - 1)
    return None if quote.day_return is None else threshold / 100 - abs(quote.day_return)
