"""Opening hours as the API reports them. Clock times are local to the place, as "HH:mm"."""

import datetime as dt
import math
from itertools import islice
from zoneinfo import ZoneInfo

from roamlark.core.schemas import ResponseModel
from roamlark.places.hours import (
    HasHours,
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


def build_day_hours(place: HasHours, day: dt.date) -> DayHoursRead:
    intervals = list_open_intervals(place, day)
    if intervals is None:
        return DayHoursRead(date=day, intervals=None)
    return DayHoursRead(
        date=day,
        intervals=[
            HoursIntervalRead(start=f"{start:%H:%M}", end=_format_closing_time(end))
            for start, end in intervals
        ],
    )


def build_week_hours(place: HasHours, first_day: dt.date) -> list[DayHoursRead] | None:
    days = [build_day_hours(place, first_day + dt.timedelta(days=offset)) for offset in range(7)]
    return days if any(day.intervals is not None for day in days) else None


def build_hours_status(place: HasHours, at: dt.datetime) -> HoursStatusRead:
    today = at.astimezone(ZoneInfo(place.time_zone)).date()
    periods = iterate_open_periods(place, at, day_count=LOOKAHEAD_DAY_COUNT)
    status = HoursStatusRead(
        date=today,
        intervals=build_day_hours(place, today).intervals,
        state=get_open_state(place, at),
        upcoming=[
            OpenPeriodRead(start=start, end=end)
            for start, end in islice(periods, UPCOMING_PERIOD_COUNT)
        ],
    )
    if not status.upcoming:
        return status
    period = status.upcoming[0]
    if status.state != OpenState.OPEN:
        status.opens_at = f"{period.start:%H:%M}"
        status.opens_on = period.start.date()
        status.minutes_to_open = _count_minutes(at, period.start)
    elif (period.end.date() - today).days >= LOOKAHEAD_DAY_COUNT:
        status.is_always_open = True
    else:
        status.closes_at = _format_closing_time(period.end)
        status.minutes_to_close = _count_minutes(at, period.end)
    return status


def _format_closing_time(end: dt.datetime) -> str:
    return "24:00" if end.time() == dt.time.min else f"{end:%H:%M}"


def _count_minutes(start: dt.datetime, end: dt.datetime) -> int:
    # Subtracting datetimes of one zone would ignore a clock change between them.
    return math.ceil((end.timestamp() - start.timestamp()) / 60)
