import json
from unittest.mock import AsyncMock

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from django.db import connections
from redis import RedisError

from config.asgi import application
from plainstake.assistant import consumers
from plainstake.users.sessions import authenticate_access_token, create_session, end_session
from tests.users.factories import UserFactory

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("stub_assistant")]

RECEIVE_TIMEOUT_SECONDS = 10


class SocketClient(ApplicationCommunicator):
    async def send_frame(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def receive_event(self):
        return json.loads((await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]

    async def authenticate(self, access_token):
        await self.send_frame(json.dumps({"type": "authenticate", "access_token": access_token}))
        assert await self.receive_event() == {"type": "ready"}


@pytest.fixture
def access_token(user):
    return create_session(user).access


@pytest.fixture
async def connect_socket():
    client = SocketClient(application, {"type": "websocket", "path": "/socket", "headers": []})

    async def connect():
        await client.send_input({"type": "websocket.connect"})
        assert (await client.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"
        return client

    yield connect
    await client.send_input({"type": "websocket.disconnect", "code": 1000})
    await client.wait(RECEIVE_TIMEOUT_SECONDS)
    await sync_to_async(connections.close_all)()


async def test_reasoning_streams_first_and_the_last_event_is_the_stored_answer(
    connect_socket, access_token, ask_question
):
    socket = await connect_socket()
    await socket.authenticate(access_token)

    stored_answer = await sync_to_async(ask_question)("why am I up?")

    first, second, last = [(await socket.receive_event())["message"] for _ in range(3)]
    assert (first["status"], first["text"], len(first["steps"])) == ("streaming", "", 1)
    assert first["revision"] < second["revision"] < last["revision"]
    assert last == stored_answer


async def test_another_users_answer_is_not_delivered(connect_socket, ask_question):
    socket = await connect_socket()
    await socket.authenticate(await sync_to_async(lambda: create_session(UserFactory()).access)())

    await sync_to_async(ask_question)("why am I up?")

    assert await socket.receive_nothing(0.3)


@pytest.mark.parametrize("frame", ["", "not json", "[]", "null", '{"type": "authenticate", "access_token": "wrong"}'])
async def test_invalid_first_frame_closes_the_socket(connect_socket, frame):
    socket = await connect_socket()

    await socket.send_frame(frame)

    assert await socket.receive_close_code() == consumers.CLOSE_CODE_UNAUTHENTICATED


async def test_socket_that_never_authenticates_is_closed(connect_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await connect_socket()

    assert await socket.receive_close_code() == consumers.CLOSE_CODE_UNAUTHENTICATED


async def test_socket_closes_when_its_session_ends(connect_socket, access_token):
    socket = await connect_socket()
    await socket.authenticate(access_token)

    await sync_to_async(lambda: end_session(authenticate_access_token(access_token)))()

    assert await socket.receive_close_code() == consumers.CLOSE_CODE_SESSION_ENDED


async def test_redis_error_leaves_no_close_timer_running(monkeypatch):
    monkeypatch.setattr(consumers.AnswerConsumer, "receive", AsyncMock(side_effect=RedisError))
    consumer = consumers.AnswerConsumer()
    socket = SocketClient(consumer, {"type": "websocket", "path": "/socket"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.send_frame("{}")

    with pytest.raises(RedisError):
        await socket.wait(RECEIVE_TIMEOUT_SECONDS)

    assert consumer.close_timer.cancelling()
