"""Opening hours as the API reports them. Clock times are local to the place, as "HH:mm"."""

import datetime as dt
import math
from itertools import islice
from typing import Any
from zoneinfo import ZoneInfo

from roamlark.core.schemas import ResponseModel
from roamlark.places.hours import (
    HasHours,
    OpenInterval,
    OpenState,
    get_open_state,
    iterate_open_periods,
    list_open_intervals,
)

LOOKAHEAD_DAY_COUNT = 8
UPCOMING_PERIOD_COUNT = 3


class HoursIntervalRead(ResponseModel):
    start: str
    end: str


class OpenPeriodRead(ResponseModel):
    start: dt.datetime
    end: dt.datetime


class DayHoursRead(ResponseModel):
    date: dt.date
    intervals: list[HoursIntervalRead] | None
    """Those that start on `date`. Empty when closed all day, None when unknown."""


class HoursStatusRead(DayHoursRead):
    state: OpenState
    upcoming: list[OpenPeriodRead]
    """The current and next periods with UTC offsets, from which the app updates the status."""
    is_always_open: bool = False
    closes_at: str | None = None
    minutes_to_close: int | None = None
    opens_at: str | None = None
    opens_on: dt.date | None = None
    minutes_to_open: int | None = None


def build_week_hours(place: HasHours, first_day: dt.date) -> list[DayHoursRead] | None:
    dates = (first_day + dt.timedelta(days=offset) for offset in range(7))
    days = [DayHoursRead(date=day, intervals=_format_intervals(place, day)) for day in dates]
    return days if any(day.intervals is not None for day in days) else None


def build_hours_status(place: HasHours, at: dt.datetime) -> HoursStatusRead:
    today = at.astimezone(ZoneInfo(place.time_zone)).date()
    periods = iterate_open_periods(place, at, day_count=LOOKAHEAD_DAY_COUNT)
    upcoming = list(islice(periods, UPCOMING_PERIOD_COUNT))
    is_open = bool(upcoming) and upcoming[0].start <= at
    describe_change = _describe_closing if is_open else _describe_opening
    return HoursStatusRead(
        date=today,
        intervals=_format_intervals(place, today),
        state=OpenState.OPEN if is_open else get_open_state(place, at),
        upcoming=[OpenPeriodRead(start=start, end=end) for start, end in upcoming],
        **(describe_change(upcoming[0], at) if upcoming else {}),
    )


def _describe_opening(period: OpenInterval, at: dt.datetime) -> dict[str, Any]:
    return {
        "opens_at": _format_time(period.start),
        "opens_on": period.start.date(),
        "minutes_to_open": _count_minutes(at, period.start),
    }


def _describe_closing(period: OpenInterval, at: dt.datetime) -> dict[str, Any]:
    if (period.end.date() - at.astimezone(period.end.tzinfo).date()).days >= LOOKAHEAD_DAY_COUNT:
        return {"is_always_open": True}
    return {
        "closes_at": _format_closing_time(period.end),
        "minutes_to_close": _count_minutes(at, period.end),
    }


def _format_intervals(place: HasHours, day: dt.date) -> list[HoursIntervalRead] | None:
    intervals = list_open_intervals(place, day)
    if intervals is None:
        return None
    return [
        HoursIntervalRead(start=_format_time(start), end=_format_closing_time(end))
        for start, end in intervals
    ]


def _format_time(moment: dt.datetime) -> str:
    return moment.time().isoformat("minutes")


def _format_closing_time(end: dt.datetime) -> str:
    return "24:00" if end.time() == dt.time.min else _format_time(end)


def _count_minutes(start: dt.datetime, end: dt.datetime) -> int:
    # Subtracting datetimes of one zone would ignore a clock change between them.
    return math.ceil((end.timestamp() - start.timestamp()) / 60)
