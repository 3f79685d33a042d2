from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.assistant.analyses.research_notes import ResearchNotes, get_research_notes
from plainstake.assistant.analyses.suggestions import SuggestionList, list_suggestions
from plainstake.common.serializers import OutputSerializer
from plainstake.market_data.services import ensure_market_data
from plainstake.market_data.symbols import normalize_symbol
from plainstake.users.authentication import get_request_user


class SuggestionListSerializer(OutputSerializer[SuggestionList]):
    class Meta:
        dataclass = SuggestionList


class ResearchNotesSerializer(OutputSerializer[ResearchNotes]):
    class Meta:
        dataclass = ResearchNotes


class SuggestionListView(APIView):
    @extend_schema(operation_id="listSuggestions", responses=SuggestionListSerializer)
    def get(self, request: Request) -> Response:
        return Response(SuggestionListSerializer(list_suggestions(get_request_user(request))).data)


class ResearchNotesView(APIView):
    @extend_schema(operation_id="getResearchNotes", responses=ResearchNotesSerializer)
    def get(self, request: Request, symbol: str) -> Response:
        symbol = normalize_symbol(symbol)
        ensure_market_data([symbol])
        return Response(ResearchNotesSerializer(get_research_notes(get_request_user(request), symbol)).data)
