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

from roamlark.places.hours_syntax import normalize_expression, split_fallbacks
from roamlark.places.time_spans import (
    MINUTES_PER_DAY,
    MINUTES_PER_WEEK,
    OPEN_END_PATTERN,
    PLACEHOLDER_MINUTE_COUNT,
    SOLAR_EVENT_PATTERN,
    clip_at_midnight,
    extend_open_ends,
    keep_after_midnight,
    remove_open_ends,
)

MAX_EXPRESSION_LENGTH = 1_000
ALWAYS_CLOSED = "closed"
REFERENCE_MONDAY = date(2024, 1, 1)

# The library's type stubs omit its exception classes.
ParserError = opening_hours.ParserError  # type: ignore[attr-defined]
UnknownCountryError = opening_hours.UnknownCountryError  # type: ignore[attr-defined]

CALENDAR_SELECTOR_PATTERN = re.compile(
    r"[PS]H|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter|week|\[|\d{4}", re.IGNORECASE
)


class MinuteSpan(NamedTuple):
    """Minutes from the start of a day. `end` exceeds MINUTES_PER_DAY after midnight."""

    start: int
    end: int
    is_certain: bool = True


class SolarLocation(NamedTuple):
    lat: float
    lng: float
    time_zone: str


class Layer(NamedTuple):
    until_midnight: OpeningHours
    after_midnight: OpeningHours | None
    is_certain: bool = True


@dataclass(frozen=True, eq=False)
class Schedule:
    layers: list[Layer]
    """A later layer applies only at times when the earlier ones are closed."""


@lru_cache(maxsize=8192)
def parse_schedule(
    expression: str, country_code: str | None = None, location: SolarLocation | None = None
) -> Schedule | None:
    """Return None if `expression` is invalid. Only solar times need `location`."""
    if len(expression) > MAX_EXPRESSION_LENGTH:
        return None
    layers = []
    try:
        for rules in split_fallbacks(normalize_expression(expression)):
            layers.append(_parse_layer(remove_open_ends(rules), country_code, location))
            if OPEN_END_PATTERN.search(rules):
                layer = _parse_layer(extend_open_ends(rules), country_code, location)
                layers.append(layer._replace(is_certain=False))
    except ParserError:
        return None
    return Schedule(layers)


def list_day_spans(schedule: Schedule, day: date) -> list[MinuteSpan]:
    """Return the spans that start on `day`, in order."""
    first_layer, *later_layers = schedule.layers
    spans = _evaluate_layer(first_layer, day)
    for layer in later_layers:
        for span in _evaluate_layer(layer, day):
            spans = sorted(spans + _subtract_spans(span, spans))
    return _join_adjacent_spans(spans)


def compute_week_minutes(expression: str) -> tuple[tuple[int, int], ...] | None:
    """Return ranges of minutes from Monday 00:00 that include every possible opening time."""
    if parse_schedule(expression) is None:
        return None
    # Without exceptions such as "Dec 25 off", most expressions repeat every week.
    rules = normalize_expression(expression).split("; ")
    weekly_rules = "; ".join(rule for rule in rules if not _is_calendar_closure(rule))
    schedule = parse_schedule(weekly_rules)
    patterns = (CALENDAR_SELECTOR_PATTERN, SOLAR_EVENT_PATTERN)
    if schedule is None or any(pattern.search(weekly_rules) for pattern in patterns):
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


def get_week_minute(local_time: datetime) -> int:
    return local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute


def _is_calendar_closure(rule: str) -> bool:
    is_single_closure = rule.endswith((" off", " closed")) and not re.search(r", |\|\|", rule)
    return is_single_closure and bool(CALENDAR_SELECTOR_PATTERN.search(rule))


def _parse_layer(rules: str, country_code: str | None, location: SolarLocation | None) -> Layer:
    clipped_rules = clip_at_midnight(rules)
    until_midnight = _parse_expression(clipped_rules, country_code, location)
    if clipped_rules == rules:
        return Layer(until_midnight, None)
    overflow_rules = keep_after_midnight(rules)
    return Layer(until_midnight, _parse_expression(overflow_rules, country_code, location))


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


def _evaluate_layer(layer: Layer, day: date) -> list[MinuteSpan]:
    spans = _evaluate_day(layer.until_midnight, day)
    if layer.after_midnight and spans and spans[-1].end == MINUTES_PER_DAY:
        for overflow in _evaluate_day(layer.after_midnight, day):
            if overflow.start == 0 and overflow.end < MINUTES_PER_DAY:
                spans[-1] = spans[-1]._replace(end=MINUTES_PER_DAY + overflow.end)
    return spans if layer.is_certain else [span._replace(is_certain=False) for span in spans]


def _evaluate_day(hours: OpeningHours, day: date) -> list[MinuteSpan]:
    midnight = datetime.combine(day, time.min)
    spans = [
        MinuteSpan(_get_minute(start, day), _get_minute(end, day), state == State.OPEN)
        for start, end, state, _ in hours.intervals(midnight, midnight + timedelta(days=1))
        if state != State.CLOSED
    ]
    return [span for span in spans if span.end - span.start > PLACEHOLDER_MINUTE_COUNT]


def _subtract_spans(span: MinuteSpan, sorted_spans: list[MinuteSpan]) -> list[MinuteSpan]:
    parts, start = [], span.start
    for other in sorted_spans:
        parts.append(span._replace(start=start, end=min(span.end, other.start)))
        start = max(start, other.end)
    parts.append(span._replace(start=start))
    return [part for part in parts if part.start < part.end]


def _join_adjacent_spans(spans: list[MinuteSpan]) -> list[MinuteSpan]:
    joined: list[MinuteSpan] = []
    for span in spans:
        if joined and (joined[-1].end, joined[-1].is_certain) == (span.start, span.is_certain):
            span = span._replace(start=joined.pop().start)
        joined.append(span)
    return joined


def _get_minute(moment: datetime | None, day: date) -> int:
    if moment is None or moment.date() > day:
        return MINUTES_PER_DAY
    return moment.hour * 60 + moment.minute
