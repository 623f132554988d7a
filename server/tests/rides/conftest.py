import pytest

from roamlark.core.geometry import Coordinates
from roamlark.places.cities import find_city
from roamlark.rides.quote_schemas import RideContext, RideQuoteInput
from roamlark.rides.quotes import quote_ride

LISBON_POSITION = Coordinates(38.7093, -9.1368)


@pytest.fixture
def request_quote(runtime, user):
    """Quote a ride, by default from a position in Lisbon to the airport."""

    async def request(*, city="Lisbon", position=LISBON_POSITION, hotel=None, **fields):
        async with runtime.open_transaction() as db:
            return await quote_ride(
                db,
                runtime,
                user_id=user.id,
                request=RideQuoteInput(**{"dropoff": {"kind": "airport"}} | fields),
                context=RideContext(find_city(city), position, hotel),
            )

    return request


@pytest.fixture
async def ride(request_quote):
    return await request_quote(pickup_at="2027-05-16T16:00")
