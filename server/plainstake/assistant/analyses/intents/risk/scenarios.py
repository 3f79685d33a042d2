"""What a supposed price change in one holding or sector would do to the portfolio."""

import re
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.sectors import sum_sector
from plainstake.assistant.analyses.question import SYMBOL_MASK
from plainstake.assistant.analyses.wording.arithmetic import describe_portion
from plainstake.assistant.analyses.wording.holdings import EXAMPLE_FALL
from plainstake.market_data.selectors import get_prices
from plainstake.portfolio.selectors.concentration import get_company_exposure, get_look_through

CORRECTION_FALL = Decimal("0.1")
RISE_PATTERN = (
    r"\b(ris(es?|ing)|rose|(go|goes|going|went|is|was|were) up|up \d+|gain(s|ed)?"
    r"|(jump|climb|rall|doubl|tripl|soar|surg|recover|rebound)\w*)\b"
)
# The first match applies.
DIRECTION_PATTERNS = {
    # The supposition outranks a word elsewhere in the question: "what do I lose if it rises?".
    "supposed_rise": rf"\bif ({SYMBOL_MASK}|it|stocks|the (stock )?market|the s&p( 500)?) {RISE_PATTERN}",
    # A rise in interest rates or inflation is a question about a fall in prices.
    "fall": (
        r"\b(fall|fell|drop|crash|tank|down|los[et]|plung|hal[fv]|zero|bur?st|bankrupt|recession|correction|bear|worst"
        r"|rates?\b|inflation|tariff|risk|volatil)"
    ),
    "rise": RISE_PATTERN,
}
NAMED_RISE_PATTERNS = {"doubles": r"doubl", "triples": r"tripl"}
NAMED_RISES = {"doubles": Decimal(1), "triples": Decimal(2)}
# A number that is no percentage, share count or amount in thousands.
PRICE_PATTERN = r"[$€£]?(?P<price>\d[\d,]*(?:\.\d+)?)(?![\d,.]*\s?(?:%|percent|shares|k\b))"
# A conditional word anywhere, and a price after "to", "at", "hits" or "reaches".
SUPPOSED_PRICE_PATTERN = re.compile(
    rf"(?=.*\b(?:if|would|suppose|worth)\b).*\b(?:to|at|hits?|reach(?:es|ed)?) {PRICE_PATTERN}", re.IGNORECASE
)


def find_supposed_price(answer: AnswerBuilder) -> Decimal | None:
    """Return the price in "what if it goes to 250", or in the follow-up "what about 300?"."""
    match = SUPPOSED_PRICE_PATTERN.match(answer.request.text)
    if match is None and SUPPOSED_PRICE_PATTERN.match(answer.request.previous_text):
        match = re.search(PRICE_PATTERN, answer.request.text)
    return Decimal(match["price"].replace(",", "")) if match else None


def get_requested_change(answer: AnswerBuilder) -> Decimal:
    """Return the supposed change as a fraction of the price. It is negative for a fall, which is the default."""
    fraction = answer.request.fraction
    if answer.question.find_detail(DIRECTION_PATTERNS) in ("supposed_rise", "rise"):
        named_rise = answer.question.find_detail(NAMED_RISE_PATTERNS)
        return fraction or (NAMED_RISES[named_rise] if named_rise else EXAMPLE_FALL)
    if fraction:
        return -min(fraction, Decimal(1))
    if answer.symbols and answer.question.has_mention(r"\bzero\b|bankrupt|\bbust\b|worthless"):
        return Decimal(-1)
    return -CORRECTION_FALL if answer.question.has_mention(r"correction") else -EXAMPLE_FALL


def describe_change(answer: AnswerBuilder, change: Decimal) -> str:
    """Return "fell 20%" or "rose 10%"."""
    verb = "rose" if change > 0 else "fell"
    return f"{verb} {answer.format_percent(change, 'never')}"


def get_exposed_value(answer: AnswerBuilder, symbol: str) -> Decimal | None:
    """Return the money in symbol, held directly and through funds."""
    holding = get_company_exposure(answer.snapshot, symbol) or answer.find_position(symbol)
    return holding.value if holding else None


def answer_symbol_scenario(answer: AnswerBuilder, symbol: str, value: Decimal) -> None:
    position = answer.find_position(symbol)
    change = get_requested_change(answer)
    destination = ""
    supposed_price = find_supposed_price(answer)
    quote = get_prices([symbol]).get(symbol)
    if supposed_price is not None and quote:
        change = supposed_price / quote.price - 1
        supposed_price_text = answer.format_price(supposed_price, quote.currency)
        destination = f" to {supposed_price_text}"
        answer.add_step(
            "Compared the two prices",
            f"From {answer.format_price(quote.price, quote.currency)} to {supposed_price_text} is "
            f"{answer.format_percent(change, 'always')}.",
        )
    direct_value = position.value if position else None
    _add_effect_sentence(answer, answer.get_name(symbol), value, change, destination)
    if destination and direct_value and direct_value > 0:
        answer.add_sentence(
            f"Your own shares would be worth {answer.format_amount(direct_value * (1 + change))}, against "
            f"{answer.format_amount(direct_value)} now."
        )
    _add_total_sentences(answer, value, direct_value, change)
    answer.follow_ups.insert(0, f"What are my options for {symbol}?" if position else f"Tell me about {symbol}")


def answer_sector_scenario(answer: AnswerBuilder, sector: str) -> None:
    value, _ = sum_sector(get_look_through(answer.snapshot).slices, sector)
    direct_value, _ = sum_sector(answer.portfolio.concentration.slices, sector)
    if not value:
        answer.add_sentence(f"A move in {sector} wouldn’t affect you directly: I found none in {answer.scope}.")
        return
    change = get_requested_change(answer)
    _add_effect_sentence(answer, sector, value, change)
    _add_total_sentences(answer, value, direct_value, change)


def _add_effect_sentence(
    answer: AnswerBuilder, name: str, value: Decimal, change: Decimal, destination: str = ""
) -> None:
    title_verb = "rises" if change > 0 else "falls"
    answer.title = f"If {name} {title_verb}"
    gain = value * change
    total_value = answer.portfolio.total_value
    share = f", or {answer.format_percent(gain / total_value, 'never')} of {answer.scope}" if total_value > 0 else ""
    result_verb = "gain" if gain > 0 else "lose"
    answer.add_sentence(
        f"If {name} {describe_change(answer, change)}{destination}, you’d {result_verb} about "
        f"{answer.format_amount(gain, 'never')}{share}."
    )
    arithmetic = describe_portion(answer, abs(value), abs(change))
    direction = "rise" if change > 0 else "fall"
    answer.add_step(f"Applied the {direction}", f"{arithmetic}.")


def _add_total_sentences(answer: AnswerBuilder, value: Decimal, direct_value: Decimal | None, change: Decimal) -> None:
    amount = answer.format_amount(value, "never")
    exposure = f"You’re short {amount} of it" if value < 0 else f"You have {amount} in it"
    answer.add_sentence(f"{exposure}." if value == direct_value else f"{exposure}, counting what your funds hold.")
    direction = "rise" if change > 0 else "fall"
    answer.add_sentence(
        f"Your total would go to {answer.format_amount(answer.portfolio.total_value + value * change)} if nothing else "
        f"moved, though related stocks often {direction} together."
    )
