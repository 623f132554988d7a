from datetime import UTC, datetime, timedelta

import pytest

from dev.statements import record_statements
from roamlark.core.geometry import Coordinates
from roamlark.places.categories import Category
from roamlark.places.models import PlaceState
from roamlark.places.search import PlaceQuery, PlaceSort, search_places
from tests.fixtures.api import START_TIME
from tests.fixtures.places import LISBON_ID

CENTER = Coordinates(38.7115, -9.13)


async def search_names(db, **conditions):
    return [place.name for place in await search_places(db, PlaceQuery(**conditions))]


@pytest.fixture(params=[{"center": CENTER}, {"city_id": LISBON_ID}], ids=["circle", "city"])
def area(request):
    return request.param


async def test_categories_restrict_results(db, create_place, area):
    await create_place(name="Restaurant")
    await create_place(name="Museum", category=Category.MUSEUM, quality_score=0.6)
    await create_place(name="Park", category=Category.PARK, quality_score=0.7)

    names = await search_names(db, **area, categories=[Category.MUSEUM, Category.PARK])

    assert names == ["Park", "Museum"]


async def test_tag_matches_a_name_when_the_source_lacks_the_cuisine(db, create_place, area):
    await create_place(name="Sushi Yasuda")
    await create_place(name="Taberna")

    assert await search_names(db, **area, tags=["japanese"]) == ["Sushi Yasuda"]


async def test_tag_search_keeps_the_category_condition(db, create_place, area):
    await create_place(name="Restaurant", tags=["vegan"])
    await create_place(name="Café", tags=["vegan"], category=Category.CAFE)

    assert await search_names(db, **area, any_tags=["vegan"], categories=[Category.CAFE]) == [
        "Café"
    ]


async def test_known_open_ranks_above_unknown_and_closed_is_left_out(db, create_place, area):
    await create_place(name="Closed", opening_hours="19:00-23:00", quality_score=0.9)
    await create_place(name="Unknown", quality_score=0.8)
    await create_place(name="Open", opening_hours="12:00-15:00", quality_score=0.1, lat=38.73)

    assert await search_names(db, **area, open_at=START_TIME) == ["Open", "Unknown"]


async def test_excluded_tags_remove_places(db, create_place):
    await create_place(tags=["seafood"])

    assert await search_names(db, center=CENTER, excluded_tags=["seafood"]) == []


async def test_excluded_ids_remove_places(db, create_place):
    place = await create_place()

    assert await search_names(db, center=CENTER, excluded_ids=[place.id]) == []


async def test_search_continues_past_places_closed_for_the_season(db, create_place):
    for _ in range(3):
        await create_place(opening_hours="Jul-Aug 10:00-18:00", quality_score=0.9)
    await create_place(name="All year", opening_hours="10:00-18:00")

    assert await search_names(db, center=CENTER, open_at=START_TIME, limit=1) == ["All year"]


async def test_hours_by_appointment_rank_as_unknown(db, create_place):
    await create_place(name="Uncertain", opening_hours='"by appointment"', quality_score=0.9)
    await create_place(name="Open", opening_hours="24/7")

    assert await search_names(db, center=CENTER, open_at=START_TIME) == ["Open", "Uncertain"]


async def test_place_must_stay_open_for_the_whole_span(db, create_place):
    await create_place(opening_hours="12:00-14:00")
    end = START_TIME + timedelta(hours=2)

    assert await search_names(db, center=CENTER, open_at=START_TIME, open_until=end) == []


async def test_sunday_night_hours_are_found_on_monday_morning(db, create_place, area):
    await create_place(name="Club", opening_hours="Su 22:00-05:00")
    start, end = (datetime(2027, 1, 11, hour, tzinfo=UTC) for hour in (3, 5))

    assert await search_names(db, **area, open_at=start, open_until=end) == ["Club"]


async def test_hours_are_local_to_a_place_across_a_time_zone_border(db, create_place):
    await create_place(name="Elvas", lat=38.88, lng=-7.16, opening_hours="18:00-02:00")
    badajoz = Coordinates(38.88, -6.97)
    open_at = datetime(2027, 1, 12, 1, 30, tzinfo=UTC)

    assert await search_names(db, center=badajoz, radius_meters=20_000, open_at=open_at) == [
        "Elvas"
    ]


async def test_known_price_ranks_above_unknown_and_dearer_is_left_out(db, create_place):
    await create_place(name="Dear", price_level=4, quality_score=0.9)
    await create_place(name="Unknown", quality_score=0.8)
    await create_place(name="Reported cheap", reported_price_level=1)

    assert await search_names(db, center=CENTER, max_price_level=2) == ["Reported cheap", "Unknown"]


async def test_free_entry_leaves_out_places_that_charge(db, create_place):
    await create_place(name="Free", is_free=True)
    await create_place(name="Ticketed", admission="€10")

    assert await search_names(db, center=CENTER, max_price_level=0) == ["Free"]


@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        (PlaceSort.DISTANCE, ["Next door", "Short walk", "Across town"]),
        (PlaceSort.BEST, ["Short walk", "Next door", "Across town"]),
        (PlaceSort.TOP, ["Across town", "Short walk", "Next door"]),
    ],
)
async def test_sort_orders(db, create_place, sort, expected):
    await create_place(name="Next door", quality_score=0.3)
    await create_place(name="Short walk", lat=38.715, quality_score=0.6)
    await create_place(name="Across town", lat=38.745, quality_score=0.7)

    assert await search_names(db, center=CENTER, sort=sort) == expected


async def test_equal_scores_are_paged_in_id_order(db, create_place, area):
    for name in ["B", "A", "C"]:
        await create_place(id=name, name=name)

    assert await search_names(db, **area, sort=PlaceSort.TOP, limit=1) == ["A"]


async def test_sparse_area_is_searched_in_one_statement(db, runtime, create_place):
    await create_place(lat=38.9)

    with record_statements(runtime) as statements:
        await search_names(db, center=CENTER, radius_meters=30_000, sort=PlaceSort.DISTANCE)

    assert len(statements) == 1


async def test_radius_is_a_circle(db, create_place):
    await create_place(name="In the corner of the box", lat=38.7195, lng=-9.12)

    assert await search_names(db, center=CENTER, radius_meters=1_000) == []


@pytest.mark.parametrize("tags", [[], ["seafood"]])
async def test_circle_crosses_the_antimeridian(db, create_place, tags):
    await create_place(name="Taveuni", lat=-16.8, lng=-179.999, tags=["seafood"])

    assert await search_names(db, center=Coordinates(-16.8, 179.999), tags=tags) == ["Taveuni"]


@pytest.mark.parametrize("state", [PlaceState.CLOSED, PlaceState.HIDDEN])
async def test_only_visible_places_are_found(db, create_place, state):
    await create_place(state=state)

    assert await search_names(db, center=CENTER) == []
