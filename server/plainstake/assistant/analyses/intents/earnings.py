"""When companies report, and how much the user has in them."""

from collections.abc import Sequence
from datetime import timedelta

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.inputs.periods import find_upcoming_window
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.holdings import describe_short_position, describe_value_and_weight
from plainstake.assistant.analyses.wording.market_facts import add_news_sentence, describe_earnings_date
from plainstake.market_data.interface import EarningsDate
from plainstake.market_data.selectors import get_earnings_dates, get_news, get_next_earnings

RESULTS_PATTERN = (
    r"\bbeat|\bmiss|\beps\b|estimate|expectation|revenue|profit|\bearn\b|guidance|surprise|recap|results from"
    r"|how (were|was|did)|\bgood\b"
)
PAST_REPORT_PATTERN = rf"\b(last|did|were|was)\b|latest|already|recent|happened|reported|{RESULTS_PATTERN}"
RECENT_REPORT_WINDOW = timedelta(days=120)
REPORT_NEWS_WINDOW = timedelta(days=2)


def answer_earnings(answer: AnswerBuilder) -> None:
    symbols = answer.relevant_symbols
    next_dates = get_next_earnings(symbols, answer.current_date)
    past_dates = get_earnings_dates(
        symbols, answer.current_date - RECENT_REPORT_WINDOW, answer.current_date - timedelta(days=1)
    )
    last_dates = {earnings.symbol: earnings for earnings in past_dates}
    coverage = f"a coming date for {answer.join_names(next_dates)}" if next_dates else "no coming date"
    answer.add_step("Checked the earnings calendar", f"It has {coverage}. Companies can move their dates.")
    if answer.symbols:
        answer.title = f"{answer.get_name(symbols[0])} earnings"
        answer.follow_ups = [
            f"What do analysts think of {symbols[0]}?",
            f"Any news on {symbols[0]}?",
            "What are earnings?",
        ]
        for symbol in symbols:
            _add_symbol_sentences(answer, symbol, last_dates.get(symbol), next_dates.get(symbol))
        return
    answer.title = "Earnings calendar"
    answer.follow_ups = ["What do analysts think of my holdings?", "When is my next dividend?"]
    if answer.question.has_mention(PAST_REPORT_PATTERN):
        _add_past_sentences(answer, sorted(last_dates.values(), key=lambda earnings: earnings.date, reverse=True))
    _add_calendar_sentences(answer, sorted(next_dates.values(), key=lambda earnings: earnings.date))


def _add_symbol_sentences(
    answer: AnswerBuilder, symbol: str, last_earnings: EarningsDate | None, next_earnings: EarningsDate | None
) -> None:
    name = answer.get_name(symbol)
    if answer.is_fund(symbol):
        answer.add_sentence(f"{name} is a fund, so it doesn’t report earnings, though the companies inside it do.")
        return
    if answer.question.has_mention(RESULTS_PATTERN):
        answer.add_sentence(
            f"I have {name}’s report dates and news, but not its results or analysts’ estimates for them."
        )
    if last_earnings and answer.question.has_mention(PAST_REPORT_PATTERN):
        answer.add_sentence(f"{name} last reported on {answer.format_date(last_earnings.date)}.")
        last_news_date = last_earnings.date + REPORT_NEWS_WINDOW
        if news := [story for story in get_news([symbol], last_earnings.date) if story.date <= last_news_date]:
            add_news_sentence(answer, news[-1])
    if next_earnings is None:
        answer.add_sentence(f"I have no date yet for {name}’s next earnings report.")
        return
    answer.add_sentence(f"{name} next reports earnings {describe_earnings_date(answer, next_earnings)}.")
    if len(answer.symbols) == 1:
        _add_position_sentence(answer, symbol)
        answer.actions.append(AnswerAction(kind="open_alert_form", label="Set a price alert", symbol=symbol))


def _add_past_sentences(answer: AnswerBuilder, past_dates: Sequence[EarningsDate]) -> None:
    if answer.question.has_mention(RESULTS_PATTERN):
        answer.add_sentence("I have your companies’ report dates, but not their results or analysts’ estimates.")
    if past_dates:
        answer.add_sentence(f"The latest to report: {_join_dates(answer, past_dates)}.")
    else:
        answer.add_sentence("I have no recent reports from your holdings.")


def _add_calendar_sentences(answer: AnswerBuilder, upcoming_dates: Sequence[EarningsDate]) -> None:
    if not upcoming_dates:
        holds_only_funds = all(position.is_fund for position in answer.portfolio.holdings)
        reason = ", because funds don’t report earnings" if holds_only_funds else ""
        answer.add_sentence(f"I have no coming earnings dates for your holdings{reason}.")
        return
    first, *later_dates = upcoming_dates
    window = find_upcoming_window(answer)
    due_dates = [earnings for earnings in upcoming_dates if window and window.includes(earnings.date)]
    if window and due_dates:
        answer.add_sentence(f"Reporting {window.phrase}: {_join_dates(answer, due_dates)}.")
        first = due_dates[0]
    else:
        if window:
            answer.add_sentence(f"None of your holdings{answer.account_phrase} reports earnings {window.phrase}.")
        answer.add_sentence(
            f"Your next report is {answer.get_name(first.symbol)}’s, {describe_earnings_date(answer, first)}."
        )
        if later_dates:
            answer.add_sentence(f"After that: {_join_dates(answer, later_dates[:2])}.")
    _add_position_sentence(answer, first.symbol)
    rows = (
        ListCardRow(
            answer.get_name(earnings.symbol),
            answer.format_date(earnings.date),
            answer.describe_days_until(earnings.date).capitalize(),
            symbol=earnings.symbol,
        )
        for earnings in upcoming_dates
    )
    answer.set_list_card("Coming earnings", rows)


def _add_position_sentence(answer: AnswerBuilder, symbol: str) -> None:
    position = answer.find_position(symbol)
    if position and position.value and position.value < 0:
        size = describe_short_position(answer, answer.get_name(symbol), position.value, position.weight)
        answer.add_sentence(f"Prices often jump or drop on a report, and you’re {size}.")
    elif position and position.value:
        answer.add_sentence(
            f"Prices often jump or drop on a report, and your {answer.get_name(symbol)} shares are worth "
            f"{describe_value_and_weight(answer, position.value, position.weight)}."
        )
    else:
        answer.add_sentence(
            "That’s when it publishes its latest three months of sales and profit, and prices often jump or drop "
            "on the day."
        )


def _join_dates(answer: AnswerBuilder, earnings_dates: Sequence[EarningsDate]) -> str:
    parts = [
        f"{answer.get_name(earnings.symbol)} on {answer.format_date(earnings.date)}" for earnings in earnings_dates
    ]
    return answer.join_truncated(parts)
