"""Estimates a visit's length from what OpenStreetMap says about a sight's size and use."""

from collections.abc import Mapping

from roamlark.places.categories import Category

EXTERIOR_VISIT_MINUTES = 20
MAX_EXTERIOR_SQUARE_METERS = 5_000
WORKPLACE_AMENITIES = frozenset({"bank", "courthouse", "embassy", "police", "townhall"})
WORKPLACE_OFFICES = frozenset({"company", "diplomatic", "international_organization"})
OBSERVATION_DECK_VISIT_MINUTES = 60
OPEN_SPACE_CATEGORIES = (Category.BEACH, Category.PARK)
MAX_SMALL_SPACE_SQUARE_METERS = 5_000
SMALL_SPACE_VISIT_MINUTES = 20
# (minimum square metres, minutes), largest first.
LARGE_SITE_VISIT_MINUTES = {
    Category.MUSEUM: [(15_000, 150)],
    Category.PARK: [(1_000_000, 110), (150_000, 75)],
}


def is_workplace(tags: Mapping[str, str]) -> bool:
    return tags.get("amenity") in WORKPLACE_AMENITIES or tags.get("office") in WORKPLACE_OFFICES


def estimate_visit_minutes(
    tags: Mapping[str, str], category: Category, area_square_meters: float
) -> int | None:
    """Return None where the default of the place's kind applies. A point has an area of 0."""
    if category == Category.LANDMARK and _is_seen_from_outside(tags, area_square_meters):
        return EXTERIOR_VISIT_MINUTES
    if category in OPEN_SPACE_CATEGORIES and 0 < area_square_meters < MAX_SMALL_SPACE_SQUARE_METERS:
        return SMALL_SPACE_VISIT_MINUTES
    if category == Category.VIEWPOINT and _is_observation_deck(tags):
        return OBSERVATION_DECK_VISIT_MINUTES
    sizes = LARGE_SITE_VISIT_MINUTES.get(category, [])
    return next((minutes for min_area, minutes in sizes if area_square_meters >= min_area), None)


def _is_observation_deck(tags: Mapping[str, str]) -> bool:
    return tags.get("fee") == "yes" or ("website" in tags and "wikidata" in tags)


def _is_seen_from_outside(tags: Mapping[str, str], area_square_meters: float) -> bool:
    if "fee" in tags:
        return False
    is_small_building = "building" in tags and area_square_meters < MAX_EXTERIOR_SQUARE_METERS
    return is_workplace(tags) or (is_small_building and "opening_hours" not in tags)
