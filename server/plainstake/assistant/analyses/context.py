from datetime import date
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from plainstake.portfolio.snapshot import Snapshot, load_snapshot
from plainstake.users.models import User


class AnalysisContext:
    """The data of one question. Its analyses share each snapshot, so that their figures agree."""

    def __init__(self, user: User, question_id: UUID | None = None) -> None:
        self.user = user
        # The idempotency key of an alert that the question creates.
        self.question_id = question_id
        self.time_zone = ZoneInfo(user.time_zone)
        self._snapshots: dict[UUID | None, Snapshot] = {}

    @cached_property
    def today(self) -> date:
        return self.user.get_local_date()

    def get_snapshot(self, account_id: UUID | None = None) -> Snapshot:
        if account_id not in self._snapshots:
            self._snapshots[account_id] = load_snapshot(self.user, account_id)
        return self._snapshots[account_id]
