from dataclasses import replace
from datetime import date, time
from itertools import pairwise

import pytest

from roamlark.places.categories import Category
from roamlark.places.travel import estimate_travel
from roamlark.trip_planner.itinerary import MEAL_ROLES
from roamlark.trip_planner.new_trip import allocate_days
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import CityStay, Pace, TripRequest
from tests.trip_planner.builders import (
    CITY_PLACES,
    MONDAY,
    NOW,
    TUESDAY,
    build_place,
    get_end,
    get_start,
    list_categories,
    list_names,
    plan_days,
)


@pytest.fixture(scope="module")
def itinerary():
    return plan_days(day_count=3).itinerary


def build_request(stay_day_counts, day_count):
    stays = [CityStay(city_id=1, day_count=count) for count in stay_day_counts]
    return TripRequest(stays=stays, start_date=TUESDAY, day_count=day_count)


def test_no_place_repeats(itinerary):
    names = list_names(itinerary.stops)

    assert len(names) == len(set(names))


def test_travel_fits_between_stops(itinerary):
    for day in itinerary.days:
        for previous, stop in pairwise(day.stops):
            travel = estimate_travel(previous.place, stop.place)
            assert previous.span.end + travel.duration_minutes <= stop.span.start


def test_each_day_has_lunch_and_dinner_at_meal_times(itinerary):
    for day in itinerary.days:
        lunch, dinner = (stop for stop in day.stops if stop.role in MEAL_ROLES)
        assert "12:00" <= get_start(lunch) <= "14:00"
        assert "18:00" <= get_start(dinner) <= "21:00"


def test_equal_requests_give_equal_trips(monkeypatch):
    monkeypatch.setattr("roamlark.trip_planner.scheduling.routing.MAX_SOLVER_SECONDS", 60)

    assert plan_days(day_count=2) == plan_days(day_count=2)


def test_famous_sight_is_planned_although_far_from_the_others():
    icon = build_place("Icon", meters_north=8000, quality_score=0.98)

    assert "Icon" in list_names(plan_days([*CITY_PLACES, icon]).itinerary.stops)


def test_each_day_stays_in_one_neighbourhood():
    categories = [Category.LANDMARK, Category.MUSEUM, Category.PARK, Category.WORSHIP]
    places = [
        build_place(f"{district} {category}", category, meters_north=meters, district=district)
        for district, meters in [("Alfama", 0), ("Belém", 6000)]
        for category in categories
    ]

    days = plan_days(places, day_count=2).itinerary.days

    assert [len({place.district for place in day.sights}) for day in days] == [1, 1]


def test_day_has_at_most_two_churches():
    churches = [build_place(f"Church {n}", Category.WORSHIP, quality_score=0.9) for n in range(5)]

    stops = plan_days([*CITY_PLACES, *churches]).itinerary.stops

    assert list_categories(stops).count(Category.WORSHIP) == 2


def test_visit_does_not_span_a_midday_closure():
    museum = build_place("Museum", Category.MUSEUM, opening_hours="10:00-11:00,15:00-16:30")

    [stop] = plan_days([museum]).itinerary.stops

    assert (get_start(stop), get_end(stop)) == ("15:00", "16:30")


def test_museum_without_hours_is_planned_in_usual_hours():
    museum = build_place("Museum", Category.MUSEUM, opening_hours=None)

    outcome = plan_days([museum], day_count=2, start_date=MONDAY)

    monday, tuesday = outcome.itinerary.days
    assert (monday.stops, get_start(tuesday.stops[0])) == ((), "10:00")
    assert "Hours aren’t listed for 1 stop" in outcome.notes[-1]


def test_restaurant_with_uncertain_evening_hours_is_not_planned_for_lunch():
    grill = build_place("Grill", Category.RESTAURANT, opening_hours='17:00-23:00 "by request"')

    outcome = plan_days([grill, build_place("Tower")], departure_time=time(20))

    assert list_names(outcome.itinerary.stops) == ["Tower"]


def test_park_is_not_planned_after_dark():
    outcome = plan_days(
        start_date=date(2027, 12, 14), arrival_time=time(15, 30), interests=["park"]
    )

    assert Category.PARK not in list_categories(outcome.itinerary.stops)


