"""One streamed chat completion, read to its end."""

import re
import time
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

import openai
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from openai.types.chat import ChatCompletionChunk, ChatCompletionMessageParam, ChatCompletionToolParam
from openai.types.chat.chat_completion_chunk import ChoiceDeltaToolCall

READ_TIMEOUT_SECONDS = 15.0
MAX_OUTPUT_TOKENS = 2048
COMPLETE_FINISH_REASONS = ("stop", "tool_calls")
# A chat template can put the opening tag in the prompt, so that the reply has only the closing one.
THINKING_PATTERN = re.compile(r"\A.*</think>|<think>.*\Z", re.DOTALL)


class ChatError(Exception):
    """The server gave no complete reply."""


@dataclass
class ToolCall:
    id: str
    name: str = ""
    arguments: str = ""


@dataclass(frozen=True)
class ChatReply:
    # Without the model's own reasoning, which is never shown.
    text: str
    tool_calls: list[ToolCall]


class ChatClient:
    def __init__(self) -> None:
        # Without base_url, the library would send portfolio data to a hosted service.
        for setting_name in ("LANGUAGE_MODEL_URL", "LANGUAGE_MODEL_NAME"):
            if not getattr(settings, setting_name):
                raise ImproperlyConfigured(f"{setting_name} must be set when ASSISTANT is LanguageModelAssistant.")
        self.model_name: str = settings.LANGUAGE_MODEL_NAME
        # The library requires a key, also for a server that checks none.
        api_key = settings.LANGUAGE_MODEL_API_KEY or "unused"
        self.client = openai.OpenAI(base_url=settings.LANGUAGE_MODEL_URL, api_key=api_key, max_retries=0)

    def request_reply(
        self, messages: Sequence[ChatCompletionMessageParam], tools: Sequence[ChatCompletionToolParam], deadline: float
    ) -> ChatReply:
        """deadline is a value of time.monotonic()."""
        remaining_seconds = deadline - time.monotonic()
        _check_deadline(deadline)
        try:
            with self.client.chat.completions.create(
                model=self.model_name,
                messages=messages,
                tools=tools or openai.omit,
                temperature=0,
                max_tokens=MAX_OUTPUT_TOKENS,
                stream=True,
                timeout=min(READ_TIMEOUT_SECONDS, remaining_seconds),
            ) as chunks:
                return _join_chunks(_read_until_deadline(chunks, deadline))
        except (openai.OpenAIError, ValueError) as error:
            # The error's message can repeat the prompt, which must stay out of logs.
            raise ChatError(f"The request failed with {type(error).__name__}.") from None


def _check_deadline(deadline: float) -> None:
    if time.monotonic() >= deadline:
        raise ChatError("The deadline passed.")


def _read_until_deadline(chunks: Iterable[ChatCompletionChunk], deadline: float) -> Iterator[ChatCompletionChunk]:
    for chunk in chunks:
        _check_deadline(deadline)
        yield chunk


def _join_chunks(chunks: Iterable[ChatCompletionChunk]) -> ChatReply:
    text, finish_reason = "", None
    fragments: list[ChoiceDeltaToolCall] = []
    # The usage chunk has no choices.
    for choice in (choice for chunk in chunks for choice in chunk.choices or ()):
        finish_reason = choice.finish_reason or finish_reason
        if choice.delta:
            text += choice.delta.content or ""
            fragments += choice.delta.tool_calls or []
    # A cut stream ends without an error and without a finish_reason.
    if finish_reason not in COMPLETE_FINISH_REASONS:
        raise ChatError(f"finish_reason must be one of {COMPLETE_FINISH_REASONS}, got {finish_reason}.")
    return ChatReply(THINKING_PATTERN.sub("", text).strip(), _join_tool_calls(fragments))


def _join_tool_calls(fragments: Iterable[ChoiceDeltaToolCall]) -> list[ToolCall]:
    """Join fragments by index. Some servers give every call the index 0, so a new id also starts a new call."""
    calls: list[ToolCall] = []
    calls_by_index: dict[int, ToolCall] = {}
    for fragment in fragments:
        call = calls_by_index.get(fragment.index)
        if call is None or (fragment.id and fragment.id != call.id):
            call = calls_by_index[fragment.index] = ToolCall(fragment.id or f"call_{len(calls)}")
            calls.append(call)
        if fragment.function:
            call.name = fragment.function.name or call.name
            call.arguments += fragment.function.arguments or ""
    return calls
