from dataclasses import replace
from datetime import date
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet

from dev.failures import Failure, begin_provider_call, is_failure_enabled, set_failure
from dev.fakes.broker_accounts import BROKERS, list_current_accounts
from dev.fakes.broker_orders import describe_order, fill_order, find_rejection_reason
from dev.fakes.hosted_login import redeem_callback_url
from dev.models import FakeConnection, FakeLogin, FakeOrder
from dev.routers import FAKES_DATABASE_ALIAS
from dev.scenarios.store import get_scenario
from dev.scenarios.types import ScenarioAccount
from plainstake.brokers.interface import (
    ActivityPage,
    Broker,
    BrokerAccount,
    BrokerAuthenticationError,
    BrokerHolding,
    BrokerOrder,
    BrokerOrderStatus,
    BrokerRateLimitError,
    BrokerTimeoutError,
    BrokerUnavailableError,
    LoginGrant,
    LoginRequest,
    OrderRequest,
)

ACTIVITY_PAGE_SIZE = 100
RETRY_AFTER_SECONDS = 30


class FakeBrokerGateway:
    """Serves the loaded scenario's accounts. An order is accepted as open, and fills when it is next read."""

    def list_brokers(self) -> list[Broker]:
        check_availability()
        return list(BROKERS.values())

    def start_login(self, request: LoginRequest) -> str:
        check_availability()
        login = FakeLogin.objects.create(
            user_reference=request.user_reference,
            broker_id=request.broker_id,
            requested_mode=request.mode,
            state=request.state,
            redirect_url=request.redirect_url,
            existing_token=request.token or "",
        )
        return f"{settings.API_URL}/dev/broker-login/{login.id}"

    def complete_login(self, callback_url: str) -> LoginGrant:
        check_availability()
        login, mode = redeem_callback_url(callback_url)
        connection = find_connection(login.existing_token) or FakeConnection(
            user_reference=login.user_reference, broker_id=login.broker_id
        )
        connection.mode = mode
        connection.is_revoked = False
        connection.save()
        set_failure(Failure.BROKER_REFUSAL, is_enabled=False)
        return LoginGrant(str(connection.id), mode)

    def list_accounts(self, token: str) -> list[BrokerAccount]:
        return [account.details for account in list_current_accounts(authenticate_token(token))]

    def list_holdings(self, token: str, account_id: str) -> list[BrokerHolding]:
        return get_account(authenticate_token(token), account_id)[1].holdings

    def list_activities(
        self, token: str, account_id: str, start_date: date | None = None, cursor: str | None = None
    ) -> ActivityPage:
        _, account = get_account(authenticate_token(token), account_id)
        scenario = get_scenario()
        trading_day = scenario.trading_day if scenario else date.max
        unposted_day = trading_day if is_failure_enabled(Failure.LATE_ACTIVITIES) else date.max
        activities = [item for item in account.activities if (start_date or date.min) <= item.date < unposted_day]
        start_index = int(cursor or 0)
        end_index = start_index + ACTIVITY_PAGE_SIZE
        # Ids differ between reads, as they can at a real broker.
        page = [
            replace(activity, id=f"{account_id}-{trading_day}-{index}")
            for index, activity in enumerate(activities[start_index:end_index], start_index)
        ]
        return ActivityPage(page, str(end_index) if end_index < len(activities) else None)

    def place_order(self, token: str, request: OrderRequest) -> BrokerOrder:
        connection = authenticate_token(token)
        if is_failure_enabled(Failure.ORDER_LOST):
            raise BrokerTimeoutError("The order_lost switch is on.")
        account_index, account = get_account(connection, request.account_id)
        rejection_reason = find_rejection_reason(connection, account, request)
        order = FakeOrder.objects.create(
            user_reference=connection.user_reference,
            broker_id=connection.broker_id,
            account_index=account_index,
            client_order_id=request.client_order_id,
            symbol=request.symbol,
            side=request.side,
            quantity=request.quantity,
            status=BrokerOrderStatus.REJECTED if rejection_reason else BrokerOrderStatus.OPEN,
            rejection_reason=rejection_reason or "",
        )
        if is_failure_enabled(Failure.ORDER_TIMEOUT):
            raise BrokerTimeoutError("The order_timeout switch is on.")
        return describe_order(order)

    @transaction.atomic(using=FAKES_DATABASE_ALIAS)
    def get_order(self, token: str, account_id: str, client_order_id: str) -> BrokerOrder | None:
        connection = authenticate_token(token)
        orders = list(filter_orders(connection, client_order_id).select_for_update())
        for order in orders:
            fill_order(order, get_account(connection, account_id)[1])
        return describe_order(orders[0]) if orders else None

    def cancel_order(self, token: str, account_id: str, client_order_id: str) -> BrokerOrder | None:
        orders = filter_orders(authenticate_token(token), client_order_id)
        orders.filter(status=BrokerOrderStatus.OPEN).update(status=BrokerOrderStatus.CANCELLED)
        order = orders.first()
        return describe_order(order) if order else None

    def revoke_connection(self, token: str) -> None:
        connection = authenticate_token(token)
        connection.is_revoked = True
        connection.save()


def check_availability() -> None:
    failures = begin_provider_call(Failure.BROKER_DELAY)
    if Failure.BROKER_OUTAGE in failures:
        raise BrokerUnavailableError("The broker_outage switch is on.")
    if Failure.BROKER_RATE_LIMIT in failures:
        raise BrokerRateLimitError(RETRY_AFTER_SECONDS)


def find_connection(token: str) -> FakeConnection | None:
    try:
        connection_id = UUID(token)
    except ValueError:
        return None
    return FakeConnection.objects.filter(id=connection_id).first()


def authenticate_token(token: str) -> FakeConnection:
    check_availability()
    connection = find_connection(token)
    if connection is None or connection.is_revoked or is_failure_enabled(Failure.BROKER_REFUSAL):
        raise BrokerAuthenticationError("The token is unknown, revoked or expired.")
    return connection


def get_account(connection: FakeConnection, account_id: str) -> tuple[int, ScenarioAccount]:
    for index, account in enumerate(list_current_accounts(connection)):
        if account.details.id == account_id:
            return index, account
    raise BrokerUnavailableError(f"account_id {account_id} does not belong to the connection.")


def filter_orders(connection: FakeConnection, client_order_id: str) -> QuerySet[FakeOrder]:
    """There can be several, because the fake does not de-duplicate on client_order_id."""
    orders = FakeOrder.objects.filter(user_reference=connection.user_reference, client_order_id=client_order_id)
    return orders.order_by("created_at")
