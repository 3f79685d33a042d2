from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection

from plainstake.common.provider_slots import acquire_provider_slot


@contextmanager
def lock_user_sync(user_id: UUID) -> Iterator[None]:
    """Serialize a user's syncs, so that an older read never overwrites a newer one.

    The lock is per user because relinking moves accounts between connections. It belongs to the database session:
    no transaction stays open during a broker call, and a worker that dies releases it.
    """
    lock_key = int.from_bytes(user_id.bytes[:8], signed=True)
    with acquire_provider_slot(), connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_lock(%s)", [lock_key])
        try:
            yield
        finally:
            cursor.execute("SELECT pg_advisory_unlock(%s)", [lock_key])
