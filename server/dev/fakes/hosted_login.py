"""The fake broker's hosted login: its page, and the callback URLs at which it ends."""

from datetime import timedelta
from urllib.parse import parse_qsl, urlencode, urlsplit
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.clickjacking import xframe_options_exempt

from dev.fakes.broker_accounts import BROKERS
from dev.models import FakeLogin
from plainstake.brokers.interface import ConnectionMode, LoginCancelledError, LoginError, LoginExpiredError

LOGIN_LIFETIME = timedelta(minutes=10)
CANCELLED_OUTCOME = "cancelled"
FAILED_OUTCOME = "failed"


def build_callback_url(login: FakeLogin, outcome: str) -> str:
    """outcome is the granted ConnectionMode, CANCELLED_OUTCOME or FAILED_OUTCOME."""
    return f"{login.redirect_url}?{urlencode({'state': login.state, 'outcome': outcome})}"


def get_callback_url(login_url: str, outcome: str) -> str:
    """Return where the page at login_url ends when the user chooses outcome."""
    return build_callback_url(FakeLogin.objects.get(id=login_url.rpartition("/")[2]), outcome)


def redeem_callback_url(callback_url: str) -> tuple[FakeLogin, ConnectionMode]:
    parameters = dict(parse_qsl(urlsplit(callback_url).query))
    outcome = parameters.get("outcome")
    login = FakeLogin.objects.filter(state=parameters.get("state", "")).first()
    if login is None or login.created_at < timezone.now() - LOGIN_LIFETIME:
        raise LoginExpiredError
    login.delete()
    if outcome == CANCELLED_OUTCOME:
        raise LoginCancelledError
    if outcome not in (login.requested_mode, ConnectionMode.READ_ONLY):
        raise LoginError
    return login, ConnectionMode(outcome)


@xframe_options_exempt
def show_login_page(request: HttpRequest, login_id: UUID) -> HttpResponse:
    login = FakeLogin.objects.filter(id=login_id).first()
    if login is None:
        return render(request, "dev/broker_login.html", status=404)
    context = {
        "broker": BROKERS[login.broker_id],
        "is_trading": login.requested_mode == ConnectionMode.TRADING,
        "allow_url": build_callback_url(login, login.requested_mode),
        "read_only_url": build_callback_url(login, ConnectionMode.READ_ONLY),
        "cancel_url": build_callback_url(login, CANCELLED_OUTCOME),
        "fail_url": build_callback_url(login, FAILED_OUTCOME),
    }
    return render(request, "dev/broker_login.html", context)
