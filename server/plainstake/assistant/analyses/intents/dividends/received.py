"""The dividends in the account activity."""

from collections import defaultdict
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.inputs.periods import DEFAULT_PERIOD
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.activity_records import (
    add_activity_step,
    add_coverage_limit,
    add_empty_records_sentences,
    describe_activity_period,
    describe_ended_period,
    load_activities,
)
from plainstake.portfolio.results.changes import PortfolioActivity

LATEST_PAYMENT_PATTERN = r"\b(last|latest|recent) (dividend|pay)"


def add_received_sentences(answer: AnswerBuilder) -> None:
    period = answer.request.period or DEFAULT_PERIOD
    activities = load_activities(answer, period, ("dividend",))
    add_activity_step(answer, period, len(activities))
    payments = [activity for activity in activities if activity.amount]
    payer_phrase = f" from {answer.join_names(answer.symbols)}" if answer.symbols else ""
    if not payments:
        add_empty_records_sentences(answer, period, f"dividends paid to you{payer_phrase}{answer.account_phrase}")
        return
    if answer.question.has_mention(LATEST_PAYMENT_PATTERN):
        answer.add_sentence(_describe_latest_payment(answer, payments[0], period))
    total = answer.format_amount(sum_known(payment.amount for payment in payments))
    answer.add_sentence(
        f"You received {total} in dividends{payer_phrase}{answer.account_phrase} "
        f"{describe_activity_period(answer, period)}, in {answer.format_count(len(payments), 'payment')}."
    )
    add_coverage_limit(answer, period)
    _set_payers_card(answer, payments)


def _describe_latest_payment(answer: AnswerBuilder, payment: PortfolioActivity, period: RequestedPeriod) -> str:
    amount = answer.format_price(payment.amount or Decimal(0), answer.currency)
    payer_phrase = f" from {answer.get_name(payment.symbol)}" if payment.symbol else ""
    subject = f"Your latest dividend{answer.account_phrase}{describe_ended_period(period)}"
    return f"{subject} was {amount}{payer_phrase}, on {answer.format_date(payment.date)}."


def _set_payers_card(answer: AnswerBuilder, payments: list[PortfolioActivity]) -> None:
    amounts: dict[str | None, Decimal] = defaultdict(Decimal)
    for payment in payments:
        amounts[payment.symbol] += payment.amount or 0
    rows = (
        ListCardRow(
            answer.get_name(symbol) if symbol else "Other", answer.format_amount(amounts[symbol]), symbol=symbol
        )
        for symbol in sorted(amounts, key=lambda symbol: -amounts[symbol])
    )
    answer.set_list_card("Dividends received, before tax", rows)
