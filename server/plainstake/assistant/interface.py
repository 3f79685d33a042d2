"""The Assistant interface. The ASSISTANT setting names the implementation."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.results import AnswerSource, ReasoningStep
from plainstake.assistant.answer import Answer
from plainstake.common.providers import load_provider
from plainstake.users.models import User


class AssistantError(Exception):
    """The question could not be answered. The user can retry it."""


class AssistantTimeoutError(AssistantError):
    pass


@dataclass(frozen=True, kw_only=True)
class EarlierTurn:
    question_text: str
    answer_text: str
    intent: Intent
    symbols: tuple[str, ...] = ()
    steps: Sequence[ReasoningStep] = ()
    sources: Sequence[AnswerSource] = ()
    follow_ups: Sequence[str] = ()
    # None where no analysis ran, as for a clarification.
    request: AnalysisRequest | None = None


@dataclass(frozen=True)
class Question:
    id: UUID
    user: User
    text: str
    # Oldest first.
    earlier_turns: Sequence[EarlierTurn] = ()


class Assistant(Protocol):
    def warm_up(self) -> None:
        """Load what the first question would otherwise wait for. Called once, when a worker starts."""

    def stream_answer(self, question: Question) -> Iterator[Answer]:
        """Yield the whole answer so far, at least once. The last value is final. Raise AssistantError on failure."""


def get_assistant() -> Assistant:
    assistant: Assistant = load_provider("ASSISTANT")
    return assistant
