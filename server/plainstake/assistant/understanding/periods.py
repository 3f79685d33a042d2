"""Finds the period that a question names. A period with no known dates keeps its label, to be declined by name."""

import calendar
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.understanding.number_words import NUMBER, parse_number

UNDATED_CODE = "undated"
ONE_DAY = timedelta(days=1)
MONTHS_PER_QUARTER = 3
MONTH_ABBREVIATIONS = [name.lower() for name in calendar.month_abbr]
WEEKDAY_NAMES = [name.lower() for name in calendar.day_name]
DURATIONS_BY_UNIT = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "month": relativedelta(months=1),
    "quarter": relativedelta(months=MONTHS_PER_QUARTER),
    "year": relativedelta(years=1),
}
UNITS_BY_INITIAL = {unit[0]: unit for unit in DURATIONS_BY_UNIT}
STANDARD_CODES_BY_LENGTH = {
    "1D": "1D",
    **dict.fromkeys(["7D", "1W"], "1W"),
    **dict.fromkeys(["30D", "4W", "1M"], "1M"),
    **dict.fromkeys(["365D", "52W", "12M", "4Q", "1Y"], "1Y"),
}

MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?"
    r"|nov(?:ember)?|dec(?:ember)?)\b"
)
YEAR = r"(?:19|20)\d\d\b(?!-\d)"
DAY = r"\d{1,2}(?:st|nd|rd|th)?\b"
CALENDAR_DATE = rf"\d{{4}}-\d\d-\d\d|(?:{DAY} (?:of )?)?{MONTH}(?: {DAY})?(?:,? (?:of )?{YEAR})?|{YEAR}"
UNIT = r"days?|weeks?|wks?|months?|mos?|mths?|quarters?|years?|yrs?"
COUNT = rf"{NUMBER}|(?:a )?couple(?: of)?"
# "52 week high" and "12 month target" name a figure, not a period.
NOT_A_FIGURE_NAME = r"(?![ -](?:high|low|range|(?:price )?target|consensus|early|old))"
BEGINNING = r"(?:the )?(?:very )?(?:start|beginning)"
QUARTER_NAMES = [
    "q1|(?:first|1st) quarter",
    "q2|(?:second|2nd) quarter",
    "q3|(?:third|3rd) quarter",
    "q4|(?:fourth|4th) quarter",
]
QUARTER_YEAR = rf"(?: (?:of )?(?:(?P<year>{YEAR})|(?P<relative_year>this|last) year))?"


@dataclass(frozen=True)
class PeriodMatch:
    period: RequestedPeriod
    start: int
    end: int


PeriodParser = Callable[[re.Match[str], date], RequestedPeriod]


def find_period(text: str, today: date) -> PeriodMatch | None:
    """Return the match of the first pattern in PERIOD_PARSERS that occurs in text."""
    for pattern, parser in PERIOD_PARSERS:
        if match := pattern.search(text):
            try:
                period = RequestedPeriod(parser) if isinstance(parser, str) else parser(match, today)
            except (ValueError, OverflowError):
                period = _parse_undated(match, today)
            return PeriodMatch(period, *match.span())
    return None


def list_periods(text: str, today: date) -> list[PeriodMatch]:
    """Return every period that text names, in the order of the text."""
    matches = []
    while match := find_period(text, today):
        matches.append(match)
        text = text[: match.start] + " " * (match.end - match.start) + text[match.end :]
    return sorted(matches, key=lambda match: match.start)


def _parse_undated(match: re.Match[str], today: date) -> RequestedPeriod:
    return RequestedPeriod(UNDATED_CODE, f"over {match[0]}" if match[0][0].isdigit() else match[0])


def _create_dated_period(label: str, start_date: date, end_date: date | None = None) -> RequestedPeriod:
    return RequestedPeriod(f"{start_date}/{end_date or '..'}", label, start_date, end_date)


