"""What every Assistant implementation must do.

Subclass AssistantContract and provide the fixture assistant.
"""

from uuid import uuid4

import pytest

from plainstake.alerts.models import Alert
from plainstake.assistant.answer import DISCLAIMER
from plainstake.assistant.interface import Question
from plainstake.orders.models import Order
from tests.users.factories import UserFactory

OPTIONS_QUESTION = "Should I trim my largest position?"


@pytest.mark.usefixtures("sample_portfolio")
class AssistantContract:
    @pytest.fixture
    def stream_answer(self, assistant, user):
        assistant.warm_up()
        return lambda text, question_user=user: list(assistant.stream_answer(Question(uuid4(), question_user, text)))

    def test_reasoning_and_options_stream_before_any_text(self, stream_answer):
        first_update = stream_answer(OPTIONS_QUESTION)[0]

        assert (first_update.text, len(first_update.sections[0].options)) == ("", 3)
        assert first_update.steps

    def test_first_sentence_states_the_users_own_figure(self, stream_answer):
        assert "35%" in stream_answer(OPTIONS_QUESTION)[-1].sections[0].sentences[0].text

    def test_every_citation_has_a_source(self, stream_answer):
        answer = stream_answer(OPTIONS_QUESTION)[-1]

        cited_numbers = {number for sentence in answer.sections[0].sentences for number in sentence.source_numbers}
        assert cited_numbers <= set(range(1, len(answer.sources) + 1))

    def test_disclaimer_is_left_to_the_caller(self, stream_answer):
        assert DISCLAIMER not in stream_answer(OPTIONS_QUESTION)[-1].text

    def test_user_without_a_connection_is_offered_one(self, stream_answer):
        answer = stream_answer("What do I own?", UserFactory())[-1]

        assert [action.kind for action in answer.sections[0].actions] == ["connect_broker"]

    def test_trade_request_creates_no_order(self, stream_answer):
        answer = stream_answer("Sell 10 shares of AAA")[-1]

        assert (answer.intent, Order.objects.count()) == ("trade_request", 0)

    def test_alert_request_creates_one_alert(self, stream_answer):
        stream_answer("Let me know if AAA drops below 90")

        assert list(Alert.objects.values_list("kind", "threshold")) == [("price_below", 90)]
