"""Resolves the name of a city, district or landmark, preferring the city under discussion."""

from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import ProblemCode, ToolProblemError
from roamlark.concierge.tools.destinations import resolve_city
from roamlark.concierge.tools.scopes import (
    MAX_LOCAL_DISTANCE_METERS,
    Scope,
    are_close,
    build_area_scope,
    build_city_scope,
    build_place_scope,
)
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
from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.places.areas import (
    LOCATOR_CATEGORIES,
    MAJOR_CITY_POPULATION,
    Area,
    AreaKind,
    is_major_city,
    resolve_area,
)
from roamlark.places.cities import City, get_city
from roamlark.places.coverage import is_city_covered
from roamlark.places.named_places import find_named_place
from roamlark.places.names import build_name_key

SUBURB_METERS = 12_000


async def resolve_area_scope(db: AsyncSession, context: TurnContext, text: str) -> Scope:
    if is_country_or_region(text) or is_holiday_area(text):
        return build_city_scope(await resolve_city(db, text))
    area = await resolve_area(db, text=text, near=context.default_city)
    if area and area.kind != AreaKind.PLACE:
        local_scope = await _find_local_namesake_scope(db, text, area, context.default_city)
        return local_scope or build_area_scope(area)
    # "Soho New York" and "Lisbn" mean a district and a city, although places have such names.
    if qualified_text := separate_trailing_city(text):
        scope = await resolve_area_scope(db, context, qualified_text)
        return build_area_scope(area) if area and scope.unresolved_name else scope
    if area and not _is_chance_match(area, text):
        city = find_misspelt_city(text)
        return build_city_scope(city) if city else _build_approximate_scope(area, text)
    name, _, qualifier = text.rpartition(",")
    if name and not is_country_or_region(qualifier):
        scope = await resolve_area_scope(db, context, qualifier.strip())
        return replace(scope, unresolved_name=name)
    return build_city_scope(await resolve_city(db, name or text))


async def find_named_scope(db: AsyncSession, name: str, city: City | None) -> Scope | None:
    area = await resolve_area(db, text=name, near=city)
    if area is None and (qualified_text := separate_trailing_city(name)):
        area = await resolve_area(db, text=qualified_text)
    if area is None:
        return None
    return await _find_local_namesake_scope(db, name, area, city) or build_area_scope(area)


async def confirm_city(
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


async def leaves_active_city(
    db: AsyncSession, context: TurnContext, target: HasCoordinates
) -> bool:
    """Whether `target` is neither in the covered city under discussion nor on a trip."""
    city = context.default_city
    trip_cities = [get_city(item.id) for trip in context.trips for item in trip.itinerary.cities]
    if city is None or any(are_close(item, target) for item in [city, *trip_cities]):
        return False
    return await is_city_covered(db, city_id=city.id)


def _build_approximate_scope(area: Area, text: str) -> Scope:
    """A district that the catalogue lacks is often in the name of a business there."""
    scope = build_area_scope(area)
    is_exact = build_name_key(area.name) == build_name_key(text)
    return scope if is_exact else replace(scope, label=f"around {capitalize_name(text)}")


def _is_chance_match(area: Area, text: str) -> bool:
    """Everyday words such as "blue tiles" occur in the name of some business in any city."""
    key = build_name_key(text)
    words = key.split()
    is_whole_name = len(words) > 1 and build_name_key(area.name).startswith(key)
    is_street = not get_words("name_parts").isdisjoint(words[-1:])
    return all(map(is_everyday_word, words)) and not (is_whole_name or is_street)


async def _find_local_namesake_scope(
    db: AsyncSession, name: str, area: Area, city: City | None
) -> Scope | None:
    """In Porto, "Ribeira" is the quay and not the Spanish town. Only a major city outranks it."""
    is_large_city = area.kind == AreaKind.CITY and area.city.population >= MAJOR_CITY_POPULATION
    if city is None or is_large_city or are_close(area.city, city):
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
    return build_place_scope(place) if place else None
