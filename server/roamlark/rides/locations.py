"""Turns what the user said about a pickup or drop-off into a location."""

import asyncio
import re
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import Coordinates, HasCoordinates, compute_distance_meters
from roamlark.places.areas import LOCATOR_CATEGORIES, MAJOR_CITY_POPULATION, AreaKind, resolve_area
from roamlark.places.categories import Category
from roamlark.places.cities import City
from roamlark.places.models import Place
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key
from roamlark.places.search import PlaceQuery, PlaceSort, search_places
from roamlark.rides import airports
from roamlark.rides.airports import Airport, split_words
from roamlark.rides.quote_schemas import (
    LocationField,
    RideContext,
    RideLocationInput,
    RideLocationKind,
    RideProblem,
    RideQuestion,
)
from roamlark.rides.schemas import MAX_LOCATION_TEXT_LENGTH, RideLocation

MAX_PLACE_DISTANCE_METERS = 60_000
MAX_CITY_DISTANCE_METERS = 400_000
LANDMARK_RADIUS_METERS = 200
STATION_PATTERN = re.compile(r"sta[tcçz]|gare|termin|bahnhof", re.IGNORECASE)
MAX_STATION_COUNT = 4
UNNAMED_STATION_PATTERN = re.compile(r"(the )?(main )?(train |railway )?station", re.IGNORECASE)
CITY_CENTER_PATTERN = re.compile(r"\b(the )?((city |town )?cent(re|er)|downtown)\b", re.IGNORECASE)


def build_place_location(place: Place) -> RideLocation:
    # Open data names a station after its city or district: "Kyoto".
    is_bare_station = place.category == Category.STATION and not STATION_PATTERN.search(place.name)
    name = f"{place.name} station" if is_bare_station else place.name
    return RideLocation(
        name=name[:MAX_LOCATION_TEXT_LENGTH],
        address=place.address[:MAX_LOCATION_TEXT_LENGTH] if place.address else None,
        lat=place.lat,
        lng=place.lng,
    )


def build_airport_location(airport: Airport, text: str = "") -> RideLocation:
    terminal = airports.TERMINAL_PATTERN.search(text)
    name = f"{airport.label}, Terminal {terminal[1].upper()}" if terminal else airport.label
    return RideLocation(name=name, lat=airport.lat, lng=airport.lng)


async def find_airports(text: str, city: City) -> list[Airport]:
    # The first search of a process reads the airport data, which takes about a second.
    return await asyncio.to_thread(airports.search_airports, text, city, city.country_code)


def is_near_city(point: HasCoordinates, city: City) -> bool:
    return compute_distance_meters(point, city) <= MAX_PLACE_DISTANCE_METERS


async def resolve_location(
    db: AsyncSession,
    *,
    field: LocationField,
    source: RideLocationInput | None,
    context: RideContext,
) -> RideLocation | RideQuestion:
    if source is None:
        return await _ask_for_location(field, context)
    if source.kind == RideLocationKind.AIRPORT:
        return await _resolve_airport(field, source.text or "", context.city)
    if source.kind == RideLocationKind.CURRENT_POSITION:
        if context.position is None:
            return await _ask_for_location(field, context)
        return await _describe_position(db, context.position)
    if source.kind == RideLocationKind.HOTEL and source.text is None:
        if context.hotel is None:
            return RideQuestion(
                RideProblem.MISSING_LOCATION, field, [_get_center_name(context.city)]
            )
        return build_place_location(context.hotel)
    if source.place_id and (place := await db.get(Place, source.place_id)):
        return build_place_location(place)
    if source.text:
        location = await _resolve_text(db, field, source.text, context.city)
        if not source.is_uncertain or (isinstance(location, RideLocation) and location.coordinates):
            return location
    return await _ask_for_location(field, context)


def _get_center_name(city: City) -> str:
    return f"{city.name.removesuffix(' City')} city centre"


async def _ask_for_location(field: LocationField, context: RideContext) -> RideQuestion:
    options = [context.hotel.name] if context.hotel else []
    options.append(_get_center_name(context.city))
    if field == "dropoff":
        options += [airport.label for airport in await find_airports("", context.city)]
    return RideQuestion(RideProblem.MISSING_LOCATION, field, options)


