"""The locations that the app offers while the user changes a ride."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.cities import get_city
from roamlark.places.models import Place
from roamlark.places.name_search import search_places_by_name
from roamlark.rides import locations
from roamlark.rides.models import RideRequest
from roamlark.rides.schemas import RideLocationOption

MAX_PLACE_COUNT = 8


async def list_location_options(
    db: AsyncSession, *, ride: RideRequest, text: str
) -> list[RideLocationOption]:
    """Return the matches for `text`, or without it the Plan's hotel and the city's airports."""
    city = get_city(ride.city_id)
    options = [
        RideLocationOption(kind="airport", location=locations.build_airport_location(airport, text))
        for airport in await locations.find_airports(text, city)
    ]
    if text:
        places = await search_places_by_name(db, text=text, center=city, limit=MAX_PLACE_COUNT)
        options += [
            RideLocationOption(kind="place", location=locations.build_place_location(place))
            for place in places
            if locations.is_near_city(place, city)
        ]
    elif ride.hotel_id:
        hotel = locations.build_place_location(await db.get_one(Place, ride.hotel_id))
        options.insert(0, RideLocationOption(kind="hotel", location=hotel))
    return options
