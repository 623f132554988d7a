from dataclasses import replace
from datetime import UTC, datetime, time, timedelta

import pytest

from roamlark.places.categories import Category
from roamlark.trip_planner import revisions
from roamlark.trip_planner.itinerary import Role
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.revising.differences import combine_outcomes
from roamlark.trip_planner.revisions import StopSelector
from tests.trip_planner.builders import (
    CITY_PLACES,
    LISBON,
    MONDAY,
    PORTO,
    TUESDAY,
    build_place,
    get_end,
    list_categories,
    list_names,
    plan_days,
    plan_two_cities,
    revise_trip,
)

SWAP_DAYS = revisions.SwapDays(first_day=1, second_day=2)
SWAP_DINNER = revisions.SwapStop(stop=StopSelector(day=2, meal="dinner"))


@pytest.fixture(scope="module")
def itinerary():
    return plan_days(day_count=2).itinerary


def test_swap_changes_only_the_selected_stop(itinerary):
    stops = revise_trip(itinerary, SWAP_DINNER).itinerary.stops

    assert stops[:-1] == itinerary.stops[:-1]
    assert stops[-1].place.name not in list_names(itinerary.stops)


def test_second_swap_does_not_restore_the_first_place(itinerary):
    swapped = revise_trip(itinerary, SWAP_DINNER).itinerary

    stops = revise_trip(swapped, SWAP_DINNER).itinerary.stops

    assert stops[-1].place != itinerary.stops[-1].place


def test_swap_without_an_alternative_offers_removal(itinerary):
    with pytest.raises(RefusalError) as error:
        revise_trip(itinerary, SWAP_DINNER, places=[])

    assert error.value.suggestions == [f"Remove {itinerary.stops[-1].place.name}"]


def test_ambiguous_stop_asks_which_one(itinerary):
    with pytest.raises(RefusalError, match="Which one") as error:
        revise_trip(itinerary, revisions.SwapStop(stop=StopSelector(meal="dinner")))

    assert error.value.suggestions == [f"Swap {day.stops[-1].place.name}" for day in itinerary.days]


def test_day_outside_the_trip_is_refused(itinerary):
    with pytest.raises(RefusalError, match="has 2 days"):
        revise_trip(itinerary, revisions.RedoDay(day=3))


def test_stop_is_removed_by_a_misspelled_part_of_its_name():
    itinerary = plan_days(must_sees=[build_place("Mosteiro dos Jerónimos")]).itinerary

    revised = revise_trip(itinerary, revisions.RemoveStop(stop=StopSelector(name="jeronimus")))

    assert revised.itinerary.stops == [stop for stop in itinerary.stops if not stop.is_must_see]


def test_added_place_goes_on_a_day_when_it_is_open(itinerary):
    crypt = build_place("Crypt", opening_hours="We 10:00-18:00")

    revised = revise_trip(itinerary, revisions.AddPlace(name="crypt"), named_place=crypt).itinerary

    assert revised.days[0] == itinerary.days[0]
    assert "Crypt" in list_names(revised.days[1].stops)


def test_added_restaurant_takes_over_dinner(itinerary):
    tavern = build_place("Tavern", Category.RESTAURANT)

    outcome = revise_trip(itinerary, revisions.AddPlace(name="tavern", day=2), named_place=tavern)

    assert outcome.summary.endswith(f"in place of {itinerary.stops[-1].place.name}.")


def test_place_added_to_another_day_moves_there(itinerary):
    place = itinerary.days[0].sights[0]

    outcome = revise_trip(itinerary, revisions.AddPlace(name=place.name, day=2), named_place=place)

    assert [place in day.sights for day in outcome.itinerary.days] == [False, True]


def test_slower_keeps_a_subset_of_each_day(itinerary):
    revised = revise_trip(itinerary, revisions.ChangePace(direction="slower")).itinerary

    for day, old_day in zip(revised.days, itinerary.days, strict=True):
        assert set(day.sights) < set(old_day.sights)


def test_faster_adds_to_the_selected_day_only(itinerary):
    revised = revise_trip(itinerary, revisions.ChangePace(direction="faster", day=2)).itinerary

    assert revised.days[0] == itinerary.days[0]
    assert set(list_names(revised.days[1].stops)) > set(list_names(itinerary.days[1].stops))


def test_added_day_leaves_the_others_unchanged(itinerary):
    revised = revise_trip(itinerary, revisions.AddDays()).itinerary

    assert revised.days[:2] == itinerary.days
    assert revised.days[2].sights
    assert revised.title == "Three days in Lisbon"


def test_day_added_in_an_earlier_city_lengthens_that_stay():
    itinerary = plan_two_cities(PORTO).itinerary

    revised = revise_trip(itinerary, revisions.AddDays(city_id=LISBON.id), added_city=LISBON)

    assert [day.city for day in revised.itinerary.days] == [LISBON, LISBON, PORTO, PORTO]


def test_swapped_days_exchange_their_stops(itinerary):
    days = revise_trip(itinerary, SWAP_DAYS).itinerary.days

    assert [day.stops for day in days] == [day.stops for day in reversed(itinerary.days)]


def test_swap_names_a_sight_that_is_closed_on_its_new_date():
    crypt = build_place("Crypt", opening_hours="Tu 10:00-18:00", quality_score=0.9)
    itinerary = plan_days([*CITY_PLACES, crypt], day_count=2).itinerary

    assert revise_trip(itinerary, SWAP_DAYS).notes[-1] == "Crypt would be closed on the new date."


