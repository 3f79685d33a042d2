from typing import Any

from django.core.management.base import BaseCommand

from plainstake.brokers.services import reencrypt_tokens


class Command(BaseCommand):
    help = "Encrypts every stored token with the first key of BROKER_TOKEN_KEYS, so that the others can be dropped."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Re-encrypted {reencrypt_tokens()} tokens.")
