"""The side and the quantity of the trade that a question names."""

import math
import re
from decimal import Decimal

from plainstake.analytics.holding_options import HoldingOption, OptionInputs, build_purchase, build_sale
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.requests import TradeSide

SIDE_PATTERNS: dict[TradeSide, str] = {
    "sell": (
        r"\bsell|\btrim|\bexit|\bdump|offload|take (some |my )?(profit|off|out)|cash (out|in on)|get (out|rid)|\bcut\b"
        r"|down to|reduce|lighten|\bclose\b|liquidate|scale back|for cash"
    ),
    "buy": r"\bbuy|\badd(s|ed|ing)?\b|\bput\b|\binvest\b|(?<!tell me )\bmore\b(?! about| options| detail| info)"
    r"|double down|average down|top up|pick up|purchase|increase",
}
# The 20 in "trim it to 20%".
TARGET_WEIGHT_PATTERN = re.compile(r"\b(?:to|under|below|be|be at) (\d{1,2}(?:\.\d+)?) ?(?:%|percent)", re.IGNORECASE)


def find_requested_side(answer: AnswerBuilder) -> TradeSide | None:
    return answer.request.side or answer.question.find_detail(SIDE_PATTERNS)


def find_requested_quantity(answer: AnswerBuilder, inputs: OptionInputs) -> Decimal | None:
    request = answer.request
    if match := TARGET_WEIGHT_PATTERN.search(request.text):
        return _calculate_quantity_to_weight(inputs, Decimal(match[1]) / 100, find_requested_side(answer))
    if request.quantity:
        return request.quantity
    if request.amount:
        return request.amount / inputs.unit_value
    if request.fraction and find_requested_side(answer) == "buy" and answer.question.has_mention(r"\b(cash|money)\b"):
        return request.fraction * max(account.available_cash for account in inputs.accounts) / inputs.unit_value
    if request.fraction and inputs.quantity > 0:
        return request.fraction * inputs.quantity
    return None


def build_requested_option(inputs: OptionInputs, side: TradeSide, quantity: Decimal) -> HoldingOption | None:
    return build_purchase(inputs, quantity) if side == "buy" else build_sale(inputs, quantity)


def _calculate_quantity_to_weight(inputs: OptionInputs, weight: Decimal, side: TradeSide | None) -> Decimal | None:
    """Return None where a trade on that side cannot reach weight. A sale is rounded up to whole shares."""
    excess_quantity = inputs.quantity - weight * inputs.total_value / inputs.unit_value
    if side == "sell" and excess_quantity > 0:
        return min(Decimal(math.ceil(excess_quantity)), inputs.quantity)
    return -excess_quantity if side == "buy" and excess_quantity < 0 else None
