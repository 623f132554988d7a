from roamlark.places.categories import Category
from roamlark.trip_planner.catalogue import load_candidates
from tests.fixtures.places import LISBON_ID
from tests.trip_planner.builders import CITY_PLACES, build_place, list_names, plan_days


def test_interest_in_art_adds_no_performance():
    theatre = build_place("Arts centre", Category.THEATRE, tags=("art",), quality_score=0.9)

    stops = plan_days([*CITY_PLACES, theatre], interests=["art"]).itinerary.stops

    assert theatre.name not in list_names(stops)


def test_second_day_goes_to_another_neighbourhood():
    distant_sights = [
        build_place(f"Distant {number}", meters_north=6000 + 50 * number, quality_score=0.47)
        for number in range(5)
    ]

    days = plan_days([*CITY_PLACES, *distant_sights], day_count=3).itinerary.days

    assert not set(days[1].sights).isdisjoint(distant_sights)


async def test_exhibit_of_a_famous_museum_is_no_candidate(db, create_place):
    await create_place(name="Museum", category=Category.MUSEUM, quality_score=0.9)
    await create_place(name="Exhibit", category=Category.LANDMARK, quality_score=0.5)

    candidates = await load_candidates(db, day_city_ids=[LISBON_ID], labels=[])

    assert [place.name for place in candidates[LISBON_ID]] == ["Museum"]


def test_interest_in_one_dish_still_fills_both_meals():
    pizzerias = [
        build_place(f"Pizzeria {number}", Category.RESTAURANT, tags=("pizza",))
        for number in range(8)
    ]

    [day] = plan_days([*CITY_PLACES, *pizzerias], interests=["pizza"]).itinerary.days

    assert not day.lacks_meal


def test_adult_museum_is_not_planned_unasked():
    museum = build_place("Museum of Sex", Category.MUSEUM, quality_score=0.9)

    assert museum.name not in list_names(plan_days([*CITY_PLACES, museum]).itinerary.stops)
