from datetime import time

import pytest

from roamlark.places.categories import Category
from roamlark.trip_planner.catalogue import build_trip_place, load_candidates
from roamlark.trip_planner.itinerary import Role
from roamlark.trip_planner.revisions import AddDays
from tests.fixtures.places import LISBON_ID
from tests.trip_planner.builders import (
    CITY_PLACES,
    build_place,
    get_start,
    list_names,
    plan_days,
    revise_trip,
)

EARLY_CLOSING_PLACES = [
    build_place("Museum", Category.MUSEUM, opening_hours="14:00-16:00"),
    build_place("Grill", Category.RESTAURANT, opening_hours="19:00-23:00"),
    build_place("Bar", Category.BAR),
]


def test_interest_in_art_adds_no_performance():
    theatre = build_place("Arts centre", Category.THEATRE, tags=("art",), quality_score=0.9)

    stops = plan_days([*CITY_PLACES, theatre], interests=["art"]).itinerary.stops

    assert theatre.name not in list_names(stops)


def test_added_day_goes_to_another_neighbourhood():
    distant_sights = [
        build_place(f"Distant {number}", meters_north=6000 + 50 * number) for number in range(5)
    ]

    revised = revise_trip(plan_days().itinerary, AddDays(), [*CITY_PLACES, *distant_sights])

    assert not set(revised.itinerary.days[1].sights).isdisjoint(distant_sights)


def test_famous_sights_of_two_districts_get_one_day_each():
    icons = [
        build_place(
            f"{district} {number}",
            meters_north=meters + 90 * number,
            quality_score=0.85,
            district=district,
        )
        for district, meters in [("North", 5000), ("South", -5000)]
        for number in range(3)
    ]

    days = plan_days([*CITY_PLACES, *icons], day_count=2).itinerary.days

    icon_districts = [[place.district for place in day.sights if place in icons] for day in days]
    assert sorted(icon_districts) == [["North"] * 3, ["South"] * 3]


def test_famous_museum_gets_the_day_on_which_it_opens():
    museum = build_place(
        "Museum",
        Category.MUSEUM,
        opening_hours="Tu 10:00-18:00",
        quality_score=0.8,
        meters_north=-3000,
    )

    assert museum in plan_days([*CITY_PLACES, museum], day_count=3).itinerary.days[0].sights


def test_day_has_one_large_museum():
    museums = [
        build_place(name, Category.MUSEUM, visit_minutes=150, quality_score=0.9) for name in "AB"
    ]

    [day] = plan_days([*CITY_PLACES, *museums]).itinerary.days

    assert len(set(museums) & set(day.sights)) == 1


def test_viewpoint_comes_late_in_the_afternoon():
    viewpoint = build_place("Terrace", Category.VIEWPOINT, quality_score=0.7)

    stops = plan_days([*CITY_PLACES, viewpoint]).itinerary.stops

    assert [get_start(stop) >= "17:30" for stop in stops if stop.place == viewpoint] == [True]


def test_long_wait_for_dinner_is_filled_with_a_drink():
    assert plan_days(EARLY_CLOSING_PLACES).itinerary.stops[-2].role == Role.DRINK


def test_long_gap_is_filled_with_a_cafe_that_is_off_the_way():
    cafe = build_place("Café", Category.CAFE, meters_north=650)

    assert "Café" in list_names(plan_days([*EARLY_CLOSING_PLACES, cafe]).itinerary.stops)


def test_halal_diet_gets_no_drink():
    stops = plan_days(EARLY_CLOSING_PLACES, diets=["halal"]).itinerary.stops

    assert "Bar" not in list_names(stops)


def test_scattered_sights_still_fill_a_day():
    sights = [build_place(f"Fort {number}", meters_north=2500 * number) for number in range(5)]

    assert not plan_days(sights).itinerary.days[0].lacks_sights


def test_day_in_two_districts_has_a_meal_in_each():
    fort = build_place(
        "Fort",
        meters_north=6000,
        opening_hours="10:00-12:30",
        visit_minutes=150,
        quality_score=0.95,
    )
    chapel = build_place(
        "Chapel", meters_north=6100, opening_hours="14:00-15:00", quality_score=0.9
    )
    kiosk = build_place("Kiosk", Category.RESTAURANT, meters_north=6400, quality_score=0.3)

    assert "Kiosk" in list_names(plan_days([*CITY_PLACES, fort, chapel, kiosk]).itinerary.stops)


