from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from plainstake.alerts.models import Alert
from plainstake.alerts.schedules import find_next_recap_date, parse_schedule
from plainstake.alerts.types import AlertDefinition
from plainstake.common.errors import ConflictError, InvalidFieldError
from plainstake.market_data.selectors import get_instruments, get_market_status
from plainstake.market_data.services import ensure_market_data
from plainstake.market_data.symbols import normalize_symbol
from plainstake.users.models import User

MAX_ACTIVE_ALERT_COUNT = 50
# Paused and triggered alerts included. It bounds the alert list, which is not paginated.
MAX_STORED_ALERT_COUNT = 200


class AlertLimitError(ConflictError):
    pass


def create_alert(
    *, user: User, definition: AlertDefinition, source_text: str = "", request_id: UUID | None = None
) -> Alert:
    alert = Alert(user=user, source_text=source_text, request_id=request_id)
    _prepare_symbol(definition)
    with transaction.atomic():
        _lock_alert_count(user)
        if request_id and (existing_alert := user.alerts.filter(request_id=request_id).first()):
            return existing_alert
        _check_active_limit(user)
        if user.alerts.count() >= MAX_STORED_ALERT_COUNT:
            raise AlertLimitError("alert_storage_full", f"A user can store {MAX_STORED_ALERT_COUNT} alerts.")
        _apply_definition(alert, definition)
        alert.save(force_insert=True)
    return alert


def update_alert(*, user: User, alert_id: UUID, definition: AlertDefinition, source_text: str = "") -> Alert:
    """Replace the alert's definition. A paused alert stays paused, and a triggered one is re-armed."""
    _prepare_symbol(definition)
    with transaction.atomic():
        _lock_alert_count(user)
        alert = _lock_alert(user, alert_id)
        if alert.status == Alert.Status.TRIGGERED:
            _check_active_limit(user)
            alert.status = Alert.Status.ACTIVE
        alert.source_text = source_text
        _apply_definition(alert, definition)
        alert.save()
    return alert


@transaction.atomic
def pause_alert(*, user: User, alert_id: UUID) -> Alert:
    alert = _lock_alert(user, alert_id)
    if alert.status == Alert.Status.ACTIVE:
        alert.status = Alert.Status.PAUSED
        alert.save(update_fields=["status"])
    return alert


@transaction.atomic
def activate_alert(*, user: User, alert_id: UUID) -> Alert:
    _lock_alert_count(user)
    alert = _lock_alert(user, alert_id)
    if alert.status == Alert.Status.ACTIVE:
        return alert
    _check_active_limit(user)
    alert.status = Alert.Status.ACTIVE
    # The recaps that were due during the pause are not sent.
    schedule_next_recap(alert)
    alert.save(update_fields=["status", "next_recap_date"])
    return alert


@transaction.atomic
def delete_alert(*, user: User, alert_id: UUID) -> None:
    _lock_alert(user, alert_id).delete()


def schedule_next_recap(alert: Alert) -> None:
    """Set alert.next_recap_date without saving it."""
    alert.next_recap_date = (
        find_next_recap_date(parse_schedule(alert.schedule), after=timezone.now(), time_zone=alert.user.time_zone)
        if alert.schedule
        else None
    )


def _prepare_symbol(definition: AlertDefinition) -> None:
    """Check that the symbol exists and fetch its quote. This can call the provider, so it must precede any lock."""
    if not definition.symbol:
        return
    symbol = normalize_symbol(definition.symbol)
    ensure_market_data([symbol])
    if not get_instruments([symbol]):
        raise InvalidFieldError("symbol", "symbol_not_found", f"No instrument has the symbol {symbol}.")


def _apply_definition(alert: Alert, definition: AlertDefinition) -> None:
    alert.kind = definition.kind
    alert.symbol = normalize_symbol(definition.symbol)
    alert.threshold = definition.threshold
    alert.threshold_date = get_market_status().trading_day
    alert.schedule = definition.schedule
    schedule_next_recap(alert)


def _lock_alert_count(user: User) -> None:
    """Serialize the transactions that can add an active alert for user."""
    get_object_or_404(User.objects.select_for_update(no_key=True), id=user.id)


def _lock_alert(user: User, alert_id: UUID) -> Alert:
    return get_object_or_404(user.alerts.select_for_update(), id=alert_id)


def _check_active_limit(user: User) -> None:
    if user.alerts.filter(status=Alert.Status.ACTIVE).count() >= MAX_ACTIVE_ALERT_COUNT:
        raise AlertLimitError("alert_limit_reached", f"A user can have {MAX_ACTIVE_ALERT_COUNT} active alerts.")