def _parse_calendar_date(text: str, today: date) -> tuple[date, date, str]:
    """Return the first day, the last day and the name of a year, a month or a day. The default year is the latest."""
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        day = date.fromisoformat(text)
        return day, day, f"{day:%B} {day.day}, {day.year}"
    year, month_name, day_number = (re.search(pattern, text, re.IGNORECASE) for pattern in (YEAR, MONTH, rf"\b{DAY}"))
    if month_name is None:
        return date(int(text), 1, 1), date(int(text), 12, 31), text
    month = MONTH_ABBREVIATIONS.index(month_name[0][:3].lower())
    day_of_month = int(re.sub(r"\D", "", day_number[0])) if day_number else 1
    is_later_in_year = (month, day_of_month) > (today.month, today.day)
    default_year = today.year - 1 if is_later_in_year else today.year
    first_day = date(int(year[0]) if year else default_year, month, day_of_month)
    year_suffix = f" {year[0]}" if year else ""
    if day_number:
        return first_day, first_day, f"{first_day:%B} {day_of_month}{year_suffix}"
    return first_day, first_day + relativedelta(day=31), f"{first_day:%B}{year_suffix}"


def _parse_date_range(match: re.Match[str], today: date) -> RequestedPeriod:
    _, end_date, end_name = _parse_calendar_date(match["last"], today)
    start_date, _, start_name = _parse_calendar_date(match["first"], end_date)
    if start_date > end_date:
        return _parse_undated(match, today)
    return _create_dated_period(f"from {start_name} to {end_name}", start_date, end_date)


def _parse_since_date(match: re.Match[str], today: date) -> RequestedPeriod:
    start_date, _, name = _parse_calendar_date(match["date"], today)
    if start_date == date(today.year, 1, 1):
        return RequestedPeriod("YTD")
    return _create_dated_period(f"since {name}", start_date)


def _parse_single_date(match: re.Match[str], today: date) -> RequestedPeriod:
    start_date, end_date, name = _parse_calendar_date(match["date"], today)
    if name == str(today.year):
        return RequestedPeriod("YTD")
    return _create_dated_period(f"{'on' if start_date == end_date else 'in'} {name}", start_date, end_date)


def _parse_weekday(match: re.Match[str], today: date) -> RequestedPeriod:
    day = today + relativedelta(days=-6, weekday=WEEKDAY_NAMES.index(match["weekday"].lower()))
    if match["since"]:
        return _create_dated_period(f"since {day:%A}", day - timedelta(weeks=1) if day == today else day)
    return _create_dated_period(f"on {day:%A}", day, day)


def _parse_yesterday(match: re.Match[str], today: date) -> RequestedPeriod:
    return _create_dated_period("yesterday", today - ONE_DAY, today - ONE_DAY)


def _parse_previous_year(match: re.Match[str], today: date) -> RequestedPeriod:
    year = today.year - 1
    return _create_dated_period(f"in {year}", date(year, 1, 1), date(year, 12, 31))


def _parse_current_month(match: re.Match[str], today: date) -> RequestedPeriod:
    return _create_dated_period("so far this month", today.replace(day=1))


def _parse_previous_month(match: re.Match[str], today: date) -> RequestedPeriod:
    last_day = today.replace(day=1) - ONE_DAY
    return _create_dated_period(f"in {last_day:%B}", last_day.replace(day=1), last_day)


def _create_quarter(start_date: date) -> RequestedPeriod:
    label = f"in Q{start_date.month // MONTHS_PER_QUARTER + 1} {start_date.year}"
    return _create_dated_period(label, start_date, start_date + relativedelta(months=MONTHS_PER_QUARTER, days=-1))


def _parse_numbered_quarter(match: re.Match[str], today: date) -> RequestedPeriod:
    """The default year is the latest in which the quarter has begun."""
    index = next(index for index, name in enumerate(QUARTER_NAMES) if re.match(name, match[0], re.IGNORECASE))
    month = index * MONTHS_PER_QUARTER + 1
    is_previous_year = match["relative_year"].lower() == "last" if match["relative_year"] else month > today.month
    default_year = today.year - 1 if is_previous_year else today.year
    return _create_quarter(date(int(match["year"] or default_year), month, 1))


def _parse_relative_quarter(match: re.Match[str], today: date) -> RequestedPeriod:
    month_count = (today.month - 1) % MONTHS_PER_QUARTER + (MONTHS_PER_QUARTER if match["last"] else 0)
    return _create_quarter(today - relativedelta(months=month_count, day=1))


