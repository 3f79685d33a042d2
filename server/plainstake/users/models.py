from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from plainstake.common.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    # Sign-in is by one-time code or identity token only.
    password = None  # type: ignore[assignment]
    last_login = None  # type: ignore[assignment]

    email = models.EmailField(unique=True, help_text="Lower case.")
    display_currency = models.CharField(max_length=3, default="USD")
    time_zone = models.CharField(max_length=64, default="America/New_York")
    disclaimer_accepted_at = models.DateTimeField(null=True)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"
