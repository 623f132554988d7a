from roamlark.places.categories import Category
from roamlark.places.trip_candidates import list_trip_candidates
from tests.fixtures.places import LISBON_ID


async def test_one_category_cannot_fill_the_list(db, create_place):
    for name, score in [("Best", 0.9), ("Second", 0.8), ("Third", 0.7)]:
        await create_place(name=name, quality_score=score)
    await create_place(name="Tile Museum", category=Category.MUSEUM, quality_score=0.2)

    places = await list_trip_candidates(db, city_id=LISBON_ID, limit=4)

    assert [place.name for place in places] == ["Best", "Tile Museum"]


async def test_tagged_places_are_added_beyond_the_quota(db, create_place):
    await create_place(name="Best", quality_score=0.9)
    await create_place(name="Vegan", quality_score=0.2, tags=["vegan"])

    places = await list_trip_candidates(db, city_id=LISBON_ID, limit=4, tags={"vegan"})

    assert [place.name for place in places] == ["Best", "Vegan"]
