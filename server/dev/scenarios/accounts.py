"""Generates the default scenario's accounts by replaying the trades in data/accounts.toml."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import replace
from datetime import date
from decimal import Decimal
from math import ceil, floor
from typing import Any

from dev.scenarios.calendar import ANCHOR_INDEX, TRADING_DAYS_PER_MONTH, Timeline
from dev.scenarios.types import ScenarioAccount, ScenarioInstrument
from plainstake.brokers.interface import ActivityType, BrokerAccount, BrokerActivity, BrokerHolding

DEPOSIT_STEP = 250
LAST_DEPOSIT_DAYS_AGO = 4
LAST_FEE_DAYS_AGO = 20


def apply_trade(holding: BrokerHolding, quantity: Decimal, amount: Decimal) -> BrokerHolding:
    """Return holding after a trade of a signed quantity for a signed change in cash, at average cost."""
    new_quantity = holding.quantity + quantity
    if holding.cost_basis is None:
        return replace(holding, quantity=new_quantity)
    if quantity > 0:
        return replace(holding, quantity=new_quantity, cost_basis=holding.cost_basis - amount)
    remaining_cost_basis = round(holding.cost_basis * new_quantity / holding.quantity, 2)
    return replace(holding, quantity=new_quantity, cost_basis=remaining_cost_basis)


class AccountLedger:
    def __init__(self, instruments: Mapping[str, ScenarioInstrument]) -> None:
        self.instruments = instruments
        self.holdings: dict[str, BrokerHolding] = {}
        self.activities: list[BrokerActivity] = []
        self.cash_balance = Decimal(0)

    def record_activity(
        self,
        day: date,
        activity_type: ActivityType,
        amount: Decimal,
        symbol: str | None = None,
        quantity: Decimal = Decimal(0),
    ) -> None:
        self.activities.append(BrokerActivity("", day, activity_type, amount, symbol, quantity))
        self.cash_balance += amount

    def apply_corporate_actions(self, day: date) -> None:
        for symbol, holding in self.holdings.items():
            actions = self.instruments[symbol].actions
            if day in actions.splits:
                self.holdings[symbol] = replace(holding, quantity=holding.quantity * actions.splits[day])
            if day in actions.dividends and holding.quantity:
                amount = round(self.holdings[symbol].quantity * actions.dividends[day], 2)
                self.record_activity(day, ActivityType.DIVIDEND, amount, symbol)

    def execute_trade(self, day: date, symbol: str, quantity: Decimal) -> None:
        """Trade at the close, after a deposit where the cash does not cover it."""
        instrument = self.instruments[symbol]
        amount = round(-quantity * instrument.closes[day], 2)
        shortfall = -amount - self.cash_balance
        if shortfall > 0:
            self.record_activity(day, ActivityType.DEPOSIT, Decimal(ceil(shortfall / DEPOSIT_STEP) * DEPOSIT_STEP))
        self.record_activity(day, ActivityType.BUY if quantity > 0 else ActivityType.SELL, amount, symbol, quantity)
        listing = instrument.listing
        empty_holding = BrokerHolding(symbol, listing.name, Decimal(0), listing.asset_type, cost_basis=Decimal(0))
        self.holdings[symbol] = apply_trade(self.holdings.get(symbol, empty_holding), quantity, amount)

    def raise_cash_balance(self, deposit_day: date, target_balance: Decimal) -> None:
        """Raise the cash to target_balance with a round deposit. The remainder counts as held from the start."""
        amount = Decimal(floor((target_balance - self.cash_balance) / DEPOSIT_STEP) * DEPOSIT_STEP)
        if amount > 0:
            self.record_activity(deposit_day, ActivityType.DEPOSIT, amount)
        self.cash_balance = max(self.cash_balance, target_balance)


def list_trades(sample: Mapping[str, Any]) -> list[tuple[int, str, Decimal]]:
    trades = [(days_ago, symbol, Decimal(quantity)) for days_ago, symbol, quantity in sample["trades"]]
    if plan := sample.get("monthly_purchase"):
        for month in range(plan["count"]):
            days_ago = plan["last_days_ago"] + month * TRADING_DAYS_PER_MONTH
            trades.append((days_ago, plan["symbol"], Decimal(plan["quantity"])))
    return trades


def generate_account(
    sample: Mapping[str, Any], instruments: Mapping[str, ScenarioInstrument], timeline: Timeline
) -> ScenarioAccount:
    trades_by_day = defaultdict(list)
    for days_ago, symbol, quantity in list_trades(sample):
        trades_by_day[timeline.get_day_before_anchor(days_ago)].append((symbol, quantity))
    fee_days = timeline.list_quarterly_days(-LAST_FEE_DAYS_AGO) if "quarterly_fee" in sample else []

    ledger = AccountLedger(instruments)
    for index, day in enumerate(timeline.days):
        ledger.apply_corporate_actions(day)
        for symbol, quantity in trades_by_day[day]:
            ledger.execute_trade(day, symbol, quantity)
        if day in fee_days and ledger.cash_balance >= sample["quarterly_fee"]:
            ledger.record_activity(day, ActivityType.FEE, -sample["quarterly_fee"])
        if index == ANCHOR_INDEX:
            ledger.raise_cash_balance(timeline.get_day_before_anchor(LAST_DEPOSIT_DAYS_AGO), sample["cash_balance"])

    start_date = timeline.get_day_before_anchor(sample["history_days"]) if "history_days" in sample else None
    return ScenarioAccount(
        broker_id=sample["broker_id"],
        details=BrokerAccount(
            id="",
            institution_account_id=sample["institution_account_id"],
            name=sample["name"],
            type=sample["type"],
            is_taxable=sample["is_taxable"],
            currency="USD",
            cash_balance=ledger.cash_balance,
            activity_start_date=start_date,
        ),
        holdings=[
            replace(holding, cost_basis=None) if symbol in sample.get("unknown_cost_basis", []) else holding
            for symbol, holding in ledger.holdings.items()
            if holding.quantity
        ],
        activities=[activity for activity in ledger.activities if start_date and activity.date > start_date],
    )
