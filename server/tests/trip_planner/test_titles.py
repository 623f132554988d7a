import pytest

from roamlark.places.categories import Category
from tests.trip_planner.builders import build_place, plan_days


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["Castle", "The Old Harbour", "Fountain"], "Castle and the Old Harbour"),
        (["Tile Museum (former convent)", "Castle"], "Tile Museum and Castle"),
        (
            ["National Museum of Contemporary Art and Design", "Botanical Garden"],
            "National Museum of Contemporary Art and Design",
        ),
        (["平安神宮", "Murin-an", "Ōkōchi Sansō"], "Murin-an and Ōkōchi Sansō"),
        (["平安神宮", "二条城"], "平安神宮"),
    ],
)
def test_day_is_named_after_its_best_sights(names, expected):
    places = [
        build_place(name, Category.LANDMARK, quality_score=0.9 - 0.1 * index)
        for index, name in enumerate(names)
    ]

    assert plan_days(places).itinerary.days[0].title == expected
