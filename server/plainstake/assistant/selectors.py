from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from pydantic import TypeAdapter

from plainstake.assistant.answer import DISCLAIMER
from plainstake.assistant.interface import EarlierTurn
from plainstake.assistant.models import Conversation, Message, MessageRole, MessageStatus
from plainstake.users.models import User

MAX_EARLIER_TURN_COUNT = 4
TURN_ADAPTER = TypeAdapter(EarlierTurn)


def list_conversations(user: User) -> QuerySet[Conversation]:
    """Conversations with no message are left out."""
    return user.conversations.filter(last_message_at__isnull=False)


def get_conversation(user: User, conversation_id: UUID) -> Conversation:
    return get_object_or_404(user.conversations, id=conversation_id)


def get_message(user: User, conversation_id: UUID, message_id: UUID) -> Message:
    return get_object_or_404(Message, id=message_id, conversation_id=conversation_id, conversation__user=user)


def list_earlier_turns(answer: Message) -> list[EarlierTurn]:
    """Return the latest complete turns before answer, oldest first."""
    earlier_answers = answer.conversation.messages.filter(
        role=MessageRole.ASSISTANT, status=MessageStatus.COMPLETE, created_at__lt=answer.created_at
    )
    latest_answers = earlier_answers.select_related("question").defer("sections").order_by("-created_at")
    return [_build_turn(message) for message in reversed(latest_answers[:MAX_EARLIER_TURN_COUNT])]


def _build_turn(answer: Message) -> EarlierTurn:
    return TURN_ADAPTER.validate_python(
        {
            "question_text": answer.question.text if answer.question else "",
            "answer_text": answer.text.removesuffix(DISCLAIMER).strip(),
            "intent": answer.intent,
            "symbols": answer.symbols,
            "steps": answer.steps,
            "sources": answer.sources,
            "follow_ups": answer.follow_ups,
            "request": answer.last_request,
        }
    )
