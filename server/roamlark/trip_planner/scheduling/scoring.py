"""What a place is worth to a traveller, and what going there costs, on one scale."""

from typing import NamedTuple

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.trip_planner.itinerary import MEAL_ROLES, TripPlace
from roamlark.trip_planner.minutes import STEP_MINUTES, round_up
from roamlark.trip_planner.requests import Budget, TripPreferences
from roamlark.trip_planner.scheduling.eligibility import (
    MAX_PRICE_LEVELS,
    MEAT_FREE_DIETS,
    conflicts_with_diets,
    is_famous_sight,
    is_of_interest,
    suits_diets,
)

MAX_FAME_SCORE = 1400
BASE_SCORE = 150
INTEREST_SCORE = 300
DIET_SCORE = 600
UNREQUESTED_DIET_COST = 100
ACCESS_SCORE = 250
KNOWN_HOURS_SCORE = 60
BUDGET_SCORE = 150
COST_PER_TRAVEL_MINUTE = 12
# Waiting for a taxi or a bus, and its fare. Any drive costs more than the longest walk.
COST_PER_DRIVE = 270
DETOUR_COST_PER_METER = 0.3

FAMILY_LABELS = frozenset(
    [Category.THEME_PARK, Category.BEACH, "aquarium", "family_friendly", "science", "zoo"]
)
PREFERRED_PRICE_LEVELS = {Budget.CHEAP: (0, 1), Budget.MODERATE: (2,), Budget.LUXURY: (3, 4)}
# The factors below do not apply to a label that is among the traveller's interests.
ORDINARY_PLACE_FACTORS = {"chain": 0.5, "fast_food": 0.5, "memorial": 0.7}
UNLISTED_ACCESS_FACTORS = {"castle": 0.4, "tower": 0.2}
ADULT_FACTORS: dict[str, float] = {Category.THEME_PARK: 0.6}
FAMILY_FACTORS: dict[str, float] = {Category.MUSEUM: 0.7, Category.WORSHIP: 0.8, "fine_dining": 0.3}


class Leg(NamedTuple):
    minutes: int
    cost: int


def score_place(place: TripPlace, preferences: TripPreferences) -> int:
    # The fourth power keeps a famous sight ahead of two ordinary ones.
    score = BASE_SCORE + MAX_FAME_SCORE * place.quality_score**4
    if place.opening_hours and not place.is_sight:
        score += KNOWN_HOURS_SCORE
    if is_of_interest(place, preferences):
        score += INTEREST_SCORE
    if preferences.has_children and not place.labels.isdisjoint(FAMILY_LABELS):
        score += INTEREST_SCORE
    if preferences.needs_wheelchair_access and "wheelchair" in place.labels:
        score += ACCESS_SCORE
    if preferences.diets and place.roles == MEAL_ROLES and suits_diets(place, preferences):
        # A steak house with one vegan dish is a worse choice than a vegan kitchen.
        score += DIET_SCORE / 2 if conflicts_with_diets(place, preferences) else DIET_SCORE
    if not preferences.diets and not place.name_words.isdisjoint(MEAT_FREE_DIETS):
        score -= UNREQUESTED_DIET_COST
    score += _score_price(place, preferences)
    for factors in _list_factor_tables(place, preferences):
        for label in place.labels.intersection(factors):
            score *= 1 if label in preferences.interests else factors[label]
    return max(1, round(score))


def measure_leg(
    origin: HasCoordinates | None, destination: HasCoordinates | None, preferences: TripPreferences
) -> Leg:
    """A leg with an unknown end takes no time and costs nothing."""
    if origin is None or destination is None:
        return Leg(0, 0)
    travel = estimate_travel(origin, destination)
    cost = COST_PER_TRAVEL_MINUTE * travel.duration_minutes
    if travel.mode == TravelMode.DRIVE:
        cost += COST_PER_DRIVE
    elif preferences.has_limited_mobility or preferences.needs_wheelchair_access:
        cost *= 2
    return Leg(max(round_up(travel.duration_minutes), STEP_MINUTES), cost)


def _list_factor_tables(place: TripPlace, preferences: TripPreferences) -> list[dict[str, float]]:
    tables = [] if is_famous_sight(place) else [ORDINARY_PLACE_FACTORS]
    if preferences.needs_wheelchair_access and "wheelchair" not in place.labels:
        tables.append(UNLISTED_ACCESS_FACTORS)
    if not preferences.has_children:
        tables.append(ADULT_FACTORS)
    elif place.labels.isdisjoint(FAMILY_LABELS):
        tables.append(FAMILY_FACTORS)
    return tables


def _score_price(place: TripPlace, preferences: TripPreferences) -> int:
    budget = preferences.budget
    if (place.price_level or 0) > MAX_PRICE_LEVELS[budget]:
        return -2 * BUDGET_SCORE
    if "fine_dining" in place.labels and "fine_dining" not in preferences.interests:
        # A starred restaurant needs a booking weeks ahead, and rarely lists its price.
        return BUDGET_SCORE if budget == Budget.LUXURY else -2 * BUDGET_SCORE
    return BUDGET_SCORE if budget and place.price_level in PREFERRED_PRICE_LEVELS[budget] else 0
