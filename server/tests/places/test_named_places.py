import pytest

from roamlark.places.categories import Category
from roamlark.places.cities import get_city
from roamlark.places.named_places import find_named_place
from tests.fixtures.places import LISBON_ID


@pytest.fixture
async def places(create_place):
    await create_place(name="The Plaza", category=Category.HOTEL, quality_score=0.55)
    await create_place(name="Broadway Plaza Hotel", category=Category.HOTEL, quality_score=0.36)
    await create_place(name="Árvore do Mundo", quality_score=0.4)
    await create_place(name="Little Eiffel Tower", category=Category.LANDMARK, quality_score=0.1)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("the plaza hotel", "The Plaza"),
        ("broadway plaza hotel", "Broadway Plaza Hotel"),
        ("undo", None),
        ("eiffel tower", None),
    ],
)
async def test_name_resolves_to_the_intended_place(db, places, name, expected):
    place = await find_named_place(db, name=name, center=get_city(LISBON_ID))

    assert (place and place.name) == expected


async def test_kind_in_the_name_outranks_a_higher_score(db, create_place):
    station = await create_place(name="Rossio", category=Category.STATION, quality_score=0.3)
    await create_place(name="Rossio Station Suites", category=Category.HOTEL, quality_score=0.5)

    place = await find_named_place(db, name="rossio station", center=station)

    assert place.id == station.id
