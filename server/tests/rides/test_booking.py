import dataclasses
from datetime import timedelta

import pytest

from roamlark.places.categories import Category

CHANGES = {
    "pickup": {"name": "Rua Augusta 1"},
    "dropoff": {"name": "Belém", "lat": 38.697, "lng": -9.206},
    "pickupAt": "2027-05-17T06:30",
    "passengerCount": 3,
}


@pytest.fixture
def create_driver(create_place):
    async def create(**columns):
        defaults = {"name": "Táxis do Rio", "phone": "21 099 0123"}
        return await create_place(category=Category.DRIVER, **defaults | columns)

    return create


async def test_booking_sets_requested_and_returns_the_provider_link(client, ride):
    response = await client.post(f"/v1/rides/{ride.id}/booking", json={})

    assert response.json()["status"] == "requested"
    assert "dropoff=Lisbon%20Portela%20Airport" in response.json()["handoffUrl"]


async def test_repeated_booking_keeps_the_first_link(client, ride):
    first = await client.post(f"/v1/rides/{ride.id}/booking", json={})
    second = await client.post(f"/v1/rides/{ride.id}/booking", json={})

    assert second.json() == first.json()


async def test_booking_is_rejected_once_the_pickup_time_has_passed(client, ride, clock):
    clock.advance_time(timedelta(days=3))

    response = await client.post(f"/v1/rides/{ride.id}/booking", json={})

    assert (response.status_code, response.json()["code"]) == (422, "ride_pickup_in_past")


async def test_booking_without_a_provider_is_refused(start_app, create_client, user, ride):
    client = await create_client(user, await start_app(ride_provider=None))

    response = await client.post(f"/v1/rides/{ride.id}/booking", json={})

    assert response.json()["code"] == "ride_provider_missing"


async def test_no_fare_table_means_no_estimate(start_app, create_client, runtime, user, ride):
    provider = dataclasses.replace(runtime.adapters.ride_provider, fare_table=None)
    client = await create_client(user, await start_app(ride_provider=provider))

    response = await client.get(f"/v1/rides/{ride.id}")

    assert response.json()["estimate"] is None


async def test_booking_a_driver_returns_an_e164_number(client, ride, create_driver):
    driver = await create_driver()

    response = await client.post(f"/v1/rides/{ride.id}/booking", json={"driverId": driver.id})

    assert response.json()["handoffUrl"] == "tel:+351210990123"


async def test_drivers_who_are_closed_or_have_no_phone_are_left_out(client, ride, create_driver):
    await create_driver(name="Open", opening_hours="24/7")
    await create_driver(name="Weekdays", opening_hours="Mo-Fr 08:00-20:00")
    await create_driver(name="No phone", phone=None)

    response = await client.get(f"/v1/rides/{ride.id}/drivers")

    assert [driver["name"] for driver in response.json()] == ["Open"]


async def test_change_reads_the_time_in_the_pickup_zone(client, ride):
    response = await client.put(f"/v1/rides/{ride.id}", json=CHANGES)

    assert response.json()["pickupAt"] == "2027-05-17T06:30:00+01:00"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"pickupAt": "2027-05-14T12:00"}, "ride_pickup_in_past"),
        ({"pickupAt": "2030-01-01T12:00"}, "ride_pickup_too_far_ahead"),
        ({"pickupAt": "0001-01-01T00:00"}, "invalid_request"),
        ({"pickup": CHANGES["dropoff"]}, "ride_same_location"),
        ({"pickup": {"name": "Half a point", "lat": 38.7}}, "invalid_request"),
        ({"passengerCount": 17}, "invalid_request"),
    ],
)
async def test_invalid_change_names_its_cause(client, ride, changes, expected_code):
    response = await client.put(f"/v1/rides/{ride.id}", json=CHANGES | changes)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_requested_ride_cannot_be_changed(client, ride):
    await client.post(f"/v1/rides/{ride.id}/booking", json={})

    response = await client.put(f"/v1/rides/{ride.id}", json=CHANGES)

    assert response.json()["code"] == "ride_already_booked"


async def test_changing_a_cancelled_ride_makes_it_a_draft(client, ride):
    await client.post(f"/v1/rides/{ride.id}/booking", json={})
    await client.post(f"/v1/rides/{ride.id}/cancellation")

    response = await client.put(f"/v1/rides/{ride.id}", json=CHANGES)

    assert (response.json()["status"], response.json()["handoffUrl"]) == ("draft", None)


async def test_locations_start_with_the_hotel_and_airports(client, request_quote, create_place):
    ride = await request_quote(hotel=await create_place(category=Category.HOTEL))

    response = await client.get(f"/v1/rides/{ride.id}/locations")

    assert [option["kind"] for option in response.json()] == ["hotel", "airport"]


async def test_locations_are_searched_in_the_catalogue(client, ride, create_place):
    await create_place(name="Taberna do Arco")

    response = await client.get(f"/v1/rides/{ride.id}/locations", params={"query": "taberna"})

    assert [option["location"]["name"] for option in response.json()] == ["Taberna do Arco"]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", CHANGES),
        ("POST", "/booking", {}),
        ("POST", "/cancellation", None),
        ("GET", "/drivers", None),
        ("GET", "/locations", None),
    ],
)
async def test_other_user_gets_404(create_client, create_user, ride, method, suffix, body):
    other_client = await create_client(await create_user())

    response = await other_client.request(method, f"/v1/rides/{ride.id}{suffix}", json=body)

    assert response.status_code == 404
