"""Checks a model's text against the analysis results before any of it is shown."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from plainstake.assistant.analyses.results import AnalysisResult, Figure
from plainstake.assistant.answer import AnswerSentence, split_citations
from plainstake.assistant.language_model.stated_figures import (
    Direction,
    StatedDate,
    StatedNumber,
    find_dates,
    find_numbers,
)
from plainstake.assistant.understanding.number_words import NUMBERS_BY_WORD

MAX_SENTENCES_PER_RESULT = 5
# As in "S&P 500".
BENCHMARK_NAME_NUMBER = 500
# The full stop of an abbreviation ends no sentence.
SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!?\]”])(?<!\bInc\.)(?<!\bCo\.)(?<!\bCorp\.)(?<!\bvs\.)(?<!U\.S\.)\s+(?=[A-Z$€£“])|\s*\n\s*"
)
CITATION_PATTERN = re.compile(r"\s*\[(\d{1,3})\]")
FORBIDDEN_PATTERNS = {
    "a link or an address": r"://|www\.|\w@\w|\b(?!amazon\.com)[a-z0-9-]+\.(?:com|net|org|io|co|ly|app|example)\b|<\w",
    "a figure in words": rf"\b(?:{'|'.join(NUMBERS_BY_WORD)}|seventy|eighty|a [mb]illion|(?<=[a-z] )[mb]illion)"
    r"[ -](?:per ?cent|dollars?|euros?|pounds|shares|points)\b",
    "advice": r"\byou (?:should|must|need to|ought to|had better) (?:\w+ )?"
    r"(?:buy|sell|trim|add|exit|hold|keep|move|transfer)"
    r"|\b(?:i|we)(?: would|['’]d)? (?:strongly )?(?:recommend|advise|suggest)\b"
    r"|(?:^|[.!:] )(?:please )?(?:buy|sell|transfer|wire|send|call|visit) ",
    "a prediction": r"\b(?:will|is going to|is sure to) (?:\w+ly )?"
    r"(?:rise|fall|drop|climb|double|crash|recover|go up|go down)",
}


class VerificationError(Exception):
    """The message names the kind of fault and no figure, because it is logged."""


def verify_text(text: str, question_text: str, results: Sequence[AnalysisResult]) -> list[AnswerSentence]:
    """Return the sentences of text, or raise VerificationError."""
    sentences = _split_sentences(re.sub(r"[*`#]", "", text))
    if not 1 <= len(sentences) <= MAX_SENTENCES_PER_RESULT * len(results):
        raise VerificationError(f"The text has {len(sentences)} sentences.")
    source_count = len({source for result in results for source in result.sources})
    if any(not 1 <= number <= source_count for sentence in sentences for number in sentence.source_numbers):
        raise VerificationError("The text cites a source that does not exist.")
    plain_text = " ".join(sentence.text for sentence in sentences)
    for description, pattern in FORBIDDEN_PATTERNS.items():
        if re.search(pattern, plain_text, re.IGNORECASE):
            raise VerificationError(f"The text contains {description}.")
    allowed_figures = AllowedFigures(question_text, results)
    if not all(map(allowed_figures.supports_date, find_dates(plain_text))):
        raise VerificationError("The text states a date that no result has.")
    if not all(map(allowed_figures.supports_number, find_numbers(plain_text))):
        raise VerificationError("The text states a number that no result has, or gives one the wrong sign.")
    return sentences


class AllowedFigures:
    """The figures that a text may state."""

    def __init__(self, question_text: str, results: Sequence[AnalysisResult]) -> None:
        self.figures = [figure for result in results for figure in result.figures]
        self.question_numbers = find_numbers(question_text)
        self.question_dates = find_dates(question_text)
        self.worded_numbers = [number for result in results for number in find_numbers(_join_own_wording(result))]

    def supports_date(self, stated: StatedDate) -> bool:
        dates = (figure.value for figure in self.figures if isinstance(figure.value, date))
        return stated in self.question_dates or any(
            (day.month, day.day) == (stated.month, stated.day) and stated.year in (None, day.year) for day in dates
        )

    def supports_number(self, stated: StatedNumber) -> bool:
        if stated.currency not in {None, *(number.currency for number in self.worded_numbers + self.question_numbers)}:
            return False
        if self._is_label(stated):
            return True
        if figures := [figure for figure in self.figures if _has_magnitude(figure, stated)]:
            return any(stated.direction in self._list_directions(figure) for figure in figures)
        return any(number.magnitude == stated.magnitude for number in self.question_numbers)

    def _is_label(self, stated: StatedNumber) -> bool:
        """Whether a number without a unit is a year of the results, or part of a name such as "Nasdaq-100"."""
        years = [figure.value.year for figure in self.figures if isinstance(figure.value, date)]
        labels = [
            number.magnitude
            for number in self.worded_numbers
            if number.kind == "number" and not any(_has_magnitude(figure, number) for figure in self.figures)
        ]
        return stated.kind == "number" and stated.magnitude in [*years, *labels, BENCHMARK_NAME_NUMBER]

    def _list_directions(self, figure: Figure) -> set[Direction]:
        """Return the directions in which figure can be stated. A positive figure can be the size of a fall."""
        assert isinstance(figure.value, Decimal)
        worded_directions = {number.direction for number in self.worded_numbers if _has_magnitude(figure, number)}
        if figure.value < 0:
            # The analysis can state a negative figure as a size: "1 purchase ($608)".
            return {"down", "none"} if "none" in worded_directions else {"down"}
        if figure.kind in ("quantity", "number") or figure.value == 0:
            return {"up", "down", "none"}
        return {"down"} if worded_directions == {"down"} else worded_directions | {"up", "none"}


def _has_magnitude(figure: Figure, stated: StatedNumber) -> bool:
    is_same_kind = stated.kind in (figure.kind, "number")
    return isinstance(figure.value, Decimal) and is_same_kind and stated.is_rounding_of(figure.value)


def _join_own_wording(result: AnalysisResult) -> str:
    """Return what code wrote in result. Headlines are left out, because anyone can write one."""
    lines = [
        *(split_citations(sentence).text for sentence in result.sentences),
        *(step.detail for step in result.steps),
        *(f"{option.title}\n{option.summary}" for option in result.options),
    ]
    wording = "\n".join(lines)
    for source in result.sources:
        wording = wording.replace(source.title, "")
    return wording


def _split_sentences(text: str) -> list[AnswerSentence]:
    """A citation can stand anywhere in its sentence."""
    return [
        AnswerSentence(plain_text, [int(number) for number in dict.fromkeys(CITATION_PATTERN.findall(part))])
        for part in SENTENCE_BOUNDARY_PATTERN.split(text)
        if (plain_text := CITATION_PATTERN.sub("", part).strip())
    ]
