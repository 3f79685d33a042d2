import pytest

from plainstake.assistant.analyses.glossary import find_terms, load_glossary
from plainstake.assistant.analyses.intents.definition.own_figures import OWN_FIGURES


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("What's a P/E ratio?", "P/E ratio"),
        ("how do dividends work", "dividend"),
        ("what is dividend yield", "dividend yield"),
        ("explain volatilty", "volatility"),
        ("what does it mean when a stock is overweight", "overweight"),
        ("what is a stock", "stock"),
        ("what's the S&P 500", "S&P 500"),
    ],
)
def test_term_is_found_as_people_type_it(text, expected):
    assert find_terms(text)[0].names[0] == expected


def test_every_glossary_name_finds_its_own_term():
    terms = load_glossary().values()

    assert [name for term in terms for name in term.names if find_terms(f"what is {name}")[0] is not term] == []


def test_every_own_figure_follows_its_definition(portfolio, analyze):
    terms = {term.own_figure: term for term in load_glossary().values() if term.own_figure}

    added_counts = {
        key: len(analyze("definition", term.names[0]).sentences) - len(term.sentences) for key, term in terms.items()
    }

    assert added_counts == dict.fromkeys(OWN_FIGURES, 1)


def test_definition_ends_with_the_users_own_figure(portfolio, analyze):
    assert (
        analyze("definition", "what is cost basis").sentences[-1] == "Yours is $5,600, for holdings now worth $6,800."
    )


def test_difference_question_explains_both_terms(market, analyze):
    assert analyze("definition", "difference between an ETF and a mutual fund").title == "ETF and mutual fund"


def test_unknown_term_is_not_guessed(market, analyze):
    assert analyze("definition", "what is a quanto").sentences[0].startswith("I don’t have an explanation")
