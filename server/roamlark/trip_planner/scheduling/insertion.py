"""Finds the day on which one more place fits best."""

from collections.abc import Sequence
from dataclasses import replace

from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import Span, parse_minute
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.rearranging import insert_stop, insert_timed_stop
from roamlark.trip_planner.scheduling.scoring import score_place
from roamlark.trip_planner.scheduling.windows import (
    get_role_start,
    get_visit_minutes,
    list_requested_windows,
    list_windows,
)

MAX_ATTEMPT_COUNT = 4
EARLIEST_LUNCH_START = parse_minute("10:30")


def measure_day_distance(place: TripPlace, day: Day) -> float:
    """Return the metres from `place` to the nearest stop of `day`."""
    return place.measure_distance([stop.place for stop in day.stops] or [day.city])


def insert_on_best_day(
    new_stop: Stop,
    days: Sequence[Day],
    preferences: TripPreferences,
    start_span: Span | None = None,
) -> Day | None:
    """Return the nearest of `days` with `new_stop` added, preferring one that loses no stop.

    A restaurant takes over a meal. A must-see is displaced only as the one meal in question.
    """
    place = new_stop.place
    attempts = [
        (day, role)
        for day in sorted(days, key=lambda day: measure_day_distance(place, day))
        if not day.has_visited(place)
        for role in list_open_roles(place, day, preferences, start_span)
    ]
    losses: list[tuple[int, Day]] = []
    for day, role in attempts[:MAX_ATTEMPT_COUNT]:
        new_stop = replace(new_stop, role=role)
        if start_span:
            new_day = insert_timed_stop(day, new_stop, preferences, start_span)
        else:
            new_day = insert_stop(day, new_stop, preferences)
        if new_day is None:
            continue
        displaced_stops = day.list_stops_absent_from(new_day)
        if all(stop.role == role and role in MEAL_ROLES for stop in displaced_stops):
            if not any(stop.is_must_see for stop in displaced_stops) or len(attempts) == 1:
                return new_day
        elif not any(stop.is_must_see for stop in displaced_stops):
            losses.append(
                (sum(score_place(stop.place, preferences) for stop in displaced_stops), new_day)
            )
    return min(losses, key=lambda loss: loss[0])[1] if losses else None


def list_open_roles(
    place: TripPlace, day: Day, preferences: TripPreferences, start_span: Span | None
) -> list[Role]:
    """Dinner comes before lunch, and a bar after dinner before one ahead of it."""
    if start_span is None:
        return [role for role in place.roles[::-1] if list_windows(place, role, day, preferences)]
    middle = sum(start_span) / 2
    role = min(place.roles, key=lambda role: abs(get_role_start(role, preferences) - middle))
    if role == Role.LUNCH and middle < EARLIEST_LUNCH_START:
        return []
    duration = get_visit_minutes(place, role)
    return [role] if list_requested_windows(Stop(place, role), day, start_span, duration) else []
