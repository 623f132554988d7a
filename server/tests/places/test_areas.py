from roamlark.core.geometry import Coordinates
from roamlark.places.areas import AreaKind, resolve_area
from roamlark.places.categories import Category

LONDON = Coordinates(51.5136, -0.1365)


async def test_major_city_outranks_a_local_place_of_that_name(db, create_place):
    place = await create_place(name="Porto")

    area = await resolve_area(db, text="Porto", near=place)

    assert (area.kind, area.city.name) == (AreaKind.CITY, "Porto")


async def test_local_district_outranks_a_distant_major_city(db, create_place):
    place = await create_place(district="Belém")

    area = await resolve_area(db, text="belem", near=place)

    assert (area.kind, area.city.name) == (AreaKind.DISTRICT, "Lisbon")


async def test_borough_is_a_district_of_its_city(db):
    area = await resolve_area(db, text="Manhattan")

    assert (area.kind, area.city.name) == (AreaKind.DISTRICT, "New York City")


async def test_qualifier_selects_among_districts_of_one_name(db, create_place):
    await create_place(district="Old Docks", lat=LONDON.lat, lng=LONDON.lng)
    await create_place(district="Old Docks")

    area = await resolve_area(db, text="old docks, Lisbon", near=LONDON)

    assert (area.kind, area.city.name) == (AreaKind.DISTRICT, "Lisbon")


async def test_named_place_resolves_to_its_position(db, create_place):
    place = await create_place(name="Louvre Museum", lat=48.8606, lng=2.3376, quality_score=0.95)

    area = await resolve_area(db, text="the Louvre")

    assert (area.place_id, area.city.name) == (place.id, "Paris")


async def test_local_sight_outranks_a_distant_town(db, create_place):
    park = await create_place(name="Hyde Park", category=Category.PARK, lat=51.507, lng=-0.166)

    area = await resolve_area(db, text="Hyde Park", near=LONDON)

    assert area.place_id == park.id


async def test_sight_outranks_a_district_with_that_alternate_name(db, create_place):
    tower = await create_place(name="Belém Tower", category=Category.LANDMARK)

    area = await resolve_area(db, text="belem tower", near=tower)

    assert area.place_id == tower.id


async def test_prefix_of_a_name_does_not_resolve(db, create_place):
    place = await create_place(name="Somewhereland")

    assert await resolve_area(db, text="somew", near=place) is None
