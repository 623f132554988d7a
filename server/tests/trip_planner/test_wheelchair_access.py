from roamlark.places.categories import Category
from roamlark.trip_planner.revisions import AddPreferences
from tests.trip_planner.builders import CITY_PLACES, build_place, list_names, plan_days, revise_trip

TOWER = build_place("Tower", tags=("no_wheelchair",), quality_score=0.95)
BISTRO = build_place("Bistro", Category.RESTAURANT, tags=("wheelchair",), quality_score=0.3)


def test_place_without_access_is_left_out():
    stops = plan_days([*CITY_PLACES, TOWER], needs_wheelchair_access=True).itinerary.stops

    assert "Tower" not in list_names(stops)


def test_famous_stairway_is_left_out():
    stairway = build_place("Harbour Steps", quality_score=0.95)

    stops = plan_days([*CITY_PLACES, stairway], needs_wheelchair_access=True).itinerary.stops

    assert stairway.name not in list_names(stops)


def test_place_with_listed_access_is_preferred():
    stops = plan_days([*CITY_PLACES, BISTRO], needs_wheelchair_access=True).itinerary.stops

    assert "Bistro" in list_names(stops)


def test_stops_with_unlisted_access_are_counted():
    outcome = plan_days([build_place("Square"), BISTRO], needs_wheelchair_access=True)

    assert outcome.notes[-1].startswith("Wheelchair access isn’t listed for 1 stop ")


def test_must_see_without_access_is_kept_with_a_warning():
    outcome = plan_days(must_sees=[TOWER], needs_wheelchair_access=True)

    assert "I kept Tower as you asked, but there’s no wheelchair access." in outcome.notes


def test_later_need_replaces_a_place_without_access():
    itinerary = plan_days([*CITY_PLACES, TOWER]).itinerary

    revised = revise_trip(itinerary, AddPreferences(needs_wheelchair_access=True)).itinerary

    assert set(list_names(itinerary.stops)) - set(list_names(revised.stops)) == {"Tower"}
