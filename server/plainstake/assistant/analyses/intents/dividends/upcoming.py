"""The dividends that have been announced."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.inputs.periods import find_upcoming_window
from plainstake.market_data.dividends import DividendRate


def add_upcoming_sentences(answer: AnswerBuilder, rates: Sequence[DividendRate]) -> None:
    ex_dates = {rate: rate.next_ex_date for rate in rates if rate.next_ex_date}
    announced_rates = sorted(ex_dates, key=lambda rate: ex_dates[rate])
    if not announced_rates:
        latest_rate = max(rates, key=lambda rate: rate.last_ex_date)
        answer.add_sentence(
            f"I have no date yet for your next dividend; the latest was {answer.get_name(latest_rate.symbol)}’s, for "
            f"those who owned it before {answer.format_date(latest_rate.last_ex_date)}."
        )
        return
    next_rate = announced_rates[0]
    if window := find_upcoming_window(answer):
        due_rates = [rate for rate in announced_rates if window.includes(ex_dates[rate])]
        if due_rates:
            next_rate = due_rates[0]
        else:
            answer.add_sentence(f"None of your holdings has a dividend date {window.phrase}.")
    answer.add_sentence(describe_next_dividend(answer, next_rate))
    rows = (
        ListCardRow(
            label=answer.get_name(rate.symbol),
            value=answer.format_date(ex_dates[rate]),
            detail=f"{answer.format_price(rate.next_amount, rate.currency)} a share",
            symbol=rate.symbol,
        )
        for rate in announced_rates
        if rate.next_amount
    )
    answer.set_list_card("Coming ex-dividend dates", rows)


def describe_next_dividend(answer: AnswerBuilder, rate: DividendRate) -> str:
    name = answer.get_name(rate.symbol)
    position = answer.find_position(rate.symbol)
    if rate.next_ex_date is None or rate.next_amount is None:
        return (
            f"I have no date yet for {name}’s next dividend; the last went to those who owned it before "
            f"{answer.format_date(rate.last_ex_date)}."
        )
    amount = f"{answer.format_price(rate.next_amount, rate.currency)} a share"
    quantity = max(position.quantity, Decimal(0)) if position else Decimal(0)
    if payment := answer.snapshot.converter.convert_if_known(quantity * rate.next_amount, rate.currency):
        amount += f" (about {answer.format_amount(payment)} for you)"
    return (
        f"{name}’s next dividend is {amount}, for those who own it before {answer.format_date(rate.next_ex_date)}, "
        "its ex-dividend date."
    )
