"""The check of all price alerts, which runs each minute."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from django.db import connection, transaction
from django.db.models import F, Min
from django.db.models.functions import Greatest, Round
from django.utils import timezone

from plainstake.alerts.models import MIN_THRESHOLD, THRESHOLD_DECIMAL_PLACES, Alert
from plainstake.alerts.wording import describe_crossing, describe_quote
from plainstake.market_data.selectors import InstrumentPrice, get_corporate_actions, get_market_status, get_quotes
from plainstake.market_data.services import refresh_market_status, refresh_quotes
from plainstake.notifications.services import NotificationRequest, queue_notifications

MAX_QUOTE_AGE = timedelta(minutes=30)
# Each batch commits separately, so that delivery starts before the last alert has fired.
SYMBOL_BATCH_SIZE = 500
ALERTS_LINK = "plainstake://alerts"

# Any number that no other advisory lock in the database uses.
PRICE_CHECK_LOCK_ID = 1_001

# One statement, so that no alert is read into Python unless it fires. The CASE is conditions.is_condition_met in SQL.
# PostgreSQL evaluates the WHERE clause again on a row that changed meanwhile, so an alert that was just fired, paused
# or edited is judged by its new state.
FIRE_ALERTS_SQL = """
    WITH fired_alert AS (
        UPDATE alerts_alert AS alert SET status = 'triggered', last_fired_at = %(now)s
        FROM unnest(%(symbols)s::text[], %(prices)s::numeric[], %(changes)s::numeric[]) AS quote (symbol, price, change)
        WHERE alert.symbol = quote.symbol AND alert.status = 'active' AND CASE alert.kind
            WHEN 'price_below' THEN quote.price < alert.threshold
            WHEN 'price_above' THEN quote.price > alert.threshold
            WHEN 'pct_move' THEN abs(quote.change) * 100 >= alert.threshold
        END
        RETURNING alert.id, alert.user_id, alert.kind, alert.threshold, quote.*
    ), inserted_trigger AS (
        INSERT INTO alerts_alerttrigger (id, created_at, alert_id, kind, symbol, threshold, schedule, price, change)
        SELECT gen_random_uuid(), %(now)s, id, kind, symbol, threshold, '', price, change FROM fired_alert
    )
    SELECT user_id::text, symbol, kind, threshold FROM fired_alert
"""


def fire_price_alerts() -> None:
    refresh_market_status()
    if not get_market_status().is_open:
        return
    active_alerts = Alert.objects.filter(status=Alert.Status.ACTIVE).exclude(kind=Alert.Kind.RECAP)
    symbols = list(active_alerts.values_list("symbol", flat=True).distinct())
    refresh_quotes(symbols)
    quotes = _get_current_quotes(symbols)
    adjust_thresholds_for_splits(get_market_status().trading_day)
    for start_index in range(0, len(quotes), SYMBOL_BATCH_SIZE):
        _fire_alerts(quotes[start_index : start_index + SYMBOL_BATCH_SIZE])


def adjust_thresholds_for_splits(trading_day: date) -> None:
    """Divide each price threshold, also of a paused alert, by the ratio of every split since it was set."""
    level_alerts = Alert.objects.filter(kind__in=[Alert.Kind.PRICE_BELOW, Alert.Kind.PRICE_ABOVE])
    oldest_dates = dict(
        level_alerts.filter(threshold_date__lt=trading_day).values_list("symbol").annotate(Min("threshold_date"))
    )
    if not oldest_dates:
        return
    for symbol, actions in get_corporate_actions(oldest_dates, min(oldest_dates.values())).items():
        for split_date, ratio in actions.splits.items():
            if oldest_dates[symbol] < split_date <= trading_day:
                level_alerts.filter(symbol=symbol, threshold_date__lt=split_date).update(
                    threshold=Greatest(Round(F("threshold") / ratio, THRESHOLD_DECIMAL_PLACES), MIN_THRESHOLD),
                    threshold_date=split_date,
                )


def _get_current_quotes(symbols: Sequence[str]) -> list[InstrumentPrice]:
    oldest_quote_time = timezone.now() - MAX_QUOTE_AGE
    return [quote for quote in get_quotes(symbols).values() if quote.as_of >= oldest_quote_time]


@transaction.atomic
def _fire_alerts(quotes: Sequence[InstrumentPrice]) -> None:
    """Store the triggers and their notifications together, so that a crash loses neither."""
    parameters: dict[str, Any] = {
        "symbols": [quote.symbol for quote in quotes],
        "prices": [quote.price for quote in quotes],
        "changes": [quote.day_return for quote in quotes],
        "now": timezone.now(),
    }
    with connection.cursor() as cursor:
        # Two checks that update the same rows in different orders would deadlock.
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [PRICE_CHECK_LOCK_ID])
        cursor.execute(FIRE_ALERTS_SQL, parameters)
        fired_rows = cursor.fetchall()

    quote_by_symbol = {quote.symbol: quote for quote in quotes}
    body_by_symbol = {quote.symbol: describe_quote(quote) for quote in quotes}
    requests: list[NotificationRequest] = []
    for user_id, symbol, kind, threshold in fired_rows:
        title = describe_crossing(kind, threshold, quote_by_symbol[symbol])
        requests.append({"user_id": user_id, "title": title, "body": body_by_symbol[symbol], "link": ALERTS_LINK})
    queue_notifications(requests)
