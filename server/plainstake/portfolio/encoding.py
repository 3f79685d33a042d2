"""Converts balances and closes to and from their JSON columns."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Any

from plainstake.analytics.balances import Balances
from plainstake.analytics.valuation import AccountClose


def encode_amounts(amounts: Mapping[str, Decimal]) -> dict[str, str]:
    return {symbol: str(amount) for symbol, amount in amounts.items()}


def decode_amounts(amounts: Mapping[str, str]) -> dict[str, Decimal]:
    return {symbol: Decimal(amount) for symbol, amount in amounts.items()}


def encode_balances(balances: Balances) -> dict[str, Any]:
    return {"cash": str(balances.cash), "quantities": encode_amounts(balances.quantities)}


def decode_balances(fields: Mapping[str, Any]) -> Balances:
    return Balances(Decimal(fields["cash"]), decode_amounts(fields["quantities"]))


def encode_close(close: AccountClose) -> dict[str, Any]:
    return {
        "balances": encode_balances(close.balances),
        "prices": encode_amounts(close.prices),
        "values": encode_amounts(close.values),
        "value": str(close.value),
        "total_gain": str(close.total_gain),
        "symbol_flows": encode_amounts(close.symbol_flows),
        "symbol_income": encode_amounts(close.symbol_income),
    }


def decode_close(day: date, fields: Mapping[str, Any]) -> AccountClose:
    return AccountClose(
        date=day,
        balances=decode_balances(fields["balances"]),
        prices=decode_amounts(fields["prices"]),
        values=decode_amounts(fields["values"]),
        value=Decimal(fields["value"]),
        total_gain=Decimal(fields["total_gain"]),
        symbol_flows=decode_amounts(fields["symbol_flows"]),
        symbol_income=decode_amounts(fields["symbol_income"]),
    )
