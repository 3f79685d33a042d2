"""Chooses the analysis that covers a request's period and subject, which can differ from the classified intent."""

from dataclasses import replace

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.inputs.holdings import resolve_reference
from plainstake.assistant.analyses.inputs.periods import TODAY_CODE
from plainstake.assistant.analyses.question import SYMBOL_MASK, QuestionMatcher
from plainstake.assistant.analyses.requests import AnalysisRequest, HoldingReference, Intent, RequestedPeriod
from plainstake.baskets.models import Basket
from plainstake.portfolio.results.overview import Portfolio

# These describe a change over time, and differ in the period and the subject.
CHANGE_INTENTS = {Intent.DAILY_MOVERS, Intent.WEEKLY_CHANGES, Intent.PERFORMANCE}
DEFAULT_PERIODS = {
    Intent.DAILY_MOVERS: RequestedPeriod(TODAY_CODE),
    Intent.WEEKLY_CHANGES: RequestedPeriod(Period.ONE_WEEK),
}
# A holding to leave out: "without Nvidia", "if I had never bought my largest position", "take Nvidia out".
EXCLUSION_PATTERN = (
    r"\b(without|excluding|ex|except( for)?|minus|ignoring|not counting|apart from|(leave|take|strip) out"
    r"|(never|hadn'?t|didn'?t) (bought|buy|owned|own|held|hold)) (my |the )?"
    rf"({SYMBOL_MASK}|largest|biggest|top|best|worst)|(leave|take) {SYMBOL_MASK} out"
)


def route_request(request: AnalysisRequest, context: AnalysisContext) -> AnalysisRequest:
    """For example, performance "today" goes to daily_movers, and performance of one holding to holding_position."""
    portfolio = context.get_snapshot(request.account_id).portfolio
    request = _resolve_symbols(request, portfolio)
    intent = request.intent
    period = request.period or DEFAULT_PERIODS.get(request.intent)
    if intent in CHANGE_INTENTS and request.symbols and QuestionMatcher(request).has_mention(EXCLUSION_PATTERN):
        return replace(request, intent=Intent.PERFORMANCE, period=period)
    if intent in {*CHANGE_INTENTS, Intent.HOLDING_POSITION} and period and _is_last_session(period, portfolio, context):
        return replace(request, intent=Intent.DAILY_MOVERS)
    if intent in {*CHANGE_INTENTS, Intent.PORTFOLIO_SUMMARY} and request.symbols:
        is_held = {position.symbol for position in portfolio.holdings}.issuperset(request.symbols)
        return replace(request, intent=Intent.HOLDING_POSITION if is_held else Intent.TICKER_RESEARCH, period=period)
    if intent is Intent.WEEKLY_CHANGES and period and period.code == Period.ONE_WEEK:
        return request
    if intent in CHANGE_INTENTS:
        return replace(request, intent=Intent.PERFORMANCE)
    if intent is Intent.BASKET_STATUS and _is_about_portfolio_balance(request, context):
        return replace(request, intent=Intent.CONCENTRATION)
    return request


def _resolve_symbols(request: AnalysisRequest, portfolio: Portfolio) -> AnalysisRequest:
    """Replace "my largest position" with its symbol, unless the ranking is itself the question."""
    reference = request.holding_reference
    if request.symbols or reference is None or request.intent is Intent.PORTFOLIO_SUMMARY:
        return request
    if request.intent in CHANGE_INTENTS and reference in (HoldingReference.BEST, HoldingReference.WORST):
        return request
    position = resolve_reference(portfolio, reference)
    return replace(request, symbols=(position.symbol,)) if position else request


def _is_last_session(period: RequestedPeriod, portfolio: Portfolio, context: AnalysisContext) -> bool:
    """True for a period that starts on or after the last trading day, such as "yesterday" on a Sunday."""
    if period.code == TODAY_CODE:
        return True
    if period.start_date is None or period.end_date is None:
        return False
    return portfolio.trading_day <= period.start_date <= period.end_date <= context.today


def _is_about_portfolio_balance(request: AnalysisRequest, context: AnalysisContext) -> bool:
    """For a user without baskets, a question about rebalancing is about the whole portfolio."""
    text = request.text.lower()
    return "rebalanc" in text and "basket" not in text and not Basket.objects.filter(user=context.user).exists()
