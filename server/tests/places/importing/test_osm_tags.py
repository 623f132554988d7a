from datetime import date

import pytest

from roamlark.places.categories import Category
from roamlark.places.importing.osm_tags import OsmElement, convert_element
from roamlark.places.importing.records import SkipReason

MUSEUM = {"tourism": "museum"}
ATTRACTION = {"tourism": "attraction"}
VIEWPOINT = {"tourism": "viewpoint"}
RESTAURANT = {"amenity": "restaurant"}
FULL_LISTING = {"opening_hours": "24/7", "website": "example.com", "phone": "+1 212 555 0100"}


def convert_tags(tags, node_id=1, area_square_meters=0):
    element = OsmElement("node", node_id, {"name": "Sol", **tags}, 38.71, -9.13, area_square_meters)
    return convert_element(element, date(2027, 5, 14))


def test_english_name_is_shown_with_the_local_one():
    record = convert_tags(MUSEUM | {"name": "京都国立博物館", "name:en": "Kyoto National Museum"})

    assert (record.name, record.local_name) == ("Kyoto National Museum", "京都国立博物館")


@pytest.mark.parametrize(
    ("tags", "is_free", "admission"),
    [
        ({"fee": "no"}, True, None),
        ({"fee": "yes"}, False, "Paid entry"),
        ({"fee": "yes", "charge": "7.2EUR"}, False, "€7.20"),
        ({"charge": "1200 JPY/adult; 600 JPY/child"}, False, "¥1,200; 600 JPY/child"),
        ({"fee": "yes", "fee:amount": "5€"}, False, "€5"),
        ({"fee": "12 USD"}, False, "$12"),
        ({}, None, None),
    ],
)
def test_admission(tags, is_free, admission):
    record = convert_tags(MUSEUM | tags)

    assert (record.is_free, record.admission) == (is_free, admission)


@pytest.mark.parametrize(
    ("website", "expected"),
    [
        ("www.example.com", "https://www.example.com"),
        ("http://example.com/a;http://example.org", "http://example.com/a"),
        ("javascript:alert(1)", None),
        ("ftp://example.com", None),
    ],
)
def test_website_is_http_or_https(website, expected):
    assert convert_tags(MUSEUM | {"website": website}).website == expected


def test_restaurant_without_an_entry_fee_is_not_free():
    assert convert_tags(RESTAURANT | {"fee": "no"}).is_free is None


def test_commons_file_becomes_a_credited_photo():
    [photo] = convert_tags(MUSEUM | {"wikimedia_commons": "File:Sé de Lisboa.jpg"}).photos

    assert photo["url"].endswith("/Special:FilePath/S%C3%A9%20de%20Lisboa.jpg?width=960")
    assert photo["credit"] == "Wikimedia Commons: Sé de Lisboa.jpg"


def test_commons_category_and_web_page_are_not_photos():
    tags = {"wikimedia_commons": "Category:Lisbon", "image": "https://example.com/gallery"}

    assert convert_tags(MUSEUM | tags).photos == ()


@pytest.mark.parametrize(
    ("better", "worse"),
    [
        (RESTAURANT, {"amenity": "fast_food", "brand": "Burger Chain"} | FULL_LISTING),
        (RESTAURANT | FULL_LISTING, RESTAURANT),
        (MUSEUM, {"historic": "memorial", "memorial": "plaque", "wikidata": "Q99000000"}),
        (MUSEUM | {"wikipedia": "en:Sol", "wikidata": "Q19675"}, MUSEUM | FULL_LISTING),
    ],
)
def test_score_prefers_what_a_visitor_would_choose(better, worse):
    assert convert_tags(better).quality_score > convert_tags(worse).quality_score


@pytest.mark.parametrize(
    ("tags", "reason"),
    [
        ({"amenity": "bench"}, SkipReason.UNSUPPORTED_CATEGORY),
        (MUSEUM | {"name": " \x00"}, SkipReason.UNNAMED),
        ({"leisure": "garden", "access": "private"}, SkipReason.PRIVATE),
    ],
)
def test_unusable_element_is_skipped(tags, reason):
    assert convert_tags(tags).reason == reason


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        (RESTAURANT | {"end_date": "2026-03-08"}, True),
        (RESTAURANT | {"end_date": "2027"}, None),
        (RESTAURANT | {"disused:shop": "books"}, None),
        ({"historic": "ruins", "abandoned": "yes"}, None),
    ],
)
def test_permanent_closure(tags, expected):
    assert convert_tags(tags).is_closed is expected


def test_closed_place_is_recognized_by_its_former_name():
    assert convert_tags({"disused:amenity": "cafe", "name": "", "old_name": "Sol"}).is_closed


def test_description_in_another_language_is_kept():
    assert convert_tags(MUSEUM | {"description:pt": "Azulejos"}).description == "Azulejos"


def test_station_that_is_an_attraction_is_a_landmark():
    record = convert_tags({"railway": "station", "tourism": "attraction"})

    assert (record.category, record.kind) == (Category.LANDMARK, "Railway station")


def test_restaurant_gains_nothing_from_an_early_wikidata_item():
    early, late = (convert_tags(RESTAURANT | {"wikidata": item}) for item in ("Q243", "Q99000000"))

    assert early.quality_score == late.quality_score


@pytest.mark.parametrize(
    ("better_tags", "worse_tags"),
    [
        (ATTRACTION | {"height": "75"}, ATTRACTION | {"height": "12"}),
        (ATTRACTION | {"fee": "yes"}, ATTRACTION | {"fee": "no"}),
        (ATTRACTION, ATTRACTION | {"amenity": "townhall"}),
        (VIEWPOINT | {"name": "Ponte Velha"}, VIEWPOINT),
        ({"historic": "city_gate"}, {"historic": "city_gate", "name": "Gate 21"}),
    ],
)
def test_sight_that_visitors_prefer_scores_higher(better_tags, worse_tags):
    assert convert_tags(better_tags).quality_score > convert_tags(worse_tags).quality_score


@pytest.mark.parametrize(
    ("tags", "area_square_meters", "expected"),
    [
        (ATTRACTION | {"building": "yes"}, 900, 20),
        (ATTRACTION | {"building": "yes", "fee": "yes"}, 900, None),
        ({"leisure": "park"}, 900, 20),
        ({"leisure": "park"}, 3_000_000, 110),
        (MUSEUM, 50_000, 150),
        (MUSEUM, 0, None),
        (VIEWPOINT | {"fee": "yes"}, 0, 60),
    ],
)
def test_visit_length_follows_size_and_use(tags, area_square_meters, expected):
    assert convert_tags(tags, area_square_meters=area_square_meters).visit_minutes == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        (MUSEUM | {"wheelchair": "no"}, "no_wheelchair"),
        (RESTAURANT | {"stars": "2"}, "fine_dining"),
        (RESTAURANT | {"branch": "Chiado"}, "chain"),
        (ATTRACTION | {"name": "Iron Bridge"}, "bridge"),
    ],
)
def test_derived_tag(tags, expected):
    assert convert_tags(tags).tags == (expected,)


def test_several_house_numbers_are_joined_by_a_slash():
    tags = MUSEUM | {"addr:housenumber": "22;24", "addr:street": "Rua Nova"}

    assert convert_tags(tags).address == "22/24 Rua Nova"


def test_negative_ids_of_different_files_do_not_collide():
    first = convert_tags(MUSEUM | {"name": "First"}, node_id=-1)
    second = convert_tags(MUSEUM | {"name": "Second"}, node_id=-1)

    assert first.id != second.id
