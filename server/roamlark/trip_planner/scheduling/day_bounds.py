"""How much of each day remains after the arrival, transfers, the departure and the clock."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from roamlark.core.geometry import compute_distance_meters
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.trip_planner.itinerary import Day, Itinerary, Transfer, TripCity
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    STEP_MINUTES,
    Span,
    format_minute,
    get_local_minute,
    round_down,
    round_up,
)
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.windows import get_day_end, get_day_start

MAX_LEAD_TIME = timedelta(days=3 * 365)
MIN_DAY_MINUTES = 120
ARRIVAL_BUFFER = timedelta(minutes=90)
DEPARTURE_BUFFER = timedelta(hours=3)
TRANSFER_DEPARTURE_TIME = time(9)
CHECK_IN_MINUTES = 45
# Travel to and from both airports, security and boarding.
FLIGHT_OVERHEAD_MINUTES = 270
FLIGHT_METERS_PER_MINUTE = 13_000
# Below this distance a train is usually as fast, so the transfer is not called a flight.
MIN_FLIGHT_METERS = 700_000


def require_start_date(start_date: date, city: TripCity, now: datetime) -> None:
    today = now.astimezone(ZoneInfo(city.time_zone)).date()
    if start_date < today:
        raise RefusalError(f"That date has already passed in {city.name}. When do you start?")
    if start_date > today + MAX_LEAD_TIME:
        raise RefusalError("I can plan up to three years ahead. When do you start?")


def require_daily_hours(preferences: TripPreferences) -> None:
    start_minute, end_minute = get_day_start(preferences), get_day_end(preferences)
    if end_minute < MINUTES_PER_DAY and end_minute - start_minute < MIN_DAY_MINUTES:
        raise RefusalError(
            f"Setting out at {format_minute(start_minute)} and being back by "
            f"{format_minute(end_minute)} leaves too little time. When should the days end?"
        )


def apply_day_bounds(itinerary: Itinerary, start_date: date, now: datetime) -> Itinerary:
    """Date the days from `start_date`, and set their transfers and time bounds."""
    end_date = start_date + timedelta(days=len(itinerary.days) - 1)
    free_from = free_until = None
    if itinerary.arrival_time is not None:
        arrival = _build_instant(start_date, itinerary.arrival_time, itinerary.days[0].city)
        free_from = arrival + ARRIVAL_BUFFER
    if itinerary.departure_time is not None:
        departure = _build_instant(end_date, itinerary.departure_time, itinerary.days[-1].city)
        free_until = departure - DEPARTURE_BUFFER
    transfer_time = itinerary.preferences.earliest_start_time or TRANSFER_DEPARTURE_TIME

    days: list[Day] = []
    for index, undated_day in enumerate(itinerary.days):
        day = replace(undated_day, date=start_date + timedelta(days=index))
        transfer = None
        if days and days[-1].city.id != day.city.id and day.allows_transfer:
            departure = _build_instant(day.date, transfer_time, days[-1].city)
            transfer = _estimate_transfer(days[-1].city, day, departure)
            free_from = departure + timedelta(minutes=transfer.duration_minutes + CHECK_IN_MINUTES)
        earliest_minute = _get_day_minute(free_from, day) if free_from else 0
        latest_minute = _get_day_minute(free_until, day) if free_until else MINUTES_PER_DAY
        days.append(
            replace(
                day,
                transfer=transfer,
                earliest_minute=round_up(earliest_minute),
                latest_minute=min(round_down(latest_minute), get_day_end(itinerary.preferences)),
                elapsed_minute=round_up(_get_day_minute(now, day)),
            )
        )
    return replace(itinerary, days=tuple(days))


def _estimate_transfer(origin: TripCity, day: Day, departure: datetime) -> Transfer:
    """Take the faster of driving and flying. The estimate knows no timetables."""
    ground_minutes = estimate_travel(origin, day.city, TravelMode.DRIVE).duration_minutes
    distance_meters = compute_distance_meters(origin, day.city)
    flight_minutes = FLIGHT_OVERHEAD_MINUTES + distance_meters / FLIGHT_METERS_PER_MINUTE
    duration_minutes = round_up(min(ground_minutes, flight_minutes))
    arrival = departure + timedelta(minutes=duration_minutes)
    start_minute = min(_get_day_minute(departure, day), MINUTES_PER_DAY - STEP_MINUTES)
    return Transfer(
        origin_name=origin.name,
        destination_name=day.city.name,
        departure_minute=get_local_minute(departure, day.date, origin.time_zone),
        destination_span=Span(start_minute, _get_day_minute(arrival, day)),
        duration_minutes=duration_minutes,
        is_flight=distance_meters > MIN_FLIGHT_METERS,
    )


def _build_instant(local_date: date, local_time: time, city: TripCity) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(city.time_zone)).astimezone(UTC)


def _get_day_minute(instant: datetime, day: Day) -> int:
    return min(max(get_local_minute(instant, day.date, day.city.time_zone), 0), MINUTES_PER_DAY)
