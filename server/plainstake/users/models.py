from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from plainstake.common.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    # Sign-in is by one-time code or identity token only.
    password = None  # type: ignore[assignment]
    last_login = None

    email = models.EmailField(unique=True, help_text="Lower case.")
    display_currency = models.CharField(max_length=3, default="USD")
    time_zone = models.CharField(max_length=64, default="America/New_York")
    disclaimer_accepted_at = models.DateTimeField(null=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    def get_local_date(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))


class Session(BaseModel):
    """One signed-in device. Deleting the row ends its access, refresh and push tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    refresh_token_id = models.CharField(max_length=32, help_text="The jti of the newest refresh token.")
    previous_refresh_token_id = models.CharField(
        max_length=32, db_default="", default="", help_text="The jti that was exchanged, until the newest pair is used."
    )
    expires_at = models.DateTimeField()


class EmailCode(BaseModel):
    """A one-time code: for sign-in when user is null, otherwise for changing that user's address to email."""

    email = models.EmailField()
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="+")
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email", "user"], nulls_distinct=False, name="one_code_per_email_and_user")
        ]


class IdentityProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class ExternalIdentity(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="external_identities")
    provider = models.CharField(max_length=16, choices=IdentityProvider)
    subject = models.CharField(max_length=255)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["provider", "subject"], name="one_identity_per_subject")]


class AppleToken(BaseModel):
    """Apple's refresh token, kept only to be revoked. identity is null from the user's deletion until then."""

    identity = models.OneToOneField(ExternalIdentity, on_delete=models.SET_NULL, null=True, related_name="+")
    client_id = models.CharField(max_length=255)
    encrypted_token = models.TextField()
