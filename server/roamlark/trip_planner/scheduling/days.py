"""Fills a day with new places, or rearranges the stops that it has."""

import math
from collections.abc import Sequence
from dataclasses import replace

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import (
    MEAL_ROLES,
    CandidatesByCity,
    Day,
    Itinerary,
    Role,
    Stop,
    TripPlace,
)
from roamlark.trip_planner.minutes import intersect_spans, parse_spans, sum_minutes
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.quotas import (
    MEAL_QUOTA,
    Quota,
    build_quota,
    count_usage,
    get_daily_effort,
    get_sight_effort,
)
from roamlark.trip_planner.scheduling.routing import Option, route_day
from roamlark.trip_planner.scheduling.scoring import list_offered_places, score_place
from roamlark.trip_planner.scheduling.shortlist import Shortlister, count_days_to_plan
from roamlark.trip_planner.scheduling.windows import (
    find_current_window,
    list_free_spans,
    list_start_spans,
    list_windows,
)

# Keeping a stop outweighs any new place, and keeping a meal or a must-see outweighs any sight.
KEPT_STOP_SCORE = 20_000
ESSENTIAL_STOP_SCORE = 200_000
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
SIGHTSEEING_SPANS = parse_spans("10:30-12:30,14:00-17:30")
MIN_FILL_RATIO = 0.55


def fill_day(
    itinerary: Itinerary,
    day: Day,
    candidates: CandidatesByCity,
    *,
    quota: Quota | None = None,
    must_sees: Sequence[TripPlace] = (),
    time_score: int = FIRM_TIME_SCORE,
) -> Day:
    """Add the best unused places to the stops of `day`, up to `quota` or the trip's pace."""
    preferences = itinerary.preferences
    must_see_name_keys = {place.name_key for place in must_sees}
    places = [*must_sees] + [
        place
        for place in list_offered_places(itinerary, day, candidates)
        if place.name_key not in must_see_name_keys
    ]
    usage = count_usage(day.upcoming_stops)
    past_usage = count_usage(day.past_stops)
    day_quota = quota or _ration_places(itinerary, day, places)
    quota = {key: max(limit - past_usage[key], usage[key]) for key, limit in day_quota.items()}

    shortlister = Shortlister(itinerary, day, quota, frozenset(place.id for place in must_sees))
    options = list_kept_options(day, preferences, time_score) + shortlister.list_options(places)
    return _mark_shortfalls(route_day(day, options, quota, preferences), preferences)


def insert_stop(day: Day, new_stop: Stop, preferences: TripPreferences) -> Day | None:
    """Fit `new_stop` into `day`, moving or dropping as little as possible. None if it cannot."""
    new_options = [
        Option(new_stop, window, 2 * ESSENTIAL_STOP_SCORE)
        for window in list_windows(new_stop.place, new_stop.role, day, preferences)
    ]
    if not new_options:
        return None
    options = list_kept_options(day, preferences, MODERATE_TIME_SCORE) + new_options
    new_day = route_day(day, options, MEAL_QUOTA, preferences)
    return new_day if any(stop.place == new_stop.place for stop in new_day.stops) else None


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
            bonus = FIRM_TIME_SCORE if may_be_booked else time_score
            options.append(Option(stop, window, score + KEPT_ROLE_SCORE + bonus))
    return options


def _ration_places(itinerary: Itinerary, day: Day, places: Sequence[TripPlace]) -> Quota:
    """Return the pace's quota, lowered so that a thin catalogue lasts for the whole stay."""
    day_count = count_days_to_plan(itinerary, day)
    distinct_places = {place.name_key: place for place in places}.values()
    sights = [*day.sights, *(place for place in distinct_places if Role.SIGHT in place.roles)]
    efforts = [get_sight_effort(place) for place in sights]
    daily_share = max([math.ceil(sum(efforts) / day_count), *efforts])
    sight_effort = min(get_daily_effort(itinerary.preferences), daily_share)
    quota = build_quota(sight_effort, itinerary.preferences)
    restaurant_count = sum(Role.DINNER in place.roles for place in distinct_places)
    if day_count > 1 and restaurant_count <= day_count:
        quota[Role.LUNCH] = 0
    return quota


def _mark_shortfalls(day: Day, preferences: TripPreferences) -> Day:
    """Record what the day has time for but the catalogue could not supply."""
    free_spans = list_free_spans(day)
    usage = count_usage(day.stops)
    sight_spans = intersect_spans(SIGHTSEEING_SPANS, list_start_spans(Role.SIGHT, preferences))
    free_minutes = sum_minutes(intersect_spans(free_spans, sight_spans))
    free_ratio = free_minutes / sum_minutes(SIGHTSEEING_SPANS)
    expected_effort = get_daily_effort(preferences) * free_ratio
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
