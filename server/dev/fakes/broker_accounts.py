"""Each user's copy of the scenario's accounts: the scenario, plus the fills of that user's orders."""

from dataclasses import replace
from decimal import Decimal

from dev.models import FakeConnection, FakeOrder
from dev.scenarios.accounts import apply_trade
from dev.scenarios.store import get_scenario
from dev.scenarios.types import ScenarioAccount
from plainstake.brokers.interface import ActivityType, Broker, BrokerActivity, BrokerHolding, OrderSide
from plainstake.market_data.symbols import normalize_symbol

BROKERS = {
    broker.id: broker
    for broker in (
        Broker("alder", "Alder Securities", supports_trading=True, supports_fractional_shares=False),
        Broker("birchwood", "Birchwood Invest", supports_trading=False, supports_fractional_shares=False),
        Broker("cedar", "Cedar Direct", supports_trading=True, supports_fractional_shares=True),
        Broker("elm", "Elm Street Brokerage", supports_trading=False, supports_fractional_shares=False),
        Broker("juniper", "Juniper Retirement", supports_trading=False, supports_fractional_shares=False),
        Broker("maple", "Maple Markets", supports_trading=True, supports_fractional_shares=True),
        Broker("rowan", "Rowan Capital", supports_trading=False, supports_fractional_shares=False),
    )
}


def list_current_accounts(connection: FakeConnection) -> list[ScenarioAccount]:
    scenario = get_scenario()
    if scenario is None:
        return []
    accounts = [account for account in scenario.accounts if account.broker_id == connection.broker_id]
    filled_orders = FakeOrder.objects.filter(
        user_reference=connection.user_reference,
        broker_id=connection.broker_id,
        account_index__lt=len(accounts),
        filled_quantity__gt=0,
    )
    for order in filled_orders.order_by("created_at"):
        accounts[order.account_index] = apply_fill(accounts[order.account_index], order)
    # Ids include the connection, because they change on relinking.
    return [
        replace(account, details=replace(account.details, id=f"{connection.id.hex[:8]}-{index}"))
        for index, account in enumerate(accounts)
    ]


def find_holding(account: ScenarioAccount, symbol: str) -> BrokerHolding | None:
    return next((holding for holding in account.holdings if normalize_symbol(holding.symbol or "") == symbol), None)


def apply_fill(account: ScenarioAccount, order: FakeOrder) -> ScenarioAccount:
    sign = 1 if order.side == OrderSide.BUY else -1
    quantity, amount = sign * order.filled_quantity, -sign * order.filled_amount
    holding = find_holding(account, order.symbol)
    empty_holding = BrokerHolding(order.symbol, order.symbol, Decimal(0), cost_basis=Decimal(0))
    new_holding = apply_trade(holding or empty_holding, quantity, amount)
    other_holdings = [other for other in account.holdings if other is not holding]
    fill_date = order.fill_date or order.created_at.date()
    activity = BrokerActivity("", fill_date, ActivityType(order.side), amount, order.symbol, quantity)
    return replace(
        account,
        details=replace(account.details, cash_balance=account.details.cash_balance + amount),
        holdings=[*other_holdings, new_holding] if new_holding.quantity else other_holdings,
        activities=[*account.activities, activity],
    )
