"""Finds the city of a ride from its ends, or else from the turn's context."""

import re

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.locations import Location, resolve_scope
from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.core.geometry import compute_distance_meters
from roamlark.places.areas import resolve_area
from roamlark.places.cities import City, find_city, find_nearest_city
from roamlark.places.names import normalize_name
from roamlark.rides import airports
from roamlark.rides.locations import is_near_city
from roamlark.rides.quote_schemas import (
    RideLocationInput,
    RideLocationKind,
)

STATION_SUFFIX_PATTERN = re.compile(r"( central| main| train)* station$", re.IGNORECASE)


async def resolve_ride_city(
    db: AsyncSession,
    context: TurnContext,
    *,
    city_name: str | None,
    pickup: RideLocationInput | None,
    dropoff: RideLocationInput | None,
) -> City:
    if pickup and pickup.kind == RideLocationKind.CURRENT_POSITION and context.position:
        return find_nearest_city(context.position)
    ends = [end for end in (pickup, dropoff) if end]
    if city_name is None and (city := await _find_route_city(db, context, ends)):
        return city
    return (await resolve_scope(db, context, Location(area=city_name))).city


async def _find_route_city(
    db: AsyncSession, context: TurnContext, ends: list[RideLocationInput]
) -> City | None:
    """Return Paris for "from the Louvre to the Eiffel Tower", wherever the user is."""
    names = [end.text for end in ends if end.text]
    matches = [await _find_airport_city(db, name, context.default_city) for name in names]
    airport_cities = list(filter(None, matches))
    if airport_cities:
        default_city = context.default_city
        is_reachable = default_city and (
            compute_distance_meters(default_city, airport_cities[0]) <= airports.CITY_RADIUS_METERS
        )
        return default_city if is_reachable else airport_cities[0]
    # "Newark" is also a city, and a bare "airport" is a district of Honolulu.
    names = [end.text for end in ends if end.text and end.kind != RideLocationKind.AIRPORT]
    if context.default_city is None and (
        city := next(filter(None, map(_find_named_city, names)), None)
    ):
        return city
    if len(names) < (2 if context.default_city else 1):
        return None
    areas = [await resolve_area(db, text=name, near=context.default_city) for name in names]
    cities = [area.city for area in areas if area]
    are_together = len(cities) == len(names) and is_near_city(cities[0], cities[-1])
    is_certain = are_together or context.default_city is None
    return cities[0] if cities and is_certain else None


def _find_named_city(name: str) -> City | None:
    """Return Kyoto for "Kyoto station"."""
    city_name = STATION_SUFFIX_PATTERN.sub("", name)
    return find_city(city_name) if is_well_known_destination(city_name) else None


async def _find_airport_city(db: AsyncSession, name: str, default_city: City | None) -> City | None:
    """Return the city of "Lisbon airport", "JFK" or "Heathrow"."""
    words = normalize_name(name).split()
    proper_name = " ".join(word for word in words if word not in airports.GENERIC_WORDS)
    if words[:1] != ["the"] and (airport := airports.find_large_airport(proper_name)):
        return find_nearest_city(airport)
    if is_well_known_destination(proper_name):
        return find_city(proper_name) if "airport" in words else None
    airport = airports.find_large_airport_by_name(name)
    if airport is None or words[:1] == ["the"]:
        return None
    # "Liberty" and "Lincoln" are also local places.
    area = await resolve_area(db, text=name, near=default_city) if default_city else None
    if area and default_city and is_near_city(area, default_city):
        return None
    return find_city(f"{airport.city_name}, {airport.country_code}") or find_nearest_city(airport)
