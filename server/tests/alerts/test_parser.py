from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from plainstake.alerts.parser import parse_alert_text
from plainstake.alerts.parsing.vocabulary import KNOWN_WORDS
from plainstake.market_data.catalog import invalidate_catalog
from plainstake.market_data.interface import AssetType, Listing
from plainstake.market_data.services import ensure_market_data
from plainstake.market_data.storage import store_listings
from tests.alerts.scenarios import build_scenario

NAME_BY_SYMBOL = {
    "AAPL": "Apple",
    "ABC": "ABC",
    "ALL": "Allstate",
    "AMD": "Advanced Micro Devices",
    "AMZN": "Amazon",
    "AVGO": "Broadcom",
    "BA": "Boeing",
    "BRK.B": "Berkshire Hathaway",
    "COST": "Costco",
    "DIS": "Disney",
    "F": "Ford",
    "GOOGL": "Google",
    "INTC": "Intel",
    "JPM": "JPMorgan",
    "KO": "Coca-Cola",
    "META": "Meta",
    "MSFT": "Microsoft",
    "NFLX": "Netflix",
    "NKE": "Nike",
    "NOW": "ServiceNow",
    "NVDA": "Nvidia",
    "PEP": "Pepsi",
    "PLTR": "Palantir",
    "PM": "Philip Morris",
    "QQQ": "Invesco QQQ",
    "SBUX": "Starbucks",
    "SCHD": "Schwab US Dividend",
    "SPY": "SPDR",
    "TSLA": "Tesla",
    "V": "Visa",
    "VOO": "S&P 500",
    "WMT": "Walmart",
    "XOM": "Exxon",
}
ALIASES_BY_SYMBOL = {
    "BRK.B": ("Berkshire",),
    "GOOGL": ("Alphabet",),
    "JPM": ("JPMorgan Chase",),
    "KO": ("Coke",),
    "XOM": ("Exxon Mobil",),
}
PHRASING_LINES = (Path(__file__).parent / "phrasings.txt").read_text(encoding="utf-8").splitlines()
PHRASINGS = [line.split(" | ") for line in PHRASING_LINES if not line.startswith("#")]


@pytest.fixture(autouse=True)
def catalog(db, clear_cache):
    store_listings(
        [
            Listing(symbol, name, AssetType.STOCK, "USD", aliases=ALIASES_BY_SYMBOL.get(symbol, ()))
            for symbol, name in NAME_BY_SYMBOL.items()
        ]
    )
    invalidate_catalog()


def list_labels(draft):
    if draft.needs_confirmation:
        return ["confirm", draft.reason]
    return [f"{draft.kind} {draft.schedule or f'{draft.symbol} {draft.threshold.normalize():f}'}"]


@pytest.mark.parametrize(("text", "expected"), PHRASINGS)
def test_phrasing_is_saved_or_confirmed_as_labelled(text, expected):
    assert expected in list_labels(parse_alert_text(text))


@pytest.mark.parametrize("text", ["please tell me if Apple drops below 200", "send me a recap every Monday at 8am"])
def test_unknown_word_at_any_position_needs_confirmation(text):
    words = text.split()
    texts = [" ".join([*words[:index], "zorblax", *words[index:]]) for index in range(len(words) + 1)]

    assert [text for text in texts if not parse_alert_text(text).needs_confirmation] == []


def test_draft_with_an_unknown_word_keeps_what_was_understood():
    draft = parse_alert_text("tell me if Apple lingers below 200")

    assert (draft.kind, draft.symbol, draft.threshold) == ("price_below", "AAPL", Decimal(200))


def test_draft_without_direction_keeps_symbol_and_threshold():
    draft = parse_alert_text("tell me when Nvidia hits 200")

    assert (draft.kind, draft.symbol, draft.threshold) == (None, "NVDA", Decimal(200))


def test_draft_in_foreign_currency_leaves_threshold_empty():
    draft = parse_alert_text("Apple below €200")

    assert (draft.kind, draft.symbol, draft.threshold) == ("price_below", "AAPL", None)


def test_draft_without_time_keeps_day():
    draft = parse_alert_text("send me a recap on Fridays")

    assert (draft.kind, draft.schedule_days, draft.schedule) == ("recap", "FRI", None)


@pytest.mark.parametrize(
    ("text", "expected"), [("AAA rises over $10", "relative_price"), ("AAA rises over $160", "price_above AAA 160")]
)
def test_amount_after_rises_over_is_a_level_only_near_the_price(market, text, expected):
    ensure_market_data(["AAA"])

    assert expected in list_labels(parse_alert_text(text))


@pytest.mark.parametrize(
    ("text", "expected"), [("AAA below $150", "foreign_currency"), ("AAA below 150", "price_below AAA 150")]
)
def test_dollar_amount_is_foreign_for_an_instrument_in_euros(load_scenario, text, expected):
    scenario = build_scenario({"2026-03-02": 155, "2026-03-03": 155})
    scenario["instruments"][0]["currency"] = "EUR"
    load_scenario(scenario)
    ensure_market_data(["AAA"])

    assert expected in list_labels(parse_alert_text(text))


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.lists(
        st.sampled_from(sorted(KNOWN_WORDS)) | st.sampled_from(["NVDA", "below", "150", "8am", "5%"]) | st.text(),
        max_size=8,
    )
)
def test_any_text_gives_a_complete_alert_or_a_reason(words):
    draft = parse_alert_text(" ".join(words))

    assert draft.reason or draft.schedule or (draft.kind and draft.symbol and draft.threshold)
