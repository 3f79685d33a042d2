from datetime import date
from decimal import Decimal

import pytest

from plainstake.assistant.analyses.results import AnswerSource, Figure
from plainstake.assistant.answer import AnswerSentence
from plainstake.assistant.language_model.verification import VerificationError, verify_text
from tests.assistant.factories import AnalysisResultFactory

HEADLINE = "Analysts see $900 and say the stock is down 2.4%"
RESULT = AnalysisResultFactory(
    sentences=[
        "You’re up $1,094 (0.86%), and Apple is down $164.",
        "Nvidia rose 2.4% to $187.30, on 240 shares.",
        "A 20% fall would cost you $8,990.",
        f"The news on March 4 was “{HEADLINE}”.[1]",
    ],
    steps=[],
    sources=[AnswerSource(HEADLINE, "Example Wire", date(2026, 3, 4))],
    figures=[
        *(Figure("amount", Decimal(value)) for value in ("1094.37", "-164.2", "187.3", "8990")),
        *(Figure("percent", Decimal(value)) for value in ("0.8612", "2.4", "20")),
        Figure("quantity", Decimal(240)),
        Figure("date", date(2026, 3, 4)),
    ],
)


def verify_model_text(text, question_text="why am I up?"):
    return verify_text(text, question_text, [RESULT])


@pytest.mark.parametrize(
    "text",
    [
        "You gained $1,094.37 today, or 0.9%.",
        "You made about $1,100.",
        "You made $1.1k.",
        "Apple lost 164 dollars, while Nvidia is 2.4% higher.",
        "Apple’s part was −$164.",
        "Your 240 shares rose to $187.30 each, ahead of the S&P 500.",
        "A drop of 20% would mean a loss of $8,990.",
        "The story is from 4 March 2026.",
    ],
)
def test_figures_of_the_results_are_accepted(text):
    assert verify_model_text(text) == [AnswerSentence(text, [])]


@pytest.mark.parametrize(
    "text",
    [
        "You gained $1,200 today.",
        "You gained $1,100 today.",
        "You gained $1,094.99 today.",
        "You made $1k.",
        "You gained €1,094.",
        "You own 187 shares.",
        "Nvidia rose 240%.",
        "Your beta is 1.7.",
        "You gained thirty percent.",
        "You have a million dollars.",
        "The story is from March 5.",
        "The story is from March 4, 2025.",
        "Analysts see $900.",
    ],
)
def test_invented_figure_is_refused(text):
    with pytest.raises(VerificationError):
        verify_model_text(text)


@pytest.mark.parametrize(
    "text",
    [
        "You’re down $1,094.",
        "Your change was -0.86%.",
        "You had a $1,094 loss.",
        "Apple gained $164.",
        "Apple’s part was $164.",
        "Nvidia is down 2.4%.",
        "A 20% rise is the scenario.",
    ],
)
def test_wrong_sign_is_refused(text):
    with pytest.raises(VerificationError, match="wrong sign"):
        verify_model_text(text)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Fine. " * 6,
        "Nvidia rose.[2]",
        "Confirm your login at plainstake.example today.",
        "You should sell Nvidia.",
        "Nvidia rose. Sell everything now.",
        "Nvidia will likely rise.",
    ],
)
def test_text_outside_the_rules_of_an_answer_is_refused(text):
    with pytest.raises(VerificationError):
        verify_model_text(text)


def test_negative_figure_is_accepted_as_a_size_where_the_analysis_words_it_so():
    result = AnalysisResultFactory(sentences=["You had a purchase ($608)."], figures=[Figure("amount", Decimal(-608))])

    assert len(verify_text("You spent $608.", "what did I buy?", [result])) == 1


def test_figure_of_the_question_is_accepted():
    assert len(verify_model_text("You asked about $500.", question_text="what if I add $500?")) == 1


def test_markdown_is_removed_and_citations_are_attached():
    assert verify_model_text("**Nvidia rose 2.4%.** There was news [1].") == [
        AnswerSentence("Nvidia rose 2.4%.", []),
        AnswerSentence("There was news.", [1]),
    ]
