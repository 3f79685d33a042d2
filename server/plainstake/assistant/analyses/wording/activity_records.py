"""The account activity of a period, with the steps and sentences that say how far back the records reach."""

from collections.abc import Collection
from datetime import date, timedelta

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.periods import is_measurable, resolve_date_range
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.periods import describe_period, describe_unmeasurable_reason
from plainstake.portfolio.results.changes import PortfolioActivity
from plainstake.portfolio.selectors.activities import list_activities


def load_activities(answer: AnswerBuilder, period: RequestedPeriod, types: Collection[str]) -> list[PortfolioActivity]:
    """Return the activities of period, newest first, limited to types and the question's symbols unless empty."""
    if not is_measurable(period, answer.portfolio.trading_day):
        return []
    date_range = resolve_date_range(period, answer.portfolio.trading_day)
    return list_activities(
        answer.snapshot, date_range.first_date, date_range.last_date, types=types, symbols=answer.symbols
    )


def add_activity_step(answer: AnswerBuilder, period: RequestedPeriod, activity_count: int) -> None:
    if not is_measurable(period, answer.portfolio.trading_day):
        return
    entries = answer.format_count(activity_count, "matching entry", "matching entries")
    answer.add_step(
        "Read your account activity",
        f"I found {entries} {describe_activity_period(answer, period)}. Brokers can take days to post the latest.",
    )


def describe_activity_period(answer: AnswerBuilder, period: RequestedPeriod) -> str:
    if period.code != Period.ALL:
        return describe_period(period)
    return f"since {answer.format_date(min(_list_first_dates(answer)))}, when my records start"


def describe_ended_period(period: RequestedPeriod) -> str:
    """Return " in 2025", or an empty string for a period that runs to today, whose latest activity is the latest."""
    return f" {describe_period(period)}" if period.end_date else ""


def add_empty_records_sentences(answer: AnswerBuilder, period: RequestedPeriod, subject: str) -> None:
    """Tell an absence of activities from an absence of records. subject is a plural such as "sales of Apple"."""
    first_date = min(_list_first_dates(answer))
    if not any(state.account.activity_start_date for state in answer.snapshot.states):
        answer.add_sentence(f"I can’t show {subject}, because your broker doesn’t share its transaction history.")
    elif period.end_date and period.end_date < first_date:
        answer.add_sentence(
            f"I can’t show {subject} {describe_period(period)}, because my records start on "
            f"{answer.format_date(first_date)}."
        )
    elif period.start_date is None and not is_measurable(period, answer.portfolio.trading_day):
        answer.add_sentence(
            f"I can’t show {subject} {describe_period(period)}: {describe_unmeasurable_reason(period)}."
        )
    else:
        answer.add_sentence(f"I see no {subject} {describe_activity_period(answer, period)}.")
        add_coverage_limit(answer, period)


def add_coverage_limit(answer: AnswerBuilder, period: RequestedPeriod) -> None:
    """Say where the records become complete, if that is later than the answer implies."""
    if not is_measurable(period, answer.portfolio.trading_day):
        return
    first_dates = _list_first_dates(answer)
    if period.code == Period.ALL:
        implied_date = min(first_dates)
    else:
        implied_date = resolve_date_range(period, answer.portfolio.trading_day).first_date
    if implied_date < max(first_dates):
        first_date = answer.format_date(max(first_dates))
        answer.add_sentence(f"My records are only complete from {first_date}, so anything earlier may be missing.")


def _list_first_dates(answer: AnswerBuilder) -> list[date]:
    """Return the first day of complete records for each account."""
    accounts = [state.account for state in answer.snapshot.states]
    return [
        account.activity_start_date + timedelta(days=1) if account.activity_start_date else account.created_at.date()
        for account in accounts
    ]
