"""Describes a draft's days, and how each differs from the same day of the base itinerary."""

from collections.abc import Mapping
from datetime import datetime, time
from zoneinfo import ZoneInfo

from roamlark.places.models import Place
from roamlark.places.schemas import TravelRead, build_place_summary
from roamlark.places.travel import estimate_travel
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Stop, Transfer
from roamlark.trip_planner.minutes import convert_to_time, format_minute, round_down
from roamlark.trip_planner.notes import describe_day_shortfall
from roamlark.trip_planner.requests import Meal
from roamlark.trip_planner.schemas import (
    TripChange,
    TripDayRead,
    TripStopRead,
    TripTransferRead,
)

PlacesById = Mapping[str, Place]


def build_days(itinerary: Itinerary, base: Itinerary, places: PlacesById) -> list[TripDayRead]:
    base_days_by_id = {day.id: day for day in base.days}
    has_same_days = base_days_by_id.keys() == {day.id for day in itinerary.days}
    days = []
    for number, day in enumerate(itinerary.days, start=1):
        base_day = base_days_by_id.get(day.id)
        if base_day is None:
            days.append(_build_day(day, day, number, TripChange.ADDED, places))
            continue
        base_number = base.get_day_number(base_day)
        previous_number = base_number if has_same_days and base_number != number else None
        is_changed = (base_day.stops, base_day.transfer) != (day.stops, day.transfer)
        change = TripChange.CHANGED if is_changed or previous_number else None
        days.append(_build_day(day, base_day, number, change, places, previous_number))
    return days


def build_removed_days(
    itinerary: Itinerary, base: Itinerary, places: PlacesById
) -> list[TripDayRead]:
    day_ids = {day.id for day in itinerary.days}
    return [
        _build_day(_clear_day(day), day, number, TripChange.REMOVED, places)
        for number, day in enumerate(base.days, start=1)
        if day.id not in day_ids
    ]


def _clear_day(day: Day) -> Day:
    return Day(id=day.id, date=day.date, city=day.city, title=day.title)


def _build_day(
    day: Day,
    base_day: Day,
    number: int,
    change: TripChange | None,
    places: PlacesById,
    previous_number: int | None = None,
) -> TripDayRead:
    highlight = max(day.sights, key=lambda place: place.quality_score, default=None)
    return TripDayRead(
        id=day.id,
        number=number,
        previous_number=previous_number,
        date=day.date,
        title=day.title,
        city_name=day.city.name,
        transfer=_build_transfer(day.transfer) if day.transfer else None,
        arrival_time=None if day.arrival_minute is None else format_minute(day.arrival_minute),
        stops=[_build_stop(stop, day, base_day, places) for stop in day.stops],
        removed_stops=[
            _build_stop(stop, day, base_day, places)
            for stop in base_day.list_stops_absent_from(day)
        ],
        highlight_place_id=highlight.id if highlight else None,
        note=describe_day_shortfall(day),
        change=change,
    )


def _build_transfer(transfer: Transfer) -> TripTransferRead:
    return TripTransferRead(
        origin_name=transfer.origin_name,
        destination_name=transfer.destination_name,
        time=format_minute(transfer.departure_minute),
        duration_minutes=transfer.duration_minutes,
        is_flight=transfer.is_flight,
        is_overnight=transfer.is_overnight,
    )


def _build_stop(stop: Stop, day: Day, base_day: Day, places: PlacesById) -> TripStopRead:
    base_stop = next((other for other in base_day.stops if other.key == stop.key), None)
    change = None
    if stop not in day.stops:
        change = TripChange.REMOVED
    elif base_stop is None:
        change = TripChange.ADDED
    elif _format_start(base_stop) != _format_start(stop):
        change = TripChange.CHANGED
    start_time = convert_to_time(stop.span.start) if stop.span else time(12)
    visit_time = datetime.combine(day.date, start_time, ZoneInfo(stop.place.time_zone))
    travel, free_minutes = _measure_approach(stop, day) if stop in day.stops else (None, 0)
    return TripStopRead(
        place=build_place_summary(places[stop.place.id], at=visit_time),
        meal=Meal(stop.role) if stop.role in MEAL_ROLES else None,
        time=_format_start(stop),
        duration_minutes=stop.span.end - stop.span.start if stop.span else None,
        travel=travel,
        free_minutes=free_minutes,
        change=change,
        previous_time=_format_start(base_stop) if base_stop else None,
    )


def _measure_approach(stop: Stop, day: Day) -> tuple[TravelRead | None, int]:
    """Return the travel to `stop` and the free minutes before it."""
    index = day.stops.index(stop)
    previous_stop = day.stops[index - 1] if index else None
    origin = previous_stop.place if previous_stop else day.hotel
    if origin is None:
        return None, 0
    travel = TravelRead.model_validate(estimate_travel(origin, stop.place))
    if not (previous_stop and previous_stop.span and stop.span):
        return travel, 0
    gap_minutes = stop.span.start - previous_stop.span.end
    return travel, max(0, round_down(gap_minutes - travel.duration_minutes))


def _format_start(stop: Stop) -> str | None:
    return format_minute(stop.span.start) if stop.span else None
