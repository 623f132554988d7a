"""Reads the places and cities that the planner needs, as values that a worker can receive."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import CATEGORY_DEFAULTS, Category
from roamlark.places.cities import get_city
from roamlark.places.coverage import is_city_covered, list_covered_cities
from roamlark.places.models import Place, PlaceState
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key
from roamlark.places.tags import TAGS
from roamlark.places.trip_candidates import list_nearby_restaurants, list_trip_candidates
from roamlark.trip_planner.itinerary import (
    ROLES_BY_CATEGORY,
    STOP_CATEGORIES,
    CandidatesByCity,
    TripCity,
    TripPlace,
)
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.scheduling.eligibility import MAJOR_QUALITY_SCORE, MINOR_QUALITY_SCORE
from roamlark.trip_planner.sites import remove_site_parts

BASE_CANDIDATE_COUNT = 600
CANDIDATE_COUNT_PER_DAY = 20
MAX_NAMED_PLACE_METERS = 60_000
SUGGESTED_CITY_COUNT = 4
MAIN_SIGHT_COUNT = 60
MAX_MEAL_WALK_METERS = 700
QUICK_MEAL_TAGS = frozenset(["fast_food", "kebab", "noodles", "pho", "ramen", "street_food"])
QUICK_MEAL_MINUTES = 45
MIN_MAJOR_VISIT_MINUTES = 25
MAJOR_VISIT_MINUTES = {Category.MUSEUM: 100, Category.PARK: 75}
MINOR_VISIT_MINUTES = {
    Category.LANDMARK: 25,
    Category.MUSEUM: 60,
    Category.PARK: 30,
    Category.WORSHIP: 25,
}


def get_trip_city(city_id: int) -> TripCity:
    city = get_city(city_id)
    return TripCity(city.id, city.name, city.lat, city.lng, city.time_zone)


def build_trip_place(place: Place) -> TripPlace:
    return TripPlace(
        id=place.id,
        name=place.name,
        kind=place.kind,
        category=place.category,
        tags=tuple(place.tags),
        lat=place.lat,
        lng=place.lng,
        district=place.district,
        country_code=place.country_code,
        time_zone=place.time_zone,
        opening_hours="off" if place.state == PlaceState.CLOSED else place.opening_hours,
        price_level=place.effective_price_level,
        has_entry_fee=bool(place.admission),
        visit_minutes=_estimate_visit_minutes(place),
        is_indoor=place.is_indoor,
        quality_score=place.quality_score,
    )


async def load_candidates(
    db: AsyncSession, *, day_city_ids: Sequence[int], labels: Sequence[str]
) -> CandidatesByCity:
    """Load each city's best places, its best with any of `labels`, and meals near its sights."""
    candidates = {}
    for city_id, day_count in Counter(day_city_ids).items():
        places = await list_trip_candidates(
            db,
            city_id=city_id,
            limit=BASE_CANDIDATE_COUNT + CANDIDATE_COUNT_PER_DAY * day_count,
            tags=TAGS.intersection(labels),
        )
        trip_places = _tag_chains(remove_site_parts(list(map(build_trip_place, places))))
        restaurants = await list_nearby_restaurants(db, points=_list_outlying_sights(trip_places))
        candidates[city_id] = trip_places + [
            build_trip_place(place)
            for place in restaurants
            if place.city_id == city_id and place not in places
        ]
    return candidates


async def require_coverage(db: AsyncSession, *, city: TripCity) -> None:
    if await is_city_covered(db, city_id=city.id):
        return
    other_cities = await list_covered_cities(db, limit=SUGGESTED_CITY_COUNT, near=city)
    raise RefusalError(
        f"I don’t know any places in {city.name} yet, so I can’t plan days there.",
        [f"Plan 3 days in {other.name}" for other in other_cities],
    )


async def find_trip_place(
    db: AsyncSession,
    *,
    name: str,
    cities: Sequence[TripCity],
    categories: Sequence[Category] = STOP_CATEGORIES,
) -> TripPlace | None:
    """Return the place in or near one of `cities` that `name` most likely means."""
    matches = [
        await find_named_place(
            db, name=name, center=city, categories=categories, max_meters=MAX_NAMED_PLACE_METERS
        )
        for city in cities
    ]
    place = max(filter(None, matches), key=lambda place: place.quality_score, default=None)
    if place is None:
        return None
    # "Arashiyama" means a sight there, not a café that has the word at the end of its name.
    trip_place = build_trip_place(place)
    sight_categories = [category for category in categories if category not in ROLES_BY_CATEGORY]
    if trip_place.is_sight or trip_place.name_key.startswith(build_name_key(name)):
        return trip_place
    return (
        await find_trip_place(db, name=name, cities=cities, categories=sight_categories)
        or trip_place
    )


def _tag_chains(places: Sequence[TripPlace]) -> list[TripPlace]:
    """Venues that share a name are branches of a chain, even if their source does not say so."""
    counts = Counter(place.name_key for place in places if not place.is_sight)
    return [
        replace(place, tags=(*place.tags, "chain"))
        if counts[place.name_key] > 1 and not place.is_sight
        else place
        for place in places
    ]


def _list_outlying_sights(places: Sequence[TripPlace]) -> list[TripPlace]:
    """Return the best sights that have none of the city's best restaurants within a walk."""
    restaurants = [place for place in places if place.category == Category.RESTAURANT]
    if not restaurants:
        return []
    sights: list[TripPlace] = []
    for sight in [place for place in places if place.is_sight][:MAIN_SIGHT_COUNT]:
        # Neighbouring sights share their restaurants, so the first of them is enough.
        if sight.measure_distance([*restaurants, *sights]) > MAX_MEAL_WALK_METERS:
            sights.append(sight)
    return sights


def _estimate_visit_minutes(place: Place) -> int:
    """Adjust a category's default visit length to the kind and the importance of the place."""
    is_major = place.quality_score >= MAJOR_QUALITY_SCORE
    if place.visit_minutes != CATEGORY_DEFAULTS[place.category].visit_minutes:
        return max(place.visit_minutes, MIN_MAJOR_VISIT_MINUTES if is_major else 0)
    if place.category == Category.RESTAURANT and not QUICK_MEAL_TAGS.isdisjoint(place.tags):
        return QUICK_MEAL_MINUTES
    if is_major:
        return MAJOR_VISIT_MINUTES.get(place.category, place.visit_minutes)
    if place.quality_score < MINOR_QUALITY_SCORE:
        return MINOR_VISIT_MINUTES.get(place.category, place.visit_minutes)
    return place.visit_minutes
