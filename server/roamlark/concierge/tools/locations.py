"""Resolves the location of a tool call: from its arguments first, then from the turn's context."""

from dataclasses import replace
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
from roamlark.concierge.tools.destinations import ask_for_city
from roamlark.concierge.tools.named_areas import confirm_city, find_named_scope, resolve_area_scope
from roamlark.concierge.tools.place_kinds import find_kind_term, find_place_of_kind
from roamlark.concierge.tools.plan_defaults import find_plan_hotel
from roamlark.concierge.tools.scopes import (
    Scope,
    are_close,
    build_city_scope,
    build_place_scope,
    get_local_position,
)
from roamlark.core.schemas import RequestModel
from roamlark.places.areas import (
    PLACE_RADIUS_METERS,
)
from roamlark.places.cities import City, find_nearest_city
from roamlark.places.models import Place
from roamlark.places.schemas import PlaceId

AIRPORT_RADIUS_METERS = 4_000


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


async def resolve_scope(db: AsyncSession, context: TurnContext, location: Location) -> Scope:
    area_scope = await _find_area_scope(db, context, location)
    city = area_scope.city if area_scope else context.default_city
    point_scope = await _find_point_scope(db, context, location, city)
    if point_scope and (area_scope is None or are_close(point_scope.city, area_scope.city)):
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
        scope = await resolve_area_scope(db, context, location.area)
    except ToolProblemError as error:
        is_unknown = error.problem.problem == ProblemCode.LOCATION_NOT_FOUND
        if is_unknown and context.default_city and not location.is_area_uncertain:
            return None
        raise
    confirmed_scope = await confirm_city(db, context, scope, location.area)
    if confirmed_scope is None and location.is_area_uncertain:
        raise ToolProblemError(ProblemCode.LOCATION_NOT_FOUND, subject=location.area)
    return confirmed_scope


def _build_default_scope(context: TurnContext, city: City) -> Scope:
    if context.position and find_nearest_city(context.position) == city:
        return Scope(city, "near you", context.position, is_requested=False)
    return build_city_scope(city)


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
        return build_place_scope(place) if place else None
    if location.near:
        scope = await find_named_scope(db, location.near, city)
        if scope and not location.area:
            scope = await confirm_city(db, context, scope, location.near)
        return scope or _find_airport_scope(context, location.near, city)
    if location.near_place_id and (place := await db.get(Place, location.near_place_id)):
        return build_place_scope(place)
    if location.anchor == Anchor.HOTEL and (hotel := await find_plan_hotel(db, context)):
        return Scope(find_nearest_city(hotel), "near your hotel", hotel, PLACE_RADIUS_METERS)
    if location.anchor == Anchor.CENTRE and city:
        return Scope(city, f"in central {city.name}", city)
    return None


def _find_airport_scope(context: TurnContext, name: str, city: City | None) -> Scope | None:
    airports = list_named_airports(name, city)
    if not airports:
        return None
    airport = airports[0]
    # The nearest city to an airport is often a suburb of the one that it serves.
    served_cities = (
        candidate
        for candidate in (city, find_airport_city(name))
        if candidate and are_close(candidate, airport)
    )
    served_city = next(served_cities, None) or find_nearest_city(airport)
    if len(airports) > 1:
        context.discussed_city = served_city
        raise build_airport_choice(airports)
    return Scope(served_city, f"near {airport.label}", airport, AIRPORT_RADIUS_METERS)
