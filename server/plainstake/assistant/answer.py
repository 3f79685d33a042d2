"""An answer as the app shows it, composed from the results of one or more analyses."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import chain, zip_longest

from plainstake.assistant.analyses.cards import AnswerCard
from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.results import (
    MAX_FOLLOW_UP_COUNT,
    AnalysisResult,
    AnswerAction,
    AnswerOption,
    AnswerSource,
    ReasoningStep,
)

DISCLAIMER = "For information only. This is not personal investment advice."
TRAILING_CITATIONS_PATTERN = re.compile(r"(?:\s*\[\d+\])+$")


@dataclass(frozen=True)
class AnswerSentence:
    text: str
    # One-based indexes into the answer's sources.
    source_numbers: list[int]


@dataclass(frozen=True)
class AnswerSection:
    """The answer to one of the things that a message asks. Its first sentence is the headline."""

    sentences: list[AnswerSentence]
    card: AnswerCard | None
    options: list[AnswerOption]
    actions: list[AnswerAction]


@dataclass(frozen=True, kw_only=True)
class Answer:
    title: str
    intent: Intent
    symbols: list[str]
    period: str | None
    sections: list[AnswerSection]
    steps: list[ReasoningStep]
    sources: list[AnswerSource]
    follow_ups: list[str]
    # The request that a follow-up question continues.
    last_request: AnalysisRequest | None

    @property
    def text(self) -> str:
        """What the app copies and announces."""
        worded_sections = [section for section in self.sections if section.sentences]
        return "\n\n".join(map(_format_section, worded_sections))


def compose_answer(results: Sequence[AnalysisResult], requests: Sequence[AnalysisRequest] = ()) -> Answer:
    """Join results, one section each. requests, where given, are the ones that produced them, in the same order."""
    # Two questions in one message can have the same answer.
    results = list({tuple(result.sentences): result for result in results}.values())
    sources = list(dict.fromkeys(source for result in results for source in result.sources))
    interleaved_follow_ups = chain.from_iterable(zip_longest(*(result.follow_ups for result in results)))
    first_period = requests[0].period if requests else None
    return Answer(
        title=results[0].title,
        intent=results[0].intent,
        symbols=list(dict.fromkeys(symbol for result in results for symbol in result.symbols)),
        period=first_period.code if first_period else None,
        sections=[_build_section(result, sources) for result in results],
        steps=list(dict.fromkeys(step for result in results for step in result.steps)),
        sources=sources,
        follow_ups=list(dict.fromkeys(filter(None, interleaved_follow_ups)))[:MAX_FOLLOW_UP_COUNT],
        last_request=requests[-1] if requests else None,
    )


def remove_wording(answer: Answer) -> Answer:
    """Return the part of answer that streams first: reasoning steps, cards, options and sources."""
    return replace(answer, sections=[replace(section, sentences=[]) for section in answer.sections], follow_ups=[])


def split_citations(sentence: str) -> AnswerSentence:
    """Turn "It rose.[1][2]" into its text and the numbers 1 and 2."""
    text = TRAILING_CITATIONS_PATTERN.sub("", sentence)
    return AnswerSentence(text, [int(number) for number in re.findall(r"\d+", sentence[len(text) :])])


def _format_section(section: AnswerSection) -> str:
    """A list with no values, such as an explanation's steps, is prose and so is part of the text."""
    paragraph = " ".join(sentence.text for sentence in section.sentences)
    rows = section.card.list.rows if section.card and section.card.list else []
    if any(row.value for row in rows):
        return paragraph
    return "\n".join([paragraph, *(f"{row.label}: {row.detail}" for row in rows)])


def _build_section(result: AnalysisResult, answer_sources: list[AnswerSource]) -> AnswerSection:
    sentences = [
        AnswerSentence(
            sentence.text,
            [answer_sources.index(result.sources[number - 1]) + 1 for number in sentence.source_numbers],
        )
        for sentence in map(split_citations, result.sentences)
    ]
    return AnswerSection(sentences, result.card, result.options, result.actions)
