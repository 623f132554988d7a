"""A place's opening hours for a date or a time span, in the place's own time zone."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple, Protocol
from zoneinfo import ZoneInfo

from roamlark.core.geometry import HasCoordinates
from roamlark.places.schedule import (
    MinuteSpan,
    Schedule,
    SolarLocation,
    list_day_spans,
    parse_schedule,
)
from roamlark.places.time_spans import SOLAR_EVENT_PATTERN

ONE_DAY = timedelta(days=1)


class OpenState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class HasHours(HasCoordinates, Protocol):
    @property
    def opening_hours(self) -> str | None: ...

    @property
    def time_zone(self) -> str: ...

    @property
    def country_code(self) -> str: ...


class OpenInterval(NamedTuple):
    """Aware datetimes in the place's time zone. `end` is exclusive."""

    start: datetime
    end: datetime


class DayHours(NamedTuple):
    """The intervals that start on one date."""

    certain: list[OpenInterval]
    uncertain: list[OpenInterval]

    def get_intervals(self, *, is_certain: bool) -> list[OpenInterval]:
        return self.certain if is_certain else self.uncertain


def list_open_intervals(place: HasHours, day: date) -> list[OpenInterval] | None:
    """Return the intervals that start on the local date `day`: [] if closed, None if unknown."""
    schedule = _get_schedule(place)
    if schedule is None:
        return None
    hours = _compute_day_hours(schedule, day, place.time_zone)
    return None if hours.uncertain and not hours.certain else list(hours.certain)


def iterate_open_periods(
    place: HasHours, start: datetime, *, day_count: int, is_certain: bool = True
) -> Iterator[OpenInterval]:
    """Yield uninterrupted periods that end after `start` and begin within `day_count` dates.

    With `is_certain=False`, yield instead the periods in which the place may be open.
    """
    schedule = _get_schedule(place)
    if schedule is None:
        return
    first_day = start.astimezone(ZoneInfo(place.time_zone)).date()
    period = None
    for day_offset in range(-1, day_count):
        hours = _compute_day_hours(schedule, first_day + day_offset * ONE_DAY, place.time_zone)
        for interval in hours.get_intervals(is_certain=is_certain):
            if period and interval.start <= period.end:
                interval = OpenInterval(period.start, max(period.end, interval.end))
            elif period and period.end > start:
                yield period
            period = interval
    if period and period.end > start:
        yield period


def get_open_state(place: HasHours, start: datetime, end: datetime | None = None) -> OpenState:
    """Return OPEN only if `place` is open at `start` and stays open until `end`."""
    schedule = _get_schedule(place)
    if schedule is None:
        return OpenState.UNKNOWN
    moment = start
    while interval := _find_interval(schedule, moment, place.time_zone, is_certain=True):
        if end is None or end <= interval.end:
            return OpenState.OPEN
        moment = interval.end
    may_be_open = _find_interval(schedule, moment, place.time_zone, is_certain=False) is not None
    return OpenState.UNKNOWN if may_be_open else OpenState.CLOSED


def _get_schedule(place: HasHours) -> Schedule | None:
    expression = place.opening_hours
    if not expression:
        return None
    # Arguments that the expression does not depend on are omitted, so places share cache entries.
    country_code = place.country_code if "PH" in expression.upper() else None
    location = None
    if SOLAR_EVENT_PATTERN.search(expression):
        location = SolarLocation(round(place.lat, 1), round(place.lng, 1), place.time_zone)
    return parse_schedule(expression, country_code, location)


def _find_interval(
    schedule: Schedule, moment: datetime, time_zone: str, *, is_certain: bool
) -> OpenInterval | None:
    """Return the interval that contains `moment`."""
    local_date = moment.astimezone(ZoneInfo(time_zone)).date()
    for day in (local_date, local_date - ONE_DAY):
        hours = _compute_day_hours(schedule, day, time_zone)
        for interval in hours.get_intervals(is_certain=is_certain):
            if interval.start <= moment < interval.end:
                return interval
    return None


@lru_cache(maxsize=32768)
def _compute_day_hours(schedule: Schedule, day: date, time_zone: str) -> DayHours:
    hours = DayHours([], [])
    for span in list_day_spans(schedule, day):
        hours.get_intervals(is_certain=span.is_certain).append(_convert_span(span, day, time_zone))
    return hours


@lru_cache(maxsize=32768)
def _convert_span(span: MinuteSpan, day: date, time_zone: str) -> OpenInterval:
    midnight = datetime.combine(day, time.min, ZoneInfo(time_zone))
    return OpenInterval(_add_minutes(midnight, span.start), _add_minutes(midnight, span.end))


def _add_minutes(midnight: datetime, minute_count: int) -> datetime:
    """Add wall-clock minutes. A time that a clock change skips moves forward by the gap."""
    moment = midnight + timedelta(minutes=minute_count)
    return datetime.fromtimestamp(moment.timestamp(), midnight.tzinfo)
