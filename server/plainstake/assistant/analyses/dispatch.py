"""Runs the analysis of a request."""

from collections.abc import Callable
from dataclasses import replace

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
from plainstake.assistant.analyses.intents.holding_position.analysis import answer_holding_position
from plainstake.assistant.analyses.intents.performance.analysis import answer_performance
from plainstake.assistant.analyses.intents.portfolio_summary import answer_summary
from plainstake.assistant.analyses.intents.risk.analysis import answer_risk
from plainstake.assistant.analyses.intents.ticker_research.analysis import answer_ticker_research
from plainstake.assistant.analyses.intents.trade_request import answer_trade_request
from plainstake.assistant.analyses.intents.unsupported import answer_unsupported
from plainstake.assistant.analyses.intents.weekly_changes import answer_weekly_changes
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.results import AnalysisResult
from plainstake.assistant.analyses.routing import route_request
from plainstake.assistant.analyses.wording.data_limits import add_data_limits, add_holdings_step
from plainstake.assistant.analyses.wording.missing_data import (
    answer_without_connection,
    answer_without_holdings,
    answer_without_symbol,
)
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
# These work without a connection and without holdings.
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


def run_analysis(request: AnalysisRequest, context: AnalysisContext) -> AnalysisResult:
    """Answer any intent but CLARIFICATION. The result keeps the intent of request."""
    ensure_market_data(request.symbols)
    answer = AnswerBuilder(route_request(request, context), context)
    intent = answer.request.intent
    portfolio = answer.portfolio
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
