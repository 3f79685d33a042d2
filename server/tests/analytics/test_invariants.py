"""Properties that hold for any prices and amounts."""

from datetime import date, timedelta
from decimal import Decimal

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from plainstake.analytics.balances import Balances, Transaction, group_by_trading_day
from plainstake.analytics.currencies import CENT, round_parts
from plainstake.analytics.history import AccountLedger, calculate_valuations, find_history_start, open_history
from plainstake.analytics.market_history import MarketHistory, RateHistory
from plainstake.analytics.returns import (
    ValuationSeries,
    calculate_benchmark_value,
    calculate_daily_returns,
    combine_accounts,
)
from plainstake.analytics.total_returns import calculate_growth
from plainstake.analytics.valuation import calculate_symbol_gains

DAY_COUNT = 8
DAYS = [date(2026, 3, 2) + timedelta(days=index) for index in range(DAY_COUNT)]
OPENING_BALANCES = Balances(Decimal(0), {"AAA": Decimal(100)})

prices = st.decimals(min_value=50, max_value=150, places=2)
amounts = st.decimals(min_value=1, max_value=1_000_000, places=2)
price_series = st.lists(prices, min_size=DAY_COUNT, max_size=DAY_COUNT)
day_indexes = st.integers(min_value=1, max_value=DAY_COUNT - 1)
quantities = st.decimals(min_value=-10, max_value=500, places=3).filter(bool)
trades = st.lists(st.tuples(day_indexes, quantities, prices), max_size=8)


def build_ledger(closes, transactions=(), splits=None, reports=None):
    market = MarketHistory("USD", {"AAA": dict(zip(DAYS, closes, strict=True))}, splits or {}, RateHistory({}), {}, {})
    return AccountLedger(reports or {}, group_by_trading_day(transactions, DAYS, market.splits_by_day), market)


def build_trade(day_index, quantity, price):
    return Transaction(DAYS[day_index], "buy" if quantity > 0 else "sell", "AAA", quantity, -quantity * price)


def build_flow(day_index, amount):
    return Transaction(DAYS[day_index], "deposit" if amount > 0 else "withdrawal", None, Decimal(0), amount)


def list_valuations(ledger):
    return list(calculate_valuations(ledger, open_history(ledger, OPENING_BALANCES, DAYS[0]), DAYS[1:]))


def build_series(ledger):
    valuations = list_valuations(ledger)
    series = ValuationSeries(
        values=[
            float(open_history(ledger, OPENING_BALANCES, DAYS[0]).value),
            *(float(day.value) for day in valuations),
        ],
        flows=[0, *(float(day.flow) for day in valuations)],
        gross_income=[0] * DAY_COUNT,
        usd_rates=[1] * DAY_COUNT,
    )
    return combine_accounts([series], DAY_COUNT)


def calculate_return(ledger):
    series = build_series(ledger)
    daily_returns = calculate_daily_returns(series.previous_values, series.gains, series.flows, series.gross_income)
    return calculate_growth(daily_returns)[-1] - 1


def build_index_investments(closes, index_trades):
    """Buys are funded at the previous close, and the proceeds of sells are withdrawn at the day's close."""
    transactions = []
    for day_index, quantity in index_trades.items():
        trade = build_trade(day_index, quantity, closes[day_index - 1 if quantity > 0 else day_index])
        transactions += [trade, build_flow(day_index, -trade.amount)]
    return transactions


@given(price_series, amounts)
def test_deposit_on_a_flat_day_does_not_change_the_return(closes, amount):
    closes[-1] = closes[-2]

    return_with_deposit = calculate_return(build_ledger(closes, [build_flow(-1, amount)]))

    assert return_with_deposit == pytest.approx(calculate_return(build_ledger(closes)), abs=1e-9)


@given(price_series, st.dictionaries(day_indexes, quantities))
def test_holding_the_index_matches_its_return(closes, index_trades):
    ledger = build_ledger(closes, build_index_investments(closes, index_trades))

    assert calculate_return(ledger) == pytest.approx(float(closes[-1] / closes[0] - 1), abs=1e-9)


@given(price_series, st.dictionaries(day_indexes, quantities))
def test_holding_the_index_matches_its_value_in_money(closes, index_trades):
    ledger = build_ledger(closes, build_index_investments(closes, index_trades))
    levels = np.array(closes, dtype=float)

    benchmark_value = calculate_benchmark_value(build_series(ledger), levels[1:] / levels[:-1] - 1)

    assert benchmark_value == pytest.approx(float(list_valuations(ledger)[-1].value))


@given(price_series, day_indexes, st.sampled_from(["2", "3", "10", "0.5", "0.1"]).map(Decimal))
def test_split_does_not_change_the_return(closes, split_index, ratio):
    split_closes = closes[:split_index] + [close / ratio for close in closes[split_index:]]

    return_with_split = calculate_return(build_ledger(split_closes, splits={"AAA": {DAYS[split_index]: ratio}}))

    assert return_with_split == pytest.approx(calculate_return(build_ledger(closes)), abs=1e-9)


@given(price_series, trades)
def test_trades_are_never_a_flow(closes, trade_rows):
    valuations = list_valuations(build_ledger(closes, [build_trade(*row) for row in trade_rows]))

    assert [valuation.flow for valuation in valuations] == [0] * (DAY_COUNT - 1)


@given(price_series, trades)
def test_gains_by_symbol_add_up_to_the_change_in_value(closes, trade_rows):
    ledger = build_ledger(closes, [build_trade(*row) for row in trade_rows])
    opening, closing = open_history(ledger, OPENING_BALANCES, DAYS[0]), list_valuations(ledger)[-1].close

    assert calculate_symbol_gains(opening, closing) == {"AAA": closing.value - opening.value}


@given(price_series, amounts, quantities)
def test_unexplained_change_in_balances_is_never_a_gain(closes, cash, quantity):
    reports = {DAYS[-1]: Balances(cash, {"AAA": 100 + quantity})}

    gain = list_valuations(build_ledger(closes, reports=reports))[-1].gain

    assert gain == 100 * (closes[-1] - closes[-2])


@given(price_series, trades)
def test_rebuilding_backwards_returns_to_the_opening_balances(closes, trade_rows):
    ledger = build_ledger(closes, [build_trade(*row) for row in trade_rows])
    closing_balances = list_valuations(ledger)[-1].close.balances

    assert find_history_start(ledger, closing_balances, DAYS) == (DAYS[0], OPENING_BALANCES)


@given(st.dictionaries(st.text("ABC", min_size=1), st.decimals(min_value=-1000, max_value=1000, places=5)))
def test_rounded_amounts_add_up_to_the_rounded_total(unrounded):
    rounded = round_parts(sum(unrounded.values(), Decimal(0)), unrounded)

    assert (sum(rounded.parts.values()), rounded.other) == (rounded.total, 0)


@given(st.dictionaries(st.text("ABC", min_size=1), st.decimals(min_value=-1000, max_value=1000, places=5)))
def test_rounding_moves_no_amount_by_more_than_a_cent(unrounded):
    rounded = round_parts(Decimal(0), unrounded)

    assert all(abs(amount - unrounded[key]) <= CENT for key, amount in rounded.parts.items())
