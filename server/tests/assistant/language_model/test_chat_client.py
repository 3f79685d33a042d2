import time

import pytest
from django.core.exceptions import ImproperlyConfigured

from plainstake.assistant.language_model.chat_client import ChatClient, ChatError, ToolCall
from tests.assistant.language_model.chat_server import STALL, build_call_chunk, build_chunk, reply_with_text


@pytest.fixture
def request_reply(chat_server):
    def _request_reply(reply, timeout_seconds=10):
        chat_server.replies = [reply]
        return ChatClient().request_reply([{"role": "user", "content": "Hi"}], [], time.monotonic() + timeout_seconds)

    return _request_reply


@pytest.mark.parametrize("setting_name", ["LANGUAGE_MODEL_URL", "LANGUAGE_MODEL_NAME"])
def test_missing_setting_is_named(chat_server, settings, setting_name):
    setattr(settings, setting_name, "")

    with pytest.raises(ImproperlyConfigured, match=setting_name):
        ChatClient()


def test_interleaved_fragments_are_joined_by_index(request_reply):
    reply = request_reply(
        [
            build_call_chunk(0, "a", "risk", '{"sym'),
            build_call_chunk(1, "b", "earnings", "{"),
            build_call_chunk(0, arguments='bols": []}'),
            build_call_chunk(1, arguments="}"),
            build_chunk("tool_calls"),
        ]
    )

    assert reply.tool_calls == [ToolCall("a", "risk", '{"symbols": []}'), ToolCall("b", "earnings", "{}")]


def test_new_id_at_the_same_index_is_a_new_call(request_reply):
    chunks = [build_call_chunk(0, "a", "risk", "{}"), build_call_chunk(0, "b", "earnings", "{}")]

    assert [call.name for call in request_reply([*chunks, build_chunk("tool_calls")]).tool_calls] == [
        "risk",
        "earnings",
    ]


def test_tool_calls_count_when_finish_reason_is_stop(request_reply):
    assert len(request_reply([build_call_chunk(0, "a", "risk", "{}"), build_chunk("stop")]).tool_calls) == 1


def test_usage_chunk_without_choices_is_skipped(request_reply):
    usage_chunks = [{"choices": [], "usage": {"total_tokens": 9}}, {"usage": {"total_tokens": 9}}, "[DONE]"]

    assert request_reply([*reply_with_text("Hello."), *usage_chunks]).text == "Hello."


@pytest.mark.parametrize(
    "chunks",
    [
        [build_chunk(reasoning="Maybe $5."), *reply_with_text("Hello.")],
        [build_chunk(reasoning_content="Maybe $5."), *reply_with_text("Hello.")],
        reply_with_text("<think>Maybe\n$5.</think>\nHello."),
        reply_with_text("Maybe $5.</think>Hello."),
        reply_with_text("Hello.<think>Maybe $5."),
    ],
    ids=["reasoning", "reasoning_content", "think tags", "closing tag only", "opening tag only"],
)
def test_reasoning_is_left_out_of_the_text(request_reply, chunks):
    assert request_reply(chunks).text == "Hello."


@pytest.mark.parametrize(
    "reply",
    [
        [build_chunk(content="You are up")],
        [build_chunk("length", content="You are up")],
        [build_chunk(content="You are up"), "{not json"],
        [{"error": {"message": "out of memory"}}],
        429,
        503,
    ],
    ids=["cut stream", "token limit", "malformed chunk", "error event", "429", "503"],
)
def test_incomplete_reply_is_an_error_and_is_not_retried(request_reply, chat_server, reply):
    with pytest.raises(ChatError):
        request_reply(reply)

    assert len(chat_server.request_bodies) == 1


def test_silent_server_times_out(request_reply):
    with pytest.raises(ChatError):
        request_reply([build_chunk(content="You"), STALL], timeout_seconds=0.5)


def test_endless_stream_ends_at_the_deadline(request_reply):
    endless_chunks = iter(lambda: build_chunk(content="very "), None)

    with pytest.raises(ChatError):
        request_reply(endless_chunks, timeout_seconds=0.5)
