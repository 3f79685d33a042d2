from datetime import date

import factory
from django.utils import timezone

from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import AnalysisResult, AnswerSource, ReasoningStep
from plainstake.assistant.models import Conversation
from tests.users.factories import UserFactory


class ConversationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Conversation

    user = factory.SubFactory(UserFactory)
    last_message_at = factory.LazyFunction(timezone.now)


class AnalysisResultFactory(factory.Factory):
    class Meta:
        model = AnalysisResult

    intent = Intent.DAILY_MOVERS
    title = "Today’s move"
    sentences = factory.LazyFunction(lambda: ["You’re up $1,054 today.", "Nvidia won a chip order.[1]"])
    symbols = factory.LazyFunction(lambda: ["NVDA"])
    steps = factory.LazyFunction(lambda: [ReasoningStep("Worked out the effect", "240 shares × $4.39 = $1,054")])
    sources = factory.LazyFunction(lambda: [AnswerSource("Chip order", "Example Wire", date(2026, 1, 8))])
    follow_ups = factory.LazyFunction(lambda: ["What changed this week?", "How risky is my portfolio?"])
