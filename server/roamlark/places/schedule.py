"""Evaluates OpenStreetMap `opening_hours` expressions in local minutes of the day.

The library lets a day's rule cancel the previous day's hours after midnight, which is not what
people who write `Mo 19:00-02:00; Tu 12:00-15:00` mean. Each expression is therefore evaluated
twice: once clipped at midnight, and once with only the parts after midnight.
"""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

import opening_hours
from opening_hours import OpeningHours, State

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MAX_EXPRESSION_LENGTH = 1_000
REFERENCE_MONDAY = date(2024, 1, 1)

# The library's type stubs omit its exception classes.
ParserError = opening_hours.ParserError  # type: ignore[attr-defined]
UnknownCountryError = opening_hours.UnknownCountryError  # type: ignore[attr-defined]

SOLAR_EVENT_PATTERN = re.compile("dawn|sunrise|sunset|dusk")
NOMINAL_SOLAR_MINUTES = {"dawn": 330, "sunrise": 360, "sunset": 1080, "dusk": 1110}
TIME = rf"\d\d?:\d\d|{SOLAR_EVENT_PATTERN.pattern}|\(\w+ ?[+-] ?\d\d:\d\d\)"
TIME_SPAN_PATTERN = re.compile(rf"(?P<start>{TIME}) ?- ?(?P<end>{TIME})")
CALENDAR_SELECTOR_PATTERN = re.compile(
    r"[PS]H|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter|week|\[|\d{4}", re.IGNORECASE
)
# Replaces a span that ends by midnight, so that its rule still overrides earlier rules.
PLACEHOLDER_SPAN = "23:59-24:00"


class MinuteSpan(NamedTuple):
    """Minutes from the start of a day. `end` exceeds MINUTES_PER_DAY after midnight."""

    start: int
    end: int
    is_certain: bool = True


class SolarLocation(NamedTuple):
    lat: float
    lng: float
    time_zone: str


@dataclass(frozen=True, eq=False)
class Schedule:
    until_midnight: OpeningHours
    after_midnight: OpeningHours | None


@lru_cache(maxsize=8192)
def parse_schedule(
    expression: str, country_code: str | None = None, location: SolarLocation | None = None
) -> Schedule | None:
    """Return None if `expression` is invalid. Only solar times need `location`."""
    if len(expression) > MAX_EXPRESSION_LENGTH:
        return None
    clipped = TIME_SPAN_PATTERN.sub(_clip_at_midnight, expression)
    overflow = TIME_SPAN_PATTERN.sub(_keep_after_midnight, expression)
    try:
        return Schedule(
            _parse_expression(clipped, country_code, location),
            _parse_expression(overflow, country_code, location) if clipped != expression else None,
        )
    except ParserError:
        return None


@lru_cache(maxsize=32768)
def list_day_spans(schedule: Schedule, day: date) -> tuple[MinuteSpan, ...]:
    """Return the spans that start on `day`, in order."""
    spans = _evaluate_day(schedule.until_midnight, day)
    if schedule.after_midnight and spans and spans[-1].end == MINUTES_PER_DAY:
        for overflow in _evaluate_day(schedule.after_midnight, day):
            if overflow.start == 0 and overflow.end < MINUTES_PER_DAY:
                spans[-1] = spans[-1]._replace(end=MINUTES_PER_DAY + overflow.end)
    return tuple(spans)


def compute_week_minutes(expression: str) -> tuple[tuple[int, int], ...] | None:
    """Return ranges of minutes from Monday 00:00 that include every possible opening time."""
    schedule = parse_schedule(expression)
    if schedule is None:
        return None
    if CALENDAR_SELECTOR_PATTERN.search(expression) or SOLAR_EVENT_PATTERN.search(expression):
        return ((0, MINUTES_PER_WEEK),)
    ranges = []
    for weekday in range(7):
        day_start = weekday * MINUTES_PER_DAY
        for span in list_day_spans(schedule, REFERENCE_MONDAY + timedelta(days=weekday)):
            start, end = day_start + span.start, day_start + span.end
            ranges.append((start, min(end, MINUTES_PER_WEEK)))
            if end > MINUTES_PER_WEEK:
                ranges.append((0, end - MINUTES_PER_WEEK))
    return tuple(ranges)


def _parse_expression(
    expression: str, country_code: str | None, location: SolarLocation | None
) -> OpeningHours:
    try:
        return OpeningHours(
            expression,
            timezone=ZoneInfo(location.time_zone) if location else None,
            country=country_code,
            coords=(location.lat, location.lng) if location else None,
            auto_country=False,
        )
    except UnknownCountryError:
        # The library has no holiday calendar for this country, so `PH` rules never apply.
        return _parse_expression(expression, None, location)


def _evaluate_day(hours: OpeningHours, day: date) -> list[MinuteSpan]:
    midnight = datetime.combine(day, time.min)
    spans: list[MinuteSpan] = []
    for start, end, state, _ in hours.intervals(midnight, midnight + timedelta(days=1)):
        if state == State.CLOSED:
            continue
        span = MinuteSpan(_get_minute(start, day), _get_minute(end, day), state == State.OPEN)
        if spans and (spans[-1].end, spans[-1].is_certain) == (span.start, span.is_certain):
            span = span._replace(start=spans.pop().start)
        spans.append(span)
    return spans


def _get_minute(moment: datetime | None, day: date) -> int:
    if moment is None or moment.date() > day:
        return MINUTES_PER_DAY
    return moment.hour * 60 + moment.minute


def _parse_nominal_minute(text: str) -> int:
    if event := SOLAR_EVENT_PATTERN.search(text):
        return NOMINAL_SOLAR_MINUTES[event[0]]
    hours, minutes = text.split(":")
    return int(hours) * 60 + int(minutes)


def _find_end_after_midnight(span: re.Match[str]) -> str | None:
    """Return the time on the next day at which `span` ends, if it passes midnight."""
    start, end = _parse_nominal_minute(span["start"]), _parse_nominal_minute(span["end"])
    if SOLAR_EVENT_PATTERN.search(span["end"]):
        return span["end"] if end < MINUTES_PER_DAY // 2 <= start else None
    if MINUTES_PER_DAY < end < 2 * MINUTES_PER_DAY:
        return f"{end // 60 - 24:02}:{end % 60:02}"
    return span["end"] if 0 < end <= start else None


def _clip_at_midnight(span: re.Match[str]) -> str:
    return f"{span['start']}-24:00" if _find_end_after_midnight(span) else span[0]


def _keep_after_midnight(span: re.Match[str]) -> str:
    end = _find_end_after_midnight(span)
    return f"00:00-{end}" if end else PLACEHOLDER_SPAN
