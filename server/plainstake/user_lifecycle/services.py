from django.db import transaction

from plainstake.brokers.models import BrokerConnection
from plainstake.brokers.services import remove_connection
from plainstake.common.errors import InvalidFieldError
from plainstake.market_data.selectors import get_latest_fx_rates
from plainstake.sync.locks import lock_user_sync
from plainstake.users.models import EmailCode, User
from plainstake.users.sessions import end_session, get_refresh_token_session
from plainstake.users.tasks import revoke_apple_tokens


def update_preferences(user: User, *, display_currency: str | None = None, time_zone: str | None = None) -> None:
    if display_currency and display_currency not in get_latest_fx_rates():
        raise InvalidFieldError(
            "display_currency", "currency_unavailable", f"No exchange rate is stored for {display_currency}."
        )
    # Only the given fields are written, so that a concurrent update of the other one is kept.
    preferences = {"display_currency": display_currency, "time_zone": time_zone}
    User.objects.filter(id=user.id).update(**{name: value for name, value in preferences.items() if value})
    user.refresh_from_db()


def sign_out(*, refresh: str) -> None:
    end_session(get_refresh_token_session(refresh))


def unlink_connection(connection: BrokerConnection) -> None:
    with lock_user_sync(connection.user_id):
        # While this call waited for the lock, another may have removed the connection or replaced its token.
        if current_connection := BrokerConnection.objects.filter(id=connection.id).first():
            remove_connection(current_connection)


def delete_user(user: User) -> None:
    """Every row that belongs to user cascades from it. Broker and Apple tokens stay, detached, until revoked."""
    with lock_user_sync(user.id), transaction.atomic():
        for connection in user.connections.all():
            remove_connection(connection)
        for session in user.sessions.all():
            end_session(session)
        EmailCode.objects.filter(email=user.email).delete()
        user.delete()
        transaction.on_commit(lambda: revoke_apple_tokens.delay(), robust=True)
