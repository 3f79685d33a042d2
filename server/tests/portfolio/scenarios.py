"""Builds scenarios whose trading days are the weekdays from Monday, March 2, 2026. Day 0 is that Monday."""

from decimal import Decimal

import numpy as np

DAYS = [str(day) for day in np.busday_offset("2026-03-02", np.arange(300))]


def build_series(values):
    """None leaves that day out."""
    return {day: value for day, value in zip(DAYS, values, strict=False) if value is not None}


def build_activity(day, activity_type, amount, symbol=None, quantity=0):
    """day is an index into DAYS, or an ISO date."""
    activity_date = DAYS[day] if isinstance(day, int) else day
    return {"date": activity_date, "type": activity_type, "amount": amount, "symbol": symbol, "quantity": quantity}


def build_account(holdings, activities=(), cash=0, **fields):
    """holdings maps each symbol to its quantity, or to a dictionary of the holding's fields."""
    return {
        "broker_id": "alder",
        "name": "Individual",
        "activity_start_date": DAYS[0],
        "cash_balance": cash,
        "holdings": [
            {"symbol": symbol, **(value if isinstance(value, dict) else {"quantity": value})}
            for symbol, value in holdings.items()
        ],
        "activities": list(activities),
        **fields,
    }


def build_scenario(closes, *accounts, benchmark=None, instruments=None, fx_rates=None):
    """closes maps each symbol to its closes from day 0, and instruments to its other fields."""
    day_count = max(len(values) for values in closes.values())
    return {
        "benchmark": build_series(benchmark or [1000] * day_count),
        "fx_rates": {currency: build_series(rates) for currency, rates in (fx_rates or {}).items()},
        "instruments": [
            {"symbol": symbol, "closes": build_series(values), **(instruments or {}).get(symbol, {})}
            for symbol, values in closes.items()
        ],
        "accounts": list(accounts),
    }


def select_fields(items, *field_names):
    return [tuple(item[field_name] for field_name in field_names) for item in items]


def sum_amounts(amounts):
    return sum(Decimal(amount) for amount in amounts)
