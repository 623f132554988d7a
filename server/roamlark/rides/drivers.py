"""Catalogue drivers who take bookings by phone."""

from datetime import datetime

import phonenumbers
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import NotFoundError
from roamlark.places.categories import Category
from roamlark.places.cities import get_city
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.models import Place
from roamlark.places.search import PlaceQuery, search_places
from roamlark.rides.models import RideRequest
from roamlark.rides.schemas import RideDriverRead

SEARCH_RADIUS_METERS = 25_000
CANDIDATE_COUNT = 50
MAX_DRIVER_COUNT = 5


async def list_drivers(db: AsyncSession, *, ride: RideRequest) -> list[RideDriverRead]:
    """Return the drivers of the ride's city who are not known to be closed at the pickup time."""
    query = PlaceQuery(
        center=get_city(ride.city_id),
        radius_meters=SEARCH_RADIUS_METERS,
        categories=(Category.DRIVER,),
        open_at=ride.pickup_at,
        limit=CANDIDATE_COUNT,
    )
    drivers = [_build_driver(place, ride.pickup_at) for place in await search_places(db, query)]
    return [driver for driver in drivers if driver][:MAX_DRIVER_COUNT]


async def get_driver(db: AsyncSession, *, driver_id: str, pickup_at: datetime) -> RideDriverRead:
    place = await db.get(Place, driver_id)
    if place and place.category == Category.DRIVER and (driver := _build_driver(place, pickup_at)):
        return driver
    raise NotFoundError("driver_id is not a driver with a phone number")


def _build_driver(place: Place, pickup_at: datetime) -> RideDriverRead | None:
    try:
        # OpenStreetMap separates several numbers with semicolons.
        number = phonenumbers.parse((place.phone or "").split(";")[0], place.country_code)
    except phonenumbers.NumberParseException:
        return None
    return RideDriverRead(
        id=place.id,
        name=place.name,
        phone=phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL),
        is_open=get_open_state(place, pickup_at) == OpenState.OPEN,
    )
