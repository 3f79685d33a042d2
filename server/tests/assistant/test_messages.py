import subprocess
import sys
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone
from redis import RedisError

from config.settings.connections import build_channel_layer_settings
from plainstake.assistant.answer import DISCLAIMER
from plainstake.assistant.answering import REQUEUE_DELAY, RESTART_DELAY, STALL_TIMEOUT
from plainstake.assistant.interface import AssistantTimeoutError
from plainstake.assistant.models import Message
from plainstake.assistant.services import store_question
from plainstake.assistant.tasks import answer_question, fail_stalled_answers, requeue_pending_answers
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("stub_assistant")


@pytest.fixture
def messages_path(conversation):
    return f"/conversations/{conversation.id}/messages"


@pytest.fixture
def pending_answer(user, conversation):
    return store_question(user=user, conversation_id=conversation.id, text="why am I up?")


def fail_stalled_answers_after(delay):
    with time_machine.travel(timezone.now() + delay):
        fail_stalled_answers()


def test_question_is_accepted_with_a_pending_answer(api_client, messages_path):
    response = api_client.post(messages_path, {"text": "why am I up?"})

    assert (response.status_code, response.json()["role"], response.json()["status"]) == (202, "assistant", "pending")


def test_text_is_plain_and_ends_with_the_disclaimer(ask_question):
    assert ask_question("why?")["text"] == f"You’re up $1,054 today. Nvidia won a chip order.\n\n{DISCLAIMER}"


def test_sentence_cites_its_source_by_number(ask_question):
    answer = ask_question("why?")

    assert answer["sections"][0]["sentences"][1] == {"text": "Nvidia won a chip order.", "source_numbers": [1]}
    assert answer["sources"] == [
        {"title": "Chip order", "publisher": "Example Wire", "date": "2026-01-08", "url": None}
    ]


def test_reasoning_lists_the_steps(ask_question):
    assert ask_question("why?")["reasoning"] == "Worked out the effect: 240 shares × $4.39 = $1,054"


def test_messages_are_listed_newest_first(api_client, messages_path, ask_question):
    with time_machine.travel(timezone.now(), tick=False):
        ask_question("why?")

    assert [message["role"] for message in api_client.get(messages_path).json()["results"]] == ["assistant", "user"]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("", "blank"), (" \n ", "blank"), ("x" * 2001, "max_length"), ("a\0b", "null_characters_not_allowed")],
)
def test_invalid_question_is_refused_with_its_cause(api_client, messages_path, text, expected_code):
    response = api_client.post(messages_path, {"text": text})

    assert get_error(response) == (400, expected_code)
    assert not Message.objects.exists()


def test_questions_are_rate_limited_but_reading_is_not(api_client, messages_path):
    status_codes = [api_client.post(messages_path, {"text": ""}).status_code for _ in range(61)]

    assert (status_codes[-2:], api_client.get(messages_path).status_code) == ([400, 429], 200)


def test_repeated_request_with_one_id_is_answered_once(api_client, messages_path, stub_assistant):
    body = {"id": str(uuid4()), "text": "why?"}

    answer_ids = {api_client.post(messages_path, body).json()["id"] for _ in range(2)}

    assert (len(answer_ids), Message.objects.count(), len(stub_assistant.questions)) == (1, 2, 1)


def test_id_of_a_different_question_is_refused(api_client, messages_path, pending_answer):
    response = api_client.post(messages_path, {"id": str(pending_answer.question_id), "text": "something else"})

    assert get_error(response) == (409, "id_in_use")


def test_task_that_runs_twice_answers_once(pending_answer, stub_assistant):
    stub_assistant.after_first_update = lambda: answer_question(str(pending_answer.id))

    answer_question(str(pending_answer.id))

    assert len(stub_assistant.questions) == 1


def test_assistant_receives_earlier_turns(ask_question, stub_assistant):
    ask_question("why am I up?")
    ask_question("and this week?")

    [turn] = stub_assistant.questions[1].earlier_turns
    assert (turn.question_text, turn.symbols, turn.request.intent) == ("why am I up?", ("NVDA",), "daily_movers")


