"""Fills a routed day's long gaps with a café, or with a drink before dinner."""

from dataclasses import replace
from itertools import pairwise

from roamlark.trip_planner.itinerary import CandidatesByCity, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import Span
from roamlark.trip_planner.scheduling.eligibility import allows_unrequested_bars, list_unused_places
from roamlark.trip_planner.scheduling.quotas import Quota, count_usage
from roamlark.trip_planner.scheduling.scoring import DETOUR_COST_PER_METER, measure_leg, score_place
from roamlark.trip_planner.scheduling.windows import Window, list_windows

MIN_GAP_MINUTES = {Role.COFFEE: 90, Role.DRINK: 55}
MAX_BREAK_DISTANCE_METERS = 700


def add_breaks(itinerary: Itinerary, day: Day, candidates: CandidatesByCity, quota: Quota) -> Day:
    """Add the breaks that `quota` still allows, without moving any stop."""
    usage = count_usage(day.upcoming_stops)
    if usage[Role.DRINK] < quota[Role.DRINK] and allows_unrequested_bars(itinerary.preferences):
        day = _add_break(itinerary, day, candidates, Role.DRINK)
    if usage[Role.COFFEE] < quota[Role.COFFEE]:
        day = _add_break(itinerary, day, candidates, Role.COFFEE)
    return day


def _add_break(itinerary: Itinerary, day: Day, candidates: CandidatesByCity, role: Role) -> Day:
    preferences = itinerary.preferences
    for index, (stop, next_stop) in enumerate(pairwise(day.stops), start=1):
        if stop.span is None or next_stop.span is None:
            continue
        is_long = next_stop.span.start - stop.span.end >= MIN_GAP_MINUTES[role]
        if not is_long or (role == Role.DRINK and next_stop.role != Role.DINNER):
            continue
        for place in _rank_nearby_places(itinerary, day, candidates, role, next_stop.place):
            gap = Span(
                stop.span.end + measure_leg(stop.place, place, preferences).minutes,
                next_stop.span.start - measure_leg(place, next_stop.place, preferences).minutes,
            )
            for window in list_windows(place, role, day, preferences):
                if span := _fit_latest_span(window, gap):
                    stops = (*day.stops[:index], Stop(place, role, span), *day.stops[index:])
                    return replace(day, stops=stops)
    return day


def _rank_nearby_places(
    itinerary: Itinerary, day: Day, candidates: CandidatesByCity, role: Role, origin: TripPlace
) -> list[TripPlace]:
    nearby_places = [
        place
        for place in candidates[day.city.id]
        if role in place.roles and place.measure_distance([origin]) <= MAX_BREAK_DISTANCE_METERS
    ]

    def compute_net_score(place: TripPlace) -> float:
        detour_cost = DETOUR_COST_PER_METER * place.measure_distance([origin])
        return score_place(place, itinerary.preferences) - detour_cost

    places = list_unused_places(itinerary, day, {day.city.id: nearby_places})
    return sorted(places, key=compute_net_score, reverse=True)


def _fit_latest_span(window: Window, gap: Span) -> Span | None:
    end = min(gap.end, window.latest_end)
    start = min(end - window.max_duration, window.latest_start)
    start = max(start, gap.start, window.earliest_start)
    if start > min(window.latest_start, end - window.duration):
        return None
    return Span(start, min(end, start + window.max_duration))
