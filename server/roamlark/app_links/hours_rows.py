"""The opening hours on a place's page."""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from roamlark.places.hours_schemas import HoursIntervalRead, build_week_hours
from roamlark.places.models import Place, PlaceState

WHOLE_DAY = HoursIntervalRead(start="00:00", end="24:00")


class HoursRow(NamedTuple):
    label: str
    text: str


def list_hours_rows(place: Place, now: datetime) -> list[HoursRow]:
    """Return seven days from the place's local date, or one row if no day's hours are known."""
    if place.state is PlaceState.CLOSED:
        return []
    today = now.astimezone(ZoneInfo(place.time_zone)).date()
    week = build_week_hours(place, today)
    if week is None:
        return [HoursRow("Hours", place.opening_hours or "Not listed")]
    return [
        HoursRow("Today" if day.date == today else f"{day.date:%A}", _format_day(day.intervals))
        for day in week
    ]


def _format_day(intervals: list[HoursIntervalRead] | None) -> str:
    if intervals is None:
        return "Not listed"
    if intervals == [WHOLE_DAY]:
        return "24 hours"
    return ", ".join(f"{interval.start}–{interval.end}" for interval in intervals) or "Closed"
