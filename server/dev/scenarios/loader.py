"""Loads a scenario into the fakes, and from there into the stored market data through the real services."""

from collections.abc import Iterable

from django.apps import apps
from django.core.cache import cache
from django.db import OperationalError, connections, router, transaction
from django.db.models import Model

from dev.market_controls import clear_market_overrides
from dev.models import LoadedScenario, MarketOverride
from dev.scenarios.calendar import get_latest_trading_day
from dev.scenarios.parser import parse_scenario
from dev.scenarios.store import save_scenario
from plainstake.market_data.models import Instrument, LatestQuote
from plainstake.market_data.services import ensure_market_data, refresh_shared_data

MARKET_DATA_APP_LABEL = "market_data"
PRESERVED_APP_LABELS = {MARKET_DATA_APP_LABEL, "auth", "contenttypes"}


def load_scenario(document: str | None) -> None:
    """Replace all market data with that of the JSON document, or of the default scenario for None. Users stay."""
    if document is None:
        save_scenario(LoadedScenario(anchor_date=get_latest_trading_day()))
    else:
        save_scenario(LoadedScenario(document=document))
    delete_all_rows([MarketOverride, *apps.get_app_config(MARKET_DATA_APP_LABEL).get_models()])
    refresh_shared_data()
    ensure_market_data(Instrument.objects.values_list("symbol", flat=True))


def reset_database(document: str | None) -> None:
    """Delete every user and all their rows, then load the scenario. An invalid document changes nothing."""
    if document is not None:
        parse_scenario(document)
    delete_all_rows(
        model
        for model in apps.get_models(include_auto_created=True)
        if model._meta.app_label not in PRESERVED_APP_LABELS and model not in (LoadedScenario, MarketOverride)
    )
    cache.clear()
    is_default_loaded = LoadedScenario.objects.filter(anchor_date=get_latest_trading_day()).exists()
    if document is None and is_default_loaded and LatestQuote.objects.exists():
        # The stored history is already the default scenario's, and storing it again would take seconds.
        clear_market_overrides()
    else:
        load_scenario(document)


def delete_all_rows(models: Iterable[type[Model]]) -> None:
    aliases_by_table = {model._meta.db_table: router.db_for_write(model) for model in models}
    for alias in set(aliases_by_table.values()):
        tables = [f'"{table}"' for table, table_alias in aliases_by_table.items() if table_alias == alias]
        try:
            delete_table_rows(alias, tables)
        except OperationalError:
            # A deadlock with a running task, which has the locks that it needs once this transaction is aborted.
            delete_table_rows(alias, tables)


def delete_table_rows(alias: str, tables: list[str]) -> None:
    """Use DELETE, which on small tables is far faster than TRUNCATE. Foreign keys are checked at the commit."""
    with transaction.atomic(using=alias), connections[alias].cursor() as cursor:
        cursor.execute(f"LOCK TABLE {', '.join(tables)} IN EXCLUSIVE MODE")
        cursor.execute("; ".join(f"DELETE FROM {table}" for table in tables))
