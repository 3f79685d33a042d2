"""Verification of Apple and Google ID tokens."""

import hashlib
import time
from dataclasses import dataclass
from functools import cache
from typing import Any

import jwt
from django.conf import settings
from django.core.cache import cache as shared_cache
from django.utils.crypto import constant_time_compare

from plainstake.common.errors import BadRequestError, ServiceUnavailableError
from plainstake.users.models import IdentityProvider

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
KEY_SET_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30
GMAIL_SUFFIXES = ("@gmail.com", "@googlemail.com")


@dataclass(frozen=True)
class IdentityProviderConfig:
    key_set_url: str
    issuers: list[str]
    client_ids: list[str]


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    client_id: str
    subject: str
    verified_email: str | None


def get_provider_config(provider: IdentityProvider) -> IdentityProviderConfig:
    if provider == IdentityProvider.APPLE:
        return IdentityProviderConfig(settings.APPLE_KEY_SET_URL, [APPLE_ISSUER], settings.APPLE_CLIENT_IDS)
    return IdentityProviderConfig(settings.GOOGLE_KEY_SET_URL, GOOGLE_ISSUERS, settings.GOOGLE_CLIENT_IDS)


def verify_identity_token(*, provider: IdentityProvider, id_token: str, nonce: str) -> VerifiedIdentity:
    """The token's nonce claim must be the SHA-256 of nonce, so an intercepted token alone is useless."""
    claims = _decode_claims(provider, id_token)
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if not constant_time_compare(claims["nonce"], nonce_hash):
        raise BadRequestError("identity_token_invalid", "The nonce claim is not the SHA-256 of nonce.")
    remaining_seconds = int(claims["exp"] - time.time()) + CLOCK_SKEW_SECONDS
    if not shared_cache.add(f"identity_nonce:{nonce_hash}", True, remaining_seconds):
        raise BadRequestError("identity_token_invalid", "The nonce was already used.")
    return VerifiedIdentity(provider, claims["aud"], claims["sub"], _get_verified_email(provider, claims))


def _get_verified_email(provider: IdentityProvider, claims: dict[str, Any]) -> str | None:
    # Apple sends email_verified as either a boolean or a string.
    if claims.get("email_verified") not in (True, "true") or "email" not in claims:
        return None
    email: str = claims["email"].lower()
    # Google is authoritative only for Gmail and Workspace (hd claim) addresses. Any other can have changed owner.
    if provider == IdentityProvider.GOOGLE and not email.endswith(GMAIL_SUFFIXES) and not claims.get("hd"):
        return None
    return email


def _decode_claims(provider: IdentityProvider, id_token: str) -> dict[str, Any]:
    config = get_provider_config(provider)
    if not config.client_ids:
        raise BadRequestError("identity_provider_disabled", f"No client id is configured for {provider}.")
    try:
        return jwt.decode(
            id_token,
            _get_key_set_client(config.key_set_url).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=config.client_ids,
            issuer=config.issuers,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ServiceUnavailableError("identity_provider_unavailable", f"Cannot fetch {provider}'s keys.") from error
    except jwt.PyJWTError as error:
        raise BadRequestError("identity_token_invalid", "id_token failed verification.") from error


@cache
def _get_key_set_client(key_set_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(key_set_url, timeout=KEY_SET_TIMEOUT_SECONDS)
