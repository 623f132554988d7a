"""Resolves the location of a tool call: from its arguments first, then from the turn's context."""

from dataclasses import dataclass, replace
from enum import StrEnum

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.airports import (
    build_airport_choice,
    find_airport_city,
    is_airport_name,
    list_named_airports,
)
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.destinations import ask_for_city, resolve_city
from roamlark.concierge.tools.place_kinds import find_kind_term, find_place_of_kind
from roamlark.concierge.tools.plan_defaults import find_plan_hotel
from roamlark.concierge.understanding.gazetteer import (
    capitalize_name,
    find_misspelt_city,
    is_country_or_region,
    is_holiday_area,
    is_well_known_destination,
    separate_trailing_city,
)
from roamlark.concierge.understanding.spelling import is_everyday_word
from roamlark.concierge.understanding.vocabulary import get_words
from roamlark.core.geometry import Coordinates, HasCoordinates, compute_distance_meters
from roamlark.core.schemas import RequestModel
from roamlark.places.areas import (
    LOCATOR_CATEGORIES,
    MAJOR_CITY_POPULATION,
    PLACE_RADIUS_METERS,
    Area,
    AreaKind,
    is_major_city,
    resolve_area,
)
from roamlark.places.cities import City, find_nearest_city, get_city
from roamlark.places.coverage import is_city_covered
from roamlark.places.models import Place
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key
from roamlark.places.schemas import PlaceId

NEARBY_RADIUS_METERS = 2_000
AIRPORT_RADIUS_METERS = 4_000
SUBURB_METERS = 12_000
MAX_LOCAL_DISTANCE_METERS = 60_000


class Anchor(StrEnum):
    USER = "user"
    HOTEL = "hotel"
    CENTRE = "centre"


class Location(RequestModel):
    """Leave every field out to use the default city."""

    area: NameText | None = Field(default=None, description="A city, district or country")
    is_area_uncertain: bool = Field(
        default=False, description="`area` may be no name at all, so fail if it is not found"
    )
    near: NameText | None = Field(default=None, description="A landmark or another named place")
    near_place_id: PlaceId | None = None
    anchor: Anchor | None = Field(
        default=None, description="Near the user, their Plan's hotel or the city centre"
    )


@dataclass(frozen=True)
class Scope:
    city: City
    label: str
    """How a reply refers to the scope: "in Alfama" or "near you"."""
    center: HasCoordinates | None = None
    """None covers the whole city."""
    radius_meters: int = NEARBY_RADIUS_METERS
    is_requested: bool = True
    """False if the centre is the user's position and the user did not ask for that."""
    unresolved_name: str | None = None


def build_city_scope(city: City) -> Scope:
    return Scope(city, f"in {city.name}")


def get_local_position(context: TurnContext, city: HasCoordinates) -> Coordinates | None:
    position = context.position
    is_local = position and compute_distance_meters(position, city) <= MAX_LOCAL_DISTANCE_METERS
    return position if is_local else None


async def resolve_scope(db: AsyncSession, context: TurnContext, location: Location) -> Scope:
    area_scope = await _find_area_scope(db, context, location)
    city = area_scope.city if area_scope else context.default_city
    point_scope = await _find_point_scope(db, context, location, city)
    if point_scope and (area_scope is None or _are_close(point_scope.city, area_scope.city)):
        return point_scope
    if city is None:
        if location.near and not is_airport_name(location.near, city):
            raise await ask_for_city(db, ProblemCode.LOCATION_NOT_FOUND, subject=location.near)
        is_near_user = location.anchor == Anchor.USER
        code = ProblemCode.POSITION_UNKNOWN if is_near_user else ProblemCode.CITY_REQUIRED
        raise await ask_for_city(db, code)

    unresolved_name = "your hotel" if location.anchor == Anchor.HOTEL else location.near
    scope = area_scope or _build_default_scope(context, city)
    unresolved_area = scope.unresolved_name if area_scope else location.area
    return replace(scope, unresolved_name=unresolved_name or unresolved_area)