def _parse_length(match: re.Match[str]) -> tuple[int, str, relativedelta]:
    """Return the count, the unit and the duration of "3 months", "a couple of years" or "week"."""
    count_text = (match["count"] or "1").lower()
    number = 2 if "couple" in count_text else parse_number(count_text)
    if number < 1 or number != int(number):
        raise ValueError(f"count must be a positive integer, got {count_text}")
    count, unit = int(number), UNITS_BY_INITIAL[match["unit"][0].lower()]
    return count, unit, DURATIONS_BY_UNIT[unit] * count


def _describe_length(count: int, unit: str) -> str:
    return unit if count == 1 else f"{count} {unit}s"


def _parse_trailing_length(match: re.Match[str], today: date) -> RequestedPeriod:
    count, unit, duration = _parse_length(match)
    code = f"{count}{unit[0].upper()}"
    if code in STANDARD_CODES_BY_LENGTH:
        return RequestedPeriod(STANDARD_CODES_BY_LENGTH[code])
    return RequestedPeriod(code, f"over the past {_describe_length(count, unit)}", today - duration + ONE_DAY)


def _parse_half_year(match: re.Match[str], today: date) -> RequestedPeriod:
    return RequestedPeriod("6M", "over the past 6 months", today - relativedelta(months=6) + ONE_DAY)


def _parse_decade(match: re.Match[str], today: date) -> RequestedPeriod:
    return RequestedPeriod("10Y", "over the past 10 years", today - relativedelta(years=10) + ONE_DAY)


def _parse_coming_length(match: re.Match[str], today: date) -> RequestedPeriod:
    count, unit, duration = _parse_length(match)
    return _create_dated_period(f"in the next {_describe_length(count, unit)}", today + ONE_DAY, today + duration)


def _parse_next_week(match: re.Match[str], today: date) -> RequestedPeriod:
    monday = today + timedelta(days=len(WEEKDAY_NAMES) - today.weekday())
    return _create_dated_period("next week", monday, monday + timedelta(days=6))


def _parse_next_month(match: re.Match[str], today: date) -> RequestedPeriod:
    first_day = today + relativedelta(months=1, day=1)
    return _create_dated_period("next month", first_day, first_day + relativedelta(day=31))


def _parse_tomorrow(match: re.Match[str], today: date) -> RequestedPeriod:
    return _create_dated_period("tomorrow", today + ONE_DAY, today + ONE_DAY)


