from datetime import date
from decimal import Decimal

from django.core.management import call_command

from plainstake.market_data.models import SeriesKind
from plainstake.market_data.series import merge_series, read_series


def test_series_stored_as_arrays_keep_their_values(db):
    amounts = ["100", "100.5", "0.0000000001", "2050.0102"]
    series = {"AAA": {date(2026, 3, day): Decimal(amount) for day, amount in enumerate(amounts, start=2)}}
    merge_series(SeriesKind.CLOSE, series)
    call_command("migrate", "market_data", "0001_initial", verbosity=0)

    call_command("migrate", "market_data", verbosity=0)

    assert read_series(SeriesKind.CLOSE, ["AAA"]) == series
