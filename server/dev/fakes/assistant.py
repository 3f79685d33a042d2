from collections.abc import Iterator

from dev.failures import Failure, begin_provider_call
from plainstake.assistant.answer import Answer
from plainstake.assistant.built_in import BuiltInAssistant
from plainstake.assistant.interface import AssistantError, AssistantTimeoutError, Question


class FakeAssistant(BuiltInAssistant):
    """The built-in assistant, unless a failure switch is on."""

    def stream_answer(self, question: Question) -> Iterator[Answer]:
        failures = begin_provider_call(Failure.ASSISTANT_DELAY)
        if Failure.ASSISTANT_TIMEOUT in failures:
            raise AssistantTimeoutError(f"The {Failure.ASSISTANT_TIMEOUT} switch is on.")
        if Failure.ASSISTANT_ERROR in failures:
            raise AssistantError(f"The {Failure.ASSISTANT_ERROR} switch is on.")
        yield from super().stream_answer(question)
