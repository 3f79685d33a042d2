"""Reads and writes daily series, which are stored as one SeriesYear row per key and year."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache
from itertools import groupby

import numpy as np
from numpy.typing import NDArray

from plainstake.market_data.interface import DailyValues
from plainstake.market_data.models import SeriesKind, SeriesYear

BENCHMARK_KEY = "SPX"
WRITE_BATCH_SIZE = 500


def read_series(
    kind: SeriesKind, keys: Iterable[str], start_date: date | None = None, end_date: date = date.max
) -> dict[str, DailyValues]:
    start_date = start_date or date.min
    series_by_key: dict[str, DailyValues] = defaultdict(dict)
    for key, date_text, amount_text in _read_rows(kind, keys, start_date, end_date):
        dates = _parse_dates(date_text)
        in_range = slice(bisect_left(dates, start_date), bisect_right(dates, end_date))
        amounts = map(Decimal, amount_text.split(",")[in_range])
        series_by_key[key].update(zip(dates[in_range], amounts, strict=True))
    return {key: series for key, series in series_by_key.items() if series}


def read_series_arrays(kind: SeriesKind, keys: Iterable[str], days: Sequence[date]) -> dict[str, NDArray[np.float64]]:
    """Return an array for every key, with its amount on each of days, or NaN where it has none."""

    @cache
    def match_dates(date_text: str) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
        _, day_indexes, amount_indexes = np.intersect1d(day_texts, date_text.split(","), return_indices=True)
        return day_indexes, amount_indexes

    day_texts = [day.isoformat() for day in days]
    arrays = {key: np.full(len(days), np.nan) for key in keys}
    for key, date_text, amount_text in _read_rows(kind, arrays, days[0], days[-1]):
        day_indexes, amount_indexes = match_dates(date_text)
        arrays[key][day_indexes] = _parse_floats(amount_text)[amount_indexes]
    return arrays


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
        for year, items in groupby(sorted((stored_values | series).items()), key=lambda item: item[0].year):
            if year in changed_years:
                rows.append(_build_row(kind, key, year, dict(items)))
    SeriesYear.objects.bulk_create(
        rows,
        batch_size=WRITE_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["kind", "key", "year"],
        update_fields=["dates", "amounts"],
    )


def _build_row(kind: SeriesKind, key: str, year: int, series: DailyValues) -> SeriesYear:
    dates = ",".join(day.isoformat() for day in series)
    amounts = ",".join(f"{amount:f}" for amount in series.values())
    return SeriesYear(kind=kind, key=key, year=year, dates=dates, amounts=amounts)


def _read_rows(
    kind: SeriesKind, keys: Iterable[str], start_date: date, end_date: date
) -> Iterable[tuple[str, str, str]]:
    rows = SeriesYear.objects.filter(kind=kind, key__any=keys, year__range=(start_date.year, end_date.year))
    return rows.order_by("year").values_list("key", "dates", "amounts")


@lru_cache(maxsize=256)
def _parse_dates(date_text: str) -> tuple[date, ...]:
    """Cached because the series of one exchange all have the same dates."""
    return tuple(map(date.fromisoformat, date_text.split(",")))


@lru_cache(maxsize=4096)
def _parse_floats(amount_text: str) -> NDArray[np.float64]:
    """Cached because all users read the same rows. A full cache takes about 16 MB."""
    return np.array(amount_text.split(","), dtype=np.float64)
