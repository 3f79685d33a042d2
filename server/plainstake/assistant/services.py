"""Writes that a request or a recap starts. The worker's side is in answering.py."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from plainstake.assistant.answer import Answer
from plainstake.assistant.answer_storage import complete_answer, shorten_title, update_message
from plainstake.assistant.models import Conversation, Message, MessageRole, MessageStatus
from plainstake.common.errors import ConflictError
from plainstake.users.models import User


def create_conversation(*, user: User, conversation_id: UUID | None = None) -> Conversation:
    conversation, _ = Conversation.objects.get_or_create(id=conversation_id or uuid4(), defaults={"user": user})
    if conversation.user_id != user.id:
        raise ConflictError("id_in_use", f"id {conversation_id} belongs to another conversation.")
    return conversation


@transaction.atomic
def delete_conversation(*, user: User, conversation_id: UUID) -> None:
    _lock_conversation(user, conversation_id).delete()


@transaction.atomic
def store_question(*, user: User, conversation_id: UUID, text: str, question_id: UUID | None = None) -> Message:
    """Store a question and its pending answer, and return the answer. A repeated question_id stores nothing."""
    conversation = _lock_conversation(user, conversation_id)
    question, is_new = Message.objects.get_or_create(
        id=question_id or uuid4(),
        defaults={
            "conversation": conversation,
            "role": MessageRole.USER,
            "status": MessageStatus.COMPLETE,
            "text": text,
        },
    )
    if (question.conversation_id, question.role, question.text) != (conversation.id, MessageRole.USER, text):
        raise ConflictError("id_in_use", f"id {question_id} belongs to another message.")
    if not is_new:
        return question.answer
    conversation.title = conversation.title or shorten_title(text)
    conversation.last_message_at = question.created_at
    conversation.save(update_fields=["title", "last_message_at"])
    return conversation.messages.create(
        question=question,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.PENDING,
        # Messages are ordered by created_at, and an answer directly follows its question.
        created_at=question.created_at + timedelta(microseconds=1),
    )


def reset_failed_answer(answer: Message) -> Message:
    """Make a failed answer pending again. An answer in any other status is returned as it is."""
    if answer.role != MessageRole.ASSISTANT:
        raise ConflictError("not_an_answer", f"Message {answer.id} is a question; retry its answer instead.")
    if answer.status == MessageStatus.FAILED:
        update_message(answer, status=MessageStatus.PENDING, error_code=None)
        answer.refresh_from_db()
    return answer


@transaction.atomic
def create_finished_conversation(*, user: User, title: str, answer: Answer) -> Conversation:
    """Store a conversation whose only message is a complete answer, such as a recap."""
    conversation = Conversation.objects.create(user=user, title=shorten_title(title), last_message_at=timezone.now())
    message = conversation.messages.create(role=MessageRole.ASSISTANT, status=MessageStatus.STREAMING)
    complete_answer(message, answer)
    return conversation


def _lock_conversation(user: User, conversation_id: UUID) -> Conversation:
    return get_object_or_404(user.conversations.select_for_update(), id=conversation_id)