async def _find_area_scope(
    db: AsyncSession, context: TurnContext, location: Location
) -> Scope | None:
    """Return None for a name that is no city, since it is likely a district of the default one."""
    if location.area is None:
        return None
    try:
        scope = await _resolve_area_scope(db, context, location.area)
    except ToolProblemError as error:
        is_unknown = error.problem.problem == ProblemCode.LOCATION_NOT_FOUND
        if is_unknown and context.default_city and not location.is_area_uncertain:
            return None
        raise
    confirmed_scope = await _confirm_city(db, context, scope, location.area)
    if confirmed_scope is None and location.is_area_uncertain:
        raise ToolProblemError(ProblemCode.LOCATION_NOT_FOUND, subject=location.area)
    return confirmed_scope


async def leaves_active_city(
    db: AsyncSession, context: TurnContext, target: HasCoordinates
) -> bool:
    """Whether `target` is neither in the covered city under discussion nor on a trip."""
    city = context.default_city
    trip_cities = [get_city(item.id) for trip in context.trips for item in trip.itinerary.cities]
    if city is None or any(_are_close(item, target) for item in [city, *trip_cities]):
        return False
    return await is_city_covered(db, city_id=city.id)


async def _confirm_city(
    db: AsyncSession, context: TurnContext, scope: Scope, name: str
) -> Scope | None:
    """In London, "Camden" is not the town in New Jersey, nor "Chinatown" the one in New York."""
    city = context.default_city
    names_city = "," in name or (separate_trailing_city(name) and not scope.unresolved_name)
    if city is None or names_city:
        return scope
    if not await leaves_active_city(db, context, scope.city):
        is_suburb = (
            scope.center is None and 0 < compute_distance_meters(city, scope.city) <= SUBURB_METERS
        )
        if is_suburb and not await is_city_covered(db, city_id=scope.city.id):
            return Scope(city, scope.label, scope.city)
        return scope
    if scope.center is None:
        is_notable = (
            is_well_known_destination(name)
            or is_major_city(scope.city)
            or await is_city_covered(db, city_id=scope.city.id)
        )
        return scope if is_notable else None
    if not await is_city_covered(db, city_id=scope.city.id):
        return None
    options = [f"In {name}, {scope.city.name}", f"In {city.name}"]
    raise ToolProblemError(ProblemCode.LOCATION_IN_OTHER_CITY, subject=name, options=options)


def _build_default_scope(context: TurnContext, city: City) -> Scope:
    if context.position and find_nearest_city(context.position) == city:
        return Scope(city, "near you", context.position, is_requested=False)
    return build_city_scope(city)


async def _resolve_area_scope(db: AsyncSession, context: TurnContext, text: str) -> Scope:
    if is_country_or_region(text) or is_holiday_area(text):
        return build_city_scope(await resolve_city(db, text))
    area = await resolve_area(db, text=text, near=context.default_city)
    if area and area.kind != AreaKind.PLACE:
        local_scope = await _find_local_namesake_scope(db, text, area, context.default_city)
        return local_scope or _build_area_scope(area)
    # "Soho New York" and "Lisbn" mean a district and a city, although places have such names.
    if qualified_text := separate_trailing_city(text):
        scope = await _resolve_area_scope(db, context, qualified_text)
        return _build_area_scope(area) if area and scope.unresolved_name else scope
    if area and not _is_chance_match(area, text):
        city = find_misspelt_city(text)
        return build_city_scope(city) if city else _build_approximate_scope(area, text)
    name, _, qualifier = text.rpartition(",")
    if name and not is_country_or_region(qualifier):
        scope = await _resolve_area_scope(db, context, qualifier.strip())
        return replace(scope, unresolved_name=name)
    return build_city_scope(await resolve_city(db, name or text))


def _build_approximate_scope(area: Area, text: str) -> Scope:
    """A district that the catalogue lacks is often in the name of a business there."""
    scope = _build_area_scope(area)
    is_exact = build_name_key(area.name) == build_name_key(text)
    return scope if is_exact else replace(scope, label=f"around {capitalize_name(text)}")