def test_bars_follow_dinner():
    categories = list_categories(plan_days(interests=["bar"]).itinerary.stops)

    assert categories[-3:] == [Category.RESTAURANT, Category.BAR, Category.BAR]


def test_trip_with_children_has_no_bar():
    outcome = plan_days(interests=["bar"], has_children=True)

    assert Category.BAR not in list_categories(outcome.itinerary.stops)
    assert outcome.notes == ["I left out bars and nightlife, since children are coming."]


def test_faster_pace_has_more_sights():
    relaxed, balanced, packed = (
        len(plan_days(pace=pace).itinerary.days[0].sights) for pace in Pace
    )

    assert relaxed < balanced < packed


def test_relaxed_day_has_at_most_four_sights_however_brief():
    places = [replace(place, visit_minutes=15) for place in CITY_PLACES]

    assert len(plan_days(places, pace=Pace.RELAXED).itinerary.days[0].sights) == 4


def test_cheap_budget_leaves_out_expensive_places():
    palace = build_place("Palace", Category.RESTAURANT, price_level=3, quality_score=1)

    outcome = plan_days([*CITY_PLACES, palace], budget="cheap")

    assert "Palace" not in list_names(outcome.itinerary.stops)


def test_diet_is_met_where_possible_and_the_rest_is_reported():
    garden = build_place("Garden", Category.RESTAURANT, tags=("vegan",), quality_score=0.1)

    outcome = plan_days([*CITY_PLACES, garden], diets=["vegan"])

    assert "Garden" in list_names(outcome.itinerary.stops)
    assert outcome.notes[0].startswith("For 1 meal I found nowhere nearby that’s listed as vegan")


def test_must_see_is_planned_on_the_day_that_it_opens():
    crypt = build_place("Crypt", opening_hours="We 10:00-12:00", quality_score=0)

    days = plan_days(day_count=3, must_sees=[crypt]).itinerary.days

    assert "Crypt" in list_names(days[1].stops)


def test_closed_must_see_is_reported():
    crypt = build_place("Crypt", opening_hours="Mo 10:00-12:00")

    assert plan_days(must_sees=[crypt]).notes == ["Crypt is closed on Tuesday 18 May."]


def test_first_stop_allows_for_travel_from_the_hotel():
    hotel = build_place("Hotel", Category.HOTEL, meters_north=1200)

    [stop] = plan_days([build_place("Tower")], hotel=hotel).itinerary.stops

    assert get_start(stop) == "09:50"


def test_stops_lie_between_arrival_and_departure():
    stops = plan_days(day_count=2, arrival_time=time(14), departure_time=time(16)).itinerary.stops

    assert get_start(stops[0]) >= "15:30"
    assert get_end(stops[-1]) <= "13:00"


def test_trip_that_starts_today_has_no_stop_in_the_past():
    stops = plan_days(start_date=NOW.date()).itinerary.stops

    assert get_start(stops[0]) >= "13:00"


def test_sparse_catalogue_is_shared_among_the_days_and_explained():
    outcome = plan_days([build_place(f"Tower {n}") for n in range(3)], day_count=3)

    assert [len(day.stops) for day in outcome.itinerary.days] == [1, 1, 1]
    assert outcome.notes[0].startswith("I kept days 1 to 3 short, because")


def test_past_start_date_is_refused():
    with pytest.raises(RefusalError, match="already passed in Lisbon"):
        plan_days(start_date=date(2027, 5, 13))


@pytest.mark.parametrize(
    ("stay_day_counts", "day_count", "expected"),
    [([None], None, [3]), ([None, None], 7, [4, 3]), ([2, None, None], 7, [2, 3, 2])],
)
def test_days_are_shared_among_stays(stay_day_counts, day_count, expected):
    assert allocate_days(build_request(stay_day_counts, day_count)) == expected


@pytest.mark.parametrize(("stay_day_counts", "day_count"), [([None, None], 1), ([20, 11], None)])
def test_impossible_day_counts_are_refused(stay_day_counts, day_count):
    with pytest.raises(RefusalError):
        allocate_days(build_request(stay_day_counts, day_count))