def test_days_in_different_cities_are_not_swapped():
    with pytest.raises(RefusalError, match="in the same city"):
        revise_trip(plan_two_cities(PORTO).itinerary, SWAP_DAYS)


def test_day_that_has_started_is_not_swapped(itinerary):
    with pytest.raises(RefusalError, match="Day 1 has already started"):
        revise_trip(itinerary, SWAP_DAYS, now=datetime(2027, 5, 18, 14, tzinfo=UTC))


def test_departure_moves_to_an_added_day():
    itinerary = plan_days(departure_time=time(18)).itinerary

    first_day, last_day = revise_trip(itinerary, revisions.AddDays()).itinerary.days

    assert first_day.stops[-1].role == Role.DINNER
    assert get_end(last_day.stops[-1]) <= "15:00"


def test_removing_the_first_day_keeps_the_other_dates(itinerary):
    assert revise_trip(itinerary, revisions.RemoveDay(day=1)).itinerary.days == itinerary.days[1:]


def test_transfer_of_a_removed_day_moves_to_the_next_day():
    itinerary = plan_two_cities(PORTO).itinerary

    day = revise_trip(itinerary, revisions.RemoveDay(day=2)).itinerary.days[1]

    assert day.stops[0].span.start > day.transfer.span.end


def test_moved_dates_keep_the_stops_that_still_fit(itinerary):
    revision = revisions.MoveDates(start_date=TUESDAY + timedelta(days=7))

    assert revise_trip(itinerary, revision).itinerary.stops == itinerary.stops


def test_moved_dates_report_a_must_see_that_is_now_closed():
    crypt = build_place("Crypt", opening_hours="Tu-Su 10:00-18:00")
    itinerary = plan_days(must_sees=[crypt]).itinerary

    outcome = revise_trip(itinerary, revisions.MoveDates(start_date=MONDAY))

    assert "Crypt" not in list_names(outcome.itinerary.stops)
    assert outcome.notes[-1] == "That leaves out Crypt, which you asked for."


def test_indoor_day_has_only_indoor_sights():
    itinerary = plan_days(interests=["park", "landmark"]).itinerary

    revised = revise_trip(itinerary, revisions.MoveIndoors(day=TUESDAY)).itinerary

    assert {place.is_indoor for place in revised.days[0].sights} == {True}


def test_redone_day_has_none_of_its_old_sights(itinerary):
    revised = revise_trip(itinerary, revisions.RedoDay(day=1)).itinerary

    assert set(revised.days[0].sights).isdisjoint(itinerary.days[0].sights)
    assert revised.days[1] == itinerary.days[1]


def test_stops_that_have_started_are_not_revised(itinerary):
    now = datetime(2027, 5, 18, 14, tzinfo=UTC)
    past_stops = [stop for stop in itinerary.days[0].stops if stop.span.start < 15 * 60]

    stops = revise_trip(itinerary, revisions.RedoDay(day=1), now=now).itinerary.stops

    assert stops[: len(past_stops)] == past_stops


def test_cheaper_replaces_a_meal_by_one_with_a_lower_listed_price():
    places = [replace(place, price_level=3) for place in CITY_PLACES]
    canteen = build_place("Canteen", Category.RESTAURANT, price_level=1)

    outcome = revise_trip(plan_days(places).itinerary, revisions.MakeCheaper(), [*places, canteen])

    assert outcome.summary == "I found something cheaper for 1 stop."
    assert "Canteen" in list_names(outcome.itinerary.stops)


def test_cheaper_is_refused_when_no_price_is_listed(itinerary):
    with pytest.raises(RefusalError, match="listed as cheaper"):
        revise_trip(itinerary, revisions.MakeCheaper())


def test_new_exclusion_removes_every_matching_stop():
    itinerary = plan_days(day_count=2, interests=["worship"]).itinerary

    revised = revise_trip(itinerary, revisions.AddPreferences(exclusions=["worship"])).itinerary

    assert Category.WORSHIP not in list_categories(revised.stops)


def test_several_revisions_are_worded_as_their_net_change(itinerary):
    addition = revisions.AddPlace(name="Tower")
    removal = revisions.RemoveStop(stop=StopSelector(name="Tower"))
    steps = [(addition, revise_trip(itinerary, addition, named_place=build_place("Tower")))]
    for revision in (removal, SWAP_DINNER):
        steps.append((revision, revise_trip(steps[-1][1].itinerary, revision)))

    summary = combine_outcomes(itinerary, steps).summary

    assert "Tower" not in summary
    assert itinerary.stops[-1].place.name in summary


def test_several_days_are_removed_from_the_end():
    itinerary = plan_days(day_count=3).itinerary

    revised = revise_trip(itinerary, revisions.RemoveDay(day_count=2)).itinerary

    assert revised.stops == list(itinerary.days[0].stops)


def test_meal_is_removed_on_every_day(itinerary):
    removal = revisions.RemoveStop(stop=StopSelector(meal="lunch"), removes_every_match=True)

    stops = revise_trip(itinerary, removal).itinerary.stops

    assert stops == [stop for stop in itinerary.stops if stop.role != Role.LUNCH]


def test_slower_day_loses_the_requested_number_of_sights(itinerary):
    revision = revisions.ChangePace(direction="slower", day=1, removed_count=1)

    day = revise_trip(itinerary, revision).itinerary.days[0]

    assert len(day.sights) == len(itinerary.days[0].sights) - 1
