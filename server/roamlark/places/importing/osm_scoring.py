"""Estimates from OpenStreetMap tags how likely a visitor is to choose a place.

The data has no ratings. Fame shows in encyclopedia links, translated names and heritage listings,
and a well-run business shows in a complete listing.
"""

import math
import re
from collections.abc import Mapping

from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.importing.classification import PlaceType
from roamlark.places.importing.osm_visits import is_workplace
from roamlark.places.names import normalize_name
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES, is_bridge_name

# Each weight is the share of the remaining distance to a score of 1 that its signal adds.
LISTING_WEIGHTS = {
    "opening_hours": 0.10,
    "website": 0.08,
    "contact:website": 0.08,
    "phone": 0.03,
    "contact:phone": 0.03,
    "cuisine": 0.04,
    "reservation": 0.03,
    "description": 0.02,
    "outdoor_seating": 0.01,
    "wheelchair": 0.01,
    "email": 0.01,
    "contact:instagram": 0.01,
    "check_date": 0.01,
    "start_date": 0.02,
    "fee": 0.03,
    "stars": 0.06,
    "award:michelin": 0.30,
}
FAME_WEIGHTS = {
    "wikipedia": 0.14,
    "wikidata": 0.08,
    "heritage": 0.05,
    "wikimedia_commons": 0.03,
    "image": 0.03,
    "architect": 0.03,
    "historic": 0.01,
}
ATTRACTION_WEIGHT = 0.20
# An attraction that charges admission has visitors who are willing to pay.
PAID_ATTRACTION_WEIGHT = 0.10
# Wikidata began with the subjects that many Wikipedias cover, so a low item number suggests fame.
MAX_EARLY_ITEM_WEIGHT = 0.30
EARLY_ITEM_NUMBER = 50_000
CATHEDRAL_WEIGHT = 0.20
WORLD_HERITAGE_WEIGHT = 0.25
# A bridge that is mapped as a viewpoint is one that visitors walk across.
VIEWPOINT_BRIDGE_WEIGHT = 0.45
# A viewpoint that has its own article is an observation deck or a summit.
NOTABLE_VIEWPOINT_WEIGHT = 0.30
TALL_LANDMARK_WEIGHT = 0.18
MIN_TALL_LANDMARK_METERS = 60
TRANSLATION_WEIGHT = 0.06
MAX_TRANSLATION_COUNT = 40
MAX_AREA_WEIGHT = 0.25
MAX_PARK_AREA_WEIGHT = 0.35
MAX_MUSEUM_AREA_WEIGHT = 0.65
# Sights from this footprint up gain score, reaching the maximum at 100 times the size.
MIN_BUILDING_SQUARE_METERS = 500
MIN_PARK_SQUARE_METERS = 10_000
# Every station has an encyclopedia article, and every branch of a chain has translated names.
STATION_FAME_FACTOR = 0.4
CHAIN_FACTOR = 0.65
# A town hall or a court is well documented, but visitors only pass it.
WORKPLACE_FACTOR = 0.8
# A gate with a number is one of the entrances of a larger sight.
NUMBERED_GATE_SCORE = 0.1


def compute_quality_score(
    tags: Mapping[str, str],
    place_types: list[PlaceType],
    *,
    area_square_meters: float,
    is_chain: bool,
) -> float:
    """`place_types` lists every type that the element has, its main one first."""
    if tags.get("historic") == "city_gate" and re.search(r"\d", _get_name(tags)):
        return NUMBERED_GATE_SCORE
    category = place_types[0].category
    weights = [LISTING_WEIGHTS[key] for key in tags if key in LISTING_WEIGHTS]
    if not is_chain:
        fame_factor = STATION_FAME_FACTOR if category == Category.STATION else 1
        weights += [fame_factor * weight for weight in _list_fame_weights(tags, category)]
    if area_square_meters and category in SIGHT_CATEGORIES:
        weights.append(_compute_area_weight(category, area_square_meters))
    score = combine_weights([max(each.base_score for each in place_types), *weights])
    if category == Category.LANDMARK and is_workplace(tags):
        score *= WORKPLACE_FACTOR
    return round(score * get_chain_factor(category) if is_chain else score, 4)


def combine_weights(weights: list[float]) -> float:
    return 1 - math.prod(1 - weight for weight in weights)


def get_chain_factor(category: Category) -> float:
    """Visitors prefer independent places, except where a known brand is an assurance."""
    return 1 if category in (Category.HOTEL, Category.PHARMACY, Category.CINEMA) else CHAIN_FACTOR


def _list_fame_weights(tags: Mapping[str, str], category: Category) -> list[float]:
    weights = [FAME_WEIGHTS[key] for key in tags if key in FAME_WEIGHTS]
    if tags.get("tourism") == "attraction":
        weights += _list_attraction_weights(tags)
    if category == Category.VIEWPOINT:
        weights += _list_viewpoint_weights(tags)
    item = re.fullmatch(r"Q([1-9][0-9]{0,11})", tags.get("wikidata", ""))
    # A restaurant with an early item usually links to the landmark that it is named after.
    if item and category not in FOOD_AND_DRINK_CATEGORIES:
        weights.append(MAX_EARLY_ITEM_WEIGHT * (1 - _scale_ratio(int(item[1]) / EARLY_ITEM_NUMBER)))
    if tags.get("building") in ("cathedral", "basilica"):
        weights.append(CATHEDRAL_WEIGHT)
    if tags.get("heritage") == "1":
        weights.append(WORLD_HERITAGE_WEIGHT)
    if weights:
        # Without another sign of fame, translations only show that the country is multilingual.
        translation_count = sum(len(key) == len("name:xx") and key[:5] == "name:" for key in tags)
        weights += [TRANSLATION_WEIGHT] * min(translation_count, MAX_TRANSLATION_COUNT)
    return weights


def _list_attraction_weights(tags: Mapping[str, str]) -> list[float]:
    weights = [ATTRACTION_WEIGHT]
    if tags.get("fee") == "yes":
        weights.append(PAID_ATTRACTION_WEIGHT)
    height = re.fullmatch(r"([0-9]{1,4})(\.[0-9]+)?( m)?", tags.get("height", ""))
    if height and int(height[1]) >= MIN_TALL_LANDMARK_METERS:
        weights.append(TALL_LANDMARK_WEIGHT)
    return weights


def _list_viewpoint_weights(tags: Mapping[str, str]) -> list[float]:
    if is_bridge_name(normalize_name(_get_name(tags))):
        return [VIEWPOINT_BRIDGE_WEIGHT]
    return [NOTABLE_VIEWPOINT_WEIGHT] if "wikidata" in tags else []


def _compute_area_weight(category: Category, area_square_meters: float) -> float:
    building_size = _scale_ratio(area_square_meters / MIN_BUILDING_SQUARE_METERS)
    if category == Category.MUSEUM:
        # The square reserves a high weight for the few museums that fill a city block.
        return MAX_MUSEUM_AREA_WEIGHT * building_size**2
    if category in (Category.LANDMARK, Category.WORSHIP):
        return MAX_AREA_WEIGHT * building_size
    return MAX_PARK_AREA_WEIGHT * _scale_ratio(area_square_meters / MIN_PARK_SQUARE_METERS)


def _get_name(tags: Mapping[str, str]) -> str:
    return tags.get("name:en") or tags.get("name", "")


def _scale_ratio(ratio: float) -> float:
    """Map ratios from 1 to 100 logarithmically onto 0 to 1."""
    return min(max(math.log(ratio, 100), 0), 1)
