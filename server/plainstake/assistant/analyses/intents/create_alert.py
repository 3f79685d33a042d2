"""Saves the alert that the user's own text describes, or hands an ambiguous one to the form."""

import re

from plainstake.alerts.text_services import create_alert_from_text
from plainstake.alerts.wording import describe_result
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=\.) (?=[A-Z])")
OUTCOME_DETAILS = {
    "created": "It was clear, so I saved it. You can change or delete it in Alerts.",
    "needs_confirmation": "It was missing something or could mean two things, so I saved nothing.",
    "limit_reached": "It was clear, but you have no room for another active alert, so I saved nothing.",
}


def answer_create_alert(answer: AnswerBuilder) -> None:
    context = answer.context
    result = create_alert_from_text(user=context.user, text=answer.request.text, request_id=context.question_id)
    symbol = result.draft.symbol
    alert = result.alert
    answer.title = "Recap" if result.draft.kind == "recap" else f"{symbol or 'New'} alert"
    answer.card = AnswerCard(alert=result)
    answer.add_sentences(*SENTENCE_BOUNDARY_PATTERN.split(describe_result(result)))
    answer.add_step("Read your request", OUTCOME_DETAILS[result.outcome])
    if alert and alert.price and alert.currency:
        sentence = f"It’s at {answer.format_price(alert.price, alert.currency)} now"
        if alert.distance and alert.kind != "pct_move":
            sentence += f", {answer.format_percent(alert.distance)} away"
        answer.add_sentence(f"{sentence}.")
        answer.add_step(
            "Set the check", "The price is checked each minute while the market is open. The alert fires once."
        )
    if symbol:
        answer.symbols = answer.symbols or [symbol]
        answer.follow_ups = [f"What do analysts think of {symbol}?", f"How has {symbol} done this year?"]
