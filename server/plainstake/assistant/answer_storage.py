"""Saves an answer as it grows, and publishes each change."""

from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator
from pydantic import TypeAdapter

from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.assistant.answer import DISCLAIMER, Answer
from plainstake.assistant.events import publish_message
from plainstake.assistant.models import AnswerErrorCode, Conversation, Message, MessageStatus
from plainstake.assistant.serializers import AnswerSectionSerializer, AnswerSourceSerializer, ReasoningStepSerializer
from plainstake.common.serializers import MAX_NAME_LENGTH

# Shared instances, because building a serializer's nested fields takes longer than serializing an answer.
SECTION_SERIALIZER = AnswerSectionSerializer()
STEP_SERIALIZER = ReasoningStepSerializer()
SOURCE_SERIALIZER = AnswerSourceSerializer()
REQUEST_ADAPTER: TypeAdapter[AnalysisRequest | None] = TypeAdapter(AnalysisRequest | None)


def shorten_title(text: str) -> str:
    return Truncator(" ".join(text.split())).chars(MAX_NAME_LENGTH)[:MAX_NAME_LENGTH]


def update_message(message: Message, **fields: Any) -> bool:
    """Write fields unless another process changed or deleted message since it was read. Return whether it wrote."""
    fields |= {"revision": message.revision + 1, "updated_at": timezone.now()}
    if not Message.objects.filter(id=message.id, revision=message.revision).update(**fields):
        return False
    for name, value in fields.items():
        setattr(message, name, value)
    return True


def save_partial_answer(message: Message, answer: Answer) -> bool:
    return _update_and_publish(message, text=answer.text, **_serialize_answer(answer))


@transaction.atomic
def complete_answer(message: Message, answer: Answer) -> None:
    conversation = message.conversation
    # Locked before the message, in the order that store_question and a deletion use.
    if not Conversation.objects.select_for_update().filter(id=conversation.id).exists():
        return
    text = f"{answer.text}\n\n{DISCLAIMER}"
    if not update_message(message, status=MessageStatus.COMPLETE, text=text, **_serialize_answer(answer)):
        return
    conversation.refresh_from_db()
    conversation.preview = answer.sections[0].sentences[0].text
    if message.question and answer.title and conversation.title == shorten_title(message.question.text):
        conversation.title = shorten_title(answer.title)
    conversation.save(update_fields=["title", "preview"])
    publish_message(message)


def fail_answer(message: Message, error_code: AnswerErrorCode) -> None:
    empty_content: dict[str, Any] = {"text": "", "sections": [], "steps": [], "sources": [], "follow_ups": []}
    _update_and_publish(message, status=MessageStatus.FAILED, error_code=error_code, **empty_content)


def _update_and_publish(message: Message, **fields: Any) -> bool:
    is_updated = update_message(message, **fields)
    if is_updated:
        publish_message(message)
    return is_updated


def _serialize_answer(answer: Answer) -> dict[str, Any]:
    return {
        "intent": answer.intent.value,
        "symbols": answer.symbols,
        "period": answer.period,
        "sections": list(map(SECTION_SERIALIZER.to_representation, answer.sections)),
        "steps": list(map(STEP_SERIALIZER.to_representation, answer.steps)),
        "sources": list(map(SOURCE_SERIALIZER.to_representation, answer.sources)),
        "follow_ups": answer.follow_ups,
        "last_request": REQUEST_ADAPTER.dump_python(answer.last_request, mode="json"),
    }
