"""The yearly fees that the user's funds take out of their prices."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.wording.holdings import join_limited
from plainstake.market_data.selectors import get_profiles

FUND_FEE_PATTERN = r"expense ratio|\b(fund|etf)s?\b.*\b(fees?|charg|cost)|\b(fees?|cheap\w*)\b.*\b(fund|etf)s?\b"
RATIO_DIGITS = 2


def answer_fund_fees(answer: AnswerBuilder) -> None:
    answer.title = "Your fund fees"
    answer.follow_ups = ["What is an expense ratio?", "What have I paid in fees?"]
    values, ratios = _get_fund_values(answer), _load_expense_ratios(answer)
    if not values:
        answer.add_sentence(f"You own no funds{answer.account_phrase}, so you pay no fund fees.")
        answer.add_step("Looked for funds", "Only funds charge a yearly fee, and none of your holdings is one.")
        return
    add_fund_fee_sentence(answer)
    if len(set(ratios.values())) > 1:
        cheapest_symbol, *_, dearest_symbol = sorted(ratios, key=lambda symbol: ratios[symbol])
        answer.add_sentence(
            f"{dearest_symbol} has the highest rate, {_format_ratio(answer, ratios[dearest_symbol])} a year, and "
            f"{cheapest_symbol} the lowest, {_format_ratio(answer, ratios[cheapest_symbol])}."
        )
    rows = (
        ListCardRow(symbol, answer.format_amount(values[symbol] * ratio), _format_ratio(answer, ratio), symbol=symbol)
        for symbol, ratio in ratios.items()
    )
    answer.set_list_card("Fund fees a year", rows)


def add_fund_fee_sentence(answer: AnswerBuilder) -> None:
    """Add nothing for a portfolio without funds."""
    values, ratios = _get_fund_values(answer), _load_expense_ratios(answer)
    if ratios:
        total_fee = sum((values[symbol] * ratio for symbol, ratio in ratios.items()), Decimal(0))
        answer.add_sentence(
            f"Your funds take about {answer.format_amount(total_fee)} a year in fees, which comes out of their price "
            "and never shows up as a charge."
        )
        symbol, ratio = next(iter(ratios.items()))
        answer.add_step(
            "Applied each fund’s yearly fee",
            f"{symbol}: {answer.format_amount(values[symbol])} × {_format_ratio(answer, ratio)} = "
            f"{answer.format_amount(values[symbol] * ratio)}.",
        )
    if unknown_symbols := [symbol for symbol in values if symbol not in ratios]:
        answer.add_sentence(f"I don’t have the yearly fee of {join_limited(answer, unknown_symbols)}.")


def _get_fund_values(answer: AnswerBuilder) -> dict[str, Decimal]:
    holdings = answer.portfolio.holdings
    return {item.symbol: item.value for item in holdings if item.is_fund and item.value and item.value > 0}


def _load_expense_ratios(answer: AnswerBuilder) -> dict[str, Decimal]:
    """Largest holding first."""
    symbols = list(_get_fund_values(answer))
    ratios = {symbol: profile.expense_ratio for symbol, profile in get_profiles(symbols).items()}
    return {symbol: ratio for symbol in symbols if (ratio := ratios.get(symbol)) is not None}


def _format_ratio(answer: AnswerBuilder, ratio: Decimal) -> str:
    return answer.format_percent(ratio, digits=RATIO_DIGITS)
