from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.assistant.answer import compose_answer, remove_wording
from tests.assistant.factories import AnalysisResultFactory


class StubAssistant:
    """Gives one fixed answer. after_first_update, where set, runs between its two updates."""

    def __init__(self):
        self.questions = []
        self.after_first_update = None

    def stream_answer(self, question):
        self.questions.append(question)
        result = AnalysisResultFactory()
        answer = compose_answer([result], [AnalysisRequest(intent=result.intent, text=question.text)])
        yield remove_wording(answer)
        if self.after_first_update:
            self.after_first_update()
        yield answer

    def fail_with(self, error):
        def raise_error():
            raise error

        self.after_first_update = raise_error
