from django.db import transaction

from plainstake.brokers.models import BrokerConnection
from plainstake.brokers.services import remove_connection
from plainstake.common.errors import InvalidFieldError
from plainstake.market_data.selectors import get_latest_fx_rates
from plainstake.sync.locks import lock_user_sync
from plainstake.users.models import EmailCode, User
from plainstake.users.sessions import end_session, get_refresh_token_session


def update_preferences(user: User, *, display_currency: str | None = None, time_zone: str | None = None) -> None:
    if display_currency and display_currency not in get_latest_fx_rates():
        raise InvalidFieldError(
            "display_currency", "currency_unavailable", f"No exchange rate is stored for {display_currency}."
        )
    changes = {
        name: value for name, value in [("display_currency", display_currency), ("time_zone", time_zone)] if value
    }
    User.objects.filter(id=user.id).update(**changes)
    user.refresh_from_db()


def sign_out(*, refresh: str) -> None:
    end_session(get_refresh_token_session(refresh))


def unlink_connection(connection: BrokerConnection) -> None:
    with lock_user_sync(connection.user_id):
        remove_connection(connection)


def delete_user(user: User) -> None:
    """Every row that belongs to user cascades from it. Broker tokens are kept, detached, until they are revoked."""
    with lock_user_sync(user.id), transaction.atomic():
        for connection in user.connections.all():
            remove_connection(connection)
        for session in user.sessions.all():
            end_session(session)
        EmailCode.objects.filter(email=user.email).delete()
        user.delete()
