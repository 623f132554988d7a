"""Rearranges the stops that a day has."""

from collections.abc import Sequence
from dataclasses import replace

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Role, Stop
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, convert_to_time
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.quotas import MEAL_QUOTA, build_meal_quota
from roamlark.trip_planner.scheduling.routing import Option, route_day
from roamlark.trip_planner.scheduling.scoring import measure_leg, score_place
from roamlark.trip_planner.scheduling.windows import (
    Window,
    find_current_window,
    get_day_start,
    get_visit_minutes,
    list_requested_windows,
    list_windows,
)

# Keeping a stop outweighs any new place, and keeping a meal or a must-see outweighs any sight.
KEPT_STOP_SCORE = 20_000
ESSENTIAL_STOP_SCORE = 500_000
KEPT_PLACE_SCORE_FACTOR = 50
KEPT_ROLE_SCORE = 5000
# Rewards for leaving a stop's time unchanged.
FIRM_TIME_SCORE = 5000
MODERATE_TIME_SCORE = 100
LOOSE_TIME_SCORE = 5
BOOKABLE_CATEGORIES = (
    Category.RESTAURANT,
    Category.THEATRE,
    Category.CINEMA,
    Category.TOUR,
    Category.SPA,
)


def insert_stop(day: Day, new_stop: Stop, preferences: TripPreferences) -> Day | None:
    """Fit `new_stop` into `day`, moving or dropping as little as possible. None if it cannot."""
    windows = list_windows(new_stop.place, new_stop.role, day, preferences)
    return _insert_in_windows(day, new_stop, windows, preferences)


def insert_timed_stop(
    day: Day,
    new_stop: Stop,
    preferences: TripPreferences,
    start_span: Span,
    visit_minutes: int | None = None,
) -> Day | None:
    """Like `insert_stop`, with a start within `start_span`, which may precede the usual start."""
    latest_departure = start_span.end - measure_leg(day.hotel, new_stop.place, preferences).minutes
    if 0 <= latest_departure < get_day_start(preferences):
        changes = {"earliest_start_time": convert_to_time(latest_departure)}
        preferences = preferences.model_copy(update=changes)
    duration = visit_minutes or get_visit_minutes(new_stop.place, new_stop.role)
    windows = list_requested_windows(new_stop, day, start_span, duration)
    return _insert_in_windows(day, replace(new_stop, has_requested_time=True), windows, preferences)


def _insert_in_windows(
    day: Day, new_stop: Stop, windows: Sequence[Window], preferences: TripPreferences
) -> Day | None:
    new_options = [Option(new_stop, window, 2 * ESSENTIAL_STOP_SCORE) for window in windows]
    if not new_options:
        return None
    quota = build_meal_quota(day)
    if new_stop.role in MEAL_ROLES:
        day = _remove_nearest_meal(day, new_stop.role, windows[0].earliest_start)
    options = list_kept_options(day, preferences, MODERATE_TIME_SCORE) + new_options
    new_day = route_day(day, options, quota, preferences)
    return new_day if any(stop.key == new_stop.key for stop in new_day.stops) else None


def _remove_nearest_meal(day: Day, role: Role, minute: int) -> Day:
    meals = [stop for stop in day.upcoming_stops if stop.role == role]
    meals.sort(key=lambda stop: abs(stop.span.start - minute) if stop.span else MINUTES_PER_DAY)
    return day.remove_stops(meals[:1])


def tidy_day(day: Day, preferences: TripPreferences) -> Day:
    """Order and time the stops for the least travel. Those that cannot fit go last, untimed."""
    options = list_kept_options(day, preferences, LOOSE_TIME_SCORE)
    routed_day = route_day(day, options, MEAL_QUOTA, preferences, repetition_cost=0)
    untimed_stops = (replace(stop, span=None) for stop in day.list_stops_absent_from(routed_day))
    return replace(day, stops=(*routed_day.stops, *untimed_stops))


def list_kept_options(day: Day, preferences: TripPreferences, time_score: int) -> list[Option]:
    """List the options of the day's own stops. `time_score` rewards an unchanged time."""
    options = []
    for stop in day.upcoming_stops:
        place = stop.place
        score = KEPT_STOP_SCORE + KEPT_PLACE_SCORE_FACTOR * score_place(place, preferences)
        if stop.is_must_see or stop.role in MEAL_ROLES:
            score += ESSENTIAL_STOP_SCORE
        for role in place.roles:
            windows = list_windows(place, role, day, preferences)
            if role == Role.COFFEE and not windows:
                # A café that closes before the afternoon break is visited when a sight would be.
                sight_windows = list_windows(place, Role.SIGHT, day, preferences)
                windows = [replace(window, role=role) for window in sight_windows]
            bonus = KEPT_ROLE_SCORE if stop.span and role == stop.role else 0
            options += [Option(stop, window, score + bonus) for window in windows]
        if window := find_current_window(stop, day):
            may_be_booked = stop.item_id and place.category in BOOKABLE_CATEGORIES
            bonus = FIRM_TIME_SCORE if may_be_booked or stop.has_requested_time else time_score
            options.append(Option(stop, window, score + KEPT_ROLE_SCORE + bonus))
    return options
