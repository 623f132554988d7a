"""What a place is worth to a traveller, and what going there costs, on one scale."""

import math

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.travel import TravelMode, estimate_travel
from roamlark.trip_planner.itinerary import CandidatesByCity, Day, Itinerary, Role, TripPlace
from roamlark.trip_planner.minutes import STEP_MINUTES, round_up
from roamlark.trip_planner.requests import Budget, Pace, TripPreferences

MAX_FAME_SCORE = 1000
BASE_SCORE = 150
INTEREST_SCORE = 300
DIET_SCORE = 600
ACCESS_SCORE = 400
KNOWN_HOURS_SCORE = 60
BUDGET_SCORE = 150
COST_PER_TRAVEL_MINUTE = 12
# Waiting for a taxi or a bus, and its fare. Any drive costs more than the longest walk.
COST_PER_DRIVE = 270
DETOUR_COST_PER_METER = 0.3

DEFAULT_CATEGORIES = frozenset(
    [*SIGHT_CATEGORIES, Category.MARKET, Category.RESTAURANT, Category.CAFE]
)
# These need a ticket for a performance, so an interest such as "art" does not imply them.
TICKETED_CATEGORIES = (Category.THEATRE, Category.CINEMA)
GUIDEBOOK_QUALITY_SCORE = 0.7
ADULT_LABELS = frozenset([Category.BAR, Category.NIGHTLIFE, "casino"])
ADULT_NAME_WORDS = frozenset(["erotic", "erotica", "sex"])
FAMILY_LABELS = frozenset(
    [Category.THEME_PARK, Category.BEACH, "aquarium", "family_friendly", "science", "zoo"]
)
MEAT_TAGS = frozenset(["barbecue", "burger", "chicken", "kebab", "seafood", "steak", "sushi"])
MEAT_FREE_DIETS = frozenset(["vegan", "vegetarian"])
LABEL_FACTORS = {"chain": 0.5, "fast_food": 0.5, "memorial": 0.7}
MAX_PRICE_LEVELS = {Budget.CHEAP: 2, Budget.MODERATE: 3, Budget.LUXURY: 4, None: 3}
PREFERRED_PRICE_LEVELS = {Budget.CHEAP: (0, 1), Budget.MODERATE: (2,), Budget.LUXURY: (3, 4)}
TROPICS_LATITUDE = 28
NORTHERN_SUMMER_MONTHS = range(5, 11)


def suits_diets(place: TripPlace, preferences: TripPreferences) -> bool:
    return place.labels.issuperset(preferences.diets)


def is_unsuitable_for_children(place: TripPlace, preferences: TripPreferences) -> bool:
    return preferences.has_children and (
        bool(place.labels & ADULT_LABELS) or _has_adult_name(place)
    )


def is_acceptable(place: TripPlace, preferences: TripPreferences) -> bool:
    """Whether `place` breaks none of the traveller's conditions. Unknown facts break none."""
    if not place.labels.isdisjoint(preferences.exclusions):
        return False
    if is_unsuitable_for_children(place, preferences):
        return False
    if preferences.needs_wheelchair_access and "no_wheelchair" in place.labels:
        return False
    if preferences.budget and (place.price_level or 0) > MAX_PRICE_LEVELS[preferences.budget]:
        return False
    return not _serves_unwanted_meat(place, preferences) or suits_diets(place, preferences)


def is_of_interest(place: TripPlace, preferences: TripPreferences) -> bool:
    return not place.labels.isdisjoint(preferences.interests)


def is_famous_sight(place: TripPlace) -> bool:
    return Role.SIGHT in place.roles and place.quality_score >= GUIDEBOOK_QUALITY_SCORE


def is_offered_unasked(place: TripPlace, day: Day, preferences: TripPreferences) -> bool:
    if _has_adult_name(place):
        return False
    if place.category in TICKETED_CATEGORIES:
        return place.category in preferences.interests
    if is_of_interest(place, preferences):
        return True
    if place.category == Category.BEACH and abs(place.lat) > TROPICS_LATITUDE:
        return (day.date.month in NORTHERN_SUMMER_MONTHS) == (place.lat > 0)
    if place.category == Category.BAR:
        return preferences.pace == Pace.PACKED
    return is_famous_sight(place) or place.category in DEFAULT_CATEGORIES


def list_unused_places(
    itinerary: Itinerary, day: Day, candidates: CandidatesByCity
) -> list[TripPlace]:
    """Return the acceptable candidates for `day` that the trip neither has nor has rejected."""
    used_name_keys = {stop.place.name_key for stop in [*itinerary.stops, *day.stops]}
    used_name_keys.update(itinerary.rejected_name_keys)
    return [
        place
        for place in candidates[day.city.id]
        if place.name_key not in used_name_keys and is_acceptable(place, itinerary.preferences)
    ]


def list_offered_places(
    itinerary: Itinerary, day: Day, candidates: CandidatesByCity
) -> list[TripPlace]:
    places = list_unused_places(itinerary, day, candidates)
    return [place for place in places if is_offered_unasked(place, day, itinerary.preferences)]


def score_place(place: TripPlace, preferences: TripPreferences) -> int:
    # The cube keeps a famous sight ahead of two ordinary ones.
    score = BASE_SCORE + MAX_FAME_SCORE * place.quality_score**3
    if place.opening_hours:
        score += KNOWN_HOURS_SCORE
    if is_of_interest(place, preferences):
        score += INTEREST_SCORE
    if preferences.has_children and place.labels & FAMILY_LABELS:
        score += INTEREST_SCORE
    if preferences.has_children and "fine_dining" in place.labels:
        score -= INTEREST_SCORE
    if preferences.needs_wheelchair_access and "wheelchair" in place.labels:
        score += ACCESS_SCORE
    score += _score_price(place, preferences.budget)
    if preferences.diets and Role.DINNER in place.roles and suits_diets(place, preferences):
        # A steak house with one vegan dish is a worse choice than a vegan kitchen.
        score += DIET_SCORE / 2 if _serves_unwanted_meat(place, preferences) else DIET_SCORE
    if not is_famous_sight(place):
        score *= math.prod(LABEL_FACTORS.get(label, 1) for label in place.labels)
    return max(1, round(score))


def measure_leg(
    origin: HasCoordinates | None, destination: HasCoordinates | None, preferences: TripPreferences
) -> tuple[int, int]:
    """Return the minutes to allow for a leg and its cost. Both are 0 if an end is unknown."""
    if origin is None or destination is None:
        return 0, 0
    travel = estimate_travel(origin, destination)
    cost = COST_PER_TRAVEL_MINUTE * travel.duration_minutes
    if travel.mode == TravelMode.DRIVE:
        cost += COST_PER_DRIVE
    elif preferences.has_limited_mobility or preferences.needs_wheelchair_access:
        cost *= 2
    return max(round_up(travel.duration_minutes), STEP_MINUTES), cost


def _has_adult_name(place: TripPlace) -> bool:
    return not ADULT_NAME_WORDS.isdisjoint(place.name_key.split())


def _serves_unwanted_meat(place: TripPlace, preferences: TripPreferences) -> bool:
    return bool(MEAT_FREE_DIETS.intersection(preferences.diets) and place.labels & MEAT_TAGS)


def _score_price(place: TripPlace, budget: Budget | None) -> int:
    if (place.price_level or 0) > MAX_PRICE_LEVELS[budget]:
        return -2 * BUDGET_SCORE
    if budget == Budget.LUXURY and "fine_dining" in place.labels:
        return BUDGET_SCORE
    return BUDGET_SCORE if budget and place.price_level in PREFERRED_PRICE_LEVELS[budget] else 0
