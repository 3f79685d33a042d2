"""The content of a scheduled recap: a stored conversation, made by the same analyses that answer questions."""

from decimal import Decimal

from plainstake.alerts.recaps import Recap
from plainstake.alerts.schedules import Schedule
from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.dispatch import run_analysis
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.answer import compose_answer
from plainstake.assistant.services import create_finished_conversation
from plainstake.portfolio.selectors.performance import get_performance
from plainstake.portfolio.snapshot import Snapshot
from plainstake.users.models import User


def create_recap(user: User, schedule: Schedule) -> Recap:
    context = AnalysisContext(user)
    intent, name = (Intent.WEEKLY_CHANGES, "Weekly") if schedule.is_weekly else (Intent.DAILY_MOVERS, "Daily")
    request = AnalysisRequest(intent=intent, text="")
    conversation = create_finished_conversation(
        user=user,
        title=f"{name} recap, {context.today:%B} {context.today.day}",
        answer=compose_answer([run_analysis(request, context)], [request]),
    )
    return Recap(conversation.id, _get_portfolio_return(context.get_snapshot(), schedule))


def _get_portfolio_return(snapshot: Snapshot, schedule: Schedule) -> Decimal | None:
    if not snapshot.portfolio.accounts:
        return None
    if not schedule.is_weekly:
        return Decimal(str(snapshot.portfolio.day_return))
    performance = get_performance(snapshot, Period.ONE_WEEK)
    return None if performance.is_partial_period else Decimal(str(performance.portfolio_return))
