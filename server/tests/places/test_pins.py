from roamlark.places import pins
from roamlark.places.categories import Category
from roamlark.places.grid import build_bounding_box
from roamlark.places.pins import list_pins
from tests.fixtures.api import START_TIME
from tests.fixtures.places import build_feature

LISBON_BOX = build_bounding_box(38.6, -9.2, 38.8, -9.0)
MUSEUM = build_feature(1, "Museum", amenity=None, tourism="museum", wikipedia="en:Museum")
RESTAURANT = build_feature(2, "Restaurant", lat=38.7125, opening_hours="24/7")


async def list_names(db, box=LISBON_BOX, **options):
    return [pin.name for pin in await list_pins(db, box=box, **options)]


async def test_zooming_in_reveals_lesser_places(db, import_features):
    await import_features(MUSEUM, RESTAURANT)

    assert await list_names(db, zoom=10) == ["Museum"]
    assert await list_names(db, zoom=18) == ["Museum", "Restaurant"]


async def test_category_filter_shows_the_best_of_that_category(db, import_features):
    await import_features(MUSEUM, RESTAURANT)

    assert await list_names(db, zoom=10, categories=[Category.RESTAURANT]) == ["Restaurant"]


async def test_closing_a_place_gives_its_cell_to_the_next_best(db, import_features):
    await import_features(MUSEUM, RESTAURANT)

    await import_features(build_feature(1, "Museum", opening_hours="closed"))

    assert await list_names(db, zoom=10) == ["Restaurant"]


async def test_open_now_shows_only_places_known_to_be_open(db, create_place):
    await create_place(name="Closed", opening_hours="20:00-23:00", quality_score=0.9)
    await create_place(name="Unknown", quality_score=0.8)
    await create_place(name="Open", opening_hours="24/7")

    assert await list_names(db, zoom=14, open_at=START_TIME) == ["Open"]


async def test_closed_places_do_not_count_towards_the_candidate_limit(
    db, create_place, monkeypatch
):
    monkeypatch.setattr(pins, "MAX_OPEN_NOW_CANDIDATE_COUNT", 1)
    await create_place(name="Closed", opening_hours="20:00-23:00", quality_score=0.9)
    await create_place(name="Open", opening_hours="24/7")

    assert await list_names(db, zoom=14, open_at=START_TIME) == ["Open"]


async def test_viewport_crosses_the_antimeridian(db, create_place):
    await create_place(name="Taveuni", lat=-16.8, lng=-179.9)

    assert await list_names(db, build_bounding_box(-17, 179, -16, 181), zoom=8) == ["Taveuni"]
