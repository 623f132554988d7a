"""Geocoding: turns the name of a city, district or place into an area to search."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.cities import City, find_city, find_nearest_city, get_city, list_named_entries
from roamlark.places.models import District, Place
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key, normalize_name

PLACE_RADIUS_METERS = 1_200
# A district is denser than a whole city of the same population.
DISTRICT_RADIUS_FACTOR = 0.7
LOCAL_RADIUS_METERS = 40_000
# A city this large or famous is meant even where a local place shares its name.
MAJOR_CITY_POPULATION = 100_000
MAJOR_CITY_NAME_COUNT = 30
LOCATOR_CATEGORIES = (*SIGHT_CATEGORIES, Category.STATION, Category.MARKET)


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
    major_city = _build_entry_area(entries[0]) if entries and is_major_city(entries[0]) else None
    if major_city and (near is None or _is_local(major_city, near)):
        return major_city

    name, _, qualifier = text.rpartition(",")
    if name and not entries and (city := find_city(qualifier)):
        area = await resolve_area(db, text=name, near=city)
        return area if area and _is_local(area, city) else None

    areas = await _list_named_areas(db, text)
    if major_city:
        areas = [area for area in areas if area.kind == AreaKind.DISTRICT]
    areas.sort(key=lambda area: not _is_local(area, near))
    # In Lisbon, "Belém" is the district and not the city in Brazil. An alternate name is too weak
    # for this rule: GeoNames lists "Belém Tower" as a name of Belém.
    local_areas = (area for area in areas if _is_local(area, near) and _has_name(area, text))
    if area := next(local_areas, major_city):
        return area
    place = await find_named_place(db, name=text, center=near)
    # Hyde Park in London outranks a town of that name, but a restaurant called Amalfi does not.
    if place and (not areas or _is_local_landmark(place, text, near)):
        return _build_place_area(place)
    return areas[0] if areas else None


def is_major_city(entry: City) -> bool:
    is_famous = entry.name_count >= MAJOR_CITY_NAME_COUNT
    return entry.parent_id is None and (is_famous or entry.population >= MAJOR_CITY_POPULATION)


def _is_local(area: HasCoordinates, near: HasCoordinates | None) -> bool:
    return near is not None and compute_distance_meters(area, near) <= LOCAL_RADIUS_METERS


def _has_name(area: Area | Place, text: str) -> bool:
    return build_name_key(area.name) == build_name_key(text)


def _build_entry_area(entry: City) -> Area:
    if entry.parent_id is None:
        return Area(AreaKind.CITY, entry.name, entry, entry.lat, entry.lng, entry.radius_meters)
    radius_meters = round(DISTRICT_RADIUS_FACTOR * entry.radius_meters)
    city = get_city(entry.parent_id)
    return Area(AreaKind.DISTRICT, entry.name, city, entry.lat, entry.lng, radius_meters)


async def _list_named_areas(db: AsyncSession, text: str) -> list[Area]:
    entry_areas = map(_build_entry_area, list_named_entries(text))
    return [*entry_areas, *await _list_district_areas(db, text)]


async def _list_district_areas(db: AsyncSession, text: str) -> list[Area]:
    districts = await db.scalars(
        select(District)
        .where(District.normalized_name.in_([normalize_name(text), build_name_key(text)]))
        .order_by(District.place_count.desc())
    )
    return [
        Area(
            AreaKind.DISTRICT, row.name, get_city(row.city_id), row.lat, row.lng, row.radius_meters
        )
        for row in districts
    ]


def _is_local_landmark(place: Place, text: str, near: HasCoordinates | None) -> bool:
    is_named_hotel = place.category == Category.HOTEL and _has_name(place, text)
    return (place.category in LOCATOR_CATEGORIES or is_named_hotel) and _is_local(place, near)


def _build_place_area(place: Place) -> Area:
    city = find_nearest_city(place)
    return Area(
        AreaKind.PLACE, place.name, city, place.lat, place.lng, PLACE_RADIUS_METERS, place.id
    )
