"""The "What to watch" card of the research screen."""

from dataclasses import dataclass

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.wording.watch_points import WatchPoint, list_watch_points
from plainstake.market_data.instrument_details import get_instrument_detail
from plainstake.users.models import User

MAX_WATCH_POINT_COUNT = 5


@dataclass(frozen=True)
class ResearchNotes:
    """What the user owns of the instrument, directly and through funds, is the watch point of kind "ownership"."""

    symbol: str
    is_held: bool
    watch_points: list[WatchPoint]


def get_research_notes(user: User, symbol: str) -> ResearchNotes:
    """Raise Http404 where symbol is not in the catalog."""
    instrument = get_instrument_detail(symbol)
    request = AnalysisRequest(intent=Intent.TICKER_RESEARCH, text="", symbols=(symbol,))
    answer = AnswerBuilder(request, AnalysisContext(user))
    watch_points = list_watch_points(answer, instrument)[:MAX_WATCH_POINT_COUNT]
    return ResearchNotes(symbol, answer.find_position(symbol) is not None, watch_points)
