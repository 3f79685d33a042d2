"""Providers' tokens at rest. The first key of settings.BROKER_TOKEN_KEYS encrypts, and every key decrypts."""

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings


def encrypt_token(token: str) -> str:
    return _build_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    return _build_cipher().decrypt(encrypted_token).decode()


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.BROKER_TOKEN_KEYS])
