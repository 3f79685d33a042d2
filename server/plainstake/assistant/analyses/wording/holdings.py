"""The value, gain and risk of the user's holdings, in words."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import get_tone
from plainstake.assistant.analyses.inputs.holdings import UnrealizedGain
from plainstake.assistant.analyses.wording.arithmetic import (
    describe_portion,
    describe_product,
    describe_ratio,
    describe_sum,
)
from plainstake.portfolio.results.overview import Position

EXAMPLE_FALL = Decimal("0.2")
STALE_PRICE_SENTENCE = "I have no current quote for it, so these figures use the last known price."


def describe_value_and_weight(answer: AnswerBuilder, value: Decimal, weight: Decimal | None) -> str:
    """Return "$44,952, or 35% of your portfolio"."""
    amount = answer.format_amount(value)
    return amount if weight is None else f"{amount}, or {answer.format_percent(weight)} of {answer.scope}"


def describe_weight(answer: AnswerBuilder, weight: Decimal) -> str:
    """Return "35%" or "a short position the size of 35%", to be followed by "of" and the whole."""
    percent = answer.format_percent(weight, "never")
    return f"a short position the size of {percent}" if weight < 0 else percent


def describe_short_position(answer: AnswerBuilder, name: str, value: Decimal, weight: Decimal | None) -> str:
    """Return "short $3,000 of Nvidia, the size of 35% of your portfolio"."""
    phrase = f"short {answer.format_amount(value, 'never')} of {name}"
    if weight is None:
        return phrase
    return f"{phrase}, the size of {answer.format_percent(weight, 'never')} of {answer.scope}"


def describe_position_limit(answer: AnswerBuilder, weight: Decimal) -> str:
    """Return "above the 20% at which I flag a single holding"."""
    comparison = "above" if weight > POSITION_WEIGHT_LIMIT else "within"
    return f"{comparison} the {answer.format_percent(POSITION_WEIGHT_LIMIT)} at which I flag a single holding"


def describe_fall_cost(answer: AnswerBuilder, value: Decimal, name: str) -> str:
    """Return the sentence that turns the size of a position into money at risk."""
    loss = answer.format_amount(abs(value) * EXAMPLE_FALL)
    return f"A {_describe_adverse_move(answer, value)} in {name} would cost you {loss}."


def add_fall_cost_step(answer: AnswerBuilder, value: Decimal) -> None:
    answer.add_step(
        f"Priced a {_describe_adverse_move(answer, value)}",
        f"{describe_portion(answer, abs(value), EXAMPLE_FALL)}. It’s an example, not a forecast.",
    )


def add_fall_cost_sentence(answer: AnswerBuilder, value: Decimal, name: str) -> None:
    add_fall_cost_step(answer, value)
    answer.add_sentence(describe_fall_cost(answer, value, name))


def describe_unrealized_gain(answer: AnswerBuilder, totals: UnrealizedGain) -> str:
    """Return "your holdings are up $1,200 (21.4%)"."""
    subject = describe_gain_subject(totals)
    return f"{subject}{answer.account_phrase} are {answer.describe_amount_change(totals.gain, totals.gain_return)}"


def describe_gain_subject(totals: UnrealizedGain) -> str:
    return "the holdings whose cost I know" if totals.omitted_symbols else "your holdings"


def describe_gain_baseline(totals: UnrealizedGain) -> str:
    return "since you opened them" if totals.includes_short_position else "on what you paid"


def describe_unknown_gain_reason(answer: AnswerBuilder) -> str:
    """For a portfolio in which no position's gain is known."""
    if any(position.cost_basis is not None for position in answer.portfolio.holdings):
        return "I don’t have both a price and what you paid for any holding"
    return "your broker didn’t report what you paid"


def describe_omitted_gains(answer: AnswerBuilder, symbols: Sequence[str]) -> str | None:
    return f"I left out {answer.join_names(symbols)}, where the gain is unknown." if symbols else None


def describe_gain_arithmetic(answer: AnswerBuilder, value: Decimal, cost_basis: Decimal) -> str:
    """The cost basis of a short position is negative: it is the proceeds of the sale."""
    terms = [(value, "now"), (-cost_basis, "paid" if cost_basis >= 0 else "received")]
    return f"{describe_sum(answer, terms)}. Dividends aren’t included."


def add_total_gain_step(answer: AnswerBuilder, totals: UnrealizedGain) -> None:
    add_gain_step(answer, totals.value, totals.cost_basis)
    if totals.includes_short_position:
        answer.add_step("Counted your short positions", "Their value and their cost are negative in those totals.")


def add_gain_step(answer: AnswerBuilder, value: Decimal, cost_basis: Decimal) -> None:
    answer.add_step("Compared value with cost", describe_gain_arithmetic(answer, value, cost_basis))


def add_value_step(answer: AnswerBuilder, position: Position) -> None:
    if position.price is None or position.value is None:
        return
    product = describe_product(answer, position.quantity, position.price, position.price_currency, position.multiplier)
    answer.add_step(
        f"Valued your {answer.get_name(position.symbol)} position",
        f"{product}.",
        None if position.weight is None else f"{describe_ratio(answer, position.value)} of your total.",
    )


def set_gains_card(answer: AnswerBuilder, positions: Sequence[Position]) -> None:
    rows = (
        ListCardRow(
            label=answer.get_name(position.symbol),
            detail=answer.format_amount(position.gain or Decimal(0), "always"),
            value=answer.format_percent(position.gain_return or 0, "always"),
            tone=get_tone(position.gain),
            symbol=position.symbol,
        )
        for position in positions
    )
    answer.set_list_card("Gain since you bought", rows)


def _describe_adverse_move(answer: AnswerBuilder, value: Decimal) -> str:
    """Return "20% fall", or "20% rise" for the negative value of a short position."""
    direction = "fall" if value > 0 else "rise"
    return f"{answer.format_percent(EXAMPLE_FALL)} {direction}"
