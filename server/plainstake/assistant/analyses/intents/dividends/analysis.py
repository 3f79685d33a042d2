"""Chooses between the dividends received, those to come, and the yearly income."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.holdings import estimate_annual_incomes
from plainstake.assistant.analyses.intents.dividends.income import add_income_sentences, add_symbol_sentences
from plainstake.assistant.analyses.intents.dividends.received import LATEST_PAYMENT_PATTERN, add_received_sentences
from plainstake.assistant.analyses.intents.dividends.upcoming import add_upcoming_sentences
from plainstake.market_data.dividends import get_dividend_rates

DETAIL_PATTERNS = {
    "forecast": r"project|expect|next (12|twelve) months|next year|will i (get|earn|make|receive)",
    "non_payers": r"(don'?t|do not|doesn'?t|not) pay|no dividend",
    "next": r"calendar|record date|\bnext\b|\bwhen\b(?! was| did)|upcoming|coming|ex.?div|ex.?date|\bdue\b",
    "received": (
        rf"{LATEST_PAYMENT_PATTERN}|receiv|\bgot(ten)?\b|collected|been paid|paid me|\bdid i\b"
        "|have i (earned|made|had)|so far|history"
    ),
    "yield": r"(highest|best|top|most).*yield",
    "top_payer": r"pa(ys?|ying) (me )?(the )?(most|best)|(biggest|largest|top|best) (dividend|payer)|most (div|income)",
    # "How much is that a month?", but not "which pay monthly?".
    "monthly": r"^(?!which).*(per month|monthly|a month|each month)",
    "portfolio_yield": r"\byield",
    "payers": r"\b(which|do any)\b|^do my",
}


def answer_dividends(answer: AnswerBuilder) -> None:
    answer.title = f"{answer.get_name(answer.symbols[0])} dividends" if answer.symbols else "Your dividends"
    answer.follow_ups = [
        "When is my next dividend?",
        "How much did I receive in dividends over the past year?",
        "What is dividend yield?",
    ]
    rates = get_dividend_rates(answer.relevant_symbols, answer.portfolio.trading_day)
    incomes = estimate_annual_incomes(answer.portfolio, rates.values())
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    if answer.request.period and requested_detail in (None, "payers"):
        requested_detail = "received"
    if requested_detail == "received" and answer.portfolio.accounts and (incomes or not answer.symbols):
        add_received_sentences(answer)

    if answer.symbols:
        for symbol in answer.symbols:
            add_symbol_sentences(answer, symbol, rates.get(symbol), incomes.get(symbol), requested_detail)
    elif not incomes:
        answer.add_sentence(
            f"None of the holdings you own now{answer.account_phrase} paid a dividend in the past twelve months."
        )
    else:
        if requested_detail == "next":
            add_upcoming_sentences(answer, [rates[symbol] for symbol in incomes])
        add_income_sentences(answer, rates, incomes, requested_detail)
