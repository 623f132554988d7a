"""Finds the sights that are only a part, or a second record, of a better sight."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Sequence

from roamlark.places.categories import Category
from roamlark.places.grid import METERS_PER_DEGREE
from roamlark.trip_planner.itinerary import TripPlace
from roamlark.trip_planner.scheduling.eligibility import MINOR_QUALITY_SCORE, is_famous_sight

SAME_BUILDING_METERS = 25
SAME_GROUNDS_METERS = 200
MINOR_PART_METERS = 400
LARGE_SITE_CATEGORIES = (Category.BEACH, Category.THEME_PARK)
MIN_DISTINCTIVE_WORD_LENGTH = 5
MAX_DISTINCTIVE_WORD_COUNT = 5
MAX_DISTINCTIVE_WORD_SHARE = 0.05


def remove_site_parts(places: Sequence[TripPlace]) -> list[TripPlace]:
    sights = sorted((place for place in places if place.is_sight), key=lambda place: place.lat)
    latitudes = [sight.lat for sight in sights]
    radius_degrees = MINOR_PART_METERS / METERS_PER_DEGREE
    distinctive_words = _list_distinctive_words(sights)

    def is_site_part(place: TripPlace) -> bool:
        start = bisect_left(latitudes, place.lat - radius_degrees)
        end = bisect_right(latitudes, place.lat + radius_degrees)
        return any(
            other.quality_score > place.quality_score
            and _is_part_of(place, other, distinctive_words)
            for other in sights[start:end]
        )

    return [place for place in places if not (place.is_sight and is_site_part(place))]


def _list_distinctive_words(sights: Sequence[TripPlace]) -> set[str]:
    """Return the words that few names have, unlike "museum" or the city's name."""
    counts = Counter(word for sight in sights for word in sight.name_words)
    max_count = min(MAX_DISTINCTIVE_WORD_COUNT, MAX_DISTINCTIVE_WORD_SHARE * len(sights))
    return {
        word
        for word, count in counts.items()
        if count <= max_count and len(word) >= MIN_DISTINCTIVE_WORD_LENGTH
    }


def _is_part_of(place: TripPlace, site: TripPlace, distinctive_words: set[str]) -> bool:
    distance_meters = place.measure_distance([site])
    if distance_meters > MINOR_PART_METERS:
        return False
    is_minor = place.quality_score < MINOR_QUALITY_SCORE
    shares_name = not distinctive_words.isdisjoint(place.name_words & site.name_words)
    if distance_meters > SAME_GROUNDS_METERS:
        return shares_name and is_minor and place.category == Category.LANDMARK
    is_exhibit = (
        place.category == Category.LANDMARK
        and is_minor
        and site.category == Category.MUSEUM
        and is_famous_sight(site)
    )
    return (
        is_exhibit
        or distance_meters <= SAME_BUILDING_METERS
        or (place.kind == site.kind and place.category in LARGE_SITE_CATEGORIES)
        or shares_name
    )
