"""Overrides of the scenario's quotes, FX rates and opening state."""

from collections.abc import Iterable, Mapping
from decimal import Decimal

from dev.models import MarketOverride
from plainstake.market_data.models import FxRate, LatestQuote
from plainstake.market_data.services import list_tracked_symbols, refresh_fx_rates, refresh_quotes
from plainstake.market_data.symbols import normalize_symbol

Number = Decimal | float | str


def update_market(
    *,
    prices: Mapping[str, Number] | None = None,
    fx_rates: Mapping[str, Number] | None = None,
    is_open: bool | None = None,
) -> None:
    """Set the overrides, and replace the stored values at once."""
    prices_by_symbol = {normalize_symbol(symbol): price for symbol, price in (prices or {}).items()}
    save_overrides(MarketOverride.Kind.PRICE, prices_by_symbol)
    if is_open is not None:
        save_overrides(MarketOverride.Kind.IS_OPEN, {"": int(is_open)})
    replace_quotes(prices_by_symbol)
    if fx_rates:
        save_overrides(MarketOverride.Kind.FX_RATE, fx_rates)
        refresh_fx_rates()


def clear_market_overrides() -> None:
    overridden_currencies = list(get_overrides(MarketOverride.Kind.FX_RATE))
    MarketOverride.objects.all().delete()
    replace_quotes(list_tracked_symbols())
    if overridden_currencies:
        FxRate.objects.filter(currency__in=overridden_currencies).delete()
        refresh_fx_rates()


def get_overrides(kind: MarketOverride.Kind) -> dict[str, Decimal]:
    return dict(MarketOverride.objects.filter(kind=kind).values_list("key", "value"))


def is_market_open() -> bool:
    return all(get_overrides(MarketOverride.Kind.IS_OPEN).values())


def save_overrides(kind: MarketOverride.Kind, values: Mapping[str, Number]) -> None:
    MarketOverride.objects.bulk_create(
        [MarketOverride(kind=kind, key=key, value=Decimal(str(value))) for key, value in values.items()],
        update_conflicts=True,
        unique_fields=["kind", "key"],
        update_fields=["value"],
    )


def replace_quotes(symbols: Iterable[str]) -> None:
    LatestQuote.objects.filter(symbol__in=symbols).delete()
    refresh_quotes(symbols)
