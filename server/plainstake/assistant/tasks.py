import gc
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_init

from plainstake.alerts.recaps import fire_due_recaps
from plainstake.assistant.answering import (
    fail_answers_without_progress,
    generate_answer,
    list_unclaimed_answer_ids,
    restart_interrupted_answers,
)
from plainstake.assistant.interface import get_assistant
from plainstake.assistant.recaps import create_recap

ANSWER_QUEUE = "answers"


@shared_task
def answer_question(message_id: str) -> None:
    generate_answer(UUID(message_id))


@shared_task
def requeue_pending_answers() -> None:
    restart_interrupted_answers()
    for message_id in list_unclaimed_answer_ids():
        answer_question.delay(str(message_id))


@shared_task
def fail_stalled_answers() -> None:
    fail_answers_without_progress()


@shared_task
def send_recaps() -> None:
    fire_due_recaps(create_recap)


@worker_init.connect
def warm_up_assistant(sender: Any, **kwargs: Any) -> None:
    """Runs before a prefork worker forks, so that its processes share one trained classifier."""
    if ANSWER_QUEUE in sender.app.amqp.queues.consume_from:
        get_assistant().warm_up()
        # Otherwise each full collection walks scikit-learn's objects, and delays an answer.
        gc.freeze()
