import pytest

from roamlark.places.categories import Category
from roamlark.places.grid import METERS_PER_DEGREE
from roamlark.places.importing.matching import is_same_place
from roamlark.places.importing.merging import merge_records
from roamlark.places.importing.records import SkipReason
from roamlark.places.sources import PlaceSource
from tests.fixtures.places import DEFAULT_RECORD, build_feature

OPERATOR_CSV = "name,category,lat,lng,price_level\nTaberna do Arco,restaurant,38.7116,-9.13,3"


def build_record(name, meters_north=0, source=PlaceSource.OVERTURE, **fields):
    lat = DEFAULT_RECORD.lat + meters_north / METERS_PER_DEGREE
    return DEFAULT_RECORD._replace(name=name, lat=lat, source=source, **fields)


@pytest.mark.parametrize(
    "other",
    [
        build_record("Restaurante Taberna do Arco", 60),
        build_record("TABERNA D’ARCO", 20, category=Category.BAR),
        build_record("Taberna do Arco Alfama Lisboa", 10),
        build_record("Arch Tavern", 20, local_name="Taberna do Arco"),
    ],
)
def test_variants_of_one_place_match(other):
    assert is_same_place(DEFAULT_RECORD, other)


@pytest.mark.parametrize(
    "other",
    [
        build_record("Taberna do Arco", 300),
        build_record("Taberna do Arco", 50, tags=("chain",)),
        build_record("Taberna do Arco", 50, source=PlaceSource.OSM),
        build_record("Taberna do Arco", category=Category.HOTEL),
        build_record("Taberna do Largo", 5),
    ],
)
def test_branches_and_neighbours_do_not_match(other):
    assert not is_same_place(DEFAULT_RECORD, other)


def test_names_that_differ_by_a_number_do_not_match():
    first = build_record("Waterfront Pier 25", source=PlaceSource.OSM)

    assert not is_same_place(first, build_record("Waterfront Pier 26"))


def test_price_comes_from_one_source_only():
    operator_record = build_record("Museum", source=PlaceSource.OPERATOR, price_level=2)

    merged = merge_records([build_record("Museum", is_free=True), operator_record])

    assert (merged.price_level, merged.is_free) == (2, None)


async def test_second_source_adds_its_values_to_the_place(
    import_features, import_text, list_places
):
    await import_features(build_feature(opening_hours="24/7"))

    report = await import_text(OPERATOR_CSV)

    [place] = await list_places()
    assert report.merged_count == 1
    assert (place.id, place.opening_hours, place.price_level) == ("osm-n1", "24/7", 3)
    assert (place.source, place.merged_sources) == (PlaceSource.OPERATOR, ["osm"])


async def test_row_without_a_score_keeps_the_ranking(import_features, import_text, list_places):
    await import_features(build_feature(amenity="fast_food"))
    [original] = await list_places()

    await import_text(OPERATOR_CSV)

    [place] = await list_places()
    assert place.quality_score == original.quality_score


def test_operator_can_lower_a_score():
    operator_record = build_record("Sol", source=PlaceSource.OPERATOR, quality_score=0.1)

    assert merge_records([build_record("Sol"), operator_record]).quality_score == 0.1


async def test_update_of_one_source_keeps_the_other(import_features, import_text, list_places):
    await import_features(build_feature(opening_hours="24/7"))
    await import_text(OPERATOR_CSV)

    await import_features(build_feature())

    [place] = await list_places()
    assert (place.opening_hours, place.price_level) == (None, 3)


async def test_repeating_merged_sources_changes_nothing(import_features, import_text):
    await import_features(build_feature())
    await import_text(OPERATOR_CSV)

    reports = [await import_features(build_feature()), await import_text(OPERATOR_CSV)]

    assert [report.unchanged_count for report in reports] == [1, 1]


async def test_record_merges_with_the_nearer_of_two_branches(
    import_features, import_text, list_places
):
    await import_features(build_feature(1, lat=38.7120), build_feature(2, lat=38.7115))

    await import_text(OPERATOR_CSV)

    assert [place.price_level for place in await list_places()] == [None, 3]


async def test_place_mapped_twice_keeps_the_fuller_record(import_features, list_places):
    report = await import_features(build_feature(1), build_feature(2, opening_hours="24/7"))

    assert [place.id for place in await list_places()] == ["osm-n2"]
    assert report.skipped_counts == {SkipReason.DUPLICATE: 1}
