from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from plainstake.common.models import BaseModel
from plainstake.common.serializers import MAX_NAME_LENGTH
from plainstake.users.models import User

MAX_QUESTION_LENGTH = 2000


class Conversation(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="conversations")
    title = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    preview = models.TextField(default="", help_text="The first sentence of the latest answer.")
    last_message_at = models.DateTimeField(null=True, help_text="Null while the conversation has no message.")

    class Meta:
        indexes = [models.Index(fields=["user", "-last_message_at"], name="conversation_recent")]


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(models.TextChoices):
    PENDING = "pending"
    STREAMING = "streaming"
    COMPLETE = "complete"
    FAILED = "failed"


class AnswerErrorCode(models.TextChoices):
    TIMEOUT = "timeout"
    ASSISTANT_ERROR = "assistant_error"


UNFINISHED_STATUSES = [MessageStatus.PENDING, MessageStatus.STREAMING]


class Message(BaseModel):
    """A question or an answer. The JSON fields hold their API representation, and are empty for a question."""

    conversation = models.ForeignKey(Conversation, on_delete=models.CASCADE, related_name="messages")
    question = models.OneToOneField("self", on_delete=models.CASCADE, null=True, related_name="answer")
    role = models.CharField(choices=MessageRole)
    status = models.CharField(choices=MessageStatus)
    error_code = models.CharField(choices=AnswerErrorCode, null=True)  # noqa: DJ001
    revision = models.PositiveIntegerField(default=0, help_text="Increases with every change.")
    updated_at = models.DateTimeField(default=timezone.now)

    text = models.TextField(default="", help_text="Plain text. A complete answer ends with the disclaimer.")
    intent = models.CharField(null=True)  # noqa: DJ001
    symbols = ArrayField(models.CharField(), default=list)
    period = models.CharField(null=True)  # noqa: DJ001
    sections = models.JSONField(default=list)
    steps = models.JSONField(default=list)
    sources = models.JSONField(default=list)
    follow_ups = ArrayField(models.CharField(), default=list)
    last_request = models.JSONField(null=True, help_text="The AnalysisRequest that a follow-up question continues.")

    class Meta:
        indexes = [
            models.Index(fields=["conversation", "-created_at"], name="message_recent"),
            models.Index(
                fields=["updated_at"], name="message_unfinished", condition=models.Q(status__in=UNFINISHED_STATUSES)
            ),
        ]
