"""Limits on what one day holds, which set its pace and keep it varied.

A quota's keys are roles, labels and the two halves of the day. An absent key has no limit.
"""

import math
from collections import Counter
from collections.abc import Iterable

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Role, Stop, TripPlace
from roamlark.trip_planner.requests import Pace, TripPreferences
from roamlark.trip_planner.scheduling.windows import AFTERNOON_START

Quota = dict[str, int]

MORNING = "morning"
AFTERNOON = "afternoon"
ORDINARY_SIGHT_EFFORT = 2
MAX_BRIEF_SIGHT_MINUTES = 20
MIN_LONG_SIGHT_MINUTES = 120
SIGHT_EFFORTS_BY_PACE = {Pace.RELAXED: 7, Pace.BALANCED: 12, Pace.PACKED: 17}
FAMILY_SIGHT_EFFORTS_BY_PACE = {Pace.RELAXED: 6, Pace.BALANCED: 9, Pace.PACKED: 13}
MEAL_QUOTA: Quota = {Role.LUNCH: 1, Role.DINNER: 1}
SIGHT_LABEL_LIMITS: Quota = {
    Category.LANDMARK: 4,
    Category.MUSEUM: 2,
    Category.PARK: 2,
    Category.VIEWPOINT: 2,
    Category.WORSHIP: 2,
    Category.BEACH: 1,
    Category.MARKET: 1,
    Category.SHOPPING: 1,
    Category.SPA: 1,
    Category.SPORTS: 1,
    Category.THEME_PARK: 1,
    Category.TOUR: 1,
    "monument": 2,
}
DISH_LIMITS: Quota = dict.fromkeys(["burger", "pizza", "ramen", "seafood", "steak", "sushi"], 1)
# An interest in one of these allows one more a day.
REPEATABLE_LABELS = (Category.MUSEUM, Category.WORSHIP, Category.MARKET, Category.SHOPPING)


def get_daily_effort(preferences: TripPreferences) -> int:
    efforts = FAMILY_SIGHT_EFFORTS_BY_PACE if preferences.has_children else SIGHT_EFFORTS_BY_PACE
    return efforts[preferences.pace]


def get_sight_effort(place: TripPlace) -> int:
    if place.visit_minutes <= MAX_BRIEF_SIGHT_MINUTES:
        return ORDINARY_SIGHT_EFFORT - 1
    if place.visit_minutes >= MIN_LONG_SIGHT_MINUTES:
        return ORDINARY_SIGHT_EFFORT + 1
    return ORDINARY_SIGHT_EFFORT


def count_demands(place: TripPlace, role: Role, start_minute: int) -> Counter[str]:
    if role in MEAL_ROLES:
        return Counter([role, *(place.labels & DISH_LIMITS.keys())])
    if role != Role.SIGHT:
        return Counter([role])
    demands = Counter(place.labels & SIGHT_LABEL_LIMITS.keys())
    half_day = MORNING if start_minute < AFTERNOON_START else AFTERNOON
    demands[Role.SIGHT] = demands[half_day] = get_sight_effort(place)
    return demands


def count_usage(stops: Iterable[Stop]) -> Counter[str]:
    usage: Counter[str] = Counter()
    for stop in stops:
        start_minute = stop.span.start if stop.span else AFTERNOON_START
        usage += count_demands(stop.place, stop.role, start_minute)
    return usage


def build_sight_quota(sight_effort: int) -> Quota:
    """Cap each half of the day too, so that sights do not bunch before or after lunch."""
    return {
        Role.SIGHT: sight_effort,
        MORNING: max(round(0.42 * sight_effort), ORDINARY_SIGHT_EFFORT + 1),
        AFTERNOON: max(math.ceil(0.66 * sight_effort), 2 * ORDINARY_SIGHT_EFFORT),
    }


def build_quota(sight_effort: int, preferences: TripPreferences) -> Quota:
    quota = {
        **MEAL_QUOTA,
        Role.COFFEE: 1,
        Role.EVENING: 2 if Category.BAR in preferences.interests else 1,
        **build_sight_quota(sight_effort),
        **SIGHT_LABEL_LIMITS,
        **DISH_LIMITS,
    }
    for label in REPEATABLE_LABELS:
        if label in preferences.interests:
            quota[label] += 1
    return quota
