from collections.abc import Sequence
from operator import attrgetter
from typing import cast

from plainstake.alerts.conditions import calculate_distance, is_condition_met
from plainstake.alerts.models import Alert, AlertTrigger
from plainstake.alerts.services import MAX_ACTIVE_ALERT_COUNT
from plainstake.alerts.types import AlertKind, AlertOverview, AlertStatus, AlertSummary, AlertTriggerSummary
from plainstake.market_data.selectors import InstrumentPrice, InstrumentSummary, get_instruments, get_prices
from plainstake.users.models import User

RECENT_TRIGGER_COUNT = 10


def get_alert_overview(user: User) -> AlertOverview:
    return AlertOverview(
        alerts=_summarize_alerts(list(user.alerts.order_by("-created_at"))),
        triggers=_list_recent_triggers(user),
        active_limit=MAX_ACTIVE_ALERT_COUNT,
    )


def summarize_alert(alert: Alert) -> AlertSummary:
    return _summarize_alerts([alert])[0]


def _summarize_alerts(alerts: Sequence[Alert]) -> list[AlertSummary]:
    symbols = {alert.symbol for alert in alerts}
    instruments = get_instruments(symbols)
    prices = get_prices(symbols)
    return [_build_summary(alert, instruments.get(alert.symbol), prices.get(alert.symbol)) for alert in alerts]


def _build_summary(alert: Alert, instrument: InstrumentSummary | None, quote: InstrumentPrice | None) -> AlertSummary:
    threshold = alert.threshold
    return AlertSummary(
        id=alert.id,
        kind=cast(AlertKind, alert.kind),
        status=cast(AlertStatus, alert.status),
        symbol=alert.symbol or None,
        name=instrument.short_name if instrument else None,
        currency=instrument.currency if instrument else None,
        threshold=threshold,
        schedule=alert.schedule or None,
        price=quote.price if quote else None,
        day_change=quote.day_return if quote else None,
        trading_day=quote.trading_day if quote else None,
        distance=calculate_distance(alert.kind, threshold, quote) if threshold and quote else None,
        is_condition_met=bool(threshold and quote and is_condition_met(alert.kind, threshold, quote)),
        last_fired_at=alert.last_fired_at,
        source_text=alert.source_text,
        created_at=alert.created_at,
    )


def _list_recent_triggers(user: User) -> list[AlertTriggerSummary]:
    """Return the newest triggers, and any older one whose alert is waiting to be re-armed."""
    user_triggers = AlertTrigger.objects.filter(alert__user=user)
    recent_triggers = user_triggers.order_by("-created_at")[:RECENT_TRIGGER_COUNT]
    rearmable_triggers = set(
        user_triggers.filter(alert__status=Alert.Status.TRIGGERED).order_by("alert", "-created_at").distinct("alert")
    )
    triggers = sorted({*recent_triggers, *rearmable_triggers}, key=attrgetter("created_at", "id"), reverse=True)
    instruments = get_instruments({trigger.symbol for trigger in triggers})
    return [
        AlertTriggerSummary(
            id=trigger.id,
            alert_id=trigger.alert_id,
            kind=cast(AlertKind, trigger.kind),
            symbol=trigger.symbol or None,
            currency=instruments[trigger.symbol].currency if trigger.symbol in instruments else None,
            threshold=trigger.threshold,
            schedule=trigger.schedule or None,
            price=trigger.price,
            change=trigger.change,
            conversation_id=trigger.conversation_id,
            fired_at=trigger.created_at,
            can_rearm=trigger in rearmable_triggers,
        )
        for trigger in triggers
    ]
