import math
from dataclasses import dataclass
from typing import Annotated, Protocol

from pydantic import Field

EARTH_RADIUS_METERS = 6_371_008.8

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


@dataclass(frozen=True)
class Coordinates:
    lat: Latitude
    lng: Longitude


def compute_distance_meters(origin: HasCoordinates, destination: HasCoordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(haversine)))
