"""Keeps a slow provider from occupying a process's whole database connection pool."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache
from threading import Semaphore

from django.db import connection

from plainstake.common.errors import ServiceUnavailableError

SLOT_TIMEOUT_SECONDS = 10.0

_has_slot = ContextVar("has_provider_slot", default=False)


@contextmanager
def acquire_provider_slot() -> Iterator[None]:
    """Wrap code that a request can reach and that waits for a provider. Nested uses share one slot.

    There are slots for half of the pool, so the other half keeps serving stored data. Without a pool there is no limit.
    """
    pool_size = _get_pool_size()
    if not pool_size or _has_slot.get():
        yield
        return
    slots = _get_slots(pool_size)
    if not slots.acquire(blocking=False):
        _wait_for_slot(slots)
    reset_token = _has_slot.set(True)
    try:
        yield
    finally:
        _has_slot.reset(reset_token)
        slots.release()


def _get_pool_size() -> int:
    return int(connection.settings_dict["OPTIONS"].get("pool", {}).get("max_size", 0))


@cache
def _get_slots(pool_size: int) -> Semaphore:
    return Semaphore(max(1, pool_size // 2))


def _wait_for_slot(slots: Semaphore) -> None:
    if not connection.in_atomic_block:
        # Returns the connection to the pool. The next query takes another.
        connection.close()
    if not slots.acquire(timeout=SLOT_TIMEOUT_SECONDS):
        raise ServiceUnavailableError("service_unavailable", "Too many requests are waiting for a provider.")
