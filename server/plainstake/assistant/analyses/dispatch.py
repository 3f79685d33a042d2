"""Runs the analysis of a request."""

from collections.abc import Callable
from dataclasses import replace

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.intents.activity_history import answer_activity_history
from plainstake.assistant.analyses.intents.analyst_view import answer_analyst_view
from plainstake.assistant.analyses.intents.basket_status import answer_basket_status
from plainstake.assistant.analyses.intents.concentration.analysis import answer_concentration
from plainstake.assistant.analyses.intents.create_alert import answer_create_alert
from plainstake.assistant.analyses.intents.daily_movers.analysis import answer_daily_movers
from plainstake.assistant.analyses.intents.definition.analysis import answer_definition
from plainstake.assistant.analyses.intents.dividends.analysis import answer_dividends
from plainstake.assistant.analyses.intents.earnings import answer_earnings
from plainstake.assistant.analyses.intents.goal_progress import answer_goal_progress
from plainstake.assistant.analyses.intents.holding_options.analysis import answer_holding_options
from plainstake.assistant.analyses.intents.holding_position import answer_holding_position
from plainstake.assistant.analyses.intents.performance import answer_performance
from plainstake.assistant.analyses.intents.portfolio_summary import answer_summary
from plainstake.assistant.analyses.intents.risk.analysis import answer_risk
from plainstake.assistant.analyses.intents.ticker_research.analysis import answer_ticker_research
from plainstake.assistant.analyses.intents.trade_request import answer_trade_request
from plainstake.assistant.analyses.intents.unsupported import answer_unsupported
from plainstake.assistant.analyses.intents.weekly_changes import answer_weekly_changes
from plainstake.assistant.analyses.requests import AnalysisRequest, HoldingReference, Intent, RequestedPeriod
from plainstake.assistant.analyses.results import AnalysisResult
from plainstake.assistant.analyses.wording.holdings import add_data_limits, add_holdings_step, resolve_reference
from plainstake.assistant.analyses.wording.missing_data import (
    answer_without_connection,
    answer_without_holdings,
    answer_without_symbol,
)
from plainstake.assistant.analyses.wording.periods import TODAY_CODE
from plainstake.baskets.models import Basket
from plainstake.market_data.services import ensure_market_data

Analysis = Callable[[AnswerBuilder], None]

ANALYSES: dict[Intent, Analysis] = {
    Intent.PORTFOLIO_SUMMARY: answer_summary,
    Intent.PERFORMANCE: answer_performance,
    Intent.CONCENTRATION: answer_concentration,
    Intent.RISK: answer_risk,
    Intent.DAILY_MOVERS: answer_daily_movers,
    Intent.WEEKLY_CHANGES: answer_weekly_changes,
    Intent.HOLDING_POSITION: answer_holding_position,
    Intent.HOLDING_OPTIONS: answer_holding_options,
    Intent.ANALYST_VIEW: answer_analyst_view,
    Intent.TICKER_RESEARCH: answer_ticker_research,
    Intent.EARNINGS: answer_earnings,
    Intent.DIVIDENDS: answer_dividends,
    Intent.GOAL_PROGRESS: answer_goal_progress,
    Intent.BASKET_STATUS: answer_basket_status,
    Intent.ACTIVITY_HISTORY: answer_activity_history,
    Intent.DEFINITION: answer_definition,
    Intent.CREATE_ALERT: answer_create_alert,
    Intent.TRADE_REQUEST: answer_trade_request,
    Intent.UNSUPPORTED: answer_unsupported,
}
# These never start from the holdings.
STANDALONE_INTENTS = {
    Intent.GOAL_PROGRESS,
    Intent.BASKET_STATUS,
    Intent.DEFINITION,
    Intent.CREATE_ALERT,
    Intent.UNSUPPORTED,
}
# With a symbol these need only market data.
MARKET_INTENTS = {
    Intent.ANALYST_VIEW,
    Intent.TICKER_RESEARCH,
    Intent.EARNINGS,
    Intent.DIVIDENDS,
    Intent.RISK,
    Intent.DAILY_MOVERS,
}
# These have something to say about accounts that hold only cash.
CASH_INTENTS = {
    Intent.PORTFOLIO_SUMMARY,
    Intent.PERFORMANCE,
    Intent.WEEKLY_CHANGES,
    Intent.ACTIVITY_HISTORY,
    Intent.DIVIDENDS,
    Intent.TRADE_REQUEST,
}
# These describe a change over time, and differ in the period and the subject.
CHANGE_INTENTS = {Intent.DAILY_MOVERS, Intent.WEEKLY_CHANGES, Intent.PERFORMANCE}


