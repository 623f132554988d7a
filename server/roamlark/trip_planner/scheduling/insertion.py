"""Finds the day on which one more place fits best."""

from collections.abc import Sequence

from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Stop, TripPlace
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.rearranging import insert_stop
from roamlark.trip_planner.scheduling.windows import list_windows

MAX_ATTEMPT_COUNT = 4


def measure_day_distance(place: TripPlace, day: Day) -> float:
    """Return the metres from `place` to the nearest stop of `day`."""
    return place.measure_distance([stop.place for stop in day.stops] or [day.city])


def insert_place(
    place: TripPlace, days: Sequence[Day], preferences: TripPreferences, *, is_must_see: bool
) -> Day | None:
    """Return the nearest of `days` with `place` added, preferring one that loses no stop.

    A restaurant takes over a meal. A must-see is never displaced.
    """
    attempts = [
        (day, role)
        for day in sorted(days, key=lambda day: measure_day_distance(place, day))
        # Dinner is tried before lunch, and a bar after dinner before one ahead of it.
        for role in reversed(place.roles)
        if list_windows(place, role, day, preferences)
    ]
    fallback_day = None
    for day, role in attempts[:MAX_ATTEMPT_COUNT]:
        new_day = insert_stop(day, Stop(place, role, is_must_see=is_must_see), preferences)
        if new_day is None:
            continue
        displaced_stops = day.list_stops_absent_from(new_day)
        if any(stop.is_must_see for stop in displaced_stops):
            continue
        if all(stop.role == role and role in MEAL_ROLES for stop in displaced_stops):
            return new_day
        fallback_day = fallback_day or new_day
    return fallback_day