@pytest.mark.parametrize(
    ("error", "expected_code"), [(AssistantTimeoutError(), "timeout"), (RuntimeError(), "assistant_error")]
)
def test_failure_keeps_the_question_and_drops_the_partial_answer(ask_question, stub_assistant, error, expected_code):
    stub_assistant.fail_with(error)

    answer = ask_question("why?")

    assert (answer["status"], answer["error_code"], answer["steps"]) == ("failed", expected_code, [])
    assert Message.objects.get(id=answer["question_id"]).text == "why?"


def test_retry_completes_a_failed_answer(api_client, messages_path, ask_question, stub_assistant):
    stub_assistant.fail_with(AssistantTimeoutError())
    answer_path = f"{messages_path}/{ask_question('why?')['id']}"
    stub_assistant.after_first_update = None

    assert api_client.post(f"{answer_path}/retry").status_code == 202

    answer = api_client.get(answer_path).json()
    assert (answer["status"], answer["error_code"]) == ("complete", None)


def test_retry_leaves_a_complete_answer_unchanged(api_client, messages_path, ask_question):
    answer = ask_question("why?")

    assert api_client.post(f"{messages_path}/{answer['id']}/retry").json() == answer


def test_retry_of_a_question_is_refused(api_client, messages_path, pending_answer):
    response = api_client.post(f"{messages_path}/{pending_answer.question_id}/retry")

    assert get_error(response) == (409, "not_an_answer")


@pytest.mark.parametrize(("margin_seconds", "expected_status"), [(-5, "pending"), (5, "failed")])
def test_answer_fails_only_after_the_stall_timeout(pending_answer, margin_seconds, expected_status):
    fail_stalled_answers_after(STALL_TIMEOUT + timedelta(seconds=margin_seconds))

    assert Message.objects.get(id=pending_answer.id).status == expected_status


@pytest.mark.parametrize(("margin_seconds", "expected_status"), [(-2, "pending"), (2, "complete")])
def test_answer_with_a_lost_task_is_queued_again_after_a_delay(pending_answer, margin_seconds, expected_status):
    with time_machine.travel(pending_answer.updated_at + REQUEUE_DELAY + timedelta(seconds=margin_seconds)):
        requeue_pending_answers()

    assert Message.objects.get(id=pending_answer.id).status == expected_status


def test_answer_that_a_redis_outage_interrupts_is_pending_again(ask_question, stub_assistant):
    stub_assistant.after_first_update = Mock(side_effect=RedisError)

    assert ask_question("why?")["status"] == "pending"


@pytest.mark.parametrize(("delay_count", "expected_status"), [(0.9, "streaming"), (1.1, "pending"), (2.1, "streaming")])
def test_answer_whose_worker_died_is_restarted_once(pending_answer, delay_count, expected_status):
    Message.objects.filter(id=pending_answer.id).update(status="streaming")

    with time_machine.travel(pending_answer.updated_at + delay_count * RESTART_DELAY):
        requeue_pending_answers()

    assert Message.objects.get(id=pending_answer.id).status == expected_status


@pytest.mark.django_db(transaction=True)
def test_answer_completes_when_its_socket_events_cannot_be_sent(ask_question, settings, tmp_path):
    settings.CHANNEL_LAYERS = build_channel_layer_settings(f"unix://{tmp_path}/missing.sock")

    assert ask_question("why?")["status"] == "complete"


def test_late_worker_does_not_overwrite_a_stalled_answer(ask_question, stub_assistant):
    stub_assistant.after_first_update = lambda: fail_stalled_answers_after(2 * STALL_TIMEOUT)

    assert ask_question("why?")["status"] == "failed"


def test_conversation_deleted_while_streaming_stays_deleted(conversation, pending_answer, stub_assistant):
    stub_assistant.after_first_update = conversation.delete

    answer_question(str(pending_answer.id))

    assert not Message.objects.exists()


def test_web_process_does_not_import_the_assistants_libraries():
    script = "import sys, config.asgi, config.urls; print({'sklearn', 'openai'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "set()"
