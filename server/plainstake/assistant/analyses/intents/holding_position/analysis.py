"""The holding as it stands now."""

from decimal import Decimal

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder, order_sentences
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import get_tone, join_words
from plainstake.assistant.analyses.intents.holding_position.history import add_period_result, add_purchase_dates
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.exposure import (
    add_extra_exposure_sentence,
    add_indirect_holding_sentence,
    find_fund_exposure,
)
from plainstake.assistant.analyses.wording.holdings import (
    STALE_PRICE_SENTENCE,
    add_gain_step,
    add_value_step,
    describe_value_and_weight,
)
from plainstake.portfolio.results.overview import HoldingDetail, Position
from plainstake.portfolio.selectors.holdings import get_holding_detail

DETAIL_PATTERNS = {
    "break_even": r"break(s|ing)?.?even|(back|get) to even|money back",
    "accounts": r"(which|what) account|where (do|is|are) .*(hold|held|keep)",
    "date": r"\bwhen (did|was)\b|how long|since when",
    "cost": (
        r"\bcost\b|basis|\bpa(id|y)\b|(average|avg|entry|purchase|buy) price|total invested|put in"
        r"|what price"
    ),
    "gain": (
        r"gain|profit|\bloss|\blost\b|\bmade\b|mak(e|ing) money|\bup\b(?! my)|\bdown\b|underwater|return|p[&/]l"
        r"|in the hole"
        r"|doing|going|\b(green|red)\b|(out|under)?perform"
    ),
    "weight": r"percent|(pro)?portion|(over|under)?weight|share of|fraction|%",
}


def answer_holding_position(answer: AnswerBuilder) -> None:
    first_symbol = answer.symbols[0]
    period = _get_period(answer)
    answer.title = f"Your {answer.join_names(answer.symbols[:2])}"
    answer.follow_ups = [f"What do analysts think of {first_symbol}?", f"Tell me about {first_symbol}"]
    for symbol in answer.symbols:
        holding = get_holding_detail(answer.snapshot, symbol)
        if period:
            add_period_result(answer, symbol, period)
        if holding:
            _add_holding_sentences(answer, holding)
        else:
            _add_unheld_sentence(answer, symbol)


def _get_period(answer: AnswerBuilder) -> RequestedPeriod | None:
    """A question about all time is answered with the gain since purchase."""
    period = answer.request.period
    return period if period and period.code != Period.ALL else None


def _add_holding_sentences(answer: AnswerBuilder, holding: HoldingDetail) -> None:
    """A question about a period, or about several holdings, gets one sentence for each."""
    position = holding.position
    period = _get_period(answer)
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    if period and requested_detail == "gain":
        requested_detail = None
    add_value_step(answer, position)
    if position.value is not None and position.cost_basis is not None:
        add_gain_step(answer, position.value, position.cost_basis)
    if requested_detail == "break_even":
        _add_break_even_step(answer, position)
    sentences = _list_sentences(answer, holding, requested_detail)
    if len(answer.symbols) > 1:
        answer.add_sentence(sentences[0])
        return
    if requested_detail == "date":
        add_purchase_dates(answer, position)
    answer.add_sentences(sentences[0], STALE_PRICE_SENTENCE if position.is_price_stale else None)
    if period is None:
        answer.add_sentences(*sentences[1:])
        add_extra_exposure_sentence(answer, position.symbol)
    _add_card_and_links(answer, position)


def _list_sentences(answer: AnswerBuilder, holding: HoldingDetail, requested_detail: str | None) -> list[str]:
    position = holding.position
    sentences = {
        "size": _describe_weight(answer, position) if requested_detail == "weight" else _describe_size(answer, position)
    }
    if requested_detail == "cost":
        sentences["cost"] = _describe_cost(answer, holding)
    if requested_detail == "break_even":
        sentences["break_even"] = _describe_break_even(answer, holding)
    if position.gain is not None or requested_detail == "gain":
        average_cost = None if requested_detail in ("cost", "break_even") else holding.average_cost
        sentences["gain"] = _describe_gain(answer, position, average_cost)
    if requested_detail == "accounts" or len(holding.accounts) > 1:
        sentences["accounts"] = _describe_accounts(answer, holding)
    return order_sentences(sentences, requested_detail)


def _describe_size(answer: AnswerBuilder, position: Position) -> str:
    shares = f"{answer.format_shares(position.quantity, position.multiplier)} of {answer.get_name(position.symbol)}"
    if position.value is None:
        verb = "You’re short" if position.quantity < 0 else "You own"
        return f"{verb} {shares}{answer.account_phrase}, but I have no price to value that with."
    if position.quantity < 0:
        return f"You’re short {shares}, which would cost {answer.format_amount(position.value, 'never')} to buy back."
    return f"You own {shares}, worth {describe_value_and_weight(answer, position.value, position.weight)}."


