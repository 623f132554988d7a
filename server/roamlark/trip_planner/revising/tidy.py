from dataclasses import replace

from roamlark.trip_planner.itinerary import Day
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.days import LOOSE_TIME_SCORE, list_kept_options
from roamlark.trip_planner.scheduling.quotas import MEAL_QUOTA
from roamlark.trip_planner.scheduling.routing import route_day


def tidy_day(day: Day, preferences: TripPreferences) -> Day:
    """Order and time the stops for the least travel. Those that cannot fit go last, untimed."""
    options = list_kept_options(day, preferences, LOOSE_TIME_SCORE)
    routed_day = route_day(day, options, MEAL_QUOTA, preferences, repetition_cost=0)
    untimed_stops = (replace(stop, span=None) for stop in day.list_stops_absent_from(routed_day))
    return replace(day, stops=(*routed_day.stops, *untimed_stops))
