from datetime import date

import pytest

from roamlark.esims.catalogue import MAX_CATALOGUE_AGE, sync_esim_catalogue
from roamlark.esims.offers import search_trip_offers
from roamlark.places.cities import find_city


async def search_destinations(client, query):
    return (await client.get("/v1/esim-destinations", params={"query": query})).json()


async def list_trip_package_ids(db, country_codes, day_count, **options):
    offers = await search_trip_offers(
        db, country_codes=country_codes, day_count=day_count, home_currency="EUR", **options
    )
    return [offer.id for offer in offers]


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("UK", "gb"),
        ("Holland", "nl"),
        ("turkiye", "tr"),
        ("Turkey", "tr"),
        ("Deutschland", "de"),
        ("kingdom", "gb"),
        ("eur", "europe"),
        ("Portgual", "pt"),
        ("Itlay", "it"),
        ("Kyoto", "jp"),
        ("Amsterd", "nl"),
        ("U.K.", "gb"),
        ("日本", "jp"),
        ("Ittally", "it"),
        ("eSIM for Japan 5GB", "jp"),
        ("southern Europe", "europe"),
    ],
)
async def test_search_ranks_the_intended_destination_first(client, query, expected_id):
    assert (await search_destinations(client, query))[0]["id"] == expected_id


async def test_search_adds_the_regions_that_cover_a_city(client):
    results = await search_destinations(client, "lisbon")

    assert [(result["id"], result["matchedName"]) for result in results] == [
        ("pt", "Lisbon"),
        ("europe", "Lisbon"),
        ("worldwide", "Lisbon"),
    ]


@pytest.mark.parametrize("query", ["Italy and Greece", "italy, greece", "italy gree"])
async def test_search_for_several_countries_starts_with_their_region(client, query):
    [region, *_] = await search_destinations(client, query)

    assert (region["id"], region["matchedName"]) == ("europe", "Italy and Greece")


@pytest.mark.parametrize("query", ["qzxqzx", "%", "🙂", "italy qzxqzx"])
async def test_unknown_name_has_no_results(client, query):
    assert await search_destinations(client, query) == []


async def test_store_suggests_the_countries_of_upcoming_plans(client, user, create_plan):
    await create_plan(owner=user, city=find_city("Tokyo"), start_date=date(2027, 8, 1))
    await create_plan(owner=user, city=find_city("Athens"), start_date=date(2027, 6, 1))

    store = (await client.get("/v1/esim-store")).json()

    assert [(item["id"], item["arrivalDate"]) for item in store["planned"]] == [
        ("gr", "2027-06-01"),
        ("jp", "2027-08-01"),
    ]


async def test_region_lists_its_countries(client):
    region = (await client.get("/v1/esim-destinations/europe")).json()

    assert {"code": "PT", "name": "Portugal"} in region["countries"]


@pytest.mark.parametrize(
    ("home_currency", "expected_price", "expected_price_per_gb"),
    [
        ("EUR", "€9.00", "€3.00"),
        ("JPY", "JP¥1,440", "JP¥480"),
        ("KWD", "KWD3.015", "KWD1.005"),
        ("THB", "US$9.90", "US$3.30"),
    ],
)
async def test_price_uses_the_home_currency_where_offered(
    create_user, create_client, home_currency, expected_price, expected_price_per_gb
):
    client = await create_client(await create_user(currency=home_currency))

    package = (await client.get("/v1/esim-destinations/pt")).json()["packages"][1]

    assert package["price"]["text"] == expected_price
    assert package["pricePerGb"]["text"] == expected_price_per_gb


async def test_trip_offers_start_with_typical_use(db):
    assert await list_trip_package_ids(db, ["GR"], 7) == ["gr-3gb-7d", "gr-1gb-7d", "gr-5gb-15d"]


@pytest.mark.parametrize(
    ("country_codes", "day_count", "expected_id"),
    [
        (["GR"], 8, "gr-5gb-15d"),
        (["GR", "IT"], 7, "europe-3gb-7d"),
        (["GR", "JP"], 7, "worldwide-3gb-7d"),
    ],
)
async def test_trip_offer_covers_all_countries_and_days(db, country_codes, day_count, expected_id):
    assert (await list_trip_package_ids(db, country_codes, day_count))[0] == expected_id


async def test_trip_offer_has_the_requested_data(db):
    assert (await list_trip_package_ids(db, ["GR"], 3, min_data_gb=8))[0] == "gr-10gb-30d"


async def test_trip_longer_than_every_package_has_no_offers(db):
    assert await list_trip_package_ids(db, ["GR"], 200) == []


async def test_outdated_catalogue_is_replaced(client, runtime, clock):
    clock.advance_time(MAX_CATALOGUE_AGE)

    await sync_esim_catalogue(runtime)

    assert len(await search_destinations(client, "")) > 200
