"""Equations for the reasoning. Each uses "≈" where its figures, as rounded for display, do not give the result."""

from collections.abc import Sequence
from decimal import Decimal

from babel import numbers

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import MINUS, PRECISE_DIGITS, get_amount_digits, round_half_up


def describe_sum(answer: AnswerBuilder, terms: Sequence[tuple[Decimal, str]]) -> str:
    """Return "$3,500 now − $2,000 paid = $1,500" for signed amounts and their labels. Later zeros are omitted."""
    (first_amount, first_label), *other_terms = terms
    parts = [answer.format_amount(first_amount), first_label]
    for amount, label in other_terms:
        if amount:
            parts += ["+" if amount > 0 else MINUS, answer.format_amount(abs(amount)), label]
    total = sum((amount for amount, _ in terms), Decimal(0))
    displayed_total = sum((_round_amount(amount, answer.currency) for amount, _ in terms), Decimal(0))
    return " ".join([*parts, _describe_result(answer, total, displayed_total, answer.currency)])


def describe_product(
    answer: AnswerBuilder, quantity: Decimal, price: Decimal, currency: str, multiplier: Decimal = Decimal(1)
) -> str:
    """Return "240 shares × $4.38 = $1,051", followed by ", or €967" where currency is not the display currency."""
    factors = [answer.format_held_shares(quantity, multiplier), answer.format_price(price, currency)]
    if multiplier != 1:
        factors.append(answer.format_number(multiplier))
    product = quantity * multiplier * price
    displayed_product = quantity * multiplier * round_half_up(price, numbers.get_currency_precision(currency))
    equation = f"{' × '.join(factors)} {_describe_result(answer, product, displayed_product, currency)}"
    converted_product = answer.snapshot.converter.convert_if_known(product, currency)
    if currency == answer.currency or converted_product is None:
        return equation
    return f"{equation}, or {answer.format_amount(converted_product)}"


def describe_portion(answer: AnswerBuilder, amount: Decimal, fraction: Decimal) -> str:
    """Return "$44,952 × 20% = $8,990"."""
    displayed_portion = _round_amount(amount, answer.currency) * round_half_up(fraction * 100, PRECISE_DIGITS) / 100
    result = _describe_result(answer, amount * fraction, displayed_portion, answer.currency)
    return f"{answer.format_amount(amount)} × {answer.format_percent(fraction, digits=PRECISE_DIGITS)} {result}"


def describe_ratio(answer: AnswerBuilder, value: Decimal) -> str:
    """Return "$44,952 ÷ $128,434 = 35%", the weight of value. The portfolio's total must be above zero."""
    total_value = answer.portfolio.total_value
    weight = answer.format_percent(value / total_value)
    return f"{answer.format_amount(value)} ÷ {answer.format_amount(total_value)} = {weight}"


def _describe_result(answer: AnswerBuilder, result: Decimal, displayed_result: Decimal, currency: str) -> str:
    """displayed_result is what the rounded operands give."""
    is_exact = _round_amount(displayed_result, currency) == _round_amount(result, currency)
    relation = "=" if is_exact else "≈"
    return f"{relation} {answer.format_amount(result, currency=currency)}"


def _round_amount(amount: Decimal, currency: str) -> Decimal:
    return round_half_up(amount, get_amount_digits(amount, currency))
