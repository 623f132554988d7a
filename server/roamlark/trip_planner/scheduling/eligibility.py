"""Which places a trip may use: the traveller's conditions, and what needs no request."""

from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.trip_planner.itinerary import CandidatesByCity, Day, Itinerary, TripPlace
from roamlark.trip_planner.requests import Budget, Pace, TripPreferences

MAJOR_QUALITY_SCORE = 0.8
GUIDEBOOK_QUALITY_SCORE = 0.7
MINOR_QUALITY_SCORE = 0.6
# Plaques, unremarkable statues and the entrances of other sights score less.
MIN_SIGHT_QUALITY_SCORE = 0.15
DEFAULT_CATEGORIES = frozenset(
    [*SIGHT_CATEGORIES, Category.MARKET, Category.RESTAURANT, Category.CAFE]
)
# These need a ticket for an event, so neither fame nor an interest such as "art" implies them.
TICKETED_CATEGORIES = frozenset([Category.THEATRE, Category.CINEMA, Category.SPORTS])
ADULT_LABELS = frozenset([Category.BAR, Category.NIGHTLIFE, "casino"])
ADULT_NAME_WORDS = frozenset(["erotic", "erotica", "sex"])
STAIRWAY_NAME_WORDS = frozenset(["staircase", "stairs", "stairway", "steps"])
MEAT_TAGS = frozenset(["barbecue", "burger", "chicken", "kebab", "seafood", "steak", "sushi"])
MEAT_FREE_DIETS = frozenset(["vegan", "vegetarian"])
MAX_PRICE_LEVELS = {Budget.CHEAP: 2, Budget.MODERATE: 3, Budget.LUXURY: 4, None: 3}
TROPICS_LATITUDE = 28
NORTHERN_SUMMER_MONTHS = range(5, 11)


def suits_diets(place: TripPlace, preferences: TripPreferences) -> bool:
    return place.labels.issuperset(preferences.diets)


def conflicts_with_diets(place: TripPlace, preferences: TripPreferences) -> bool:
    return not (MEAT_FREE_DIETS.isdisjoint(preferences.diets) or place.labels.isdisjoint(MEAT_TAGS))


def is_unsuitable_for_children(place: TripPlace, preferences: TripPreferences) -> bool:
    return preferences.has_children and (
        not place.labels.isdisjoint(ADULT_LABELS) or _has_adult_name(place)
    )


def is_acceptable(place: TripPlace, preferences: TripPreferences) -> bool:
    """Whether `place` breaks none of the traveller's conditions. Unknown facts break none."""
    if not place.labels.isdisjoint(preferences.exclusions):
        return False
    if is_unsuitable_for_children(place, preferences):
        return False
    if preferences.needs_wheelchair_access and _has_steps(place):
        return False
    if preferences.budget and (place.price_level or 0) > MAX_PRICE_LEVELS[preferences.budget]:
        return False
    return suits_diets(place, preferences) or not conflicts_with_diets(place, preferences)


def is_of_interest(place: TripPlace, preferences: TripPreferences) -> bool:
    return not place.labels.isdisjoint(preferences.interests)


def is_famous_sight(place: TripPlace) -> bool:
    return place.is_sight and place.quality_score >= GUIDEBOOK_QUALITY_SCORE


def allows_unrequested_bars(preferences: TripPreferences) -> bool:
    return "halal" not in preferences.diets and Category.NIGHTLIFE not in preferences.exclusions


def is_offered_by_default(place: TripPlace, day: Day, preferences: TripPreferences) -> bool:
    """Whether to plan `place` although the traveller did not ask for it by name or by label."""
    if _has_adult_name(place):
        return False
    if place.category in TICKETED_CATEGORIES:
        return place.category in preferences.interests
    if place.is_sight and place.quality_score < MIN_SIGHT_QUALITY_SCORE:
        return False
    if is_of_interest(place, preferences):
        return True
    if place.category == Category.BEACH and abs(place.lat) > TROPICS_LATITUDE:
        return (day.date.month in NORTHERN_SUMMER_MONTHS) == (place.lat > 0)
    if place.category == Category.BAR:
        return preferences.pace == Pace.PACKED and allows_unrequested_bars(preferences)
    return place.category in DEFAULT_CATEGORIES or place.quality_score >= GUIDEBOOK_QUALITY_SCORE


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
    return [place for place in places if is_offered_by_default(place, day, itinerary.preferences)]


def _has_steps(place: TripPlace) -> bool:
    is_stairway = place.is_sight and not STAIRWAY_NAME_WORDS.isdisjoint(place.name_words)
    return "no_wheelchair" in place.labels or (is_stairway and "wheelchair" not in place.labels)


def _has_adult_name(place: TripPlace) -> bool:
    return not ADULT_NAME_WORDS.isdisjoint(place.name_words)
