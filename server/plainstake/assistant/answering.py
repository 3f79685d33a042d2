"""The worker's side of a question."""

import logging
from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from redis import RedisError

from plainstake.assistant.answer_storage import complete_answer, fail_answer, save_partial_answer, update_message
from plainstake.assistant.interface import AssistantTimeoutError, Question, get_assistant
from plainstake.assistant.models import UNFINISHED_STATUSES, AnswerErrorCode, Message, MessageStatus
from plainstake.assistant.selectors import list_earlier_turns

REQUEUE_DELAY = timedelta(seconds=5)
RESTART_DELAY = timedelta(seconds=30)
STALL_TIMEOUT = timedelta(seconds=45)

logger = logging.getLogger(__name__)


def generate_answer(message_id: UUID) -> None:
    """Answer a pending message. Of several concurrent calls, only the one that claims it does any work."""
    pending_messages = Message.objects.filter(id=message_id, status=MessageStatus.PENDING)
    message = pending_messages.select_related("question", "conversation__user").first()
    if message is None or not update_message(message, status=MessageStatus.STREAMING):
        return
    try:
        _stream_answer(message)
    except AssistantTimeoutError:
        fail_answer(message, AnswerErrorCode.TIMEOUT)
    except RedisError:
        # requeue_pending_answers queues it again once Redis is back.
        update_message(message, status=MessageStatus.PENDING)
    except Exception:
        logger.exception("Answering message %s failed.", message_id)
        fail_answer(message, AnswerErrorCode.ASSISTANT_ERROR)


def restart_interrupted_answers() -> None:
    """Make the answers whose worker died pending again. The limit on their age allows one restart."""
    now = timezone.now()
    for message in Message.objects.filter(
        status=MessageStatus.STREAMING, updated_at__lt=now - RESTART_DELAY, created_at__gt=now - 2 * RESTART_DELAY
    ):
        update_message(message, status=MessageStatus.PENDING)


def list_unclaimed_answer_ids() -> list[UUID]:
    """Return the answers that have been pending for so long that their task may have been lost."""
    messages = Message.objects.filter(status=MessageStatus.PENDING, updated_at__lt=timezone.now() - REQUEUE_DELAY)
    return list(messages.values_list("id", flat=True))


def fail_answers_without_progress() -> None:
    """Fail the answers that neither a new task nor a restart has advanced."""
    stalled_messages = Message.objects.filter(
        status__in=UNFINISHED_STATUSES, updated_at__lt=timezone.now() - STALL_TIMEOUT
    )
    for message in stalled_messages.select_related("conversation"):
        fail_answer(message, AnswerErrorCode.TIMEOUT)


def _stream_answer(message: Message) -> None:
    assert message.question is not None
    earlier_turns = list_earlier_turns(message)
    question = Question(message.question.id, message.conversation.user, message.question.text, earlier_turns)
    for answer in get_assistant().stream_answer(question):
        if not save_partial_answer(message, answer):
            return
    complete_answer(message, answer)
