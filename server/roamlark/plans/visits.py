"""A place's hours at the time of a visit.

Every member refetches a Plan after each change to it, and evaluating opening hours dominates that
request, so the results are cached by everything that they depend on.
"""

from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum
from functools import lru_cache
from zoneinfo import ZoneInfo

from roamlark.places.hours import OpenState, get_open_state, list_open_intervals
from roamlark.places.models import Place, PlaceState
from roamlark.places.schemas import PlaceSummary, build_place_summary
from roamlark.plans.schedule import add_minutes

CACHED_VISIT_COUNT = 2048
NOON = time(12)


class ItemWarning(StrEnum):
    PERMANENTLY_CLOSED = "permanently_closed"
    CLOSED_ALL_DAY = "closed_all_day"
    CLOSED_AT_TIME = "closed_at_time"
    CLOSES_DURING_VISIT = "closes_during_visit"
    RIDE_ON_OTHER_DATE = "ride_on_other_date"


@dataclass(frozen=True)
class Visit:
    place: Place = field(compare=False)
    place_version: tuple[object, ...]
    date: date
    starts_at: datetime | None
    duration_minutes: int | None


def build_visit(
    place: Place, visit_date: date, starts_at: datetime | None, duration_minutes: int | None
) -> Visit:
    # An import sets `cached_at`. Only the last two columns change without one.
    place_version = (place.id, place.cached_at, place.state, place.reported_price_level)
    return Visit(place, place_version, visit_date, starts_at, duration_minutes)


@lru_cache(maxsize=CACHED_VISIT_COUNT)
def summarize_visited_place(visit: Visit) -> PlaceSummary:
    noon = datetime.combine(visit.date, NOON, ZoneInfo(visit.place.time_zone))
    return build_place_summary(visit.place, at=visit.starts_at or noon)


@lru_cache(maxsize=CACHED_VISIT_COUNT)
def find_closure(visit: Visit) -> ItemWarning | None:
    place, starts_at = visit.place, visit.starts_at
    if place.state == PlaceState.CLOSED:
        return ItemWarning.PERMANENTLY_CLOSED
    if starts_at:
        ends_at = add_minutes(starts_at, visit.duration_minutes or 0)
        if get_open_state(place, starts_at, ends_at) != OpenState.CLOSED:
            return None
        if get_open_state(place, starts_at) == OpenState.OPEN:
            return ItemWarning.CLOSES_DURING_VISIT
    if list_open_intervals(place, visit.date) == []:
        return ItemWarning.CLOSED_ALL_DAY
    return ItemWarning.CLOSED_AT_TIME if starts_at else None
