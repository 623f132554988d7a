import pytest

from roamlark.core.geometry import Coordinates
from roamlark.places.categories import Category
from roamlark.places.query import PlaceQuery
from roamlark.places.text_search import search_places_by_text
from tests.fixtures.api import START_TIME

CENTER = Coordinates(38.7115, -9.13)


async def search_names(db, text, **conditions):
    query = PlaceQuery(center=CENTER, **conditions)
    return [place.name for place in await search_places_by_text(db, text=text, query=query)]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Pastéis de Belém", "pasteis bel"),
        ("Pastéis de Belém", "BELÉM pa"),
        ("Pastéis de Belém", "pastais de belem"),
        ("Katz’s Delicatessen", "katzs"),
        ("Musée du Louvre", "luovre"),
        ("Smørrebrød", "smorre"),
        ("回転寿司さくら", "寿司"),
        ("Кафе Пушкинъ", "пушкин"),
        ("ร้านผัดไทยประตูผี", "ผัดไทย"),
        ("مَسْجِد قباء", "مسجد"),
    ],
)
async def test_name_is_found_as_typed(db, create_place, name, text):
    await create_place(name=name)
    await create_place(name="Another place")

    assert await search_names(db, text) == [name]


async def test_local_name_finds_the_english_one(db, create_place):
    await create_place(name="Golden Pavilion", local_name="金閣寺")

    assert await search_names(db, "金閣") == ["Golden Pavilion"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "!?"])
async def test_punctuation_matches_nothing(db, create_place, text):
    await create_place()

    assert await search_names(db, text) == []


async def test_only_notable_places_are_found_from_far_away(db, create_place):
    await create_place(name="Eiffel Tower", lat=48.8584, lng=2.2945, quality_score=0.95)
    await create_place(name="Eiffel Snacks", lat=48.8584, lng=2.2945, quality_score=0.4)

    assert await search_names(db, "eiffel") == ["Eiffel Tower"]


async def test_whole_word_ranks_above_a_longer_word(db, create_place):
    await create_place(name="Solar")
    await create_place(name="Sol Mar")

    assert await search_names(db, "sol") == ["Sol Mar", "Solar"]


@pytest.mark.parametrize("text", ["castelo", "castelo sao", "castleo"])
async def test_nearby_notable_place_is_listed_once(db, create_place, text):
    await create_place(name="Castelo de São Jorge", quality_score=0.9)

    assert await search_names(db, text) == ["Castelo de São Jorge"]


@pytest.mark.parametrize(
    ("text", "category"),
    [("Museums", Category.MUSEUM), ("beaches", Category.BEACH), ("pharmacies", Category.PHARMACY)],
)
async def test_kind_of_place_searches_the_category(db, create_place, text, category):
    await create_place(name="Estrela", category=category)

    assert await search_names(db, text) == ["Estrela"]


async def test_dish_ranks_restaurants_of_another_cuisine_last(db, create_place):
    await create_place(name="Liberty", tags=["american", "sushi"], quality_score=0.7)
    await create_place(name="Umi", tags=["sushi"], quality_score=0.4)

    assert await search_names(db, "sushi") == ["Umi", "Liberty"]


async def test_price_limit_leaves_out_dearer_name_matches(db, create_place):
    await create_place(name="Arco Grill", price_level=4)
    await create_place(name="Arco Snacks", price_level=1)

    assert await search_names(db, "arco", max_price_level=2) == ["Arco Snacks"]


async def test_open_now_leaves_out_closed_name_matches(db, create_place):
    await create_place(name="Arco Night", opening_hours="20:00-23:00")
    await create_place(name="Arco Day", opening_hours="09:00-18:00")

    assert await search_names(db, "arco", open_at=START_TIME) == ["Arco Day"]
