import pytest

from roamlark.places.categories import Category
from roamlark.places.sources import PlaceSource
from tests.fixtures.places import LISBON_ID

LISBON_VIEWPORT = {"south": 38.70, "west": -9.14, "north": 38.72, "east": -9.12, "zoom": 16}


async def get_json(client, path, **parameters):
    response = await client.get(f"/v1{path}", params=parameters)
    return response.raise_for_status().json()


async def test_places_require_sign_in(anonymous_client):
    response = await anonymous_client.get("/v1/places", params={"cityId": LISBON_ID})

    assert response.status_code == 401


async def test_search_returns_price_hours_and_distance(client, create_place):
    await create_place(price_level=2, opening_hours="Mo-Su 12:00-13:40")

    page = await get_json(client, "/places", cityId=LISBON_ID, originLat=38.7124, originLng=-9.13)

    [place] = page["items"]
    assert place["price"]["text"] == "€€"
    assert (place["hours"]["state"], place["hours"]["minutesToClose"]) == ("open", 40)
    assert place["distanceMeters"] == 100


async def test_search_pages_by_offset(client, create_place):
    for name, score in [("First", 0.7), ("Second", 0.6), ("Third", 0.5)]:
        await create_place(name=name, quality_score=score)

    first_page = await get_json(client, "/places", lat=38.71, lng=-9.13, limit=2)
    last_page = await get_json(
        client, "/places", lat=38.71, lng=-9.13, limit=2, offset=first_page["nextOffset"]
    )

    assert [place["name"] for place in last_page["items"]] == ["Third"]
    assert last_page["nextOffset"] is None


async def test_search_by_name(client, create_place):
    await create_place(name="Café Andorinha")
    await create_place(name="Taberna do Arco")

    page = await get_json(client, "/places", query="andor", cityId=LISBON_ID)

    assert [place["name"] for place in page["items"]] == ["Café Andorinha"]


@pytest.mark.parametrize(
    "parameters",
    [{}, {"lat": 38.7}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}, {"query": "a" * 101}],
)
async def test_search_rejects_invalid_parameters(client, parameters):
    response = await client.get("/v1/places", params=parameters)

    assert response.status_code == 422


async def test_search_in_unknown_city_is_not_found(client):
    response = await client.get("/v1/places", params={"cityId": 1})

    assert response.status_code == 404


async def test_pins_carry_the_price(client, create_place):
    await create_place(category=Category.MUSEUM, admission="€15")

    [pin] = await get_json(client, "/places/pins", **LISBON_VIEWPORT, group="sights")

    assert pin["priceText"] == "€15"


async def test_detail_lists_seven_days_from_the_local_date(client, create_place):
    place = await create_place(opening_hours="Tu-Su 12:00-23:00")

    detail = await get_json(client, f"/places/{place.id}")

    assert [day["date"] for day in detail["week"] if not day["intervals"]] == ["2027-05-17"]
    assert detail["week"][0]["intervals"] == [{"start": "12:00", "end": "23:00"}]


async def test_detail_estimates_travel_from_the_given_position(client, create_place):
    place = await create_place()

    detail = await get_json(client, f"/places/{place.id}", lat=38.7160, lng=-9.13)

    assert detail["travel"] == {"mode": "walk", "distanceMeters": 650, "durationMinutes": 9}


async def test_detail_reports_missing_facts_as_unknown(client, create_place):
    place = await create_place()

    detail = await get_json(client, f"/places/{place.id}")

    assert (detail["price"], detail["week"], detail["hours"]["state"]) == (None, None, "unknown")


async def test_detail_marks_a_price_reported_by_travellers(client, create_place):
    place = await create_place(reported_price_level=3)

    price = (await get_json(client, f"/places/{place.id}"))["price"]

    assert (price["text"], price["isReported"]) == ("€€€", True)


async def test_paid_entry_without_an_amount_is_not_marked_as_reported(client, create_place):
    place = await create_place(admission="Paid entry")

    price = (await get_json(client, f"/places/{place.id}"))["price"]

    assert (price["text"], price["isReported"]) == ("Paid entry", False)


async def test_detail_labels_a_sample_place(client, create_place):
    place = await create_place(source=PlaceSource.SAMPLE)

    detail = await get_json(client, f"/places/{place.id}")

    assert detail["isSample"]
    assert "Model-written" in detail["sources"][0]["attribution"]


async def test_detail_of_unknown_place_is_not_found(client):
    response = await client.get("/v1/places/osm-n404")

    assert response.status_code == 404


async def test_sources_list_only_those_in_use(client, create_place):
    await create_place()

    sources = await get_json(client, "/place-sources")

    assert [source["id"] for source in sources] == ["osm", "geonames"]


async def test_covered_cities_start_with_the_nearest(client, create_place):
    await create_place()
    await create_place(lat=48.8584, lng=2.2945)

    cities = await get_json(client, "/cities/covered", lat=51.5, lng=-0.12)

    assert [city["name"] for city in cities] == ["Paris", "Lisbon"]


async def test_city_search_returns_the_time_zone(client):
    cities = await get_json(client, "/cities", query="Lisboa")

    assert (cities[0]["name"], cities[0]["timeZone"]) == ("Lisbon", "Europe/Lisbon")


async def test_nearest_city(client):
    city = await get_json(client, "/cities/nearest", lat=40.758, lng=-73.9855)

    assert city["name"] == "New York City"
