"""Builds a day's items as one viewer sees them, with hours, travel and warnings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from roamlark.places.models import Place
from roamlark.places.schemas import PlaceSummary, build_place_summary
from roamlark.places.sources import PlaceSource
from roamlark.places.travel import estimate_travel
from roamlark.plans.item_warnings import find_warning
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.response_schemas import PlanItemRead, PlanLegRead, PlanRideRead
from roamlark.plans.schedule import add_minutes, get_item_start
from roamlark.rides.models import RideRequest, RideStatus

NOON = time(12)


@dataclass(frozen=True)
class Timeline:
    items: Sequence[PlanItemRead] = ()
    place_sources: frozenset[PlaceSource] = frozenset()


def build_plan_ride(ride: RideRequest, *, viewer_id: UUID | None) -> PlanRideRead:
    is_own_ride = ride.user_id == viewer_id
    return PlanRideRead(
        id=ride.id,
        status=ride.status,
        pickup_at=ride.local_pickup_at,
        pickup_name=ride.pickup if is_own_ride else None,
        dropoff_name=ride.dropoff if is_own_ride else None,
    )


def build_timeline(plan: Plan, items: Sequence[PlanItem], *, viewer_id: UUID | None) -> Timeline:
    """`items` are those of one day, in order, with their places and rides loaded."""
    item_reads = []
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
        item_reads.append(_build_item(plan, item, viewer_id, leg=leg, late_minutes=late_minutes))
    return Timeline(item_reads, _collect_place_sources(items))


def _build_item(
    plan: Plan,
    item: PlanItem,
    viewer_id: UUID | None,
    *,
    leg: PlanLegRead | None,
    late_minutes: int,
) -> PlanItemRead:
    day_date = plan.get_date(item.day)
    starts_at = get_item_start(plan, item)
    return PlanItemRead(
        id=item.id,
        kind=item.kind,
        time=f"{starts_at:%H:%M}" if starts_at else None,
        starts_at=starts_at,
        duration_minutes=item.duration_minutes,
        note=item.note,
        place=_summarize_place(item.place, day_date, starts_at) if item.place else None,
        ride=build_plan_ride(item.ride, viewer_id=viewer_id) if item.ride else None,
        leg=leg,
        warning=find_warning(item, day_date, starts_at),
        late_minutes=late_minutes,
    )


def _summarize_place(place: Place, day_date: date, starts_at: datetime | None) -> PlaceSummary:
    noon = datetime.combine(day_date, NOON, ZoneInfo(place.time_zone))
    return build_place_summary(place, at=starts_at or noon)


def _collect_place_sources(items: Sequence[PlanItem]) -> frozenset[PlaceSource]:
    places = [item.place for item in items if item.place]
    return frozenset(
        PlaceSource(source) for place in places for source in (place.source, *place.merged_sources)
    )


def _occupies_time(item: PlanItem) -> bool:
    if item.ride:
        return item.ride.status != RideStatus.CANCELLED
    return bool(item.place or item.duration_minutes)


def _estimate_leg(origin: PlanItem | None, destination: PlanItem) -> PlanLegRead | None:
    if not (origin and origin.place and destination.place):
        return None
    travel = estimate_travel(origin.place, destination.place)
    return PlanLegRead(from_item_id=origin.id, **vars(travel))


def _count_late_minutes(starts_at: datetime | None, arrives_at: datetime | None) -> int:
    if starts_at is None or arrives_at is None:
        return 0
    return max(0, round((arrives_at.timestamp() - starts_at.timestamp()) / 60))