def test_local_cuisine_is_preferred():
    tasca = build_place("Tasca", Category.RESTAURANT, tags=("portuguese",), meters_north=100)

    assert "Tasca" in list_names(plan_days([*CITY_PLACES, tasca]).itinerary.stops)


def test_restaurant_a_short_walk_away_beats_fast_food_next_door():
    places = [
        build_place("Tower"),
        build_place("Kiosk", Category.RESTAURANT, tags=("fast_food",)),
        build_place("Grill", Category.RESTAURANT, meters_north=1000),
    ]

    assert "Grill" in list_names(plan_days(places, latest_end_time=time(17)).itinerary.stops)


async def test_ramen_is_a_quick_meal(create_place):
    assert build_trip_place(await create_place(tags=("ramen",))).visit_minutes == 45


def test_lunch_and_dinner_differ_in_cuisine():
    trattorias = [
        build_place(name, Category.RESTAURANT, kind="Italian", tags=("italian",), quality_score=0.8)
        for name in "AB"
    ]

    stops = plan_days([*CITY_PLACES, *trattorias]).itinerary.stops

    assert [stop.place.kind for stop in stops].count("Italian") == 1


@pytest.mark.parametrize(("budget", "is_planned"), [(None, False), ("luxury", True)])
def test_starred_restaurant_needs_a_luxury_budget(budget, is_planned):
    star = build_place("Star", Category.RESTAURANT, tags=("fine_dining",), quality_score=0.65)

    stops = plan_days([*CITY_PLACES, star], budget=budget).itinerary.stops

    assert ("Star" in list_names(stops)) == is_planned


def test_famous_stadium_needs_an_interest_in_sports():
    stadium = build_place("Stadium", Category.SPORTS, quality_score=0.9)

    assert "Stadium" not in list_names(plan_days([*CITY_PLACES, stadium]).itinerary.stops)


async def test_restaurants_that_share_a_name_count_as_a_chain(db, create_place):
    await create_place(name="Grill")
    await create_place(name="Grill")

    candidates = await load_candidates(db, day_city_ids=[LISBON_ID], labels=[])

    assert [place.tags for place in candidates[LISBON_ID]] == [("chain",), ("chain",)]


async def test_sight_that_restaurants_are_named_after_is_no_chain(db, create_place):
    await create_place(name="Ribeira")
    await create_place(name="Ribeira")
    await create_place(name="Ribeira", category=Category.LANDMARK)

    candidates = await load_candidates(db, day_city_ids=[LISBON_ID], labels=[])

    assert [place.tags for place in candidates[LISBON_ID] if place.is_sight] == [()]


async def test_outlying_sight_gets_a_restaurant_nearby(db, create_place, monkeypatch):
    monkeypatch.setattr("roamlark.trip_planner.catalogue.BASE_CANDIDATE_COUNT", 0)
    monkeypatch.setattr("roamlark.trip_planner.catalogue.CANDIDATE_COUNT_PER_DAY", 1)
    await create_place(name="Grill", quality_score=0.9)
    await create_place(name="Fort", category=Category.LANDMARK, lat=38.75, lng=-9.14)
    await create_place(name="Kiosk", quality_score=0.3, lat=38.751, lng=-9.14)

    candidates = await load_candidates(db, day_city_ids=[LISBON_ID], labels=[])

    assert "Kiosk" in [place.name for place in candidates[LISBON_ID]]


def test_interest_in_one_dish_still_fills_both_meals():
    pizzerias = [
        build_place(f"Pizzeria {number}", Category.RESTAURANT, kind="Pizza", tags=("pizza",))
        for number in range(8)
    ]

    [day] = plan_days([*CITY_PLACES, *pizzerias], interests=["pizza"]).itinerary.days

    assert not day.lacks_meal


def test_adult_museum_is_not_planned_by_default():
    museum = build_place("Museum of Sex", Category.MUSEUM, quality_score=0.9)

    assert museum.name not in list_names(plan_days([*CITY_PLACES, museum]).itinerary.stops)


def test_days_do_not_cross_town_for_a_famous_sight():
    def build_area(meters_north, quality_scores):
        return [
            build_place(
                f"Sight {meters_north + 100 * index}",
                meters_north=meters_north + 100 * index,
                quality_score=score,
            )
            for index, score in enumerate(quality_scores)
        ]

    places = [*build_area(0, [0.8] * 4), *build_area(7000, [0.95]), *build_area(14_000, [0.8] * 4)]

    days = plan_days(places, day_count=2).itinerary.days

    assert all(
        sight.measure_distance(day.sights[:1]) < 1000 for day in days for sight in day.sights
    )
