import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken

from plainstake.assistant.events import READY_FRAME, get_answer_group_name, parse_access_token
from plainstake.users.sessions import authenticate_access_token, get_session_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# The client reconnects with a fresh access token.
CLOSE_CODE_UNAUTHENTICATED = 4401
# The client does not reconnect.
CLOSE_CODE_SESSION_ENDED = 4403


class AnswerConsumer(AsyncWebsocketConsumer):
    """Streams a user's answers. The first frame carries the access token, which keeps it out of URLs and logs."""

    close_timer: asyncio.Task[None] | None = None
    has_received_frame = False
    is_closed = False

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # Not in disconnect(), which Channels skips when a Redis error ends the consumer.
        try:
            await super().__call__(*args, **kwargs)
        finally:
            if self.close_timer:
                self.close_timer.cancel()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.has_received_frame:
            return
        self.has_received_frame = True
        try:
            session = await database_sync_to_async(authenticate_access_token)(parse_access_token(text_data or ""))
        except AuthenticationFailed:
            self.schedule_close(0)
            return
        # The base class leaves self.groups on disconnect.
        self.groups = [get_answer_group_name(session.user_id), get_session_group_name(session.id)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        # Bounds how long a socket outlives a session whose "session.ended" event was lost.
        self.schedule_close(AccessToken.lifetime.total_seconds())
        await self.send(READY_FRAME)

    async def forward_frame(self, event: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send(event["frame"])

    async def session_ended(self, event: dict[str, Any]) -> None:
        self.schedule_close(0, CLOSE_CODE_SESSION_ENDED)

    def schedule_close(self, delay_seconds: float, code: int = CLOSE_CODE_UNAUTHENTICATED) -> None:
        """Replace the pending close, if any."""

        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            self.is_closed = True
            await self.close(code)

        if self.close_timer:
            self.close_timer.cancel()
        self.close_timer = asyncio.create_task(close_after_delay())
