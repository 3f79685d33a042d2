"""The preset themes, as far as the instrument catalog covers them."""

from decimal import Decimal

from django.core.cache import cache
from django.http import Http404

from plainstake.baskets.performance import get_one_year_returns
from plainstake.baskets.presets import PRESET_THEMES, PresetTheme
from plainstake.baskets.results import ThemeDetail, ThemeItem, ThemeSummary
from plainstake.market_data.selectors import get_instruments
from plainstake.market_data.services import ensure_market_data

THEMES_CACHE_KEY = "baskets:themes"
THEMES_CACHE_SECONDS = 300


def list_themes() -> list[ThemeSummary]:
    """A theme with a symbol that the catalog lacks is left out."""
    summaries: list[ThemeSummary] | None = cache.get(THEMES_CACHE_KEY)
    if summaries is None:
        summaries = _summarize_themes()
        if summaries:
            cache.set(THEMES_CACHE_KEY, summaries, THEMES_CACHE_SECONDS)
    return summaries


def get_theme(theme_id: str) -> ThemeDetail:
    theme = next((theme for theme in PRESET_THEMES if theme.id == theme_id), None)
    if theme is None:
        raise Http404
    weights = _get_weights(theme)
    ensure_market_data(weights)
    instruments = get_instruments(weights)
    if instruments.keys() != weights.keys():
        raise Http404
    items = [
        ThemeItem(item.symbol, instruments[item.symbol].short_name, item.target_weight, item.reason)
        for item in theme.items
    ]
    return ThemeDetail(theme.id, theme.name, theme.description, theme.risk, items)


def _summarize_themes() -> list[ThemeSummary]:
    symbols = {item.symbol for theme in PRESET_THEMES for item in theme.items}
    ensure_market_data(symbols)
    catalog_symbols = get_instruments(symbols).keys()
    themes = [theme for theme in PRESET_THEMES if _get_weights(theme).keys() <= catalog_symbols]
    returns = get_one_year_returns([_get_weights(theme) for theme in themes])
    return [
        ThemeSummary(theme.id, theme.name, theme.description, len(theme.items), *theme_returns)
        for theme, theme_returns in zip(themes, returns, strict=True)
    ]


def _get_weights(theme: PresetTheme) -> dict[str, Decimal]:
    return {item.symbol: item.target_weight for item in theme.items}
