import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateutil.relativedelta import FR, SA, relativedelta

from roamlark.concierge.understanding.date_resolvers import (
    MONTH_PREFIXES,
    RESOLVERS,
    find_next_date,
)
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.utterance import Match, Utterance
from roamlark.concierge.understanding.vocabulary import compile_word_pattern, load_vocabulary

CORRECTION_PHRASES = ("correction", "replacement_prefix")
MAX_RANGE = timedelta(days=90)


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


DateEntry = tuple[Match, DateMention]


@dataclass(frozen=True)
class DateContext:
    today: date
    trip_dates: Sequence[date] = ()
    """The days of the trip that the message is about. "Sunday" and "day 2" are among them."""


def extract_date(utterance: Utterance, context: DateContext) -> DateMention | None:
    """Return the first date of the message. A later date ends its range."""
    entries = sorted(_consume_dates(utterance, context), key=lambda entry: entry[0].start())
    entries = _narrow_period(entries)
    if not entries:
        return None
    (first_match, first), (last_match, last) = entries[0], entries[-1]
    if any(utterance.has_prefix(last_match.start(), name) for name in CORRECTION_PHRASES):
        return last
    if first.start is None or last.start is None:
        return first
    if utterance.has_prefix(first_match.start(), "stay_end_prefix"):
        return DateMention(first.text, context.today, first.start)
    is_month = first_match.groupdict().get("period", "week")[:3] in MONTH_PREFIXES
    if is_month and utterance.contains("weekend"):
        weekday = FR if "long weekend" in utterance.normalized else SA
        return replace(first, start=first.start + relativedelta(weekday=weekday))
    if first.is_bare_weekday and last_match.groupdict().get("next_week"):
        # "Next week" also applies to the first day of "Tuesday to Thursday next week".
        start = last.start - timedelta(days=(last.start - first.start).days % 7)
        return DateMention(first.text, start, last.start)
    end = _find_range_end(first.start, last.start, last_match)
    if not first.start < end <= first.start + MAX_RANGE:
        return first
    return replace(
        first, text=utterance.get_source((first_match.start(), last_match.end())), end=end
    )


def _narrow_period(entries: list[DateEntry]) -> list[DateEntry]:
    """In "next week, on Thursday", the period only says which Thursday is meant."""
    periods = [mention for match, mention in entries if match.groupdict().get("period")]
    days = [entry for entry in entries if entry[1] not in periods]
    if not (periods and days and periods[0].start):
        return entries
    # A weekend can start on the Thursday or Friday before it.
    earliest = periods[0].start - timedelta(days=2 if periods[0].end else 0)
    return [(match, move_weekday(mention, earliest)) for match, mention in days]


def move_weekday(mention: DateMention, earliest: date) -> DateMention:
    """Move a bare "Friday" to the first one that is not before `earliest`."""
    if not (mention.is_bare_weekday and mention.start) or mention.start >= earliest:
        return mention
    return replace(mention, start=earliest + relativedelta(weekday=mention.start.weekday()))


def _find_range_end(start: date, end: date, end_match: Match) -> date:
    if _lacks_month(end_match):
        end = start + relativedelta(day=end.day, months=end.day < start.day)
    # In "Friday to Monday", said on a Sunday, the next Monday comes before the next Friday.
    return end if end >= start else end + timedelta(weeks=1)


def _consume_dates(utterance: Utterance, context: DateContext) -> Iterator[DateEntry]:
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
        start = find_next_date(today, *holidays[holiday[0]])
        yield holiday, DateMention(utterance.get_source(holiday.span()), start)


def _is_list_position(utterance: Utterance, words: str, source: str) -> bool:
    """ "More on the second" and "the address for the 2nd" are about a list."""
    if not re.fullmatch("the [1-5](st|nd|rd|th)", words):
        return False
    return source.lower() != words or utterance.contains("undated_topic")


def _consume_trip_days(utterance: Utterance, trip_dates: Sequence[date]) -> Iterator[DateEntry]:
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
