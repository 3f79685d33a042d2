from uuid import UUID

from plainstake.alerts.parser import parse_alert_text
from plainstake.alerts.selectors import summarize_alert
from plainstake.alerts.services import AlertLimitError, create_alert
from plainstake.alerts.types import AlertDefinition, AlertTextResult
from plainstake.users.models import User


def create_alert_from_text(*, user: User, text: str, request_id: UUID | None = None) -> AlertTextResult:
    """Save the alert that text describes, unless it is ambiguous. A repeated request_id returns the same alert."""
    draft = parse_alert_text(text)
    if draft.needs_confirmation or draft.kind is None:
        return AlertTextResult("needs_confirmation", draft, None)
    definition = AlertDefinition(draft.kind, draft.symbol or "", draft.threshold, draft.schedule or "")
    try:
        alert = create_alert(user=user, definition=definition, source_text=text, request_id=request_id)
    except AlertLimitError:
        return AlertTextResult("limit_reached", draft, None)
    return AlertTextResult("created", draft, summarize_alert(alert))
