from dataclasses import dataclass
from typing import Any

from rest_framework import serializers

from plainstake.common.serializers import OutputSerializer
from plainstake.users.sessions import SessionTokens

MAX_EMAIL_LENGTH = 254


class EmailSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)

    def validate_email(self, email: str) -> str:
        return email.lower()


class EmailCodeSerializer(EmailSerializer):
    code = serializers.CharField(max_length=16)

    def validate_code(self, code: str) -> str:
        """A pasted code can contain separators, as in "123 456"."""
        return "".join(character for character in code if character.isdigit())


class IdentityTokenSerializer(serializers.Serializer[Any]):
    id_token = serializers.CharField()
    nonce = serializers.CharField(max_length=256)


class AppleCredentialSerializer(IdentityTokenSerializer):
    authorization_code = serializers.CharField(
        required=False, help_text="Exchanged for the token that is revoked when the user is deleted."
    )


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class SessionTokensSerializer(OutputSerializer[SessionTokens]):
    class Meta:
        dataclass = SessionTokens


@dataclass(frozen=True)
class AppConfig:
    minimum_app_version: str
    is_apple_enabled: bool
    is_google_enabled: bool


class AppConfigSerializer(OutputSerializer[AppConfig]):
    class Meta:
        dataclass = AppConfig