def _describe_weight(answer: AnswerBuilder, position: Position) -> str:
    if position.value is None or position.weight is None or position.quantity < 0:
        return _describe_size(answer, position)
    return (
        f"{answer.get_name(position.symbol)} is {answer.format_percent(position.weight)} of {answer.scope}: "
        f"{answer.format_shares(position.quantity, position.multiplier)} worth {answer.format_amount(position.value)}."
    )


def _describe_cost(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    name = answer.get_name(holding.position.symbol)
    cost_basis = holding.position.cost_basis
    if cost_basis is None or holding.average_cost is None:
        return f"Your broker didn’t report what you paid for {name}, so I can’t show your cost or your gain."
    if holding.position.quantity < 0:
        return f"You received {answer.format_amount(cost_basis, 'never')} when you sold {name} short."
    return (
        f"You paid {answer.format_amount(cost_basis)} for your {name} shares, so your average cost, the price at which "
        f"you break even, is {answer.format_price(holding.average_cost, holding.currency)} a share."
    )


def _describe_break_even(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    rise = _calculate_break_even_rise(holding.position)
    if rise is None or holding.average_cost is None:
        return _describe_cost(answer, holding)
    return (
        f"{answer.get_name(holding.position.symbol)} would have to rise {answer.format_percent(rise)}, to your average "
        f"cost of {answer.format_price(holding.average_cost, holding.currency)} a share, for you to break even."
    )


def _add_break_even_step(answer: AnswerBuilder, position: Position) -> None:
    rise = _calculate_break_even_rise(position)
    if rise is None or position.gain is None or position.value is None:
        return
    answer.add_step(
        "Found the rise that breaks even",
        f"{answer.format_amount(-position.gain)} to recover ÷ {answer.format_amount(position.value)} now = "
        f"{answer.format_percent(rise)}.",
    )


def _calculate_break_even_rise(position: Position) -> Decimal | None:
    """Return None unless position is long and at a loss."""
    if position.value is None or position.value <= 0 or position.gain is None or position.gain >= 0:
        return None
    return -position.gain / position.value


def _describe_gain(answer: AnswerBuilder, position: Position, average_cost: Decimal | None) -> str:
    name = answer.get_name(position.symbol)
    if position.gain is None:
        reason = "I have no price for it" if position.value is None else "your broker didn’t report what you paid"
        return f"I can’t work out your gain on {name}, because {reason}."
    sentence = (
        f"You’re {answer.describe_amount_change(position.gain, position.gain_return)} on {name}{answer.account_phrase}"
    )
    if average_cost is None or position.quantity < 0:
        return f"{sentence}."
    return f"{sentence} since you bought at an average of {answer.format_price(average_cost, answer.currency)} a share."


def _describe_accounts(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    parts = [
        f"{answer.format_held_shares(part.quantity, holding.position.multiplier)} in {part.account_name}"
        for part in holding.accounts
    ]
    return f"You hold {join_words(parts)}."


def _add_unheld_sentence(answer: AnswerBuilder, symbol: str) -> None:
    if exposure := find_fund_exposure(answer, symbol):
        add_indirect_holding_sentence(answer, exposure)
    else:
        location = answer.account_phrase or " in your linked accounts"
        answer.add_sentence(f"You don’t own any {answer.get_name(symbol)}{location}.")
    answer.actions.append(AnswerAction(kind="open_research", label=f"Research {symbol}", symbol=symbol))


def _add_card_and_links(answer: AnswerBuilder, position: Position) -> None:
    symbol = position.symbol
    answer.follow_ups.insert(0, f"What are my options for {symbol}?")
    answer.actions.append(AnswerAction(kind="open_holding", label=f"Open {symbol}", symbol=symbol))
    value_label, cost_label = ("Cost to buy back", "You received") if position.quantity < 0 else ("Value", "You paid")
    rows = [
        ListCardRow(label, "Unknown" if amount is None else answer.format_amount(amount, "never"))
        for label, amount in ((value_label, position.value), (cost_label, position.cost_basis))
    ]
    for label, amount in (("Gain", position.gain), (answer.trading_day_label, position.day_change)):
        if amount is not None:
            rows.append(ListCardRow(label, answer.format_amount(amount, "always"), tone=get_tone(amount)))
    answer.set_list_card(f"{symbol} · {answer.format_held_shares(position.quantity, position.multiplier)}", rows)
