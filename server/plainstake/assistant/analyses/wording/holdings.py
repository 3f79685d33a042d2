"""Wording and rankings of the user's holdings that several analyses share."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from babel import dates

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import LOCALE, get_tone, join_words
from plainstake.assistant.analyses.requests import HoldingReference
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.market_data.dividends import DividendRate
from plainstake.portfolio.results.overview import NoticeKind, Portfolio, Position

NOTICE_TEMPLATES: dict[NoticeKind, str] = {
    "missing_price": "No price for {names}, so the total leaves that out.",
    "stale_price": "No current quote for {names}, so I used the last known price.",
    "missing_rate": "No exchange rate for {names}, so the total leaves that out.",
    "sync_failed": "The last sync with {names} failed, so recent trades may be missing.",
}
MAX_NAMED_COUNT = 3
EXAMPLE_FALL = Decimal("0.2")


def resolve_reference(portfolio: Portfolio, reference: HoldingReference) -> Position | None:
    if reference in (HoldingReference.LARGEST, HoldingReference.SMALLEST):
        ranked_positions = [position for position in portfolio.holdings if position.value is not None]
    else:
        ranked_positions = rank_by_gain_return(portfolio)
    if not ranked_positions:
        return None
    return ranked_positions[0 if reference in (HoldingReference.LARGEST, HoldingReference.BEST) else -1]


def rank_by_gain_return(portfolio: Portfolio) -> list[Position]:
    """Best first. Positions without a cost basis are left out."""
    known_positions = [position for position in portfolio.holdings if position.gain_return is not None]
    return sorted(known_positions, key=lambda position: -(position.gain_return or 0))


def sum_unrealized_gain(portfolio: Portfolio) -> tuple[Decimal, Decimal] | None:
    """Return the gain and the cost basis of the positions whose gain is known."""
    amounts = [(item.gain, item.cost_basis) for item in portfolio.holdings if item.gain is not None]
    if not amounts:
        return None
    return sum((gain for gain, _ in amounts), Decimal(0)), sum((cost or Decimal(0) for _, cost in amounts), Decimal(0))


def describe_unrealized_gain(answer: AnswerBuilder) -> str | None:
    totals = sum_unrealized_gain(answer.portfolio)
    if totals is None:
        return None
    gain, cost_basis = totals
    answer.add_step(
        "Compared value with cost",
        f"{answer.format_amount(cost_basis + gain)} now − {answer.format_amount(cost_basis)} paid = "
        f"{answer.format_amount(gain)}, for the holdings whose cost your broker reports.",
    )
    return answer.describe_amount_change(gain, gain / cost_basis if cost_basis > 0 else None)


def estimate_annual_incomes(answer: AnswerBuilder, rates: Iterable[DividendRate]) -> dict[str, Decimal]:
    """Return what each long position would pay in a year at its rate, in the display currency, largest first."""
    values = {item.symbol: item.value for item in answer.portfolio.holdings if item.value and item.value > 0}
    incomes = {rate.symbol: values[rate.symbol] * rate.dividend_yield for rate in rates if rate.symbol in values}
    return dict(sorted(incomes.items(), key=lambda item: -item[1]))


def join_limited(answer: AnswerBuilder, names: Sequence[str]) -> str:
    """Return "A, B and C", or "A, B, C and 4 more"."""
    if len(names) <= MAX_NAMED_COUNT + 1:
        return join_words(names)
    return join_words([*names[:MAX_NAMED_COUNT], f"{answer.format_number(len(names) - MAX_NAMED_COUNT)} more"])


def describe_quantity(answer: AnswerBuilder, quantity: Decimal, multiplier: Decimal) -> str:
    return answer.format_shares(quantity, "share" if multiplier == 1 else "contract")


def describe_stake(answer: AnswerBuilder, value: Decimal, weight: Decimal | None) -> str:
    """Return "$44,952, or 35% of your portfolio"."""
    amount = answer.format_amount(value)
    return amount if weight is None else f"{amount}, or {answer.format_percent(weight)} of {answer.scope}"


def build_gain_row(answer: AnswerBuilder, position: Position) -> ListCardRow:
    return ListCardRow(
        label=answer.get_name(position.symbol),
        detail=answer.format_amount(position.gain or Decimal(0), "always"),
        value=answer.format_percent(position.gain_return or 0, "always"),
        tone=get_tone(position.gain),
        symbol=position.symbol,
    )


def add_holdings_step(answer: AnswerBuilder) -> None:
    portfolio = answer.portfolio
    detail = (
        f"{answer.format_count(len(portfolio.holdings), 'holding')} in "
        f"{answer.scope if answer.request.account_id else answer.format_count(len(portfolio.accounts), 'account')}"
    )
    if portfolio.as_of:
        synced_at = portfolio.as_of.astimezone(answer.context.time_zone)
        day_phrase = "" if synced_at.date() == answer.current_date else f" on {answer.format_date(synced_at.date())}"
        detail += f", synced{day_phrase} at {dates.format_time(synced_at, 'h:mm a', locale=LOCALE)}"
    answer.add_step("Read your holdings", f"{detail}.")


def add_value_step(answer: AnswerBuilder, position: Position) -> None:
    if position.price is None or position.value is None:
        return
    factors = [
        describe_quantity(answer, position.quantity, position.multiplier) + (" short" if position.quantity < 0 else ""),
        answer.format_price(position.price, position.price_currency),
    ]
    if position.multiplier != 1:
        factors.append(answer.format_number(position.multiplier))
    detail = f"{' × '.join(factors)} = {answer.format_amount(position.value)}"
    if position.weight is not None:
        total_value = answer.format_amount(answer.portfolio.total_value)
        detail += f".\nDivided by your total of {total_value}, that’s {answer.format_percent(position.weight)}"
    answer.add_step(f"Valued your {answer.get_name(position.symbol)} position", f"{detail}.")


def add_data_limits(answer: AnswerBuilder) -> None:
    """Add a step that names what is missing, stale or converted, and offer to repair an expired connection."""
    portfolio = answer.portfolio
    limits = [
        NOTICE_TEMPLATES[notice.kind].format(names=join_limited(answer, notice.names)) for notice in portfolio.notices
    ]
    for connection in portfolio.connections:
        if connection.status == "needs_reauth":
            limits.append(f"{connection.broker_name} needs you to sign in again, so its holdings may be out of date.")
            label = f"Reconnect {connection.broker_name}"
            answer.actions.append(AnswerAction(kind="reconnect_broker", label=label, connection_id=connection.id))
    if portfolio.history_progress is not None:
        limits.append("Your history is still loading, so figures about the past may change.")
    if portfolio.fx_rate_date:
        limits.append(
            f"Amounts are in {portfolio.currency} at the rate of {answer.format_date(portfolio.fx_rate_date)}."
        )
    if limits:
        answer.add_step("Noted the limits of the data", "\n".join(limits))


def describe_fall_cost(answer: AnswerBuilder, value: Decimal, name: str) -> str:
    """Return the sentence that turns the size of a position into money at risk."""
    loss = abs(value) * EXAMPLE_FALL
    direction = "fall" if value > 0 else "rise"
    return f"A {answer.format_percent(EXAMPLE_FALL)} {direction} in {name} would cost you {answer.format_amount(loss)}."
