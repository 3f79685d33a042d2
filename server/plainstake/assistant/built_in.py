"""The default assistant: a text classifier chooses the analyses, and their templates word the results."""

from collections.abc import Iterator, Sequence
from functools import cache

from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.dispatch import run_analysis
from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.assistant.answer import Answer, compose_answer, remove_wording
from plainstake.assistant.explanation import explain_earlier_answer
from plainstake.assistant.interface import EarlierTurn, Question
from plainstake.assistant.understanding.classifier import IntentClassifier, load_examples
from plainstake.assistant.understanding.explanation_requests import is_explanation_request
from plainstake.assistant.understanding.follow_ups import Antecedent
from plainstake.assistant.understanding.interpreter import Interpretation, Interpreter
from plainstake.assistant.understanding.vocabulary import load_vocabulary


@cache
def get_classifier() -> IntentClassifier:
    return IntentClassifier(load_examples())


class BuiltInAssistant:
    def warm_up(self) -> None:
        get_classifier()

    def stream_answer(self, question: Question) -> Iterator[Answer]:
        answer = explain_earlier_answer(question) if is_explanation_request(question.text) else run_analyses(question)
        yield remove_wording(answer)
        yield answer


def run_analyses(question: Question) -> Answer:
    context = AnalysisContext(question.user, question.id)
    interpretations = interpret_question(question, context)
    requests = [item for item in interpretations if isinstance(item, AnalysisRequest)]
    results = [run_analysis(item, context) if isinstance(item, AnalysisRequest) else item for item in interpretations]
    return compose_answer(results, requests)


def interpret_question(question: Question, context: AnalysisContext) -> list[Interpretation]:
    interpreter = Interpreter(get_classifier(), load_vocabulary(question.user, context.today))
    return interpreter.interpret_message(question.text, find_antecedent(question.earlier_turns))


def find_antecedent(earlier_turns: Sequence[EarlierTurn]) -> Antecedent | None:
    """Return the latest turn in which an analysis ran."""
    return next((Antecedent(turn.request, turn.symbols) for turn in reversed(earlier_turns) if turn.request), None)
