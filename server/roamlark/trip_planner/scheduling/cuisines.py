"""Makes a trip's meals local first, and varied."""

from collections.abc import Sequence

from roamlark.places.tags import DISH_TAGS, REGIONAL_CUISINE_TAGS
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, TripPlace

# fmt: off
CUISINES_BY_COUNTRY_CODE = {
    "AE": "middle_eastern", "AR": "argentinian", "BR": "brazilian", "CN": "chinese", "DE": "german",
    "EG": "middle_eastern", "ES": "spanish", "ET": "ethiopian", "FR": "french", "GB": "british",
    "GE": "georgian", "GR": "greek", "HK": "chinese", "ID": "indonesian", "IE": "irish",
    "IN": "indian", "IT": "italian", "JO": "middle_eastern", "JP": "japanese", "KR": "korean",
    "LB": "lebanese", "MA": "moroccan", "MC": "french", "MX": "mexican", "MY": "malaysian",
    "PE": "peruvian", "PT": "portuguese", "RU": "russian", "SA": "middle_eastern", "TH": "thai",
    "TR": "turkish", "US": "american", "VN": "vietnamese",
}
# fmt: on
LOCAL_CUISINE_SCORE = 90
FOREIGN_CUISINE_SCORE = -50
REPEATED_CUISINE_SCORE = -70
SNACK_TAGS = frozenset(["bubble_tea", "donut", "fast_food", "ice_cream", "juice", "tea"])
SNACK_SCORE = -200


def get_cuisine_key(place: TripPlace) -> str:
    """Equal for two restaurants that are too alike for one day, such as two pizzerias."""
    is_specialized = not place.labels.isdisjoint(DISH_TAGS) or _is_foreign(place)
    return place.kind if is_specialized else place.name_key


def list_adjacent_meals(itinerary: Itinerary, day: Day) -> list[TripPlace]:
    return [
        stop.place
        for other in itinerary.days
        if abs((other.date - day.date).days) <= 1
        for stop in other.stops
        if stop.role in MEAL_ROLES
    ]


def score_cuisine(place: TripPlace, adjacent_kinds: Sequence[str]) -> int:
    """`adjacent_kinds` lists the kinds of restaurant of the previous and the next day."""
    if not place.labels.isdisjoint(SNACK_TAGS):
        score = SNACK_SCORE
    elif _is_local(place):
        score = LOCAL_CUISINE_SCORE
    elif _is_foreign(place):
        score = FOREIGN_CUISINE_SCORE
    else:
        score = 0
    return score + REPEATED_CUISINE_SCORE * (place.kind in adjacent_kinds)


def _is_local(place: TripPlace) -> bool:
    national_cuisine = CUISINES_BY_COUNTRY_CODE.get(place.country_code)
    return "local" in place.labels or national_cuisine in place.labels


def _is_foreign(place: TripPlace) -> bool:
    return not place.labels.isdisjoint(REGIONAL_CUISINE_TAGS) and not _is_local(place)
