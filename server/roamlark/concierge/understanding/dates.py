import calendar
import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import TH, relativedelta

from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT, parse_amount
from roamlark.concierge.understanding.utterance import Match, Utterance
from roamlark.concierge.understanding.vocabulary import compile_word_pattern, load_vocabulary

MONTH_PREFIXES = [name.lower() for name in calendar.month_abbr]
WEEKDAY_PREFIXES = [name.lower() for name in calendar.day_abbr]
CORRECTION_PHRASES = ("correction", "replacement_prefix")
DAYS_BY_MONTH_PART: dict[str | None, int] = {
    "2nd": 8,
    "3rd": 15,
    "mid": 15,
    "middle": 15,
    "4th": 22,
    "late": 22,
    "last": 23,
    "end": 25,
}
MAX_RANGE = timedelta(days=90)

DateRange = tuple[date, date | None]


@dataclass(frozen=True)
class DateMention:
    text: str
    start: date | None
    """None if the calendar has no such date, as with "30 February"."""
    end: date | None = None
    is_relative: bool = False
    """Whether the words are "today" or "tomorrow", whose date depends on the destination's zone."""
    is_bare_weekday: bool = False
    """Whether the words are like "Friday", which does not say in which week."""


@dataclass(frozen=True)
class DateContext:
    today: date
    trip_dates: Sequence[date] = ()
    """The days of the trip that the message is about. "Sunday" and "day 2" are among them."""


def extract_date(utterance: Utterance, context: DateContext) -> DateMention | None:
    """Return the first date of the message. A later date ends its range."""
    entries = sorted(_consume_dates(utterance, context), key=lambda entry: entry[0].start())
    if not entries:
        return None
    (first_match, first), (last_match, last) = entries[0], entries[-1]
    if any(utterance.has_prefix(last_match.start(), name) for name in CORRECTION_PHRASES):
        return last
    if first.start and utterance.has_prefix(first_match.start(), "stay_end_prefix"):
        return DateMention(first.text, context.today, first.start)
    if (
        first.start
        and first_match.groupdict().get("period", "week")[:3] in MONTH_PREFIXES
        and utterance.contains("weekend")
    ):
        weekday = calendar.FRIDAY if "long weekend" in utterance.normalized else calendar.SATURDAY
        return replace(first, start=first.start + timedelta((weekday - first.start.weekday()) % 7))
    if first.start is None or last.start is None or first.start == last.start:
        return first
    if first.is_bare_weekday and last_match.groupdict().get("next_week"):
        # "Next week" also applies to the first day of "Tuesday to Thursday next week".
        start = last.start - timedelta(days=(last.start - first.start).days % 7)
        return DateMention(first.text, start, last.start)
    # In "Friday to Monday", said on a Sunday, the next Monday comes before the next Friday.
    end = last.start if last.start > first.start else last.start + timedelta(weeks=1)
    if _lacks_month(last_match):
        end = first.start + relativedelta(
            day=last.start.day, months=last.start.day < first.start.day
        )
    if not first.start < end <= first.start + MAX_RANGE:
        return first
    text = utterance.get_source((first_match.start(), last_match.end()))
    return replace(first, text=text, end=end)


def _consume_dates(
    utterance: Utterance, context: DateContext
) -> Iterator[tuple[Match, DateMention]]:
    today = context.today
    yield from _consume_trip_days(utterance, context.trip_dates)
    for phrase_name, resolve_dates in RESOLVERS.items():
        for match in utterance.find_matches(phrase_name):
            text = utterance.get_source(match.span())
            if _is_list_position(utterance, match[0], text):
                continue
            utterance.consume_span(match.span())
            try:
                start, end = resolve_dates(match, _get_reference_date(match, context))
            except ValueError:
                yield match, DateMention(text, start=None)
            else:
                trip_date = _find_trip_date(match, start, context)
                is_relative = phrase_name == "relative_day"
                is_bare = not trip_date and match[0] == match.groupdict().get("weekday")
                yield match, DateMention(text, trip_date or start, end, is_relative, is_bare)

    holidays = load_vocabulary("holidays")
    names = "|".join(sorted(holidays, key=len, reverse=True))
    if holiday := compile_word_pattern(f"({names})(?! market)").search(utterance.remaining):
        utterance.consume_span(holiday.span())
        start = _find_next_date(today, *holidays[holiday[0]])
        yield holiday, DateMention(utterance.get_source(holiday.span()), start)


def _is_list_position(utterance: Utterance, words: str, source: str) -> bool:
    """ "More on the second" and "the address for the 2nd" are about a list."""
    if not re.fullmatch("the [1-5](st|nd|rd|th)", words):
        return False
    return source.lower() != words or utterance.contains("undated_topic")


def _consume_trip_days(
    utterance: Utterance, trip_dates: Sequence[date]
) -> Iterator[tuple[Match, DateMention]]:
    for match in utterance.find_matches("day_reference") if trip_dates else []:
        number = parse_amount(match["day"])
        if number == -1 or 1 <= number <= len(trip_dates):
            utterance.consume_span(match.span())
            start = trip_dates[max(number - 1, -1)]
            yield match, DateMention(utterance.get_source(match.span()), start)


