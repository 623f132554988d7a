from roamlark.places.categories import Category
from roamlark.trip_planner.sites import remove_site_parts
from tests.trip_planner.builders import build_place

MUSEUM = build_place("Intrepid Museum", Category.MUSEUM, quality_score=0.75)
OTHER_MUSEUMS = [
    build_place(f"Museum {number}", Category.MUSEUM, meters_north=1000 * number)
    for number in range(1, 50)
]


def is_kept(place):
    return place in remove_site_parts([MUSEUM, place, *OTHER_MUSEUMS])


def test_minor_landmark_at_a_famous_museum_is_removed():
    assert not is_kept(build_place("Submarine", meters_north=100))


def test_neighbour_with_the_same_distinctive_word_is_removed():
    assert not is_kept(build_place("USS Intrepid", meters_north=100, quality_score=0.7))


def test_second_record_of_a_building_is_removed():
    assert not is_kept(build_place("Old Customs House", Category.MUSEUM, meters_north=10))


def test_neighbour_that_shares_only_a_common_word_is_kept():
    assert is_kept(build_place("Tile Museum", Category.MUSEUM, meters_north=100))
