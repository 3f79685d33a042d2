import pytest

from plainstake.market_data.symbol_finder import SymbolMatch, find_symbols
from plainstake.market_data.symbols import normalize_symbol

pytestmark = pytest.mark.usefixtures("sample_catalog")


def list_symbols(text, **options):
    return [match.symbol for match in find_symbols(text, **options)]


@pytest.mark.parametrize("text", ["BRK.B", "BRK-B", "brk/b", " $brk b "])
def test_share_class_spellings_are_normalized(text):
    assert normalize_symbol(text) == "BRK.B"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("is $nvda expensive", ["NVDA"]),
        ("msft or aapl?", ["MSFT", "AAPL"]),
        ("MSFT/AAPL", ["MSFT", "AAPL"]),
        ("AAPL's margins", ["AAPL"]),
        ("brk-b, BRK.B and brkb", ["BRK.B"] * 3),
        ("how is V doing", ["V"]),
    ],
)
def test_symbols_are_found_in_any_case(text, expected):
    assert list_symbols(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Apple's outlook", "AAPL"),
        ("teslas outlook", "TSLA"),
        ("j.p. morgan", "JPM"),
        ("coca cola", "KO"),
        ("Bank of America", "BAC"),
        ("johnson & johnson", "JNJ"),
        ("mcdonalds", "MCD"),
        ("at&t", "T"),
        ("my google shares", "GOOGL"),
        ("is Chase a good bank", "JPM"),
    ],
)
def test_company_names_and_aliases_are_found(text, expected):
    assert list_symbols(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nvdia", "NVDA"),
        ("mircosoft", "MSFT"),
        ("berkshrie", "BRK.B"),
        ("tlsa", "TSLA"),
        ("APPL", "AAPL"),
        ("tesl", "TSLA"),
        ("exon", "XOM"),
        ("eli lily", "LLY"),
        ("home depo", "HD"),
    ],
)
def test_typo_gives_inexact_match(text, expected):
    assert find_symbols(text) == [SymbolMatch(expected, 0, len(text), is_exact=False)]


@pytest.mark.parametrize(
    "text",
    [
        "what did all of it cost, and what is it worth now",
        "Now show me everything",
        "WHAT IS IT ALL WORTH NOW",
        "sell ALL my shares",
        "my P&L against the S&P 500",
        "don't chase returns",
        "does the fee apply to my net gain",
        "me v the market",
        "should I take two steps back",
        "which are near their lows",
        "how are holdings weighted",
        "",
    ],
)
def test_ordinary_words_are_not_symbols(text):
    assert list_symbols(text) == []


@pytest.mark.parametrize("text", ["is COST cheap", "is $cost cheap", "ticker cost", "COST"])
def test_marked_common_word_is_symbol(text):
    assert list_symbols(text) == ["COST"]


def test_span_covers_whole_name():
    text = "sell Exxon Mobil today"

    [match] = find_symbols(text)

    assert text[match.start : match.end] == "Exxon Mobil"


def test_extra_names_add_holdings_outside_catalog():
    assert list_symbols("zyx or zenith labs", extra_names={"ZYX": "Zenith Labs"}) == ["ZYX", "ZYX"]


def test_loaded_catalog_needs_no_query(django_assert_num_queries):
    find_symbols("apple")

    with django_assert_num_queries(0):
        find_symbols("tesla")
