"""A requested period in words."""

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.inputs.periods import TODAY_CODE
from plainstake.assistant.analyses.requests import RequestedPeriod

PERIOD_PHRASES = {
    TODAY_CODE: "today",
    Period.ONE_WEEK: "over the past week",
    Period.ONE_MONTH: "over the past month",
    Period.YEAR_TO_DATE: "so far this year",
    Period.ONE_YEAR: "over the past year",
    Period.ALL: "in all the history I have",
}


def describe_period(period: RequestedPeriod) -> str:
    return PERIOD_PHRASES.get(period.code, period.label)


def describe_unmeasurable_reason(period: RequestedPeriod) -> str:
    return "I only have prices up to today" if period.start_date else "I don’t know its dates, so name a day or a month"
