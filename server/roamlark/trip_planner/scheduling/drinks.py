"""Fills a long wait before dinner with a drink on the way."""

from dataclasses import replace

from roamlark.trip_planner.itinerary import CandidatesByCity, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import Span
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.eligibility import allows_unrequested_bars, list_unused_places
from roamlark.trip_planner.scheduling.scoring import DETOUR_COST_PER_METER, measure_leg, score_place
from roamlark.trip_planner.scheduling.windows import list_windows

MAX_BAR_DISTANCE_METERS = 700


def add_pre_dinner_drink(itinerary: Itinerary, day: Day, candidates: CandidatesByCity) -> Day:
    """Add the best bar that fits before dinner without moving any stop."""
    preferences = itinerary.preferences
    roles = [stop.role for stop in day.stops]
    if Role.DINNER not in roles[1:] or not allows_unrequested_bars(preferences):
        return day
    index = roles.index(Role.DINNER, 1)
    previous_stop, dinner = day.stops[index - 1 : index + 1]
    nearby_bars = [
        place
        for place in candidates[day.city.id]
        if Role.DRINK in place.roles
        and place.measure_distance([dinner.place]) <= MAX_BAR_DISTANCE_METERS
    ]

    def compute_net_score(bar: TripPlace) -> float:
        detour_cost = DETOUR_COST_PER_METER * bar.measure_distance([dinner.place])
        return score_place(bar, preferences) - detour_cost

    bars = list_unused_places(itinerary, day, {day.city.id: nearby_bars})
    for bar in sorted(bars, key=compute_net_score, reverse=True):
        if drink := _fit_drink(bar, day, previous_stop, dinner, preferences):
            return replace(day, stops=(*day.stops[:index], drink, *day.stops[index:]))
    return day


def _fit_drink(
    bar: TripPlace, day: Day, previous_stop: Stop, dinner: Stop, preferences: TripPreferences
) -> Stop | None:
    if previous_stop.span is None or dinner.span is None:
        return None
    arrival = previous_stop.span.end + measure_leg(previous_stop.place, bar, preferences).minutes
    departure = dinner.span.start - measure_leg(bar, dinner.place, preferences).minutes
    for window in list_windows(bar, Role.DRINK, day, preferences):
        end = min(departure, window.latest_end)
        start = min(end - window.max_duration, window.latest_start)
        start = max(start, arrival, window.earliest_start)
        if start <= min(window.latest_start, end - window.duration):
            return Stop(bar, Role.DRINK, Span(start, min(end, start + window.max_duration)))
    return None