def run_analysis(request: AnalysisRequest, context: AnalysisContext) -> AnalysisResult:
    """Answer any intent but CLARIFICATION. The result keeps the intent of request."""
    ensure_market_data(request.symbols)
    answer = AnswerBuilder(_route_request(_resolve_symbols(request, context), context), context)
    intent, portfolio = answer.request.intent, answer.portfolio
    if intent in STANDALONE_INTENTS or (intent in MARKET_INTENTS and answer.symbols):
        ANALYSES[intent](answer)
    elif intent is Intent.TICKER_RESEARCH:
        answer_without_symbol(answer)
    elif not portfolio.accounts:
        answer_without_connection(answer)
    else:
        add_holdings_step(answer)
        _choose_portfolio_analysis(answer)(answer)
        add_data_limits(answer)
    return replace(answer.build_result(), intent=request.intent)


def _choose_portfolio_analysis(answer: AnswerBuilder) -> Analysis:
    intent = answer.request.intent
    if not answer.portfolio.holdings and not answer.symbols and intent not in CASH_INTENTS:
        return answer_without_holdings
    if intent is Intent.HOLDING_POSITION and not answer.symbols:
        return answer_without_symbol
    return ANALYSES[intent]


def _resolve_symbols(request: AnalysisRequest, context: AnalysisContext) -> AnalysisRequest:
    """Replace "my largest position" with its symbol, unless the ranking is itself the question."""
    reference = request.holding_reference
    is_by_gain = reference in (HoldingReference.BEST, HoldingReference.WORST)
    is_ranking_question = request.intent is Intent.PORTFOLIO_SUMMARY or (
        is_by_gain and request.intent in CHANGE_INTENTS
    )
    if request.symbols or reference is None or is_ranking_question:
        return request
    position = resolve_reference(context.get_snapshot(request.account_id).portfolio, reference)
    return replace(request, symbols=(position.symbol,)) if position else request


def _is_after_last_session(period: RequestedPeriod, request: AnalysisRequest, context: AnalysisContext) -> bool:
    """Whether period has passed without a trading day, as "yesterday" has on a Sunday."""
    if period.start_date is None or period.end_date is None or period.end_date > context.today:
        return False
    return period.start_date > context.get_snapshot(request.account_id).portfolio.trading_day


def _is_about_portfolio_balance(request: AnalysisRequest, context: AnalysisContext) -> bool:
    """For a user without baskets, a question about rebalancing is about the whole portfolio."""
    text = request.text.lower()
    return "rebalanc" in text and "basket" not in text and not Basket.objects.filter(user=context.user).exists()


def _route_request(request: AnalysisRequest, context: AnalysisContext) -> AnalysisRequest:
    """Hand a request to the analysis that covers its period and subject: performance "today" is daily_movers."""
    default_codes = {Intent.DAILY_MOVERS: TODAY_CODE, Intent.WEEKLY_CHANGES: Period.ONE_WEEK}
    period = request.period
    if period is None and request.intent in default_codes:
        period = RequestedPeriod(default_codes[request.intent])
    is_change_question = request.intent in CHANGE_INTENTS
    is_day_question = period and (period.code == TODAY_CODE or _is_after_last_session(period, request, context))
    if is_day_question and (is_change_question or request.intent is Intent.HOLDING_POSITION):
        return replace(request, intent=Intent.DAILY_MOVERS)
    if request.intent is Intent.BASKET_STATUS and _is_about_portfolio_balance(request, context):
        return replace(request, intent=Intent.CONCENTRATION)
    if request.symbols and (is_change_question or request.intent is Intent.PORTFOLIO_SUMMARY):
        held_symbols = {position.symbol for position in context.get_snapshot(request.account_id).portfolio.holdings}
        intent = Intent.HOLDING_POSITION if held_symbols.issuperset(request.symbols) else Intent.TICKER_RESEARCH
        return replace(request, intent=intent, period=period)
    if (
        period
        and is_change_question
        and not (request.intent is Intent.WEEKLY_CHANGES and period.code == Period.ONE_WEEK)
    ):
        return replace(request, intent=Intent.PERFORMANCE, period=period)
    return request
