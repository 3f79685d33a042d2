import pytest

from dev.fakes.assistant import FakeAssistant
from plainstake.assistant.built_in import BuiltInAssistant
from plainstake.assistant.language_model.assistant import LanguageModelAssistant
from tests.assistant.language_model.chat_server import echo_first_finding, request_tool
from tests.contracts.assistant import OPTIONS_QUESTION, AssistantContract

TOOL_REPLIES_BY_QUESTION = {
    OPTIONS_QUESTION: request_tool("holding_options", holding_reference="largest"),
    "What do I own?": request_tool("portfolio_summary"),
    "Sell 10 shares of AAA": request_tool("trade_request"),
    "Let me know if AAA drops below 90": request_tool("create_alert"),
}


class TestBuiltInAssistant(AssistantContract):
    @pytest.fixture
    def assistant(self):
        return BuiltInAssistant()


class TestFakeAssistant(AssistantContract):
    @pytest.fixture
    def assistant(self):
        return FakeAssistant()


class TestLanguageModelAssistant(AssistantContract):
    @pytest.fixture
    def assistant(self, chat_server):
        chat_server.replies = [
            lambda body: TOOL_REPLIES_BY_QUESTION[body["messages"][-1]["content"]],
            echo_first_finding,
        ]
        return LanguageModelAssistant()
