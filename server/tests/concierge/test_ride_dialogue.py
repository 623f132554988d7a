"""Follow-ups to a ride from Soho to a 10:00 flight at Heathrow on Monday 17 May 2027."""

from datetime import date, time

import pytest

from roamlark.concierge.providers.rule_based.actions import choose_action
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.understanding.parser import parse_request
from tests.fixtures.api import START_TIME

FIRST_TEXT = "taxi for 2 from Soho to Heathrow on Monday for a 10am flight"
QUOTE = RideQuote(
    pickup="Soho",
    dropoff="Heathrow",
    pickup_at=START_TIME.replace(day=17, hour=7),
    arrival_at=START_TIME.replace(day=17, hour=8),
    local_now=START_TIME,
    has_estimate=True,
    estimate="£50–70",
)


def answer_texts(*texts):
    state = DialogueState(START_TIME, city_name="London")
    for text in texts:
        action = choose_action(parse_request(text, START_TIME.date()), state)
        state.last_query, state.ride_quote = action, QUOTE
        state.answered_queries.append(action)
    return action


@pytest.mark.parametrize(
    "text",
    [
        "I have a train at 11:13 from Euston",
        "I need to be at Canary Wharf by 3",
        "how early should I leave for a 7am flight",
        "hotel to airport tomorrow at 9",
    ],
)
def test_ride_needs_no_word_for_a_car(text):
    assert isinstance(answer_texts(text), RideQuery)


@pytest.mark.parametrize(
    ("text", "expected_kind", "expected_time"),
    [
        ("half an hour later", "pickup_at", time(7, 30)),
        ("the flight is delayed by 2 hours", "flight_at", time(12)),
        ("make it 6:30", "pickup_at", time(6, 30)),
        ("sorry, it's 10:30", "flight_at", time(10, 30)),
    ],
)
def test_change_moves_the_pickup_or_the_flight(text, expected_kind, expected_time):
    ride = answer_texts(FIRST_TEXT, text)

    assert (ride.time_kind, ride.schedule.time) == (expected_kind, expected_time)


def test_corrected_day_keeps_the_time():
    schedule = answer_texts(FIRST_TEXT, "Sorry, I meant Tuesday").schedule

    assert (schedule.date, schedule.time) == (date(2027, 5, 18), time(10))


def test_time_at_the_airport_can_be_changed():
    assert answer_texts(FIRST_TEXT, "I'd rather be there 3 hours before").margin_minutes == 180


@pytest.mark.parametrize("text", ["and one back on the 20th at 5", "we land on the 20th at 9pm"])
def test_return_ride_swaps_the_ends(text):
    ride = answer_texts(FIRST_TEXT, text)

    assert (ride.pickup.text, ride.dropoff.text) == ("Heathrow", "Soho")


def test_change_to_the_return_ride_does_not_swap_it_again():
    ride = answer_texts(FIRST_TEXT, "and back at 5pm", "make the ride back 6pm")

    assert ride.dropoff.text == "Soho"


@pytest.mark.parametrize("text", ["what about Gatwick", "we fly from Gatwick, not Heathrow"])
def test_other_airport_replaces_the_airport(text):
    ride = answer_texts(FIRST_TEXT, text)

    assert (ride.pickup.text, ride.dropoff.text.lower().split()[0]) == ("Soho", "gatwick")


def test_named_hotel_is_remembered():
    ride = answer_texts(FIRST_TEXT, "we're staying at the Savoy", "a taxi to our hotel")

    assert ride.dropoff.text == "the Savoy"


@pytest.mark.parametrize(
    ("text", "expected"), [("what will it cost", "£50–70"), ("when would we get there", "08:00")]
)
def test_question_is_answered_from_the_quote(text, expected):
    assert expected in answer_texts(FIRST_TEXT, text).text


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("how much is the Whitney", PlaceLookup),
        ("table for 3 at 8", PlaceSearch),
        ("it's me, my wife and our two kids", RideQuery),
        ("wake me up at 5", type(None)),
    ],
)
def test_ride_continues_only_if_it_explains_the_message(text, expected_type):
    assert isinstance(answer_texts(FIRST_TEXT, text), expected_type)


def test_refusal_to_book_is_no_confirmation():
    assert "Nothing is booked" in answer_texts(FIRST_TEXT, "ouch ok dont book").text
