"""The planner's times are minutes after local midnight, in steps of `STEP_MINUTES`."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

MINUTES_PER_DAY = 24 * 60
STEP_MINUTES = 5


class Span(NamedTuple):
    start: int
    end: int


def convert_to_minute(clock_time: time) -> int:
    return clock_time.hour * 60 + clock_time.minute


def convert_to_time(minute: int) -> time:
    return time(*divmod(minute, 60))


def format_minute(minute: int) -> str:
    return f"{convert_to_time(minute):%H:%M}"


def parse_minute(text: str) -> int:
    """Parse "09:30". "24:00" is the end of the day."""
    hours, minutes = text.split(":")
    return int(hours) * 60 + int(minutes)


def parse_spans(text: str) -> list[Span]:
    """Parse "12:00-15:00,19:00-22:30"."""
    return [Span(*map(parse_minute, part.split("-"))) for part in text.split(",")]


def build_instant(local_date: date, local_time: time, time_zone: str) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def get_local_minute(instant: datetime, local_date: date, time_zone: str) -> int:
    """Return `instant` on the wall clock of `local_date`. It is negative before that date."""
    wall_time = instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)
    return (wall_time - datetime.combine(local_date, time.min)) // timedelta(minutes=1)


def round_down(minutes: float) -> int:
    return int(minutes // STEP_MINUTES) * STEP_MINUTES


def round_up(minutes: float) -> int:
    return -round_down(-minutes)


def intersect_spans(spans: Iterable[Span], other_spans: list[Span]) -> list[Span]:
    overlaps = (
        Span(max(span.start, other.start), min(span.end, other.end))
        for span in spans
        for other in other_spans
    )
    return [overlap for overlap in overlaps if overlap.start < overlap.end]


def subtract_span(spans: Iterable[Span], excluded: Span) -> list[Span]:
    return intersect_spans(spans, [Span(0, excluded.start), Span(excluded.end, MINUTES_PER_DAY)])


def sum_minutes(spans: Iterable[Span]) -> int:
    return sum(span.end - span.start for span in spans)
