"""The yearly fees that the user's funds take out of their prices."""

from dataclasses import dataclass
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, PRECISE_DIGITS
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.wording.arithmetic import describe_portion
from plainstake.market_data.selectors import get_profiles
from plainstake.portfolio.results.overview import Position

# A fund and a fee in either order: "what do my ETFs cost", "fees on my funds".
FUND_FEE_PATTERN = (
    r"expense ratio|\b(fund|etf)s?\b.*\b(fees?|charg|cost(?! basis))|\b(fees?|cheap\w*)\b.*\b(fund|etf)s?\b"
)


@dataclass(frozen=True)
class FundFee:
    symbol: str
    value: Decimal
    expense_ratio: Decimal

    @property
    def annual_amount(self) -> Decimal:
        return self.value * self.expense_ratio


def answer_fund_fees(answer: AnswerBuilder) -> None:
    answer.title = "Your fund fees"
    answer.follow_ups = ["What is an expense ratio?", "What have I paid in fees?"]
    if not _list_owned_funds(answer):
        answer.add_sentence(f"You own no funds{answer.account_phrase}, so you pay no fund fees.")
        answer.add_step("Looked for funds", "Only funds charge a yearly fee, and none of your holdings is one.")
        return
    fees = load_fund_fees(answer)
    add_fund_fee_sentences(answer, fees)
    if len({fee.expense_ratio for fee in fees}) > 1:
        lowest, *_, highest = sorted(fees, key=lambda fee: fee.expense_ratio)
        answer.add_sentence(
            f"{highest.symbol} has the highest rate, {_format_ratio(answer, highest)} a year, and {lowest.symbol} the "
            f"lowest, {_format_ratio(answer, lowest)}."
        )
    rows = (
        ListCardRow(fee.symbol, answer.format_amount(fee.annual_amount), _format_ratio(answer, fee), symbol=fee.symbol)
        for fee in fees
    )
    answer.set_list_card("Fund fees a year", rows)


def load_fund_fees(answer: AnswerBuilder) -> list[FundFee]:
    """Return the funds with a known expense ratio, by annual_amount descending."""
    values = {fund.symbol: fund.value for fund in _list_owned_funds(answer) if fund.value}
    fees = [
        FundFee(symbol, values[symbol], profile.expense_ratio)
        for symbol, profile in get_profiles(values).items()
        if profile.expense_ratio is not None
    ]
    return sorted(fees, key=lambda fee: -fee.annual_amount)


def add_fund_fee_sentences(answer: AnswerBuilder, fees: list[FundFee]) -> None:
    """Add nothing for a portfolio without funds."""
    if fees:
        total_fee = answer.format_amount(sum_known(fee.annual_amount for fee in fees))
        answer.add_sentence(
            f"Your funds take about {total_fee} a year in fees, which comes out of their price and never shows up as "
            "a charge."
        )
        lines = [
            f"{fee.symbol}: {describe_portion(answer, fee.value, fee.expense_ratio)}." for fee in fees[:MAX_NAMED_COUNT]
        ]
        if len(fees) > 1:
            lines.append(f"Your {answer.format_count(len(fees), 'fund')} together: {total_fee}.")
        answer.add_step("Applied each fund’s yearly fee", *lines)
    known_symbols = {fee.symbol for fee in fees}
    if unknown_symbols := [fund.symbol for fund in _list_owned_funds(answer) if fund.symbol not in known_symbols]:
        answer.add_sentence(f"I don’t have the yearly fee of {answer.join_names(unknown_symbols)}.")


def _list_owned_funds(answer: AnswerBuilder) -> list[Position]:
    return [position for position in answer.portfolio.holdings if position.is_fund and position.quantity > 0]


def _format_ratio(answer: AnswerBuilder, fee: FundFee) -> str:
    return answer.format_percent(fee.expense_ratio, digits=PRECISE_DIGITS)
