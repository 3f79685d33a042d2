from uuid import uuid4

import pytest

from plainstake.assistant.answer import compose_answer
from plainstake.assistant.models import Conversation, Message
from plainstake.assistant.services import create_finished_conversation
from tests.assistant.factories import AnalysisResultFactory, ConversationFactory
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("stub_assistant")


def list_conversation_ids(api_client):
    return [conversation["id"] for conversation in api_client.get("/conversations").json()["results"]]


def test_repeated_creation_with_one_id_stores_one_conversation(api_client):
    body = {"id": str(uuid4())}

    responses = [api_client.post("/conversations", body) for _ in range(2)]

    assert [(response.status_code, response.json()["id"]) for response in responses] == [(201, body["id"])] * 2
    assert Conversation.objects.count() == 1


def test_creation_refuses_the_id_of_another_users_conversation(api_client):
    response = api_client.post("/conversations", {"id": str(ConversationFactory().id)})

    assert get_error(response) == (409, "id_in_use")


def test_list_leaves_out_empty_conversations(api_client):
    api_client.post("/conversations", {})

    assert list_conversation_ids(api_client) == []


def test_list_leaves_out_other_users_conversations(api_client):
    ConversationFactory()

    assert list_conversation_ids(api_client) == []


def test_list_starts_with_the_conversation_last_asked_in(api_client, user, conversation, ask_question):
    newer_conversation = ConversationFactory(user=user)

    ask_question("why am I up?")

    assert list_conversation_ids(api_client) == [str(conversation.id), str(newer_conversation.id)]


def test_list_is_paged(api_client, user):
    ConversationFactory.create_batch(31, user=user)

    first_page = api_client.get("/conversations").json()
    second_page = api_client.get("/conversations", {"cursor": first_page["next"]}).json()

    assert (len(first_page["results"]), len(second_page["results"]), second_page["next"]) == (30, 1, None)


def test_first_answer_gives_title_and_preview(api_client, conversation, ask_question):
    ask_question("why am I up?")

    body = api_client.get(f"/conversations/{conversation.id}").json()

    assert (body["title"], body["preview"]) == ("Today’s move", "You’re up $1,054 today.")


def test_later_answer_keeps_the_title(user, conversation, ask_question):
    Conversation.objects.update(title="Trimming Nvidia")

    ask_question("why am I up?")

    assert Conversation.objects.get().title == "Trimming Nvidia"


def test_unanswered_conversation_is_titled_by_its_shortened_question(stub_assistant, conversation, ask_question):
    stub_assistant.fail_with(RuntimeError())

    ask_question("why\n  " + "x" * 200)

    assert Conversation.objects.get().title == "why " + "x" * 75 + "…"


def test_deletion_removes_the_messages(api_client, conversation, ask_question):
    ask_question("why am I up?")

    response = api_client.delete(f"/conversations/{conversation.id}")

    assert (response.status_code, Conversation.objects.count(), Message.objects.count()) == (204, 0, 0)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("delete", ""),
        ("get", "/messages"),
        ("post", "/messages"),
        ("get", "/messages/{message_id}"),
        ("post", "/messages/{message_id}/retry"),
    ],
)
def test_another_users_conversation_is_not_found(api_client, method, suffix):
    conversation = ConversationFactory()
    message = conversation.messages.create(role="assistant", status="failed")
    path = f"/conversations/{conversation.id}{suffix.format(message_id=message.id)}"

    assert getattr(api_client, method)(path, {"text": "hello"}).status_code == 404


def test_finished_conversation_holds_one_complete_answer(api_client, user):
    answer = compose_answer([AnalysisResultFactory()])
    conversation = create_finished_conversation(user=user, title="Weekly recap", answer=answer)

    [message] = api_client.get(f"/conversations/{conversation.id}/messages").json()["results"]

    assert (message["role"], message["status"], message["question_id"]) == ("assistant", "complete", None)
    assert api_client.get("/conversations").json()["results"][0]["title"] == "Weekly recap"
