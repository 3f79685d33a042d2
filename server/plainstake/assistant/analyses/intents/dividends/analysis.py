"""dividends: what the holdings pay, what was received, and when the next one is due."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.wording.activity_records import (
    add_coverage_limit,
    add_empty_records_sentences,
    describe_activity_period,
    load_activities,
)
from plainstake.assistant.analyses.wording.holdings import describe_quantity, estimate_annual_incomes, join_limited
from plainstake.assistant.analyses.wording.periods import DEFAULT_PERIOD, find_upcoming_window
from plainstake.market_data.dividends import DividendRate, get_dividend_rates

LATEST_PAYMENT_PATTERN = r"\b(last|latest|recent) (dividend|pay)"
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
    "monthly": r"^(?!which).*(per month|monthly|a month|each month)",
    "portfolio_yield": r"\byield",
    "payers": r"\b(which|do any)\b|^do my",
}
FREQUENCY_PHRASES = {1: "once a year", 2: "twice a year", 4: "every three months", 12: "every month"}
MONTHS_PER_YEAR = 12
YIELD_DIGITS = 2


def answer_dividends(answer: AnswerBuilder) -> None:
    answer.title = f"{answer.get_name(answer.symbols[0])} dividends" if answer.symbols else "Your dividends"
    answer.follow_ups = [
        "When is my next dividend?",
        "How much did I receive in dividends over the past year?",
        "What is dividend yield?",
    ]
    symbols = answer.symbols or [position.symbol for position in answer.portfolio.holdings]
    rates = get_dividend_rates(symbols, answer.portfolio.trading_day)
    incomes = estimate_annual_incomes(answer, rates.values())
    detail = answer.find_detail(DETAIL_PATTERNS)
    is_history_question = detail == "received" or (detail in (None, "payers") and answer.request.period is not None)
    if is_history_question and answer.portfolio.accounts and (incomes or not answer.symbols):
        _add_received_sentences(answer)
    if answer.symbols:
        for symbol in symbols:
            _add_symbol_sentences(
                answer, symbol, rates.get(symbol), incomes.get(symbol), is_date_first=detail == "next"
            )
        return
    if not incomes:
        answer.add_sentence("None of the holdings you own now paid a dividend in the past twelve months.")
        return
    if detail == "next":
        _add_next_sentences(answer, [rates[symbol] for symbol in incomes])
    elif detail == "yield":
        _add_yield_sentence(
            answer, max((rates[symbol] for symbol in incomes), key=lambda rate: rate.dividend_yield), incomes
        )
    elif detail == "top_payer":
        answer.add_sentence(_describe_top_payer(answer, incomes))
    elif detail == "portfolio_yield" and answer.portfolio.total_value > 0:
        answer.add_sentence(
            f"The yield of {answer.scope}, its yearly dividends as a share of its value, is "
            f"{_format_portfolio_yield(answer, incomes)}."
        )
    elif detail == "non_payers":
        names = [answer.get_name(symbol) for symbol in symbols if symbol not in incomes]
        answer.add_sentence(
            f"{join_limited(answer, names)} paid no dividend in the past twelve months."
            if names
            else "Every one of your holdings pays a dividend."
        )
    elif detail == "payers" and not is_history_question:
        answer.add_sentence(
            f"Of your {answer.format_count(len(symbols), 'holding')}, {answer.format_number(len(incomes))} "
            f"{'pays' if len(incomes) == 1 else 'pay'} dividends: "
            f"{join_limited(answer, [answer.get_name(symbol) for symbol in incomes])}."
        )
    _add_income_sentence(answer, rates, incomes, is_monthly_first=detail == "monthly")
    if detail in (None, "monthly", "forecast") and not is_history_question:
        _add_income_details(answer, incomes)


def _add_income_sentence(
    answer: AnswerBuilder, rates: Mapping[str, DividendRate], incomes: Mapping[str, Decimal], *, is_monthly_first: bool
) -> None:
    total_income = sum(incomes.values(), Decimal(0))
    amounts = [
        f"{answer.format_amount(total_income)} a year",
        f"{answer.format_amount(total_income / MONTHS_PER_YEAR)} a month",
    ]
    first_amount, second_amount = reversed(amounts) if is_monthly_first else amounts
    answer.add_sentence(
        f"Your holdings{answer.account_phrase} pay about {first_amount} in dividends, or {second_amount}."
    )
    top_symbol = next(iter(incomes))
    _add_income_step(answer, rates[top_symbol], incomes[top_symbol])
    if answer.card is None:
        rows = (
            ListCardRow(
                label=answer.get_name(symbol),
                value=answer.format_amount(income),
                detail=f"{answer.format_percent(rates[symbol].dividend_yield, digits=YIELD_DIGITS)} yield",
                symbol=symbol,
            )
            for symbol, income in incomes.items()
        )
        answer.set_list_card("Dividends a year", rows)


def _add_income_details(answer: AnswerBuilder, incomes: Mapping[str, Decimal]) -> None:
    if len(incomes) > 1:
        answer.add_sentence(_describe_top_payer(answer, incomes))
    if answer.portfolio.total_value > 0:
        portfolio_yield = _format_portfolio_yield(answer, incomes)
        answer.add_sentence(f"Altogether that’s a yield, or yearly payout, of {portfolio_yield} of {answer.scope}.")
    answer.add_sentence("This assumes the past year’s payments repeat, and companies can cut them.")


def _describe_top_payer(answer: AnswerBuilder, incomes: Mapping[str, Decimal]) -> str:
    symbol, income = next(iter(incomes.items()))
    return f"{answer.get_name(symbol)} pays the most, about {answer.format_amount(income)} a year."


def _format_portfolio_yield(answer: AnswerBuilder, incomes: Mapping[str, Decimal]) -> str:
    return answer.format_percent(sum(incomes.values()) / answer.portfolio.total_value, digits=YIELD_DIGITS)


def _add_yield_sentence(answer: AnswerBuilder, rate: DividendRate, incomes: Mapping[str, Decimal]) -> None:
    answer.add_sentence(
        f"{answer.get_name(rate.symbol)} has your highest yield: it pays "
        f"{answer.format_percent(rate.dividend_yield, digits=YIELD_DIGITS)} of its price a year, about "
        f"{answer.format_amount(incomes[rate.symbol])} on your shares."
    )


def _add_symbol_sentences(
    answer: AnswerBuilder, symbol: str, rate: DividendRate | None, income: Decimal | None, *, is_date_first: bool
) -> None:
    name, position = answer.get_name(symbol), answer.find_position(symbol)
    if rate is None:
        answer.add_sentence(f"I see no dividend from {name} in the past twelve months.")
        answer.add_step(f"Looked for {name}’s dividends", "The market data lists none in the past twelve months.")
        return
    if answer.has_mention(r"payout ratio|growth|\bsafe|sustain"):
        answer.add_sentence(f"I don’t have that measure of {name}’s dividend, only what it has been paying.")
    frequency = (
        FREQUENCY_PHRASES.get(rate.payment_count)
        or f"{answer.format_number(rate.payment_count)} times in the past year"
    )
    sentences = [
        f"{name} pays a dividend {frequency}, {answer.format_price(rate.annual_amount, rate.currency)} a share "
        "over the "
        f"past year, which is a yield of {answer.format_percent(rate.dividend_yield, digits=YIELD_DIGITS)} of "
        "its price."
    ]
    if position and income:
        quantity = describe_quantity(answer, position.quantity, position.multiplier)
        sentences.append(f"At that rate your {quantity} would bring in about {answer.format_amount(income)} a year.")
        _add_income_step(answer, rate, income)
    if is_date_first or len(answer.symbols) == 1:
        sentences.insert(0 if is_date_first else len(sentences), _describe_next_dividend(answer, rate))
    for sentence in sentences:
        answer.add_sentence(sentence)
    answer.add_step(
        f"Added up {name}’s dividends",
        f"{answer.format_count(rate.payment_count, 'payment')} in twelve months, adjusted for splits. The latest was "
        f"{answer.format_price(rate.last_amount, rate.currency)} a share, with an ex-dividend date of "
        f"{answer.format_date(rate.last_ex_date)}.",
    )


def _add_next_sentences(answer: AnswerBuilder, rates: list[DividendRate]) -> None:
    announced_rates = sorted(
        (rate for rate in rates if rate.next_ex_date), key=lambda rate: rate.next_ex_date or rate.last_ex_date
    )
    window = find_upcoming_window(answer)
    due_rates = [
        rate for rate in announced_rates if not window or (rate.next_ex_date and window.includes(rate.next_ex_date))
    ]
    if not announced_rates:
        latest_rate = max(rates, key=lambda rate: rate.last_ex_date)
        answer.add_sentence(
            f"I have no date yet for your next dividend; the latest was {answer.get_name(latest_rate.symbol)}’s, for "
            f"those who owned it before {answer.format_date(latest_rate.last_ex_date)}."
        )
        return
    if window and not due_rates:
        answer.add_sentence(f"None of your holdings has a dividend date {window.phrase}.")
    answer.add_sentence(_describe_next_dividend(answer, (due_rates or announced_rates)[0]))
    rows = (
        ListCardRow(
            answer.get_name(rate.symbol),
            answer.format_date(rate.next_ex_date),
            f"{answer.format_price(rate.next_amount, rate.currency)} a share",
            symbol=rate.symbol,
        )
        for rate in announced_rates
        if rate.next_ex_date and rate.next_amount
    )
    answer.set_list_card("Coming ex-dividend dates", rows)


def _describe_next_dividend(answer: AnswerBuilder, rate: DividendRate) -> str:
    name, position = answer.get_name(rate.symbol), answer.find_position(rate.symbol)
    if rate.next_ex_date is None or rate.next_amount is None:
        return (
            f"I have no date yet for {name}’s next dividend; the last went to those who owned it before "
            f"{answer.format_date(rate.last_ex_date)}."
        )
    amount = f"{answer.format_price(rate.next_amount, rate.currency)} a share"
    payment = position and answer.snapshot.converter.convert_if_known(
        position.quantity * rate.next_amount, rate.currency
    )
    if payment and payment > 0:
        amount += f" (about {answer.format_amount(payment)} for you)"
    return (
        f"{name}’s next dividend is {amount}, for those who own it before {answer.format_date(rate.next_ex_date)}, "
        "its ex-dividend date."
    )


def _add_received_sentences(answer: AnswerBuilder) -> None:
    period = answer.request.period or DEFAULT_PERIOD
    period_phrase = describe_activity_period(answer, period)
    payments = [activity for activity in load_activities(answer, period, ("dividend",)) if activity.amount]
    amounts: dict[str | None, Decimal] = defaultdict(Decimal)
    for payment in payments:
        amounts[payment.symbol] += payment.amount or 0
    source = (
        f" from {join_limited(answer, [answer.get_name(symbol) for symbol in answer.symbols])}"
        if answer.symbols
        else ""
    )
    if payments and answer.has_mention(LATEST_PAYMENT_PATTERN):
        latest = payments[0]
        payer = f" from {answer.get_name(latest.symbol)}" if latest.symbol else ""
        answer.add_sentence(
            f"Your latest dividend was {answer.format_price(latest.amount or Decimal(0), answer.currency)}{payer}, on "
            f"{answer.format_date(latest.date)}."
        )
    if payments:
        answer.add_sentence(
            f"You received {answer.format_amount(sum(amounts.values(), Decimal(0)))} in dividends{source}"
            f"{answer.account_phrase} {period_phrase}, in {answer.format_count(len(payments), 'payment')}."
        )
        add_coverage_limit(answer, period)
    else:
        add_empty_records_sentences(answer, period, f"dividends paid to you{source}{answer.account_phrase}")
    rows = (
        ListCardRow(answer.get_name(symbol) if symbol else "Other", answer.format_amount(amount), symbol=symbol)
        for symbol, amount in sorted(amounts.items(), key=lambda item: -item[1])
    )
    answer.set_list_card("Dividends received, before tax", rows)


def _add_income_step(answer: AnswerBuilder, rate: DividendRate, income: Decimal) -> None:
    if position := answer.find_position(rate.symbol):
        answer.add_step(
            "Applied the past year’s dividends to today’s shares",
            f"{answer.get_name(rate.symbol)}: {describe_quantity(answer, position.quantity, position.multiplier)} × "
            f"{answer.format_price(rate.annual_amount, rate.currency)} = {answer.format_amount(income)}, "
            "before any tax.",
        )
