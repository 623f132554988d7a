"""How tools are told a time, and its resolution in the destination's time zone."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Literal, NamedTuple

from pydantic import Field

from roamlark.concierge.tools.base import ProblemCode, ToolProblemError
from roamlark.core.schemas import RequestModel

DAY_OFFSETS = {"today": 0, "tomorrow": 1}
MAX_LEAD_TIME = dt.timedelta(days=365)
MAX_MINUTES_FROM_NOW = 60_000
ONE_DAY = dt.timedelta(days=1)
# "Tonight at 1" is on tomorrow's date.
END_OF_NIGHT = dt.time(4)

DayInput = Literal["today", "tomorrow"] | dt.date


class DayPart(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    LATE = "late"


class DayPartTimes(NamedTuple):
    earliest: dt.time
    usual: dt.time
    latest: dt.time


TIMES_BY_DAY_PART = {
    DayPart.BREAKFAST: DayPartTimes(dt.time(4), dt.time(8, 30), dt.time(11, 30)),
    DayPart.MORNING: DayPartTimes(dt.time(3), dt.time(10), dt.time(13)),
    DayPart.LUNCH: DayPartTimes(dt.time(11, 30), dt.time(13), dt.time(15, 30)),
    DayPart.AFTERNOON: DayPartTimes(dt.time(13, 30), dt.time(15), dt.time(18)),
    DayPart.EVENING: DayPartTimes(dt.time(17), dt.time(20), dt.time.max),
    DayPart.LATE: DayPartTimes(dt.time(22), dt.time(23), dt.time.max),
}


class Schedule(RequestModel):
    """A time at the destination. Leave out whatever the user did not say."""

    date: DayInput | None = None
    time: dt.time | None = None
    day_part: DayPart | None = None
    minutes_from_now: Annotated[int, Field(ge=0, le=MAX_MINUTES_FROM_NOW)] | None = Field(
        default=None, description="0 means now"
    )

    def get_clock_time(self) -> dt.time | None:
        if self.time is None and self.day_part:
            return TIMES_BY_DAY_PART[self.day_part].usual
        return self.time


@dataclass(frozen=True)
class Moment:
    date: dt.date | None = None
    start: dt.datetime | None = None
    """None if only a date was given."""


def resolve_day(day: DayInput, local_now: dt.datetime) -> dt.date:
    return day if isinstance(day, dt.date) else local_now.date() + DAY_OFFSETS[day] * ONE_DAY


def resolve_future_day(day: DayInput, local_now: dt.datetime) -> dt.date:
    date = resolve_day(day, local_now)
    if date < local_now.date():
        subject = f"{date.day} {date:%B %Y}"
        raise ToolProblemError(ProblemCode.TIME_IN_PAST, subject=subject, options=["Tomorrow"])
    if date > local_now.date() + MAX_LEAD_TIME:
        raise ToolProblemError(ProblemCode.TOO_FAR_AHEAD, options=["Tomorrow", "Next week"])
    return date


def resolve_schedule(schedule: Schedule, local_now: dt.datetime) -> Moment:
    if schedule.minutes_from_now is not None:
        offset = dt.timedelta(minutes=schedule.minutes_from_now)
        start = (local_now.astimezone(dt.UTC) + offset).astimezone(local_now.tzinfo)
        return Moment(start.date(), start)

    date = resolve_future_day(schedule.date, local_now) if schedule.date else None
    if schedule.time is not None:
        start = _resolve_clock_time(date, schedule.time.replace(tzinfo=None), local_now)
    elif schedule.day_part:
        start = _resolve_day_part(date, TIMES_BY_DAY_PART[schedule.day_part], local_now)
    else:
        return Moment(date)
    return Moment(start.date(), start)


def _resolve_clock_time(date: dt.date | None, time: dt.time, local_now: dt.datetime) -> dt.datetime:
    start = dt.datetime.combine(date or local_now.date(), time, local_now.tzinfo)
    if start >= local_now.replace(second=0, microsecond=0):
        return start
    if date is None or time < END_OF_NIGHT:
        return start + ONE_DAY
    raise ToolProblemError(
        ProblemCode.TIME_IN_PAST,
        subject=f"{time:%H:%M} today",
        options=["Now", f"Tomorrow at {time:%H:%M}"],
    )


def _resolve_day_part(
    date: dt.date | None, times: DayPartTimes, local_now: dt.datetime
) -> dt.datetime:
    start = dt.datetime.combine(date or local_now.date(), times.usual, local_now.tzinfo)
    if start >= local_now:
        return start
    if local_now.time() > times.latest:
        return start + ONE_DAY
    current_quarter = local_now.replace(minute=local_now.minute // 15 * 15, second=0, microsecond=0)
    return current_quarter + dt.timedelta(minutes=30)
