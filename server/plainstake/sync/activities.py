"""Reads an account's activities in an overlapping window, and stores what changed."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from django.db import transaction

from plainstake.brokers.interface import BrokerAccount, BrokerActivity, get_broker_gateway
from plainstake.brokers.models import Account, Activity
from plainstake.common.models import DECIMAL_PLACES
from plainstake.market_data.symbols import MAX_SYMBOL_LENGTH, normalize_symbol
from plainstake.portfolio.services import invalidate_history
from plainstake.sync.models import AccountSyncState

# Brokers post and correct activities days late, so each sync reads this far back from the previous one.
ACTIVITY_OVERLAP = timedelta(days=21)
WRITE_BATCH_SIZE = 1000


def sync_activities(token: str, account: Account, broker_account: BrokerAccount, trading_day: date) -> None:
    """Nothing is stored unless every page arrives."""
    sync_state = AccountSyncState.objects.get(account=account)
    offered_start_date = broker_account.activity_start_date
    has_longer_history = (offered_start_date or date.max) < (account.activity_start_date or date.max)
    if sync_state.activities_date and not has_longer_history:
        start_date = sync_state.activities_date - ACTIVITY_OVERLAP
    else:
        start_date = None
    broker_activities = _read_activities(token, broker_account.id, start_date)

    with transaction.atomic():
        _store_activities(account, broker_activities, start_date or date.min, offered_start_date)
        if has_longer_history:
            account.activity_start_date = offered_start_date
            account.save(update_fields=["activity_start_date"])
            invalidate_history(account, date.min)
        sync_state.activities_date = trading_day
        sync_state.save(update_fields=["activities_date"])


def _read_activities(token: str, provider_account_id: str, start_date: date | None) -> list[BrokerActivity]:
    gateway = get_broker_gateway()
    page = gateway.list_activities(token, provider_account_id, start_date)
    activities = list(page.activities)
    while page.next_cursor:
        page = gateway.list_activities(token, provider_account_id, start_date, page.next_cursor)
        activities.extend(page.activities)
    # Pages shift when the broker posts an activity between two of them, which repeats a row.
    return list(dict.fromkeys(activities))


def _store_activities(
    account: Account, broker_activities: Sequence[BrokerActivity], start_date: date, complete_after: date | None
) -> None:
    """Match on content, because an activity's id can change between reads."""
    unmatched_rows = defaultdict(list)
    for row in account.activities.filter(date__gte=start_date):
        unmatched_rows[_get_content_key(row)].append(row)

    new_rows = []
    for broker_activity in broker_activities:
        row = _build_activity(account, broker_activity)
        if matching_rows := unmatched_rows[_get_content_key(row)]:
            matching_rows.pop()
        elif row.date >= start_date:
            new_rows.append(row)

    # Only a non-empty response shows that the broker withdrew an activity, and only within the range it still offers.
    first_offered_date = min((activity.date for activity in broker_activities), default=date.max)
    if complete_after and broker_activities:
        first_offered_date = complete_after + timedelta(days=1)
    withdrawn_rows = [row for rows in unmatched_rows.values() for row in rows if row.date >= first_offered_date]

    Activity.objects.filter(id__in=[row.id for row in withdrawn_rows]).delete()
    Activity.objects.bulk_create(new_rows, batch_size=WRITE_BATCH_SIZE)
    if changed_rows := new_rows + withdrawn_rows:
        invalidate_history(account, min(row.date for row in changed_rows))


def _build_activity(account: Account, activity: BrokerActivity) -> Activity:
    return Activity(
        account=account,
        provider_activity_id=activity.id,
        date=activity.date,
        type=activity.type,
        symbol=normalize_symbol(activity.symbol or "")[:MAX_SYMBOL_LENGTH],
        quantity=round(activity.quantity, DECIMAL_PLACES),
        multiplier=activity.multiplier,
        amount=round(activity.amount, DECIMAL_PLACES),
        description=activity.description,
    )


def _get_content_key(activity: Activity) -> tuple[object, ...]:
    return (activity.date, str(activity.type), activity.symbol, activity.quantity, activity.amount)
