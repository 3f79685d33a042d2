"""Explains an earlier answer from its stored steps. No analysis runs again, so no figure or alert can change."""

import re
from collections.abc import Sequence
from dataclasses import replace

from plainstake.assistant.analyses.cards import AnswerCard, ListCard, ListCardRow
from plainstake.assistant.analyses.glossary import GlossaryTerm, load_glossary
from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import AnalysisResult, ReasoningStep
from plainstake.assistant.answer import Answer, compose_answer
from plainstake.assistant.interface import EarlierTurn, Question
from plainstake.assistant.understanding.clarification import ask_for_first_question
from plainstake.assistant.understanding.explanation_requests import is_explanation_request, is_judgement_request

MAX_TERM_COUNT = 3
# Nearly every answer has these, in their everyday meaning.
COMMON_TERM_NAMES = frozenset({"stock", "portfolio", "position", "return", "risk", "index", "weight", "ticker"})
STEPS_SENTENCE = "Here’s how I worked that out."
JUDGEMENT_SENTENCE = "Whether that’s good or bad depends on your goals, so here’s what it rests on."
DEFINITION_SENTENCE = "That’s the plainest explanation I have, but one of the questions below may make it clearer."
NO_STEPS_SENTENCE = "I only answer what I can work out from your holdings and market data, and they don’t cover that."
REREAD_STEP = ReasoningStep("Reread my earlier answer", "Its steps and figures are shown as they were then.")


def explain_earlier_answer(question: Question) -> Answer:
    turn = _find_explained_turn(question.earlier_turns)
    if turn is None:
        return compose_answer([ask_for_first_question()])
    results = [_describe_steps(turn, question.text)]
    if terms := _list_undefined_terms(turn):
        results.append(_define_terms(terms))
    return compose_answer(results, [turn.request] if turn.request else [])


def _find_explained_turn(earlier_turns: Sequence[EarlierTurn]) -> EarlierTurn | None:
    """Return the latest turn that is not itself an explanation."""
    return next((turn for turn in reversed(earlier_turns) if not is_explanation_request(turn.question_text)), None)


def _describe_steps(turn: EarlierTurn, question_text: str) -> AnalysisResult:
    result = AnalysisResult(
        intent=turn.intent,
        title="",
        sentences=[NO_STEPS_SENTENCE],
        symbols=list(turn.symbols),
        steps=[REREAD_STEP],
        sources=list(turn.sources),
        follow_ups=list(turn.follow_ups),
    )
    if turn.intent == Intent.DEFINITION:
        return replace(result, sentences=[DEFINITION_SENTENCE])
    if not turn.steps:
        return result
    rows = [ListCardRow(f"{number}. {step.title}", "", step.detail) for number, step in enumerate(turn.steps, start=1)]
    sentence = JUDGEMENT_SENTENCE if is_judgement_request(question_text) else STEPS_SENTENCE
    return replace(result, sentences=[sentence], card=AnswerCard(list=ListCard("Step by step", rows)))


def _list_undefined_terms(turn: EarlierTurn) -> list[GlossaryTerm]:
    """Return the glossary terms that turn uses without their definition, in order of appearance."""
    text = " ".join([turn.answer_text, *(step.detail for step in turn.steps)])
    terms_by_offset = {}
    for term in load_glossary().values():
        name = term.names[0]
        match = re.search(rf"\b{re.escape(name)}s?\b", text, re.IGNORECASE)
        if match and name not in COMMON_TERM_NAMES and term.sentences[0] not in text:
            terms_by_offset[match.start()] = term
    return [terms_by_offset[offset] for offset in sorted(terms_by_offset)][:MAX_TERM_COUNT]


def _define_terms(terms: Sequence[GlossaryTerm]) -> AnalysisResult:
    heading = "One term, in plain words:" if len(terms) == 1 else "The terms, in plain words:"
    return AnalysisResult(
        intent=Intent.DEFINITION, title="", sentences=[heading, *(term.sentences[0] for term in terms)]
    )
