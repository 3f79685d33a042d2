"""How the fake broker accepts and fills orders."""

from decimal import Decimal

from dev.failures import Failure, get_enabled_failures, is_failure_enabled
from dev.fakes.broker_accounts import BROKERS, find_holding
from dev.fakes.market_data import build_quotes
from dev.market_controls import is_market_open
from dev.models import FakeConnection, FakeOrder
from dev.scenarios.store import get_scenario
from dev.scenarios.types import ScenarioAccount
from plainstake.analytics.currencies import BASE_CURRENCY, CurrencyConverter
from plainstake.brokers.interface import BrokerOrder, BrokerOrderStatus, ConnectionMode, OrderRequest, OrderSide
from plainstake.market_data.storage import clean_price, get_major_unit


def get_market_price(symbol: str, account: ScenarioAccount) -> Decimal | None:
    """Return the quote in the account's currency, at the scenario's latest rates."""
    scenario = get_scenario()
    quote = build_quotes(scenario, [symbol]).get(symbol) if scenario else None
    if scenario is None or quote is None:
        return None
    currency, price_divisor = get_major_unit(quote.currency)
    rates = {code: series[max(series)] for code, series in scenario.fx_rates.items()} | {BASE_CURRENCY: Decimal(1)}
    converter = CurrencyConverter(account.details.currency, rates)
    return converter.convert_if_known(clean_price(quote.price, price_divisor), currency)


def find_rejection_reason(connection: FakeConnection, account: ScenarioAccount, request: OrderRequest) -> str | None:
    price = get_market_price(request.symbol, account)
    holding = find_holding(account, request.symbol)
    if is_failure_enabled(Failure.ORDER_REJECTION):
        return f"Trading in {request.symbol} is halted at the moment."
    if connection.mode != ConnectionMode.TRADING:
        return "This connection is not allowed to trade."
    if price is None:
        return f"{request.symbol} cannot be traded here."
    if request.quantity % 1 and not BROKERS[connection.broker_id].supports_fractional_shares:
        return "Only whole shares can be traded."
    if request.side == OrderSide.BUY and round(request.quantity * price, 2) > account.details.cash_balance:
        return "There is not enough cash in the account."
    if request.side == OrderSide.SELL and (holding is None or request.quantity > holding.quantity):
        return "There are not enough shares in the account."
    return None


def fill_order(order: FakeOrder, account: ScenarioAccount) -> None:
    """Fill an open order at the current quote, as far as the market and the failure switches allow."""
    failures = get_enabled_failures()
    scenario = get_scenario()
    price = get_market_price(order.symbol, account)
    is_fill_blocked = Failure.ORDER_NO_FILL in failures or not is_market_open()
    if order.status != BrokerOrderStatus.OPEN or is_fill_blocked or scenario is None or price is None:
        return
    filled_quantity = order.quantity
    if Failure.ORDER_PARTIAL_FILL in failures:
        is_fractional = BROKERS[order.broker_id].supports_fractional_shares
        filled_quantity = order.quantity / 2 if is_fractional else order.quantity // 2
    order.filled_amount += round((filled_quantity - order.filled_quantity) * price, 2)
    order.filled_quantity = filled_quantity
    order.fill_date = scenario.trading_day
    if filled_quantity == order.quantity:
        order.status = BrokerOrderStatus.FILLED
    order.save()


def describe_order(order: FakeOrder) -> BrokerOrder:
    return BrokerOrder(
        id=str(order.id),
        client_order_id=order.client_order_id,
        status=BrokerOrderStatus(order.status),
        filled_quantity=Decimal(order.filled_quantity),
        average_fill_price=round(order.filled_amount / order.filled_quantity, 6) if order.filled_quantity else None,
        rejection_reason=order.rejection_reason or None,
    )
