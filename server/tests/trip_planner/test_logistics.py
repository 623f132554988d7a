from datetime import time

import pytest

from roamlark.places.categories import Category
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.revisions import ChangeLogistics
from tests.trip_planner.builders import build_place, get_end, get_start, plan_days, revise_trip


@pytest.fixture(scope="module")
def itinerary():
    return plan_days(day_count=2).itinerary


def test_arrival_changes_only_the_first_day(itinerary):
    days = revise_trip(itinerary, ChangeLogistics(arrival_time=time(15))).itinerary.days

    assert get_start(days[0].stops[0]) >= "16:30"
    assert days[1].stops == itinerary.days[1].stops


def test_departure_ends_the_last_day_early(itinerary):
    days = revise_trip(itinerary, ChangeLogistics(departure_time=time(18))).itinerary.days

    assert get_end(days[1].stops[-1]) <= "15:00"


def test_later_start_applies_to_every_day(itinerary):
    days = revise_trip(itinerary, ChangeLogistics(earliest_start_time=time(11))).itinerary.days

    assert min(get_start(day.stops[0]) for day in days) >= "11:00"


def test_finishing_time_applies_to_every_day(itinerary):
    days = revise_trip(itinerary, ChangeLogistics(latest_end_time=time(17))).itinerary.days

    assert max(get_end(day.stops[-1]) for day in days) <= "17:00"


def test_finishing_time_includes_the_way_to_the_hotel():
    hotel = build_place("Hotel", Category.HOTEL, meters_north=1200)
    tower = build_place("Tower", opening_hours="16:45-20:00")

    [stop] = plan_days([tower], hotel=hotel, latest_end_time=time(17, 50)).itinerary.stops

    assert get_end(stop) == "17:30"


def test_finishing_time_before_dinner_is_explained():
    outcome = plan_days(latest_end_time=time(18))

    assert outcome.notes == ["You’re back by 18:00, so I’ve left dinner to you."]


def test_finishing_time_after_midnight_changes_no_stop(itinerary):
    revised = revise_trip(itinerary, ChangeLogistics(latest_end_time=time(1))).itinerary

    assert revised.stops == itinerary.stops


def test_finishing_time_just_after_the_start_is_refused(itinerary):
    with pytest.raises(RefusalError, match="too little time"):
        revise_trip(itinerary, ChangeLogistics(latest_end_time=time(10)))


def test_party_size_is_stored(itinerary):
    assert (
        revise_trip(itinerary, ChangeLogistics(party_size=4)).itinerary.preferences.party_size == 4
    )


def test_hotel_is_set_on_every_day_in_its_city(itinerary):
    hotel = build_place("Miradouro", Category.HOTEL)

    outcome = revise_trip(itinerary, ChangeLogistics(hotel_name=hotel.name), named_place=hotel)

    assert [day.hotel for day in outcome.itinerary.days] == [hotel, hotel]


def test_earlier_start_moves_the_first_stop():
    revision = ChangeLogistics(earliest_start_time=time(8))

    stops = revise_trip(plan_days().itinerary, revision).itinerary.stops

    assert get_start(stops[0]) == "08:00"
