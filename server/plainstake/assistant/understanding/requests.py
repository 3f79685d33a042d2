"""Fills an analysis request from an intent and the mentions of a question."""

import re
from dataclasses import replace

from plainstake.assistant.analyses.requests import AnalysisRequest, Intent, RequestedPeriod
from plainstake.assistant.understanding.mentions import Mentions
from plainstake.assistant.understanding.sizes import Size, find_side, find_size

TRADE_INTENTS = frozenset({Intent.HOLDING_OPTIONS, Intent.TRADE_REQUEST})
SUBJECT_REQUIRING_INTENTS = TRADE_INTENTS | {Intent.HOLDING_POSITION, Intent.TICKER_RESEARCH, Intent.ANALYST_VIEW}
GENERAL_INTENTS = frozenset({Intent.DEFINITION, Intent.UNSUPPORTED})
TIMELESS_INTENTS = GENERAL_INTENTS | TRADE_INTENTS | {Intent.CREATE_ALERT, Intent.GOAL_PROGRESS}
INTENTS_BY_FIXED_PERIOD = {"1D": Intent.DAILY_MOVERS, "1W": Intent.WEEKLY_CHANGES}
FIXED_PERIODS_BY_INTENT = {intent: RequestedPeriod(code) for code, intent in INTENTS_BY_FIXED_PERIOD.items()}
# "Since Monday" is a question about this week.
WEEKDAY_LABEL_PATTERN = re.compile(r"since \w+day")


def build_request(intent: Intent, mentions: Mentions) -> AnalysisRequest:
    size = _find_relevant_size(intent, mentions)
    request = AnalysisRequest(
        intent=intent,
        text=mentions.text,
        symbols=mentions.symbols,
        holding_reference=None if intent in GENERAL_INTENTS else mentions.holding_reference,
        period=None if intent in TIMELESS_INTENTS else mentions.period,
        account_id=mentions.account.account_id if mentions.account and intent not in GENERAL_INTENTS else None,
        amount=size.amount,
        quantity=size.quantity,
        fraction=size.fraction,
        side=find_side(mentions.remaining_text) if intent in TRADE_INTENTS else None,
    )
    return fit_intent_to_period(request)


def fit_intent_to_period(request: AnalysisRequest) -> AnalysisRequest:
    """The daily and weekly analyses cover one period each. Any other period is a question about performance."""
    period = request.period
    if request.intent not in FIXED_PERIODS_BY_INTENT:
        return request
    if period is None or (request.intent == Intent.WEEKLY_CHANGES and WEEKDAY_LABEL_PATTERN.fullmatch(period.label)):
        return replace(request, period=FIXED_PERIODS_BY_INTENT[request.intent])
    if period.start_date and period.start_date == period.end_date:
        return replace(request, intent=Intent.DAILY_MOVERS)
    return replace(request, intent=INTENTS_BY_FIXED_PERIOD.get(period.code, Intent.PERFORMANCE))


def _find_relevant_size(intent: Intent, mentions: Mentions) -> Size:
    if intent in TRADE_INTENTS:
        return find_size(mentions.remaining_text)
    if intent == Intent.GOAL_PROGRESS:
        return Size(amount=find_size(mentions.text.lower()).amount)
    if intent == Intent.RISK:
        fraction = find_size(mentions.remaining_text).fraction
        # "Could I lose everything?" names no fall to simulate.
        return Size(fraction=fraction if fraction != 1 or mentions.has_subject else None)
    return Size()
