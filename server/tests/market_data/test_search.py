import pytest

from plainstake.market_data.search import search_descriptions
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("sample_catalog")


def search_symbols(api_client, query):
    return [item["symbol"] for item in api_client.get("/instruments", {"query": query}).json()["results"]]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("f", "F"),
        (" $nvda ", "NVDA"),
        ("brk-b", "BRK.B"),
        ("micros", "MSFT"),
        ("depot", "HD"),
        ("america bank", "BAC"),
        ("facebook", "META"),
        ("netflx", "NFLX"),
        ("apl", "AAPL"),
        ("tlsa", "TSLA"),
    ],
)
def test_intended_instrument_comes_first(api_client, query, expected):
    assert search_symbols(api_client, query)[0] == expected


def test_equal_matches_are_ordered_by_market_capitalization(api_client):
    assert search_symbols(api_client, "micro")[:2] == ["MSFT", "MU"]


@pytest.mark.parametrize("query", ["zzzzzz", "%", "🙂"])
def test_unrelated_query_finds_nothing(api_client, query):
    assert search_symbols(api_client, query) == []


def test_blank_query_lists_largest_instruments(api_client):
    assert search_symbols(api_client, "")[:3] == ["NVDA", "MSFT", "AAPL"]


def test_long_query_is_refused(api_client):
    assert get_error(api_client.get("/instruments", {"query": "a" * 81})) == (400, "max_length")


def test_description_search_matches_word_forms():
    assert "ISRG" in [match.instrument.symbol for match in search_descriptions("robot")]


def test_description_match_lists_matched_terms():
    [match] = search_descriptions("uranium and bananas")

    assert (match.instrument.symbol, match.matched_terms) == ("CCJ", ("uranium",))


@pytest.mark.parametrize("text", ["", "the and of", "' & | ! :*"])
def test_description_search_without_keywords_finds_nothing(text):
    assert search_descriptions(text) == []
