"""Travel between a day's stops, and the reasons why a stop will not work."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.schedule import add_minutes, get_item_start
from roamlark.plans.visits import ItemWarning, Visit, build_visit, find_closure
from roamlark.rides.models import RideStatus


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
    visit: Visit | None
    leg: Leg | None
    warning: ItemWarning | None
    late_minutes: int
    """How long after `starts_at` the earlier items and travel allow arrival."""


def build_timelines(plan: Plan) -> dict[int, list[TimelineEntry]]:
    """Return the timeline of each day number of a freshly loaded Plan."""
    items_by_day = defaultdict(list)
    for item in plan.items:
        items_by_day[item.day].append(item)
    days = range(1, plan.day_count + 1)
    return {day: _build_timeline(plan, plan.get_date(day), items_by_day[day]) for day in days}


def _build_timeline(plan: Plan, day_date: date, items: list[PlanItem]) -> list[TimelineEntry]:
    entries = []
    previous_stop: PlanItem | None = None
    ready_at: datetime | None = None
    for item in items:
        starts_at = get_item_start(plan, item)
        leg = _estimate_leg(previous_stop, item)
        late_minutes = 0
        if _occupies_time(item):
            arrives_at = ready_at and add_minutes(ready_at, leg.duration_minutes if leg else 0)
            late_minutes = _count_late_minutes(starts_at, arrives_at)
            if begins_at := starts_at or arrives_at:
                ready_at = add_minutes(begins_at, item.duration_minutes or 0)
            previous_stop = item
        visit = (
            build_visit(item.place, day_date, starts_at, item.duration_minutes)
            if item.place
            else None
        )
        warning = find_closure(visit) if visit else _find_ride_warning(item, day_date)
        entries.append(TimelineEntry(item, starts_at, visit, leg, warning, late_minutes))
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


def _find_ride_warning(item: PlanItem, day_date: date) -> ItemWarning | None:
    if item.ride and _occupies_time(item) and item.ride.local_pickup_at.date() != day_date:
        return ItemWarning.RIDE_ON_OTHER_DATE
    return None
