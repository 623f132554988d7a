"""Query parameters of the place and city routes."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from roamlark.core.geometry import Coordinates, Latitude, Longitude
from roamlark.core.schemas import RequestModel
from roamlark.places.categories import CATEGORIES_BY_GROUP, Category, CategoryGroup
from roamlark.places.models import MAX_ZOOM
from roamlark.places.query import MAX_PRICE_LEVEL, PlaceSort
from roamlark.places.schemas import CityId

MAX_QUERY_LENGTH = 100
MAX_OFFSET = 500

# A map that was panned around the globe reports longitudes beyond ±180°.
MapLongitude = Annotated[float, Field(ge=-3600, le=3600, allow_inf_nan=False)]


def _build_position(lat: float | None, lng: float | None) -> Coordinates | None:
    return None if lat is None or lng is None else Coordinates(lat, lng)


class PositionParameters(RequestModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def position(self) -> Coordinates | None:
        return _build_position(self.lat, self.lng)

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class FilterParameters(RequestModel):
    group: CategoryGroup | None = None
    category: Category | None = None
    open_now: bool = False

    @property
    def categories(self) -> tuple[Category, ...]:
        if self.category:
            return (self.category,)
        return CATEGORIES_BY_GROUP[self.group] if self.group else ()


class PinParameters(FilterParameters):
    south: Latitude
    west: MapLongitude
    north: Latitude
    east: MapLongitude
    zoom: Annotated[float, Field(ge=0, le=MAX_ZOOM)]


class SearchParameters(PositionParameters, FilterParameters):
    """`lat` and `lng` are the centre of the search. The origin is the user's position."""

    query: Annotated[str, Field(max_length=MAX_QUERY_LENGTH)] = ""
    city_id: CityId | None = None
    radius_meters: Annotated[float, Field(ge=1, le=100_000)] = 5_000
    tag: list[Annotated[str, Field(max_length=32)]] = Field(default=[], max_length=8)
    max_price_level: Annotated[int, Field(ge=0, le=MAX_PRICE_LEVEL)] | None = None
    sort: PlaceSort = PlaceSort.BEST
    origin_lat: Latitude | None = None
    origin_lng: Longitude | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 20
    offset: Annotated[int, Field(ge=0, le=MAX_OFFSET)] = 0

    @property
    def origin(self) -> Coordinates | None:
        return _build_position(self.origin_lat, self.origin_lng)

    @model_validator(mode="after")
    def require_scope(self) -> Self:
        if not (self.query or self.city_id or self.position):
            raise ValueError("one of query, cityId, or lat and lng is required")
        return self
