"""Reads a saved Plan as an itinerary that can be revised."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.plans.agenda import find_hotel
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.schedule import get_item_time
from roamlark.rides.models import RideStatus
from roamlark.trip_planner.catalogue import build_trip_place, get_trip_city
from roamlark.trip_planner.itinerary import (
    STOP_CATEGORIES,
    Day,
    FixedItem,
    Itinerary,
    Role,
    Stop,
    TripPlace,
)
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, convert_to_minute, parse_minute
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.day_bounds import apply_day_bounds
from roamlark.trip_planner.wording import describe_transfer

DEFAULT_RIDE_MINUTES = 30
LATEST_START_MINUTES = {Role.LUNCH: parse_minute("16:00"), Role.DRINK: parse_minute("20:00")}


async def read_plan_itinerary(db: AsyncSession, *, plan: Plan, now: datetime) -> Itinerary:
    """Combine the Plan's current items with the preferences of the draft that last shaped it."""
    city_ids = [plan_day.city_id for plan_day in plan.days if plan_day.city_id]
    if not city_ids:
        raise RefusalError("That Plan has no city yet. Give it one in Plans, then ask me again.")
    source = await db.scalar(
        select(TripDraft.itinerary)
        .where(TripDraft.plan_id == plan.id, TripDraft.accepted_at.is_not(None))
        .order_by(TripDraft.plan_version.desc().nulls_last())
        .limit(1)
    )
    source = source or Itinerary(title=plan.title, days=(), preferences=TripPreferences())
    must_see_ids = {stop.place.id for stop in source.stops if stop.is_must_see}
    days = tuple(
        _read_day(plan, plan_day.day, plan_day.city_id or city_ids[0], must_see_ids)
        for plan_day in plan.days
    )
    itinerary = apply_day_bounds(replace(source, title=plan.title, days=days), plan.start_date, now)
    for constrain_day in (_constrain_overnight_transfer, _constrain_transfer):
        days = tuple(map(constrain_day, itinerary.days))
        itinerary = apply_day_bounds(replace(itinerary, days=days), plan.start_date, now)
    return replace(
        itinerary, days=tuple(_release_transfer_note(plan, day) for day in itinerary.days)
    )


def _read_day(plan: Plan, number: int, city_id: int, must_see_ids: set[str]) -> Day:
    stops, fixed_items = [], []
    items = plan.list_day_items(number)
    for item in items:
        if item.place and item.place.category in STOP_CATEGORIES:
            stops.append(_read_stop(item, build_trip_place(item.place), must_see_ids))
        else:
            fixed_items.append(_read_fixed_item(item))
    hotel = find_hotel(plan, number)
    return Day(
        id=number,
        date=plan.get_date(number),
        city=get_trip_city(city_id),
        title=plan.days[number - 1].title,
        hotel=build_trip_place(hotel) if hotel else None,
        stops=tuple(stops),
        fixed_items=tuple(fixed_items),
        saved_item_ids=tuple(item.id for item in items),
    )


def _read_stop(item: PlanItem, place: TripPlace, must_see_ids: set[str]) -> Stop:
    span = _read_span(item, item.duration_minutes or place.visit_minutes)
    first_role, last_role = place.roles[0], place.roles[-1]
    is_early = span is not None and span.start < LATEST_START_MINUTES.get(first_role, 0)
    return Stop(
        place=place,
        role=first_role if is_early else last_role,
        span=span,
        # A note on a stop shows that the owner means to go there.
        is_must_see=place.id in must_see_ids or bool(item.note),
        item_id=item.id,
    )


def _read_fixed_item(item: PlanItem) -> FixedItem:
    is_ride = item.ride is not None and item.ride.status != RideStatus.CANCELLED
    duration_minutes = item.duration_minutes or (DEFAULT_RIDE_MINUTES if is_ride else 0)
    busy_span = _read_span(item, duration_minutes) if duration_minutes else None
    return FixedItem(item.id, busy_span, is_ride)


def _read_span(item: PlanItem, duration_minutes: int) -> Span | None:
    start_time = get_item_time(item)
    if start_time is None:
        return None
    return Span(convert_to_minute(start_time), convert_to_minute(start_time) + duration_minutes)


def _release_transfer_note(plan: Plan, day: Day) -> Day:
    """The day's bounds reserve the time of its transfer. Its note must not, as it may move."""
    if day.transfer is None:
        return day
    note_ids = {item.id for item in plan.items if item.note == describe_transfer(day.transfer)}
    fixed_items = (
        replace(item, busy_span=None) if item.item_id in note_ids else item
        for item in day.fixed_items
    )
    return replace(day, fixed_items=tuple(fixed_items))


def _constrain_overnight_transfer(day: Day) -> Day:
    if day.transfer is None or not day.transfer.is_overnight:
        return day
    departure_minute = day.transfer.departure_minute
    has_room = all(stop.span.start < departure_minute for stop in day.stops if stop.span)
    return replace(day, allows_overnight_transfer=has_room)


def _constrain_transfer(day: Day) -> Day:
    arrival_minute = day.transfer.span.end if day.transfer else day.arrival_minute
    first_minute = min(day.earliest_minute, arrival_minute or MINUTES_PER_DAY)
    has_room = all(stop.span.start >= first_minute for stop in day.stops if stop.span)
    return replace(day, allows_transfer=has_room)
