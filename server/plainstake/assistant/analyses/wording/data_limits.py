"""The first and last reasoning steps of an answer about the portfolio: the data that was read, and its limits."""

from babel import dates

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import LOCALE, capitalize_first
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.brokers.models import ConnectionStatus
from plainstake.portfolio.results.overview import NoticeKind

NOTICE_TEMPLATES: dict[NoticeKind, str] = {
    "missing_price": "No price for {names}, so the total leaves that out.",
    "stale_price": "No current quote for {names}, so I used the last known price.",
    "missing_rate": "No exchange rate for {names}, so the total leaves that out.",
    "sync_failed": "The last sync with {names} failed, so recent trades may be missing.",
}


def add_holdings_step(answer: AnswerBuilder) -> None:
    portfolio = answer.portfolio
    holdings = answer.format_count(len(portfolio.holdings), "holding") if portfolio.holdings else "only cash"
    accounts = answer.scope if answer.request.account_id else answer.format_count(len(portfolio.accounts), "account")
    summary = f"{capitalize_first(holdings)} in {accounts}"
    if portfolio.as_of:
        synced_at = portfolio.as_of.astimezone(answer.context.time_zone)
        day_phrase = "" if synced_at.date() == answer.current_date else f" on {answer.format_date(synced_at.date())}"
        summary += f", synced{day_phrase} at {dates.format_time(synced_at, 'h:mm a', locale=LOCALE)}"
    answer.add_step("Read your holdings", f"{summary}.")


def add_data_limits(answer: AnswerBuilder) -> None:
    """Add a step that names what is missing, stale or converted, and offer to repair an expired connection."""
    portfolio = answer.portfolio
    limits = [
        NOTICE_TEMPLATES[notice.kind].format(names=answer.join_truncated(notice.names)) for notice in portfolio.notices
    ]
    for connection in portfolio.connections:
        if connection.status == ConnectionStatus.NEEDS_REAUTH:
            limits.append(f"{connection.broker_name} needs you to sign in again, so its holdings may be out of date.")
            label = f"Reconnect {connection.broker_name}"
            answer.actions.append(AnswerAction(kind="reconnect_broker", label=label, connection_id=connection.id))
    if portfolio.history_progress is not None:
        limits.append("Your history is still loading, so figures about the past may change.")
    if portfolio.fx_rate_date:
        limits.append(
            f"Amounts are in {portfolio.currency} at the rate of {answer.format_date(portfolio.fx_rate_date)}."
        )
    answer.add_step("Noted the limits of the data", *limits)
