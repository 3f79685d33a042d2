"""Finds the terms that a question names."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.glossary import find_terms
from plainstake.assistant.analyses.intents.definition.own_figures import OWN_FIGURES

COMPARISON_PATTERN = r"differen|\bvs\b|versus|\band\b|\bor\b|compared"


def answer_definition(answer: AnswerBuilder) -> None:
    terms = find_terms(answer.request.text)
    if not terms:
        answer.add_sentence("I don’t have an explanation of that term, and I’d rather not guess.")
        answer.add_sentence("I can explain common ones about stocks, funds, returns, risk and orders.")
        answer.follow_ups = ["What is an ETF?", "What is volatility?", "What is cost basis?"]
        return
    terms = terms[: 2 if answer.question.has_mention(COMPARISON_PATTERN) else 1]
    answer.title = capitalize_first(" and ".join(term.names[0] for term in terms))
    for term in terms:
        answer.add_sentences(*term.sentences)
        answer.add_step("Looked up the term", f"“{capitalize_first(term.names[0])}”, in Plainstake’s glossary.")
    if not answer.portfolio.holdings:
        return
    if terms[0].own_figure:
        OWN_FIGURES[terms[0].own_figure](answer)
    answer.follow_ups = [term.follow_up for term in terms if term.follow_up]
