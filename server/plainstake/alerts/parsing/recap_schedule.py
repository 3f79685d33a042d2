"""The grammar of recap schedules."""

import re
from dataclasses import dataclass

from plainstake.alerts.parsing import vocabulary
from plainstake.alerts.parsing.normalization import SYMBOL_MARKER
from plainstake.alerts.types import ConfirmationReason

RECAP_PHRASE_PATTERN = re.compile(
    r"\b(how (my|i|im|am i|things|the (week|day))|what (moved|changed|happened)|my gains"
    r"|catch me up|fill me in|check in)\b"
)
WEEKDAYS_PATTERN = re.compile(
    r"\b(weekdays?|(week|work|working|business|trading|market) days?|(during the )?work ?week"
    r"|mon(days?)? (to|through|thru|until|till) fri(days?)?)\b"
)
DAILY_PATTERN = re.compile(
    r"\b(daily|(every|each)( single)? (day|morning|afternoon|evening|night)|(once a|per) day"
    r"|(7 days a|every day of the) week|mornings|evenings|nights)\b"
)
# "Next Monday" is one date, "after 5pm" is not one time, and "for a week" has an end.
INEXACT_SCHEDULE_PATTERN = re.compile(
    rf"\b(this|next|first) ({'|'.join(vocabulary.DAY_CODE_BY_NAME)})\b|\b(before|after) \d|\b[ap]m (and|or) [ap]m\b"
    r"|\b(one time|for (a|1|this|next) week)\b"
)
TIME_PATTERN = re.compile(
    r"\b(?:(?P<offset>half past|quarter past|quarter to) )?"
    r"(?P<hour>\d{1,2}?)(?:(?:[:.]| h | )?(?P<minute>[0-5]\d))?(?![\d.,:])"
    r"(?: ?(?:oclock|o clock))?(?: (?P<suffix>am|pm|a(?! [a-z])|p|h|hrs|hours)\b)?"
)
# A number without minutes, am or pm is an hour only in these positions. In "my top 5 movers" it is a count.
BARE_HOUR_PATTERN = re.compile(
    rf"\b(at|around|about|by|{'|'.join(vocabulary.DAY_CODE_BY_NAME)}|(morning|afternoon|evening|night|day)s?) \d"
    r"|\d (in the|at night|(every|each) (morning|afternoon|evening|night))\b"
)
MINUTES_BY_OFFSET = {"half past": 30, "quarter past": 15, "quarter to": -15}
# "5:30" is more often 17:30 than 05:30, so an hour below this needs am, pm or a leading zero.
FIRST_UNAMBIGUOUS_HOUR = 7


@dataclass(frozen=True)
class RecapSchedule:
    days: str | None
    time: str | None
    reason: ConfirmationReason | None


def has_recap_word(text: str) -> bool:
    return bool(RECAP_PHRASE_PATTERN.search(text) or vocabulary.RECAP_WORDS.intersection(text.split()))


def has_day(text: str) -> bool:
    return bool(_find_days(text))


def parse_recap_schedule(text: str) -> RecapSchedule:
    """text is the output of normalize_text."""
    days = _find_days(text)
    remainder = DAILY_PATTERN.sub("", WEEKDAYS_PATTERN.sub("", text))
    remainder = re.sub(r"\b(12 )?noon\b", "12 pm", re.sub(r"\b(12 )?midnight\b", "12 am", remainder))
    time_matches = list(TIME_PATTERN.finditer(remainder))
    time = _parse_time(time_matches[0], text) if len(time_matches) == 1 else None
    other_words = set(TIME_PATTERN.sub("", remainder).split())

    reason: ConfirmationReason | None = None
    if other_words & vocabulary.TIME_ZONE_WORDS:
        time, reason = None, "missing_time"
    elif len(days) > 1 or len(time_matches) > 1 or _has_unsupported_recurrence(text, other_words):
        reason = "unsupported_schedule"
    elif not days:
        reason = "missing_day"
    elif time is None:
        reason = "missing_time"
    elif SYMBOL_MARKER in other_words:
        reason = "unsupported_condition"
    elif not has_recap_word(text) or not other_words <= vocabulary.RECAP_REQUEST_WORDS:
        reason = "not_understood"
    return RecapSchedule(days[0] if days else None, time, reason)


def _has_unsupported_recurrence(text: str, other_words: set[str]) -> bool:
    is_contradictory = "weekly" in other_words and _find_days(text) in (["DAILY"], ["WEEKDAYS"])
    return bool(
        is_contradictory or other_words & vocabulary.UNSUPPORTED_SCHEDULE_WORDS or INEXACT_SCHEDULE_PATTERN.search(text)
    )


def _find_days(text: str) -> list[str]:
    words = WEEKDAYS_PATTERN.sub("WEEKDAYS", text).split()
    code_by_name = vocabulary.DAY_CODE_BY_NAME | {"WEEKDAYS": "WEEKDAYS"}
    days = list(dict.fromkeys(code_by_name[word] for word in words if word in code_by_name))
    # "Daily on weekdays" and "Monday mornings" are not daily, and "every day and Sunday" is contradictory.
    if days in ([], ["WEEKDAYS"]) or not re.search(r"\b(daily|(every|each) day)\b", text):
        return days or (["DAILY"] if DAILY_PATTERN.search(text) else [])
    return [*days, "DAILY"]


def _parse_time(match: re.Match[str], text: str) -> str | None:
    hour = _resolve_hour(match, text)
    is_count = match[0] == match["hour"] and not BARE_HOUR_PATTERN.search(text)
    if hour is None or is_count:
        return None
    minutes = hour * 60 + int(match["minute"] or 0) + MINUTES_BY_OFFSET.get(match["offset"], 0)
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


def _resolve_hour(match: re.Match[str], text: str) -> int | None:
    """Return the hour on the 24-hour clock, or None where it could be before or after noon."""
    hour = int(match["hour"])
    suffix = match["suffix"] or ""
    is_morning = suffix.startswith("a") or re.search(r"\bmornings?\b|\bin the am\b", text) is not None
    is_afternoon = suffix.startswith("p") or re.search(r"\b(afternoon|evening|night|dinner)s?\b", text) is not None
    if hour > 23 or (is_morning and (is_afternoon or hour > 12)):
        return 0 if (hour, suffix) == (12, "am") else None
    if hour > 12 or (match["hour"].startswith("0") and not is_afternoon):
        return hour
    if "night" in text.split() and not suffix and not FIRST_UNAMBIGUOUS_HOUR - 1 <= hour < 12:
        return None
    if is_morning or is_afternoon:
        return hour % 12 + (12 if is_afternoon else 0)
    is_24_hour_time = suffix.startswith("h") or (match["minute"] and hour >= FIRST_UNAMBIGUOUS_HOUR)
    return hour if is_24_hour_time else None