def _get_reference_date(match: Match, context: DateContext) -> date:
    """Return the date to count from. "The 12th" is in the month of a trip that is still ahead."""
    if _lacks_month(match) and context.trip_dates:
        return max(context.today, context.trip_dates[0].replace(day=1))
    return context.today


def _lacks_month(match: Match) -> bool:
    groups = match.groupdict()
    return bool(groups.get("day")) and not (
        groups.get("month") or re.search(r"month|\bday", match[0])
    )


def _find_trip_date(match: Match, start: date, context: DateContext) -> date | None:
    """Return the day of the trip that a bare "Sunday" or "the 14th" means."""
    groups = match.groupdict()
    if groups.get("month") or re.search("this|next|coming", match[0]):
        return None
    dates = [day for day in context.trip_dates if day >= context.today]
    if groups.get("day"):
        return next((day for day in dates if day.day == start.day), None)
    if groups.get("weekday"):
        return next((day for day in dates if day.weekday() == start.weekday()), None)
    return None


def _resolve_calendar_date(match: Match, today: date) -> DateRange:
    groups = match.groupdict()
    day = parse_amount(match["day"])
    if not groups.get("month"):
        is_next_month = groups.get("next") or day < today.day
        return (_get_next_month_start(today) if is_next_month else today).replace(day=day), None

    month = int(match["month"]) if match["month"].isdigit() else _parse_month(match["month"])
    if month > 12:
        day, month = month, day
    if groups.get("year"):
        return date(int(match["year"]), month, day), None
    return _find_next_date(today, month, day), None


def _resolve_date_range(match: Match, today: date) -> DateRange:
    start, _ = _resolve_calendar_date(match, today)
    end_day = parse_amount(match["end_day"])
    if end_day >= start.day:
        return start, start.replace(day=end_day)
    if "month" not in match.groupdict() or match.start("month") < match.start("day"):
        return start, _get_next_month_start(start).replace(day=end_day)
    previous_month_end = start.replace(day=1) - timedelta(days=1)
    return previous_month_end.replace(day=start.day), start.replace(day=end_day)


def _resolve_relative_day(match: Match, today: date) -> DateRange:
    day_offset = -1 if match[0] == "yesterday" else len(re.findall("after|tomorrow", match[0]))
    return today + timedelta(days=day_offset, weeks="week" in match[0]), None


def _resolve_weekday(match: Match, today: date) -> DateRange:
    groups = match.groupdict()
    day_offset = WEEKDAY_PREFIXES.index(match["weekday"][:3]) - today.weekday()
    is_next_week = groups.get("next_week") or (groups.get("next") and day_offset in (0, 1))
    day_offset = day_offset + 7 if is_next_week else day_offset % 7
    return today + timedelta(days=day_offset, weeks=bool(groups.get("extra_week"))), None


def _resolve_offset(match: Match, today: date) -> DateRange:
    return today + timedelta(days=parse_amount(match["amount"]) * DAYS_BY_UNIT[match["unit"]]), None


def _resolve_period(match: Match, today: date) -> DateRange:
    is_next = match.groupdict().get("which") == "next"
    monday = today + timedelta(days=7 * is_next - today.weekday())
    match match["period"]:
        case "weekend":
            return max(today, monday + timedelta(days=5)), monday + timedelta(days=6)
        case "week":
            return max(today, monday), None
        case "month":
            return _get_next_month_start(today) if is_next else today, None
    month = _parse_month(match["period"])
    day = DAYS_BY_MONTH_PART.get(match.groupdict().get("part"), 1)
    if match.groupdict().get("next_year"):
        return date(today.year + 1, month, day), None
    is_this_month = month == today.month
    return max(today, today.replace(day=day)) if is_this_month else _find_next_date(
        today, month, day
    ), None


def _resolve_easter(match: Match, today: date) -> DateRange:
    """Return Easter Sunday if the message names it, and otherwise Good Friday."""
    offset = timedelta(days=0 if "sunday" in match[0] else -2)
    dates = (easter(year) + offset for year in (today.year, today.year + 1))
    return next(day for day in dates if day >= today), None


def _resolve_thanksgiving(match: Match, today: date) -> DateRange:
    dates = (
        date(year, 11, 1) + relativedelta(weekday=TH(4)) for year in (today.year, today.year + 1)
    )
    return next(day for day in dates if day >= today), None


def _parse_month(word: str) -> int:
    return MONTH_PREFIXES.index(word[:3])


def _find_next_date(today: date, month: int, day: int) -> date:
    has_passed = (month, day) < (today.month, today.day)
    return date(today.year + has_passed, month, day)


def _get_next_month_start(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


RESOLVERS: dict[str, Callable[[Match, date], DateRange]] = {
    "easter": _resolve_easter,
    "thanksgiving": _resolve_thanksgiving,
    "date_range": _resolve_date_range,
    "calendar_date": _resolve_calendar_date,
    "date_offset": _resolve_offset,
    "relative_day": _resolve_relative_day,
    "weekday_date": _resolve_weekday,
    "date_period": _resolve_period,
}
