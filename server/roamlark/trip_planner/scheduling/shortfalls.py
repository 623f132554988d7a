"""Detects a day that has time for more sights or meals than it got."""

from dataclasses import replace

from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Role
from roamlark.trip_planner.minutes import intersect_spans
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.quotas import count_usage, get_daily_effort
from roamlark.trip_planner.scheduling.windows import (
    SIGHTSEEING_MINUTES,
    compute_sightseeing_share,
    list_free_spans,
    list_start_spans,
)

MIN_FILL_RATIO = 0.55


def mark_shortfalls(day: Day, preferences: TripPreferences) -> Day:
    """Record what the day has time for but the catalogue could not supply."""
    free_spans = list_free_spans(day)
    usage = count_usage(day.stops)
    free_ratio = compute_sightseeing_share(day, preferences)
    free_minutes = SIGHTSEEING_MINUTES * free_ratio
    expected_effort = get_daily_effort(preferences, day) * free_ratio
    lacks_sights = (
        free_ratio > 0.5
        and usage[Role.SIGHT] < MIN_FILL_RATIO * expected_effort
        and sum(place.visit_minutes for place in day.sights) < MIN_FILL_RATIO * free_minutes
    )
    missed_meal_spans = (
        list_start_spans(role, preferences) for role in MEAL_ROLES if not usage[role]
    )
    lacks_meal = any(
        spans and intersect_spans(spans, free_spans) == spans for spans in missed_meal_spans
    )
    return replace(day, lacks_sights=lacks_sights, lacks_meal=lacks_meal)