async def _resolve_airport(
    field: LocationField, text: str, city: City
) -> RideLocation | RideQuestion:
    # "London airport" means any of London's, including those without the city in their name.
    is_unspecific = split_words(text) - airports.GENERIC_WORDS <= split_words(city.name)
    matches = await find_airports("" if is_unspecific else text, city)
    if not matches and text.strip():
        # A sentence without punctuation can run on after the name.
        matches = await find_airports(text.split()[0], city)
    if len(matches) == 1:
        return build_airport_location(matches[0], text)
    problem = RideProblem.AMBIGUOUS_AIRPORT if matches else RideProblem.NO_AIRPORT
    options = matches or await find_airports("", city)
    return RideQuestion(problem, field, [airport.label for airport in options])


async def _resolve_text(
    db: AsyncSession, field: LocationField, text: str, city: City
) -> RideLocation | RideQuestion:
    if await asyncio.to_thread(airports.is_local_airport_name, text, city):
        return await _resolve_airport(field, text, city)
    if UNNAMED_STATION_PATTERN.fullmatch(text):
        return await _resolve_station(db, field, city) or RideLocation(name=text)
    if CITY_CENTER_PATTERN.search(text) and (
        split_words(CITY_CENTER_PATTERN.sub("", text)) <= split_words(city.name)
    ):
        return RideLocation(name=_get_center_name(city), lat=city.lat, lng=city.lng)

    return await _locate_in_catalogue(db, field, text, city) or RideLocation(name=text)


async def _resolve_station(
    db: AsyncSession, field: LocationField, city: City
) -> RideLocation | RideQuestion | None:
    query = PlaceQuery(
        center=city,
        radius_meters=city.radius_meters,
        categories=[Category.STATION],
        limit=MAX_STATION_COUNT,
    )
    stations = list(map(build_place_location, await search_places(db, query)))
    if len(stations) <= 1:
        return next(iter(stations), None)
    return RideQuestion(RideProblem.MISSING_LOCATION, field, [item.name for item in stations])


async def _locate_in_catalogue(
    db: AsyncSession, field: LocationField, text: str, city: City
) -> RideLocation | RideQuestion | None:
    area = await resolve_area(db, text=text, near=city)
    if area is None:
        return None
    is_major_city = area.kind == AreaKind.CITY and area.city.population >= MAJOR_CITY_POPULATION
    if not (is_major_city or is_near_city(area, city)):
        # In Porto, "Ribeira" is the quay and not the Spanish town.
        if place := await _find_local_place(db, text, city, LOCATOR_CATEGORIES):
            return build_place_location(place)
        if area.city.country_code != city.country_code:
            return None
    max_meters = (
        MAX_CITY_DISTANCE_METERS if area.kind == AreaKind.CITY else MAX_PLACE_DISTANCE_METERS
    )
    if compute_distance_meters(area, city) > max_meters:
        # A small town far away more likely shares its name with a local street.
        return RideQuestion(RideProblem.TOO_FAR_TO_DRIVE, field, []) if is_major_city else None
    if area.place_id:
        place = await db.get_one(Place, area.place_id)
        return _describe_matched_place(await _prefer_hotel(db, place, text, city), text)
    return RideLocation(name=area.name, lat=area.lat, lng=area.lng)


async def _prefer_hotel(db: AsyncSession, place: Place, text: str, city: City) -> Place:
    """For a ride, "the Plaza" is the hotel of that name and not the better-known Irving Plaza."""
    key = build_name_key(text)
    if build_name_key(place.name).startswith(key):
        return place
    hotel = await _find_local_place(db, text, city, [Category.HOTEL])
    return hotel if hotel and build_name_key(hotel.name) == key else place


async def _find_local_place(
    db: AsyncSession, name: str, city: City, categories: Sequence[Category]
) -> Place | None:
    return await find_named_place(
        db, name=name, center=city, categories=categories, max_meters=MAX_PLACE_DISTANCE_METERS
    )


def _describe_matched_place(place: Place, text: str) -> RideLocation:
    """The hotel "Rinn Premium Nijo Castle North" locates Nijo Castle, but is not the castle."""
    location = build_place_location(place)
    if place.category in LOCATOR_CATEGORIES or len(split_words(place.name)) <= 2 * len(
        split_words(text)
    ):
        return location
    return location.model_copy(update={"name": text, "address": _describe_vicinity(place)})


def _describe_vicinity(place: Place) -> str:
    return f"Near {place.name}"[:MAX_LOCATION_TEXT_LENGTH]


async def _describe_position(db: AsyncSession, position: Coordinates) -> RideLocation:
    query = PlaceQuery(
        center=position, radius_meters=LANDMARK_RADIUS_METERS, sort=PlaceSort.DISTANCE, limit=1
    )
    places = await search_places(db, query)
    address = _describe_vicinity(places[0]) if places else None
    return RideLocation(name="Your location", address=address, lat=position.lat, lng=position.lng)
