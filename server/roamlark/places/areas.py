"""Geocoding: turns the name of a city, district or place into an area to search."""

from dataclasses import dataclass
from enum import StrEnum

from rapidfuzz import fuzz
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.cities import City, find_city, find_nearest_city, get_city, list_named_entries
from roamlark.places.models import District, Place
from roamlark.places.name_search import search_places_by_name
from roamlark.places.names import normalize_name

PLACE_RADIUS_METERS = 1_200
# A district is denser than a whole city of the same population.
DISTRICT_RADIUS_FACTOR = 0.7
LOCAL_RADIUS_METERS = 40_000
# A city this large or famous is meant even where a local district or place shares its name.
MAJOR_CITY_POPULATION = 100_000
MAJOR_CITY_NAME_COUNT = 30
LOCATOR_CATEGORIES = (*SIGHT_CATEGORIES, Category.STATION, Category.MARKET)
PLACE_CANDIDATE_COUNT = 5
MIN_WORD_SIMILARITY = 85


class AreaKind(StrEnum):
    CITY = "city"
    DISTRICT = "district"
    PLACE = "place"


@dataclass(frozen=True)
class Area:
    kind: AreaKind
    name: str
    city: City
    lat: float
    lng: float
    radius_meters: int
    place_id: str | None = None


async def resolve_area(
    db: AsyncSession, *, text: str, near: HasCoordinates | None = None
) -> Area | None:
    """Resolve text such as "Porto", "Soho, London" or "the Louvre". `near` breaks ties."""
    entries = list_named_entries(text)
    if entries and _is_major_city(entries[0]):
        return _build_entry_area(entries[0])

    name, _, qualifier = text.rpartition(",")
    if name and not entries and (city := find_city(qualifier)):
        area = await resolve_area(db, text=name, near=city)
        return area if area and _is_local(area, city) else None

    areas = [*map(_build_entry_area, entries), *await _list_district_areas(db, text)]
    areas.sort(key=lambda area: not _is_local(area, near))
    # An alternate name is weaker evidence: GeoNames lists "Belém Tower" as a name of Belém.
    if areas and _is_local(areas[0], near) and _has_name(areas[0], text):
        return areas[0]
    place = await _find_named_place(db, text, near)
    # Hyde Park in London outranks a town of that name, but a restaurant called Amalfi does not.
    if place and (not areas or _is_local_sight(place, near)):
        return _build_place_area(place)
    return areas[0] if areas else None


def _is_major_city(entry: City) -> bool:
    is_famous = entry.name_count >= MAJOR_CITY_NAME_COUNT
    return entry.parent_id is None and (is_famous or entry.population >= MAJOR_CITY_POPULATION)


def _is_local(area: HasCoordinates, near: HasCoordinates | None) -> bool:
    return near is not None and compute_distance_meters(area, near) <= LOCAL_RADIUS_METERS


def _has_name(area: Area, text: str) -> bool:
    return _remove_article(area.name) == _remove_article(text)


def _build_entry_area(entry: City) -> Area:
    if entry.parent_id is None:
        return Area(AreaKind.CITY, entry.name, entry, entry.lat, entry.lng, entry.radius_meters)
    radius_meters = round(DISTRICT_RADIUS_FACTOR * entry.radius_meters)
    city = get_city(entry.parent_id)
    return Area(AreaKind.DISTRICT, entry.name, city, entry.lat, entry.lng, radius_meters)


async def _list_district_areas(db: AsyncSession, text: str) -> list[Area]:
    districts = await db.scalars(
        select(District)
        .where(District.normalized_name.in_([normalize_name(text), _remove_article(text)]))
        .order_by(District.place_count.desc())
    )
    return [
        Area(
            AreaKind.DISTRICT, row.name, get_city(row.city_id), row.lat, row.lng, row.radius_meters
        )
        for row in districts
    ]


async def _find_named_place(
    db: AsyncSession, text: str, near: HasCoordinates | None
) -> Place | None:
    name = _remove_article(text)
    places = await search_places_by_name(db, text=name, center=near, limit=PLACE_CANDIDATE_COUNT)
    return next((place for place in places if _has_all_words(place, name)), None)


def _is_local_sight(place: Place, near: HasCoordinates | None) -> bool:
    return place.category in LOCATOR_CATEGORIES and _is_local(place, near)


def _build_place_area(place: Place) -> Area:
    city = find_nearest_city(place)
    return Area(
        AreaKind.PLACE, place.name, city, place.lat, place.lng, PLACE_RADIUS_METERS, place.id
    )


def _remove_article(text: str) -> str:
    return normalize_name(text).removeprefix("the ")


def _has_all_words(place: Place, name: str) -> bool:
    """Name search also returns prefixes and loose spellings, which are too weak to geocode by."""
    place_words = place.search_name.split()
    return all(
        any(fuzz.ratio(word, place_word) >= MIN_WORD_SIMILARITY for place_word in place_words)
        for word in name.split()
    )
