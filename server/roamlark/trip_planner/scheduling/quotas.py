"""Limits on what one day holds, which set its pace and keep it varied.

A quota's keys are roles, labels and the constants below. An absent key has no limit. `Role.SIGHT`
and the halves of the day limit effort, which is higher for a longer visit. The others limit counts.
"""

import math
from collections import Counter
from collections.abc import Iterable

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import Day, Role, Stop, TripPlace
from roamlark.trip_planner.requests import Pace, TripPreferences
from roamlark.trip_planner.scheduling.eligibility import MAJOR_QUALITY_SCORE
from roamlark.trip_planner.scheduling.windows import AFTERNOON_START

Quota = dict[str, int]

MORNING = "morning"
AFTERNOON = "afternoon"
SIGHT_COUNT = "sight_count"
LARGE_MUSEUM = "large_museum"
BRIEF_SIGHT_EFFORT = 1
ORDINARY_SIGHT_EFFORT = 2
LONG_SIGHT_EFFORT = 3
MAX_BRIEF_SIGHT_MINUTES = 20
MAX_THOROUGHFARE_MINUTES = 30
MIN_LONG_SIGHT_MINUTES = 105
SIGHT_EFFORTS_BY_PACE = {Pace.RELAXED: 7, Pace.BALANCED: 12, Pace.PACKED: 17}
FAMILY_SIGHT_EFFORTS_BY_PACE = {Pace.RELAXED: 6, Pace.BALANCED: 9, Pace.PACKED: 13}
MAX_EFFORT_AFTER_NIGHT_FLIGHT = 8
MAX_MORNING_SHARE = 0.5
MAX_AFTERNOON_SHARE = 0.66
MEAL_QUOTA: Quota = {Role.LUNCH: 1, Role.DINNER: 1}
SIGHT_LABEL_LIMITS: Quota = {
    Category.LANDMARK: 5,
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
    "bridge": 1,
    "monument": 2,
    LARGE_MUSEUM: 1,
}
# An interest in one of these allows one more a day.
REPEATABLE_LABELS = (Category.MUSEUM, Category.WORSHIP, Category.MARKET, Category.SHOPPING)


def get_daily_effort(preferences: TripPreferences, day: Day | None = None) -> int:
    efforts = FAMILY_SIGHT_EFFORTS_BY_PACE if preferences.has_children else SIGHT_EFFORTS_BY_PACE
    if day and day.arrival_minute is not None:
        return min(efforts[preferences.pace], MAX_EFFORT_AFTER_NIGHT_FLIGHT)
    return efforts[preferences.pace]


def get_sight_effort(place: TripPlace) -> int:
    # A major square or bridge is worth crossing even on a full day.
    is_thoroughfare = place.is_indoor is False and place.quality_score >= MAJOR_QUALITY_SCORE
    max_brief_minutes = MAX_THOROUGHFARE_MINUTES if is_thoroughfare else MAX_BRIEF_SIGHT_MINUTES
    if place.visit_minutes <= max_brief_minutes:
        return BRIEF_SIGHT_EFFORT
    if place.visit_minutes >= MIN_LONG_SIGHT_MINUTES:
        return LONG_SIGHT_EFFORT
    return ORDINARY_SIGHT_EFFORT


def list_limited_labels(place: TripPlace) -> list[str]:
    labels = [label for label in (place.category, *place.tags) if label in SIGHT_LABEL_LIMITS]
    if place.visit_minutes >= MIN_LONG_SIGHT_MINUTES and place.category == Category.MUSEUM:
        labels.append(LARGE_MUSEUM)
    return labels


def count_demands(place: TripPlace, role: Role, start_minute: int) -> Counter[str]:
    if role != Role.SIGHT:
        return Counter([role])
    demands = Counter([SIGHT_COUNT, *list_limited_labels(place)])
    half_day = MORNING if start_minute < AFTERNOON_START else AFTERNOON
    demands[Role.SIGHT] = demands[half_day] = get_sight_effort(place)
    return demands


def count_usage(stops: Iterable[Stop]) -> Counter[str]:
    usage: Counter[str] = Counter()
    for stop in stops:
        start_minute = stop.span.start if stop.span else AFTERNOON_START
        usage += count_demands(stop.place, stop.role, start_minute)
    return usage


def build_meal_quota(day: Day) -> Quota:
    """Allow every timed meal of `day`. In a saved Plan, a breakfast counts as a second lunch."""
    usage = count_usage(stop for stop in day.upcoming_stops if stop.span)
    return {role: max(limit, usage[role]) for role, limit in MEAL_QUOTA.items()}


def build_sight_quota(sight_effort: int) -> Quota:
    """Cap each half of the day too, so that sights do not bunch before or after lunch."""
    return {
        Role.SIGHT: sight_effort,
        SIGHT_COUNT: sight_effort // ORDINARY_SIGHT_EFFORT + 1,
        MORNING: max(math.floor(MAX_MORNING_SHARE * sight_effort), LONG_SIGHT_EFFORT),
        AFTERNOON: max(math.ceil(MAX_AFTERNOON_SHARE * sight_effort), 2 * ORDINARY_SIGHT_EFFORT),
    }


def build_quota(sight_effort: int, preferences: TripPreferences) -> Quota:
    quota = {
        **MEAL_QUOTA,
        Role.COFFEE: 1,
        Role.DRINK: 1,
        Role.EVENING: 2 if Category.BAR in preferences.interests else 1,
        **build_sight_quota(sight_effort),
        **SIGHT_LABEL_LIMITS,
    }
    for label in REPEATABLE_LABELS:
        if label in preferences.interests:
            quota[label] += 1
    if Category.MUSEUM in preferences.interests:
        quota[LARGE_MUSEUM] += 1
    return quota