def _is_chance_match(area: Area, text: str) -> bool:
    """Everyday words such as "blue tiles" occur in the name of some business in any city."""
    key = build_name_key(text)
    words = key.split()
    is_whole_name = len(words) > 1 and build_name_key(area.name).startswith(key)
    is_street = not get_words("name_parts").isdisjoint(words[-1:])
    return all(map(is_everyday_word, words)) and not (is_whole_name or is_street)


async def _find_point_scope(
    db: AsyncSession, context: TurnContext, location: Location, city: City | None
) -> Scope | None:
    if location.anchor == Anchor.USER and context.position:
        return Scope(find_nearest_city(context.position), "near you", context.position)
    if location.near and is_airport_name(location.near, city):
        return _find_airport_scope(context, location.near, city)
    if location.near and find_kind_term(location.near):
        center = city and (get_local_position(context, city) or city)
        place = await find_place_of_kind(db, location.near, center) if center else None
        return _build_place_scope(place) if place else None
    if location.near:
        scope = await _find_named_scope(db, location.near, city)
        if scope and not location.area:
            scope = await _confirm_city(db, context, scope, location.near)
        return scope or _find_airport_scope(context, location.near, city)
    if location.near_place_id and (place := await db.get(Place, location.near_place_id)):
        return _build_place_scope(place)
    if location.anchor == Anchor.HOTEL and (hotel := await find_plan_hotel(db, context)):
        return Scope(find_nearest_city(hotel), "near your hotel", hotel, PLACE_RADIUS_METERS)
    if location.anchor == Anchor.CENTRE and city:
        return Scope(city, f"in central {city.name}", city)
    return None


async def _find_named_scope(db: AsyncSession, name: str, city: City | None) -> Scope | None:
    area = await resolve_area(db, text=name, near=city)
    if area is None and (qualified_text := separate_trailing_city(name)):
        area = await resolve_area(db, text=qualified_text)
    if area is None:
        return None
    return await _find_local_namesake_scope(db, name, area, city) or _build_area_scope(area)


async def _find_local_namesake_scope(
    db: AsyncSession, name: str, area: Area, city: City | None
) -> Scope | None:
    """In Porto, "Ribeira" is the quay and not the Spanish town. Only a major city outranks it."""
    is_large_city = area.kind == AreaKind.CITY and area.city.population >= MAJOR_CITY_POPULATION
    if city is None or is_large_city or _are_close(area.city, city):
        return None
    # Many restaurants are named after a town or a famous district, so only a sight outranks those.
    is_covered = await is_city_covered(db, city_id=area.city.id)
    place = await find_named_place(
        db,
        name=name,
        center=city,
        categories=LOCATOR_CATEGORIES if is_covered or area.kind == AreaKind.CITY else (),
        max_meters=MAX_LOCAL_DISTANCE_METERS,
    )
    return _build_place_scope(place) if place else None


def _find_airport_scope(context: TurnContext, name: str, city: City | None) -> Scope | None:
    airports = list_named_airports(name, city)
    if not airports:
        return None
    airport = airports[0]
    # The nearest city to an airport is often a suburb of the one that it serves.
    served_cities = (
        candidate
        for candidate in (city, find_airport_city(name))
        if candidate and _are_close(candidate, airport)
    )
    served_city = next(served_cities, None) or find_nearest_city(airport)
    if len(airports) > 1:
        context.discussed_city = served_city
        raise build_airport_choice(airports)
    return Scope(served_city, f"near {airport.label}", airport, AIRPORT_RADIUS_METERS)


def _build_place_scope(place: Place) -> Scope:
    return Scope(find_nearest_city(place), f"near {place.name}", place, PLACE_RADIUS_METERS)


def _build_area_scope(area: Area) -> Scope:
    if area.kind == AreaKind.CITY:
        return build_city_scope(area.city)
    preposition = "in" if area.kind == AreaKind.DISTRICT else "near"
    return Scope(area.city, f"{preposition} {area.name}", area, area.radius_meters)


def _are_close(first: HasCoordinates, second: HasCoordinates) -> bool:
    return compute_distance_meters(first, second) <= MAX_LOCAL_DISTANCE_METERS
