from django.conf import settings
from django.db import models

from plainstake.common.models import BaseModel
from plainstake.users.models import Session

MAX_TOKEN_LENGTH = 1024


class PushToken(BaseModel):
    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="push_tokens")
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="push_tokens")
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=7, choices=Platform)


class PendingNotification(BaseModel):
    """The outbox: one row per notification and device, deleted once it is delivered or given up."""

    # With a constraint, a sign-out would fail whenever a notification is queued during its cascade. Such a row is
    # deleted at its first delivery attempt.
    push_token = models.ForeignKey(PushToken, on_delete=models.CASCADE, db_constraint=False)
    title = models.TextField()
    body = models.TextField()
    link = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(db_index=True)
