from typing import Any

from django.db import DEFAULT_DB_ALIAS, models

FAKES_DATABASE_ALIAS = "fakes"


class FakesRouter:
    def db_for_read(self, model: type[models.Model], **hints: Any) -> str | None:
        return FAKES_DATABASE_ALIAS if model._meta.app_label == "dev" else None

    db_for_write = db_for_read

    def allow_migrate(self, db: str, app_label: str, **hints: Any) -> bool:
        # Both aliases name one database, which is migrated once.
        return db == DEFAULT_DB_ALIAS
