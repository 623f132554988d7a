"""How a request for a new trip is read. It is Friday 14 May 2027."""

from datetime import time
from unittest.mock import patch

import pytest

from roamlark.concierge.providers.rule_based.actions import list_actions
from roamlark.concierge.providers.rule_based.requests import list_requests
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.trips import Stay
from roamlark.concierge.understanding import destinations
from roamlark.concierge.understanding.trip_intent import is_planning_request
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import TimeRange, TripPreferences
from tests.fixtures.api import START_TIME


def read_query(text):
    state = DialogueState(START_TIME)
    [request] = list_requests(text, state)
    return list_actions(request, state)[-1]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("girls weekend in barcelona 18-20 june", 3),
        ("a 9 hour layover in london on tuesday", 1),
        ("i'm taking the kids to london for the day", 1),
    ],
)
def test_length(text, expected):
    assert read_query(text).day_count == expected


@pytest.mark.parametrize(
    ("condition", "expected"),
    [
        ("meetings until 3 every day", TripPreferences(earliest_start_time=time(15))),
        ("free in the evenings", TripPreferences(earliest_start_time=time(17))),
        ("afternoons free", TripPreferences(free_time=TimeRange(start=time(14), end=time(18)))),
    ],
)
def test_daily_hours(condition, expected):
    assert read_query(f"3 days in rome, {condition}").preferences == expected


def test_district_is_a_sight_and_no_second_stay():
    query = read_query("4 days in tokyo, we want to go to shibuya crossing")

    assert (query.stays, query.must_see_names) == (
        [Stay(destination="tokyo")],
        ["shibuya crossing"],
    )


def test_part_of_the_day_gives_the_arrival():
    assert read_query("3 days in rome, arriving friday evening").arrival_time == time(19)


def test_everyday_word_is_no_airport_code():
    assert read_query("make a plan for tomorrow with a break after lunch for nap").stays == []


def test_age_of_an_adult_is_no_child():
    assert not read_query("3 days in lisbon with my 80 year old mother").preferences.has_children


@pytest.mark.parametrize(
    "text",
    [
        "I am in Porto only today, what program you can make for me",
        "I will travel to Porto with my mother, can you help",
        "want to surprise my girlfriend with Porto this weekend, what would we do",
    ],
)
def test_trip_is_recognised_from_separate_signs(text):
    assert read_query(text).stays == [Stay(destination="Porto")]


def test_first_date_can_be_the_last_day():
    query = read_query("i'm in paris until sunday, make me a plan")

    assert (query.start_date, query.day_count) == (START_TIME.date(), 3)


def test_organising_a_ride_is_not_a_planning_request():
    [request] = list_requests("can you organise a car for monday", DialogueState(START_TIME))

    assert not is_planning_request(request)


def test_whole_day_is_a_trip_of_one_day():
    query = read_query("what should we do tomorrow, plan the whole day")

    assert (query.stays, query.start_date, query.day_count) == ([], "tomorrow", 1)


def test_plan_that_the_user_already_has_drafts_no_trip():
    query = read_query("I have a plan for tomorrow already, just need coffee")

    assert query.categories == [Category.CAFE]


def test_asking_to_have_a_plan_drafts_a_trip():
    assert read_query("can I have a plan for tomorrow").day_count == 1


def test_repeated_destination_is_compared_with_the_others_once():
    with patch.object(destinations, "is_near_city", return_value=False) as is_near_city:
        destinations.extract_destinations(Utterance("solo " * 400))

    assert is_near_city.call_count == 1
