"""Reads and writes daily series, which are stored as one SeriesYear row per key and year."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from datetime import date
from decimal import Decimal
from functools import lru_cache
from itertools import groupby
from typing import TypeVar

from django.db.models import TextField
from django.db.models.functions import Cast

from plainstake.market_data.interface import DailyValues
from plainstake.market_data.models import SeriesKind, SeriesYear

BENCHMARK_KEY = "SPX"
WRITE_BATCH_SIZE = 500

AmountT = TypeVar("AmountT", Decimal, float)


def read_series(
    kind: SeriesKind, keys: Iterable[str], start_date: date | None = None, end_date: date = date.max
) -> dict[str, DailyValues]:
    return read_series_as(Decimal, kind, keys, start_date or date.min, end_date)


def read_series_as(
    parse_amount: Callable[[str], AmountT], kind: SeriesKind, keys: Iterable[str], start_date: date, end_date: date
) -> dict[str, dict[date, AmountT]]:
    """The arrays are read as text, so that only the amounts in the range are parsed."""
    keys = list(keys)
    if not keys:
        return {}
    years = (start_date.year, end_date.year)
    rows = SeriesYear.objects.filter(kind=kind, key__any=keys, year__range=years).order_by("year")
    series_by_key: dict[str, dict[date, AmountT]] = defaultdict(dict)
    for key, date_array, amount_array in rows.values_list(
        "key", Cast("dates", TextField()), Cast("amounts", TextField())
    ):
        dates = _parse_dates(date_array)
        in_range = slice(bisect_left(dates, start_date), bisect_right(dates, end_date))
        amounts = map(parse_amount, _split_array(amount_array)[in_range])
        series_by_key[key].update(zip(dates[in_range], amounts, strict=True))
    return {key: series for key, series in series_by_key.items() if series}


def merge_series(kind: SeriesKind, series_by_key: Mapping[str, DailyValues]) -> None:
    """Add the values to the stored series. A stored date that series_by_key lacks keeps its value."""
    updates = {key: series for key, series in series_by_key.items() if series}
    if not updates:
        return
    first_year = min(min(series) for series in updates.values()).year
    stored_series = read_series(kind, updates, date(first_year, 1, 1))
    rows = []
    for key, series in sorted(updates.items()):
        stored_values = stored_series.get(key, {})
        changed_years = {day.year for day, amount in series.items() if stored_values.get(day) != amount}
        merged_values = stored_values | series
        for year, days in groupby(sorted(merged_values), key=lambda day: day.year):
            if year in changed_years:
                dates = list(days)
                amounts = [merged_values[day] for day in dates]
                rows.append(SeriesYear(kind=kind, key=key, year=year, dates=dates, amounts=amounts))
    SeriesYear.objects.bulk_create(
        rows,
        batch_size=WRITE_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["kind", "key", "year"],
        update_fields=["dates", "amounts"],
    )


@lru_cache(maxsize=256)
def _parse_dates(date_array: str) -> tuple[date, ...]:
    """Cached because the series of one exchange all have the same dates."""
    return tuple(map(date.fromisoformat, _split_array(date_array)))


def _split_array(array_text: str) -> list[str]:
    return array_text.strip("{}").split(",")
