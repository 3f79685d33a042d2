"""What every BrokerGateway implementation must do.

Subclass BrokerGatewayContract and provide these fixtures:
  gateway
  broker_id: a broker with trading, whose first account has cash, holdings and activities
  symbol: one that the account can buy a share of
  finish_login(login_url, outcome): acts as the user and returns the callback URL; outcome is a mode or "cancelled"
"""

from decimal import Decimal
from uuid import uuid4

import pytest

from plainstake.brokers.interface import (
    BrokerAuthenticationError,
    BrokerOrderStatus,
    ConnectionMode,
    LoginCancelledError,
    LoginError,
    LoginRequest,
    OrderRequest,
    OrderSide,
)
from plainstake.brokers.login import LOGIN_REDIRECT_URL

TRADING, READ_ONLY = ConnectionMode.TRADING, ConnectionMode.READ_ONLY


def list_all_activities(gateway, token, account_id, start_date=None):
    page = gateway.list_activities(token, account_id, start_date)
    activities = list(page.activities)
    while page.next_cursor:
        page = gateway.list_activities(token, account_id, start_date, page.next_cursor)
        activities += page.activities
    return activities


class BrokerGatewayContract:
    @pytest.fixture
    def run_login(self, gateway, broker_id, finish_login):
        def _run_login(outcome, state=None, token=None):
            request = LoginRequest(broker_id, TRADING, "contract", state or uuid4().hex, LOGIN_REDIRECT_URL, token)
            return finish_login(gateway.start_login(request), outcome)

        return _run_login

    @pytest.fixture
    def token(self, gateway, run_login):
        return gateway.complete_login(run_login(TRADING)).token

    @pytest.fixture
    def account(self, gateway, token):
        return gateway.list_accounts(token)[0]

    @pytest.fixture
    def build_order(self, account, symbol):
        return lambda quantity=1: OrderRequest(str(uuid4()), account.id, symbol, OrderSide.BUY, Decimal(quantity))

    def test_broker_is_listed(self, gateway, broker_id):
        assert [broker.supports_trading for broker in gateway.list_brokers() if broker.id == broker_id] == [True]

    def test_login_ends_at_redirect_url_with_state(self, run_login):
        callback_url = run_login(TRADING, state="expected-state")

        assert callback_url.startswith(f"{LOGIN_REDIRECT_URL}?")
        assert "state=expected-state" in callback_url

    def test_grant_reports_mode_that_user_allowed(self, gateway, run_login):
        assert gateway.complete_login(run_login(READ_ONLY)).mode == READ_ONLY

    def test_cancelled_login_raises(self, gateway, run_login):
        with pytest.raises(LoginCancelledError):
            gateway.complete_login(run_login("cancelled"))

    def test_callback_url_is_single_use(self, gateway, run_login):
        callback_url = run_login(TRADING)
        gateway.complete_login(callback_url)

        with pytest.raises(LoginError):
            gateway.complete_login(callback_url)

    def test_reauthentication_keeps_account_ids(self, gateway, run_login, token, account):
        new_token = gateway.complete_login(run_login(TRADING, token=token)).token

        assert gateway.list_accounts(new_token)[0].id == account.id

    def test_relinking_keeps_institution_account_id(self, gateway, run_login, account):
        new_token = gateway.complete_login(run_login(TRADING)).token

        assert gateway.list_accounts(new_token)[0].institution_account_id == account.institution_account_id

    def test_holding_quantities_are_decimals(self, gateway, token, account):
        assert {type(holding.quantity) for holding in gateway.list_holdings(token, account.id)} == {Decimal}

    def test_activity_pages_do_not_overlap(self, gateway, token, account):
        activity_ids = [activity.id for activity in list_all_activities(gateway, token, account.id)]

        assert 0 < len(activity_ids) == len(set(activity_ids))

    def test_activities_include_start_date_and_nothing_earlier(self, gateway, token, account):
        last_date = max(activity.date for activity in list_all_activities(gateway, token, account.id))

        assert {item.date for item in list_all_activities(gateway, token, account.id, last_date)} == {last_date}

    def test_buy_adds_shares_and_removes_cash(self, gateway, token, account):
        buys = [item for item in list_all_activities(gateway, token, account.id) if item.type == "buy"]

        assert {(item.quantity > 0, item.amount < 0) for item in buys} == {(True, True)}

    def test_order_is_found_by_client_order_id(self, gateway, token, account, build_order):
        request = build_order()
        placed_order = gateway.place_order(token, request)

        assert gateway.get_order(token, account.id, request.client_order_id).id == placed_order.id

    def test_unknown_order_is_none(self, gateway, token, account):
        assert gateway.get_order(token, account.id, str(uuid4())) is None

    def test_order_beyond_cash_is_rejected_with_reason(self, gateway, token, build_order):
        order = gateway.place_order(token, build_order(quantity=10_000_000))

        assert order.status == BrokerOrderStatus.REJECTED
        assert order.rejection_reason

    def test_cancelling_closes_order(self, gateway, token, account, build_order):
        request = build_order()
        gateway.place_order(token, request)

        order = gateway.cancel_order(token, account.id, request.client_order_id)

        assert order.status in (BrokerOrderStatus.CANCELLED, BrokerOrderStatus.FILLED)

    def test_revoked_token_is_refused(self, gateway, token):
        gateway.revoke_connection(token)

        with pytest.raises(BrokerAuthenticationError):
            gateway.list_accounts(token)