# Specific patterns come before general ones. A string is the code of a standard period.
PARSERS_BY_PATTERN: dict[str, PeriodParser | str] = {
    rf"(?:from|between) (?P<first>{CALENDAR_DATE}) (?:to|and|until|through) (?P<last>{CALENDAR_DATE})": (
        _parse_date_range
    ),
    rf"(?P<first>{CALENDAR_DATE}) (?:to|until|through|thru) (?P<last>{CALENDAR_DATE})": _parse_date_range,
    # "3/4" is March 4 in one country and April 3 in another.
    r"(?:since|from|on) \d{1,2}/\d{1,2}(?:/\d{2,4})?|(?:the )?(?:day|week|month|year) before (?:yesterday|last)"
    rf"|(?:before|after|through|until) (?:{MONTH}(?: {DAY})?(?: {YEAR})?|20[12]\d)": _parse_undated,
    rf"(?:since|from) (?:{BEGINNING} of |last |early )?(?P<date>{CALENDAR_DATE})": _parse_since_date,
    rf"(?:{'|'.join(QUARTER_NAMES)}){QUARTER_YEAR}": _parse_numbered_quarter,
    rf"(?:in )?(?:(?:the )?(?:first|second) half|h[12])(?: (?:of )?(?:{YEAR}|(?:the|this|last) year))?": _parse_undated,
    rf"(?:in|during|for|over|on|last) (?P<date>{CALENDAR_DATE})(?! (?:shares?|dollars|bucks))": _parse_single_date,
    rf"(?P<date>{YEAR}|(?!may){MONTH})(?:'s)?(?= (?:returns?|performance|gains?|dividends|fees|trades|go))": (
        _parse_single_date
    ),
    rf"(?:(?<=was )|(?<=was my )|(?<=about )|(?<=and ))(?P<date>{MONTH}(?: {YEAR})?|20[12]\d)(?= for| so| like|\W*$)": (
        _parse_single_date
    ),
    rf"ytd|year[ -]to[ -]date|this (?:calendar )?(?:year|yr)|(?:for|on) the year|the year so far|since new year'?s?"
    rf"|(?:my|our) year|(?:since|from) {BEGINNING} of (?:the|this) year|since the year (?:began|started)": "YTD",
    r"(?:the )?(?:next|coming) " + rf"(?P<count>{COUNT}) (?P<unit>{UNIT})": _parse_coming_length,
    r"next week": _parse_next_week,
    r"next month": _parse_next_month,
    r"(?:next|coming) (?P<count>)(?P<unit>quarter|year)": _parse_coming_length,
    r"tomorrow": _parse_tomorrow,
    r"(?:five|5) (?:(?:trading )?days?|sessions)|since (?:the|last) weekend": "1W",
    r"2day|24 ?(?:hours|hrs|h)": "1D",
    r"half(?: a)?[ -]year": _parse_half_year,
    r"decade": _parse_decade,
    rf"(?P<count>{COUNT})[ -]?(?P<unit>{UNIT}){NOT_A_FIGURE_NAME}": _parse_trailing_length,
    rf"(?<![$€£.,])(?P<count>\d{{1,2}})(?P<unit>[dwmy]){NOT_A_FIGURE_NAME}": _parse_trailing_length,
    r"(?:the last|since last|past|trailing|over a|in a(?= year)) (?P<count>)(?P<unit>week|month|quarter|year|yr)": (
        _parse_trailing_length
    ),
    r"a (?P<count>)(?P<unit>week|month|year) ago": _parse_trailing_length,
    r"ttm|yoy|year (?:over|on) year": "1Y",
    r"(?:last|previous|prior) (?:year|yr)": _parse_previous_year,
    r"(?:(?P<last>last|previous)|this) quarter|qtd": _parse_relative_quarter,
    r"(?:last|previous|prior) (?:month|mo)": _parse_previous_month,
    r"(?:this|the|my) (?:month|mo)|mtd|month[ -]to[ -]date": _parse_current_month,
    r"(?<!a )(?<!per )(?<!every )(?<!each )(?<!52 )(?<!52-)(?:we+k|wk)|wtd|(?:few|several) days": "1W",
    r"(?:(?:(?P<since>since)|on|last)(?: last)? |(?<=moved )|(?<=happened )|(?<=do )|(?<=was ))"
    rf"(?P<weekday>{'|'.join(WEEKDAY_NAMES)})": _parse_weekday,
    r"all[ -]time(?! high| low)|lifetime"
    rf"|(?:since|from) (?:inception|day (?:one|1)|{BEGINNING}"
    r"|(?:i|we) (?:first )?(?:started|began|opened|bought|joined|linked|made|created|got)|opening)": "ALL",
    r"today'?s?|tday|this (?:morning|afternoon)|(?:for|on) the day|intraday|overnight"
    r"|since (?:yesterday|lunch|the (?:open|(?:opening )?bell))": "1D",
    r"yesterday": _parse_yesterday,
    # In "today overall" these words mean the whole portfolio.
    r"in total|altogether|overall": "ALL",
    # "May" and "SEP" (an account type) are months only in the phrases above.
    rf"(?!may|sep\b)(?P<date>{MONTH}(?: {DAY})?(?: {YEAR})?)": _parse_single_date,
    r"(?:(?:since|over|during|in) (?:the |last |this )?|last )(?:spring|summer|fall|autumn|winter|holidays|pandemic"
    r"|covid|christmas|easter|thanksgiving)|since (?:the|last) \w+|(?:before|after) the (?:election|crash|pandemic)"
    r"|(?:over |in )?the (?:last|past) (?:few|several) (?:weeks|months|years)": _parse_undated,
}
PERIOD_PARSERS = [
    (re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE), parser) for pattern, parser in PARSERS_BY_PATTERN.items()
]
