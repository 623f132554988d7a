"""Travel between a day's stops, and the reasons why a stop will not work."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from roamlark.places.hours import OpenState, get_open_state, list_open_intervals
from roamlark.places.models import Place, PlaceState
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.schedule import add_minutes, get_item_start
from roamlark.rides.models import RideStatus


class ItemWarning(StrEnum):
    PERMANENTLY_CLOSED = "permanently_closed"
    CLOSED_ALL_DAY = "closed_all_day"
    CLOSED_AT_TIME = "closed_at_time"
    CLOSES_DURING_VISIT = "closes_during_visit"
    RIDE_ON_OTHER_DATE = "ride_on_other_date"


@dataclass(frozen=True)
class Leg:
    from_item_id: UUID
    mode: TravelMode
    distance_meters: int
    duration_minutes: int


@dataclass(frozen=True)
class TimelineEntry:
    item: PlanItem
    starts_at: datetime | None
    leg: Leg | None
    warning: ItemWarning | None
    late_minutes: int
    """How long after `starts_at` the earlier items and travel allow arrival."""


def build_timeline(plan: Plan, day: int) -> list[TimelineEntry]:
    entries = []
    previous_stop: PlanItem | None = None
    ready_at: datetime | None = None
    for item in plan.list_day_items(day):
        starts_at = get_item_start(plan, item)
        leg = _estimate_leg(previous_stop, item)
        late_minutes = 0
        if _occupies_time(item):
            arrives_at = ready_at and add_minutes(ready_at, leg.duration_minutes if leg else 0)
            late_minutes = _count_late_minutes(starts_at, arrives_at)
            if begins_at := starts_at or arrives_at:
                ready_at = add_minutes(begins_at, item.duration_minutes or 0)
            previous_stop = item
        warning = _find_warning(item, plan.get_date(day), starts_at)
        entries.append(TimelineEntry(item, starts_at, leg, warning, late_minutes))
    return entries


def _occupies_time(item: PlanItem) -> bool:
    if item.ride:
        return item.ride.status != RideStatus.CANCELLED
    return bool(item.place or item.duration_minutes)


def _estimate_leg(origin: PlanItem | None, destination: PlanItem) -> Leg | None:
    if not (origin and origin.place and destination.place):
        return None
    travel = estimate_travel(origin.place, destination.place)
    return Leg(origin.id, travel.mode, travel.distance_meters, travel.duration_minutes)


def _count_late_minutes(starts_at: datetime | None, arrives_at: datetime | None) -> int:
    if starts_at is None or arrives_at is None:
        return 0
    return max(0, round((arrives_at.timestamp() - starts_at.timestamp()) / 60))


def _find_warning(item: PlanItem, day_date: date, starts_at: datetime | None) -> ItemWarning | None:
    if item.place:
        return _find_closure(item.place, day_date, starts_at, item.duration_minutes)
    if item.ride and _occupies_time(item) and item.ride.local_pickup_at.date() != day_date:
        return ItemWarning.RIDE_ON_OTHER_DATE
    return None


def _find_closure(
    place: Place, day_date: date, starts_at: datetime | None, duration_minutes: int | None
) -> ItemWarning | None:
    if place.state == PlaceState.CLOSED:
        return ItemWarning.PERMANENTLY_CLOSED
    if starts_at:
        ends_at = add_minutes(starts_at, duration_minutes) if duration_minutes else None
        if get_open_state(place, starts_at, ends_at) != OpenState.CLOSED:
            return None
        if get_open_state(place, starts_at) == OpenState.OPEN:
            return ItemWarning.CLOSES_DURING_VISIT
    if list_open_intervals(place, day_date) == []:
        return ItemWarning.CLOSED_ALL_DAY
    return ItemWarning.CLOSED_AT_TIME if starts_at else None
