"""How the conversation decides the reading of a message. It is Friday 14 May 2027."""

from dataclasses import replace
from datetime import date, time

import pytest

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.actions import list_actions
from roamlark.concierge.providers.rule_based.requests import list_requests
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import Stay, TripQuery
from roamlark.places.categories import Category
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    RemoveDay,
)
from tests.fixtures.api import START_TIME

TRIP = TripQuery(stays=[Stay(destination="Rome")], day_count=2)
OUTLINE = TripOutline({date(2027, 6, 12): "Rome", date(2027, 6, 13): "Rome"}, is_saved=False)
DINNER = PlaceSearch(
    categories=[Category.RESTAURANT],
    location=Location(area="Trastevere"),
    schedule=Schedule(date="tomorrow", time=time(20)),
)
ESIM = EsimQuery(destinations=["Vietnam"])
RIDE = RideQuery()


def read_action(text, *, after, outline=OUTLINE):
    """Return the answer to `text`, given the queries that were answered before it."""
    state = DialogueState(
        START_TIME,
        last_query=after[-1],
        answered_queries=after,
        search=DINNER,
        listed_place_ids=["osm:n1", "osm:n2"],
        focused_place_id="osm:n1",
        trip=TRIP,
        is_trip_topic=after[-1] is TRIP,
        outline=outline if TRIP in after else None,
        city_name="Rome",
        place_names_by_id={"osm:n1": "Uno", "osm:n2": "Due"},
    )
    [request] = list_requests(text, state)
    return list_actions(request, state)[-1]


def test_draft_can_be_changed_after_a_search():
    assert read_action("make it 4 days", after=[TRIP, DINNER]).revisions == [AddDays(day_count=2)]


def test_number_does_not_return_to_an_earlier_topic():
    assert read_action("go for 10", after=[TRIP, ESIM]).text == "Do you mean 10 days, or 10 GB?"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("on sunday we want a spa", AddPlace(label="spa", day=date(2027, 6, 13))),
        ("she doesnt drink", AddPreferences(exclusions=["bar"])),
        ("we hate early starts", ChangeLogistics(earliest_start_time=time(11))),
    ],
)
def test_statement_after_a_draft_changes_it(text, expected):
    assert read_action(text, after=[TRIP]).revisions == [expected]


@pytest.mark.parametrize("text", ["whats the plan again", "how much are the entry fees"])
def test_question_that_names_no_place_is_about_the_draft(text):
    assert isinstance(read_action(text, after=[TRIP]), TripLookup)


def test_draft_can_be_shortened():
    assert read_action("shorten it to 1 day", after=[TRIP]).revisions == [RemoveDay()]


def test_unclear_remark_offers_readings_that_are_understood():
    reply = read_action("the second day is a bit of a museum marathon", after=[TRIP])

    query_types = [type(read_action(text, after=[TRIP])) for text in reply.suggestions]

    assert query_types == [PlaceSearch, TripQuery, TripQuery, TripLookup, TripQuery, TripQuery]


def test_length_after_a_search_offers_a_trip():
    assert read_action("make it 5 days", after=[DINNER]).suggestions == ["Plan 5 days"]


def test_country_and_length_after_an_esim_plan_no_trip():
    assert read_action("then thailand for 2 weeks", after=[ESIM]).destinations == ["thailand"]


@pytest.mark.parametrize(
    ("text", "reply_name"),
    [
        ("need 2 child seats", "ride_topic_child_seat"),
        ("can i pay by card", "ride_topic_payment"),
        ("can i smoke", "ride_question"),
        ("actually we'll walk", "ride_topic_cancellation"),
    ],
)
def test_message_about_a_ride_starts_no_other_request(text, reply_name):
    assert read_action(text, after=[RIDE]) == get_fixed_reply(reply_name)


def test_each_end_of_a_ride_has_its_own_list_position():
    ride = read_action("from the first one to the second one", after=[DINNER, RIDE])

    assert (ride.pickup.place_id, ride.dropoff.place_id) == ("osm:n1", "osm:n2")


def test_ride_between_two_names_has_both_ends():
    ride = read_action("taxi between the Pantheon and Termini", after=[DINNER])

    assert (ride.pickup.text, ride.dropoff.text) == ("the Pantheon", "Termini")


def test_search_for_afterwards_follows_the_last_visit():
    search = read_action("a rooftop bar after", after=[DINNER])

    assert search.schedule == Schedule(date="tomorrow", time=time(21, 30))


def test_corrected_kind_keeps_the_area():
    assert read_action("drinks not food", after=[DINNER]).location == DINNER.location


@pytest.mark.parametrize("text", ["not monday, tuesday", "tuesday instead of monday"])
def test_retracted_day_is_ignored(text):
    assert read_action(text, after=[DINNER]).schedule.date == date(2027, 5, 18)


def test_repeated_dates_after_a_ride_cause_no_exponential_backtracking():
    action = read_action("then Ritz" + " tomorrow" * 40 + " and x", after=[RIDE])

    assert action.dropoff.text == "Ritz"


def test_van_on_the_day_after_a_trip_is_for_the_trips_party():
    outline = replace(OUTLINE, party_size=5)

    ride = read_action("need a van to fiumicino on 14 june at 4", after=[TRIP], outline=outline)

    assert ride.passenger_count == 5


@pytest.mark.parametrize(("is_saved", "button"), [(False, "Save to Plans"), (True, "Apply")])
def test_request_to_save_a_trip_names_the_button(is_saved, button):
    outline = replace(OUTLINE, is_saved=is_saved)

    assert button in read_action("can you save the trip", after=[TRIP], outline=outline).text
