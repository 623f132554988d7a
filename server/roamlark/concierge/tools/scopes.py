"""The part of a city that a search covers."""

from dataclasses import dataclass

from roamlark.concierge.context import TurnContext
from roamlark.core.geometry import Coordinates, HasCoordinates, compute_distance_meters
from roamlark.places.areas import (
    PLACE_RADIUS_METERS,
    Area,
    AreaKind,
)
from roamlark.places.cities import City, find_nearest_city
from roamlark.places.models import Place

NEARBY_RADIUS_METERS = 2_000
MAX_LOCAL_DISTANCE_METERS = 60_000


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


def build_place_scope(place: Place) -> Scope:
    return Scope(find_nearest_city(place), f"near {place.name}", place, PLACE_RADIUS_METERS)


def build_area_scope(area: Area) -> Scope:
    if area.kind == AreaKind.CITY:
        return build_city_scope(area.city)
    preposition = "in" if area.kind == AreaKind.DISTRICT else "near"
    return Scope(area.city, f"{preposition} {area.name}", area, area.radius_meters)


def are_close(first: HasCoordinates, second: HasCoordinates) -> bool:
    return compute_distance_meters(first, second) <= MAX_LOCAL_DISTANCE_METERS


def get_local_position(context: TurnContext, city: HasCoordinates) -> Coordinates | None:
    position = context.position
    return position if position and are_close(position, city) else None
