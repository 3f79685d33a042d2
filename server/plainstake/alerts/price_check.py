"""The check of all price alerts, which runs each minute."""

import json
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from django.db import connection, transaction
from django.db.models import F, Min
from django.db.models.functions import Greatest, Round
from django.utils import timezone

from plainstake.alerts.conditions import is_condition_met
from plainstake.alerts.models import MIN_THRESHOLD, THRESHOLD_DECIMAL_PLACES, Alert
from plainstake.alerts.wording import describe_crossing, describe_quote
from plainstake.market_data.selectors import InstrumentPrice, get_corporate_actions, get_market_status, get_quotes
from plainstake.market_data.services import refresh_market_status, refresh_quotes
from plainstake.notifications.services import NotificationRequest, queue_notifications

MAX_QUOTE_AGE = timedelta(minutes=30)
# Each batch commits separately, so that delivery starts before the last alert has fired.
CONDITION_BATCH_SIZE = 10_000
ALERTS_LINK = "plainstake://alerts"

# Any number that no other advisory lock in the database uses.
PRICE_CHECK_LOCK_ID = 1_001

# One statement, so that firing many alerts costs no round trips. PostgreSQL evaluates the WHERE clause again on a
# row that changed meanwhile, so an alert that was just fired, paused or edited is left alone.
FIRE_ALERTS_SQL = """
    WITH fired_alert AS (
        UPDATE alerts_alert AS alert SET status = 'triggered', last_fired_at = %(now)s
        FROM json_to_recordset(%(conditions)s)
            AS condition (index integer, symbol text, kind text, threshold numeric, price numeric, change numeric)
        WHERE (alert.symbol, alert.kind, alert.threshold) = (condition.symbol, condition.kind, condition.threshold)
            AND alert.status = 'active'
        RETURNING alert.id, alert.user_id, condition.*
    ), inserted_trigger AS (
        INSERT INTO alerts_alerttrigger (id, created_at, alert_id, kind, symbol, threshold, schedule, price, change)
        SELECT gen_random_uuid(), %(now)s, id, kind, symbol, threshold, '', price, change FROM fired_alert
    )
    SELECT user_id::text, index FROM fired_alert
"""


class Condition(NamedTuple):
    symbol: str
    kind: str
    threshold: Decimal


def fire_price_alerts() -> None:
    refresh_market_status()
    if not get_market_status().is_open:
        return
    active_alerts = Alert.objects.filter(status=Alert.Status.ACTIVE).exclude(kind=Alert.Kind.RECAP)
    symbols = list(active_alerts.values_list("symbol", flat=True).distinct())
    refresh_quotes(symbols)
    quotes = _get_current_quotes(symbols)
    adjust_thresholds_for_splits(get_market_status().trading_day)
    met_conditions = [
        Condition(symbol, kind, threshold)
        for symbol, kind, threshold in active_alerts.values_list("symbol", "kind", "threshold").distinct()
        if threshold and symbol in quotes and is_condition_met(kind, threshold, quotes[symbol])
    ]
    for start_index in range(0, len(met_conditions), CONDITION_BATCH_SIZE):
        _fire_alerts(met_conditions[start_index : start_index + CONDITION_BATCH_SIZE], quotes)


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


def _get_current_quotes(symbols: Sequence[str]) -> dict[str, InstrumentPrice]:
    oldest_quote_time = timezone.now() - MAX_QUOTE_AGE
    return {symbol: quote for symbol, quote in get_quotes(symbols).items() if quote.as_of >= oldest_quote_time}


@transaction.atomic
def _fire_alerts(conditions: Sequence[Condition], quotes: dict[str, InstrumentPrice]) -> None:
    """Store the triggers and their notifications together, so that a crash loses neither."""
    quote_fields = {
        symbol: {"price": str(quote.price), "change": None if quote.day_return is None else f"{quote.day_return:.10f}"}
        for symbol, quote in quotes.items()
    }
    records = [
        {"index": index, "symbol": symbol, "kind": kind, "threshold": str(threshold), **quote_fields[symbol]}
        for index, (symbol, kind, threshold) in enumerate(conditions)
    ]
    with connection.cursor() as cursor:
        # Two checks that update the same rows in different orders would deadlock.
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [PRICE_CHECK_LOCK_ID])
        cursor.execute(FIRE_ALERTS_SQL, {"conditions": json.dumps(records), "now": timezone.now()})
        fired_rows = cursor.fetchall()

    titles = [describe_crossing(kind, threshold, quotes[symbol]) for symbol, kind, threshold in conditions]
    bodies = {symbol: describe_quote(quote) for symbol, quote in quotes.items()}
    queue_notifications(
        [
            NotificationRequest(user_id, titles[index], bodies[conditions[index].symbol], ALERTS_LINK)
            for user_id, index in fired_rows
        ]
    )
