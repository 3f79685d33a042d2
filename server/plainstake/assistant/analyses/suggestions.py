"""The prompts that an empty conversation offers, drawn from the user's own holdings."""

from dataclasses import dataclass
from datetime import datetime
from decimal import ROUND_DOWN, Context, Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.users.models import User

ALERT_PRICE_FRACTION = Decimal("0.9")
ALERT_SIGNIFICANT_DIGITS = 2


@dataclass(frozen=True)
class Suggestion:
    intent: Intent
    text: str


@dataclass(frozen=True)
class SuggestionList:
    """as_of is the time of the oldest sync, and null without a connection."""

    holding_count: int
    as_of: datetime | None
    suggestions: list[Suggestion]


RECAP_SUGGESTION = Suggestion(Intent.CREATE_ALERT, "Send me a recap every Friday at 5pm")
GENERAL_SUGGESTIONS = [
    Suggestion(Intent.TICKER_RESEARCH, "Tell me about Apple"),
    Suggestion(Intent.DEFINITION, "What is an ETF?"),
    Suggestion(Intent.ANALYST_VIEW, "What do analysts think of Nvidia?"),
    Suggestion(Intent.EARNINGS, "When does Microsoft report earnings?"),
    Suggestion(Intent.CREATE_ALERT, "Tell me if TSLA moves 5% in a day"),
]


def list_suggestions(user: User) -> SuggestionList:
    answer = AnswerBuilder(AnalysisRequest(intent=Intent.PORTFOLIO_SUMMARY, text=""), AnalysisContext(user))
    portfolio = answer.portfolio
    if not portfolio.holdings:
        return SuggestionList(0, portfolio.as_of, GENERAL_SUGGESTIONS)
    suggestions = [
        Suggestion(Intent.PERFORMANCE, "Am I beating the S&P 500?"),
        Suggestion(Intent.DAILY_MOVERS, _build_move_question(answer)),
        Suggestion(Intent.CONCENTRATION, _build_concentration_question(answer)),
        Suggestion(Intent.WEEKLY_CHANGES, "What changed this week?"),
        _build_alert_suggestion(answer),
    ]
    return SuggestionList(len(portfolio.holdings), portfolio.as_of, suggestions)


def _build_move_question(answer: AnswerBuilder) -> str:
    day_change = answer.portfolio.day_change
    if not answer.is_trading_day_today or day_change == 0:
        return "What moved my portfolio?"
    direction = "up" if day_change > 0 else "down"
    return f"Why is my portfolio {direction} today?"


def _build_concentration_question(answer: AnswerBuilder) -> str:
    warning = next((warning for warning in answer.portfolio.concentration.warnings if not warning.is_fund), None)
    if warning is None:
        return "Am I diversified?"
    if warning.kind == "sector":
        return f"Do I have too much in {warning.name.lower()}?"
    return f"Do I own too much {answer.get_name(warning.name)}?"


def _build_alert_suggestion(answer: AnswerBuilder) -> Suggestion:
    """Prefer the second largest holding, because the largest is often the subject of another prompt."""
    prices = [
        (position.symbol, position.price)
        for position in answer.portfolio.holdings
        if position.price and not position.is_price_stale
    ]
    if not prices:
        return RECAP_SUGGESTION
    symbol, price = prices[1] if len(prices) > 1 else prices[0]
    threshold = Context(prec=ALERT_SIGNIFICANT_DIGITS, rounding=ROUND_DOWN).multiply(price, ALERT_PRICE_FRACTION)
    return Suggestion(Intent.CREATE_ALERT, f"Tell me if {symbol} drops below {threshold:f}")
