from datetime import datetime, timedelta

import pytest

from roamlark.core.geometry import Coordinates
from roamlark.places.categories import Category
from roamlark.rides.cards import build_ride_read
from roamlark.rides.quote_schemas import RideProblem

LONDON = {"city": "London", "position": Coordinates(51.508, -0.128)}
SATURDAY_AT_NINE = datetime.fromisoformat("2027-05-15T09:00")


def build_text_location(text):
    return {"kind": "text", "text": text}


async def test_only_airport_of_the_city_is_the_dropoff(request_quote):
    ride = await request_quote()

    assert (ride.status, ride.dropoff) == ("draft", "Lisbon Portela Airport (LIS)")


@pytest.mark.parametrize("dropoff", [{"kind": "airport"}, build_text_location("London airport")])
async def test_several_airports_give_a_question(request_quote, dropoff):
    question = await request_quote(**LONDON, dropoff=dropoff)

    assert question.problem == RideProblem.AMBIGUOUS_AIRPORT
    assert len(question.options) == 5


async def test_each_option_of_a_question_resolves_as_text(request_quote):
    question = await request_quote(**LONDON, dropoff=None)

    for option in question.options:
        ride = await request_quote(**LONDON, dropoff=build_text_location(option))
        assert ride.dropoff == option
        assert ride.dropoff_lat is not None


async def test_terminal_is_kept(request_quote):
    ride = await request_quote(**LONDON, dropoff=build_text_location("heathrow T5"))

    assert ride.dropoff == "London Heathrow Airport (LHR), Terminal 5"


async def test_pickup_defaults_to_the_hotel_when_the_user_is_elsewhere(request_quote, create_place):
    hotel = await create_place(name="Hotel Miradouro", category=Category.HOTEL)

    ride = await request_quote(position=LONDON["position"], hotel=hotel)

    assert ride.pickup == "Hotel Miradouro"


async def test_pickup_is_asked_for_without_position_or_hotel(request_quote):
    question = await request_quote(position=None)

    assert (question.field, question.options) == ("pickup", ["Lisbon city centre"])


async def test_catalogue_place_is_found_by_name(request_quote, create_place):
    place = await create_place(name="Taberna do Arco", lat=38.72, lng=-9.15)

    ride = await request_quote(dropoff=build_text_location("the taberna do arco"))

    assert (ride.dropoff, ride.dropoff_lat) == (place.name, place.lat)


async def test_unknown_address_is_passed_on_without_estimate(request_quote, create_place, runtime):
    await create_place(name="Casa Buena", lat=38.72, lng=-9.15)

    ride = await request_quote(dropoff=build_text_location("1585 Casa Buena Drive"))

    assert ride.dropoff == "1585 Casa Buena Drive"
    assert build_ride_read(ride, runtime).estimate is None


async def test_estimate_is_in_the_local_currency_and_marked_as_sample(request_quote, runtime):
    ride = await request_quote(**LONDON, dropoff=build_text_location("Gatwick"))

    estimate = build_ride_read(ride, runtime).estimate
    assert estimate.text.startswith("£")
    assert estimate.is_sample


async def test_country_outside_the_fare_table_has_no_estimate(request_quote, runtime):
    ride = await request_quote(city="Berlin", position=Coordinates(52.52, 13.4))

    assert build_ride_read(ride, runtime).estimate is None


async def test_pickup_time_is_in_the_zone_of_the_pickup(request_quote):
    ride = await request_quote(
        city="Tokyo",
        position=Coordinates(35.6595, 139.7005),
        dropoff=build_text_location("Haneda"),
        pickup_at=SATURDAY_AT_NINE,
    )

    assert ride.local_pickup_at.isoformat() == "2027-05-15T09:00:00+09:00"


async def test_pickup_defaults_to_fifteen_minutes_from_now(request_quote, clock):
    ride = await request_quote()

    assert ride.pickup_at == clock.now() + timedelta(minutes=15)


@pytest.mark.parametrize(("field", "expected_hours_early"), [("flight_at", 2), ("arrive_by", 0)])
async def test_pickup_is_worked_back(request_quote, runtime, field, expected_hours_early):
    ride = await request_quote(**{field: SATURDAY_AT_NINE})

    arrival_at = build_ride_read(ride, runtime).arrival_at.replace(tzinfo=None)
    slack = SATURDAY_AT_NINE - arrival_at - timedelta(hours=expected_hours_early)
    assert timedelta() <= slack < timedelta(minutes=5)


async def test_pickup_at_the_airport_follows_the_landing(request_quote):
    ride = await request_quote(
        pickup={"kind": "airport"},
        dropoff=build_text_location("the city centre"),
        flight_at=SATURDAY_AT_NINE,
    )

    assert ride.local_pickup_at.strftime("%H:%M") == "09:45"


@pytest.mark.parametrize(
    ("fields", "expected_problem"),
    [
        ({"pickup_at": "2027-05-14T12:59"}, RideProblem.PICKUP_IN_PAST),
        ({"flight_at": "2027-05-14T14:00"}, RideProblem.PICKUP_IN_PAST),
        ({"pickup_at": "2029-01-01T09:00"}, RideProblem.PICKUP_TOO_FAR_AHEAD),
        ({"pickup": {"kind": "airport"}}, RideProblem.SAME_LOCATION),
        ({"dropoff": {"kind": "airport", "text": "Dulles"}}, RideProblem.NO_AIRPORT),
        ({"dropoff": {"kind": "hotel"}}, RideProblem.MISSING_LOCATION),
    ],
)
async def test_impossible_request_names_its_problem(request_quote, fields, expected_problem):
    question = await request_quote(**fields)

    assert question.problem == expected_problem
