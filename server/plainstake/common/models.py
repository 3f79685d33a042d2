import uuid
from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import models
from django.utils import timezone

# Options of a DecimalField that holds money, a price, a quantity or a weight.
MAX_DIGITS = 28
DECIMAL_PLACES = 10


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


@models.TextField.register_lookup
class AnyLookup(models.Lookup[Any]):
    """field__any=values matches like field__in, with one array parameter, which is faster for hundreds of values."""

    lookup_name = "any"

    def get_prep_lookup(self) -> list[str]:
        return list(self.rhs)

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        if not self.rhs:
            raise EmptyResultSet
        column_sql, parameters = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s)", (*parameters, self.rhs)
