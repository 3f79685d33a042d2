"""The yearly income, at the rates of the past twelve months. incomes maps each payer to its amount, largest first."""

from collections.abc import Mapping
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder, order_sentences
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, PRECISE_DIGITS
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.intents.dividends.upcoming import describe_next_dividend
from plainstake.assistant.analyses.wording.arithmetic import describe_product
from plainstake.market_data.dividends import DividendRate

# Fewer payments in a year can mean that a quarterly dividend started or stopped in it.
FREQUENCY_PHRASES = {4: "every three months", 12: "every month"}
UNAVAILABLE_MEASURE_PATTERN = r"payout ratio|growth|\bsafe|sustain"
MONTHS_PER_YEAR = 12


def add_income_sentences(
    answer: AnswerBuilder,
    rates: Mapping[str, DividendRate],
    incomes: Mapping[str, Decimal],
    requested_detail: str | None,
) -> None:
    total_income = sum_known(incomes.values())
    yearly = f"{answer.format_amount(total_income)} a year"
    monthly = f"{answer.format_amount(total_income / MONTHS_PER_YEAR)} a month"
    amounts = (
        f"{monthly} in dividends, or {yearly}"
        if requested_detail == "monthly"
        else f"{yearly} in dividends, or {monthly}"
    )
    answer.add_sentences(
        _describe_detail(answer, rates, incomes, requested_detail),
        f"Your holdings{answer.account_phrase} pay about {amounts}.",
    )
    if requested_detail in (None, "monthly", "forecast"):
        answer.add_sentences(
            _describe_top_payer(answer, incomes) if len(incomes) > 1 else None,
            _describe_portfolio_yield(answer, incomes),
            "This assumes the past year’s payments repeat, and companies can cut them.",
        )
    lines = [_describe_income_arithmetic(answer, rates[symbol]) for symbol in list(incomes)[:MAX_NAMED_COUNT]]
    if len(incomes) > 1:
        lines.append(f"The {answer.format_number(len(incomes))} that pay come to {yearly}, before any tax.")
    answer.add_step("Applied the past year’s dividends to today’s shares", *lines)
    if answer.card is None:
        rows = (_build_row(answer, rates[symbol], income) for symbol, income in incomes.items())
        answer.set_list_card("Dividends a year", rows)


def add_symbol_sentences(
    answer: AnswerBuilder, symbol: str, rate: DividendRate | None, income: Decimal | None, requested_detail: str | None
) -> None:
    name = answer.get_name(symbol)
    position = answer.find_position(symbol)
    if rate is None:
        answer.add_sentence(f"I see no dividend from {name} in the past twelve months.")
        answer.add_step(f"Looked for {name}’s dividends", "The market data lists none in the past twelve months.")
        return
    if answer.question.has_mention(UNAVAILABLE_MEASURE_PATTERN):
        answer.add_sentence(f"I don’t have that measure of {name}’s dividend, only what it has been paying.")
    answer.add_step(
        f"Added up {name}’s dividends",
        f"I found {answer.format_count(rate.payment_count, 'payment')} in twelve months, adjusted for splits. The "
        f"latest was {answer.format_price(rate.last_amount, rate.currency)} a share, for those who owned it before "
        f"{answer.format_date(rate.last_ex_date)}.",
    )
    sentences = {"rate": _describe_rate(answer, rate)}
    if position and income:
        quantity = answer.format_shares(position.quantity, position.multiplier)
        sentences["income"] = (
            f"At that rate your {quantity} would bring in about {answer.format_amount(income)} a year."
        )
        answer.add_step("Applied them to today’s shares", _describe_income_arithmetic(answer, rate))
    if requested_detail == "next" or len(answer.symbols) == 1:
        sentences["next"] = describe_next_dividend(answer, rate)
    answer.add_sentences(*order_sentences(sentences, requested_detail))


def _describe_detail(
    answer: AnswerBuilder,
    rates: Mapping[str, DividendRate],
    incomes: Mapping[str, Decimal],
    requested_detail: str | None,
) -> str | None:
    match requested_detail:
        case "yield":
            rate = max((rates[symbol] for symbol in incomes), key=lambda rate: rate.dividend_yield)
            return (
                f"{answer.get_name(rate.symbol)} has your highest yield: it pays {_format_yield(answer, rate)} of its "
                f"price a year, about {answer.format_amount(incomes[rate.symbol])} on your shares."
            )
        case "top_payer":
            return _describe_top_payer(answer, incomes)
        case "portfolio_yield":
            return _describe_portfolio_yield(answer, incomes)
        case "payers":
            holdings = answer.format_count(len(answer.portfolio.holdings), "holding")
            verb = "pays" if len(incomes) == 1 else "pay"
            payers = f"{answer.format_number(len(incomes))} {verb}"
            return f"Of your {holdings}, {payers} dividends: {answer.join_names(incomes)}."
        case "non_payers":
            if names := answer.join_names(symbol for symbol in answer.relevant_symbols if symbol not in rates):
                return f"{names} paid no dividend in the past twelve months."
            return "Every one of your holdings pays a dividend."
    return None


def _describe_rate(answer: AnswerBuilder, rate: DividendRate) -> str:
    name = answer.get_name(rate.symbol)
    amount = f"{answer.format_price(rate.annual_amount, rate.currency)} a share"
    if frequency := FREQUENCY_PHRASES.get(rate.payment_count):
        payments = f"pays a dividend {frequency}, {amount} over the past year"
    else:
        payments = f"paid {amount} over the past year, in {answer.format_count(rate.payment_count, 'dividend')}"
    return f"{name} {payments}, which is a yield of {_format_yield(answer, rate)} of its price."


def _describe_top_payer(answer: AnswerBuilder, incomes: Mapping[str, Decimal]) -> str:
    symbol, income = next(iter(incomes.items()))
    return f"{answer.get_name(symbol)} pays the most, about {answer.format_amount(income)} a year."


def _describe_portfolio_yield(answer: AnswerBuilder, incomes: Mapping[str, Decimal]) -> str | None:
    if answer.portfolio.total_value <= 0:
        return None
    percent = answer.format_percent(sum(incomes.values()) / answer.portfolio.total_value, digits=PRECISE_DIGITS)
    return f"The yield of {answer.scope}, its yearly dividends as a share of its value, is {percent}."


def _describe_income_arithmetic(answer: AnswerBuilder, rate: DividendRate) -> str | None:
    position = answer.find_position(rate.symbol)
    if position is None:
        return None
    product = describe_product(answer, position.quantity, rate.annual_amount, rate.currency, position.multiplier)
    return f"{answer.get_name(rate.symbol)}: {product}."


def _format_yield(answer: AnswerBuilder, rate: DividendRate) -> str:
    return answer.format_percent(rate.dividend_yield, digits=PRECISE_DIGITS)


def _build_row(answer: AnswerBuilder, rate: DividendRate, income: Decimal) -> ListCardRow:
    detail = f"{_format_yield(answer, rate)} yield"
    return ListCardRow(answer.get_name(rate.symbol), answer.format_amount(income), detail, symbol=rate.symbol)
