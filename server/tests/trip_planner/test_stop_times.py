from datetime import UTC, datetime, time

import pytest

from roamlark.places.categories import Category
from roamlark.trip_planner import revisions
from roamlark.trip_planner.itinerary import Role
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import TimeRange
from roamlark.trip_planner.revisions import StopSelector
from tests.trip_planner.builders import build_place, get_end, get_start, plan_days, revise_trip

TOWER = build_place("Tower", opening_hours="10:00-17:00")
TOWER_SELECTOR = StopSelector(name="Tower")
FREE_AFTERNOON = revisions.ClearTime(day=1, time_range=TimeRange(start=time(14), end=time(18)))


@pytest.fixture(scope="module")
def itinerary():
    return plan_days(day_count=2, must_sees=[TOWER]).itinerary


def build_exact_range(hour):
    return TimeRange(start=time(hour), end=time(hour))


def find_stop(stops, place):
    return next((stop for stop in stops if stop.place == place), None)


def list_dinner_places(itinerary):
    return [stop.place for stop in itinerary.stops if stop.role == Role.DINNER]


def list_afternoon_stops(day):
    return [stop for stop in day.stops if get_end(stop) > "14:00" and get_start(stop) < "18:00"]


def test_stop_moves_to_a_day_and_time(itinerary):
    move = revisions.MoveStop(stop=TOWER_SELECTOR, day=2, start_range=build_exact_range(15))

    first_day, second_day = revise_trip(itinerary, move).itinerary.days

    assert find_stop(first_day.stops, TOWER) is None
    assert get_start(find_stop(second_day.stops, TOWER)) == "15:00"


def test_move_outside_the_opening_hours_is_refused_with_the_hours(itinerary):
    move = revisions.MoveStop(stop=TOWER_SELECTOR, start_range=build_exact_range(20))

    with pytest.raises(RefusalError, match="open from 10:00 to 17:00"):
        revise_trip(itinerary, move)


def test_meal_without_a_day_moves_on_every_day(itinerary):
    move = revisions.MoveStop(stop=StopSelector(meal="dinner"), start_range=build_exact_range(18))

    stops = revise_trip(itinerary, move).itinerary.stops

    assert [get_start(stop) for stop in stops if stop.role == Role.DINNER] == ["18:00", "18:00"]


def test_start_range_makes_a_restaurant_the_lunch(itinerary):
    tavern = build_place("Tavern", Category.RESTAURANT)
    addition = revisions.AddPlace(name="Tavern", start_range=build_exact_range(13))

    stops = revise_trip(itinerary, addition, named_place=tavern).itinerary.stops

    assert find_stop(stops, tavern).role == Role.LUNCH


def test_visit_gets_the_requested_length(itinerary):
    resize = revisions.ResizeStop(stop=TOWER_SELECTOR, visit_minutes=150)

    span = find_stop(revise_trip(itinerary, resize).itinerary.stops, TOWER).span

    assert span.end - span.start == 150


def test_cleared_time_stays_free_after_a_later_revision(itinerary):
    cleared = revise_trip(itinerary, FREE_AFTERNOON).itinerary

    day = revise_trip(cleared, revisions.RedoDay(day=1)).itinerary.days[0]

    assert list_afternoon_stops(cleared.days[0]) == list_afternoon_stops(day) == []


def test_fewer_stops_of_a_kind_keeps_half(itinerary):
    def count_landmarks(stops):
        return sum(stop.place.category == Category.LANDMARK for stop in stops)

    stops = revise_trip(itinerary, revisions.LimitStops(label="landmark")).itinerary.stops

    assert count_landmarks(stops) == count_landmarks(itinerary.stops) // 2 > 0


def test_lunch_that_moves_to_another_day_stays_at_lunchtime(itinerary):
    move = revisions.MoveStop(stop=StopSelector(day=1, meal="lunch"), day=2)

    stops = revise_trip(itinerary, move).itinerary.stops

    [lunch] = [stop for stop in stops if stop.role == Role.LUNCH]
    assert "12:30" <= get_start(lunch) <= "14:00"


def test_move_to_the_last_minute_of_the_day_is_refused(itinerary):
    start_range = TimeRange(start=time(23, 59), end=time(23, 59))

    with pytest.raises(RefusalError):
        revise_trip(itinerary, revisions.MoveStop(stop=TOWER_SELECTOR, start_range=start_range))


def test_time_cleared_until_midnight_has_no_dinner(itinerary):
    evening = TimeRange(start=time(18), end=time(0))

    day = revise_trip(itinerary, revisions.ClearTime(day=1, time_range=evening)).itinerary.days[0]

    assert get_end(day.stops[-1]) <= "18:00"


def test_daily_free_time_has_no_stops():
    days = plan_days(day_count=2, free_time=FREE_AFTERNOON.time_range).itinerary.days

    assert list(map(list_afternoon_stops, days)) == [[], []]


def test_exchanged_stops_take_each_others_day(itinerary):
    first_stop, second_stop = (StopSelector(day=number, meal="dinner") for number in (1, 2))
    exchange = revisions.ExchangeStops(first_stop=first_stop, second_stop=second_stop)

    revised = revise_trip(itinerary, exchange).itinerary

    assert list_dinner_places(revised) == list_dinner_places(itinerary)[::-1]


@pytest.mark.parametrize(
    "revision",
    [
        revisions.AddPlace(name="Tower", day=1),
        revisions.SwapStop(stop=StopSelector(day=1, meal="lunch"), replacement_name="Tower"),
    ],
)
def test_place_visited_today_is_not_added_to_today_again(itinerary, revision):
    move = revisions.MoveStop(stop=TOWER_SELECTOR, day=1, start_range=build_exact_range(10))
    moved = revise_trip(itinerary, move).itinerary
    local_noon = datetime(2027, 5, 18, 11, tzinfo=UTC)

    with pytest.raises(RefusalError):
        revise_trip(moved, revision, now=local_noon, named_place=TOWER)
