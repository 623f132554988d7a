"""Estimates the journey between two cities, and the time that it takes from each day."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta

from roamlark.core.geometry import compute_distance_meters
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.trip_planner.itinerary import Day, Transfer
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    STEP_MINUTES,
    Span,
    build_instant,
    get_local_minute,
    round_down,
    round_up,
)
from roamlark.trip_planner.requests import TripPreferences

MORNING_DEPARTURE_TIME = time(9)
CHECK_IN_DURATION = timedelta(minutes=45)
NIGHT_FLIGHT_RECOVERY_DURATION = timedelta(hours=2)
# Travel to and from both airports, security and boarding.
FLIGHT_OVERHEAD_MINUTES = 270
FLIGHT_METERS_PER_MINUTE = 13_000
# Below this distance a train is usually as fast, so the transfer is not called a flight.
MIN_FLIGHT_METERS = 700_000
# A shorter flight leaves no time to sleep.
MIN_OVERNIGHT_FLIGHT_METERS = 4_500_000
LATEST_DAYTIME_ARRIVAL_TIME = time(18)
OVERNIGHT_DEPARTURE_TIMES = (time(18), time(21))
OVERNIGHT_ARRIVAL_TIME = time(9)


@dataclass(frozen=True)
class Journey:
    """From door to door, between the last day in one city and the first day in the next."""

    last_day: Day
    first_day: Day
    departure: datetime
    duration: timedelta
    is_flight: bool
    is_overnight: bool = False

    @property
    def arrival(self) -> datetime:
        return self.departure + self.duration


def add_transfers(days: Sequence[Day], preferences: TripPreferences) -> Sequence[Day]:
    """Return the dated `days` with a transfer at each change of city."""
    for index in range(1, len(days)):
        previous_day, day = days[index - 1], days[index]
        if previous_day.city.id != day.city.id and day.allows_transfer:
            journey = _estimate_journey(previous_day, day, preferences)
            days = [_apply_journey(other, journey) for other in days]
    return days


def _estimate_journey(last_day: Day, first_day: Day, preferences: TripPreferences) -> Journey:
    """Take the faster of driving and flying, overnight if a long flight would use up a day."""
    origin, destination = last_day.city, first_day.city
    distance_meters = compute_distance_meters(origin, destination)
    ground_minutes = estimate_travel(origin, destination, TravelMode.DRIVE).duration_minutes
    flight_minutes = FLIGHT_OVERHEAD_MINUTES + distance_meters / FLIGHT_METERS_PER_MINUTE
    departure_time = preferences.earliest_start_time or MORNING_DEPARTURE_TIME
    journey = Journey(
        last_day,
        first_day,
        departure=build_instant(first_day.date, departure_time, origin.time_zone),
        duration=timedelta(minutes=round_up(min(ground_minutes, flight_minutes))),
        is_flight=distance_meters > MIN_FLIGHT_METERS,
    )
    evening = build_instant(first_day.date, LATEST_DAYTIME_ARRIVAL_TIME, destination.time_zone)
    is_long = distance_meters >= MIN_OVERNIGHT_FLIGHT_METERS and journey.arrival > evening
    return _move_to_evening(journey) if is_long and _is_evening_free(last_day) else journey


def _apply_journey(day: Day, journey: Journey) -> Day:
    """Return `day` with the transfer, the arrival and the time bounds that `journey` gives it."""
    departure_day = journey.last_day if journey.is_overnight else journey.first_day
    if day.date < departure_day.date:
        return day
    arrival_minute = get_local_minute(journey.arrival, day.date, day.city.time_zone)
    if day.date == departure_day.date:
        transfer = _build_transfer(journey, day)
        if journey.is_overnight:
            latest_minute = min(day.latest_minute, round_down(transfer.departure_minute))
            return replace(day, transfer=transfer, latest_minute=latest_minute)
        day = replace(day, transfer=transfer)
    elif day.city == journey.first_day.city and 0 <= arrival_minute < MINUTES_PER_DAY:
        day = replace(day, arrival_minute=arrival_minute)
    pause = NIGHT_FLIGHT_RECOVERY_DURATION if journey.is_overnight else CHECK_IN_DURATION
    free_minute = round_up(day.get_minute(journey.arrival + pause))
    return replace(day, earliest_minute=max(day.earliest_minute, free_minute))


def _is_evening_free(day: Day) -> bool:
    """A traveller who reaches a city on `day` stays there for the night."""
    return day.allows_overnight_transfer and day.transfer is None and day.earliest_minute == 0


def _move_to_evening(journey: Journey) -> Journey:
    """Leave on the evening before, as late as still gives a morning arrival."""
    last_day, first_day = journey.last_day, journey.first_day
    earliest, latest = (
        build_instant(last_day.date, clock_time, last_day.city.time_zone)
        for clock_time in OVERNIGHT_DEPARTURE_TIMES
    )
    arrival = build_instant(first_day.date, OVERNIGHT_ARRIVAL_TIME, first_day.city.time_zone)
    departure = min(max(arrival - journey.duration, earliest), latest)
    return replace(journey, departure=departure, is_overnight=True)


def _build_transfer(journey: Journey, day: Day) -> Transfer:
    origin = journey.last_day.city
    start_minute = min(day.get_minute(journey.departure), MINUTES_PER_DAY - STEP_MINUTES)
    return Transfer(
        origin_name=origin.name,
        destination_name=journey.first_day.city.name,
        departure_minute=get_local_minute(journey.departure, day.date, origin.time_zone),
        span=Span(start_minute, day.get_minute(journey.arrival)),
        duration_minutes=journey.duration // timedelta(minutes=1),
        is_flight=journey.is_flight,
        is_overnight=journey.is_overnight,
    )
