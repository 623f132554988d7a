from datetime import datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import Field

from roamlark.core.geometry import HasCoordinates, compute_distance_meters
from roamlark.core.schemas import ResponseModel
from roamlark.places.categories import Category
from roamlark.places.cities import get_city
from roamlark.places.hours_schemas import (
    DayHoursRead,
    HoursStatusRead,
    build_hours_status,
    build_week_hours,
)
from roamlark.places.models import Place, PlaceState
from roamlark.places.prices import format_price, get_short_tariff
from roamlark.places.sources import SOURCE_CREDITS, PlaceSource
from roamlark.places.travel import TravelMode, estimate_travel

PlaceId = Annotated[str, Field(min_length=1, max_length=100)]
CityId = Annotated[int, Field(ge=1, lt=2**31)]


class CityRead(ResponseModel):
    id: int
    name: str
    region: str | None
    country_code: str
    country_name: str
    lat: float
    lng: float
    time_zone: str


class PlacePriceRead(ResponseModel):
    text: str
    """Short enough for a pin: "€€", "Free", "€15" or "Paid entry"."""
    level: int | None
    is_free: bool
    admission: str | None
    is_reported: bool
    """True when `text` comes from travellers' receipts instead of a listing."""


class PlacePhotoRead(ResponseModel):
    url: str
    blurhash: str | None
    credit: str | None


class PlaceSourceRead(ResponseModel):
    id: str
    name: str
    attribution: str
    license: str | None
    url: str | None


class TravelRead(ResponseModel):
    mode: TravelMode
    distance_meters: int
    duration_minutes: int


class PlacePin(ResponseModel):
    id: str
    name: str
    category: Category
    lat: float
    lng: float
    price_text: str | None


class PlaceSummary(ResponseModel):
    id: str
    name: str
    local_name: str | None
    kind: str
    category: Category
    tags: list[str]
    lat: float
    lng: float
    city_id: int | None
    city_name: str | None
    district: str | None
    address: str | None
    time_zone: str
    phone: str | None
    website: str | None
    price: PlacePriceRead | None
    hours: HoursStatusRead
    distance_meters: int | None
    photo: PlacePhotoRead | None
    is_sample: bool
    is_permanently_closed: bool


class PlaceDetail(PlaceSummary):
    week: list[DayHoursRead] | None
    """Seven days from the place's current date. None when the hours are unknown."""
    hours_text: str | None
    description: str | None
    photos: list[PlacePhotoRead]
    visit_minutes: int
    is_indoor: bool | None
    country_code: str
    utc_offset_minutes: int
    travel: TravelRead | None
    sources: list[PlaceSourceRead]


class PlacePage(ResponseModel):
    items: list[PlaceSummary]
    next_offset: int | None


def build_place_price(place: Place) -> PlacePriceRead | None:
    text = format_price(place)
    if text is None:
        return None
    is_listed = place.is_free or get_short_tariff(place) or place.price_level
    return PlacePriceRead(
        text=text,
        level=place.effective_price_level or None,
        is_free=place.is_free,
        admission=place.admission,
        is_reported=place.reported_price_level is not None and not is_listed,
    )


def build_place_summary(
    place: Place, at: datetime, origin: HasCoordinates | None = None
) -> PlaceSummary:
    """Describe `place` with its hours at the time `at` and its distance from `origin`."""
    return PlaceSummary(
        id=place.id,
        name=place.name,
        local_name=place.local_name,
        kind=place.kind,
        category=place.category,
        tags=place.tags,
        lat=place.lat,
        lng=place.lng,
        city_id=place.city_id,
        city_name=get_city(place.city_id).name if place.city_id else None,
        district=place.district,
        address=place.address,
        time_zone=place.time_zone,
        phone=place.phone,
        website=place.website,
        price=build_place_price(place),
        hours=build_hours_status(place, at),
        distance_meters=round(compute_distance_meters(origin, place)) if origin else None,
        photo=PlacePhotoRead(**place.photos[0]) if place.photos else None,
        is_sample=place.source == PlaceSource.SAMPLE,
        is_permanently_closed=place.state == PlaceState.CLOSED,
    )


def build_place_detail(
    place: Place, at: datetime, origin: HasCoordinates | None = None
) -> PlaceDetail:
    summary = build_place_summary(place, at, origin)
    utc_offset = at.astimezone(ZoneInfo(place.time_zone)).utcoffset() or timedelta()
    sources = map(PlaceSource, [place.source, *place.merged_sources])
    return PlaceDetail(
        **dict(summary),
        week=build_week_hours(place, summary.hours.date),
        hours_text=place.opening_hours,
        description=place.description,
        photos=[PlacePhotoRead(**photo) for photo in place.photos],
        visit_minutes=place.visit_minutes,
        is_indoor=place.is_indoor,
        country_code=place.country_code,
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        travel=TravelRead.model_validate(estimate_travel(origin, place)) if origin else None,
        sources=[PlaceSourceRead.model_validate(SOURCE_CREDITS[source]) for source in sources],
    )
