from datetime import time

import pytest

from roamlark.trip_planner.revisions import RedoDay
from tests.trip_planner.builders import (
    NEW_YORK,
    PORTO,
    TOKYO,
    get_start,
    plan_two_cities,
    revise_trip,
)


@pytest.fixture(scope="module")
def eastbound_outcome():
    return plan_two_cities(PORTO, first_city=NEW_YORK)


def test_short_transfer_takes_the_morning():
    day = plan_two_cities(PORTO).itinerary.days[1]

    assert day.transfer.duration_minutes > 180
    assert day.stops[0].span.start > day.transfer.span.end


def test_long_eastbound_flight_leaves_after_the_stops_of_the_day_before(eastbound_outcome):
    day = eastbound_outcome.itinerary.days[0]

    assert day.transfer.is_overnight
    assert day.stops[-1].span.end <= day.transfer.departure_minute


def test_day_after_an_overnight_flight_has_stops_from_the_arrival(eastbound_outcome):
    day = eastbound_outcome.itinerary.days[1]

    assert day.arrival_minute < day.stops[0].span.start <= 13 * 60


def test_overnight_flight_is_reported(eastbound_outcome):
    assert eastbound_outcome.notes == [
        "I’ve assumed an overnight flight to Porto, setting off at 18:00 on day 1."
    ]


def test_overnight_flight_is_not_reported_again_after_a_revision():
    itinerary = plan_two_cities(TOKYO).itinerary

    assert revise_trip(itinerary, RedoDay(day=1)).notes == []


def test_long_westbound_flight_leaves_in_the_morning():
    assert not plan_two_cities(NEW_YORK).itinerary.days[1].transfer.is_overnight


def test_flight_after_a_day_of_arrival_leaves_in_the_morning_and_runs_into_the_next_day():
    _, travel_day, next_day = plan_two_cities(TOKYO, arrival_time=time(9)).itinerary.days

    assert (travel_day.title, travel_day.stops) == ("On to Tokyo", ())
    assert get_start(next_day.stops[0]) > "12:00"
