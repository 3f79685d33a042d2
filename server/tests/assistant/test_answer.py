from datetime import date

from plainstake.assistant.analyses.results import AnswerSource
from plainstake.assistant.answer import compose_answer
from tests.assistant.factories import AnalysisResultFactory

TARGETS_SOURCE = AnswerSource("NVDA price targets", "Example Research", date(2026, 1, 6))


def test_citations_of_a_second_result_are_renumbered():
    second_result = AnalysisResultFactory(sentences=["The mean target is $214.[1]"], sources=[TARGETS_SOURCE])

    answer = compose_answer([AnalysisResultFactory(), second_result])

    assert answer.sections[1].sentences[0].source_numbers == [2]
    assert answer.sources[1] == TARGETS_SOURCE


def test_source_and_step_shared_by_two_results_appear_once():
    answer = compose_answer([AnalysisResultFactory(), AnalysisResultFactory(sentences=["Nvidia rose.[1]"])])

    assert (len(answer.sections), len(answer.sources), len(answer.steps)) == (2, 1, 1)


def test_identical_results_give_one_section():
    assert len(compose_answer([AnalysisResultFactory(), AnalysisResultFactory()]).sections) == 1


def test_follow_ups_alternate_between_results():
    results = [
        AnalysisResultFactory(follow_ups=["a", "b", "c"]),
        AnalysisResultFactory(sentences=["Yes."], follow_ups=["x"]),
    ]

    assert compose_answer(results).follow_ups == ["a", "x", "b"]
